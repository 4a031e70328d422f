import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { PASSWORD, patch } from '../../../test/support/changes';
import { Client, overHttp } from '../../../test/support/client';
import { startServer } from '../../../test/support/server';

const server = await startServer();
let hotel;

beforeEach(async () => {
  hotel = await server.openHotel();
});

const post = (path, body) => overHttp({ method: 'POST', url: server.url + path, body });
const outcome = ({ status, body }) => `${status} ${body?.error ?? 'ok'}`;
const logIn = async (login, password = PASSWORD) =>
  outcome(await post('/auth/login', { email: hotel.email(login), password }));
const refresh = async ({ session }) => outcome(await post('/auth/refresh', { refreshToken: session.refreshToken }));
const pull = async (client) => outcome(await client.request('GET', '/sync'));

test('sign-in ignores the email’s case and spaces, and gives a 15-minute token', async () => {
  const { body } = await post('/auth/login', {
    email: ` ${hotel.email('kitchen').toUpperCase()} `,
    password: PASSWORD,
  });
  expect(body.user).toEqual({
    id: expect.any(String),
    email: hotel.email('kitchen'),
    displayName: 'Kim Kitchen',
    role: 'operations',
    department: 'kitchen',
    propertyId: hotel.property.id,
    active: true,
  });
  const { iat, exp } = server.app.jwt.decode(body.accessToken);
  expect(exp - iat).toBe(900);
});

test('a wrong password and an unknown email get the same answer', async () => {
  expect([await logIn('sales', 'wrong'), await logIn('nobody')]).toEqual([
    '401 bad_credentials',
    '401 bad_credentials',
  ]);
});

test('a deactivated user is out at once, and only the right password reveals it', async () => {
  const sales = await hotel.as('sales');
  await (await hotel.as('admin')).save(patch(sales.user, { active: false }));
  expect([await pull(sales), await refresh(sales), await logIn('sales'), await logIn('sales', 'wrong')]).toEqual([
    '401 unauthorized',
    '401 unauthorized',
    '403 inactive',
    '401 bad_credentials',
  ]);
});

test('reactivating a user brings none of their old sign-ins back', async () => {
  const [admin, sales] = [await hotel.as('admin'), await hotel.as('sales')];
  for (const active of [false, true]) await admin.save(patch(sales.user, { active }));
  expect([await pull(sales), await refresh(sales), await logIn('sales'), await pull(admin)]).toEqual([
    '401 unauthorized',
    '401 unauthorized',
    '200 ok',
    '200 ok',
  ]);
});

test('a hundred failures lock one address, whichever emails they were for', async () => {
  const from = async (remoteAddress, login, password) => {
    const payload = { email: hotel.email(login), password };
    return (await server.app.inject({ method: 'POST', url: '/auth/login', payload, remoteAddress })).statusCode;
  };
  const guesses = await Promise.all(
    Array.from({ length: 100 }, (_, index) => from('192.0.2.1', `no${index}`, 'wrong')),
  );
  expect(guesses).toEqual(Array(100).fill(401));
  expect([await from('192.0.2.1', 'sales', PASSWORD), await from('192.0.2.2', 'sales', PASSWORD)]).toEqual([429, 200]);
});

test('ten failures lock one email, even when sent together; successes do not count', async () => {
  expect(await Promise.all(Array.from({ length: 12 }, () => logIn('sales')))).toEqual(Array(12).fill('200 ok'));
  const answers = await Promise.all(Array.from({ length: 14 }, () => logIn('sales', 'wrong')));
  expect(answers.sort()).toEqual([...Array(10).fill('401 bad_credentials'), ...Array(4).fill('429 too_many_attempts')]);
  expect([await logIn('sales'), await logIn('admin')]).toEqual(['429 too_many_attempts', '200 ok']);
});

test('one refresh token keeps working until it has lain unused for 30 days', async () => {
  const sales = await hotel.as('sales');
  const outcomes = [];
  for (const date of ['2027-02-03', '2027-03-04', '2027-04-04']) {
    server.clock.now = `${date}T12:00:00.000Z`;
    outcomes.push(await refresh(sales));
  }
  expect(outcomes).toEqual(['200 ok', '200 ok', '401 unauthorized']);
});

test('signing out stops both tokens at once, on that device only', async () => {
  const [phone, desk] = [await hotel.as('sales'), await Client.signIn(server.url, hotel.email('sales'))];
  expect((await post('/auth/logout', { refreshToken: phone.session.refreshToken })).status).toBe(204);
  expect([await pull(phone), await refresh(phone), await pull(desk)]).toEqual([
    '401 unauthorized',
    '401 unauthorized',
    '200 ok',
  ]);
});

test('a missing, altered or expired access token is unauthorized', async () => {
  const { accessToken } = (await hotel.as('sales')).session;
  const { sub, sid } = server.app.jwt.decode(accessToken);
  for (const token of [undefined, `${accessToken}x`, server.app.jwt.sign({ sub, sid, exp: 1 })]) {
    expect(outcome(await overHttp({ method: 'GET', url: `${server.url}/sync`, token }))).toBe('401 unauthorized');
  }
});

test('a token that has been accepted still expires', async () => {
  const sales = await hotel.as('sales');
  expect(await pull(sales)).toBe('200 ok');
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000 });
  expect(await pull(sales).finally(() => vi.useRealTimers())).toBe('401 unauthorized');
});

test('every reply has the security headers, a refusal too', async () => {
  for (const path of ['/sync', '/nowhere']) {
    const { headers } = await fetch(server.url + path);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toMatch(/default-src 'self'.*worker-src 'self' blob:/);
  }
});

describe('changing a password', () => {
  test('one’s own takes the current one, signs out elsewhere, and can be repeated safely', async () => {
    const [phone, desk] = [await hotel.as('kitchen'), await Client.signIn(server.url, hotel.email('kitchen'))];
    expect(await phone.attempt(patch(phone.user, { password: 'brand new one' }))).toBe('422 invalid');
    expect(await phone.attempt(patch(phone.user, { password: 'short', currentPassword: PASSWORD }))).toBe(
      '422 invalid',
    );
    expect(await phone.attempt(patch(phone.user, { password: 'brand new one', currentPassword: 'wrong' }))).toBe(
      '403 forbidden',
    );
    const change = [patch(phone.user, { password: 'brand new one', currentPassword: PASSWORD })];
    expect([outcome(await phone.send(change, 'same')), outcome(await phone.send(change, 'same'))]).toEqual([
      '200 ok',
      '200 ok',
    ]);
    expect([
      await pull(phone),
      await pull(desk),
      await logIn('kitchen'),
      await logIn('kitchen', 'brand new one'),
    ]).toEqual(['200 ok', '401 unauthorized', '401 bad_credentials', '200 ok']);
  });

  test('a refused save sets none, and no password or refresh token is ever stored', async () => {
    const [admin, sales] = [await hotel.as('admin'), await hotel.as('sales')];
    expect(
      await admin.attempt(patch(sales.user, { password: 'never stored' }), patch(admin.user, { active: false })),
    ).toBe('422 invalid');
    expect(await logIn('sales')).toBe('200 ok');
    await admin.save(patch(sales.user, { password: 'never stored' }));
    const [{ file }] = server.database.sql('PRAGMA database_list').all();
    const stored = readFileSync(file, 'latin1') + readFileSync(`${file}-wal`, 'latin1');
    expect([
      stored.includes('never stored'),
      stored.includes(admin.session.refreshToken),
      stored.includes(hotel.email('sales')),
    ]).toEqual([false, false, true]);
  });
});
