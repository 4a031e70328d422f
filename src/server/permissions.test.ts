import { beforeAll, describe, expect, test } from 'vitest';
import {
  acknowledgement,
  block,
  booking,
  create,
  gala,
  menuLine,
  orderFor,
  PASSWORD,
  patch,
  requirement,
} from '../../test/support/changes';
import { startServer } from '../../test/support/server';

const server = await startServer();
const TIME = '2027-03-20 18:00-22:00';
const LOGINS = ['sales', 'coordinator', 'approver', 'kitchen', 'admin'];
const BOOKERS = ['sales', 'coordinator', 'approver', 'admin'];
let hotel, rival;

beforeAll(async () => {
  [hotel, rival] = await Promise.all([server.openHotel(), server.openHotel()]);
});

async function booked(where = hotel) {
  const [event, room, dinner, projector] = gala(where, TIME, { status: 'hold' });
  await (await where.as('sales')).save(event, room, dinner, projector);
  return { ...event, room, dinner, projector };
}

async function draft() {
  const order = orderFor(await booked());
  await (await hotel.as('sales')).save(order);
  return order;
}

const WRITES = [
  ['book', BOOKERS, () => booking(hotel.ballroom, TIME)],
  ['edit an event', BOOKERS, async () => patch(await booked(), { pax: 5 })],
  ['edit a block', BOOKERS, async () => patch((await booked()).room, { rentalPrice: '1.00' })],
  ['add a menu line', BOOKERS, async () => menuLine(await booked(), hotel.cake, 1)],
  ['remove a requirement', BOOKERS, async () => patch((await booked()).projector, { deleted: true })],
  ['generate', BOOKERS, async () => orderFor(await booked())],
  ['submit', BOOKERS, async () => patch(await draft(), { status: 'submitted' })],
  [
    'approve',
    ['approver'],
    async () => patch(await hotel.submitted(await booked(), 'director'), { status: 'approved' }),
  ],
  [
    'reject',
    ['approver'],
    async () => patch(await hotel.submitted(await booked(), 'director'), { status: 'rejected', comment: 'No' }),
  ],
  ['acknowledge', ['kitchen'], async () => acknowledgement(await hotel.dispatched(await booked()))],
  ['rename the property', ['admin'], () => patch(hotel.property, { name: 'Hotel Borealis' })],
  ['add a venue', ['admin'], () => create('Venue', { name: 'Cellar', capacity: 20 })],
  [
    'close a venue',
    ['approver', 'admin'],
    () => create('VenueClosure', { venueId: hotel.salon.id, from: '2027-08-01', until: '2027-08-14' }),
  ],
  ['edit an event type', ['admin'], () => patch(hotel.wedding, { active: false })],
  ['edit a menu item', ['admin'], () => patch(hotel.cake, { unitPrice: '1.00' })],
  ['edit a requirement item', ['admin'], () => patch(hotel.projector, { name: 'Beamer' })],
  [
    'add a user',
    ['admin'],
    () => create('User', { email: hotel.email('new'), displayName: 'New', role: 'sales', password: PASSWORD }),
  ],
  ['set another’s password', ['admin'], async () => patch((await hotel.as('setup')).user, { password: PASSWORD })],
  ['make themselves admin', ['admin'], (client) => patch(client.user, { role: 'admin' })],
];

describe.each(LOGINS)('%s', (login) => {
  test.each(WRITES)('trying to %s', async (_action, allowed, build) => {
    const client = await hotel.as(login);
    expect(await client.attempt(...[await build(client)].flat())).toBe(
      allowed.includes(login) ? 'ok' : '403 forbidden',
    );
  });

  test('can neither write nor edit history', async () => {
    const event = await booked();
    const [entry] = await (await hotel.as('sales')).all('HistoryEntry');
    const client = await hotel.as(login);
    expect(await client.attempt(create('HistoryEntry', { eventId: event.id, field: 'pax' }))).toBe('422 invalid');
    expect(await client.attempt(patch(entry, { newValue: 'x' }))).toBe('422 invalid');
  });
});

test.each(BOOKERS)('%s reads every kind of record, and no password', async (login) => {
  await (await hotel.as('kitchen')).save(acknowledgement(await hotel.dispatched(await booked())));
  const records = await (await hotel.as(login)).all();
  expect(new Set(records.map(({ entity }) => entity)).size).toBe(15);
  expect(JSON.stringify(records)).not.toMatch(/password|scrypt|correct horse/i);
});

test('beside schedules, operations read only the property, its users, their dispatched orders and those orders’ acknowledgements', async () => {
  const own = await server.openHotel();
  const [sales, kitchen, av] = await Promise.all(['sales', 'kitchen', 'av'].map(own.as));
  const [both, avOnly, waiting] = [await booked(own), await booked(own), await booked(own)];
  await sales.save(patch(avOnly.dinner, { deleted: true }));
  const [shared, other] = [await own.dispatched(both), await own.dispatched(avOnly), await own.submitted(waiting)];
  const seen = acknowledgement(shared);
  const reply = await av.save(seen, acknowledgement(other));
  expect(reply.map(({ entity }) => entity)).toEqual(['Acknowledgement', 'Acknowledgement']);
  const records = (await kitchen.all()).filter(({ entity }) => entity !== 'User' && entity !== 'EventSchedule');
  expect(records.map(({ id }) => id)).toEqual([own.property.id, shared.id, seen.id]);
});

