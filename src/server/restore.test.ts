import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { gala, orderFor, patch } from '../../test/support/changes';
import { Client } from '../../test/support/client';
import { scratchFolder, serving, startServer } from '../../test/support/server';
import { Database } from './database/database';
import { takeOverFromBackup } from './restore';

const server = await startServer();
const folder = scratchFolder();
const backup = join(folder, 'backup.db');
const TAKEN_AT = Date.parse('2027-01-05T12:00:00Z');
let hotel, sales, ahead, orders;

beforeAll(async () => {
  hotel = await server.openHotel();
  sales = await hotel.as('sales');
  const [ended, running, coming] = ['05 09:00-13:10', '05 13:10-17:00', '20 18:00-22:00'].map((time) =>
    gala(hotel, `2027-01-${time}`),
  );
  await sales.save(...ended, ...running, ...coming);
  ahead = coming[0];
  orders = { ended: await hotel.dispatched(ended[0]), running: await hotel.dispatched(running[0]) };
  orders.rejected = await hotel.submitted(ahead);
  await (await hotel.as('approver')).save(patch(orders.rejected, { status: 'rejected', comment: 'No' }));
  orders.dispatched = await hotel.dispatched(ahead);
  orders.submitted = await hotel.submitted(ahead);
  await server.database.backUpTo(backup, new Date(TAKEN_AT));
});

async function restoreAfter(minutes) {
  const file = join(folder, `${randomUUID()}.db`);
  copyFileSync(backup, file);
  const [database, now] = [new Database(file), new Date(TAKEN_AT + minutes * 60_000)];
  takeOverFromBackup(database, now);
  return Client.signIn(await serving(database, now), hotel.email('sales'));
}

async function nextOrder(client) {
  const order = orderFor(ahead);
  await client.save(order);
  const { number, revision } = await client.read(order);
  return `${number} ${revision}`;
}

test('a restore ends every sign-in', async () => {
  const old = new Client((await restoreAfter(30)).server, sales.session);
  expect((await old.request('GET', '/sync')).status).toBe(401);
  expect((await old.request('POST', '/auth/refresh', sales.session)).status).toBe(401);
});

test('it outdates the orders of events that have not ended, and says why', async () => {
  const restored = await restoreAfter(30);
  const states = {};
  for (const [name, order] of Object.entries(orders)) {
    const { outdated, outdatedBy } = await restored.read(order);
    states[name] = [outdated, outdatedBy];
  }
  const [current, outdated] = [
    [false, []],
    [true, ['restore']],
  ];
  expect(states).toEqual({
    ended: current,
    rejected: current,
    running: outdated,
    dispatched: outdated,
    submitted: outdated,
  });
  expect((await restored.history(ahead)).filter(({ userId }) => userId === null)).toMatchObject([
    { newValue: expect.stringMatching(/^EO-2027-0003 revision 2 .*restored from a backup/) },
    { newValue: expect.stringMatching(/^EO-2027-0003 revision 3 .*restored from a backup/) },
  ]);
});

test('an event’s next order takes a new number and keeps it, and a later restore lands further on', async () => {
  const restored = await restoreAfter(30);
  expect([await nextOrder(restored), await nextOrder(restored)]).toEqual(['EO-2027-1034 4', 'EO-2027-1034 5']);
  expect(await nextOrder(await restoreAfter(7 * 24 * 60))).toBe('EO-2027-11084 4');
  expect(await nextOrder(await restoreAfter(-60))).toBe('EO-2027-1004 4');
});
