// The number that the client commits to for a function, and the places that the hotel sets above it.
import { type Message, message } from '../../words/message';
import { type EventFile, wholeSpan } from '../records/event-file';
import { LIMITS } from '../records/limits';
import { nameOf, type RecordSource } from '../records/record-source';
import type { FieldsOf, Row } from '../records/records';
import { addDays, clockOf, isUpcoming, type Today, weekdayOf } from '../time/property-time';
import { blockOf, countedBy, expectedCount, headCount } from './functions';

const SATURDAY = 5;

/** The functions that have a per-person line and no guarantee. */
export function awaitingGuarantee({ blocks, menu }: Pick<EventFile, 'blocks' | 'menu'>): Row<'VenueBlock'>[] {
  const served = new Set(menu.filter(({ perPerson }) => perPerson).map((line) => blockOf(line, blocks)));
  return blocks.filter((block) => block.guaranteed === null && served.has(block));
}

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

/** The same for an event's own screens, which stop asking once it is over. */
export function guaranteeDueIn(
  file: EventFile,
  property: FieldsOf['Property'] | undefined,
  today: Today,
): string | undefined {
  const { event, blocks } = file;
  if (!event || !property || !isUpcoming(wholeSpan(blocks), today)) return undefined;
  return guaranteeDueOn(
    { status: event.status, awaitsGuarantee: awaitingGuarantee(file).length > 0, blocks },
    property,
  );
}

/** What the hotel would set for. Null without a guarantee, or if the hotel has no percentage. */
export function usualSet(
  guaranteed: number | null,
  { oversetPercent }: Pick<FieldsOf['Property'], 'oversetPercent'>,
): number | null {
  // In whole thousandths of a per cent, since 100 × 1.1 is a little over 110.
  const over = Math.round(Number(oversetPercent) * 1000);
  if (guaranteed === null || over === 0) return null;
  return Math.min(guaranteed + Math.ceil((guaranteed * over) / 100_000), LIMITS.pax);
}

export const hasGuarantee = ({ guaranteed }: { guaranteed: number | null }): boolean => guaranteed !== null;

type Counted = Pick<EventFile, 'blocks'> & { event: { pax: number } };

/** The function whose head count a line stands at, and so follows. */
export function followedBy(line: Row<'EventMenuLine'>, { blocks, event }: Counted): Row<'VenueBlock'> | undefined {
  const block = countedBy(line, blocks, event);
  return line.perPerson && line.quantity === headCount(block, event) ? block : undefined;
}

/** With the lines that follow a guarantee back at the expected count, as a copy has them. */
export const atExpectedCounts = <File extends Counted & Pick<EventFile, 'menu'>>(file: File): File => ({
  ...file,
  menu: file.menu.map((line) => {
    const block = followedBy(line, file);
    return block ? { ...line, quantity: expectedCount(block, file.event) } : line;
  }),
});

export function setTooLow(source: RecordSource, block: Row<'VenueBlock'>, event: { pax: number }): Message[] {
  const [{ setFor }, pax] = [block, headCount(block, event)];
  if (setFor === null || setFor >= pax) return [];
  return [message('counts.setTooLow', { name: block.name || nameOf(source, block.venueId), setFor, pax })];
}
