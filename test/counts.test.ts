// Guarantees and sets, on the server and as each reader has them.
import '@angular/compiler';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { orderSheet } from '../src/app/orders/order-sheet';
import { quoteSheet } from '../src/app/orders/quote-sheet';
import { copyChanges } from '../src/rules/booking/copy';
import { eventWarnings } from '../src/rules/booking/event-warnings';
import { moveChanges, shiftedTo } from '../src/rules/booking/move';
import { noticesFor } from '../src/rules/notices/notices';
import { scheduleBeside } from '../src/rules/orders/standing';
import { todayAt } from '../src/rules/time/property-time';
import { block, booking, menuLine, patch, requirement, ZONE } from './support/changes';
import { openForms } from './support/forms';
import { startServer } from './support/server';
import { dayOf, english, held, linesOf } from './support/sheets';

const server = await startServer();
const today = todayAt('2027-02-01T11:00:00.000Z', ZONE);
let hotel, sales, kitchen, av, event, room, meal;

beforeEach(async () => {
  hotel = await server.openHotel();
  [sales, kitchen, av] = await Promise.all(['sales', 'kitchen', 'av'].map(hotel.as));
  [event, room] = booking(hotel.ballroom, '2027-03-20 18:00-23:00', { name: 'Wedding', pax: 120 });
  meal = menuLine(event, hotel.dinner, 120);
  meal.fields.unitPrice = '80.00';
  await sales.save(event, room, meal, requirement(event, { department: 'av' }));
});

const heldBy = async (client) => (await held(client)).find(({ summary }) => summary.id === event.id);
const stateOfOrder = async (client = sales) => (await heldBy(client)).summary.orders.at(-1).state;
const setOverset = async (oversetPercent) => (await hotel.as('admin')).save(patch(hotel.property, { oversetPercent }));

async function orderAsRead(client, department?) {
  const { file } = await heldBy(client);
  const order = file.orders.at(-1);
  return linesOf(orderSheet(order, english, { department, ownWork: true, schedule: scheduleBeside(order, file) }));
}

async function noticesOf(client) {
  const around = { source: new Map(), zone: ZONE, today };
  return noticesFor(client.user, [(await heldBy(client)).summary], around);
}

test('a guarantee of 115 makes 120 dinners 115, whatever is then expected, until it is cleared', async () => {
  const dinner = async () => {
    const { file, summary } = await heldBy(sales);
    return [file.menu[0].quantity, summary.event.total, summary.event.awaitsGuarantee];
  };
  expect(await dinner()).toEqual([120, 9600_00n, true]);
  await sales.save(patch(room, { guaranteed: 115 }));
  expect(await dinner()).toEqual([115, 9200_00n, false]);
  await sales.save(patch(event, { pax: 100 }));
  expect(await dinner()).toEqual([115, 9200_00n, false]);
  await sales.save(patch(room, { guaranteed: null }));
  expect(await dinner()).toEqual([100, 8000_00n, true]);
});

test('only a function with a per-person line awaits a guarantee', async () => {
  const ceremony = block(event, hotel.salon, '2027-03-20 15:00-16:00');
  const cake = menuLine(event, hotel.cake, 1);
  cake.fields.blockId = ceremony.id;
  await sales.save(ceremony, cake, patch(meal, { blockId: room.id }), patch(room, { guaranteed: 115 }));
  expect((await heldBy(sales)).summary.event.awaitsGuarantee).toBe(false);
});

test('a guarantee that equals the head count outdates nothing, given or cleared', async () => {
  await hotel.dispatched(event);
  for (const guaranteed of [120, null]) {
    await sales.save(patch(room, { guaranteed }));
    expect(await stateOfOrder()).toBe('dispatched');
  }
});

test('a new count shows at once, and the totals stay as dispatched, marked', async () => {
  await hotel.dispatched(event);
  await sales.save(patch(room, { guaranteed: 115, setFor: 121 }));
  expect([await stateOfOrder(), await stateOfOrder(kitchen)]).toEqual(['newCount', 'newCount']);
  const now = 'Ballroom A · 115 guaranteed · 120 expected · set for 121';
  expect((await dayOf(kitchen, '2027-03-20')).slice(1)).toEqual([
    `18:00–23:00 Wedding ${now} The order says: 120 pax [New count: a revision will follow]`,
    '120 Gala dinner [Earlier count]',
    'Totals for Sat 20 Mar',
    'This day’s functions',
    '120 Gala dinner [Earlier count]',
    'The totals are as dispatched, without the new count of: Wedding · 115 pax.',
  ]);
  expect((await dayOf(sales, '2027-03-20'))[1]).toMatch(/115 guaranteed · 120 expected · set for 121.*New count/);
  for (const read of [await orderAsRead(kitchen, 'kitchen'), await orderAsRead(sales)])
    expect(read).toEqual(
      expect.arrayContaining([
        expect.stringContaining(`${now}\nThe order says: 120 pax`),
        'New count: 115 guaranteed · 120 expected · set for 121',
      ]),
    );
  for (const client of [kitchen, sales])
    expect((await heldBy(client)).summary.orders[0].present[0].counts).toMatchObject({ pax: 115, setFor: 121 });
});

