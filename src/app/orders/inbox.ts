// Where each order stands in a list: under the day of its event's next function.
import type { OrderBrief, PresentBlock } from '../../rules/orders/order-brief';
import { ascending } from '../../rules/records/records';
import { addDays, clockAt, localTimeAt, startOfDay, type Today, todayAt } from '../../rules/time/property-time';
import type { Speaker } from '../../words/speaker';
import { type Rows, rowsInOrder } from '../ui/rows';

export interface InboxEntry {
  order: OrderBrief;
  /** Missing where only the date to which the event has moved is known. */
  block?: PresentBlock;
  date: string;
  over: boolean;
  past: boolean;
}

/** It is placed by an instant, since working out a date is slow and few of a hotel's orders are shown. */
type Placed = Omit<InboxEntry, 'date'> & { at: string };

function placeOf(order: OrderBrief, now: string, today: Today, zone: string): Placed {
  const blocks = order.present ?? order.blocks;
  const next = blocks.find(({ end }) => end > now);
  const block = next ?? blocks.at(-1);
  const start = block?.start ?? order.start;
  // A party that runs past midnight is today's work until it ends.
  const at = next && start < today.start ? today.start : start;
  const past = at < today.start;
  // Bookers are sent no schedule, and follow the order's own mark.
  const moved = order.present ? undefined : order.newDates?.find((day) => day >= today.date);
  if (moved && (past || moved < clockAt(at, zone).date))
    return { order, at: startOfDay(moved, zone), over: false, past: false };
  return { order, block, at, over: !next, past };
}

/** Today and the days to come, with what is over at the end of today; then the past, latest first. */
export function inboxOf(orders: readonly OrderBrief[], now: string, zone: string): Rows<InboxEntry> {
  const today = todayAt(now, zone);
  const tomorrow = startOfDay(addDays(today.date, 1), zone);
  const partOf = ({ past, over, at }: Placed) => (past ? 3 : at >= tomorrow ? 2 : Number(over));
  const sooner = (a: Placed, b: Placed) =>
    ascending(a.at, b.at) || ascending(a.block?.start ?? '', b.block?.start ?? '');
  const rows = rowsInOrder(
    orders,
    (order) => placeOf(order, now, today, zone),
    (a, b) => partOf(a) - partOf(b) || (a.past ? sooner(b, a) : sooner(a, b)),
  );
  return {
    length: rows.length,
    slice: (from, count) =>
      rows.slice(from, count).map(({ at, ...entry }) => ({ ...entry, date: clockAt(at, zone).date })),
  };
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
