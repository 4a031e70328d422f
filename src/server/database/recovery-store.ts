import type { Stored } from '../../rules/records/records';
import { areOneHistory, type Lineage, seqOf } from '../../rules/recovery/lineage';
import type { Offered } from '../../rules/recovery/protocol';
import type { Connection } from './connection';

interface GivenBack {
  version: number;
  fields: Record<string, unknown>;
}

/** What one property needs in order to take lost work back from devices. */
export class RecoveryStore {
  constructor(
    private readonly connection: Connection,
    private readonly propertyId: string,
  ) {}

  /** The record as it stood at a seq, without what it has frozen. It is exact where an epoch ended. */
  recordAt(id: string, seq: number): Stored | undefined {
    const row = this.connection
      .sql<Omit<Stored, 'fields'> & { fields: string }>(
        `SELECT entity, id, earlier.version, earlier.fields FROM records JOIN (
           SELECT seq, version, fields FROM records WHERE id = :id
           UNION ALL SELECT seq, version, fields FROM former_records WHERE id = :id
         ) earlier
         WHERE id = :id AND +property_id = :propertyId AND earlier.seq <= :seq ORDER BY earlier.seq DESC LIMIT 1`,
      )
      .get({ id, seq, propertyId: this.propertyId });
    return row && ({ ...row, fields: JSON.parse(row.fields) as object } as Stored);
  }

  versionOf(id: string): number {
    const version = this.connection.sql<number>('SELECT version FROM records WHERE id = ? AND +property_id = ?');
    return version.pluck().get(id, this.propertyId) ?? 0;
  }

  /** What devices have given back of a record in this lost history, oldest first. */
  givenBack(id: string, lineage: Lineage): GivenBack[] {
    return this.connection
      .sql<{ lineage: string; version: number; fields: string }>(
        'SELECT lineage, version, fields FROM given_back WHERE id = ? AND property_id = ? ORDER BY rowid',
      )
      .all(id, this.propertyId)
      .filter((row) => areOneHistory(row.lineage.split(','), lineage))
      .map(({ version, fields }) => ({ version, fields: JSON.parse(fields) as GivenBack['fields'] }));
  }

  noteGivenBack({ id, version }: Offered, fields: object, lineage: Lineage, sharedUpTo: number): void {
    const lost = lineage.filter((mark) => seqOf(mark) > sharedUpTo);
    this.connection
      .sql('INSERT INTO given_back VALUES (?, ?, ?, ?, ?)')
      .run(id, this.propertyId, lost.join(), version, JSON.stringify(fields));
  }

  get state(): { begunAt: string | null; endedSeq: number } {
    const row = this.connection
      .sql<RecoveryStore['state']>(
        'SELECT begun_at AS begunAt, ended_seq AS endedSeq FROM recoveries WHERE property_id = ?',
      )
      .get(this.propertyId);
    return row ?? { begunAt: null, endedSeq: 0 };
  }

  begin(now: Date): void {
    this.connection
      .sql('INSERT INTO recoveries VALUES (?, ?, 0) ON CONFLICT DO UPDATE SET begun_at = excluded.begun_at')
      .run(this.propertyId, now.toISOString());
  }

  /** Ends it for every history that parted from this one before the seq. */
  end(seq: number): void {
    this.connection.sql('INSERT OR REPLACE INTO recoveries VALUES (?, NULL, ?)').run(this.propertyId, seq);
  }
}
