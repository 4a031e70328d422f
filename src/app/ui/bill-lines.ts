import { CATEGORIES, type Category } from '../../rules/money/categories';
import { formatAmount, toHundredths } from '../../rules/money/money';
import { type Bill, type Rates, servicesByCategory } from '../../rules/money/rates';
import type { Component } from '../../rules/records/components';
import { formatted, message, type Words } from '../../words/message';
import type { Fact } from './facts';

const line = (label: Words, amount: string): Fact => ({ label, value: formatted('amount', amount) });

const levyLines = (bill: Bill, rates: Rates, currency: string): Fact[] => [
  ...servicesByCategory(bill, rates, currency).map(({ rate, base, amount }) =>
    line(message('shell.bill.service', { rate, base }), amount),
  ),
  ...bill.taxes.map(({ rate, base, amount }) =>
    line(message(bill.taxIncluded ? 'shell.bill.includedTax' : 'shell.bill.tax', { rate, base }), amount),
  ),
];

interface Priced {
  rates: Rates | null;
  currency: string;
  menu: readonly { components?: readonly Pick<Component, 'category'>[] }[];
}

/** A price as an event and its order set it out. `due` is the one figure to stress. */
export function billLines(
  bill: Bill,
  { rates, currency, menu }: Priced,
): { lines: Fact[]; due: { label: Words; note: Words; amount: string } } {
  // A package's share is in no list of requirements, so it must not pass for one.
  const shared = menu.some(({ components }) => components?.some(({ category }) => category === 'other'));
  const part = (category: Category) =>
    line(
      message(category === 'other' && !shared ? 'terms.entities.EventRequirement' : `terms.category.${category}`),
      bill.net[category],
    );
  const total = message('terms.field.total');
  if (!rates) {
    const served = formatAmount(toHundredths(bill.net.food) + toHundredths(bill.net.beverage));
    return {
      lines: [part('rental'), line(message('shell.bill.menu'), served), part('other')],
      due: { label: total, note: message('shell.bill.beforeLevies'), amount: bill.total },
    };
  }
  const lines = [...CATEGORIES.map(part), line(total, bill.total), ...levyLines(bill, rates, currency)];
  return { lines, due: { label: message('terms.field.payable'), note: '', amount: bill.payable } };
}

/** What leads to a final bill's payable. Its "other" holds adjustments as well as requirements. */
export const finalBillLines = (bill: Bill & { rates: Rates | null; currency: string }): Fact[] => [
  ...CATEGORIES.filter((category) => bill.net[category] !== '0.00').map((category) =>
    line(message(`terms.category.${category}`), bill.net[category]),
  ),
  ...(bill.rates
    ? [line(message('terms.field.total'), bill.total), ...levyLines(bill, bill.rates, bill.currency)]
    : []),
];
