// Each event of a file is one save.
import { clashMessage } from '../../rules/booking/conflicts';
import { blockValues, DESCRIBE } from '../../rules/history/values';
import { changeTo, type FieldsToSend } from '../../rules/records/changes';
import { eventFile } from '../../rules/records/event-file';
import { groupBy } from '../../rules/records/group-by';
import { normalEmail } from '../../rules/records/inputs';
import { mayBook } from '../../rules/records/permissions';
import { nameOf } from '../../rules/records/record-source';
import { type Change, rowsOf } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { nameKey } from '../../rules/records/twins';
import type { StoredStatus } from '../../rules/records/vocabulary';
import type { Outcome } from '../../rules/save/save';
import { clockOf, MINUTE_MS } from '../../rules/time/property-time';
import { fieldLabel } from '../../words/field-label';
import { formatted, message, type Words } from '../../words/message';
import { titleOf } from '../columns';
import { few } from '../read/problems';
import type { Reading } from '../read/read-rows';
import { type Booking, bookingOf, rowsByEvent } from './booking-rows';
import { planEntrySaves } from './entry-saves';
import { differences, differs } from './event-differences';
import { type Identified, idFor, type Sorted, sortOut } from './known-events';
import { type Planning } from './plan';

const LONGEST_LIKELY_HOURS = 14;
const FILES_PER_READ = 200;

async function addTypes(planning: Planning, bookings: Booking[]): Promise<void> {
  const held = planning.named('EventType');
  const typed = bookings.flatMap(({ row, cells: { type } }) => (type && !held.has(nameKey(type)) ? { row, type } : []));
  const types = [...groupBy(typed, ({ type }) => nameKey(type)).values()].map(([{ row, type: name }]) => ({
    row,
    name,
    change: { entity: 'EventType', id: planning.hotel.newId(), version: 0, fields: { name } },
  }));
  await planEntrySaves(planning, types, 'type');
  if (types.length > 0)
    planning.plan.notes.push(message('sheets.plan.newTypes', { names: few(types.map(({ name }) => name)) }));
}

/** User ids by email. Whoever cannot see events cannot own one. */
function ownersOf({ records }: Planning): Map<string, string> {
  const users = rowsOf(records.entries('User'), 'User').filter(({ role }) => mayBook(role));
  return new Map(users.map(({ email, id }) => [email, id]));
}

function noteUnknownOwners({ plan }: Planning, bookings: Booking[], owners: Map<string, string>): void {
  const unknown = new Set(
    bookings.flatMap(({ cells: { owner } }) => (owner && !owners.has(normalEmail(owner)) ? owner : [])),
  );
  if (unknown.size > 0) plan.notes.push(message('sheets.plan.unknownOwners', { names: few([...unknown]) }));
}

const blocksOf = ({ id: eventId, functions }: Identified): Change[] =>
  functions.flatMap(({ values, venueId, start, end, localStart, localEnd }, index) =>
    changeTo(
      'VenueBlock',
      { id: idFor(`${eventId} ${index}`), version: 0 },
      {
        eventId,
        venueId,
        start,
        end,
        localStart,
        localEnd,
        name: values.functionName ?? '',
        pax: values.functionPax ?? null,
        setupStyle: values.setupStyle ?? '',
        rentalPrice: values.rentalPrice ?? '0.00',
      },
    ),
  );

function detailsOf({ records }: Planning, { writes }: Outcome): Words[] {
  const labelled = (field: string, text: Words | null) =>
    text ? message('rules.field.labelled', { label: fieldLabel(field), text }) : '';
  return [
    ...rowsOf(writes, 'Event').map((event) =>
      formatted('dots', [
        message(`terms.status.${event.status}`),
        message('terms.pax', { count: event.pax }),
        labelled('reference', event.reference),
        event.clientName,
        event.clientNote,
        nameOf(records, event.typeId),
        labelled('optionDate', event.optionDate && formatted('date', event.optionDate)),
        labelled('ownerId', nameOf(records, event.ownerId)),
      ]),
    ),
    ...rowsOf(writes, 'VenueBlock').map((block) => DESCRIBE.block(blockValues(records, block))),
  ];
}

function planEvent(planning: Planning, booking: Identified, fields: FieldsToSend<'Event'>): void {
  const { row, id, cells } = booking;
  const changes = [...changeTo('Event', { id, version: 0 }, { ...fields, imported: true }), ...blocksOf(booking)];
  const outcome = planning.rehearse(changes);
  if (outcome instanceof Refusal) return planning.refuse(row, undefined, outcome.problem);
  if (outcome.clashes.length > 0) {
    const clash = clashMessage(planning.records, outcome.clashes, planning.property.timezone);
    planning.plan.demoted.push({ row, message: message('sheets.plan.demoted', { name: cells.event, clash }) });
    return planEvent(planning, booking, { ...fields, status: 'tentative' });
  }
  planning.keep({ title: message('sheets.plan.saveEvent', { name: cells.event }), changes }, outcome);
  planning.plan.entries.push({ row, outcome: 'add', name: cells.event, details: detailsOf(planning, outcome) });
}

