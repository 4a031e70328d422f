import { expect, test } from 'vitest';
import { when, ZONE } from '../../../test/support/changes';
import { todayAt } from '../time/property-time';
import { forecastMonths, splitBy, weightedAmount, weightedTotal } from './forecast';

const event = (time, status = 'definite', total = 100n) => ({ ...when(time), status, total });
const today = todayAt('2027-01-20T12:00:00.000Z', ZONE);

test.each([
  ['hold', 10_241n],
  ['tentative', 51_205n],
  ['definite', 102_409n],
  ['cancelled', 0n],
  ['lost', 0n],
])('1024.09 as %s counts %d hundredths', (status, expected) => {
  expect(weightedAmount({ status, total: 102_409n })).toBe(expected);
});

test('each event is rounded before the sum, so a month equals its list', () => {
  const events = [1, 2].map(() => event('2027-02-01 10:00-11:00', 'tentative', 102_409n));
  expect(weightedTotal(events)).toBe(102_410n);
  expect(splitBy(events, ({ status }) => status)).toEqual(new Map([['tentative', 102_410n]]));
});

test('this month and the next eleven take each event by its first start, on the hotel’s clock', () => {
  const events = [
    event('2026-12-31 23:00-02:00'),
    event('2027-01-01 00:30-02:00'),
    event('2027-01-31 23:00-02:00'),
    event('2027-02-01 00:30-02:00'),
    event('2027-02-02 10:00-11:00', 'lost'),
    event('2027-12-31 23:30-02:00'),
    event('2028-01-01 00:00-02:00'),
  ];
  const months = forecastMonths(events, today, ZONE);
  expect(months.map((month) => month.events.length)).toEqual([2, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
  expect([months[0].date, months[11].date]).toEqual(['2027-01-01', '2027-12-01']);
});
