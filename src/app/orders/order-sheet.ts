// The event order as words and tables. The preview and the PDF both draw this, so they cannot disagree.
import { ENGLISH } from '../../rules/words/speaker';
import { departmentNames, NUMBER_PENDING } from '../../rules/orders/orders';
import type { FrozenBlock, FrozenLine, Signature } from '../../rules/orders/snapshot';
import { addDays, clockOf, formatDate, formatLocalHours, formatLocalTime } from '../../rules/time/property-time';
import type { Order } from '../../rules/records/records';
import { DEPARTMENTS, EVENT_STATUSES, keysOf } from '../../rules/words/vocabulary';
import { billLines } from '../ui/bill-lines';
import { isolated } from '../ui/direction';

export type Fact = { label: string; value: string };
const filledIn = (facts: Fact[]) => facts.filter(({ value }) => value !== '');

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

const lineCells = ({ quantity, name, unitPrice, amount }: FrozenLine) => [String(quantity), name, unitPrice, amount];

export const signed = (signature?: Signature): string =>
  signature ? `${isolated(signature.name)}, ${formatLocalTime(signature.at)}` : '';

/** Only days that follow each other read as a stretch. */
function datesInWords(blocks: readonly FrozenBlock[]): string {
  const dates = [...new Set(blocks.map(({ localStart }) => clockOf(localStart).date))];
  const inWords = (date: string) => formatDate(date, 'dddd D MMMM YYYY');
  const lasts = dates.filter((date) => !dates.includes(addDays(date, 1)));
  return dates
    .filter((date) => !dates.includes(addDays(date, -1)))
    .map((first, index) => [...new Set([first, lasts[index] ?? first])].map(inWords).join(' to '))
    .join('; ');
}

function cautionFor(order: Order, unsent: boolean): string {
  if (order.cancelled) return 'Cancelled: this event is not taking place';
  if (order.outdatedBy.includes('restore')) return 'Outdated by a restore from backup: do not work from this order';
  if (order.outdated) return 'Outdated: do not work from this order';
  if (order.status === 'dispatched') return unsent ? 'Approved, pending sync: not yet dispatched' : '';
  if (order.status === 'submitted') return 'Submitted: not yet approved';
  return order.status === 'rejected' ? 'Rejected: do not work from this order' : 'Draft: not yet approved';
}

function tablesOf({ snapshot }: Order): SheetTable[] {
  const schedule = {
    title: 'Schedule',
    columns: [
      { label: 'When', share: 0.34 },
      { label: 'Venue and setup', share: 0.45 },
      { label: 'Rental', share: 0.21, figures: true },
    ],
    rows: snapshot.blocks.map((block) => ({
      cells: [
        `${formatDate(clockOf(block.localStart).date, 'ddd D MMM')}\n${formatLocalHours(block)}`,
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

/** `unsent` says that this device has a step of the order still to send. */
export function orderSheet(order: Order, unsent: boolean): OrderSheet {
  const { snapshot, signatures } = order;
  return {
    propertyName: snapshot.propertyName,
    number: order.number ?? ENGLISH.say(NUMBER_PENDING),
    revision: `Revision ${order.revision}`,
    caution: cautionFor(order, unsent),
    eventName: snapshot.name,
    date: datesInWords(snapshot.blocks),
    facts: filledIn([
      { label: 'Client', value: snapshot.clientName },
      { label: 'Contact', value: snapshot.clientNote },
      { label: 'Pax', value: String(snapshot.pax) },
      { label: 'Owner', value: snapshot.ownerName },
      { label: 'Event type', value: snapshot.typeName },
      { label: 'Event status', value: EVENT_STATUSES[order.cancelled ? 'cancelled' : snapshot.status] },
    ]),
    tables: tablesOf(order),
    charges: billLines(snapshot, false).lines.map(({ label, value }) => ({
      label: ENGLISH.say(label),
      value: ENGLISH.say(value),
    })),
    total: { label: `Total before service charge and tax`, value: `${snapshot.total} ${snapshot.currency}` },
    billingNote: snapshot.billingNote,
    signatures: filledIn([
      { label: 'Generated', value: formatLocalTime(signatures.generated.at) },
      { label: 'Submitted', value: signed(signatures.submitted) },
      { label: 'Approved', value: signed(signatures.approved) },
      { label: 'Rejected', value: signed(signatures.rejected) },
      { label: 'Comment', value: order.comment ?? '' },
      { label: 'Sent to', value: unsent && !order.outdated ? '' : departmentNames(order.departments) },
    ]),
  };
}
