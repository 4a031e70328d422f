import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { storedBy, WRITTEN_AT } from '../../../test/fixtures/released';
import {
  acknowledgement,
  block,
  booking,
  gala,
  menuLine,
  orderFor,
  patch,
  requirement,
  when,
  ZONE,
} from '../../../test/support/changes';
import { Client } from '../../../test/support/client';
import { bookCongress } from '../../../test/support/congress';
import { scratchFolder, serving, startServer } from '../../../test/support/server';
import { between, dayOf, english, held, linesOf } from '../../../test/support/sheets';
import { changesBetween } from '../../rules/orders/order-changes';
import { Database } from '../../server/database/database';
import { dayHeading, inboxOf } from './inbox';
import { dispatchedOrders } from './order-lists';
import { orderSheet } from './order-sheet';
import { quoteSheet } from './quote-sheet';

const { copyServerTo, device } = storedBy('0.1.0');
const server = await startServer();
const folder = scratchFolder();

async function read(client, order, reading?) {
  const sheet = orderSheet(await client.read(order), english, reading);
  return { ...sheet, lines: linesOf(sheet) };
}

async function openHotel() {
  const hotel = await server.openHotel();
  const [sales, kitchen, av, setup] = await Promise.all(['sales', 'kitchen', 'av', 'setup'].map(hotel.as));
  return { hotel, sales, kitchen, av, setup };
}

