import { beforeEach, describe, expect, test } from 'vitest';
import { booking, create, patch, when, ZONE } from '../../test/support/changes';
import { inEnglish } from '../../test/support/in-english';
import { startServer } from '../../test/support/server';
import { bookingWarnings } from '../rules/booking/booking-warnings';

const server = await startServer();
const TIME = '2027-03-20 18:00-22:00';
let hotel, admin, rooms;

const venue = (name, parts = [], fields = {}) =>
  create('Venue', { name, capacity: 300, partIds: parts.map(({ id }) => id), ...fields });

beforeEach(async () => {
  hotel = await server.openHotel();
  admin = await hotel.as('admin');
  const [A, B, C] = ['A', 'B', 'C'].map((name) => venue(name));
  rooms = { Whole: venue('Whole', [A, B, C]), AB: venue('AB', [A, B]), BC: venue('BC', [B, C]), A, B, C };
  await admin.save(...Object.values(rooms));
});

test.each([
  ['AB', ['C']],
  ['A', ['BC', 'B', 'C']],
  ['Whole', []],
])('a definite in %s leaves %j free', async (taken, expected) => {
  await admin.save(...booking(rooms[taken], TIME));
  const free = [];
  for (const [name, room] of Object.entries(rooms)) {
    const [event, held] = booking(room, TIME);
    await admin.save(event, held);
    if ((await admin.read(event)).status === 'definite') free.push(name);
    await admin.save(patch(event, { status: 'lost' }));
  }
  expect(free).toEqual(expected);
});

test('parts are two or more other venues that have no parts themselves', async () => {
  const { A, B, AB } = rooms;
  const attempts = [
    venue('One', [A]),
    venue('Twice', [A, A]),
    venue('Nested', [AB, hotel.salon]),
    venue('Not a room', [A, hotel.cake]),
    patch(hotel.salon, { partIds: [hotel.salon.id, A.id] }),
    patch(B, { partIds: [hotel.salon.id, hotel.ballroom.id] }),
  ];
  for (const change of attempts) expect(await admin.attempt(change)).toBe('422 invalid');
});

test('parts cannot change so that definites still to come would collide', async () => {
  const [late, lateRoom] = booking(rooms.C, TIME, { name: 'Late' });
  await admin.save(...booking(hotel.ballroom, TIME, { name: 'Early' }), late, lateRoom);
  for (const room of [hotel.ballroom, rooms.C])
    await admin.save(...booking(room, '2026-03-20 18:00-22:00', { name: 'Over' }));
  const division = patch(hotel.ballroom, { partIds: [rooms.C.id, hotel.salon.id] });
  expect((await admin.send([division])).body).toMatchObject({
    error: 'venue_booked',
    message: expect.stringMatching(/collide: “Early” and “Late” on Sat 20 Mar 2027\.$/),
  });
  expect(await admin.attempt(division, patch(late, { status: 'tentative' }))).toBe('ok');
});

describe('warnings', () => {
  const warnings = (room, time, fields = {}) => {
    const blocks = [{ venueId: room.id, ...when(time), pax: null, setupStyle: '', ...fields }];
    return inEnglish(
      bookingWarnings(
        server.database.records(hotel.property.id),
        { id: 'new', status: 'hold', pax: 180, blocks },
        ZONE,
      ),
    );
  };

  test('a setup’s own capacity counts, against the function’s own head count', async () => {
    await admin.save(patch(rooms.A, { capacities: { Theatre: 300, Banquet: 170 } }));
    expect(warnings(rooms.A, TIME, { setupStyle: 'banquet' })).toEqual([
      'Over capacity: A holds 170 as banquet, and 180 pax are expected.',
    ]);
    for (const fields of [{ setupStyle: 'Theatre' }, { setupStyle: 'Banquet', pax: 30 }])
      expect(warnings(rooms.A, TIME, fields)).toEqual([]);
    expect(warnings(rooms.A, TIME, { setupStyle: 'Cabaret' })).toEqual([
      'Setup not listed: A lists Theatre and Banquet, but not Cabaret.',
    ]);
  });

  test('the longer turnaround of two venues that share a part counts, before and after', async () => {
    await admin.save(
      patch(rooms.AB, { turnaroundMinutes: 60 }),
      patch(rooms.B, { turnaroundMinutes: 10 }),
      ...booking(rooms.AB, '2027-03-20 09:00-12:00'),
    );
    expect(warnings(rooms.B, '2027-03-20 12:30-14:00')).toEqual([
      expect.stringMatching(/leaves 30 min, and 60 are needed/),
    ]);
    expect(warnings(rooms.B, '2027-03-20 07:00-09:00')).toEqual([expect.stringMatching(/leaves 0 min/)]);
    expect([warnings(rooms.B, '2027-03-20 13:00-14:00'), warnings(rooms.C, '2027-03-20 12:00-14:00')]).toEqual([
      [],
      [],
    ]);
  });
});
