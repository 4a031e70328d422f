// A hotel on a real database, to import files into.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { afterAll, expect } from 'vitest';
import { eventFile } from '../../src/rules/records/event-file';
import { rowsOf } from '../../src/rules/records/records';
import { todayAt } from '../../src/rules/time/property-time';
import { writeChanges } from '../../src/server/commit';
import { Database } from '../../src/server/database/database';
import { eventIdsIn } from '../../src/server/database/event-ids';
import { addProperty } from '../../src/server/properties';
import { menuSheet, requirementSheet, venueSheet } from '../../src/sheets/export/catalogue-sheets';
import { eventSheets } from '../../src/sheets/export/event-sheets';
import { previewImport } from '../../src/sheets/import/preview';
import { describeProblem } from '../../src/sheets/read/problems';
import { openTable } from '../../src/sheets/read/table';
import { ENGLISH } from '../../src/words/speaker';
import { PASSWORD, ZONE } from './changes';
import { scratchFolder } from './server';

const NOW = '2027-01-05T12:00:00.000Z';
const database = new Database(join(scratchFolder(), 'banquet.db'));
afterAll(() => database.close());

const VENUES = 'Name,Capacity,Parts\nBallroom,500,a + B\nA,200,\nB,200,\nCellar,40,';
const HEADER = 'Reference,Event,Client,Status,Pax,Venue,Date,Start,End';
export const bookings = (...rows) => [HEADER, ...rows].join('\n');

export async function newHotel(venues = VENUES) {
  const actor = await addProperty(
    database,
    { name: 'Aurora', currency: 'EUR', timezone: ZONE },
    { email: `${randomUUID()}@example.com`, password: PASSWORD },
  );
  const source = database.records(actor.propertyId);
  const save = (...changes) => database.transaction(() => writeChanges(database, actor, changes, new Date(NOW)));
  const files = () => eventIdsIn(database, actor.propertyId).map((id) => eventFile(source.ofEvent(id)));
  const entries = (entity) => rowsOf(source.entries(entity), entity).sort((a, b) => a.name.localeCompare(b.name));

  async function preview(kind, file, { sheets, ...answers } = {}) {
    const table = await openTable(kind, typeof file === 'string' ? Buffer.from(file) : file, 'list', { sheets });
    const events = files().map(({ event, blocks }) => ({ ...event, blocks }));
    const filesOf = (ids) => ids.map((id) => eventFile(source.ofEvent(id)));
    const plan = await previewImport(
      table,
      { unattended: true, ...answers },
      { source, events, filesOf, actor, now: NOW, newId: randomUUID },
    );
    return {
      saves: plan.saves,
      outcomes: plan.entries.map(({ outcome }) => outcome),
      details: plan.entries.map(({ details }) => details.map(ENGLISH.say)),
      problems: plan.problems.map(describeProblem).map(ENGLISH.say),
      questions: plan.questions.map(describeProblem).map(ENGLISH.say),
      ticks: plan.ticks,
      demoted: plan.demoted.map(describeProblem).map(ENGLISH.say),
      notes: plan.notes.map(ENGLISH.say),
    };
  }
  async function take(kind, file, answers) {
    const plan = await preview(kind, file, answers);
    expect([...plan.problems, ...plan.questions]).toEqual([]);
    for (const { changes } of plan.saves) save(...changes);
    return plan;
  }
  const sheets = async () => ({
    venues: venueSheet(entries('Venue'), source),
    menu: menuSheet(entries('MenuItem')),
    requirements: requirementSheet(entries('RequirementItem')),
    ...(await eventSheets(files(), { source, currency: 'EUR', zone: ZONE, today: todayAt(NOW, ZONE) })),
  });
  if (venues) await take('venues', venues);
  const venue = (name) => entries('Venue').find((row) => row.name === name);
  return { actor, source, save, files, entries, venue, preview, take, sheets };
}
