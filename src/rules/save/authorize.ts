import { ENTITIES, type WritableEntity, type Writer } from '../records/entities';
import { mayAcknowledge, mayAdminister, mayApprove, mayBook } from '../records/permissions';
import type { Actor, Change } from '../records/records';
import { Refusal } from '../records/refusal';
import { message } from '../words/message';
import type { Role } from '../words/vocabulary';

const WRITERS: Record<Writer | 'approvers', (role: Role) => boolean> = {
  admins: mayAdminister,
  bookers: mayBook,
  approvers: mayApprove,
  operations: mayAcknowledge,
};

export function authorize(actor: Actor, entity: WritableEntity, { id, fields }: Change): void {
  const isPassword = (field: string) => field === 'password' || field === 'currentPassword';
  if (entity === 'User' && id === actor.id && Object.keys(fields).every(isPassword)) return;
  const decides = entity === 'EventOrder' && (fields['status'] === 'approved' || fields['status'] === 'rejected');
  const writers = decides ? 'approvers' : ENTITIES[entity].writers;
  if (!WRITERS[writers](actor.role)) throw new Refusal('forbidden', message(`rules.forbidden.${writers}`));
}
