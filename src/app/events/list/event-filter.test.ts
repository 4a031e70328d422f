import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wholeSpan } from '../../../rules/records/event-file';
import { searchKey } from '../../../words/search';
import { betweenDates, datedEvent, eventsFound, eventsMatching, NO_FILTER } from './event-filter';

test('a search finds the same whatever was searched for before it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aAeéßs -한하ΣΟ\u0301'), maxLength: 4 });
  fc.assert(
    fc.property(fc.array(text), text, text, fc.boolean(), (names, before, typed, adds) => {
      const events = names.map((name) => ({ searchText: searchKey(name) }));
      const [source, search] = [before, adds ? before + typed : typed].map((query) => ({ events, query }));
      expect(eventsFound(search, { source, value: eventsFound(source) })).toEqual(eventsFound(search));
    }),
    { seed: 13, numRuns: 500 },
  );
});

const at = (day: number) => `2027-03-${day}T12:00:00.000Z`;
const today = { date: '2027-03-20', start: '2027-03-20T00:00:00.000Z' };

test.each([
  [[18, 19], {}, 18, false],
  [[21, 22], {}, 21, true],
  [[18, 21, 22], {}, 21, true],
  [[18, 21, 22], { from: '2027-03-22' }, 22, true],
  [[17, 18, 21], { from: '2027-03-18', to: '2027-03-19' }, 18, false],
])('on the 20th, an event on %j with the filter %j is dated the %ith', (days, dates, day, upcoming) => {
  const blocks = days.map((one) => ({ start: at(one), end: at(one).replace('T12', 'T14') }));
  const [event, filter] = [
    { ...wholeSpan(blocks), blocks },
    { ...NO_FILTER, ...dates },
  ];
  expect(eventsMatching([event], filter, { today, zone: 'UTC' })).toEqual([event]);
  expect(datedEvent(event, today, betweenDates(filter, 'UTC'))).toEqual({ event, start: at(day), upcoming });
});
