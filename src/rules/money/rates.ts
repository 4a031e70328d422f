// Service charge and tax, exact to the last unit.
import { type Category, CATEGORIES } from './categories';
import { formatAmount, sum, toHundredths } from './money';
import { bookedNet, type CategorizedParts, unitOf } from './shares';

/** Percentages are text, such as "7.3". */
export type Rates = Record<Category, { service: string; tax: string }> & {
  serviceTaxed: boolean;
  taxIncluded: boolean;
};

/** What one rate comes to, on the sum of the categories that have it. */
export interface Levy {
  rate: string;
  base: string;
  amount: string;
}

/** Every figure of an event's price, as money strings, so that an order can freeze it as it is. */
export interface Bill {
  net: Record<Category, string>;
  total: string;
  services: Levy[];
  service: string;
  taxes: Levy[];
  tax: string;
  /** Included tax is shown, and not added. */
  taxIncluded: boolean;
  payable: string;
}

/** 100% in the thousandths of a per cent that rates are reckoned in. */
const WHOLE = 100_000n;

const thousandths = (rate: string): bigint => BigInt(Math.round(Number(rate) * 1000));

/** Halves round up, to the currency's smallest unit. */
function share(base: bigint, part: bigint, whole: bigint, currency: string): bigint {
  const unit = unitOf(currency);
  return ((2n * base * part + whole * unit) / (2n * whole * unit)) * unit;
}

export const percentOf = (base: bigint, rate: string, currency: string): bigint =>
  share(base, thousandths(rate), WHOLE, currency);

const written = ({ rate, base, amount }: Record<keyof Levy, bigint>): Levy => ({
  rate: String(Number(rate) / 1000),
  base: formatAmount(base),
  amount: formatAmount(amount),
});

/** Service is rounded for each category, so only these figures follow from their bases. They add up to `service`. */
export const servicesByCategory = ({ net }: Pick<Bill, 'net'>, rates: Rates, currency: string): Levy[] =>
  CATEGORIES.flatMap((category) => {
    const [base, rate] = [toHundredths(net[category]), thousandths(rates[category].service)];
    return base > 0n && rate > 0n ? written({ rate, base, amount: share(base, rate, WHOLE, currency) }) : [];
  });

export const billOf = (parts: CategorizedParts, rates: Rates | null, currency: string): Bill =>
  billOfNet(bookedNet(parts, unitOf(currency)), rates, currency);

export function billOfNet(net: Record<Category, bigint>, rates: Rates | null, currency: string): Bill {
  const rateOf = (category: Category, levy: 'service' | 'tax') => thousandths(rates?.[category][levy] ?? '0');
  const serviceOn = (category: Category) => share(net[category], rateOf(category, 'service'), WHOLE, currency);
  const taxIncluded = rates?.taxIncluded ?? false;

  const byRate = (levy: 'service' | 'tax') =>
    [...new Set(CATEGORIES.map((category) => rateOf(category, levy)))]
      .map((rate) => ({
        rate,
        categories: CATEGORIES.filter((category) => net[category] > 0n && rateOf(category, levy) === rate),
      }))
      .filter(({ rate, categories }) => rate > 0n && categories.length > 0);
  const services = byRate('service').map(({ rate, categories }) => ({
    rate,
    base: sum(categories.map((category) => net[category])),
    amount: sum(categories.map(serviceOn)),
  }));
  const taxes = byRate('tax').map(({ rate, categories }) => {
    const base = sum(categories.map((category) => net[category] + (rates?.serviceTaxed ? serviceOn(category) : 0n)));
    return { rate, base, amount: share(base, rate, taxIncluded ? WHOLE + rate : WHOLE, currency) };
  });

  const total = sum(Object.values(net));
  const [service, tax] = [sum(services.map(({ amount }) => amount)), sum(taxes.map(({ amount }) => amount))];
  return {
    net: {
      rental: formatAmount(net.rental),
      food: formatAmount(net.food),
      beverage: formatAmount(net.beverage),
      other: formatAmount(net.other),
    },
    total: formatAmount(total),
    services: services.map(written),
    service: formatAmount(service),
    taxes: taxes.map(written),
    tax: formatAmount(tax),
    taxIncluded,
    payable: formatAmount(total + service + (taxIncluded ? 0n : tax)),
  };
}
