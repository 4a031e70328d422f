import { dishOf } from '../orders/dishes';
import type { Department, Role } from '../words/vocabulary';
import { findRow, type RecordSource } from './record-source';
import type { Actor, Entity, Order, Stored } from './records';

export const mayBook = (role: Role): boolean => role !== 'operations';
export const mayApprove = (role: Role): boolean => role === 'approver';
export const mayAcknowledge = (role: Role): boolean => role === 'operations';
export const mayAdminister = (role: Role): boolean => role === 'admin';

/** The only entities of which operations staff receive any record. */
export const OPERATIONS_ENTITIES: Entity[] = [
  'Property',
  'User',
  'MenuItem',
  'EventOrder',
  'Acknowledgement',
  'EventSchedule',
];

/** Setup has every dispatched order: if not as a recipient, then for information. */
export const hasOrder = (department: Department, order: Pick<Order, 'status' | 'departments'>): boolean =>
  order.departments.includes(department) || (department === 'setup' && order.status === 'dispatched');

export function mayPull(actor: Actor, record: Stored, source: RecordSource): boolean {
  // Bookers have the event itself, and a department gets only what `scheduleFor` leaves.
  if (record.entity === 'EventSchedule') return false;
  if (mayBook(actor.role)) return true;
  if (record.entity === 'EventOrder') return hasOrder(actor.department, record.fields);
  if (record.entity === 'Acknowledgement') {
    const order = findRow(source, 'EventOrder', record.fields.eventOrderId);
    return !!order && hasOrder(actor.department, order);
  }
  return record.entity !== 'MenuItem' && OPERATIONS_ENTITIES.includes(record.entity);
}

/** What an operations user is sent for a record, if anything. Only an edited menu item can differ from an order. */
export function asOperationsGet(actor: Actor, record: Stored, source: RecordSource): Stored | undefined {
  if (record.entity === 'MenuItem' && record.version > 1) return dishOf(record);
  return mayPull(actor, record, source) ? record : undefined;
}
