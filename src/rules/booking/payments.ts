// What has been paid for an event, and what is still due.
import type { EventFile } from '../records/event-file';
import { ascending, type Row } from '../records/records';
import { sum, toHundredths } from '../money/money';

export type Payment = Row<'Payment'>;

/** A negative amount is a refund that the hotel is to make. */
export interface DuePayment extends Pick<Payment, 'id' | 'amount'> {
  dueDate: string;
}

/** Less what was refunded. */
export const receivedOf = (payments: readonly Pick<Payment, 'amount' | 'receivedDate'>[]): bigint =>
  sum(payments.flatMap(({ amount, receivedDate }) => (receivedDate ? toHundredths(amount) : [])));

/** The rows that someone should follow up, earliest first. A cancelled or lost event has none. */
export function duePayments({ event, payments }: Pick<EventFile, 'event' | 'payments'>): DuePayment[] {
  if (event?.status === 'cancelled' || event?.status === 'lost') return [];
  return payments
    .flatMap(({ id, amount, dueDate, receivedDate }) => (dueDate && !receivedDate ? { id, amount, dueDate } : []))
    .sort((a, b) => ascending(a.dueDate, b.dueDate));
}
