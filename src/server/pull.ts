import { createHash } from 'node:crypto';
import { mayBook, mayPull } from '../rules/records/permissions';
import { ByteWriter } from './byte-writer';
import type { Account } from './database/account-store';
import type { Database } from './database/database';
import type { Epochs } from './database/epochs';
import { parseRecord, type RecordStore } from './database/record-store';
import { FIRST_EPOCH } from './database/schema';

const PAGE_BYTES = 4_000_000;

/**
 * A device has every record up to `seq`, unless it is still on its first download, which has then come as far as `place`.
 * That download goes event by event, so that the device writes each event once and not once for every edit it has had.
 */
interface Position {
  seq: number;
  place?: { eventId: string; seq: number };
}

/** What a device says that it holds: the records up to its cursor, and the replies to the saves with these marks. */
export interface Holding {
  cursor: string;
  marks: string[];
  /** How far it has heard of the user's dismissals, if it follows them. */
  dismissedUpTo?: number;
}

const CURSOR = /^(\w+)(?:-(\w+))?\.(\d{1,15})(?:\.([\w-]*)\.(\d{1,15}))?$/;

function readCursor(cursor: string, key: string, epochs: Epochs): Position | undefined {
  const [, givenKey, epoch = FIRST_EPOCH, seq, eventId, placeSeq] = CURSOR.exec(cursor) ?? [];
  if (givenKey !== key || !epochs.hasReached(`${epoch}.${seq}`)) return undefined;
  return { seq: Number(seq), place: eventId === undefined ? undefined : { eventId, seq: Number(placeSeq) } };
}

const writeCursor = ({ seq, place }: Position, key: string, epochs: Epochs): string =>
  `${key}-${epochs.markAt(seq)}${place ? `.${place.eventId}.${place.seq}` : ''}`;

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
  { cursor, marks, dismissedUpTo }: Holding,
  mostRecords: number,
): Buffer {
  const { epochs } = database;
  const store = database.records(user.propertyId);
  const seesAll = mayBook(user.role);
  // A restore redraws the first key and a change of role or department the second, so older cursors no longer match.
  const key = createHash('sha256').update(database.setting('cursorKey')).update(cursorKey).digest('hex').slice(0, 24);
  const given = readCursor(cursor, key, epochs);
  const reset = !given || !marks.every((mark) => epochs.hasReached(mark));
  const beginning = seesAll ? { seq: store.lastSeq(), place: { eventId: '', seq: 0 } } : { seq: 0 };

  const page = new ByteWriter();
  let position: Position = reset ? beginning : given;
  // Rows that are withheld count too, or a department with few orders would have every order read in one go.
  const scanned = { rows: 0, bytes: 0 };
  let sent = 0;
  let more = false;
  page.write('{"records":[');
  for (const row of recordsAfter(store, position, !seesAll)) {
    more = scanned.rows >= mostRecords || Math.max(scanned.bytes, page.length) >= PAGE_BYTES;
    if (more) break;
    position = row;
    scanned.rows += 1;
    scanned.bytes += row.json.length;
    if (seesAll || mayPull(user, parseRecord(row.json), store)) page.write(sent++ === 0 ? row.json : `,${row.json}`);
  }
  const next = writeCursor(more ? position : { seq: position.seq }, key, epochs);
  page.write(`],"cursor":"${next}","more":${more},"reset":${reset}`);
  const dismissed = dismissedUpTo === undefined ? undefined : database.dismissals.after(user.id, dismissedUpTo);
  page.write(dismissed ? `,"dismissed":${JSON.stringify(dismissed)}}` : '}');
  return page.bytes();
}
