import { nameOf, type RecordSource } from '../records/record-source';
import { formatDate, formatLocalSpan, overlaps, type Times, type Today } from '../time/property-time';
import type { StoredStatus } from '../words/vocabulary';
import { isOption } from './event-status';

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
): string[] {
  const dateOf = ({ localStart }: Times) => localStart.slice(0, 10);
  const slips = blocks.flatMap((block, index) => {
    const twice = blocks.slice(0, index).some((other) => other.venueId === block.venueId && overlaps(other, block));
    return [
      ...(block.redated && dateOf(block) < today.date ? [`${formatDate(dateOf(block))} is in the past.`] : []),
      ...(twice ? [`This event has ${nameOf(source, block.venueId)} twice on ${formatLocalSpan(block)}.`] : []),
    ];
  });
  if (optionDate && isOption(status)) {
    if (optionDate < today.date) slips.push(`The option date, ${formatDate(optionDate)}, has passed.`);
    else if (blocks.some((block) => dateOf(block) < optionDate))
      slips.push(`The option date, ${formatDate(optionDate)}, is after the event starts.`);
  }
  return [...new Set(slips)];
}
