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

test('an installed app’s scripts come from the cache that was filled as it installed', async ({ phoneOf }) => {
  const sales = await phoneOf('sales', { serviceWorkers: 'allow' });
  await sales.install();
  // Angular's worker has copies too, so only marked ones show which cache answers.
  const answers = await sales.page.evaluate(async () => {
    const cache = await caches.open((await caches.keys()).find((name) => name.startsWith('banquet-script')));
    const markAndFetch = async ({ url }) => {
      await cache.put(url, new Response(`marked ${new URL(url).pathname}`));
      return (await fetch(url)).text();
    };
    return Promise.all((await cache.keys()).map(markAndFetch));
  });
  expect(answers.sort()).toEqual([
    expect.stringMatching(/^marked \/main-/),
    expect.stringMatching(/^marked \/screens-/),
  ]);
});
