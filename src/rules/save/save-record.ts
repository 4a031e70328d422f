// Creates or patches one record of the catalogues or of a booking, and checks it as merged.
import { declarationOf } from '../records/entities';
import { findRow } from '../records/record-source';
import type { FieldsOf } from '../records/records';
import { Refusal } from '../records/refusal';
import { message } from '../words/message';
import type { CheckedChange } from './save';
import { noteMove, withTimes } from './save-blocks';
import type { Saving } from './saving';

export function writeRecord(saving: Saving, change: CheckedChange): void {
  const { entity, id, version } = change;
  // Passwords never enter a record; the server keeps their hashes apart.
  const {
    password: _password,
    currentPassword: _currentPassword,
    seenBlocks: _seenBlocks,
    seenStatus: _seenStatus,
    deleted,
    ...sent
  } = change.fields;
  const declared = declarationOf(entity);
  for (const [field, value] of Object.entries(sent)) {
    const target = declared.fields[field]?.refers;
    if (target && typeof value === 'string') saving.require(target, value);
  }
  const fields = entity === 'VenueBlock' ? withTimes(sent, saving.property.timezone) : sent;

  if (version === 0) {
    if (deleted) throw new Refusal('invalid', message('rules.save.createdRemoved'));
    saving.write(entity, id, {
      ...declared.initial,
      ...startingFields(saving, change),
      ...fields,
    } as FieldsOf[typeof entity]);
  } else if ('deleted' in saving.require(entity, id)) {
    if (!deleted) throw new Refusal('deleted', message('rules.save.removed'));
    return;
  } else {
    const block = findRow(saving.after, 'VenueBlock', id);
    saving.patch(entity, id, deleted ? { deleted: true } : fields);
    if (block) noteMove(saving, block, version);
  }

  if (entity === 'EventRequirement') {
    const { requirementItemId, customName } = saving.require(entity, id);
    if (requirementItemId === null && customName === null)
      throw new Refusal('invalid', message('rules.line.needsName'));
  }
}

/** What a new record gets from the moment and from other records, unless its create says otherwise. */
function startingFields(saving: Saving, { entity, fields }: CheckedChange): object {
  const {
    now,
    actor: { propertyId },
  } = saving.context;
  if (entity === 'Property') throw new Refusal('forbidden', message('rules.hotel.addedByCommand'));
  if (entity === 'Event') return { propertyId, createdAt: now, updatedAt: now, rates: saving.property.rates };
  const { eventId, menuItemId } = fields;
  if (typeof eventId !== 'string') return { propertyId };
  const position = saving.after.ofEvent(eventId).filter((record) => record.entity === entity).length;
  return typeof menuItemId === 'string'
    ? { position, category: saving.require('MenuItem', menuItemId).category }
    : { position };
}
