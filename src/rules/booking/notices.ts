import { type Message, message } from '../words/message';
import { nameOf, type RecordSource } from '../records/record-source';
import type { ReplacedMove } from '../records/records';
import type { EventBrief } from '../records/summary';
import type { Today } from '../time/property-time';
import { clashesOf, clashMessage, type Placed } from './conflicts';
import { optionExpired } from './event-status';

export interface Notice {
  /** Names the occurrence, so that dismissing one does not hide the next for the same event. */
  key: string;
  eventId: string;
  text: Message;
  clashGone?: boolean;
}

/** Tells of the clashes that the event has now, which may no longer be those that made it tentative. */
export function reversionText(
  source: RecordSource,
  event: { id: string; name: string; blocks: readonly Placed[] },
  zone: string,
): { text: Message; clashGone: boolean } {
  const clashes = clashesOf(source, { ...event, status: 'definite' });
  const { name } = event;
  if (clashes.length === 0) return { text: message('rules.reverted.free', { name }), clashGone: true };
  return { text: message('rules.reverted.clash', { name, clash: clashMessage(source, clashes, zone) }), clashGone: false };
}

export const replacedMoveText = (source: RecordSource, name: string, move: ReplacedMove): Message =>
  message('rules.replacedMove', {
    name,
    movedBy: nameOf(source, move.movedBy),
    savedBy: nameOf(source, move.savedBy),
    venue: nameOf(source, move.venueId),
    when: { localStart: move.localStart, localEnd: move.localEnd },
  });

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
      const text = message('rules.optionExpired', { name, date: optionDate });
      expired.push({ key: `${id} expired ${optionDate}`, eventId: id, text });
    }
  }
  return [...urgent, ...expired];
}
