import { writeFileSync } from 'node:fs';
import { addDays } from '../src/rules/time/property-time';
import { booking, create, menuLine, requirement } from '../test/support/changes';
import { DAY, EVENING, expect, FIRST_NUMBER, test } from './support/fixtures';

test('a two-day conference, entered through the screens, totals 61850.00 and prints', async ({ phoneOf }, testInfo) => {
  const sales = await phoneOf('sales');
  await sales.startBooking({
    'Event name': 'Annual conference',
    Pax: '150',
    Status: 'Definite',
    Date: DAY,
    'Setup style': 'Theatre',
    'Rental price (EUR)': '15,000.00',
  });
  await sales.tap('Add another venue or day');
  await sales.fill(
    { Venue: 'Ballroom A', Date: addDays(DAY, 1), 'Rental price (EUR)': '9 000' },
    sales.group('Venue block 2'),
  );
  await sales.submit({ 'Billing note': 'Invoice head office.' });

  await sales.follow('Edit requirements');
  for (const [index, [name, price, department]] of [
    ['Flip charts', '100', 'Setup'],
    ['Microphones', '500', 'AV'],
    ['Stage', '1000', 'Setup'],
  ].entries()) {
    await sales.tap('Add a custom item');
    await expect(sales.field('Item name')).toHaveCount(index + 1);
    await sales.fill({ 'Item name': name, 'Unit price': price, Department: department }, sales.group('Custom item'));
  }
  await sales.submit({});
  await sales.follow('Edit menu');
  for (const [index, [name, quantity]] of [
    ['Gala dinner', '50'],
    ['Cake', '100'],
    ['Cake', '150'],
    ['Cake', '150'],
    ['Gala dinner', '75'],
  ].entries()) {
    await sales.tap(new RegExp(`^Add (again )?${name}`));
    await sales.field('Quantity').nth(index).fill(quantity);
  }
  await sales.submit({});
  await sales.sees('61850.00 EUR');

  await sales.tap('Generate event order');
  await sales.sees(FIRST_NUMBER);
  const { pages, bytes } = await sales.sharePdf();
  writeFileSync(testInfo.outputPath('order.pdf'), bytes);
  const inOrder = [
    'Annual conference',
    'Pax 150',
    'Schedule',
    '15000.00',
    '9000.00',
    'Menu',
    '50 Gala dinner',
    '100 Cake',
    '75 Gala dinner',
    'Requirements: Setup',
    'Stage',
    'Requirements: AV',
    'Microphones',
    '61850.00 EUR',
    'Invoice head office',
  ];
  expect(pages.join('\n')).toMatch(new RegExp(inOrder.join('.*'), 's'));
});

test('an order for “Łódź 婚宴” with 60 lines and a long note loses nothing on any page', async ({
  hotel,
  phoneOf,
}, testInfo) => {
  const scripts = ['Żurek w chlebie', '北京烤鸭', 'حمص بالطحينة', 'ต้มยำกุ้ง', 'Борщ с пампушками'];
  const dishes = scripts.map((name) => create('MenuItem', { name, kind: 'item', unitPrice: '12.50' }));
  await (await hotel.as('admin')).save(...dishes);
  const words = Array.from({ length: 520 }, (_, index) => `word${index}`);
  const [event, room] = booking(hotel.ballroom, EVENING, {
    name: 'Łódź 婚宴',
    clientName: 'Łukasz Wróbel',
    billingNote: '请在活动结束后开具发票。'.repeat(30),
  });
  const lines = Array.from({ length: 55 }, (_, index) =>
    requirement(event, {
      customName: `Item no. ${index} (a\\b)`,
      department: ['av', 'setup'][index % 2],
      note: index === 20 ? words.join(', ') : index === 7 ? words.slice(0, 90).join('\n') : '',
    }),
  );
  await (await hotel.as('sales')).save(event, room, ...dishes.map((dish) => menuLine(event, dish, 200)), ...lines);
  await hotel.dispatched(event);

  const kitchen = await phoneOf('kitchen');
  await kitchen.openOrder('Łódź 婚宴');
  for (const name of scripts) await kitchen.sees(name);
  const { pages, bytes } = await kitchen.sharePdf();
  writeFileSync(testInfo.outputPath('order.pdf'), bytes);
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach((page, index) =>
    expect(page).toMatch(new RegExp(`${FIRST_NUMBER} Revision 1.*page ${index + 1} of ${pages.length}`, 's')),
  );
  const text = pages.join('\n');
  for (const { fields } of lines) expect(text).toContain(fields.customName);
  expect(text.match(/word\d+/g)).toEqual([...words.slice(0, 90), ...words]);
  // Other scripts are pictures; had they been set in a built-in font, they would come out as stray characters.
  expect(text).toMatch(/^[\n -~–]*$/);
  expect(bytes.toString('latin1').match(/\/Subtype \/Image/g).length).toBeGreaterThanOrEqual(scripts.length + 3);
});

test('the highest price stays on one line, a heading stays with its long note, and a refused share downloads', async ({
  hotel,
  phoneOf,
}, testInfo) => {
  const linesOf = (word) => Array.from({ length: 42 }, (_, index) => `${word} ${index}`).join('\n');
  const [event, room] = booking(hotel.ballroom, EVENING, { billingNote: linesOf('Term') });
  const stage = requirement(event, { quantity: 99_999, unitPrice: '9999999999.99', note: linesOf('Step') });
  await (await hotel.as('sales')).save(event, room, stage);
  await hotel.submitted(event);
  const approver = await phoneOf('approver');
  await approver.openOrder('Spring gala');
  await approver.page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = () => Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  const { pages, bytes } = await approver.sharePdf();
  writeFileSync(testInfo.outputPath('order.pdf'), bytes);
  const pagesWith = (words) => pages.filter((page) => page.includes(words));
  expect(pagesWith('Requirements: ')).toEqual([expect.stringMatching(/Step 0.* ?9999999999\.99 999989999999000\.01/s)]);
  expect(pagesWith('Billing note')).toEqual([expect.stringContaining('Term 0')]);
});
