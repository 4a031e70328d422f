import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, toHundredths } from './money';
import { billOf } from './rates';

const NONE = { service: '0', tax: '0' };
const ratesWith = (rates) => ({
  rental: NONE,
  food: NONE,
  beverage: NONE,
  other: NONE,
  serviceTaxed: false,
  taxIncluded: false,
  ...rates,
});
const priced = ({ rental = '0.00', food = '0.00', beverage = '0.00', other = '0.00' }) => ({
  blocks: [{ rentalPrice: rental }],
  menu: Object.entries({ food, beverage }).map(([category, unitPrice]) => ({ category, quantity: 1, unitPrice })),
  requirements: [{ quantity: 1, unitPrice: other }],
});
const dinner = { food: { service: '18', tax: '7.3' } };

test.each([
  [{ food: '4680.00' }, dinner, 'USD', ['842.40', '341.64', '5864.04']],
  [{ food: '4680.00' }, { ...dinner, serviceTaxed: true }, 'USD', ['842.40', '403.14', '5925.54']],
  [
    { rental: '1000.00', food: '4280.00' },
    { rental: { ...NONE, tax: '19' }, food: { ...NONE, tax: '7' }, taxIncluded: true },
    'EUR',
    ['0.00', '439.66', '5280.00'],
  ],
  [
    { food: '107.00' },
    { food: { service: '10', tax: '7' }, serviceTaxed: true, taxIncluded: true },
    'EUR',
    ['10.70', '7.70', '117.70'],
  ],
  [
    { food: '12345.00' },
    { food: { service: '13', tax: '10' }, serviceTaxed: true },
    'JPY',
    ['1605.00', '1395.00', '15345.00'],
  ],
  // Each half cent of service rounds up on its own, and the two of tax only together.
  [
    { food: '0.05', beverage: '0.05' },
    { food: { service: '10', tax: '10' }, beverage: { service: '10', tax: '10.000' } },
    'EUR',
    ['0.02', '0.01', '0.13'],
  ],
])('bill %# has its service, tax and payable', (prices, rates, currency, figures) => {
  const { service, tax, payable } = billOf(priced(prices), ratesWith(rates), currency);
  expect([service, tax, payable]).toEqual(figures);
});

test('with no rates, the total is what is payable', () => {
  expect(billOf(priced({ rental: '2000.00', food: '10000.00', other: '300.00' }), null, 'EUR')).toMatchObject({
    total: '12300.00',
    payable: '12300.00',
    services: [],
    taxes: [],
  });
});

test('added tax is within half a cent of its exact share, at any size', () => {
  const holds = fc.property(fc.bigInt(1n, 10n ** 17n), fc.integer({ min: 1, max: 100_000 }), (net, thousandths) => {
    const rates = ratesWith({ other: { ...NONE, tax: String(thousandths / 1000) } });
    const error =
      toHundredths(billOf(priced({ other: formatAmount(net) }), rates, 'EUR').tax) * 100_000n -
      net * BigInt(thousandths);
    expect(error > -50_000n && error <= 50_000n).toBe(true);
  });
  fc.assert(holds, { seed: 1, numRuns: 500 });
});
