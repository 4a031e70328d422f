// Which orders each role finds under Approvals.
import type { OrderBrief } from '../../rules/orders/order-brief';
import { lastDispatched } from '../../rules/orders/orders';
import { mayAcknowledge } from '../../rules/records/permissions';
import type { Actor } from '../../rules/records/records';
import type { Department } from '../../rules/records/vocabulary';
import type { EventOrders } from '../data/hotel';

/** Only operations read orders as a department. */
export const readingDepartment = ({ role, department }: Actor): Department | undefined =>
  mayAcknowledge(role) ? department : undefined;

// Every event passes through here as a list opens, and flatMap is several times slower.
function oneOfEach(events: readonly EventOrders[], pick: (event: EventOrders) => OrderBrief | undefined): OrderBrief[] {
  const picked: OrderBrief[] = [];
  for (const event of events) {
    const order = event.orders.length > 0 && pick(event);
    if (order) picked.push(order);
  }
  return picked;
}

/** One order per event: its latest dispatched revision, outdated or not, until the next replaces it. */
export const dispatchedOrders = (events: readonly EventOrders[]): OrderBrief[] =>
  oneOfEach(events, ({ orders }) => lastDispatched(orders));

/** One order per event: the latest that this user submitted. */
export const submissionsOf = (me: Actor, events: readonly EventOrders[]): OrderBrief[] =>
  oneOfEach(events, ({ orders }) => orders.findLast(({ submittedBy }) => submittedBy === me.id));

/** The orders that this approver has to decide on. */
export function waitingFor(me: Actor, events: readonly EventOrders[]): OrderBrief[] {
  const waits = ({ state, submittedBy }: OrderBrief) => state === 'submitted' && submittedBy !== me.id;
  return oneOfEach(events, ({ event, orders }) => {
    const order = orders.find(waits);
    return order && !event?.billed ? order : undefined;
  });
}
