import { type Message, message } from '../../words/message';
import type { EventFile } from '../records/event-file';
import { clockOf } from '../time/property-time';
import { duePayments, isRefund, paymentDate, type PaymentValues } from './payments';

export function paymentState(payment: Omit<PaymentValues, 'reference'>): Message {
  const [paid, due] = isRefund(payment) ? (['refunded', 'refundDue'] as const) : (['received', 'due'] as const);
  return message(`payments.row.${payment.receivedDate ? paid : due}`, { date: paymentDate(payment) });
}

/** A move leaves due dates as they were agreed. */
export function dueAfterEvent(file: Pick<EventFile, 'event' | 'blocks' | 'payments'>): Message[] {
  const lastDate = clockOf(file.blocks.at(-1)?.localStart ?? '').date;
  return duePayments(file)
    .filter(({ dueDate }) => dueDate > lastDate)
    .map(({ amount, dueDate }) => message('payments.dueAfterEvent', { amount, date: dueDate }));
}
