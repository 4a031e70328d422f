import { expect, test } from 'vitest';
import { booking, patch } from '../../../test/support/changes';
import { bookings, newHotel } from '../../../test/support/importing';
import { summarize } from '../../rules/overview/summary';

const HOLD = 'R1,Gala,Acme,Hold,9,A,2027-03-20,18:00,22:00';
const DEFINITE = 'R2,Gala,Acme,Definite,9,A,2027-03-20,18:00,22:00';
const eventsOf = (hotel) => hotel.files().map(({ event }) => `${event.reference} ${event.status}`);

test('rows with different References are different events, which keep them for search', async () => {
  const hotel = await newHotel();
  await hotel.take('bookings', bookings(HOLD, DEFINITE));
  expect(eventsOf(hotel)).toEqual(['R1 hold', 'R2 definite']);
  expect(summarize('', hotel.files()[1]).event.searchText).toContain('r2');
  expect((await hotel.preview('bookings', bookings(DEFINITE, HOLD))).saves).toEqual([]);
  expect((await (await newHotel()).take('bookings', bookings(HOLD))).outcomes).toEqual(['add']);
});

test('an event without a Reference stands for only one of the rows that look like it', async () => {
  const hotel = await newHotel();
  await hotel.take('bookings', bookings(HOLD.replace('R1', '')));
  expect((await hotel.take('bookings', bookings(DEFINITE, HOLD))).outcomes).toEqual(['add', 'skip']);
  expect((await hotel.preview('bookings', bookings(HOLD, DEFINITE))).saves).toEqual([]);
  expect((await hotel.preview('bookings', bookings(DEFINITE.replace('R2', '')))).saves).toEqual([]);
});

test('a corrected file adds and changes nothing, and says how it differs', async () => {
  const hotel = await newHotel();
  const header = 'Reference,Event,Status,Pax,Venue,Date,Start,End,Rental\n';
  await hotel.take('bookings', `${header}R1,Gala,Hold,9,A,2027-03-20,18:00,22:00,500`);
  const { outcomes, details, saves } = await hotel.preview(
    'bookings',
    `${header}r1,Ball,Definite,90,B,2027-03-20,19:00,22:00,600\nR1,Ball,,90,A,2027-03-21,10:00,13:00,`,
  );
  expect([outcomes, saves]).toEqual([['skip'], []]);
  expect(details[0].slice(1)).toEqual([
    'Event: Ball in the file, Gala in the hotel',
    'Status: Definite in the file, Hold in the hotel',
    'Pax: 90 in the file, 9 in the hotel',
    'Venue: B in the file, A in the hotel',
    expect.stringMatching(/^Time: .*19:00–22:00 in the file, .*18:00–22:00 in the hotel$/),
    'Rental: 600.00 in the file, 500.00 in the hotel',
    expect.stringMatching(/^Only in the file: A · .*21 Mar 2027/),
  ]);
  const same = await hotel.preview('bookings', `${header}R1,gala,,9,A,2027-03-20,18:00,22:00,`);
  expect(same.details[0]).toHaveLength(1);
});

test('a row is known by an event’s id, and by having been imported, whatever has changed since', async () => {
  const hotel = await newHotel();
  const [typed, ...blocks] = booking(hotel.venue('B'), '2027-05-01 18:00-22:00');
  hotel.save(typed, ...blocks);
  const { saves } = await hotel.take('bookings', bookings(HOLD));
  const [event, block] = saves[0].changes;
  const later = { start: '2027-03-22T17:00:00.000Z', end: '2027-03-22T21:00:00.000Z' };
  hotel.save(patch(event, { name: 'Ball' }), patch(block, later));
  const file = bookings(HOLD, `${typed.id.toUpperCase()},Other,,,9,A,2027-06-01,18:00,22:00`);
  expect((await hotel.preview('bookings', file)).outcomes).toEqual(['skip', 'skip']);
});

test('the same Reference and name on another date is asked about, row by row if need be', async () => {
  const hotel = await newHotel();
  await hotel.take('bookings', bookings(HOLD, DEFINITE));
  const file = bookings(HOLD, DEFINITE).replaceAll('2027', '2028');
  const asked = await hotel.preview('bookings', file);
  expect(asked.saves).toEqual([]);
  expect(asked.questions[0]).toMatch(/“Gala” with the Reference R1 on Sat 20 Mar 2027.* Mon 20 Mar 2028/);
  expect((await hotel.preview('bookings', file, { moved: 'same' })).outcomes).toEqual(['skip', 'skip']);
  expect((await hotel.preview('bookings', file, { moved: 'new' })).outcomes).toEqual(['add', 'add']);
  expect((await hotel.preview('bookings', file.replaceAll('Gala', 'Ball'))).outcomes).toEqual(['add', 'add']);

  const { outcomes, ticks } = await hotel.take('bookings', file, { moved: 'same', ticks: { moved: { 3: true } } });
  expect([outcomes, ticks.map(({ ticked }) => ticked)]).toEqual([
    ['skip', 'add'],
    [false, true],
  ]);
  expect((await hotel.preview('bookings', file)).questions).toHaveLength(1);
});
