// Who has a room first: saved through the API, and read on a device.
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { copyWarnings } from '../src/rules/booking/copy';
import { jumpedInWords, optionsJumped } from '../src/rules/booking/jumping';
import { dateWarnings, shiftedTo } from '../src/rules/booking/move';
import { eventFile } from '../src/rules/records/event-file';
import { Refusal } from '../src/rules/records/refusal';
import { todayAt } from '../src/rules/time/property-time';
import { writeChanges } from '../src/server/commit';
import { ENGLISH } from '../src/words/speaker';
import { checkTurns } from './simulation/ranks';
import { block, booking, create, patch, when, ZONE } from './support/changes';
import { on, rankedHotel, ranksIn } from './support/ranked-hotel';
import { startServer } from './support/server';

const server = await startServer();
const EVENING = '18:00-23:00';
const WHERE = 'Ballroom A on Sat 20 Mar 2027, 18:00–23:00';
let hotel, hold, ranks, save;

beforeEach(async () => {
  ({ hold, ranks, save } = hotel = await rankedHotel(server));
});

async function suiteOf(...parts) {
  const suite = create('Venue', { name: 'Suite', capacity: 360, partIds: parts.map(({ id }) => id) });
  await save('admin', suite);
  return suite;
}

test('the one whose save made them overlap is behind, however old, and the first stays first as it grows', async () => {
  const b = await hold('B', '09:00-12:00');
  const a = await hold('A', EVENING);
  expect(await ranks()).toEqual({ A: '0', B: '0' });
  await b.moveTo('09:00-20:00');
  expect(await ranks()).toEqual({ A: '1', B: '2' });
  await a.moveTo('18:00-00:00');
  await a.become('tentative');
  await b.moveTo('09:00-21:00');
  expect(await ranks()).toEqual({ A: '1', B: '2' });
  await a.moveTo('21:00-00:00');
  expect(await ranks()).toEqual({ A: '0', B: '0' });
  await a.moveTo(EVENING);
  expect(await ranks()).toEqual({ A: '2', B: '1' });
});

test('the first names who waits, and any other names those ahead, in their order', async () => {
  const [a, b, c] = [await hold('A', EVENING), await hold('B', EVENING), await hold('C', EVENING)];
  expect(await hotel.warningsOf(a)).toEqual([
    `First option: “B” (Hold) and “C” (Hold) wait behind this event for ${WHERE}.`,
  ]);
  expect(await hotel.warningsOf(b)).toEqual([`Second option: “A” (Hold) is ahead for ${WHERE}.`]);
  expect(await hotel.warningsOf(c)).toEqual([`Third option: “A” (Hold) and “B” (Hold) are ahead for ${WHERE}.`]);
  await b.moveTo('19:00-22:00');
  expect(await hotel.warningsOf(c), 'other hours are named apart').toEqual([
    `Third option: “A” (Hold) is ahead for ${WHERE} and “B” (Hold) is ahead for ${WHERE.replace(/\d\d:.*/, '19:00–22:00')}.`,
  ]);
});

test('an option is one place behind the last of those ahead, which need not overlap each other', async () => {
  await hold('Lunch', '10:00-14:00');
  await hold('Dinner', '19:00-22:00');
  await hold('Tea', '13:00-20:00');
  await hold('Talk', '15:00-16:00');
  expect(await ranks()).toEqual({ Lunch: '1', Dinner: '1', Tea: '2', Talk: '3' });
});

test('three that each wait for the next are all third', async () => {
  const a = await hold('A', '10:00-14:00');
  await hold('B', '13:00-17:00');
  await hold('C', '16:00-20:00');
  await a.moveTo('10:00-17:00');
  expect(await ranks()).toEqual({ A: '3', B: '3', C: '3' });
});

test('reinstating counts as arriving', async () => {
  const a = await hold('A', EVENING);
  await hold('B', EVENING);
  await a.become('lost');
  expect(await ranks()).toEqual({ B: '0' });
  await a.become('hold');
  expect(await ranks()).toEqual({ A: '2', B: '1' });
});

test('a definite is ahead of every option, and stays so as an option again', async () => {
  await hold('A', EVENING);
  await hold('B', EVENING);
  const c = await hold('C', EVENING);
  await c.become('definite');
  expect(await ranks()).toEqual({ A: '2', B: '3', C: '0' });
  await c.become('tentative');
  expect(await ranks()).toEqual({ A: '2', B: '3', C: '1' });
});

test('a definite that the server made tentative keeps the place that it had, or arrives', async () => {
  const a = await hold('A', EVENING);
  await hold('B', EVENING);
  await hold('Sold', EVENING, { status: 'definite' });
  await hold('Late', EVENING, { status: 'definite' });
  await a.become('definite');
  expect(await ranks()).toEqual({ Sold: '0', A: '2', B: '3', Late: '4' });
});

test('each function has its own rank', async () => {
  const a = await hold('A', '09:00-12:00');
  const b = await hold('B', EVENING);
  await save('sales', a.alsoIn(hotel.ballroom, EVENING), a.alsoIn(hotel.salon, '19:00-20:00'));
  await save('sales', b.alsoIn(hotel.ballroom, '10:00-11:00'));
  expect(await ranks()).toEqual({ A: '1,2,0', B: '2,1' });
});

