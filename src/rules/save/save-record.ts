// Creates or patches one record of the catalogues or of a booking, and checks it as merged.
import { findRow } from '../records/record-source';
import { declarationOf } from '../records/entities';
import type { FieldsOf } from '../records/records';
import { Refusal } from '../records/refusal';
import type { CheckedChange } from './save';
import { noteMove, withTimes } from './save-blocks';
import { nounOf, type Saving } from './saving';

export function writeRecord(saving: Saving, change: CheckedChange): void {
  const { entity, id, version } = change;
  // Passwords never enter a record; the server keeps their hashes apart.
  const { password: _password, currentPassword: _currentPassword, deleted, ...sent } = change.fields;
  const declared = declarationOf(entity);
  for (const [field, value] of Object.entries(sent)) {
    const target = declared.fields[field]?.refers;
    if (target && typeof value === 'string') saving.require(target, value);
  }
  const fields = entity === 'VenueBlock' ? withTimes(sent, saving.property.timezone) : sent;

  if (version === 0) {
    if (deleted) throw new Refusal('invalid', `A new ${nounOf(entity)} cannot be created as removed.`);
    saving.write(entity, id, {
      ...fields,
      ...declared.initial,
      ...serverFields(saving, change),
    } as FieldsOf[typeof entity]);
  } else if ('deleted' in saving.require(entity, id)) {
    if (!deleted)
      throw new Refusal(
        'deleted',
        `Someone has removed a ${nounOf(entity)} that you changed. Remove it too, or add it again.`,
      );
    return;
  } else {
    const block = findRow(saving.after, 'VenueBlock', id);
    saving.patch(entity, id, deleted ? { deleted: true } : fields);
    if (block) noteMove(saving, block, version);
  }

  if (entity === 'EventRequirement') {
    const { requirementItemId, customName } = saving.require(entity, id);
    if (requirementItemId === null && customName === null)
      throw new Refusal('invalid', 'A requirement needs a catalogue item or a name.');
  }
}

function serverFields({ after, context }: Saving, { entity, fields }: CheckedChange): object {
  const { propertyId } = context.actor;
  if (entity === 'Property') throw new Refusal('forbidden', 'Properties are added on the server’s command line.');
  if (entity === 'Event') return { propertyId, createdAt: context.now, updatedAt: context.now };
  const eventId = fields['eventId'];
  if (typeof eventId !== 'string') return { propertyId };
  return { position: after.ofEvent(eventId).filter((record) => record.entity === entity).length };
}
