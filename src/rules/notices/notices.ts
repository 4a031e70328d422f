import { mayBook } from '../records/permissions';
import { type Actor, ascending } from '../records/records';
import type { EventSummary } from '../records/summary';
import type { Span } from '../time/property-time';
import { eventNotices } from './event-notices';
import type { Around, Notice } from './notice';
import { orderNotices } from './order-notices';

const canWait = ({ kind, forInformation = false }: Notice) => forInformation || kind === 'expired';

/** The notices of each event's orders, which hold for as long as the user, the day and the zone do. */
export type KnownNotices = WeakMap<EventSummary['orders'], Notice[]>;

/** What one user is to be told: for the badges, for a device's notifications and for the server's pushes alike. */
export function noticesFor(
  me: Actor,
  summaries: readonly EventSummary[],
  around: Around,
  known?: KnownNotices,
): Notice[] {
  const notices: Notice[] = [];
  const isAhead = ({ end }: Span) => end > around.today.start;
  for (const { event, orders } of summaries) {
    if (event && isAhead(event) && mayBook(me.role)) notices.push(...eventNotices(me.id, event, around));
    if (!orders.some(isAhead)) continue;
    const ofOrders = known?.get(orders) ?? orderNotices(me, orders, around);
    known?.set(orders, ofOrders);
    notices.push(...ofOrders);
  }
  return notices.sort((a, b) => Number(canWait(a)) - Number(canWait(b)) || ascending(a.start, b.start));
}
