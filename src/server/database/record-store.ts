import { entitiesThat } from '../../rules/records/entities';
import { deferred, frozenFields, isDeferred } from '../../rules/records/frozen';
import { blockLock, type Lock } from '../../rules/records/locks';
import { nameKeyOf } from '../../rules/records/name-index';
import type { Contender } from '../../rules/records/rank-fields';
import { findRow, type RecordSource } from '../../rules/records/record-source';
import { type Entity, eventIdOf, type Stored } from '../../rules/records/records';
import type { Registry } from '../../rules/save/saving';
import type { Span } from '../../rules/time/property-time';
import type { Connection } from './connection';
import { noteEntryChange } from './entry-cache';
import type { Epochs } from './epochs';
import { FOR_BOOKERS, FOR_OPERATIONS, HISTORY, NOT_HISTORY } from './schema';

const FREEZES = `entity IN ('${entitiesThat(({ frozen }) => frozen.length > 0).join("', '")}')`;

// Records are built as JSON in SQL, so that a page is sent without being parsed. Ids and entities need no escaping.
const recordJson = (frozenAs: 'value' | 'length') =>
  `'{"entity":"' || entity || '","id":"' || id || '","version":' || version || ',"fields":' ||
   iif(${FREEZES}, '{' || (
     SELECT coalesce(group_concat('"' || field || '":' || ${frozenAs} || ',', ''), '') FROM frozen WHERE record_id = id
   ) || substr(fields, 2), fields) || '}'`;

const RECORD_JSON = recordJson('value');
/** With only the length of each frozen value. */
const LIGHT_JSON = recordJson('length');

// Every save runs these, so their text is joined once. The + before a column keeps the planner off the property index,
// which would scan the whole property. A parameter that could match a partial index has one too, or SQLite would plan
// the statement again for each value.
const BY_ID = `SELECT ${LIGHT_JSON} FROM records WHERE +property_id = ? AND id = ?`;
const WHOLE_BY_ID = `SELECT ${RECORD_JSON} FROM records WHERE +property_id = ? AND id = ?`;
const OF_EVENT = `SELECT ${LIGHT_JSON} FROM records INDEXED BY records_by_file WHERE property_id = ? AND event_id = +? AND ${NOT_HISTORY}`;
const entriesIn = (index: string, condition: string) =>
  `SELECT ${RECORD_JSON} FROM records INDEXED BY ${index} WHERE property_id = ? AND ${condition}`;
const ENTRIES = entriesIn('records_by_file', `event_id = '' AND entity = +?`);
const NAMESAKES = entriesIn('entries_by_name', `event_id = '' AND entity = +? AND name_key = ?`);
const WHOLE_VENUES = entriesIn('whole_venues', `entity = 'Venue' AND fields ->> 'partIds' <> '[]'`);
const CLOSURES = entriesIn(
  'entries_by_name',
  `event_id = '' AND entity = 'VenueClosure' AND fields ->> 'venueId' = ? AND fields ->> 'deleted' IS NULL`,
);

const INSERT = `INSERT INTO records (id, property_id, entity, version, event_id, name_key, fields) VALUES (?, ?, ?, ?, ?, ?, ?)`;
/** It may fire triggers, so SQLite first copies every page that it changes. */
const UPSERT = `${INSERT} ON CONFLICT (id) DO UPDATE
  SET seq = (SELECT max(seq) + 1 FROM records), version = excluded.version, name_key = excluded.name_key, fields = excluded.fields`;

export interface Place {
  eventId: string;
  seq: number;
}

/** Rows come as arrays, which the driver builds faster than objects. */
type LockRow = [start: string, end: string, position: number, id: string, name: string, status: Lock['status']];

interface PulledRow {
  seq: number;
  json: string;
}

export const parseRecord = (json: string): Stored => JSON.parse(json) as Stored;

/** One property's records. Every statement is bound to that property. */
export class RecordStore implements RecordSource, Registry {
  constructor(
    private readonly connection: Connection,
    private readonly epochs: Epochs,
    readonly propertyId: string,
  ) {}

  private selectJson(query: string, values: string[]): string[] {
    return this.connection.sql<string>(query).pluck().all(this.propertyId, values);
  }

  private select(query: string, ...values: string[]): Stored[] {
    return this.selectJson(query, values).map((json) => this.parseLight(json));
  }

  private selectEntries(query: string, ...values: string[]): Stored[] {
    return this.selectJson(query, values).map(parseRecord);
  }

  private parseLight(json: string): Stored {
    const record = parseRecord(this.read(json));
    const fields = record.fields as Record<string, unknown>;
    for (const field of frozenFields(record)) {
      const length = fields[field];
      if (typeof length === 'number') fields[field] = deferred(length, () => this.frozenValue(record.id, field));
    }
    return record;
  }

