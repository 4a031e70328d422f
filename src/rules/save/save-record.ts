// Creates or patches one record of the catalogues or of a booking, and checks it as merged.
import { spanProblem } from '../time/property-time';
import type { Entity, FieldsOf } from '../records/records';
import { Refusal } from '../records/refusal';
import type { CheckedChange } from './save';
import { nounOf, type Saving } from './saving';

const REFERENCES: Record<string, Entity> = {
  eventId: 'Event',
  venueId: 'Venue',
  typeId: 'EventType',
  ownerId: 'User',
  menuItemId: 'MenuItem',
  requirementItemId: 'RequirementItem',
};

export function writeRecord(saving: Saving, change: CheckedChange): void {
  const { entity, id, version } = change;
  // Passwords never enter a record; the server keeps their hashes apart.
  const { password: _password, currentPassword: _currentPassword, deleted, ...fields } = change.fields;
  for (const [field, target] of Object.entries(REFERENCES)) {
    const reference = fields[field];
    if (typeof reference === 'string') saving.require(target, reference);
  }

  if (version === 0) {
    if (deleted) throw new Refusal('invalid', `A new ${nounOf(entity)} cannot be created as removed.`);
    saving.write(entity, id, { ...fields, ...serverFields(saving, change) } as FieldsOf[typeof entity]);
  } else if ('deleted' in saving.require(entity, id)) {
    if (!deleted)
      throw new Refusal(
        'deleted',
        `Someone has removed a ${nounOf(entity)} that you changed. Remove it too, or add it again.`,
      );
    return;
  } else {
    saving.patch(entity, id, deleted ? { deleted: true } : fields);
  }

  if (entity === 'VenueBlock') checkBlock(saving, change);
  if (entity === 'EventRequirement') {
    const { requirementItemId, customName } = saving.require(entity, id);
    if (requirementItemId === null && customName === null)
      throw new Refusal('invalid', 'A requirement needs a catalogue item or a name.');
  }
}

function serverFields({ after, context }: Saving, { entity, fields }: CheckedChange): object {
  const { propertyId } = context.actor;
  if (entity === 'Property') throw new Refusal('forbidden', 'Properties are added on the server’s command line.');
  if (entity === 'Event') return { propertyId, createdAt: context.now, updatedAt: context.now, reversion: null };
  const eventId = fields['eventId'];
  if (typeof eventId !== 'string') return { propertyId };
  return { position: after.ofEvent(eventId).filter((record) => record.entity === entity).length };
}

function checkBlock(saving: Saving, { id, fields }: CheckedChange): void {
  // Merging one device's start with another's end could make a block that nobody chose.
  const placed = ['venueId', 'start', 'end'].filter((field) => field in fields).length;
  if (placed === 0) return;
  if (placed < 3) throw new Refusal('invalid', 'To move a block, send all of venueId, start and end.');
  const problem = spanProblem(saving.require('VenueBlock', id), saving.property.timezone);
  if (problem) throw new Refusal('invalid', problem.message);
}
