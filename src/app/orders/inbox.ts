// Where each order stands in a list: under the day of its event's next function.
import type { OrderBrief, PresentBlock } from '../../rules/orders/order-brief';
import { ascending } from '../../rules/records/records';
import { addDays, localTimeAt } from '../../rules/time/property-time';
import type { Speaker } from '../../words/speaker';

export interface InboxEntry {
  order: OrderBrief;
  /** Missing where only the date to which the event has moved is known. */
  block?: PresentBlock;
  date: string;
  over: boolean;
  past: boolean;
}

function entryFor(order: OrderBrief, now: string, today: string, zone: string): InboxEntry {
  const blocks = order.present ?? order.blocks;
  const next = blocks.find(({ end }) => end > now);
  const block = next ?? blocks.at(-1);
  const starts = localTimeAt(block?.start ?? order.start, zone).slice(0, 10);
  // A party that runs past midnight is today's work until it ends.
  const date = next && starts < today ? today : starts;
  // Bookers are sent no schedule, and follow the order's own mark.
  const moved = order.present ? undefined : order.newDates?.find((day) => day >= today);
  if (moved && (date < today || moved < date)) return { order, date: moved, over: false, past: false };
  return { order, block, date, over: !next, past: date < today };
}

/** Today and the days to come, with what is over at the end of today; then the past, latest first. */
export function inboxOf(orders: readonly OrderBrief[], now: string, zone: string): InboxEntry[] {
  const today = localTimeAt(now, zone).slice(0, 10);
  const entries = orders.map((order) => entryFor(order, now, today, zone));
  const sooner = (a: InboxEntry, b: InboxEntry) =>
    ascending(a.date, b.date) ||
    Number(a.over) - Number(b.over) ||
    ascending(a.block?.start ?? '', b.block?.start ?? '');
  return [
    ...entries.filter(({ past }) => !past).sort(sooner),
    ...entries.filter(({ past }) => past).sort((a, b) => sooner(b, a)),
  ];
}

/** The later dates on which the entry's event has a function. */
export function laterDates({ order, block, date }: InboxEntry, zone: string): string[] {
  const dates = (order.present ?? order.blocks).map(({ start }) => localTimeAt(start, zone).slice(0, 10));
  return block ? [...new Set(dates)].filter((day) => day > date) : [];
}

export function dayHeading({ date, past }: InboxEntry, today: string, speaker: Speaker): string {
  if (past) return speaker.t('shell.past');
  if (date === today) return speaker.t('orders.inbox.today');
  return date === addDays(today, 1) ? speaker.t('orders.inbox.tomorrow') : speaker.date(date);
}
