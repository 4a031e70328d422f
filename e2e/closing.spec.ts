import { writeFileSync } from 'node:fs';
import { addDays } from '../src/rules/time/property-time';
import { block, booking, create, menuLine, patch } from '../test/support/changes';
import { EVENING, expect, test, TODAY } from './support/fixtures';

const LAST_WEEK = addDays(TODAY, -7);

/** Rental 2000.00, a dinner guaranteed for 115 at 80.00, and an estimated 30 bottles at 40.00. */
async function bookWedding(hotel, fields = {}) {
  const wine = create('MenuItem', {
    name: 'House wine',
    kind: 'item',
    unitPrice: '40.00',
    category: 'beverage',
    onConsumption: true,
  });
  await (await hotel.as('admin')).save(wine, patch(hotel.dinner, { unitPrice: '80.00' }));
  const [event, room] = booking(hotel.ballroom, `${LAST_WEEK} 18:00-23:00`, {
    name: 'Keller wedding',
    clientName: 'Anna Keller',
    pax: 120,
    rentalPrice: '2000.00',
    ...fields,
  });
  room.fields.guaranteed = 115;
  const dinner = menuLine(event, hotel.dinner, 115);
  dinner.fields.unitPrice = '80.00';
  const deposit = create('Payment', { eventId: event.id, amount: '5000.00', receivedDate: addDays(TODAY, -60) });
  await (await hotel.as('sales')).save(event, room, dinner, menuLine(event, wine, 30), deposit);
  return { event, room, dinner };
}

async function close(phone) {
  await phone.tap('Close event');
  await phone.answer('Close event');
}

const bills = async (hotel) => (await (await hotel.as('sales')).all('FinalBill')).map(({ fields }) => fields);
const footer = (phone) => phone.page.locator('app-close-page [footer]');

test('a captain closes a wedding offline, and an approver reopens it', async ({ hotel, phoneOf }, testInfo) => {
  await bookWedding(hotel);
  const captain = await phoneOf('coordinator');
  await captain.openEvent('Keller wedding');
  await captain.follow('Set a minimum spend');
  await captain.submit({ 'Minimum on food and beverage': '11000' });
  await captain.sees('EUR 600.00 is missing');
  await captain.sees('As ordered. The final bill may differ.');
  await captain.synced();
  await captain.goOffline();

  await captain.tap('Close event');
  await captain.isOn('Closing');
  await captain.fill({ Actual: '118' });
  await expect(captain.group('Gala dinner')).toContainText('Rose from 115 to 118');
  await captain.tap('Close event');
  await captain.sees('Type how many were consumed');
  await captain.fill({ Consumed: '22' });
  await expect(footer(captain)).toContainText('13,000.00');
  await captain.tap('Add adjustment');
  await captain.fill({ 'What it is for': 'Late starter', Amount: '-20000', Category: 'Food' });
  await captain.tap('Close event');
  await captain.sees('Food would come to -10,560.00');
  await captain.fill({ Amount: '200', Kind: 'Allowance' });
  await expect(footer(captain)).toContainText('12,800.00');
  await close(captain);

  await captain.isOn('Final bill');
  await captain.sees('Not final until this device has synced.');
  await expect(captain.button('Reopen')).toBeHidden();
  await captain.goOnline();
  await captain.synced();
  const { name, pages, bytes } = await captain.sharePdf();
  writeFileSync(testInfo.outputPath('bill.pdf'), bytes);
  expect(name).toBe(`Final-bill-${LAST_WEEK}-Keller-wedding.pdf`);
  for (const text of [
    '120 expected · 115 guaranteed · 118 served',
    'Gala dinner 118 × 80.00',
    '9,440.00',
    'On consumption, 30 estimated',
    'Late starter -200.00',
    '680.00',
    'Payable EUR 12,800.00',
    'Balance EUR 7,800.00',
  ])
    expect(pages.join(' ').replace(/\s+/g, ' ')).toContain(text);
  await captain.back('Event');
  await captain.sees(/^Billed$/);
  await captain.sees(/^as ordered$/);
  await captain.doesNotSee('The final bill may differ.');
  await expect(captain.link('Edit menu')).toBeHidden();
  await expect(captain.button('Generate event order')).toBeHidden();

  await captain.follow('Edit booking');
  await captain.sees('This event is billed.');
  await captain.submit({ 'Internal note': 'They will be back.' });
  await captain.sees('They will be back.');

  const approver = await phoneOf('approver');
  await approver.openEvent('Keller wedding');
  await approver.tap('Open final bill');
  await approver.tap('Reopen');
  await approver.answer('Reopen');
  await approver.isOn('Event');
  await approver.tap('Close event');
  await approver.fill({ Billed: '115' }, approver.group('Gala dinner'));
  await close(approver);
  await approver.isOn('Final bill');
  await approver.sees('Revision 2');
  await approver.back('Event');
  await approver.follow(/Revision 1.*Replaced/);
  await approver.sees('Replaced: the event was reopened.');
  await approver.synced();
  expect((await bills(hotel)).map(({ snapshot }) => snapshot.shortfall).sort()).toEqual(['680.00', '920.00']);
});

