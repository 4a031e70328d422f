import { expect, test } from 'vitest';
import { gala, menuLine, when } from '../../../test/support/changes';
import { openTab, signInOf } from '../../../test/support/device';
import { hotelOver } from '../../../test/support/forms';
import { startServer } from '../../../test/support/server';
import { totalOf } from '../../rules/money/money';

const server = await startServer({ pageSize: 5 });

test('at every page of a first download, a query gives its whole answer or none', async () => {
  const property = await server.openHotel();
  const sales = await property.as('sales');
  const times = ['2027-03-20 18:00-22:00', '2026-06-20 18:00-22:00'];
  const [upcoming, past] = times.map((time) => gala(property, time));
  for (const parts of [upcoming, past])
    await sales.save(...parts, ...Array.from({ length: 12 }, () => menuLine(parts[0], property.cake, 1)));
  const { id } = upcoming[0];
  const [march, june] = times.map((time) => when(time));

  const tab = await openTab(signInOf(sales));
  await tab.store.open(id);
  const hotel = hotelOver(tab.store);
  const totalIn = (events) => events?.find((event) => event.id === id)?.total;
  const answers = [];
  do {
    await tab.sync.pull(async () => true);
    await tab.view();
    const [file, [read] = []] = [hotel.file(id)(), await tab.store.filesOf([id])];
    answers.push({
      arrived: hotel.eventsSoFar().length,
      spans: [march, june].map((span) => !!hotel.locksIn(span) && !!hotel.eventsAround(span)).join(),
      counts: [hotel.events()?.length, hotel.totalled(hotel.eventsSoFar())?.length],
      allOrders: hotel.orders()?.areAll,
      totals: [
        file && totalOf(file),
        read && totalOf(read),
        totalIn(hotel.events()),
        totalIn(hotel.eventsSoFar()),
        totalIn(hotel.summariesAround(march)?.flatMap(({ event }) => event ?? [])),
      ],
    });
  } while (!hotel.events());

  const last = answers.pop();
  const [total] = last.totals;
  expect(total).toBeGreaterThan(0n);
  expect(last).toEqual({
    arrived: 2,
    spans: 'true,true',
    counts: [2, 2],
    allOrders: true,
    totals: Array(5).fill(total),
  });
  expect(answers).toContainEqual(expect.objectContaining({ arrived: 1, spans: 'true,false', allOrders: false }));
  for (const { counts, totals, allOrders } of answers) {
    expect([counts, !!allOrders]).toEqual([[undefined, undefined], false]);
    for (const given of totals) expect([undefined, total]).toContain(given);
  }
});
