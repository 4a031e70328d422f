import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inEnglish } from '../../../test/support/in-english';
import { formatAmount } from './money';
import { hasMinus, readAmount, readCount, readPercent, withoutMinus } from './typed-numbers';

test.each([
  ['42,50', '42.50'],
  ['42.5', '42.50'],
  ['1,250.00', '1250.00'],
  ['1.250,00', '1250.00'],
  ['1 250', '1250.00'],
  ['1\u202f250,5', '1250.50'],
  ['1’250.00', '1250.00'],
  ['1,250,000', '1250000.00'],
  ['12,50,000.00', '1250000.00'],
  [' € 300 ', '300.00'],
  ['３００．５０', '300.50'],
  ['.5', '0.50'],
  ['7.', '7.00'],
  ['007', '7.00'],
  ['0', '0.00'],
  ['0.750', '0.75'],
  ['1,250.500', '1250.50'],
  ['١٢٥٠', '1250.00'],
  ['١٬٢٥٠', '1250.00'],
  ['۱۲٫۵۰۰', '12.50'],
  ['१२५०', '1250.00'],
  ['12。5', '12.50'],
  ['eur 12', '12.00'],
  ['€.50', '0.50'],
])('the amount %s is %s', (typed, value) => {
  expect(readAmount(typed, 'EUR')).toEqual({ value });
});

test.each([
  ['1,250', /ambiguous.*1250/],
  ['12.345', /ambiguous.*12345.*two decimals/],
  ['12.500 €', /ambiguous.*12500 .* 12\.50 /],
  ['$300', /in EUR, without “\$”/],
  ['300 USD', /in EUR, without “USD”/],
  ['5k', /without “k”/],
  ['5²', /Enter a number/],
  ['€', /Enter a number/],
  ['-€5', /negative/],
  ['1250.005', /two decimals/],
  ['0.125', /two decimals/],
  ['-5', /negative/],
  ['1,25,0', /Enter a number/],
  ['1.250.00', /Enter a number/],
  ['12 50', /Enter a number/],
  ['1e3', /Enter a number/],
  ['.', /Enter a number/],
])('the amount %s is turned down, saying why', (typed, problem) => {
  expect(inEnglish(readAmount(typed, 'EUR'))).toEqual({ problem: expect.stringMatching(problem) });
});

test.each([
  ['R$ 1.250,00', 'BRL'],
  ['1 250 zł', 'PLN'],
  ['US$1,250.00', 'USD'],
  ['$1250', 'CAD'],
  ['Rs.1250', 'INR'],
  ['1250 kr.', 'DKK'],
  ['S/ 1250', 'PEN'],
  ['￥1250', 'JPY'],
  ['1250元', 'CNY'],
  ['١٢٥٠ د.إ', 'AED'],
  ['CHF 1’250.00', 'CHF'],
])(
  '%s is 1250.00 in a hotel that charges in %s, and is turned down in one that charges in pounds',
  (typed, currency) => {
    expect(readAmount(typed, currency)).toEqual({ value: '1250.00' });
    expect(inEnglish(readAmount(typed, 'GBP'))).toEqual({ problem: expect.stringContaining('in GBP') });
  },
);

test('an amount reads back as each locale writes it', () => {
  const locale = fc.constantFrom(
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'pl-PL',
    'ar-EG',
    'fa-IR',
    'bn-BD',
    'my-MM',
  );
  const readsBack = fc.property(fc.bigInt(0n, 999_999_999_999n), locale, (hundredths, name) => {
    const typed = new Intl.NumberFormat(name, { minimumFractionDigits: 2 }).format(formatAmount(hundredths));
    expect(readAmount(typed, 'EUR')).toEqual({ value: formatAmount(hundredths) });
  });
  fc.assert(readsBack, { seed: 1, numRuns: 500 });
});

test('a count is a whole number', () => {
  expect(readCount(' 1 200 ')).toEqual({ value: 1200 });
  expect(readCount('٢٠٠')).toEqual({ value: 200 });
  expect(inEnglish(readCount('2.5'))).toEqual({ problem: 'Enter a whole number.' });
  for (const typed of ['1,200', '1.200', '1.200,00']) expect(readCount(typed)).toEqual({ value: 1200 });
  expect(readCount('1.000')).toEqual({ value: 1000 });
});

test.each([
  ['1.250', '.', { value: '1250.00' }],
  ['1,250', ',', { value: '1250.00' }],
  ['1.250', ',', { problem: expect.stringContaining('ambiguous') }],
  ['1,250', '.', { problem: expect.stringContaining('ambiguous') }],
  ['1,250', ' ', { problem: expect.stringContaining('ambiguous') }],
  ['1.25', '.', { value: '1.25' }],
  ['0.250', '.', { value: '0.25' }],
  ['1.250,-', ',', { value: '1250.00' }],
  ['50.– €', '.', { value: '50.00' }],
])('the amount %s, for a reader who groups with “%s”, reads as %o', (typed, groupMark, reading) => {
  expect(inEnglish(readAmount(typed, 'EUR', groupMark))).toEqual(reading);
});

test.each([
  ['7,3', { value: '7.3' }],
  [' 8.875 %', { value: '8.875' }],
  ['18.0', { value: '18' }],
  ['١٥', { value: '15' }],
  ['-1', { problem: expect.stringContaining('from 0 to 100') }],
])('the rate %s reads as %o', (typed, reading) => {
  expect(inEnglish(readPercent(typed))).toEqual(reading);
});

test.each([
  ['-200', '-200.00'],
  ['−1.250,5', '-1250.50'],
  ['－０．０５', '-0.05'],
  ['-€ 200', '-200.00'],
  ['EUR -200', '-200.00'],
  ['1.250,-', '1250.00'],
  ['--200', undefined],
  ['200-', undefined],
  ['-', undefined],
])('where a minus is allowed, %s reads as %s', (typed, amount) => {
  const size = readAmount(withoutMinus(typed), 'EUR').value;
  expect(size && hasMinus(typed) ? `-${size}` : size).toBe(amount);
});
