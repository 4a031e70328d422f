// A run of whole months, each written YYYY-MM.
import { addDays, isSupportedDate } from '../time/property-time';
import type { EventBrief } from './summary';

export interface Period {
  first: string;
  last: string;
}

/** In plain arithmetic, since a screen asks hundreds of times and dates are slow. */
export function monthAfter(month: string, months: number): string {
  const count = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + months;
  return `${Math.floor(count / 12)}-${String((count % 12) + 1).padStart(2, '0')}`;
}

export const shifted = ({ first, last }: Period, months: number): Period => ({
  first: monthAfter(first, months),
  last: monthAfter(last, months),
});

export const yearBefore = (period: Period): Period => shifted(period, -12);

/** The month, quarter or year that holds the month, for a length of 1, 3 or 12. */
export function periodAround(month: string, length: number): Period {
  const first = monthAfter(month, -((Number(month.slice(5)) - 1) % length));
  return { first, last: monthAfter(first, length - 1) };
}

export const isPeriod = ({ first, last }: Period): boolean =>
  first <= last && isSupportedDate(`${first}-01`) && isSupportedDate(`${last}-01`);

export function monthsIn({ first, last }: Period): string[] {
  const months = [];
  for (let month = first; month <= last; month = monthAfter(month, 1)) months.push(month);
  return months;
}

/** The first and the last day. */
export const datesOf = ({ first, last }: Period) => ({
  from: `${first}-01`,
  until: addDays(`${monthAfter(last, 1)}-01`, -1),
});

/** That of its first function, on the hotel's clock. */
export const monthOf = ({ blocks }: Pick<EventBrief, 'blocks'>): string => blocks[0]?.localStart.slice(0, 7) ?? '';

export const eventsIn = (events: readonly EventBrief[], { first, last }: Period): EventBrief[] =>
  events.filter((event) => {
    const month = monthOf(event);
    return month >= first && month <= last;
  });
