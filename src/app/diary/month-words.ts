import { memoized, remembered } from '../../rules/records/remembered';
import type { Speaker } from '../../words/speaker';
import type { HeldDay, MonthMark } from './month-layout';

/** Says in words what a week's marks show: the free days first, then the days of each other state. */
export function weekWording({ t, date }: Speaker): (days: readonly HeldDay[]) => string {
  const [free, comma] = [t('diary.find.state.free'), t('terms.format.comma')];

  function wordsFor({ block: { status, localEnd, through }, part }: MonthMark): string {
    const via = through ? [t('diary.via', { venue: through })] : [];
    if (status === 'closure') return [t('closures.stamp'), ...via].join(comma);
    const when =
      part === 'overnight'
        ? t('diary.until', { time: localEnd })
        : t(part === 'daytime' ? 'diary.daytime' : `diary.find.part.${part}`);
    return [t(`terms.status.${status}`), when, ...via].join(comma);
  }

  // A month has hundreds of marks in a few states.
  const known = new Map<string, string>();
  function stateOf(mark: MonthMark): string {
    const { status, localEnd, through } = mark.block;
    const key = `${status} ${mark.part === 'overnight' ? localEnd.slice(11) : mark.part} ${through ?? ''}`;
    return remembered(known, key, () => wordsFor(mark));
  }

  const dayOf = memoized((day: string) => comma + date(day, 'day'));

  return (days) => {
    const daysIn = new Map<string, string>([[free, '']]);
    for (const { day, marks } of days)
      for (const state of marks.length === 0 ? [free] : new Set(marks.map(stateOf)))
        daysIn.set(state, (daysIn.get(state) ?? '') + dayOf(day.date));
    return [...daysIn].flatMap(([state, days]) => (days ? state + days : [])).join('; ');
  };
}
