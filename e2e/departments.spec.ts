// What a department reads: its inbox, its orders and its day sheet.
import { addDays } from '../src/rules/time/property-time';
import { block, booking, gala, menuLine, patch, when } from '../test/support/changes';
import { bookCongress } from '../test/support/congress';
import { bookGala } from './support/events';
import { DAY, EVENING, expect, test, TODAY } from './support/fixtures';

const choose = (phone, name) => phone.press(phone.segment(name));

test('each department opens a revised congress on its own changes and work, and the day sheet works offline', async ({
  hotel,
  phoneOf,
}) => {
  const congress = await bookCongress(hotel, DAY);
  await hotel.dispatched(congress.event);
  await congress.revise();
  await hotel.dispatched(congress.event);

  const av = await phoneOf('av');
  await av.openOrder('Cardiology congress');
  await expect(av.text('Added: 1 × Wireless microphone')).toBeInViewport();
  await expect(av.page.getByRole('table', { name: 'Menu: Kitchen' })).toHaveCount(0);
  await choose(av, 'Whole order');
  await expect(av.page.getByRole('table', { name: 'Menu: Kitchen' })).toHaveCount(4);
  await av.sees('EUR 71,033.50');

  const kitchen = await phoneOf('kitchen', { serviceWorkers: 'allow' });
  await kitchen.install();
  await kitchen.openOrder('Cardiology congress');
  await expect(kitchen.text('Coffee and pastries: 220 → 205')).toBeInViewport();
  await expect(kitchen.text('Removed: 180 × Midnight snack')).toBeInViewport();
  const order = await kitchen.sharePdf();
  expect(order.pages.join('\n')).toMatch(
    /Removed: 180 × Midnight snack.*10:30 205 Coffee and pastries CHANGED.*2 nut allergies/s,
  );
  await kitchen.back('Approvals');

  await kitchen.goOffline();
  await choose(kitchen, 'Day sheet');
  await kitchen.tap(/^Go to date/);
  await kitchen.fill({ 'Go to date': DAY });
  await kitchen.tap('Next day');
  const totals = kitchen.page.getByRole('table', { name: 'This day’s functions' });
  await expect(totals).toContainText(/^\D*410\s*Coffee and pastries/);
  expect((await kitchen.sharePdf()).pages.join()).toMatch(/19:45 156 Beef fillet.*410 Coffee and pastries/s);
  await kitchen.goOnline();
  await (await hotel.as('sales')).save(patch(congress.event, { pax: 300 }));
  await kitchen.sees('The totals leave out cancelled and outdated orders: Cardiology congress.');
  await expect(totals).toBeHidden();
});

test('an open order says who approved or acknowledged it, and keeps a comment that came too late', async ({
  hotel,
  phoneOf,
}) => {
  const order = await hotel.submitted(await bookGala(hotel));
  const approver = await phoneOf('approver');
  await approver.openOrder('Spring gala');
  await approver.fill({ Comment: 'Too few waiters' });
  const colleague = await hotel.as('director');
  await colleague.save(patch(order, { status: 'approved' }));
  await expect(approver.text('Approved by Dan Director, and dispatched to Kitchen, AV.')).toBeInViewport();
  await approver.sees('Your comment was not sent');
  await expect(approver.field('Comment')).toHaveValue('Too few waiters');

  const kitchen = await phoneOf('kitchen');
  await kitchen.openOrder('Spring gala');
  await kitchen.sees(/^To acknowledge$/);
  await kitchen.text('Sent to').scrollIntoViewIfNeeded();
  await kitchen.tap('Acknowledge');
  await expect(kitchen.text('Acknowledged for Kitchen by Kim Kitchen.')).toBeInViewport();
  await kitchen.sees(/^Acknowledged$/);
});

test('Setup reads an order that asks nothing of it, with nothing to acknowledge', async ({ hotel, phoneOf }) => {
  const [event, room, ...lines] = gala(hotel, EVENING);
  const sales = await hotel.as('sales');
  await sales.save(event, room, ...lines);
  await sales.save(patch(room, { note: '18 rounds of 10' }));
  await hotel.dispatched(event);
  const setup = await phoneOf('setup');
  await setup.openOrder(/For information/);
  await setup.sees('There is nothing to acknowledge');
  await setup.sees('18 rounds of 10');
  await expect(setup.button('Acknowledge')).toBeHidden();
});

