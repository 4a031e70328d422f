// What a request reads, writes and sends. bench/weight.ts has the timings.
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { acknowledgement, booking, create, menuLine, orderFor, patch, when } from '../../test/support/changes';
import { cancel, eventOfLines, revise } from '../../test/support/heavy-events';
import { startServer } from '../../test/support/server';
import { LIMITS } from '../rules/records/limits';
import { NoticeReader } from './notices/notice-reader';

const server = await startServer();
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const ordersIn = (records) => records.filter(({ entity }) => entity === 'EventOrder');
const idsOf = (records) => records.map(({ id }) => id);

let hotel, sales, kitchen;

beforeAll(async () => {
  hotel = await server.openHotel();
  [sales, kitchen] = await Promise.all([hotel.as('sales'), hotel.as('kitchen')]);
});

/** Counts the snapshots that the server parses meanwhile. Replies, which the test parses, begin otherwise. */
async function snapshotsParsed(work) {
  const parse = vi.spyOn(JSON, 'parse');
  try {
    await work();
    return parse.mock.calls.filter(([json]) => /^\{"(entity|format)".*"propertyName"/.test(json)).length;
  } finally {
    parse.mockRestore();
  }
}

/** Lowers limits for one test, which then need not build a hotel that meets the real ones. */
function lower(limits) {
  const real = { ...LIMITS };
  Object.assign(LIMITS, limits);
  onTestFinished(() => void Object.assign(LIMITS, real));
}

describe('an event with many revisions', () => {
  async function revised() {
    const large = await eventOfLines(hotel, 3);
    const orders = await revise(hotel, large.event, 6);
    return { ...large, orders, dispatched: orders.at(-1) };
  }

  test('a save parses only the snapshots that it looks into', async () => {
    const { event, dispatched } = await revised();
    const parsedBy = (client, ...changes) => snapshotsParsed(() => client.save(...changes));
    const order = orderFor(event);
    expect(await parsedBy(sales, patch(event, { internalNote: 'Call back' }))).toBe(0);
    expect(await parsedBy(kitchen, ...times(100, () => acknowledgement(dispatched)))).toBe(0);
    expect(await parsedBy(sales, patch(event, { pax: 201 }))).toBe(1);
    expect(await parsedBy(sales, order)).toBe(1);
    expect(await parsedBy(sales, patch(order, { status: 'submitted' }))).toBe(0);
  });

  test('looking for notices to push parses only the revisions that can raise one', async () => {
    const { event, dispatched } = await revised();
    const approver = await hotel.as('approver');
    const withdrawn = await hotel.submitted(event, 'coordinator');
    await hotel.submitted(event);
    const submitted = await hotel.submitted(event);
    const reader = new NoticeReader(server.database.records(hotel.property.id), new Date(server.clock.now));
    const told = [];
    const look = async () => {
      for (const { user } of [await hotel.as('coordinator'), approver, await hotel.as('setup')])
        told.push(...(await reader.noticesOf(user, [event.id])).map(({ key }) => key));
    };
    expect(await snapshotsParsed(look)).toBe(3);
    expect(told).toEqual([`${withdrawn.id} withdrawn`, `${submitted.id} submitted`, `${dispatched.id} dispatched`]);
  });

  test('a department’s pull parses no order again for each acknowledgement', async () => {
    const { cursor } = await kitchen.page();
    await revised();
    expect(await snapshotsParsed(() => kitchen.page(cursor))).toBeLessThanOrEqual(6);
  });

  test('edits, moves and cancelling mark the dispatched and the latest revision, and resend no other', async () => {
    const { event, room, orders, dispatched } = await revised();
    const [replacedDraft, draft] = [orderFor(event), orderFor(event)];
    await sales.save(replacedDraft, draft);
    const replaced = async () =>
      (await sales.all('EventOrder')).filter(({ id }) => idsOf([...orders.slice(0, -1), replacedDraft]).includes(id));
    const before = await replaced();
    for (const change of [patch(event, { pax: 90 }), patch(room, when('2039-04-01 18:00-22:00')), cancel({ event })])
      expect(idsOf(ordersIn(await sales.save(change)))).toEqual(idsOf([dispatched, draft]));
    expect(await replaced()).toEqual(before);
    expect(before).toHaveLength(6);
  });

  test('marking an order writes nothing that it froze, and it is still sent whole', async () => {
    const { event, dispatched } = await revised();
    const { snapshot, changes } = await kitchen.read(dispatched);
    const frozenRows = () => server.database.sql('SELECT rowid FROM frozen WHERE record_id = ?').all(dispatched.id);
    const before = frozenRows();
    const [marked] = ordersIn(await sales.save(patch(event, { pax: 90 })));
    expect(marked.fields).toMatchObject({ outdated: true, snapshot, changes });
    expect([snapshot.menu.length, changes.since, before.length]).toEqual([3, 5, 2]);
    expect(await kitchen.read(dispatched)).toEqual(marked.fields);
    expect(frozenRows()).toEqual(before);
    const row = server.database.sql('SELECT fields FROM records WHERE id = ?').pluck().get(dispatched.id);
    expect(row).not.toContain('snapshot');
  });

  test('a revision that is replaced after a move names no date that could go stale', async () => {
    const { event, room, dispatched } = await revised();
    await sales.save(patch(room, when('2039-04-01 18:00-22:00')));
    await hotel.dispatched(event);
    expect(await sales.read(dispatched)).toMatchObject({ outdatedBy: ['time', 'revision'], newDates: [] });
  });

  test('reinstating clears the cancellation that an earlier release left on a replaced revision', async () => {
    const { event, orders } = await revised();
    await sales.save(cancel({ event }));
    const store = server.database.records(hotel.property.id);
    const first = store.get(orders[0].id);
    store.rewrite({ ...first, fields: { ...first.fields, cancelled: true } });
    await sales.save(patch(event, { status: 'hold' }));
    expect(await sales.read(first)).toMatchObject({ cancelled: false, outdatedBy: ['revision'] });
  });
});

describe('one save’s share of the server', () => {
  const TOO_MUCH = /too much at once/;

  test.each([
    ['recordsRead', 50],
    ['lengthRead', 15_000],
    ['recordsWritten', 100],
    ['lengthWritten', 30_000],
  ])('beyond %s it is refused whole, and its events can be changed one at a time', async (limit, most) => {
    const events = [await eventOfLines(hotel, 30), await eventOfLines(hotel, 30)].map(({ event }) => event);
    lower({ [limit]: most });
    const changes = events.map((event) => patch(event, { pax: 90 }));
    expect((await sales.send(changes)).body.message).toMatch(TOO_MUCH);
    expect((await sales.read(events[0])).pax).toBe(200);
    for (const change of changes) expect(await sales.attempt(change)).toBe('ok');
  });

  test('the locks that it meets count too', async () => {
    const rivals = (count) => times(count, () => booking(hotel.salon, '2039-06-01 18:00-22:00')).flat();
    await sales.save(...rivals(10));
    lower({ locksRead: 60 });
    expect((await sales.send(rivals(5))).body.message).toMatch(TOO_MUCH);
    expect(await sales.attempt(...rivals(4))).toBe('ok');
  });

  test('a reply that would be too long says that it is partial, also when its saveId is repeated', async () => {
    const { event } = await eventOfLines(hotel, 30);
    const orders = await revise(hotel, event, 4);
    const [naming, saveId] = [orders.map((order) => patch(order, {})), randomUUID()];
    const { body: whole } = await sales.send(naming);
    expect(whole).toEqual({ saveId: expect.any(String), records: expect.any(Array) });
    lower({ lengthWritten: 1.5 * JSON.stringify(whole.records[0]).length });
    for (let turn = 0; turn < 2; turn++) {
      const { body } = await sales.send(naming, saveId);
      expect([idsOf(body.records), body.partial]).toEqual([idsOf(orders.slice(0, 2)), true]);
    }
  });
});

describe('what is past a limit can be edited, and cannot grow', () => {
  test('the notes of an event’s lines', async () => {
    const { event, lines } = await eventOfLines(hotel, 201, { note: 'x'.repeat(4975) });
    expect((await sales.send([patch(lines[0], { note: 'x'.repeat(5000) })])).status).toBe(200);
    expect((await sales.send([patch(lines[1], { note: 'x'.repeat(4976) })])).body.message).toMatch(/1000000 char/);
    lower({ notesLength: 10 });
    expect(await sales.attempt(patch(lines[1], { note: 'Shorter' }), menuLine(event, hotel.cake, 1))).toBe('ok');
  });

  test('the lines that an event has ever had', async () => {
    const { event, lines } = await eventOfLines(hotel, 3);
    lower({ everAdded: 4 });
    expect(await sales.attempt(patch(lines[0], { deleted: true }), patch(lines[1], { quantity: 2 }))).toBe('ok');
    expect((await sales.send([menuLine(event, hotel.cake, 1)])).body.message).toMatch(/at most 4 functions and lines/);
  });

  test.each([
    ['venues', 'Venue', { capacity: 10 }],
    ['catalogueEntries', 'EventType', {}],
    ['catalogueEntries', 'MenuItem', { kind: 'item', unitPrice: '1.00' }],
    ['catalogueEntries', 'RequirementItem', { unitPrice: '1.00' }],
    ['users', 'User', { role: 'sales', password: 'correct horse' }],
  ])('a hotel’s %s: %s', async (limit, entity, fields) => {
    const admin = await hotel.as('admin');
    const entry = (name) =>
      create(entity, {
        ...fields,
        ...(entity === 'User' ? { displayName: name, email: hotel.email(name) } : { name }),
      });
    const most = (await admin.all(entity)).length + 1;
    lower({ [limit]: most });
    const last = entry('last');
    expect((await admin.send([last, entry('beyond')])).body.message).toContain(`at most ${most} `);
    expect(await admin.attempt(last)).toBe('ok');
    LIMITS[limit] = 0;
    expect(await admin.attempt(patch(last, { active: false }))).toBe('ok');
    expect(await admin.attempt(patch(last, { active: true }))).toBe('ok');
  });
});
