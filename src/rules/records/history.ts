import type { Input } from './inputs';
import { formatDate, formatLocalSpan } from '../time/property-time';
import { DEPARTMENTS, EVENT_STATUSES, joined, MENU_KINDS, ROLES } from '../words/vocabulary';
import type { Difference } from './differences';
import { nameOf, type RecordSource, requirementName } from './record-source';
import type { FieldsOf } from './records';

type Entry = Pick<FieldsOf['HistoryEntry'], 'field' | 'oldValue' | 'newValue'>;

export const describeBlock = (source: RecordSource, block: FieldsOf['VenueBlock']): string =>
  joined(nameOf(source, block.venueId), formatLocalSpan(block), block.setupStyle, `rental ${block.rentalPrice}`);

export const describeMenuLine = (source: RecordSource, line: FieldsOf['EventMenuLine']): string =>
  joined(nameOf(source, line.menuItemId), `${line.quantity} × ${line.unitPrice}`);

export const describeRequirement = (source: RecordSource, line: FieldsOf['EventRequirement']): string =>
  joined(
    requirementName(source, line),
    `${line.quantity} × ${line.unitPrice}`,
    DEPARTMENTS[line.department],
    line.note,
  );

/** An event field is recorded as it was held; blocks and lines are recorded in words, as they read at the time. */
export function historyOf(source: RecordSource, difference: Difference): Entry[] {
  const inWords = <T>(
    field: string,
    { was, is }: { was?: T; is?: T },
    describe: (from: RecordSource, row: T) => string,
  ) => [{ field, oldValue: was ? describe(source, was) : '', newValue: is ? describe(source, is) : '' }];
  switch (difference.entity) {
    case 'Event':
      return eventHistory(difference);
    case 'VenueBlock':
      return inWords('block', difference, describeBlock);
    case 'EventMenuLine':
      return inWords('menu', difference, describeMenuLine);
    case 'EventRequirement':
      return inWords('requirement', difference, describeRequirement);
  }
}

function eventHistory({ was, is, fields }: Difference<'Event'>): Entry[] {
  if (!is) return [];
  if (!was)
    return [{ field: 'event', oldValue: '', newValue: joined(is.name, EVENT_STATUSES[is.status], `${is.pax} pax`) }];
  return (fields as (keyof Input<'Event'>)[]).map((field) => ({
    field,
    oldValue: String(was[field] ?? ''),
    newValue: String(is[field] ?? ''),
  }));
}

const WORDS: Record<string, Record<string, string>> = {
  status: EVENT_STATUSES,
  department: DEPARTMENTS,
  role: ROLES,
  kind: MENU_KINDS,
};

/** A recorded value in the words that people use: names for ids, and dates written out. */
export function valueInWords(source: RecordSource, field: string, value: string): string {
  if (value === '') return value;
  if (field === 'typeId' || field === 'ownerId') return nameOf(source, value);
  return field === 'optionDate' ? formatDate(value) : (WORDS[field]?.[value] ?? value);
}
