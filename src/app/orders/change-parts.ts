// What changed in one revision or in several, as its reader has it.
import { diffArrays } from 'diff';
import type { RevisionChanges } from '../../rules/orders/missed-changes';
import {
  altersWork,
  type ChangedField,
  type ChangedValue,
  concerns,
  type Edit,
  isAboutMoney,
  type OrderChange,
  type Place,
} from '../../rules/orders/order-changes';
import type { LocalSpan } from '../../rules/time/property-time';
import type { PlainKey } from '../../rules/words/catalogue';
import { formatted, message, type Words } from '../../rules/words/message';
import type { Speaker } from '../../rules/words/speaker';
import type { Department, StoredStatus } from '../../rules/words/vocabulary';
import { departmentName, grouped, section, type SheetPart, type SheetRow, textPart } from './sheet';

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

const NOTES: ChangedField[] = ['note', 'clientNote', 'billingNote', 'description'];

type Stretch = Record<'removed' | 'added', string>;

/** The stretches in which two notes differ, or none if they share no paragraph and are best read whole. */
function differingParagraphs({ field, was, is }: Edit): Stretch[] {
  if (!NOTES.includes(field)) return [];
  const paragraphs = (note: ChangedValue) => (note as string).split(/\s*\n\s*/).filter(Boolean);
  const runs = diffArrays(paragraphs(was), paragraphs(is));
  if (runs.every(({ added, removed }) => added || removed)) return [];
  const stretches: Stretch[] = [];
  let stretch: Stretch | undefined;
  for (const { added, removed, value } of runs) {
    if (added || removed) {
      if (!stretch) stretches.push((stretch = { removed: '', added: '' }));
      stretch[added ? 'added' : 'removed'] = value.join('\n');
    } else stretch = undefined;
  }
  return stretches;
}

type ChangeRow = Omit<SheetRow, 'cells'> & { text: string };

function editRows(change: OrderChange & Edit, { t }: Speaker): ChangeRow[] {
  const { line } = change;
  const { field, was, is } = editInWords(change);
  if (change.field === 'status' && change.was === 'cancelled')
    return [{ text: t('orders.changes.backOn', { status: is }), strong: true }];
  const stretches = differingParagraphs(change);
  if (stretches.length > 0) {
    return stretches.map(({ added, removed }) => ({
      text: t('orders.changes.inPart', { what: formatted('dots', [line?.name ?? '', field]) }),
      note: added && t('orders.changes.addedText', { text: added }),
      description: removed && t('orders.changes.removedText', { text: removed }),
    }));
  }
  const text =
    line && change.field !== 'quantity'
      ? t('orders.changes.lineEdit', { item: line.name, field, was, is })
      : t('orders.changes.edit', { what: line?.name ?? field, was, is });
  return [{ text }];
}

function changeRows(change: OrderChange, speaker: Speaker): ChangeRow[] {
  if (change.step === 'changed') return editRows(change, speaker);
  const { line, place, step } = change;
  const what = formatted('dots', place ? [place.venueName, formatted('hours', place)] : []);
  const text = line
    ? speaker.t(`orders.changes.${step}Line`, { quantity: line.quantity, item: line.name })
    : speaker.t(`orders.changes.${step}Function`, { what });
  return [{ text, note: line?.note, strong: true }];
}

/** A table for each function. Changes to prices and the like follow those to the work. */
function changeTables(changes: OrderChange[], revision: Words, speaker: Speaker): SheetPart[] {
  const { list, time } = speaker;
  const inOrder = [...changes.filter(altersWork), ...changes.filter((change) => !altersWork(change))];
  return grouped(inOrder, (change) => JSON.stringify([altersWork(change), change.place ?? !change.line])).map(
    (same) => {
      const [{ place, line }] = same;
      const timed = same.some((change) => change.line?.time);
      const title = altersWork(same[0]) ? 'terms.field.event' : 'orders.changes.office';
      return {
        kind: 'table',
        title: list([revision, place ? asPlace(place) : message(line ? 'terms.wholeEvent' : title)], 'dots'),
        columns: timed ? [{ kind: 'time' }, { kind: 'text' }] : [{ kind: 'text' }],
        rows: same.flatMap((change) =>
          changeRows(change, speaker).map(({ text, ...row }) => ({
            cells: timed ? [time(change.line?.time ?? ''), text] : [text],
            ...row,
          })),
        ),
      };
    },
  );
}

/** A department has its own changes `first`, and the `rest` apart. Anyone else has them all first. */
export function changeParts(
  newestFirst: readonly RevisionChanges[],
  { department, priced }: { department: Department | undefined; priced: boolean },
  speaker: Speaker,
): Record<'first' | 'rest', SheetPart[]> {
  const oldest = newestFirst.at(-1);
  if (!oldest) return { first: [], rest: [] };
  const { t } = speaker;
  const tablesOf = (isShown: (change: OrderChange) => boolean) =>
    newestFirst.flatMap(({ revision, list }) =>
      changeTables(
        list.filter((change) => isShown(change) && (priced || !isAboutMoney(change))),
        newestFirst.length > 1 ? message('rules.order.unnumbered', { revision }) : '',
        speaker,
      ),
    );
  const isOwn = (change: OrderChange) => !department || concerns(department, change);
  const [own, rest] = [tablesOf(isOwn), tablesOf((change) => !isOwn(change))];
  const nothing = department
    ? t('orders.changes.noneFor', { department: departmentName(department) })
    : t('orders.changes.none');
  return {
    first: section(
      t('orders.changes.since', { revision: oldest.since }),
      own.length > 0 ? own : textPart(nothing, 'good'),
    ),
    rest: section(t('orders.changes.others'), rest),
  };
}
