// What changed since the last dispatched revision, as its reader has it.
import {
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
import { departmentName, section, type SheetPart, textPart } from './sheet';

const asTyped = (value: string): Words => value;
const asAmount = (value: string): Words => formatted('amount', value);
const asCount = (value: number): Words => message('orders.changes.figure', { value });
const asPlace = ({ name, venueName, localStart }: Place): Words =>
  formatted('commas', [name || venueName, formatted('day', localStart), formatted('time', localStart)]);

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
  const item = line && formatted('commas', [line.name, line.time ? formatted('time', line.time) : '']);
  if (change.step === 'changed') {
    const { field, was, is } = editInWords(change);
    if (!item) return t('orders.changes.edit', { what: field, was, is });
    if (change.field === 'quantity') return t('orders.changes.edit', { what: item, was, is });
    return t('orders.changes.lineEdit', { item: change.field === 'time' ? line.name : item, field, was, is });
  }
  if (item) return t(`orders.changes.${change.step}Line`, { quantity: line.quantity, item });
  const what = formatted('dots', place ? [place.name, place.venueName, formatted('hours', place)] : []);
  return t(`orders.changes.${change.step}Function`, { what });
}

function changeTable(title: string, changes: OrderChange[], speaker: Speaker): SheetPart[] {
  const { t, date, time } = speaker;
  const places = changes.map(({ place, line }) => {
    if (!place) return t(line ? 'terms.wholeEvent' : 'terms.field.event');
    return `${date(place.localStart, 'day')} ${time(place.localStart)}\n${place.name || place.venueName}`;
  });
  const rows = changes.map((change, index) => ({
    cells: [places[index] === places[index - 1] ? '' : (places[index] ?? ''), changeInWords(change, speaker)],
    notes: change.step === 'added' && change.line?.note ? [change.line.note] : [],
  }));
  return rows.length > 0
    ? [{ kind: 'table', title, untitled: true, columns: [{ kind: 'place' }, { kind: 'text' }], rows }]
    : [];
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
  const own = changeTable(heading, changes.list.filter(isOwn), speaker);
  const nothing = department
    ? t('orders.changes.noneFor', { department: departmentName(department) })
    : t('orders.changes.none');
  const rest = changes.list.filter((change) => !isOwn(change));
  return {
    first: section(heading, own.length > 0 ? own : textPart(nothing, 'good')),
    rest: section(others, changeTable(others, rest, speaker)),
  };
}
