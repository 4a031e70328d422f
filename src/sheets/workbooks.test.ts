// What only a workbook has: merges, formulas, kinds of cell, and sheets.
import { writeXlsx } from 'hucre/xlsx';
import { afterEach, expect, test, vi } from 'vitest';
import { read, sampleFile, withSheetXml, workbook } from '../../test/support/spreadsheets';
import { openTable } from './read/table';

afterEach(() => vi.unstubAllEnvs());

const WEDDING = { date: '2027-06-12', startTime: '15:00', endTime: '23:00' };
const sheetWith = (rows, more = {}) => writeXlsx({ sheets: [{ name: 'List', rows, ...more }] });
const down = (column, startRow, endRow) => ({ startRow, endRow, startCol: column, endCol: column });

test.each([
  ['01-bookings-1904-true.xlsx', [WEDDING]],
  ['02-menu-merged.xlsx', [{ category: 'beverage' }, { name: 'Pils', category: 'beverage' }]],
  [
    '03-bookings-no-am-pm.csv',
    [
      { startTime: '12:00', endTime: '13:30' },
      { startTime: '14:00', endTime: '17:00' },
    ],
  ],
  ['04-menu-per-person.csv', [{ perPerson: true }]],
  ['05-menu-chart-sheet.xlsx', [{ name: 'Lunch buffet', unitPrice: '34.00' }]],
  ['06-bookings-iso-time.xlsx', [WEDDING]],
  ['07-bookings-iso-datetime.xlsx', [{ date: '2027-06-12' }]],
  ['08-menu-hidden-sheet.xlsx', [{ unitPrice: '34.00' }]],
  ['10-menu-formula-price.xlsx', [{ unitPrice: '33.64' }]],
  ['11-venues-chart.csv', [{ name: 'Maple', capacity: 122 }]],
  ['12-venues-far-cells.xlsx', [{ name: 'Hall' }]],
])('%s reads as it is shown, in any zone', async (name, values) => {
  for (const zone of ['Europe/Berlin', 'America/Los_Angeles']) {
    vi.stubEnv('TZ', zone);
    expect(await read(name.split('-')[1], sampleFile(name), { clock: '12' })).toMatchObject({ values, stops: [] });
  }
});

test('a formula with no result is a problem, unless its column is ignored', async () => {
  expect((await read('bookings', sampleFile('09-bookings-uncached-formula.xlsx'))).stops).toEqual([
    expect.stringContaining('Row 2, column “Rental”: The formula in G2 has no stored result.'),
  ]);
  const withFormula = (cell) =>
    sheetWith(
      [
        ['Name', 'Price', 'Margin'],
        ['Tea', 3],
      ],
      { cells: new Map([[cell, { formula: 'B2*2' }]]) },
    );
  expect(await read('menu', await withFormula('2,2'))).toMatchObject({ values: [{ name: 'Tea' }], stops: [] });
  expect((await read('menu', await withFormula('2,1'))).stops).toContainEqual(expect.stringContaining('formula in B3'));
});

test.each([
  [1.005, '1.01'],
  [2.674999, '2.67'],
  [1e-17, '0.00'],
])('a computed %d is %s', async (formulaResult, unitPrice) => {
  const cells = new Map([['1,1', { formula: 'X1', formulaResult }]]);
  expect((await read('menu', await sheetWith([['Name', 'Price'], ['Tea']], { cells }))).values).toMatchObject([
    { unitPrice },
  ]);
});

test('a cell merged down fills its rows, but charges its rental once', async () => {
  const rows = [
    ['Event', 'Pax', 'Venue', 'Date', 'Start', 'End', 'Rental'],
    ['March'],
    ['Fair', 80, 'A', '2027-03-20', '09:00', '17:00', 500],
    [null, null, 'B'],
    ['Prices include tax'],
  ];
  const across = (row) => ({ startRow: row, endRow: row, startCol: 0, endCol: 6 });
  const merges = [across(1), across(4), ...[0, 1, 3, 4, 5, 6].map((column) => down(column, 2, 3))];
  expect(await read('bookings', await sheetWith(rows, { merges }))).toMatchObject({
    values: [
      { event: 'Fair', venue: 'A', rentalPrice: '500.00' },
      { event: 'Fair', venue: 'B', endTime: '17:00', rentalPrice: null },
    ],
    stops: [],
    notes: [expect.stringContaining('“March”'), expect.stringContaining('“Prices include tax”')],
  });
});

