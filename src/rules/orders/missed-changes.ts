// A revision stores only its own changes, but a department may not have read the ones before it.
import type { EventFile } from '../records/event-file';
import type { OrderChanges } from '../records/order-fields';
import type { Order } from '../records/records';
import type { Department } from '../records/vocabulary';
import { changesBetween } from './order-changes';
import { acknowledgementBy } from './orders';

export type RevisionChanges = OrderChanges & { revision: number };

/** A revision from before 0.2.0 stored none, so it is compared with the one before it, if that is held. */
export function ownChanges({ revision, changes, snapshot }: Order, previous?: Order): RevisionChanges[] {
  if (changes) return [{ ...changes, revision }];
  return previous ? [{ revision, since: previous.revision, list: changesBetween(previous.snapshot, snapshot) }] : [];
}

/** Newest first, back to the last earlier revision that the department acknowledged, so acknowledging hides nothing. */
export function missedChanges(
  department: Department,
  order: Order,
  { orders, acknowledgements }: Pick<EventFile, 'orders' | 'acknowledgements'>,
): RevisionChanges[] {
  const earlier = orders.filter(({ status, revision }) => status === 'dispatched' && revision < order.revision);
  const known = earlier.findLastIndex((held) => acknowledgementBy(department, held, acknowledgements));
  return [...earlier, order]
    .flatMap((held, index) => (index > known ? ownChanges(held, earlier[index - 1]) : []))
    .reverse();
}
