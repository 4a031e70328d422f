// Every figure here was worked out apart from the product's code.
import { create, patch } from '../test/support/changes';
import { bookGala } from './support/events';
import { expect, test, TODAY } from './support/fixtures';
import { download } from './support/spreadsheets';

const RATES = {
  rental: { tax: '19' },
  food: { service: '12.5', tax: '7' },
  beverage: { service: '12.5', tax: '19' },
  other: { tax: '19' },
  serviceTaxed: true,
};

const oneLine = (text) => text.replace(/\s+/g, ' ');

/** The screen and the PDF each have all of these, in this order. */
async function expectBill(phone, lines) {
  const escaped = lines.map((line) => line.source ?? line.replace(/[.*+?()]/g, '\\$&').replace(/…/g, '.*?'));
  const inOrder = new RegExp(escaped.join('.*'));
  await phone.isOn('Final bill');
  await phone.synced();
  const sheet = phone.page.locator('app-bill-page app-sheet-view');
  await sheet.locator(':scope > *').last().scrollIntoViewIfNeeded();
  await expect.poll(async () => oneLine(await sheet.innerText())).toMatch(inOrder);
  const { pages } = await phone.sharePdf();
  expect(oneLine(pages.join(' '))).toMatch(inOrder);
}

/** The named columns of each sheet's rows. */
async function exported(phone, columns) {
  const { sheets } = await download(phone, 'Export');
  return Object.fromEntries(
    Object.entries(columns).map(([name, titles]) => {
      const [headers, ...rows] = sheets[name];
      return [name, rows.map((row) => titles.map((title) => row[headers.indexOf(title)]))];
    }),
  );
}

test('a wedding goes from a hold to a balance of zero', async ({ hotel, phoneOf }) => {
  test.slow();
  await (
    await hotel.as('admin')
  ).save(
    patch(hotel.property, { rates: RATES }),
    create('MenuItem', { name: 'Wedding dinner', kind: 'package', unitPrice: '79.90', perPerson: true }),
    create('MenuItem', { name: 'Wine', kind: 'item', unitPrice: '38.50', category: 'beverage' }),
  );
  const [sales, approver] = [await phoneOf('sales'), await phoneOf('approver')];
  async function approve(revision) {
    await sales.synced();
    await approver.tab('Approvals');
    await approver.press(approver.orderRow(new RegExp(`Revision ${revision}`, 'i')).first());
    await approver.tap('Approve');
    await approver.synced();
  }

  await test.step('a hold, its quote and the deposit', async () => {
    await sales.startBooking({
      'Event name': 'Ito wedding',
      Pax: '120',
      Status: 'Hold',
      Date: TODAY,
      Start: '00:00',
      End: '23:00',
    });
    await sales.submit({ 'Rental price (EUR)': '2000' });
    await sales.follow('Edit menu');
    await sales.tap(/^Add Wedding dinner/);
    await sales.submit({});
    await sales.follow('Set a minimum spend');
    await sales.submit({ 'Minimum on food and beverage': '11,000' });
    // 2000.00 + 120 × 79.90 = 11588.00, with 1198.50 service, and 755.06 and 380.00 tax.
    await sales.sees(/EUR\s13,921.56/);
    await sales.follow('Add payment');
    await sales.follow('Schedule a payment');
    await sales.submit({ Amount: '30%', 'Due date': TODAY }, 'Payments');
    await sales.back('Event');
    const quote = await sales.sharePdf('Share quote');
    expect(oneLine(quote.pages.join(' '))).toMatch(/EUR 13,921.56.*EUR 11,000.00.*Payment schedule.*Due .* 4,176.47/);
    await sales.follow('Open payments');
    await sales.follow('Mark as received');
    await sales.submit({ Reference: 'Transfer 17' }, 'Payments');
    await sales.back('Event');
    await sales.changeStatus('Make definite');
  });

  await test.step('the order, and its revision for the guarantee', async () => {
    await sales.tap('Generate event order');
    await sales.tap('Submit for approval');
    await sales.back('Event');
    await approve(1);
    await sales.follow('Counts');
    await sales.fill({ Guaranteed: '115' });
    await sales.tap('Save and revise order');
    await sales.tap('Submit for approval');
    await expect(sales.page.getByRole('table', { name: 'Menu: Kitchen' })).toContainText(/115\s*Wedding dinner/);
    await sales.back('Event');
    await approver.back('Approvals');
    await approve(2);
  });

  await test.step('a bar on consumption, actuals and an allowance', async () => {
    await sales.follow('Edit menu');
    await sales.tap(/^Add Wine/);
    await sales.press(sales.group('Wine').getByRole('button', { name: 'Price, time and note' }));
    await sales.fill({ Quantity: '30', 'On consumption': true }, sales.group('Wine'));
    await expect(sales.group('Wine')).toContainText('1,155.00 in all · estimate, billed on consumption');
    await sales.submit({});
    await sales.tap('Close event');
    await sales.fill({ Actual: '118', Consumed: '22' });
    await sales.tap('Add adjustment');
    await sales.fill({ 'What it is for': 'Late starter', Kind: 'Allowance', Amount: '200', Category: 'Food' });
    await sales.tap('Close event');
    await sales.sees(/Close with EUR\s15,484.89 payable/);
    await sales.answer('Close event');
  });

  const charges = [
    '120 expected · 115 guaranteed · 118 served',
    // The screen leads with the quantity, and the client's paper with the name.
    /(118 Wedding dinner.*|Wedding dinner 118 ×) 79\.90 9,428\.20/,
    /(22 Wine.*|Wine 22 ×) 38\.50 847\.00/,
    'Late starter -200.00',
    // 11000.00 − 9428.20 − 847.00, which the allowance does not raise.
    'Shortfall…724.80',
    'Venue rental 2,724.80 Food 9,228.20 Beverage 847.00',
    'Total 12,800.00',
    // 12.5% of each is 1153.525 and 105.875.
    '9,228.20 1,153.53',
    '847.00 105.88',
    // 19% of 2724.80 + 847.00 + 105.88, and 7% of 9228.20 + 1153.53.
    '3,677.68 698.76',
    '10,381.73 726.72',
    'Payable EUR 15,484.89',
    'Received…-4,176.47',
  ];
  await expectBill(sales, [...charges, 'Balance EUR 11,308.42']);

  await test.step('the last payment', async () => {
    await sales.back('Event');
    await sales.follow('Open payments');
    await sales.follow('Record a payment');
    await sales.tap(/^Use the balance/);
    await sales.submit({}, 'Payments');
    await sales.sees(/Paid in full\s*EUR\s0.00/);
    await sales.back('Event');
    await sales.tap('Open final bill');
    await expectBill(sales, [...charges, 'Received…-11,308.42', 'Balance EUR 0.00']);
  });

  await sales.back('Event');
  await sales.back('Events');
  expect(
    await exported(sales, {
      Events: ['Food', 'Beverage', 'Total', 'Service charge', 'Tax', 'Payable', 'Received', 'Balance'],
      Bills: ['Ordered', 'Quantity', 'Amount'],
      Payments: ['Received', 'Payment reference'],
    }),
  ).toEqual({
    Events: [[9228.2, 847, 12800, 1259.41, 1425.48, 15484.89, 15484.89, 0]],
    Bills: [
      [null, 1, 2000],
      [115, 118, 9428.2],
      [30, 22, 847],
      [null, 1, -200],
      [null, 1, 724.8],
    ],
    Payments: [
      [4176.47, 'Transfer 17'],
      [11308.42, null],
    ],
  });

  const pulled = JSON.stringify(await (await hotel.as('kitchen')).all());
  expect(pulled).toContain('Wedding dinner');
  expect(pulled).not.toMatch(/4176\.47|11308\.42|15484\.89|11000\.00|724\.80|Late starter|Transfer 17/);
});