describe('a revised congress', () => {
  const BEEF = 'Beef fillet menu Beetroot tartare, beef fillet with celeriac, chocolate délice';
  let hotel, sales, kitchen, av, setup, congress, first, second;
  beforeAll(async () => {
    ({ hotel, sales, kitchen, av, setup } = await openHotel());
    congress = await bookCongress(hotel, '2027-03-01');
    await sales.save(requirement(congress.event, { customName: 'Streaming', department: 'av', unitPrice: '0.00' }));
    first = await hotel.dispatched(congress.event);
    await congress.revise();
    second = await hotel.dispatched(congress.event);
  });

  test('runs by day, function and time, with a snack after midnight last', async () => {
    const { lines } = await read(kitchen, first, { department: 'kitchen', ownWork: true });
    expect(between(lines, /^Tuesday/, /^Wednesday/)).toEqual([
      '09:00–17:00 Plenary Ballroom East · Theatre · 220 pax Centre aisle, lectern on the left.',
      'Menu: Kitchen',
      '10:30 220 Coffee and pastries',
      '12:30 220 Working lunch buffet',
      '15:00 220 Coffee and pastries',
      '19:00–02:00 next day Gala Grand Ballroom · Banquet · 180 pax 18 rounds of 10.',
      'Menu: Kitchen',
      '19:00 180 Drinks package, four hours',
      `19:45 156 ${BEEF}`,
      '19:45 24 Vegetarian menu 2 nut allergies, table 4 Beetroot tartare, wild mushroom ravioli, chocolate délice',
      '00:30 180 Midnight snack',
    ]);
    expect(lines).toContain('14:00–16:00 Breakout B Library · Classroom · 30 pax');
    expect(lines.join()).not.toMatch(/Projector|\d\.\d\d/);
  });

  test('opens with each department’s own changes, and marks the changed lines', async () => {
    const changes = async (client) => {
      const { lines } = await read(client, second, { department: client.user.department, ownWork: true });
      return { lines, own: between(lines, /^What changed since revision 1/, /^Monday, 1 March 2027$/) };
    };
    const counts = [
      '10:30 Coffee and pastries: 220 → 205',
      '12:30 Working lunch buffet: 220 → 205',
      '15:00 Coffee and pastries: 220 → 205',
    ];
    const [cook, technician] = [await changes(kitchen), await changes(av)];
    expect(cook.own).toEqual([
      ...['Event', 'Pax: 220 → 205'],
      ...['Mon 1 Mar · 09:00 · Plenary', ...counts],
      ...['Tue 2 Mar · 09:00 · Plenary', ...counts],
      ...['Tue 2 Mar · 19:00 · Gala', '00:30 Removed: 180 × Midnight snack'],
      ...['Wed 3 Mar · 09:00 · Plenary', ...counts],
    ]);
    expect(cook.lines).toEqual(
      expect.arrayContaining(['10:30 205 Coffee and pastries [Changed]', `19:45 156 ${BEEF}`]),
    );
    expect(technician.own).toEqual([
      'Event',
      'Pax: 220 → 205',
      'Tue 2 Mar · 19:00 · Gala',
      '18:30 Added: 1 × Wireless microphone',
    ]);
    expect(technician.lines).toContain('18:30 1 Wireless microphone [New]');
    expect(between((await read(sales, second)).lines, /^What changed/, /^Client Orbis/)).toEqual(
      expect.arrayContaining([...cook.own, ...technician.own, 'Total: 75,546.00 → 71,033.50']),
    );
  });

  test('keeps the internal note from orders, operations and the quote', async () => {
    const order = await sales.read(second);
    for (const seen of [order, await kitchen.all(), await setup.all()])
      expect(JSON.stringify(seen)).not.toContain('two other hotels');
    const snapshot = { ...order.snapshot, status: 'tentative' };
    const terms = { optionDate: '2027-02-01', minimumSpend: null, payments: [], today: '2027-01-05' };
    const quote = linesOf(quoteSheet(snapshot, terms, english)).join('\n');
    expect(quote).toMatch(
      /Please confirm by Mon,? 1 Feb 2027.*205 Working lunch buffet · 12:30 34.50 7,072.50.*Beetroot.*EUR\s71,033.50.*order 4471/s,
    );
    expect(quote).not.toMatch(/two other hotels|Congress office|rounds|allergies|Kitchen|AV|Payment|minimum|pax/);
  });

  test('has its minimum, its payments and the balance on the quote, without their references', async () => {
    const payments = [
      { amount: '40000.00', dueDate: '2027-02-15', receivedDate: null, reference: '' },
      { amount: '-0.05', dueDate: null, receivedDate: '2027-01-04', reference: '' },
      { amount: '5000.00', dueDate: '2027-01-20', receivedDate: '2027-01-02', reference: 'Slow payer' },
    ];
    const terms = { optionDate: null, minimumSpend: '60000.00', payments, today: '2027-01-05' };
    const quote = linesOf(quoteSheet((await sales.read(second)).snapshot, terms, english));
    expect(quote.join()).toMatch(/minimum spend on food and beverage is EUR\s60,000.00/);
    expect(quote.slice(-6, -2)).toEqual([
      expect.stringMatching(/^Received Sat,? 2 Jan 2027 5,000.00$/),
      expect.stringMatching(/^Refunded Mon,? 4 Jan 2027 -0.05$/),
      'Balance 66,033.55',
      expect.stringMatching(/^Due Mon,? 15 Feb 2027 40,000.00$/),
    ]);
  });

  test('is counted once on the day sheet, beside other events and apart from what is in doubt', async () => {
    const coffeeFor = async (name, quantity, hours, fields = {}) => {
      const [event, room] = booking(hotel.salon, `2027-03-02 ${hours}`, { name, ...fields });
      await sales.save(event, room, menuLine(event, congress.coffee, quantity));
      return event;
    };
    const [board, billed, grown, dropped] = [
      await coffeeFor('Board', 12, '07:00-08:00'),
      await coffeeFor('Billed', 1000, '08:00-09:00'),
      await coffeeFor('Grown', 50, '10:00-11:00'),
      await coffeeFor('Dropped', 70, '11:00-12:00'),
    ];
    await coffeeFor('Unordered', 5, '12:00-13:00', { status: 'tentative' });
    await coffeeFor('Held', 5, '17:00-18:00', { status: 'hold' });
    await kitchen.save(acknowledgement(await hotel.dispatched(board)), acknowledgement(second));
    for (const event of [billed, grown, dropped]) await hotel.dispatched(event);
    await sales.save(
      patch(billed, { billingNote: 'PO 1' }),
      patch(grown, { pax: 300 }),
      patch(dropped, { status: 'cancelled' }),
    );

    const cooks = await dayOf(kitchen, '2027-03-02');
    expect(cooks.slice(cooks.indexOf('Totals for Tue 2 Mar') + 2)).toEqual([
      '1,422 Coffee and pastries',
      '205 Working lunch buffet',
      '180 Drinks package, four hours',
      '156 Beef fillet menu',
      '24 Vegetarian menu',
      expect.stringMatching(/^The totals leave out .*: (Grown, Dropped|Dropped, Grown)\.$/),
    ]);
    expect(cooks.join('\n')).toMatch(
      /Billed.*\n1,000 Coffee and pastries\n[^]*Grown.*do not work.*\n50 Coffee and pastries \[Outdated\]\n.*Dropped.*\[Cancelled/,
    );
    for (const date of ['2027-03-01', '2027-03-02', '2027-03-03'])
      expect((await dayOf(av, date)).join('\n')).toMatch(
        /\nWhole event Cardiology.*\n1 Streaming\n[^]*For whole events.*\n1 Streaming(\nThe totals leave out .*)?$/,
      );
    expect((await dayOf(sales, '2027-03-02')).slice(1).map((line) => line.replace(/ Room.*pax[^[]*/, ' '))).toEqual([
      '07:00–08:00 Board [Revision 1: Fully acknowledged]',
      '08:00–09:00 Billed [Revision 1: Outdated] [Waiting for Kitchen]',
      '09:00–17:00 Cardiology congress · Plenary [Waiting for Setup, AV]',
      '10:00–11:00 Grown [Revision 1: Outdated]',
      '12:00–13:00 Unordered [Tentative] [No order yet]',
      '19:00–02:00 next day Cardiology congress · Gala [Waiting for Setup, AV]',
    ]);
  });

  test.each([
    ['2027-02-28T12:00', 'Tomorrow Plenary'],
    ['2027-03-01T18:00', 'Tomorrow Plenary'],
    ['2027-03-02T18:00', 'Today Gala'],
    ['2027-03-03T00:30', 'Today Gala'],
    ['2027-03-03T20:00', 'Today Plenary'],
    ['2027-03-04T08:00', 'Past Plenary'],
  ])('at %s, is in the inbox as %s', async (time, expected) => {
    const orders = dispatchedOrders((await held(av)).map(({ summary }) => summary));
    const entries = inboxOf(orders, new Date(`${time}+01:00`).toISOString(), ZONE).slice(0, Infinity);
    expect(entries.map((entry) => `${dayHeading(entry, time.slice(0, 10), english)} ${entry.block.name}`)).toEqual([
      expected,
    ]);
  });
});

describe('a dinner', () => {
  async function dispatchedDinner() {
    const staff = await openHotel();
    const [event, room, dinner, projector] = gala(staff.hotel, '2027-03-20 18:00-22:00');
    await staff.sales.save(event, room, dinner, projector);
    return { ...staff, event, room, dinner, projector, order: await staff.hotel.dispatched(event) };
  }

  test('says why it is outdated, and to carry on only while that is billing alone', async () => {
    const { sales, kitchen, event, room, dinner, order } = await dispatchedDinner();
    await sales.save(patch(event, { billingNote: 'PO 1' }), patch(dinner, { unitPrice: '45.00' }));
    expect(await read(kitchen, order)).toMatchObject({
      caution: expect.stringContaining('carry on'),
      lines: expect.arrayContaining(['Changed since this order: billing.']),
    });
    await sales.save(patch(room, when('2027-03-13 18:00-22:00')));
    expect(await read(kitchen, order)).toMatchObject({
      caution: expect.stringContaining('do not work'),
      lines: expect.arrayContaining(['New date: Sat, 13 Mar 2027\nChanged since this order: date or time, billing.']),
    });
    await sales.save(patch(room, when('2027-03-20 18:00-22:00')));
    expect(await kitchen.read(order)).toMatchObject({ outdated: true, newDates: [] });
  });

  test('measures changes from the last dispatched revision, also for a department that never had it', async () => {
    const { hotel, sales, kitchen, av, setup, event, dinner, projector } = await dispatchedDinner();
    await sales.save(patch(projector, { department: 'setup' }), patch(dinner, { unitPrice: '45.00' }));
    await hotel.submitted(event);
    await sales.save(patch(dinner, { deleted: true }), menuLine(event, hotel.dinner, 200));
    const third = await hotel.dispatched(event);
    const opening = async (client) =>
      between(
        (await read(client, third, { department: client.user.department })).lines,
        /since revision 1/,
        /^(Other changes|Pax 200)/,
      );
    expect(await opening(kitchen)).toEqual(['Nothing changes for Kitchen.']);
    expect(await opening(av)).toEqual(['Sat 20 Mar · 18:00 · Ballroom A', 'Removed: 1 × Projector']);
    expect(await opening(setup)).toContain('Added: 1 × Projector');
  });

  test('tells everyone of a new time, room or function', async () => {
    const { hotel, sales, av, event, room, dinner } = await dispatchedDinner();
    const drinks = block(event, hotel.ballroom, '2027-03-20 17:00-18:00', { name: 'Drinks' });
    await sales.save(
      drinks,
      patch(room, { venueId: hotel.salon.id, pax: 50, ...when('2027-03-20 19:00-23:00') }),
      patch(dinner, { blockId: room.id }),
    );
    const { lines } = await read(av, await hotel.dispatched(event), { department: 'av' });
    expect(between(lines, /^What changed/, /^Other changes/)).toEqual([
      ...['Sat 20 Mar · 17:00 · Drinks', 'Function added: Ballroom A · 17:00–18:00'],
      ...[
        'Sat 20 Mar · 19:00 · Salon B',
        'Time: 18:00–22:00 → 19:00–23:00',
        'Pax: 200 → 50',
        'Venue: Ballroom A → Salon B',
      ],
      ...['Whole event', 'Projector · Function: Sat 20 Mar · 19:00 · Salon B → Whole event'],
    ]);
  });

  test('reads only what it has frozen, in its own currency', async () => {
    const { sales, order } = await dispatchedDinner();
    const stored = await sales.read(order);
    const [room] = stored.snapshot.blocks;
    const blocks = ['01', '02', '29'].map((day) => ({
      ...room,
      localStart: `2027-03-${day}T18:00`,
      localEnd: `2027-03-${day}T22:00`,
    }));
    const snapshot = { ...stored.snapshot, blocks, currency: 'JPY', total: '7.00' };
    const sheet = orderSheet({ ...stored, snapshot, outdated: true, outdatedBy: ['restore'] }, english);
    expect(sheet.caution).toContain('do not work');
    expect(linesOf(sheet).join('\n')).toMatch(
      /Monday, 1 March 2027 to Tuesday, 2 March 2027; Monday, 29 March 2027\n.*restored from a backup.*tax JPY\s7\n/s,
    );
  });

  test('finds the parts of an earlier revision that has no ids', async () => {
    const { hotel, sales, event, room, dinner, projector, order } = await dispatchedDinner();
    const { snapshot } = await sales.read(order);
    const bare = (parts) => parts.map((part) => ({ ...part, id: null }));
    const earlier = {
      ...snapshot,
      blocks: bare(snapshot.blocks),
      menu: bare(snapshot.menu),
      requirements: bare(snapshot.requirements),
    };
    expect(changesBetween(earlier, snapshot)).toEqual([]);
    await sales.save(
      patch(room, { venueId: hotel.salon.id, ...when('2027-03-21 12:00-14:00') }),
      patch(dinner, { quantity: 40, time: '12:30' }),
      patch(projector, { deleted: true }),
      requirement(event),
    );
    const changes = changesBetween(earlier, (await sales.read(await hotel.submitted(event))).snapshot);
    expect(changes.map(({ field, step, line }) => [line?.name, field ?? step].join(' ').trim())).toEqual([
      ...['total', 'when', 'venueName', 'Projector removed', 'Stage added'],
      ...['Gala dinner quantity', 'Gala dinner time'],
    ]);
  });
});

test('an order from 0.1.0 reads whole, and its next revision lists only what differs', async () => {
  const file = join(folder, 'banquet.db');
  copyServerTo(file);
  const sales = await Client.signIn(await serving(new Database(file), WRITTEN_AT), device.signIn.user.email);
  const { event, orders } = (await held(sales)).find(({ file }) => file.event.name === 'Spring gala').file;
  const sheet = orderSheet(orders[0], english);
  expect(sheet).toMatchObject({ number: 'EO-2027-0001', caution: '' });
  expect(linesOf(sheet).join('\n')).toMatch(
    /18:00–02:00 next day Ballroom A.*Menu: Kitchen\n200 Gala dinner\nRequirements: AV\n1 Projector.*200 Gala dinner 50.00 10,000.00.*EUR\s12,300.00.*Sent to Kitchen, AV/s,
  );
  const next = orderFor(event);
  await sales.save(patch({ entity: 'Event', id: event.id }, { pax: 220 }), next);
  expect(between((await read(sales, next)).lines, /^What changed/, /^Client and charges/)).toEqual([
    ...['Event', 'Pax: 200 → 220'],
    ...['Sat 20 Mar · 18:00 · Ballroom A', 'Gala dinner: 200 → 220'],
  ]);
});
