import { expect, test } from 'vitest';
import { when, ZONE } from '../../../test/support/changes';
import { todayAt } from '../time/property-time';
import { optionExpired, shownStatus } from './event-status';

const on = (date) => todayAt(when(`${date} 00:00-01:00`).start, ZONE);

test('a definite Saturday 18:00–02:00 is completed on Monday', () => {
  const event = { status: 'definite', ...when('2027-03-20 18:00-02:00') };
  expect(shownStatus(event, on('2027-03-21'))).toBe('definite');
  expect(shownStatus(event, on('2027-03-22'))).toBe('completed');
  expect(shownStatus({ ...event, status: 'tentative' }, on('2027-03-22'))).toBe('tentative');
});

test('an option is good through its last day', () => {
  const event = { status: 'hold', optionDate: '2027-03-01' };
  expect(optionExpired(event, on('2027-03-01'))).toBe(false);
  expect(optionExpired(event, on('2027-03-02'))).toBe(true);
  expect(optionExpired({ ...event, status: 'definite' }, on('2027-03-02'))).toBe(false);
  expect(optionExpired({ ...event, optionDate: null }, on('2027-03-02'))).toBe(false);
});
