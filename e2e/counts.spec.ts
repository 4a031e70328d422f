// From the client's guarantee to the kitchen's new revision.
import { create, gala, menuLine, patch } from '../test/support/changes';
import { EVENING, expect, test } from './support/fixtures';

const storedBlock = async (hotel) => (await (await hotel.as('sales')).all('VenueBlock'))[0].fields;

async function guaranteedGala(hotel) {
  const [parts, sales] = [gala(hotel, EVENING), await hotel.as('sales')];
  await sales.save(...parts);
  await sales.save(patch(parts[1], { guaranteed: 190 }));
  return parts[0];
}

test('a guarantee reaches the kitchen at once, and a lower one is submitted in three taps', async ({
  hotel,
  phoneOf,
}) => {
  const admin = await phoneOf('admin');
  await admin.tab('More');
  await admin.follow('Property');
  await expect(admin.field('Set over the guarantee, in %')).toBeHidden();
  await admin.tap('Guarantees');
  await admin.fill({ 'Guarantee due, in working days before': '3', 'Set over the guarantee, in %': '5' });
  await admin.submit({}, 'More');

  const parts = gala(hotel, EVENING);
  await (await hotel.as('sales')).save(...parts);
  await hotel.dispatched(parts[0]);
  await admin.openEvent('Spring gala');
  await admin.sees(/^Guarantee due$/);
  await admin.follow('Counts');
  await admin.fill({ Guaranteed: '190' });
  await expect(admin.field('Set for')).toHaveValue('200');
  await admin.sees('Following the head count: 190 × Gala dinner.');
  await admin.submit({});
  await admin.sees('190 guaranteed · 200 expected · set for 200');
  await admin.doesNotSee(/^Guarantee due$/);
  await admin.sees('The dispatched order has a new count');
  await admin.doesNotSee(/outdated/i);

  const kitchen = await phoneOf('kitchen');
  await kitchen.tab('Approvals');
  await expect(kitchen.orderRow('Spring gala')).toContainText(/190 guaranteed · 200 expected · set for 200.*New count/);

  await admin.follow('Counts');
  await admin.fill({ Guaranteed: '180' });
  await admin.tap('Save and revise order');
  await admin.sees('Ballroom A: 190 → 180');
  await admin.answer('Change it');
  await admin.isOn('Event order');
  await admin.sees('Gala dinner: 200 → 180');
  await admin.tap('Submit for approval');
  await admin.sees('Submitted: not yet approved');
  await admin.back('Event');
  await expect.poll(() => storedBlock(hotel)).toMatchObject({ guaranteed: 180, setFor: 189 });
});

test('a line that does not follow is edited in place, offline', async ({ hotel, phoneOf }) => {
  const fish = create('MenuItem', { name: 'Fish', kind: 'item', unitPrice: '40.00', perPerson: true });
  const client = await hotel.as('admin');
  await client.save(fish, menuLine(await guaranteedGala(hotel), fish, 40));
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Counts');
  await sales.isOn('Counts');
  await sales.page.context().setOffline(true);
  await sales.fill({ Guaranteed: '195', 'Set for': '150', Fish: '0' });
  await sales.sees('is set for 150, which is below its head count of 195');
  await sales.tap('Save');
  await expect(sales.field('Fish')).toBeFocused();
  await sales.submit({ Fish: '35' });
  await sales.page.context().setOffline(false);
  const quantities = async () => (await client.all('EventMenuLine')).map(({ fields }) => fields.quantity).sort();
  await expect.poll(quantities).toEqual([195, 35]);
});

test('a function with many lines is drawn as it is scrolled', async ({ hotel, phoneOf }) => {
  const [event, client] = [await guaranteedGala(hotel), await hotel.as('sales')];
  const cakes = Array.from({ length: 61 }, () => menuLine(event, hotel.cake, 1));
  await client.save(...cakes);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Counts');
  const fields = sales.field('Cake');
  await expect(fields.first()).toBeVisible();
  expect(await fields.count()).toBeLessThan(40);
  await expect(async () => {
    await fields.last().evaluate((field) => field.scrollIntoView());
    expect(await fields.count()).toBe(61);
  }).toPass();
  await fields.last().fill('3');
  await sales.submit({});
  await expect.poll(() => client.read(cakes[60])).toMatchObject({ quantity: 3 });
});

test('Move and reinstating offer to clear the guarantees', async ({ hotel, phoneOf }) => {
  const [event, client] = [await guaranteedGala(hotel), await hotel.as('sales')];
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow(/^Move/);
  await sales.submit({ 'New date': '2039-05-14', 'Clear the guarantees': true });
  await sales.sees('Gala dinner (190 → 200)');
  await expect.poll(() => storedBlock(hotel)).toMatchObject({ localStart: '2039-05-14T18:00', guaranteed: null });

  const [room] = await client.all('VenueBlock');
  await client.save(patch(room, { guaranteed: 185 }), patch(event, { status: 'cancelled' }));
  await sales.tap(/^Reinstate/);
  await sales.answer('Clear the guarantees');
  await sales.sees(/^Hold$/);
  await expect.poll(() => storedBlock(hotel)).toMatchObject({ guaranteed: null });
});
