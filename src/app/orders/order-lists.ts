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

/** One order per event: its latest dispatched revision, outdated or not, until the next replaces it. */
export const dispatchedOrders = (events: readonly EventOrders[]): OrderBrief[] =>
  events.flatMap(({ orders }) => lastDispatched(orders) ?? []);

/** One order per event: the latest that this user submitted. */
export const submissionsOf = (me: Actor, events: readonly EventOrders[]): OrderBrief[] =>
  events.flatMap(({ orders }) => orders.findLast(({ submittedBy }) => submittedBy === me.id) ?? []);

/** The orders that this approver has to decide on. */
export const waitingFor = (me: Actor, events: readonly EventOrders[]): OrderBrief[] =>
  events
    .filter(({ event }) => !event?.billed)
    .flatMap(
      ({ orders }) => orders.find(({ state, submittedBy }) => state === 'submitted' && submittedBy !== me.id) ?? [],
    );
