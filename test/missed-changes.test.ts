// What a department is shown as changed, applied to the last revision that it acknowledged, gives its present work.
import { beforeAll, expect, test } from 'vitest';
import { Dice } from '../sample/dice';
import { orderSheet } from '../src/app/orders/order-sheet';
import { blockOf } from '../src/rules/booking/functions';
import { concerns } from '../src/rules/orders/change-facts';
import { missedChanges } from '../src/rules/orders/missed-changes';
import { workLines } from '../src/rules/orders/snapshot';
import { eventFile } from '../src/rules/records/event-file';
import { groupBy } from '../src/rules/records/group-by';
import { mayPull } from '../src/rules/records/readers';
import { addDays } from '../src/rules/time/property-time';
import { ENGLISH } from '../src/words/speaker';
import { acknowledgement, block, booking, menuLine, patch, requirement, when } from './support/changes';
import { startServer } from './support/server';
import { linesOf } from './support/sheets';

const DEPARTMENTS = ['kitchen', 'av', 'setup'];
const REVISIONS = 10;
const NOTES = ['', 'No nuts', 'By the stage\nNo nuts', 'By the stage\nTwo spare'];

const server = await startServer();
let hotel;
beforeAll(async () => void (hotel = await server.openHotel()));

const pick = (from, names) => Object.fromEntries(names.map((name) => [name, from[name]]));
const PLACE = ['name', 'venueName', 'localStart', 'localEnd'];
const lineOf = (line, place) => ({ ...pick(line, ['name', 'quantity', 'time', 'note']), function: place?.id ?? null });
const inOrder = (lines) => lines.map((line) => JSON.stringify(line)).sort();

function workOf(department, snapshot) {
  const departments = department === 'setup' ? ['setup', 'none'] : [department];
  const ofFunction = (block) => ({
    ...pick(block, [...PLACE, 'setupStyle', ...(department === 'setup' ? ['note'] : [])]),
    pax: block.pax ?? snapshot.pax,
    followsEvent: block.pax === null,
  });
  return {
    event: pick(snapshot, ['name', 'pax', 'status', 'clientNote']),
    functions: Object.fromEntries(snapshot.blocks.map((block) => [block.id, ofFunction(block)])),
    lines: workLines(snapshot)
      .filter((line) => departments.includes(line.department))
      .map((line) => lineOf(line, blockOf(line, snapshot.blocks))),
  };
}

/** As a reader would amend their paper. A new function is read in full from the revision that brought it. */
function amend(work, changes, thatRevision) {
  const strike = (line) => {
    expect(work.lines).toContainEqual(line);
    work.lines.splice(
      work.lines.findIndex((held) => JSON.stringify(held) === JSON.stringify(line)),
      1,
    );
  };
  for (const { step, field, is, place } of changes.filter(({ line }) => !line)) {
    if (step === 'removed') Reflect.deleteProperty(work.functions, place.id);
    else if (step === 'added') work.functions[place.id] = thatRevision.functions[place.id];
    else Object.assign(place ? work.functions[place.id] : work.event, field === 'when' ? is : { [field]: is });
    if (field === 'pax' && !place)
      for (const held of Object.values(work.functions)) if (held.followsEvent) held.pax = is;
  }
  const ofLines = changes.filter(({ line }) => line);
  for (const same of groupBy(ofLines, ({ step, line }) => `${step} ${line.id}`).values()) {
    const [{ step, line, place }] = same;
    const earlier = same.flatMap(({ field, was }) =>
      field ? [[field, field === 'function' ? (was?.id ?? null) : was]] : [],
    );
    if (step !== 'added') strike({ ...lineOf(line, place), ...Object.fromEntries(earlier) });
    if (step !== 'removed') work.lines.push(lineOf(line, place));
  }
}

