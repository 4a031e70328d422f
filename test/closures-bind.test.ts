// A closure binds whatever books a room, on a device and before anything is sent.
import { expect, test } from 'vitest';
import { copyWarnings } from '../src/rules/booking/copy';
import { moveChanges, shiftedTo } from '../src/rules/booking/move';
import { eventFile } from '../src/rules/records/event-file';
import { todayAt } from '../src/rules/time/property-time';
import { ENGLISH } from '../src/words/speaker';
import { booking, create, ZONE } from './support/changes';
import { openTab, signInOf } from './support/device';
import { bookings, newHotel } from './support/importing';
import { startServer } from './support/server';

const server = await startServer();
const closure = ({ id }) => create('VenueClosure', { venueId: id, from: '2027-08-01', until: '2027-08-14' });

test('a device refuses a definite in a closed room, by booking or by Move, and warns of a copy', async () => {
  const hotel = await server.openHotel();
  const [event, room] = booking(hotel.ballroom, '2027-07-24 19:00-02:00');
  await (await hotel.as('approver')).save(event, room, closure(hotel.ballroom));
  const tab = await openTab(signInOf(await hotel.as('sales')));
  await tab.sync.run();
  await tab.store.open(event.id);
  const { records } = await tab.view();
  const file = eventFile(records.ofEvent(event.id));
  const on = (date) => shiftedTo(file.blocks, date, ZONE).blocks;
  const save = (eventId, changes) => tab.store.save([{ eventId, title: 'Test', changes }]);

  const late = booking(hotel.ballroom, '2027-07-31 19:00-02:00');
  await expect(save(late[0].id, late)).rejects.toThrow('Ballroom A is closed');
  await expect(save(event.id, moveChanges(on('2027-07-31')))).rejects.toThrow('Ballroom A is closed');
  const copies = ['2027-08-14', '2027-08-15'].map((date) => ({ blocks: on(date), wanted: false }));
  const clock = { today: todayAt(server.clock.now, ZONE), zone: ZONE };
  expect(copyWarnings(records, file.event, copies, clock).map((all) => all.map(ENGLISH.say))).toEqual([
    [expect.stringContaining('Ballroom A is closed')],
    [],
  ]);
});

test('an imported definite in a closed room becomes tentative, and the preview says why', async () => {
  const hotel = await newHotel();
  hotel.save(closure(hotel.venue('A')));
  const rows = [',Ball,,Definite,9,Ballroom,2027-08-05,18:00,22:00', ',Wine,,Definite,9,B,2027-08-05,18:00,22:00'];
  const { demoted } = await hotel.take('bookings', bookings(...rows));
  expect(demoted).toEqual([expect.stringMatching(/^Row 2.*A is closed \(Sun 1 Aug 2027 – Sat 14 Aug 2027\)/)]);
  expect(hotel.files().map(({ event }) => event.status)).toEqual(['tentative', 'definite']);
});
