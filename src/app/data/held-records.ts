import type { Span } from '../../rules/property-time';
import { type Lock, locksOf, type RecordSource } from '../../rules/record-source';
import type { Stored } from '../../rules/records';
import type { EventSummary } from '../../rules/summary';
import { CATALOGUE } from './local-database';

/** The server's records in memory: a summary of every event, and the whole file of those in use. */
export class HeldRecords implements RecordSource {
  readonly summaries = new Map<string, EventSummary>();
  readonly files = new Map<string, Stored[]>();
  private readonly records = new Map<string, Stored>();

  holdSummaries(summaries: EventSummary[]): void {
    for (const summary of summaries) this.summaries.set(summary.id, summary);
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

  users(): Stored[] {
    return this.files.get(CATALOGUE)?.filter((record) => record.entity === 'User') ?? [];
  }

  hasEvents(): boolean {
    return [...this.summaries.values()].some(({ event }) => event);
  }

  locksStarting(venueId: string, window: Span): Lock[] {
    const locks: Lock[] = [];
    for (const { event } of this.summaries.values()) {
      if (event && event.start <= window.end && event.end >= window.start)
        locks.push(...locksOf(event, event.blocks, venueId));
    }
    return locks;
  }
}
