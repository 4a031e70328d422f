// What an option's owner is told of its place, on a device and by push.
import { join } from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { noticesFor } from '../src/rules/notices/notices';
import { summarize } from '../src/rules/overview/summary';
import { surveyOf } from '../src/rules/overview/survey';
import { toDo } from '../src/rules/overview/to-do';
import { eventFile } from '../src/rules/records/event-file';
import { todayAt } from '../src/rules/time/property-time';
import { Database } from '../src/server/database/database';
import { ENGLISH } from '../src/words/speaker';
import { storedBy, WRITTEN_AT } from './fixtures/released';
import { block, booking, create, PASSWORD, patch, ZONE } from './support/changes';
import { Client } from './support/client';
import { openTab, signInOf } from './support/device';
import { bookings, newHotel } from './support/importing';
import { startPushService } from './support/push-service';
import { on, rankedHotel, ranksIn } from './support/ranked-hotel';
import { scratchFolder, serving, startServer } from './support/server';

const service = await startPushService();
afterAll(service.stop);
const server = await startServer({ push: { agent: service.agent, lookEveryMs: 10, timeoutMs: 3000 } });
const folder = scratchFolder();
const EVENING = '18:00-23:00';
const WHERE = 'Ballroom A on Sat 20 Mar 2027, 18:00–23:00';
let hotel, hold;

beforeEach(async () => {
  ({ hold } = hotel = await rankedHotel(server));
});

const said = async (login) => (await hotel.noticesOf(login)).map(({ text }) => ENGLISH.say(text));

test('an owner has one notice at a time: of who queues, of becoming first, and of losing the room', async () => {
  const a = await hold('A', EVENING);
  await hold('B', EVENING, { by: 'coordinator' });
  expect([await said('sales'), await said('coordinator')]).toEqual([[`“B” now waits behind “A” for ${WHERE}.`], []]);
  const c = await hold('C', EVENING, { by: 'director' });
  expect(await said('sales')).toEqual([`“C” now waits behind “A” for ${WHERE}.`]);
  await a.become('lost');
  expect(await said('coordinator')).toEqual([`“B” is now first for ${WHERE}.`]);
  expect([await said('sales'), await said('director')]).toEqual([[], []]);
  await c.become('definite');
  expect(await said('coordinator')).toEqual([`“B” can no longer have ${WHERE}: “C” is definite.`]);
  await c.moveTo('08:00-09:00');
  expect(await said('coordinator')).toEqual([`“B” is now first for ${WHERE}.`]);
  await c.moveTo('17:00-19:00');
  expect(await said('coordinator')).toEqual([expect.stringContaining('“C” is definite')]);
});

test('a closure takes the room as a definite does, until it is removed', async () => {
  await hold('A', EVENING);
  const closure = create('VenueClosure', { venueId: hotel.ballroom.id, from: '2027-03-19', until: '2027-03-21' });
  await hotel.save('admin', closure);
  expect(await said('sales')).toEqual([`“A” can no longer have ${WHERE}: the venue is closed.`]);
  expect(await hotel.ranks()).toEqual({ A: '0' });
  await hotel.save('admin', patch(closure, { deleted: true }));
  expect(await said('sales')).toEqual([`“A” is now first for ${WHERE}.`]);
});

test('a definite that was made tentative is not told that its room is free while an option is ahead', async () => {
  const a = await hold('A', EVENING, { by: 'coordinator' });
  const sold = await hold('Sold', EVENING, { by: 'director', status: 'definite' });
  await hold('B', EVENING, { status: 'definite' });
  await sold.become('cancelled');
  expect(await said('sales')).toEqual([expect.stringContaining('can be definite now, but another option is ahead')]);
  await a.become('lost');
  expect(await said('sales')).toContainEqual(expect.stringContaining('Its rooms are free now'));
});

test('a change of parts tells those whose place it changes', async () => {
  const suite = create('Venue', { name: 'Suite', capacity: 360 });
  await hotel.save('admin', suite);
  await hold('A', EVENING);
  await hold('B', EVENING, { by: 'coordinator', venue: suite });
  await hotel.save('admin', patch(suite, { partIds: [hotel.ballroom.id, hotel.salon.id] }));
  expect([await said('sales'), await said('coordinator')]).toEqual([[`“B” now waits behind “A” for ${WHERE}.`], []]);
  await hotel.save('admin', patch(suite, { partIds: [] }));
  expect([await said('sales'), await said('coordinator')]).toEqual([[], [expect.stringContaining('“B” is now first')]]);
});

test('a change that alters no place is no news', async () => {
  await hold('A', EVENING);
  const b = await hold('B', EVENING, { by: 'coordinator' });
  const keys = async () => (await hotel.noticesOf('sales')).map(({ key }) => key);
  const queued = await keys();
  await b.moveTo('17:00-22:00');
  await b.become('tentative');
  expect(await keys()).toEqual(queued);
  await b.become('definite');
  const taken = await keys();
  await b.moveTo(EVENING);
  expect([queued.length, taken.length, await keys()]).toEqual([1, 1, taken]);
  expect(taken).not.toEqual(queued);
});

