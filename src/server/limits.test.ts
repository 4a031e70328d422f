import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { booking } from '../../test/support/changes';
import { startServer } from '../../test/support/server';

const server = await startServer();
const impatient = await startServer({ requestTimeoutMs: 200 });

test('a page ends at about 4 MB, however few records that is', async () => {
  const hotel = await server.openHotel();
  const sales = await hotel.as('sales');
  // Each of these characters is sent as six bytes.
  const notes = { status: 'lost', clientNote: '宴'.repeat(5000), billingNote: '会'.repeat(5000) };
  for (let count = 0; count < 80; count++) await sales.save(...booking(hotel.salon, '2027-03-20 18:00-22:00', notes));
  const headers = { authorization: `Bearer ${sales.session.accessToken}` };
  const first = await server.app.inject({ url: '/sync', headers });
  expect(first.rawPayload.length).toBeGreaterThan(4_000_000);
  expect(first.rawPayload.length).toBeLessThan(4_100_000);
  expect(await sales.all('Event')).toHaveLength(80);
});

test.each([
  ['headers', 'POST /sync HTTP/1.1\r\nHost: a\r\n'],
  ['body', 'POST /sync HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{'],
])('a request that stops in its %s times out', async (_part, text) => {
  const socket = connect(Number(new URL(impatient.url).port), '127.0.0.1');
  socket.write(text);
  expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 408/);
  socket.destroy();
});
