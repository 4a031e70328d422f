// Devices give back what a restore or a rollback has lost.
import { describe, expect, test } from 'vitest';
import { noticesFor } from '../src/rules/notices/notices';
import { todayAt } from '../src/rules/time/property-time';
import { ENGLISH } from '../src/words/speaker';
import { block, booking, create, gala, menuLine, orderFor, PASSWORD, patch, when, ZONE } from './support/changes';
import { Mishap, stateOf } from './support/mishap';
import { ranksIn } from './support/ranked-hotel';
import { scratchFolder } from './support/server';

const folder = scratchFolder();
const EVENING = '2027-03-20 18:00-22:00';
const NEXT_EVENING = '2027-03-21 18:00-22:00';
const CATALOGUE = {};

/** A hotel with one gala, an admin's device, and a copy of the server as it then stood. */
async function begin(kind = {}) {
  const mishap = await new Mishap(folder).open();
  const { hotel } = mishap;
  const admin = await mishap.device('admin');
  const [event, room, dinner, beamer] = gala(hotel, EVENING);
  await admin.save(event, event, room, dinner, beamer);
  return { mishap, hotel, admin, event, room, dinner, beamer, backup: await mishap.copy(kind) };
}

const read = async (mishap, record) => (await mishap.client('coordinator')).read(record);

async function noticesOn(device) {
  await device.sync();
  const { me, summaries, records } = await device.tab.view();
  const around = { source: records, zone: ZONE, today: todayAt('2027-01-05T12:00:00Z', ZONE) };
  return noticesFor(me, summaries, around).map(({ text }) => ENGLISH.say(text));
}

