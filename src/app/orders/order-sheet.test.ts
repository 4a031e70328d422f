import { expect, test } from 'vitest';
import { orderSheet } from './order-sheet';

// Its instants and sums disagree with what it has frozen, as they could after a release with other rules.
const blockOn = (date) => ({
  start: '2000-01-01T00:00:00.000Z',
  end: '2000-01-01T01:00:00.000Z',
  localStart: `${date}T18:00`,
  localEnd: `${date}T22:00`,
  venueName: 'Ballroom A',
  setupStyle: '',
  rentalPrice: '1.00',
});
const order = {
  status: 'dispatched',
  outdated: true,
  outdatedBy: ['restore'],
  departments: ['kitchen'],
  signatures: { generated: { at: '2027-02-01T09:00' }, approved: { name: 'Ada', at: '2027-02-01T10:00' } },
  snapshot: {
    blocks: ['2027-03-01', '2027-03-02', '2027-03-29'].map(blockOn),
    menu: [{ name: 'Dinner', quantity: 2, unitPrice: '1.00', amount: '7.00' }],
    requirements: [],
    charges: { rental: '8.00', menu: '9.00', requirements: '0.00' },
  },
};

test('a sheet reads only what its order has frozen, and names a restore as the cause', () => {
  const { date, tables, charges, signatures, caution } = orderSheet(order, false);
  expect(date).toBe('Monday 1 March 2027 to Tuesday 2 March 2027; Monday 29 March 2027');
  expect(tables.map(({ rows }) => rows[0].cells)).toEqual([
    ['Mon 1 Mar\n18:00–22:00', 'Ballroom A', '1.00'],
    ['2', 'Dinner', '1.00', '7.00'],
  ]);
  expect(charges.map(({ value }) => value)).toEqual(['8.00', '9.00', '0.00']);
  expect(signatures).toContainEqual({ label: 'Approved', value: 'Ada, Mon 1 Feb 2027, 10:00' });
  expect(caution).toMatch(/restore from backup: do not work/);
});
