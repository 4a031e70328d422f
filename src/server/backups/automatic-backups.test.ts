import {
  copyFileSync,
  existsSync,
  linkSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { PASSWORD } from '../../../test/support/changes';
import { Client } from '../../../test/support/client';
import { openHotel } from '../../../test/support/hotel';
import { running, scratchFolder } from '../../../test/support/server';
import { Database } from '../database/database';
import { addProperty, resetPassword, UNNAMED_PROPERTY } from '../properties';
import { takeOverFromBackup } from '../restore';
import { AutomaticBackups } from './automatic-backups';
import { BackupFolder } from './backup-folder';

vi.mock('node:fs/promises', { spy: true });

const scratch = scratchFolder();
const HOUR = 3_600_000;
const admin = { email: 'admin@example.com', password: PASSWORD };
let data, path, now, reported, server;

/** Backs up in this process, so that it can go by the test's clock. */
function open(name = 'banquet.db') {
  const database = new Database(join(data, name));
  onTestFinished(() => database.close());
  takeOverFromBackup(database, now);
  const folder = new BackupFolder(path, database);
  const copy = (to) => database.backUpTo(to, now);
  const backups = new AutomaticBackups(database, { folder, copy, now: () => now, report: (it) => reported.push(it) });
  return { database, folder, backups };
}

function change() {
  const store = server.database.records(server.database.propertyIds()[0]);
  const property = store.get(store.propertyId);
  store.put({ ...property, version: property.version + 1 });
}

async function after(hours, work = change) {
  now = new Date(now.getTime() + hours * HOUR);
  await work();
  await server.backups.look();
}

const idle = () => undefined;
/** As "01-05T12", oldest first. */
const kept = async () =>
  (await server.folder.list()).map(({ at }) => new Date(at).toISOString().slice(5, 13)).reverse();

beforeEach(async () => {
  data = mkdtempSync(join(scratch, 'data-'));
  path = join(data, 'backups');
  now = new Date('2027-01-05T12:00:00Z');
  reported = [];
  server = open();
  await addProperty(server.database, UNNAMED_PROPERTY, admin);
  await server.backups.look();
});

test('there is one for each hour in which a record or a password changed, across restarts', async () => {
  await after(0.9);
  expect(await kept()).toEqual(['01-05T12']);
  await after(0.1, idle);
  server = open();
  await after(3, idle);
  expect(await kept()).toEqual(['01-05T12', '01-05T13']);
  await after(1, () => resetPassword(server.database, admin));
  expect(await kept()).toEqual(['01-05T12', '01-05T13', '01-05T17']);
  expect(server.backups.status).toEqual({
    automatic: true,
    lastAt: '2027-01-05T17:00:00.000Z',
    problem: null,
    sharesDisk: true,
  });
});

test('the last three and one for each of seven days are kept, and nobody else’s file is touched', async () => {
  const other = open('other.db');
  await other.backups.look();
  const [ownName] = (await server.folder.list()).map(({ name }) => name);
  for (const name of ['banquet-2020-01-01.db', `${ownName}.gz`, 'notes.partial']) writeFileSync(join(path, name), '');
  const others = readdirSync(path).filter((name) => name !== ownName);
  writeFileSync(join(path, `${ownName}.partial`), 'Left by a crash');
  for (let turn = 0; turn < 37; turn++) await after(6);
  const days = ['08', '09', '10', '11', '12', '13'].map((day) => `01-${day}T18`);
  expect(await kept()).toEqual([...days, '01-14T06', '01-14T12', '01-14T18']);
  expect(readdirSync(path)).toHaveLength(9 + 4);
  expect(readdirSync(path)).toEqual(expect.arrayContaining(others));
  await after(24 * 100, idle);
  expect(await kept()).toHaveLength(9);
});

test('a large backup is deleted whole, and a hard link to one is spared', async () => {
  const [first] = readdirSync(path);
  await after(1);
  for (const name of readdirSync(path)) truncateSync(join(path, name), 40e6);
  linkSync(join(path, first), join(data, 'linked.db'));
  for (let turn = 0; turn < 3; turn++) await after(1);
  expect([readdirSync(path).length, statSync(join(data, 'linked.db')).size, reported]).toEqual([3, 40e6, []]);
});

test('one from before an upgrade is kept for 30 days', async () => {
  await after(0.5, () => server.database.backUpTo(server.folder.fileFor(now, { beforeUpgrade: true }), now));
  const isKept = () => readdirSync(path).some((name) => name.includes('before-upgrade'));
  for (let turn = 0; turn < 4; turn++) await after(1);
  await after(24 * 30 - 5);
  expect(isKept()).toBe(true);
  await after(2);
  expect(isKept()).toBe(false);
});

test.each(['a restore', 'a file copy'])('all from before %s are kept for 30 days', async (way) => {
  const earlier = join(data, 'earlier.db');
  if (way === 'a file copy') server.database.sql('VACUUM INTO ?').run(earlier);
  await after(1);
  await after(1);
  if (way === 'a restore') await server.database.backUpTo(earlier, now);
  const before = await kept();
  now = new Date(now.getTime() + HOUR);
  server = open('earlier.db');
  await after(0);
  for (let turn = 0; turn < 10; turn++) await after(71);
  expect(await kept()).toEqual(expect.arrayContaining(before));
  await after(11, idle);
  expect((await kept()).filter((backup) => before.includes(backup))).toEqual([]);
});

test('a copy that cannot be read back is reported, and costs no older backup', async () => {
  await after(1);
  await after(1);
  // A row that breaks its table's rules comes out at the check.
  server.database.sql('CREATE TABLE damaged (amount CHECK (amount > 0))').run();
  server.database.sql('PRAGMA ignore_check_constraints = ON').run();
  server.database.sql('INSERT INTO damaged VALUES (0)').run();
  await after(1);
  expect(reported).toEqual([expect.stringMatching(/cannot be read back/)]);
  expect(server.backups.status).toMatchObject({ problem: 'failed', lastAt: '2027-01-05T14:00:00.000Z' });
  expect([await kept(), readdirSync(path).length]).toEqual([['01-05T12', '01-05T13', '01-05T14'], 3]);
});

test('a nearly full disk gets a message in place of a backup, until there is room', async () => {
  vi.mocked(statfs).mockResolvedValueOnce({ bavail: 90_000, bsize: 1000 });
  await after(1);
  expect(reported).toEqual([expect.stringMatching(/nearly full: it has 90 MB free, and a backup needs 101 MB/)]);
  await after(0.1);
  expect([await kept(), server.backups.status.problem]).toEqual([['01-05T12'], 'noRoom']);
  await after(0.1, idle);
  expect([await kept(), server.backups.status.problem]).toEqual([['01-05T12', '01-05T13'], null]);
});

const statusAt = async ({ url }) => (await (await Client.signIn(url, admin.email)).request('GET', '/backups')).body;

test('serve makes a private backup by default, which restores, and tells only admins', async () => {
  const live = join(data, 'live');
  const served = await running(live);
  await expect
    .poll(() => statusAt(served), { timeout: 30_000, interval: 500 })
    .toEqual({ automatic: true, lastAt: expect.any(String), problem: null, sharesDisk: true });
  const [backup, ...rest] = readdirSync(join(live, 'backups')).map((name) => join(live, 'backups', name));
  expect([rest, statSync(backup).mode & 0o777, statSync(join(live, 'backups')).mode & 0o777]).toEqual([
    [],
    0o600,
    0o700,
  ]);

  const database = new Database(join(live, 'banquet.db'));
  const sales = await (await openHotel(database, served.url)).as('sales');
  database.close();
  expect((await sales.request('GET', '/backups')).status).toBe(403);

  mkdirSync(join(data, 'restored'));
  copyFileSync(backup, join(data, 'restored', 'banquet.db'));
  const restored = await running(join(data, 'restored'), { options: ['--no-backups'] });
  expect(restored.output).toContain('Restored from a backup');
  expect([(await statusAt(restored)).automatic, existsSync(join(data, 'restored', 'backups'))]).toEqual([false, false]);
}, 60_000);

test('a folder that cannot be written is reported, and the server goes on', async () => {
  const served = await running(join(data, 'live'), { options: ['--backups', join(data, 'banquet.db', 'below')] });
  await expect.poll(() => statusAt(served), { timeout: 10_000 }).toMatchObject({ lastAt: null, problem: 'failed' });
}, 60_000);
