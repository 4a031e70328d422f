import { createHash } from 'node:crypto';
import { mayBook } from '../rules/records/permissions';
import { addDays, isSupportedDate } from '../rules/time/property-time';
import { ByteWriter } from './byte-writer';
import type { Account } from './database/account-store';
import type { Database } from './database/database';
import type { Epochs } from './database/epochs';
import { parseRecord, type Place, type RecordStore } from './database/record-store';
import { type Cut, DepartmentPull } from './department-pull';

const PAGE_BYTES = 4_000_000;
const DAYS_BACK = 31;
/** A block that starts this many days before a date can still reach into it, in some zone. */
const DAYS_OF_REACH = 3;
const OUTSET: Place = { eventId: '', seq: 0 };

/**
 * A device has every record up to `seq`, unless it is still on its first download, which has then come as far as `place`.
 * That download goes event by event, so that the device writes each event once and not once for every edit it has had.
 */
interface Position {
  seq: number;
  place?: Place;
  /** Set while the download is at its first stage: the rooms held from this date on, which is all that booking needs. */
  upcomingFrom?: string;
  /** Whether the download leaves out the history from before it began, which the device asks for afterwards. */
  historyLast?: boolean;
  /** Set if a department's download has left out old orders. */
  cut?: Cut;
}

/** What a device says that it holds: the records up to its cursor, and the replies to the saves with these marks. */
export interface Holding {
  cursor: string;
  marks: string[];
  /** The latest mark that it knows, or empty, if it wants to be able to tell later what the server has lost. */
  after?: string;
  /** How far it has heard of the user's dismissals, if it follows them. */
  dismissedUpTo?: number;
  /** The present time, if it wants a fresh download to begin with the upcoming bookings. */
  upcomingAt?: Date;
  /** Whether it wants a fresh download to leave out the history. */
  historyLast?: boolean;
  /** Whether it wants a fresh download to leave out a department's old orders. */
  recentOrders?: boolean;
  /** Whether it wants only what has changed since its download began, and goes on with that download separately. */
  onlyNews?: boolean;
}

const CURSOR =
  /^(\w+)-(\w+)\.(\d{1,15})(?:\.([\w-]*)\.(\d{1,15})(?:\.(\d{1,15})(?:\.(20\d\d-[01]\d-[0-3]\d))?(\.h)?)?)?$/;

/** A restore redraws the first key and a change of role or department the second, so older cursors no longer match. */
const keyOf = (database: Database, { cursorKey }: Account): string =>
  createHash('sha256').update(database.setting('cursorKey')).update(cursorKey).digest('hex').slice(0, 24);

function readCursor(cursor: string, key: string, epochs: Epochs): Position | undefined {
  const [position = '', from, mark = ''] = cursor.split('~');
  const [, givenKey, epoch, newest, eventId, placeSeq, seq = newest, upcomingFrom, historyLast] =
    CURSOR.exec(position) ?? [];
  const cut = from === undefined ? undefined : { from, mark };
  if (cut && !(isSupportedDate(cut.from) && epochs.hasReached(cut.mark))) return undefined;
  if (givenKey !== key || !epochs.hasReached(`${epoch}.${newest}`) || (upcomingFrom && !isSupportedDate(upcomingFrom)))
    return undefined;
  return {
    seq: Number(seq),
    place: eventId === undefined ? undefined : { eventId, seq: Number(placeSeq) },
    upcomingFrom,
    historyLast: !!historyLast,
    cut,
  };
}

/** A download sends records as they stand, so its cursor is marked with the newest change that it may have sent. */
function writeCursor(
  { seq, place, upcomingFrom, historyLast, cut }: Position,
  key: string,
  markAt: (seq?: number) => string,
) {
  const stages = [upcomingFrom, historyLast && 'h'].filter(Boolean);
  const cursor = `${key}-${place ? [markAt(), place.eventId, place.seq, seq, ...stages].join('.') : markAt(seq)}`;
  return cut ? [cursor, cut.from, cut.mark].join('~') : cursor;
}

function* recordsAfter(
  store: RecordStore,
  { seq, place, upcomingFrom, historyLast }: Position,
): Iterable<Position & { json: string }> {
  if (place) {
    const rows = upcomingFrom
      ? store.upcomingAfter(place, addDays(upcomingFrom, -DAYS_OF_REACH))
      : store.byEventAfter(place, !historyLast);
    for (const row of rows) yield { seq, place: row, upcomingFrom, historyLast, json: row.json };
  }
  if (!upcomingFrom) yield* store.changedAfter(seq);
}

/** A block may have been moved out of the past, whose events the download has not brought yet. */
function withItsEvent(json: string, store: RecordStore, isNumbered: boolean): string {
  const record = parseRecord(json);
  if (record.entity !== 'VenueBlock') return json;
  const event = JSON.stringify(store.get(record.fields.eventId));
  return `${isNumbered ? numbered(event, store.lastSeq()) : event},${json}`;
}

