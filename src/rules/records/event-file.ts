import type { Schedule } from '../orders/schedule';
import type { Span } from '../time/property-time';
import { byStart, type Order, type Row, rowsOf, type Stored } from './records';

/** Everything about one event, in reading order. A device may hold any part without the others. */
export interface EventFile {
  event: Row<'Event'> | undefined;
  blocks: Row<'VenueBlock'>[];
  menu: Row<'EventMenuLine'>[];
  requirements: Row<'EventRequirement'>[];
  orders: Order[];
  acknowledgements: Row<'Acknowledgement'>[];
  /** What operations hold in place of the event and its blocks. */
  schedule?: Schedule;
}

const live = <T extends { deleted?: boolean; position: number }>(rows: T[]): T[] =>
  rows.filter((row) => !row.deleted).sort((a, b) => a.position - b.position);

export function eventFile(records: readonly Stored[]): EventFile {
  return {
    event: rowsOf(records, 'Event')[0],
    blocks: live(rowsOf(records, 'VenueBlock')).sort(byStart),
    menu: live(rowsOf(records, 'EventMenuLine')),
    requirements: live(rowsOf(records, 'EventRequirement')),
    orders: rowsOf(records, 'EventOrder').sort((a, b) => a.revision - b.revision),
    acknowledgements: rowsOf(records, 'Acknowledgement'),
    schedule: rowsOf(records, 'EventSchedule')[0]?.schedule ?? undefined,
  };
}

/** From the first start to the last end of blocks that are sorted by start. Both are empty if there are none. */
export const wholeSpan = (blocks: readonly Span[]): Span => ({
  start: blocks[0]?.start ?? '',
  end: blocks.reduce((latest, { end }) => (end > latest ? end : latest), ''),
});
