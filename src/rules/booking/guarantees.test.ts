import { expect, test } from 'vitest';
import { guaranteeDueOn, usualSet } from './guarantees';

const eventOn = (date, fields = {}) => ({
  status: 'definite',
  awaitsGuarantee: true,
  blocks: [{ localStart: `${date}T18:00` }, { localStart: '2027-12-01T09:00' }],
  ...fields,
});

test.each([
  [3, '2027-11-20', '2027-11-17'],
  [3, '2027-11-21', '2027-11-17'],
  [3, '2027-11-22', '2027-11-17'],
  [3, '2027-11-23', '2027-11-18'],
  [10, '2027-11-22', '2027-11-08'],
  [0, '2027-11-20', '2027-11-20'],
  [null, '2027-11-20', undefined],
])('%s working days before %s is %s', (guaranteeDays, date, due) => {
  expect(guaranteeDueOn(eventOn(date), { guaranteeDays })).toBe(due);
});

test.each([{ status: 'tentative' }, { status: 'cancelled' }, { awaitsGuarantee: false }])(
  'none is due with %j',
  (fields) => {
    expect(guaranteeDueOn(eventOn('2027-11-20', fields), { guaranteeDays: 3 })).toBeUndefined();
  },
);

test.each([
  [115, '5', 121],
  [100, '10', 110],
  [1000, '0.1', 1001],
  [40, '2.501', 42],
  [9990, '5', 10_000],
  [115, '0', null],
  [null, '5', null],
])('a guarantee of %s and %s per cent are set for %s', (guaranteed, oversetPercent, setFor) => {
  expect(usualSet(guaranteed, { oversetPercent })).toBe(setFor);
});
