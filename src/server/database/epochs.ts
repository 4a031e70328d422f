import { randomBytes } from 'node:crypto';
import { epochOf, type Lineage, MOST_EPOCHS, seqOf } from '../../rules/recovery/lineage';
import type { Connection } from './connection';

/**
 * A database that is put back from a file copy hands out the same seqs again, for other changes. So each connection
 * begins an epoch with its first write, and a mark, `<epoch>.<seq>`, names a change in one line of history only.
 */
export class Epochs {
  private readonly ownId = randomBytes(6).toString('hex');

  constructor(private readonly connection: Connection) {}

  /** Call it before every write of a record, because the transaction of an earlier one may have been undone. */
  beginOwn(): void {
    this.connection
      .sql('INSERT OR IGNORE INTO epochs VALUES ((SELECT coalesce(max(seq), 0) + 1 FROM records), ?)')
      .run(this.ownId);
  }

  markAt(seq: number): string {
    const epoch = this.connection
      .sql<string>('SELECT id FROM epochs WHERE first_seq <= ? ORDER BY first_seq DESC LIMIT 1')
      .pluck()
      .get(seq);
    return `${epoch}.${seq}`;
  }

  /** This history up to a seq, from the epoch of the mark on. */
  lineage(mark: string, lastSeq: number): Lineage {
    const epochs = this.connection
      .sql<{ id: string; firstSeq: number }>(
        `SELECT id, first_seq AS firstSeq FROM epochs
         WHERE first_seq BETWEEN coalesce((SELECT first_seq FROM epochs WHERE id = ?), 0) AND ?
         ORDER BY first_seq DESC LIMIT ${MOST_EPOCHS}`,
      )
      .all(epochOf(mark), lastSeq)
      .reverse();
    return epochs.map(({ id }, index) => `${id}.${(epochs[index + 1]?.firstSeq ?? lastSeq + 1) - 1}`);
  }

  /** The last seq that another history has in common with this one. */
  lastSharedWith(other: Lineage): number {
    const endOf = this.connection.sql<number>(
      `SELECT coalesce((SELECT min(first_seq) - 1 FROM epochs WHERE first_seq > own.first_seq), (SELECT max(seq) FROM records), 0)
       FROM epochs own WHERE id = ?`,
    );
    return Math.max(0, ...other.map((mark) => Math.min(seqOf(mark), endOf.pluck().get(epochOf(mark)) ?? 0)));
  }

  /** Whether this database has been through the change that the mark names. */
  hasReached(mark: string): boolean {
    const seq = seqOf(mark);
    const lastSeq = this.connection.sql<number | null>('SELECT max(seq) FROM records').pluck().get() ?? 0;
    return seq <= lastSeq && mark === this.markAt(seq);
  }
}
