// The number that the client commits to for a function, and the places that the hotel sets above it.
import type { EventFile } from '../records/event-file';
import type { FieldsOf, Row } from '../records/records';
import { addDays, clockOf, weekdayOf } from '../time/property-time';
import { blockOf } from './functions';

const SATURDAY = 5;

/** The functions that have a per-person line and no guarantee. */
export const awaitingGuarantee = ({ blocks, menu }: Pick<EventFile, 'blocks' | 'menu'>): Row<'VenueBlock'>[] =>
  blocks.filter(
    (block) => block.guaranteed === null && menu.some((line) => line.perPerson && blockOf(line, blocks) === block),
  );

interface Guaranteeing {
  status: string;
  awaitsGuarantee: boolean;
  /** Sorted by start. */
  blocks: readonly { localStart: string }[];
}

/** Undefined if the event owes none, or the hotel names no day. The date may have passed, and so may the event. */
export function guaranteeDueOn(
  { status, awaitsGuarantee, blocks: [first] }: Guaranteeing,
  { guaranteeDays }: Pick<FieldsOf['Property'], 'guaranteeDays'>,
): string | undefined {
  if (guaranteeDays === null || status !== 'definite' || !awaitsGuarantee || !first) return undefined;
  let { date } = clockOf(first.localStart);
  for (let left = guaranteeDays; left > 0;) {
    date = addDays(date, -1);
    if (weekdayOf(date) < SATURDAY) left--;
  }
  return date;
}
