import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, sum } from './money';
import { sharesOf, unitOf } from './shares';

const shared = (price, values, currency) =>
  sharesOf(
    price,
    values.map((value) => ({ value })),
    unitOf(currency),
  ).map(([, share]) => share);

test.each([
  ['50.00', 'EUR', ['20.00', '10.00', '25.00'], ['18.18', '9.09', '22.73']],
  ['0.02', 'EUR', ['1.00', '1.00', '1.00'], ['0.01', '0.01', '0.00']],
  ['0.01', 'EUR', ['0.00', '1.00', '1.00'], ['0.00', '0.01', '0.00']],
  ['1000.00', 'JPY', ['1.00', '1.00', '1.00'], ['334.00', '333.00', '333.00']],
  ['0.50', 'JPY', ['1.00', '1.00'], ['0.25', '0.25']],
])('%s %s over %j is %j', (price, currency, values, shares) => {
  expect(shared(price, values, currency).map(formatAmount)).toEqual(shares);
});

test.each([
  ['EUR', 1n],
  ['JPY', 100n],
])('in %s, shares are whole units that add up to the price, each within one of its proportion', (currency, unit) => {
  const amount = fc.bigInt(0n, 999_999_999_999n / unit).map((units) => units * unit);
  const values = fc.array(amount, { minLength: 1, maxLength: 20 }).filter((list) => sum(list) > 0n);
  const holds = fc.property(amount, values, (price, list) => {
    const shares = shared(formatAmount(price), list.map(formatAmount), currency);
    expect(sum(shares)).toBe(price);
    shares.forEach((share, index) => {
      const error = share * sum(list) - price * list[index];
      expect(share % unit).toBe(0n);
      expect(error < 0n ? -error : error).toBeLessThan(unit * sum(list));
    });
  });
  fc.assert(holds, { seed: 21, numRuns: 300 });
});
