// The client's quote. It names each thing that it prints, so that no note meant for staff can slip in.
import { isOption } from '../../rules/booking/event-status';
import type { Payment } from '../../rules/booking/payments';
import { datesOf } from '../../rules/orders/orders';
import { workLines } from '../../rules/orders/snapshot';
import type { OrderSnapshot } from '../../rules/records/order-fields';
import { formatted } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { paymentScheduleParts } from './payment-parts';
import {
  byDay,
  chargesParts,
  functionPart,
  linesOf,
  lineTitle,
  paxFact,
  priceCells,
  priceColumns,
  rentalOf,
} from './schedule-parts';
import { datesInWords, factsPart, section, type Sheet, type SheetPart, textPart } from './sheet';

/** What a quote says that no order does. */
interface Terms {
  optionDate: string | null;
  minimumSpend: string | null;
  payments: readonly Payment[];
  today: string;
}

export function quoteSheet(
  snapshot: OrderSnapshot,
  { optionDate, minimumSpend, payments, today }: Terms,
  speaker: Speaker,
): Sheet {
  const { t, date, list } = speaker;
  const [lines, dates] = [workLines(snapshot), datesOf(snapshot.blocks)];
  const schedule = byDay(snapshot, speaker, (block): SheetPart[] => {
    const rows = [
      ...(block ? rentalOf(block, speaker) : []).map((rental) => ({ cells: priceCells(rental, speaker) })),
      ...linesOf(block, lines, snapshot).map((line) => ({
        cells: priceCells(
          { ...line, name: list([lineTitle(line, speaker), line.time ? formatted('time', line.time) : ''], 'dots') },
          speaker,
        ),
        description: line.description,
      })),
    ];
    const table = {
      kind: 'table',
      title: t('orders.prices'),
      untitled: true,
      columns: priceColumns(speaker),
      rows,
    } as const;
    return [...(block ? [functionPart(block, snapshot, speaker, 'client')] : []), ...(rows.length > 0 ? [table] : [])];
  });
  const optioned = isOption(snapshot.status);
  return {
    label: date(today),
    number: t('orders.quote'),
    revision: '',
    caution: '',
    subject: snapshot.name,
    fileName: `${t('orders.quote')} ${dates[0]}`,
    parts: [
      { kind: 'title', hotel: snapshot.propertyName, name: snapshot.name, dates: datesInWords(dates, speaker) },
      factsPart([
        { label: t('orders.fact.client'), value: snapshot.clientName },
        paxFact(snapshot, speaker),
        { label: t('orders.fact.preparedBy'), value: snapshot.ownerName },
        { label: t('terms.field.optionDate'), value: optioned ? date(optionDate ?? '', 'full') : '', strong: true },
      ]),
      ...schedule,
      ...chargesParts(snapshot, speaker),
      ...section(
        t('terms.field.minimumSpend'),
        textPart(minimumSpend ? t('payments.minimum', { amount: minimumSpend }) : ''),
      ),
      ...paymentScheduleParts(payments, snapshot.payable, speaker),
    ],
  };
}
