// Each event of a file is one save.
import { clashMessage } from '../../rules/booking/conflicts';
import { blockValues, DESCRIBE } from '../../rules/history/values';
import { changeTo, type FieldsToSend } from '../../rules/records/changes';
import { groupBy } from '../../rules/records/group-by';
import { normalEmail } from '../../rules/records/inputs';
import { mayBook } from '../../rules/records/permissions';
import { nameOf } from '../../rules/records/record-source';
import { type Change, rowsOf } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { nameKey } from '../../rules/records/twins';
import type { Outcome } from '../../rules/save/save';
import { formatted, message, type Words } from '../../rules/words/message';
import { fieldLabel, type StoredStatus } from '../../rules/words/vocabulary';
import type { Reading } from '../read/read-rows';
import { type Booking, bookingOf, rowsByEvent } from './booking-rows';
import { planEntrySaves } from './entry-saves';
import { type Identified, idFor, sortOut } from './known-events';
import { type Planning } from './plan';

/** A note names no more than this, since a column that was picked by mistake has a new value on every row. */
const MOST_NAMED = 20;
const few = (names: string[]) => (names.length > MOST_NAMED ? [...names.slice(0, MOST_NAMED), '…'] : names);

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
function ownersFor({ records, plan }: Planning, bookings: Booking[]): Map<string, string> {
  const users = rowsOf(records.entries('User'), 'User').filter(({ role }) => mayBook(role));
  const owners = new Map(users.map(({ email, id }) => [email, id]));
  const unknown = new Set(
    bookings.flatMap(({ cells: { owner } }) => (owner && !owners.has(normalEmail(owner)) ? owner : [])),
  );
  if (unknown.size > 0) plan.notes.push(message('sheets.plan.unknownOwners', { names: few([...unknown]) }));
  return owners;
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
  const changes = [...changeTo('Event', { id, version: 0 }, fields), ...blocksOf(booking)];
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
function noteRepeats({ plan }: Planning, bookings: Booking[]): void {
  const rows = bookings.flatMap(({ functions }) =>
    [...groupBy(functions, ({ venueId, start, end }) => `${venueId} ${start} ${end}`).values()].flatMap((same) =>
      same.slice(1).map(({ row }) => String(row)),
    ),
  );
  if (rows.length > 0) plan.notes.push(message('sheets.plan.repeats', { rows: few(rows) }));
}

export async function planBookings(planning: Planning, rows: Reading<'bookings'>['rows']): Promise<void> {
  const { hotel, plan, records } = planning;
  const venues = planning.named('Venue');
  const bookings: Booking[] = [];
  for (const eventRows of rowsByEvent(rows)) {
    await hotel.pause?.();
    const booking = bookingOf(planning, eventRows, venues);
    if (booking) bookings.push(booking);
  }

  const { fresh, known } = sortOut(bookings, hotel);
  for (const { row, cells, functions } of known) {
    const details = functions
      .slice(0, 1)
      .map((first) => formatted('dots', [nameOf(records, first.venueId), formatted('dateTime', first.localStart)]));
    plan.entries.push({ row, outcome: 'skip', name: cells.event, details });
  }

  await addTypes(planning, fresh);
  noteRepeats(planning, fresh);
  const [types, owners] = [planning.named('EventType'), ownersFor(planning, fresh)];
  for (const booking of fresh) {
    await hotel.pause?.();
    const { event, clientName, clientNote, type, status, pax, optionDate, owner } = booking.cells;
    planEvent(planning, booking, {
      name: event,
      clientName: clientName ?? '',
      clientNote: clientNote ?? '',
      typeId: types.get(nameKey(type ?? ''))?.[0]?.id ?? null,
      status: (status ?? 'hold') as StoredStatus,
      pax,
      optionDate: optionDate ?? null,
      ownerId: owners.get(normalEmail(owner ?? '')) ?? hotel.actor.id,
    });
  }
}
