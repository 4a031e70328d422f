// What changed in one revision or in several, as its reader has it.
import { diffArrays } from 'diff';
import { keptInWords } from '../../rules/history/value-words';
import { altersWork, concerns, factsOf, isAboutMoney } from '../../rules/orders/change-facts';
import type { RevisionChanges } from '../../rules/orders/missed-changes';
import type { ChangedField, ChangedValue, Edit, OrderChange, Place } from '../../rules/records/order-fields';
import type { Department } from '../../rules/records/vocabulary';
import type { LocalSpan } from '../../rules/time/property-time';
import type { PlainKey } from '../../words/catalogue';
import { fieldLabel } from '../../words/field-label';
import { formatted, message, type Words } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { departmentName, grouped, section, type SheetPart, type SheetRow, textPart } from './sheet';

const asPlace = ({ name, venueName, localStart }: Place): Words =>
  formatted('dots', [formatted('day', localStart), formatted('time', localStart), name || venueName]);

/** Where an order has its own word for a field. */
const LABELS: Partial<Record<ChangedField, PlainKey>> = {
  status: 'orders.fact.status',
  clientName: 'orders.fact.client',
  clientNote: 'orders.fact.contact',
};

function editInWords(change: OrderChange & Edit): { field: Words; was: Words; is: Words } {
  const { field, was, is } = change;
  const facts = factsOf(change);
  const dateOf = (span: ChangedValue) => (span as LocalSpan).localStart.slice(0, 10);
  const sameDay = field === 'when' && dateOf(was) === dateOf(is);
  function side(value: ChangedValue): Words {
    if (field === 'function') return value ? asPlace(value as Place) : message('terms.wholeEvent');
    if (field === 'when') return formatted(sameDay ? 'hours' : 'span', value as LocalSpan);
    if (typeof value === 'number') return message('orders.changes.figure', { value });
    return keptInWords(facts, value) || message('orders.changes.empty');
  }
  const label = sameDay ? 'terms.field.time' : LABELS[field];
  return { field: label ? message(label) : fieldLabel(facts.label), was: side(was), is: side(is) };
}

type Stretch = Record<'removed' | 'added', string>;

/** The stretches in which two notes differ, or none if they share no paragraph and are best read whole. */
function differingParagraphs(change: OrderChange & Edit): Stretch[] {
  if (factsOf(change).kind !== 'note') return [];
  const paragraphs = (note: ChangedValue) => (note as string).split(/\s*\n\s*/).filter(Boolean);
  const runs = diffArrays(paragraphs(change.was), paragraphs(change.is));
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
