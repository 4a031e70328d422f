// The event order as words and tables. The preview and the PDF both draw this, so they cannot disagree.
import { chargeLines, chargesOf, formatAmount, lineAmount, type PricedLine, TOTAL_NOTE } from '../../rules/money/money';
import { departmentNames, NUMBER_PENDING } from '../../rules/orders/orders';
import { formatDayOf, formatHours, formatInstant } from '../../rules/time/property-time';
import type { Order } from '../../rules/records/records';
import { DEPARTMENTS, EVENT_STATUSES, keysOf } from '../../rules/words/vocabulary';
import { isolated } from '../ui/direction';
import { type Fact, filledIn } from '../ui/facts';

interface SheetColumn {
  label: string;
  /** The column's share of the width. */
  share: number;
  figures?: boolean;
}

export interface SheetTable {
  title: string;
  columns: SheetColumn[];
  rows: { cells: string[]; note?: string }[];
}

export interface OrderSheet {
  propertyName: string;
  number: string;
  revision: string;
  /** Empty only for an order that is dispatched and current, the only kind to cook from. */
  caution: string;
  eventName: string;
  date: string;
  facts: Fact[];
  tables: SheetTable[];
  charges: Fact[];
  total: Fact;
  billingNote: string;
  signatures: Fact[];
}

const LINE_COLUMNS = [
  { label: 'Qty', share: 0.09, figures: true },
  { label: 'Item', share: 0.59 },
  { label: 'Price', share: 0.15, figures: true },
  { label: 'Amount', share: 0.17, figures: true },
];

const lineCells = (line: PricedLine & { name: string }) => [
  String(line.quantity),
  line.name,
  line.unitPrice,
  formatAmount(lineAmount(line)),
];

export const signature = (name: string, at: string, zone: string): string =>
  `${isolated(name)}, ${formatInstant(at, zone)}`;

function cautionFor(order: Order, unsent: boolean): string {
  if (order.cancelled) return 'Cancelled: this event is not taking place';
  if (order.outdated) return 'Outdated: do not work from this order';
  if (order.status === 'dispatched') return unsent ? 'Approved, pending sync: not yet dispatched' : '';
  if (order.status === 'submitted') return 'Submitted: not yet approved';
  return order.status === 'rejected' ? 'Rejected: do not work from this order' : 'Draft: not yet approved';
}

function tablesOf({ snapshot }: Order): SheetTable[] {
  const zone = snapshot.timezone;
  const schedule = {
    title: 'Schedule',
    columns: [
      { label: 'When', share: 0.34 },
      { label: 'Venue and setup', share: 0.45 },
      { label: 'Rental', share: 0.21, figures: true },
    ],
    rows: snapshot.blocks.map((block) => ({
      cells: [
        `${formatDayOf(block.start, zone, 'ddd D MMM')}\n${formatHours(block, zone)}`,
        `${block.venueName}\n${block.setupStyle}`.trim(),
        block.rentalPrice,
      ],
    })),
  };
  const menu = {
    title: 'Menu: Kitchen',
    columns: LINE_COLUMNS,
    rows: snapshot.menu.map((line) => ({ cells: lineCells(line) })),
  };
  const requirements = keysOf(DEPARTMENTS).map((department) => ({
    title: `Requirements: ${DEPARTMENTS[department]}`,
    columns: LINE_COLUMNS,
    rows: snapshot.requirements
      .filter((line) => line.department === department)
      .map((line) => ({ cells: lineCells(line), note: line.note })),
  }));
  return [schedule, menu, ...requirements].filter(({ rows }) => rows.length > 0);
}

export function orderSheet(
  order: Order,
  device: { nameOf(userId: string | null): string; unsent: boolean },
): OrderSheet {
  const { snapshot } = order;
  const dates = [
    ...new Set(snapshot.blocks.map(({ start }) => formatDayOf(start, snapshot.timezone, 'dddd D MMMM YYYY'))),
  ];
  const signed = (userId: string | null, at: string | null) =>
    at ? signature(device.nameOf(userId), at, snapshot.timezone) : '';
  return {
    propertyName: snapshot.propertyName,
    number: order.number ?? NUMBER_PENDING,
    revision: `Revision ${order.revision}`,
    caution: cautionFor(order, device.unsent),
    eventName: snapshot.name,
    date: dates.length > 1 ? `${dates[0]} to ${dates.at(-1)}` : dates.join(),
    facts: filledIn([
      { label: 'Client', value: snapshot.clientName },
      { label: 'Contact', value: snapshot.clientNote },
      { label: 'Pax', value: String(snapshot.pax) },
      { label: 'Owner', value: snapshot.ownerName },
      { label: 'Event type', value: snapshot.typeName },
      { label: 'Event status', value: EVENT_STATUSES[order.cancelled ? 'cancelled' : snapshot.status] },
    ]),
    tables: tablesOf(order),
    charges: chargeLines(chargesOf(snapshot)),
    total: { label: `Total ${TOTAL_NOTE}`, value: `${snapshot.total} ${snapshot.currency}` },
    billingNote: snapshot.billingNote,
    signatures: filledIn([
      { label: 'Generated', value: formatInstant(order.createdAt, snapshot.timezone) },
      { label: 'Submitted', value: signed(order.submittedBy, order.submittedAt) },
      { label: 'Approved', value: signed(order.approvedBy, order.approvedAt) },
      { label: 'Rejected', value: signed(order.rejectedBy, order.rejectedAt) },
      { label: 'Comment', value: order.comment ?? '' },
      { label: 'Sent to', value: device.unsent && !order.outdated ? '' : departmentNames(order.departments) },
    ]),
  };
}
