import { setImmediate } from 'node:timers/promises';
import type { Around, Notice } from '../../rules/notices/notice';
import { noticesFor } from '../../rules/notices/notices';
import { type EventSummary, summarize } from '../../rules/overview/summary';
import { eventFile } from '../../rules/records/event-file';
import { findRow } from '../../rules/records/record-source';
import type { Actor, Order } from '../../rules/records/records';
import { todayAt } from '../../rules/time/property-time';
import type { RecordStore } from '../database/record-store';

/** Requests get their turn after this much reading. */
const STEP_MS = 10;

/** Whether every notice that the order could raise is now the later one's to raise. */
function isSuperseded(order: Order, later: Order): boolean {
  if (later.revision <= order.revision) return false;
  return order.status === 'dispatched'
    ? later.status === 'dispatched' && order.departments.every((department) => later.departments.includes(department))
    : later.status === 'dispatched' || later.submittedBy === order.submittedBy;
}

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

  async noticesOf(user: Actor, eventIds: readonly string[]): Promise<Notice[]> {
    const summaries: EventSummary[] = [];
    let stepBegan = performance.now();
    for (const id of eventIds) {
      if (performance.now() - stepBegan > STEP_MS) {
        await setImmediate();
        stepBegan = performance.now();
      }
      const summary = this.summaries.get(id) ?? this.summaryOf(id);
      this.summaries.set(id, summary);
      summaries.push(summary);
    }
    return noticesFor(user, summaries, this.around);
  }

  /** Summing up an order loads its snapshot, so those that can raise no notice are left out. */
  private summaryOf(eventId: string): EventSummary {
    const file = eventFile(this.store.ofEvent(eventId));
    const orders = file.orders.filter((order) => !file.orders.some((later) => isSuperseded(order, later)));
    return summarize(eventId, { ...file, orders });
  }
}
