// What an order freezes: every name, clock time and amount that it prints.
import { chargesOf, formatAmount, lineAmount, type PricedLine } from '../money/money';
import type { EventFile } from '../records/event-file';
import { nameOf, type RecordSource, requirementName } from '../records/record-source';
import type { Row } from '../records/records';
import type { Times } from '../time/property-time';
import type { Department, StoredStatus } from '../words/vocabulary';

export const SNAPSHOT_FORMAT = 2;

interface FrozenPart {
  /** The block or line that it was taken from. Null in an order that 0.1.0 generated. */
  id: string | null;
}

export type FrozenBlock = FrozenPart & Times & { venueName: string; setupStyle: string; rentalPrice: string };
export type FrozenLine = FrozenPart & PricedLine & { name: string; amount: string };

export interface OrderSnapshot {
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
  menu: FrozenLine[];
  requirements: (FrozenLine & { department: Department; note: string })[];
  charges: { rental: string; menu: string; requirements: string };
  total: string;
}

/** Who took a step, and when by the hotel's clock. */
export interface Signature {
  name: string;
  at: string;
}

export type Signatures = { generated: Signature } & Partial<Record<'submitted' | 'approved' | 'rejected', Signature>>;

export function frozenCharges(parts: Parameters<typeof chargesOf>[0]): Pick<OrderSnapshot, 'charges' | 'total'> {
  const { rental, menu, requirements, total } = chargesOf(parts);
  return {
    charges: { rental: formatAmount(rental), menu: formatAmount(menu), requirements: formatAmount(requirements) },
    total: formatAmount(total),
  };
}

export function snapshotOf(
  source: RecordSource,
  property: Row<'Property'>,
  file: EventFile & { event: Row<'Event'> },
): OrderSnapshot {
  const { name, status, pax, clientName, clientNote, billingNote, typeId, ownerId } = file.event;
  const frozenLine = (line: PricedLine & { id: string }, lineName: string): FrozenLine => ({
    id: line.id,
    name: lineName,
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
    blocks: file.blocks.map(({ id, venueId, start, end, localStart, localEnd, setupStyle, rentalPrice }) => ({
      id,
      venueName: nameOf(source, venueId),
      start,
      end,
      localStart,
      localEnd,
      setupStyle,
      rentalPrice,
    })),
    menu: file.menu.map((line) => frozenLine(line, nameOf(source, line.menuItemId))),
    requirements: file.requirements.map((line) => ({
      ...frozenLine(line, requirementName(source, line)),
      department: line.department,
      note: line.note,
    })),
    ...frozenCharges(file),
  };
}
