// The dates on which an event wants something of its owner. To do, the reminders and a hand-over all go by these.
import { isClosed, isOption } from '../booking/event-status';
import { guaranteeDueOn } from '../booking/guarantees';
import type { DuePayment } from '../booking/payments';
import type { FieldsOf } from '../records/records';
import { isUpcoming, type Today } from '../time/property-time';
import type { EventBrief } from './summary';

export type Due = { date: string; path: string } & (
  { kind: 'option' | 'guarantee' } | { kind: 'followUp'; note: string } | { kind: 'payment'; payment: DuePayment }
);

export type Terms = Pick<FieldsOf['Property'], 'guaranteeDays'>;

export const isToCome = (event: EventBrief, today: Today): boolean =>
  isUpcoming(event, today) && !isClosed(event.status);

/** However far off. Only a payment outlasts its event, and only a follow-up outlasts a cancellation or a loss. */
export function duesOf(event: EventBrief, terms: Terms, today: Today): Due[] {
  const { id, status, optionDate, followUp, duePayments } = event;
  const dues: Due[] = [];
  const toCome = isToCome(event, today);
  if (toCome && optionDate && isOption(status)) dues.push({ kind: 'option', date: optionDate, path: `/event/${id}` });
  if (followUp && (toCome || isClosed(status)))
    dues.push({ kind: 'followUp', ...followUp, path: `/event/${id}/follow-up` });
  const guaranteeDate = toCome && !event.billed && guaranteeDueOn(event, terms);
  if (guaranteeDate) dues.push({ kind: 'guarantee', date: guaranteeDate, path: `/event/${id}/counts` });
  for (const payment of duePayments)
    dues.push({ kind: 'payment', date: payment.dueDate, payment, path: `/event/${id}/payments` });
  return dues;
}
