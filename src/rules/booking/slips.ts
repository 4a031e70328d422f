import { distinct, type Message, message, type Words } from '../../words/message';
import { nameOf, type RecordSource } from '../records/record-source';
import { rowsOf } from '../records/records';
import type { StoredStatus } from '../records/vocabulary';
import { type LocalSpan, overlaps, type Times, type Today } from '../time/property-time';
import { isOption } from './event-status';
import { lineTime } from './functions';
import { venuesSharing } from './rooms';

interface TypedBooking {
  status: StoredStatus;
  optionDate: string | null;
  /** `redated` is true for a new block, and for one whose date was changed. */
  blocks: readonly (Times & { venueId: string; redated: boolean })[];
}

const dateOf = ({ localStart }: Pick<LocalSpan, 'localStart'>) => localStart.slice(0, 10);

export const pastDates = (blocks: TypedBooking['blocks'], today: Today): Message[] =>
  distinct(
    blocks
      .filter((block) => block.redated && dateOf(block) < today.date)
      .map((block) => message('rules.slip.past', { date: dateOf(block) })),
  );

export function timedOutside(item: Words, time: string | null | undefined, block: LocalSpan | undefined): Message[] {
  if (!time || !block) return [];
  const { localStart, localEnd } = block;
  const at = lineTime(time, block);
  if (at >= localStart && at <= localEnd) return [];
  return [message('events.detail.lineOutside', { item, time, when: { localStart, localEnd } })];
}

/** An event counts in the month of its earliest function, which may no longer be that of the one booked first. */
export function otherMonth(inOrderAdded: readonly LocalSpan[]): Message[] {
  const dates = inOrderAdded.map(dateOf);
  const [main, first] = [dates[0], dates.toSorted()[0]];
  return main && first && first.slice(0, 7) !== main.slice(0, 7)
    ? [message('events.detail.otherMonth', { first, main })]
    : [];
}

/** What is allowed, but more likely mistyped than meant. */
export function bookingSlips(
  source: RecordSource,
  { status, optionDate, blocks }: TypedBooking,
  today: Today,
): Message[] {
  const wholes = rowsOf(source.wholeVenues(), 'Venue');
  const slips = blocks.flatMap((block, index) => {
    const sharing = venuesSharing(block.venueId, wholes);
    const twice = blocks.slice(0, index).some((other) => sharing.includes(other.venueId) && overlaps(other, block));
    const when = { localStart: block.localStart, localEnd: block.localEnd };
    return twice ? [message('rules.slip.twice', { venue: nameOf(source, block.venueId), when })] : [];
  });
  if (optionDate && isOption(status)) {
    if (optionDate < today.date) slips.push(message('rules.slip.optionPassed', { date: optionDate }));
    else if (blocks.some((block) => dateOf(block) < optionDate))
      slips.push(message('rules.slip.optionLate', { date: optionDate }));
  }
  return distinct([...pastDates(blocks, today), ...slips]);
}
