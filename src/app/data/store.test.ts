import { Dexie } from 'dexie';
import { IDBKeyRange } from 'fake-indexeddb';
import { beforeEach, expect, test } from 'vitest';
import { booking, gala, patch, when } from '../../../test/support/changes';
import { overHttp } from '../../../test/support/client';
import { byId, openTab, signInOf } from '../../../test/support/device';
import { startServer } from '../../../test/support/server';
import { FORMAT } from '../../rules/records/format';
import { addDays } from '../../rules/time/property-time';
import { OtherRelease } from './api';

const server = await startServer();
let hotel, sales, tab;

beforeEach(async () => {
  hotel = await server.openHotel();
  sales = await hotel.as('sales');
  tab = await openTab(signInOf(sales));
  await tab.syncAll();
});

const bookings = (count) =>
  Array.from({ length: count }, (_, day) => booking(hotel.ballroom, `${addDays('2027-02-01', day)} 18:00-22:00`));
const requestsFor = (saves) => saves.map((changes) => ({ title: 'Test', changes }));
const eventsOf = async (device) => (await device.view()).summaries.flatMap(({ event }) => event ?? []);

async function onServer(booked) {
  for (let from = 0; from < booked.length; from += 250) await sales.save(...booked.slice(from, from + 250).flat());
  await tab.sync.run();
  return booked;
}

test('a page that changes many events adds to their files', async () => {
  const booked = await onServer(bookings(60));
  await sales.save(...booked.map(([event]) => patch(event, { pax: 7 })));
  await tab.sync.run();
  expect(byId(await tab.records())).toEqual(byId(await sales.all()));
});

test('a launch loads every summary, however many there are', async () => {
  await onServer(bookings(1100));
  expect(await eventsOf(await openTab(signInOf(sales), { disk: tab.disk }))).toHaveLength(1100);
});

test('a first download begins with the upcoming rooms, vouches only for what has come, and gives way to a save', async () => {
  const [[upcoming], [past]] = await onServer([
    gala(hotel, '2027-03-20 18:00-22:00'),
    gala(hotel, '2026-06-20 18:00-22:00'),
  ]);
  const [march, june] = [when('2027-03-20 10:00-11:00'), when('2026-06-20 10:00-11:00')];
  const fresh = await openTab(signInOf(sales));
  expect((await fresh.view()).coverage.holdsBlocksIn(march)).toBe(false);
  expect(await fresh.sync.pull(async () => true)).toBe(true);

  const [[own, room]] = bookings(1);
  await fresh.save(own, own, room);
  await fresh.store.open(upcoming.id);
  const known = ({ coverage, records }) => [
    coverage.holdsAll,
    coverage.holdsBlocksIn(march),
    coverage.holdsBlocksIn(june),
    ...[upcoming, own].map(({ id }) => coverage.isWhole(id, records.ofEvent(id))),
  ];
  expect(known(await fresh.view())).toEqual([false, true, false, false, true]);
  expect((await eventsOf(fresh)).map(({ id }) => id)).not.toContain(past.id);
  const rival = booking(hotel.ballroom, '2027-03-20 20:00-23:00');
  await expect(fresh.save(rival[0], ...rival)).rejects.toThrow('Venue already booked');

  await fresh.syncAll();
  expect(known(await fresh.view())).toEqual([true, true, true, true, true]);
  expect(byId(await fresh.records())).toEqual(byId(await sales.all()));
});

test('a block that began the day before is a clash, on every day of the week', async () => {
  for (let day = 0; day < 7; day++) {
    const date = addDays('2027-02-01', day * 8);
    await onServer([booking(hotel.salon, `${date} 18:00-04:00`)]);
    const [event, room] = booking(hotel.salon, `${addDays(date, 1)} 03:00-05:00`);
    await expect(tab.save(event, event, room)).rejects.toThrow('Venue already booked');
  }
});

test('saves that are made together are judged against each other, and queued all or not at all', async () => {
  await expect(tab.store.save(requestsFor([...bookings(3), ...bookings(1)]))).rejects.toThrow('Venue already booked');
  expect((await tab.view()).outbox).toEqual([]);
});

