// Open forms follow colleagues, and store what they show.
import { block, booking, gala, menuLine, patch } from '../test/support/changes';
import { DAY, EVENING, expect, test } from './support/fixtures';

test('a menu follows a colleague, keeps what is typed, and offers a category once there are rates', async ({
  hotel,
  phoneOf,
}) => {
  const [api, [event, room]] = [await hotel.as('coordinator'), booking(hotel.ballroom, EVENING, { pax: 100 })];
  const crew = block(event, hotel.salon, `${DAY} 12:00-13:00`, { name: 'Crew', pax: 30 });
  const dinner = menuLine(event, hotel.dinner, 100);
  await api.save(event, room, crew, dinner, patch(dinner, { blockId: room.id }));
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit menu');
  await sales.tap('Details');
  await expect(sales.field('Category')).toBeHidden();
  await sales.hears(api.save(patch(event, { pax: 120, rates: { beverage: { tax: '19' } } })));
  await expect(sales.field('Quantity')).toHaveValue('120');
  await sales.sees(/^EUR\s6,000\.00/);

  await sales.fill({
    Category: 'Beverage',
    Function: await sales.field('Function').locator('option', { hasText: 'Crew' }).innerText(),
  });
  await expect(sales.field('Quantity')).toHaveValue('30');
  await sales.fill({ Quantity: '120' });
  await sales.tap(/^Add again Gala dinner/);
  const question = sales.group('For which functions?');
  const box = (name) => question.getByRole('checkbox', { name });
  await expect(box('Crew')).toHaveAccessibleDescription('Has this already');
  await expect(box('Ballroom A')).toHaveAccessibleDescription('');
  for (const [name, time] of [
    ['Crew', '12:15'],
    ['Ballroom A', '19:00'],
  ]) {
    await sales.fill({ Time: time }, question);
    await sales.press(box(name));
  }
  await expect(sales.field('Time of Crew')).toHaveValue('12:15');
  await sales.submit({ 'Time of Ballroom A': '19:30' });
  await expect
    .poll(async () =>
      (await api.all('EventMenuLine')).map(({ fields }) => fields).sort((a, b) => a.position - b.position),
    )
    .toMatchObject([
      { blockId: crew.id, quantity: 120, category: 'beverage' },
      { blockId: crew.id, quantity: 30, time: '12:15' },
      { blockId: room.id, quantity: 120, time: '19:30' },
    ]);
});

test('a booking’s refusal goes when the room comes free, and its rental follows the venue', async ({
  hotel,
  phoneOf,
}) => {
  const [api, [event, room]] = [await hotel.as('admin'), gala(hotel, EVENING)];
  const rival = booking(hotel.salon, EVENING, { name: 'Rival' });
  const usual = [patch(hotel.ballroom, { rentalPrice: '2000.00' }), patch(hotel.salon, { rentalPrice: '200.00' })];
  await api.save(...usual, event, room, ...rival);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit booking');
  await sales.fill({ 'Setup style': 'Classroom' });
  await sales.sees('Setup not listed: Ballroom A lists Banquet and Theatre, but not Classroom.');
  await sales.fill({ Venue: 'Salon B' });
  const rental = sales.field('Rental price (EUR)');
  await expect(rental).toHaveValue('200.00');
  await sales.fill({ 'Rental price (EUR)': '1,250' });
  await expect(rental).toHaveAccessibleDescription('Usually 200.00 in this venue.');

  await sales.tap('Save');
  const refusals = sales.page.getByText('Venue already booked');
  await expect(refusals).toHaveCount(2);
  await sales.hears(api.save(patch(rival[0], { status: 'cancelled' }), patch(event, { clientName: 'Acme' })));
  await expect(refusals).toHaveCount(0);
  await expect(sales.field('Client name')).toHaveValue('Acme');
  await sales.submit({});
  await expect.poll(() => api.read(room)).toMatchObject({ venueId: hotel.salon.id, rentalPrice: '1250.00' });
});
