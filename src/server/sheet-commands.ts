// What `banquet import` and `banquet export` do with a database.
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, extname, resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { type EventFile, eventFile } from '../rules/records/event-file';
import { normalEmail } from '../rules/records/inputs';
import { mayAdminister } from '../rules/records/permissions';
import { findRow } from '../rules/records/record-source';
import { type Actor, rowsOf, type Stored } from '../rules/records/records';
import { Refusal } from '../rules/records/refusal';
import { remembered } from '../rules/records/remembered';
import { todayAt } from '../rules/time/property-time';
import { type Kind, KINDS } from '../sheets/columns';
import { menuSheet, requirementSheet, venueSheet } from '../sheets/export/catalogue-sheets';
import type { Period } from '../sheets/export/event-columns';
import { EVENT_TABLES, eventSheet, type EventTable } from '../sheets/export/event-sheets';
import type { Sheet } from '../sheets/export/sheet';
import { writeCsv, writeXlsx } from '../sheets/export/write';
import { type KnownEvent, OUTCOMES, type PlannedSave } from '../sheets/import/plan';
import { type Preview, previewImport } from '../sheets/import/preview';
import { ANSWERS, type Answers } from '../sheets/read/conventions';
import { placeName } from '../sheets/read/places';
import { describeProblem } from '../sheets/read/problems';
import { openTable, sizeProblem } from '../sheets/read/table';
import { message, type Words } from '../words/message';
import { ENGLISH } from '../words/speaker';
import { writeChanges } from './commit';
import type { Database } from './database/database';
import { bookingRecords, eventIdsByStart, eventIdsIn } from './database/event-ids';

export type ExportKind = Kind | EventTable;
export const EXPORT_KINDS = [...new Set([...KINDS, ...EVENT_TABLES])];

/** A live server waits for the write lock and tries again every so often, so the lock is held briefly and then left. */
const TURNS = { writingMs: 100, restingMs: 30 };

/** The admin's property. */
function hotelOf(database: Database, email: string) {
  const actor = database.accounts.byEmail(normalEmail(email))?.user;
  if (!actor) throw new Refusal('missing', message('rules.server.noSuchUser', { email }));
  if (!actor.active || !mayAdminister(actor.role)) throw new Error(`${actor.email} is not an active admin.`);
  const source = database.records(actor.propertyId);
  const property = findRow(source, 'Property', actor.propertyId);
  // Until then its currency and zone are stand-ins, which the first event would fix for good.
  if (!property?.name) throw new Error('This hotel is not set up yet. Sign in, and choose its currency and time zone.');
  // A bill's snapshot is kept apart, and loaded if it is looked into.
  const whole = (record: Stored) => (record.entity === 'FinalBill' && source.get(record.id)) || record;
  function* files(ids: string[]): Iterable<EventFile> {
    for (const id of ids) yield eventFile(bookingRecords(database, source.propertyId, id).map(whole));
  }
  return { actor, source, property, files };
}

function* knownEvents(files: Iterable<EventFile>): Iterable<KnownEvent> {
  for (const { event, blocks } of files) if (event) yield { ...event, blocks };
}

function printPreview({ entries, notes, demoted, questions, problems }: Preview): void {
  const print = (label: string, words: Words) => console.log(`${label}: ${ENGLISH.say(words).replaceAll('\n', ' / ')}`);
  for (const { outcome, name, details, ...place } of entries) {
    console.log(`Row ${ENGLISH.say(placeName(place))}: ${outcome} “${name}”`);
    for (const detail of details) console.log(`  ${ENGLISH.say(detail).replaceAll('\n', ' / ')}`);
  }
  for (const note of notes) print('Note', note);
  const differing = entries.filter(({ differs }) => differs).length;
  if (differing > 0) print('Note', `The file differs from ${differing} of the hotel’s events, which stay as they are.`);
  for (const event of demoted) print('Tentative', describeProblem(event));
  for (const problem of problems) print('Problem', describeProblem(problem));
  for (const question of questions) {
    const options = ANSWERS[question.topic].map((answer) => `--${question.topic} ${answer}`);
    print('Problem', `${ENGLISH.say(describeProblem(question))} Give ${options.join(' or ')}.`);
  }
  const counts = OUTCOMES.map(
    (outcome) => `${entries.filter((entry) => entry.outcome === outcome).length} to ${outcome}`,
  );
  const stops = problems.length + questions.length;
  console.log(`${counts.join(', ')}, ${stops} ${stops === 1 ? 'problem' : 'problems'}.`);
}

