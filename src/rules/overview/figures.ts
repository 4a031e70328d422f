// What a set of events comes to. A figure and the list behind it go by the same measure, so they cannot disagree.
import { isWholeCurrency } from '../../words/amounts';
import { isClosed, isOption } from '../booking/event-status';
import { CATEGORIES, type Category } from '../money/categories';
import { sum } from '../money/money';
import { apportion } from '../money/shares';
import { keysOf } from '../records/vocabulary';
import { WEIGHT_PERCENT, weightedAmount } from './forecast';
import type { EventBrief, Split } from './summary';

const bookedSplit = ({ split, wholeSplit }: EventBrief, currency: string): Split =>
  wholeSplit && isWholeCurrency(currency) ? wholeSplit : split;

/** It adds up to the event's weighted amount. */
function weightedSplit(event: EventBrief, currency: string): Split {
  const split = bookedSplit(event, currency);
  if (event.status === 'definite') return split;
  const scaled = split.map((amount) => amount * WEIGHT_PERCENT[event.status]);
  return apportion(weightedAmount(event), scaled, 100n);
}

interface Measuring {
  counts: (event: EventBrief) => boolean;
  amount: (event: EventBrief) => bigint;
  split: (event: EventBrief, currency: string) => Split;
}

const IN_FULL = { amount: ({ total }: EventBrief) => total, split: bookedSplit };
const WEIGHTED = { amount: weightedAmount, split: weightedSplit };

const MEASURING = {
  billed: { ...IN_FULL, counts: ({ status, billed }) => status === 'definite' && billed },
  unbilled: { ...IN_FULL, counts: ({ status, billed }) => status === 'definite' && !billed },
  definite: { ...IN_FULL, counts: ({ status }) => status === 'definite' },
  weighted: { ...WEIGHTED, counts: ({ status }) => isOption(status) },
  expected: { ...WEIGHTED, counts: ({ status }) => !isClosed(status) },
  options: { ...IN_FULL, counts: ({ status }) => isOption(status) },
  fees: {
    counts: ({ status, split }) => isClosed(status) && split.some((amount) => amount > 0n),
    amount: ({ split }) => sum(split),
    split: bookedSplit,
  },
  lost: { ...IN_FULL, counts: ({ status }) => isClosed(status), split: () => [] },
  /** What Won is a share of. */
  decided: { ...IN_FULL, counts: ({ status }) => !isOption(status), split: () => [] },
} satisfies Record<string, Measuring>;

export type Measure = keyof typeof MEASURING;
export const MEASURES = keysOf(MEASURING);

export const eventsOf = (events: readonly EventBrief[], measure: Measure): EventBrief[] =>
  events.filter(MEASURING[measure].counts);

/** What one event adds to a figure, or to one category of it. */
export function amountOf(event: EventBrief, measure: Measure, currency: string, category?: Category): bigint {
  const { amount, split }: Measuring = MEASURING[measure];
  return category ? (split(event, currency)[CATEGORIES.indexOf(category)] ?? 0n) : amount(event);
}

export interface Tally {
  count: number;
  guests: number;
  total: bigint;
}

export const emptyTally = (): Tally => ({ count: 0, guests: 0, total: 0n });

function addTo(result: Tally, event: EventBrief, { counts, amount }: Measuring): void {
  if (!counts(event)) return;
  result.count++;
  result.guests += event.guests;
  result.total += amount(event);
}

export function tally(events: readonly EventBrief[], measure: Measure): Tally {
  const [result, measuring] = [emptyTally(), MEASURING[measure]];
  events.forEach((event) => addTo(result, event, measuring));
  return result;
}

export interface Tallied {
  events: EventBrief[];
  tally: Tally;
}

/** Groups and adds up in one pass, since fetching each of many events from memory is most of what either costs. */
export function tallyBy(
  events: readonly EventBrief[],
  measure: Measure,
  keyOf: (event: EventBrief) => string,
): Map<string, Tallied> {
  const [groups, measuring] = [new Map<string, Tallied>(), MEASURING[measure]];
  events.forEach((event) => {
    const key = keyOf(event);
    let group = groups.get(key);
    if (!group) groups.set(key, (group = { events: [], tally: emptyTally() }));
    group.events.push(event);
    addTo(group.tally, event, measuring);
  });
  return groups;
}

export type Net = Record<Category, bigint>;

/** It adds up to the tally's total. Lost business has no categories. */
export function netBy(events: readonly EventBrief[], measure: Measure, currency: string): Net {
  const { counts, split }: Measuring = MEASURING[measure];
  let [rental, food, beverage, other] = [0n, 0n, 0n, 0n];
  events.forEach((event) => {
    if (!counts(event)) return;
    // Read by index, because destructuring an array is slow until the code is warm.
    const amounts = split(event, currency);
    rental += amounts[0] ?? 0n;
    food += amounts[1] ?? 0n;
    beverage += amounts[2] ?? 0n;
    other += amounts[3] ?? 0n;
  });
  return { rental, food, beverage, other };
}

/** From 0 to 1, or null if there is nothing to be a share of. */
export const shareOf = (part: number | bigint, whole: number | bigint): number | null =>
  whole > 0 ? Number(part) / Number(whole) : null;
