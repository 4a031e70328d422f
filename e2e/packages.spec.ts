import { booking, create, menuLine, patch } from '../test/support/changes';
import { DAY, expect, test } from './support/fixtures';

test('a day rate goes from the catalogue to the kitchen, beside a custom line', async ({ hotel, phoneOf }) => {
  const api = await hotel.as('sales');
  const [event, room] = booking(hotel.ballroom, `${DAY} 09:00-17:00`, { pax: 80, rentalPrice: '900.00' });
  await api.save(event, room);
  const admin = await phoneOf('admin');
  async function addComponent() {
    await admin.tap('Add a component');
    await expect(admin.field('Name').last()).toBeFocused();
  }
  await admin.page.goto('/admin/menu-items/new');
  await admin.fill({ Name: 'Day rate', 'Unit price': '50' });
  await addComponent();
  await admin.fill(
    { Name: 'Room', Category: 'Venue rental', Value: '0', Department: 'Setup' },
    admin.group('Component 1'),
  );
  await admin.tap('Save');
  await admin.sees('The values must add up to more than zero.');
  await admin.fill({ Value: '20' }, admin.group('Component 1'));
  await addComponent();
  await admin.fill({ Name: 'Coffee', Value: '10', Time: '10:30' }, admin.group('Component 2'));
  await addComponent();
  await admin.fill({ Name: 'Lunch', Value: '25', Time: '12:30' }, admin.group('Component 3'));
  await admin.sees('22.73 of the price');
  await admin.submit({}, 'Menu items');

  await admin.page.goto(`/event/${event.id}/menu`);
  await admin.tap(/^Add Day rate/);
  await admin.tap('Times and price');
  await admin.fill({ 'Time of Lunch': '13:00' });
  await admin.setChecked(admin.page.getByRole('checkbox', { name: /^Clear this function’s own rental/ }), true);
  await admin.tap('Add a custom item');
  await expect(admin.field('Item name')).toBeFocused();
  await admin.fill(
    { 'Unit price': '12', Category: 'Beverage', 'Priced per person': true, 'Item name': 'Bar' },
    admin.group('Custom item'),
  );
  await admin.submit({});
  await admin.sees('Room · 10:30 Coffee · 13:00 Lunch');
  await expect.poll(async () => (await api.read(room)).rentalPrice).toBe('0.00');

  const order = await hotel.dispatched(event);
  expect(await api.read(order)).toMatchObject({
    departments: ['kitchen', 'setup'],
    snapshot: { net: { rental: '1454.40', food: '2545.60', beverage: '960.00' } },
  });
  const kitchen = await phoneOf('kitchen');
  await kitchen.page.goto(`/order/${event.id}/${order.id}`);
  await expect(kitchen.page.locator('app-sheet-view')).toContainText(/13:00\s*80\s*Lunch/);
});

test('two admins edit one package, and neither undoes the other', async ({ hotel, phoneOf }) => {
  const [coffee, lunch] = ['Coffee', 'Lunch'].map((name) => ({ name, category: 'food', value: '5.00' }));
  const item = create('MenuItem', { name: 'Day', kind: 'package', unitPrice: '25.00', components: [lunch] });
  const colleague = await hotel.as('admin');
  await colleague.save(item);
  const admin = await phoneOf('admin');
  await admin.page.goto(`/admin/menu-items/${item.id}`);
  await admin.fill({ Time: '13:00' });
  await admin.hears(colleague.save(patch(item, { components: [coffee, { ...lunch, value: '20.00' }] })));
  await expect(admin.field('Value', admin.group('Component 2'))).toHaveValue('20.00');
  await admin.submit({}, 'Menu items');
  await expect
    .poll(async () => (await colleague.read(item)).components)
    .toEqual([coffee, { ...lunch, value: '20.00', time: '13:00' }]);
});

test('new hours bring up a package’s times, and a copy of the function has its own', async ({ hotel, phoneOf }) => {
  const components = [
    { name: 'Room', category: 'rental', value: '20.00' },
    { name: 'Coffee', category: 'food', value: '5.00', time: '10:30' },
  ];
  const halfDay = create('MenuItem', { name: 'Half day', kind: 'package', unitPrice: '25.00', components });
  const [event, room] = booking(hotel.ballroom, `${DAY} 09:00-12:00`);
  const api = await hotel.as('admin');
  await api.save(halfDay, event, room, menuLine(event, halfDay, 200));
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit booking');
  await sales.fill({ Start: '08:00' });
  await sales.sees('Check these times: Coffee at 10:30.');
  await expect(sales.field('Time of Room')).toBeHidden();
  await sales.fill({ 'Time of Coffee': '09:30' });
  await sales.tap('Function details');
  await sales.tap('Duplicate');
  await sales.fill({ Start: '13:00' });
  await sales.sees('Check these times: Coffee at 09:30.');
  await sales.submit({ 'Time of Coffee': '15:00' });
  await sales.synced();
  const lines = await api.all('EventMenuLine');
  expect(lines.map(({ fields }) => fields.components).sort((a, b) => a[1].time.localeCompare(b[1].time))).toEqual(
    ['09:30', '15:00'].map((time) => [components[0], { ...components[1], time }]),
  );
});
