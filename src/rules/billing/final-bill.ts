// The final bill of an event as it stands, and what keeps it from being closed.
import { NIL, v5 as digest } from 'uuid';
import { distinct, type Message, message } from '../../words/message';
import { blockOf } from '../booking/functions';
import { CATEGORIES, type Category, MENU_CATEGORIES } from '../money/categories';
import { formatAmount, lineAmount, sum, toHundredths } from '../money/money';
import { billOfNet } from '../money/rates';
import { amountsByCategory, type CategorizedLine, netOf, unitOf } from '../money/shares';
import type { BilledLine, BillSnapshot } from '../records/bill-fields';
import type { BookedFile } from '../records/event-file';
import { lineName, nameOf, type RecordSource } from '../records/record-source';
import { ascending, type Line, type Row } from '../records/records';
import { billedQuantity, isOnConsumption, lacksConsumption } from './billed-quantity';
import { adjustmentAsLine } from './payable';

type Names = Pick<RecordSource, 'get'>;
type Billable = Pick<BookedFile, 'event' | 'blocks' | 'menu' | 'requirements' | 'adjustments'>;

type Charge = Omit<BilledLine, 'amount' | 'byCategory'> & CategorizedLine;

const ONCE = { blockId: null, ordered: null, onConsumption: false, quantity: 1 };

function bookedCharges(source: Names, file: Billable): Charge[] {
  const ofLine = (kind: Charge['kind'], line: Line, category: Category): Charge => ({
    id: line.id,
    kind,
    blockId: blockOf(line, file.blocks)?.id ?? null,
    name: lineName(source, line),
    ordered: line.quantity,
    onConsumption: isOnConsumption(line),
    quantity: billedQuantity(line, file),
    unitPrice: line.unitPrice,
    category,
  });
  return [
    ...file.blocks
      .filter(({ rentalPrice }) => toHundredths(rentalPrice) > 0n)
      .map(({ id, venueId, rentalPrice }): Charge => {
        const name = nameOf(source, venueId);
        return { ...ONCE, id, kind: 'rental', blockId: id, name, unitPrice: rentalPrice, category: 'rental' };
      }),
    ...file.menu.map((line) => ({ ...ofLine('menu', line, line.category), components: line.components })),
    ...file.requirements.map((line) => ofLine('requirement', line, 'other')),
  ];
}

/** An allowance is left out, or the shortfall would take it back. */
function shortfallOf(minimumSpend: string | null, charges: readonly Charge[], currency: string): bigint {
  if (minimumSpend === null) return 0n;
  const net = netOf(
    charges.filter((charge) => lineAmount(charge) > 0n),
    unitOf(currency),
  );
  const shortfall = toHundredths(minimumSpend) - sum(MENU_CATEGORIES.map((category) => net[category]));
  return shortfall > 0n ? shortfall : 0n;
}

function billedLine(charge: Charge, currency: string): BilledLine {
  const { id, kind, blockId, name, ordered, onConsumption, quantity, unitPrice } = charge;
  const shares = amountsByCategory(charge, unitOf(currency)).map(
    ([category, amount]) => [category, formatAmount(amount)] as const,
  );
  const [amount, byCategory] = [formatAmount(lineAmount(charge)), Object.fromEntries(shares)];
  return { id, kind, blockId, name, ordered, onConsumption, quantity, unitPrice, amount, byCategory };
}

export function finalBillOf(source: Names, property: Row<'Property'>, file: Billable): BillSnapshot {
  const { event } = file;
  const cancelled = event.status === 'cancelled';
  const minimumSpend = cancelled ? null : event.minimumSpend;
  const charges = [
    ...(cancelled ? [] : bookedCharges(source, file)),
    ...file.adjustments.map((adjustment): Charge => {
      const { id, name } = adjustment;
      return { ...ONCE, id, kind: 'adjustment', name, ...adjustmentAsLine(adjustment) };
    }),
  ];
  const shortfall = formatAmount(shortfallOf(minimumSpend, charges, property.currency));
  if (shortfall !== '0.00')
    charges.push({ ...ONCE, id: event.id, kind: 'shortfall', name: '', unitPrice: shortfall, category: 'rental' });
  return {
    propertyName: property.name,
    currency: property.currency,
    name: event.name,
    clientName: event.clientName,
    billingNote: event.billingNote,
    ownerName: nameOf(source, event.ownerId),
    cancelled,
    rates: event.rates,
    blocks: file.blocks.map((block) => ({
      id: block.id,
      name: block.name,
      venueName: nameOf(source, block.venueId),
      localStart: block.localStart,
      localEnd: block.localEnd,
      expected: block.pax ?? event.pax,
      guaranteed: block.guaranteed,
      actual: block.actual,
    })),
    lines: charges.map((charge) => billedLine(charge, property.currency)),
    minimumSpend,
    shortfall,
    ...billOfNet(netOf(charges, unitOf(property.currency)), event.rates, property.currency),
  };
}

/** Why the bill cannot be closed as it is. */
export function billProblem(source: Names, file: Billable, bill: BillSnapshot): Message | undefined {
  const uncounted = bill.cancelled ? [] : file.menu.filter(lacksConsumption);
  if (uncounted.length > 0)
    return message('bill.refused.uncounted', { items: distinct(uncounted.map((line) => lineName(source, line))) });
  const negative = CATEGORIES.find((category) => toHundredths(bill.net[category]) < 0n);
  return (
    negative &&
    message('bill.refused.belowZero', { category: message(`terms.category.${negative}`), amount: bill.net[negative] })
  );
}

/**
 * Travels with a new bill, so that the server can tell whether it would make the one that was shown. A catalogue's
 * names are left out, and so is the order of lines, which the server settles.
 */
export function billDigest(bill: BillSnapshot): string {
  const parts = [
    [bill.name, bill.clientName, bill.billingNote, bill.cancelled, bill.minimumSpend, bill.service, bill.tax],
    [bill.payable],
    ...bill.blocks.map((block) => [block.id, block.localStart, block.localEnd, block.guaranteed, block.actual]),
    ...bill.lines.map((line) => [line.id, line.quantity, line.byCategory, line.kind === 'adjustment' && line.name]),
  ];
  const texts = parts.map((part) => JSON.stringify(part));
  return digest(texts.sort(ascending).join(), NIL);
}
