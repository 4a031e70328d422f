import { addDays } from '../src/rules/time/property-time';
import { booking, gala, patch } from '../test/support/changes';
import { DAY, EVENING, expect, test, TODAY } from './support/fixtures';

test('bad input gets its message beside the field, and what was typed stays', async ({ hotel, phoneOf }) => {
  const sales = await phoneOf('sales');
  await sales.startBooking({
    Pax: '10001',
    Date: '2027-03-27',
    Start: '18:00',
    End: '02:30',
    'Rental price (EUR)': '1.250',
  });
  await sales.tap('Save');
  const problems = {
    'Event name': /required/,
    Pax: /1 to 10,000/,
    End: /02:30 does not exist/,
    'Rental price (EUR)': /ambiguous/,
  };
  for (const [label, problem] of Object.entries(problems))
    await expect(sales.field(label)).toHaveAccessibleDescription(problem);
  await expect(sales.field('Event name')).toBeFocused();
  await expect(sales.field('Rental price (EUR)')).toHaveValue('1.250');

  await sales.field('Option date').pressSequentially('03');
  await sales.tap('Save');
  await expect(sales.field('Option date')).toHaveAccessibleDescription(/incomplete/);
  await sales.fill({ End: '07:00', 'Option date': '2027-03-01' });
  await expect(sales.field('End')).toHaveAccessibleDescription(/by 06:00/);
  await sales.fill({ 'Event name': ' <b>Ball</b> ', Pax: '301', End: '04:00', 'Rental price (EUR)': '1.250,00' });
  await expect(sales.field('End')).toHaveAccessibleDescription('Ends the next day.');
  await sales.submit({});
  await sales.sees('<b>Ball</b>');
  await sales.sees('Over capacity: Ballroom A holds 300');
  await sales.synced();
  expect(await (await hotel.as('sales')).all('VenueBlock')).toMatchObject([
    { fields: { start: '2027-03-27T17:00:00.000Z', end: '2027-03-28T02:00:00.000Z', rentalPrice: '1250.00' } },
  ]);
});

test('leaving a changed form asks first, by the app’s Back or the browser’s', async ({ phoneOf }) => {
  const sales = await phoneOf('sales');
  await sales.tab('Events');
  await sales.follow('New booking');
  await sales.back('Events');
  await sales.startBooking({ 'Event name': 'Half typed' });
  await sales.tap('Back');
  await sales.answer('Keep editing');
  await sales.page.evaluate(() => history.back());
  await sales.answer('Keep editing');
  await expect(sales.field('Event name')).toHaveValue('Half typed');
  await expect(sales.page).toHaveURL(/book$/);
  await sales.tap('Back');
  await sales.answer('Discard');
  await sales.isOn('Events');
  await sales.follow('New booking');
  await expect(sales.field('Event name')).toHaveValue('');
});

test('a change that arrives while a form is open wipes nothing, and only changed fields are sent', async ({
  hotel,
  phoneOf,
}) => {
  const [event, room, ...lines] = gala(hotel, EVENING);
  const api = await hotel.as('coordinator');
  await api.save(event, room, ...lines);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit booking');
  await sales.fill({ 'Client name': 'Acme', 'Rental price (EUR)': '2000' });
  await api.save(patch(event, { pax: 150 }), patch(room, { venueId: hotel.salon.id }));
  await sales.sees('Someone has moved this block');
  await expect(sales.field('Client name')).toHaveValue('Acme');

  const [request] = await Promise.all([sales.page.waitForRequest(/\/sync$/), sales.submit({})]);
  expect(request.postDataJSON().changes).toEqual([patch(event, { clientName: 'Acme' })]);
  await sales.sees(/Pax\s*150/);
  await sales.sees('Salon B');
});

test('the Events list searches and filters', async ({ hotel, phoneOf }) => {
  await (
    await hotel.as('sales')
  ).save(
    ...booking(hotel.ballroom, EVENING, { name: 'Łódź 婚宴', typeId: hotel.wedding.id }),
    ...booking(hotel.salon, `${addDays(DAY, 2)} 00:30-02:00`, {
      name: 'Board',
      clientName: 'Société Lumen',
      status: 'hold',
    }),
  );
  await (
    await hotel.as('coordinator')
  ).save(...booking(hotel.salon, `${addDays(TODAY, -9)} 10:00-11:00`, { name: 'Over' }));
  const sales = await phoneOf('sales');
  await sales.tab('Events');
  const listed = (...names) => expect(sales.page.locator('app-event-row strong')).toHaveText(names);
  await listed('Łódź 婚宴', 'Board', 'Over');
  await sales.fill({ 'Search events': 'LODZ' });
  await listed('Łódź 婚宴');
  await sales.fill({ 'Search events': 'societe' });
  await listed('Board');
  await sales.fill({ 'Search events': '' });
  await sales.tap('Filters');
  for (const [filter, ...names] of [
    [{ Status: 'Completed' }, 'Over'],
    [{ 'Event type': 'Wedding' }, 'Łódź 婚宴'],
    [{ Owner: 'Cleo Coordinator' }, 'Over'],
    [{ From: DAY, To: addDays(DAY, 1) }, 'Łódź 婚宴'],
  ]) {
    await sales.fill(filter);
    await listed(...names);
    await sales.tap('Clear filters');
  }
});

test('cancelling asks first, an event comes back as a hold, and history speaks in names', async ({
  hotel,
  phoneOf,
}) => {
  await (await hotel.as('sales')).save(...booking(hotel.ballroom, EVENING));
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.changeStatus('Mark lost');
  await sales.answer('Keep event');
  await sales.changeStatus('Cancel event');
  await sales.answer('Cancel event');
  await sales.sees(/^Cancelled$/);
  await expect(sales.button('Generate event order')).toBeHidden();
  await sales.tap('Reinstate as hold');
  await sales.sees(/^Hold$/);
  await sales.follow('Edit booking');
  await sales.tap('Owner, billing and internal notes');
  await sales.submit({ Owner: 'Cleo Coordinator', 'Event type': 'Wedding', Venue: 'Salon B' });
  await sales.follow('Booking history');
  await sales.sees(/Owner\s*Sam Sales\s*→\s*Cleo Coordinator/);
  await sales.sees(/Status\s*Definite\s*→\s*Cancelled/);
  await sales.sees(/18:00–22:00.*Ballroom A\s*→\s*Salon B/);
  await sales.doesNotSee(/[0-9a-f]{8}-[0-9a-f]{4}|T17:00|Lost/);
});

test('an expired option gets a badge, and its owner a notice until it is dismissed', async ({ hotel, phoneOf }) => {
  await (
    await hotel.as('sales')
  ).save(...booking(hotel.ballroom, EVENING, { status: 'hold', optionDate: addDays(TODAY, -1) }));
  const sales = await phoneOf('sales');
  const eventsTab = sales.page.locator('ion-tab-button', { hasText: 'Events' });
  await expect(eventsTab).toHaveText(/Events\s*1/);
  await sales.tab('Events');
  await sales.sees('Option expired: “Spring gala”');
  await sales.tap('Dismiss');
  await expect(eventsTab).toHaveText('Events');
  await sales.page.reload();
  await expect(sales.link('Spring gala')).toContainText(/Hold\s*Option expired/);
  await sales.doesNotSee('Option expired: “Spring gala”');
});
