import { readFileSync } from 'node:fs';
import { extractText } from 'unpdf';
import { addDays } from '../src/rules/time/property-time';
import { booking, menuLine, patch } from '../test/support/changes';
import { bookGala } from './support/events';
import { EVENING, expect, test, TODAY } from './support/fixtures';

const CHARGED = 'Add service charge and tax';

async function typeRates(phone, { flags = {}, ...categories }) {
  await phone.fill({ [CHARGED]: true, ...flags });
  for (const [category, [service, tax]] of Object.entries(categories))
    await phone.fill({ 'Service (%)': service, 'Tax (%)': tax }, phone.group(category));
}

async function quoteText(phone) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share quote')]);
  return (await extractText(new Uint8Array(readFileSync(await download.path())))).text.join();
}

const bill = (phone) => expect(phone.page.locator('app-bill').filter({ visible: true }));

for (const { currency = 'EUR', rental = '0.00', food, rates, figures } of [
  { food: '4680.00', rates: { Food: ['18', '7,3'], Other: ['', '19'] }, figures: ['842.40', '341.64', '5,864.04'] },
  {
    food: '4680.00',
    rates: { Food: ['18 %', '7.3'], flags: { 'Service charge is taxed': true } },
    figures: ['842.40', '403.14', '5,925.54'],
  },
  {
    rental: '1000.00',
    food: '4280.00',
    rates: { 'Venue rental': ['', '19'], Food: ['', '7'], flags: { 'Prices include tax': true } },
    figures: ['159.66', '280.00', '5,280.00'],
  },
  {
    currency: 'JPY',
    food: '12345.00',
    rates: { Food: ['13', '10'], flags: { 'Service charge is taxed': true } },
    figures: ['1,605', '1,395', '15,345'],
  },
]) {
  test(`the hotel’s rates make ${figures[2]} ${currency} payable`, async ({ hotel, phoneOf }) => {
    const server = await hotel.as('admin');
    await server.save(patch(hotel.property, { currency }));
    const admin = await phoneOf('admin');
    await admin.tab('More');
    await admin.follow('Property');
    await typeRates(admin, rates);
    await admin.submit({}, 'More');
    await expect.poll(async () => (await server.read(hotel.property)).rates).not.toBeNull();

    const [event, room] = booking(hotel.ballroom, EVENING, { rentalPrice: rental });
    await server.save(event, room, menuLine(event, { ...hotel.cake, fields: { unitPrice: food } }, 1));
    await admin.openEvent('Spring gala');
    const inOrder = new RegExp(
      `${figures[0]}(?!\\.)[^]*${figures[1]}(?!\\.)[^]*Payable\\s*${currency}\\s${figures[2]}(?!\\.)`,
    );
    await bill(admin).toContainText(inOrder);
    expect(await quoteText(admin)).toMatch(inOrder);
    await admin.tap('Generate event order');
    await admin.isOn('Event order');
    expect((await admin.sharePdf()).pages.join()).toMatch(inOrder);
  });
}

test('an older event is offered the hotel’s rates, which it can then change and clear', async ({ hotel, phoneOf }) => {
  const event = await bookGala(hotel);
  const admin = await phoneOf('admin');
  await admin.tab('More');
  await admin.follow('Property');
  await typeRates(admin, { Food: ['10', '101'] });
  await admin.sees('Correct the rates above');
  await admin.tap('Save');
  await expect(admin.field('Tax (%)', admin.group('Food'))).toHaveAccessibleDescription(/from 0 to 100/);
  await typeRates(admin, { Food: ['10', '20'] });
  await bill(admin).toContainText(
    /Service charge 10% on 4,000.00\s*400.00\s*Tax 20% on 4,000.00\s*800.00\s*Payable\s*EUR\s8,700.00/,
  );
  await admin.submit({}, 'More');

  await admin.openEvent('Spring gala');
  await bill(admin).toContainText(/before service charge and tax\s*EUR\s12,300.00/);
  await admin.tap('Use the hotel’s rates');
  await bill(admin).toContainText(/Payable\s*EUR\s15,300.00/);
  await admin.follow('Edit rates');
  await typeRates(admin, { Food: ['10', ''] });
  await bill(admin).toContainText(/Payable\s*EUR\s13,300.00/);
  await admin.submit({});
  await bill(admin).toContainText(/Payable\s*EUR\s13,300.00/);

  await admin.follow('Edit rates');
  await admin.tap('Use the hotel’s rates');
  await expect(admin.field('Tax (%)', admin.group('Food'))).toHaveValue('20');
  await admin.submit({ [CHARGED]: false });
  await bill(admin).toContainText('before service charge and tax');
  const server = await hotel.as('sales');
  await expect
    .poll(() => server.history(event))
    .toContainEqual(expect.objectContaining({ field: 'rates', newValue: '' }));
  expect((await server.read(hotel.property)).rates.food.tax).toBe('20');
});

