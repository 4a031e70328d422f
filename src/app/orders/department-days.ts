// A department's days: the work of its orders, under the dates that their functions have now, among the
// other definite functions.
import { isOption } from '../../rules/booking/event-status';
import { lineTime } from '../../rules/booking/functions';
import { correctedLines, type Descriptions } from '../../rules/orders/dishes';
import { awaitedDepartments, datesOf, hasNewCount, lastDispatched } from '../../rules/orders/orders';
import { mayCarryOn } from '../../rules/orders/outdating';
import { isWorkOf, type WorkLine } from '../../rules/orders/snapshot';
import {
  hasFewerDates,
  type Outline,
  presentStatus,
  type Standing,
  standingOf,
  workStands,
} from '../../rules/orders/standing';
import type { EventFile } from '../../rules/records/event-file';
import type { Order } from '../../rules/records/records';
import type { Schedule } from '../../rules/records/schedule-fields';
import type { Department, StoredStatus } from '../../rules/records/vocabulary';
import { distinct, formatted, message } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { functionOn, nightBefore, orderedInstead, runsInto, startingOn } from './day-functions';
import { cautionFor, dutyOf, newDatesInWords, optionStamps } from './order-caution';
import { linesOf, lineTitle, workColumns, workRow } from './schedule-parts';
import {
  boxPart,
  datesInWords,
  departmentName,
  grouped,
  section,
  type SheetFunction,
  type SheetPart,
  type Stamp,
  textPart,
} from './sheet';

/** An event, by the revision that the department has. */
interface Ordered {
  order: Order;
  status: StoredStatus;
  standings: Standing[];
  lines: WorkLine[];
  stamp: Stamp;
}

/** A function on one date. One that has moved has two entries: it has `left` its old date, and `arrived` on its new. */
interface Entry {
  event: Ordered;
  standing: Standing;
  block: Outline;
  step: 'stays' | 'left' | 'arrived';
  lines: WorkLine[];
}

/** A function of a definite event that has sent the department no order. */
interface Unordered {
  schedule: Schedule;
  block: Outline;
}

function stampFor(department: Department, order: Order, file: EventFile, speaker: Speaker): Stamp {
  const caution = mayCarryOn(order) ? undefined : cautionFor(order, false, speaker);
  if (caution) return caution;
  const awaited = awaitedDepartments(order, file.acknowledgements);
  const { text, tone } = dutyOf(department, { departments: order.departments, awaited });
  return { text: speaker.t('orders.daySheet.revision', { revision: order.revision, state: text }), tone };
}

function entriesOf(event: Ordered): Entry[] {
  return event.standings.flatMap((standing): Entry[] => {
    const { ordered, present } = standing;
    const lines = ordered ? linesOf(ordered.frozen, event.lines, event.order.snapshot) : [];
    if (present && ordered?.localStart.startsWith(present.localStart.slice(0, 10)))
      return [{ event, standing, block: present, step: 'stays', lines }];
    return [
      ...(ordered ? [{ event, standing, block: ordered, step: 'left' as const, lines: [] }] : []),
      ...(present ? [{ event, standing, block: present, step: 'arrived' as const, lines }] : []),
    ];
  });
}

function stampsOf({ event, standing: { present }, step }: Entry, speaker: Speaker): Stamp[] {
  const { t } = speaker;
  const { cancelled } = event.order;
  if (step === 'left') {
    const text = present ? t('orders.daySheet.movedTo', { date: present.localStart }) : t('orders.daySheet.removed');
    return [{ text, tone: 'danger' }, ...(cancelled ? [event.stamp] : [])];
  }
  const awaits = step === 'arrived' && !cancelled;
  return [
    ...optionStamps(event.status, speaker),
    awaits ? { text: t('orders.daySheet.awaiting'), tone: 'danger' } : event.stamp,
  ];
}

function headOf(date: string, entry: Entry, speaker: Speaker, reader: Department): Omit<SheetFunction, 'link'> {
  const { event, standing, block, step } = entry;
  const { ordered } = standing;
  const head = functionOn(date, event.order.snapshot.name, block, speaker, reader);
  if (ordered && step !== 'left') {
    head.details.push(...[orderedInstead(ordered, block, speaker, reader), ordered.frozen.note].filter(Boolean));
  }
  // Until its schedule has arrived, as on a phone that was upgraded offline, only the order knows of a move.
  const { newDates, cancelled } = event.order;
  if (ordered === standing.present && newDates.length > 0 && !cancelled)
    head.details.push(newDatesInWords(newDates, hasFewerDates(event.order), speaker));
  return { ...head, stamps: stampsOf(entry, speaker) };
}