describe('another property', () => {
  test('reads nothing of this one, even with its cursor', async () => {
    await hotel.dispatched(await booked());
    const [ours, theirs] = [await hotel.as('admin'), await rival.as('admin')];
    const ourIds = new Set((await ours.all()).map(({ id }) => id));
    const page = await theirs.page((await ours.page()).cursor);
    expect(page.reset).toBe(true);
    expect(page.records.filter(({ id }) => ourIds.has(id))).toEqual([]);
  });

  test('finds every id and reference of this one missing', async () => {
    const [event, theirEvent] = [await booked(), await booked(rival)];
    const [waiting, sent] = [await hotel.submitted(event), await hotel.dispatched(await booked())];
    const ourUser = (await hotel.as('sales')).user;
    const attempts = [
      ['admin', patch(hotel.property, { name: 'Mine' })],
      ['admin', patch(hotel.ballroom, { name: 'Mine' })],
      ['admin', hotel.ballroom],
      ['admin', patch(ourUser, { password: 'taken over' })],
      ['admin', patch(event, { pax: 1 })],
      ['admin', patch(event.dinner, { deleted: true })],
      ['admin', requirement(event)],
      ['admin', orderFor(event)],
      ['admin', block(theirEvent, hotel.ballroom, TIME)],
      ['admin', menuLine(theirEvent, hotel.cake, 1)],
      ['admin', requirement(theirEvent, { requirementItemId: hotel.projector.id })],
      ['admin', patch(theirEvent, { typeId: hotel.wedding.id })],
      ['admin', patch(theirEvent, { ownerId: ourUser.id })],
      ['approver', patch(waiting, { status: 'approved' })],
      ['kitchen', acknowledgement(sent)],
    ];
    const before = await (await hotel.as('sales')).all();
    for (const [login, change] of attempts) expect(await (await rival.as(login)).attempt(change)).toBe('409 missing');
    expect(await (await hotel.as('sales')).all()).toEqual(before);
  });
});

describe('an admin', () => {
  test('cannot deactivate or demote the last active admin', async () => {
    const own = await server.openHotel();
    const admin = await own.as('admin');
    expect(await admin.attempt(patch(admin.user, { active: false }))).toBe('422 invalid');
    expect(await admin.attempt(patch(admin.user, { role: 'sales' }))).toBe('422 invalid');
    await admin.save(patch((await own.as('sales')).user, { role: 'admin' }));
    expect(await admin.attempt(patch(admin.user, { role: 'sales' }))).toBe('ok');
  });

  test('changes currency and zone only until an event exists', async () => {
    const own = await server.openHotel();
    const admin = await own.as('admin');
    await admin.save(patch(own.property, { currency: 'pln', timezone: 'europe/warsaw' }));
    expect(await admin.read(own.property)).toMatchObject({ currency: 'PLN', timezone: 'Europe/Warsaw' });
    for (const fields of [{ currency: 'EURO' }, { timezone: 'Mars/Olympus' }])
      expect(await admin.attempt(patch(own.property, fields))).toBe('422 invalid');
    await booked(own);
    for (const fields of [{ currency: 'EUR' }, { timezone: 'UTC' }])
      expect(await admin.attempt(patch(own.property, fields))).toBe('422 invalid');
    expect(await admin.attempt(patch(own.property, { name: 'Renamed', currency: 'PLN' }))).toBe('ok');
  });

  test('cannot give two active entries one name, or an operations user no department', async () => {
    const admin = await (await server.openHotel()).as('admin');
    const venue = (name, active = true) => create('Venue', { name, capacity: 20, active });
    const [first, retired] = [venue('Roof Terrace'), venue('Roof Terrace', false)];
    await admin.save(first, retired, create('EventType', { name: 'Roof Terrace' }));
    expect(await admin.attempt(venue('roof  TERRACE'))).toBe('422 invalid');
    expect(await admin.attempt(venue('Loft'), venue('loft'))).toBe('422 invalid');
    expect(await admin.attempt(patch(retired, { active: true }))).toBe('422 invalid');
    expect(await admin.attempt(patch(retired, { active: true }), patch(first, { name: 'Old terrace' }))).toBe('ok');
    const cook = { email: hotel.email('cook'), displayName: 'Cook', role: 'operations', password: PASSWORD };
    expect(await admin.attempt(create('User', cook))).toBe('422 invalid');
  });

  test('cannot reuse an email from any property, delete an entry, or add a property', async () => {
    const admin = await hotel.as('admin');
    for (const email of [hotel.email('sales'), ` ${rival.email('sales').toUpperCase()}`]) {
      expect(
        await admin.attempt(create('User', { email, displayName: 'Twin', role: 'sales', password: PASSWORD })),
      ).toBe('422 invalid');
    }
    expect(await admin.attempt(patch(hotel.salon, { deleted: true }))).toBe('422 invalid');
    expect(await admin.attempt(create('Property', { name: 'Second', currency: 'EUR', timezone: 'UTC' }))).toBe(
      '403 forbidden',
    );
  });
});
