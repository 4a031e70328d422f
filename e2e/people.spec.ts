import { gala, PASSWORD, patch } from '../test/support/changes';
import { bookGala } from './support/events';
import { EVENING, expect, test } from './support/fixtures';

const tabsOf = (phone) => phone.page.locator('ion-tab-button');

test('a failed sign-in says why', async ({ hotel, newPhone }) => {
  await (await hotel.as('admin')).save(patch((await hotel.as('av')).user, { active: false }));
  const phone = await newPhone();
  await phone.page.goto('/events');
  for (const [login, password, message] of [
    ['sales', 'wrong', 'Email or password incorrect'],
    ['av', PASSWORD, 'deactivated'],
  ]) {
    await phone.fill({ Email: hotel.email(login), Password: password });
    await phone.tap('Sign in');
    await phone.sees(message);
  }
});

test('tabs and addresses follow the role, also when it changes', async ({ hotel, phoneOf }) => {
  const event = await bookGala(hotel);
  const [kitchen, sales] = [await phoneOf('kitchen'), await phoneOf('sales')];
  await expect(tabsOf(kitchen)).toHaveText(['Approvals', 'More']);
  for (const path of ['/diary', '/forecast', '/month-end', '/book', `/event/${event.id}`, '/admin/users']) {
    await kitchen.page.goto(path);
    await kitchen.isOn('Approvals');
  }
  await sales.page.goto('/admin/venues/new');
  await sales.isOn('Diary');
  await expect(tabsOf(sales)).toHaveText(['Diary', 'Events', 'Approvals', 'Forecast', 'More']);
  await (
    await hotel.as('admin')
  ).save(patch((await hotel.as('sales')).user, { role: 'operations', department: 'setup' }));
  await sales.isOn('Approvals');
  await expect(tabsOf(sales)).toHaveText(['Approvals', 'More']);
});

test('a demoted admin leaves the editors, and is told if that lost what was typed', async ({ hotel, phoneOf }) => {
  const [api, { user }] = [await hotel.as('admin'), await hotel.as('coordinator')];
  await api.save(patch(user, { role: 'admin' }));
  const cleo = await phoneOf('coordinator');
  await cleo.page.goto('/admin/venues/new');
  await cleo.fill({ Name: 'Terrace' });
  await api.save(patch(user, { role: 'sales' }));
  await cleo.sees('Your role has changed');
  await cleo.answer('OK');
  await cleo.isOn('Diary');
});

test('an admin fills the catalogues, and a deactivated entry leaves the pickers but not its events', async ({
  hotel,
  phoneOf,
}) => {
  await bookGala(hotel);
  const admin = await phoneOf('admin');
  await admin.tab('More');
  for (const [list, noun, values, shown] of [
    [
      'Venues',
      'venue',
      { Name: 'Cellar', Capacity: '40', 'Setup styles': 'Banquet, Cabaret\nU-shape,' },
      '40 pax · Banquet · Cabaret · U-shape',
    ],
    [
      'Requirement items',
      'requirement item',
      { Name: 'Flowers', 'Unit price': '45', Department: 'Setup' },
      'Setup · 45.00',
    ],
    ['Event types', 'event type', { Name: 'Meeting' }, 'Meeting'],
    ['Menu items', 'menu item', { Name: 'Coffee', Kind: 'Item', 'Unit price': '4,5' }, 'Item · 4.50 per person'],
  ]) {
    await admin.follow(list);
    await admin.follow(`Add ${noun}`);
    await admin.submit(values, list);
    await admin.sees(shown);
    await admin.back('More');
  }
  await admin.follow('Menu items');
  await admin.follow('Gala dinner');
  await admin.fill({ Name: ' coffee' });
  await admin.tap('Save');
  await expect(admin.field('Name')).toHaveAccessibleDescription(/already has the name “Coffee”/);
  await admin.submit({ Name: 'Gala dinner', Active: false }, 'Menu items');
  await admin.back('More');
  await admin.follow('Property');
  await expect(admin.field('Currency')).toBeDisabled();
  await admin.submit({ 'Hotel name': 'Hotel Borealis' }, 'More');
  await admin.sees('Hotel Borealis');

  await admin.openEvent('Spring gala');
  await admin.follow('Edit menu');
  await expect(admin.group('Gala dinner')).toBeVisible();
  await expect(admin.page.locator('app-catalogue-picker').getByRole('button', { name: /^Add / })).toHaveText([
    /Cake/,
    /Coffee/,
  ]);
  await admin.back('Event');

  await (await hotel.as('admin')).save(patch(hotel.ballroom, { active: false }));
  await admin.follow('Edit booking');
  const venues = () => expect(admin.field('Venue').getByRole('option'));
  await venues().toHaveText(['Choose…', /^Ballroom A/, /^Cellar/, /^Salon B/]);
  await admin.tap('Add another venue or day');
  await venues().toHaveText(['Choose…', /^Cellar/, /^Salon B/]);
});

