// What operations are told of where an event stands now, and what they are not.
import { beforeEach, expect, test } from 'vitest';
import { block, booking, gala, menuLine, patch, requirement, when } from '../../test/support/changes';
import { openTab, signInOf } from '../../test/support/device';
import { startServer } from '../../test/support/server';

const server = await startServer();
const TIME = '2027-03-20 18:00-22:00';
let hotel, admin, sales, kitchen, av, setup;

beforeEach(async () => {
  hotel = await server.openHotel();
  [admin, sales, kitchen, av, setup] = await Promise.all(['admin', 'sales', 'kitchen', 'av', 'setup'].map(hotel.as));
});

const schedulesOf = async (client) => (await client.all('EventSchedule')).map(({ fields }) => fields.schedule);

/** A phone that keeps its cursor, and so gets only what has changed. */
async function following(client) {
  const phone = await openTab(signInOf(client));
  return async (event) => {
    await phone.sync.run();
    return (await phone.store.filesOf([event.id]))[0].schedule;
  };
}

test('every department gets a definite event’s outline and nothing more, and no booker gets it', async () => {
  const notes = { clientName: 'Secret', clientNote: 'Secret', billingNote: 'Secret', internalNote: 'Secret' };
  const [event, room, ...lines] = gala(hotel, TIME, notes);
  Object.assign(room.fields, { name: 'Dinner', setupStyle: 'Banquet', note: 'Secret' });
  const reply = await sales.save(event, room, ...lines);
  const dinner = {
    id: room.id,
    name: 'Dinner',
    ...when(TIME),
    localStart: '2027-03-20T18:00',
    localEnd: '2027-03-20T22:00',
    venueId: hotel.ballroom.id,
    venueName: 'Ballroom A',
    setupStyle: 'Banquet',
    pax: 200,
    expected: 200,
    guaranteed: null,
    setFor: null,
  };
  for (const client of [kitchen, av, setup]) {
    expect((await client.all('EventSchedule')).map(({ fields }) => fields)).toEqual([
      { eventId: event.id, schedule: { name: 'Spring gala', status: 'definite', functions: [dinner] } },
    ]);
  }
  expect([...reply, ...(await sales.all())].filter(({ entity }) => entity === 'EventSchedule')).toEqual([]);
  const [{ id }] = await kitchen.all('EventSchedule');
  expect(await admin.attempt({ entity: 'EventSchedule', id, version: 1, fields: {} })).toBe('422 invalid');

  const { cursor } = await kitchen.page();
  await sales.save(patch(event, { billingNote: 'PO 1' }), patch(room, { note: 'Rounds', rentalPrice: '1.00' }));
  expect((await kitchen.page(cursor)).records).toEqual([]);
});

test('an option reaches only the departments that it is dispatched to, from then on', async () => {
  const [event, room] = booking(hotel.ballroom, TIME, { status: 'hold' });
  const [cook, technician] = [await following(kitchen), await following(av)];
  await sales.save(event, room, menuLine(event, hotel.dinner, 200));
  await hotel.submitted(event);
  expect(await schedulesOf(kitchen)).toEqual([]);
  await hotel.dispatched(event);
  expect([await cook(event), ...(await schedulesOf(setup))]).toMatchObject([{ status: 'hold' }, { status: 'hold' }]);
  expect([await technician(event), await schedulesOf(av)]).toEqual([undefined, []]);
  await sales.save(requirement(event, { department: 'av' }));
  await hotel.dispatched(event);
  expect(await technician(event)).toMatchObject({ status: 'hold' });
});

test('an event that stops being definite is taken back from the departments that have no order', async () => {
  const [event, room] = booking(hotel.ballroom, TIME);
  const [cook, technician] = [await following(kitchen), await following(av)];
  await sales.save(event, room, menuLine(event, hotel.dinner, 200));
  const statuses = async (status) => {
    await sales.save(patch(event, { status }));
    return [(await cook(event))?.status, (await technician(event))?.status];
  };
  expect(await statuses('definite')).toEqual(['definite', 'definite']);
  expect(await statuses('tentative')).toEqual([undefined, undefined]);
  expect(await statuses('definite')).toEqual(['definite', 'definite']);
  await hotel.dispatched(event);
  expect(await statuses('cancelled')).toEqual(['cancelled', undefined]);
  expect(await schedulesOf(av)).toEqual([null]);
});

test('functions from more than 31 days ago are left out, also once an event is moved there', async () => {
  await sales.save(...booking(hotel.salon, '2026-12-04 18:00-22:00'));
  expect(await schedulesOf(kitchen)).toEqual([]);
  const [event, tasting] = booking(hotel.ballroom, '2026-12-04 18:00-22:00');
  const wedding = block(event, hotel.ballroom, '2026-12-05 18:00-22:00');
  const cook = await following(kitchen);
  await sales.save(event, tasting, wedding);
  expect(await cook(event)).toMatchObject({ functions: [{ id: wedding.id }], cutAt: '2026-12-05' });
  await sales.save(patch(wedding, when('2026-11-05 18:00-22:00')));
  expect(await cook(event)).toBeUndefined();
});

test('a renamed venue is renamed in its events, those that the same save changes too', async () => {
  const [one, other] = [booking(hotel.ballroom, TIME), booking(hotel.ballroom, '2026-12-05 00:00-02:00')];
  const elsewhere = booking(hotel.salon, TIME);
  await sales.save(...one, ...other, ...elsewhere);
  const { cursor } = await kitchen.page();
  await admin.save(patch(hotel.ballroom, { name: 'Crystal Hall' }), patch(one[0], { pax: 90 }));
  expect((await kitchen.page(cursor)).records.flatMap(({ fields }) => fields.schedule.functions)).toMatchObject([
    { venueName: 'Crystal Hall', pax: 90 },
    { venueName: 'Crystal Hall', pax: 200 },
  ]);
});
