import { expect, test } from 'vitest';
import { totalOf, formatAmount } from './money';

const line = (quantity, unitPrice) => ({ quantity, unitPrice });

test('the total is rentals plus menu plus requirements', () => {
  const total = totalOf({
    blocks: [{ rentalPrice: '2000.00' }],
    menu: [line(200, '50.00')],
    requirements: [line(1, '300.00')],
  });
  expect(total).toBe(1_230_000n);
});

test('the largest line stays exact, past what a float can hold', () => {
  const total = totalOf({
    blocks: [{ rentalPrice: '0.02' }],
    menu: [line(99_999, '9999999999.99')],
    requirements: [],
  });
  expect(formatAmount(total)).toBe('999989999999000.03');
});
