// What making an event definite would pass over.
import { type Message, message } from '../../words/message';
import { groupBy } from '../records/group-by';
import { findRow, nameOf, type RecordSource } from '../records/record-source';
import { aboutLock, clashesOf, type Proposal } from './conflicts';
import { outlooksOf } from './precedence';

/** Names each option that is ahead of the event, once. None if it is definite already, or cannot become so. */
export function optionsJumped(source: RecordSource, proposal: Proposal, zone: string): Message[] {
  const becomesDefinite =
    proposal.status === 'definite' && findRow(source, 'Event', proposal.id)?.status !== 'definite';
  if (!becomesDefinite || clashesOf(source, proposal).length > 0) return [];
  const ahead = outlooksOf(source, { ...proposal, status: 'hold' }).flatMap((outlook) => outlook.ahead);
  return [...groupBy(ahead, ({ holder }) => holder.id)].map(([id, [lock]]) => {
    const { ownerId = null, optionDate } = source.contender(id) ?? {};
    const about = { ...aboutLock(source, lock, zone), owner: nameOf(source, ownerId) };
    return optionDate
      ? message('ranks.jump.until', { ...about, date: optionDate })
      : message('ranks.jump.undated', about);
  });
}
