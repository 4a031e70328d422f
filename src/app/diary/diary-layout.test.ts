import { expect, test } from 'vitest';
import { when, ZONE } from '../../../test/support/changes';
import { todayAt } from '../../rules/time/property-time';
import { blocksOn, daySpan, placeInLanes, venueRows, weekSpan } from './diary-layout';

const clock = { zone: ZONE, today: todayAt('2027-01-05T12:00:00.000Z', ZONE) };
const ballroom = { id: 'ballroom', active: true };
const event = (name, status, time) => ({
  id: name,
  name,
  status,
  optionDate: null,
  ...when(time),
  blocks: [{ venueId: 'ballroom', ...when(time) }],
});
const blocksIn = (span, ...events) => venueRows([ballroom], events, span, clock)[0].blocks;

test('a block past midnight shows on both days, also across weeks; one that ends at midnight does not', () => {
  const events = [
    event('Late', 'definite', '2027-03-21 18:00-02:00'),
    event('Prompt', 'hold', '2027-03-21 18:00-00:00'),
  ];
  expect(blocksOn(blocksIn(weekSpan('2027-03-15', ZONE), ...events), '2027-03-21')).toHaveLength(2);
  expect(blocksOn(blocksIn(weekSpan('2027-03-22', ZONE), ...events), '2027-03-22')).toMatchObject([
    { name: 'Late', hours: 'until 02:00' },
  ]);
});

test('overlapping options stack under the definite, and cancelled events hold nothing', () => {
  const blocks = blocksIn(
    daySpan('2027-03-20', ZONE),
    event('Hold', 'hold', '2027-03-20 17:00-23:00'),
    event('Option', 'tentative', '2027-03-20 20:00-23:00'),
    event('Wedding', 'definite', '2027-03-20 18:00-02:00'),
    event('Lunch', 'hold', '2027-03-20 12:00-14:30'),
    event('Gone', 'cancelled', '2027-03-20 18:00-22:00'),
  );
  expect(placeInLanes(blocks, '2027-03-20').map(({ block, lane, from, to }) => [block.name, lane, from, to])).toEqual([
    ['Wedding', 0, 18, 26],
    ['Option', 1, 20, 23],
    ['Lunch', 0, 12, 14.5],
    ['Hold', 2, 17, 23],
  ]);
});

test('a deactivated venue keeps its row only while something holds it', () => {
  const rows = (monday) =>
    venueRows(
      [{ ...ballroom, active: false }],
      [event('Gala', 'hold', '2027-03-20 18:00-22:00')],
      weekSpan(monday, ZONE),
      clock,
    );
  expect([rows('2027-03-15').length, rows('2027-03-22').length]).toEqual([1, 0]);
});
