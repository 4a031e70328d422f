import { nameOf, type RecordSource } from '../records/record-source';
import type { ReplacedMove } from '../records/records';
import type { EventBrief } from '../records/summary';
import { formatDate, formatLocalSpan, type Today } from '../time/property-time';
import { type Booking, clashesOf, clashMessage } from './conflicts';
import { optionExpired } from './event-status';

export interface Notice {
  /** Names the occurrence, so that dismissing one does not hide the next for the same event. */
  key: string;
  eventId: string;
  text: string;
  clashGone?: boolean;
}

/** Tells of the clashes that the event has now, which may no longer be those that made it tentative. */
export function reversionText(
  source: RecordSource,
  event: Pick<Booking, 'id' | 'blocks'> & { name: string },
  zone: string,
): { text: string; clashGone: boolean } {
  const clashes = clashesOf(source, { ...event, status: 'definite' });
  const now = clashes.length > 0 ? clashMessage(source, clashes, zone) : 'Its rooms are free now.';
  return {
    text: `“${event.name}” was saved as definite but is now tentative. ${now}`,
    clashGone: clashes.length === 0,
  };
}

export const replacedMoveText = (source: RecordSource, eventName: string, move: ReplacedMove): string =>
  `${nameOf(source, move.movedBy)} had moved “${eventName}” to ${nameOf(source, move.venueId)} on ${formatLocalSpan(move)}. ` +
  `${nameOf(source, move.savedBy)} had not seen that, and replaced it. Check the room and times.`;

export function noticesFor(
  userId: string,
  events: readonly EventBrief[],
  { source, today, zone }: { source: RecordSource; today: Today; zone: string },
): Notice[] {
  const urgent: Notice[] = [];
  const expired: Notice[] = [];
  for (const event of events) {
    const { id, name, ownerId, reversion, optionDate } = event;
    if (reversion && (ownerId === userId || reversion.savedBy === userId))
      urgent.push({ key: `${id} reverted ${reversion.at}`, eventId: id, ...reversionText(source, event, zone) });
    for (const move of event.replacedMoves) {
      if (move.savedBy !== userId && move.movedBy !== userId) continue;
      const key = `${id} replaced ${move.venueId} ${move.localStart} ${move.at}`;
      urgent.push({ key, eventId: id, text: replacedMoveText(source, name, move) });
    }
    if (ownerId === userId && optionDate && optionExpired(event, today)) {
      const text = `Option expired: “${name}” was due a decision by ${formatDate(optionDate)}.`;
      expired.push({ key: `${id} expired ${optionDate}`, eventId: id, text });
    }
  }
  return [...urgent, ...expired];
}