describe.each([
  ['a restore', { asBackup: true }],
  ['a file copy', { asBackup: false }],
])('after %s', (_, kind) => {
  test('one admin gives back a day of three people, and the other two have nothing left', async () => {
    const { mishap, hotel, admin, event, room, dinner, beamer } = await begin();
    const called = booking(hotel.salon, EVENING, { name: 'Called off' });
    await admin.save(called[0], ...called);
    const backup = await mishap.copy(kind);
    const [sales, coordinator] = [await mishap.device('sales'), await mishap.device('coordinator')];
    const leaver = (await mishap.client('director')).user;

    const terrace = create('Venue', { name: 'Terrace', capacity: 80 });
    await admin.save(CATALOGUE, terrace, patch(hotel.cake, { unitPrice: '80.00' }), patch(leaver, { active: false }));
    const [party, onTerrace] = booking(terrace, EVENING, { name: 'Party', clientNote: 'NUT ALLERGY' });
    const regretted = menuLine(party, hotel.cake, 2);
    await sales.save(party, party, onTerrace, regretted, menuLine(party, hotel.dinner, 200));
    await coordinator.save(event, patch(room, when(NEXT_EVENING)), patch(beamer, { deleted: true }));
    await mishap.restart();
    // Its room was freed by the move, and its name comes first.
    const heir = booking(hotel.ballroom, EVENING, { name: 'Anniversary' });
    await coordinator.save(heir[0], ...heir);
    await coordinator.save(called[0], patch(called[0], { status: 'cancelled' }));
    // The sales phone hears of none of this, and still holds the cake.
    await admin.save(party, patch(regretted, { deleted: true }), patch(party, { pax: 60 }));
    await admin.save(event, patch(event, { pax: 220 }), patch(dinner, { quantity: 200 }));
    const before = await stateOf(await mishap.client('admin'));

    await mishap.goBackTo(backup);
    for (const device of [admin, sales, coordinator]) await device.comeBack();
    expect(admin.list.map(({ name }) => name)).toEqual([
      ...['Dan Director', 'Terrace', 'Cake'],
      ...['Anniversary', 'Called off', 'Party', 'Spring gala'],
    ]);
    expect(sales.list.filter(({ maySend }) => maySend).map(({ name }) => name)).toEqual(['Party']);
    await admin.recovery.sendAll();

    const client = await mishap.client('admin');
    expect(await stateOf(client)).toEqual(before);
    await expect(mishap.client('director')).rejects.toThrow('403');
    for (const device of [admin, sales, coordinator]) {
      expect(await device.comeBack()).toEqual([]);
      expect(await device.tab.database.kept.count()).toBe(0);
    }
    expect((await client.history(party)).map(({ recovered }) => recovered)).toEqual([true, true, true]);
    expect((await client.history(event)).filter(({ recovered }) => !recovered)).toHaveLength(4);
  });

  test('a change by a colleague stands and is shown, even under the same version, and the rest is sent', async () => {
    const { mishap, admin, event, backup } = await begin(kind);
    await admin.save(event, patch(event, { clientNote: 'NUT ALLERGY', clientName: 'Lost name' }));
    await mishap.goBackTo(backup);
    await (await mishap.client('sales')).save(patch(event, { clientName: 'New name', internalNote: 'Since' }));

    await admin.comeBack();
    await admin.recovery.sendAll();
    const fields = { clientNote: 'NUT ALLERGY', clientName: 'New name', internalNote: 'Since' };
    expect(await read(mishap, event)).toMatchObject(fields);
    expect(admin.list[0].differences).toMatchObject([{ fate: 'changed', onServer: 'New name', onDevice: 'Lost name' }]);
    await admin.recovery.discard([admin.list[0].key]);
    expect(await admin.comeBack()).toEqual([]);
  });

  test('unsent saves replace no lost work, and those that build on it follow it', async () => {
    const { mishap, hotel, admin, event, backup } = await begin(kind);
    const [party, room] = booking(hotel.salon, EVENING, { name: 'Party' });
    await admin.save(party, party, room, patch(event, { clientNote: 'NUT ALLERGY' }));
    const cake = menuLine(party, hotel.cake, 1);
    for (const change of [cake, patch(cake, { quantity: 3 })]) await admin.tab.save(party, change);
    for (const pax of [201, 202]) await admin.tab.save(event, patch(event, { pax }));
    await mishap.goBackTo(backup);

    await admin.comeBack();
    expect((await admin.tab.view()).refused).toHaveLength(2);
    await admin.recovery.sendAll();
    expect(await read(mishap, event)).toMatchObject({ clientNote: 'NUT ALLERGY', pax: 202 });
    expect(await read(mishap, cake)).toMatchObject({ quantity: 3 });
    expect(await admin.tab.view()).toMatchObject({ refused: [], outbox: [] });
  });

  test('an admin ends recovery for every device, but not for a later loss', async () => {
    const { mishap, admin, event, backup } = await begin(kind);
    const [sales, late] = [await mishap.device('sales'), await mishap.device('coordinator')];
    await sales.save(event, patch(event, { name: 'Vandalised' }));
    await late.sync();
    await mishap.goBackTo(backup);
    expect(await sales.comeBack()).toHaveLength(1);
    const status = async () => (await (await mishap.client('admin')).request('GET', '/recovery/status')).body.since;
    expect(await status()).not.toBeNull();
    await expect(sales.recovery.endForHotel()).rejects.toMatchObject({ code: 'forbidden' });

    await admin.comeBack();
    await admin.recovery.endForHotel();
    expect([await sales.comeBack(), await late.comeBack(), await status()]).toEqual([[], [], null]);

    const later = await mishap.copy(kind);
    await sales.save(event, patch(event, { name: 'Wanted' }));
    await mishap.goBackTo(later);
    expect(await sales.comeBack()).toHaveLength(1);
  });
});

