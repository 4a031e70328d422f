// Amounts are "50.00" in records and bigint hundredths in arithmetic, so that nothing is ever rounded by accident.

import type { Category } from './categories';

export { formatAmount } from '../../words/amounts';

export const toHundredths = (amount: string): bigint => BigInt(amount.replace('.', ''));

export const sum = (amounts: bigint[]): bigint => amounts.reduce((total, amount) => total + amount, 0n);

export interface PricedLine {
  quantity: number;
  unitPrice: string;
}

export const lineAmount = (line: PricedLine): bigint => BigInt(line.quantity) * toHundredths(line.unitPrice);

export type CategorizedLine = PricedLine & { category: Category };

/** The one place that says which revenue a line counts as. The amounts add up to the line's. */
export const amountsByCategory = (line: CategorizedLine): [Category, bigint][] => [[line.category, lineAmount(line)]];

export function netOf(lines: readonly CategorizedLine[]): Record<Category, bigint> {
  const net = { rental: 0n, food: 0n, beverage: 0n, other: 0n };
  for (const line of lines) for (const [category, amount] of amountsByCategory(line)) net[category] += amount;
  return net;
}

export interface PricedParts {
  blocks: readonly { rentalPrice: string }[];
  menu: readonly PricedLine[];
  requirements: readonly PricedLine[];
}

/** Rentals and lines, before service charge and tax. */
export const totalOf = ({ blocks, menu, requirements }: PricedParts): bigint =>
  sum(blocks.map((block) => toHundredths(block.rentalPrice))) +
  sum(menu.map(lineAmount)) +
  sum(requirements.map(lineAmount));
