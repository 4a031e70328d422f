// A function is a venue block, with the lines that belong to it.
import { ascending } from '../records/records';
import { addDays, clockOf, LATEST_END, type LocalSpan } from '../time/property-time';

/** Undefined for a line of the whole event. With one block, those count as its own. */
export function blockOf<Block extends { id: string | null }>(
  { blockId }: { blockId: string | null },
  blocks: readonly Block[],
): Block | undefined {
  if (blockId !== null) return blocks.find(({ id }) => id === blockId);
  return blocks.length === 1 ? blocks[0] : undefined;
}

export interface Counts {
  pax: number | null;
  guaranteed: number | null;
}

export const expectedCount = (block: Pick<Counts, 'pax'> | undefined, event: { pax: number }): number =>
  block?.pax ?? event.pax;

export const headCount = (block: Counts | undefined, event: { pax: number }): number =>
  block?.guaranteed ?? expectedCount(block, event);

/** A function's counts as they are read out. `pax` is its head count. */
export interface HeadCounts {
  pax: number;
  expected: number;
  guaranteed: number | null;
  setFor: number | null;
}

export const headCounts = (block: Counts & Pick<HeadCounts, 'setFor'>, event: { pax: number }): HeadCounts => ({
  pax: headCount(block, event),
  expected: expectedCount(block, event),
  guaranteed: block.guaranteed,
  setFor: block.setFor,
});

/**
 * The function whose head count a line goes by, or undefined for the event's pax. That is the line's own function,
 * unless it is a whole-event line that stands at the event's pax instead.
 */
export function countedBy<Block extends Counts & { id: string }>(
  line: { blockId: string | null; quantity: number },
  blocks: readonly Block[],
  event: { pax: number },
): Block | undefined {
  const block = blockOf(line, blocks);
  const atEventPax = line.quantity === event.pax && line.quantity !== headCount(block, event);
  return line.blockId === null && atEventPax ? undefined : block;
}

/** When a line's time falls, as YYYY-MM-DDTHH:mm: on its block's date, or in the night after if that is nearer the block. */
export function lineTime(time: string, { localStart, localEnd }: LocalSpan): string {
  const { date } = clockOf(localStart);
  const [sameDay, nextDay] = [`${date}T${time}`, `${addDays(date, 1)}T${time}`];
  const ms = (localTime: string) => Date.parse(`${localTime}Z`);
  const distance = (localTime: string) => Math.max(ms(localStart) - ms(localTime), ms(localTime) - ms(localEnd), 0);
  return time <= LATEST_END && distance(nextDay) < distance(sameDay) ? nextDay : sameDay;
}

/** Lines with no time come first, as they are wanted from the start. The whole event's lines have no block. */
export function linesByTime<Line extends { time: string | null }>(lines: readonly Line[], block?: LocalSpan): Line[] {
  return lines
    .map((line) => ({ line, at: line.time && block ? lineTime(line.time, block) : (line.time ?? '') }))
    .sort((a, b) => ascending(a.at, b.at))
    .map(({ line }) => line);
}