/** A row that was pasted twice would charge its rental twice. A room can be meant twice, so it is only pointed out. */
function noteRepeats(planning: Planning, bookings: Booking[]): void {
  const rows = bookings.flatMap(({ functions }) =>
    [...groupBy(functions, ({ venueId, start, end }) => `${venueId} ${start} ${end}`).values()].flatMap((same) =>
      same.slice(1).map(({ row }) => planning.rowName(row)),
    ),
  );
  if (rows.length > 0) planning.plan.notes.push(message('sheets.plan.repeats', { rows: few(rows) }));
}

function noteLongFunctions(planning: Planning, bookings: Booking[]): void {
  const rows = bookings
    .flatMap(({ functions }) => functions)
    .filter(({ start, end }) => Date.parse(end) - Date.parse(start) > LONGEST_LIKELY_HOURS * 60 * MINUTE_MS)
    .map(({ row }) => planning.rowName(row));
  if (rows.length > 0)
    planning.plan.notes.push(message('sheets.plan.long', { hours: LONGEST_LIKELY_HOURS, rows: few(rows) }));
}

/** Past bookings may well belong in one, so it is only pointed out. */
function noteInactiveVenues({ plan, records }: Planning, bookings: Booking[]): void {
  const used = new Set(bookings.flatMap(({ functions }) => functions.map(({ venueId }) => venueId)));
  const inactive = rowsOf(records.entries('Venue'), 'Venue').filter(({ id, active }) => !active && used.has(id));
  if (inactive.length > 0)
    plan.notes.push(message('sheets.plan.inactiveVenues', { names: few(inactive.map(({ name }) => name)) }));
}

/** A Reference may have been given again, as for a yearly dinner, or the event's date corrected. */
function settleMoved(planning: Planning, { fresh, known, moved }: Sorted): void {
  const { plan, answers } = planning;
  for (const booking of moved) {
    const { row, reference, cells, functions, heldId, heldDate } = booking;
    const filed = clockOf(functions[0]?.localStart ?? '').date;
    if (!answers.moved) {
      const question = message('sheets.question.moved', { name: cells.event, reference, held: heldDate, filed });
      plan.questions.push({ row, topic: 'moved', message: question });
      continue;
    }
    const isNew = answers.ticks?.moved?.[row] ?? answers.moved === 'new';
    if (isNew) fresh.push(booking);
    else known.push({ ...booking, id: heldId });
    const dates = differs(titleOf('date'), formatted('date', filed), formatted('date', heldDate));
    const problem = formatted('dots', [cells.event, reference, dates]);
    const label = message('sheets.table.atRow', { row: planning.rowName(row), problem });
    if (moved.length > 1) plan.ticks.push({ topic: 'moved', key: row, label, ticked: isNew });
  }
  fresh.sort((a, b) => a.row - b.row);
}

/** Comes after the new events are planned, since a row may repeat one of those. */
async function listKnown({ hotel, plan, records }: Planning, known: Identified[], owners: Map<string, string>) {
  for (let first = 0; first < known.length; first += FILES_PER_READ) {
    await hotel.pause?.();
    const batch = known.slice(first, first + FILES_PER_READ);
    const files = await hotel.filesOf(batch.map(({ id }) => id));
    for (const [at, booking] of batch.entries()) {
      const { row, id, cells, functions } = booking;
      const file = files[at]?.event ? files[at] : eventFile(records.ofEvent(id));
      const found = differences(records, booking, file, owners);
      const start = functions
        .slice(0, 1)
        .map(({ venueId, localStart }) =>
          formatted('dots', [nameOf(records, venueId), formatted('dateTime', localStart)]),
        );
      plan.entries.push({
        row,
        outcome: 'skip',
        name: cells.event,
        details: [...start, ...found],
        differs: found.length > 0,
      });
    }
  }
}

export async function planBookings(planning: Planning, rows: Reading<'bookings'>['rows']): Promise<void> {
  const { hotel, plan } = planning;
  const venues = planning.named('Venue');
  const bookings: Booking[] = [];
  for (const eventRows of rowsByEvent(rows)) {
    await hotel.pause?.();
    const booking = bookingOf(planning, eventRows, venues);
    if (booking) bookings.push(booking);
  }

  const sorted = sortOut(bookings, hotel);
  settleMoved(planning, sorted);
  if (plan.questions.length > 0) return;
  const { fresh, known } = sorted;

  await addTypes(planning, fresh);
  const types = planning.named('EventType');
  const owners = ownersOf(planning);
  noteRepeats(planning, fresh);
  noteLongFunctions(planning, fresh);
  noteInactiveVenues(planning, fresh);
  noteUnknownOwners(planning, fresh, owners);
  for (const booking of fresh) {
    await hotel.pause?.();
    const { event, clientName, clientNote, type, status, pax, optionDate, owner } = booking.cells;
    planEvent(planning, booking, {
      name: event,
      reference: booking.reference,
      clientName: clientName ?? '',
      clientNote: clientNote ?? '',
      typeId: types.get(nameKey(type ?? ''))?.[0]?.id ?? null,
      status: (status ?? 'hold') as StoredStatus,
      pax,
      optionDate: optionDate ?? null,
      ownerId: owners.get(normalEmail(owner ?? '')) ?? hotel.actor.id,
    });
  }
  await listKnown(planning, known, owners);
}