test('a function that is split or replaced keeps its place', async () => {
  const a = await hold('A', EVENING);
  await hold('B', EVENING);
  await save('sales', patch(a.room, when(on('18:00-19:00'))), a.alsoIn(hotel.ballroom, '19:00-23:00'));
  expect(await ranks()).toEqual({ A: '1,1', B: '2' });
  await save('sales', patch(a.room, { deleted: true }), a.alsoIn(hotel.ballroom, '17:00-19:00'));
  expect(await ranks()).toEqual({ A: '1,1', B: '2' });
});

test('an event cannot be both ahead and behind for one room and time', async () => {
  const a = await hold('A', '10:00-14:00');
  await hold('B', '12:00-18:00');
  await save('sales', a.alsoIn(hotel.ballroom, '15:00-18:00'));
  expect(await ranks()).toEqual({ A: '1,3', B: '2' });
  await a.moveTo('10:00-16:00');
  expect(await ranks()).toEqual({ A: '2,2', B: '1' });
});

test('ranks run through shared parts, and a second part is queued for on its own', async () => {
  const suite = await suiteOf(hotel.ballroom, hotel.salon);
  const a = await hold('A', EVENING);
  await hold('Whole', EVENING, { venue: suite });
  await hold('Small', EVENING, { venue: hotel.salon });
  expect(await ranks()).toEqual({ A: '1', Whole: '2', Small: '3' });
  await save('sales', a.alsoIn(hotel.salon, EVENING));
  expect(await ranks()).toEqual({ A: '1,4', Whole: '2', Small: '3' });
});

test('where changing parts makes an overlap, the event created first is ahead, whatever went before', async () => {
  const suite = await suiteOf(hotel.ballroom, hotel.salon);
  const old = await hold('Old', '09:00-12:00');
  await hold('New', EVENING, { venue: suite });
  await old.moveTo(EVENING);
  expect(await ranks()).toEqual({ Old: '2', New: '1' });
  await save('admin', patch(suite, { partIds: [] }));
  expect(await ranks()).toEqual({ Old: '0', New: '0' });
  await save('admin', patch(suite, { partIds: [hotel.ballroom.id, hotel.salon.id] }));
  expect(await ranks()).toEqual({ Old: '1', New: '2' });
});

test('of those that arrive in one save, the later is behind', async () => {
  const names = ['A', 'B', 'C', 'D', 'E'];
  await save('sales', ...names.flatMap((name) => booking(hotel.ballroom, on(EVENING), { name, status: 'hold' })));
  expect(await ranks()).toEqual({ A: '1', B: '2', C: '3', D: '4', E: '5' });
});

test('a hold that was typed first but sent last is behind, on its own device too', async () => {
  const tab = await hotel.tabOf('coordinator');
  await tab.sync.run();
  const [event, room] = booking(hotel.ballroom, on(EVENING), { name: 'Offline', status: 'hold' });
  await tab.save(event, event, room);
  await hold('Online', EVENING);
  await tab.sync.run();
  expect(ranksIn(await tab.view())).toEqual({ Online: '1', Offline: '2' });

  await tab.save(event, patch(event, { status: 'definite' }));
  await tab.save(event, patch(event, { status: 'hold' }));
  expect(ranksIn(await tab.view()), 'before it is sent').toEqual({ Online: '2', Offline: '1' });
  await tab.sync.run();
  expect(await ranks()).toEqual({ Online: '2', Offline: '1' });
});

test('Move and Copy tell the place that they would bring', async () => {
  const [event, room] = booking(hotel.ballroom, '2027-03-13 18:00-23:00', { name: 'Oldest', status: 'hold' });
  await save('sales', event, room);
  await hold('A', EVENING);
  const { records } = await hotel.viewOf('sales', event.id);
  const file = eventFile(records.ofEvent(event.id));
  const { blocks } = shiftedTo(file.blocks, '2027-03-20', ZONE);
  const clock = { zone: ZONE, today: todayAt(server.clock.now, ZONE) };
  const second = [`Second option: “A” (Hold) is ahead for ${WHERE}.`];
  expect(dateWarnings(records, file.event, blocks, clock).map(ENGLISH.say)).toEqual(second);
  expect(copyWarnings(records, file.event, [{ blocks, wanted: true }], clock)[0].map(ENGLISH.say)).toEqual(second);
});

test('a closure takes no place in the queue, and nobody is first behind it', async () => {
  await save('admin', create('VenueClosure', { venueId: hotel.ballroom.id, from: '2027-03-20', until: '2027-03-20' }));
  await hold('A', EVENING);
  expect(await ranks()).toEqual({ A: '0' });
  const b = await hold('B', EVENING);
  expect(await ranks()).toEqual({ A: '0', B: '2' });
  expect(await hotel.warningsOf(b)).toEqual([
    expect.stringContaining('Ballroom A is closed'),
    `Second option: “A” (Hold) is ahead for ${WHERE}.`,
  ]);
});

