// Amounts are "50.00" in records and bigint hundredths in arithmetic, so that nothing is ever rounded by accident.

const toHundredths = (amount: string): bigint => BigInt(amount.replace('.', ''));

export function formatAmount(hundredths: bigint): string {
  const digits = hundredths.toString().padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const sum = (amounts: bigint[]): bigint => amounts.reduce((total, amount) => total + amount, 0n);

export interface PricedLine {
  quantity: number;
  unitPrice: string;
}

export const lineAmount = (line: PricedLine): bigint => BigInt(line.quantity) * toHundredths(line.unitPrice);

export interface Charges {
  rental: bigint;
  menu: bigint;
  requirements: bigint;
  total: bigint;
}

export function chargesOf(parts: {
  blocks: { rentalPrice: string }[];
  menu: PricedLine[];
  requirements: PricedLine[];
}): Charges {
  const rental = sum(parts.blocks.map((block) => toHundredths(block.rentalPrice)));
  const menu = sum(parts.menu.map(lineAmount));
  const requirements = sum(parts.requirements.map(lineAmount));
  return { rental, menu, requirements, total: rental + menu + requirements };
}

/** The parts of a total, as the event's screen and its order both list them. */
export const chargeLines = ({ rental, menu, requirements }: Charges): { label: string; value: string }[] => [
  { label: 'Venue rental', value: formatAmount(rental) },
  { label: 'Food and beverage', value: formatAmount(menu) },
  { label: 'Requirements', value: formatAmount(requirements) },
];

export const TOTAL_NOTE = 'before service charge and tax';
