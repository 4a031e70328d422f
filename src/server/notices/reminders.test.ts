// The pushes that a date sets off. Berlin's 08:00 is 07:00 by the server's clock.
import { afterAll, beforeEach, expect, test } from 'vitest';
import { booking, create, patch } from '../../../test/support/changes';
import { startPushService } from '../../../test/support/push-service';
import { startServer } from '../../../test/support/server';

const service = await startPushService();
afterAll(service.stop);
const server = await startServer({ push: { agent: service.agent, lookEveryMs: 10 } });
let hotel, sales, browser;

beforeEach(async () => {
  server.database.accounts.endAllSessions();
  hotel = await server.openHotel();
  sales = await hotel.as('sales');
  browser = service.newBrowser();
});

/** Its reply waits for the server's look. */
async function subscribe() {
  const request = { ...browser.subscription, language: 'en', locale: 'en-GB', muted: [] };
  expect((await sales.request('POST', '/push/subscribe', request)).status).toBe(200);
}

async function pushedBy(now) {
  server.clock.now = now;
  await subscribe();
  const due = server.database.sql(`SELECT 1 FROM pushes WHERE state = 'queued' AND (due_at <= ? OR attempts > 0)`);
  await expect.poll(() => due.get(Date.parse(now)), { timeout: 10_000 }).toBeUndefined();
  return browser.received
    .splice(0)
    .map(({ title }) => title)
    .sort();
}

async function book(date, fields?) {
  const [event] = await sales.save(...booking(hotel.ballroom, `${date} 18:00-22:00`, fields));
  return event;
}

test('reminders are pushed once, at 08:00, also for events that are long over', async () => {
  await book('2027-03-20', { status: 'hold', optionDate: '2027-01-05' });
  await book('2026-06-01', { status: 'lost', followUpDate: '2027-01-06' });
  const over = await book('2026-11-01');
  await sales.save(create('Payment', { eventId: over.id, amount: '900.00', dueDate: '2027-01-06' }));
  const dealtWith = await book('2027-03-21', { followUpDate: '2027-01-06' });
  await subscribe();

  expect(await pushedBy('2027-01-05T23:00:00.000Z')).toEqual([]);
  await sales.save(patch(dealtWith, { followUpDate: null }));
  expect(await pushedBy('2027-01-06T06:59:00.000Z')).toEqual([]);
  expect(await pushedBy('2027-01-06T07:00:00.000Z')).toEqual(['Follow-up due', 'Option expired', 'Payment due']);
  expect(await pushedBy('2027-01-07T07:00:00.000Z')).toEqual([]);
});

test('subscribing at dawn skips what is overdue, but not that morning’s', async () => {
  await book('2027-03-20', { status: 'hold', optionDate: '2027-01-02' });
  await book('2027-03-21', { followUpDate: '2027-01-06' });
  expect(await pushedBy('2027-01-06T05:00:00.000Z')).toEqual([]);
  expect(await pushedBy('2027-01-06T07:00:00.000Z')).toEqual(['Follow-up due']);
});

test('overdue events that are handed over at night wake nobody, and are one push in the morning', async () => {
  const coordinator = (await hotel.as('coordinator')).user;
  const events = [];
  for (let day = 10; day < 18; day++)
    events.push(await book(`2027-03-${day}`, { followUpDate: '2027-01-01', ownerId: coordinator.id }));
  await pushedBy('2027-01-06T01:00:00.000Z');
  for (const event of events) await sales.save(patch(event, { ownerId: sales.user.id }));
  expect(await pushedBy('2027-01-06T01:01:00.000Z')).toEqual([]);
  expect(await pushedBy('2027-01-06T07:00:00.000Z')).toEqual(['8 new notices']);
});