test('turning rates on gives them to the ticked events, whose lines take their items’ categories', async ({
  hotel,
  phoneOf,
}) => {
  const server = await hotel.as('admin');
  const event = (name, status, date) => booking(hotel.salon, `${date} 12:00-14:00`, { name, status, pax: 20 });
  const [hold, tentative, definite] = [
    event('Tasting', 'hold', '2038-03-01'),
    event('Lunch', 'tentative', '2038-03-02'),
    event('Board', 'definite', '2038-03-03'),
  ];
  const lines = [hold, tentative].map(([{ id }]) => menuLine({ id }, hotel.cake, 1));
  await server.save(
    ...hold,
    ...tentative,
    ...definite,
    ...lines,
    ...event('Gone', 'lost', '2038-03-04'),
    ...event('Over', 'hold', '2020-03-04'),
    ...booking(hotel.salon, `${addDays(TODAY, -1)} 19:00-00:00`, { name: 'Last night', status: 'hold', pax: 20 }),
  );
  await server.save(patch(hotel.cake, { category: 'beverage' }));
  const orders = [await hotel.dispatched(hold[0]), await hotel.dispatched(definite[0])];
  const admin = await phoneOf('admin');
  await admin.tab('More');
  await admin.follow('Property');
  await typeRates(admin, { Beverage: ['10', '20'] });
  const box = (name) => admin.page.getByRole('checkbox', { name });
  await expect(admin.page.locator('app-unrated-list strong')).toHaveText(['Tasting', 'Lunch', 'Board']);
  await admin.sees(/2 events take these rates.\s*That outdates 1 event order\./);
  await admin.press(box('Lunch'));
  await admin.press(box('Board'));
  await admin.sees(/2 events take these rates.\s*That outdates 2 event orders/);
  await admin.submit({}, 'More');
  await admin.synced();
  const stored = (records, read) => Promise.all(records.map(async (record) => read(await server.read(record))));
  await expect
    .poll(() => stored([hold[0], tentative[0], definite[0]], ({ rates }) => rates?.beverage.tax))
    .toEqual(['20', undefined, '20']);
  expect(await stored(lines, ({ category }) => category)).toEqual(['beverage', 'food']);
  expect(await stored(orders, ({ outdated }) => outdated)).toEqual([true, true]);
});

test('a copy of an exempt event asks whose rates it takes', async ({ hotel, phoneOf }) => {
  const server = await hotel.as('admin');
  await server.save(patch(hotel.property, { rates: { rental: { service: '18.5', tax: '9.4' }, serviceTaxed: true } }));
  await server.save(
    ...booking(hotel.salon, EVENING, { name: 'Embassy', pax: 20, rentalPrice: '1125.00', rates: null }),
  );
  const sales = await phoneOf('sales');
  await sales.openEvent('Embassy');
  for (const [whose, date, due] of [
    ['This event’s', '2038-05-04', /before service charge and tax\s*EUR\s1,125.00/],
    ['The hotel’s', '2038-05-11', /Payable\s*EUR\s1,458.44/],
  ]) {
    await sales.follow('Copy');
    await sales.sees(/Payable at this event’s rates\s*EUR\s1,125.00/);
    await sales.sees(/Payable at the hotel’s rates\s*EUR\s1,458.44/);
    await sales.fill({ Date: date });
    await sales.tap('Save');
    await expect(sales.field('Service charge and tax')).toHaveAttribute('aria-invalid', 'true');
    await sales.submit({ 'Service charge and tax': whose });
    await bill(sales).toContainText(due);
  }
});
