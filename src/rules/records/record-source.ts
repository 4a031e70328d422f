import type { Span } from '../time/property-time';
import { type EventFile, eventFile } from './event-file';
import { LockIndex } from './lock-index';
import { type Lock, locksOf } from './locks';
import { NameIndex } from './name-index';
import type { Contender } from './rank-fields';
import { type Entity, eventIdOf, type Row, rowOf, type Stored } from './records';

/** One property's records, as the rules read them: from SQLite on the server, from memory on a device. */
export interface RecordSource {
  get(id: string): Stored | undefined;
  /** The event's own record and all that belong to it. History may be left out. */
  ofEvent(eventId: string): Stored[];
  /** The users, or the entries of one catalogue. */
  entries(entity: Entity): Stored[];
  countOf(entity: Entity): number;
  /** The entries of one catalogue whose name has this `nameKey`. */
  namesakes(entity: Entity, key: string): Stored[];
  /** The venues that are made of parts. */
  wholeVenues(): Stored[];
  hasEvents(): boolean;
  /** At least the lock of every live block in the venue that starts within the window. Ask through `locksOn`. */
  locksStarting(venueId: string, window: Span): Lock[];
  /** Those that have not been removed. Ask through `locksOn`. */
  closuresOf(venueId: string): Stored[];
  /** Of any event that has a lock, even if its records are not at hand. */
  contender(eventId: string): Contender | undefined;
}

export function findRow<E extends Entity>(
  source: Pick<RecordSource, 'get'>,
  entity: E,
  id: string | null,
): Row<E> | undefined {
  const record = id === null ? undefined : source.get(id);
  return record?.entity === entity ? rowOf(record as Stored<E>) : undefined;
}

/** What people call a user or a catalogue entry; empty if it is not held. */
export function nameOf(source: Pick<RecordSource, 'get'>, id: string | null): string {
  const fields = id === null ? undefined : source.get(id)?.fields;
  if (fields && 'displayName' in fields) return fields.displayName;
  return fields && 'name' in fields ? fields.name : '';
}

type NamedLine =
  | Pick<Row<'EventMenuLine'>, 'customName' | 'menuItemId'>
  | Pick<Row<'EventRequirement'>, 'customName' | 'requirementItemId'>;

export const lineName = (source: Pick<RecordSource, 'get'>, line: NamedLine): string =>
  line.customName ?? nameOf(source, 'menuItemId' in line ? line.menuItemId : line.requirementItemId);

export const isWholeVenue = (record: Stored): boolean => record.entity === 'Venue' && record.fields.partIds.length > 0;

/** The venue that the record closes, if it is a closure that has not been removed. */
export const closedVenueId = (record: Stored): string | undefined =>
  record.entity === 'VenueClosure' && !record.fields.deleted ? record.fields.venueId : undefined;

/** Records written over a source that stays as it is: a save in progress, or a device's unsent saves. */
export class Overlay implements RecordSource {
  readonly written = new Map<string, Stored>();
  private readonly events = new Map<string, Map<string, Stored>>();
  private readonly files = new Map<string, EventFile>();
  private readonly outsideEvents = new Map<string, Stored>();
  private readonly names = new NameIndex();
  private readonly added = new Map<Entity, number>();
  private readonly locksByVenue = new Map<string, LockIndex>();

  constructor(private readonly base: RecordSource) {}

  put(record: Stored): void {
    this.written.set(record.id, record);
    const eventId = eventIdOf(record);
    if (eventId === undefined) return this.putOutsideEvents(record);
    const records = this.events.get(eventId) ?? new Map<string, Stored>();
    for (const held of records.size === 0 ? [...this.base.ofEvent(eventId), record] : [record]) {
      records.set(held.id, held);
      if (held.entity === 'VenueBlock') this.locksIn(held.fields.venueId).add(eventId, held.fields);
    }
    this.events.set(eventId, records);
    if (record.entity !== 'HistoryEntry') this.files.delete(eventId);
  }

  private putOutsideEvents(record: Stored): void {
    const { id, entity } = record;
    if (!this.outsideEvents.has(id) && !this.base.get(id)) this.added.set(entity, (this.added.get(entity) ?? 0) + 1);
    this.outsideEvents.set(id, record);
    this.names.put(record);
  }

  private locksIn(venueId: string): LockIndex {
    const locks = this.locksByVenue.get(venueId) ?? new LockIndex();
    this.locksByVenue.set(venueId, locks);
    return locks;
  }

  forgetEvent(eventId: string): void {
    for (const id of this.events.get(eventId)?.keys() ?? []) this.written.delete(id);
    this.events.delete(eventId);
    this.files.delete(eventId);
  }

  hasChanged(eventId: string): boolean {
    return this.events.has(eventId);
  }

  /** The file of an event that has changed. It is sorted again only after a further change. */
  changedFile(eventId: string): EventFile {
    const file = this.files.get(eventId) ?? eventFile(this.ofEvent(eventId));
    this.files.set(eventId, file);
    return file;
  }

  /** What was written of the property, its users and its catalogues. */
  writtenOutsideEvents(): Stored[] {
    return [...this.outsideEvents.values()];
  }

  changedEventIds(): string[] {
    return [...this.events.keys()];
  }

  get(id: string): Stored | undefined {
    return this.written.get(id) ?? this.base.get(id);
  }

  ofEvent(eventId: string): Stored[] {
    const records = this.events.get(eventId);
    return records ? [...records.values()] : this.base.ofEvent(eventId);
  }

  entries(entity: Entity): Stored[] {
    const unchanged = this.base.entries(entity).filter((entry) => !this.written.has(entry.id));
    return [...unchanged, ...this.writtenOutsideEvents().filter((record) => record.entity === entity)];
  }

  countOf(entity: Entity): number {
    return this.base.countOf(entity) + (this.added.get(entity) ?? 0);
  }

  namesakes(entity: Entity, key: string): Stored[] {
    const unchanged = this.base.namesakes(entity, key).filter((entry) => !this.written.has(entry.id));
    return [...unchanged, ...this.names.namesakes(entity, key)];
  }

  wholeVenues(): Stored[] {
    const unchanged = this.base.wholeVenues().filter((venue) => !this.written.has(venue.id));
    return [...unchanged, ...this.writtenOutsideEvents().filter(isWholeVenue)];
  }

  closuresOf(venueId: string): Stored[] {
    const unchanged = this.base.closuresOf(venueId).filter((closure) => !this.written.has(closure.id));
    return [...unchanged, ...this.writtenOutsideEvents().filter((record) => closedVenueId(record) === venueId)];
  }

  hasEvents(): boolean {
    return this.events.size > 0 || this.base.hasEvents();
  }

  contender(eventId: string): Contender | undefined {
    return this.events.has(eventId) ? this.changedFile(eventId).event : this.base.contender(eventId);
  }

  locksStarting(venueId: string, window: Span): Lock[] {
    const unchanged = this.base.locksStarting(venueId, window).filter((lock) => !this.events.has(lock.holder.id));
    const changed = (this.locksByVenue.get(venueId)?.eventsStarting(window) ?? [])
      .filter((eventId) => this.events.has(eventId))
      .flatMap((eventId) => {
        const { event, blocks } = this.changedFile(eventId);
        return event ? locksOf(event, blocks, venueId) : [];
      });
    return [...unchanged, ...changed];
  }
}
