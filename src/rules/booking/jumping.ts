// What making an event definite would pass over.
import { type Message, message } from '../../words/message';
import { groupBy } from '../records/group-by';
import type { Lock } from '../records/locks';
import { findRow, nameOf, type RecordSource } from '../records/record-source';
import { clashesOf, type Proposal } from './conflicts';
import { outlooksOf } from './precedence';
import { byRoomAndTime } from './rank-words';

/** One lock of each option that is ahead of the event. None if it is definite already, or cannot become so. */
export function optionsJumped(source: RecordSource, proposal: Proposal): Lock[] {
  const becomesDefinite =
    proposal.status === 'definite' && findRow(source, 'Event', proposal.id)?.status !== 'definite';
  if (!becomesDefinite || clashesOf(source, proposal).length > 0) return [];
  const ahead = outlooksOf(source, { ...proposal, status: 'hold' }).flatMap((outlook) => outlook.ahead);
  return [...groupBy(ahead, ({ holder }) => holder.id).values()].map(([lock]) => lock);
}

export const jumpedInWords = (source: RecordSource, jumped: readonly Lock[], zone: string): Message[] =>
  byRoomAndTime(source, jumped, zone, ({ holder }) => {
    const { ownerId = null, optionDate } = source.contender(holder.id) ?? {};
    const about = { event: holder.name, owner: nameOf(source, ownerId) };
    return optionDate
      ? message('ranks.jump.until', { ...about, date: optionDate })
      : message('ranks.jump.undated', about);
  }).map((about) => message('ranks.jump.held', about));
