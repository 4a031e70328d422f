// Shifts a whole event by days. Clock times stay as they were agreed, whatever the clocks do in between.
import { formatted, type Message, message } from '../../words/message';
import { changeTo } from '../records/changes';
import type { RecordSource } from '../records/record-source';
import type { Change, Row } from '../records/records';
import {
  addDays,
  clockOf,
  DATE_RANGE_PROBLEM,
  DAY_MS,
  instantAt,
  isSupportedDate,
  type LocalSpan,
  localTimeAt,
  spanProblem,
  type Times,
  type Today,
} from '../time/property-time';
import { bookingWarnings } from './booking-warnings';
import { hasGuarantee } from './guarantees';
import { bookingSlips } from './slips';

type Block = Row<'VenueBlock'>;

/** An event's blocks on other dates, or why they cannot be there. */
type Shifted = { blocks: Block[] } | { problem: Message };

/** An event's date is its first block's. Blocks are sorted by start. */
export const firstDate = (blocks: readonly LocalSpan[]): string => clockOf(blocks[0]?.localStart ?? '').date;

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

function shiftedTimes(span: LocalSpan, days: number, zone: string): Times | { problem: Message } {
  const shift = (localTime: string) => {
    const { date, time } = clockOf(localTime);
    return { local: `${addDays(date, days)}T${time}`, instant: instantAt(addDays(date, days), time, zone) };
  };
  const [start, end] = [shift(span.localStart), shift(span.localEnd)];
  const times = { start: start.instant, end: end.instant, localStart: start.local, localEnd: end.local };
  const skipped = [start, end].find(({ local, instant }) => localTimeAt(instant, zone) !== local);
  const text = skipped
    ? message('rules.time.skipped', { time: clockOf(skipped.local).time })
    : spanProblem(times, zone)?.message;
  if (!text) return times;
  return { problem: message('rules.field.labelled', { label: formatted('date', clockOf(start.local).date), text }) };
}

/** Puts the first block on `date`, and the others as many days after it as they are now. */
export function shiftedTo(blocks: readonly Block[], date: string, zone: string): Shifted {
  if (!isSupportedDate(date)) return { problem: DATE_RANGE_PROBLEM };
  const days = daysBetween(firstDate(blocks), date);
  const shifted: Block[] = [];
  for (const block of blocks) {
    const times = shiftedTimes(block, days, zone);
    if ('problem' in times) return times;
    shifted.push({ ...block, ...times });
  }
  return { blocks: shifted };
}

/** One save. It sends only times, so a colleague's change of room stands. */
export const moveChanges = (shifted: readonly Block[], { clearGuarantees = false } = {}): Change[] =>
  shifted.flatMap((block) => {
    const { start, end, localStart, localEnd } = block;
    const cleared = clearGuarantees && hasGuarantee(block) && { guaranteed: null };
    return changeTo('VenueBlock', block, { start, end, localStart, localEnd, ...cleared });
  });

/** What new dates would bring that does not stop a save: second options, short turnarounds and likely slips. */
export function dateWarnings(
  source: RecordSource,
  event: Pick<Row<'Event'>, 'id' | 'status' | 'optionDate'>,
  shifted: readonly Block[],
  { today, zone }: { today: Today; zone: string },
): Message[] {
  // Head counts and setups are left out, because a room that does not suit is no better on another date.
  const booking = {
    ...event,
    pax: 0,
    blocks: shifted.map((block) => ({ ...block, pax: null, guaranteed: null, setupStyle: '', redated: true })),
  };
  return [...bookingSlips(source, booking, today), ...bookingWarnings(source, booking, zone)];
}
