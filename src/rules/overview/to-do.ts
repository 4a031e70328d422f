// What is due soon or overdue. It is worked out from the summaries, and never stored.
import type { OrderBrief } from '../orders/order-brief';
import { ascending } from '../records/records';
import { addDays, clockOf, type Today } from '../time/property-time';
import { type Due, duesOf, type Terms } from './dues';
import type { EventBrief } from './summary';
import { longOverBy, type Survey } from './survey';

const DAYS_OF_WARNING = 3;
const DAYS_FOR_ORDERS = 14;

/** An order is dated by its event's next function, and closing by the last. */
type Step = { date: string; path: string } & ({ kind: 'order'; latest?: OrderBrief } | { kind: 'closing' });

export type Task = (Due | Step) & { event: EventBrief };

const isCurrent = ({ state }: OrderBrief): boolean => state === 'dispatched' || state === 'acknowledged';

function orderWanted(event: EventBrief, orders: OrderBrief[], now: string, lastDay: string): Step | undefined {
  const { date } = clockOf(event.blocks.find(({ end }) => end > now)?.localStart ?? '');
  if (date > lastDay || orders.some(isCurrent)) return undefined;
  const latest = orders.at(-1);
  const path = latest?.state === 'submitted' ? `/order/${event.id}/${latest.id}` : `/event/${event.id}`;
  return { kind: 'order', date, path, latest };
}

/** Everyone's, most overdue first. */
export function toDo({ near, firstBill }: Survey, terms: Terms, { today, now }: { today: Today; now: string }): Task[] {
  const soon = addDays(today.date, DAYS_OF_WARNING);
  const ordersUntil = addDays(today.date, DAYS_FOR_ORDERS);
  const longOver = longOverBy(today);
  // A hotel that bills elsewhere is asked to close nothing, and one that starts here nothing from before.
  const since = firstBill && (firstBill > longOver ? firstBill : longOver);
  const tasks: Task[] = [];
  for (const { event, orders } of near) {
    if (!event) continue;
    for (const due of duesOf(event, terms, today)) if (due.date <= soon) tasks.push({ ...due, event });
    if (event.status !== 'definite' || event.billed) continue;
    if (event.end > now) {
      const step = orderWanted(event, orders, now, ordersUntil);
      if (step) tasks.push({ ...step, event });
    } else if (since && event.end > since) {
      const { date } = clockOf(event.blocks.at(-1)?.localStart ?? '');
      tasks.push({ kind: 'closing', date, path: `/event/${event.id}/close`, event });
    }
  }
  return tasks.sort((a, b) => ascending(a.date, b.date) || ascending(a.event.start, b.event.start));
}
