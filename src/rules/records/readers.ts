// Who is sent which records, by the readers that each entity declares.
import { presentValues } from './declared';
import { declarationOf, entitiesThat } from './entities';
import { hasOrder, mayBook } from './permissions';
import { findRow, type RecordSource } from './record-source';
import type { Actor, Stored } from './records';

/** The stored entities of which operations staff receive anything. */
export const OPERATIONS_ENTITIES = entitiesThat(
  ({ readers, writers }) => readers !== 'bookers' && writers !== 'nobody',
);

/** Whether the user may have the record as it is stored. */
export function mayPull(actor: Actor, record: Stored, source: RecordSource): boolean {
  const { readers } = declarationOf(record.entity);
  // Bookers have the event itself, and a department gets only what `scheduleFor` leaves.
  if (readers === 'operations') return false;
  if (readers === 'everyone' || mayBook(actor.role)) return true;
  if (readers !== 'recipients') return false;
  const { id, fields } = record;
  const order =
    'departments' in fields
      ? fields
      : findRow(source, 'EventOrder', 'eventOrderId' in fields ? fields.eventOrderId : id);
  return !!order && hasOrder(actor.department, order);
}

/** What an operations user is sent for a record, if anything. Only an edited menu item can differ from an order. */
export function asOperationsGet(actor: Actor, record: Stored, source: RecordSource): Stored | undefined {
  if (record.entity === 'MenuItem' && record.version > 1)
    return { ...record, entity: 'Dish', fields: presentValues(source, 'MenuItem', record.fields) };
  return mayPull(actor, record, source) ? record : undefined;
}
