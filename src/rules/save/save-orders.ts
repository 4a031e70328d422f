// The steps of an event order: generate, submit, approve or reject, acknowledge.
import { outdatedBy, type Seen, whatSenderSees } from '../orders/outdating';
import { type Signature, snapshotOf } from '../orders/snapshot';
import type { EventFile } from '../records/event-file';
import { LIMITS } from '../records/limits';
import { isClosed } from '../booking/event-status';
import type { Input } from '../records/inputs';
import {
  acknowledgementBy,
  departmentNames,
  orderTitle,
  OWN_ORDER,
  recipientsOf,
  REJECTION_NEEDS_COMMENT,
} from '../orders/orders';
import { clockAt, localTimeAt } from '../time/property-time';
import type { Change, Order } from '../records/records';
import { Refusal } from '../records/refusal';
import type { Saving } from './saving';
import { DEPARTMENTS, type OrderStatus } from '../words/vocabulary';

export function generateOrder(saving: Saving, { id, fields }: Change): void {
  const { eventId, seen, ...rest } = fields as Input<'EventOrder'>;
  if (Object.keys(rest).length > 0) throw new Refusal('invalid', 'A new event order names only its event.');
  const event = saving.require('Event', eventId);
  if (isClosed(event.status))
    throw new Refusal('bad_transition', `“${event.name}” is ${event.status}, so it gets no new event order.`);

  const file = saving.file(eventId);
  if (seen) requireSeen(file, seen, event.name);
  const snapshot = snapshotOf(saving.after, saving.property, { ...file, event });
  if (JSON.stringify([snapshot, ...file.orders.map((order) => order.snapshot)]).length > LIMITS.ordersLength)
    throw new Refusal(
      'invalid',
      'An event’s revisions hold at most 20 MB of text. Shorten its notes, or book the rest as another event.',
    );
  const latest = file.orders.at(-1);
  outdate(saving, file.orders, ['draft', 'submitted']);
  saving.write('EventOrder', id, {
    eventId,
    number: numberFor(saving, latest),
    revision: (latest?.revision ?? 0) + 1,
    snapshot,
    status: 'draft',
    outdated: false,
    outdatedBy: [],
    cancelled: false,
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
  logStep(saving, id, 'generated');
}

function requireSeen(file: EventFile, seen: Seen, eventName: string): void {
  const now = whatSenderSees(file);
  const refuse = (cause: string) => {
    throw new Refusal('outdated', `This order was not made, because ${cause}. Check the event, and generate it again.`);
  };
  if (now.content !== seen.content) refuse(`“${eventName}” changed after you previewed it`);
  if ((now.latest !== null && now.latest !== seen.latest) || (now.awaiting && !seen.awaiting))
    refuse(`a colleague has generated or submitted a revision for “${eventName}” meanwhile`);
}

const signatureOf = ({ context: { actor, now }, property }: Saving): Signature => ({
  name: actor.displayName,
  at: localTimeAt(now, property.timezone),
});

function numberFor({ context, property }: Saving, latest: Order | undefined): string | null {
  if (!context.registry) return null;
  if (latest?.number && !context.registry.isRetiredNumber(latest.number)) return latest.number;
  const year = Number(clockAt(context.now, property.timezone).date.slice(0, 4));
  return `EO-${year}-${String(context.registry.takeOrderNumber(year)).padStart(4, '0')}`;
}

export function advanceOrder(saving: Saving, { id, fields }: Change): void {
  const order = saving.require('EventOrder', id);
  const { status, comment: typed, seen } = fields as Partial<Input<'EventOrder'>>;
  if (seen) throw new Refusal('invalid', 'Only a new event order says what its sender has seen.');
  const comment = typed?.trim() ?? '';
  const { actor, now } = saving.context;
  if (status === 'rejected' && comment === '') throw new Refusal('invalid', REJECTION_NEEDS_COMMENT);
  if (status !== 'rejected' && comment !== '') throw new Refusal('invalid', 'Only a rejection takes a comment.');
  if (status === undefined || (status === order.status && comment === (order.comment ?? ''))) return;
  if (status === 'draft' || status === 'dispatched') {
    throw new Refusal('bad_transition', 'An order can only be submitted, approved or rejected.');
  }
  requireCurrent(order, status === 'submitted' ? 'draft' : 'submitted', status);

  const signatures = { ...order.signatures, [status]: signatureOf(saving) };
  if (status === 'submitted') {
    saving.patch('EventOrder', id, { status, submittedBy: actor.id, submittedAt: now, signatures });
    logStep(saving, id, 'submitted for approval');
  } else if (order.submittedBy === actor.id) {
    throw new Refusal('own_order', OWN_ORDER);
  } else if (status === 'rejected') {
    saving.patch('EventOrder', id, { status, comment, rejectedBy: actor.id, rejectedAt: now, signatures });
    logStep(saving, id, `rejected: ${comment}`);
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
    logStep(saving, id, `approved and dispatched to ${departmentNames(departments)}`);
  }
}

export function acknowledgeOrder(saving: Saving, { id, version, fields }: Change): void {
  if (version > 0) throw new Refusal('invalid', 'An acknowledgement cannot be changed.');
  const order = saving.require('EventOrder', (fields as Input<'Acknowledgement'>).eventOrderId);
  const { department, id: userId } = saving.context.actor;
  if (order.status !== 'dispatched')
    throw new Refusal('bad_transition', 'That order has not been dispatched, so it cannot be acknowledged.');
  if (!order.departments.includes(department))
    throw new Refusal('forbidden', 'That order was not dispatched to your department.');
  requireCurrent(order, 'dispatched', 'acknowledged');
  if (acknowledgementBy(department, order, saving.file(order.eventId).acknowledgements)) return;
  saving.write('Acknowledgement', id, {
    eventId: order.eventId,
    eventOrderId: order.id,
    department,
    userId,
    at: saving.context.now,
  });
  logStep(saving, order.id, `acknowledged for ${DEPARTMENTS[department]}`);
}

function requireCurrent(order: Order, status: OrderStatus, step: string): void {
  const refused = `${orderTitle(order)} cannot be ${step}`;
  if (order.outdated) {
    const cause = order.cancelled
      ? 'its event was cancelled'
      : 'it is outdated. The event has changed or has a newer revision';
    throw new Refusal('outdated', `${refused}: ${cause}.`);
  }
  if (order.status !== status) throw new Refusal('bad_transition', `${refused}: its status is ${order.status}.`);
}

function outdate(saving: Saving, orders: Order[], statuses: OrderStatus[]): void {
  for (const order of orders) {
    if (statuses.includes(order.status)) saving.patch('EventOrder', order.id, outdatedBy(order, ['revision']));
  }
}

function logStep(saving: Saving, orderId: string, step: string): void {
  const order = saving.require('EventOrder', orderId);
  saving.log({ eventId: order.eventId, field: 'order', oldValue: '', newValue: `${orderTitle(order)} ${step}` });
}
