import { booking } from '../test/support/changes';
import { expect, test, TODAY } from './support/fixtures';

test('a launch needs only its own script, and the other is asked for again if it did not come', async ({
  hotel,
  phoneOf,
}) => {
  await (await hotel.as('sales')).save(...booking(hotel.ballroom, `${TODAY} 18:00-22:00`, { name: 'Wedding' }));
  const sales = await phoneOf('sales');
  await expect(sales.button(/^Wedding/)).toBeVisible();

  await sales.page.route('**/screens-*.js', (route) => route.abort());
  await Promise.all([
    sales.page.waitForEvent('requestfailed', (request) => request.url().includes('/screens-')),
    sales.page.reload(),
  ]);
  await expect(sales.button(/^Wedding/)).toBeVisible();

  await sales.page.unroute('**/screens-*.js');
  await sales.openEvent('Wedding');
});
