import { describeBlock, describeMenuLine, describeRequirement, valueInWords } from '../../rules/records/history';
import { Overlay, type RecordSource } from '../../rules/records/record-source';
import type { Change, Stored } from '../../rules/records/records';
import { fieldLabel } from '../../rules/words/vocabulary';

/** Everything that a save holds, a line each, so that it can be typed again if the server refuses it. */
export function describeSave(before: RecordSource, changes: Change[], writes: Stored[]): string[] {
  const after = new Overlay(before);
  for (const record of writes) after.put(record);

  return changes.flatMap(({ id, fields }) => {
    const record = after.get(id);
    const line = (label: string, words: string) => `${label}${fields['deleted'] ? ' removed' : ''}: ${words}`;
    switch (record?.entity) {
      case 'VenueBlock':
        return line('Venue block', describeBlock(after, record.fields));
      case 'EventMenuLine':
        return line('Menu', describeMenuLine(after, record.fields));
      case 'EventRequirement':
        return line('Requirement', describeRequirement(after, record.fields));
      case 'EventOrder':
        return record.fields.comment ? line('Comment', record.fields.comment) : [];
      case 'Acknowledgement':
      case undefined:
        return [];
      default:
        return Object.entries(fields)
          .map(([field, value]) => [fieldLabel(field), valueInWords(after, field, plain(value))] as const)
          .filter(([, words]) => words !== '' || before.get(id))
          .map(([label, words]) => line(label, words || 'cleared'));
    }
  });
}

function plain(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return [value].flat().join(', ');
}
