import { addDays } from '../src/rules/time/property-time';
import { booking, create } from '../test/support/changes';
import { bookGala } from './support/events';
import { DAY, expect, test, TODAY } from './support/fixtures';

const CONTACT = 'Anna Roth, +49 171 234 5678\nanna@muller.example';

test('an earlier client is suggested with their contact, which is searched and tapped, and leads to their events', async ({
  hotel,
  phoneOf,
}) => {
  const earlier = (days, fields) => booking(hotel.salon, `${addDays(TODAY, days)} 09:00-10:00`, fields);
  await (
    await hotel.as('sales')
  ).save(
    ...earlier(-300, { name: 'Launch', clientName: 'MULLER  gmbh', clientNote: 'Old', rentalPrice: '700.00' }),
    ...earlier(-200, { name: 'Retreat', clientName: 'Muller GmbH', status: 'lost', rentalPrice: '90.00' }),
    ...earlier(-100, { name: 'Jubilee', clientName: 'Müller GmbH', clientNote: CONTACT, rentalPrice: '500.00' }),
    ...earlier(-50, { name: 'Tasting', clientName: 'Mulberry Ltd', clientNote: 'Bob' }),
  );
  const sales = await phoneOf('sales');
  const suggestions = sales.page.getByRole('listbox', { name: 'Earlier clients' }).getByRole('option');
  await sales.startBooking({ 'Event name': 'Kick-off', Date: DAY, 'Client name': 'mul' });
  await expect(suggestions).toHaveText([/Müller GmbH\s*3 events/, /Mulberry Ltd\s*1 event/]);
  await sales.press(suggestions.first());
  await expect(sales.field('Client contact note')).toHaveValue(CONTACT);

  await sales.fill({ 'Client name': 'berry' });
  await expect(suggestions).toHaveCount(1);
  for (const key of ['ArrowDown', 'Enter']) await sales.page.keyboard.press(key);
  await expect(sales.field('Client name')).toHaveValue('Mulberry Ltd');
  await sales.submit({ 'Client name': 'müller gmbh' });

  await expect(sales.link('+49 171 234 5678')).toHaveAttribute('href', 'tel:+491712345678');
  await expect(sales.link('anna@muller.example')).toHaveAttribute('href', 'mailto:anna@muller.example');
  await sales.follow('müller gmbh');
  await sales.isOn('Client');
  await expect(sales.page.locator('app-client-page app-event-row')).toHaveText([
    /Kick-off/,
    /Jubilee/,
    /Retreat/,
    /Launch/,
  ]);
  await expect(sales.page.locator('app-client-page app-total')).toHaveText([
    /Completed\s*2 events\s*EUR\s1,200.00/,
    /Holds and tentatives\s*1 event\s*EUR\s0.00/,
    /Cancelled and lost\s*1 event\s*EUR\s90.00/,
  ]);
  await sales.back('Event');
  await sales.back('Events');
  for (const query of ['roth', '1712345678']) {
    await sales.fill({ 'Search events': 'nobody' });
    await sales.sees('No events match');
    await sales.fill({ 'Search events': query });
    await expect(sales.page.locator('app-event-row')).toHaveText([/Kick-off/, /Jubilee/]);
  }
});

test('a loss takes a reason and a note, which go when the event is reinstated', async ({ hotel, phoneOf }) => {
  await bookGala(hotel, { status: 'hold' });
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.changeStatus('Mark lost');
  await sales.fill({ 'Why? (optional)': 'Went elsewhere', 'Note (optional)': 'Chose the castle' });
  // Once there is a note, a tap beside the dialog leaves it open.
  await expect(sales.page.locator('ion-modal ion-backdrop')).toHaveJSProperty('tappable', false);
  await sales.page.mouse.click(5, 5);
  await sales.answer('Mark lost');
  await sales.sees(/Went elsewhere · .?Chose the castle/);
  await sales.tap('Reinstate as hold');
  await sales.doesNotSee('Chose the castle');
});

for (const [leaving, change] of [
  ['is deactivated', { Active: false }],
  ['moves to operations', { Role: 'Operations', Department: 'Setup' }],
]) {
  test(`an owner who ${leaving} hands over what is not over or has a payment due`, async ({ hotel, phoneOf }) => {
    const event = (name, days, fields?) =>
      booking(hotel.salon, `${addDays(TODAY, days)} 09:00-10:00`, { name, ...fields });
    const unpaid = event('Unpaid', -20);
    await (
      await hotel.as('sales')
    ).save(
      ...event('Ahead', 20),
      ...event('Over', -30),
      ...event('Lost', 30, { status: 'lost' }),
      ...event('Call again', 40, { status: 'lost', followUpDate: addDays(TODAY, 9) }),
      ...unpaid,
      create('Payment', { eventId: unpaid[0].id, amount: '100.00', dueDate: addDays(TODAY, 10) }),
    );
    const admin = await phoneOf('admin');
    await admin.tab('More');
    await admin.follow('Users');
    await admin.follow('Sam Sales');
    await admin.doesNotSee('Hand their');
    await admin.fill(change);
    await admin.sees('Hand their 3 open events over to');
    await admin.submit({ 'Hand their 3 open events over to': 'Cleo Coordinator' }, 'Users');
    await admin.synced();

    const coordinator = await hotel.as('coordinator');
    const hers = (await coordinator.all('Event')).filter(({ fields }) => fields.ownerId === coordinator.user.id);
    expect(hers.map(({ fields }) => fields.name).sort()).toEqual(['Ahead', 'Call again', 'Unpaid']);
    await admin.back('More');
    await admin.tab('Events');
    await admin.tap('Filters');
    await admin.fill({ Owner: 'Sam Sales' });
    await expect(admin.page.locator('app-event-row')).toHaveText([/Lost/, /Over/]);
  });
}
