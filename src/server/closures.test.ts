import { beforeEach, describe, expect, test } from 'vitest';
import { block, booking, create, patch, when, ZONE } from '../../test/support/changes';
import { startServer } from '../../test/support/server';
import { bookingWarnings } from '../rules/booking/booking-warnings';
import { availabilityOf } from '../rules/booking/find-room';
import { ENGLISH } from '../words/speaker';

const server = await startServer();
const CLOSED = 'Ballroom A is closed (Sun 1 Aug 2027 – Sat 14 Aug 2027 · Renovation)';
const FIFTH = '2027-08-05 18:00-22:00';
let hotel, admin, sales, suite;

const closure = (venue, fields = {}) =>
  create('VenueClosure', {
    venueId: venue.id,
    from: '2027-08-01',
    until: '2027-08-14',
    reason: 'Renovation',
    ...fields,
  });

async function statusOnceBooked(venue, time) {
  const [event, room] = booking(venue, time);
  await sales.save(event, room);
  return (await sales.read(event)).status;
}

beforeEach(async () => {
  hotel = await server.openHotel();
  [admin, sales] = await Promise.all([hotel.as('admin'), hotel.as('sales')]);
  suite = create('Venue', { name: 'Suite', capacity: 360, partIds: [hotel.ballroom.id, hotel.salon.id] });
  await admin.save(suite);
});

test('admins and approvers close venues, bookers read closures, and operations get none', async () => {
  const answers = {};
  for (const login of ['admin', 'approver', 'sales', 'coordinator', 'kitchen'])
    answers[login] = await (await hotel.as(login)).attempt(closure(hotel.salon, { reason: undefined }));
  const no = '403 forbidden';
  expect(answers).toEqual({ admin: 'ok', approver: 'ok', sales: no, coordinator: no, kitchen: no });
  expect((await sales.all('VenueClosure')).map(({ fields }) => fields.reason)).toEqual(['', '']);
  expect(await (await hotel.as('kitchen')).all('VenueClosure')).toEqual([]);
  expect(await sales.all('Event')).toEqual([]);
});

test('a closure needs a venue of its hotel, and days in order', async () => {
  const [closed, other] = [closure(hotel.salon), await server.openHotel()];
  await admin.save(closed);
  expect(await admin.attempt(closure(other.salon))).toBe('409 missing');
  for (const fields of [{ until: '2027-07-31' }, { from: '2027-02-30' }, { until: undefined }, { until: '2041-01-01' }])
    expect(await admin.attempt(closure(hotel.salon, fields))).toBe('422 invalid');
  expect(await admin.attempt(patch(closed, { from: '2027-08-15' }))).toBe('422 invalid');
  expect(await admin.attempt(patch(closed, { from: '2027-08-14' }))).toBe('ok');
});

