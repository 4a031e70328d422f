// Operations get the schedules of events that earlier releases stored.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { noticesFor } from '../src/rules/notices/notices';
import { todayAt } from '../src/rules/time/property-time';
import { Database } from '../src/server/database/database';
import { takeOverFromBackup } from '../src/server/restore';
import { storedBy, WRITTEN_AT } from './fixtures/released';
import { patch, when, ZONE } from './support/changes';
import { Client, overHttp } from './support/client';
import { openTab } from './support/device';
import { scratchFolder, serving } from './support/server';
import { dayOf, daysIn, english } from './support/sheets';

const folder = scratchFolder();

function upgraded({ copyServerTo }) {
  const file = join(folder, `${randomUUID()}.db`);
  copyServerTo(file);
  return new Database(file);
}

test('a kitchen’s phone from 0.2.0 learns where its events stand, and no dismissed notice comes back', async () => {
  const stored = storedBy('0.2.0', 'kitchen');
  const { signIn } = stored.device;
  const url = await serving(upgraded(stored), WRITTEN_AT);
  const transport = (request) => overHttp({ ...request, url: request.url.replace(signIn.server, url) });
  const phone = await openTab(signIn, { disk: await stored.copyOfDevice(), transport, now: () => WRITTEN_AT });
  async function notices() {
    const { me, summaries, records, dismissed } = await phone.view();
    const around = { source: records, zone: ZONE, today: todayAt(WRITTEN_AT.toISOString(), ZONE) };
    return noticesFor(me, summaries, around).filter(({ key }) => !dismissed.has(key));
  }
  const sheetOf = async (date) => daysIn(await phone.records(), signIn.user, [date])[1];

  const offline = await notices();
  expect(await sheetOf('2027-02-15')).toMatch(/Moved luncheon.*New date: Fri, 12 Feb.*do not work/);
  await phone.sync.run();
  const online = await notices();
  expect(online.map(({ key }) => key)).toEqual(offline.map(({ key }) => key));
  expect(online.map(({ text }) => english.say(text))).toEqual([expect.stringMatching(/luncheon.*now on Fri 12 Feb/)]);
  expect(await sheetOf('2027-02-12')).toMatch(/Moved luncheon.*\[Awaiting an order]/);
  expect(await sheetOf('2027-02-15')).toMatch(/Moved luncheon.*\[Moved to Fri 12 Feb]/);
  expect(await sheetOf('2027-02-09')).toMatch(/^Since last night.*Congress.*Revision 3: Acknowledged/);
  expect((await phone.records()).flatMap(({ fields }) => fields.schedule?.name ?? []).sort()).toEqual([
    'Called-off ball',
    'Congress',
    'Moved luncheon',
    'No order yet',
  ]);
});

test.each(['0.1.0', '0.1.1', '0.2.0'])('an order from %s is followed by its event', async (release) => {
  const stored = storedBy(release);
  const url = await serving(upgraded(stored), WRITTEN_AT);
  const as = (login) => Client.signIn(url, stored.device.signIn.user.email.replace('sales', login));
  const [sales, kitchen] = [await as('sales'), await as('kitchen')];
  expect((await dayOf(kitchen, '2027-04-12'))[1]).toMatch(/Summit Ballroom A · 220 pax The order says: 200 pax/);
  expect((await dayOf(kitchen, '2027-04-13'))[1]).toMatch(/Summit Salon B.*\[Removed from the event]/);
  expect((await dayOf(kitchen, '2027-03-20')).slice(-2)).toEqual(['This day’s functions', '200 Gala dinner']);
  const blocks = await sales.all('VenueBlock');
  const room = blocks.find(({ fields }) => fields.localStart === '2027-03-20T18:00');
  await sales.save(patch(room, when('2027-03-06 18:00-23:00')));
  expect((await dayOf(kitchen, '2027-03-20'))[1]).toMatch(/Spring gala.*\[Moved to Sat 6 Mar]/);
});

test('a restored backup of 0.2.0 has its schedules', async () => {
  const stored = storedBy('0.2.0', 'kitchen');
  const database = upgraded(stored);
  database.set('backupTakenAt', WRITTEN_AT.toISOString());
  takeOverFromBackup(database, WRITTEN_AT);
  const kitchen = await Client.signIn(await serving(database, WRITTEN_AT), stored.device.signIn.user.email);
  expect((await dayOf(kitchen, '2027-02-12'))[1]).toMatch(/Moved luncheon.*\[Awaiting an order]/);
});
