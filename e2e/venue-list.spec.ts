// What the booking form knows about rooms.
import { booking, create, patch } from '../test/support/changes';
import { DAY, EVENING, expect, test, TODAY } from './support/fixtures';

test('the venue list says which rooms are free and big enough, and fills in the usual rental', async ({
  hotel,
  phoneOf,
}) => {
  const terrace = create('Venue', { name: 'Terrace', capacity: 500, rentalPrice: '400.00' });
  await (
    await hotel.as('admin')
  ).save(
    terrace,
    create('Venue', { name: 'Whole floor', capacity: 360, partIds: [hotel.ballroom.id, hotel.salon.id] }),
    patch(hotel.ballroom, { capacities: { Banquet: 170 }, rentalPrice: '1500.00', turnaroundMinutes: 60 }),
  );
  await (
    await hotel.as('sales')
  ).save(
    ...booking(hotel.salon, EVENING),
    ...booking(terrace, EVENING, { name: 'Drinks', status: 'hold' }),
    ...booking(hotel.ballroom, `${DAY} 12:00-17:30`, { name: 'Lunch' }),
  );
  const sales = await phoneOf('sales');
  const [venues, rental] = [sales.field('Venue').locator('option'), sales.field('Rental price (EUR)')];
  await sales.startBooking({ Pax: '180', Date: DAY, Start: '18:00', End: '23:00' });
  await expect(venues).toHaveText([
    'Choose…',
    'Ballroom A · free · holds 300',
    'Salon B · taken · too small (60)',
    'Terrace · optioned · holds 500',
    'Whole floor · taken · holds 360',
  ]);
  await sales.sees(/Short turnaround: “Lunch”.*30 min/);
  await sales.fill({ 'Setup style': 'banquet', Start: '22:00' });
  await expect(venues).toContainText(['Ballroom A · free · too small (170)', 'Whole floor · free']);
  await sales.sees('Ballroom A holds 170 as banquet');
  await sales.doesNotSee('Short turnaround');

  await expect(rental).toHaveValue('1500.00');
  for (const [change, price] of [
    [{ Venue: 'Terrace' }, '400.00'],
    [{ Venue: 'Salon B' }, ''],
    [{ 'Rental price (EUR)': '99', Venue: 'Terrace' }, '99'],
  ]) {
    await sales.fill(change);
    await expect(rental).toHaveValue(price);
  }
});

test('an address fills in the form, leaving out what it gets wrong', async ({ hotel, phoneOf }) => {
  await (await hotel.as('admin')).save(patch(hotel.ballroom, { rentalPrice: '1500.00' }));
  const sales = await phoneOf('sales');
  await sales.synced();
  const shows = async (values) => {
    for (const [label, value] of Object.entries(values)) await expect(sales.field(label)).toHaveValue(value);
  };
  await sales.page.goto('/book?venue=gone&date=2027-02-30&start=25:00&end=soon&pax=-3');
  await shows({ Venue: '', Date: TODAY, Start: '09:00', End: '17:00', Pax: '' });
  await sales.page.goto(`/book?venue=${hotel.salon.id}&date=${DAY}&start=22:30`);
  await shows({ Venue: hotel.salon.id, Date: DAY, Start: '22:30', End: '00:30' });
  await sales.back('Diary');

  await sales.page.goto(`/book?venue=${hotel.ballroom.id}&date=${DAY}&start=18:00&end=24:00&pax=180&setup=Banquet`);
  await sales.submit({ 'Event name': 'Wedding' });
  const api = await hotel.as('sales');
  await expect.poll(() => api.all('Event')).toMatchObject([{ fields: { pax: 180 } }]);
  expect(await api.all('VenueBlock')).toMatchObject([
    {
      fields: {
        localStart: `${DAY}T18:00`,
        localEnd: expect.stringMatching(/11T00:00$/),
        setupStyle: 'Banquet',
        rentalPrice: '1500.00',
      },
    },
  ]);
});
