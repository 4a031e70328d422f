import { shownStatus } from '../../../rules/booking/event-status';
import { addDays, isSupportedDate, type Span, startOfDay, type Today } from '../../../rules/time/property-time';
import { matcher, searchKey } from '../../../words/search';
import type { ListedEvent } from '../../data/hotel';
import { datingBlock } from '../../ui/upcoming';

/** An empty value lets everything through. */
export type EventFilter = Record<'status' | 'typeId' | 'ownerId', string>;

/** An event, with the span of the block that dates its row. */
export type DatedEvent = Span & { event: ListedEvent };

export const eventsMatching = (rows: readonly DatedEvent[], filter: EventFilter, today: Today): DatedEvent[] =>
  rows.filter(
    ({ event }) =>
      (!filter.status || shownStatus(event, today) === filter.status) &&
      (!filter.typeId || event.typeId === filter.typeId) &&
      (!filter.ownerId || event.ownerId === filter.ownerId),
  );

export interface Search {
  rows: readonly DatedEvent[];
  query: string;
}

/** A further letter can only narrow a search, so it looks through what the last one found. */
export function eventsFound({ rows, query }: Search, last?: { source: Search; value: DatedEvent[] }): DatedEvent[] {
  const narrows = last?.source.rows === rows && searchKey(query).startsWith(searchKey(last.source.query));
  const matches = matcher(query);
  return (narrows ? last.value : rows).filter(({ event }) => matches(event.searchText));
}

export const isBackwards = (from: string, to: string): boolean =>
  isSupportedDate(from) && isSupportedDate(to) && from > to;

/** The events that have a block between two dates, either of which may be empty. */
export function eventsBetween(
  events: readonly ListedEvent[],
  dates: { from: string; to: string },
  clock: { zone: string; today: Today },
): DatedEvent[] {
  if (isBackwards(dates.from, dates.to)) return [];
  const from = isSupportedDate(dates.from) ? startOfDay(dates.from, clock.zone) : '';
  const until = isSupportedDate(dates.to) ? startOfDay(addDays(dates.to, 1), clock.zone) : '';
  const inRange = ({ start, end }: Span) => end > from && (!until || start < until);
  // Every event passes through here as the list opens, and flatMap is slower.
  const rows: DatedEvent[] = [];
  for (const event of events) {
    const block = datingBlock(from || until ? event.blocks.filter(inRange) : event.blocks, clock.today);
    if (block) rows.push({ event, start: block.start, end: block.end });
  }
  return rows;
}
