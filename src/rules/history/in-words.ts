// History and unsent changes as a person reads them.
import type { Rates } from '../money/rates';
import { nameOf, type RecordSource } from '../records/record-source';
import { formatted, type Message, message, type Words } from '../words/message';
import { CATEGORIES, fieldLabel } from '../words/vocabulary';
import type { Recorded } from './entries';
import { DESCRIBE, type ValuesOf } from './values';

const TERMS: Record<string, string> = {
  status: 'status',
  department: 'department',
  role: 'role',
  kind: 'menuKind',
  category: 'category',
};

const ratesInWords = (rates: Rates): Message =>
  formatted('dots', [
    ...CATEGORIES.map((category) =>
      message('rules.history.rate', { category: message(`terms.category.${category}`), ...rates[category] }),
    ),
    rates.serviceTaxed ? message('terms.field.serviceTaxed') : '',
    rates.taxIncluded ? message('terms.field.taxIncluded') : '',
  ]);

/** A field's value as people say it: names for ids, and dates and amounts in the reader's format. */
export function valueInWords(source: RecordSource, field: string, value: unknown): Words {
  if (typeof value === 'boolean') return message(value ? 'terms.yes' : 'terms.no');
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  if (field === 'rates') return ratesInWords((typeof value === 'string' ? JSON.parse(value) : value) as Rates);
  if (Array.isArray(value))
    return formatted(
      'commas',
      value.map((item) => valueInWords(source, field, item)),
    );
  if (typeof value !== 'string')
    return formatted(
      'commas',
      Object.entries(value).map((pair) => pair.join(' ')),
    );
  if (/Ids?$/.test(field)) return nameOf(source, value);
  if (field === 'optionDate') return formatted('date', value);
  if (field.endsWith('Price')) return formatted('amount', value);
  return TERMS[field] ? { key: `terms.${TERMS[field]}.${value}` } : value;
}

function labelOf({ field, oldValue, newValue }: Recorded): Words {
  if (field === 'event') return message('rules.history.created');
  const what = fieldLabel(field);
  if (field === 'order' || (oldValue !== '' && newValue !== '')) return what;
  return message(oldValue === '' ? 'rules.history.added' : 'rules.history.removed', { what });
}

export function entryInWords(source: RecordSource, entry: Recorded): { label: Words; was: Words; is: Words } {
  const { field, values } = entry;
  function side(held: string, kept: ValuesOf[keyof ValuesOf] | undefined): Words {
    if (kept) return DESCRIBE[field as keyof ValuesOf](kept as never);
    // An older release's sentence stays as it is, but each of its pieces keeps its own direction.
    return held && Object.hasOwn(DESCRIBE, field)
      ? formatted('dots', held.split(' · '))
      : valueInWords(source, field, held);
  }
  return { label: labelOf(entry), was: side(entry.oldValue, values?.was), is: side(entry.newValue, values?.is) };
}
