import { booking } from '../test/support/changes';
import { workbook } from '../test/support/spreadsheets';
import { bookGala, statuses } from './support/events';
import { DAY, EVENING, expect, test } from './support/fixtures';
import { bookingsFrom, chooseFile, download, MENU, VENUES } from './support/spreadsheets';

const FINISHED = 'all of it is on the server';

test('a hotel moves in from its spreadsheets, and the same files then change nothing', async ({ hotel, phoneOf }) => {
  test.slow();
  const admin = await phoneOf('admin', { timezoneId: 'Pacific/Auckland' });
  await admin.tab('More');
  await admin.follow('Import from a spreadsheet');
  const files = [
    ['Venues', VENUES, 14],
    ['Menu', MENU, 120],
    ['Bookings', bookingsFrom(DAY, 400), 400],
  ];
  for (const [kind, file, count] of files) {
    await chooseFile(admin, kind, file);
    await admin.sees(`To add: ${count}`);
    await admin.doubleTap(admin.button('Import'), 60);
    await expect(admin.text(FINISHED)).toBeVisible({ timeout: 60_000 });
    await admin.tap('Import another file');
  }
  for (const [kind, file, count] of files) {
    await chooseFile(admin, kind, file);
    await admin.sees(`Already there: ${count}`);
    await expect(admin.button('Import')).toBeDisabled();
  }
  expect(await (await hotel.as('sales')).all('Event')).toHaveLength(400);

  // A workbook of this size is packed and unpacked in a worker, which the page's security policy has to allow.
  await admin.back('More');
  await admin.tab('Events');
  const { bytes } = await download(admin, 'Export');
  await admin.page.goto('/admin/import');
  await chooseFile(admin, 'Bookings', bytes, 'events.xlsx');
  await admin.sees('Already there: 400');

  await admin.page.goto('/book');
  await admin.fill({ 'Event name': 'Rival', Pax: '50', Status: 'Definite', Date: DAY, Start: '20:00', End: '23:00' });
  const venue = admin.field('Venue');
  await venue.selectOption(await venue.getByRole('option', { name: 'Great Hall' }).getAttribute('value'));
  await admin.tap('Save');
  await admin.sees(/Venue already booked.*“Dinner 0” has Room 1/);
});

test('the preview asks, takes a picked column, follows a colleague, and imports offline', async ({
  hotel,
  phoneOf,
}) => {
  const admin = await phoneOf('admin');
  await admin.page.goto('/admin/import');
  await chooseFile(admin, 'Bookings', ' ');
  await admin.sees('list.csv is empty.');
  const file = (room) => `Event;Status;Heads;Room;Date;Start;End\nQuiz;Definite;40;${room};03/04/2031;9.00;1 PM`;
  for (const room of ['Attic', 'Salon B']) {
    await chooseFile(admin, 'Bookings', file(room));
    if (room === 'Attic') {
      await admin.sees('The file needs a column for “Pax”.');
      await admin.fill({ Heads: 'Pax' });
    }
    await admin.press(admin.segment('Day first'));
    await admin.sees(
      room === 'Attic' ? 'Row 2, column “Room”: The hotel has no venue “Attic”' : /3 Apr 2031, 0?9:00–13:00/,
    );
    await expect(admin.button('Import')).toBeEnabled({ enabled: room !== 'Attic' });
  }

  const sales = await hotel.as('sales');
  await admin.hears(sales.save(...booking(hotel.salon, '2031-04-03 12:00-14:00')));
  await admin.goOffline();
  await admin.tap('Import');
  await admin.sees('and so has the preview');
  await admin.sees('“Quiz” comes in as tentative');
  await admin.tap('Import');
  await admin.sees('is sent when the server can be reached');
  await admin.back('More');
  await admin.goOnline();
  await expect.poll(() => statuses(hotel)).toEqual({ 'Spring gala': 'definite', Quiz: 'tentative' });
});

test('the preview takes picked sheets, a clock, an evening, an encoding and a pricing', async ({ hotel, phoneOf }) => {
  const admin = await phoneOf('admin');
  const choose = (role, name) => admin.press(admin.page.getByRole(role, { name }));
  const header = ['Reference', 'Event', 'Pax', 'Venue', 'Date', 'Start', 'End'];
  const diary = (pax) =>
    workbook(
      ['March', header, ['B-41', 'Lunch', pax, 'Salon B', '2031-03-20', '12:00', '1:30']],
      ['April', header, ['B-42', 'Quiz', 40, 'Salon B', '2031-04-03', '7', '11']],
    );
  await admin.page.goto('/admin/import');
  await chooseFile(admin, 'Bookings', await diary(20), 'diary.xlsx');
  await admin.sees('Only the sheet “March” was read.');
  await choose('checkbox', 'April');
  await admin.sees('Row 2 (March): No time in this file says am or pm.');
  await choose('tab', '12-hour clock');
  await choose('checkbox', /Quiz/);
  await admin.sees(/20 Mar 2031, 12:00–13:30/);
  await admin.sees(/3 Apr 2031, 19:00–23:00/);
  await admin.tap('Import');
  await admin.sees(FINISHED);

  await admin.tap('Import another file');
  await chooseFile(admin, 'Bookings', await diary(25), 'diary.xlsx');
  await choose('tab', '12-hour clock');
  await admin.sees('Pax: 25 in the file, 20 in the hotel');
  await admin.sees('An import never changes those');
  await expect(admin.button('Import')).toBeDisabled();

  await chooseFile(admin, 'Menu', Buffer.from('Name,Price\nF\xf5\xe9tel,30', 'latin1'));
  await admin.sees('which gives “Fõétel”');
  await admin.field('Encoding').selectOption('windows-1250');
  await admin.sees('such as “Főétel”');
  await choose('tab', 'Per person');
  await admin.sees('To add: 1');
  await admin.tap('Import');
  await admin.sees(FINISHED);
  expect(await (await hotel.as('sales')).all('MenuItem')).toContainEqual(
    expect.objectContaining({ fields: expect.objectContaining({ name: 'Főétel', perPerson: true }) }),
  );

  await admin.back('More');
  await admin.tab('Events');
  await admin.sees('Lunch');
  await admin.fill({ 'Search events': 'b-42' });
  await admin.doesNotSee('Lunch');
  await admin.sees('Quiz');
});

test('the listed events, a catalogue and a template download as workbooks', async ({ hotel, phoneOf }) => {
  await bookGala(hotel, { clientName: '=1+1' });
  await (await hotel.as('sales')).save(...booking(hotel.salon, EVENING, { name: 'Quiz' }));
  const admin = await phoneOf('admin', { timezoneId: 'America/Los_Angeles' });
  await admin.tab('Events');
  await admin.fill({ 'Search events': 'gala' });
  await admin.doesNotSee('Quiz');
  const { sheets } = await download(admin, 'Export');
  expect(sheets.Events.slice(1)).toEqual([
    expect.arrayContaining(['Spring gala', '=1+1', new Date(DAY), 2000, 10000, 300, 12300]),
  ]);
  expect([sheets.Bookings.length, sheets.Lines.length]).toEqual([2, 3]);

  await admin.tab('More');
  await admin.follow('Menu items');
  expect((await download(admin, 'Export')).sheets.Menu[1]).toEqual([
    'Cake',
    75,
    'Item',
    'No',
    'Food',
    null,
    'Yes',
    'No',
  ]);
  await admin.back('More');
  await admin.follow('Import from a spreadsheet');
  expect((await download(admin, 'Download a template')).sheets.Venues).toEqual([
    expect.arrayContaining(['Name', 'Capacity', 'Setup: Banquet']),
  ]);
});
