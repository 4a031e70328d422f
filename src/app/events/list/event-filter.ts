import { shownStatus } from '../../../rules/booking/event-status';
import {
  addDays,
  isSupportedDate,
  isUpcoming,
  type Span,
  startOfDay,
  type Today,
} from '../../../rules/time/property-time';
import { matcher, searchKey } from '../../../words/search';
import type { ListedEvent } from '../../data/hotel';
import { datingBlock, type Placed } from '../../ui/upcoming';

/** An empty value lets everything through. */
export const NO_FILTER = { status: '', typeId: '', ownerId: '', from: '', to: '' };
export type EventFilter = typeof NO_FILTER;

/** An event, with the start of the block that dates its row. */
export type DatedEvent = Placed & { event: ListedEvent };

export const filtersInUse = (filter: EventFilter): number => Object.values(filter).filter(Boolean).length;

export const isBackwards = ({ from, to }: EventFilter): boolean =>
  isSupportedDate(from) && isSupportedDate(to) && from > to;

/** Tests whether a block is between the filter's dates, if it has any. */
export function betweenDates({ from, to }: EventFilter, zone: string): ((block: Span) => boolean) | undefined {
  const since = isSupportedDate(from) ? startOfDay(from, zone) : '';
  const until = isSupportedDate(to) ? startOfDay(addDays(to, 1), zone) : '';
  return since || until ? ({ start, end }) => end > since && (!until || start < until) : undefined;
}

export function eventsMatching(
  events: readonly ListedEvent[],
  filter: EventFilter,
  { today, zone }: { today: Today; zone: string },
): readonly ListedEvent[] {
  if (filtersInUse(filter) === 0) return events;
  if (isBackwards(filter)) return [];
  const isBetween = betweenDates(filter, zone);
  return events.filter(
    (event) =>
      (!filter.status || shownStatus(event, today) === filter.status) &&
      (!filter.typeId || event.typeId === filter.typeId) &&
      (!filter.ownerId || event.ownerId === filter.ownerId) &&
      (!isBetween || event.blocks.some(isBetween)),
  );
}

export interface Search {
  events: readonly ListedEvent[];
  query: string;
}

/** A further letter can only narrow a search, so it looks through what the last one found. */
export function eventsFound(
  { events, query }: Search,
  last?: { source: Search; value: readonly ListedEvent[] },
): readonly ListedEvent[] {
  if (query === '') return events;
  const narrows = last?.source.events === events && searchKey(query).startsWith(searchKey(last.source.query));
  const matches = matcher(query);
  return (narrows ? last.value : events).filter(({ searchText }) => matches(searchText));
}

/** Every event passes through here as the list opens, so its blocks are read only where they can matter. */
export function datedEvent(event: ListedEvent, today: Today, isBetween?: (block: Span) => boolean): DatedEvent {
  const upcoming = isUpcoming(event, today);
  if (!isBetween && (!upcoming || event.start >= today.start)) return { event, start: event.start, upcoming };
  const block = datingBlock(isBetween ? event.blocks.filter(isBetween) : event.blocks, today) ?? event;
  return { event, start: block.start, upcoming: isUpcoming(block, today) };
}
