import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inEnglish } from '../../../test/support/in-english';
import { formatAmount, sum, toHundredths } from '../../rules/money/money';
import { billOf } from '../../rules/money/rates';
import { billLines } from './bill-lines';

function printed(food, beverage, levies, currency = 'EUR') {
  const rates = {
    rental: levies,
    food: levies,
    beverage: levies,
    other: levies,
    serviceTaxed: true,
    taxIncluded: false,
  };
  const menu = Object.entries({ food, beverage }).map(([category, unitPrice]) => ({
    category,
    quantity: 1,
    unitPrice,
  }));
  const bill = billOf({ blocks: [], menu, requirements: [] }, rates, currency);
  // The four categories and the total come first.
  return { bill, levied: billLines(bill, { rates, currency, menu }).lines.slice(5) };
}

test('service prints by category, each on its base, and is stored by rate', () => {
  const { bill, levied } = printed('20032.70', '8043.00', { service: '18.5', tax: '0' });
  expect(inEnglish(levied)).toEqual([
    { label: 'Service charge 18.5% on 20032.70', value: '3706.05' },
    { label: 'Service charge 18.5% on 8043.00', value: '1487.96' },
  ]);
  expect(bill.services).toEqual([{ rate: '18.5', base: '28075.70', amount: '5194.01' }]);
});

test('every printed levy follows from its base, and together they make up what is payable', () => {
  const amount = fc.bigInt(0n, 10n ** 9n).map(formatAmount);
  const rate = fc.integer({ min: 0, max: 30_000 }).map((thousandths) => String(thousandths / 1000));
  const holds = fc.property(amount, amount, fc.record({ service: rate, tax: rate }), (food, beverage, levies) => {
    const { bill, levied } = printed(food, beverage, levies);
    const figures = levied.map(({ label: { params }, value }) => {
      const exact = toHundredths(params.base) * BigInt(Math.round(params.rate * 1000));
      expect(toHundredths(value.params.value)).toBe((exact + 50_000n) / 100_000n);
      return toHundredths(value.params.value);
    });
    expect(formatAmount(toHundredths(bill.total) + sum(figures))).toBe(bill.payable);
  });
  fc.assert(holds, { seed: 1, numRuns: 300 });
});
