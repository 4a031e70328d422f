import { beforeEach, expect, test } from 'vitest';
import { eventWarnings } from '../src/rules/booking/event-warnings';
import { dateWarnings } from '../src/rules/booking/move';
import { eventFile } from '../src/rules/records/event-file';
import { todayAt } from '../src/rules/time/property-time';
import { block, booking, patch, requirement, ZONE } from './support/changes';
import { openTab, signInOf } from './support/device';
import { inEnglish } from './support/in-english';
import { startServer } from './support/server';

const server = await startServer();
const NOW = '2037-01-05T12:00:00.000Z';
let hotel, admin, wedding, party;

const clockAt = (now) => ({ today: todayAt(now, ZONE), zone: ZONE });

/** As a device that has not made the saves itself holds it. */
async function held() {
  const tab = await openTab(signInOf(admin));
  await tab.sync.run();
  await tab.store.open(wedding.id);
  const { records } = await tab.view();
  return { records, file: eventFile(records.ofEvent(wedding.id)) };
}

async function shown(now = NOW) {
  const { records, file } = await held();
  return inEnglish(eventWarnings(records, file, clockAt(now)));
}

beforeEach(async () => {
  hotel = await server.openHotel();
  admin = await hotel.as('admin');
  [wedding, party] = booking(hotel.ballroom, '2037-11-14 18:00-02:00', { pax: 50 });
  await admin.save(wedding, party);
});

test('a March tasting on a November wedding is pointed out until it goes', async () => {
  await admin.save(
    block(wedding, hotel.salon, '2037-11-13 12:00-14:00'),
    block(wedding, hotel.salon, '2037-12-01 12:00-14:00'),
  );
  expect(await shown()).toEqual([]);
  const tasting = block(wedding, hotel.salon, '2037-03-10 12:00-14:00');
  await admin.save(tasting);
  expect(await shown()).toEqual([expect.stringMatching(/10 Mar 2037 takes the whole event .* 14 Nov 2037/)]);
  await admin.save(patch(tasting, { deleted: true }));
  expect(await shown()).toEqual([]);
});

test('a line outside its function is pointed out, and one after midnight is inside', async () => {
  const lines = ['17:59', '18:00', '01:00', '02:00', '02:01'].map((time) => requirement(wedding, { time }));
  await admin.save(...lines);
  expect(await shown()).toEqual([
    expect.stringContaining('Stage at 17:59 is outside its function'),
    expect.stringContaining('Stage at 02:01 is outside its function'),
  ]);
  await admin.save(patch(wedding, { status: 'cancelled' }));
  expect(await shown()).toEqual([]);
});

test('a setup that the venue does not list is pointed out on the event, and not on each new date', async () => {
  await admin.save(patch(party, { setupStyle: 'Classroom' }));
  expect(await shown()).toEqual([expect.stringContaining('but not Classroom')]);
  const { records, file } = await held();
  expect(dateWarnings(records, file.event, file.blocks, clockAt(NOW))).toEqual([]);
});

test('an event in an inactive venue says so', async () => {
  await admin.save(patch(hotel.ballroom, { active: false }));
  expect(await shown()).toEqual([expect.stringContaining('Ballroom A is inactive')]);
});

test('a mistyped year and a room booked twice stay, but a definite’s dates may pass', async () => {
  expect(await shown('2038-01-05T12:00:00.000Z')).toEqual([]);
  await admin.save(
    block(wedding, hotel.salon, '2020-11-14 12:00-14:00'),
    block(wedding, hotel.ballroom, '2037-11-14 20:00-21:00'),
  );
  expect(await shown()).toEqual([
    'Sat 14 Nov 2020 is in the past.',
    expect.stringContaining('has Ballroom A twice'),
    expect.stringContaining('takes the whole event'),
  ]);
});
