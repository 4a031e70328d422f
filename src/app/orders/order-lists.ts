// Which orders each role finds under Approvals.
import type { OrderBrief } from '../../rules/orders/order-brief';
import { lastDispatched } from '../../rules/orders/orders';
import { mayAcknowledge, mayApprove } from '../../rules/records/permissions';
import type { Today } from '../../rules/time/property-time';
import type { Actor } from '../../rules/records/records';
import type { EventSummary } from '../../rules/records/summary';
import { isUpcoming } from '../ui/upcoming';

/** One order per event: its latest dispatched revision, outdated or not, until the next replaces it. */
export const dispatchedOrders = (summaries: readonly EventSummary[]): OrderBrief[] =>
  summaries.flatMap(({ orders }) => lastDispatched(orders) ?? []);

/** One order per event: the latest that this user submitted. */
export const submissionsOf = (me: Actor, summaries: readonly EventSummary[]): OrderBrief[] =>
  summaries.flatMap(({ orders }) => orders.findLast(({ submittedBy }) => submittedBy === me.id) ?? []);

/** The orders that this user has to approve or acknowledge. */
export function waitingFor(me: Actor, summaries: readonly EventSummary[], today: Today): OrderBrief[] {
  if (mayAcknowledge(me.role)) {
    return dispatchedOrders(summaries).filter(
      (order) => order.state === 'dispatched' && order.awaited.includes(me.department) && isUpcoming(order, today),
    );
  }
  if (!mayApprove(me.role)) return [];
  return summaries.flatMap(
    ({ orders }) => orders.find(({ state, submittedBy }) => state === 'submitted' && submittedBy !== me.id) ?? [],
  );
}
