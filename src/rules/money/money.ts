// Amounts are "50.00" in records and bigint hundredths in arithmetic, so that nothing is ever rounded by accident.

export { formatAmount } from '../../words/amounts';

export const toHundredths = (amount: string): bigint => BigInt(amount.replace('.', ''));

export const sum = (amounts: readonly bigint[]): bigint => amounts.reduce((total, amount) => total + amount, 0n);

export interface PricedLine {
  quantity: number;
  unitPrice: string;
}

export const lineAmount = (line: PricedLine): bigint => BigInt(line.quantity) * toHundredths(line.unitPrice);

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
