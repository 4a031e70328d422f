import { createHash } from 'node:crypto';
import type { Database } from './database';

/** Changes with every record, password and upgrade, but not with sign-ins or pushes, which a restore ends anyway. */
export function fingerprintOf(database: Database): string {
  const lastSeq = database.sql<number | null>('SELECT max(seq) FROM records').pluck().get() ?? 0;
  const passwords = database.sql<string>('SELECT password_hash FROM accounts ORDER BY user_id').pluck().all();
  return createHash('sha256')
    .update([database.setting('edition'), database.epochs.markAt(lastSeq), ...passwords].join())
    .digest('hex');
}
