// Places blocks on the Diary's grid. All times here are the property's clock.
import { isClosed, optionExpired, shownStatus } from '../../rules/booking/event-status';
import {
  addDays,
  clockAt,
  type ClockTime,
  instantAt,
  LATEST_END,
  overlaps,
  type Span,
  startOfDay,
  type Today,
} from '../../rules/time/property-time';
import { ascending, type Row } from '../../rules/records/records';
import type { EventBrief } from '../../rules/records/summary';
import { EVENT_STATUSES, type EventStatus } from '../../rules/words/vocabulary';

export const HOURS_SHOWN = 30;
/** Shorter blocks are drawn this long, so that they can be tapped. */
const SHORTEST_DRAWN_HOURS = 0.75;
const STACKING: EventStatus[] = ['completed', 'definite', 'tentative', 'hold'];

export interface DiaryBlock {
  eventId: string;
  name: string;
  status: EventStatus;
  label: string;
  hours: string;
  start: ClockTime;
  end: ClockTime;
}

export interface VenueRow {
  venue: Row<'Venue'>;
  /** Definite first, then by start. */
  blocks: DiaryBlock[];
}

export const weekSpan = (monday: string, zone: string): Span => ({
  start: startOfDay(monday, zone),
  end: startOfDay(addDays(monday, 7), zone),
});

export const daySpan = (date: string, zone: string): Span => ({
  start: startOfDay(date, zone),
  end: instantAt(addDays(date, 1), LATEST_END, zone),
});

/** A deactivated venue keeps its row for as long as something holds it. */
export function venueRows(
  venues: Row<'Venue'>[],
  events: EventBrief[],
  span: Span,
  clock: { zone: string; today: Today },
): VenueRow[] {
  const rows = new Map(venues.map((venue) => [venue.id, { venue, blocks: [] as DiaryBlock[] }]));
  for (const event of events) {
    if (!overlaps(event, span) || isClosed(event.status)) continue;
    const status = shownStatus(event, clock.today);
    const label = EVENT_STATUSES[status] + (optionExpired(event, clock.today) ? ', option expired' : '');
    for (const block of event.blocks.filter((candidate) => overlaps(candidate, span))) {
      const [start, end] = [clockAt(block.start, clock.zone), clockAt(block.end, clock.zone)];
      rows.get(block.venueId)?.blocks.push({
        eventId: event.id,
        name: event.name,
        status,
        label,
        hours: `${start.time}–${end.time}`,
        start,
        end,
      });
    }
  }
  const order = (block: DiaryBlock) =>
    `${STACKING.indexOf(block.status)}${block.start.date}${block.start.time}${block.eventId}`;
  for (const { blocks } of rows.values()) blocks.sort((a, b) => ascending(order(a), order(b)));
  return [...rows.values()].filter(({ venue, blocks }) => venue.active || blocks.length > 0);
}

/** A block that runs past midnight shows on both days. */
export const blocksOn = (blocks: DiaryBlock[], date: string): DiaryBlock[] =>
  blocks.flatMap((block) => {
    if (block.start.date === date) return block;
    return block.end.date === date && block.end.time > '00:00' ? { ...block, hours: `until ${block.end.time}` } : [];
  });

export interface PlacedBlock {
  block: DiaryBlock;
  lane: number;
  /** Hours from the start of the day. */
  from: number;
  to: number;
}

/** Gives each block the first lane in which it covers no other. */
export function placeInLanes(blocks: DiaryBlock[], date: string): PlacedBlock[] {
  const hoursInto = ({ date: day, time }: ClockTime) => (Date.parse(`${day}T${time}Z`) - Date.parse(date)) / 3_600_000;
  const placed: PlacedBlock[] = [];
  for (const block of blocks) {
    const from = Math.min(Math.max(hoursInto(block.start), 0), HOURS_SHOWN - SHORTEST_DRAWN_HOURS);
    const to = Math.min(Math.max(hoursInto(block.end), from + SHORTEST_DRAWN_HOURS), HOURS_SHOWN);
    const taken = new Set(placed.filter((other) => other.from < to && other.to > from).map(({ lane }) => lane));
    let lane = 0;
    while (taken.has(lane)) lane++;
    placed.push({ block, lane, from, to });
  }
  return placed;
}
