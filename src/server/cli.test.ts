import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Client } from '../../test/support/client';
import { banquet } from '../../test/support/command-line';
import { running, scratchFolder } from '../../test/support/server';
import { Database } from './database/database';

const folder = scratchFolder();
const property = (data, email, zone = 'Asia/Tokyo') => [
  'add-property',
  '--data',
  data,
  '--name',
  '帝国ホテル',
  '--currency',
  'jpy',
  '--timezone',
  zone,
  '--admin-email',
  email,
];
const printedPassword = (output) => /Password: +(\S+)/.exec(output)?.[1];

test('the first serve creates an unnamed property and prints a generated password once', async () => {
  const data = join(folder, 'first');
  const first = await running(data, { password: null });
  const admin = await Client.signIn(first.url, 'admin@example.com', printedPassword(first.output));
  expect(await admin.all()).toMatchObject([{ entity: 'Property', fields: { name: '' } }, { entity: 'User' }]);
  expect(statSync(join(data, 'banquet.db')).mode & 0o077).toBe(0);
  await first.stop();
  expect(printedPassword((await running(data, { password: null })).output)).toBeUndefined();
});

test('the app is served at any page address, and a missing file is not', async () => {
  const { url } = await running(join(folder, 'pages'));
  const page = await fetch(`${url}/event/123`, { headers: { accept: 'text/html' } });
  expect([page.status, page.headers.get('cache-control')]).toEqual([200, 'no-cache']);
  const script = await fetch(`${url}/${/main-[\w-]+\.js/.exec(await page.text())[0]}`, {
    headers: { 'accept-encoding': 'br' },
  });
  expect([script.headers.get('content-encoding'), script.headers.get('cache-control')]).toEqual([
    'br',
    'max-age=31536000, immutable',
  ]);
  expect((await fetch(`${url}/gone.js`)).status).toBe(404);
});

test('add-property and reset-password work while the server runs', async () => {
  const data = join(folder, 'live');
  const { url } = await running(data);
  expect(banquet(property(data, 'Boss@Example.com')).status).toBe(0);
  const boss = await Client.signIn(url, 'boss@example.com');
  expect(await boss.all('Property')).toMatchObject([
    { fields: { name: '帝国ホテル', currency: 'JPY', timezone: 'Asia/Tokyo' } },
  ]);

  const { stdout } = banquet(['reset-password', '--data', data, '--email', 'boss@example.com'], null);
  expect((await boss.request('GET', '/sync')).status).toBe(401);
  expect((await Client.signIn(url, 'boss@example.com', printedPassword(stdout))).user.role).toBe('admin');
});

test('a bad command names its cause and fails', () => {
  const [data, nowhere] = [join(folder, 'bad'), join(folder, 'nowhere')];
  banquet(property(data, 'one@example.com'));
  const failures = [
    [banquet(property(data, 'one@example.com')), /already has the email/],
    [banquet(property(data, 'two@example.com', 'Tokyo')), /Time zone/],
    [banquet(property(data, 'two@example.com'), 'short'), /at least 8/],
    [banquet(['reset-password', '--data', data, '--email', 'who@example.com']), /No user has/],
    [banquet(['backup', '--data', nowhere, '--to', join(folder, 'copy.db')]), /no database/],
    [banquet(['backup', '--data', data, '--to', join(data, 'banquet.db')]), /already exists/],
    [banquet(['serve', '--port', 'eighty']), /port is a number/],
    [banquet(['serve', '--data', nowhere, '--push-contact', 'it@hotel.local']), /address on the internet/],
  ];
  for (const [{ status, stderr }, cause] of failures)
    expect([status, stderr]).toEqual([1, expect.stringMatching(cause)]);
  expect(existsSync(nowhere)).toBe(false);
});

test('a database from a newer release is left alone', () => {
  const data = join(folder, 'newer');
  banquet(property(data, 'one@example.com'));
  const database = new Database(join(data, 'banquet.db'));
  const edition = database.setting('edition');
  database.set('edition', '999 2040a');
  expect(banquet(['backup', '--data', data, '--to', join(folder, 'newer.db')]).stderr).toMatch(/newer release/);
  database.set('edition', edition);
  database.sql('PRAGMA user_version = 99').run();
  database.close();
  expect(banquet(['serve', '--data', data]).stderr).toMatch(/newer release/);
});
