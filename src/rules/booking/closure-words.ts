import { formatted, type Message, message } from '../../words/message';
import type { Closure } from '../records/locks';
import { nameOf, type RecordSource } from '../records/record-source';

export const closedDays = ({ from, until }: Pick<Closure, 'from' | 'until'>): Message =>
  from === until ? formatted('date', from) : message('closures.days', { from, until });

/** What a sentence about a closure takes. `name` is its reason. */
export const closedVenue = (
  source: Pick<RecordSource, 'get'>,
  closure: Omit<Closure, 'reason'> & { name: string },
) => ({
  venue: nameOf(source, closure.venueId),
  about: [closedDays(closure), closure.name],
});
