import { expect, test } from 'vitest';
import { chargesOf, formatAmount } from './money';

const line = (quantity, unitPrice) => ({ quantity, unitPrice });

test('the total is rentals plus menu plus requirements', () => {
  const charges = chargesOf({
    blocks: [{ rentalPrice: '2000.00' }],
    menu: [line(200, '50.00')],
    requirements: [line(1, '300.00')],
  });
  expect(charges).toEqual({ rental: 200_000n, menu: 1_000_000n, requirements: 30_000n, total: 1_230_000n });
});

test('the largest line stays exact, past what a float can hold', () => {
  const { total } = chargesOf({
    blocks: [{ rentalPrice: '0.02' }],
    menu: [line(99_999, '9999999999.99')],
    requirements: [],
  });
  expect(formatAmount(total)).toBe('999989999999000.03');
});
