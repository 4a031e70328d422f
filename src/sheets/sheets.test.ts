import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { writeXlsx as writeWorkbook } from 'hucre/xlsx';
import { beforeAll, describe, expect, test } from 'vitest';
import { bytesOf, read, withSheetXml, workbook } from '../../test/support/spreadsheets';
import { formatAmount } from '../rules/money/money';
import { LANGUAGE_CODES, localeFor } from '../words/languages';
import { ENGLISH, speakerFor } from '../words/speaker';
import { sheetOf } from './export/sheet';
import { workbookOf } from './export/workbook';
import { writeCsv, writeXlsx } from './export/write';
import { assignColumn } from './read/assign-column';
import { loadLexicon } from './read/lexicon';
import { readRows } from './read/read-rows';
import { openTable } from './read/table';

beforeAll(loadLexicon);

/** Reads cells as one column of a booking list, from CSV if they are all text. */
async function column(header, field, cells, answers = {}) {
  const base = { Event: 'Gala', Pax: '20', Venue: 'A', Date: '2027-03-20', Start: '08:00', End: '23:30' };
  const headers = Object.keys({ ...base, [header]: '' });
  const rows = cells.map((cell) => Object.values({ ...base, [header]: cell }));
  const file = cells.every((cell) => typeof cell === 'string')
    ? [headers, ...rows].map((row) => row.join('\t')).join('\n')
    : await writeWorkbook({ sheets: [{ name: 'Sheet', rows: [headers, ...rows] }] });
  const { values, stops } = await read('bookings', file, answers);
  return stops.length > 0 ? stops : values.map((row) => row[field]);
}