test('an entry or a header that is merged over two rows is one', async () => {
  const rows = [
    ['Name', 'Price', 'Stock'],
    [null, null, 'left'],
    ['Tea', 3, 1],
    [null, null, 2],
  ];
  const merges = [0, 1].flatMap((column) => [down(column, 0, 1), down(column, 2, 3)]);
  expect(await read('menu', await sheetWith(rows, { merges }))).toMatchObject({ rows: [3], stops: [] });
});

test('a hidden row is read, with a note', async () => {
  const file = await sheetWith(
    [
      ['Name', 'Price'],
      ['Tea', 3],
      ['Cake', 4],
    ],
    { rowDefs: new Map([[2, { hidden: true }]]) },
  );
  expect(await read('menu', file)).toMatchObject({ rows: [2, 3], notes: [expect.stringMatching(/hidden.*: 3\.$/)] });
});

test('a time cell is on no 12-hour clock, and may pass midnight', async () => {
  const row = ['Vigil', 9, 'A', '2027-03-20', { time: '02:00' }, { time: '05:00' }];
  const file = await workbook(['A', ['Event', 'Pax', 'Venue', 'Date', 'Start', 'End'], row]);
  expect(await read('bookings', file)).toMatchObject({ values: [{ startTime: '02:00' }], stops: [] });
  const late = withSheetXml(file, (xml) => xml.replace(/<v>0.0833\d+/, '<v>1.125'));
  expect((await read('bookings', late)).stops).toEqual([expect.stringContaining('another day')]);
});

test('an ISO cell keeps its day and minute', async () => {
  const row = ['Gala', 9, 'A', '2027-03-20T23:59:59', '14:59:59.99999999', '23:59:59'];
  const file = await sheetWith([['Event', 'Pax', 'Venue', 'Date', 'Start', 'End'], row]);
  expect((await read('bookings', file)).values).toMatchObject([
    { date: '2027-03-20', startTime: '15:00', endTime: '23:59' },
  ]);
});

test('a hidden sheet can be picked, and a chart’s tab cannot', async () => {
  const [hidden, chart] = ['08-menu-hidden-sheet.xlsx', '05-menu-chart-sheet.xlsx'].map(sampleFile);
  expect((await read('menu', hidden, { sheets: ['Prices old'] })).values).toMatchObject([{ unitPrice: '29.00' }]);
  expect((await openTable('menu', chart, '')).tabs).toEqual([{ name: 'Sheet1', hidden: false }]);
  expect((await read('menu', chart, { sheets: ['Chart1'] })).refused).toBe('list has no sheet “Chart1”.');
});

test('sheets with different headers are not one table', async () => {
  const file = await workbook(['A', ['Name', 'Price'], ['Tea', 3]], ['B', ['Name', 'Price (per person)'], ['Soup', 4]]);
  expect((await read('menu', file, { sheets: ['A', 'B'] })).refused).toContain('“A” and “B” do not have the same');
});

test('empty cells cost nothing for having a format, and a value past the limits is never dropped unseen', async () => {
  const small = await workbook(['A', ['Name', 'Price'], ['Tea', 3]]);
  const withRows = (rows) => withSheetXml(small, (xml) => xml.replace('</sheetData>', `${rows}</sheetData>`));
  const formatted = '<row r="900000"><c r="A900000" s="1"/><c r="XFD900000" s="1"/></row>';
  expect((await read('menu', withRows(formatted))).values).toHaveLength(1);
  expect((await read('menu', withRows('<row r="70000"><c r="B70000"><v>1</v></c></row>'))).refused).toContain(
    'at most',
  );
});