test('a department is told of each new count, and of what then stops the order', async () => {
  await hotel.dispatched(event);
  const told = [];
  for (const change of [
    patch(room, { guaranteed: 115 }),
    patch(event, { billingNote: 'PO 7' }),
    patch(room, { guaranteed: 118 }),
    patch(meal, { quantity: 100 }),
  ]) {
    await sales.save(change);
    told.push(...(await noticesOf(kitchen)));
  }
  expect(told.map(({ headline }) => english.say(headline))).toEqual([
    'New count',
    'New count',
    'New count',
    'Outdated: do not work from this order',
  ]);
  expect(told.map(({ key }) => told.findIndex((first) => first.key === key))).toEqual([0, 0, 2, 3]);
  expect((await dayOf(kitchen, '2027-03-20')).at(-1)).toMatch(/totals leave out.*Wedding/);
});

test.each([
  ['a typed quantity', () => [patch(room, { guaranteed: 115 }), patch(meal, { quantity: 110 })]],
  ['the expected count', () => [patch(room, { guaranteed: 115, pax: 130 })]],
])('with %s, the order is simply outdated', async (_name, changes) => {
  await hotel.dispatched(event);
  await sales.save(...changes());
  expect(await stateOfOrder()).toBe('outdated');
});

test('a set outdates the order, changes no quantity, and prints for Kitchen and Setup only', async () => {
  await hotel.dispatched(event);
  await sales.save(patch(room, { setFor: 126 }));
  expect([await stateOfOrder(), (await heldBy(sales)).summary.event.total]).toEqual(['newCount', 9600_00n]);
  expect((await dayOf(av, '2027-03-20')).join()).not.toMatch(/126|The order says|Earlier count/);
  await sales.save(patch(room, { guaranteed: 115 }));
  await hotel.dispatched(event);
  const counts = '18:00–23:00 Ballroom A 115 guaranteed · 120 expected';
  for (const department of ['kitchen', 'setup']) {
    const read = await orderAsRead(await hotel.as(department), department);
    expect(read).toEqual(expect.arrayContaining(['Guaranteed: (none) → 115', 'Set for: (none) → 126']));
    expect(read).toContain(`${counts} · set for 126 [Changed]`);
  }
  expect(await orderAsRead(av, 'av')).toContain(`${counts} [Changed]`);
  const { snapshot } = (await heldBy(sales)).file.orders.at(-1);
  expect(linesOf(quoteSheet(snapshot, { optionDate: null, today: today.date, payments: [] }, english))).toEqual(
    expect.arrayContaining([counts, 'Guests 120']),
  );
});

test('a set at the usual figure follows the guarantee, and any other stays', async () => {
  await setOverset('5');
  const sets = [];
  for (const fields of [
    { guaranteed: 115, setFor: 121 },
    { guaranteed: 100 },
    { guaranteed: 110, setFor: 105 },
    { guaranteed: 90 },
  ]) {
    await sales.save(patch(room, fields));
    sets.push((await heldBy(sales)).file.blocks[0].setFor);
  }
  expect(sets).toEqual([121, 105, 105, 105]);
});

test('a set below the head count warns, and so does a guarantee above the room’s capacity', () => {
  const { save, file, records } = openForms(hotel.ballroom, hotel.dinner, event, room, meal);
  const warningsWith = (fields) => {
    save(patch(room, fields));
    return eventWarnings(records, file(event), { today, zone: ZONE }).map(english.say);
  };
  expect(warningsWith({ guaranteed: 115, setFor: 115 })).toEqual([]);
  expect(warningsWith({ setFor: 114 })).toEqual(['Ballroom A is set for 114, which is below its head count of 115.']);
  expect(warningsWith({ guaranteed: 301, setFor: null })).toEqual([expect.stringMatching(/holds 300, and 301/)]);
});

test('a copy has no guarantee or set, and its lines are at the expected count', async () => {
  await sales.save(patch(room, { guaranteed: 115, setFor: 121 }));
  const changes = copyChanges(new Map(), (await heldBy(sales)).file, randomUUID);
  await sales.save(...changes);
  const { file } = (await held(sales)).find(({ summary }) => summary.id === changes[0].id);
  expect(file).toMatchObject({ blocks: [{ guaranteed: null, setFor: null }], menu: [{ quantity: 120 }] });
});

test.each([
  [false, 115, 121, 115],
  [true, null, null, 120],
])('a move that is asked to clear the guarantees: %s', async (clearGuarantees, guaranteed, setFor, quantity) => {
  await setOverset('5');
  await sales.save(patch(room, { guaranteed: 115, setFor: 121 }));
  const { blocks } = shiftedTo((await heldBy(sales)).file.blocks, '2027-04-10', ZONE);
  await sales.save(...moveChanges(blocks, { clearGuarantees }));
  expect((await heldBy(sales)).file).toMatchObject({ blocks: [{ guaranteed, setFor }], menu: [{ quantity }] });
});
