// The client's quote. It names each thing that it prints, so that no note meant for staff can slip in.
import { isOption } from '../../rules/booking/event-status';
import type { Payment } from '../../rules/booking/payments';
import { datesOf } from '../../rules/orders/orders';
import { type WorkLine, workLines } from '../../rules/orders/snapshot';
import type { Lock } from '../../rules/records/locks';
import type { FrozenBlock, OrderSnapshot } from '../../rules/records/order-fields';
import { formatted } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { finalBillLines } from '../ui/bill-lines';
import type { ClientSheet } from './client/client-sheet';
import { paymentScheduleParts } from './payment-parts';
import {
  byDay,
  functionPart,
  linesOf,
  lineTitle,
  type Priced,
  priceCells,
  priceColumns,
  rentalOf,
} from './schedule-parts';
import { datesInWords, factsPart, section, type SheetPart, type Stamp, textPart } from './sheet';

/** What a quote says that no order does. */
interface Terms {
  optionDate: string | null;
  minimumSpend: string | null;
  payments: readonly Payment[];
  today: string;
  /** By block, what has its room first. */
  ahead?: ReadonlyMap<string, readonly Lock[]>;
}

function pricesPart(block: FrozenBlock | undefined, lines: WorkLine[], speaker: Speaker): SheetPart[] {
  const { t, list, number } = speaker;
  const cellsOf = (line: Priced) =>
    line.unitPrice === '0.00'
      ? [number(line.quantity), line.name, '', t('papers.quote.included')]
      : priceCells(line, speaker);
  const rows = [
    ...(block ? rentalOf(block, speaker) : []).map((rental) => ({ cells: cellsOf(rental) })),
    ...lines.map((line) => ({
      cells: cellsOf({
        ...line,
        name: list([lineTitle(line, speaker), line.time ? formatted('time', line.time) : ''], 'dots'),
      }),
      description: line.description,
    })),
  ];
  if (rows.length === 0) return [];
  return [{ kind: 'table', title: t('orders.prices'), untitled: true, columns: priceColumns(speaker), rows }];
}

/** It names the rooms, and never the other client. */
function waitingParts({ blocks }: OrderSnapshot, { ahead }: Terms, { t }: Speaker): SheetPart[] {
  const saying = (key: 'behind' | 'closed', entity: Lock['holder']['entity']) => {
    const waiting = blocks.filter(({ id }) => ahead?.get(id ?? '')?.some(({ holder }) => holder.entity === entity));
    const venues = [...new Set(waiting.map(({ venueName }) => venueName))];
    return textPart(venues.length > 0 ? t(`papers.quote.${key}`, { venues }) : '', 'caution');
  };
  return [...saying('behind', 'Event'), ...saying('closed', 'VenueClosure')];
}

function chargesPart(snapshot: OrderSnapshot, { t, say, money, amount }: Speaker): SheetPart {
  const lines = finalBillLines(snapshot).map(({ label, value }) => ({ label: say(label), value: say(value) }));
  return {
    kind: 'bill',
    lines: lines.filter(({ value }) => value !== amount(0n)),
    due: {
      label: t(snapshot.rates ? 'terms.field.payable' : 'orders.totalBeforeLevies'),
      value: money(snapshot.payable),
    },
  };
}

export function quoteSheet(snapshot: OrderSnapshot, terms: Terms, speaker: Speaker): ClientSheet {
  const { t, date, number } = speaker;
  const { optionDate, minimumSpend, payments, today, ahead } = terms;
  const [lines, dates] = [workLines(snapshot), datesOf(snapshot.blocks)];
  const stampsOf = ({ id }: FrozenBlock): Stamp[] =>
    ahead?.get(id ?? '')?.length ? [{ text: t('papers.quote.ifFree'), tone: 'caution' }] : [];
  const confirmBy = isOption(snapshot.status) ? optionDate : null;
  return {
    label: date(today),
    number: t('orders.quote'),
    revision: '',
    caution: '',
    subject: snapshot.name,
    fileName: `${t('orders.quote')} ${dates[0]} ${snapshot.name}`,
    parts: [
      { kind: 'title', hotel: snapshot.propertyName, name: snapshot.name, dates: datesInWords(dates, speaker) },
      factsPart([
        { label: t('papers.quote.preparedFor'), value: snapshot.clientName },
        { label: t('papers.quote.guests'), value: number(snapshot.pax) },
        { label: t('orders.fact.preparedBy'), value: snapshot.ownerName },
        { label: t('papers.quote.dated'), value: date(today) },
        { label: t('papers.quote.decideBy'), value: date(confirmBy ?? ''), strong: true },
      ]),
      ...waitingParts(snapshot, terms, speaker),
      ...byDay(snapshot, speaker, (block) => [
        ...(block ? [{ ...functionPart(block, snapshot, speaker, 'client'), stamps: stampsOf(block) }] : []),
        ...pricesPart(block, linesOf(block, lines, snapshot), speaker),
      ]),
      ...section(t('orders.charges'), [chargesPart(snapshot, speaker)]),
      ...textPart(minimumSpend ? t('payments.minimum', { amount: minimumSpend }) : ''),
      ...paymentScheduleParts(payments, snapshot.payable, speaker),
      ...section(t('terms.field.billingNote'), textPart(snapshot.billingNote)),
    ],
    signers: [
      { label: t('papers.signing.client'), value: snapshot.clientName },
      { label: t('papers.signing.hotel'), value: snapshot.propertyName },
    ],
  };
}
