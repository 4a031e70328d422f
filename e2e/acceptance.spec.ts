import { booking, PASSWORD, patch } from '../test/support/changes';
import { bookGala, statuses } from './support/events';
import { DAY, EVENING, expect, FIRST_NUMBER, MONTH, test, withServer } from './support/fixtures';

const SECOND_EVENT = { 'Event name': 'Late party', Date: DAY, Start: '20:00', End: '23:00' };

test('1. Create an event', ({ newPhone }) =>
  withServer(async ({ url }) => {
    const admin = await newPhone({ baseURL: url });
    await admin.signIn('admin@example.com', { password: PASSWORD });
    await admin.isOn('Set up your hotel');
    await admin.submit({ 'Hotel name': 'Hotel Aurora', Currency: 'EUR · Euro', 'Time zone': 'Europe/Berlin' }, 'Diary');
    await admin.sees('No venues yet');
    await admin.tab('Events');
    await admin.sees('No events. Tap + to create one.');
    await admin.follow('New booking');
    await admin.sees('Add a venue first');
    await admin.back('Events');

    await admin.tab('Diary');
    await admin.follow('Add venue');
    await admin.submit({ Name: 'Ballroom A', Capacity: '300' }, 'Diary');
    await admin.tap(/^Book Ballroom A on Sat/);
    await admin.submit({ 'Event name': 'Spring gala', Pax: '200', Status: 'Tentative' });
    await admin.back('Diary');
    await expect(admin.group('Ballroom A').getByRole('img', { name: /Spring gala.*Tentative/ })).toHaveCSS(
      'background-color',
      'rgb(255, 196, 9)',
    );
    await admin.tab('Events');
    await expect(admin.link('Spring gala')).toContainText(/Sat.*200 pax.*Tentative/);
  }));

test('2. Definite overlap is refused', async ({ hotel, phoneOf }) => {
  await bookGala(hotel);
  const sales = await phoneOf('sales');
  await sales.startBooking({ ...SECOND_EVENT, Status: 'Definite' });
  await sales.tap('Save');
  await expect(sales.page.getByRole('alert')).toContainText('Venue already booked');
  await expect(sales.field('Event name')).toHaveValue('Late party');
  await sales.tap('Back');
  await sales.answer('Discard');
  await sales.sees('1 event ·');
  await sales.synced();
  expect(await (await hotel.as('sales')).all('Event')).toHaveLength(1);
});

test('3. Tentative overlap is allowed with a warning', async ({ hotel, phoneOf }) => {
  await bookGala(hotel);
  const sales = await phoneOf('sales');
  await sales.startBooking({ ...SECOND_EVENT, Status: 'Tentative' });
  await sales.submit({});
  await sales.sees(/Second option: “Spring gala”/);
  await sales.synced();
  expect(await statuses(hotel)).toEqual({ 'Spring gala': 'definite', 'Late party': 'tentative' });
  await sales.changeStatus('Make definite');
  await sales.sees('Venue already booked');
});

test('4. Totals add up', async ({ hotel, phoneOf }) => {
  await (await hotel.as('sales')).save(...booking(hotel.ballroom, EVENING));
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit menu');
  await sales.tap(/^Add Gala dinner/);
  await expect(sales.field('Quantity')).toHaveValue('200');
  await sales.sees('EUR 10,000.00');
  await sales.submit({});
  await sales.follow('Edit requirements');
  await sales.tap(/^Add Projector/);
  await sales.submit({});
  await sales.follow('Edit booking');
  await sales.submit({ 'Rental price (EUR)': '2000' });
  await sales.sees(/Total\s*before service charge and tax\s*EUR\s12,300\.00/);
});

test('5. Forecast is weighted', async ({ hotel, phoneOf }) => {
  await bookGala(hotel, { status: 'tentative', typeId: hotel.wedding.id });
  const sales = await phoneOf('sales');
  await sales.tab('Forecast');
  await expect(sales.link(MONTH)).toContainText('6,150.00');
  await sales.sees(/Tentative\s*counted at 50%\s*6,150\.00/);
  await sales.sees(/Wedding\s*6,150\.00/);
  await sales.follow(MONTH);
  await sales.follow(/Spring gala.*6,150\.00/);
  await sales.changeStatus('Make definite');
  await sales.back(MONTH);
  await sales.back('Forecast');
  await expect(sales.link(MONTH)).toContainText('12,300.00');
});

test('6. Event order generation', async ({ hotel, phoneOf }) => {
  await bookGala(hotel);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.tap('Generate event order');
  await sales.sees(FIRST_NUMBER);
  await expect(sales.page.getByRole('table', { name: 'Menu: Kitchen' })).toContainText(/200\s*Gala dinner/);
  await expect(sales.page.getByRole('table', { name: 'Requirements: AV' })).toContainText(/1\s*Projector/);
  const { name, pages } = await sales.sharePdf();
  expect(name).toBe(`${FIRST_NUMBER}-revision-1.pdf`);
  for (const words of [
    FIRST_NUMBER,
    'DRAFT',
    '18:00–22:00',
    '200 Gala dinner',
    'Requirements: AV',
    'EUR 12,300.00',
    'page 1 of 1',
  ])
    expect(pages[0]).toContain(words);
});