describe('a room that was sold again', () => {
  test.each(['booked', 'moved'])('stays with its new definite when a lost one was %s there', async (how) => {
    const { mishap, hotel, admin } = await begin();
    const sales = await mishap.device('sales');
    const [first, room] = booking(hotel.salon, how === 'moved' ? EVENING : NEXT_EVENING, { name: 'First' });
    if (how === 'moved') await sales.save(first, first, room);
    const backup = await mishap.copy();
    await sales.save(first, ...(how === 'moved' ? [patch(room, when(NEXT_EVENING))] : [first, room]));
    await admin.sync();
    await mishap.goBackTo(backup);
    const coordinator = await mishap.device('coordinator');
    const second = booking(hotel.salon, NEXT_EVENING, { name: 'Second' });
    await coordinator.save(second[0], ...second);

    await admin.comeBack();
    await admin.recovery.sendAll();
    expect([(await read(mishap, first)).status, (await read(mishap, second[0])).status]).toEqual([
      'tentative',
      'definite',
    ]);
    expect(await read(mishap, room)).toMatchObject(when(NEXT_EVENING));
    expect([admin.list, await sales.comeBack()]).toEqual([[], []]);
    expect(await noticesOn(sales)).toEqual([expect.stringMatching(/“First” was saved as definite.*Second/)]);
    expect(await noticesOn(coordinator)).toEqual([expect.stringMatching(/“First” was definite.*Sam Sales/)]);
  });
});

test('two events that swapped rooms, and one that was reopened, come back as definites', async () => {
  const { mishap, hotel, admin, event, room } = await begin();
  const [other, salon] = booking(hotel.salon, EVENING, { name: 'Other' });
  const reopened = booking(hotel.salon, NEXT_EVENING, { status: 'cancelled' });
  await admin.save(other, other, salon, ...reopened);
  const backup = await mishap.copy();
  const client = await mishap.client('admin');
  await client.save(patch(room, { venueId: hotel.salon.id }), patch(salon, { venueId: hotel.ballroom.id }));
  for (const status of ['hold', 'definite']) await client.save(patch(reopened[0], { status }));
  await admin.save(event, patch(event, { pax: 50 }));
  const before = await stateOf(client);
  await mishap.goBackTo(backup);

  await admin.comeBack();
  await admin.recovery.sendAll();
  expect(await stateOf(await mishap.client('admin'))).toEqual(before);
});

test('a device that knew less may go first, and the one that knew more completes it', async () => {
  const { mishap, hotel, admin, event, backup } = await begin();
  const sales = await mishap.device('sales');
  const cake = menuLine(event, hotel.cake, 1);
  await sales.save(event, patch(event, { clientName: 'Draft', internalNote: 'Taken back' }), cake);
  await admin.save(event, patch(event, { clientName: 'Final', internalNote: '' }), patch(cake, { deleted: true }));
  const before = await stateOf(await mishap.client('admin'));
  await mishap.goBackTo(backup);

  for (const device of [sales, admin]) {
    await device.comeBack();
    await device.recovery.sendAll();
  }
  expect(await stateOf(await mishap.client('admin'))).toEqual(before);
  expect(admin.list).toEqual([]);
});

test('a line that was added and removed again does not come back from a device that saw only the first', async () => {
  const { mishap, hotel, admin, event, backup } = await begin();
  const sales = await mishap.device('sales');
  const cake = menuLine(event, hotel.cake, 1);
  await sales.save(event, cake);
  await admin.save(event, patch(cake, { deleted: true }));
  await mishap.goBackTo(backup);
  expect([await admin.comeBack(), await sales.comeBack()]).toEqual([[], []]);
});

test('"Send all" leaves out what looks retyped, which its user can still send', async () => {
  const { mishap, hotel, admin, event, backup } = await begin();
  const party = () => booking(hotel.salon, EVENING, { name: 'Party', status: 'hold' });
  const [lost, cake, second] = [party(), menuLine(event, hotel.cake, 1), menuLine(event, hotel.dinner, 5)];
  await admin.save(event, ...lost, cake, second);
  await mishap.goBackTo(backup);
  await (await mishap.client('sales')).save(...party(), menuLine(event, hotel.cake, 2));

  await admin.comeBack();
  await admin.recovery.sendAll();
  expect(admin.outline).toEqual({ Party: 'retyped', 'Spring gala': 'retyped' });
  const held = () => Promise.all([lost[0], cake, second].map(async (each) => !!(await read(mishap, each))));
  expect(await held()).toEqual([false, false, true]);
  await admin.recovery.send(admin.list[1].key);
  expect(await held()).toEqual([false, true, true]);
});

