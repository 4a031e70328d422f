import type { EventSummary } from '../../rules/overview/summary';
import { groupBy } from '../../rules/records/group-by';
import { LockIndex } from '../../rules/records/lock-index';
import { type Lock, locksOf } from '../../rules/records/locks';
import { NameIndex } from '../../rules/records/name-index';
import type { Contender } from '../../rules/records/rank-fields';
import { closedVenueId, isWholeVenue, type RecordSource } from '../../rules/records/record-source';
import type { Entity, Stored } from '../../rules/records/records';
import { remembered } from '../../rules/records/remembered';
import type { Span } from '../../rules/time/property-time';
import { CATALOGUE } from './stored-files';

/** The server's records in memory: a summary of every event, and the whole file of those in use. */
export class HeldRecords implements RecordSource {
  readonly summaries = new Map<string, EventSummary>();
  readonly files = new Map<string, Stored[]>();
  private readonly records = new Map<string, Stored>();
  private readonly locks = new LockIndex();
  private wholes: Stored[] = [];
  private closures = new Map<string | undefined, Stored[]>();
  /** Each is made when first asked for, since launch needs at most the venues'. */
  private readonly indexes = new Map<Entity, NameIndex>();

  holdSummaries(summaries: EventSummary[]): void {
    for (const summary of summaries) {
      this.summaries.set(summary.id, summary);
      for (const block of summary.event?.blocks ?? []) this.locks.add(summary.id, block);
    }
  }

  /** An event keeps its place while a change to it is unsent, so that what is known of its neighbours still holds. */
  summariesWith(unsent: ReadonlyMap<string, EventSummary>): EventSummary[] {
    const all = Array.from(this.summaries.values());
    if (unsent.size === 0) return all;
    const changed = new Map<EventSummary, EventSummary>();
    for (const [id, summary] of unsent) {
      const held = this.summaries.get(id);
      if (held) changed.set(held, summary);
      else all.push(summary);
    }
    return changed.size === 0 ? all : all.map((summary) => changed.get(summary) ?? summary);
  }

  holdFile(id: string, records: Stored[]): void {
    this.files.set(id, records);
    if (id === CATALOGUE) {
      this.wholes = records.filter(isWholeVenue);
      this.closures = groupBy(records.filter(closedVenueId), closedVenueId);
      this.indexes.clear();
    }
    for (const record of records) this.records.set(record.id, record);
  }

  keepOnlyFiles(wanted: ReadonlySet<string>): void {
    for (const [id, records] of this.files) {
      if (wanted.has(id)) continue;
      for (const record of records) this.records.delete(record.id);
      this.files.delete(id);
    }
  }

  get(id: string): Stored | undefined {
    return this.records.get(id);
  }

  ofEvent(eventId: string): Stored[] {
    return this.files.get(eventId) ?? [];
  }

  entries(entity: Entity): Stored[] {
    return this.files.get(CATALOGUE)?.filter((record) => record.entity === entity) ?? [];
  }

  private names(entity: Entity): NameIndex {
    return remembered(this.indexes, entity, () => new NameIndex(this.entries(entity)));
  }

  countOf(entity: Entity): number {
    return this.names(entity).countOf(entity);
  }

  namesakes(entity: Entity, key: string): Stored[] {
    return this.names(entity).namesakes(entity, key);
  }

  wholeVenues(): Stored[] {
    return this.wholes;
  }

  closuresOf(venueId: string): Stored[] {
    return this.closures.get(venueId) ?? [];
  }

  hasEvents(): boolean {
    return [...this.summaries.values()].some(({ event }) => event);
  }

  contender(eventId: string): Contender | undefined {
    return this.summaries.get(eventId)?.event;
  }

  locksStarting(venueId: string, window: Span): Lock[] {
    return this.locks.eventsStarting(window).flatMap((id) => {
      const event = this.summaries.get(id)?.event;
      return event ? locksOf(event, event.blocks, venueId) : [];
    });
  }
}
