import { randomBytes } from 'node:crypto';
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

  /** Whether this database has been through the change that the mark names. */
  hasReached(mark: string): boolean {
    const seq = Number(mark.split('.')[1]);
    const lastSeq = this.connection.sql<number | null>('SELECT max(seq) FROM records').pluck().get() ?? 0;
    return seq <= lastSeq && mark === this.markAt(seq);
  }
}
