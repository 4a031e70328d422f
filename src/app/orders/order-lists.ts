// Which orders each role finds under Approvals.
import type { OrderBrief } from '../../rules/orders/order-brief';
import { lastDispatched } from '../../rules/orders/orders';
import { mayAcknowledge } from '../../rules/records/permissions';
import type { Actor } from '../../rules/records/records';
import type { EventSummary } from '../../rules/records/summary';
import type { Department } from '../../rules/words/vocabulary';

/** Only operations read orders as a department. */
export const readingDepartment = ({ role, department }: Actor): Department | undefined =>
  mayAcknowledge(role) ? department : undefined;

/** One order per event: its latest dispatched revision, outdated or not, until the next replaces it. */
export const dispatchedOrders = (summaries: readonly EventSummary[]): OrderBrief[] =>
  summaries.flatMap(({ orders }) => lastDispatched(orders) ?? []);

/** One order per event: the latest that this user submitted. */
export const submissionsOf = (me: Actor, summaries: readonly EventSummary[]): OrderBrief[] =>
  summaries.flatMap(({ orders }) => orders.findLast(({ submittedBy }) => submittedBy === me.id) ?? []);

/** The orders that this approver has to decide on. */
export const waitingFor = (me: Actor, summaries: readonly EventSummary[]): OrderBrief[] =>
  summaries.flatMap(
    ({ orders }) => orders.find(({ state, submittedBy }) => state === 'submitted' && submittedBy !== me.id) ?? [],
  );
