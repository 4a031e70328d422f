// A finding as a person reads it: what the server has, and what the device has kept.
import { describePart, isPart, type Part, partValues } from '../history/parts';
import { valueInWords } from '../history/value-words';
import { orderTitle } from '../orders/orders';
import { declarationOf, ENTITIES } from '../records/entities';
import { defaultsOf } from '../records/inputs';
import type { RecordSource } from '../records/record-source';
import { type FieldsOf, sameValue } from '../records/records';
import { formatted, message, type Words } from '../../words/message';
import { fieldLabel } from '../../words/field-label';
import type { Fate, Finding } from './findings';
import { isMadeAfresh, valuesOf } from './record-values';

export interface Difference {
  label: Words;
  onServer: Words;
  onDevice: Words;
  fate: Fate;
}

/** `source` has to know the names of what the server has lost. */
export function findingInWords(source: RecordSource, { kept, present, values, fate }: Finding): Difference[] {
  const { entity } = kept;
  const held = present && valuesOf(present);
  if (isMadeAfresh(kept)) {
    const revision = valuesOf(kept)['revision'] as number;
    const onDevice =
      kept.entity === 'EventOrder'
        ? formatted('dots', [orderTitle(kept.fields), message(`terms.orderState.${kept.fields.status}`)])
        : message(valuesOf(kept)['reopened'] ? 'bill.history.reopened' : 'recovery.revision', { revision });
    return [{ label: { key: `terms.entity.${entity}` }, onServer: '', onDevice, fate }];
  }
  if (isPart(entity)) {
    const side = (fields?: Record<string, unknown>) =>
      fields && !fields['deleted']
        ? describePart(entity, partValues(source, entity, fields as unknown as FieldsOf[Part]))
        : '';
    const what = fieldLabel(ENTITIES[entity].history);
    const label = values['deleted'] ? message('rules.history.removed', { what }) : what;
    return [{ label, onServer: side(held), onDevice: side({ ...held, deleted: false, ...values }), fate }];
  }
  if (values['deleted']) {
    const label = message('rules.history.removed', { what: { key: `terms.entity.${entity}` } });
    return [{ label, onServer: '', onDevice: '', fate }];
  }
  return Object.entries(declarationOf(entity).fields).flatMap(([field, declared]) => {
    const goesWithoutSaying = field === 'name' || sameValue(values[field], defaultsOf(entity)[field]);
    if (!(field in values) || (!held && goesWithoutSaying)) return [];
    const onDevice = valueInWords(source, declared, values[field]) || message('rules.history.cleared');
    return { label: fieldLabel(field), onServer: valueInWords(source, declared, held?.[field]), onDevice, fate };
  });
}
