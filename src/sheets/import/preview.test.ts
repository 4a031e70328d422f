import { describe, expect, test } from 'vitest';
import { booking, create, gala, PASSWORD, patch } from '../../../test/support/changes';
import { bookings, newHotel } from '../../../test/support/importing';
import { bytesOf, workbook } from '../../../test/support/spreadsheets';
import { LIMITS } from '../../rules/records/limits';
import { ENGLISH } from '../../words/speaker';
import { writeCsv, writeXlsx } from '../export/write';

describe('catalogues', () => {
  test('a match is updated only in the columns that the file has', async () => {
    const hotel = await newHotel('Name,Capacity,Rental,Setup: Banquet,Setup: Theatre,Setup: U\nHall,300,900,170,300,x');
    const file = 'Name,Capacity,Setup: banquet,Setup: U\nHall,320,180,\nTerrace,80,,';
    const { outcomes, details } = await hotel.take('venues', file);
    expect(outcomes).toEqual(['update', 'add']);
    expect(details[0]).toContain('Capacity: 300 → 320');
    expect(hotel.venue('Hall')).toMatchObject({
      capacity: 320,
      rentalPrice: '900.00',
      setupStyles: ['Banquet', 'Theatre'],
    });
    expect(hotel.venue('Hall').capacities).toEqual({ Banquet: 180, Theatre: 300 });
    expect(await hotel.preview('venues', file)).toMatchObject({ outcomes: ['skip', 'skip'], saves: [] });
  });

  test('names match whatever their case and spacing, and an inactive entry stays so', async () => {
    const hotel = await newHotel('');
    await hotel.take('menu', 'Name,Price,Active,Description\nGala dinner,50,no,Soup');
    await hotel.take('menu', 'Name,Price,Active,Description\nGALA  dinner,55,,');
    expect(hotel.entries('MenuItem')).toMatchObject([{ unitPrice: '55.00', active: false, description: '' }]);
  });

  test('new menu items that say nothing of their pricing are asked about', async () => {
    const hotel = await newHotel('');
    const onScreen = { unattended: false };
    expect((await hotel.take('menu', 'Name,Price\nCake,70')).notes).toEqual([expect.stringContaining('a flat price')]);
    expect((await hotel.take('menu', 'Name,Price\nCake,75', onScreen)).outcomes).toEqual(['update']);
    const file = 'Name,Price\nCake,75\nLunch,30';
    expect(await hotel.preview('menu', file, onScreen)).toMatchObject({
      questions: [expect.stringContaining('“Lunch”')],
      saves: [],
    });
    await hotel.take('menu', file, { ...onScreen, pricing: 'person' });
    expect(hotel.entries('MenuItem').map(({ perPerson }) => perPerson)).toEqual([false, true]);
  });

  test('a file that would overfill a catalogue is told so once, at the first row too many', async () => {
    const hotel = await newHotel('');
    const rooms = Array.from({ length: LIMITS.venues + 100 }, (_, index) => `Room ${index},20`);
    expect((await hotel.preview('venues', ['Name,Capacity', ...rooms].join('\n'))).problems).toEqual([
      expect.stringMatching(/^Row 502: .*at most 500 venues/),
    ]);
  });

  test('an empty Category changes nothing', async () => {
    const hotel = await newHotel('');
    await hotel.take('menu', 'Name,Price,Category\nPils,4,Beverage');
    await hotel.take('menu', 'Name,Price,Category\nPils,5,\nSoup,6,');
    expect(hotel.entries('MenuItem').map(({ category }) => category)).toEqual(['beverage', 'food']);
  });

  test('a row with a retired venue’s name is that venue, and is told how to bring it back', async () => {
    const hotel = await newHotel();
    const { id } = hotel.venue('Cellar');
    hotel.save(...booking(hotel.venue('Cellar'), '2027-03-20 18:00-22:00'));
    await hotel.take('venues', 'Name,Capacity,Active\nCellar,40,no');
    expect(await hotel.take('venues', 'Name,Capacity\nCellar,40')).toMatchObject({
      outcomes: ['skip'],
      notes: [expect.stringContaining('inactive: Cellar. To bring one back')],
    });
    await hotel.take('venues', 'Name,Capacity,Active\nCellar,40,yes');
    expect(hotel.entries('Venue').filter(({ name }) => name === 'Cellar')).toMatchObject([{ id, active: true }]);
  });

  test.each([
    ['Hall,0,', 'Row 2, column “Capacity”: Enter a whole number from 1 to 99999.'],
    ['Hall,10,\nhall,20,', 'Row 3, column “Name”: Row 2 has this name too.'],
    ['Hall,10,A + Z', 'Row 2, column “Parts”: “Z” is not a venue'],
    ['Hall,10,A', 'Row 2, column “Parts”: A venue is made of at least two'],
    ['Fine,10,A + Cellar\nHall,10,Ballroom + Cellar', 'Row 3, column “Parts”: Ballroom is made of parts itself'],
    ['Hall,10,Cellar + Nook\nNook,many,', 'Row 3, column “Capacity”: “many” is not a whole number'],
  ])('venues %j have one problem, and no saves', async (rows, problem) => {
    const { problems, saves } = await (await newHotel()).preview('venues', `Name,Capacity,Parts\n${rows}`);
    expect({ problems, saves }).toEqual({ problems: [expect.stringContaining(problem)], saves: [] });
  });

  test('parts that would make definites collide are a problem', async () => {
    const hotel = await newHotel();
    await hotel.take(
      'bookings',
      bookings(',One,,Definite,9,A,2027-03-20,18:00,22:00', ',Two,,Definite,9,Cellar,2027-03-20,19:00,20:00'),
    );
    expect((await hotel.preview('venues', 'Name,Capacity,Parts\nCellar,40,A + B')).problems).toEqual([
      expect.stringMatching(/Row 2, column “Parts”.*“Two” and “One”/),
    ]);
  });
});

