// What must still hold for the property and its users once a save's changes are in.
import { emailTaken } from '../records/inputs';
import { findRow } from '../records/record-source';
import { rowsOf } from '../records/records';
import { Refusal } from '../records/refusal';
import type { Saving } from './saving';

export function checkProperty({ before, property }: Saving): void {
  const was = findRow(before, 'Property', property.id);
  if ((was?.currency !== property.currency || was.timezone !== property.timezone) && before.hasEvents()) {
    throw new Refusal('invalid', 'This hotel has events, so its currency and time zone can no longer change.');
  }
}

export function checkUsers({ after, context }: Saving): void {
  const changed = rowsOf([...after.written.values()], 'User');
  if (changed.length === 0) return;
  const users = rowsOf(after.users(), 'User');
  for (const { id, email } of changed) {
    if (
      users.some((other) => other.id !== id && other.email === email) ||
      context.registry?.emailUsedElsewhere(email)
    ) {
      throw new Refusal('invalid', emailTaken(email));
    }
  }
  if (!users.some((user) => user.active && user.role === 'admin')) {
    throw new Refusal('invalid', 'The hotel would be left without an active admin. Make someone else an admin first.');
  }
}
