import type { WritableEntity } from './inputs';
import { findRow, type RecordSource } from './record-source';
import type { Actor, Change, Entity, Stored } from './records';
import { Refusal } from './refusal';
import type { Role } from '../words/vocabulary';

export const mayBook = (role: Role): boolean => role !== 'operations';
export const mayApprove = (role: Role): boolean => role === 'approver';
export const mayAcknowledge = (role: Role): boolean => role === 'operations';
export const mayAdminister = (role: Role): boolean => role === 'admin';

export function authorize(actor: Actor, entity: WritableEntity, { id, fields }: Change): void {
  const need = (may: (role: Role) => boolean, message: string) => {
    if (!may(actor.role)) throw new Refusal('forbidden', message);
  };
  switch (entity) {
    case 'Acknowledgement':
      return need(mayAcknowledge, 'Only operations staff acknowledge event orders.');
    case 'EventOrder':
      return fields['status'] === 'approved' || fields['status'] === 'rejected'
        ? need(mayApprove, 'Only approvers approve or reject event orders.')
        : need(mayBook, 'Operations staff cannot generate or submit event orders.');
    case 'Event':
    case 'VenueBlock':
    case 'EventMenuLine':
    case 'EventRequirement':
      return need(mayBook, 'Operations staff cannot book or edit events.');
    case 'User':
      if (id === actor.id && Object.keys(fields).every((field) => field === 'password' || field === 'currentPassword'))
        return;
      return need(mayAdminister, 'Only admins edit users.');
    default:
      return need(mayAdminister, 'Only admins edit the property and its catalogues.');
  }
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
