// What has been paid for an event, and what is still due.
import { formatAmount, sum, toHundredths } from '../money/money';
import { changeTo, type Target } from '../records/changes';
import type { EventFile } from '../records/event-file';
import { ascending, type Change, type Row } from '../records/records';
import { isClosed } from './event-status';

export type Payment = Row<'Payment'>;
export type PaymentValues = Pick<Payment, 'amount' | 'dueDate' | 'receivedDate' | 'reference'>;

/** A negative amount is a refund that the hotel is to make. */
export interface DuePayment extends Pick<Payment, 'id' | 'amount'> {
  dueDate: string;
}

export const isRefund = ({ amount }: Pick<Payment, 'amount'>): boolean => amount.startsWith('-');

/** The day on which the money moved, or else is to. */
export const paymentDate = ({ receivedDate, dueDate }: Pick<Payment, 'receivedDate' | 'dueDate'>): string =>
  receivedDate ?? dueDate ?? '';

/** What has been received comes first. */
export const inDateOrder = (payments: readonly Payment[]): Payment[] =>
  [...payments].sort(
    (a, b) => Number(!a.receivedDate) - Number(!b.receivedDate) || ascending(paymentDate(a), paymentDate(b)),
  );

export const stillDueOf = (payments: readonly Payment[]): bigint =>
  sum(payments.flatMap(({ amount, receivedDate }) => (receivedDate ? [] : toHundredths(amount))));

/** Less what was refunded. */
export const receivedOf = (payments: readonly Pick<Payment, 'amount' | 'receivedDate'>[]): bigint =>
  sum(payments.flatMap(({ amount, receivedDate }) => (receivedDate ? toHundredths(amount) : [])));

/** The rows that someone should follow up, earliest first. A cancelled or lost event has none. */
export function duePayments({ event, payments }: Pick<EventFile, 'event' | 'payments'>): DuePayment[] {
  if (event && isClosed(event.status)) return [];
  return payments
    .flatMap(({ id, amount, dueDate, receivedDate }) => (dueDate && !receivedDate ? { id, amount, dueDate } : []))
    .sort((a, b) => ascending(a.dueDate, b.dueDate));
}

export const paymentValues = ({ amount, dueDate, receivedDate, reference }: PaymentValues): PaymentValues => ({
  amount,
  dueDate,
  receivedDate,
  reference,
});

/** It is refused if the payment no longer stands as it was seen. */
export const paymentChange = (seen: Payment, fields: Partial<PaymentValues & { deleted: true }>): Change[] =>
  changeTo('Payment', seen, { ...fields, seen: paymentValues(seen) });

/** What stays due of a row when this much of it is received. */
export function restOf(due: Pick<Payment, 'amount'>, amount: string): bigint {
  const rest = toHundredths(due.amount) - toHundredths(amount);
  return rest < 0n === isRefund(due) ? rest : 0n;
}

/** A part becomes a row of its own, and the rest keeps the due row's id, so that nobody is reminded of it anew. */
export function receiptChanges(due: Payment, receipt: PaymentValues, part: Target): Change[] {
  const rest = restOf(due, receipt.amount);
  if (rest === 0n) return paymentChange(due, receipt);
  return [
    ...paymentChange(due, { amount: formatAmount(rest) }),
    ...changeTo('Payment', part, { eventId: due.eventId, ...receipt }),
  ];
}
