import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CATEGORIES, MENU_CATEGORIES } from '../money/categories';
import { CURRENCIES } from '../money/currencies';
import { billDigest, billProblem, finalBillOf } from './final-bill';

const NO_NAMES = { get: () => undefined };
const cents = (amount) => BigInt(amount.replace('.', ''));
const added = (amounts) => amounts.reduce((total, amount) => total + cents(amount), 0n);
const written = (number) => (number / 100).toFixed(2);

const price = fc.integer({ min: 0, max: 500_000 }).map(written);
const heads = fc.constantFrom(40, 100, 115, 118);
const rate = fc.oneof(
  fc.constantFrom('0', '7', '19'),
  fc.integer({ min: 0, max: 100_000 }).map((n) => String(n / 1000)),
);
const levies = fc.record({ service: rate, tax: rate });
const rates = fc.record({
  ...Object.fromEntries(CATEGORIES.map((category) => [category, levies])),
  serviceTaxed: fc.boolean(),
  taxIncluded: fc.boolean(),
});
const line = {
  id: fc.uuid(),
  blockId: fc.constantFrom(null, 'block 0'),
  quantity: heads,
  unitPrice: price,
  billedQuantity: fc.option(fc.nat(200), { freq: 2 }),
};
const few = (fields, minLength = 0) => fc.array(fc.record(fields), { minLength, maxLength: 5 });
const files = fc.record({
  event: fc.record({
    id: fc.uuid(),
    pax: heads,
    status: fc.constantFrom('definite', 'definite', 'definite', 'cancelled'),
    rates: fc.option(rates),
    minimumSpend: fc.option(fc.nat(90_000_000).map(written), { freq: 2 }),
  }),
  blocks: few(
    { rentalPrice: price, pax: fc.option(heads), guaranteed: fc.option(heads), actual: fc.option(heads) },
    1,
  ).map((blocks) => blocks.map((block, index) => ({ ...block, id: `block ${index}` }))),
  menu: few({
    ...line,
    menuItemId: fc.uuid(),
    category: fc.constantFrom(...MENU_CATEGORIES),
    perPerson: fc.boolean(),
    onConsumption: fc.constantFrom(false, false, false, true),
  }),
  requirements: few({ ...line, customName: fc.constant('Stage') }),
  adjustments: few({
    id: fc.uuid(),
    category: fc.constantFrom(...CATEGORIES),
    amount: fc.integer({ min: -100_000, max: 300_000 }).map(written),
  }),
});

test('a bill’s lines, categories and total add up, whatever its rates and currency', () => {
  const met = { closable: 0, shortfall: 0, allowance: 0 };
  const currencies = fc.oneof(fc.constant('JPY'), fc.constantFrom(...CURRENCIES));
  const holds = fc.property(files, currencies, (file, currency) => {
    const bill = finalBillOf(NO_NAMES, { currency }, file);
    for (const { quantity, unitPrice, amount, byCategory } of bill.lines) {
      expect(cents(amount)).toBe(BigInt(quantity) * cents(unitPrice));
      expect(added(Object.values(byCategory))).toBe(cents(amount));
    }
    const inCategory = (category, lines = bill.lines) => added(lines.flatMap((one) => one.byCategory[category] ?? []));
    for (const category of CATEGORIES) expect(inCategory(category)).toBe(cents(bill.net[category]));
    expect(added(bill.lines.map(({ amount }) => amount))).toBe(cents(bill.total));
    expect(added(Object.values(bill.net))).toBe(cents(bill.total));
    expect(added(bill.services.map(({ amount }) => amount))).toBe(cents(bill.service));
    expect(added(bill.taxes.map(({ amount }) => amount))).toBe(cents(bill.tax));
    expect(added([bill.total, bill.service, bill.taxIncluded ? '0.00' : bill.tax])).toBe(cents(bill.payable));

    const charged = bill.lines.filter(({ amount }) => cents(amount) > 0n);
    const missing = cents(bill.minimumSpend ?? '0.00') - inCategory('food', charged) - inCategory('beverage', charged);
    expect(cents(bill.shortfall)).toBe(missing > 0n ? missing : 0n);
    expect(added(bill.lines.flatMap(({ kind, amount }) => (kind === 'shortfall' ? amount : [])))).toBe(
      cents(bill.shortfall),
    );
    if (billProblem(NO_NAMES, file, bill)) return;
    for (const category of CATEGORIES) expect(cents(bill.net[category])).toBeGreaterThanOrEqual(0n);
    met.closable++;
    if (missing > 0n) met.shortfall++;
    if (bill.lines.some(({ amount }) => cents(amount) < 0n)) met.allowance++;
  });
  fc.assert(holds, { seed: 19, numRuns: 500 });
  for (const count of Object.values(met)) expect(count).toBeGreaterThan(20);
});

test('a bill is the same bill in whichever order its lines were added', () => {
  const holds = fc.property(files, (file) => {
    const turned = { ...file, menu: file.menu.toReversed(), adjustments: file.adjustments.toReversed() };
    const [one, other] = [file, turned].map((each) => billDigest(finalBillOf(NO_NAMES, { currency: 'EUR' }, each)));
    expect(one).toBe(other);
  });
  fc.assert(holds, { seed: 19, numRuns: 50 });
});
