import type { EventSummary } from '../overview/summary';
import { mayStand } from '../overview/survey';
import { mayBook } from '../records/permissions';
import { findRow } from '../records/record-source';
import { type Actor, ascending } from '../records/records';
import type { Span } from '../time/property-time';
import { eventNotices } from './event-notices';
import type { Around, Notice } from './notice';
import { orderNotices } from './order-notices';
import { rankNotices } from './rank-notices';
import { reminders } from './reminders';

const canWait = ({ notifiesAt, forInformation = false }: Notice) => forInformation || !!notifiesAt;

/** The notices of each summary, which hold for as long as the user, the day and the property do. */
export type KnownNotices = WeakMap<EventSummary, readonly Notice[]>;

const NONE: readonly Notice[] = [];

function noticesOf(me: Actor, summary: EventSummary, around: Around): readonly Notice[] {
  const { event, orders } = summary;
  const isAhead = ({ end }: Span) => end > around.today.start;
  const ofEvent =
    event && isAhead(event) && mayBook(me.role)
      ? [...eventNotices(me.id, event, around), ...rankNotices(me.id, event, around)]
      : NONE;
  // Nearly all of a hotel's orders are long over, and are passed by at a glance.
  return orders.some((order) => mayStand(order, around.today)) || (event && isAhead(event) && orders.length > 0)
    ? ofEvent.concat(orderNotices(me, summary, around))
    : ofEvent;
}

/** These tell of other events, or name people and venues, and so can change while their own event does not. */
const readsOthers = ({ event }: EventSummary): boolean =>
  !!event?.reversion || !!event?.rankNews || !!event?.replacedMoves.length;

/** What one user is to be told: for the badges, for a device's notifications and for the server's pushes alike. */
export function noticesFor(
  me: Actor,
  summaries: readonly EventSummary[],
  around: Around,
  known?: KnownNotices,
): Notice[] {
  const terms = mayBook(me.role) && findRow(around.source, 'Property', me.propertyId);
  const notices: Notice[] = [];
  for (const summary of summaries) {
    let own = known?.get(summary);
    if (!own) {
      const { event } = summary;
      const due = terms && event?.ownerId === me.id ? reminders(event, terms, around) : NONE;
      own = noticesOf(me, summary, around);
      if (due.length > 0) own = own.concat(due);
      if (!readsOthers(summary)) known?.set(summary, own);
    }
    if (own.length > 0) notices.push(...own);
  }
  return notices.sort((a, b) => Number(canWait(a)) - Number(canWait(b)) || ascending(a.start, b.start));
}
