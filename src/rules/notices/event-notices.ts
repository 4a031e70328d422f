import { formatted, type Message, message } from '../../words/message';
import { clashesOf, clashMessage } from '../booking/conflicts';
import { isClosed } from '../booking/event-status';
import { replacedMoveText, reversionText } from '../booking/notices';
import type { EventBrief } from '../overview/summary';
import { nameOf } from '../records/record-source';
import { isUpcoming } from '../time/property-time';
import type { Around, Notice } from './notice';

export function eventNotices(userId: string, event: EventBrief, { source, today, zone }: Around): Notice[] {
  if (!isUpcoming(event, today) || isClosed(event.status)) return [];
  const { id, name, ownerId, reversion } = event;
  const notices: Notice[] = [];
  const tell = (kind: 'reverted' | 'replaced', occurrence: string, said: { text: Message; headline?: Message }) => {
    const next = event.blocks.find((block) => isUpcoming(block, today));
    notices.push({
      key: `${id} ${kind} ${occurrence}`,
      kind,
      eventId: id,
      path: `/event/${id}`,
      start: next?.start ?? '',
      headline: message(`notices.headline.${kind}`),
      subject: formatted('dots', [name, formatted('day', next?.localStart ?? '')]),
      ...said,
    });
  };

  if (reversion && (ownerId === userId || reversion.savedBy === userId))
    tell('reverted', reversion.at, reversionText(source, event, zone));
  else if (reversion?.rivalOwnerIds?.includes(userId)) {
    const clashes = clashesOf(source, { ...event, status: 'definite' });
    const text = message('recovery.rivalRecovered', {
      name,
      owner: nameOf(source, ownerId),
      clash: clashMessage(source, clashes, zone),
    });
    if (clashes.length > 0) tell('reverted', reversion.at, { text, headline: message('recovery.soldTwice') });
  }
  for (const move of event.replacedMoves) {
    if (move.savedBy === userId || move.movedBy === userId)
      tell('replaced', `${move.venueId} ${move.localStart} ${move.at}`, { text: replacedMoveText(source, name, move) });
  }
  return notices;
}
