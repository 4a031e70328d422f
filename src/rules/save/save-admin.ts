// What must still hold for the property, its users and its catalogues once a save's changes are in.
import { message } from '../../words/message';
import type { ValueKind } from '../records/declarations';
import { fieldOf } from '../records/declared';
import { declarationOf, type EntityThat, type WritableEntity } from '../records/entities';
import { type CheckedChange, emailTaken } from '../records/inputs';
import { letterheadId } from '../records/letterhead';
import { findRow } from '../records/record-source';
import { type Actor, type Change, type Row, rowsOf } from '../records/records';
import { Refusal } from '../records/refusal';
import { nameKey, nameTaken, twinOf } from '../records/twins';
import type { Saving } from './saving';

export function checkProperty({ before, property }: Saving): void {
  const was = findRow(before, 'Property', property.id);
  if ((was?.currency !== property.currency || was.timezone !== property.timezone) && before.hasEvents()) {
    throw new Refusal('invalid', message('rules.hotel.fixed'));
  }
}

export function checkLetterhead({ id, propertyId }: Row<'Letterhead'>): void {
  if (id !== letterheadId(propertyId))
    throw new Refusal('invalid', message('papers.letterhead.wrongId', { id: letterheadId(propertyId) }));
}

const MEANT_UNDER_PROPERTY: (ValueKind['kind'] | undefined)[] = ['money', 'component', 'instant', 'localTime'];

/** A catalogue's prices are left out, because they stay as they are when the currency changes. */
const isMeantUnderProperty = ({ entity, fields }: CheckedChange): boolean =>
  declarationOf(entity).scope === 'event' &&
  Object.entries(fields).some(
    ([field, value]) => value !== null && MEANT_UNDER_PROPERTY.includes(fieldOf(entity, field)?.kind),
  );

/** Hours and prices that were typed for another zone or currency would silently mean something else. */
export function checkTypedUnder(
  { context: { typedUnder }, property }: Saving,
  changes: readonly CheckedChange[],
): void {
  if (!typedUnder || (typedUnder.currency === property.currency && typedUnder.timezone === property.timezone)) return;
  if (!changes.some(isMeantUnderProperty)) return;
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

export function checkUnique(saving: Saving, entity: WritableEntity): void {
  const { unique } = declarationOf(entity);
  if (unique === 'name') checkNames(saving, entity as EntityThat<{ unique: 'name' }>);
  if (unique === 'email') checkEmails(saving, entity as EntityThat<{ unique: 'email' }>);
}

function checkNames({ before, after }: Saving, entity: EntityThat<{ unique: 'name' }>): void {
  for (const entry of rowsOf(after.writtenOutsideEvents(), entity)) {
    const namesakes = rowsOf(after.namesakes(entity, nameKey(entry.name)), entity);
    const twin = twinOf(entry, findRow(before, entity, entry.id), namesakes);
    if (twin) throw new Refusal('invalid', nameTaken(twin.name));
  }
}

function checkEmails({ after, context }: Saving, entity: EntityThat<{ unique: 'email' }>): void {
  const changed = rowsOf(after.writtenOutsideEvents(), entity);
  const all = changed.length > 0 ? rowsOf(after.entries(entity), entity) : [];
  for (const { id, email } of changed) {
    if (all.some((other) => other.id !== id && other.email === email) || context.registry?.emailUsedElsewhere(email))
      throw new Refusal('invalid', emailTaken(email));
  }
}

export const isOwnPassword = ({ id, fields }: Change, actor: Actor): boolean =>
  id === actor.id && Object.keys(fields).every((name) => name === 'password' || name === 'currentPassword');

export function checkUsers({ before, after }: Saving): void {
  const changed = rowsOf(after.writtenOutsideEvents(), 'User');
  if (changed.length === 0) return;
  const lacksDepartment = (user?: Row<'User'>) => user?.role === 'operations' && user.department === 'none';
  if (changed.some((user) => lacksDepartment(user) && !lacksDepartment(findRow(before, 'User', user.id))))
    throw new Refusal('invalid', message('rules.hotel.needsDepartment'));
  if (!rowsOf(after.entries('User'), 'User').some((user) => user.active && user.role === 'admin'))
    throw new Refusal('invalid', message('rules.hotel.lastAdmin'));
}