/** Someone may have saved since the preview, so a save can still be refused or made tentative. Counts the refused. */
async function writeSaves(database: Database, actor: Actor, saves: PlannedSave[]): Promise<number> {
  const waiting = saves.toReversed();
  let refused = 0;
  function write({ title, changes }: PlannedSave): void {
    try {
      const writes = database.transaction(() => writeChanges(database, actor, changes, new Date()));
      for (const { name, reversion } of rowsOf(writes, 'Event'))
        if (reversion) console.log(`Tentative: ${ENGLISH.t('sheets.plan.demoted', { name, clash: reversion.reason })}`);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      console.error(`Not saved: ${ENGLISH.say(title)}. ${error.message}`);
      refused++;
    }
  }
  while (waiting.length > 0) {
    database.transaction(() => {
      const until = performance.now() + TURNS.writingMs;
      while (waiting.length > 0 && performance.now() < until) write(waiting.pop() as PlannedSave);
    });
    await setTimeout(TURNS.restingMs);
  }
  return refused;
}

/** Exiting at once could cut off a long preview that is still on its way into a pipe. */
function fail(why: string): void {
  console.error(`banquet: ${why}`);
  process.exitCode = 1;
}

export interface ImportOptions extends Answers {
  email: string;
  dryRun?: boolean;
  sheet?: string[];
  encoding?: string;
}

export async function importFile(database: Database, kind: Kind, file: string, options: ImportOptions): Promise<void> {
  const { actor, source, files } = hotelOf(database, options.email);
  if (!existsSync(file) || statSync(file).isDirectory()) throw new Error(`There is no file at ${resolve(file)}.`);
  const problem = sizeProblem(statSync(file).size);
  if (problem) throw new Refusal('invalid', problem);
  const picks = { sheets: options.sheet, encoding: options.encoding };
  const table = await openTable(kind, readFileSync(file), basename(file), picks);
  if ('problem' in table) throw new Refusal('invalid', table.problem);

  const now = new Date().toISOString();
  const preview = await previewImport(
    table,
    { ...options, unattended: true },
    {
      source,
      events: knownEvents(files(eventIdsIn(database, source.propertyId))),
      filesOf: (ids) => [...files(ids)],
      actor,
      now,
      newId: randomUUID,
    },
  );
  printPreview(preview);
  if (preview.problems.length + preview.questions.length > 0)
    return fail('Nothing was written. Mend the problems above, and run it again.');
  if (options.dryRun) return console.log('This was a dry run, so nothing was written.');
  if ((await writeSaves(database, actor, preview.saves)) > 0)
    return fail('The hotel changed meanwhile, and part of the file was not saved. Run it again to finish.');
  console.log(preview.saves.length > 0 ? 'Imported.' : 'Nothing needed to be written.');
}

function sheetFor(
  database: Database,
  kind: ExportKind,
  { source, property, files }: ReturnType<typeof hotelOf>,
  period: Period,
): Sheet {
  const entries = <E extends 'Venue' | 'MenuItem' | 'RequirementItem'>(entity: E) =>
    rowsOf(source.entries(entity), entity).sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
  if (kind === 'venues') return venueSheet(entries('Venue'), source);
  if (kind === 'menu') return menuSheet(entries('MenuItem'));
  if (kind === 'requirements') return requirementSheet(entries('RequirementItem'));
  const ids = eventIdsByStart(database, source.propertyId);
  const today = todayAt(new Date().toISOString(), property.timezone);
  // Every row names venues, users and catalogue entries, of which a hotel has a limited number.
  const named = new Map<string, Stored | undefined>();
  const get = (id: string) => remembered(named, id, () => source.get(id));
  const { currency, timezone: zone } = property;
  return eventSheet(kind, () => files(ids), { source: { get }, currency, zone, today }, period);
}

export interface ExportOptions extends Period {
  email: string;
  to: string;
}

export async function exportFile(database: Database, kind: ExportKind, { email, to, from, until }: ExportOptions) {
  if ((from ?? until) && !EVENT_TABLES.some((table) => table === kind))
    throw new Error(`--from and --until go with ${EVENT_TABLES.join(', ')}. A catalogue has no dates.`);
  if (from && until && from > until) throw new Error(`--until ${until} is before --from ${from}.`);
  const ending = extname(to).toLowerCase();
  if (ending !== '.xlsx' && ending !== '.csv') throw new Error('The file’s name must end in .xlsx or .csv.');
  if (existsSync(to)) throw new Error(`${resolve(to)} already exists. Choose a new file name.`);
  const hotel = hotelOf(database, email);
  const sheet = sheetFor(database, kind, hotel, { from, until });
  const speaker = ENGLISH.inCurrency(hotel.property.currency);
  let count = 0;
  function* rows() {
    count = 0;
    for (const row of sheet.rows) {
      count++;
      yield row;
    }
  }
  const write = ending === '.xlsx' ? writeXlsx : writeCsv;
  mkdirSync(dirname(to), { recursive: true });
  const output = await open(to, 'wx');
  try {
    await writeFile(output, write({ ...sheet, rows: { [Symbol.iterator]: rows } }, speaker));
  } catch (error) {
    // Part of a table would pass for the whole.
    await rm(to);
    throw error;
  } finally {
    await output.close();
  }
  console.log(`Exported ${count} ${count === 1 ? 'row' : 'rows'} to ${resolve(to)}`);
}