test('a notice ends when it is untrue, or its function is over', async () => {
  const a = await hold('A', EVENING);
  await hotel.save('sales', block(a.event, hotel.salon, '2027-04-01 09:00-10:00'));
  const b = await hold('B', EVENING, { by: 'coordinator' });
  await b.become('cancelled');
  expect(await said('sales')).toEqual([]);
  await b.become('hold');
  await b.become('definite');
  await b.become('hold');
  expect(await said('sales')).toEqual([]);
  await b.become('lost');
  const { me, summaries, records } = await hotel.viewOf('sales');
  const kindsOn = (now) =>
    noticesFor(me, summaries, { source: records, zone: ZONE, today: todayAt(now, ZONE) }).map(({ kind }) => kind);
  expect([kindsOn('2027-03-20T12:00:00.000Z'), kindsOn('2027-03-21T12:00:00.000Z')]).toEqual([['first'], []]);
  await a.become('definite');
  expect(await said('sales')).toEqual([]);
});

test('nobody is told of their own act, whoever owns the other event', async () => {
  const a = await hold('A', EVENING);
  const b = await hold('B', EVENING, { by: 'coordinator' });
  await a.become('lost', 'coordinator');
  await hold('C', EVENING, { by: 'coordinator', status: 'definite' });
  expect([await said('sales'), await said('coordinator')]).toEqual([[], []]);
  await hotel.save('coordinator', patch(b.event, { ownerId: (await hotel.as('sales')).user.id }));
  expect(await said('sales')).toEqual([]);
});

test('each is pushed once, and operations are sent nothing of it', async () => {
  const browser = service.newBrowser();
  const choices = { ...browser.subscription, language: 'en', locale: 'en-GB', muted: [] };
  await (await hotel.as('coordinator')).request('POST', '/push/subscribe', choices);
  const patiently = (read) => expect.poll(read, { timeout: 10_000 });
  await patiently(() => server.database.sql('SELECT date FROM subscriptions').pluck().get()).toBe('2027-01-05');
  const titles = () => browser.received.map(({ title }) => title);

  const a = await hold('A', EVENING);
  await hold('B', EVENING, { by: 'coordinator' });
  const c = await hold('C', EVENING, { by: 'director' });
  await patiently(titles).toHaveLength(1);
  await a.become('lost');
  await patiently(titles).toHaveLength(2);
  await c.become('definite');
  await patiently(titles).toEqual([
    'Another option waits behind yours',
    'Your option is now first',
    'Your option has lost its room',
  ]);
  expect(browser.received[2].body).toBe('B · Sat 20 Mar');
  expect(await (await hotel.as('kitchen')).all('RankNews')).toEqual([]);
}, 30_000);

test('an import of 2,000 rows queues behind what is there, and tells nobody', async () => {
  const imports = await newHotel();
  const email = 'sam@example.com';
  const colleague = create('User', { email, displayName: 'Sam', role: 'sales', password: PASSWORD });
  imports.save(colleague);
  imports.save(...booking(imports.venue('Cellar'), on(EVENING), { status: 'hold', ownerId: colleague.id }));
  const rows = Array.from({ length: 2000 }, (_, row) => {
    const date = new Date(Date.UTC(2027, 2, 20 + Math.floor(row / 4))).toISOString().slice(0, 10);
    return `R${row},Party ${row},,${row % 4 === 2 ? 'Definite' : 'Hold'},20,Cellar,${date},18:00,23:00,${email}`;
  });
  await imports.take('bookings', bookings(...rows).replace('End', 'End,Owner'));
  const files = imports.files();
  expect(files.filter(({ event }) => event.ownerId === colleague.id)).toHaveLength(2001);
  expect(files.filter(({ rankNews }) => rankNews)).toEqual([]);

  imports.save(...booking(imports.venue('Cellar'), on(EVENING), { status: 'hold' }));
  expect(imports.files().filter(({ rankNews }) => rankNews)).toHaveLength(4);
}, 60_000);

test('an option that expired before its import is in To do and raises no notice, unlike one that expires later', async () => {
  const imports = await newHotel();
  const rows = [
    'R1,Long expired,,Hold,20,Cellar,2027-03-20,18:00,23:00,2026-11-01',
    'R2,Just expired,,Hold,20,Cellar,2027-03-21,18:00,23:00,2027-01-04',
    'R3,Last day,,Hold,20,Cellar,2027-03-22,18:00,23:00,2027-01-05',
  ];
  await imports.take('bookings', bookings(...rows).replace('End', 'End,Option date'));
  const typed = { name: 'Typed', status: 'hold', optionDate: '2027-01-04' };
  imports.save(...booking(imports.venue('A'), on(EVENING), typed));
  const summaries = imports.files().map((file) => summarize(file.event.id, file));
  const at = (now) => ({ now, today: todayAt(now, ZONE), zone: ZONE, source: imports.source });
  const told = (now) => noticesFor(imports.actor, summaries, at(now)).map(({ text }) => text.params.name);
  expect(told('2027-01-05T13:00:00.000Z')).toEqual(['Typed']);
  expect(told('2027-01-06T13:00:00.000Z')).toEqual(['Typed', 'Last day']);
  const clock = at('2027-01-05T13:00:00.000Z');
  const tasks = toDo(surveyOf(summaries, clock.today), { guaranteeDays: null }, clock);
  expect(tasks.map(({ event }) => event.name)).toEqual(['Long expired', 'Typed', 'Just expired', 'Last day']);
});

test('overlaps that an earlier release stored stand in the order of creation, and tell nobody', async () => {
  const { copyServerTo, device } = storedBy('0.2.0');
  const file = join(folder, 'old.db');
  copyServerTo(file);
  const url = await serving(new Database(file), WRITTEN_AT);
  const tab = await openTab(signInOf(await Client.signIn(url, device.signIn.user.email)));
  await tab.sync.run();
  expect(ranksIn(await tab.view())).toMatchObject({ 'Spring gala': '0', 'Late party': '2' });
  expect(eventFile(await tab.records()).rankNews).toBeUndefined();
});