describe('bookings', () => {
  test('rows make up events by their reference, or else by name, client and date', async () => {
    const hotel = await newHotel();
    const { saves } = await hotel.take(
      'bookings',
      bookings(
        '7,Congress,Acme,Completed,200,A,2027-03-27,18:00,04:00',
        ',Lunch,Rotary,,30,Cellar,2027-03-02,12:00,14:00',
        '7,Congress,,Definite,200,B,2027-03-26,9 AM,17.00',
        ',lunch,Rotary,,30,A,2027-03-02,11:00,12:00',
        ',Lunch,Rotary,,30,Cellar,2027-03-09,12:00,14:00',
      ),
    );
    expect(saves).toHaveLength(3);
    expect(hotel.files().map(({ event, blocks }) => [event.clientName, event.status, blocks.length])).toEqual([
      ['Acme', 'definite', 2],
      ['Rotary', 'hold', 2],
      ['Rotary', 'hold', 1],
    ]);
    expect(hotel.files()[0].blocks).toMatchObject([
      { start: '2027-03-26T08:00:00.000Z', end: '2027-03-26T16:00:00.000Z' },
      { start: '2027-03-27T17:00:00.000Z', end: '2027-03-28T02:00:00.000Z' },
    ]);
  });

  test.each([
    ['1,Gala,,,9,Attic,2027-03-20,18:00,22:00', 'Row 2, column “Venue”: The hotel has no venue “Attic”.'],
    ['1,Gala,,,10001,A,2027-03-20,18:00,22:00', 'Row 2, column “Pax”: Enter a whole number from 1 to 10000.'],
    ['1,Gala,,,9,A,2027-03-20,18:00,07:00', 'Row 2, column “End”: A block must end by 06:00'],
    ['1,Gala,,,9,A,2027-03-27,18:00,02:30', 'Row 2, column “End”: 02:30 does not exist that night'],
    [
      '1,Gala,,Hold,9,A,2027-03-20,8:00,9:00\n1,Gala,,Lost,9,B,2027-03-20,8:00,9:00',
      'Row 3, column “Status”: This differs from row 2',
    ],
    [
      Array(201).fill('1,Gala,,,9,A,2027-03-20,8:00,9:00').join('\n'),
      'Row 2: An event holds at most 200 venue blocks.',
    ],
  ])('problem %#', async (rows, problem) => {
    const file = bookings(rows, '2,Fine,,,9,A,2027-05-01,18:00,22:00');
    expect(await (await newHotel()).preview('bookings', file)).toMatchObject({
      problems: [expect.stringContaining(problem)],
      saves: [],
    });
  });

  test('a definite that clashes with the hotel or an earlier row comes in as tentative', async () => {
    const hotel = await newHotel();
    hotel.save(...booking(hotel.venue('Cellar'), '2027-03-20 18:00-22:00'));
    const { demoted } = await hotel.take(
      'bookings',
      bookings(
        ',Ball,,Definite,9,Ballroom,2027-03-20,18:00,02:00',
        ',Late,,Definite,9,B,2027-03-21,01:00,03:00',
        ',Wine,,Definite,9,Cellar,2027-03-20,21:00,23:00',
      ),
    );
    expect(demoted).toEqual([
      expect.stringMatching(/^Row 3.*“Ball” has Ballroom/),
      expect.stringMatching(/^Row 4.*“Spring gala”/),
    ]);
    expect(hotel.files().map(({ event }) => event.status)).toEqual(['definite', 'definite', 'tentative', 'tentative']);
  });

  test('an unknown type is created once, and an unknown owner is the importer', async () => {
    const hotel = await newHotel();
    const sam = create('User', { email: 'sam@import.example', displayName: 'Sam', role: 'sales', password: PASSWORD });
    hotel.save(sam);
    const { notes } = await hotel.take(
      'bookings',
      'Event,Type,Owner,Pax,Venue,Date,Start,End\nOne,Wedding,Sam@Import.example,9,A,2027-03-20,8:00,9:00\nTwo,wedding,Kim,9,B,2027-03-20,8:00,9:00',
    );
    const [type, ...others] = hotel.entries('EventType');
    expect(others).toEqual([]);
    expect(hotel.files().map(({ event }) => [event.typeId, event.ownerId])).toEqual([
      [type.id, sam.id],
      [type.id, hotel.actor.id],
    ]);
    expect(notes).toEqual([expect.stringContaining('Wedding'), expect.stringContaining('Kim')]);
  });

  test('an event is never given to operations staff', async () => {
    const hotel = await newHotel();
    const cook = { email: 'cook@import.example', displayName: 'Cook', role: 'operations', department: 'kitchen' };
    hotel.save(create('User', { ...cook, password: PASSWORD }));
    const file = `Event,Owner,Pax,Venue,Date,Start,End\nOne,${cook.email},9,A,2027-03-20,8:00,9:00`;
    expect((await hotel.take('bookings', file)).notes).toEqual([expect.stringContaining(cook.email)]);
    expect(hotel.files()[0].event.ownerId).toBe(hotel.actor.id);
  });

  test('a function of over 14 hours is pointed out', async () => {
    const file = bookings(',One,,,9,A,2027-03-20,08:00,22:00', ',Two,,,9,B,2027-03-20,08:00,22:01');
    expect((await (await newHotel()).preview('bookings', file)).notes).toEqual([
      expect.stringMatching(/over 14 hours.*: 3\.$/),
    ]);
  });

  test('an inactive venue is pointed out, unless an active one has its name', async () => {
    const hotel = await newHotel('Name,Capacity,Active\nHall,200,Yes\nCellar,40,No\nAttic,20,No');
    const file = bookings(',One,,,9,cellar,2027-03-20,18:00,22:00', ',Two,,,9,Hall,2027-03-20,18:00,22:00');
    expect(await hotel.preview('bookings', file)).toMatchObject({
      outcomes: ['add', 'add'],
      notes: [expect.stringMatching(/^These venues are inactive.*: Cellar\.$/)],
    });
    hotel.save(create('Venue', { name: 'Cellar', capacity: 60 }));
    expect((await hotel.preview('bookings', file)).notes).toEqual([]);
  });

  test('picked sheets are one table, whose rows are named with their sheet', async () => {
    const hotel = await newHotel();
    const sheet = (name, ...rows) => [
      name,
      ...bookings(...rows)
        .split('\n')
        .map((row) => row.split(',')),
    ];
    const file = (pax) =>
      workbook(
        sheet('March', '7,Fair,,,9,A,2027-03-31,08:00,18:00'),
        ['Notes', ['Ask Kim']],
        sheet('April', `7,Fair,,,${pax},A,2027-04-01,08:00,18:00`),
      );
    const picks = { sheets: ['March', 'april'] };
    expect((await hotel.preview('bookings', await file(10), picks)).problems).toEqual([
      expect.stringMatching(/^Row 2 \(April\), column “Pax”: This differs from row 2 \(March\)/),
    ]);
    await hotel.take('bookings', await file(9), picks);
    expect(hotel.files().map(({ blocks }) => blocks.length)).toEqual([2]);
  });

  test('wherever a run stopped, another finishes it and books nothing twice', async () => {
    const file = bookings(
      '1,Gala,Acme,Cancelled,9,A,2027-03-20,18:00,22:00',
      '2,Gala,Acme,Definite,9,A,2027-03-20,18:00,22:00',
      ',GALA,Acme,Definite,9,A,2027-03-20,18:00,23:00',
      '4,Gala,Other,Hold,9,A,2027-03-20,18:00,22:00',
    );
    for (const stop of [0, 1, 2, 3]) {
      const hotel = await newHotel();
      for (const { changes } of (await hotel.preview('bookings', file)).saves.slice(0, stop)) hotel.save(...changes);
      await hotel.take('bookings', file);
      expect(hotel.files().map(({ event }) => event.status)).toEqual(['cancelled', 'definite', 'hold']);
    }
  });

  test('an event is not booked again if it was typed in, came from another device or was renamed', async () => {
    const hotel = await newHotel();
    hotel.save(...booking(hotel.venue('A'), '2027-03-20 18:00-22:00'));
    const file = bookings(',spring gala,,,9,A,2027-03-20,18:00,23:00', ',Lunch,,,9,B,2027-03-21,12:00,14:00');
    const elsewhere = await hotel.preview('bookings', file);
    const { outcomes, saves } = await hotel.take('bookings', file);
    expect(outcomes).toEqual(['skip', 'add']);
    expect(() => hotel.save(...elsewhere.saves[0].changes)).toThrow('already been created');
    hotel.save(patch(saves[0].changes[0], { name: 'Brunch' }));
    expect((await hotel.preview('bookings', file)).saves).toEqual([]);
  });
});

