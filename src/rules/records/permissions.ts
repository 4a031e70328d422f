import { ENTITIES, type WritableEntity, type Writer } from './entities';
import { findRow, type RecordSource } from './record-source';
import type { Actor, Change, Entity, Stored } from './records';
import { Refusal } from './refusal';
import type { Role } from '../words/vocabulary';

export const mayBook = (role: Role): boolean => role !== 'operations';
export const mayApprove = (role: Role): boolean => role === 'approver';
export const mayAcknowledge = (role: Role): boolean => role === 'operations';
export const mayAdminister = (role: Role): boolean => role === 'admin';

const WRITERS: Record<Writer | 'approvers', { may: (role: Role) => boolean; otherwise: string }> = {
  admins: { may: mayAdminister, otherwise: 'Only admins edit the property, its catalogues and its users.' },
  bookers: { may: mayBook, otherwise: 'Operations staff cannot edit events, or generate or submit their orders.' },
  approvers: { may: mayApprove, otherwise: 'Only approvers approve or reject event orders.' },
  operations: { may: mayAcknowledge, otherwise: 'Only operations staff acknowledge event orders.' },
};

export function authorize(actor: Actor, entity: WritableEntity, { id, fields }: Change): void {
  const isPassword = (field: string) => field === 'password' || field === 'currentPassword';
  if (entity === 'User' && id === actor.id && Object.keys(fields).every(isPassword)) return;
  const decides = entity === 'EventOrder' && (fields['status'] === 'approved' || fields['status'] === 'rejected');
  const { may, otherwise } = WRITERS[decides ? 'approvers' : ENTITIES[entity].writers];
  if (!may(actor.role)) throw new Refusal('forbidden', otherwise);
}

/** The only entities of which operations staff receive any record. */
export const OPERATIONS_ENTITIES: Entity[] = ['Property', 'User', 'EventOrder', 'Acknowledgement'];

export function mayPull(actor: Actor, record: Stored, source: RecordSource): boolean {
  if (mayBook(actor.role)) return true;
  if (record.entity === 'EventOrder') return record.fields.departments.includes(actor.department);
  if (record.entity === 'Acknowledgement') {
    return findRow(source, 'EventOrder', record.fields.eventOrderId)?.departments.includes(actor.department) ?? false;
  }
  return OPERATIONS_ENTITIES.includes(record.entity);
}
