// Events, their functions and their lines, as three tables that share a Reference.
import { shownStatus } from '../../rules/booking/event-status';
import { blockOf, lineTime } from '../../rules/booking/functions';
import { CATEGORIES } from '../../rules/money/categories';
import { formatAmount, lineAmount } from '../../rules/money/money';
import { type Bill, billOf } from '../../rules/money/rates';
import { type EventFile, wholeSpan } from '../../rules/records/event-file';
import { findRow, lineName, nameOf, type RecordSource } from '../../rules/records/record-source';
import type { Row } from '../../rules/records/records';
import type { EventStatus } from '../../rules/records/vocabulary';
import { clockOf, type Today } from '../../rules/time/property-time';
import { message, type Words } from '../../words/message';
import { titleOf, type Values } from '../columns';
import { type Sheet, type SheetCell, sheetOf, yesOrNo } from './sheet';

export const EVENT_TABLES = ['events', 'bookings', 'lines'] as const;
export type EventTable = (typeof EVENT_TABLES)[number];

export interface Surroundings {
  source: Pick<RecordSource, 'get'>;
  currency: string;
  today: Today;
}

type Line = Row<'EventMenuLine'> | Row<'EventRequirement'>;

interface Booked {
  source: Surroundings['source'];
  event: Row<'Event'>;
  blocks: Row<'VenueBlock'>[];
  lines: Line[];
  status: EventStatus;
  bill: Bill;
}

interface Ordered extends Booked {
  line: Line;
  block: Row<'VenueBlock'> | undefined;
}

type Columns<Subject> = [Words, (subject: Subject) => SheetCell][];

const day = (localTime: string | null | undefined): SheetCell => (localTime ? { date: localTime.slice(0, 10) } : null);
const ownerOf = ({ source, event }: Booked) => findRow(source, 'User', event.ownerId)?.email ?? '';

const WHICH_EVENT: Columns<Booked> = [
  [titleOf('reference'), ({ event }) => event.id],
  [titleOf('event'), ({ event }) => event.name],
  [titleOf('clientName'), ({ event }) => event.clientName],
  [titleOf('status'), ({ status }) => message(`terms.status.${status}`)],
];

const EVENT_COLUMNS: Columns<Booked> = [
  ...WHICH_EVENT,
  [titleOf('type'), ({ source, event }) => nameOf(source, event.typeId)],
  [titleOf('pax'), ({ event }) => event.pax],
  [titleOf('date'), ({ blocks }) => day(blocks[0]?.localStart)],
  [message('sheets.export.lastDate'), ({ blocks }) => day(blocks.at(-1)?.localStart)],
  [
    message('terms.entities.Venue'),
    ({ source, blocks }) => [...new Set(blocks.map(({ venueId }) => nameOf(source, venueId)))].join(', '),
  ],
  [titleOf('optionDate'), ({ event }) => day(event.optionDate)],
  [titleOf('owner'), ownerOf],
  ...CATEGORIES.map((category): Columns<Booked>[number] => [
    category === 'rental' ? titleOf('rentalPrice') : message(`terms.category.${category}`),
    ({ bill }) => ({ amount: bill.net[category] }),
  ]),
  ...(['total', 'service', 'tax', 'payable'] as const).map((sum): Columns<Booked>[number] => [
    message(`terms.field.${sum}`),
    ({ bill }) => ({ amount: bill[sum] }),
  ]),
  [message('terms.field.taxIncluded'), ({ bill }) => yesOrNo(bill.taxIncluded)],
];