test('a lost venue goes with its event, or waits for an admin, or gives way to one of its name', async () => {
  const { mishap, admin, backup } = await begin();
  const sales = await mishap.device('sales');
  const [terrace, garden] = ['Terrace', 'Garden'].map((name) => create('Venue', { name, capacity: 80 }));
  const [lunch, party] = [booking(terrace, EVENING, { name: 'Lunch' }), booking(garden, EVENING, { name: 'Party' })];
  await admin.save(CATALOGUE, terrace, garden, ...lunch, ...party);
  await sales.sync();
  await mishap.goBackTo(backup);
  const retyped = create('Venue', { name: 'GARDEN', capacity: 80 });
  await (await mishap.client('admin')).save(retyped);

  await sales.comeBack();
  await sales.recovery.sendAll();
  expect(await read(mishap, party[1])).toMatchObject({ venueId: retyped.id });
  expect(ENGLISH.say(sales.list.find(({ name }) => name === 'Lunch').problem)).toContain('It needs Terrace');
  await admin.comeBack();
  await admin.recovery.send(admin.list.find(({ name }) => name === 'Lunch').key);
  expect(await read(mishap, lunch[1])).toMatchObject({ venueId: terrace.id });
  expect(admin.outline).toEqual({ Garden: 'changed' });
});

test('a user who joined is listed, and gets their event back once they have been added again', async () => {
  const { mishap, hotel, admin, backup } = await begin();
  const nia = () =>
    create('User', { email: hotel.email('nia'), displayName: 'Nia', role: 'sales', password: PASSWORD });
  const [lost, again] = [nia(), nia()];
  const party = booking(hotel.salon, EVENING, { name: 'Party', ownerId: lost.id });
  await (await mishap.client('admin')).save(lost, ...party);
  await admin.sync();
  await mishap.goBackTo(backup);

  await admin.comeBack();
  await admin.recovery.sendAll();
  expect(admin.outline).toEqual({ Nia: 'afresh', Party: 'awaitsUser' });
  await (await mishap.client('admin')).save(again);
  await admin.recovery.sendAll();
  expect(await read(mishap, party[0])).toMatchObject({ ownerId: again.id });
  expect(admin.list).toEqual([]);
});

test('an order is listed and not sent, until it has been made afresh', async () => {
  const { mishap, admin, event, backup } = await begin();
  const sales = await mishap.device('sales');
  await admin.save(event, patch(event, { pax: 210 }), orderFor(event));
  await sales.sync();
  await mishap.goBackTo(backup);

  await admin.comeBack();
  await admin.recovery.sendAll();
  const client = await mishap.client('admin');
  expect(await client.all('EventOrder')).toEqual([]);
  expect(ENGLISH.say(admin.list[0].differences[0].onDevice)).toContain('EO-2027-0001');
  expect(await sales.comeBack()).toEqual([]);
  await client.save(orderFor(event));
  expect(await admin.comeBack()).toEqual([]);
});

test('payments and adjustments come back by their declarations alone, and a bill is listed', async () => {
  const { mishap, hotel, admin } = await begin();
  const [past, room] = booking(hotel.salon, '2027-01-02 18:00-22:00', { name: 'Past', rentalPrice: '900.00' });
  await admin.save(past, past, room);
  const backup = await mishap.copy();
  const payment = (amount) => create('Payment', { eventId: past.id, amount, receivedDate: '2027-01-04' });
  const discount = create('Adjustment', { eventId: past.id, name: 'Goodwill', category: 'rental', amount: '-50.00' });
  await admin.save(past, payment('500.00'), payment('120.00'), discount);
  await admin.save(past, create('FinalBill', { eventId: past.id }));
  await mishap.goBackTo(backup);
  const client = await mishap.client('admin');
  await client.save(payment('120.00'));

  await admin.comeBack();
  await admin.recovery.sendAll();
  const amounts = async (entity) => (await client.all(entity)).map(({ fields }) => fields.amount).sort();
  expect([await amounts('Payment'), await amounts('Adjustment')]).toEqual([['120.00', '500.00'], ['-50.00']]);
  expect(await client.all('FinalBill')).toEqual([]);
  const left = admin.list[0].differences.map(({ fate, label }) => `${fate}: ${ENGLISH.say(label)}`);
  expect(left.sort()).toEqual(['afresh: Final bill', 'retyped: Payment']);
});

