import { booking, create, patch, when } from '../test/support/changes';
import { bookGala, statuses } from './support/events';
import { DAY, EVENING, expect, test } from './support/fixtures';

test('a refusal and a note go from the screen when they stop being true', async ({ hotel, phoneOf }) => {
  const server = await hotel.as('coordinator');
  const [event, room] = booking(hotel.ballroom, '2038-03-02 18:00-22:00', { status: 'hold' });
  const [ball, board] = ['2038-03-02', '2038-03-09'].map((date) =>
    booking(hotel.ballroom, `${date} 18:00-22:00`, { name: 'Rival' }),
  );
  await server.save(event, room, ...ball, ...board);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.changeStatus('Make definite');
  await sales.sees('Venue already booked');
  await sales.hears(server.save(patch(event, { clientName: 'Acme' })));
  await sales.sees('Venue already booked');
  await sales.hears(server.save(patch(ball[0], { status: 'cancelled' })));
  await sales.doesNotSee('Venue already booked');
  await sales.changeStatus('Make definite');
  await sales.sees(/^Definite$/);

  await sales.follow('Move');
  await sales.fill({ 'New date': '2038-03-09' });
  await sales.tap('Save');
  await expect(sales.page.getByRole('alert')).toContainText('Venue already booked');
  await sales.hears(server.save(patch(board[0], { status: 'lost' })));
  await sales.doesNotSee('Venue already booked');
  await sales.submit({});
  await sales.synced();
  await sales.sees('Moved from');
  await sales.hears(server.save(patch(room, when('2038-03-16 18:00-22:00'))));
  await sales.doesNotSee('Moved from');
});

test('a status set offline, on the event or in its form, does not revive a cancelled event', async ({
  hotel,
  phoneOf,
}) => {
  const server = await hotel.as('coordinator');
  const event = await bookGala(hotel, { status: 'tentative' });
  const lunch = booking(hotel.salon, `${DAY} 12:00-14:00`, { name: 'Lunch', pax: 20, status: 'tentative' });
  await server.save(...lunch);
  const sales = await phoneOf('sales');
  await sales.openEvent('Lunch');
  await sales.follow('Edit booking');
  await sales.goOffline();
  await sales.submit({ Status: 'Hold' });
  await sales.back('Events');
  await sales.openEvent('Spring gala');
  await sales.changeStatus('Make hold');
  await sales.sees('Pending sync: 2');
  await server.save(patch(event, { status: 'cancelled' }), patch(lunch[0], { status: 'definite' }));
  await sales.goOnline();
  await sales.synced();
  expect(await statuses(hotel)).toEqual({ 'Spring gala': 'cancelled', Lunch: 'definite' });
  await sales.page.goto('/unsent');
  await sales.sees('“Spring gala” was changed to “Cancelled” in the meantime');
});

test('Edit booking and Move say so when a colleague has cancelled or lost the event', async ({ hotel, phoneOf }) => {
  const server = await hotel.as('coordinator');
  const event = await bookGala(hotel, { status: 'hold' });
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit booking');
  await sales.fill({ Status: 'Definite' });
  await sales.hears(server.save(patch(event, { status: 'cancelled' })));
  await sales.sees('status is “Cancelled”, so it holds no rooms');
  await sales.submit({});
  await sales.sees(/^Cancelled$/);

  await sales.follow('Move');
  await sales.isOn('Move event');
  await sales.hears(server.save(patch(event, { status: 'hold' })));
  await sales.doesNotSee('holds no rooms');
  await sales.hears(server.save(patch(event, { status: 'lost' })));
  await sales.sees('status is “Lost”, so it holds no rooms');
});

test('the forms warn of a line outside its function and of another month, and the event keeps saying so', async ({
  hotel,
  phoneOf,
}) => {
  const [event, room] = booking(hotel.ballroom, '2038-11-13 18:00-23:00', { name: 'Wedding', pax: 50 });
  const cake = { eventId: event.id, menuItemId: hotel.cake.id, quantity: 1, unitPrice: '75.00', time: '22:00' };
  await (await hotel.as('sales')).save(event, room, create('EventMenuLine', cake));
  const [outside, month] = [
    'Cake at 22:00 is outside its function',
    /9 Mar 2038 takes the whole event into that month/,
  ];
  const sales = await phoneOf('sales');
  await sales.openEvent('Wedding');
  await sales.follow('Edit booking');
  await sales.fill({ End: '21:00' });
  await sales.sees(outside);
  await sales.tap('Add another venue or day');
  await sales.fill({ Date: '2038-03-09', Venue: 'Salon B' }, sales.group('New function'));
  await sales.sees(month);
  await sales.submit({});
  await sales.page.reload();
  for (const warning of [outside, month]) await sales.sees(warning);
  await sales.follow('Edit menu');
  await sales.isOn('Menu');
  await sales.sees(outside);
});

test('a second venue of a retired one’s name is turned into reactivating that one', async ({ hotel, phoneOf }) => {
  const server = await hotel.as('admin');
  await server.save(...booking(hotel.ballroom, EVENING), patch(hotel.ballroom, { active: false }));
  const admin = await phoneOf('admin');
  await admin.openEvent('Spring gala');
  await admin.sees('Ballroom A is inactive');
  await admin.page.goto('/admin/venues/new');
  await admin.fill({ Name: 'ballroom a', Capacity: '300' });
  await admin.tap('Save');
  await expect(admin.field('Name')).toHaveAccessibleDescription(/still has bookings to come/);
  await admin.tap('Reactivate “Ballroom A”');
  await admin.isOn('Venues');
  await expect.poll(async () => (await server.all('Venue')).map(({ fields }) => fields.active)).toEqual([true, true]);
});
