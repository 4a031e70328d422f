// What must hold for a venue's closures once a save's changes are in.
import { type Message, message } from '../../words/message';
import { clashList, locksUnder } from '../booking/conflicts';
import type { CheckedChange } from '../records/inputs';
import type { Closure } from '../records/locks';
import { findRow, nameOf } from '../records/record-source';
import { type Row, rowsOf } from '../records/records';
import { Refusal } from '../records/refusal';
import type { Saving } from './saving';

export function checkNotRemoved(
  _saving: Saving,
  was: Row<'VenueClosure'>,
  change: CheckedChange<'VenueClosure'>,
): void {
  if (was.deleted && !change.fields.deleted) throw new Refusal('deleted', message('closures.removed'));
}

export const daysProblem = ({ from, until }: Pick<Closure, 'from' | 'until'>): Message | undefined =>
  until < from ? message('closures.backwards') : undefined;

export function checkClosureDays(closure: Closure): void {
  const problem = daysProblem(closure);
  if (problem) throw new Refusal('invalid', problem);
}

/** Runs once the save's events are settled, so that it can move them out of the way too. */
export function checkClosures({ before, after, property: { timezone } }: Saving): void {
  for (const closure of rowsOf(after.writtenOutsideEvents(), 'VenueClosure')) {
    const { id, venueId, from, until, deleted } = closure;
    const was = findRow(before, 'VenueClosure', id);
    if (deleted || (was?.venueId === venueId && was.from === from && was.until === until)) continue;
    const definites = locksUnder(after, closure, timezone).filter(({ status }) => status === 'definite');
    if (definites.length === 0) continue;
    const clashes = clashList(after, definites, timezone);
    throw new Refusal('venue_booked', message('closures.refused', { venue: nameOf(after, venueId), clashes }));
  }
}