describe('an event that was billed in the backup and reopened since', () => {
  async function reopened() {
    const { mishap, hotel, admin } = await begin();
    const [past, room] = booking(hotel.salon, '2027-01-02 18:00-22:00', { name: 'Past', rentalPrice: '900.00' });
    const bill = create('FinalBill', { eventId: past.id });
    await admin.save(past, past, room, bill);
    const backup = await mishap.copy();
    const reopen = async () => (await mishap.client('admin')).save(patch(bill, { reopened: true }));
    await reopen();
    return { mishap, hotel, past, backup, reopen, sales: await mishap.device('sales') };
  }

  test('says so, and takes its changes from sales once it has been reopened again', async () => {
    const { mishap, hotel, past, backup, reopen, sales } = await reopened();
    const cake = menuLine(past, hotel.cake, 2);
    await sales.save(past, cake);
    await mishap.goBackTo(backup);

    await sales.comeBack();
    await sales.recovery.sendAll();
    const [{ problem, differences }] = sales.list;
    expect(ENGLISH.say(problem)).toContain('is billed');
    expect(ENGLISH.say(differences.find(({ fate }) => fate === 'afresh').onDevice)).toBe('Revision 1 reopened');
    await reopen();
    await sales.sync();
    expect(sales.list[0].problem).toBeUndefined();
    await sales.recovery.sendAll();
    expect([(await read(mishap, cake)).quantity, sales.list]).toEqual([2, []]);
  });

  test('holds up nothing else on the device of someone who may not reopen it', async () => {
    const { mishap, hotel, backup, reopen, sales } = await reopened();
    const party = booking(hotel.salon, EVENING, { name: 'Party' });
    await sales.save(party[0], ...party);
    await mishap.goBackTo(backup);
    await reopen();

    await sales.comeBack();
    expect(sales.outline).toEqual({ Party: 'send' });
  });
});

test('options come back in the order in which they had the room, whatever their names and ages', async () => {
  const { mishap, hotel, admin } = await begin();
  const hold = (name, time) => booking(hotel.salon, time, { name, status: 'hold' });
  const [moved, room] = hold('Anna', NEXT_EVENING);
  await admin.save(moved, moved, room);
  const backup = await mishap.copy();
  for (const name of ['Zoe', 'Max']) await admin.save(CATALOGUE, ...hold(name, EVENING));
  await admin.save(moved, patch(room, when(EVENING)));
  await admin.save(CATALOGUE, ...hold('Bea', EVENING));
  const ranks = { 'Spring gala': '0', Zoe: '1', Max: '2', Anna: '3', Bea: '4' };
  expect(ranksIn(await admin.tab.view())).toEqual(ranks);
  await mishap.goBackTo(backup);

  await admin.comeBack();
  await admin.recovery.sendAll();
  expect(ranksIn(await admin.tab.view())).toEqual(ranks);
});

