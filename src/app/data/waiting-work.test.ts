import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { Dexie } from 'dexie';
import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import { beforeEach, expect, test, vi } from 'vitest';
import { booking, create, PASSWORD, patch } from '../../../test/support/changes';
import { Client, overHttp } from '../../../test/support/client';
import { openTab, signInOf } from '../../../test/support/device';
import { scratchFolder, serving, startServer } from '../../../test/support/server';
import { Database } from '../../server/database/database';
import { takeOverFromBackup } from '../../server/restore';
import { Deactivated, SignedOut } from './api';
import { adoptWaitingWork, discardWork, dropKeptOfLeaver, noteWaitingWork, waitingWork } from './waiting-work';

const server = await startServer();
const folder = scratchFolder();
const NOW = new Date('2027-01-05T12:00:00Z');
let hotel, disk, url, first, party;

async function addNia(admin, fields = {}) {
  const user = create('User', { displayName: 'Nia', email: hotel.email('nia'), role: 'sales', ...fields });
  await admin.save({ ...user, fields: { ...user.fields, password: PASSWORD } });
  return signInOf(await Client.signIn(admin.server, user.fields.email));
}

/** The restored server answers at the address of the lost one. */
async function onHerPhone(signIn) {
  const author = { ...signIn, server: server.url };
  const transport = (request) => overHttp({ ...request, url: request.url.replace(server.url, url) });
  const tab = await openTab(author, { disk, transport });
  await adoptWaitingWork(author, tab.database);
  return tab;
}

// Nia is added after a backup and books offline. The backup is then restored, which ends her sign-in.
beforeEach(async () => {
  const stored = new Map();
  vi.stubGlobal('localStorage', { getItem: (key) => stored.get(key), setItem: (key, text) => stored.set(key, text) });
  vi.stubGlobal('document', {});
  disk = new IDBFactory();
  Object.assign(Dexie.dependencies, { indexedDB: disk, IDBKeyRange });
  hotel = await server.openHotel();
  url = server.url;
  const backup = join(folder, `${randomUUID()}.db`);
  await server.database.backUpTo(backup, NOW);

  const admin = await hotel.as('admin');
  const cellar = create('Venue', { name: 'Cellar', capacity: 40 });
  await admin.save(cellar);
  first = await addNia(admin);
  const tab = await onHerPhone(first);
  await tab.sync.run();
  party = booking(hotel.salon, '2027-03-20 18:00-22:00', { name: 'Her party', ownerId: first.user.id });
  for (const parts of [party, booking(cellar, '2027-03-21 18:00-22:00')]) await tab.save(parts[0], ...parts);

  const restored = new Database(backup);
  takeOverFromBackup(restored, NOW);
  url = await serving(restored, NOW);
  await expect(tab.sync.run()).rejects.toSatisfy((error) => error.constructor === SignedOut);
  noteWaitingWork(first, await tab.database.keepOnlyUnsent());
});

const adminNow = () => Client.signIn(url, hotel.email('admin'));

test('added again, she sends her booking as its owner, and can read what was refused', async () => {
  const admin = await adminNow();
  const again = await addNia(admin);
  const tab = await onHerPhone(again);
  await tab.sync.run();
  expect(await admin.read(party[0])).toMatchObject({ name: 'Her party', ownerId: again.user.id });
  expect(await tab.view()).toMatchObject({ outbox: [], refused: [{ details: expect.any(Array) }] });
  expect(waitingWork()).toEqual([]);
  expect((await disk.databases()).map(({ name }) => name)).toEqual([tab.database.name]);
});

test('it goes on waiting for another email, another property, or a role that may not read it', async () => {
  const admin = await adminNow();
  const namesake = await addNia(admin, { email: hotel.email('other') });
  const cook = await addNia(admin, { role: 'operations', department: 'kitchen' });
  const elsewhere = { ...cook, user: { ...cook.user, role: 'sales', propertyId: randomUUID() } };
  for (const signIn of [namesake, cook, elsewhere])
    expect((await (await onHerPhone(signIn)).view()).outbox).toEqual([]);
  expect(waitingWork()).toMatchObject([{ name: 'Nia', count: 2 }]);

  const promoted = await onHerPhone({ ...cook, user: { ...cook.user, role: 'coordinator' } });
  expect((await promoted.view()).outbox).toHaveLength(2);
});

test('what the server has lost passes to her too', async () => {
  const tab = await onHerPhone(await addNia(await adminNow()));
  const names = (await tab.database.kept.toArray()).map(
    ({ records: [{ fields }] }) => fields.name ?? fields.displayName,
  );
  expect(names.sort()).toEqual(['Cellar', 'Nia']);
});

test('if she turns out to have left, only her unsent saves stay', async () => {
  await dropKeptOfLeaver(server.url, hotel.email('other'));
  expect(waitingWork()).toMatchObject([{ count: 2, kept: 2 }]);
  await dropKeptOfLeaver(server.url, hotel.email('Nia'));
  expect(waitingWork()).toMatchObject([{ count: 2, kept: 0 }]);
  const { database } = await onHerPhone(first);
  expect([await database.outbox.count(), await database.kept.count()]).toEqual([2, 0]);
});

test('discarding leaves nothing, also where 0.2.0 made the note', async () => {
  localStorage.setItem('banquet.waiting', JSON.stringify({ [first.user.id]: { name: 'Nia', count: 2 } }));
  await discardWork(waitingWork()[0], server.url);
  expect([waitingWork(), await disk.databases()]).toEqual([[], []]);
});

test('a deactivation is told from any other end of a sign-in, and refuses no save', async () => {
  const admin = await adminNow();
  const again = await addNia(admin);
  const tab = await onHerPhone(again);
  await admin.save(patch({ entity: 'User', id: again.user.id }, { active: false }));
  await expect(tab.sync.run()).rejects.toThrow(Deactivated);
  expect(await tab.view()).toMatchObject({ outbox: [{}, {}], refused: [] });
});
