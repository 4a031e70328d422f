import { LIMITS } from '../../rules/records/limits';
import type { Change } from '../../rules/records/records';
import type { Words } from '../../words/message';

export interface SaveRequest {
  /** The event that the changes concern, in case none of them names it. */
  eventId?: string;
  title: Words;
  changes: Change[];
}

export const eventIdsOf = ({ eventId, changes }: SaveRequest): string[] =>
  [eventId, ...changes.map(({ entity, id, fields }) => (entity === 'Event' ? id : fields['eventId']))].filter(
    (id) => typeof id === 'string',
  );

/** One save, unless there are more changes than a save holds, and none if there are none. */
export const inSaves = ({ changes, ...request }: SaveRequest): SaveRequest[] =>
  Array.from({ length: Math.ceil(changes.length / LIMITS.changes) }, (_, index) => ({
    ...request,
    changes: changes.slice(index * LIMITS.changes, (index + 1) * LIMITS.changes),
  }));
