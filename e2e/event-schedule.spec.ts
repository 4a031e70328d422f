import { addDays } from '../src/rules/time/property-time';
import { block, booking, gala, requirement } from '../test/support/changes';
import { DAY, EVENING, expect, test } from './support/fixtures';

test('an event of one room is plain, and a congress reads by day, function and time', async ({ hotel, phoneOf }) => {
  const [event, plenary] = booking(hotel.ballroom, `${DAY} 09:00-17:00`, {
    name: 'Congress',
    pax: 220,
    internalNote: 'Pays late',
  });
  const dinner = block(event, hotel.salon, `${addDays(DAY, 1)} 19:00-02:00`, {
    name: 'Gala',
    pax: 50,
    setupStyle: 'Banquet',
    note: 'Dance floor',
  });
  const line = (customName, fields = {}) => requirement(event, { customName, ...fields });
  const extras = Array.from({ length: 80 }, (_, index) => `Extra ${index}`);
  await (
    await hotel.as('sales')
  ).save(
    ...gala(hotel, EVENING),
    event,
    dinner,
    plenary,
    ...extras.map((name) => line(name)),
    line('Snack', { blockId: dinner.id, time: '00:30' }),
    line('Beef', { blockId: dinner.id, time: '19:45', quantity: 50, unitPrice: '42.50', note: 'Two nut allergies' }),
    line('Lectern', { blockId: plenary.id }),
  );
  const sales = await phoneOf('sales');
  const schedule = sales.page.locator('app-event-schedule').filter({ visible: true });
  await sales.openEvent('Spring gala');
  await expect(schedule.getByRole('heading')).toHaveText(['Venue blocks', 'Menu', 'Requirements']);
  await sales.doesNotSee(/Internal note|rates/);
  await sales.back('Events');

  await sales.openEvent('Congress');
  await sales.sees(/Internal note \(not printed\)\s*Pays late/);
  await expect(schedule.locator('h4, strong')).toHaveText([
    / 10 /,
    'Ballroom A',
    'Lectern',
    / 11 /,
    'Gala',
    'Beef',
    'Snack',
    'Whole event',
    ...extras,
  ]);
  await sales.sees(/Gala\s*19:00–02:00 next day · 50 pax\s*Salon B · Banquet\s*Dance floor/);
  await sales.sees(/Beef\s*19:45 · 50 × 42.50.*Two nut allergies\s*2,125.00/);
});
