// The steps of an event order: generate, submit, approve or reject, acknowledge.
import { message } from '../../words/message';
import { isClosed } from '../booking/event-status';
import { recorded } from '../history/entries';
import type { OrderStep } from '../history/values';
import { recipientsOf } from '../orders/department-lines';
import { changesSince } from '../orders/order-changes';
import {
  acknowledgementBy,
  lastDispatched,
  orderTitle,
  OWN_ORDER,
  REJECTION_NEEDS_COMMENT,
  unreplaced,
} from '../orders/orders';
import {
  type EventChange,
  isRedated,
  marksAfter,
  outdatingCauses,
  type Seen,
  takesAcknowledgements,
  whatSenderSees,
} from '../orders/outdating';
import { snapshotOf } from '../orders/snapshot';
import type { EventFile } from '../records/event-file';
import { frozenLength } from '../records/frozen';
import type { CheckedChange, Values } from '../records/inputs';
import { LIMITS } from '../records/limits';
import type { Signature } from '../records/order-fields';
import type { Order } from '../records/records';
import { Refusal } from '../records/refusal';
import type { OrderStatus } from '../records/vocabulary';
import { clockAt, localTimeAt } from '../time/property-time';
import type { Saving } from './saving';

export function generateOrder(saving: Saving, { id, fields, commands: { seen } }: CheckedChange<'EventOrder'>): void {
  const { eventId, ...rest } = fields as Values<'EventOrder'>;
  if (Object.keys(rest).length > 0) throw new Refusal('invalid', message('rules.order.namesOnlyEvent'));
  const event = saving.require('Event', eventId);
  if (isClosed(event.status))
    throw new Refusal('bad_transition', message('rules.order.eventClosed', { name: event.name }));

  const file = saving.file(eventId);
  if (seen) requireSeen(file, seen, event.name);
  const snapshot = snapshotOf(saving.after, saving.property, { ...file, event });
  const dispatched = lastDispatched(file.orders);
  const changes = dispatched ? changesSince(dispatched, snapshot) : null;
  if (frozenLength('EventOrder', [{ snapshot, changes }, ...file.orders]) > LIMITS.ordersLength)
    throw new Refusal('invalid', message('rules.save.ordersTooLong'));
  const latest = file.orders.at(-1);
  outdate(saving, file.orders, ['draft', 'submitted']);
  saving.write('EventOrder', id, {
    eventId,
    number: numberFor(saving, latest),
    revision: (latest?.revision ?? 0) + 1,
    snapshot,
    changes,
    status: 'draft',
    outdated: false,
    outdatedBy: [],
    newDates: [],
    cancelled: false,
    markedAt: null,
    outdatedByUser: null,
    createdAt: saving.context.now,
    submittedBy: null,
    submittedAt: null,
    approvedBy: null,
    approvedAt: null,
    rejectedBy: null,
    rejectedAt: null,
    signatures: { generated: signatureOf(saving) },
    comment: null,
    departments: [],
  });
  logStep(saving, id, { step: 'generated' });
}

function requireSeen(file: EventFile, seen: Seen, name: string): void {
  const now = whatSenderSees(file);
  if (now.content !== seen.content) throw new Refusal('outdated', message('rules.order.eventChanged', { name }));
  if ((now.latest !== null && now.latest !== seen.latest) || (now.awaiting && !seen.awaiting))
    throw new Refusal('outdated', message('rules.order.colleagueRevised', { name }));
}

export const signatureOf = ({ context: { actor, now }, property }: Saving): Signature => ({
  name: actor.displayName,
  at: localTimeAt(now, property.timezone),
});

function numberFor({ context, property }: Saving, latest: Order | undefined): string | null {
  if (!context.registry) return null;
  if (latest?.number && !context.registry.isRetiredNumber(latest.number)) return latest.number;
  const year = Number(clockAt(context.now, property.timezone).date.slice(0, 4));
  return `EO-${year}-${String(context.registry.takeOrderNumber(year)).padStart(4, '0')}`;
}

