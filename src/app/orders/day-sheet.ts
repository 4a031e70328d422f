// Every function of some days, in time order: a department's from its orders, and anyone else's from the events.
import { headCount } from '../../rules/booking/functions';
import { awaitedDepartments, datesOf, lastDispatched, orderState } from '../../rules/orders/orders';
import { mayCarryOn } from '../../rules/orders/outdating';
import { type FrozenBlock, type WorkLine, workLines } from '../../rules/orders/snapshot';
import type { EventFile } from '../../rules/records/event-file';
import { ascending, type Order } from '../../rules/records/records';
import type { EventSummary } from '../../rules/records/summary';
import type { LocalSpan, Span } from '../../rules/time/property-time';
import { message } from '../../rules/words/message';
import type { Speaker } from '../../rules/words/speaker';
import type { Department } from '../../rules/words/vocabulary';
import { cautionFor, dutyOf, newDatesInWords, STATE_TONES } from './order-caution';
import { linesOf, workColumns, workRow } from './schedule-parts';
import {
  datesInWords,
  departmentList,
  departmentName,
  grouped,
  section,
  type Sheet,
  type SheetFunction,
  type SheetPart,
  type Stamp,
  textPart,
} from './sheet';

export interface DaySheetRequest {
  dates: string[];
  /** Of the events for which `isOnDaySheet` holds. */
  files: EventFile[];
  /** Only for operations. */
  department: Department | undefined;
  hotelName: string;
  /** By the hotel's clock, so that paper shows how old it is. */
  now: string;
  nameOf(id: string): string;
  isPending(id: string): boolean;
}

export function isOnDaySheet({ event, orders }: EventSummary, days: Span, forOperations: boolean): boolean {
  const booked = event?.status === 'definite' || event?.status === 'tentative' ? event : undefined;
  const blocks: Span[] = (forOperations ? lastDispatched(orders) : booked)?.blocks ?? [];
  return blocks.some(({ start }) => start >= days.start && start < days.end);
}

type Booked = Pick<FrozenBlock, 'name' | 'venueName' | 'setupStyle' | 'pax' | 'note'> & LocalSpan;

function functionOf(event: { name: string; pax: number }, block: Booked, { hours, list }: Speaker) {
  const pax = message('terms.pax', { count: headCount(block, event) });
  return {
    kind: 'function' as const,
    hours: hours(block),
    title: list([event.name, block.name], 'dots'),
    details: [list([block.venueName, block.setupStyle, pax], 'dots'), block.note].filter(Boolean),
  };
}

const onDate = <Entry extends { block: Booked }>(date: string, entries: Entry[]): Entry[] =>
  entries
    .filter(({ block }) => block.localStart.startsWith(date))
    .sort(
      (a, b) =>
        ascending(a.block.localStart, b.block.localStart) ||
        ascending(a.block.name || a.block.venueName, b.block.name || b.block.venueName),
    );

/** The revision that the departments have, and any later one that is on its way. */
function orderStamps({ orders, acknowledgements }: EventFile, request: DaySheetRequest, { t }: Speaker): Stamp[] {
  const revisions = [...new Set([lastDispatched(orders), orders.at(-1)])].filter((order) => order !== undefined);
  if (revisions.length === 0) return [{ text: t('orders.daySheet.noOrder'), tone: 'danger' }];
  return revisions.map((order) => {
    const held = orderState(order, acknowledgements);
    const state = held === 'dispatched' && request.isPending(order.id) ? 'approved' : held;
    if (state === 'dispatched') {
      const departments = departmentList(awaitedDepartments(order, acknowledgements));
      return { text: t('orders.waitingFor', { departments }), tone: 'caution' };
    }
    const text = t('orders.daySheet.revision', {
      revision: order.revision,
      state: message(`terms.orderState.${state}`),
    });
    return { text, tone: STATE_TONES[state] };
  });
}

function eventDays(request: DaySheetRequest, speaker: Speaker): (date: string) => SheetPart[] {
  const entries = request.files.flatMap((file) => {
    const { event } = file;
    if (!event) return [];
    const stamps = orderStamps(file, request, speaker);
    if (event.status === 'tentative') stamps.unshift({ text: speaker.t('terms.status.tentative'), tone: 'plain' });
    return file.blocks.map((block) => ({
      event,
      stamps,
      block: Object.assign({ venueName: request.nameOf(block.venueId) }, block),
    }));
  });
  return (date) =>
    onDate(date, entries).map(({ event, block, stamps }) => ({
      ...functionOf(event, block, speaker),
      stamps,
      link: ['/event', event.id],
    }));
}

