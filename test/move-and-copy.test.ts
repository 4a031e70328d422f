import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  copyChanges,
  copyProblem,
  copyWarnings,
  deactivatedIn,
  nextWeekly,
  weeklyDates,
} from '../src/rules/booking/copy';
import { dateWarnings, moveChanges, shiftedTo } from '../src/rules/booking/move';
import { eventFile } from '../src/rules/records/event-file';
import { todayAt } from '../src/rules/time/property-time';
import { ENGLISH } from '../src/words/speaker';
import { block, booking, gala, menuLine, patch, requirement, ZONE } from './support/changes';
import { openTab, signInOf } from './support/device';
import { startServer } from './support/server';

const server = await startServer();
const clock = { today: todayAt('2027-01-05T12:00:00.000Z', ZONE), zone: ZONE };
let hotel, sales;

beforeEach(async () => {
  hotel = await server.openHotel();
  sales = await hotel.as('sales');
});

/** A device that has the event open. */
async function holding({ id }, login = 'sales') {
  const tab = await openTab(signInOf(await hotel.as(login)));
  await tab.sync.run();
  await tab.store.open(id);
  const { records } = await tab.view();
  const file = eventFile(records.ofEvent(id));
  const at = (date) => shiftedTo(file.blocks, date, ZONE);
  async function send(...saves) {
    await tab.store.save(saves.map((changes) => ({ eventId: id, title: 'Test', changes })));
    await tab.sync.run();
    expect((await tab.view()).refused).toEqual([]);
  }
  return {
    records,
    file,
    at,
    send,
    view: tab.view,
    copy: (date) => copyChanges(records, { ...file, ...at(date) }, randomUUID),
  };
}

const onServer = async ({ id }) =>
  eventFile((await sales.all()).filter((record) => [record.id, record.fields.eventId].includes(id)));

describe('moving', () => {
  test('a conference keeps its clock times over a clock change, in one save', async () => {
    const [event, first] = booking(hotel.ballroom, '2027-03-23 09:00-17:00');
    await sales.save(
      event,
      first,
      block(event, hotel.salon, '2027-03-24 09:00-02:00'),
      block(event, hotel.ballroom, '2027-03-25 09:00-17:00'),
    );
    const { at, send } = await holding(event);
    await send(moveChanges(at('2027-03-30').blocks));
    expect(
      (await onServer(event)).blocks.map(({ localStart, localEnd, start }) => [localStart, localEnd, start]),
    ).toEqual([
      ['2027-03-30T09:00', '2027-03-30T17:00', '2027-03-30T07:00:00.000Z'],
      ['2027-03-31T09:00', '2027-04-01T02:00', '2027-03-31T07:00:00.000Z'],
      ['2027-04-01T09:00', '2027-04-01T17:00', '2027-04-01T07:00:00.000Z'],
    ]);
  });

  test.each([
    ['2027-03-26', 'Sat 27 Mar 2027: 02:30 does not exist that night, because the clocks go forward.'],
    ['2040-12-31', 'Tue 1 Jan 2041: Choose a date from 2015 to 2040.'],
    ['2014-12-31', 'Choose a date from 2015 to 2040.'],
    ['275760-01-01', 'Choose a date from 2015 to 2040.'],
    ['', 'Choose a date from 2015 to 2040.'],
  ])('to “%s” is refused for the block that cannot go there', async (date, problem) => {
    const [event, first] = booking(hotel.ballroom, '2027-02-05 09:00-17:00');
    await sales.save(event, first, block(event, hotel.ballroom, '2027-02-06 19:00-02:30'));
    expect(ENGLISH.say((await holding(event)).at(date).problem)).toBe(problem);
  });

  test('a time that the clocks repeat is the first', async () => {
    const [event, first] = booking(hotel.ballroom, '2027-02-06 19:00-02:30');
    await sales.save(event, first);
    expect((await holding(event)).at('2027-10-30').blocks[0].end).toBe('2027-10-31T00:30:00.000Z');
  });

  test('a colleague’s unseen change of room stands', async () => {
    const [event, first] = booking(hotel.ballroom, '2027-02-05 09:00-17:00');
    await sales.save(event, first);
    const { at, send } = await holding(event, 'coordinator');
    await sales.save(patch(first, { venueId: hotel.salon.id }));
    await send(moveChanges(at('2027-02-12').blocks));
    expect((await onServer(event)).blocks).toMatchObject([
      { venueId: hotel.salon.id, localStart: '2027-02-12T09:00', replacedMove: null },
    ]);
  });

  test('warns of what the date brings, and not of a room that was too small already', async () => {
    const [event, first] = booking(hotel.salon, '2027-02-05 09:00-17:00', { status: 'hold', optionDate: '2027-02-01' });
    await sales.save(event, first, ...booking(hotel.salon, '2027-01-20 12:00-13:00', { name: 'Lunch' }));
    const { records, file, at } = await holding(event);
    expect(dateWarnings(records, file.event, at('2027-01-20').blocks, clock).map(ENGLISH.say)).toEqual([
      'The option date, Mon 1 Feb 2027, is after the event starts.',
      'Second option: “Lunch” (Definite) is ahead for Salon B on Wed 20 Jan 2027, 12:00–13:00.',
    ]);
  });
});