test('a cancelled event is billed its fee, and the rest of its deposit is refunded', async ({ hotel, phoneOf }) => {
  test.slow();
  await (await hotel.as('admin')).save(patch(hotel.property, { rates: RATES }));
  await bookGala(hotel, { minimumSpend: '11000.00' });
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Add payment');
  await sales.follow('Record a payment');
  await sales.submit({ Amount: '5000' }, 'Payments');
  await sales.back('Event');
  await sales.changeStatus('Cancel event');
  await sales.answer('Cancel event');
  await sales.follow('Cancellation fee');
  await sales.tap('Add adjustment');
  await sales.fill({ 'What it is for': 'Cancellation fee', Amount: '1,250.50' });
  await sales.tap('Close event');
  await sales.answer('Close event');
  // 19% of 1250.50 is 237.595.
  const charges = ['Cancellation fee 1,250.50', 'Total 1,250.50', '237.60', 'Payable EUR 1,488.10', '-5,000.00'];
  await expectBill(sales, [...charges, 'to be refunded -EUR 3,511.90']);

  await sales.back('Event');
  await sales.follow('Open payments');
  await sales.sees('In the client’s favour');
  await sales.follow('Record a payment');
  await sales.submit({ Amount: '-3511.90' }, 'Payments');
  await sales.back('Event');
  await sales.tap('Open final bill');
  await expectBill(sales, [...charges, 'Refunded… 3,511.90', 'Balance EUR 0.00']);

  await sales.back('Event');
  await sales.back('Events');
  expect(
    await exported(sales, {
      Events: ['Status', 'Total', 'Tax', 'Payable', 'Received', 'Balance'],
      Bills: ['Item name', 'Amount'],
      Payments: ['Received'],
    }),
  ).toEqual({
    Events: [['Cancelled', 1250.5, 237.6, 1488.1, 1488.1, 0]],
    Bills: [['Cancellation fee', 1250.5]],
    Payments: [[5000], [-3511.9]],
  });
});
