// An invented hotel's spreadsheets, and the import screen as an admin uses it.
import { readFileSync } from 'node:fs';
import { readXlsx } from 'hucre/xlsx';
import { addDays } from '../../src/rules/time/property-time';

const table = (header, count, rowAt) =>
  [header, ...Array.from({ length: count }, (_, index) => rowAt(index))].join('\n');

const ROOMS = 14;

export const VENUES = table('Name,Capacity,Parts,Setup: Banquet', ROOMS, (index) =>
  index === 0 ? 'Great Hall,400,Room 1 + Room 2,300' : `Room ${index},200,,150`,
);

export const MENU = table('Name,Price,Per person,Category', 120, (index) => `Dish ${index},${10 + index}.50,yes,Food`);

/** An evening's definite in each room that has no parts, day after day. */
export const bookingsFrom = (firstDate, count) =>
  table('Reference,Event,Client,Type,Status,Pax,Venue,Date,Start,End,Setup,Rental', count, (index) => {
    const [room, date] = [1 + (index % (ROOMS - 1)), addDays(firstDate, Math.floor(index / (ROOMS - 1)))];
    return `B${index},Dinner ${index},Client ${index},Dinner party,Definite,80,Room ${room},${date},18:00,22:00,Banquet,500.00`;
  });

export async function chooseFile(phone, kind, contents, name = 'list.csv') {
  await phone.fill({ 'What the file lists': kind });
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(/^Choose (a file|again)$/)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}

export async function download(phone, button) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  const bytes = readFileSync(await file.path());
  const { sheets } = await readXlsx(bytes);
  return { bytes, sheets: Object.fromEntries(sheets.map(({ name, rows }) => [name, rows])) };
}
