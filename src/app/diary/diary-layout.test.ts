import { expect, test } from 'vitest';
import { when, ZONE } from '../../../test/support/changes';
import { addDays, localSpanOf, mondayOf, todayAt } from '../../rules/time/property-time';
import { hoursShown, placeInLanes } from './day-layout';
import {
  closureBlocks,
  daySpan,
  eventsOn,
  listVenues,
  monthSpan,
  seasonOf,
  seasonSpan,
  venueRows,
  weekSpan,
} from './diary-layout';

const today = todayAt('2027-01-05T12:00:00.000Z', ZONE);
const venue = (id, ...partIds) => ({ id, name: id, partIds, active: true });
const block = (time, venueId = 'Hall', pax = null) => ({
  venueId,
  pax,
  ...when(time),
  ...localSpanOf(when(time), ZONE),
});
const event = (name, status, ...blocks) => ({
  id: name,
  name,
  status,
  pax: 100,
  optionDate: null,
  start: blocks[0].start,
  end: blocks.at(-1).end,
  blocks,
});
const rowsOf = (venues, span, ...events) => venueRows(listVenues(venues), events, span, today);
const blocksIn = (span, ...events) => rowsOf([venue('Hall')], span, ...events)[0].blocks;
const DATE = '2027-03-20';

test('a block past midnight shows on both days, also across weeks; one that ends at midnight does not', () => {
  const events = [
    event('Late', 'definite', block('2027-03-21 18:00-02:00')),
    event('Prompt', 'hold', block('2027-03-21 18:00-00:00')),
  ];
  const namesOn = (monday, date) => eventsOn(blocksIn(weekSpan(monday, ZONE), ...events), date).map(({ name }) => name);
  expect(namesOn('2027-03-15', '2027-03-20')).toEqual([]);
  expect(namesOn('2027-03-15', '2027-03-21')).toEqual(['Late', 'Prompt']);
  expect(namesOn('2027-03-22', '2027-03-22')).toEqual(['Late']);
});

test('an event’s functions in one room make one mark a day, apart from what is left of the night before', () => {
  const functions = [
    block('2027-03-19 20:00-01:00'),
    block(`${DATE} 09:00-12:00`, 'Hall', 30),
    block(`${DATE} 14:00-17:00`, 'Hall', 80),
  ];
  expect(eventsOn(blocksIn(daySpan(DATE, ZONE), event('Summit', 'hold', ...functions)), DATE)).toMatchObject([
    { localEnd: `${DATE}T01:00`, pax: 100 },
    { localStart: `${DATE}T09:00`, localEnd: `${DATE}T17:00`, pax: 80 },
  ]);
});

test('options stack by their rank, and a day’s mark has the last of its functions’', () => {
  const ranks = { [`${DATE}T17:00`]: 2, [`${DATE}T18:00`]: 1 };
  const blocks = blocksIn(
    daySpan(DATE, ZONE),
    event('Second', 'hold', block(`${DATE} 07:00-08:00`), block(`${DATE} 17:00-23:00`)),
    event('First', 'hold', block(`${DATE} 18:00-22:00`)),
  ).map((one) => ({ ...one, rank: ranks[one.localStart] }));
  const lanes = placeInLanes(blocks, DATE, hoursShown(blocks, DATE), 1).map(({ block, lane }) => [block.name, lane]);
  expect(lanes).toEqual([
    ['Second', 0],
    ['First', 0],
    ['Second', 1],
  ]);
  expect(eventsOn(blocks, DATE).map(({ rank }) => rank)).toEqual([2, 1]);
});

test('options that start together are in the order of their ranks', () => {
  const events = ['A', 'B', 'C'].map((name) => event(name, 'hold', block(`${DATE} 18:00-22:00`)));
  const ranking = { rankOf: ({ holder }) => ({ A: 2, B: 3, C: 1 })[holder.id] };
  const [{ blocks }] = venueRows(listVenues([venue('Hall')]), events, daySpan(DATE, ZONE), today, ranking);
  expect(eventsOn(blocks, DATE).map(({ name }) => name)).toEqual(['C', 'A', 'B']);
});

