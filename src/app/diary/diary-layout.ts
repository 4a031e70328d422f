// What holds each venue, and where that goes on the Diary's grids. All times here are the property's clock.
import { isClosed, isOption, optionExpired, shownStatus } from '../../rules/booking/event-status';
import { headCount } from '../../rules/booking/functions';
import type { Ranking } from '../../rules/booking/ranks';
import { roomsSharing, sameRoom, venuesSharing } from '../../rules/booking/rooms';
import { groupBy } from '../../rules/records/group-by';
import { blockLock, type Closure, closureLock, type Lock } from '../../rules/records/locks';
import { ascending, type Row } from '../../rules/records/records';
import { nameKey } from '../../rules/records/twins';
import type { EventStatus } from '../../rules/records/vocabulary';
import {
  addDays,
  addMonths,
  DAY_MS,
  instantAt,
  LATEST_END,
  type LocalSpan,
  mondayOf,
  overlaps,
  type Span,
  startOfDay,
  type Today,
} from '../../rules/time/property-time';
import type { ListedEvent } from '../data/hotel';

type Venue = Row<'Venue'>;

export interface DiaryBlock extends LocalSpan {
  /** The event or the closure. */
  holderId: string;
  name: string;
  status: EventStatus | 'closure';
  expired: boolean;
  /** Only an option with a rival has one. */
  rank?: number;
  pax: number;
  /** The name of the venue that is booked, if it only shares a part with this row's. */
  through?: string;
}

type VenueHold = DiaryBlock & { venueId: string };

export interface ListedVenue {
  venue: Venue;
  isPart: boolean;
  /** The venue, and every other that cannot be in use while it is. */
  sharedWith: string[];
}

export interface VenueRow extends ListedVenue {
  /** By start. */
  blocks: DiaryBlock[];
}

/** Where a tap on free space asks for a booking. */
export interface Slot {
  venue: string;
  date: string;
  start?: string;
}

/** What was tapped, and where. */
export type HeldSlot = Slot & Pick<DiaryBlock, 'holderId'>;

export const weekSpan = (monday: string, zone: string): Span => ({
  start: startOfDay(monday, zone),
  end: startOfDay(addDays(monday, 7), zone),
});

/** The Monday of the month's first week, and the one after its last. */
export function monthBounds(date: string): [string, string] {
  const first = `${date.slice(0, 8)}01`;
  return [mondayOf(first), mondayOf(addDays(addMonths(first, 1), 6))];
}

export function monthSpan(date: string, zone: string): Span {
  const [from, to] = monthBounds(date);
  return { start: startOfDay(from, zone), end: startOfDay(to, zone) };
}

export const daySpan = (date: string, zone: string): Span => ({
  start: startOfDay(date, zone),
  end: instantAt(addDays(date, 1), LATEST_END, zone),
});

const SEASON_DAYS = 91;

/** The first date of the quarter year, or so, that a date is in. */
export const seasonOf = (date: string): string => addDays(date, -((Date.parse(date) / DAY_MS) % SEASON_DAYS));

/** Takes in every month's weeks and every day that touch the season, in any zone. */
export const seasonSpan = (first: string): Span => ({
  start: addDays(first, -38),
  end: addDays(first, SEASON_DAYS + 39),
});

/** Keeps the order, but gathers venues that share parts where their first whole stands: wholes by size, then parts. */
export function listVenues(venues: readonly Venue[]): ListedVenue[] {
  const wholes = venues.filter(({ partIds }) => partIds.length > 0);
  const partIds = new Set(wholes.flatMap((whole) => whole.partIds));
  const withFamily = (whole: Venue): Venue[] => {
    const family = new Set([whole.id]);
    for (const id of family) for (const other of venuesSharing(id, wholes)) family.add(other);
    return venues.filter(({ id }) => family.has(id)).sort((a, b) => b.partIds.length - a.partIds.length);
  };
  const gathered = venues.flatMap((venue) => {
    if (partIds.has(venue.id)) return [];
    return venue.partIds.length > 0 ? withFamily(venue) : venue;
  });
  // Only an inactive venue can be another's room, and comparing names is slow on first use.
  const namesakes = venues.every(({ active }) => active)
    ? []
    : [...groupBy(venues, ({ name }) => nameKey(name)).values()];
  const rooms = new Map(namesakes.flatMap((all) => all.map((venue) => [venue.id, sameRoom(venue, all)] as const)));
  return [...new Set(gathered)].map((venue) => ({
    venue,
    isPart: partIds.has(venue.id),
    sharedWith: roomsSharing(venue.id, wholes, (id) => rooms.get(id) ?? [id]),
  }));
}

