import type { Span } from '../../rules/time/property-time';
import { type Lock, locksOf, type RecordSource } from '../../rules/records/record-source';
import type { Entity, Stored } from '../../rules/records/records';
import type { EventSummary } from '../../rules/records/summary';
import { CATALOGUE, type StoredSummary, weekOf } from './local-database';

/** The server's records in memory: a summary of every event, and the whole file of those in use. */
export class HeldRecords implements RecordSource {
  readonly summaries = new Map<string, EventSummary>();
  readonly files = new Map<string, Stored[]>();
  private readonly records = new Map<string, Stored>();
  /** An event that has moved stays listed under its old weeks too, which costs only a wasted look. */
  private readonly idsByWeek = new Map<number, Set<string>>();

  holdSummaries(summaries: StoredSummary[]): void {
    for (const summary of summaries) {
      this.summaries.set(summary.id, summary);
      for (const week of summary.weeks)
        this.idsByWeek.set(week, (this.idsByWeek.get(week) ?? new Set<string>()).add(summary.id));
    }
  }

  holdFile(id: string, records: Stored[]): void {
    this.files.set(id, records);
    for (const record of records) this.records.set(record.id, record);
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

  hasEvents(): boolean {
    return [...this.summaries.values()].some(({ event }) => event);
  }

  locksStarting(venueId: string, window: Span): Lock[] {
    // A window is far shorter than a week, so it touches at most two.
    const ids = new Set(
      [window.start, window.end].flatMap((instant) => [...(this.idsByWeek.get(weekOf(instant)) ?? [])]),
    );
    return [...ids].flatMap((id) => {
      const event = this.summaries.get(id)?.event;
      return event ? locksOf(event, event.blocks, venueId) : [];
    });
  }
}
