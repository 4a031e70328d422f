import type { Around, Notice } from '../../rules/notices/notice';
import { noticesFor } from '../../rules/notices/notices';
import { eventFile } from '../../rules/records/event-file';
import { findRow } from '../../rules/records/record-source';
import type { Actor } from '../../rules/records/records';
import { type EventSummary, summarize } from '../../rules/records/summary';
import { todayAt } from '../../rules/time/property-time';
import type { RecordStore } from '../database/record-store';

/** One look at a property's notices. An event is read once, however many users it is asked about for. */
export class NoticeReader {
  /** Nothing that this reads is older than this change. */
  readonly seq: number;
  readonly around: Around;
  private readonly summaries = new Map<string, EventSummary>();

  constructor(
    private readonly store: RecordStore,
    now: Date,
  ) {
    const zone = findRow(store, 'Property', store.propertyId)?.timezone ?? 'UTC';
    this.seq = store.lastSeq();
    this.around = { source: store, zone, today: todayAt(now.toISOString(), zone) };
  }

  noticesOf(user: Actor, eventIds: readonly string[]): Notice[] {
    const summaries = eventIds.map((id) => {
      const summary = this.summaries.get(id) ?? summarize(id, eventFile(this.store.ofEvent(id)));
      this.summaries.set(id, summary);
      return summary;
    });
    return noticesFor(user, summaries, this.around);
  }
}
