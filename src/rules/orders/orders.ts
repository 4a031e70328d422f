import { type Message, message } from '../../words/message';
import type { Order, Row } from '../records/records';
import type { Department, OrderStatus } from '../records/vocabulary';
import type { LocalSpan } from '../time/property-time';

export const NUMBER_PENDING = message('rules.order.numberPending');
export const REJECTION_NEEDS_COMMENT = message('rules.order.needsComment');
export const OWN_ORDER = message('rules.order.own');

export const orderTitle = ({ number, revision }: Pick<Order, 'number' | 'revision'>): Message =>
  number === null
    ? message('rules.order.unnumbered', { revision })
    : message('rules.order.title', { number, revision });

/** The dates on which some blocks start. */
export const datesOf = (blocks: readonly LocalSpan[]): string[] => [
  ...new Set(blocks.map(({ localStart }) => localStart.slice(0, 10))),
];

/** The revision that the departments have, outdated or not, until the next replaces it. */
export const lastDispatched = <T extends Pick<Order, 'status'>>(revisions: readonly T[]): T | undefined =>
  revisions.findLast(({ status }) => status === 'dispatched');

/** The revision that the departments have, and the latest. */
export function unreplaced<T extends Pick<Order, 'status'>>(revisions: readonly T[]): T[] {
  const dispatched = lastDispatched(revisions);
  return revisions.filter((order) => order === dispatched || order === revisions.at(-1));
}

type Acknowledgement = Row<'Acknowledgement'>;

export const acknowledgementBy = (
  department: Department,
  order: Order,
  acknowledgements: readonly Acknowledgement[],
): Acknowledgement | undefined =>
  acknowledgements.find((given) => given.eventOrderId === order.id && given.department === department);

export const awaitedDepartments = (order: Order, acknowledgements: readonly Acknowledgement[]): Department[] =>
  order.departments.filter((department) => !acknowledgementBy(department, order, acknowledgements));

/** Whether the departments have it, and only guarantees and sets have changed their work since. */
export const hasNewCount = ({ status, outdatedBy }: Pick<Order, 'status' | 'outdatedBy'>): boolean =>
  status === 'dispatched' &&
  outdatedBy.includes('counts') &&
  outdatedBy.every((cause) => cause === 'counts' || cause === 'billing');

export type OrderState = OrderStatus | 'acknowledged' | 'newCount' | 'outdated' | 'cancelled';

export function orderState(order: Order, acknowledgements: readonly Acknowledgement[]): OrderState {
  if (order.cancelled) return 'cancelled';
  if (order.outdated) return hasNewCount(order) ? 'newCount' : 'outdated';
  return order.status === 'dispatched' && awaitedDepartments(order, acknowledgements).length === 0
    ? 'acknowledged'
    : order.status;
}
