import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import ICAL from 'ical.js';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { block, booking, create, gala, PASSWORD, patch, when } from '../../../test/support/changes';
import { overHttp } from '../../../test/support/client';
import { scratchFolder, serving, startServer } from '../../../test/support/server';
import { addDays } from '../../rules/time/property-time';
import { Database } from '../database/database';
import { resetPassword } from '../properties';
import { takeOverFromBackup } from '../restore';
import { MOST_BYTES } from './feed';

// Neither the hotel's zone nor UTC.
vi.stubEnv('TZ', 'America/Denver');

const server = await startServer();
const folder = scratchFolder();
const TIME = '2027-03-20 18:00-22:00';
let hotel, sales, admin;

const link = async (client, scope = 'all', more = {}) =>
  (await client.request('POST', '/calendar/link', { scope, ...more })).body.path;
const textAt = async (path) => (await fetch(server.url + path)).text();
const statusAt = async (path, url = server.url) =>
  (await fetch(url + path, { headers: { accept: 'text/html' } })).status;

const entriesIn = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((entry) =>
    Object.fromEntries(
      entry.getAllProperties().map((property) => {
        const value = property.getFirstValue();
        return [property.name, value instanceof ICAL.Time ? value.toString() : value];
      }),
    ),
  );
const titlesAt = async (path) =>
  entriesIn(await textAt(path))
    .map(({ summary }) => summary)
    .sort();

beforeEach(async () => {
  hotel = await server.openHotel();
  [sales, admin] = await Promise.all([hotel.as('sales'), hotel.as('admin')]);
});

test('each function is an entry at its instants, with its room, head count and status, and no price or note', async () => {
  expect(new Date('2027-03-20T12:00Z').getHours()).toBe(6);
  const [event, room, ...lines] = gala(hotel, '2027-03-27 20:00-04:00', {
    internalNote: 'Secret',
    clientNote: 'Secret',
  });
  const lunch = block(event, hotel.salon, '2027-03-28 12:00-14:00', {
    name: 'Lunch',
    pax: 40,
    guaranteed: 35,
    note: 'Secret',
  });
  await sales.save(event, room, lunch, ...lines);
  const reply = await fetch(server.url + (await link(sales)));
  expect(reply.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  const same = { status: 'CONFIRMED', transp: 'TRANSPARENT', sequence: 0, dtstamp: '2027-01-05T12:00:00Z' };
  // The hotel's clocks go forward in that night.
  expect(entriesIn(await reply.text())).toEqual([
    {
      ...same,
      uid: room.id,
      dtstart: '2027-03-27T19:00:00Z',
      dtend: '2027-03-28T02:00:00Z',
      summary: 'Spring gala',
      location: 'Ballroom A',
      description: '200 pax · Definite',
    },
    {
      ...same,
      uid: lunch.id,
      dtstart: '2027-03-28T10:00:00Z',
      dtend: '2027-03-28T12:00:00Z',
      summary: 'Spring gala · Lunch',
      location: 'Salon B',
      description: '35 pax · Definite',
    },
  ]);
});

test('names stay whole, and cannot add lines of their own', async () => {
  const name = `Smith, Jones; & Co\\n: "婚宴"\nEND:VEVENT\nBEGIN:VEVENT,;\\ ${'🎉é'.repeat(40)}`;
  await admin.save(patch(hotel.salon, { name }), patch(hotel.property, { name }));
  await sales.save(...booking(hotel.salon, TIME, { name }), ...booking(hotel.ballroom, TIME, { name: 'A\u0007\r\nB' }));
  const text = await textAt(await link(sales));
  expect(
    entriesIn(text)
      .map(({ summary, location }) => [summary, location])
      .sort(),
  ).toEqual([
    ['A\nB', 'Ballroom A'],
    [name, name],
  ]);
  expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || /[\r\n]/.test(line))).toEqual([]);
});

test('an entry keeps its id and counts its changes, and the feed is the same while nothing changes', async () => {
  const [event, room] = booking(hotel.salon, TIME);
  await sales.save(event, room);
  const path = await link(sales);
  const first = await textAt(path);
  server.clock.now = '2027-01-06T08:00:00.000Z';
  expect(await textAt(path)).toBe(first);
  await sales.save(patch(room, when('2027-03-21 18:00-22:00')));
  const [moved] = entriesIn(await textAt(path));
  expect(moved).toMatchObject({ uid: room.id, dtstart: '2027-03-21T17:00:00Z', dtstamp: '2027-01-06T08:00:00Z' });
  expect(moved.sequence).toBeGreaterThan(0);
});

