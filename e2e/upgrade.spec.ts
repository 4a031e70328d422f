import { catalogue, create, PASSWORD, patch, ZONE } from '../test/support/changes';
import { Client } from '../test/support/client';
import { serve } from '../test/support/command-line';
import { buildRelease, inHistory } from '../test/support/release';
import { DAY, expect, FIRST_NUMBER, test } from './support/fixtures';

const RELEASE_0_1_0 = 'ff31679';
const STAFF = {
  sales: { role: 'sales' },
  approver: { role: 'approver' },
  kitchen: { role: 'operations', department: 'kitchen' },
};
const email = (login) => `${login}@example.com`;

async function setUpHotel(url) {
  const admin = await Client.signIn(url, email('admin'));
  const { ballroom, dinner } = catalogue();
  await admin.save(
    patch({ entity: 'Property', id: admin.user.propertyId }, { name: 'Hotel Aurora', currency: 'EUR', timezone: ZONE }),
    ballroom,
    dinner,
    ...Object.entries(STAFF).map(([login, fields]) =>
      create('User', { ...fields, displayName: login, email: email(login), password: PASSWORD }),
    ),
  );
  return admin;
}

const scriptOf = (html) => /main-[\w-]+\.js/.exec(html)[0];

test('an installed 0.1.0 with work queued takes the update, and its hotel runs the main job', async ({
  newPhone,
}, testInfo) => {
  test.skip(!inHistory(RELEASE_0_1_0), 'This needs a clone with its history, from which to build 0.1.0.');
  test.setTimeout(600_000);
  const data = testInfo.outputPath('data');
  let server = await serve(data, { cli: await buildRelease(RELEASE_0_1_0) });
  const { url, port } = server;
  const phoneOf = async (login, options?) => {
    const phone = await newPhone({ baseURL: url, ...options });
    await phone.signIn(email(login));
    return phone;
  };
  try {
    const admin = await setUpHotel(url);
    const events = async () => (await admin.all('Event')).map(({ fields }) => `${fields.name}, ${fields.pax}`).sort();
    const sales = await phoneOf('sales', { serviceWorkers: 'allow' });
    await sales.install();
    await sales.startBooking({ 'Event name': 'Board lunch', Date: DAY, Start: '12:00', End: '14:00' });
    await sales.submit({});
    await sales.synced();
    await sales.goOffline();
    await sales.follow('Edit booking');
    await sales.submit({ Pax: '12' });
    await sales.back('Events');
    await sales.startBooking({ 'Event name': 'Breakfast', Date: DAY, Start: '07:00', End: '09:00' });
    await sales.submit({});
    await sales.sees('Pending sync: 2');

    await server.stop();
    server = await serve(data, { port });
    // The saves are held back, so that it is the new app that finds them in the old one's database and sends them.
    await sales.page.context().route(/\/sync/, (route) => route.abort());
    await sales.goOnline();
    await sales.page.goto('/events');
    await expect(sales.text('A new version of the app is ready')).toBeVisible({ timeout: 60_000 });
    await sales.tap('Reload');
    const newScript = scriptOf(await (await fetch(url)).text());
    await expect(sales.page.locator(`script[src="${newScript}"]`)).toHaveCount(1);
    await sales.sees('Pending sync: 2');
    await expect(sales.link('Board lunch')).toContainText('12 pax');
    await sales.follow('Breakfast');
    await sales.sees('07:00–09:00');
    await sales.back('Events');
    expect(await events()).toEqual(['Board lunch, 200']);
    await sales.page.context().unroute(/\/sync/);
    await expect.poll(events, { timeout: 45_000 }).toEqual(['Board lunch, 12', 'Breakfast, 200']);
    await sales.synced();

    await sales.startBooking({
      'Event name': 'Spring gala',
      Status: 'Definite',
      Date: DAY,
      Start: '18:00',
      End: '22:00',
    });
    await sales.submit({});
    await sales.follow('Edit menu');
    await sales.tap(/^Add Gala dinner/);
    await sales.submit({});
    await sales.tap('Generate event order');
    await sales.sees(FIRST_NUMBER);
    await sales.tap('Submit for approval');
    await sales.synced();
    const approver = await phoneOf('approver');
    await approver.openOrder('Spring gala');
    await approver.tap('Approve');
    await approver.sees(/^Dispatched$/);
    const kitchen = await phoneOf('kitchen');
    await kitchen.openOrder('Spring gala');
    await kitchen.tap('Acknowledge');
    await approver.sees('Fully acknowledged');
  } finally {
    await server.stop();
  }
});
