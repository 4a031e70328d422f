import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { booking } from '../../test/support/changes';
import { banquet } from '../../test/support/command-line';
import { openHotel } from '../../test/support/hotel';
import { running, scratchFolder } from '../../test/support/server';
import { workbook } from '../../test/support/spreadsheets';
import { Database } from './database/database';

const folder = scratchFolder();

function fileOf(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

async function liveHotel(name) {
  const data = join(folder, name);
  const { url } = await running(data);
  const database = new Database(join(data, 'banquet.db'));
  const hotel = await openHotel(database, url);
  const run = (...args) => banquet([args[0], '--data', data, '--email', hotel.email('Admin'), ...args.slice(1)]);
  return { ...hotel, database, run };
}

test('import and export work beside a live server, whatever the machine’s zone', async () => {
  const hotel = await liveHotel('live');
  const sales = await hotel.as('sales');
  const file = fileOf(
    'list.csv',
    'Event;Status;Pax;Venue;Date;Start;End\nGala;Definite;80;Salon B;03/04/2031;9 AM;17.00',
  );
  vi.stubEnv('TZ', 'Pacific/Auckland');

  const asked = hotel.run('import', 'bookings', file);
  expect([asked.status, asked.stdout]).toEqual([
    1,
    expect.stringMatching(/Row 2, column “Date”.*--dates dmy or --dates mdy/),
  ]);
  const dry = hotel.run('import', 'bookings', file, '--dates', 'dmy', '--dry-run');
  expect([dry.status, dry.stdout]).toEqual([0, expect.stringContaining('Salon B · Thu 3 Apr 2031, 09:00–17:00')]);
  expect(await sales.all('Event')).toEqual([]);

  expect(hotel.run('import', 'bookings', file, '--dates', 'dmy').status).toBe(0);
  expect(await sales.all('VenueBlock')).toMatchObject([{ fields: { start: '2031-04-03T07:00:00.000Z' } }]);
  await sales.save(...booking(hotel.salon, '2031-04-03 16:00-18:00'));

  const [workbook, text] = [join(folder, 'out', 'functions.xlsx'), join(folder, 'out', 'events.csv')];
  expect(hotel.run('export', 'bookings', '--to', workbook).stdout).toContain('2 rows');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(hotel.run('import', 'bookings', workbook).stdout).toContain('0 to add, 0 to update, 2 to skip');
  hotel.run('export', 'events', '--to', text);
  expect(readFileSync(text, 'utf8')).toMatch(/Gala,,Definite.*\s+.*Spring gala,,Tentative/);
  vi.unstubAllEnvs();
  hotel.database.close();
}, 60_000);

test('import takes a clock, sheets, an encoding and a moved Reference as options', async () => {
  const hotel = await liveHotel('options');
  const diary = (date) => fileOf('diary.csv', `Ref,Event,Pax,Venue,Date,Start,End\n7,Talk,9,Salon B,${date},9,5`);
  const asked = hotel.run('import', 'bookings', diary('2031-04-03'));
  expect([asked.status, asked.stdout]).toEqual([1, expect.stringContaining('--clock 12 or --clock 24')]);
  expect(hotel.run('import', 'bookings', diary('2031-04-03'), '--clock', '12').stdout).toContain('09:00–17:00');
  const moved = (...options) => hotel.run('import', 'bookings', diary('2031-04-04'), '--clock', '12', ...options);
  expect(moved().stdout).toContain('--moved same or --moved new');
  expect(moved('--moved', 'same').stdout).toMatch(/Time: Fri 4 Apr.*differs from 1 .*1 to skip/s);

  const sheets = await workbook(...['A', 'B', 'C'].map((name) => [name, ['Name', 'Price'], [`Tea ${name}`, 3]]));
  expect(hotel.run('import', 'menu', fileOf('menu.xlsx', sheets), '--sheet', 'A', '--sheet', 'C').stdout).toMatch(
    /Row 2 \(C\): add “Tea C”.*flat price.*2 to add/s,
  );
  const hungarian = fileOf('menu.csv', Buffer.from('Name,Price\nF\xf5\xe9tel,30', 'latin1'));
  expect(hotel.run('import', 'menu', hungarian, '--encoding', 'windows-1250').stdout).toContain('add “Főétel”');
  hotel.database.close();
}, 60_000);

test('a bad import or export names its cause and fails', async () => {
  const hotel = await liveHotel('bad');
  const file = fileOf('menu.csv', 'Name,Price\nTea,3');
  const failures = [
    [hotel.run('import', 'events', file), /Allowed choices are venues/],
    [hotel.run('import', 'menu', join(folder, 'none.csv')), /no file at/],
    [hotel.run('import', 'menu', file, '--email', hotel.email('sales')), /not an active admin/],
    [hotel.run('import', 'menu', file, '--email', 'admin@example.com'), /not set up yet/],
    [hotel.run('export', 'menu', '--to', file), /already exists/],
    [hotel.run('export', 'menu', '--to', join(folder, 'menu.xls')), /\.xlsx or \.csv/],
  ];
  hotel.database.set('edition', '');
  failures.push([hotel.run('import', 'menu', file), /older release/]);
  hotel.database.close();
  for (const [{ status, stderr }, cause] of failures)
    expect([status, stderr]).toEqual([1, expect.stringMatching(cause)]);
}, 60_000);
