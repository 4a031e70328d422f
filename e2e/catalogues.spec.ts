import { expect, test } from './support/fixtures';

const entryNamed = async (hotel, entity, name) =>
  (await (await hotel.as('admin')).all(entity)).find(({ fields }) => fields.name === name)?.fields;

test('a venue’s parts, capacities, rental and turnaround are behind a disclosure', async ({ hotel, phoneOf }) => {
  const admin = await phoneOf('admin');
  await admin.page.goto('/admin/venues/new');
  await admin.fill({ Name: 'Suite', Capacity: '360', 'Setup styles': 'Banquet, Theatre' });
  await expect(admin.page.locator('form :is(input, textarea)').filter({ visible: true })).toHaveCount(3);
  const disclosure = admin.text('Capacities, rental, turnaround and parts');
  await admin.press(disclosure);
  await admin.fill({
    'Capacity as Banquet': '0',
    'Usual rental': '1.250,50',
    'Turnaround in minutes': '60',
    'Salon B': true,
  });
  await admin.press(disclosure);
  await admin.tap('Save');
  await expect(admin.field('Capacity as Banquet')).toHaveAccessibleDescription(/from 1 to/);
  await expect(admin.field('Salon B')).toHaveAccessibleDescription(/at least two others/);
  await admin.submit({ 'Capacity as Banquet': '220', 'Ballroom A': true }, 'Venues');
  await admin.sees('360 pax · Ballroom A + Salon B · Banquet 220 · Theatre');
  await expect
    .poll(() => entryNamed(hotel, 'Venue', 'Suite'))
    .toMatchObject({ partIds: [hotel.ballroom.id, hotel.salon.id], rentalPrice: '1250.50', turnaroundMinutes: 60 });

  await admin.follow(/^Suite/);
  await expect(admin.field('Capacity as Banquet')).toHaveValue('220');
  await admin.submit({ 'Setup styles': 'Theatre' }, 'Venues');
  await expect.poll(async () => (await entryNamed(hotel, 'Venue', 'Suite')).capacities).toEqual({});

  await admin.page.goto('/admin/menu-items/new');
  await admin.press(admin.text('Category, description and consumption'));
  await admin.submit(
    { Name: 'Wine', 'Unit price': '30', Category: 'Beverage', Description: 'Red\nWhite', 'On consumption': true },
    'Menu items',
  );
  await admin.sees('30.00 per person · On consumption');
  await expect
    .poll(() => entryNamed(hotel, 'MenuItem', 'Wine'))
    .toMatchObject({ category: 'beverage', description: 'Red\nWhite', onConsumption: true });
});
