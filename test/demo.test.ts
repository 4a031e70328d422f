import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { fillShowcase } from '../sample/showcase/hotel';
import { accountOf } from '../src/rules/billing/account';
import { isOption } from '../src/rules/booking/event-status';
import { eventWarnings } from '../src/rules/booking/event-warnings';
import { noticesFor } from '../src/rules/notices/notices';
import { summarize } from '../src/rules/overview/summary';
import { surveyOf } from '../src/rules/overview/survey';
import { toDo } from '../src/rules/overview/to-do';
import { eventFile } from '../src/rules/records/event-file';
import { rowsOf } from '../src/rules/records/records';
import { addDays, todayAt } from '../src/rules/time/property-time';
import { Database } from '../src/server/database/database';
import { eventIdsIn } from '../src/server/database/event-ids';
import { ENGLISH } from '../src/words/speaker';
import { PASSWORD } from './support/changes';
import { scratchFolder } from './support/server';

const folder = scratchFolder();

/** With three months of past, which is quicker to fill than the demo's years. */
async function demoOn(date) {
  const now = `${date}T10:00:00.000Z`;
  vi.setSystemTime(now);
  const database = new Database(join(folder, `${date}.db`));
  onTestFinished(() => {
    vi.useRealTimers();
    database.close();
  });
  await fillShowcase(database, PASSWORD, addDays(date, -90));
  const source = database.records(database.propertyIds()[0]);
  const [property] = rowsOf(source.entries('Property'), 'Property');
  const files = eventIdsIn(database, property.id).map((id) => eventFile(source.ofEvent(id)));
  const summaries = files.map((file) => summarize(file.event.id, file));
  const around = { source, zone: property.timezone, today: todayAt(now, property.timezone), now };
  return { source, property, files, summaries, around };
}

it.each([
  ['the Sunday on which the clocks change', '2028-03-26'],
  ['the last day of a year', '2027-12-31'],
])('the demo is plausible on %s', async (_day, date) => {
  const { source, property, files, summaries, around } = await demoOn(date);
  const users = rowsOf(source.entries('User'), 'User');

  for (const { capacities } of rowsOf(source.entries('Venue'), 'Venue'))
    expect(capacities.Boardroom ?? 0).toBeLessThanOrEqual(30);
  expect(source.countOf('VenueClosure')).toBe(1);

  // No room is too small or turned round too fast, and no line is out of its hours.
  const warnings = files.flatMap((file) => eventWarnings(source, file, around)).map((said) => ENGLISH.say(said));
  expect(warnings.map((text) => /^\w+ \w+/.exec(text)[0]).sort()).toEqual([
    'First option',
    'Second option',
    'The option',
    'Third option',
  ]);
  expect(files.filter(({ event }) => isOption(event.status)).length).toBeGreaterThan(10);

  const tasks = toDo(surveyOf(summaries, around.today), property, around);
  expect(tasks.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['option', 'followUp', 'payment', 'order']));
  for (const user of users) {
    expect(tasks.filter(({ event }) => event.ownerId === user.id).length).toBeLessThanOrEqual(10);
    const notices = noticesFor(user, summaries, around);
    expect(notices.length, user.email).toBeLessThanOrEqual(8);
    if (user.role !== 'admin') expect(notices.length, user.email).toBeGreaterThan(0);
  }

  const past = files.filter(({ blocks }) => blocks[0].start < addDays(date, -7));
  const held = past.filter(({ event }) => event.status === 'definite');
  expect(held.filter(({ bills, blocks }) => bills.length === 0 || blocks[0].actual === null)).toEqual([]);
  expect(held.filter((file) => accountOf(file, 'EUR').balance === 0n).length / held.length).toBeGreaterThan(0.8);
  const lost = past.filter((file) => !held.includes(file));
  expect(lost.filter(({ event }) => !event.lostReason)).toEqual([]);
  expect(lost.length / past.length).toBeGreaterThan(0.1);
  expect(files.some(({ menu }) => menu.some(({ components }) => components.length > 0))).toBe(true);
});