describe('files', () => {
  const menu = [
    { name: 'Tea, green', unitPrice: '4.50' },
    { name: 'Käse', unitPrice: '1250.00' },
  ];

  test.each([
    ['Name,Price\r\n"Tea, green",4.50\rKäse,1250\n', [2, 3]],
    ['Prices, spring, 2027\n\nPREIS (EUR);name \n4,50 €;Tea, green\n;\n1.250;Käse\n', [4, 6]],
    ['\ufeff名称\t单价\nTea, green\tEUR 4.5\nKa\u0308se\t１２５０\n合计\t1254.50', [2, 3]],
    ['sep=|\nNombre|Precio|\nTea, green|4.5000|\nKäse|1.25E+03|', [3, 4]],
    ['\x1b[1mName\x1b[m;Price\n\x1b[1;31mTea, green\x1b[0m\x1b[K;4.50\nKäse;\x1b[38;5;2m1250\x1b[0m', [2, 3]],
    ['Price, Name\n4.50, "Tea, green"\n"1,250", Käse', [2, 3]],
  ])('reads %j', async (file, rows) => {
    expect(await read('menu', file)).toMatchObject({ values: menu, rows, stops: [] });
  });

  test.each([
    ['Käse €', '4be473652080', 'windows-1252'],
    ['Salón Añil', '53616cf36e2041f1696c', 'windows-1252'],
    ['Großer Saal', '47726fdf6572205361616c', 'windows-1252'],
    [
      'Sala Łazienki i Sala Różana z nagłośnieniem',
      '53616c6120a3617a69656e6b6920692053616c612052f3bf616e61207a206e6167b36f9c6e69656e69656d',
      'windows-1250',
    ],
    [
      'Svíčková na smetaně a žampiony na přestávku',
      '5376ede86b6f76e1206e6120736d6574616eec2061209e616d70696f6e79206e612070f8657374e1766b75',
      'windows-1250',
    ],
    ['宴会厅', 'd1e7bbe1ccfc', 'GB18030'],
    ['牡丹厅', 'c4b5b5a4ccfc', 'GB18030'],
    ['Чай с лимоном', 'd7e0e920f120ebe8eceeedeeec', 'windows-1251'],
    ['コーヒー', '8352815b8371815b', 'Shift_JIS'],
  ])('decodes %s, and shows it with its guess', async (name, hex, encoding) => {
    const file = Buffer.concat([Buffer.from('Name,Price\n'), Buffer.from(hex, 'hex'), Buffer.from(',3\n')]);
    expect(await read('menu', file)).toMatchObject({
      values: [{ name }],
      notes: [expect.stringContaining(`${encoding}, which gives “${name}”`)],
    });
  });

  test('another encoding can be picked', async () => {
    const file = Buffer.from('Név,Name,Price\n,Tea,2\n,T\xf6lt\xf6tt f\xf5\xe9tel,3\n', 'latin1');
    const { encodings } = await openTable('menu', file, '');
    expect(encodings[0]).toEqual({ encoding: 'windows-1252', sample: 'Töltött fõétel' });
    expect(encodings).toContainEqual({ encoding: 'windows-1250', sample: 'Töltött főétel' });
    expect((await read('menu', file, { encoding: 'cp1250' })).values[1].name).toBe('Töltött főétel');
    expect((await read('menu', file, { encoding: 'utf-8' })).refused).toContain('cannot be read as utf-8');
    expect((await read('menu', file, { encoding: 'morse' })).refused).toContain('“morse” is not a known encoding');
    expect((await read('menu', '\ufeffName,Price\nKäse,3', { encoding: 'cp1250' })).values[0].name).toBe('Käse');
  });

  test('headings and units are skipped with a note, and a row that lacks a value is not', async () => {
    expect(
      await read('venues', 'Name,Capacity,Rental,Turnaround\n,persons,EUR,(min)\nFloor 2,,,\nOak,40,90,30'),
    ).toEqual({
      values: [{ name: 'Oak', capacity: 40, rentalPrice: '90.00', turnaroundMinutes: 30 }],
      rows: [4],
      stops: [],
      notes: ['Row 2 gives units, and is left out.', expect.stringContaining('Row 3 holds only “Floor 2”')],
    });
    for (const rows of [',4\nTea,3', 'Soup,on request\nTea,3', 'Soup,-\nTea,3', 'Tea,3\nCake,'])
      expect((await read('menu', `Name,Price\n${rows}`)).stops).toHaveLength(1);
    expect((await read('venues', 'Name,Capacity,Turnaround\n,persons,(hours)\nOak,40,1')).stops).not.toEqual([]);
  });

  test.each([
    ['Name,Price (per person)\nTea,3', true],
    ['Name,Price per head\nTea,3', true],
    ['Name;Preis pro Person\nTea;3', true],
    ['Name;Preis p. P. (€)\nTea;3', true],
    ['Name,Price (EUR/pax)\nTea,3', true],
    ['名称,单价（元/人）\nTea,3', true],
    ['Name,Price\n,per person\nTea,3', true],
    ['Name,Price (per person),Per person\nTea,3,', true],
    ['Name,Price (per person),Per person\nTea,3,no', false],
    ['Name;Preis;Preis pro Person\nTea;3;Nein', false],
    ['Name,Price (for 10 pax)\nTea,3', undefined],
  ])('in %j, per person is %s', async (file, perPerson) => {
    expect((await read('menu', file)).values).toEqual([{ name: 'Tea', unitPrice: '3.00', perPerson }]);
  });

  test('reads UTF-16', async () => {
    expect((await read('menu', Buffer.from('\ufeffName\tPrice\n茶\t3', 'utf16le'))).values[0].name).toBe('茶');
  });

  test('finds the sheet and the header, and names what it leaves', async () => {
    const file = await workbook(
      ['Menu', ['Name', 'Price', 'Active'], ['Tea', 3, 'yes']],
      ['Leistungen', ['Date:'], [], [null, 'Name', 'Price', 'Stock'], [], [null, 'Stage', 0.1 + 0.2, 4, 'old']],
    );
    expect(await read('requirements', file)).toEqual({
      values: [{ name: 'Stage', unitPrice: '0.30' }],
      rows: [5],
      stops: [],
      notes: ['Only the sheet “Leistungen” was read.', 'These columns are not known, and are ignored: Stock, E.'],
    });
  });

  test('a column can be assigned by hand', async () => {
    const file = 'Our list\nDish;Cost\nTea;3,50\nCake;4';
    expect((await read('menu', file)).stops).toEqual([
      'The file needs a column for “Name”.',
      'The file needs a column for “Price”.',
    ]);
    const table = assignColumn(assignColumn(await openTable('menu', strToU8(file), ''), 0, 'name'), 1, 'unitPrice');
    expect(readRows(table, { currency: 'EUR' }).rows[0]).toEqual({
      row: 3,
      values: { name: 'Tea', unitPrice: '3.50' },
    });
  });

  test.each([
    ['Name,Price\nTea,4,50', 'Row 2: This row has more cells than the header.'],
    ['Name,Price,Price\nTea,4,5', 'More than one column stands for “Price”.'],
    ['Name,Price\n\n,4', 'Row 3, column “Name”: This cell needs a value.'],
    ['Name,Price,Kind\nTea,4,Pot', 'Row 2, column “Kind”: “Pot” is not known here. Use Package or Item.'],
    ['Name,Price', 'There are no rows below the header.'],
  ])('stops at %j', async (file, stop) => {
    expect(await read('menu', file)).toMatchObject({ values: [], stops: [expect.stringContaining(stop)] });
  });

  test('a formula’s error is not an empty cell', async () => {
    const file = withSheetXml(await workbook(['A', ['Name', 'Capacity', 'Rental'], ['Hall', 80, 777]]), (xml) =>
      xml.replace(/<c r="C2".*?<\/c>/, '<c r="C2" t="e"><v>#REF!</v></c>'),
    );
    expect((await read('venues', file)).stops).toEqual(['Row 2, column “Rental”: This cell holds the error #REF!.']);
  });

  test('refuses what it cannot or should not read', async () => {
    const list = (count) => `Name,Price\n${'Tea,3\n'.repeat(count)}`;
    const small = await workbook(['A', ['Name', 'Price'], ['Tea', 3]]);
    const farCell = '<row r="20000"><c r="XFD20000"><v>1</v></c></row></sheetData>';
    expect((await read('menu', list(20_000))).values).toHaveLength(20_000);
    for (const [file, reason] of [
      [list(20_001), 'at most 20000 rows'],
      [await workbook(['A', ['Name', 'Price'], ...Array(20_100).fill(['Tea', 3])]), 'at most 20000 rows'],
      [withSheetXml(small, (xml) => xml.replace('</sheetData>', farCell)), '256 columns'],
      [withSheetXml(small, (xml) => xml + ' '.repeat(81 * 1024 * 1024)), 'unpacks to more than 80 MB'],
      [new Uint8Array(11_000_000), 'larger than 10 MB'],
      [small.slice(0, 500), 'is damaged'],
      [Uint8Array.from({ length: 500 }, (_, index) => index), 'not an .xlsx or CSV'],
      [Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'old .xls'],
      ['Name,Price\n"Tea,3\nCake,4', 'Row 2 has a quotation mark'],
      [' \n,,\n', 'list is empty'],
    ]) {
      expect((await read('menu', file)).refused).toContain(reason);
    }
  });
});

