// The weeks of a month, and how a venue's bookings read in each of them.
import { groupBy } from '../../rules/records/group-by';
import { addDays, DAY_MS } from '../../rules/time/property-time';
import type { Speaker } from '../../words/speaker';
import { type DiaryBlock, eventsOn, monthBounds, startsBefore } from './diary-layout';
import { EVENING } from './week-marks';

/** A daytime booking that has ended by then leaves the evening to sell. */
const DINNER = '18:00';

export interface MonthDay {
  date: string;
  number: number;
  inMonth: boolean;
}

export interface MonthMark {
  block: DiaryBlock;
  /** What is left of the night before, or the part of the day that is taken. */
  part: 'overnight' | 'daytime' | 'evening' | 'all-day';
}

/** Whole weeks, so that each weekday keeps its place. */
export function weeksOf(date: string): MonthDay[][] {
  const [from, to] = monthBounds(date);
  return Array.from({ length: (Date.parse(to) - Date.parse(from)) / DAY_MS / 7 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = addDays(from, week * 7 + weekday);
      return { date: day, number: Number(day.slice(8)), inMonth: day.startsWith(date.slice(0, 7)) };
    }),
  );
}

function partOf(block: DiaryBlock, date: string): MonthMark['part'] {
  if (block.status === 'closure') return 'all-day';
  if (startsBefore(block, date)) return 'overnight';
  if (block.localStart >= `${date}T${EVENING}`) return 'evening';
  return block.localEnd > `${date}T${DINNER}` ? 'all-day' : 'daytime';
}

/** One for each event or closure, so that an option behind a definite shows too. */
export const monthMarks = (blocks: readonly DiaryBlock[], date: string): MonthMark[] =>
  eventsOn(blocks, date).map((block) => ({ block, part: partOf(block, date) }));

function stateOf({ block, part }: MonthMark, { t, list }: Speaker): string {
  if (block.status === 'closure') return t('closures.stamp');
  const hours = {
    overnight: () => t('diary.until', { time: block.localEnd }),
    daytime: () => t('diary.daytime'),
    evening: () => t('diary.find.part.evening'),
    'all-day': () => t('diary.find.part.allDay'),
  };
  return list([t(`terms.status.${block.status}`), hours[part]()], 'commas');
}

/** Says in words what a week's marks show: the free days first, then the days of each other state. */
export function weekInWords(days: readonly { date: string; marks: MonthMark[] }[], speaker: Speaker): string {
  const { t, list } = speaker;
  const free = days
    .filter(({ marks }) => marks.length === 0)
    .map(({ date }) => ({ date, state: t('diary.find.state.free') }));
  const held = days.flatMap(({ date, marks }) =>
    marks.map((mark) => {
      const via = mark.block.through ? t('diary.via', { venue: mark.block.through }) : '';
      return { date, state: list([stateOf(mark, speaker), via], 'commas') };
    }),
  );
  return [...groupBy([...free, ...held], ({ state }) => state)]
    .map(([state, all]) =>
      t('diary.daysThatAre', { state, days: [...new Set(all.map(({ date }) => speaker.date(date, 'day')))] }),
    )
    .join(' ');
}
