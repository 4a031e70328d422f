import { message } from '../../words/message';
import { describePart, partValues } from '../history/parts';
import { toHundredths } from '../money/money';
import type { Payment } from '../booking/payments';
import type { CheckedChange } from '../records/inputs';
import { Refusal } from '../records/refusal';
import { keysOf } from '../records/vocabulary';
import type { Saving } from './saving';

export function checkPayment({ amount, dueDate, receivedDate }: Payment): void {
  if (toHundredths(amount) === 0n) throw new Refusal('invalid', message('payments.refused.zero'));
  if (!dueDate && !receivedDate) throw new Refusal('invalid', message('payments.refused.noDate'));
}

/**
 * Two people who each note the same money must not count it twice, or overwrite each other. Values are compared, since
 * a version cannot tell a colleague's change from the author's own unsent one.
 */
export function checkPaymentSeen(saving: Saving, held: Payment, { fields, commands }: CheckedChange<'Payment'>): void {
  if (held.deleted) {
    if (fields.deleted) return;
    throw new Refusal('deleted', message('payments.refused.removed'));
  }
  const { seen } = commands;
  if (!seen || keysOf(seen).every((field) => seen[field] === held[field])) return;
  const payment = describePart('Payment', partValues(saving.after, 'Payment', held));
  throw new Refusal('outdated', message('payments.refused.changed', { payment }));
}
