import { addDays } from '../src/rules/time/property-time';
import { create, patch } from '../test/support/changes';
import { bookGala } from './support/events';
import { DAY, expect, test, TODAY } from './support/fixtures';

test('a scheduled share is received in part, and Move points out the rest', async ({ hotel, phoneOf }) => {
  await bookGala(hotel);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.sees(/^No payments yet.$/);
  await sales.doesNotSee('Balance');
  await sales.follow('Add payment');
  await sales.follow('Schedule a payment');
  await sales.fill({ Amount: '30' });
  await sales.tap('In %');
  await sales.sees(/30% of EUR\s12,300.00 is EUR\s3,690.00/);
  await sales.tap('Save');
  await sales.sees('This is required.');
  await sales.submit({ 'Due date': DAY }, 'Payments');
  await sales.follow('Mark as received');
  await sales.fill({ Amount: '1000' });
  await sales.sees(/EUR\s2,690.00 stays due/);
  await sales.submit({ Reference: 'Transfer 17' }, 'Payments');
  await sales.follow('Record a payment');
  await sales.fill({ Amount: '1000' });
  await sales.tap('Save');
  await sales.sees('Record it twice?');
  await sales.answer('Cancel');
  await sales.submit({ Kind: 'Refund', Amount: '0,05' }, 'Payments');
  await expect(sales.page.locator('app-payments-page li')).toHaveText([
    /Received.*Transfer 17.*1,000.00/,
    /Refunded.*-0.05/,
    /Due.*2,690.00/,
  ]);
  await sales.back('Event');
  await sales.sees(/EUR\s11,300.05/);
  await sales.follow('Move');
  await sales.fill({ 'New date': addDays(DAY, -1) });
  await sales.sees(/EUR\s2,690.00 stays due on .*, which is after the event/);
});

test('money that a colleague has noted meanwhile is not counted again, online or offline', async ({
  hotel,
  phoneOf,
}) => {
  const event = await bookGala(hotel);
  const [deposit, rest] = ['5000.00', '7300.00'].map((amount, index) =>
    create('Payment', { eventId: event.id, amount, dueDate: addDays(TODAY, index - 1) }),
  );
  const colleague = await hotel.as('coordinator');
  await colleague.save(deposit, rest);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.sees('Overdue');
  await sales.follow('Open payments');
  await sales.follow('Mark as received');
  await sales.fill({ Amount: '2000' });
  await sales.hears(colleague.save(patch(deposit, { receivedDate: TODAY })));
  await sales.tap('Save');
  await sales.sees(/Someone has changed this payment meanwhile. It now reads: Amount: 5,000.00/);
  await sales.tap('Show their change');
  await sales.isOn('Payments');

  await sales.goOffline();
  await sales.follow('Mark as received');
  await sales.submit({ Amount: '300' }, 'Payments');
  await sales.sees(/EUR\s7,000.00/);
  await colleague.save(patch(rest, { receivedDate: TODAY }));
  await sales.goOnline();
  await sales.sees('Paid in full');
  expect(await colleague.all('Payment')).toHaveLength(2);

  await sales.follow(/Received.*7,300.00/);
  await sales.tap('Remove payment');
  await sales.answer('Remove');
  await sales.isOn('Payments');
  await sales.sees(/EUR\s7,300.00/);
});
