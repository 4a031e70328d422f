// How many of a line the final bill charges for.
import { blockOf, headCount } from '../booking/functions';
import type { BookedFile } from '../records/event-file';
import type { Line } from '../records/records';

type Counted = Pick<BookedFile, 'event' | 'blocks'>;

export const isOnConsumption = (line: Line): boolean => 'onConsumption' in line && line.onConsumption;

export const isPerPerson = (line: Line): boolean => 'perPerson' in line && !!line.perPerson;

export const lacksConsumption = (line: Line): boolean => isOnConsumption(line) && line.billedQuantity === null;

/** What a line is billed for until a quantity is typed. One on consumption stays at its estimate. */
export function untypedQuantity(line: Line, { event, blocks }: Counted): number {
  const block = blockOf(line, blocks);
  if (!block?.actual || isOnConsumption(line) || line.quantity !== headCount(block, event)) return line.quantity;
  return isPerPerson(line) ? Math.max(line.quantity, block.actual) : line.quantity;
}

export const billedQuantity = (line: Line, file: Counted): number => line.billedQuantity ?? untypedQuantity(line, file);
