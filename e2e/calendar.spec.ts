import { booking } from '../test/support/changes';
import { EVENING, expect, test } from './support/fixtures';

test('a user turns a calendar link on, copies it, replaces it and turns it off', async ({ hotel, phoneOf }) => {
  await (await hotel.as('coordinator')).save(...booking(hotel.ballroom, EVENING));
  const sales = await phoneOf('sales', { permissions: ['clipboard-read', 'clipboard-write'] });
  await sales.tab('More');
  await sales.follow('Calendar link');
  await sales.tap('Create link');
  await sales.tap('Copy address');
  await sales.sees('Address copied.');
  const mine = await sales.page.evaluate(() => navigator.clipboard.readText());
  await expect(sales.link('Open in calendar app')).toHaveAttribute('href', mine.replace('http:', 'webcal:'));
  expect(await (await fetch(mine)).text()).toMatch(/^BEGIN:VCALENDAR(?!.*Spring gala)/s);

  await sales.back('More');
  await sales.follow('Calendar link');
  await sales.sees('shows your own events');
  await sales.press(sales.segment('All events'));
  await sales.tap('Replace link');
  await sales.answer('Replace link');
  const all = await sales.page.locator('code').innerText();
  expect(await (await fetch(all)).text()).toContain('SUMMARY:Spring gala');
  expect((await fetch(mine)).status).toBe(404);

  await sales.tap('Turn off');
  await sales.answer('Turn off');
  await expect(sales.button('Create link')).toBeVisible();
  expect((await fetch(all)).status).toBe(404);

  await sales.back('More');
  await sales.goOffline();
  await sales.follow('Calendar link');
  await expect(sales.page.getByRole('alert')).toBeVisible();
  await sales.goOnline();
  await sales.tap('Try again');
  await expect(sales.button('Create link')).toBeVisible();
});

test('an approver’s link starts with everyone’s events', async ({ hotel, phoneOf }) => {
  await (await hotel.as('sales')).save(...booking(hotel.ballroom, EVENING));
  const approver = await phoneOf('approver');
  await approver.page.goto('/calendar');
  await approver.tap('Create link');
  expect(await (await fetch(await approver.page.locator('code').innerText())).text()).toContain('Spring gala');
});

test('Sign-in says whom to ask about a forgotten password', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.page.goto('/');
  await phone.sees('Forgotten your password? Ask your hotel’s admin');
});
