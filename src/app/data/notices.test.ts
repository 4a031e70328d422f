// Notices as a device works them out, and dismissals between devices.
import { beforeEach, expect, test } from 'vitest';
import { booking, gala, patch, ZONE } from '../../../test/support/changes';
import { overHttp } from '../../../test/support/client';
import { openTab, signInOf } from '../../../test/support/device';
import { startServer } from '../../../test/support/server';
import { noticesFor } from '../../rules/notices/notices';
import { todayAt } from '../../rules/time/property-time';
import { ENGLISH } from '../../words/speaker';
import { RaisedNotices } from './raised-notices';

const server = await startServer();
const TIME = '2027-03-20 18:00-22:00';
let hotel, sales;

beforeEach(async () => {
  hotel = await server.openHotel();
  sales = await hotel.as('sales');
});

const tabOf = async (login, options?) => openTab(signInOf(await hotel.as(login)), options);

async function synced(tab) {
  await tab.sync.run();
  const view = await tab.view();
  return { ...view, around: { source: view.records, zone: ZONE, today: todayAt(server.clock.now, ZONE) } };
}

async function noticesOf(login) {
  const { me, summaries, around } = await synced(await tabOf(login));
  return noticesFor(me, summaries, around);
}

const said = async (login) => (await noticesOf(login)).map(({ kind, text }) => (text ? ENGLISH.say(text) : kind));

test('a sender hears of a rejection with its comment until a new revision is submitted, and of a colleague’s', async () => {
  const [event] = await sales.save(...gala(hotel, TIME));
  const order = await hotel.submitted(event);
  await (await hotel.as('approver')).save(patch(order, { status: 'rejected', comment: 'Add wine' }));
  expect(await said('sales')).toEqual([expect.stringMatching(/“Spring gala” on Sat 20 Mar.* rejected: Add wine$/)]);
  await hotel.submitted(event);
  expect(await said('sales')).toEqual([]);
  const replacement = await hotel.submitted(event, 'coordinator');
  expect(await said('sales')).toEqual([expect.stringContaining('A colleague has submitted')]);
  await (await hotel.as('approver')).save(patch(replacement, { status: 'approved' }));
  expect(await said('sales')).toEqual([]);
});

test('an outdated order’s notice gives way to its replacement’s, and none stands a week after its event', async () => {
  const [event] = await sales.save(...gala(hotel, TIME, { status: 'hold', optionDate: '2027-01-04' }));
  await hotel.dispatched(event);
  await sales.save(patch(event, { pax: 300 }));
  expect(await said('kitchen')).toEqual([expect.stringContaining('has changed')]);
  await hotel.dispatched(event);
  expect([await said('kitchen'), await said('sales')]).toEqual([
    ['dispatched'],
    [expect.stringContaining('Option expired')],
  ]);
  await hotel.submitted(event);
  const tabs = [await tabOf('kitchen'), await tabOf('sales'), await tabOf('approver')];
  for (const { me, summaries, around } of await Promise.all(tabs.map(synced)))
    expect(noticesFor(me, summaries, { ...around, today: todayAt('2027-03-28T12:00:00Z', ZONE) })).toEqual([]);
});

test('keys stay as earlier releases stored them, and an option that expires again has a new one', async () => {
  await sales.save(...booking(hotel.ballroom, TIME));
  const [event] = await sales.save(...booking(hotel.ballroom, TIME, { optionDate: '2027-01-02' }));
  const keys = async () => (await noticesOf('sales')).map(({ key }) => key);
  expect(await keys()).toEqual([`${event.id} reverted ${server.clock.now}`, `${event.id} expired 2027-01-02`]);
  await sales.save(patch(event, { status: 'hold', optionDate: '2027-01-04' }));
  expect(await keys()).toEqual([`${event.id} expired 2027-01-04`]);
});

test('a dismissal waits for a connection without being unsent work, and reaches only that user’s devices', async () => {
  let refusing = true;
  const transport = (request) =>
    refusing && request.url.endsWith('/dismissals') ? Promise.reject(new Error()) : overHttp(request);
  const [phone, desk, colleague] = [await tabOf('sales', { transport }), await tabOf('sales'), await tabOf('admin')];
  await phone.database.dismissed.put({ key: 'stored by 0.1.0' });
  await phone.database.dismiss(['new']);
  expect(await synced(phone)).toMatchObject({ dismissed: new Set(['new', 'stored by 0.1.0']), outbox: [] });
  expect((await synced(desk)).dismissed).toEqual(new Set());

  refusing = false;
  await phone.sync.run();
  expect((await synced(desk)).dismissed).toEqual(new Set(['new', 'stored by 0.1.0']));
  await desk.database.dismiss(['later']);
  await desk.sync.run();
  expect((await synced(phone)).dismissed).toContain('later');
  expect((await synced(colleague)).dismissed).toEqual(new Set());
  expect(Object.keys(await sales.page())).toEqual(['records', 'cursor', 'more', 'reset']);
});

test('nothing is news until a first download is over, and then to only one tab', async () => {
  const tab = await tabOf('kitchen');
  const [one, other] = [tab, await tabOf('kitchen', { disk: tab.disk })].map(
    ({ database }) => new RaisedNotices(database),
  );
  expect(await one.newsAmong(['a'])).toEqual([]);
  await tab.sync.run();
  expect(await one.newsAmong(['a', 'b'])).toEqual([]);
  expect(await other.newsAmong(['a', 'b', 'c'])).toEqual(['c']);
  expect((await Promise.all([one.take(['c']), other.take(['c'])])).flat()).toEqual(['c']);
});
