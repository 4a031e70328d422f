import { type EventStatus, STORED_STATUSES, type StoredStatus } from '../records/vocabulary';
import type { Today } from '../time/property-time';

export const isClosed = (status: EventStatus): boolean => status === 'cancelled' || status === 'lost';

export const isOption = (status: EventStatus): boolean => status === 'hold' || status === 'tentative';

/** Completed is never stored: it is a definite event whose last block ended before today. */
export const shownStatus = (event: { status: StoredStatus; end: string }, today: Today): EventStatus =>
  event.status === 'definite' && event.end !== '' && event.end < today.start ? 'completed' : event.status;

export const optionExpired = (event: { status: StoredStatus; optionDate: string | null }, today: Today): boolean =>
  isOption(event.status) && event.optionDate !== null && event.optionDate < today.date;

export function nextStatuses(status: EventStatus): StoredStatus[] {
  if (status === 'completed') return [];
  return isClosed(status) ? ['hold'] : STORED_STATUSES.filter((next) => next !== status);
}