test('a save is judged by what another tab has written, though this one has not heard of it yet', async () => {
  const other = await openTab(signInOf(sales), { disk: tab.disk });
  await tab.view();
  const [[first, room]] = bookings(1);
  await other.save(first, first, room);
  await expect(tab.store.save(requestsFor(bookings(1)))).rejects.toThrow('Venue already booked');

  await other.save(first, { ...patch(first, { status: 'cancelled' }), version: 1 });
  await tab.store.save(requestsFor(bookings(1)));
  expect(tab.store.view$.value.outbox).toHaveLength(3);
});

test('a save shows at once as it does after a new launch, and opening an event renews no summary', async () => {
  const [[stored]] = await onServer([booking(hotel.salon, '2027-03-20 18:00-22:00')]);
  const { summaries } = await tab.view();
  await tab.store.open(stored.id);
  expect(tab.store.view$.value.summaries).toBe(summaries);

  await tab.store.save(requestsFor([...bookings(2), [patch(stored, { pax: 7 })]]));
  const shown = ({ summaries, outbox, records }) => [byId(summaries), outbox, records.ofEvent(stored.id)];
  const relaunched = await openTab(signInOf(sales), { disk: tab.disk });
  expect(shown(tab.store.view$.value)).toEqual(shown(await relaunched.view()));
});

test('one save may change several events that were never opened, and only the latest opened stay in memory', async () => {
  const events = (await onServer(bookings(12))).map(([event]) => event);
  await tab.store.save(requestsFor([events.map((event) => patch(event, { pax: 7 }))]));
  expect((await eventsOf(tab)).map(({ pax }) => pax)).toEqual(Array(12).fill(7));
  await tab.sync.run();
  for (const { id } of events) await tab.store.open(id);
  const { records } = await tab.view();
  expect(events.filter(({ id }) => records.get(id))).toEqual(events.slice(4));
});

test('a long outbox is sent in rounds with pulls between, and the screen stays right meanwhile', async () => {
  const booked = bookings(130);
  const requests = [];
  const counting = (request) => (requests.push(request.method), overHttp(request));
  const busy = await openTab(signInOf(sales), { disk: tab.disk, transport: counting });
  await busy.store.save(requestsFor([...booked, [patch(booked[129][0], { pax: 7 })]]));
  await busy.sync.sendOldest();
  const events = await eventsOf(busy);
  expect([events.length, events.filter(({ status }) => status === 'definite').length]).toEqual([130, 130]);
  expect(byId(events)[booked[129][0].id].pax).toBe(7);
  await busy.sync.run();
  expect(requests.join(' ')).toMatch(/POST GET POST/);
  expect(await eventsOf(busy)).toHaveLength(130);
  expect((await busy.view()).outbox).toEqual([]);
});

test('when the browser clears the database under an open tab, its unsent work is put back', async () => {
  const [[event, room]] = bookings(1);
  await tab.save(event, event, room);
  await new Promise((resolve) => (tab.disk.deleteDatabase(tab.database.name).onsuccess = resolve));
  await tab.store.refresh();
  await tab.sync.run();
  expect((await sales.read(event)).status).toBe('definite');
});

test('a tab whose database a later release has opened stores and sends nothing more', async () => {
  const later = new Dexie(tab.database.name, { indexedDB: tab.disk, IDBKeyRange });
  later
    .version(FORMAT + 1)
    .stores(
      Object.fromEntries(
        tab.database.tables.map(({ name, schema }) => [
          name,
          [schema.primKey, ...schema.indexes].map(({ src }) => src).join(),
        ]),
      ),
    );
  await later.open();
  const [[event, room]] = bookings(1);
  await expect(tab.save(event, event, room)).rejects.toThrow(OtherRelease);
  await expect(tab.sync.run()).rejects.toThrow(OtherRelease);
  await sales.save(event, room);
  await expect(tab.sync.pull()).rejects.toThrow(OtherRelease);
});
