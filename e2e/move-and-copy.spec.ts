import { moveChanges, shiftedTo } from '../src/rules/booking/move';
import { eventFile } from '../src/rules/records/event-file';
import { block, booking, gala, patch, ZONE } from '../test/support/changes';
import { expect, test } from './support/fixtures';

// 2038 has 2027's calendar, and Berlin's clocks go forward on 28 March.
const starts = async (client, { id }) =>
  (await client.all('VenueBlock')).flatMap(({ fields }) => (fields.eventId === id ? fields.localStart : [])).sort();

test('a move shows every clash first, and takes along what a colleague has added', async ({ hotel, phoneOf }) => {
  const server = await hotel.as('coordinator');
  const [event, first] = booking(hotel.ballroom, '2038-03-23 09:00-17:00', { name: 'Congress' });
  await server.save(
    event,
    first,
    block(event, hotel.ballroom, '2038-03-24 19:00-02:30'),
    ...booking(hotel.ballroom, '2038-04-06 10:00-11:00', { name: 'Board' }),
    ...booking(hotel.ballroom, '2038-04-07 20:00-23:00', { name: 'Ball' }),
  );
  await hotel.dispatched(event);
  const sales = await phoneOf('sales');
  await sales.openEvent('Congress');
  await sales.link('Move').evaluate((link) => link.scrollIntoView());
  await sales.follow('Move');
  await sales.tap('Save');
  await expect(sales.field('New date')).toHaveAccessibleDescription(/on this date already/);
  await sales.fill({ 'New date': '2038-03-26' });
  await expect(sales.field('New date')).toHaveAccessibleDescription(/27 Mar 2038: 02:30 does not exist/);
  await sales.fill({ 'New date': '2038-04-06' });
  await sales.sees(/Venue already booked: “Board” .* “Ball” /);
  await sales.tap('Save');
  await expect(sales.page.getByRole('alert')).toContainText('Venue already booked');

  await sales.fill({ 'New date': '2038-03-30' });
  await sales.sees('The rooms are free.');
  await sales.sees('Saving outdates the event order');
  await sales.hears(server.save(block(event, hotel.ballroom, '2038-03-25 09:00-12:00', { name: 'Closing' })));
  await sales.sees('Someone has changed this event’s functions');
  await sales.doubleTap(sales.button('Save'), 80);
  await expect(sales.text(/Moved from .*23 Mar 2038 to .*30 Mar 2038/)).toBeInViewport();
  await sales.isOn('Event');
  await expect.poll(() => starts(server, event)).toEqual(['2038-03-30T09:00', '2038-03-31T19:00', '2038-04-01T09:00']);
  await sales.page.goBack();
  await sales.isOn('Events');
});

test('a completed event asks before it moves, and a copy of it opens as a hold', async ({ hotel, phoneOf }) => {
  const server = await hotel.as('sales');
  const parts = gala(hotel, '2020-03-03 18:00-22:00');
  await server.save(...parts);
  await (await hotel.as('admin')).save(patch(hotel.dinner, { active: false }));
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Move');
  await sales.fill({ 'New date': '2020-03-04' });
  await sales.tap('Save');
  await sales.answer('Keep editing');
  await sales.tap('Save');
  await sales.answer('Change date');
  await sales.isOn('Event');

  await sales.follow('Copy');
  await sales.sees('No longer offered, but copied all the same: Gala dinner.');
  await sales.submit({ Date: '2038-05-04' });
  await sales.sees(/This is the copy. The original stays on .*4 Mar 2020/);
  await sales.sees(/^Hold$/);
  await sales.sees(/EUR\s12,300.00/);
  await sales.tap('Back');
  await sales.sees(/^Completed$/);
});

test('whoever comes second is told when a move and a new function cross', async ({ hotel, phoneOf }) => {
  const server = await hotel.as('coordinator');
  const [event, first] = booking(hotel.ballroom, '2038-03-02 09:00-17:00', { name: 'Congress' });
  await server.save(event, first);
  const sales = await phoneOf('sales');
  await sales.openEvent('Congress');
  await sales.follow('Move');
  await sales.fill({ 'New date': '2038-03-09' });
  await sales.goOffline();
  await sales.submit({});
  await server.save(block(event, hotel.salon, '2038-03-02 19:00-23:00'));
  await sales.goOnline();
  await sales.synced();
  expect(await starts(server, event)).toEqual(['2038-03-02T09:00', '2038-03-02T19:00']);

  await sales.sees('Salon B');
  await sales.follow('Edit booking');
  await sales.tap('Add another venue or day');
  await sales.goOffline();
  await sales.submit({ Venue: 'Ballroom A' });
  const { blocks } = shiftedTo(eventFile(await server.all('VenueBlock')).blocks, '2038-03-16', ZONE);
  await server.save(...moveChanges(blocks));
  await sales.goOnline();
  await sales.synced();
  expect(await starts(server, event)).toEqual(['2038-03-16T09:00', '2038-03-16T19:00']);

  await sales.page.goto('/unsent');
  await sales.sees('A colleague added a function to “Congress” that would have been left on its old date.');
  await sales.sees('A colleague moved “Congress” to another date before your new function arrived.');
});

test('weekly copies are made once each, offline too, and each month’s total can be read off', async ({
  hotel,
  phoneOf,
}) => {
  const server = await hotel.as('sales');
  await server.save(
    ...booking(hotel.salon, '2038-01-26 12:00-14:00', { name: 'Rotary lunch', pax: 20, rentalPrice: '988.00' }),
    ...booking(hotel.salon, '2038-04-06 13:00-15:00', { name: 'Board' }),
  );
  const sales = await phoneOf('sales');
  await sales.openEvent('Rotary lunch');
  await sales.follow('Copy');
  await sales.fill({ Repeat: 'Weekly', Until: '2040-01-01' });
  await sales.goOffline();
  await sales.tap('Save');
  await expect(sales.field('Until')).toHaveAccessibleDescription(/At most 60 copies/);
  await sales.fill({ Until: '2038-04-06' });
  const taken = sales.page.getByRole('checkbox', { name: /6 Apr 2038.*Second option: “Board”/ });
  await expect(taken).not.toBeChecked();
  await sales.press(taken);
  await sales.sees(/10 copies\s*1 has a warning/);
  await sales.press(taken);
  await sales.sees(/^9 copies$/);
  await sales.doubleTap(sales.button('Save'), 80);
  await sales.sees('Copied to 9 dates as holds');
  await sales.sees('Pending sync: 9');
  await sales.goOnline();
  await sales.synced();
  expect(await server.all('Event')).toHaveLength(11);

  await sales.back('Events');
  await sales.tap('Filters');
  await sales.fill({ From: '2038-02-01', To: '2038-02-28' });
  await sales.sees(/4 events · EUR\s3,952.00/);
  await sales.fill({ From: '2038-03-01', To: '2038-03-31' });
  await sales.sees(/5 events · EUR\s4,940.00/);
});
