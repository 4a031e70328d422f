import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { create, ZONE } from '../../../test/support/changes';
import { inEnglish } from '../../../test/support/in-english';
import { Overlay } from '../records/record-source';
import { rowsOf } from '../records/records';
import { applySave } from '../save/save';
import { addDays, readSpan } from '../time/property-time';
import { bookingWarnings } from './booking-warnings';
import { availabilityOf, candidatesFor, rangeProblem } from './find-room';

const NOTHING = {
  get: () => undefined,
  ofEvent: () => [],
  entries: () => [],
  countOf: () => 0,
  namesakes: () => [],
  wholeVenues: () => [],
  hasEvents: () => false,
  locksStarting: () => [],
  closuresOf: () => [],
  contender: () => undefined,
};
const actor = { id: randomUUID(), propertyId: randomUUID(), role: 'admin', displayName: 'Ann', active: true };
const context = { actor, now: '2027-01-05T12:00:00.000Z', newId: randomUUID };

function openHotel(...venues) {
  const records = new Overlay(NOTHING);
  const fields = { name: 'Aurora', currency: 'EUR', timezone: ZONE, rates: null };
  records.put({ entity: 'Property', id: actor.propertyId, version: 1, fields });
  records.put({ entity: 'User', id: actor.id, version: 1, fields: actor });
  const save = (changes) => applySave(records, changes, context).writes.forEach((record) => records.put(record));
  save(venues);
  return { records, save, venues: rowsOf(records.entries('Venue'), 'Venue') };
}

const venue = (name, capacity, fields = {}) => create('Venue', { name, capacity, ...fields });

function booking(venueId, times, status) {
  const event = create('Event', { name: 'Gala', pax: 1, status });
  return [event, create('VenueBlock', { eventId: event.id, venueId, ...times })];
}

test('each chosen weekday lists the active rooms that are big enough in that setup, smallest first', () => {
  const { venues } = openHotel(
    venue('Hall', 400),
    venue('Theatre', 300, { setupStyles: ['Banquet'], capacities: { Banquet: 170 } }),
    venue('Orangery', 500, { setupStyles: ['Banquet'], capacities: { Banquet: 180 } }),
    venue('Closed', 200, { active: false }),
  );
  const search = { pax: 180, setup: 'banquet', from: '2027-06-05', to: '2027-06-12', weekdays: [5] };
  expect(candidatesFor(venues, search).map(({ date, venue, capacity }) => [date, venue.name, capacity])).toEqual([
    ['2027-06-05', 'Orangery', 180],
    ['2027-06-05', 'Hall', 400],
    ['2027-06-12', 'Orangery', 180],
    ['2027-06-12', 'Hall', 400],
  ]);
  expect(candidatesFor(venues, { ...search, setup: '', weekdays: [] })).toHaveLength(8 * 3);
});

test('a venue that lists setups is found only for those, and booking another warns', () => {
  const { records, venues } = openHotel(
    venue('Terrace', 200, { setupStyles: ['Banquet', 'Reception'], capacities: { Banquet: 120 } }),
    venue('Salon', 100, { setupStyles: ['Classroom'] }),
    venue('Foyer', 150),
  );
  const found = (setup) =>
    candidatesFor(venues, { pax: 60, setup, from: '2027-06-05', to: '2027-06-05', weekdays: [] }).map(
      ({ venue }) => venue.name,
    );
  expect(found('classroom')).toEqual(['Salon', 'Foyer']);
  expect(found('')).toEqual(['Salon', 'Foyer', 'Terrace']);

  const times = readSpan({ date: '2027-06-05', startTime: '09:00', endTime: '17:00' }, ZONE);
  const warnings = (setupStyle) => {
    const blocks = venues.map(({ id }) => ({ ...times, venueId: id, pax: null, setupStyle }));
    return inEnglish(bookingWarnings(records, { id: '', status: 'hold', pax: 60, blocks }, ZONE));
  };
  expect(warnings('Classroom')).toEqual(['Setup not listed: Terrace lists Banquet and Reception, but not Classroom.']);
  expect(warnings('')).toEqual([]);
});

test.each([
  ['2027-06-01', undefined],
  ['2028-06-01', undefined],
  ['2028-06-02', 'diary.find.tooLong'],
  ['2027-05-31', 'diary.find.backwards'],
])('a range from 1 June 2027 to %s has the problem %s', (to, key) => {
  expect(rangeProblem({ from: '2027-06-01', to })?.key).toBe(key);
});

test('a room is free exactly when a definite would save there with no second option, and taken when it would not save', () => {
  const [a, b, c] = ['A', 'B', 'C'].map((name) => venue(name, 50, { turnaroundMinutes: 60 }));
  const whole = (name, ...parts) => venue(name, 100, { partIds: parts.map(({ id }) => id) });
  const rooms = [a, b, c, whole('AB', a, b), whole('BC', b, c), whole('ABC', a, b, c), venue('Apart', 50)];
  const time = fc.constantFrom('00:00', '01:00', '02:00', '02:30', '03:00', '06:00', '12:00', '18:00', '22:00');
  const hours = fc.record({ startTime: time, endTime: time });
  const booked = fc.record({
    room: fc.constantFrom(...rooms),
    day: fc.integer({ min: -1, max: 2 }),
    hours,
    status: fc.constantFrom('hold', 'tentative', 'definite', 'definite', 'cancelled', 'lost'),
  });
  // The eves of both of Berlin's clock changes, and an ordinary Saturday.
  const saturday = fc.constantFrom('2027-03-27', '2027-10-30', '2027-06-05');
  const seen = new Set();

  fc.assert(
    fc.property(saturday, fc.array(booked, { maxLength: 12, size: 'max' }), hours, (from, bookings, wanted) => {
      const { records, save, venues } = openHotel(...rooms);
      for (const { room, day, hours, status } of bookings) {
        const times = readSpan({ date: addDays(from, day), ...hours }, ZONE);
        if ('start' in times) save(booking(room.id, times, status));
      }
      const search = { pax: 1, setup: '', from, to: addDays(from, 1), weekdays: [], ...wanted };
      for (const candidate of candidatesFor(venues, search)) {
        const found = availabilityOf(records, candidate, search, ZONE).state;
        seen.add(found);
        const times = readSpan({ date: candidate.date, ...wanted }, ZONE);
        if ('message' in times) {
          expect(found).toBeUndefined();
          continue;
        }
        const [event, block] = booking(candidate.venue.id, times, 'definite');
        const refused = applySave(records, [event, block], context).clashes.length > 0;
        const blocks = [{ ...block.fields, pax: null, setupStyle: '' }];
        const shared = bookingWarnings(records, { id: event.id, ...event.fields, blocks }, ZONE).some(
          ({ key }) => key !== 'rules.warning.turnaround',
        );
        expect(found).toBe(refused ? 'taken' : shared ? 'optioned' : 'free');
      }
    }),
    { seed: 11, numRuns: 60 },
  );
  expect(seen).toEqual(new Set(['free', 'optioned', 'taken', undefined]));
});
