import { paymentState } from '../../rules/booking/payment-words';
import { inDateOrder, type Payment, receivedOf } from '../../rules/booking/payments';
import { toHundredths } from '../../rules/money/money';
import type { Speaker } from '../../words/speaker';
import { section, type SheetPart } from './sheet';

/** References are left out, since they are the hotel's own notes. */
export function paymentScheduleParts(payments: readonly Payment[], payable: string, speaker: Speaker): SheetPart[] {
  if (payments.length === 0) return [];
  const { t, say, amount } = speaker;
  const rowOf = (payment: Payment) => ({ cells: [say(paymentState(payment)), amount(payment.amount)] });
  const received = inDateOrder(payments.filter(({ receivedDate }) => receivedDate));
  const due = inDateOrder(payments.filter(({ receivedDate }) => !receivedDate));
  const balance = {
    cells: [t('payments.balance'), amount(toHundredths(payable) - receivedOf(payments))],
    strong: true,
  };
  const title = t('payments.schedule');
  return section(title, [
    {
      kind: 'table',
      title,
      untitled: true,
      columns: [
        { kind: 'text', label: t('terms.field.payment') },
        { kind: 'amount', label: t('terms.field.amount') },
      ],
      rows: [...received.map(rowOf), ...(received.length > 0 ? [balance] : []), ...due.map(rowOf)],
    },
  ]);
}