export function advanceOrder(saving: Saving, { id, fields, commands: { seen } }: CheckedChange<'EventOrder'>): void {
  const order = saving.require('EventOrder', id);
  const { status, comment: typed } = fields;
  if (seen) throw new Refusal('invalid', message('rules.order.seenOnlyWhenNew'));
  const comment = typed?.trim() ?? '';
  const { actor, now } = saving.context;
  if (status === 'rejected' && comment === '') throw new Refusal('invalid', REJECTION_NEEDS_COMMENT);
  if (status !== 'rejected' && comment !== '')
    throw new Refusal('invalid', message('rules.order.commentOnlyOnRejection'));
  if (status === undefined || (status === order.status && comment === (order.comment ?? ''))) return;
  if (status === 'draft' || status === 'dispatched') {
    throw new Refusal('bad_transition', message('rules.order.badStep'));
  }
  requireCurrent(order, status === 'submitted' ? 'draft' : 'submitted', status);

  const signatures = { ...order.signatures, [status]: signatureOf(saving) };
  if (status === 'submitted') {
    saving.patch('EventOrder', id, { status, submittedBy: actor.id, submittedAt: now, signatures });
    logStep(saving, id, { step: 'submitted' });
  } else if (order.submittedBy === actor.id) {
    throw new Refusal('own_order', OWN_ORDER);
  } else if (status === 'rejected') {
    saving.patch('EventOrder', id, { status, comment, rejectedBy: actor.id, rejectedAt: now, signatures });
    logStep(saving, id, { step: 'rejected', comment });
  } else {
    const { orders } = saving.file(order.eventId);
    const departments = recipientsOf(order.snapshot, orders);
    outdate(saving, orders, ['dispatched']);
    saving.patch('EventOrder', id, {
      status: 'dispatched',
      approvedBy: actor.id,
      approvedAt: now,
      signatures,
      departments,
    });
    logStep(saving, id, { step: 'dispatched', departments });
  }
}

export function acknowledgeOrder(saving: Saving, { id, version, fields }: CheckedChange<'Acknowledgement'>): void {
  if (version > 0) throw new Refusal('invalid', message('rules.order.acknowledgementFixed'));
  const order = saving.require('EventOrder', (fields as Values<'Acknowledgement'>).eventOrderId);
  const { department, id: userId } = saving.context.actor;
  if (order.status !== 'dispatched') throw new Refusal('bad_transition', message('rules.order.notDispatched'));
  if (!order.departments.includes(department)) throw new Refusal('forbidden', message('rules.order.otherDepartment'));
  if (!takesAcknowledgements(order)) requireCurrent(order, 'dispatched', 'acknowledged');
  if (acknowledgementBy(department, order, saving.file(order.eventId).acknowledgements)) return;
  saving.write('Acknowledgement', id, {
    eventId: order.eventId,
    eventOrderId: order.id,
    department,
    userId,
    at: saving.context.now,
  });
  logStep(saving, order.id, { step: 'acknowledged', department });
}

function requireCurrent(
  order: Order,
  status: OrderStatus,
  step: 'submitted' | 'approved' | 'rejected' | 'acknowledged',
): void {
  if (!order.outdated && order.status === status) return;
  const reason = order.outdated
    ? message(order.cancelled ? 'rules.order.because.cancelled' : 'rules.order.because.outdated')
    : message('rules.order.because.status', { status: message(`terms.orderState.${order.status}`) });
  throw new Refusal(
    order.outdated ? 'outdated' : 'bad_transition',
    message(`rules.order.cannot.${step}`, { order: orderTitle(order), reason }),
  );
}

/** Marks an event's orders after a save has changed the event. Replaced revisions are left as they are. */
export function markOrders(saving: Saving, eventId: string, before: EventFile): void {
  if (!before.event || before.orders.length === 0) return;
  const after = { ...saving.file(eventId), event: saving.require('Event', eventId) };
  const causes = outdatingCauses(saving.differences(eventId), { ...before, event: before.event }, after);
  const cancelled = isClosed(after.event.status);
  if (causes.length === 0) return;
  mark(saving, unreplaced(before.orders), {
    causes,
    cancelled,
    blocks: after.blocks,
    redated: isRedated(before, after),
  });
  // Releases before 0.2.1 cancelled replaced revisions too.
  if (!cancelled)
    for (const { id } of before.orders.filter((order) => order.cancelled))
      saving.patch('EventOrder', id, { cancelled });
}

function outdate(saving: Saving, orders: Order[], statuses: OrderStatus[]): void {
  mark(
    saving,
    unreplaced(orders).filter(({ status }) => statuses.includes(status)),
    { causes: ['revision'] },
  );
}

function mark(saving: Saving, orders: Order[], change: EventChange): void {
  const { now, actor } = saving.context;
  for (const order of orders)
    saving.patch('EventOrder', order.id, marksAfter(order, change, { now, userId: actor.id }));
}

function logStep(saving: Saving, orderId: string, step: OrderStep): void {
  const { eventId, number, revision } = saving.require('EventOrder', orderId);
  saving.log({ eventId, ...recorded('order', { is: { number, revision, ...step } }) });
}
