import type { Dismissals } from '../../rules/notices/notice';
import type { Connection } from './connection';

/** Far more than can be standing at once, so the notices of those that are forgotten are long gone. */
const KEPT_PER_USER = 10_000;

/** The notices that each user has dismissed. They are not records, so no other user or API client is sent them. */
export class DismissalStore {
  constructor(private readonly connection: Connection) {}

  /** They are numbered by the time, so that the numbers still rise in a database that was put back from a copy. */
  add(userId: string, keys: readonly string[], now: Date): number {
    const { connection } = this;
    return connection.transaction(() => {
      const at = Math.max(this.latest(userId) + 1, now.getTime());
      for (const key of keys) connection.sql('INSERT OR IGNORE INTO dismissals VALUES (?, ?, ?)').run(userId, key, at);
      connection
        .sql(
          `DELETE FROM dismissals WHERE rowid IN
           (SELECT rowid FROM dismissals WHERE user_id = ? ORDER BY at DESC LIMIT -1 OFFSET ${KEPT_PER_USER})`,
        )
        .run(userId);
      return this.latest(userId);
    });
  }

  after(userId: string, at: number): Dismissals | undefined {
    const keys = this.connection
      .sql<string>('SELECT key FROM dismissals WHERE user_id = ? AND at > ?')
      .pluck()
      .all(userId, at);
    return keys.length > 0 ? { keys, upTo: this.latest(userId) } : undefined;
  }

  has(userId: string, key: string): boolean {
    return this.connection.sql('SELECT 1 FROM dismissals WHERE user_id = ? AND key = ?').get(userId, key) !== undefined;
  }

  private latest(userId: string): number {
    return (
      this.connection.sql<number | null>('SELECT max(at) FROM dismissals WHERE user_id = ?').pluck().get(userId) ?? 0
    );
  }
}