test('the day widens to its blocks, options stack under the definite, and cancelled events hold nothing', () => {
  const blocks = blocksIn(
    daySpan(DATE, ZONE),
    event('Hold', 'hold', block(`${DATE} 17:00-23:00`)),
    event('Wedding', 'definite', block(`${DATE} 18:00-02:00`)),
    event('Breakfast', 'hold', block(`${DATE} 05:30-07:00`)),
    event('Nightcap', 'definite', block('2027-03-21 02:00-05:00')),
    event('Gone', 'cancelled', block(`${DATE} 01:00-22:00`)),
  );
  const shown = hoursShown(blocks, DATE);
  expect([hoursShown([], DATE), shown]).toEqual([
    { from: 6, to: 24 },
    { from: 3, to: 27 },
  ]);
  expect(
    placeInLanes(blocks, DATE, shown, 4).map(({ block, lane, bar, box }) => [
      block.name,
      lane,
      bar.to,
      box.from,
      box.to,
    ]),
  ).toEqual([
    ['Wedding', 0, 26, 18, 26],
    ['Nightcap', 1, 27, 23, 27],
    ['Breakfast', 0, 7, 5.5, 9.5],
    ['Hold', 1, 23, 17, 23],
  ]);
});

test('wholes stand with their parts, and a booking shades exactly the rooms that share a part with it', () => {
  const venues = [
    ...['A', 'Atrium', 'B', 'C'].map((id) => venue(id)),
    venue('East', 'A', 'B'),
    venue('Foyer'),
    venue('Grand', 'A', 'B', 'C'),
    venue('West', 'B', 'C'),
  ];
  const rows = rowsOf(venues, daySpan(DATE, ZONE), event('Gala', 'definite', block(`${DATE} 18:00-22:00`, 'East')));
  expect(
    rows.map(({ venue, blocks }) => [venue.id, ...blocks.map(({ through }) => through ?? 'itself')].join()),
  ).toEqual(['Atrium', 'Grand,East', 'East,itself', 'West,East', 'A,East', 'B,East', 'C', 'Foyer']);
});

test('a date’s season takes in its whole month, week and day, in the farthest zones too', () => {
  for (let date = '2027-01-01'; date < '2027-05-01'; date = addDays(date, 1)) {
    const season = seasonSpan(seasonOf(date));
    for (const zone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago'])
      for (const { start, end } of [weekSpan(mondayOf(date), zone), daySpan(date, zone), monthSpan(date, zone)])
        expect([season.start <= start, end <= season.end]).toEqual([true, true]);
  }
});

test('a deactivated venue keeps its row only while it is booked', () => {
  const gala = event('Gala', 'hold', block(`${DATE} 18:00-22:00`));
  const rows = (monday) => rowsOf([{ ...venue('Hall'), active: false }], weekSpan(monday, ZONE), gala);
  expect([rows('2027-03-15').length, rows('2027-03-22').length]).toEqual([1, 0]);
});

test('a booking in a retired venue shades the venue that took its name', () => {
  const venues = [venue('Hall'), { ...venue('Old'), name: 'hall', active: false }, venue('Cellar')];
  const rows = rowsOf(venues, daySpan(DATE, ZONE), event('Ball', 'definite', block(`${DATE} 18:00-22:00`, 'Old')));
  expect(rows.map(({ blocks }) => blocks.map(({ through }) => through))).toEqual([['hall'], [undefined], []]);
});

test('a closure fills its days, also through shared parts, and does not widen a day’s hours', () => {
  const closure = { id: 'works', venueId: 'East', from: addDays(DATE, -30), until: DATE, reason: 'Works' };
  const venues = listVenues([venue('Hall', 'East', 'West'), venue('East'), venue('West')]);
  const rowsIn = (span) => venueRows(venues, [], span, today, undefined, closureBlocks([closure], span, ZONE));
  const [hall, east, west] = rowsIn(weekSpan(mondayOf(DATE), ZONE)).map(({ blocks }) => blocks);
  expect([hall, east, west]).toMatchObject([[{ through: 'East' }], [{ status: 'closure', through: undefined }], []]);
  expect([DATE, addDays(DATE, 1)].map((date) => eventsOn(east, date).length)).toEqual([1, 0]);
  expect(rowsIn(daySpan(addDays(DATE, 1), ZONE)).flatMap(({ blocks }) => blocks)).toEqual([]);
  const usual = hoursShown([], DATE);
  expect(hoursShown(east, addDays(DATE, -1))).toEqual(usual);
  expect(placeInLanes(east, DATE, usual, 1)).toMatchObject([{ bar: usual }]);
});
