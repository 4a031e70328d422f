// Which revenue a line counts as. A package's price is shared among its components.
import { isWholeCurrency } from '../../words/amounts';
import type { Category } from './categories';
import { lineAmount, type PricedLine, type PricedParts, sum, toHundredths } from './money';

interface Valued {
  category: Category;
  value: string;
}

export type CategorizedLine = PricedLine & { category: Category; components?: readonly Valued[] };

/** A currency's smallest unit, in hundredths. */
export const CENT = 1n;
export const WHOLE_UNIT = 100n;
export type Unit = typeof CENT | typeof WHOLE_UNIT;

export const unitOf = (currency: string): Unit => (isWholeCurrency(currency) ? WHOLE_UNIT : CENT);

/** Fractions as whole numbers that add up to `total`. Each is rounded down, and the largest remainders get the rest. */
export function apportion(total: bigint, numerators: readonly bigint[], denominator: bigint): bigint[] {
  const shares = numerators.map((each) => ({ share: each / denominator, remainder: each % denominator }));
  const leftOver = Number(total - sum(shares.map(({ share }) => share)));
  // The sort is stable, so the earlier wins a tie.
  if (leftOver > 0)
    for (const each of shares.toSorted((a, b) => Number(b.remainder - a.remainder)).slice(0, leftOver)) each.share++;
  return shares.map(({ share }) => share);
}

/** In proportion to the values. */
export function sharesOf<Part extends Pick<Valued, 'value'>>(
  price: string,
  parts: readonly Part[],
  unit: Unit,
): [Part, bigint][] {
  const hundredths = toHundredths(price);
  // The API takes fractions of a yen too, and those must not be lost.
  const step = hundredths % unit === 0n ? unit : CENT;
  const steps = hundredths / step;
  const values = parts.map(({ value }) => toHundredths(value));
  const scaled = values.map((value) => steps * value);
  return apportion(steps, scaled, sum(values)).map((share, index) => [parts[index] as Part, share * step]);
}

/** Each category once. The amounts add up to the line's. */
export function amountsByCategory(line: CategorizedLine, unit: Unit): [Category, bigint][] {
  if (!line.components?.length) return [[line.category, lineAmount(line)]];
  const amounts = new Map<Category, bigint>();
  for (const [{ category }, share] of sharesOf(line.unitPrice, line.components, unit))
    amounts.set(category, (amounts.get(category) ?? 0n) + share * BigInt(line.quantity));
  return [...amounts];
}

export function netOf(lines: readonly CategorizedLine[], unit: Unit): Record<Category, bigint> {
  const net = { rental: 0n, food: 0n, beverage: 0n, other: 0n };
  for (const line of lines) for (const [category, amount] of amountsByCategory(line, unit)) net[category] += amount;
  return net;
}

export type CategorizedParts = Omit<PricedParts, 'menu'> & { menu: readonly CategorizedLine[] };

/** An event's rentals and lines, as ordered. */
export const bookedNet = ({ blocks, menu, requirements }: CategorizedParts, unit: Unit) =>
  netOf(
    [
      ...blocks.map(({ rentalPrice }) => ({ quantity: 1, unitPrice: rentalPrice, category: 'rental' as const })),
      ...menu,
      ...requirements.map(({ quantity, unitPrice }) => ({ quantity, unitPrice, category: 'other' as const })),
    ],
    unit,
  );
