import { valueInWords } from '../../rules/history/in-words';
import { blockValues, DESCRIBE, lineValues } from '../../rules/history/values';
import { Overlay, type RecordSource } from '../../rules/records/record-source';
import type { Change, Stored } from '../../rules/records/records';
import { message, type Words } from '../../rules/words/message';
import { fieldLabel } from '../../rules/words/vocabulary';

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
    switch (record?.entity) {
      case 'VenueBlock':
        return line('block', DESCRIBE.block(blockValues(after, record.fields)));
      case 'EventMenuLine':
        return line('menu', DESCRIBE.menu(lineValues(after, record.fields)));
      case 'EventRequirement':
        return line('requirement', DESCRIBE.requirement(lineValues(after, record.fields)));
      case 'EventOrder':
        return record.fields.comment ? line('comment', record.fields.comment) : [];
      case 'Acknowledgement':
      case undefined:
        return [];
      default:
        return Object.entries(fields).flatMap(([field, value]) => {
          if (field === 'seenBlocks' || field === 'seenStatus') return [];
          const words = valueInWords(after, field, value);
          return words !== '' || before.get(id) ? line(field, words || message('rules.history.cleared')) : [];
        });
    }
  });
}
