// Creates or patches one record of the catalogues or of a booking, and checks it as merged.
import { message } from '../../words/message';
import { fieldOf } from '../records/declared';
import { declarationOf, isWritable, type WritableEntity } from '../records/entities';
import type { CheckedChange, Values } from '../records/inputs';
import type { FieldsOf } from '../records/records';
import { Refusal } from '../records/refusal';
import { hooksOf } from './hooks';
import type { Saving } from './saving';

export function writeRecord<E extends WritableEntity>(saving: Saving, change: CheckedChange<E>): void {
  const { id, version } = change;
  const entity: E = change.entity;
  const hooks = hooksOf(entity);
  const { deleted, ...sent }: Record<string, unknown> = change.fields;
  for (const [field, value] of Object.entries(sent)) {
    const declared = fieldOf(entity, field);
    if (declared?.kind === 'id' && isWritable(declared.refers) && typeof value === 'string')
      saving.require(declared.refers, value);
  }
  const fields = hooks.prepare?.(saving, sent as Partial<Values<E>>) ?? (sent as Partial<FieldsOf[E]>);

  if (version === 0) {
    if (deleted) throw new Refusal('invalid', message('rules.save.createdRemoved'));
    const place = placeOf(saving, entity, sent['eventId']);
    const starting = hooks.starting?.(saving, sent as Values<E>);
    // V8 takes several times as long to join spreads.
    saving.write(entity, id, Object.assign({}, declarationOf(entity).initial, place, starting, fields) as FieldsOf[E]);
  } else {
    const was = saving.require(entity, id);
    hooks.patching?.(saving, was, change);
    if ('deleted' in was) {
      if (!deleted) throw new Refusal('deleted', message('rules.save.removed'));
      return;
    }
    saving.patch<WritableEntity>(entity, id, deleted ? { deleted: true } : fields);
    hooks.patched?.(saving, was, change);
  }
  hooks.checkRecord?.(saving.require(entity, id));
}

/** A part of an event goes after the others of its kind. Anything else belongs to the property. */
const placeOf = ({ after, context }: Saving, entity: WritableEntity, eventId: unknown): object =>
  typeof eventId === 'string'
    ? { position: after.ofEvent(eventId).filter((record) => record.entity === entity).length }
    : { propertyId: context.actor.propertyId };
