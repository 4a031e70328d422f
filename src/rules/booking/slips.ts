import { nameOf, type RecordSource } from '../records/record-source';
import { rowsOf } from '../records/records';
import { overlaps, type Times, type Today } from '../time/property-time';
import { distinct, type Message, message } from '../words/message';
import type { StoredStatus } from '../words/vocabulary';
import { isOption } from './event-status';
import { venuesSharing } from './rooms';

export interface TypedBooking {
  status: StoredStatus;
  optionDate: string | null;
  /** `redated` is true for a new block, and for one whose date was changed. */
  blocks: readonly (Times & { venueId: string; redated: boolean })[];
}

/** What is allowed, but more likely mistyped than meant. */
export function bookingSlips(
  source: RecordSource,
  { status, optionDate, blocks }: TypedBooking,
  today: Today,
): Message[] {
  const dateOf = ({ localStart }: Times) => localStart.slice(0, 10);
  const wholes = rowsOf(source.wholeVenues(), 'Venue');
  const slips = blocks.flatMap((block, index) => {
    const sharing = venuesSharing(block.venueId, wholes);
    const twice = blocks.slice(0, index).some((other) => sharing.includes(other.venueId) && overlaps(other, block));
    const when = { localStart: block.localStart, localEnd: block.localEnd };
    return [
      ...(block.redated && dateOf(block) < today.date ? [message('rules.slip.past', { date: dateOf(block) })] : []),
      ...(twice ? [message('rules.slip.twice', { venue: nameOf(source, block.venueId), when })] : []),
    ];
  });
  if (optionDate && isOption(status)) {
    if (optionDate < today.date) slips.push(message('rules.slip.optionPassed', { date: optionDate }));
    else if (blocks.some((block) => dateOf(block) < optionDate))
      slips.push(message('rules.slip.optionLate', { date: optionDate }));
  }
  return distinct(slips);
}
