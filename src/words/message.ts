import type { ByKey } from './catalogue';

/** A span by the hotel's clock, as YYYY-MM-DDTHH:mm. */
export interface LocalSpan {
  localStart: string;
  localEnd: string;
}

/** What each format takes, where a sentence says `{{name, format}}`. */
export interface FormatValues {
  /** YYYY-MM-DD, shown with its weekday and year. */
  date: string;
  /** YYYY-MM-DD, shown without its year. */
  day: string;
  /** HH:mm */
  time: string;
  /** YYYY-MM-DDTHH:mm */
  dateTime: string;
  span: LocalSpan;
  hours: LocalSpan;
  /** Such as "50.00". */
  amount: string;
  /** An amount, shown with its currency's code. */
  money: string;
  /** Such as "7.3". */
  percent: string;
  and: readonly Words[];
  or: readonly Words[];
  commas: readonly Words[];
  dots: readonly Words[];
}

export type Format = keyof FormatValues;

export type Param = Words | number | FormatValues[Format];

/** A sentence as plain JSON, to be worded in its reader's language. Another release may have stored it, so any key can turn up. */
export interface Message {
  key: string;
  params?: Record<string, Param>;
}

/** A string is shown as it is: what a user typed, or a sentence that an older release stored. */
export type Words = Message | string;

export const message: ByKey<Message> = (key: string, params?: object) =>
  params ? { key, params: params as Message['params'] } : { key };

export const FORMATTED = 'formatted';

/** A lone value as a message, for a list or a parameter that has no format of its own. */
export const formatted = <F extends Format>(format: F, value: FormatValues[F]): Message => ({
  key: FORMATTED,
  params: { format, value },
});

export const distinct = <Said extends Words>(list: readonly Said[]): Said[] => [
  ...new Map(list.map((words) => [JSON.stringify(words), words])).values(),
];
