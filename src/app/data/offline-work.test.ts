// Work that was done offline, and arrives after the hotel has moved on.
import { beforeEach, describe, expect, test } from 'vitest';
import { booking, create, gala, patch, when, ZONE } from '../../../test/support/changes';
import { openTab, signInOf } from '../../../test/support/device';
import { inEnglish } from '../../../test/support/in-english';
import { startServer } from '../../../test/support/server';
import { noticesFor } from '../../rules/notices/notices';
import { whatSenderSees } from '../../rules/orders/outdating';
import { eventFile } from '../../rules/records/event-file';
import { todayAt } from '../../rules/time/property-time';

const server = await startServer();
const TIME = '2027-03-20 18:00-22:00';
let hotel, colleague, tab;

beforeEach(async () => {
  hotel = await server.openHotel();
  colleague = await hotel.as('coordinator');
  tab = await openTab(signInOf(await hotel.as('sales')));
  await tab.syncAll();
});

async function booked() {
  const parts = gala(hotel, TIME);
  await colleague.save(...parts);
  await tab.sync.run();
  await tab.store.open(parts[0].id);
  return parts;
}

async function noticesOf(user) {
  const { summaries, records } = await tab.view();
  return inEnglish(
    noticesFor(user, summaries, { source: records, zone: ZONE, today: todayAt(server.clock.now, ZONE) }),
  );
}

describe('an order that is generated and submitted offline', () => {
  test.each([
    ['a new pax', ([event]) => colleague.save(patch(event, { pax: 20 })), /changed after you previewed/],
    ['a new price', ([, , line]) => colleague.save(patch(line, { unitPrice: '1.00' })), /changed after you previewed/],
    ['a colleague’s revision', ([event]) => hotel.submitted(event, 'coordinator'), /a colleague has generated/],
    ['a new owner', ([event]) => colleague.save(patch(event, { ownerId: tab.store.view$.value.me.id })), undefined],
  ])('meets %s', async (_case, meanwhile, refusal) => {
    const parts = await booked();
    const [event] = parts;
    await tab.save(event, patch(event, { clientName: 'Typed offline' }));
    const seen = whatSenderSees(eventFile((await tab.view()).records.ofEvent(event.id)));
    const order = create('EventOrder', { eventId: event.id, seen });
    await tab.save(event, order);
    await tab.save(event, patch(order, { status: 'submitted' }));
    await meanwhile(parts);
    await tab.sync.run();

    expect(inEnglish((await tab.view()).refused[0]?.message)).toEqual(refusal && expect.stringMatching(refusal));
    expect((await colleague.read(order))?.status).toBe(refusal ? undefined : 'submitted');
    expect((await colleague.all('EventOrder')).filter(({ fields }) => fields.outdatedBy.includes('revision'))).toEqual(
      [],
    );
  });
});

test.each([{ currency: 'JPY' }, { timezone: 'Asia/Tokyo' }])(
  'a booking is refused after a change to %o',
  async (fields) => {
    const parts = gala(hotel, TIME);
    await tab.save(parts[0], ...parts);
    await (await hotel.as('admin')).save(patch(hotel.property, fields));
    await tab.sync.run();
    const [{ message, details }] = inEnglish((await tab.view()).refused);
    expect(message).toMatch(/entered in EUR and Europe\/Berlin time/);
    expect(details).toContainEqual(expect.stringContaining('18:00–22:00'));
    expect(await colleague.all('Event')).toEqual([]);
  },
);

test('a definite that was moved out of a taken room is told that its clash is gone', async () => {
  const [event, room] = booking(hotel.ballroom, TIME);
  await tab.save(event, event, room);
  await colleague.save(...booking(hotel.ballroom, TIME, { name: 'First' }));
  await tab.sync.run();
  const { me } = await tab.view();
  expect(await noticesOf(me)).toMatchObject([
    { text: expect.stringContaining('“First” has Ballroom A'), clashGone: false },
  ]);
  await tab.save(event, patch(room, { venueId: hotel.salon.id }));
  expect(await noticesOf(me)).toMatchObject([{ text: expect.not.stringContaining('Ballroom'), clashGone: true }]);
});

test('both people are told of a replaced move, however many unsent edits came before it', async () => {
  const [event, room] = await booked();
  const edit = async (fields) =>
    tab.save(event, { ...patch(room, fields), version: (await tab.view()).records.get(room.id).version });
  for (const fields of [{ rentalPrice: '1.00' }, { setupStyle: 'Theatre' }, when('2027-03-20 18:00-23:00')])
    await edit(fields);
  await colleague.save(patch(room, when('2027-03-27 18:00-22:00')));
  await tab.sync.run();
  const told = [{ text: expect.stringMatching(/^Cleo Coordinator had moved .*27 Mar.* Sam Sales had not seen/) }];
  expect(await noticesOf(colleague.user)).toMatchObject(told);
  expect(await noticesOf((await tab.view()).me)).toMatchObject(told);
  expect(await noticesOf((await hotel.as('approver')).user)).toEqual([]);
});

test('an event that is booked and edited in one round of saves is held once, as edited', async () => {
  const [event, room, ...lines] = gala(hotel, TIME);
  await tab.save(event, event, room, ...lines);
  await tab.save(event, patch(event, { pax: 220 }), patch(room, { rentalPrice: '1000.00' }));
  await tab.sync.run();
  const held = (await tab.view()).summaries.find(({ id }) => id === event.id).event;
  expect([held.pax, held.blocks.length, held.total]).toEqual([220, 1, 1_230_000n]);
  expect(await tab.records()).toHaveLength((await colleague.all()).length);
});
