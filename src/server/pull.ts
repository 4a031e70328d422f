import { createHash } from 'node:crypto';
import { mayBook, mayPull } from '../rules/permissions';
import type { Account } from './database/account-store';
import type { Database } from './database/database';
import { parseRecord } from './database/record-store';

const PAGE_CHARACTERS = 4_000_000;

/** The next page of changed records, as JSON text. */
export function pullPage(
  database: Database,
  { user, cursorKey }: Account,
  cursor: string,
  mostRecords: number,
): string {
  const store = database.records(user.propertyId);
  // A restore redraws the first key and a change of role or department the second, so older cursors no longer match.
  const key = createHash('sha256').update(database.setting('cursorKey')).update(cursorKey).digest('hex').slice(0, 24);
  const [, givenKey, givenSeq] = /^(\w+)\.(\d{1,15})$/.exec(cursor) ?? [];
  const reset = givenKey !== key || Number(givenSeq) > store.lastSeq();
  const seesAll = mayBook(user.role);

  const page: string[] = [];
  let seq = reset ? 0 : Number(givenSeq);
  let characters = 0;
  let more = false;
  for (const row of store.changedAfter(seq, !seesAll)) {
    more = page.length >= mostRecords || characters >= PAGE_CHARACTERS;
    if (more) break;
    seq = row.seq;
    characters += row.json.length;
    if (seesAll || mayPull(user, parseRecord(row.json), store)) page.push(row.json);
  }
  return `{"records":[${page.join(',')}],"cursor":"${key}.${seq}","more":${more},"reset":${reset}}`;
}
