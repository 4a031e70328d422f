import { booking, gala, PASSWORD, patch } from '../test/support/changes';
import { statuses } from './support/events';
import { DAY, EVENING, expect, test } from './support/fixtures';

test('a booking can be saved before the first download is over, and no total is shown until it is', async ({
  hotel,
  newPhone,
}) => {
  await (await hotel.as('sales')).save(...gala(hotel, EVENING, { name: 'Coming gala' }));
  const sales = await newPhone();
  const release = await sales.holdFirstDownload();
  await sales.signIn(hotel.email('sales'));
  const showsNoAmount = () => expect(sales.page.getByText(/\d\.\d\d/).filter({ visible: true })).toHaveCount(0);

  await sales.tab('Forecast');
  await sales.sees('Loading');
  await showsNoAmount();
  await sales.startBooking({ 'Event name': 'Early bird' });
  await sales.tap('Save');
  await sales.sees('Early bird');
  await sales.back('Events');
  await sales.sees('Coming gala');
  await showsNoAmount();
  await sales.page.setViewportSize({ width: 1280, height: 800 });
  await sales.sees('Expected revenue');
  await showsNoAmount();
  await sales.follow('Coming gala');
  await sales.sees('Loading');
  await showsNoAmount();

  release();
  await sales.sees('12,300.00');
  await sales.synced();
  expect(await statuses(hotel)).toEqual({ 'Coming gala': 'definite', 'Early bird': 'hold' });
});

test('no form is offered until the hotel has arrived, since none could open', async ({ hotel, newPhone }) => {
  const admin = await newPhone();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await admin.page.route('**/sync?*', (route) => released.then(() => route.continue()));
  await admin.page.goto('/');
  await admin.fill({ Email: hotel.email('admin'), Password: PASSWORD });
  await admin.tap('Sign in');
  await admin.tab('More');
  await expect(admin.button('Sign out')).toBeVisible();
  await expect(admin.link(/Change password|Property|Venues/)).toHaveCount(0);
  await admin.tab('Events');
  await admin.sees('Loading');
  await expect(admin.link('New booking')).toHaveCount(0);

  release();
  await admin.follow('New booking');
  await expect(admin.field('Event name')).toBeVisible();
});

test('while a first download stands still, a colleague’s sale, change and order arrive, and notices show', async ({
  hotel,
  newPhone,
}) => {
  const [colleague, { user }] = [await hotel.as('coordinator'), await hotel.as('approver')];
  const option = { name: 'Old option', status: 'hold', optionDate: '2020-01-01', ownerId: user.id };
  await colleague.save(...booking(hotel.salon, `${DAY} 09:00-10:00`, option));
  const approver = await newPhone();
  await approver.holdFirstDownload();
  await approver.signIn(hotel.email('approver'));
  await approver.tab('Events');
  await expect(approver.page.locator('app-notice-list').filter({ visible: true })).toContainText('Old option');

  const [event, ...parts] = gala(hotel, EVENING, { name: 'Just sold' });
  await colleague.save(event, ...parts);
  await approver.openEvent('Just sold');
  await approver.sees('12,300.00');
  await colleague.save(patch(event, { pax: 220 }));
  await approver.sees('13,300.00');
  await hotel.submitted(event);
  await approver.back('Events');
  await approver.tab('Approvals');
  await expect(approver.orderRow('Just sold')).toBeVisible();
  await approver.sees('Downloading the hotel’s records');
});

test('totals show before the history is here, and History says so until it is', async ({ hotel, newPhone }) => {
  const [event, ...parts] = gala(hotel, EVENING, { name: 'Coming gala' });
  const colleague = await hotel.as('coordinator');
  await colleague.save(event, ...parts);
  const sales = await newPhone();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await sales.page.route('**/sync/history?*', (route) => released.then(() => route.continue()));
  await sales.signIn(hotel.email('sales'));
  await sales.openEvent('Coming gala');
  await sales.sees('12,300.00');
  await colleague.save(patch(event, { pax: 220 }));
  await sales.sees('13,300.00');
  await sales.follow('Booking history');
  await sales.sees('The history is not on this device yet');
  await expect(sales.page.locator('app-history-page .step')).toHaveCount(0);

  release();
  await expect(sales.page.locator('app-history-page')).toContainText(/Pax.*200.*220.*Coming gala · Definite/s);
  await expect(sales.page.getByText('not on this device yet')).toHaveCount(0);
});
