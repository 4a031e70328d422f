// History as a person reads it.
import { fieldLabel } from '../../words/field-label';
import { formatted, message, type Words } from '../../words/message';
import type { ValueKind } from '../records/declarations';
import { fieldOf } from '../records/declared';
import type { RecordSource } from '../records/record-source';
import type { Recorded } from '../records/records';
import { describePart, partLabelled } from './parts';
import { TEXT, valueInWords } from './value-words';
import { DESCRIBE, type ValuesOf } from './values';

const KEPT_AS_JSON: ValueKind['kind'][] = ['flag', 'rates', 'table'];

function labelOf({ field, oldValue, newValue }: Recorded): Words {
  if (field === 'event') return message('rules.history.created');
  const what = fieldLabel(field);
  if (field === 'order' || field === 'bill' || (oldValue !== '' && newValue !== '')) return what;
  return message(oldValue === '' ? 'rules.history.added' : 'rules.history.removed', { what });
}

export function entryInWords(source: RecordSource, entry: Recorded): { label: Words; was: Words; is: Words } {
  const { field, values } = entry;
  const part = partLabelled(field);
  function side(held: string, kept: object | undefined): Words {
    if (kept) return part ? describePart(part, kept) : DESCRIBE[field as keyof ValuesOf](kept as never);
    if (!held) return '';
    // An older release's sentence stays as it is, but each of its pieces keeps its own direction.
    if (Object.hasOwn(DESCRIBE, field)) return formatted('dots', held.split(' · '));
    const declared = fieldOf('Event', field) ?? TEXT;
    return valueInWords(source, declared, KEPT_AS_JSON.includes(declared.kind) ? JSON.parse(held) : held);
  }
  return { label: labelOf(entry), was: side(entry.oldValue, values?.was), is: side(entry.newValue, values?.is) };
}