describe('with a venue closed from 1 to 14 August', () => {
  let closed;
  beforeEach(() => admin.save((closed = closure(hotel.ballroom))));

  test.each([
    ['2027-07-31 19:00-02:00', 'tentative'],
    ['2027-07-31 19:00-00:00', 'definite'],
    ['2027-08-01 00:00-01:00', 'tentative'],
    ['2027-08-14 23:00-23:59', 'tentative'],
    ['2027-08-15 00:00-01:00', 'definite'],
  ])('a definite on %s is stored as %s', async (time, status) => {
    expect(await statusOnceBooked(hotel.ballroom, time)).toBe(status);
  });

  test('it holds the venues that share a part with it, and no other', async () => {
    expect(await statusOnceBooked(suite, FIFTH)).toBe('tentative');
    expect(await statusOnceBooked(hotel.salon, FIFTH)).toBe('definite');
  });

  test('a definite cannot be moved into it, or gain a function in it', async () => {
    const [event, room] = booking(hotel.ballroom, '2027-09-01 18:00-22:00');
    await sales.save(event, room);
    expect((await sales.send([patch(room, when(FIFTH))])).body).toMatchObject({
      error: 'venue_booked',
      message: `${CLOSED}.`,
    });
    expect(await sales.attempt(block(event, suite, FIFTH))).toBe('409 venue_booked');
  });

  test('an option is warned, and the room is not found free', async () => {
    const source = server.database.records(hotel.property.id);
    await admin.save(patch(hotel.ballroom, { turnaroundMinutes: 120 }));
    const warnings = (time) => {
      const blocks = [{ venueId: hotel.ballroom.id, pax: null, guaranteed: null, setupStyle: '', ...when(time) }];
      return bookingWarnings(source, { id: '', status: 'hold', pax: 10, blocks }, ZONE).map(ENGLISH.say);
    };
    expect(warnings(FIFTH)).toEqual([`${CLOSED}, so this event cannot become definite.`]);
    expect(warnings('2027-07-31 19:00-23:30')).toEqual([]);
    const stateOn = (date) =>
      availabilityOf(source, { date, venue: suite }, { startTime: '09:00', endTime: '12:00' }, ZONE).state;
    expect(['2027-08-14', '2027-08-15'].map(stateOn)).toEqual(['closed', 'free']);
  });

  test('removing it frees the room for good', async () => {
    await admin.save(patch(closed, { deleted: true }));
    expect(await statusOnceBooked(hotel.ballroom, FIFTH)).toBe('definite');
    expect(await admin.attempt(patch(closed, { deleted: false }))).toBe('409 deleted');
    expect((await admin.send([patch(closed, { reason: 'Paint' })])).body.message).toMatch(/removed this closure/);
  });

  test('it cannot grow, or change its venue, over a definite', async () => {
    await sales.save(...booking(hotel.ballroom, '2027-08-15 10:00-12:00'), ...booking(hotel.salon, FIFTH));
    expect(await admin.attempt(patch(closed, { until: '2027-08-15' }))).toBe('409 venue_booked');
    expect(await admin.attempt(patch(closed, { venueId: hotel.salon.id }))).toBe('409 venue_booked');
  });

  test('parts cannot bring it over a definite, but can over another closure', async () => {
    const wing = create('Venue', { name: 'Wing', capacity: 500 });
    const [event, room] = booking(wing, FIFTH);
    await admin.save(wing, event, room, closure(wing, { from: '2027-08-10' }));
    const joined = patch(wing, { partIds: [hotel.ballroom.id, hotel.salon.id] });
    expect((await admin.send([joined])).body.message).toContain(
      '“Spring gala” on Thu 5 Aug 2027 and the closure of Ballroom A',
    );
    expect(await admin.attempt(joined, patch(event, { status: 'hold' }))).toBe('ok');
  });

  test('a venue cannot get round it by taking the name of the closed one', async () => {
    await admin.save(patch(hotel.ballroom, { active: false }));
    expect(await admin.attempt(patch(hotel.salon, { name: 'Ballroom A' }))).toBe('422 invalid');
  });
});

test('a closure over definites is refused, listing each once, and options do not stop it', async () => {
  const night = booking(hotel.ballroom, '2027-07-31 19:00-02:00', { name: 'Ball' });
  const whole = booking(suite, FIFTH, { name: 'Congress' });
  await sales.save(...night, ...whole, ...booking(hotel.ballroom, FIFTH, { name: 'Maybe', status: 'hold' }));
  await sales.save(block(night[0], hotel.ballroom, '2027-08-09 10:00-12:00'));
  const { status, body } = await admin.send([closure(hotel.ballroom)]);
  expect([status, body.error]).toEqual([409, 'venue_booked']);
  expect(body.message.match(/“.*?”/g)).toEqual(['“Ball”', '“Congress”']);
  expect(body.message).toContain('31 Jul');
  const outOfTheWay = [patch(night[0], { status: 'cancelled' }), patch(whole[1], when('2027-09-01 18:00-22:00'))];
  expect(await admin.attempt(closure(hotel.ballroom), ...outOfTheWay)).toBe('ok');
});