const LINE_COLUMNS: Columns<Ordered> = [
  ...WHICH_EVENT,
  [
    titleOf('date'),
    ({ line, block, blocks }) =>
      day(block && line.time ? lineTime(line.time, block) : (block ?? blocks[0])?.localStart),
  ],
  [message('terms.field.time'), ({ line: { time } }) => time && { time }],
  [titleOf('functionName'), ({ block }) => block?.name ?? message('terms.wholeEvent')],
  [titleOf('venue'), ({ source, block }) => nameOf(source, block?.venueId ?? null)],
  [message('terms.field.customName'), ({ source, line }) => lineName(source, line)],
  [titleOf('category'), ({ line }) => message(`terms.category.${'category' in line ? line.category : 'other'}`)],
  [
    titleOf('department'),
    ({ line }) => message(`terms.department.${'department' in line ? line.department : 'kitchen'}`),
  ],
  [message('terms.field.quantity'), ({ line }) => line.quantity],
  [message('terms.field.unitPrice'), ({ line }) => ({ amount: line.unitPrice })],
  [message('sheets.export.amount'), ({ line }) => ({ amount: formatAmount(lineAmount(line)) })],
  [message('terms.field.note'), ({ line }) => line.note],
];

function functionsOf(booked: Booked): Values<'bookings'>[] {
  const { source, event, blocks, status } = booked;
  return blocks.map((block) => ({
    reference: event.id,
    event: event.name,
    clientName: event.clientName,
    clientNote: event.clientNote,
    type: nameOf(source, event.typeId),
    status,
    pax: event.pax,
    optionDate: event.optionDate,
    owner: ownerOf(booked),
    venue: nameOf(source, block.venueId),
    date: clockOf(block.localStart).date,
    startTime: clockOf(block.localStart).time,
    endTime: clockOf(block.localEnd).time,
    functionName: block.name,
    functionPax: block.pax,
    setupStyle: block.setupStyle,
    rentalPrice: block.rentalPrice,
  }));
}

const TABLES: Record<EventTable, Omit<Sheet, 'rows'> & { rowsOf: (booked: Booked) => Iterable<SheetCell[]> }> = {
  events: {
    name: message('terms.entities.Event'),
    headers: EVENT_COLUMNS.map(([title]) => title),
    rowsOf: (booked) => [EVENT_COLUMNS.map(([, cellOf]) => cellOf(booked))],
  },
  bookings: { ...sheetOf('bookings', []), rowsOf: (booked) => sheetOf('bookings', functionsOf(booked)).rows },
  lines: {
    name: message('sheets.export.lines'),
    headers: LINE_COLUMNS.map(([title]) => title),
    rowsOf: (booked) =>
      booked.lines.map((line) => {
        const ordered = { ...booked, line, block: blockOf(line, booked.blocks) };
        return LINE_COLUMNS.map(([, cellOf]) => cellOf(ordered));
      }),
  },
};

function bookedIn(file: EventFile, { source, currency, today }: Surroundings): Booked | undefined {
  const { event, blocks, menu, requirements } = file;
  if (!event) return undefined;
  const status = shownStatus({ status: event.status, end: wholeSpan(blocks).end }, today);
  return {
    source,
    event,
    blocks,
    lines: [...menu, ...requirements],
    status,
    bill: billOf(file, event.rates, currency),
  };
}

/** One table, which keeps nothing: it reads the files as its rows are asked for. */
export function eventSheet(table: EventTable, files: () => Iterable<EventFile>, surroundings: Surroundings): Sheet {
  const { name, headers, rowsOf } = TABLES[table];
  function* rows() {
    for (const file of files()) {
      const booked = bookedIn(file, surroundings);
      if (booked) yield* rowsOf(booked);
    }
  }
  return { name, headers, rows: { [Symbol.iterator]: rows } };
}

/** Takes each file once and keeps only its cells, so that the files can be read a few at a time. */
export async function eventSheets(
  files: Iterable<EventFile> | AsyncIterable<EventFile>,
  surroundings: Surroundings,
): Promise<Record<EventTable, Sheet>> {
  const empty = (table: EventTable) => ({ ...TABLES[table], rows: [] as SheetCell[][] });
  const sheets = { events: empty('events'), bookings: empty('bookings'), lines: empty('lines') };
  for await (const file of files) {
    const booked = bookedIn(file, surroundings);
    if (booked) for (const { rows, rowsOf } of Object.values(sheets)) rows.push(...rowsOf(booked));
  }
  return sheets;
}