describe('cells', () => {
  const dates = (cells, answers) => column('Date', 'date', cells, answers);
  const rentals = (cells, answers) => column('Rental', 'rentalPrice', cells, answers);

  test('dates', async () => {
    const cells = ['2027-03-05', '2027/3/5', '20270305', '46451', '5 Mar 2027', 'Friday, March 5th, 2027', '05-Mar-27'];
    cells.push('Fr., 5. März 2027', '5 de marzo de 2027', '2027年3月5日周五', '2027-03-05 00:00:00');
    expect(await dates(cells)).toEqual(cells.map(() => '2027-03-05'));
    expect(await dates([new Date('2027-03-05'), 46451])).toEqual(['2027-03-05', '2027-03-05']);
    expect(await dates(['30/02/2027', '5 March', '1.1.2050', '2027-03-05T23:00:00Z', '13/13/27'])).toEqual(
      Array(5).fill(expect.stringContaining('not a date')),
    );
  });

  test('a column settles day or month, or else asks', async () => {
    expect(await dates(['03/04/2027', '31.1.27'], { dates: 'mdy' })).toEqual(['2027-04-03', '2027-01-31']);
    expect(await dates(['03/04/2027', '1/31/2027'])).toEqual(['2027-03-04', '2027-01-31']);
    const question = ['Row 2, column “Date”: Is “03/04/2027” Sat 3 Apr 2027 or Thu 4 Mar 2027?'];
    expect(await dates(['03/04/2027', '05/06/2027'])).toEqual(question);
    expect(await dates(['03/04/2027', '31/1/2027', '1/31/2027'])).toEqual(question);
    expect(await dates(['03/04/2027'], { dates: 'mdy' })).toEqual(['2027-03-04']);
  });

  test('a column settles its decimal mark, or else asks', async () => {
    expect(await rentals(['12.500', '4,50', '50,–', '-'])).toEqual(['12500.00', '4.50', '50.00', null]);
    expect(await rentals(['12.500', '4.5', '0.750'])).toEqual(['12.50', '4.50', '0.75']);
    expect(await rentals(['1.250,-', '4.5', '1.250,– €'])).toEqual(['1250.00', '4.50', '1250.00']);
    expect(await rentals(['12,500', '1,250,000'])).toEqual(['12500.00', '1250000.00']);
    expect(await rentals(['12.500', '40'])).toEqual([expect.stringContaining('thousands or decimals?')]);
    expect(await rentals(['12.500'], { decimal: 'comma' })).toEqual(['12500.00']);
    expect(await rentals(['$12'])).toEqual([expect.stringContaining('Prices here are in EUR')]);
    expect(await rentals([12.345, -1, 'tbc'])).toEqual(Array(3).fill(expect.stringContaining('not an amount')));
    expect(await column('Pax', 'pax', ['1,200', '2,000', '12'])).toEqual([1200, 2000, 12]);
    expect(await column('Pax', 'pax', ['12.5'])).toEqual([expect.stringContaining('not a whole number')]);
  });

  test.each([
    ['09:00', ['9:00', '9.00', '9 AM', '9', '0900', '09:00:00', '9h', '9 Uhr', '上午9点', '0.375']],
    ['09:00', [new Date('1899-12-31T09:00Z'), 9, 900, 0.375]],
    ['21:30', ['9:30 p. m.', '9.30pm', '21h30', '晚上9点半', '21：30', '2027-03-20 21:30', 21.3]],
    ['00:00', ['12 AM', '24:00', 'midnight']],
    ['12:00', ['12 PM', 'noon', '中午12:00', 0.5]],
    ['02:00', ['26:00', '2027-03-21 02:00']],
  ])('an end at %s', async (time, cells) => {
    expect(await column('End', 'endTime', cells)).toEqual(cells.map(() => time));
  });

  test('a time that is unclear, or on another day, is a problem', async () => {
    const unclear = [9.5, '9:60', '13 PM', '31:00', 'late'];
    expect(await column('End', 'endTime', unclear)).toEqual(unclear.map(() => expect.stringContaining('not a clear')));
    expect(await column('End', 'endTime', ['2027-03-22 17:00'])).toEqual([expect.stringContaining('another day')]);
    expect(await column('Start', 'startTime', ['25:00'])).toEqual([expect.stringContaining('another day')]);
  });

  test('an optional cell that says “none” is empty', async () => {
    const cells = ['n/a', 'N/A', '-', '$-', '$ -', '– €'];
    expect(await rentals(cells)).toEqual(cells.map(() => null));
    expect(await column('Reference', 'reference', cells)).toEqual(cells.map(() => null));
    expect(await column('Pax', 'pax', ['n/a'])).toEqual([expect.stringContaining('needs a value')]);
  });

  describe('times with no am or pm', () => {
    async function hours(spans, answers) {
      const rows = spans.map((span) => `Talk,9,A,2027-03-22,${span.replace('-', ',')}`);
      const { values, stops } = await read('bookings', ['Event,Pax,Venue,Date,Start,End', ...rows].join('\n'), answers);
      return stops.length > 0 ? stops : values.map(({ startTime, endTime }) => `${startTime}-${endTime}`);
    }
    const asked = [expect.stringContaining('Which clock')];

    test('are asked about, unless one time of the file settles it', async () => {
      expect(await hours(['9:00-11:00'])).toEqual(asked);
      expect(await hours(['noon-1:30'])).toEqual(asked);
      for (const clear of ['09:00-11:00', '9:00-13:00', '9 am-11'])
        expect((await hours(['2:00-5:00', clear], { clock: '12' }))[0]).toBe('02:00-05:00');
    });

    test('with nobody to ask, stand unless a row starts before six or ends the next day', async () => {
      expect(await hours(['6:00-11:00'], { unattended: true })).toEqual(['06:00-11:00']);
      for (const odd of ['5:59-11:00', '9-5']) expect(await hours(['9-11', odd], { unattended: true })).toEqual(asked);
    });

    test('are read on the clock that is named', async () => {
      expect(await hours(['12:00-1:30'], { clock: '24' })).toEqual(['12:00-01:30']);
      expect(await hours(['12:00-1:30', '9-5', '5:59-1', '6-6', '8-12', '1-12', '10-11'], { clock: '12' })).toEqual([
        '12:00-13:30',
        '09:00-17:00',
        '17:59-01:00',
        '06:00-18:00',
        '08:00-12:00',
        '13:00-00:00',
        '10:00-11:00',
      ]);
      expect(
        await hours(['7-11', '7-midnight', '7-11'], { clock: '12', ticks: { clock: { 2: true, 3: true } } }),
      ).toEqual(['19:00-23:00', '19:00-00:00', '07:00-11:00']);
    });
  });

  test('choices in any language', async () => {
    const cells = ['HOLD', 'Option', 'confirmado', '已结束', 'Canceled', ''];
    expect(await column('Estado', 'status', cells)).toEqual([
      'hold',
      'tentative',
      'definite',
      'completed',
      'cancelled',
      null,
    ]);
  });
});

