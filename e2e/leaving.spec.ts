// What a device does when its user signs out, is deactivated, or comes back as another user.
import { create, PASSWORD, patch } from '../test/support/changes';
import { bookGala, statuses } from './support/events';
import { expect, test } from './support/fixtures';
import { Phone } from './support/phone';

async function bookUnsent(phone, name) {
  await phone.page.context().route('**/sync', (route) => route.abort());
  await phone.startBooking({ 'Event name': name });
  await phone.submit({});
  await phone.sees('Pending sync: 1');
}

const rowsHeld = ({ page }) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await result(indexedDB.open((await indexedDB.databases())[0].name));
    const count = (table) => result(database.transaction(table).objectStore(table).count());
    return Promise.all(['files', 'summaries', 'outbox'].map(count)).finally(() => database.close());
  });

test('a leaver’s device keeps only unsent work, whatever forms are open, and Sign-in can discard that', async ({
  hotel,
  phoneOf,
}) => {
  await bookGala(hotel);
  const [admin, { user }] = [await hotel.as('admin'), await hotel.as('sales')];
  const sales = await phoneOf('sales');
  await bookUnsent(sales, 'Parting gift');
  await sales.back('Events');
  const otherTab = new Phone(await sales.page.context().newPage());
  await otherTab.page.goto('/');
  const questions = [];
  for (const tab of [sales, otherTab]) {
    await tab.page.bringToFront();
    await tab.startBooking({ 'Event name': 'x' });
    tab.page.on('dialog', (dialog) => (questions.push(dialog.type()), dialog.dismiss()));
  }
  await admin.save(patch(user, { active: false }));
  await sales.page.evaluate(() => dispatchEvent(new Event('online')));
  await sales.sees('This account has been deactivated');
  await otherTab.isOn('Banquet');
  await sales.sees(/Sam Sales\s*has 1 unsent change/);
  expect([await rowsHeld(sales), questions]).toEqual([[0, 0, 1], []]);

  await otherTab.page.close();
  await sales.tap('Discard');
  await sales.answer('Keep');
  await sales.tap('Discard');
  await sales.answer('Discard');
  await sales.doesNotSee('unsent change');
  expect(await sales.page.evaluate(() => indexedDB.databases())).toEqual([]);
  await admin.save(patch(user, { active: true }));
  await sales.signIn(hotel.email('sales'));
  await sales.doesNotSee('was lost');
  await sales.synced();
});

test('unsent work follows its author’s email to a new user', async ({ hotel, phoneOf }) => {
  const [admin, { user }] = [await hotel.as('admin'), await hotel.as('coordinator')];
  const phone = await phoneOf('coordinator');
  await bookUnsent(phone, 'Her party');
  await admin.save(patch(user, { active: false, email: hotel.email('former') }));
  await phone.page.evaluate(() => dispatchEvent(new Event('online')));
  await phone.sees('has 1 unsent change');
  await phone.page.context().unroute('**/sync');
  await admin.save(create('User', { displayName: 'Cleo', email: user.email, role: 'sales', password: PASSWORD }));
  await phone.signIn(user.email);
  await expect.poll(() => statuses(hotel)).toEqual({ 'Her party': 'hold' });
});

test('signing out offline asks first, and the server is told at the next connection', async ({ server, phoneOf }) => {
  const phone = await phoneOf('sales', { serviceWorkers: 'allow' });
  const { user } = await phone.page.evaluate(() => JSON.parse(localStorage.getItem('banquet.signIn')));
  const sessions = () => server.database.sql('SELECT id FROM sessions WHERE user_id = ?').all(user.id);
  await phone.install();
  await phone.tab('More');
  await phone.goOffline();
  await phone.tap('Sign out');
  await phone.sees('You cannot sign in again without a connection');
  await phone.answer('Sign out');
  await phone.isOn('Banquet');
  expect(sessions()).toHaveLength(1);
  await phone.goOnline();
  await expect.poll(sessions).toEqual([]);
});

test('an admin is asked before demoting or deactivating themselves', async ({ hotel, phoneOf }) => {
  await (await hotel.as('admin')).save(patch((await hotel.as('coordinator')).user, { role: 'admin' }));
  const cleo = await phoneOf('coordinator');
  await cleo.tab('More');
  await cleo.follow('Users');
  await cleo.follow('Cleo Coordinator');
  await cleo.fill({ Role: 'Approver' });
  await cleo.tap('Save');
  await cleo.sees('Give up your admin role?');
  await cleo.answer('Keep editing');
  await cleo.fill({ Role: 'Admin', Active: false });
  await cleo.tap('Save');
  await cleo.sees('Deactivate your own account?');
  await cleo.answer('Go ahead');
  await cleo.sees('This account has been deactivated');
});

test('New user promises nothing once the sign-in has ended, and leaving it signs out', async ({
  server,
  hotel,
  phoneOf,
}) => {
  const { user } = await hotel.as('admin');
  const admin = await phoneOf('admin');
  await admin.page.goto('/admin/users/new');
  await admin.fill({ Name: 'Nia New', Email: hotel.email('nia'), Password: PASSWORD });
  server.database.sql('DELETE FROM sessions WHERE user_id = ?').run(user.id);
  await admin.sees('so this cannot be saved');
  await admin.tap('Save');
  await expect(admin.page.getByRole('alert')).toContainText('so this cannot be saved');
  await admin.doesNotSee('it is sent when you sign in again');
  await admin.tap('Back');
  await admin.answer('Discard');
  await admin.sees('Your sign-in has ended. Sign in again.');
});
