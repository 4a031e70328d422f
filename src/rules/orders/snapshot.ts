// What an order freezes: every name, clock time and amount that it prints.
import { formatAmount, lineAmount } from '../money/money';
import { billOf } from '../money/rates';
import { printedValues } from '../records/declared';
import type { EventFile } from '../records/event-file';
import type { FrozenDish, FrozenLine, OrderSnapshot } from '../records/order-fields';
import { findRow, lineName, type RecordSource } from '../records/record-source';
import type { Line, Row } from '../records/records';
import type { Department } from '../records/vocabulary';

const SNAPSHOT_FORMAT = 3;

/** A menu line or a requirement, with the department whose work it is. */
export type WorkLine = FrozenLine &
  FrozenDish &
  Partial<Pick<Row<'EventMenuLine'>, 'components' | 'onConsumption'>> & {
    kind: 'menu' | 'requirements';
    department: Department;
    /** The package's name, where `departmentLines` has made this line from a component. */
    partOf?: string;
    /** The dish's present description, where `correctedLines` has found that it differs. */
    corrected?: string;
  };

/** Setup also looks after the lines that have no department, so that somebody sees each. */
export const isWorkOf = (department: Department, line: { department: Department }): boolean =>
  line.department === department || (department === 'setup' && line.department === 'none');

/** As they were sold, with a package as one line. */
export const workLines = ({ menu, requirements }: OrderSnapshot): WorkLine[] => [
  ...menu.map((line) => Object.assign({ kind: 'menu', department: 'kitchen' } as const, line)),
  ...requirements.map((line) => Object.assign({ kind: 'requirements', description: '' } as const, line)),
];

export function snapshotOf(
  source: RecordSource,
  property: Row<'Property'>,
  file: EventFile & { event: Row<'Event'> },
): OrderSnapshot {
  const derived = (line: Line) => ({
    id: line.id,
    name: lineName(source, line),
    amount: formatAmount(lineAmount(line)),
  });
  return {
    format: SNAPSHOT_FORMAT,
    propertyName: property.name,
    currency: property.currency,
    timezone: property.timezone,
    ...printedValues(source, 'Event', file.event),
    blocks: file.blocks.map((block) => ({ id: block.id, ...printedValues(source, 'VenueBlock', block) })),
    menu: file.menu.map((line) => ({
      ...printedValues(source, 'EventMenuLine', line),
      ...derived(line),
      description: findRow(source, 'MenuItem', line.menuItemId)?.description ?? '',
    })),
    requirements: file.requirements.map((line) => ({
      ...printedValues(source, 'EventRequirement', line),
      ...derived(line),
    })),
    ...billOf(file, file.event.rates, property.currency),
  };
}
