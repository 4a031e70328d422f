// Which revenue a line counts as. A package's price is shared among its components.
import { isWholeCurrency } from '../../words/amounts';
import type { Category } from './categories';
import { lineAmount, type PricedLine, type PricedParts, sum, toHundredths } from './money';

interface Valued {
  category: Category;
  value: string;
}

export type CategorizedLine = PricedLine & { category: Category; components?: readonly Valued[] };

/** In proportion to the values, in the currency's smallest unit. What is left over goes to the largest remainders. */
export function sharesOf<Part extends Pick<Valued, 'value'>>(
  price: string,
  parts: readonly Part[],
  currency: string,
): [Part, bigint][] {
  const hundredths = toHundredths(price);
  // The API takes fractions of a yen too, and those must not be lost.
  const unit = isWholeCurrency(currency) && hundredths % 100n === 0n ? 100n : 1n;
  const units = hundredths / unit;
  const whole = sum(parts.map(({ value }) => toHundredths(value)));
  const shares = parts.map((part) => {
    const scaled = units * toHundredths(part.value);
    return { part, units: scaled / whole, remainder: scaled % whole };
  });
  const leftOver = Number(units - sum(shares.map((share) => share.units)));
  // The sort is stable, so the earlier wins a tie.
  for (const share of shares.toSorted((a, b) => Number(b.remainder - a.remainder)).slice(0, leftOver)) share.units++;
  return shares.map((share) => [share.part, share.units * unit]);
}

/** Each category once. The amounts add up to the line's. */
export function amountsByCategory(line: CategorizedLine, currency: string): [Category, bigint][] {
  if (!line.components?.length) return [[line.category, lineAmount(line)]];
  const amounts = new Map<Category, bigint>();
  for (const [{ category }, share] of sharesOf(line.unitPrice, line.components, currency))
    amounts.set(category, (amounts.get(category) ?? 0n) + share * BigInt(line.quantity));
  return [...amounts];
}

export function netOf(lines: readonly CategorizedLine[], currency: string): Record<Category, bigint> {
  const net = { rental: 0n, food: 0n, beverage: 0n, other: 0n };
  for (const line of lines) for (const [category, amount] of amountsByCategory(line, currency)) net[category] += amount;
  return net;
}

export type CategorizedParts = Omit<PricedParts, 'menu'> & { menu: readonly CategorizedLine[] };

/** An event's rentals and lines, as ordered. */
export const bookedNet = ({ blocks, menu, requirements }: CategorizedParts, currency: string) =>
  netOf(
    [
      ...blocks.map(({ rentalPrice }) => ({ quantity: 1, unitPrice: rentalPrice, category: 'rental' as const })),
      ...menu,
      ...requirements.map(({ quantity, unitPrice }) => ({ quantity, unitPrice, category: 'other' as const })),
    ],
    currency,
  );
