import { createHash } from 'node:crypto';
import { mayBook, mayPull } from '../rules/records/permissions';
import { ByteWriter } from './byte-writer';
import type { Account } from './database/account-store';
import type { Database } from './database/database';
import { parseRecord, type RecordStore } from './database/record-store';

const PAGE_BYTES = 4_000_000;

/**
 * A device has every record up to `seq`, unless it is still on its first download, which has then come as far as `place`.
 * That download goes event by event, so that the device writes each event once and not once for every edit it has had.
 */
interface Position {
  seq: number;
  place?: { eventId: string; seq: number };
}

function readCursor(cursor: string, key: string): Position | undefined {
  const [, givenKey, seq, eventId, placeSeq] = /^(\w+)\.(\d{1,15})(?:\.([\w-]*)\.(\d{1,15}))?$/.exec(cursor) ?? [];
  if (givenKey !== key) return undefined;
  return { seq: Number(seq), place: eventId === undefined ? undefined : { eventId, seq: Number(placeSeq) } };
}

const writeCursor = (key: string, { seq, place }: Position): string =>
  place ? `${key}.${seq}.${place.eventId}.${place.seq}` : `${key}.${seq}`;

function* recordsAfter(
  store: RecordStore,
  { seq, place }: Position,
  forOperations: boolean,
): Iterable<Position & { json: string }> {
  if (place) for (const row of store.byEventAfter(place, seq)) yield { seq, place: row, json: row.json };
  yield* store.changedAfter(seq, forOperations);
}

/** The next page of records, as JSON. */
export function pullPage(
  database: Database,
  { user, cursorKey }: Account,
  cursor: string,
  mostRecords: number,
): Buffer {
  const store = database.records(user.propertyId);
  const seesAll = mayBook(user.role);
  // A restore redraws the first key and a change of role or department the second, so older cursors no longer match.
  const key = createHash('sha256').update(database.setting('cursorKey')).update(cursorKey).digest('hex').slice(0, 24);
  const given = readCursor(cursor, key);
  const lastSeq = store.lastSeq();
  const reset = !given || given.seq > lastSeq;
  const beginning = seesAll ? { seq: lastSeq, place: { eventId: '', seq: 0 } } : { seq: 0 };

  const page = new ByteWriter();
  let position: Position = reset ? beginning : given;
  let count = 0;
  let more = false;
  page.write('{"records":[');
  for (const row of recordsAfter(store, position, !seesAll)) {
    more = count >= mostRecords || page.length >= PAGE_BYTES;
    if (more) break;
    position = row;
    if (seesAll || mayPull(user, parseRecord(row.json), store)) page.write(count++ === 0 ? row.json : `,${row.json}`);
  }
  const next = writeCursor(key, more ? position : { seq: position.seq });
  page.write(`],"cursor":"${next}","more":${more},"reset":${reset}}`);
  return page.bytes();
}
