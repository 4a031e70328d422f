import { gala } from '../test/support/changes';
import { statuses } from './support/events';
import { EVENING, expect, test } from './support/fixtures';

test('a booking can be saved before the first download is over, and no total is shown until it is', async ({
  hotel,
  newPhone,
}) => {
  await (await hotel.as('sales')).save(...gala(hotel, EVENING, { name: 'Coming gala' }));
  const sales = await newPhone();
  const release = await sales.holdFirstDownload();
  await sales.signIn(hotel.email('sales'));
  const showsNoAmount = () => expect(sales.page.getByText(/\d\.\d\d/).filter({ visible: true })).toHaveCount(0);

  await sales.tab('Forecast');
  await sales.sees('Loading');
  await showsNoAmount();
  await sales.startBooking({ 'Event name': 'Early bird' });
  await sales.tap('Save');
  await sales.sees('Early bird');
  await sales.back('Events');
  await sales.sees('Coming gala');
  await showsNoAmount();
  await sales.page.setViewportSize({ width: 1280, height: 800 });
  await sales.sees('Expected revenue');
  await showsNoAmount();
  await sales.follow('Coming gala');
  await sales.sees('Loading');
  await showsNoAmount();

  release();
  await sales.sees('12,300.00');
  await sales.synced();
  expect(await statuses(hotel)).toEqual({ 'Coming gala': 'definite', 'Early bird': 'hold' });
});
