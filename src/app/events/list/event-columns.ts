// The columns of the Events table, and the order that each gives.
import { shownStatus } from '../../../rules/booking/event-status';
import { EVENT_STATUSES } from '../../../rules/records/vocabulary';
import type { Today } from '../../../rules/time/property-time';
import { upcomingThenPast } from '../../ui/upcoming';
import type { DatedEvent } from './event-filter';

interface Surroundings {
  nameOf: (id: string | null) => string;
  today: Today;
  locale: string;
}

type SortKey = string | number | bigint;

export const COLUMNS = {
  date: { label: 'terms.field.date', keyOf: ({ start }) => Date.parse(start) },
  name: { label: 'terms.field.event', keyOf: ({ event }) => event.name },
  client: { label: 'events.detail.client', keyOf: ({ event }) => event.clientName },
  type: { label: 'events.detail.type', keyOf: ({ event }, { nameOf }) => nameOf(event.typeId) },
  owner: { label: 'terms.field.ownerId', keyOf: ({ event }, { nameOf }) => nameOf(event.ownerId) },
  pax: { label: 'terms.field.pax', keyOf: ({ event }) => event.pax },
  status: {
    label: 'terms.field.status',
    keyOf: ({ event }, { today }) => EVENT_STATUSES.indexOf(shownStatus(event, today)),
  },
  revenue: { label: 'events.list.revenue', keyOf: ({ event }) => event.total ?? '' },
} as const satisfies Record<string, { label: string; keyOf: (row: DatedEvent, around: Surroundings) => SortKey }>;

export type Column = keyof typeof COLUMNS;

export interface Sorting {
  column: Column;
  direction: 'ascending' | 'descending';
}

/** A heading sorts up, then down, and then gives the list its usual order back. */
export function sortingAfter(column: Column, was: Sorting | undefined): Sorting | undefined {
  if (was?.column !== column) return { column, direction: 'ascending' };
  return was.direction === 'ascending' ? { column, direction: 'descending' } : undefined;
}

/** Empty cells come last either way, and equal ones keep the list's usual order. */
export function byColumn(
  { column, direction }: Sorting,
  around: Surroundings,
): (a: DatedEvent, b: DatedEvent) => number {
  const collator = new Intl.Collator(around.locale, { numeric: true });
  const sign = direction === 'ascending' ? 1 : -1;
  const compare = (a: SortKey, b: SortKey) =>
    typeof a === 'string' && typeof b === 'string' ? collator.compare(a, b) : Number(a > b) - Number(a < b);
  const { keyOf } = COLUMNS[column];
  return (one, other) => {
    const [a, b] = [keyOf(one, around), keyOf(other, around)];
    return Number(a === '') - Number(b === '') || sign * compare(a, b) || upcomingThenPast(one, other);
  };
}