const isTotalled = ({ order }: Ordered): boolean => workStands(order);

/** Its lines are still for the head count that was dispatched. */
const isRecounted = ({ event, standing: { ordered, present } }: Entry): boolean =>
  hasNewCount(event.order) && ordered?.pax !== present?.pax;

function totalsTable(title: string, lines: WorkLine[], recounted: Set<WorkLine>, speaker: Speaker): SheetPart[] {
  const { t, number } = speaker;
  const rows = grouped(lines, (line) => lineTitle(line, speaker)).map((same) => ({
    cells: [number(same.reduce((total, { quantity }) => total + quantity, 0)), lineTitle(same[0], speaker)],
    mark: same.some((line) => recounted.has(line)) ? t('counts.order.earlier') : undefined,
  }));
  return rows.length > 0 ? [{ kind: 'table', title, columns: workColumns(false), rows }] : [];
}

const eventsOf = (entries: Entry[]): Ordered[] => [...new Set(entries.map(({ event }) => event))];

const wholeEventLines = ({ lines, order }: Ordered): WorkLine[] => linesOf(undefined, lines, order.snapshot);

/** `entries` and `unordered` are one day's. */
function totalsOf(entries: Entry[], unordered: Unordered[], speaker: Speaker): SheetPart[] {
  const { t } = speaker;
  const recounted = entries.filter((entry) => isRecounted(entry) && entry.lines.length > 0);
  const marked = new Set(recounted.flatMap(({ lines }) => lines));
  const tables = (titles: 'firm' | 'notFirm', counts: (event: Ordered) => boolean) => {
    const counted = entries.filter(({ event }) => isTotalled(event) && counts(event));
    const [ofFunctions, ofEvents] = [counted.flatMap(({ lines }) => lines), eventsOf(counted).flatMap(wholeEventLines)];
    return [
      ...totalsTable(t(`orders.daySheet.${titles}.functions`), ofFunctions, marked, speaker),
      ...totalsTable(t(`orders.daySheet.${titles}.wholeEvents`), ofEvents, marked, speaker),
    ];
  };
  const awaits = ({ step, event }: Entry) => step === 'arrived' && !event.order.cancelled;
  const events = eventsOf(entries.filter((entry) => !awaits(entry) && !isTotalled(entry.event))).map(
    ({ order }) => order.snapshot.name,
  );
  const label = (eventName: string, { name, pax }: Outline) =>
    formatted('dots', [eventName, name, message('terms.pax', { count: pax })]);
  const named = (some: Entry[]) => distinct(some.map(({ event, block }) => label(event.order.snapshot.name, block)));
  const totals = [
    ...tables('firm', ({ status }) => !isOption(status)),
    ...tables('notFirm', ({ status }) => isOption(status)),
  ];
  // With nothing totalled, no figure could pass for the whole day's.
  const mayAdd = totals.length > 0 ? unordered.filter(({ schedule }) => !schedule.orderedElsewhere) : [];
  const functions = distinct([
    ...named(entries.filter(awaits)),
    ...mayAdd.map(({ schedule, block }) => label(schedule.name, block)),
  ]);
  return [
    ...totals,
    ...textPart(recounted.length > 0 ? t('counts.order.inTotals', { functions: named(recounted) }) : '', 'caution'),
    ...textPart(functions.length > 0 ? t('orders.daySheet.leftOutAwaiting', { functions }) : '', 'danger'),
    ...textPart(events.length > 0 ? t('orders.daySheet.leftOut', { events }) : '', 'danger'),
  ];
}

