// Whatever is done to a dispatched event, its departments can see where it stands, and are told when that changes.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { noticesFor } from '../src/rules/notices/notices';
import { addDays, todayAt } from '../src/rules/time/property-time';
import { block, booking, menuLine, patch, requirement, when, ZONE } from './support/changes';
import { startServer } from './support/server';
import { daysIn, english, eventsIn } from './support/sheets';

const server = await startServer();
const dateOf = (day) => addDays('2027-02-01', day);
const HOURS = ['09:00-11:00', '12:00-14:00', '20:00-02:00'];

const step = fc.record({
  kind: fc.constantFrom('move', 'move', 'moveAll', 'add', 'remove', 'pax', 'billing', 'status', 'status', 'revise'),
  which: fc.nat(5),
  day: fc.nat(6),
  hours: fc.constantFrom(...HOURS),
});

/** An option, so that no room is ever refused, with a model of what has been done to it. */
async function dispatchedEvent(hotel, sales) {
  const [event, first] = booking(hotel.ballroom, `${dateOf(3)} ${HOURS[0]}`, { status: 'tentative' });
  first.fields.name = 'F0';
  await sales.save(event, first, menuLine(event, hotel.dinner, 200), requirement(event, { department: 'av' }));
  await hotel.dispatched(event);
  const model = { event, cancelled: false, functions: [{ record: first, day: 3, hours: HOURS[0] }] };
  let count = 0;
  const moved = (one, to) => patch(one.record, when(`${dateOf(Object.assign(one, to).day)} ${one.hours}`));
  const actions = {
    move: ({ which, day, hours }) => sales.save(moved(model.functions[which % model.functions.length], { day, hours })),
    moveAll: ({ day }) => sales.save(...model.functions.map((one) => moved(one, { day: one.day + day - 3 }))),
    add({ day, hours }) {
      const record = block(event, hotel.salon, `${dateOf(day)} ${hours}`, { name: `F${++count}` });
      model.functions.push({ record, day, hours });
      return sales.save(record);
    },
    remove: ({ which }) =>
      model.functions.length > 1 &&
      sales.save(patch(model.functions.splice(which % model.functions.length, 1)[0].record, { deleted: true })),
    pax: () => sales.save(patch(event, { pax: 200 + ++count })),
    billing: () => sales.save(patch(event, { billingNote: `PO ${++count}` })),
    status() {
      model.cancelled = !model.cancelled;
      return sales.save(patch(event, { status: model.cancelled ? 'cancelled' : 'hold' }));
    },
    revise: () => !model.cancelled && hotel.dispatched(event),
  };
  return { model, actions };
}

const daysOf = ({ functions }) => new Map(functions.map(({ record, day }) => [record.id, day]));
const datesIn = (days) => [...new Set(days.values())].sort().join();

test('every function is on the sheet of its present day, and each new date or cancellation is a notice', async () => {
  const hotel = await server.openHotel();
  const sales = await hotel.as('sales');
  const readers = await Promise.all(
    ['kitchen', 'av', 'setup'].map(async (login) => ({ client: await hotel.as(login), cursor: '' })),
  );

  const holds = fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 10 }), async (steps) => {
    const { model, actions } = await dispatchedEvent(hotel, sales);
    const [records, dismissed] = [readers.map(() => new Map()), readers.map(() => new Set())];
    for (const taken of steps) {
      const [before, wasCancelled] = [daysOf(model), model.cancelled];
      await actions[taken.kind](taken);
      const after = daysOf(model);
      const isNews =
        model.cancelled !== wasCancelled ||
        datesIn(before) !== datesIn(after) ||
        [...after].some(([id, day]) => (before.get(id) ?? day) !== day);

      for (const [index, reader] of readers.entries()) {
        const page = await reader.client.page(reader.cursor);
        reader.cursor = page.cursor;
        for (const record of page.records)
          if (record.fields.eventId === model.event.id) records[index].set(record.id, record);
        const [held, { user }] = [[...records[index].values()], reader.client];
        for (const { record, day, hours } of model.functions) {
          const line = new RegExp(`^${hours.replace('-', '–')}.* · ${record.fields.name} (?!.*\\[(Moved|Removed))`);
          const found = daysIn(held, user, [dateOf(day)]).filter((text) => line.test(text));
          expect(found.map((text) => text.includes('[Cancelled'))).toEqual([model.cancelled]);
        }

        const summaries = eventsIn(held).map(({ summary }) => summary);
        const noticesOn = (day) =>
          noticesFor(user, summaries, { source: new Map(), zone: ZONE, today: todayAt(`${dateOf(day)}T11:00Z`, ZONE) });
        const [firstDay, lastDay] = [Math.min(...after.values()), Math.max(...after.values())];
        const notices = noticesOn(firstDay - 1);
        if (isNews) {
          expect(notices.filter(({ key }) => !dismissed[index].has(key))).toHaveLength(1);
          expect(english.say(notices[0].subject)).toContain(english.date(dateOf(firstDay), 'day'));
          expect(noticesOn(lastDay)).toHaveLength(1);
        }
        for (const { key } of notices) dismissed[index].add(key);
      }
    }
  });
  await fc.assert(holds, { seed: 1, numRuns: 30 });
}, 60_000);
