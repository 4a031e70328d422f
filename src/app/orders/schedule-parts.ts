// What an order, a quote and a day sheet have in common: functions with their lines, and charges.
import { blockOf, headCounts, linesByTime } from '../../rules/booking/functions';
import { hasGuarantee } from '../../rules/booking/guarantees';
import type { WorkLine } from '../../rules/orders/snapshot';
import type { FrozenBlock, OrderSnapshot } from '../../rules/records/order-fields';
import type { LocalSpan } from '../../rules/time/property-time';
import { message } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { billLines } from '../ui/bill-lines';
import { type CountReader, countsInWords } from '../ui/count-words';
import {
  grouped,
  section,
  type SheetColumn,
  type SheetFunction,
  type SheetPart,
  type SheetRow,
  textPart,
} from './sheet';

/** A function's lines in time order, or with no function, the whole event's. */
export const linesOf = (block: FrozenBlock | undefined, lines: readonly WorkLine[], { blocks }: OrderSnapshot) =>
  linesByTime(
    lines.filter((line) => (line.blockId ?? blockOf(line, blocks)?.id) === block?.id),
    block,
  );

export const functionPart = (
  block: Omit<FrozenBlock, 'id'>,
  event: { pax: number },
  { hours, list }: Speaker,
  reader: CountReader,
): SheetFunction => ({
  kind: 'function',
  hours: hours(block),
  title: block.name || block.venueName,
  details: [
    list([block.name && block.venueName, block.setupStyle, countsInWords(headCounts(block, event), reader)], 'dots'),
  ],
  stamps: [],
});

/** Beside a guarantee, the event's pax must not pass for the number to cook for. */
export const paxFact = ({ pax, blocks }: OrderSnapshot, { t, number }: Speaker) => ({
  label: t(blocks.some(hasGuarantee) ? 'counts.expected' : 'terms.field.pax'),
  value: number(pax),
});

/** Day by day and function by function, and then what belongs to the whole event. */
export const byDay = <Block extends LocalSpan>(
  { blocks }: { blocks: readonly Block[] },
  { t, date }: Speaker,
  partsOf: (block: Block | undefined) => SheetPart[],
): SheetPart[] => [
  ...grouped(blocks, ({ localStart }) => localStart.slice(0, 10)).flatMap((day) =>
    section(date(day[0].localStart, 'full'), day.flatMap(partsOf)),
  ),
  ...section(t('terms.wholeEvent'), partsOf(undefined)),
];

export const workColumns = (timed: boolean): SheetColumn[] => [
  ...(timed ? [{ kind: 'time' } as const] : []),
  { kind: 'count' },
  { kind: 'text' },
];

/** A corrected description stands out as a note does, and the frozen one is no longer stated as a fact. */
function aboutLine({ note, description, corrected }: WorkLine, { t }: Speaker): Pick<SheetRow, 'note' | 'description'> {
  if (corrected === undefined) return { note, description };
  const correction = corrected ? t('orders.dish.corrected', { description: corrected }) : t('orders.dish.withdrawn');
  return {
    note: note ? `${note}\n${correction}` : correction,
    description: description && t('orders.dish.was', { description }),
  };
}

/** The quantity of a line on consumption is only an estimate, and says so wherever it prints. */
export const lineTitle = (line: { name: string; onConsumption?: boolean }, { list }: Speaker): string =>
  line.onConsumption ? list([line.name, message('bill.estimate')], 'dots') : line.name;

export function workRow(line: WorkLine, timed: boolean, speaker: Speaker): SheetRow {
  const { note, description = '' } = aboutLine(line, speaker);
  return {
    cells: [...(timed ? [speaker.time(line.time ?? '')] : []), speaker.number(line.quantity), lineTitle(line, speaker)],
    note,
    description: line.partOf ? speaker.list([line.partOf, description], 'dots') : description,
  };
}

export const priceColumns = ({ t }: Speaker): SheetColumn[] => [
  { kind: 'count', label: t('orders.column.quantity') },
  { kind: 'text', label: t('orders.column.item') },
  { kind: 'amount', label: t('orders.column.price') },
  { kind: 'amount', label: t('orders.column.amount') },
];

export interface Priced {
  name: string;
  quantity: number;
  unitPrice: string;
  amount: string | bigint;
}

export const priceCells = (line: Priced, { number, amount }: Speaker): string[] => [
  number(line.quantity),
  line.name,
  amount(line.unitPrice),
  amount(line.amount),
];

/** Nothing for a room that is free of charge. */
export const rentalOf = ({ venueName, rentalPrice }: FrozenBlock, { t }: Speaker): (Priced & { amount: string })[] =>
  rentalPrice === '0.00'
    ? []
    : [{ name: t('orders.rental', { venue: venueName }), quantity: 1, unitPrice: rentalPrice, amount: rentalPrice }];

export function chargesParts(snapshot: OrderSnapshot, { t, say, money }: Speaker): SheetPart[] {
  const { lines, due } = billLines(snapshot, snapshot);
  return [
    { kind: 'heading', text: t('orders.charges') },
    {
      kind: 'bill',
      lines: lines.map(({ label, value }) => ({ label: say(label), value: say(value) })),
      due: { label: due.note ? t('orders.totalBeforeLevies') : say(due.label), value: money(due.amount) },
    },
    ...section(t('terms.field.billingNote'), textPart(snapshot.billingNote)),
  ];
}
