import type { Bill } from '../../rules/money/rates';
import { formatted, message, type Words } from '../../rules/words/message';
import { formatAmount, toHundredths } from '../../rules/money/money';
import type { Fact } from './facts';

const line = (label: Words, amount: string): Fact => ({ label, value: formatted('amount', amount) });

/** A price as an event, its order and its quote all set it out. `due` is the one figure to stress. */
export function billLines(
  bill: Bill,
  hasRates: boolean,
): { lines: Fact[]; due: { label: Words; note: Words; amount: string } } {
  const { rental, food, beverage, other } = bill.net;
  const menu = hasRates
    ? [line(message('terms.category.food'), food), line(message('terms.category.beverage'), beverage)]
    : [line(message('shell.bill.menu'), formatAmount(toHundredths(food) + toHundredths(beverage)))];
  const parts = [
    line(message('terms.category.rental'), rental),
    ...menu,
    line(message('terms.entities.EventRequirement'), other),
  ];
  const total = message('terms.field.total');
  if (!hasRates)
    return { lines: parts, due: { label: total, note: message('shell.bill.beforeLevies'), amount: bill.total } };
  const lines = [
    ...parts,
    line(total, bill.total),
    ...bill.services.map(({ rate, amount }) => line(message('shell.bill.service', { rate }), amount)),
    ...bill.taxes.map(({ rate, base, amount }) =>
      line(message(bill.taxIncluded ? 'shell.bill.includedTax' : 'shell.bill.tax', { rate, base }), amount),
    ),
  ];
  return { lines, due: { label: message('terms.field.payable'), note: '', amount: bill.payable } };
}
