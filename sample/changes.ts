import { randomUUID } from 'node:crypto';
import type { Change } from '../src/rules/records/records';
import { readSpan, type Span } from '../src/rules/time/property-time';
import { PROPERTY } from './catalogue';

export const create = (entity: string, fields: Change['fields']): Change => ({
  entity,
  id: randomUUID(),
  version: 0,
  fields,
});

export const patch = ({ entity, id }: Pick<Change, 'entity' | 'id'>, fields: Change['fields']): Change => ({
  entity,
  id,
  version: 1,
  fields,
});

/** An end that a clock change skips moves earlier. */
export function timesOn(date: string, startTime: string, endTime: string): Span {
  const read = readSpan({ date, startTime, endTime }, PROPERTY.timezone);
  return 'start' in read ? read : timesOn(date, startTime, '01:00');
}
