import { randomUUID } from 'node:crypto';
import type { Change } from '../src/rules/records/records';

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