test('a bill that went stale offline is refused, and what was typed is kept', async ({ hotel, phoneOf }) => {
  const { event, room } = await bookWedding(hotel);
  const captain = await phoneOf('coordinator');
  await captain.openEvent('Keller wedding');
  await captain.goOffline();
  await captain.tap('Close event');
  await captain.fill({ Actual: '100', Consumed: '0' });
  await close(captain);
  await captain.isOn('Final bill');

  const sales = await hotel.as('sales');
  await sales.save(
    create('Adjustment', { eventId: event.id, name: 'Extra hour', category: 'rental', amount: '300.00' }),
  );
  await captain.goOnline();
  await captain.sees('This bill is not here.');
  await captain.sees('1 change was not saved.');
  expect(await bills(hotel)).toEqual([]);
  expect(await sales.read(room)).toMatchObject({ actual: 100 });
});

test('a long closing is drawn to its end, and paying what was ordered does not settle it', async ({
  hotel,
  phoneOf,
}) => {
  const [event, room] = booking(hotel.ballroom, `${LAST_WEEK} 18:00-23:00`);
  const cakes = Array.from({ length: 30 }, () => menuLine(event, hotel.cake, 1));
  for (const cake of cakes) cake.fields.billedQuantity = 2;
  const paid = create('Payment', { eventId: event.id, amount: '2250.00', receivedDate: LAST_WEEK });
  await (await hotel.as('sales')).save(event, room, ...cakes, paid);
  const captain = await phoneOf('coordinator');
  await captain.openEvent('Spring gala');
  await captain.sees('The final bill may differ.');
  await captain.doesNotSee('Paid in full');
  await captain.tap('Close event');
  await expect(captain.field('Billed')).toHaveCount(30);
  await expect(captain.page.locator('app-close-page article')).toContainText(/Balance\s*EUR\s2,250.00/);
});

test('the main button is the next step, and an order is always one tap away', async ({ hotel, phoneOf }) => {
  const [event, room] = booking(hotel.ballroom, EVENING, { status: 'hold' });
  const sales = await hotel.as('sales');
  await sales.save(event, room);
  const phone = await phoneOf('sales');
  await phone.openEvent('Spring gala');
  const main = phone.page.locator('app-event-page [footer] ion-button').last();
  await expect(main).toHaveText('Share quote');
  await expect(phone.button('Generate event order')).toBeVisible();
  await phone.hears(sales.save(patch(event, { status: 'definite' })));
  await expect(main).toHaveText('Generate event order');
  const past = block(event, hotel.ballroom, `${LAST_WEEK} 18:00-22:00`);
  await phone.hears(sales.save(past));
  await expect(main).toHaveText('Generate event order');
  await expect(phone.link('Actuals and adjustments')).toBeVisible();
  await phone.hears(sales.save(patch(room, { deleted: true })));
  await expect(main).toHaveText('Close event');
  await expect(phone.button('Generate event order')).toBeVisible();
});
