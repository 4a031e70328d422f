// Every function of some days, in time order: a department's from its orders and schedules, and anyone else's from the events.
import { headCounts } from '../../rules/booking/functions';
import type { Descriptions } from '../../rules/orders/dishes';
import { awaitedDepartments, lastDispatched, orderState } from '../../rules/orders/orders';
import { takesAcknowledgements } from '../../rules/orders/outdating';
import type { EventSummary } from '../../rules/overview/summary';
import type { EventFile } from '../../rules/records/event-file';
import { LONGEST_BLOCK_MINUTES, minutesLater } from '../../rules/records/locks';
import type { Department } from '../../rules/records/vocabulary';
import type { Span } from '../../rules/time/property-time';
import { message } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { functionOn, nightBefore, runsInto, startingOn } from './day-functions';
import { departmentDays } from './department-days';
import { STATE_TONES } from './order-caution';
import {
  datesInWords,
  departmentList,
  departmentName,
  section,
  type Sheet,
  type SheetPart,
  type Stamp,
  textPart,
} from './sheet';

export interface DaySheetRequest {
  dates: string[];
  /** Of the events that `onDaySheet` picks. */
  files: EventFile[];
  /** Only for operations. */
  department: Department | undefined;
  /** Set if the device lacks the orders from before this date. */
  ordersFrom?: string;
  hotelName: string;
  /** By the hotel's clock, so that paper shows how old it is. */
  now: string;
  descriptionOf: Descriptions;
  nameOf(id: string): string;
  isPending(id: string): boolean;
}

/** Also takes in the day before, whose functions can run past midnight. */
export function onDaySheet(days: Span, forOperations: boolean): (summary: EventSummary) => boolean {
  const earliest = minutesLater(days.start, -LONGEST_BLOCK_MINUTES);
  const isOn = ({ start }: Pick<Span, 'start'>) => start >= earliest && start < days.end;
  return ({ event, orders, unordered }) => {
    if (unordered) return unordered.some((start) => isOn({ start }));
    if (!forOperations)
      return (event?.status === 'definite' || event?.status === 'tentative') && event.blocks.some(isOn);
    const order = lastDispatched(orders);
    return !!(order?.blocks.some(isOn) || order?.present?.some(isOn));
  };
}

/** The revision that the departments have, and any later one that is on its way. */
function orderStamps({ orders, acknowledgements }: EventFile, request: DaySheetRequest, { t }: Speaker): Stamp[] {
  const revisions = [...new Set([lastDispatched(orders), orders.at(-1)])].filter((order) => order !== undefined);
  if (revisions.length === 0) return [{ text: t('orders.daySheet.noOrder'), tone: 'danger' }];
  return revisions.flatMap((order): Stamp[] => {
    const held = orderState(order, acknowledgements);
    const state = held === 'dispatched' && request.isPending(order.id) ? 'approved' : held;
    const awaited =
      state !== 'approved' && takesAcknowledgements(order) ? awaitedDepartments(order, acknowledgements) : [];
    const waiting: Stamp[] =
      awaited.length > 0
        ? [{ text: t('orders.waitingFor', { departments: departmentList(awaited) }), tone: 'caution' }]
        : [];
    if (state === 'dispatched') return waiting;
    const text = t('orders.daySheet.revision', {
      revision: order.revision,
      state: message(`terms.orderState.${state}`),
    });
    return [{ text, tone: STATE_TONES[state] }, ...waiting];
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
      block: Object.assign({}, block, { venueName: request.nameOf(block.venueId) }, headCounts(block, event)),
    }));
  });
  return (date) =>
    [...nightBefore(date, entries).filter(({ block }) => runsInto(date, block)), ...startingOn(date, entries)].map(
      ({ event, block, stamps }) => {
        const head = functionOn(date, event.name, block, speaker);
        return { ...head, details: [...head.details, block.note].filter(Boolean), stamps, link: ['/event', event.id] };
      },
    );
}

export const fileNameOf = (title: string, dates: readonly string[]): string =>
  [title, ...new Set([dates[0], dates.at(-1)])].join(' ');

export function daySheet(request: DaySheetRequest, speaker: Speaker): Sheet {
  const { dates, department, ordersFrom = '', hotelName, now } = request;
  const { t, date, list } = speaker;
  const partsOn = department ? departmentDays(department, request, speaker) : eventDays(request, speaker);
  // The few orders that the device has of these days would pass for all.
  const notHeld = dates.filter((day) => day < ordersFrom);
  const title = t('orders.daySheet.title');
  return {
    label: list([title, department ? departmentName(department) : ''], 'dots'),
    number: datesInWords(dates, speaker, 'date'),
    revision: '',
    caution: '',
    subject: list([hotelName, message('orders.daySheet.asOf', { now })], 'dots'),
    fileName: fileNameOf(title, dates),
    parts: [
      ...(notHeld.length > 0
        ? section(datesInWords(notHeld, speaker), textPart(t('orders.notHeldBefore', { date: ordersFrom }), 'caution'))
        : []),
      ...dates.slice(notHeld.length).flatMap((day) => {
        const parts = partsOn(day);
        const nothing = t(department ? 'orders.daySheet.noOrders' : 'orders.daySheet.noEvents');
        return section(date(day, 'full'), parts.length > 0 ? parts : textPart(nothing));
      }),
    ],
  };
}
