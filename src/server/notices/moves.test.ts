// What is pushed to a department as its event moves.
import { afterAll, expect, test } from 'vitest';
import { gala, patch, when } from '../../../test/support/changes';
import { startPushService } from '../../../test/support/push-service';
import { startServer } from '../../../test/support/server';

const service = await startPushService();
afterAll(service.stop);
const server = await startServer({ push: { agent: service.agent, lookEveryMs: 10, timeoutMs: 3000 } });
const patiently = (read) => expect.poll(read, { timeout: 10_000 });

test('each move and the cancellation are pushed once, with the present date, after the order’s has passed too', async () => {
  const hotel = await server.openHotel();
  const [sales, kitchen] = await Promise.all(['sales', 'kitchen'].map(hotel.as));
  const [event, room, dinner] = gala(hotel, '2027-01-04 18:00-22:00', { status: 'tentative' });
  await sales.save(event, room, dinner);
  await hotel.dispatched(event);
  const browser = service.newBrowser();
  await kitchen.request('POST', '/push/subscribe', {
    ...browser.subscription,
    language: 'en',
    locale: 'en-GB',
    muted: [],
  });
  const lookedOn = () => server.database.sql('SELECT date FROM subscriptions').pluck().get();
  await patiently(lookedOn).toBe('2027-01-05');

  const changes = [
    patch(room, when('2027-01-10 18:00-22:00')),
    patch(room, when('2027-01-07 18:00-22:00')),
    patch(event, { status: 'cancelled' }),
  ];
  for (const [index, change] of changes.entries()) {
    await sales.save(change);
    await patiently(() => browser.received).toHaveLength(index + 1);
  }
  expect(browser.received.map(({ title, body }) => `${title} / ${body.split(' · ')[1]}`)).toEqual([
    'New date: do not work from this order / Sun 10 Jan',
    'New date: do not work from this order / Thu 7 Jan',
    'Event cancelled / Thu 7 Jan',
  ]);
}, 30_000);

test('a notice that outlasts its event is remembered overnight', async () => {
  server.database.accounts.endAllSessions();
  const hotel = await server.openHotel();
  const [sales, kitchen] = await Promise.all(['sales', 'kitchen'].map(hotel.as));
  const [event, room, dinner] = gala(hotel, '2027-01-20 18:00-22:00', { status: 'tentative' });
  await sales.save(event, room, dinner);
  await hotel.dispatched(event);
  await sales.save(patch(room, when('2027-01-02 18:00-22:00')));
  const { subscription } = service.newBrowser();
  await kitchen.request('POST', '/push/subscribe', { ...subscription, language: 'en', locale: 'en-GB', muted: [] });
  const lookedOn = () => server.database.sql('SELECT date FROM subscriptions').pluck().get();
  await patiently(lookedOn).toBe('2027-01-05');
  await sales.save(patch(room, when('2027-01-03 18:00-22:00')));
  const remembered = () => server.database.sql(`SELECT key FROM pushes WHERE state <> 'queued'`).all();
  await patiently(remembered).toHaveLength(1);
  server.clock.now = '2027-01-06T12:00:00.000Z';
  await patiently(lookedOn).toBe('2027-01-06');
  expect(remembered()).toHaveLength(1);
}, 30_000);