  private frozenValue(id: string, field: string): object {
    const value = this.connection.sql<string>('SELECT value FROM frozen WHERE record_id = ? AND field = ?').pluck();
    return JSON.parse(this.read(value.get(id, field) as string)) as object;
  }

  /** Stores what the record has newly frozen, and returns the rest of its fields as JSON. */
  private setFrozenApart(record: Stored): string {
    let fields = record.fields as Record<string, unknown>;
    for (const field of frozenFields(record)) {
      const value = fields[field];
      if (!value) continue;
      fields = { ...fields, [field]: undefined };
      if (isDeferred(value)) continue;
      const json = this.written(JSON.stringify(value));
      this.connection.sql('INSERT OR REPLACE INTO frozen VALUES (?, ?, ?, ?)').run(record.id, field, json.length, json);
    }
    return this.written(JSON.stringify(fields));
  }

  /** Sees the JSON of each record that is looked up, and of each frozen value that is loaded. */
  protected read(json: string): string {
    return json;
  }

  /** Sees all the JSON that is about to be stored. */
  protected written(json: string): string {
    return json;
  }

  /** The whole record, as it is sent. */
  jsonOf(id: string): string | undefined {
    return this.selectJson(WHOLE_BY_ID, [id])[0];
  }

  get(id: string): Stored | undefined {
    return this.select(BY_ID, id)[0];
  }

  ofEvent(eventId: string): Stored[] {
    return this.select(OF_EVENT, eventId);
  }

  entries(entity: Entity): Stored[] {
    return this.selectEntries(ENTRIES, entity);
  }

  countOf(entity: Entity): number {
    return this.connection
      .sql<number>(
        `SELECT count(*) FROM records INDEXED BY entries_by_name WHERE property_id = ? AND event_id = '' AND entity = ?`,
      )
      .pluck()
      .get(this.propertyId, entity) as number;
  }

  namesakes(entity: Entity, key: string): Stored[] {
    return this.selectEntries(NAMESAKES, entity, key);
  }

  wholeVenues(): Stored[] {
    return this.selectEntries(WHOLE_VENUES);
  }

  closuresOf(venueId: string): Stored[] {
    return this.selectEntries(CLOSURES, venueId);
  }

  hasEvents(): boolean {
    return (
      this.connection.sql(`SELECT 1 FROM records WHERE property_id = ? AND entity = 'Event'`).get(this.propertyId) !==
      undefined
    );
  }

  locksStarting(venueId: string, window: Span): Lock[] {
    return this.connection
      .sql<LockRow>(
        `SELECT block.fields ->> 'start', block.fields ->> 'end', block.fields ->> 'position',
                event.id, event.fields ->> 'name', event.fields ->> 'status'
         FROM records block INDEXED BY blocks_by_venue JOIN records event ON event.id = block.event_id
         WHERE block.entity = 'VenueBlock' AND block.property_id = ? AND block.fields ->> 'venueId' = ?
           AND block.fields ->> 'start' BETWEEN ? AND ? AND block.fields ->> 'deleted' IS NULL`,
      )
      .raw()
      .all(this.propertyId, venueId, window.start, window.end)
      .map(([start, end, position, id, name, status]) =>
        blockLock({ id, name, status }, { venueId, start, end, position }),
      );
  }

  contender(eventId: string): Contender | undefined {
    return findRow(this, 'Event', eventId);
  }

  /** Reads one record at a time, and lets the caller write in between. */
  *allButHistory(): Iterable<Stored> {
    const next = this.connection.sql<PulledRow>(
      `SELECT seq, ${LIGHT_JSON} AS json FROM records INDEXED BY records_by_property
       WHERE property_id = ? AND seq > ? AND entity <> 'HistoryEntry' ORDER BY seq LIMIT 1`,
    );
    for (let row = next.get(this.propertyId, 0); row; row = next.get(this.propertyId, row.seq))
      yield this.parseLight(row.json);
  }

  eventIdsWithOrders(): string[] {
    return this.connection
      .sql<string>(
        `SELECT DISTINCT event_id FROM records WHERE property_id = ? AND ${FOR_OPERATIONS} AND entity = 'EventOrder'`,
      )
      .pluck()
      .all(this.propertyId);
  }

  put(...records: Stored[]): void {
    if (records.length > 0) this.epochs.beginOwn();
    if (records.some((record) => eventIdOf(record) === undefined)) noteEntryChange(this.connection);
    for (const record of records)
      this.connection
        .sql(record.version === 1 ? INSERT : UPSERT)
        .run(
          record.id,
          this.propertyId,
          record.entity,
          record.version,
          eventIdOf(record) ?? '',
          nameKeyOf(record),
          this.setFrozenApart(record),
        );
  }

  /** Keeps the version and the seq, so no device is sent the change. */
  rewrite(record: Stored): void {
    if (eventIdOf(record) === undefined) noteEntryChange(this.connection);
    this.connection
      .sql('UPDATE records SET name_key = ?, fields = ? WHERE id = ? AND property_id = ?')
      .run(nameKeyOf(record), this.setFrozenApart(record), record.id, this.propertyId);
  }

