import { byStart } from '../../rules/records/records';
import type { Span, Today } from '../../rules/time/property-time';
import type { Speaker } from '../../words/speaker';

const isUpcoming = ({ end }: Span, today: Today): boolean => end > today.start;

/** The block that dates a row: the next one, or the first if all are over. Blocks are sorted by start. */
export const datingBlock = <Block extends Span>(blocks: readonly Block[], today: Today): Block | undefined =>
  blocks.find((block) => isUpcoming(block, today)) ?? blocks[0];

/** What is still to come, soonest first; then what is over, latest first. */
export const upcomingThenPast = <T extends Span>(items: readonly T[], today: Today): T[] =>
  items
    .filter((item) => isUpcoming(item, today))
    .sort(byStart)
    .concat(items.filter((item) => !isUpcoming(item, today)).sort((a, b) => byStart(b, a)));

export const periodsAround =
  (today: Today, { t }: Pick<Speaker, 't'>) =>
  (item: Span): string =>
    t(isUpcoming(item, today) ? 'shell.upcoming' : 'shell.past');
