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
