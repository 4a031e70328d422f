import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { booking, create, PASSWORD, patch } from '../../test/support/changes';
import { startServer } from '../../test/support/server';

const server = await startServer();
const lineage = ['0.0', 'lost.999'];

async function giveBack(client, changes, spokenFor = changes) {
  const offered = spokenFor.map(({ entity, id, version }) => ({ entity, id, version: 9, seen: version }));
  const save = { saveId: randomUUID(), changes, offered, lineage, givesWay: false };
  const { status, body } = await client.request('POST', '/recovery/save', save);
  return status === 200 ? 'ok' : `${status} ${body.error}`;
}

test('what is given back obeys the usual rules and roles', async () => {
  const hotel = await server.openHotel();
  const [admin, sales, kitchen] = await Promise.all(['admin', 'sales', 'kitchen'].map(hotel.as));
  const price = patch(hotel.cake, { unitPrice: '1.00' });
  const party = booking(hotel.salon, '2027-03-20 18:00-22:00');
  const user = create('User', { email: hotel.email('nia'), displayName: 'Nia', role: 'sales', password: PASSWORD });

  expect(await giveBack(kitchen, party)).toBe('403 forbidden');
  expect(await giveBack(sales, [price])).toBe('403 forbidden');
  expect(await giveBack(sales, [], [{ ...price, entity: 'Event' }])).toBe('403 forbidden');
  expect(await giveBack(sales, [party[0]])).toBe('422 invalid');
  expect(await giveBack(sales, party, [])).toBe('400 malformed');
  expect(await giveBack(admin, [user])).toBe('400 malformed');
  expect(await giveBack(admin, [{ ...price, version: 2 }])).toBe('409 outdated');
  expect([await giveBack(sales, party), await giveBack(admin, [price])]).toEqual(['ok', 'ok']);
});

test('a comparison is for bookers, and tells nothing of another hotel', async () => {
  const [hotel, other] = [await server.openHotel(), await server.openHotel()];
  const body = { lineage: [server.database.epochs.markAt(1e9)], ids: [hotel.cake.id, other.cake.id] };
  const compare = async (login) => (await hotel.as(login)).request('POST', '/recovery/compare', body);
  expect((await compare('kitchen')).status).toBe(403);
  expect((await compare('sales')).body.pasts).toEqual({
    [hotel.cake.id]: { version: 1, base: expect.objectContaining({ name: 'Cake' }), givenBack: 0 },
    [other.cake.id]: { version: 0, givenBack: 0 },
  });
});