test('nothing waits behind a definite whose move will be refused', async () => {
  await hold('Waiting', EVENING);
  const [event, dinner] = booking(hotel.ballroom, `2027-03-13 ${EVENING}`);
  await save('sales', event, dinner, block(event, hotel.salon, '2027-03-13 12:00-14:00'));
  async function warningsOfMove() {
    const { records } = await hotel.viewOf('sales', event.id);
    const file = eventFile(records.ofEvent(event.id));
    const { blocks } = shiftedTo(file.blocks, '2027-03-20', ZONE);
    const clock = { today: todayAt(server.clock.now, ZONE), zone: ZONE };
    return dateWarnings(records, file.event, blocks, clock).map(ENGLISH.say);
  }
  expect(await warningsOfMove()).toEqual([`“Waiting” (Hold) waits behind this event for ${WHERE}.`]);
  await hold('Lunch', '12:00-14:00', { venue: hotel.salon, status: 'definite' });
  expect(await warningsOfMove()).toEqual([]);
});

test('making an event definite asks about the options ahead of it, and only those', async () => {
  const a = await hold('A', EVENING, { by: 'coordinator', optionDate: '2027-02-01' });
  const b = await hold('B', EVENING);
  const c = await hold('C', EVENING);
  async function jumped({ event }, id = event.id) {
    const { records } = await hotel.viewOf('sales', event.id);
    const { blocks } = eventFile(records.ofEvent(event.id));
    return jumpedInWords(records, optionsJumped(records, { id, status: 'definite', blocks }), ZONE).map(ENGLISH.say);
  }
  const [ofA, ofB] = ['“A” (Cleo Coordinator, option date Mon 1 Feb 2027)', '“B” (Sam Sales, no option date)'];
  expect(await jumped(a)).toEqual([]);
  expect(await jumped(b)).toEqual([`${ofA} has ${WHERE}`]);
  expect(await jumped(c)).toEqual([`${ofA} and ${ofB} have ${WHERE}`]);
  expect(await jumped(a, 'a new booking')).toEqual([
    `${ofA}, ${ofB} and “C” (Sam Sales, no option date) have ${WHERE}`,
  ]);

  await c.become('definite');
  expect(await ranks(), 'nothing is refused or released').toEqual({ A: '2', B: '3', C: '0' });
  expect([await jumped(b), await jumped(c)]).toEqual([[], []]);
});

test('four options that keep changing on one crowded day keep their order, and never wait for each other', async () => {
  const { database } = server;
  const actor = (await hotel.as('admin')).session.user;
  const suite = await suiteOf(hotel.ballroom, hotel.salon);
  const venues = [hotel.ballroom, hotel.salon, suite];
  const hours = fc.constantFrom('08:00-11:00', '10:00-14:00', '13:00-17:00', '16:00-20:00', '09:00-19:00');
  const step = fc.record({
    what: fc.constantFrom('add', 'retime', 'retime', 'rehouse', 'replace', 'status', 'divide'),
    event: fc.nat(3),
    venue: fc.constantFrom(...venues),
    status: fc.constantFrom('hold', 'hold', 'tentative', 'definite', 'lost'),
    hours,
    pick: fc.nat(5),
  });
  let day = 0;

  const play = (steps) => {
    const date = new Date(Date.UTC(2027, 3, ++day)).toISOString().slice(0, 10);
    const source = database.records(actor.propertyId);
    const events = [];
    const records = () => [...source.entries('Venue'), ...events.flatMap((event) => source.ofEvent(event?.id))];
    for (const { what, event: index, venue, status, hours, pick } of steps) {
      const [time, event, before] = [`${date} ${hours}`, events[index], records()];
      const { blocks } = eventFile(source.ofEvent(event?.id));
      const room = { entity: 'VenueBlock', id: blocks[pick % blocks.length]?.id };
      const changes = !event
        ? booking(venue, time, { name: `Event ${index}`, status: 'hold' })
        : {
            add: [block(event, venue, time)],
            retime: [patch(room, when(time))],
            rehouse: [patch(room, { venueId: venue.id })],
            replace: [patch(room, { deleted: true }), block(event, venue, time)],
            status: [patch(event, { status })],
            divide: [patch(suite, { partIds: pick % 2 ? [] : [hotel.ballroom.id, hotel.salon.id] })],
          }[what];
      events[index] ??= changes[0];
      try {
        database.transaction(() => writeChanges(database, actor, changes, new Date(server.clock.now)));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      checkTurns(before, records(), changes);
    }
    // A definite that stayed would refuse the next day's changes of parts.
    const closing = events.flatMap((event) => patch(event, { status: 'hold' }));
    database.transaction(() => writeChanges(database, actor, closing, new Date(server.clock.now)));
  };
  const runs = fc.property(fc.noBias(fc.array(step, { minLength: 30, maxLength: 30 })), (steps) =>
    database.transaction(() => play(steps)),
  );
  fc.assert(runs, { seed: 3, numRuns: 15, endOnFailure: true });
}, 60_000);
