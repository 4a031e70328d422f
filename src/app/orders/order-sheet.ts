// The event order: what changed, then the work, then the money.
import { hasGuarantee } from '../../rules/booking/guarantees';
import { sum, toHundredths } from '../../rules/money/money';
import { altersWork } from '../../rules/orders/change-facts';
import { correctedLines, type Descriptions } from '../../rules/orders/dishes';
import { ownChanges, type RevisionChanges } from '../../rules/orders/missed-changes';
import { datesOf, NUMBER_PENDING } from '../../rules/orders/orders';
import { isWorkOf } from '../../rules/orders/snapshot';
import type { OrderSnapshot, Signature } from '../../rules/records/order-fields';
import type { Order } from '../../rules/records/records';
import type { Schedule } from '../../rules/records/schedule-fields';
import { type Department, DEPARTMENTS } from '../../rules/records/vocabulary';
import { formatted } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { changeParts } from './change-parts';
import { cautionFor, optionStamps, whyOutdated } from './order-caution';
import { newCounts, presentParts } from './present-parts';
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
  workColumns,
  workRow,
} from './schedule-parts';
import {
  boxPart,
  datesInWords,
  departmentList,
  departmentName,
  factsPart,
  grouped,
  section,
  type Sheet,
  type SheetPart,
  textPart,
} from './sheet';

interface Reading {
  /** This device has a step of the order still to send. */
  unsent?: boolean;
  /** Where an order that is still on its way will go. */
  recipients?: Department[];
  /** The reader's, whose changes come first. */
  department?: Department;
  /** Leaves out the other departments' lines, and the prices. */
  ownWork?: boolean;
  /** In place of the order's own, for a department that may have missed some. */
  changes?: RevisionChanges[];
  descriptions?: Descriptions;
  schedule?: Schedule;
}

const GROUPS = [
  { kind: 'menu', department: 'kitchen' } as const,
  ...DEPARTMENTS.map((department) => ({ kind: 'requirements', department }) as const),
];

export const signed = (signature: Signature | undefined, { list }: Speaker): string =>
  signature ? list([signature.name, formatted('dateTime', signature.at)], 'commas') : '';

type Marks = Map<string | null, string>;

/** The word that marks each added or changed function and line, by its id. One that was added and then changed is new. */
function marksOf(revisions: readonly RevisionChanges[], { t }: Speaker): Marks {
  const changes = revisions.flatMap(({ list }) => list).filter(altersWork);
  const marks: Marks = new Map();
  for (const mark of ['changed', 'added'] as const) {
    for (const { step, line, place } of changes) {
      const id = (line ?? place)?.id;
      if (id && step === mark) marks.set(id, t(`orders.mark.${mark}`));
    }
  }
  return marks;
}

interface WorkReading {
  only: Department | undefined;
  marks: Marks;
  descriptions: Descriptions;
  counts: ReturnType<typeof newCounts>;
}

function workParts(
  snapshot: OrderSnapshot,
  { only, marks, descriptions, counts }: WorkReading,
  speaker: Speaker,
): SheetPart[] {
  const { t } = speaker;
  const lines = correctedLines(snapshot, descriptions).filter((line) => !only || isWorkOf(only, line));
  const timed = lines.some(({ time }) => time);
  const groups = GROUPS.map((group) => ({
    ...group,
    title: t(`orders.group.${group.kind}`, { department: departmentName(group.department) }),
  }));
  const work = byDay(snapshot, speaker, (block) => {
    const own = linesOf(block, lines, snapshot);
    const tables = groups.flatMap(({ kind, department, title }): SheetPart[] => {
      const rows = own
        .filter((line) => line.kind === kind && line.department === department)
        .map((line) => Object.assign(workRow(line, timed, speaker), { mark: marks.get(line.id) }));
      return rows.length > 0 ? [{ kind: 'table', title, columns: workColumns(timed), rows }] : [];
    });
    if (!block) return tables;
    const [part, mark] = [functionPart(block, snapshot, speaker, only), marks.get(block.id)];
    if (block.note) part.details.push(block.note);
    // A department's view has the event's status only after the work.
    if (only) part.stamps.push(...optionStamps(snapshot.status, speaker));
    if (mark) part.stamps.push({ text: mark, tone: 'caution' });
    return [part, ...textPart(counts.get(block) ?? '', 'caution'), ...tables];
  });
  // The rooms themselves are Setup's work.
  const idle = only && only !== 'setup' && lines.length === 0;
  return idle ? [...textPart(t('orders.noLinesFor', { department: departmentName(only) }), 'plain'), ...work] : work;
}