test('the kitchen sees at once that a hold has moved to another day', async ({ hotel, phoneOf }) => {
  const sales = await hotel.as('sales');
  const [event, room, ...lines] = gala(hotel, `${addDays(DAY, 3)} 19:00-03:00`, { status: 'hold' });
  await sales.save(event, room, ...lines, block(event, hotel.salon, `${addDays(DAY, 4)} 10:00-12:00`));
  await hotel.dispatched(event);
  const kitchen = await phoneOf('kitchen');
  const row = kitchen.page.locator('app-order-row');
  await expect(row).toContainText(/Continues.*Hold\s*To acknowledge/);

  await sales.save(patch(room, { venueId: hotel.salon.id, ...when(`${DAY} 20:00-02:00`) }));
  await kitchen.sees('has changed its dates');
  await expect(row).toContainText(/20:00\s*Spring gala\s*Salon B.*The order says: .*19:00 · Ballroom A/);
  await choose(kitchen, 'Day sheet');
  await kitchen.tap(/^Go to date/);
  await kitchen.fill({ 'Go to date': DAY });
  await kitchen.sees(/^Awaiting an order$/);
  await kitchen.sees('The totals leave out functions that await an order: Spring gala · 200 pax.');
  await kitchen.tap('Next day');
  await kitchen.sees('Since last night, until 02:00');
});

test('a cook with 40 orders sees today’s work at once', async ({ hotel, phoneOf }) => {
  const sales = await hotel.as('sales');
  for (let days = -15; days < 25; days++) {
    const [event, room] = booking(hotel.salon, `${addDays(TODAY, days)} 19:00-23:59`, {
      name: days === 0 ? 'Tonight’s dinner' : `Dinner ${days}`,
    });
    await sales.save(event, room, menuLine(event, hotel.dinner, 200));
    await hotel.dispatched(event);
  }
  const kitchen = await phoneOf('kitchen');
  await expect(kitchen.page.locator('app-paged-list li').first()).toContainText(
    /^Today\s*19:00\s*Tonight’s dinner\s*Salon B · 200 pax/,
  );
  await expect(kitchen.page.locator('app-order-row').first()).toBeInViewport({ ratio: 1 });
  await expect(kitchen.page.getByRole('heading', { level: 2 }).nth(1)).toHaveText('Tomorrow');
});

test('a dietary note goes from the menu to the kitchen, and into the week’s orders, each on its own pages', async ({
  hotel,
  phoneOf,
}) => {
  const congress = await bookCongress(hotel, DAY);
  const [event] = await (await hotel.as('sales')).save(...gala(hotel, `${DAY} 05:00-06:00`));
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit menu');
  await expect(sales.field('Dietary note')).toBeHidden();
  await sales.tap('Allergies and diets');
  await sales.submit({ 'Dietary note': '4 coeliacs' });
  await sales.sees('4 coeliacs');
  expect((await sales.sharePdf('Share quote')).pages.join()).not.toContain('coeliacs');
  await sales.synced();
  await hotel.dispatched(event);
  await sales.hears(hotel.dispatched(congress.event));

  await sales.page.goto('/');
  await choose(sales, 'Sheet');
  await sales.tap(/^Go to date/);
  await sales.fill({ 'Go to date': DAY });
  await sales.press(sales.segment('Week', sales.page.locator('app-day-sheet')));
  await sales.sees('Spring gala');
  const { name, pages } = await sales.sharePdf('Share all orders');
  expect(name).toMatch(/^Event-orders-/);
  expect(pages.filter((page) => page.includes('page 1 of'))).toEqual([
    expect.stringContaining('DAY SHEET'),
    expect.stringMatching(/Spring gala.*Dietary note\s4 coeliacs/s),
    expect.stringContaining('Cardiology congress'),
  ]);

  const kitchen = await phoneOf('kitchen');
  await kitchen.openOrder('Spring gala');
  await expect(kitchen.page.getByRole('note', { name: 'Dietary note' })).toContainText('4 coeliacs');
});

test('an empty inbox leads to the day sheet, which has what no order has brought', async ({ hotel, phoneOf }) => {
  await (await hotel.as('sales')).save(...gala(hotel, `${TODAY} 18:00-22:00`));
  const av = await phoneOf('av');
  await av.sees('No orders have been dispatched to AV yet');
  await av.tap('Open day sheet');
  await av.sees('Spring gala');
  await av.sees('No order yet');
});

test('a device says from when it holds orders, in the inbox and on an earlier day’s sheet', async ({
  hotel,
  phoneOf,
}) => {
  const sales = await hotel.as('sales');
  for (const [name, days] of Object.entries({ 'Old ball': -200, 'Recent lunch': -60 })) {
    const [event, ...parts] = gala(hotel, `${addDays(TODAY, days)} 18:00-22:00`, { name });
    await sales.save(event, ...parts);
    await hotel.dispatched(event);
  }
  const notHeld = /^Orders from before .* are not held on this device/;
  const kitchen = await phoneOf('kitchen');
  await kitchen.sees('Recent lunch');
  await kitchen.sees(notHeld);
  await kitchen.doesNotSee('Old ball');

  await choose(kitchen, 'Day sheet');
  await kitchen.sees('No orders for this day.');
  await kitchen.tap(/^Go to date/);
  await kitchen.fill({ 'Go to date': addDays(TODAY, -200) });
  await kitchen.sees(notHeld);
  await kitchen.doesNotSee('No orders for this day.');
});
