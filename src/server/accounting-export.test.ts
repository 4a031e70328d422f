import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import { beforeAll, expect, test } from 'vitest';
import { booking, create, menuLine, patch } from '../../test/support/changes';
import { banquet } from '../../test/support/command-line';
import { openHotel } from '../../test/support/hotel';
import { scratchFolder } from '../../test/support/server';
import { writeChanges } from './commit';
import { Database } from './database/database';

const data = scratchFolder();
let [hotel, files] = [undefined, 0];

const payment = (event, amount, fields) => create('Payment', { eventId: event.id, amount, ...fields });
const adjustment = (event, name, category, amount) =>
  create('Adjustment', { eventId: event.id, name, category, amount });

beforeAll(async () => {
  const database = new Database(join(data, 'banquet.db'));
  hotel = await openHotel(database, '');
  const { user } = database.accounts.byEmail(hotel.email('admin'));
  // Half past midnight on 1 April, on the hotel's clock.
  const save = (...changes) =>
    database.transaction(() => writeChanges(database, user, changes, new Date('2027-03-31T22:30:00Z')));
  const wedding = booking(hotel.ballroom, '2027-03-31 18:00-23:00', {
    name: 'Wedding',
    rentalPrice: '2000.00',
    minimumSpend: '11000.00',
  });
  const [event] = wedding;
  const [first, removed] = [
    create('FinalBill', { eventId: event.id }),
    payment(event, '1.00', { dueDate: '2027-03-02' }),
  ];
  save(
    ...wedding,
    menuLine(event, hotel.dinner, 200),
    payment(event, '5000.00', { dueDate: '2027-02-20', receivedDate: '2027-03-01', reference: '-4711' }),
    payment(event, '-0.05', { receivedDate: '2027-03-31' }),
    payment(event, '7800.05', { dueDate: '2027-04-01' }),
    removed,
    first,
  );
  save(patch(first, { reopened: true }), patch(removed, { deleted: true }));
  save(adjustment(event, '=Goodwill', 'food', '-200.00'), create('FinalBill', { eventId: event.id }));
  const party = booking(hotel.salon, '2027-04-01 00:15-02:00', {
    name: 'Party',
    status: 'cancelled',
    rentalPrice: '900.00',
  });
  save(
    ...party,
    adjustment(party[0], 'Fee', 'other', '100.00'),
    payment(party[0], '300.00', { receivedDate: '2027-02-28' }),
  );
  database.close();
});

function run(kind, ending, ...options) {
  const to = join(data, `${++files}.${ending}`);
  return { to, ...banquet(['export', kind, '--data', data, '--email', hotel.email('admin'), '--to', to, ...options]) };
}

function exported(kind, columns, ...options) {
  const text = readFileSync(run(kind, 'csv', ...options).to, 'utf8');
  const rows = Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  return rows.map((row) => columns.map((column) => row[column]).join('|'));
}

test('payments have a row each, with a refund as a number and a reference as text', async () => {
  expect(
    exported('payments', ['Event', 'Due date', 'Received date', 'Amount', 'Received', 'Payment reference']),
  ).toEqual([
    "Wedding|2027-02-20|2027-03-01|5000.00|5000.00|'-4711",
    'Wedding||2027-03-31|-0.05|-0.05|',
    'Wedding|2027-04-01||7800.05||',
    'Party||2027-02-28|300.00|300.00|',
  ]);
  const [{ rows }] = (await readXlsx(readFileSync(run('payments', 'xlsx').to))).sheets;
  expect(rows.map((row) => row[rows[0].indexOf('Amount')])).toEqual(['Amount', 5000, -0.05, 7800.05, 300]);
});

test('bills have a row for each line of the bill that stands', () => {
  const columns = ['Closed on', 'Revision', 'Item name', 'Category', 'Ordered', 'Quantity', 'Amount', 'Food'];
  expect(exported('bills', columns)).toEqual([
    '2027-04-01|2|Ballroom A|Venue rental||1|2000.00|0.00',
    '2027-04-01|2|Gala dinner|Food|200|200|10000.00|10000.00',
    "2027-04-01|2|'=Goodwill|Food||1|-200.00|-200.00",
    '2027-04-01|2|Shortfall of the minimum spend|Venue rental||1|1000.00|0.00',
  ]);
});

test('a billed event has its bill’s figures, and a cancelled one owes only its fee', () => {
  expect(exported('events', ['Event', 'Food', 'Total', 'Closed on', 'Received', 'Balance'])).toEqual([
    'Wedding|9800.00|12800.00|2027-04-01|4999.95|7800.05',
    'Party|0.00|900.00||300.00|-200.00',
  ]);
});

test('a period includes both its days, and takes a payment by its own date', () => {
  const march = ['--from', '2027-03-01', '--until', '2027-03-31'];
  expect(exported('payments', ['Amount'], ...march)).toEqual(['5000.00', '-0.05']);
  expect(exported('payments', ['Amount'], '--until', '2027-02-28')).toEqual(['300.00']);
  expect(exported('bills', ['Amount'], ...march)).toHaveLength(4);
  expect(exported('bills', ['Amount'], '--from', '2027-04-01')).toEqual([]);
  expect(exported('bookings', ['Event'], '--from', '2027-04-01')).toEqual(['Party']);
});

test.each([
  ['payments', ['--from', '2027-02-30'], 'Give a date such as'],
  ['bills', ['--from', '2027-03-02', '--until', '2027-03-01'], 'is before --from'],
  ['menu', ['--until', '2027-03-01'], 'A catalogue has no dates'],
])('export %s %s says what is wrong', (kind, options, problem) => {
  expect(run(kind, 'csv', ...options)).toMatchObject({ status: 1, stderr: expect.stringContaining(problem) });
});
