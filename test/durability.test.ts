// The built server as a real process: raced, killed, starved and restored.
import { once } from 'node:events';
import { copyFileSync, existsSync, mkdirSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { addDays } from '../src/rules/time/property-time';
import { Database } from '../src/server/database/database';
import { booking, create, gala, orderFor, PASSWORD, patch } from './support/changes';
import { Client } from './support/client';
import { banquet } from './support/command-line';
import { byId, openTab, signInOf } from './support/device';
import { openHotel } from './support/hotel';
import { inEnglish } from './support/in-english';
import { running, scratchFolder } from './support/server';

const folder = scratchFolder();
const slot = (index) => `${addDays('2039-01-01', index % 700)} 18:00-22:00`;
const sixteen = (work) => Promise.all(Array.from({ length: 16 }, work));

async function start(name, options?) {
  const server = await running(join(folder, name), options);
  const database = new Database(join(folder, name, 'banquet.db'));
  const hotel = await openHotel(database, server.url);
  database.close();
  return { server, hotel, sales: await hotel.as('sales') };
}

test('16 simultaneous definite saves leave exactly one definite, on 100 slots of 100', async () => {
  const { hotel, sales } = await start('race');
  for (let index = 0; index < 100; index++)
    await sixteen(() => sales.save(...booking(hotel.ballroom, slot(index), { name: `Slot ${index}` })));
  const events = (await sales.all('Event')).map(({ fields }) => fields);
  expect(events).toHaveLength(1600);
  expect(
    events
      .filter(({ status }) => status === 'definite')
      .map(({ name }) => name)
      .sort(),
  ).toEqual(Array.from({ length: 100 }, (_, index) => `Slot ${index}`).sort());
});

test('so do 16 that are spread over a ballroom and the rooms that share its middle part', async () => {
  const { hotel, sales } = await start('parts');
  const venue = (name, ...parts) => create('Venue', { name, capacity: 99, partIds: parts.map(({ id }) => id) });
  const [left, middle, right] = ['Left', 'Middle', 'Right'].map((name) => venue(name));
  const rivals = [
    middle,
    venue('Whole', left, middle, right),
    venue('West', left, middle),
    venue('East', middle, right),
  ];
  await (await hotel.as('admin')).save(left, right, ...rivals);
  for (let index = 0; index < 100; index++)
    await sixteen((_, turn) =>
      sales.save(...booking(rivals[(turn + index) % 4], slot(index), { name: `Slot ${index}` })),
    );
  const definites = (await sales.all('Event')).filter(({ fields }) => fields.status === 'definite');
  expect([definites.length, new Set(definites.map(({ fields }) => fields.name)).size]).toEqual([100, 100]);
});

test('killing the server mid-load loses no confirmed save and leaves none in part', async () => {
  const { hotel, sales, server: first } = await start('kill');
  const saves = [];
  let server = first;
  for (const killAfter of [50, 120, 200]) {
    let confirmed = 0;
    await sixteen(async () => {
      for (let turn = 0; turn < 500; turn++) {
        const save = { changes: gala(hotel, slot(saves.length)), confirmed: false };
        saves.push(save);
        const reply = await sales.send(save.changes).catch(() => undefined);
        if (!reply) return;
        save.confirmed = reply.status === 200;
        if (++confirmed === killAfter) await server.stop('SIGKILL');
      }
    });
    server = await running(join(folder, 'kill'), { port: server.port });
  }
  const held = byId(await sales.all());
  const kept = ({ changes }) => changes.filter(({ id }) => held[id]).length;
  expect(saves.filter(({ confirmed }) => confirmed).length).toBeGreaterThanOrEqual(370);
  expect(saves.filter(({ confirmed }) => !confirmed).length).toBeGreaterThan(0);
  expect(saves.filter((save) => (save.confirmed ? kept(save) !== 4 : kept(save) % 4 !== 0))).toEqual([]);
});

test('a commit waits for the disk, which no kill can show but a power cut would', () => {
  const database = new Database(join(folder, 'synchronous.db'));
  const FULL = 2;
  expect(database.sql('PRAGMA synchronous').pluck().get()).toBe(FULL);
  database.close();
});

test('a half-sent request does not keep the server from stopping', async () => {
  const server = await running(join(folder, 'half-sent'));
  const socket = connect(server.port, '127.0.0.1').on('error', () => undefined);
  socket.write(
    'POST /sync HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 99\r\nExpect: 100-continue\r\n\r\n',
  );
  await once(socket, 'data');
  await server.stop();
  await expect(fetch(server.url)).rejects.toThrow();
});

test('no body of 1 MB exhausts a heap of 256 MB', async () => {
  const { hotel, sales } = await start('heap', { node: [process.execPath, '--max-old-space-size=256'] });
  const admin = await hotel.as('admin');
  const manyFields = Object.fromEntries(Array.from({ length: 100_000 }, (_, index) => [`f${index.toString(36)}`, 0]));
  const attempts = [
    Array(340_000).fill({}),
    [create('Venue', { name: 'Odd', capacity: 1, setupStyles: Array(500_000).fill(0) })],
    [create('Venue', manyFields)],
  ];
  for (const changes of attempts) expect((await admin.send(changes)).body.error).toBe('invalid');
  const marks = { email: hotel.email('sales'), password: `a${'\u0301\u0316'.repeat(250_000)}` };
  expect((await sales.request('POST', '/auth/login', marks)).status).toBe(401);
  expect(await sales.attempt(...booking(hotel.ballroom, slot(0)))).toBe('ok');
});

test('with no room on its disk the server starts, is read, and names the cause of each failed write', async () => {
  const { server, hotel, sales } = await start('full');
  await sales.save(...booking(hotel.ballroom, slot(0)));
  const records = await sales.all();
  await server.stop();

  // A limit of one block on the size of files fails every write, as a full disk does.
  const node = ['sh', '-c', 'ulimit -f 1 && exec "$@"', 'sh', process.execPath];
  const full = await running(join(folder, 'full'), { port: server.port, node });
  expect(full.output).toContain('The disk is full');
  const phone = await openTab(signInOf(sales));
  await phone.syncAll();
  expect(byId(await phone.records())).toEqual(byId(records));
  const changes = booking(hotel.ballroom, slot(1));
  const failure = { status: 500, body: { error: 'server_error', message: expect.stringContaining('disk is full') } };
  expect(await sales.send(changes, 'again')).toMatchObject(failure);
  expect(await sales.request('POST', '/auth/login', { email: hotel.email('av'), password: PASSWORD })).toMatchObject(
    failure,
  );
  expect(await sales.all()).toEqual(records);
  await full.stop();

  await running(join(folder, 'full'), { port: server.port });
  expect((await sales.send(changes, 'again')).status).toBe(200);
});

test('after a restore, devices sign in again, converge on the restored data and still send their unsent work', async () => {
  const { server, hotel, sales } = await start('before');
  const [phone, tablet] = [await openTab(signInOf(sales)), await openTab(signInOf(await hotel.as('coordinator')))];
  const [kept, lost, unsent] = [0, 1, 2].map((index) => booking(hotel.ballroom, slot(index)));
  const firstOrder = orderFor(kept[0]);
  await sales.save(...kept, firstOrder);
  const backup = join(folder, 'backup.db');
  expect(banquet(['backup', '--data', join(folder, 'before'), '--to', backup]).status).toBe(0);
  await sales.save(...lost, orderFor(lost[0]));
  for (const name of ['Lost once', 'Lost twice']) await sales.save(patch(kept[0], { name }));
  await Promise.all([phone.sync.run(), tablet.sync.run()]);
  await server.stop();

  const laterOrder = orderFor(unsent[0]);
  await phone.save(unsent[0], ...unsent, laterOrder);
  await phone.save(kept[0], patch(kept[0], { pax: 77 }));
  await tablet.save(lost[0], patch(lost[0], { pax: 88 }));
  mkdirSync(join(folder, 'after'));
  copyFileSync(backup, join(folder, 'after', 'banquet.db'));
  const restored = await running(join(folder, 'after'), { port: server.port });
  expect(restored.output).toContain('Restored from a backup');
  expect((await sales.request('GET', '/sync')).status).toBe(401);
  const [seller, coordinator] = await Promise.all(
    ['sales', 'coordinator'].map((login) => Client.signIn(restored.url, hotel.email(login))),
  );
  const [phoneAgain, tabletAgain] = [
    await openTab(signInOf(seller), { disk: phone.disk }),
    await openTab(signInOf(coordinator), { disk: tablet.disk }),
  ];
  for (const device of [phoneAgain, tabletAgain, phoneAgain]) await device.syncAll();

  const records = byId(await seller.all());
  expect(byId(await phoneAgain.records())).toEqual(records);
  expect(byId(await tabletAgain.records())).toEqual(records);
  expect(records[kept[0].id].fields).toMatchObject({ name: 'Spring gala', pax: 77 });
  expect(records[lost[0].id]).toBeUndefined();
  expect(records[firstOrder.id].fields.number).toMatch(/-0001$/);
  expect(records[laterOrder.id].fields.number).toMatch(/-100\d$/);
  expect(inEnglish((await tabletAgain.view()).refused)).toMatchObject([
    { details: ['Pax: 88'], message: 'Event not found in this property.' },
  ]);

  await restored.stop();
  expect((await running(join(folder, 'after'))).output).not.toContain('Restored');
});

test('after a rollback by file copy, devices converge, however many saves follow it', async () => {
  const { server, hotel, sales } = await start('rollback');
  const [file, copy] = [join(folder, 'rollback', 'banquet.db'), join(folder, 'copy.db')];
  const [watcher, author, asleep] = await Promise.all([0, 1, 2].map(() => openTab(signInOf(sales))));
  const [kept, lost] = [0, 1].map((index) => booking(hotel.ballroom, slot(index)));
  await sales.save(...kept);
  for (const device of [watcher, author, asleep]) await device.syncAll();
  await server.stop();
  copyFileSync(file, copy);

  const doomed = await running(join(folder, 'rollback'), { port: server.port });
  // The author hears the reply to its save, and is cut off before its cursor has moved.
  await author.save(lost[0], ...lost, orderFor(lost[0]));
  await author.sync.sendOldest();
  await watcher.sync.run();
  await doomed.stop();
  copyFileSync(copy, file);

  await running(join(folder, 'rollback'), { port: server.port });
  for (const index of [2, 3, 4]) await sales.save(...gala(hotel, slot(index)));
  const records = byId(await sales.all());
  for (const device of [watcher, author, asleep]) {
    await device.syncAll();
    expect(byId(await device.records())).toEqual(records);
  }
  expect((await asleep.database.syncState()).resets, 'a device that saw nothing lost downloads once').toBe(1);
});

test('a server that is stopped in the middle of a backup leaves everything in the one file', async () => {
  for (const afterMs of [200, 300, 400, 500, 600, 800]) {
    const data = join(folder, `stopped-${afterMs}`);
    const server = await running(data);
    await new Promise((resolve) => setTimeout(resolve, afterMs));
    await server.stop();
    expect(existsSync(join(data, 'banquet.db-wal')), `after ${afterMs} ms`).toBe(false);
  }
});
