import type { Params } from '../../words/catalogue';
import { formatted, type Message, message } from '../../words/message';
import { isOption } from '../booking/event-status';
import { Ranking } from '../booking/ranks';
import type { EventBrief } from '../overview/summary';
import { blockLock, type Holder } from '../records/locks';
import type { RankNews } from '../records/rank-fields';
import { nameOf } from '../records/record-source';
import { isUpcoming, overlaps } from '../time/property-time';
import type { Around, Notice } from './notice';

function textOf(kind: RankNews['kind'], about: Params<'ranks.notice.first'>, rival: Holder | undefined): Message {
  if (kind === 'first' || !rival) return message('ranks.notice.first', about);
  if (rival.entity === 'VenueClosure') return message('ranks.notice.closed', about);
  return message(`ranks.notice.${kind}`, { ...about, rival: rival.name });
}

/** Tells an option's owner its latest news, for as long as that is true of a function that is not over. */
export function rankNotices(userId: string, event: EventBrief, { source, today }: Around): Notice[] {
  const { id, name, rankNews: news } = event;
  if (!news || event.ownerId !== userId || news.savedBy === userId || !isOption(event.status)) return [];
  const { kind, places } = news;
  const ranking = new Ranking(source);
  for (const block of event.blocks) {
    const isConcerned = places.some((place) => place.venueId === block.venueId && overlaps(place, block));
    if (!isConcerned || !isUpcoming(block, today)) continue;
    const lock = blockLock(event, block);
    const rival = ranking
      .rivalsOf(lock)
      .filter(({ holder }) => holder.id === news.rivalId)
      .find((other) => (kind === 'taken' ? !isOption(other.status) : ranking.isAhead(lock, other)));
    if (kind === 'first' ? ranking.aheadOf(lock).length > 0 : !rival) continue;

    const { localStart, localEnd } = block;
    const about = { name, venue: nameOf(source, block.venueId), when: { localStart, localEnd } };
    const notice: Notice = {
      key: `${id} ${kind} ${news.at} ${news.version}`,
      kind,
      eventId: id,
      path: `/event/${id}`,
      start: block.start,
      headline: message(`notices.headline.${kind}`),
      subject: formatted('dots', [name, formatted('day', localStart)]),
      text: textOf(kind, about, rival?.holder),
    };
    return [notice];
  }
  return [];
}
