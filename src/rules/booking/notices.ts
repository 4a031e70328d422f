import { optionExpired } from './event-status';
import { formatDate, type Today } from '../time/property-time';
import type { EventBrief } from '../records/summary';

export interface Notice {
  /** Names the occurrence, so that dismissing one does not hide the next for the same event. */
  key: string;
  eventId: string;
  text: string;
}

export function noticesFor(userId: string, events: readonly EventBrief[], today: Today): Notice[] {
  const reverted: Notice[] = [];
  const expired: Notice[] = [];
  for (const event of events) {
    const { id, name, ownerId, reversion, optionDate } = event;
    if (reversion && (ownerId === userId || reversion.savedBy === userId)) {
      const text = `“${name}” was saved as definite but is now tentative. ${reversion.reason}`;
      reverted.push({ key: `${id} reverted ${reversion.at}`, eventId: id, text });
    }
    if (ownerId === userId && optionDate && optionExpired(event, today)) {
      const text = `Option expired: “${name}” was due a decision by ${formatDate(optionDate)}.`;
      expired.push({ key: `${id} expired ${optionDate}`, eventId: id, text });
    }
  }
  return [...reverted, ...expired];
}