function randomEdits(dice, event, nextSlot) {
  const venue = () => dice.pick([hotel.ballroom, hotel.salon]);
  const functionFields = () => ({
    name: dice.pick(['', 'Lunch', 'Gala']),
    pax: dice.pick([null, dice.between(10, 50)]),
  });
  const department = () => dice.pick([...DEPARTMENTS, 'none']);
  return ({ event: held, blocks, menu, requirements }) => {
    const room = { entity: 'VenueBlock', ...dice.pick(blocks) };
    const lines = [
      ...menu.map((line) => ({ entity: 'EventMenuLine', ...line })),
      ...requirements.map((line) => ({ entity: 'EventRequirement', ...line })),
    ];
    const line = dice.pick(lines.length > 0 ? lines : [undefined]);
    const placing = () => ({ blockId: dice.pick([null, room.id]), time: dice.pick([null, '12:30', '01:30']) });
    const added = (created) => [{ ...created, fields: { ...created.fields, ...placing(), note: dice.pick(NOTES) } }];
    const ofLine = (fields) => (line ? [patch(line, fields)] : []);
    const removeFunction = () => [
      patch(room, { deleted: true }),
      ...lines
        .filter(({ blockId }) => blockId === room.id)
        .map((line) => patch(line, dice.pick([{ deleted: true }, { blockId: null }]))),
    ];
    if (held.status === 'cancelled') return [patch(event, { status: 'hold' })];
    return dice.pick([
      () => added(menuLine(event, dice.pick([hotel.dinner, hotel.cake]), dice.pick([2, held.pax]))),
      () => added(requirement(event, { customName: dice.pick(['Stage', 'Lectern']), department: department() })),
      () => ofLine({ quantity: dice.between(1, 9) }),
      () => ofLine({ note: dice.pick(NOTES) }),
      () => ofLine(placing()),
      () => ofLine({ unitPrice: `${dice.between(1, 99)}.50` }),
      () =>
        ofLine(
          line?.entity === 'EventRequirement' && dice.chance(0.6) ? { department: department() } : { deleted: true },
        ),
      () => [
        patch(
          event,
          dice.pick([
            { pax: dice.between(20, 60) },
            { clientNote: dice.pick(NOTES) },
            { name: `Gala ${dice.between(1, 9)}` },
          ]),
        ),
      ],
      () => [patch(event, { status: dice.pick(['definite', 'tentative', 'cancelled']) })],
      () => [patch(room, { venueId: venue().id, ...when(nextSlot()) })],
      () => [patch(room, { ...functionFields(), setupStyle: dice.pick(['', 'Banquet']), note: dice.pick(NOTES) })],
      () => [block(event, venue(), nextSlot(), functionFields())],
      () => (blocks.length > 1 ? removeFunction() : []),
    ])();
  };
}

let slots = 0;
const nextSlot = () => `${addDays('2027-02-01', ++slots)} 12:00-14:00`;

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])('seed %i', async (seed) => {
  const dice = new Dice(seed * 7919);
  const sales = await hotel.as('sales');
  const store = server.database.records(hotel.property.id);
  const several = seed % 4 !== 0;
  const [event, room] = booking(hotel.ballroom, nextSlot(), { pax: 40 });
  await sales.save(
    event,
    room,
    ...(several ? [block(event, hotel.salon, nextSlot())] : []),
    menuLine(event, hotel.dinner, 40),
    ...['av', 'setup'].map((department) => requirement(event, { department })),
  );
  const edit = randomEdits(dice, event, nextSlot);
  const present = () => eventFile(store.ofEvent(event.id));
  const acknowledged = new Map(DEPARTMENTS.map((department) => [department, 1]));
  await hotel.dispatched(event);

  for (let count = 0; count < REVISIONS; count++) {
    for (let edits = dice.between(1, 5); edits > 0 || present().event.status === 'cancelled'; edits--) {
      const changes = edit(present());
      if (changes.length > 0) await sales.save(...changes);
    }
    if (dice.chance(0.2)) await hotel.submitted(event);
    const sent = await hotel.dispatched(event);

    for (const department of DEPARTMENTS) {
      const staff = await hotel.as(department);
      const file = eventFile(store.ofEvent(event.id).filter((record) => mayPull(staff.user, record, store)));
      const workIn = (wanted) => workOf(department, file.orders.find(({ revision }) => revision === wanted).snapshot);
      const order = file.orders.at(-1);
      const missed = missedChanges(department, order, file);
      const [work, wanted] = [workIn(acknowledged.get(department)), workIn(order.revision)];
      const shown = missed.map(({ revision, list }) => ({
        revision,
        own: list.filter((change) => concerns(department, change)),
      }));
      for (const { revision, own } of shown.toReversed()) {
        amend(work, own, workIn(revision));
        for (const [id, { followsEvent }] of Object.entries(workIn(revision).functions))
          work.functions[id].followsEvent = followsEvent;
      }
      expect({ ...work, lines: inOrder(work.lines) }).toEqual({ ...wanted, lines: inOrder(wanted.lines) });

      const text = linesOf(orderSheet(order, ENGLISH, { department, ownWork: true, changes: missed })).join('\n');
      expect(text).toContain(`What changed since revision ${acknowledged.get(department)}\n`);
      expect(text.includes('Nothing changes')).toBe(shown.every(({ own }) => own.length === 0));
      expect(text).not.toMatch(/\d\.\d\d/);
      if (dice.chance(0.4)) {
        await staff.save(acknowledgement(sent));
        acknowledged.set(department, order.revision);
      }
    }
  }
});