/** Those that reach into the span, each as one block of all its days. */
export function closureBlocks(closures: readonly Closure[], span: Span, zone: string): VenueHold[] {
  return closures
    .filter((closure) => overlaps(closureLock(closure, zone), span))
    .map(({ id, venueId, from, until, reason }) => ({
      venueId,
      holderId: id,
      name: reason,
      status: 'closure',
      expired: false,
      pax: 0,
      localStart: `${from}T00:00`,
      localEnd: `${addDays(until, 1)}T00:00`,
    }));
}

const meetsAnother = ({ holderId, localStart, localEnd }: DiaryBlock, row: VenueRow | undefined): boolean =>
  !!row?.blocks.some(
    (other) => other.holderId !== holderId && other.localStart < localEnd && localStart < other.localEnd,
  );

/** A deactivated venue keeps its row for as long as it is booked itself. */
export function venueRows(
  listed: readonly ListedVenue[],
  events: readonly ListedEvent[],
  span: Span,
  today: Today,
  ranking?: Ranking,
  closures: readonly VenueHold[] = [],
): VenueRow[] {
  const rows = new Map(listed.map((one) => [one.venue.id, Object.assign({ blocks: [] as DiaryBlock[] }, one)]));
  const sharing = (heldId: string) => rows.get(heldId)?.sharedWith ?? [];
  const through = (heldId: string, rowId: string) => (rowId === heldId ? undefined : rows.get(heldId)?.venue.name);
  for (const closure of closures)
    for (const venueId of sharing(closure.venueId))
      rows.get(venueId)?.blocks.push({ ...closure, through: through(closure.venueId, venueId) });
  const options: { lock: Lock; own: DiaryBlock; shown: DiaryBlock[] }[] = [];
  for (const event of events) {
    if (!overlaps(event, span) || isClosed(event.status)) continue;
    const [status, expired] = [shownStatus(event, today), optionExpired(event, today)];
    for (const block of event.blocks) {
      if (!overlaps(block, span)) continue;
      const shown = sharing(block.venueId).map((venueId) => {
        const one: DiaryBlock = {
          holderId: event.id,
          name: event.name,
          status,
          expired,
          pax: headCount(block, event),
          localStart: block.localStart,
          localEnd: block.localEnd,
          through: through(block.venueId, venueId),
        };
        rows.get(venueId)?.blocks.push(one);
        return one;
      });
      if (ranking && shown[0] && isOption(event.status))
        options.push({ lock: blockLock(event, block), own: shown[0], shown });
    }
  }
  for (const { lock, own, shown } of options) {
    // Most options have no rival, which their row shows far more quickly than a look for locks would.
    const mayHaveRival = lock.start < span.start || lock.end > span.end || meetsAnother(own, rows.get(lock.venueId));
    const rank = mayHaveRival ? ranking?.rankOf(lock) : undefined;
    for (const one of shown) one.rank = rank;
  }
  for (const { blocks } of rows.values())
    blocks.sort(
      (a, b) =>
        ascending(a.localStart, b.localStart) || (a.rank ?? 0) - (b.rank ?? 0) || ascending(a.holderId, b.holderId),
    );
  return [...rows.values()].filter(({ venue, blocks }) => venue.active || blocks.some(({ through }) => !through));
}

export const startsBefore = ({ localStart }: LocalSpan, date: string): boolean => localStart < date;

const joined = (earlier: DiaryBlock, later: DiaryBlock): DiaryBlock => ({
  ...earlier,
  pax: Math.max(earlier.pax, later.pax),
  rank: (later.rank ?? 0) > (earlier.rank ?? 0) ? later.rank : earlier.rank,
  localEnd: later.localEnd > earlier.localEnd ? later.localEnd : earlier.localEnd,
});

/** One block for each event that holds the room on the date: its whole stretch, at its most guests and last rank. */
export function eventsOn(blocks: readonly DiaryBlock[], date: string): DiaryBlock[] {
  const [dayStart, dayEnd] = [`${date}T00:00`, `${date}T24`];
  const merged: DiaryBlock[] = [];
  for (const block of blocks) {
    if (block.localStart > dayEnd || block.localEnd <= dayStart) continue;
    const index = merged.findIndex(
      (other) => other.holderId === block.holderId && other.through === block.through && !startsBefore(other, date),
    );
    const earlier = merged[index];
    if (earlier) merged[index] = joined(earlier, block);
    else merged.push(block);
  }
  return merged;
}
