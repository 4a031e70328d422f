import type { EventFile } from './event-file';
import { INPUTS } from './inputs';
import { formatDate, formatSpan } from '../time/property-time';
import { nameOf, type RecordSource, requirementName } from './record-source';
import { type FieldsOf, sameValue } from './records';
import type { Saving } from '../save/saving';
import { DEPARTMENTS, EVENT_STATUSES, joined, keysOf, MENU_KINDS, ROLES } from '../words/vocabulary';

type Difference = Pick<FieldsOf['HistoryEntry'], 'field' | 'oldValue' | 'newValue'>;

export const describeBlock = (source: RecordSource, block: FieldsOf['VenueBlock'], zone: string): string =>
  joined(nameOf(source, block.venueId), formatSpan(block, zone), block.setupStyle, `rental ${block.rentalPrice}`);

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
export function differences({ after: source, property }: Saving, before: EventFile, after: EventFile): Difference[] {
  return [
    ...eventDifferences(before, after),
    ...rowDifferences('block', before.blocks, after.blocks, (block) => describeBlock(source, block, property.timezone)),
    ...rowDifferences('menu', before.menu, after.menu, (line) => describeMenuLine(source, line)),
    ...rowDifferences('requirement', before.requirements, after.requirements, (line) =>
      describeRequirement(source, line),
    ),
  ];
}

function eventDifferences({ event: was }: EventFile, { event }: EventFile): Difference[] {
  if (!event) return [];
  if (!was)
    return [
      { field: 'event', oldValue: '', newValue: joined(event.name, EVENT_STATUSES[event.status], `${event.pax} pax`) },
    ];
  return keysOf(INPUTS.Event)
    .filter((field) => was[field] !== event[field])
    .map((field) => ({ field, oldValue: String(was[field] ?? ''), newValue: String(event[field] ?? '') }));
}

function rowDifferences<T extends { id: string }>(
  field: string,
  before: T[],
  after: T[],
  describe: (row: T) => string,
): Difference[] {
  const byId = (rows: T[]) => new Map(rows.map((row) => [row.id, row]));
  const [was, is] = [byId(before), byId(after)];
  const words = (row: T | undefined) => (row ? describe(row) : '');
  return [...new Set([...was.keys(), ...is.keys()])]
    .filter((id) => !sameValue(was.get(id), is.get(id)))
    .map((id) => ({ field, oldValue: words(was.get(id)), newValue: words(is.get(id)) }));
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
