import { gala } from '../test/support/changes';
import { EVENING, expect, test } from './support/fixtures';

test('the browser’s Back never reopens a screen that was closed, saved or discarded', async ({ hotel, phoneOf }) => {
  await (await hotel.as('sales')).save(...gala(hotel, EVENING));
  const sales = await phoneOf('sales', { viewport: { width: 1280, height: 800 }, hasTouch: false });
  await sales.openEvent('Spring gala');
  await sales.follow('Edit menu');
  await sales.back('Event');
  await sales.follow('Edit booking');
  await sales.submit({ Pax: '180' });

  await sales.follow('Edit booking');
  await sales.fill({ Pax: '5' });
  await sales.tap('Back');
  await sales.answer('Keep editing');
  await expect(sales.page).toHaveURL(/edit$/);
  await sales.tap('Back');
  await sales.answer('Discard');
  await sales.isOn('Event');

  await sales.follow('Move');
  await sales.isOn('Move event');
  await sales.page.reload();
  await sales.back('Event');

  for (const heading of ['Events', 'Diary']) {
    await sales.page.goBack();
    await sales.isOn(heading);
  }
});

test('after the browser’s Back and Forward, the arrow still goes back one screen', async ({ hotel, phoneOf }) => {
  await (await hotel.as('sales')).save(...gala(hotel, EVENING));
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Counts');
  await sales.isOn('Counts');
  await sales.page.goBack();
  await sales.isOn('Event');
  await sales.page.goForward();
  await sales.isOn('Counts');
  await sales.back('Event');
  await sales.back('Events');
});
