// From rows, which are functions, to the events that they make up.
import { groupBy } from '../../rules/records/group-by';
import { INPUTS } from '../../rules/records/inputs';
import { byStart, type Row } from '../../rules/records/records';
import { nameKey } from '../../rules/records/twins';
import { keysOf } from '../../rules/records/vocabulary';
import { readSpan, type Times } from '../../rules/time/property-time';
import { message } from '../../words/message';
import type { Values } from '../columns';
import type { Reading } from '../read/read-rows';
import { type Planning } from './plan';

type BookingRow = Reading<'bookings'>['rows'][number];

const EVENT_RULES = {
  event: INPUTS.Event.name,
  clientName: INPUTS.Event.clientName,
  clientNote: INPUTS.Event.clientNote,
  type: INPUTS.EventType.name,
  status: INPUTS.Event.status,
  pax: INPUTS.Event.pax,
  optionDate: INPUTS.Event.optionDate,
  owner: INPUTS.Event.clientName,
};

const FUNCTION_RULES = {
  functionName: INPUTS.VenueBlock.name,
  functionPax: INPUTS.VenueBlock.pax,
  setupStyle: INPUTS.VenueBlock.setupStyle,
  rentalPrice: INPUTS.VenueBlock.rentalPrice,
};

export type EventCells = Pick<Values<'bookings'>, keyof typeof EVENT_RULES>;
export type FunctionRow = BookingRow & Times & { venueId: string };

export interface Booking {
  /** The first of its rows. */
  row: number;
  /** Empty if it has none. */
  reference: string;
  cells: EventCells;
  /** In order of start. */
  functions: FunctionRow[];
}

export const rowsByEvent = (rows: BookingRow[]): Iterable<[BookingRow, ...BookingRow[]]> =>
  groupBy(rows, ({ values: { reference, event, clientName, date } }) =>
    reference ? nameKey(reference) : [nameKey(event), nameKey(clientName ?? ''), date].join(' '),
  ).values();

/** What is said of an event may be said on any of its rows, and left empty on the others. */
function eventCells(planning: Planning, rows: BookingRow[]): EventCells {
  const cellOf = (column: keyof EventCells) => {
    const [first, ...others] = rows.flatMap(({ row, values: { [column]: cell } }) =>
      cell === null || cell === undefined
        ? []
        : { row, cell: column === 'status' && cell === 'completed' ? 'definite' : cell },
    );
    if (!first) return undefined;
    planning.fits(first.row, column, EVENT_RULES[column], first.cell);
    for (const { row, cell } of others) {
      if (cell === first.cell || nameKey(String(cell)) === nameKey(String(first.cell))) continue;
      const problem = column === 'pax' ? 'sheets.plan.otherPax' : 'sheets.plan.disagrees';
      planning.refuse(row, column, message(problem, { row: planning.rowName(first.row) }));
    }
    return first.cell;
  };
  return Object.fromEntries(keysOf(EVENT_RULES).map((column) => [column, cellOf(column)])) as EventCells;
}

function functionOf(planning: Planning, { row, values }: BookingRow, venues: Map<string, Row<'Venue'>[]>) {
  for (const column of keysOf(FUNCTION_RULES)) planning.fits(row, column, FUNCTION_RULES[column], values[column]);
  const venue = venues.get(nameKey(values.venue))?.[0];
  if (!venue) planning.refuse(row, 'venue', message('sheets.plan.unknownVenue', { name: values.venue }));
  const times = readSpan(values, planning.property.timezone);
  if ('message' in times) planning.refuse(row, times.field, times.message);
  return venue && !('message' in times) ? { row, values, venueId: venue.id, ...times } : [];
}

/** Undefined if any of the rows has a problem. */
export function bookingOf(
  planning: Planning,
  rows: [BookingRow, ...BookingRow[]],
  venues: Map<string, Row<'Venue'>[]>,
): Booking | undefined {
  const problemsBefore = planning.plan.problems.length;
  const [{ row, values }] = rows;
  const reference = values.reference ?? '';
  planning.fits(row, 'reference', INPUTS.Event.reference, reference);
  const cells = eventCells(planning, rows);
  const functions = rows.flatMap((each) => functionOf(planning, each, venues)).sort(byStart);
  return planning.plan.problems.length > problemsBefore ? undefined : { row, reference, cells, functions };
}
