// What an order freezes: every name, clock time and amount that it prints.
import { formatAmount, lineAmount, type PricedLine } from '../money/money';
import { type Bill, billOf, type Rates } from '../money/rates';
import type { EventFile } from '../records/event-file';
import { findRow, lineName, nameOf, type RecordSource } from '../records/record-source';
import type { Row } from '../records/records';
import type { Times } from '../time/property-time';
import type { Department, StoredStatus } from '../words/vocabulary';

const SNAPSHOT_FORMAT = 3;

interface FrozenPart {
  /** The block or line that it was taken from. Null in an order that 0.1.0 generated. */
  id: string | null;
}

export type FrozenBlock = FrozenPart &
  Times &
  Pick<Row<'VenueBlock'>, 'name' | 'pax' | 'setupStyle' | 'note' | 'rentalPrice'> & { venueName: string };
export type FrozenLine = FrozenPart &
  PricedLine &
  Pick<Row<'EventMenuLine'>, 'blockId' | 'time' | 'note'> & { name: string; amount: string };

interface FrozenDish {
  description: string;
  /** Missing in an order from before 0.2.1. */
  menuItemId?: string;
}

export interface OrderSnapshot extends Bill {
  format: number;
  propertyName: string;
  currency: string;
  timezone: string;
  name: string;
  typeName: string;
  status: StoredStatus;
  pax: number;
  clientName: string;
  clientNote: string;
  billingNote: string;
  ownerName: string;
  blocks: FrozenBlock[];
  menu: (FrozenLine & FrozenDish & Pick<Row<'MenuItem'>, 'category'>)[];
  requirements: (FrozenLine & { department: Department })[];
  rates: Rates | null;
}

/** A menu line or a requirement, with the department whose work it is. */
export type WorkLine = FrozenLine &
  FrozenDish & {
    kind: 'menu' | 'requirements';
    department: Department;
    /** The dish's present description, where `correctedLines` has found that it differs. */
    corrected?: string;
  };

/** Setup also looks after the lines that have no department, so that somebody sees each. */
export const isWorkOf = (department: Department, line: { department: Department }): boolean =>
  line.department === department || (department === 'setup' && line.department === 'none');

export const workLines = ({ menu, requirements }: OrderSnapshot): WorkLine[] => [
  ...menu.map((line) => Object.assign({ kind: 'menu', department: 'kitchen' } as const, line)),
  ...requirements.map((line) => Object.assign({ kind: 'requirements', description: '' } as const, line)),
];

/** Who took a step, and when by the hotel's clock. */
export interface Signature {
  name: string;
  at: string;
}

export type Signatures = { generated: Signature } & Partial<Record<'submitted' | 'approved' | 'rejected', Signature>>;

export function snapshotOf(
  source: RecordSource,
  property: Row<'Property'>,
  file: EventFile & { event: Row<'Event'> },
): OrderSnapshot {
  const { name, status, pax, clientName, clientNote, billingNote, typeId, ownerId, rates } = file.event;
  const frozenLine = (line: Row<'EventMenuLine'> | Row<'EventRequirement'>): FrozenLine => ({
    id: line.id,
    name: lineName(source, line),
    blockId: line.blockId,
    time: line.time,
    note: line.note,
    quantity: line.quantity,
    unitPrice: line.unitPrice,
    amount: formatAmount(lineAmount(line)),
  });
  return {
    format: SNAPSHOT_FORMAT,
    propertyName: property.name,
    currency: property.currency,
    timezone: property.timezone,
    name,
    typeName: nameOf(source, typeId),
    status,
    pax,
    clientName,
    clientNote,
    billingNote,
    ownerName: nameOf(source, ownerId),
    blocks: file.blocks.map((block) => ({
      id: block.id,
      name: block.name,
      venueName: nameOf(source, block.venueId),
      start: block.start,
      end: block.end,
      localStart: block.localStart,
      localEnd: block.localEnd,
      pax: block.pax,
      setupStyle: block.setupStyle,
      note: block.note,
      rentalPrice: block.rentalPrice,
    })),
    menu: file.menu.map((line) => ({
      ...frozenLine(line),
      menuItemId: line.menuItemId,
      category: line.category,
      description: findRow(source, 'MenuItem', line.menuItemId)?.description ?? '',
    })),
    requirements: file.requirements.map((line) => ({ ...frozenLine(line), department: line.department })),
    rates,
    ...billOf(file, rates, property.currency),
  };
}