export function departmentDays(
  department: Department,
  { files, descriptionOf }: { files: EventFile[]; descriptionOf: Descriptions },
  speaker: Speaker,
): (date: string) => SheetPart[] {
  const { t } = speaker;
  const events = files.flatMap((file): Ordered[] => {
    const order = lastDispatched(file.orders);
    if (!order) return [];
    const lines = order.cancelled ? [] : correctedLines(order.snapshot, descriptionOf);
    return [
      {
        order,
        status: presentStatus(order, file.schedule),
        standings: standingOf(order, file.schedule),
        lines: lines.filter((line) => isWorkOf(department, line)),
        stamp: stampFor(department, order, file, speaker),
      },
    ];
  });
  const timed = events.some(({ lines }) => lines.some(({ time }) => time));
  const entries = events.flatMap(entriesOf);
  const unordered = files.flatMap(({ orders, schedule }): Unordered[] =>
    schedule?.status === 'definite' && !lastDispatched(orders)
      ? schedule.functions.map((block) => ({ schedule, block }))
      : [],
  );
  const everyFunction = [...entries, ...unordered];
  const nothing: Stamp = {
    text: t('orders.daySheet.nothingFor', { department: departmentName(department) }),
    tone: 'plain',
  };
  const recounted = new Set(entries.filter(isRecounted).flatMap(({ lines }) => lines));

  function markOf(event: Ordered, line: WorkLine): string | undefined {
    if (!isTotalled(event)) return t('terms.orderState.outdated');
    return recounted.has(line) ? t('counts.order.earlier') : undefined;
  }

  function withLines(event: Ordered, head: Omit<SheetFunction, 'link'>, lines: WorkLine[]): SheetPart[] {
    const { order } = event;
    const part = { ...head, link: ['/order', order.eventId, order.id] };
    const rows = lines.map((line) => Object.assign(workRow(line, timed, speaker), { mark: markOf(event, line) }));
    return rows.length > 0
      ? [part, { kind: 'table', title: head.title, untitled: true, columns: workColumns(timed), rows }]
      : [part];
  }

  function withoutOrder(date: string, { schedule, block }: Unordered): SheetPart[] {
    const stamp: Stamp = schedule.orderedElsewhere ? nothing : { text: t('orders.daySheet.noOrder'), tone: 'caution' };
    return [{ ...functionOn(date, schedule.name, block, speaker, department), stamps: [stamp] }];
  }

  function onItsDay(date: string, entry: Entry | Unordered): SheetPart[] {
    if ('schedule' in entry) return withoutOrder(date, entry);
    const { event, lines } = entry;
    const head = headOf(date, entry, speaker, department);
    // The rooms themselves are Setup's work.
    const isIdle =
      department !== 'setup' && lines.length === 0 && isTotalled(event) && wholeEventLines(event).length === 0;
    return withLines(event, isIdle ? { ...head, stamps: [...head.stamps, nothing] } : head, lines);
  }

  function sinceLastNight(date: string, entry: Entry | Unordered): SheetPart[] {
    if ('schedule' in entry) return runsInto(date, entry.block) ? withoutOrder(date, entry) : [];
    const { event, block, step } = entry;
    if (step === 'left' || event.order.cancelled) return [];
    const lines = entry.lines.filter(({ time }) => time && lineTime(time, block).startsWith(date));
    return lines.length > 0 || runsInto(date, block)
      ? withLines(event, headOf(date, entry, speaker, department), lines)
      : [];
  }

  function wholeEvent(event: Ordered): SheetPart[] {
    const lines = wholeEventLines(event);
    if (lines.length === 0) return [];
    const dates = datesOf(event.standings.flatMap(({ present }) => present ?? [])).sort();
    const head = {
      kind: 'function' as const,
      hours: t('terms.wholeEvent'),
      title: event.order.snapshot.name,
      details: [datesInWords(dates, speaker, 'day')],
      stamps: [...optionStamps(event.status, speaker), event.stamp],
    };
    return withLines(event, head, lines);
  }

  /** An outdated order's note may be the very thing that has changed. */
  function dietaryBox(event: Ordered): SheetPart[] {
    const { snapshot, cancelled } = event.order;
    const title = [
      message('terms.field.dietaryNote'),
      snapshot.name,
      isTotalled(event) ? '' : message('terms.orderState.outdated'),
    ];
    return department === 'kitchen' && !cancelled ? boxPart(speaker.list(title, 'dots'), snapshot.dietaryNote) : [];
  }

  return (date) => {
    const functions = startingOn(date, entries);
    const late = nightBefore(date, entries).filter((entry) => sinceLastNight(date, entry).length > 0);
    const held = functions.filter(({ step }) => step !== 'left');
    return [
      ...eventsOf([...late, ...held]).flatMap(dietaryBox),
      ...nightBefore(date, everyFunction).flatMap((entry) => sinceLastNight(date, entry)),
      ...startingOn(date, everyFunction).flatMap((entry) => onItsDay(date, entry)),
      ...eventsOf(held).flatMap(wholeEvent),
      ...section(t('orders.daySheet.totalsOn', { date }), totalsOf(functions, startingOn(date, unordered), speaker)),
    ];
  };
}
