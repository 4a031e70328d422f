import type { WritableEntity } from '../../rules/records/inputs';
import type { Change } from '../../rules/records/records';
import { newId } from '../data/ids';

export interface Target {
  id: string;
  /** 0 for a record that does not exist yet. */
  version: number;
}

export const newTarget = (): Target => ({ id: newId(), version: 0 });

/** One change, or none if there is nothing to send. */
export const changeTo = (entity: WritableEntity, { id, version }: Target, fields: Record<string, unknown>): Change[] =>
  Object.keys(fields).length > 0 ? [{ entity, id, version, fields }] : [];