test('7. Self-approval is blocked', async ({ hotel, phoneOf }) => {
  await bookGala(hotel);
  const approver = await phoneOf('approver');
  await approver.openEvent('Spring gala');
  await approver.tap('Generate event order');
  await approver.tap('Submit for approval');
  await approver.back('Event');
  await approver.tap('Open event order');
  await expect(approver.button('Approve')).toBeDisabled();
  await approver.sees('another approver must decide');
});

test('8. Reject needs a comment', async ({ hotel, phoneOf }) => {
  const order = await hotel.submitted(await bookGala(hotel));
  const [director, sales] = [await phoneOf('director'), await phoneOf('sales')];
  await director.openOrder('Spring gala');
  await director.tap('Reject');
  await expect(director.field('Comment')).toHaveAccessibleDescription('Say why you are rejecting this order.');
  await expect(director.field('Comment')).toBeFocused();
  expect((await (await hotel.as('sales')).read(order)).status).toBe('submitted');
  await director.fill({ Comment: 'The rental is too low.' });
  await director.tap('Reject');
  await director.sees(/^Rejected$/);
  await sales.tab('Approvals');
  await expect(sales.orderRow('Spring gala')).toContainText(/Rejected\s*The rental is too low/);
});

test('9. Dispatch and acknowledgement', async ({ hotel, phoneOf }) => {
  await hotel.submitted(await bookGala(hotel));
  const approver = await phoneOf('approver');
  await approver.openOrder('Spring gala');
  await approver.tap('Approve');
  await approver.sees(/^Dispatched$/);
  for (const login of ['kitchen', 'av']) {
    await approver.doesNotSee('Fully acknowledged');
    const recipient = await phoneOf(login);
    await recipient.openOrder(/Spring gala.*To acknowledge/);
    await recipient.tap('Acknowledge');
    await recipient.synced();
    if (login === 'kitchen') await approver.sees(/Kitchen\s*Kim Kitchen.*AV\s*Not yet acknowledged/);
  }
  await approver.sees('Fully acknowledged');
  expect((await approver.sharePdf()).pages[0]).not.toMatch(/DRAFT|NOT YET/);
  await expect((await phoneOf('setup')).orderRow('Spring gala')).toContainText('For information');
});

test('10. Edits outdate an approved order', async ({ hotel, phoneOf }) => {
  const event = await bookGala(hotel);
  await hotel.dispatched(event);
  const [sales, kitchen] = [await phoneOf('sales'), await phoneOf('kitchen')];
  await sales.openEvent('Spring gala');
  await sales.follow('Edit booking');
  await sales.submit({ Pax: '220' });
  await sales.sees('Followed the head count: Gala dinner (200 → 220).');
  await sales.sees('EUR 13,300.00');
  await expect(sales.link(FIRST_NUMBER)).toContainText('Outdated');
  await sales.follow('Booking history');
  await sales.sees(/Pax\s*200 → 220/);

  await kitchen.follow(/Spring gala.*Outdated: changes pending/);
  await kitchen.sees('Outdated: do not work from this order');
  await expect(kitchen.button('Acknowledge')).toBeHidden();
  await hotel.dispatched(event);
  await kitchen.follow('Open revision 2');
  await kitchen.doesNotSee(/^Revision 1$/);
  await expect(kitchen.page.getByRole('table', { name: 'Menu: Kitchen' })).toContainText(/220\s*Gala dinner/);
  await kitchen.back('Approvals');
  await expect(kitchen.orderRow('Spring gala')).toHaveCount(1);
  await (await hotel.as('sales')).save(patch(event, { status: 'cancelled' }));
  await expect(kitchen.orderRow('Spring gala')).toContainText('Cancelled');
});

test('11. Offline edits sync', async ({ hotel, phoneOf }) => {
  await bookGala(hotel);
  const [sales, coordinator] = [await phoneOf('sales', { serviceWorkers: 'allow' }), await phoneOf('coordinator')];
  await sales.install();
  await sales.goOffline();
  await sales.openEvent('Spring gala');
  await sales.follow('Edit booking');
  await sales.submit({ 'Event name': 'Summer gala' });
  await sales.page.reload();
  await sales.sees('Summer gala');
  await sales.sees('Pending sync: 1');
  await coordinator.tab('Events');
  await coordinator.sees('Spring gala');

  await sales.goOnline();
  await coordinator.sees('Summer gala');
  await sales.synced();
});