function stampFor(department: Department, order: Order, file: EventFile, speaker: Speaker): Stamp {
  const caution = cautionFor(order, false, speaker);
  if (caution) return caution;
  const awaited = awaitedDepartments(order, file.acknowledgements);
  const { text, tone } = dutyOf(department, { departments: order.departments, awaited });
  return { text: speaker.t('orders.daySheet.revision', { revision: order.revision, state: text }), tone };
}

function totalsTable(title: string, lines: WorkLine[], { number }: Speaker): SheetPart[] {
  const rows = grouped(lines, ({ name }) => name).map((same) => ({
    cells: [number(same.reduce((total, { quantity }) => total + quantity, 0)), same[0].name],
  }));
  return rows.length > 0 ? [{ kind: 'table', title, columns: workColumns(false), rows }] : [];
}

function departmentDays(department: Department, files: EventFile[], speaker: Speaker): (date: string) => SheetPart[] {
  const { t } = speaker;
  const held = files.flatMap((file) => {
    const order = lastDispatched(file.orders);
    if (!order) return [];
    const lines = order.cancelled ? [] : workLines(order.snapshot).filter((line) => line.department === department);
    return { order, lines, stamp: stampFor(department, order, file, speaker) };
  });
  const timed = held.some(({ lines }) => lines.some(({ time }) => time));
  const entries = held.flatMap((entry) => entry.order.snapshot.blocks.map((block) => ({ ...entry, block })));

  /** A function with its lines, or with no block, the whole event's lines. */
  function partsOf({ order, lines, stamp }: (typeof held)[number], block?: FrozenBlock): SheetPart[] {
    const { snapshot, newDates, cancelled } = order;
    const mark = mayCarryOn(order) ? undefined : t('terms.orderState.outdated');
    const rows = linesOf(block, lines, snapshot).map((line) => Object.assign(workRow(line, timed, speaker), { mark }));
    if (!block && rows.length === 0) return [];
    const head = block
      ? functionOf(snapshot, block, speaker)
      : {
          kind: 'function' as const,
          hours: t('terms.wholeEvent'),
          title: snapshot.name,
          details: [datesInWords(datesOf(snapshot.blocks), speaker, 'day')],
        };
    if (newDates.length > 0 && !cancelled) head.details.push(newDatesInWords(newDates, speaker));
    const part: SheetFunction = { ...head, stamps: [stamp], link: ['/order', order.eventId, order.id] };
    return rows.length > 0
      ? [part, { kind: 'table', title: head.title, untitled: true, columns: workColumns(timed), rows }]
      : [part];
  }

  return (date) => {
    const functions = onDate(date, entries);
    const events = held.filter(({ order }) => functions.some((entry) => entry.order === order));
    const counted = (from: ((typeof held)[number] & { block?: FrozenBlock })[]) =>
      from
        .filter(({ order }) => mayCarryOn(order))
        .flatMap(({ order, lines, block }) => linesOf(block, lines, order.snapshot));
    const leftOut = events.filter(({ order }) => !mayCarryOn(order)).map(({ order }) => order.snapshot.name);
    const totals = [
      ...totalsTable(t('orders.daySheet.totals'), counted(functions), speaker),
      ...totalsTable(t('orders.daySheet.wholeEventTotals'), counted(events), speaker),
      ...textPart(leftOut.length > 0 ? t('orders.daySheet.leftOut', { events: leftOut }) : '', 'danger'),
    ];
    return [
      ...functions.flatMap((entry) => partsOf(entry, entry.block)),
      ...events.flatMap((entry) => partsOf(entry)),
      ...section(t('orders.daySheet.totalsOn', { date }), totals),
    ];
  };
}

export function daySheet(request: DaySheetRequest, speaker: Speaker): Sheet {
  const { dates, files, department, hotelName, now } = request;
  const { t, date, list } = speaker;
  const partsOn = department ? departmentDays(department, files, speaker) : eventDays(request, speaker);
  const title = t('orders.daySheet.title');
  return {
    label: list([title, department ? departmentName(department) : ''], 'dots'),
    number: datesInWords(dates, speaker, 'date'),
    revision: '',
    caution: '',
    subject: list([hotelName, message('orders.daySheet.asOf', { now })], 'dots'),
    fileName: [title, ...new Set([dates[0], dates.at(-1)])].join(' '),
    parts: dates.flatMap((day) => {
      const parts = partsOn(day);
      const nothing = t(department ? 'orders.daySheet.noOrders' : 'orders.daySheet.noEvents');
      return section(date(day, 'full'), parts.length > 0 ? parts : textPart(nothing));
    }),
  };
}
