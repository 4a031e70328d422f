import { ascending } from '../../rules/records/records';
import { isUpcoming, type Span, type Today } from '../../rules/time/property-time';
import type { Speaker } from '../../words/speaker';

/** What a row's place in a list goes by. */
export interface Placed {
  start: string;
  upcoming: boolean;
}

/** The block that dates a row: the next one, or the first if all are over. Blocks are sorted by start. */
export const datingBlock = <Block extends Span>(blocks: readonly Block[], today: Today): Block | undefined =>
  blocks.find((block) => isUpcoming(block, today)) ?? blocks[0];

/** What is still to come, soonest first; then what is over, latest first. */
export function upcomingThenPast(a: Placed, b: Placed): number {
  if (a.upcoming !== b.upcoming) return a.upcoming ? -1 : 1;
  return a.upcoming ? ascending(a.start, b.start) : ascending(b.start, a.start);
}

export const periodIn =
  ({ t }: Pick<Speaker, 't'>) =>
  ({ upcoming }: Placed): string =>
    t(upcoming ? 'shell.upcoming' : 'shell.past');
