// Which events a figure stands for, and the address that lists them.
import type { Params } from '@angular/router';
import { CATEGORIES, type Category } from '../../../rules/money/categories';
import { type Measure, MEASURES } from '../../../rules/overview/figures';
import { GROUP_KEYS } from '../../../rules/overview/month-end';
import { isPeriod, type Period } from '../../../rules/overview/period';
import { keysOf } from '../../../rules/records/vocabulary';

export type GroupedBy = keyof typeof GROUP_KEYS;

/** Flat, so that it is its own query string. */
export interface Behind extends Period {
  measure: Measure;
  category?: Category;
  /** With `key`, one group of the measure's events. */
  by?: GroupedBy;
  key?: string;
  /** The events that use this venue, whichever month they began in. */
  venue?: string;
  /** Each event shows its guests in place of its amount. */
  shows?: 'guests';
}

export const BEHIND_URL = '/month-end/events';

export function readBehind({ first = '', last = '', key = '', venue, ...asked }: Params): Behind | undefined {
  const among = <Value>(values: readonly Value[], name: string) => values.find((value) => value === asked[name]);
  const [period, measure] = [{ first: String(first), last: String(last) }, among(MEASURES, 'measure')];
  if (!measure || !isPeriod(period)) return undefined;
  return {
    ...period,
    measure,
    category: among(CATEGORIES, 'category'),
    by: among(keysOf(GROUP_KEYS), 'by'),
    key: String(key),
    venue: venue === undefined ? undefined : String(venue),
    shows: among(['guests'] as const, 'shows'),
  };
}
