import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { create, gala, patch } from '../../test/support/changes';
import { Client } from '../../test/support/client';
import { startServer } from '../../test/support/server';
import { accountOf } from '../rules/billing/account';
import { copyChanges } from '../rules/booking/copy';
import { dueAfterEvent } from '../rules/booking/payment-words';
import { paymentChange, receiptChanges } from '../rules/booking/payments';
import { formatAmount } from '../rules/money/money';
import { summarize } from '../rules/overview/summary';
import { eventFile } from '../rules/records/event-file';
import { LIMITS } from '../rules/records/limits';
import { ENGLISH } from '../words/speaker';

const server = await startServer();
let [hotel, sales, event] = [];

beforeEach(async () => {
  hotel = await server.openHotel();
  sales = await hotel.as('sales');
  const parts = gala(hotel, '2027-03-20 18:00-22:00');
  await sales.save(...parts);
  [event] = parts;
});

const payment = (amount, fields) => create('Payment', { eventId: event.id, amount, ...fields });
const [DUE, PAID] = [{ dueDate: '2027-02-01' }, { receivedDate: '2027-01-04' }];
const file = async () => eventFile(await sales.all());
const balance = async () => formatAmount(accountOf(await file(), 'EUR').balance);
const receive = (due, amount) =>
  receiptChanges(due, { ...DUE, ...PAID, amount, reference: 'Bank' }, { id: randomUUID(), version: 0 });
const rows = async () => (await file()).payments.map(({ amount, receivedDate }) => `${amount} ${receivedDate}`);

test.each([
  ['no date', '10.00', {}],
  ['zero', '0.00', DUE],
  ['minus zero', '-0.00', DUE],
  ['no decimals', '10', DUE],
  ['a share', '30%', DUE],
  ['too much', '-10000000000.00', DUE],
  ['no such day', '10.00', { dueDate: '2027-02-30' }],
])('a payment is refused for %s', async (_, amount, fields) => {
  expect(await sales.attempt(payment(amount, fields))).toBe('422 invalid');
});

test('the balance is the payable less what is received, and may be negative', async () => {
  const deposit = payment('5000.00', PAID);
  await sales.save(deposit, payment('7300.00', DUE));
  expect(await balance()).toBe('7300.00');
  await sales.save(payment('7300.10', PAID), payment('-0.05', PAID));
  expect(await balance()).toBe('-0.05');
  expect(await sales.attempt(patch(deposit, { receivedDate: null }))).toBe('422 invalid');
  await sales.save(patch(deposit, { deleted: true }));
  expect(await balance()).toBe('4999.95');
});

test('a bill of 13000.00 with 5000.00 received leaves 8000.00, and still takes payments', async () => {
  server.clock.now = '2027-03-20T23:00:00.000Z';
  sales = await Client.signIn(server.url, hotel.email('sales'));
  await sales.save(
    create('Adjustment', { eventId: event.id, name: 'Extra hour', category: 'rental', amount: '700.00' }),
    create('FinalBill', { eventId: event.id }),
  );
  const deposit = payment('500.00', PAID);
  await sales.save(deposit);
  await sales.save(patch(deposit, { amount: '5000.00' }));
  expect(await balance()).toBe('8000.00');
});

test.each(['cancelled', 'lost'])(
  'a %s event owes only its adjustments, and has nothing to remind of',
  async (status) => {
    await sales.save(payment('5000.00', PAID), payment('7300.00', DUE));
    const due = async () => summarize(event.id, await file()).event.duePayments;
    expect(await due()).toMatchObject([{ amount: '7300.00', ...DUE }]);
    await sales.save(
      patch(event, { status }),
      create('Adjustment', { eventId: event.id, name: 'Fee', category: 'other', amount: '1500.00' }),
    );
    expect([await balance(), await due()]).toEqual(['-3500.00', []]);
  },
);

test.each([
  ['5000.00', '2000.00', ['3000.00 null', '2000.00 2027-01-04']],
  ['5000.00', '5000.00', ['5000.00 2027-01-04']],
  ['5000.00', '5000.01', ['5000.01 2027-01-04']],
  ['-500.00', '-499.95', ['-0.05 null', '-499.95 2027-01-04']],
  ['-500.00', '-600.00', ['-600.00 2027-01-04']],
])('of %s due, %s is received, and only once if two people say so', async (amount, received, expected) => {
  await sales.save(payment(amount, DUE));
  const [due] = (await file()).payments;
  await sales.save(...receive(due, received));
  expect(await (await hotel.as('coordinator')).attempt(...receive(due, received))).toBe('409 outdated');
  expect(await rows()).toEqual(expected);
});

test('nobody edits or removes a payment that has changed unseen, and each change is in the history', async () => {
  await sales.save(payment('5000.00', DUE));
  const [seen] = (await file()).payments;
  await sales.save(...paymentChange(seen, { amount: '-40.50' }));
  const { body } = await sales.send(paymentChange(seen, { deleted: true }));
  expect(body).toMatchObject({ error: 'outdated', message: expect.stringContaining('Amount: -40.50') });
  const [changed] = (await file()).payments;
  await sales.save(...paymentChange(changed, { deleted: true }));
  expect(await sales.attempt(...paymentChange(changed, PAID))).toBe('409 deleted');
  const entries = (await sales.history(event)).filter(({ field }) => field === 'payment');
  const [first, second] = ['5000.00', '-40.50'].map((amount) => `Amount: ${amount} · Due date: Mon 1 Feb 2027`);
  expect(entries.map(({ oldValue, newValue }) => [oldValue, newValue])).toEqual([
    ['', first],
    [first, second],
    [second, ''],
  ]);
});

test('a payment is on no order, outdates none, and reaches no department', async () => {
  await sales.save(payment('4711.47', { ...PAID, reference: 'Giro 99' }));
  const order = await hotel.dispatched(event);
  const [kitchen, before] = [await hotel.as('kitchen'), await sales.read(order)];
  const { cursor } = await kitchen.page();
  await sales.save(payment('-4711.47', DUE));
  expect(await sales.read(order)).toEqual(before);
  expect((await kitchen.page(cursor)).records).toEqual([]);
  for (const login of ['kitchen', 'setup', 'av']) {
    const pulled = JSON.stringify(await (await hotel.as(login)).all());
    expect(pulled).toContain('Spring gala');
    expect(pulled).not.toMatch(/4711\.47|Giro|payment/i);
  }
  expect(await kitchen.attempt(payment('1.00', PAID))).toBe('403 forbidden');
});

test('a copy has no payment, and a move points out what is then due after the event', async () => {
  await sales.save(payment('1.00', { dueDate: '2027-03-13' }), payment('2.00', { dueDate: '2027-03-14' }));
  await sales.save(payment('3.00', { ...PAID, dueDate: '2027-03-14' }));
  const original = await file();
  expect(copyChanges(new Map(), original, randomUUID).map(({ entity }) => entity)).not.toContain('Payment');
  expect(dueAfterEvent({ ...original, blocks: [{ localStart: '2027-03-13T18:00' }] }).map(ENGLISH.say)).toEqual([
    '2.00 stays due on Sun 14 Mar 2027, which is after the event.',
  ]);
});

test('an event has only so many payments', async () => {
  await sales.save(...Array.from({ length: LIMITS.payments }, () => payment('1.00', DUE)));
  expect(await sales.attempt(payment('1.00', DUE))).toBe('422 invalid');
});
