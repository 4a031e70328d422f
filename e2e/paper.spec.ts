import { readFileSync, writeFileSync } from 'node:fs';
import { extractText } from 'unpdf';
import { addDays } from '../src/rules/time/property-time';
import { block, booking, create, menuLine, requirement } from '../test/support/changes';
import { DAY, EVENING, expect, FIRST_NUMBER, test } from './support/fixtures';

test('a two-day conference prints its work by department, then its prices, on the reader’s paper', async ({
  hotel,
  phoneOf,
}, testInfo) => {
  const [event, room] = booking(hotel.ballroom, EVENING, {
    name: 'Annual conference',
    pax: 150,
    rentalPrice: '15000.00',
    billingNote: 'Invoice head office.',
  });
  await (
    await hotel.as('sales')
  ).save(
    event,
    room,
    block(event, hotel.ballroom, `${addDays(DAY, 1)} 18:00-22:00`, { rentalPrice: '9000.00' }),
    ...[
      ['Flip charts', '100.00', 'setup'],
      ['Microphones', '500.00', 'av'],
      ['Stage', '1000.00', 'setup'],
    ].map(([customName, unitPrice, department]) => requirement(event, { customName, unitPrice, department })),
    ...[
      [hotel.dinner, 50],
      [hotel.cake, 100],
      [hotel.cake, 150],
      [hotel.cake, 150],
      [hotel.dinner, 75],
    ].map(([item, quantity]) => menuLine(event, item, quantity)),
  );
  await hotel.submitted(event);
  const approver = await phoneOf('approver', { locale: 'en-US' });
  await approver.openOrder('Annual conference');
  const { pages, bytes } = await approver.sharePdf();
  writeFileSync(testInfo.outputPath('order.pdf'), bytes);
  const inOrder = [
    'Annual conference',
    'Pax 150',
    'Goes to Kitchen, Setup, AV',
    '6:00 PM–10:00 PM Ballroom A',
    'Whole event',
    'Menu: Kitchen',
    '50 Gala dinner',
    '100 Cake',
    '75 Gala dinner',
    'Requirements: Setup',
    'Stage',
    'Requirements: AV',
    'Microphones',
    '15,000.00',
    '9,000.00',
    '400 Cake 75.00 30,000.00',
    'EUR 61,850.00',
    'Invoice head office',
  ];
  expect(pages.join('\n')).toMatch(new RegExp(inOrder.join('.*'), 's'));
  expect(bytes.toString('latin1')).toMatch(/MediaBox \[0 0 612\.? 792/);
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
  await kitchen.press(kitchen.segment('Whole order'));
  const { pages, bytes } = await kitchen.sharePdf();
  writeFileSync(testInfo.outputPath('order.pdf'), bytes);
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach((page, index) =>
    expect(page).toMatch(new RegExp(`${FIRST_NUMBER} Revision 1.*page ${index + 1} of ${pages.length}`, 's')),
  );
  const text = pages.join('\n');
  for (const { fields } of lines) expect(text).toContain(fields.customName);
  expect(text.match(/word\d+/g)).toEqual([...words.slice(0, 90), ...words]);
  for (const name of ['Żurek w chlebie', 'Борщ с пампушками', 'Łódź', 'Łukasz Wróbel']) expect(text).toContain(name);
  // Other scripts are pictures, and leave no stray characters behind.
  expect(text).toMatch(/^[\n -~–·\p{Script=Latin}\p{Script=Cyrillic}]*$/u);
  expect(bytes.toString('latin1').match(/\/Subtype \/Image/g).length).toBeGreaterThanOrEqual(6);
  expect(bytes.length).toBeLessThan(150_000);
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
  expect(pagesWith('Requirements: ')).toEqual([expect.stringMatching(/Step 0.*Step 41/s)]);
  expect(pagesWith('9,999,999,999.99 999,989,999,999,000.01')).toHaveLength(1);
  expect(pagesWith('Billing note')).toEqual([expect.stringContaining('Term 0')]);
});

test('a quote needs no order, and holds the prices and none of the staff’s notes', async ({ hotel, phoneOf }) => {
  const food = { service: '18', tax: '7.3' };
  const rates = { rental: food, food, beverage: food, other: food, serviceTaxed: false, taxIncluded: false };
  const notes = { internalNote: 'Pays late', clientNote: 'Call Jo', billingNote: 'Due in 30 days' };
  const [event, room] = booking(hotel.ballroom, EVENING, { status: 'tentative', optionDate: DAY, rates, ...notes });
  const dinner = menuLine(event, hotel.dinner, 90);
  Object.assign(dinner.fields, { unitPrice: '52.00', note: 'No nuts' });
  await (await hotel.as('sales')).save(event, room, dinner);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  const [download] = await Promise.all([sales.page.waitForEvent('download'), sales.tap('Share quote')]);
  expect(download.suggestedFilename()).toBe(`Quote-${DAY}-Spring-gala.pdf`);
  const { text } = await extractText(new Uint8Array(readFileSync(await download.path())), { mergePages: true });
  expect(text).toMatch(
    /Please confirm by.*Gala dinner 90 × 52.00 4,680.00.*842.40.*341.64.*Payable EUR 5,864.04.*Due in 30 days/s,
  );
  expect(text).not.toMatch(/Pays late|Call Jo|No nuts|Kitchen/);
});