/** An item has one row for each of its prices, however many functions it is in. */
function priceParts(snapshot: OrderSnapshot, speaker: Speaker): SheetPart[] {
  const lines = [
    ...snapshot.blocks.flatMap((block) => rentalOf(block, speaker)),
    ...snapshot.menu.map((line) => ({ ...line, name: lineTitle(line, speaker) })),
    ...snapshot.requirements,
  ];
  const rows = grouped(lines, ({ name, unitPrice }) => `${unitPrice} ${name}`).map((same) => {
    const quantity = same.reduce((total, line) => total + line.quantity, 0);
    const amount = sum(same.map((line) => toHundredths(line.amount)));
    return { cells: priceCells({ name: same[0].name, unitPrice: same[0].unitPrice, quantity, amount }, speaker) };
  });
  const title = speaker.t('orders.prices');
  return section(
    title,
    rows.length > 0 ? [{ kind: 'table', title, untitled: true, columns: priceColumns(speaker), rows }] : [],
  );
}

function eventFacts({ snapshot, cancelled }: Order, recipients: Department[], speaker: Speaker): SheetPart {
  const { t, say } = speaker;
  const copied = recipients.length > 0 && !recipients.includes('setup');
  const departments = departmentList(recipients);
  return factsPart([
    { label: t('orders.fact.client'), value: snapshot.clientName },
    { label: t('orders.fact.contact'), value: snapshot.clientNote },
    { ...paxFact(snapshot, speaker), strong: !snapshot.blocks.some(hasGuarantee) },
    { label: t('terms.field.ownerId'), value: snapshot.ownerName },
    { label: t('terms.field.typeId'), value: snapshot.typeName },
    { label: t('orders.fact.status'), value: t(`terms.status.${cancelled ? 'cancelled' : snapshot.status}`) },
    { label: t('orders.fact.goesTo'), value: copied ? t('orders.withCopy', { departments }) : say(departments) },
  ]);
}

function signOff(
  { signatures, comment, departments, outdated }: Order,
  unsent: boolean,
  speaker: Speaker,
): SheetPart[] {
  const { t, say, dateTime } = speaker;
  const steps = ['submitted', 'approved', 'rejected'] as const;
  return [
    { kind: 'heading', text: t('orders.signOff'), closes: true },
    factsPart([
      { label: t('orders.fact.generated'), value: dateTime(signatures.generated.at) },
      ...steps.map((step) => ({ label: t(`terms.orderState.${step}`), value: signed(signatures[step], speaker) })),
      { label: t('terms.field.comment'), value: comment ?? '' },
      { label: t('orders.fact.sentTo'), value: unsent && !outdated ? '' : say(departmentList(departments)) },
    ]),
  ];
}

export function orderSheet(order: Order, reader: Speaker, reading: Reading = {}): Sheet {
  const { unsent = false, recipients = [], department, ownWork } = reading;
  const { changes: revisions = ownChanges(order), descriptions = () => undefined } = reading;
  const { snapshot } = order;
  const speaker = reader.inCurrency(snapshot.currency);
  const { t } = speaker;
  const only = ownWork ? department : undefined;
  const [number, revision] = [
    order.number ?? speaker.say(NUMBER_PENDING),
    t('rules.order.unnumbered', { revision: order.revision }),
  ];
  const caution = cautionFor(order, unsent, speaker);
  const changes = changeParts(revisions, { department, priced: !only }, speaker);
  const facts = eventFacts(order, recipients, speaker);
  const counts = newCounts(order, reading.schedule, speaker, only);
  const work = workParts(snapshot, { only, marks: marksOf(revisions, speaker), descriptions, counts }, speaker);
  const dietTitle = speaker.list(
    [t('terms.field.dietaryNote'), order.outdatedBy.includes('diet') ? t('terms.orderState.outdated') : ''],
    'dots',
  );
  return {
    label: only ? t('orders.labelFor', { department: departmentName(only) }) : t('terms.entity.EventOrder'),
    number,
    revision,
    caution: caution?.text ?? '',
    subject: snapshot.name,
    fileName: `${number} ${revision.toLowerCase()}`,
    parts: [
      {
        kind: 'title',
        hotel: snapshot.propertyName,
        name: snapshot.name,
        dates: datesInWords(datesOf(snapshot.blocks), speaker),
      },
      ...textPart(whyOutdated(order, speaker), caution?.tone),
      ...(!only || only === 'kitchen' ? boxPart(dietTitle, snapshot.dietaryNote) : []),
      ...presentParts(order, reading.schedule, speaker, only),
      ...changes.first,
      ...(only
        ? [...work, ...section(t('terms.field.event'), [facts]), ...changes.rest]
        : [
            ...changes.rest,
            ...(revisions.length > 0 ? section(t('terms.field.event'), [facts]) : [facts]),
            ...work,
            ...priceParts(snapshot, speaker),
            ...chargesParts(snapshot, speaker),
          ]),
      ...signOff(order, unsent, speaker),
    ],
  };
}