test('a link shows its user’s events or all, and operations only the definite ones', async () => {
  const [coordinator, kitchen] = await Promise.all([hotel.as('coordinator'), hotel.as('kitchen')]);
  const [mine, room] = booking(hotel.salon, TIME, { name: 'Mine' });
  const dropped = block(mine, hotel.ballroom, TIME);
  await sales.save(mine, room, dropped, ...booking(hotel.salon, TIME, { name: 'Maybe', status: 'hold' }));
  await sales.save(
    patch(dropped, { deleted: true }),
    ...booking(hotel.salon, TIME, { name: 'Off', status: 'cancelled' }),
  );
  await coordinator.save(...booking(hotel.ballroom, TIME, { name: 'Theirs' }));
  const other = await server.openHotel();
  await (await other.as('sales')).save(...booking(other.salon, TIME, { name: 'Elsewhere' }));

  expect(await titlesAt(await link(sales, 'mine'))).toEqual(['Hold: Maybe', 'Mine']);
  expect(await titlesAt(await link(sales, 'all', { language: 'de' }))).toEqual(['Mine', 'Theirs', 'Vorgemerkt: Maybe']);
  for (const scope of ['mine', 'all']) expect(await titlesAt(await link(kitchen, scope))).toEqual(['Mine', 'Theirs']);
});

test('it reaches from a month ago to a year ahead, by the hotel’s dates', async () => {
  const times = [
    '2026-12-04 23:00-23:30',
    '2026-12-05 00:00-01:00',
    '2028-01-05 23:00-02:00',
    '2028-01-06 00:00-01:00',
  ];
  await sales.save(...times.flatMap((time) => booking(hotel.salon, time, { name: time, status: 'hold' })));
  expect(await titlesAt(await link(sales))).toEqual([`Hold: ${times[1]}`, `Hold: ${times[2]}`]);
});

test('a feed that would pass 1 MB keeps the nearest days, each whole', { timeout: 60_000 }, async () => {
  const long = '宴'.repeat(200);
  await admin.save(patch(hotel.salon, { name: long }));
  const dates = Array.from({ length: 200 }, (_, index) => addDays('2026-12-20', index));
  for (const time of ['08:00-09:00', '10:00-11:00', '12:00-13:00']) {
    const event = create('Event', { name: long, pax: 10, status: 'hold' });
    await sales.save(event, ...dates.map((date) => block(event, hotel.salon, `${date} ${time}`, { name: long })));
  }
  const text = await textAt(await link(sales));
  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MOST_BYTES);
  expect(Buffer.byteLength(text)).toBeGreaterThan(MOST_BYTES * 0.98);
  const shown = entriesIn(text).map(({ dtstart }) => dtstart.slice(0, 10));
  expect(shown.sort()).toEqual(dates.slice(0, shown.length / 3).flatMap((date) => [date, date, date]));
});

test('there is no link until its user asks, and asking takes a sign-in and a scope', async () => {
  const scope = async () => (await sales.request('GET', '/calendar/link')).body.scope;
  expect(await scope()).toBeNull();
  for (const path of ['link', 'unlink'])
    expect(
      (await overHttp({ method: 'POST', url: `${server.url}/calendar/${path}`, body: { scope: 'all' } })).status,
    ).toBe(401);
  expect((await sales.request('POST', '/calendar/link', { scope: 'theirs' })).status).toBe(400);
  expect(entriesIn(await textAt(await link(sales, 'mine')))).toEqual([]);
  expect(await scope()).toBe('mine');
});

describe('a link ends', () => {
  const thereAndBack = async (there, back) => {
    await admin.save(patch(sales.user, there));
    await admin.save(patch(sales.user, back));
  };

  test.each([
    ['when it is replaced', () => link(sales)],
    ['when it is turned off', () => sales.request('POST', '/calendar/unlink', {})],
    ['when an admin sets a password', () => admin.save(patch(sales.user, { password: 'another horse' }))],
    ['when a command does', () => resetPassword(server.database, { email: sales.user.email, password: PASSWORD })],
    ['at a deactivation, for good', () => thereAndBack({ active: false }, { active: true })],
    ['at a change of role, for good', () => thereAndBack({ role: 'coordinator' }, { role: 'sales' })],
  ])('%s', async (_, end) => {
    const [path, colleagues] = [await link(sales), await link(admin)];
    await admin.save(patch(sales.user, { displayName: 'Sam Seller' }));
    expect(await statusAt(path)).toBe(200);
    await end();
    expect([await statusAt(path), await statusAt(colleagues)]).toEqual([404, 200]);
  });

  test('at a restore', async () => {
    const path = await link(sales);
    const [backup, live, now] = [join(folder, 'backup.db'), join(folder, 'live.db'), new Date(server.clock.now)];
    await server.database.backUpTo(backup, now);
    copyFileSync(backup, live);
    const database = new Database(live);
    takeOverFromBackup(database, now);
    expect(await statusAt(path, await serving(database, now))).toBe(404);
  });
});

test('the address is neither stored nor logged, even when its request fails', async () => {
  const path = await link(sales);
  const secret = /([\w-]{43})\.ics$/.exec(path)[1];
  expect(JSON.stringify(server.database.sql('SELECT * FROM calendar_links').all())).not.toContain(secret);
  const log = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  vi.spyOn(server.database.calendars, 'entries').mockImplementation(() => {
    throw new Error('The disk has failed');
  });
  onTestFinished(() => void vi.restoreAllMocks());
  expect(await statusAt(path)).toBe(500);
  expect(log.mock.calls.join()).toContain('The disk has failed');
  expect(log.mock.calls.join()).not.toContain(secret);
});
