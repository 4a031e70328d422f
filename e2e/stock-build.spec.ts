import { gala } from '../test/support/changes';
import { openHotel } from '../test/support/hotel';
import { buildStock } from '../test/support/release';
import { EVENING, expect, test, withServer } from './support/fixtures';

test('Angular’s stock output installs, and makes an order and its PDF offline', async ({ newPhone }, testInfo) => {
  test.setTimeout(600_000);
  const cli = await buildStock(testInfo.outputPath('stock'));
  await withServer(
    async ({ database, url }) => {
      const hotel = await openHotel(database, url);
      await (await hotel.as('sales')).save(...gala(hotel, EVENING));
      const sales = await newPhone({ baseURL: url, serviceWorkers: 'allow' });
      await sales.signIn(hotel.email('sales'));
      await expect(sales.page.locator('script[type="module"][src^="main-"]')).toHaveCount(1);
      await sales.install();
      await sales.hears();
      await sales.goOffline();
      await sales.page.reload();
      await sales.openEvent('Spring gala');
      await sales.tap('Generate event order');
      await sales.isOn('Event order');
      expect((await sales.sharePdf()).pages[0]).toContain('Gala dinner');
    },
    { cli },
  );
});
