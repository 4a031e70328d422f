// The client's final bill. It names each thing that it prints, so that no note meant for staff can slip in.
import { paymentState } from '../../../rules/booking/payment-words';
import { inDateOrder, receivedOf } from '../../../rules/booking/payments';
import { toHundredths } from '../../../rules/money/money';
import { datesOf } from '../../../rules/orders/orders';
import type { BilledFunction, BilledLine, BillSnapshot, FinalBillFields } from '../../../rules/records/bill-fields';
import { groupBy } from '../../../rules/records/group-by';
import type { Row } from '../../../rules/records/records';
import { formatted, type Message, message } from '../../../words/message';
import type { Speaker } from '../../../words/speaker';
import { signed } from '../../orders/order-sheet';
import { byDay, priceCells, priceColumns } from '../../orders/schedule-parts';
import {
  datesInWords,
  factsPart,
  section,
  type Sheet,
  type SheetPart,
  type SheetRow,
  textPart,
} from '../../orders/sheet';
import { finalBillLines } from '../../ui/bill-lines';

interface Standing {
  /** Missing for a bill that has yet to be closed. */
  closed?: Pick<FinalBillFields, 'revision' | 'reopened' | 'signatures'>;
  /** Closing it has not reached the server. */
  unsent?: boolean;
  /** As they are now: a bill freezes its charges, and goes on being paid. */
  payments: readonly Row<'Payment'>[];
}

type Counts = Pick<BilledFunction, 'expected' | 'guaranteed' | 'actual'>;

export const billedCounts = ({ expected, guaranteed, actual }: Counts): Message =>
  formatted('dots', [
    message('counts.expectedFigure', { figure: expected }),
    guaranteed === null ? '' : message('counts.guaranteedFigure', { figure: guaranteed }),
    actual === null ? '' : message('bill.sheet.served', { figure: actual }),
  ]);

function lineRow(line: BilledLine, { minimumSpend }: BillSnapshot, speaker: Speaker): SheetRow {
  const { t } = speaker;
  const row = (name: string, description = '') => ({ cells: priceCells({ ...line, name }, speaker), description });
  if (line.kind === 'rental') return row(t('orders.rental', { venue: line.name }));
  if (line.kind === 'shortfall')
    return row(t('bill.sheet.shortfall'), t('bill.minimum.stated', { minimum: minimumSpend ?? '0.00' }));
  if (line.ordered === null) return row(line.name);
  if (line.onConsumption) return row(line.name, t('bill.sheet.consumed', { ordered: line.ordered }));
  return row(line.name, line.ordered === line.quantity ? '' : t('bill.sheet.ordered', { ordered: line.ordered }));
}

function chargedParts(bill: BillSnapshot, speaker: Speaker): SheetPart[] {
  const { t, hours, list, say } = speaker;
  const linesOf = groupBy(bill.lines, ({ kind, blockId }) =>
    kind === 'adjustment' || kind === 'shortfall' ? 'added' : blockId,
  );
  const table = (group: string | null): SheetPart[] => {
    const rows = linesOf.get(group)?.map((line) => lineRow(line, bill, speaker));
    return rows
      ? [{ kind: 'table', title: t('orders.prices'), untitled: true, columns: priceColumns(speaker), rows }]
      : [];
  };
  const functionPart = (block: BilledFunction): SheetPart => ({
    kind: 'function',
    hours: hours(block),
    title: block.name || block.venueName,
    details: [list([block.name && block.venueName, say(billedCounts(block))], 'dots')],
    stamps: [],
  });
  return [
    ...(bill.cancelled
      ? textPart(t('bill.sheet.cancelled'))
      : byDay(bill, speaker, (block) => (block ? [functionPart(block), ...table(block.id)] : table(null)))),
    ...section(t('bill.adjustments.heading'), table('added')),
  ];
}

function sumsPart(bill: BillSnapshot, { t, say, money }: Speaker): SheetPart {
  return {
    kind: 'bill',
    lines: finalBillLines(bill).map(({ label, value }) => ({ label: say(label), value: say(value) })),
    due: { label: t('terms.field.payable'), value: money(bill.payable) },
  };
}

function paymentsPart(bill: BillSnapshot, payments: Standing['payments'], speaker: Speaker): SheetPart {
  const { t, say, amount, money } = speaker;
  const lines = inDateOrder(payments.filter(({ receivedDate }) => receivedDate)).map((payment) => ({
    label: say(paymentState(payment)),
    value: amount(-toHundredths(payment.amount)),
  }));
  const balance = toHundredths(bill.payable) - receivedOf(payments);
  return {
    kind: 'bill',
    lines: [{ label: t('terms.field.payable'), value: amount(bill.payable) }, ...lines],
    due: { label: t(balance < 0n ? 'bill.sheet.inCredit' : 'payments.balance'), value: money(balance) },
  };
}

function cautionOf({ closed, unsent }: Standing, { t }: Speaker): string {
  if (closed?.reopened) return t('bill.sheet.replaced');
  return unsent ? t('bill.sheet.unsent') : '';
}

export function billSheet(bill: BillSnapshot, standing: Standing, reader: Speaker): Sheet {
  const speaker = reader.inCurrency(bill.currency);
  const { t } = speaker;
  const { closed, payments } = standing;
  const dates = datesOf(bill.blocks);
  const isRevised = closed && (closed.revision > 1 || closed.reopened);
  const revision = isRevised ? t('rules.order.unnumbered', { revision: closed.revision }) : '';
  return {
    label: closed ? speaker.date(closed.signatures.closed.at) : '',
    number: t('terms.entity.FinalBill'),
    revision,
    caution: cautionOf(standing, speaker),
    subject: bill.name,
    fileName: `${t('terms.entity.FinalBill')} ${dates[0]} ${revision.toLowerCase()} ${bill.name}`,
    parts: [
      { kind: 'title', hotel: bill.propertyName, name: bill.name, dates: datesInWords(dates, speaker) },
      factsPart([
        { label: t('orders.fact.client'), value: bill.clientName },
        { label: t('bill.sheet.closedBy'), value: signed(closed?.signatures.closed, speaker) },
        { label: t('terms.field.reopened'), value: signed(closed?.signatures.reopened, speaker) },
      ]),
      ...chargedParts(bill, speaker),
      ...section(t('orders.charges'), [sumsPart(bill, speaker)]),
      // What is owed is a matter for the bill that replaces this one.
      ...section(t('payments.heading'), closed?.reopened ? [] : [paymentsPart(bill, payments, speaker)]),
      ...section(t('terms.field.billingNote'), textPart(bill.billingNote)),
      ...textPart(t('bill.sheet.noInvoice')),
    ],
  };
}
