// The weeks of a month, and how a venue's bookings lie in each of them.
import { addDays, DAY_MS } from '../../rules/time/property-time';
import { type DiaryBlock, eventsOn, monthBounds, startsBefore } from './diary-layout';
import { EVENING } from './week-marks';

export const SATURDAY = 5;

/** A daytime booking that has ended by then leaves the evening to sell. */
const DINNER = '18:00';

/** How much of its day's height a mark takes. A crowded day's marks shrink to fit. */
const SIZES = { overnight: 2, daytime: 5, evening: 5, allDay: 10 };

export interface MonthDay {
  date: string;
  number: number;
  inMonth: boolean;
}

export interface MonthMark {
  block: DiaryBlock;
  /** What is left of the night before, or the part of the day that is taken. */
  part: keyof typeof SIZES;
  /** As shares of the day's height. */
  top: number;
  height: number;
}

export interface HeldDay {
  day: MonthDay;
  marks: MonthMark[];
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
  if (block.status === 'closure') return 'allDay';
  if (startsBefore(block, date)) return 'overnight';
  if (block.localStart >= `${date}T${EVENING}`) return 'evening';
  return block.localEnd > `${date}T${DINNER}` ? 'allDay' : 'daytime';
}

function stacked(blocks: readonly DiaryBlock[], date: string): MonthMark[] {
  const marks = blocks.map((block) => ({ block, part: partOf(block, date), top: 0, height: 0 }));
  const needed = marks.reduce((sum, { part }) => sum + SIZES[part], 0);
  const whole = Math.max(needed, SIZES.allDay);
  let above = 0;
  for (const mark of marks) {
    // The evening sits low, and any spare height is above it.
    mark.top = (above + (mark.part === 'evening' ? whole - needed : 0)) / whole;
    mark.height = SIZES[mark.part] / whole;
    above += SIZES[mark.part];
  }
  return marks;
}

/** A day has a mark for each event or closure, so that an option behind a definite shows too. */
export function heldWeek(blocks: readonly DiaryBlock[], days: readonly MonthDay[]): HeldDay[] {
  const [from, to] = [days[0]?.date ?? '', `${days.at(-1)?.date}T24`];
  const inWeek = blocks.filter(({ localStart, localEnd }) => localEnd > from && localStart < to);
  return days.map((day) => ({ day, marks: stacked(eventsOn(inWeek, day.date), day.date) }));
}

/** What is left of the night before does not keep a day from being sold. */
export const isToBeHad = ({ marks }: HeldDay): boolean => marks.every(({ part }) => part === 'overnight');
