// Events, their functions, lines, bills and payments, as tables that share a Reference.
import { accountOf } from '../../rules/billing/account';
import { shownStatus } from '../../rules/booking/event-status';
import { blockOf, lineTime } from '../../rules/booking/functions';
import { firstDate } from '../../rules/booking/move';
import { CATEGORIES, type Category } from '../../rules/money/categories';
import { formatAmount, lineAmount } from '../../rules/money/money';
import { billOf } from '../../rules/money/rates';
import { sharesOf, unitOf } from '../../rules/money/shares';
import { departmentsOf } from '../../rules/records/components';
import { currentBill, type EventFile, wholeSpan } from '../../rules/records/event-file';
import { findRow, lineName, nameOf } from '../../rules/records/record-source';
import type { Line, Row } from '../../rules/records/records';
import type { Department } from '../../rules/records/vocabulary';
import { clockOf } from '../../rules/time/property-time';
import { message } from '../../words/message';
import { titleOf, type Values } from '../columns';
import { BILLS, PAYMENTS } from './account-sheets';
import {
  type Booked,
  CLOSED_ON,
  type Columns,
  day,
  isWithin,
  type Period,
  type Surroundings,
  type Table,
  tableOf,
  WHICH_EVENT,
} from './event-columns';
import { type Sheet, type SheetCell, sheetOf, yesOrNo } from './sheet';

export const EVENT_TABLES = ['events', 'bookings', 'lines', 'bills', 'payments'] as const;
export type EventTable = (typeof EVENT_TABLES)[number];

interface Ordered extends Booked {
  line: Pick<Line, 'time' | 'quantity' | 'unitPrice' | 'note'> & {
    name: string;
    category: Category;
    department: Department;
  };
  block: Row<'VenueBlock'> | undefined;
}

const ownerOf = ({ source, event }: Booked) => findRow(source, 'User', event.ownerId)?.email ?? '';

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
  CLOSED_ON,
  ...(['received', 'balance'] as const).map((sum): Columns<Booked>[number] => [
    message(`payments.${sum}`),
    (booked) => ({ amount: formatAmount(accountOf(booked, booked.currency)[sum]) }),
  ]),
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
  [message('terms.field.customName'), ({ line }) => line.name],
  [titleOf('category'), ({ line }) => message(`terms.category.${line.category}`)],
  [titleOf('department'), ({ line }) => message(`terms.department.${line.department}`)],
  [message('terms.field.quantity'), ({ line }) => line.quantity],
  [message('terms.field.unitPrice'), ({ line }) => ({ amount: line.unitPrice })],
  [message('sheets.export.amount'), ({ line }) => ({ amount: formatAmount(lineAmount(line)) })],
  [message('terms.field.note'), ({ line }) => line.note],
];

/** A package has a row for each component, at its share of the price, so that the rows add up by category. */
function orderedLines(line: Line, { source, currency }: Booked): Ordered['line'][] {
  const name = lineName(source, line);
  if ('department' in line) return [{ ...line, name, category: 'other' }];
  if (line.components.length === 0) return [{ ...line, name, department: 'kitchen' }];
  return sharesOf(line.unitPrice, line.components, unitOf(currency)).map(([component, share]) => ({
    ...line,
    name: `${name}: ${component.name}`,
    category: component.category,
    department: departmentsOf(component)[0],
    time: component.time ?? line.time,
    unitPrice: formatAmount(share),
  }));
}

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

const TABLES: Record<EventTable, Table> = {
  events: tableOf(message('terms.entities.Event'), EVENT_COLUMNS, (booked) => [booked]),
  bookings: { ...sheetOf('bookings', []), rowsOf: (booked) => [...sheetOf('bookings', functionsOf(booked)).rows] },
  lines: tableOf(message('sheets.export.lines'), LINE_COLUMNS, (booked) =>
    [...booked.menu, ...booked.requirements].flatMap((stored) =>
      orderedLines(stored, booked).map((line) => ({ ...booked, line, block: blockOf(stored, booked.blocks) })),
    ),
  ),
  bills: BILLS,
  payments: PAYMENTS,
};

function bookedIn(file: EventFile, surroundings: Surroundings): Booked | undefined {
  const { event, blocks } = file;
  if (!event) return undefined;
  return {
    ...file,
    ...surroundings,
    event,
    status: shownStatus({ status: event.status, end: wholeSpan(blocks).end }, surroundings.today),
    bill: currentBill(file)?.snapshot ?? billOf(file, event.rates, surroundings.currency),
  };
}

/** One table, which keeps nothing: it reads the files as its rows are asked for. */
export function eventSheet(
  table: EventTable,
  files: () => Iterable<EventFile>,
  surroundings: Surroundings,
  period: Period,
): Sheet {
  const { name, headers, rowsOf } = TABLES[table];
  function* rows() {
    for (const file of files()) {
      // A payment counts on its own date, and all else on its event's.
      if (table !== 'payments' && !isWithin(firstDate(file.blocks), period)) continue;
      const booked = bookedIn(file, surroundings);
      if (booked) yield* rowsOf(booked, period);
    }
  }
  return { name, headers, rows: { [Symbol.iterator]: rows } };
}

/** Takes each file once and keeps only its cells, so that the files can be read a few at a time. */
export async function eventSheets(
  files: Iterable<EventFile> | AsyncIterable<EventFile>,
  surroundings: Surroundings,
): Promise<Record<EventTable, Sheet & { rows: SheetCell[][] }>> {
  const empty = (table: EventTable) => ({ ...TABLES[table], rows: [] as SheetCell[][] });
  const sheets = {
    events: empty('events'),
    bookings: empty('bookings'),
    lines: empty('lines'),
    bills: empty('bills'),
    payments: empty('payments'),
  };
  for await (const file of files) {
    const booked = bookedIn(file, surroundings);
    if (booked) for (const { rows, rowsOf } of Object.values(sheets)) rows.push(...rowsOf(booked, {}));
  }
  return sheets;
}