/** History is most of a download, and is never given back. */
const numbered = (json: string, seq: number): string =>
  json.startsWith('{"entity":"HistoryEntry"') ? json : `{"seq":${seq},${json.slice(1)}`;

export const lineageField = ({ epochs }: Database, after: string, lastSeq: number): string =>
  `,"lineage":${JSON.stringify(epochs.lineage(after, lastSeq))}`;

/** Begins a page with as many of the rows as it holds. Gives the last that it took, and whether any are left. */
function fillPage<Row extends { json: string }>(
  rows: Iterable<Row>,
  mostRecords: number,
  asSent: (row: Row) => string | undefined,
): { page: ByteWriter; last: Row | undefined; more: boolean } {
  const page = new ByteWriter();
  // Rows that are withheld count too, or a department with few orders would have every order read in one go.
  const scanned = { rows: 0, bytes: 0 };
  let last: Row | undefined;
  let sent = 0;
  let more = false;
  page.write('{"records":[');
  for (const row of rows) {
    more = scanned.rows >= mostRecords || Math.max(scanned.bytes, page.length) >= PAGE_BYTES;
    if (more) break;
    last = row;
    scanned.rows += 1;
    scanned.bytes += row.json.length;
    const json = asSent(row);
    if (!json) continue;
    if (sent++ > 0) page.writeComma();
    page.write(json);
  }
  page.write(']');
  return { page, last, more };
}

/** The next page of records, as JSON. */
export function pullPage(
  database: Database,
  account: Account,
  { cursor, marks, after, dismissedUpTo, upcomingAt, historyLast, recentOrders, onlyNews }: Holding,
  mostRecords: number,
  now: Date,
): Buffer {
  const [{ epochs }, { user }] = [database, account];
  const store = database.records(user.propertyId);
  const seesAll = mayBook(user.role);
  const key = keyOf(database, account);
  const given = readCursor(cursor, key, epochs);
  const reset = !given || ![...marks, ...(after ? [after] : [])].every((mark) => epochs.hasReached(mark));
  const isFollowed = seesAll && after !== undefined;
  const upcomingFrom = upcomingAt && addDays(upcomingAt.toISOString(), -DAYS_BACK);
  const beginning = seesAll ? { seq: store.lastSeq(), place: OUTSET, upcomingFrom, historyLast } : { seq: 0 };
  const cutAsked = recentOrders ? 'new' : undefined;
  const department = seesAll ? undefined : new DepartmentPull(database, user, now, reset ? cutAsked : given.cut);

  const asSent = ({ json, seq, place }: Position & { json: string }) => {
    const sent = isFollowed ? numbered(json, place?.seq ?? seq) : json;
    return onlyNews ? withItsEvent(sent, store, isFollowed) : sent;
  };

  const from: Position = reset ? beginning : onlyNews ? { seq: given.seq } : given;
  const { page, last, more } = department
    ? fillPage(department.rowsAfter(from.seq), mostRecords, (row) => department.asSent(row))
    : fillPage(recordsAfter(store, from), mostRecords, asSent);
  let position: Position = last ?? from;
  const heldFrom = more ? undefined : position.upcomingFrom;
  if (!more) position = { seq: position.seq, place: heldFrom ? OUTSET : undefined, historyLast: position.historyLast };
  const cut = department?.cut;
  const next = writeCursor({ ...position, cut }, key, (seq = store.lastSeq()) => epochs.markAt(seq));
  page.write(`,"cursor":"${next}","more":${!!position.place || more},"reset":${reset}`);
  if (isFollowed) page.write(lineageField(database, reset ? '' : after, store.lastSeq()));
  if (heldFrom) page.write(`,"heldFrom":"${heldFrom}"`);
  if (cut) page.write(`,"ordersFrom":"${cut.from}"`);
  if (onlyNews) page.write(`,"mark":"${epochs.markAt(position.seq)}"`);
  const dismissed = dismissedUpTo === undefined ? undefined : database.dismissals.after(user.id, dismissedUpTo);
  page.write(dismissed ? `,"dismissed":${JSON.stringify(dismissed)}}` : '}');
  return page.bytes();
}

/** History ends at the device's cursor, so a page holds nothing that the server could lose without the device noticing. */
export function historyPage(
  database: Database,
  account: Account,
  { cursor, from }: { cursor: string; from: string },
  mostRecords: number,
): Buffer {
  const { role, propertyId } = account.user;
  const given = readCursor(cursor, keyOf(database, account), database.epochs);
  const [eventId = '', seq] = from.split('.');
  const place = { eventId, seq: Number(seq) || 0 };
  const rows = given && mayBook(role) ? database.records(propertyId).historyAfter(place, given.seq) : [];
  const { page, last, more } = fillPage(rows, mostRecords, ({ json }) => json);
  page.write(`,"next":${more && last ? `"${last.eventId}.${last.seq}"` : null},"reset":${!given}}`);
  return page.bytes();
}
