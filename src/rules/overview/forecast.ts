import { isClosed } from '../booking/event-status';
import { sum } from '../money/money';
import type { StoredStatus } from '../records/vocabulary';
import { addMonths, startOfDay, type Today } from '../time/property-time';
import type { EventBrief } from './summary';

export const WEIGHT_PERCENT: Record<StoredStatus, bigint> = {
  hold: 10n,
  tentative: 50n,
  definite: 100n,
  cancelled: 0n,
  lost: 0n,
};

/** Halves round up. Rounding comes before any adding, or a total could miss its rows by a cent. */
export const weightedAmount = ({ total, status }: Pick<EventBrief, 'total' | 'status'>): bigint =>
  (total * WEIGHT_PERCENT[status] + 50n) / 100n;

export const weightedTotal = (events: readonly EventBrief[]): bigint => sum(events.map(weightedAmount));

interface ForecastMonth {
  /** The month's first date. */
  date: string;
  events: EventBrief[];
}

/** Twelve months from the present one, each with the events whose first block starts in it. */
export function forecastMonths(events: readonly EventBrief[], today: Today, zone: string): ForecastMonth[] {
  const firstDate = `${today.date.slice(0, 8)}01`;
  const end = startOfDay(addMonths(firstDate, 12), zone);
  const months = Array.from({ length: 12 }, (_, index) => {
    const date = addMonths(firstDate, index);
    return { date, start: startOfDay(date, zone), events: [] as EventBrief[] };
  });
  for (const event of events) {
    if (event.start < end && !isClosed(event.status))
      months.findLast(({ start }) => start <= event.start)?.events.push(event);
  }
  return months;
}

export function splitBy<Key>(events: readonly EventBrief[], keyOf: (event: EventBrief) => Key): Map<Key, bigint> {
  const totals = new Map<Key, bigint>();
  for (const event of events) {
    const key = keyOf(event);
    totals.set(key, (totals.get(key) ?? 0n) + weightedAmount(event));
  }
  return totals;
}
