import { expect, test } from 'vitest';
import { speakerFor } from '../../words/speaker';
import { monthSpan } from './diary-layout';
import { heldWeek, isToBeHad, SATURDAY, weeksOf } from './month-layout';
import { DESK_SCALE, pathsOf } from './month-paths';
import { weekWording } from './month-words';

/** From Monday 15 March 2027. */
const WEEK = weeksOf('2027-03-20')[2];
const held = (status, from, to, through?) => ({
  holderId: `${status} ${from}`,
  name: 'Gala',
  status,
  through,
  localStart: `2027-03-${from}`,
  localEnd: `2027-03-${to}`,
});
const saturdayOf = (...blocks) => heldWeek(blocks, WEEK)[SATURDAY];
const placesOn = (...blocks) => saturdayOf(...blocks).marks.map(({ top, height }) => [top, height]);

test.each([
  ['2027-02-28', 4, '2027-02-01', '2027-02-28', 28],
  ['2027-01-31', 5, '2026-12-28', '2027-01-31', 31],
  ['2027-05-01', 6, '2027-04-26', '2027-06-06', 31],
  ['2028-02-10', 5, '2028-01-31', '2028-03-05', 29],
])('the month of %s is %i whole weeks', (date, count, first, last, ownDays) => {
  const days = weeksOf(date).flat();
  expect([days.length / 7, days[0].date, days.at(-1).date]).toEqual([count, first, last]);
  expect(days.filter(({ inMonth }) => inMonth)).toHaveLength(ownDays);
});

test('a month’s span covers its weeks on the hotel’s clock', () => {
  expect(monthSpan('2027-03-20', 'Europe/Berlin')).toEqual({
    start: '2027-02-28T23:00:00.000Z',
    end: '2027-04-04T22:00:00.000Z',
  });
});

test('a mark’s place tells which part of the day is taken', () => {
  expect(placesOn(held('hold', '20T09:00', '20T18:00'))).toEqual([[0, 0.5]]);
  expect(placesOn(held('hold', '20T18:00', '21T02:00'))).toEqual([[0.5, 0.5]]);
  expect(placesOn(held('hold', '20T09:00', '20T22:00'))).toEqual([[0, 1]]);
  expect(placesOn(held('closure', '01T00:00', '21T00:00'))).toEqual([[0, 1]]);
});

test('options behind a definite each keep a mark of their own', () => {
  const rivals = ['definite', 'tentative', 'hold', 'closure'].map((status) => held(status, '20T10:00', '20T23:00'));
  expect(placesOn(...rivals)).toEqual([0, 0.25, 0.5, 0.75].map((top) => [top, 0.25]));
});

test('Friday’s late party shows on Saturday, which can still be had, and any other lock takes it', () => {
  const party = held('definite', '19T19:00', '20T02:00');
  expect(placesOn(party)).toEqual([[0, 0.2]]);
  expect(isToBeHad(saturdayOf(party))).toBe(true);
  for (const lock of [held('hold', '20T09:00', '20T10:00', 'Hall'), held('closure', '19T00:00', '21T00:00')])
    expect(isToBeHad(saturdayOf(party, lock))).toBe(false);
  expect(saturdayOf(held('closure', '19T00:00', '20T00:00')).marks).toEqual([]);
});

test('each status has a shape of its own, also when it comes through a shared room', () => {
  const looksOf = (status, through?) =>
    pathsOf([heldWeek([held(status, '20T09:00', '20T12:00', through)], WEEK)], DESK_SCALE)
      .map(({ look }) => look)
      .join();
  const statuses = ['hold', 'tentative', 'definite', 'closure'];
  expect(new Set(statuses.flatMap((status) => [looksOf(status), looksOf(status, 'Hall')])).size).toBe(8);
  expect(looksOf('completed')).toBe(looksOf('definite'));
});

test('a week is read out with its free days first', () => {
  const blocks = [
    held('closure', '14T00:00', '17T00:00'),
    held('hold', '18T09:00', '18T12:00', 'Hall'),
    held('definite', '19T19:00', '20T02:00'),
  ];
  expect(weekWording(speakerFor('en', 'en-GB'))(heldWeek(blocks, WEEK)).split('; ')).toEqual([
    'Free, Wed 17 Mar, Sun 21 Mar',
    'Closed, Mon 15 Mar, Tue 16 Mar',
    'Hold, Daytime, via Hall, Thu 18 Mar',
    'Definite, Evening, Fri 19 Mar',
    'Definite, until 02:00, Sat 20 Mar',
  ]);
});
