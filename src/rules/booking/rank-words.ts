import { distinct, type Message, message } from '../../words/message';
import { groupBy } from '../records/group-by';
import type { Lock } from '../records/locks';
import type { RecordSource } from '../records/record-source';
import { aboutLock } from './conflicts';

const PLACES = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'] as const;

export function placeInWords(place: number): Message {
  const ordinal = PLACES[place - 1];
  return ordinal ? message(`ranks.place.${ordinal}`) : message('ranks.laterPlace', { place });
}

/** What a clause says of each room and time, so that the events which share one do not repeat it. */
export const byRoomAndTime = (
  source: RecordSource,
  locks: readonly Lock[],
  zone: string,
  nameEvent: (lock: Lock) => Message,
) =>
  [...groupBy(locks, ({ venueId, start, end }) => `${venueId} ${start} ${end}`).values()].map((sharing) => {
    const { venue, when } = aboutLock(source, sharing[0], zone);
    const events = distinct(sharing.map(nameEvent));
    return { events, count: events.length, venue, when };
  });
