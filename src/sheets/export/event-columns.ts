// What the tables about events share.
import type { Bill } from '../../rules/money/rates';
import { type BookedFile, currentBill } from '../../rules/records/event-file';
import type { RecordSource } from '../../rules/records/record-source';
import type { EventStatus } from '../../rules/records/vocabulary';
import { localTimeAt, type Today } from '../../rules/time/property-time';
import { message, type Words } from '../../words/message';
import { titleOf } from '../columns';
import type { Sheet, SheetCell } from './sheet';

export interface Surroundings {
  source: Pick<RecordSource, 'get'>;
  currency: string;
  zone: string;
  today: Today;
}

export interface Booked extends BookedFile, Surroundings {
  status: EventStatus;
  /** The final bill's figures once there is one, and until then as booked. */
  bill: Bill;
}

export type Columns<Subject> = [Words, (subject: Subject) => SheetCell][];

/** Both days are included. */
export interface Period {
  from?: string;
  until?: string;
}

export interface Table extends Omit<Sheet, 'rows'> {
  rowsOf: (booked: Booked, period: Period) => SheetCell[][];
}

export const isWithin = (date: string, { from = date, until = date }: Period): boolean => from <= date && date <= until;

export const tableOf = <Subject>(
  name: Words,
  columns: Columns<Subject>,
  subjectsOf: (booked: Booked, period: Period) => Subject[],
): Table => ({
  name,
  headers: columns.map(([title]) => title),
  rowsOf: (booked, period) => subjectsOf(booked, period).map((subject) => columns.map(([, cellOf]) => cellOf(subject))),
});

export const day = (localTime: string | null | undefined): SheetCell =>
  localTime ? { date: localTime.slice(0, 10) } : null;

export const WHICH_EVENT: Columns<Booked> = [
  [titleOf('reference'), ({ event }) => event.id],
  [titleOf('event'), ({ event }) => event.name],
  [titleOf('clientName'), ({ event }) => event.clientName],
  [titleOf('status'), ({ status }) => message(`terms.status.${status}`)],
];

export const CLOSED_ON: Columns<Booked>[number] = [
  message('payments.export.closedOn'),
  (booked) => {
    const bill = currentBill(booked);
    return day(bill && localTimeAt(bill.createdAt, booked.zone));
  },
];