describe('copying', () => {
  test('a weekly lunch counts in the month of each copy', async () => {
    const [event, room] = booking(hotel.salon, '2027-01-26 12:00-14:00', { rentalPrice: '988.00' });
    await sales.save(event, room);
    const { copy, send, view } = await holding(event);
    await send(...weeklyDates('2027-02-02', '2027-03-31').dates.map(copy));
    const months = {};
    for (const { event } of (await view()).summaries)
      if (event) months[event.start.slice(0, 7)] = (months[event.start.slice(0, 7)] ?? 0n) + event.total;
    expect(months).toEqual({ '2027-01': 98800n, '2027-02': 395200n, '2027-03': 494000n });
  });

  test('a copy is a hold with the same lines, prices and rates, and no past', async () => {
    const admin = await hotel.as('admin');
    const parts = gala(hotel, '2027-02-05 18:00-22:00', {
      optionDate: '2027-01-20',
      internalNote: 'Pays late',
      reference: 'B-17',
      rates: { food: { tax: '5' } },
    });
    const [event] = parts;
    const breakout = block(event, hotel.salon, '2027-02-06 09:00-11:00', {
      name: 'Breakout',
      pax: 30,
      note: 'Flip chart',
    });
    const cake = menuLine(event, hotel.cake, 2);
    Object.assign(cake.fields, { blockId: breakout.id, time: '10:30', note: 'No nuts', unitPrice: '60.00' });
    const removed = requirement(event);
    await sales.save(...parts, breakout, cake, removed);
    await sales.save(patch(removed, { deleted: true }));
    await hotel.dispatched(event);
    await admin.save(
      patch(hotel.property, { rates: { food: { service: '18' } } }),
      patch(hotel.cake, { active: false, unitPrice: '99.00', category: 'beverage' }),
    );
    const { records, file, copy, send } = await holding(event, 'coordinator');
    expect(deactivatedIn(records, file)).toEqual(['Cake']);
    const changes = copy('2027-04-02');
    await send(changes);

    const made = await onServer(changes[0]);
    expect(made).toMatchObject({
      event: {
        name: 'Spring gala',
        status: 'hold',
        optionDate: null,
        internalNote: 'Pays late',
        reference: '',
        ownerId: sales.user.id,
        rates: { food: { service: '0', tax: '5' } },
      },
      blocks: [
        { localStart: '2027-04-02T18:00', rentalPrice: '2000.00' },
        { localStart: '2027-04-03T09:00', name: 'Breakout', pax: 30, note: 'Flip chart' },
      ],
      menu: [
        { blockId: null, quantity: 200 },
        { blockId: made.blocks[1].id, time: '10:30', note: 'No nuts', unitPrice: '60.00', category: 'food' },
      ],
      requirements: [{ requirementItemId: hotel.projector.id, department: 'av' }],
      orders: [],
    });
    expect(new Set((await sales.history(changes[0])).map(({ oldValue }) => oldValue))).toEqual(new Set(['']));
    expect(await onServer(event)).toEqual(file);
  });

  test('a leaver’s event is copied for whoever copies it', async () => {
    const [event, room] = booking(hotel.salon, '2027-01-26 12:00-14:00');
    const leaver = await hotel.as('coordinator');
    await leaver.save(event, room);
    await (await hotel.as('admin')).save(patch(leaver.user, { active: false }));
    const { copy, send } = await holding(event);
    const changes = copy('2027-02-02');
    await send(changes);
    expect((await sales.read(changes[0])).ownerId).toBe(sales.user.id);
  });

  test('copies of an event that lasts over a week warn of each other, unless unticked', async () => {
    const [event, first] = booking(hotel.ballroom, '2027-02-01 09:00-10:00');
    await sales.save(event, first, block(event, hotel.ballroom, '2027-02-08 09:00-10:00'));
    const { records, file, at } = await holding(event);
    const counts = (wanted) =>
      copyWarnings(
        records,
        file.event,
        [
          { ...at('2027-03-01'), wanted: true },
          { ...at('2027-03-08'), wanted },
        ],
        clock,
      ).map(({ length }) => length);
    expect([counts(true), counts(false)]).toEqual([
      [1, 1],
      [0, 1],
    ]);
  });

  test('the largest event that fits one save is copied, and a larger one is refused', async () => {
    const [event, room] = booking(hotel.salon, '2027-01-26 12:00-14:00');
    await sales.save(event, room, ...Array.from({ length: 498 }, () => requirement(event)));
    const { records, file, copy } = await holding(event);
    expect([copyProblem(records, file), await sales.attempt(...copy('2027-02-02'))]).toEqual([undefined, 'ok']);
    const problemWith = (requirements) => ENGLISH.say(copyProblem(records, { ...file, requirements }));
    expect(problemWith([...file.requirements, file.requirements[0]])).toContain('it has 500 functions and lines');
    expect(problemWith(file.requirements.map((line) => ({ ...line, note: 'x'.repeat(3000) })))).toContain('1 MB');
  });

  test('weekly dates run to the last one, and number at most 60', () => {
    expect(weeklyDates('2027-02-02', '2027-02-02').dates).toEqual(['2027-02-02']);
    expect(weeklyDates('2027-02-02', '2028-03-27').dates).toHaveLength(60);
    expect(ENGLISH.say(weeklyDates('2027-02-02', '2028-03-28').problem)).toContain('Choose Tue 21 Mar 2028 or earlier');
    expect(ENGLISH.say(weeklyDates('2027-02-02', '2027-02-01').problem)).toBe('This is before the first date.');
    expect(['2027-02-02', '2027-01-05', '2026-06-03'].map((date) => nextWeekly(date, clock.today))).toEqual([
      '2027-02-09',
      '2027-01-12',
      '2027-01-06',
    ]);
  });
});
