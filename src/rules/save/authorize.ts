import { message } from '../../words/message';
import type { Writer } from '../records/declarations';
import { ENTITIES, isWritable, type WritableEntity } from '../records/entities';
import { mayAcknowledge, mayAdminister, mayApprove, mayBook, mayManage, mayReopen } from '../records/permissions';
import type { Actor, Change, Entity } from '../records/records';
import { Refusal } from '../records/refusal';
import type { Role } from '../records/vocabulary';
import { hooksOf } from './hooks';

const WRITERS: Record<Writer | 'approvers' | 'reopeners', (role: Role) => boolean> = {
  admins: mayAdminister,
  managers: mayManage,
  bookers: mayBook,
  approvers: mayApprove,
  reopeners: mayReopen,
  operations: mayAcknowledge,
};

export function mayWrite(role: Role, entity: Entity): boolean {
  return isWritable(entity) && WRITERS[ENTITIES[entity].writers](role);
}

export function authorize(actor: Actor, entity: WritableEntity, change: Change): void {
  const writers = hooksOf(entity).writersOf?.(change, actor) ?? ENTITIES[entity].writers;
  if (writers !== 'anyone' && !WRITERS[writers](actor.role))
    throw new Refusal('forbidden', message(`rules.forbidden.${writers}`));
}
