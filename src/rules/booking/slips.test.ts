import { expect, test } from 'vitest';
import { ZONE } from '../../../test/support/changes';
import { inEnglish } from '../../../test/support/in-english';
import { readSpan, todayAt } from '../time/property-time';
import { bookingSlips } from './slips';

const source = { get: () => ({ fields: { name: 'Salon' } }), wholeVenues: () => [] };
const block = (date, redated = true) => ({
  venueId: 'salon',
  redated,
  ...readSpan({ date, startTime: '10:00', endTime: '12:00' }, ZONE),
});

test.each([
  [{ blocks: [block('2027-01-05')], optionDate: '2027-01-05' }, []],
  [{ blocks: [block('2026-03-20')] }, ['Fri 20 Mar 2026 is in the past.']],
  [{ blocks: [block('2026-03-20', false)] }, []],
  [{ optionDate: '2027-01-04' }, ['The option date, Mon 4 Jan 2027, has passed.']],
  [{ optionDate: '2027-01-04', status: 'definite' }, []],
  [{ optionDate: '2027-03-21' }, ['The option date, Sun 21 Mar 2027, is after the event starts.']],
  [
    { blocks: [block('2027-03-20'), block('2027-03-20')] },
    ['This event has Salon twice on Sat 20 Mar 2027, 10:00–12:00.'],
  ],
])('likely slip %#', (typed, slips) => {
  const booking = { status: 'hold', optionDate: null, blocks: [block('2027-03-20')], ...typed };
  expect(inEnglish(bookingSlips(source, booking, todayAt('2027-01-05T12:00:00.000Z', ZONE)))).toEqual(slips);
});
