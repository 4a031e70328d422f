import { patch } from '../test/support/changes';
import { bookGala, statuses } from './support/events';
import { DAY, expect, FIRST_NUMBER, test } from './support/fixtures';
import { Phone } from './support/phone';

const INSTALLED = { serviceWorkers: 'allow' };

async function rename(phone, from, to) {
  await phone.openEvent(from);
  await phone.follow('Edit booking');
  await phone.submit({ 'Event name': to });
}

test('with no connection and no earlier sign-in, the app says “Connect to sign in”', async ({ hotel, newPhone }) => {
  const phone = await newPhone(INSTALLED);
  await phone.page.goto('/');
  await phone.install();
  await phone.goOffline();
  await phone.page.reload();
  await phone.fill({ Email: hotel.email('sales'), Password: 'anything' });
  await phone.tap('Sign in');
  await phone.sees('Connect to sign in');
});

test('booking, generating, sharing, approving and acknowledging all work offline', async ({ hotel, phoneOf }) => {
  const sales = await phoneOf('sales', INSTALLED);
  await sales.install();
  await sales.goOffline();
  await sales.page.goto('/book');
  await sales.submit({ 'Event name': 'Basement party', Pax: '40', Venue: 'Salon B', Date: DAY });
  await sales.tap('Generate event order');
  await sales.tap('Submit for approval');
  await sales.sees('Pending sync: 3');
  await sales.page.reload();
  await sales.sees('Number pending');
  expect((await sales.sharePdf()).pages[0]).toMatch(/Basement party.*Number pending/s);
  await sales.goOnline();
  await sales.sees(FIRST_NUMBER);
  await sales.synced();

  const approver = await phoneOf('approver');
  await approver.openOrder('Basement party');
  await approver.goOffline();
  await approver.tap('Approve');
  await approver.sees('Approved, pending sync: not yet dispatched');
  await approver.goOnline();
  await approver.sees(/^Dispatched$/);

  const setup = await phoneOf('setup');
  await setup.openOrder('Basement party');
  await setup.goOffline();
  await setup.sees('Offline: this order may have changed');
  await setup.tap('Acknowledge');
  await setup.sees(/^Pending sync$/);
  expect(await (await hotel.as('sales')).all('Acknowledgement')).toEqual([]);
  await setup.goOnline();
  await approver.sees('Fully acknowledged');
});

test('two offline devices book one slot as definite: one stays definite, and the other’s owner is told', async ({
  hotel,
  phoneOf,
}) => {
  const [first, second, owner] = [await phoneOf('sales'), await phoneOf('coordinator'), await phoneOf('approver')];
  for (const [phone, values] of [
    [first, { 'Event name': 'First come' }],
    [second, { 'Event name': 'Second come', Owner: 'Ada Approver' }],
  ]) {
    await phone.startBooking({ Status: 'Definite', Date: DAY });
    await phone.goOffline();
    await phone.tap('Owner, billing and internal notes');
    await phone.submit(values);
    await phone.sees(/^Definite$/);
  }
  await first.goOnline();
  await first.synced();
  await second.goOnline();
  await second.sees(/^Tentative$/);
  await second.back('Events');
  await owner.tab('Events');
  for (const phone of [second, owner])
    await phone.sees(/“Second come” was saved as definite but is now tentative. Venue already booked: “First come”/);
  expect(await statuses(hotel)).toEqual({ 'First come': 'definite', 'Second come': 'tentative' });

  await first.changeStatus('Make hold');
  await second.sees('It can be definite now, but another option is ahead');
  await second.tap('Make definite');
  await second.answer('Make definite anyway');
  await expect.poll(() => statuses(hotel)).toEqual({ 'First come': 'hold', 'Second come': 'definite' });
  await owner.doesNotSee('was saved as definite');
});

test('an approval queued offline, for an order outdated meanwhile, is refused and reaches no kitchen', async ({
  hotel,
  phoneOf,
}) => {
  const event = await bookGala(hotel);
  await hotel.submitted(event);
  const approver = await phoneOf('approver');
  await approver.openOrder('Spring gala');
  await approver.goOffline();
  await approver.tap('Approve');
  await approver.sees('Pending sync: 1');
  await (await hotel.as('sales')).save(patch(event, { pax: 220 }));
  await approver.goOnline();
  await approver.sees('Outdated: do not work from this order');
  await approver.follow('See why');
  await approver.isOn('Unsent work');
  await approver.page.reload();
  await approver.sees(`${FIRST_NUMBER} revision 1 cannot be approved. It is outdated`);
  expect(await (await hotel.as('kitchen')).all('EventOrder')).toEqual([]);
  await approver.tap('Discard');
  await approver.answer('Discard');
  await approver.doesNotSee('not saved');
});

test('a sign-in expires with work unsent, another user has the device, and the work is later sent as its author', async ({
  server,
  hotel,
  phoneOf,
}) => {
  const event = await bookGala(hotel);
  const [author, api] = [(await hotel.as('sales')).user, await hotel.as('admin')];
  const phone = await phoneOf('sales');
  await phone.page.route('**/sync', (route) => route.abort());
  await rename(phone, 'Spring gala', 'Unsent gala');
  await phone.sees('Pending sync: 1');
  server.database.sql('DELETE FROM sessions WHERE user_id = ?').run(author.id);
  await phone.sees('Your sign-in has ended');
  await phone.page.unroute('**/sync');

  await phone.signIn(hotel.email('coordinator'));
  await phone.openEvent('Spring gala');
  await phone.synced();
  await phone.back('Events');
  await phone.tab('More');
  await phone.tap('Sign out');
  await phone.isOn('Banquet');
  expect((await api.read(event)).name).toBe('Spring gala');

  await phone.signIn(hotel.email('sales'));
  await expect
    .poll(async () => (await api.history(event)).at(-1))
    .toMatchObject({ newValue: 'Unsent gala', userId: author.id });
});

test('a sign-in that ends while a form is open lets it be saved first', async ({ server, hotel, phoneOf }) => {
  const event = await bookGala(hotel);
  const [author, api] = [(await hotel.as('sales')).user, await hotel.as('admin')];
  const phone = await phoneOf('sales');
  await phone.openEvent('Spring gala');
  await phone.follow('Edit booking');
  await phone.fill({ 'Client name': 'Still typing' });
  server.database.sql('DELETE FROM sessions WHERE user_id = ?').run(author.id);
  await phone.sees('Your sign-in has ended. Save what you are typing');
  await phone.doesNotSee('Offline');
  await phone.tap('Save');
  await phone.sees(/Sam Sales\s*has 1 unsent change on this device/);
  await phone.signIn(hotel.email('sales'));
  await expect.poll(async () => (await api.read(event)).clientName).toBe('Still typing');
});

test('signing out warns of unsent work and keeps it; a second tab follows along', async ({ hotel, phoneOf }) => {
  const event = await bookGala(hotel);
  const phone = await phoneOf('sales', INSTALLED);
  await phone.install();
  await phone.goOffline();
  const otherTab = new Phone(await phone.page.context().newPage());
  await otherTab.page.goto('/events');
  await rename(phone, 'Spring gala', 'Unsent gala');
  await otherTab.sees('Unsent gala');
  await otherTab.tab('More');
  await otherTab.tap('Sign out');
  await otherTab.sees('1 change has not reached the server');
  await otherTab.sees('which needs a connection');
  await otherTab.answer('Sign out');
  await phone.isOn('Banquet');
  await phone.goOnline();
  await phone.signIn(hotel.email('sales'));
  await expect.poll(async () => (await (await hotel.as('sales')).read(event)).name).toBe('Unsent gala');
});
