import { beforeEach, describe, expect, test } from 'vitest';
import { booking, gala, menuLine, patch, when } from '../../../test/support/changes';
import { overHttp } from '../../../test/support/client';
import { byId, openTab, signInOf, unnumbered } from '../../../test/support/device';
import { startServer } from '../../../test/support/server';
import { EarlierHistory, wholeHistory } from './earlier-history';

const server = await startServer({ pageSize: 5 });
const [EVENING, LUNCH] = ['2027-03-20 18:00-22:00', '2027-03-20 12:00-14:00'];
let hotel, sales, tab, asked, send;

beforeEach(async () => {
  hotel = await server.openHotel();
  sales = await hotel.as('sales');
  asked = [];
  send = overHttp;
  tab = await openTab(signInOf(sales), { transport: (request) => (asked.push(request.url), send(request)) });
});

/** Stores one more page at a time until the view is as wanted. */
async function downloadUntil(isReached) {
  while (!isReached(await tab.view())) await tab.sync.pull(async () => true);
  return tab.view();
}

const isWhole = ({ coverage, records }, { id }) => coverage.isWhole(id, records.ofEvent(id));
const isHistory = ({ entity }) => entity === 'HistoryEntry';
const eventIn = ({ summaries }, { id }) => summaries.find((summary) => summary.id === id)?.event;

async function longGala() {
  const parts = gala(hotel, EVENING);
  await sales.save(...parts);
  await sales.save(...Array.from({ length: 12 }, () => menuLine(parts[0], hotel.cake, 1)));
  await tab.store.open(parts[0].id);
  return parts[0];
}

test('an event is whole only once its last record is here', async () => {
  const event = await longGala();
  const [last, ...parts] = gala(hotel, LUNCH);
  const id = `ffffffff${last.id.slice(8)}`;
  await sales.save({ ...last, id }, ...parts.map((part) => ({ ...part, fields: { ...part.fields, eventId: id } })));
  await sales.save(...Array.from({ length: 12 }, () => menuLine({ id }, hotel.cake, 1)));
  const all = (await sales.all()).filter(({ id, fields }) => id === event.id || fields.eventId === event.id);
  const { records, coverage } = await downloadUntil((view) => isWhole(view, event));
  expect(byId(records.ofEvent(event.id).map(unnumbered))).toEqual(byId(all.filter((record) => !isHistory(record))));
  expect(coverage.downloadIsOver).toBe(false);
});

test('a colleague’s sale, change and move arrive while the download stands still', async () => {
  const event = await longGala();
  const [past, pastRoom] = booking(hotel.salon, '2026-06-20 18:00-22:00');
  await sales.save(past, pastRoom);
  await downloadUntil(({ coverage }) => coverage.holdsUpcoming);
  const sale = booking(hotel.ballroom, LUNCH, { name: 'Just sold' });
  await sales.save(...sale, patch(event, { pax: 250 }), patch(pastRoom, when(LUNCH)));

  await tab.sync.pullNews();
  await tab.store.open(sale[0].id);
  const view = await tab.view();
  expect([view.coverage.holdsAll, isWhole(view, sale[0]), isWhole(view, event)]).toEqual([false, true, false]);
  expect(eventIn(view, event).pax).toBe(250);
  for (const venue of [hotel.ballroom, hotel.salon]) {
    const rival = booking(venue, LUNCH);
    await expect(tab.save(rival[0], ...rival)).rejects.toThrow('Venue already booked');
  }
  await tab.syncAll();
  expect(byId(await tab.records())).toEqual(byId(await sales.all()));
  expect((await tab.database.syncState()).resets).toBe(1);
});

test('news are asked for only during a download, and their mark goes with its next page', async () => {
  const event = await longGala();
  const newsAsked = () => asked.filter((url) => url.includes('news')).length;
  await tab.sync.pullNews();
  expect(newsAsked()).toBe(0);

  await downloadUntil(({ coverage }) => coverage.holdsUpcoming);
  await sales.save(patch(event, { name: 'Renamed' }));
  await tab.sync.pullNews();
  await tab.sync.run();
  const [, lastMark] = (await tab.database.syncState()).cursor.split('-');
  expect(new URL(asked.at(-1)).searchParams.get('saved')).toBe(lastMark);
  await tab.sync.pullNews();
  expect(newsAsked()).toBe(1);
});

describe('the history', () => {
  async function shown({ id }) {
    await tab.store.open(id);
    const file = (await tab.view()).records.ofEvent(id);
    const earlier = await new EarlierHistory(tab.database).of(id);
    return wholeHistory(earlier, file)?.map((entry) => entry.id);
  }
  const onServer = async ({ id }) =>
    (await sales.all()).filter((record) => isHistory(record) && record.fields.eventId === id).map((entry) => entry.id);
  const isPageOfIt = ({ url }) => url.includes('/sync/history');

  test('comes after the totals, and shows whole and in order or not at all, wherever it is cut off', async () => {
    const event = await longGala();
    await tab.sync.run();
    expect([(await tab.view()).coverage.holdsAll, (await tab.records()).some(isHistory)]).toEqual([true, false]);

    const sale = booking(hotel.salon, LUNCH);
    await sales.save(...sale, patch(event, { name: 'Renamed' }));
    await tab.sync.run();
    expect(await shown(sale[0])).toEqual(await onServer(sale[0]));

    let cuts = 0;
    for (; !(await shown(event)); cuts++) {
      let pages = 0;
      send = (request) => (pages++ === 0 ? overHttp(request) : Promise.reject(new Error('Cut off')));
      await tab.sync.pullHistory().catch(() => undefined);
    }
    expect(cuts).toBeGreaterThan(2);
    expect(await shown(event)).toEqual(await onServer(event));
  });

  test('is stored once though two tabs fetch it, and then never asked for again', async () => {
    await longGala();
    await tab.sync.run();
    const other = await openTab(signInOf(sales), { disk: tab.disk });
    await Promise.all([tab.sync.pullHistory(), other.sync.pullHistory()]);
    expect(await tab.records()).toHaveLength((await sales.all()).length);
    asked = [];
    await tab.sync.pullHistory();
    expect(asked).toEqual([]);
  });

  test('is not stored by a user who was moved to operations while a page of it travelled', async () => {
    await longGala();
    await tab.sync.run();
    send = async (request) => {
      const reply = await overHttp(request);
      if (!isPageOfIt(request)) return reply;
      await (await hotel.as('admin')).save(patch(sales.user, { role: 'operations', department: 'kitchen' }));
      await tab.sync.run();
      return reply;
    };
    await tab.sync.pullHistory();
    expect(byId(await tab.records())).toEqual(byId(await sales.all()));
  });

  test('comes with each event in a download that an earlier release began', async () => {
    const event = await longGala();
    send = (request) => overHttp({ ...request, url: request.url.replace('&historyLast=', '') });
    await downloadUntil(({ records }) => records.ofEvent(event.id).some(isHistory));
    const { historyFrom: _unknown, wholeBefore: _too, ...asItWas } = await tab.database.syncState();
    await tab.database.state.put(asItWas, 'sync');
    expect(isWhole(await tab.view(), event)).toBe(false);

    send = overHttp;
    await tab.sync.run();
    expect(await shown(event)).toEqual(await onServer(event));
    expect(byId(await tab.records())).toEqual(byId(await sales.all()));
  });
});
