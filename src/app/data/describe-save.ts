import { describePart, isPart, type Part, partValues } from '../../rules/history/parts';
import { valueInWords } from '../../rules/history/value-words';
import { fieldOf } from '../../rules/records/declared';
import { ENTITIES } from '../../rules/records/entities';
import { Overlay, type RecordSource } from '../../rules/records/record-source';
import type { Change, Stored } from '../../rules/records/records';
import { fieldLabel } from '../../words/field-label';
import { message, type Words } from '../../words/message';

/** Everything that a save holds, a line each, so that it can be typed again if the server refuses it. */
export function describeSave(before: RecordSource, changes: Change[], writes: Stored[]): Words[] {
  const after = new Overlay(before);
  for (const record of writes) after.put(record);

  return changes.flatMap(({ id, fields }) => {
    const record = after.get(id);
    const line = (field: string, value: Words) => {
      const what = fieldLabel(field);
      return message('rules.field.labelled', {
        label: fields['deleted'] ? message('rules.history.removed', { what }) : what,
        text: value,
      });
    };
    if (!record || record.entity === 'Acknowledgement') return [];
    if (record.entity === 'EventOrder') return record.fields.comment ? line('comment', record.fields.comment) : [];
    if (isPart(record.entity)) {
      const { entity, fields: held } = record as Stored<Part>;
      return line(ENTITIES[entity].history, describePart(entity, partValues(after, entity, held)));
    }
    return Object.entries(fields).flatMap(([field, value]) => {
      const declared = fieldOf(record.entity, field);
      if (!declared) return [];
      const words = valueInWords(after, declared, value);
      return words !== '' || before.get(id) ? line(field, words || message('rules.history.cleared')) : [];
    });
  });
}
