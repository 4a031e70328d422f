import { beforeAll, describe, expect, test } from 'vitest';
import { booking, create, gala, orderFor, patch, ZONE } from '../../test/support/changes';
import { startServer } from '../../test/support/server';
import { FORMAT } from '../rules/records/format';

const server = await startServer({ pageSize: 20 });
const TIME = '2027-03-20 18:00-22:00';
let hotel, sales;

beforeAll(async () => {
  hotel = await server.openHotel();
  sales = await hotel.as('sales');
});

async function book() {
  const [event, ...parts] = gala(hotel, TIME, { status: 'hold' });
  await sales.save(...parts, event);
  return event;
}

async function latestCursor(client) {
  let page = await client.page();
  while (page.more) page = await client.page(page.cursor);
  return page.cursor;
}

describe('saving', () => {
  test('a repeated save id changes nothing, and returns the records as they now stand', async () => {
    const event = await book();
    await sales.send([patch(event, { name: 'First' })], 'once');
    await sales.save(patch(event, { name: 'Second' }));
    const { body } = await sales.send([patch(event, { name: 'First' })], 'once');
    expect(body).toMatchObject({
      saveId: 'once',
      records: [{ version: 3, fields: { name: 'Second' } }, { fields: { newValue: 'First' } }],
    });
    await (await hotel.as('coordinator')).send([patch(event, { name: 'Third' })], 'once');
    expect((await sales.read(event)).name).toBe('Third');
  });

  test('a refusal is repeated too, even when the save would now succeed', async () => {
    const [event, room] = booking(hotel.salon, TIME);
    const first = await sales.send([patch(event, { pax: 5 })], 'early');
    await sales.save(event, room);
    expect(first.status).toBe(409);
    expect(await sales.send([patch(event, { pax: 5 })], 'early')).toEqual(first);
    expect(await sales.attempt(event)).toBe('409 exists');
  });

  test('the last arrival wins per field, and history holds both sides', async () => {
    const event = await book();
    const coordinator = await hotel.as('coordinator');
    await sales.save(patch(event, { name: 'Mine', clientName: 'Acme' }));
    await coordinator.save(patch(event, { name: 'Yours' }));
    expect(await sales.read(event)).toMatchObject({ name: 'Yours', clientName: 'Acme' });
    expect((await sales.history(event)).filter(({ field }) => field === 'name')).toMatchObject([
      { userId: sales.user.id, oldValue: 'Spring gala', newValue: 'Mine', at: server.clock.now },
      { userId: coordinator.user.id, oldValue: 'Mine', newValue: 'Yours' },
    ]);
  });

  test('saving the values already held leaves nothing to pull', async () => {
    const event = await book();
    const cursor = await latestCursor(sales);
    await sales.save(patch(event, { name: 'Spring gala', pax: 200 }));
    expect(await sales.page(cursor)).toEqual({ records: [], cursor, more: false, reset: false });
  });

  test('text stays text', async () => {
    const event = await book();
    const clientNote = `'); DROP TABLE records; -- <b>"\\ \u0000 \ud83c\udf89 \ud800 婚宴`;
    await sales.save(patch(event, { clientNote, name: '🎉'.repeat(200) }));
    expect(await sales.read(event)).toMatchObject({ clientNote, name: '🎉'.repeat(200) });
  });

  test('a save holds 500 changes, and a new id is a UUID', async () => {
    const event = await book();
    const changes = (count) => Array.from({ length: count }, () => patch(event, { pax: 9 }));
    expect([await sales.attempt(...changes(501)), await sales.attempt(...changes(500))]).toEqual(['422 invalid', 'ok']);
    expect(await (await hotel.as('admin')).attempt({ ...create('EventType', { name: 'Odd' }), id: '"' })).toBe(
      '422 invalid',
    );
  });

  test.each([
    ['{', 400, 'malformed'],
    ['null', 400, 'malformed'],
    ['{"saveId":"a","changes":[{"entity":"Event","id":"a","version":-1,"fields":{}}]}', 400, 'malformed'],
    ['{"saveId":"a","changes":[{"entity":"Event","id":"a","version":1,"fields":[]}]}', 400, 'malformed'],
    [`"${'x'.repeat(1024 * 1024)}"`, 413, 'too_large'],
  ])('bad body %# is refused in the contract’s shape', async (payload, status, error) => {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${sales.session.accessToken}` };
    const reply = await server.app.inject({ method: 'POST', url: '/sync', headers, payload });
    expect([reply.statusCode, reply.json()]).toEqual([
      status,
      { error, message: expect.any(String), problem: expect.any(Object) },
    ]);
  });

  test('the database itself refuses to alter history', async () => {
    await book();
    expect(() => server.database.sql(`UPDATE records SET fields = '{}' WHERE entity = 'HistoryEntry'`).run()).toThrow(
      'History cannot be edited',
    );
    expect(() => server.database.sql('DELETE FROM records').run()).toThrow('cannot be deleted');
  });
});

describe('pulling', () => {
  test('a department’s page reads no more orders than a page holds, though none of them is for it', async () => {
    const setup = await hotel.as('setup');
    let page = { cursor: await latestCursor(setup) };
    for (let count = 0; count < 21; count++) await sales.save(orderFor(await book()));
    page = await setup.page(page.cursor);
    expect(page).toMatchObject({ records: [], more: true });
    expect(await setup.page(page.cursor)).toMatchObject({ records: [], more: false, reset: false });
  });

  test('pages are bounded, only the first resets, and a record changed between pages comes again', async () => {
    await book();
    await book();
    const pages = [await sales.page()];
    await (await hotel.as('admin')).save(patch(hotel.property, { name: 'Renamed' }));
    while (pages.at(-1).more) pages.push(await sales.page(pages.at(-1).cursor));
    expect(pages.map(({ reset }) => reset)).toEqual([true, ...Array(pages.length - 1).fill(false)]);
    expect(Math.max(...pages.map(({ records }) => records.length))).toBe(20);
    expect(pages.at(-1).records.at(-1)).toMatchObject({ entity: 'Property', version: 2 });
  });

  test('an unknown cursor resets, and so does one from before a change of role or department', async () => {
    const [admin, av] = [await hotel.as('admin'), await hotel.as('av')];
    expect((await av.page('nonsense')).reset).toBe(true);
    const resets = [];
    for (const fields of [{ displayName: 'Avi' }, { department: 'setup' }, { role: 'sales' }]) {
      const cursor = await latestCursor(av);
      await admin.save(patch(av.user, fields));
      resets.push((await av.page(cursor)).reset);
    }
    expect(resets).toEqual([false, true, true]);
  });
});

describe('formats and clocks', () => {
  const post = (payload, headers = {}) =>
    server.app.inject({
      method: 'POST',
      url: '/sync',
      payload,
      headers: { authorization: `Bearer ${sales.session.accessToken}`, ...headers },
    });

  test('every reply tells the format and the time, and a native shell may read them', async () => {
    const origin = 'capacitor://localhost';
    const replies = [
      await post({ saveId: 'headers', changes: [] }, { origin }),
      await server.app.inject({ url: '/sync', headers: { origin } }),
      await server.app.inject({ method: 'POST', url: '/auth/login', headers: { origin } }),
    ];
    for (const { headers } of replies) {
      expect(headers).toMatchObject({
        'banquet-format': String(FORMAT),
        'banquet-time': server.clock.now,
        'access-control-expose-headers': 'Banquet-Format, Banquet-Time, Banquet-Mark',
      });
    }
  });

  test('an older app’s save is turned away, and is taken once the app is up to date', async () => {
    const save = { saveId: 'older', changes: booking(hotel.salon, TIME, { status: 'hold' }) };
    const refused = await post(save, { 'banquet-format': FORMAT - 1 });
    expect([refused.statusCode, refused.json().error]).toEqual([426, 'app_outdated']);
    expect(await sales.read(save.changes[0])).toBeUndefined();
    expect((await post(save, { 'banquet-format': FORMAT })).statusCode).toBe(200);
  });

  test('a booking typed under another currency is refused', async () => {
    const under = async (currency) => {
      const changes = booking(hotel.salon, TIME, { status: 'hold' });
      return (await post({ saveId: currency, changes, typedUnder: { currency, timezone: ZONE } })).statusCode;
    };
    expect([await under('USD'), await under('EUR')]).toEqual([422, 200]);
  });

  test('a pull resets if any of its marks is not one that this database has reached', async () => {
    const cursor = await latestCursor(sales);
    const { headers } = await post({ saveId: 'marked', changes: booking(hotel.salon, TIME, { status: 'hold' }) });
    const mark = headers['banquet-mark'];
    const resets = [];
    for (const saved of ['', `${mark},${mark}`, `${mark},${mark}0`, `f${mark}`, 'nonsense', `${mark}&saved=.`])
      resets.push((await sales.request('GET', `/sync?since=${cursor}&saved=${saved}`)).body.reset);
    expect(resets).toEqual([false, false, true, true, true, true]);
  });
});

test('only the native shells may call from another origin', async () => {
  const allowed = async (origin) => {
    const headers = {
      origin,
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'authorization,ngsw-bypass',
    };
    return (await server.app.inject({ method: 'OPTIONS', url: '/sync', headers })).headers[
      'access-control-allow-origin'
    ];
  };
  expect(
    await Promise.all(['capacitor://localhost', 'https://localhost', 'https://other.example'].map(allowed)),
  ).toEqual(['capacitor://localhost', 'https://localhost', undefined]);
});
