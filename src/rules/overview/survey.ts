// One look at every event, which the badges, To do, Approvals and Events share. Most of a hotel's events are history.
import { isClosed } from '../booking/event-status';
import type { OrderBrief } from '../orders/order-brief';
import { sameItems } from '../records/records';
import { addDays, DAY_MS, isUpcoming, type Span, type Today } from '../time/property-time';
import type { EventBrief, EventSummary } from './summary';

const DAYS_FOR_CLOSING = 30;
/** Further ahead than To do warns of a guarantee, which a hotel can ask for up to 30 working days before. */
const DAYS_NEAR = 50;

/** What events are expected to bring, and apart from that what the cancelled and lost ones would have. */
export interface Totals {
  expected: bigint;
  closed: bigint;
}

export interface Survey {
  /** All that can give rise to a notice, an approval or a task. */
  open: EventSummary[];
  /** Those of them that can give rise to a task. */
  near: EventSummary[];
  /** Those with a function in the coming weeks, which are the first that Events lists. */
  soon: EventBrief[];
  totals: Totals;
  /** When the hotel made its first bill. */
  firstBill: string | null;
}

/** An event that ended by then is no longer asked to be closed. */
export const longOverBy = (today: Today): string =>
  new Date(Date.parse(today.start) - DAYS_FOR_CLOSING * DAY_MS).toISOString();

export function mayStand(order: OrderBrief, today: Today): boolean {
  const isAhead = (span: Span) => isUpcoming(span, today);
  return isAhead(order) || order.state === 'submitted' || !!order.present?.some(isAhead);
}

export function totalsOf(events: readonly EventBrief[]): Totals {
  let [expected, closed] = [0n, 0n];
  for (const { total, status } of events) {
    if (isClosed(status)) closed += total;
    else expected += total;
  }
  return { expected, closed };
}

const hasLooseEnds = ({ followUp, duePayments }: EventBrief): boolean => !!followUp || duePayments.length > 0;

const earlier = (a: string | null, b: string | null): string | null => (a && (!b || a < b) ? a : b);

export function surveyOf(summaries: readonly EventSummary[], today: Today): Survey {
  const [longOver, farOff] = [longOverBy(today), addDays(today.date, DAYS_NEAR)];
  const stands = (order: OrderBrief) => mayStand(order, today);
  const isNear = (event: EventBrief) => event.start < farOff || (event.optionDate ?? farOff) < farOff;
  const events = summaries.map(({ event }) => event).filter((event) => event !== undefined);
  const open = summaries.filter(
    ({ event, orders }) => (event && (event.end > longOver || hasLooseEnds(event))) || orders.some(stands),
  );
  const isSoon = (span: Span) => isUpcoming(span, today) && span.start < farOff;
  return {
    open,
    near: open.filter(({ event }) => event && (isNear(event) || hasLooseEnds(event))),
    soon: events.filter((event) => isSoon(event) && event.blocks.some(isSoon)),
    totals: totalsOf(events),
    firstBill: events.reduce<string | null>((first, { firstBilledAt }) => earlier(firstBilledAt, first), null),
  };
}

const SUMMARIES_PER_PART = 250;

/** Surveys the hotel again and again on one day. It goes by parts, and a save or a pull leaves most of them as they were. */
export function surveyor(today: Today): (all: readonly EventSummary[]) => Survey {
  let parts: (Survey & { summaries: EventSummary[] })[] = [];
  return (all) => {
    parts = Array.from({ length: Math.ceil(all.length / SUMMARIES_PER_PART) }, (_, index) => {
      const [was, summaries] = [parts[index], all.slice(index * SUMMARIES_PER_PART, (index + 1) * SUMMARIES_PER_PART)];
      return was && sameItems(was.summaries, summaries) ? was : { summaries, ...surveyOf(summaries, today) };
    });
    const sum = (kind: keyof Totals) => parts.reduce((total, { totals }) => total + totals[kind], 0n);
    // Several times faster than flatMap.
    const joined = <Item>(of: (part: Survey) => Item[]) => ([] as Item[]).concat(...parts.map(of));
    return {
      open: joined(({ open }) => open),
      near: joined(({ near }) => near),
      soon: joined(({ soon }) => soon),
      totals: { expected: sum('expected'), closed: sum('closed') },
      firstBill: parts.map(({ firstBill }) => firstBill).reduce(earlier, null),
    };
  };
}
