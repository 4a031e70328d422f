// The tables for accounting: payments, and the lines of final bills.
import { inDateOrder, type Payment, paymentDate } from '../../rules/booking/payments';
import { CATEGORIES } from '../../rules/money/categories';
import type { BilledFunction, BilledLine } from '../../rules/records/bill-fields';
import { currentBill } from '../../rules/records/event-file';
import { formatted, message } from '../../words/message';
import { titleOf } from '../columns';
import { type Booked, CLOSED_ON, type Columns, day, isWithin, tableOf, WHICH_EVENT } from './event-columns';

const WHICH_DATED_EVENT: Columns<Booked> = [
  ...WHICH_EVENT,
  [message('payments.export.eventDate'), ({ blocks }) => day(blocks[0]?.localStart)],
];

export const PAYMENTS = tableOf<Booked & { payment: Payment }>(
  message('payments.heading'),
  [
    ...WHICH_DATED_EVENT,
    [message('terms.field.dueDate'), ({ payment }) => day(payment.dueDate)],
    [message('terms.field.receivedDate'), ({ payment }) => day(payment.receivedDate)],
    [message('terms.field.amount'), ({ payment: { amount } }) => ({ amount })],
    [message('payments.received'), ({ payment: { amount, receivedDate } }) => (receivedDate ? { amount } : null)],
    [message('payments.export.reference'), ({ payment }) => payment.reference],
  ],
  (booked, period) =>
    inDateOrder(booked.payments)
      .filter((payment) => isWithin(paymentDate(payment), period))
      .map((payment) => ({ ...booked, payment })),
);

interface Billed extends Booked {
  revision: number;
  line: BilledLine;
  block: BilledFunction | undefined;
}

/** A replaced bill has no rows, or its event would count twice. */
export const BILLS = tableOf<Billed>(
  message('payments.export.bills'),
  [
    ...WHICH_DATED_EVENT,
    CLOSED_ON,
    [message('payments.export.revision'), ({ revision }) => revision],
    [titleOf('functionName'), ({ block }) => block?.name ?? message('terms.wholeEvent')],
    [titleOf('venue'), ({ block }) => block?.venueName ?? ''],
    [
      message('terms.field.customName'),
      ({ line }) => (line.kind === 'shortfall' ? message('payments.export.shortfall') : line.name),
    ],
    [
      titleOf('category'),
      ({ line }) =>
        formatted(
          'commas',
          CATEGORIES.flatMap((category) => (category in line.byCategory ? message(`terms.category.${category}`) : [])),
        ),
    ],
    [message('payments.export.ordered'), ({ line }) => line.ordered],
    [message('terms.field.quantity'), ({ line }) => line.quantity],
    [message('terms.field.unitPrice'), ({ line }) => ({ amount: line.unitPrice })],
    [message('terms.field.amount'), ({ line: { amount } }) => ({ amount })],
    ...CATEGORIES.map((category): Columns<Billed>[number] => [
      message(`terms.category.${category}`),
      ({ line }) => ({ amount: line.byCategory[category] ?? '0.00' }),
    ]),
  ],
  (booked) => {
    const bill = currentBill(booked);
    if (!bill) return [];
    const { revision, snapshot } = bill;
    const blocks = new Map<string | null, BilledFunction>(snapshot.blocks.map((block) => [block.id, block]));
    return snapshot.lines.map((line) => ({ ...booked, revision, line, block: blocks.get(line.blockId) }));
  },
);
