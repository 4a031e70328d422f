import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { block, booking, create, menuLine, orderFor, patch, requirement } from '../../test/support/changes';
import { startServer } from '../../test/support/server';
import { entryInWords } from '../rules/history/in-words';
import { loadLanguage } from '../words/languages';
import { speakerFor } from '../words/speaker';

const server = await startServer();
let hotel, sales, event, plenary, breakout;

beforeAll(async () => {
  hotel = await server.openHotel();
  sales = await hotel.as('sales');
});

beforeEach(async () => {
  [event, plenary] = booking(hotel.ballroom, '2027-03-20 09:00-17:00', { status: 'hold', pax: 220 });
  breakout = block(event, hotel.salon, '2027-03-20 14:00-16:00', { name: 'Breakout', pax: 30 });
  await sales.save(event, plenary, breakout);
});

const withFields = (change, fields) => ({ ...change, fields: { ...change.fields, ...fields } });
const dinnerIn = (held, quantity) => withFields(menuLine(event, hotel.dinner, quantity), { blockId: held?.id ?? null });
const quantities = (lines) => Promise.all(lines.map(async (line) => (await sales.read(line)).quantity));

describe('a line’s function', () => {
  test('is one of its own event’s live blocks', async () => {
    const [other, othersRoom] = booking(hotel.salon, '2027-03-21 09:00-10:00');
    await sales.save(other, othersRoom, patch(breakout, { deleted: true }));
    expect(await sales.attempt(dinnerIn(othersRoom, 1))).toBe('422 invalid');
    expect(await sales.attempt(dinnerIn(breakout, 1))).toBe('409 deleted');
    expect(await sales.attempt(requirement(event, { blockId: plenary.id, time: '24:00' }))).toBe('422 invalid');
  });

  test('cannot be removed from under it', async () => {
    const [moved, dropped] = [dinnerIn(breakout, 30), requirement(event, { blockId: breakout.id })];
    await sales.save(moved, dropped);
    const removal = [patch(breakout, { deleted: true }), patch(moved, { blockId: plenary.id })];
    expect((await sales.send(removal)).body).toMatchObject({
      error: 'invalid',
      message: expect.stringContaining('lines: Stage.'),
    });
    expect(await sales.attempt(...removal, patch(dropped, { deleted: true }))).toBe('ok');
  });
});

test('per-person lines follow the head count of their own function', async () => {
  const lines = [dinnerIn(plenary, 220), dinnerIn(null, 220), dinnerIn(breakout, 30), dinnerIn(breakout, 220)];
  await sales.save(...lines);
  await sales.save(patch(event, { pax: 205 }));
  expect(await quantities(lines)).toEqual([205, 205, 30, 220]);
  await sales.save(patch(breakout, { pax: null }));
  expect(await quantities(lines)).toEqual([205, 205, 205, 220]);
});

test('a whole-event line keeps its quantity when blocks come and go, and follows an only block', async () => {
  const [everyone, few] = [dinnerIn(null, 220), dinnerIn(null, 30)];
  await sales.save(everyone, few);
  await sales.save(patch(plenary, { deleted: true }));
  await sales.save(patch(breakout, { pax: 35 }));
  await sales.save(block(event, hotel.ballroom, '2027-03-21 09:00-17:00'));
  expect(await quantities([everyone, few])).toEqual([220, 35]);
});

test('beside an only function with its own count, a whole-event line follows the count that it stands at', async () => {
  const lines = [dinnerIn(null, 220), dinnerIn(null, 30), dinnerIn(breakout, 220)];
  await sales.save(patch(plenary, { deleted: true }), ...lines);
  await sales.save(patch(event, { pax: 150 }));
  expect(await quantities(lines)).toEqual([150, 30, 220]);
  await sales.save(patch(breakout, { pax: 40 }));
  expect(await quantities(lines)).toEqual([150, 40, 220]);
});

test('a line takes its item’s category, and a new event the hotel’s rates, which then stay its own', async () => {
  const own = await server.openHotel();
  const admin = await own.as('admin');
  const wine = create('MenuItem', { name: 'Wine', kind: 'item', unitPrice: '40.00', category: 'beverage' });
  await admin.save(wine, patch(own.property, { rates: { beverage: { service: '10', tax: '19' } } }));
  const [party, room] = booking(own.salon, '2027-03-20 18:00-22:00');
  const [exempt, exemptRoom] = booking(own.salon, '2027-03-21 18:00-22:00', { rates: null });
  await admin.save(party, room, menuLine(party, wine, 10), exempt, exemptRoom);
  const order = orderFor(party);
  await admin.save(patch(own.property, { rates: null }), order);
  expect((await admin.read(order)).snapshot).toMatchObject({
    total: '400.00',
    service: '40.00',
    tax: '76.00',
    payable: '516.00',
  });
  expect((await admin.read(exempt)).rates).toBeNull();
  for (const food of [{ tax: '100.001' }, { tax: '7.1234' }, { tax: 7 }, { vat: '7' }])
    expect(await admin.attempt(patch(party, { rates: { food } }))).toBe('422 invalid');
});

test('history stays English for the API, and is worded from its values for a reader', async () => {
  await sales.save(withFields(dinnerIn(breakout, 1200), { time: '14:30' }));
  const entry = (await sales.history(event)).at(-1);
  expect(entry.newValue).toBe('Gala dinner · 1200 × 50.00 · Breakout · Sat 20 Mar · 14:30');
  await loadLanguage('de');
  const { label, is } = entryInWords(new Map(), entry);
  expect([label, is].map(speakerFor('de', 'de-DE').say)).toEqual([
    'Hinzugefügt: Menü',
    'Gala dinner · 1.200 × 50,00 · Breakout · Sa., 20. März · 14:30',
  ]);
});