  lastSeq(): number {
    return (
      this.connection
        .sql<number | null>('SELECT max(seq) FROM records WHERE property_id = ?')
        .pluck()
        .get(this.propertyId) ?? 0
    );
  }

  changedAfter(seq: number): Iterable<PulledRow> {
    return this.connection
      .sql<PulledRow>(
        `SELECT seq, ${RECORD_JSON} AS json FROM records
         WHERE property_id = ? AND seq > ? AND ${FOR_BOOKERS} ORDER BY seq`,
      )
      .iterate(this.propertyId, seq);
  }

  /** Only names the records, since a department may need few of them. */
  changedForOperationsAfter(seq: number): Iterable<Place & { id: string }> {
    return this.connection
      .sql<Place & { id: string }>(
        `SELECT seq, id, event_id AS eventId FROM records WHERE property_id = ? AND seq > ? AND ${FOR_OPERATIONS} ORDER BY seq`,
      )
      .iterate(this.propertyId, seq);
  }

  /** The catalogues first, and then event by event. */
  byEventAfter(place: Place, withHistory: boolean): Iterable<PulledRow & Place> {
    return this.byEvent(place, withHistory ? 'true' : NOT_HISTORY);
  }

  historyAfter(place: Place, upToSeq: number): Iterable<PulledRow & Place> {
    return this.byEvent(place, `${HISTORY} AND seq <= :upToSeq`, { upToSeq });
  }

  /** The index is put in order on its own, or each event's records would be copied to be sorted. */
  private *byEvent(after: Place, condition: string, values = {}): Iterable<PulledRow & Place> {
    const rows = this.connection
      .sql<[seq: number, eventId: string, json: string]>(
        `SELECT place.seq, place.eventId, ${RECORD_JSON} FROM (
           SELECT event_id AS eventId, seq FROM records INDEXED BY records_by_file
           WHERE property_id = :propertyId AND (event_id, seq) > (:eventId, :seq) AND ${condition}
           ORDER BY event_id, seq LIMIT -1
         ) place CROSS JOIN records ON records.seq = place.seq
         WHERE ${FOR_BOOKERS} ORDER BY place.eventId, place.seq`,
      )
      .raw()
      .iterate({ propertyId: this.propertyId, eventId: after.eventId, seq: after.seq, ...values });
    for (const [seq, eventId, json] of rows) yield { seq, eventId, json };
  }

  /** In the same order, the catalogues and just the own record and blocks of each event with a block from `date` on. */
  upcomingAfter(place: Place, date: string): Iterable<PulledRow & Place> {
    return this.connection
      .sql<PulledRow & Place>(
        `SELECT seq, event_id AS eventId, ${RECORD_JSON} AS json FROM records INDEXED BY records_by_file
         WHERE event_id IN (
             SELECT '' UNION
             SELECT event_id FROM records INDEXED BY blocks_by_venue
             WHERE entity = 'VenueBlock' AND fields ->> 'start' >= :date AND event_id >= :eventId AND fields ->> 'venueId' IN (
               SELECT id FROM records INDEXED BY records_by_file WHERE property_id = :propertyId AND event_id = ''))
           AND ${NOT_HISTORY} AND (event_id = '' OR entity IN ('Event', 'VenueBlock'))
           AND property_id = :propertyId AND (event_id, seq) > (:eventId, :seq)
         ORDER BY event_id, seq`,
      )
      .iterate({ propertyId: this.propertyId, eventId: place.eventId, seq: place.seq, date });
  }

  takeOrderNumber(year: number, step = 1): number {
    return this.connection
      .sql<number>(
        'INSERT INTO order_counters VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET last = last + excluded.last RETURNING last',
      )
      .pluck()
      .get(this.propertyId, year, step) as number;
  }

  retireOrderNumbers(): void {
    this.connection
      .sql('INSERT OR REPLACE INTO retired_numbers SELECT * FROM order_counters WHERE property_id = ?')
      .run(this.propertyId);
  }

  isRetiredNumber(number: string): boolean {
    const [, year, count] = number.split('-').map(Number);
    const retired = this.connection.sql(
      'SELECT 1 FROM retired_numbers WHERE property_id = ? AND year = ? AND last >= ?',
    );
    return retired.get(this.propertyId, year, count) !== undefined;
  }

  belongsElsewhere(id: string): boolean {
    return (
      this.connection.sql('SELECT 1 FROM records WHERE id = ? AND property_id <> ?').get(id, this.propertyId) !==
      undefined
    );
  }

  emailUsedElsewhere(email: string): boolean {
    const other = this.connection.sql(
      `SELECT 1 FROM records WHERE entity = 'User' AND fields ->> 'email' = ? AND property_id <> ?`,
    );
    return other.get(email, this.propertyId) !== undefined;
  }
}
