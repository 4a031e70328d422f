import { type Period, periodAround } from '../../../rules/overview/period';
import { sameValue } from '../../../rules/records/records';
import type { Speaker } from '../../../words/speaker';

/** "December 2026", "Q4 2026", "2026" or "Nov 2026 – Feb 2027". */
export function periodName({ first, last }: Period, { t, date }: Speaker, length: 'full' | 'short' = 'full'): string {
  const isCalendar = (months: number) => sameValue({ first, last }, periodAround(first, months));
  const year = first.slice(0, 4);
  if (first === last) return date(`${first}-01`, length === 'full' ? 'fullMonthYear' : 'monthYear');
  if (isCalendar(3)) return t('monthEnd.period.quarter', { quarter: Number(last.slice(5)) / 3, year });
  if (isCalendar(12)) return t('monthEnd.period.year', { year });
  return t('monthEnd.period.range', { first: date(`${first}-01`, 'monthYear'), last: date(`${last}-01`, 'monthYear') });
}
