// A cell such as 03/04/2027 or 1.250 reads two ways. Its column settles which, or else the user is asked.

export const ANSWERS = {
  dates: ['dmy', 'mdy'],
  decimal: ['point', 'comma'],
  clock: ['12', '24'],
  pricing: ['person', 'flat'],
  moved: ['same', 'new'],
} as const;
export type Topic = keyof typeof ANSWERS;
export type Answer = (typeof ANSWERS)[Topic][number];
export type CellTopic = 'dates' | 'decimal';
export type Convention = (typeof ANSWERS)[CellTopic][number];
/** Those on which single rows can be ticked. */
export type RowTopic = 'clock' | 'moved';

export type Answers = { [T in Topic]?: (typeof ANSWERS)[T][number] } & {
  ticks?: Partial<Record<RowTopic, Record<number, boolean>>>;
  /** Nobody is there to answer at once, so a question with a likely answer is not asked. */
  unattended?: boolean;
};

/** One value, which may show the convention that it was written in, or a value for each. Undefined is unreadable. */
export type Sense<T> = { value: T; shows?: Convention } | { either: Partial<Record<Convention, T>> } | undefined;

export const plainly = <T>(value: T | undefined): Sense<T> => (value === undefined ? undefined : { value });

/** The convention that a column's cells agree on. */
export function shownBy(senses: Sense<unknown>[]): Convention | undefined {
  const shown = new Set(senses.flatMap((sense) => (sense && 'shows' in sense && sense.shows) || []));
  return shown.size === 1 ? [...shown][0] : undefined;
}
