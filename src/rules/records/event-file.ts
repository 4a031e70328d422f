import type { Span } from '../time/property-time';
import { ascending, type Entity, type Order, type Row, rowsOf, type Stored } from './records';
import type { Schedule } from './schedule-fields';

/** Everything about one event, in reading order. A device may hold any part without the others. */
export interface EventFile {
  event: Row<'Event'> | undefined;
  blocks: Row<'VenueBlock'>[];
  menu: Row<'EventMenuLine'>[];
  requirements: Row<'EventRequirement'>[];
  payments: Row<'Payment'>[];
  adjustments: Row<'Adjustment'>[];
  /** Oldest first. All but the last have been reopened. */
  bills: Row<'FinalBill'>[];
  orders: Order[];
  acknowledgements: Row<'Acknowledgement'>[];
  /** What operations hold in place of the event and its blocks. */
  schedule?: Schedule;
  rankNews?: Row<'RankNews'>;
}

export type BookedFile = EventFile & { event: Row<'Event'> };

/** An event is billed while it has one. */
export const currentBill = ({ bills }: Pick<EventFile, 'bills'>): Row<'FinalBill'> | undefined =>
  bills.findLast(({ reopened }) => !reopened);

type Listed = Partial<Span & { deleted: boolean; position: number }>;

/** Those that have not been removed: by their start if they have one, and then as they were added. */
export function liveRows<E extends Entity>(records: readonly Stored[], entity: E): Row<E>[] {
  const rows = (rowsOf(records, entity) as (Row<E> & Listed)[]).filter((row) => !row.deleted);
  return rows.sort((a, b) => ascending(a.start ?? '', b.start ?? '') || (a.position ?? 0) - (b.position ?? 0));
}

export function eventFile(records: readonly Stored[]): EventFile {
  return {
    event: rowsOf(records, 'Event')[0],
    blocks: liveRows(records, 'VenueBlock'),
    menu: liveRows(records, 'EventMenuLine'),
    requirements: liveRows(records, 'EventRequirement'),
    payments: liveRows(records, 'Payment'),
    adjustments: liveRows(records, 'Adjustment'),
    bills: rowsOf(records, 'FinalBill').sort((a, b) => a.revision - b.revision),
    orders: rowsOf(records, 'EventOrder').sort((a, b) => a.revision - b.revision),
    acknowledgements: rowsOf(records, 'Acknowledgement'),
    schedule: rowsOf(records, 'EventSchedule')[0]?.schedule ?? undefined,
    rankNews: rowsOf(records, 'RankNews')[0],
  };
}

/** From the first start to the last end of blocks that are sorted by start. Both are empty if there are none. */
export const wholeSpan = (blocks: readonly Span[]): Span => ({
  start: blocks[0]?.start ?? '',
  end: blocks.reduce((latest, { end }) => (end > latest ? end : latest), ''),
});
