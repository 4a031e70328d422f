// One person moves an event while another adds a function to it. Whichever save arrives second is refused.
import { type Message, message } from '../../words/message';
import type { Row } from '../records/records';
import { clockOf } from '../time/property-time';

type Block = Pick<Row<'VenueBlock'>, 'id' | 'localStart'>;

/** The date of each of an event's blocks, as the author of a save knew them. */
type SeenBlocks = { id: string; date: string }[];

export const blocksSeen = (blocks: readonly Block[]): SeenBlocks =>
  blocks.map(({ id, localStart }) => ({ id, date: clockOf(localStart).date }));

const datesById = (blocks: readonly Block[]) => new Map(blocksSeen(blocks).map(({ id, date }) => [id, date]));

/** Why a save that takes an event's blocks from `before` to `after` would leave one of them on the old dates. */
export function leftBehind(
  name: string,
  seen: SeenBlocks,
  { before, after }: Record<'before' | 'after', readonly Block[]>,
): Message | undefined {
  const [was, is] = [datesById(before), datesById(after)];
  const kept = seen.filter(({ id }) => is.has(id));
  const others = after.filter((block) => !seen.some(({ id }) => id === block.id));
  if (kept.length === 0) return undefined;
  const movedNow = kept.every(({ id }) => is.get(id) !== was.get(id));
  if (movedNow && others.some(({ id }) => was.has(id))) return message('events.move.leftBehind', { name });
  const movedUnseen = kept.every(({ id, date }) => is.get(id) === was.get(id) && is.get(id) !== date);
  return movedUnseen && others.some(({ id }) => !was.has(id))
    ? message('events.move.addedBehind', { name })
    : undefined;
}