test('an admin adds a user, who signs in and changes the password; neither works offline', async ({
  hotel,
  phoneOf,
  newPhone,
}) => {
  const admin = await phoneOf('admin');
  await admin.tab('More');
  await admin.follow('Users');
  await admin.follow('Add user');
  await admin.fill({
    Name: 'Fran Front',
    Email: hotel.email('Front'),
    Role: 'Operations',
    Department: 'Front office',
    Password: 'first password',
  });
  await admin.goOffline();
  await admin.tap('Save');
  await admin.sees('This needs a connection');
  await admin.doesNotSee('Pending sync');
  await admin.goOnline();
  const held = admin.page.waitForRequest(/\/sync$/).then(() => admin.sees('Saving…'));
  await admin.page.route(/\/sync$/, (route) => held.then(() => route.continue()), { times: 1 });
  await admin.submit({}, 'Users');
  await admin.follow(/^Admin/);
  await admin.fill({ Role: 'Sales manager' });
  await admin.tap('Save');
  await admin.sees('without an active admin');
  await admin.fill({ Role: 'Admin' });
  await admin.doesNotSee('without an active admin');

  const fran = await newPhone();
  await fran.signIn(hotel.email('front'), { password: 'first password' });
  await fran.sees('Orders for Front office');
  await fran.tab('More');
  await fran.follow('Change password');
  await fran.fill({
    'Current password': 'wrong',
    'New password': 'second password',
    'New password again': 'second password',
  });
  await fran.tap('Save');
  await expect(fran.field('Current password')).toHaveAccessibleDescription('Your current password is incorrect.');
  await expect(fran.field('Current password')).toBeFocused();
  await fran.fill({ 'Current password': 'first password' });
  await fran.tap('Save');
  await fran.answer('OK');
  await fran.tap('Sign out');
  await fran.isOn('Banquet');
  expect(await fran.page.evaluate(() => indexedDB.databases())).toEqual([]);
  await fran.signIn(hotel.email('front'), { password: 'second password' });
  await fran.isOn('Approvals');
});

test('an open menu points out the line that a colleague has removed', async ({ hotel, phoneOf }) => {
  const [event, room, dinner] = gala(hotel, EVENING);
  const coordinator = await hotel.as('coordinator');
  await coordinator.save(event, room, dinner);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit menu');
  await sales.isOn('Menu');
  await sales.fill({ Quantity: '180' });
  await coordinator.save(patch(dinner, { deleted: true }));
  await expect(sales.page.locator('app-line-fields')).toContainText(/Gala dinner.*Someone has removed this/s);
  await sales.tap('Remove');
  await sales.tap('Save');
  await sales.sees('No menu yet.');
});

test('a refused save leads to its event, and one that built on it says so', async ({ hotel, phoneOf }) => {
  const event = await bookGala(hotel);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.sees('Gala dinner');
  await sales.goOffline();
  await sales.tap('Generate event order');
  await sales.isOn('Event order');
  await sales.tap('Submit for approval');
  await sales.sees('Pending sync: 2');
  await (await hotel.as('coordinator')).save(patch(event, { pax: 220 }));
  await sales.goOnline();
  await sales.sees('2 changes were not saved.');
  await sales.follow('See why');
  await sales.isOn('Unsent work');
  await expect(sales.page.locator('app-unsent-page .row:has(.message)')).toHaveText([
    /generate it again\.\s*Open event/,
    /not found in this property\.\s*It builds on a change above that was not saved/,
  ]);
  await sales.follow('Open event');
  await sales.isOn('Event');
  await sales.sees('Spring gala');
});

test('a new user whose save lost its reply is not taken for a twin of itself', async ({ hotel, phoneOf }) => {
  const admin = await phoneOf('admin');
  await admin.page.goto('/admin/users/new');
  await admin.fill({ Name: 'Nia New', Email: hotel.email('nia'), Password: PASSWORD });
  await admin.page.route(/\/sync(\?|$)/, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await admin.tap('Save');
  await admin.sees('this may have gone through');
  // The first pull brings the user, and the second starts once that is stored.
  for (let pulls = 0; pulls < 2; pulls++) {
    const pull = admin.page.waitForResponse(/\/sync\?/);
    await admin.page.evaluate(() => dispatchEvent(new Event('online')));
    await pull;
  }
  await admin.page.unrouteAll({ behavior: 'wait' });
  await admin.submit({}, 'Users');
  await expect(admin.page.getByRole('link', { name: 'Nia New' })).toHaveCount(1);
});