test('a signed-out device keeps only what is newer; a leaver’s and the kitchen’s keep nothing', async () => {
  const { mishap, hotel, admin, backup } = await begin();
  const party = booking(hotel.salon, EVENING, { name: 'Party' });
  await admin.save(party[0], ...party, patch(hotel.cake, { unitPrice: '80.00' }));
  // Each downloads everything after the backup.
  const devices = await Promise.all(['sales', 'director', 'kitchen'].map((login) => mishap.device(login)));
  const { database } = devices[0].tab;
  await mishap.goBackTo(backup);
  await (await mishap.client('admin')).save(patch((await mishap.client('director')).user, { active: false }));

  for (const device of devices) await device.sync();
  expect(devices.map(({ left }) => left.kept)).toEqual([2, 0, 0]);
  await database.open();
  const stored = JSON.stringify(await Promise.all(database.tables.map((table) => table.toArray())));
  expect(['Party', 'Cake', 'Spring gala', 'Gala dinner'].filter((name) => stored.includes(name))).toEqual([
    'Party',
    'Cake',
  ]);
});

test('a server that starts on an empty folder before the restore costs nothing', async () => {
  const { mishap, admin, event, backup } = await begin();
  await admin.save(event, patch(event, { clientNote: 'NUT ALLERGY' }));
  await mishap.goBackTo();
  await admin.sync();
  await mishap.goBackTo(backup);
  await admin.comeBack();
  expect(admin.outline).toEqual({ 'Spring gala': 'send' });
});

test('a second restore loses neither what was recovered nor what was still waiting', async () => {
  const { mishap, hotel, admin, event, backup } = await begin();
  const party = booking(hotel.salon, EVENING, { name: 'Party' });
  await admin.save(event, ...party, patch(event, { clientNote: 'NUT ALLERGY' }));
  await mishap.goBackTo(backup);
  await admin.comeBack();
  await admin.recovery.send(admin.list[0].key);
  await admin.save(event, patch(event, { clientName: 'Between' }));
  await mishap.goBackTo(backup);

  await admin.comeBack();
  await admin.recovery.sendAll();
  expect(await read(mishap, event)).toMatchObject({ clientNote: 'NUT ALLERGY', clientName: 'Between' });
  expect([(await read(mishap, party[0])).status, admin.list]).toEqual(['definite', []]);
});

test('an event too large for one save comes back whole and once, though an answer is lost half-way', async () => {
  const { mishap, hotel, admin, backup } = await begin();
  const [congress, hall] = booking(hotel.salon, EVENING, { name: 'Congress' });
  const lines = Array.from({ length: 600 }, (_, index) => menuLine(congress, hotel.cake, index + 1));
  const client = await mishap.client('admin');
  await client.save(congress, hall, block(congress, hotel.salon, NEXT_EVENING), ...lines.slice(0, 300));
  await client.save(...lines.slice(300));
  await admin.sync();
  const before = await stateOf(client);
  await mishap.goBackTo(backup);

  await admin.comeBack();
  admin.intercept = (request, send) =>
    send(request).then((reply) => (request.url === '/recovery/save' ? Promise.reject(new Error('lost')) : reply));
  await expect(admin.recovery.sendAll()).rejects.toThrow('reach');
  admin.intercept = (request, send) => send(request);
  await (await admin.signIn()).recovery.sendAll();
  const restored = await mishap.client('admin');
  expect(await stateOf(restored)).toEqual(before);
  const inOrder = (await restored.all('EventMenuLine')).filter(({ fields }) => fields.eventId === congress.id);
  expect(inOrder.every(({ fields }) => fields.position === fields.quantity - 1)).toBe(true);
});

test('what a colleague changes between the comparison and the save is not overwritten', async () => {
  const { mishap, admin, event, backup } = await begin();
  await admin.save(event, patch(event, { clientName: 'Lost name' }));
  await mishap.goBackTo(backup);
  await admin.comeBack();
  const sales = await mishap.client('sales');
  admin.intercept = async (request, send) => {
    if (request.url === '/recovery/save') await sales.save(patch(event, { clientName: 'New name' }));
    return send(request);
  };
  await admin.recovery.sendAll();
  expect(await read(mishap, event)).toMatchObject({ clientName: 'New name' });
  expect(admin.outline).toEqual({ 'Spring gala': 'changed' });
});
