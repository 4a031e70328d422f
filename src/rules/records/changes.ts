import type { WritableEntity } from './entities';
import type { Input } from './inputs';
import type { Change } from './records';

export interface Target {
  id: string;
  /** The version that the change's author saw, or 0 for a record that does not exist yet. */
  version: number;
}

export type FieldsToSend<E extends WritableEntity> = Partial<Input<E>>;

/** One change, or none if there is nothing to send. */
export const changeTo = <E extends WritableEntity>(
  entity: E,
  { id, version }: Target,
  fields: FieldsToSend<E>,
): Change[] => (Object.keys(fields).length > 0 ? [{ entity, id, version, fields }] : []);
