// What must still hold for the property, its users and its catalogues once a save's changes are in.
import { emailTaken } from '../records/inputs';
import { findRow } from '../records/record-source';
import { type Change, type Row, rowsOf } from '../records/records';
import { Refusal } from '../records/refusal';
import { nameKey, nameTaken, twinOf } from '../records/twins';
import { message } from '../words/message';
import type { Saving } from './saving';

export function checkProperty({ before, property }: Saving): void {
  const was = findRow(before, 'Property', property.id);
  if ((was?.currency !== property.currency || was.timezone !== property.timezone) && before.hasEvents()) {
    throw new Refusal('invalid', message('rules.hotel.fixed'));
  }
}

/** Hours and prices that were typed for another zone or currency would silently mean something else. */
export function checkTypedUnder({ context: { typedUnder }, property }: Saving, changes: readonly Change[]): void {
  if (!typedUnder || (typedUnder.currency === property.currency && typedUnder.timezone === property.timezone)) return;
  if (
    !changes.some(
      ({ entity, fields }) => entity === 'VenueBlock' || (entity.startsWith('Event') && 'unitPrice' in fields),
    )
  )
    return;
  throw new Refusal(
    'invalid',
    message('rules.hotel.typedUnderOther', {
      oldCurrency: typedUnder.currency,
      oldZone: typedUnder.timezone,
      currency: property.currency,
      zone: property.timezone,
    }),
  );
}

export function checkNames({ before, after }: Saving): void {
  for (const entity of ['Venue', 'EventType', 'MenuItem', 'RequirementItem'] as const) {
    for (const entry of rowsOf(after.writtenOutsideEvents(), entity)) {
      const namesakes = rowsOf(after.namesakes(entity, nameKey(entry.name)), entity);
      const twin = twinOf(entry, findRow(before, entity, entry.id), namesakes);
      if (twin) throw new Refusal('invalid', nameTaken(twin.name));
    }
  }
}

export function checkUsers({ before, after, context }: Saving): void {
  const changed = rowsOf(after.writtenOutsideEvents(), 'User');
  if (changed.length === 0) return;
  const users = rowsOf(after.entries('User'), 'User');
  const lacksDepartment = (user?: Row<'User'>) => user?.role === 'operations' && user.department === 'none';
  for (const user of changed) {
    const { id, email } = user;
    if (lacksDepartment(user) && !lacksDepartment(findRow(before, 'User', id)))
      throw new Refusal('invalid', message('rules.hotel.needsDepartment'));
    if (
      users.some((other) => other.id !== id && other.email === email) ||
      context.registry?.emailUsedElsewhere(email)
    ) {
      throw new Refusal('invalid', emailTaken(email));
    }
  }
  if (!users.some((user) => user.active && user.role === 'admin')) {
    throw new Refusal('invalid', message('rules.hotel.lastAdmin'));
  }
}
