import { type Message, message } from '../../words/message';
import { nameOf, type RecordSource } from '../records/record-source';
import type { ReplacedMove } from '../records/records';
import { clashesOf, clashMessage, type Placed } from './conflicts';
import { optionsJumped } from './jumping';

/** Tells of the clashes that the event has now, which may no longer be those that made it tentative. */
export function reversionText(
  source: RecordSource,
  event: { id: string; name: string; blocks: readonly Placed[] },
  zone: string,
): { text: Message; clashGone: boolean } {
  const asDefinite = { ...event, status: 'definite' } as const;
  const clashes = clashesOf(source, asDefinite);
  const { name } = event;
  if (clashes.length === 0) {
    const outlook = optionsJumped(source, asDefinite).length > 0 ? 'behind' : 'free';
    return { text: message(`rules.reverted.${outlook}`, { name }), clashGone: true };
  }
  return {
    text: message('rules.reverted.clash', { name, clash: clashMessage(source, clashes, zone) }),
    clashGone: false,
  };
}

export const replacedMoveText = (source: RecordSource, name: string, move: ReplacedMove): Message =>
  message('rules.replacedMove', {
    name,
    movedBy: nameOf(source, move.movedBy),
    savedBy: nameOf(source, move.savedBy),
    venue: nameOf(source, move.venueId),
    when: { localStart: move.localStart, localEnd: move.localEnd },
  });
