// Where pages end, as a paper grows line by line.
import { readFileSync } from 'node:fs';
import { getDocumentProxy } from 'unpdf';
import { beforeAll, expect, test, vi } from 'vitest';
import { block, booking, create, requirement } from '../../../test/support/changes';
import { startServer } from '../../../test/support/server';
import { english } from '../../../test/support/sheets';
import { RATES } from '../../../sample/catalogue';
import { finalBillOf } from '../../rules/billing/final-bill';
import { eventFile } from '../../rules/records/event-file';
import { findRow } from '../../rules/records/record-source';
import { billSheet } from '../events/bill/bill-sheet';
import { clientPdf } from './client/client-pdf';
import { orderSheet } from './order-sheet';
import { quoteSheet } from './quote-sheet';
import { sheetPdf } from './sheet-pdf';

const server = await startServer();
const PLAIN_PAPER = { logo: null, address: '', contactLine: '', terms: '' };
const COUNTS = Array.from({ length: 30 }, (_, index) => index + 1);
/** In points from the foot of the paper, above the page's number. */
const FOOT = 50;
let source, property, file, order;

beforeAll(async () => {
  vi.stubGlobal(
    'fetch',
    ((real) => (url, options) =>
      url.startsWith('fonts/') ? new Response(readFileSync(`public/${url}`)) : real(url, options))(fetch),
  );
  // Only other scripts are drawn on a canvas.
  vi.stubGlobal('document', { createElement: () => ({ getContext: () => ({ canvas: {} }) }) });
  const hotel = await server.openHotel();
  const [event, lunch] = booking(hotel.salon, '2027-03-20 12:00-14:00', { rates: RATES, rentalPrice: '900.00' });
  const dinner = block(event, hotel.ballroom, '2027-03-21 18:00-22:00', { rentalPrice: '2000.00' });
  const dish = (customName, category) =>
    create('EventMenuLine', {
      eventId: event.id,
      blockId: dinner.id,
      customName,
      category,
      quantity: 9,
      unitPrice: '9.00',
    });
  const items = COUNTS.map((count) =>
    requirement(event, { blockId: lunch.id, customName: `Item ${count}`, department: 'av', unitPrice: '5.00' }),
  );
  const dishes = [dish('Soup', 'food'), dish('Roast', 'food'), dish('Wine', 'beverage')];
  await (await hotel.as('sales')).save(event, lunch, dinner, ...dishes, ...items);
  await hotel.dispatched(event);
  source = server.database.records(hotel.property.id);
  property = findRow(source, 'Property', hotel.property.id);
  file = eventFile(source.ofEvent(event.id));
  order = { ...file.orders[0], snapshot: JSON.parse(JSON.stringify(file.orders[0].snapshot)) };
});

const shortened = (parts, count) => ({ ...parts, requirements: parts.requirements.slice(0, count) });

/** Each page's text, and the share of its height that is left empty under it. */
async function pagesOf(pdf) {
  const document = await getDocumentProxy(new Uint8Array(await (await pdf).arrayBuffer()));
  return Promise.all(
    Array.from({ length: document.numPages }, async (_, index) => {
      const page = await document.getPage(index + 1);
      const items = (await page.getTextContent()).items.filter(({ transform }) => transform[5] > FOOT);
      const lowest = Math.min(...items.map(({ transform }) => transform[5]));
      return { text: items.map(({ str }) => str).join(' '), empty: (lowest - FOOT) / page.view[3] };
    }),
  );
}

const upToLastTable = (parts) => parts.slice(0, parts.findLastIndex(({ kind }) => kind === 'table') + 1);
const TERMS = { optionDate: null, minimumSpend: null, payments: [], today: '2027-01-05' };

test.each([
  ['quote', (count) => quoteSheet(shortened(order.snapshot, count), TERMS, english)],
  ['bill', (count) => billSheet(finalBillOf(source, property, shortened(file, count)), { payments: [] }, english)],
])('a %s leaves no page half empty, and no total alone', async (_paper, sheetOf) => {
  for (const count of COUNTS) {
    const pages = await pagesOf(clientPdf(sheetOf(count), PLAIN_PAPER, english));
    for (const { empty } of pages.slice(0, -1)) expect(empty, `${count} lines`).toBeLessThan(0.42);
    expect(pages.at(-1).text).toMatch(/Charges.*Payable.*(Balance|Signature)/i);
  }
});

test.each([
  ['the charges', {}, (parts) => parts],
  ['the event’s facts', { department: 'av', ownWork: true }, (parts) => parts],
  ['a long table', { department: 'av', ownWork: true }, (parts) => [...upToLastTable(parts), ...parts.slice(-2)]],
])('an order’s sign-off is not alone on a page after %s', async (_last, reading, chosen) => {
  for (const count of COUNTS) {
    const sheet = orderSheet({ ...order, snapshot: shortened(order.snapshot, count) }, english, reading);
    const pages = await pagesOf(sheetPdf({ ...sheet, parts: chosen(sheet.parts) }, english));
    expect(pages.at(-1).text, `${count} lines`).toMatch(/\w.*Sign-off.*Sent to/);
  }
});
