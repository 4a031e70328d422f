// What changed since the last dispatched revision, as its reader has it.
import {
  altersWork,
  type ChangedField,
  type ChangedValue,
  concerns,
  type Edit,
  type OrderChange,
  type OrderChanges,
  type Place,
} from '../../rules/orders/order-changes';
import type { LocalSpan } from '../../rules/time/property-time';
import type { PlainKey } from '../../rules/words/catalogue';
import { formatted, message, type Words } from '../../rules/words/message';
import type { Speaker } from '../../rules/words/speaker';
import type { Department, StoredStatus } from '../../rules/words/vocabulary';
import { departmentName, grouped, section, type SheetPart, textPart } from './sheet';

const asTyped = (value: string): Words => value;
const asAmount = (value: string): Words => formatted('amount', value);
const asCount = (value: number): Words => message('orders.changes.figure', { value });
const asPlace = ({ name, venueName, localStart }: Place): Words =>
  formatted('dots', [formatted('day', localStart), formatted('time', localStart), name || venueName]);

const FIELDS: Record<ChangedField, [label: PlainKey, inWords: (value: never) => Words]> = {
  pax: ['terms.field.pax', asCount],
  status: ['orders.fact.status', (status: StoredStatus) => message(`terms.status.${status}`)],
  name: ['terms.field.name', asTyped],
  clientName: ['orders.fact.client', asTyped],
  clientNote: ['orders.fact.contact', asTyped],
  typeName: ['terms.field.typeId', asTyped],
  billingNote: ['terms.field.billingNote', asTyped],
  total: ['terms.field.total', asAmount],
  service: ['terms.field.service', asAmount],
  tax: ['terms.field.tax', asAmount],
  payable: ['terms.field.payable', asAmount],
  when: ['terms.field.date', (span: LocalSpan) => formatted('span', span)],
  venueName: ['terms.field.venueId', asTyped],
  setupStyle: ['terms.field.setupStyle', asTyped],
  note: ['terms.field.note', asTyped],
  rentalPrice: ['terms.field.rentalPrice', asAmount],
  quantity: ['terms.field.quantity', asCount],
  time: ['terms.field.time', (time: string) => formatted('time', time)],
  description: ['terms.field.description', asTyped],
  unitPrice: ['terms.field.unitPrice', asAmount],
  function: ['terms.field.blockId', asPlace],
};

function editInWords({ field, was, is }: Edit): { field: Words; was: Words; is: Words } {
  const dateOf = (span: ChangedValue) => (span as LocalSpan).localStart.slice(0, 10);
  const [label, inWords] =
    field === 'when' && dateOf(was) === dateOf(is)
      ? (['terms.field.time', (span: LocalSpan) => formatted('hours', span)] as const)
      : FIELDS[field];
  const nothing = message(field === 'function' ? 'terms.wholeEvent' : 'orders.changes.empty');
  const side = (value: ChangedValue) => (value ? inWords(value as never) : nothing);
  return { field: message(label), was: side(was), is: side(is) };
}

function changeInWords(change: OrderChange, { t }: Speaker): string {
  const { line, place } = change;
  if (change.step === 'changed') {
    const { field, was, is } = editInWords(change);
    return line && change.field !== 'quantity'
      ? t('orders.changes.lineEdit', { item: line.name, field, was, is })
      : t('orders.changes.edit', { what: line?.name ?? field, was, is });
  }
  if (line) return t(`orders.changes.${change.step}Line`, { quantity: line.quantity, item: line.name });
  const what = formatted('dots', place ? [place.venueName, formatted('hours', place)] : []);
  return t(`orders.changes.${change.step}Function`, { what });
}

/** A table for each function. Changes to prices and the like follow those to the work. */
function changeTables(changes: OrderChange[], speaker: Speaker): SheetPart[] {
  const { t, say, time } = speaker;
  const inOrder = [...changes.filter(altersWork), ...changes.filter((change) => !altersWork(change))];
  return grouped(inOrder, (change) => JSON.stringify([altersWork(change), change.place ?? !change.line])).map(
    (same) => {
      const [{ place, line }] = same;
      const timed = same.some((change) => change.line?.time);
      const title = altersWork(same[0]) ? 'terms.field.event' : 'orders.changes.office';
      return {
        kind: 'table',
        title: place ? say(asPlace(place)) : t(line ? 'terms.wholeEvent' : title),
        columns: timed ? [{ kind: 'time' }, { kind: 'text' }] : [{ kind: 'text' }],
        rows: same.map((change) => ({
          cells: [...(timed ? [time(change.line?.time ?? '')] : []), changeInWords(change, speaker)],
          note: change.step === 'added' ? change.line?.note : '',
          strong: change.step !== 'changed',
        })),
      };
    },
  );
}

/** A department has its own changes `first`, and the `rest` apart. Anyone else has them all first. */
export function changeParts(
  changes: OrderChanges | null,
  department: Department | undefined,
  speaker: Speaker,
): Record<'first' | 'rest', SheetPart[]> {
  if (!changes) return { first: [], rest: [] };
  const { t } = speaker;
  const isOwn = (change: OrderChange) => !department || concerns(department, change);
  const [heading, others] = [t('orders.changes.since', { revision: changes.since }), t('orders.changes.others')];
  const own = changeTables(changes.list.filter(isOwn), speaker);
  const nothing = department
    ? t('orders.changes.noneFor', { department: departmentName(department) })
    : t('orders.changes.none');
  const rest = changes.list.filter((change) => !isOwn(change));
  return {
    first: section(heading, own.length > 0 ? own : textPart(nothing, 'good')),
    rest: section(others, changeTables(rest, speaker)),
  };
}