describe('exports', () => {
  const csvOf = (sheet) => [...writeCsv(sheet, ENGLISH)].join('');

  test.each([
    ['.xlsx', (sheet) => writeXlsx(sheet, ENGLISH)],
    ['CSV', (sheet) => writeCsv(sheet, ENGLISH)],
  ])('import into another hotel unchanged as %s', async (_, write) => {
    const [from, to] = [await newHotel(), await newHotel('')];
    await from.take(
      'venues',
      'Name,Capacity,Rental,Turnaround,Setup: U,Setup: Theatre,Active\nA,200,99.50,45,x,180,\nA,10,,,,,no',
    );
    await from.take(
      'menu',
      'Name,Price,Kind,Per person,Category,Description,On consumption\n=茶,4.50,Package,yes,Beverage,"One\nTwo",yes',
    );
    await from.take('requirements', 'Name,Price,Department\nStage,1250,Setup');
    await from.take(
      'bookings',
      'Reference,Event,Client,Contact,Type,Status,Pax,Option date,Venue,Date,Start,End,Function,Function pax,Setup,Rental\n' +
        '1,Gala,=1+1,+49 30,Ball,Definite,200,,Ballroom,2026-03-20,18:00,02:00,Dinner,180,U,2000\n' +
        '1,Gala,,,,,200,,Cellar,2026-03-21,00:00,00:00,,,,\n2,حفل,,,,Lost,9,2027-02-01,B,2027-04-01,9:00,10:00,,,,',
    );
    const sent = await from.sheets();
    expect(csvOf(sent.menu)).toMatch(/Active,On consumption\r\n.*,Yes,Yes\r\n/s);
    for (const kind of ['venues', 'menu', 'requirements', 'bookings'])
      await to.take(kind, await bytesOf(write(sent[kind])));
    const got = await to.sheets();
    const text = (sheet) =>
      csvOf(sheet)
        .replace(/[\da-f-]{36}/g, '')
        .split('\r\n')
        .sort();
    for (const kind of Object.keys(sent)) expect(text(got[kind])).toEqual(text(sent[kind]));
  });

  test('give each event’s charges, and its lines', async () => {
    const hotel = await newHotel();
    const dinner = create('MenuItem', { name: 'Dinner', kind: 'package', unitPrice: '50.00' });
    const projector = create('RequirementItem', { name: 'Projector', unitPrice: '300.00' });
    const rates = { food: { service: '10', tax: '7' } };
    hotel.save(
      dinner,
      projector,
      ...gala({ ballroom: hotel.venue('A'), dinner, projector }, '2027-03-20 18:00-22:00', { rates }),
    );
    const { events, lines } = await hotel.sheets();
    expect(csvOf(events)).toMatch(
      /Rental,Food,Beverage,Other,Total,Service charge,Tax,Payable.*\s+.*,2000.00,10000.00,0.00,300.00,12300.00,1000.00,700.00,14000.00,No/,
    );
    expect(csvOf(lines)).toMatch(
      /2027-03-20,,,A,Dinner,Food,Kitchen,200,50.00,10000.00,\s.*Projector,Other,AV,1,300.00,300.00/s,
    );
  });
});