describe.each(LANGUAGE_CODES)('what is written in %s', (language) => {
  const speaker = speakerFor(language, localeFor(language, language), 'EUR');
  const line = fc.constantFrom(
    '=1+1',
    "'=1",
    '+49 30',
    '@x',
    '-5',
    '007',
    'A "B", C; D',
    '<b>&amp;',
    '宴会 🎉',
    'قاعة',
    '_x0041_',
  );
  const orNull = (values) => fc.option(values, { freq: 3 });
  const amount = fc.bigInt(0n, 999999999999n).map(formatAmount);
  const count = fc.integer({ min: 1, max: 10_000 });
  const date = fc
    .date({ min: new Date('2015-01-01'), max: new Date('2040-12-31'), noInvalidDate: true })
    .map((day) => day.toISOString().slice(0, 10));
  const time = fc.nat(1439).map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
  const note = orNull(fc.oneof(line, fc.constant('Soup\nFish')));
  const active = fc.boolean();
  const record = (fields) => fc.record(fields, { noNullPrototype: true });
  const setup = orNull(fc.oneof(count, fc.boolean()));
  const rowsOf = {
    venues: {
      name: line,
      capacity: count,
      parts: orNull(fc.constant(['A', 'B+C'])),
      rentalPrice: amount,
      turnaroundMinutes: fc.nat(90),
      active,
      setups: record({ 'U (open)': setup, مسرح: setup }),
    },
    menu: {
      name: line,
      unitPrice: amount,
      kind: fc.constantFrom('package', 'item'),
      perPerson: active,
      category: fc.constantFrom('food', 'beverage'),
      description: note,
      active,
      onConsumption: active,
    },
    requirements: {
      name: line,
      unitPrice: amount,
      department: fc.constantFrom('kitchen', 'setup', 'av', 'frontOffice', 'none'),
      active,
    },
    bookings: {
      ...Object.fromEntries(
        ['reference', 'clientName', 'type', 'owner', 'functionName', 'setupStyle'].map((field) => [
          field,
          orNull(line),
        ]),
      ),
      ...{
        event: line,
        clientNote: note,
        pax: count,
        optionDate: orNull(date),
        venue: line,
        date,
        startTime: time,
        endTime: time,
      },
      ...{
        status: fc.constantFrom('hold', 'tentative', 'definite', 'completed', 'cancelled', 'lost'),
        functionPax: orNull(count),
        rentalPrice: amount,
      },
    },
  };

  test.each(Object.keys(rowsOf))('reads back unchanged: %s', async (kind) => {
    const values = fc.sample(record(rowsOf[kind]), { seed: 1, numRuns: 60 });
    const sheet = sheetOf(kind, values);
    const whole = [await writeWorkbook(workbookOf([sheet], speaker))];
    for (const pieces of [writeCsv(sheet, speaker), writeXlsx(sheet, speaker), whole]) {
      const { rows, ...reading } = await read(kind, await bytesOf(pieces));
      expect(reading).toEqual({ values, stops: [], notes: [] });
    }
  });
});

test('CSV keeps a formula from running', async () => {
  const sheet = { name: '', headers: ['A', 'B'], rows: [['=1+1', { amount: '1250.50' }]] };
  expect([...writeCsv(sheet, ENGLISH)].join('')).toContain(`"'=1+1",1250.50`);
});
