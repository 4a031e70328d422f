// A period's figures, groups, lost business and rooms.

import { clientKey } from './clients';
import { emptyTally, eventsOf, type Net, netBy, shareOf, type Tally } from './figures';
import { type Month, Months } from './months';
import { monthOf, monthsIn, type Period } from './period';
import { type Premises, type RoomUse, roomUse } from './room-use';
import type { EventBrief } from './summary';

export const REVENUES = ['billed', 'unbilled', 'definite', 'weighted', 'expected', 'options', 'fees'] as const;
export type Revenue = (typeof REVENUES)[number];

export const GROUPINGS = ['month', 'owner', 'type', 'client'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** An event with no type, client or reason has an empty key. */
export const GROUP_KEYS: Record<Grouping | 'reason', (event: EventBrief) => string> = {
  month: monthOf,
  owner: ({ ownerId }) => ownerId,
  type: ({ typeId }) => typeId ?? '',
  client: ({ clientName }) => clientKey(clientName),
  reason: ({ lostReason }) => lostReason ?? '',
};

export interface Books extends Premises {
  /** Every event of the hotel. */
  events: readonly EventBrief[];
  currency: string;
}

export interface MonthEnd {
  period: Period;
  /** Those whose first function is in the period, whatever their status. */
  events: EventBrief[];
  /** For each figure, those of them whose status it counts. */
  among: Record<Revenue | 'lost', EventBrief[]>;
  revenue: Record<Revenue, Tally & { net: Net }>;
  lost: Tally;
  won: { byCount: number | null; byValue: number | null };
  rooms: Map<string, RoomUse>;
}

const added = (...tallies: Tally[]): Tally =>
  tallies.reduce(
    (a, b) => ({ count: a.count + b.count, guests: a.guests + b.guests, total: a.total + b.total }),
    emptyTally(),
  );

/** A caller that asks for several periods keeps one `hotelMonths` for them all. */
export function monthEnd(books: Books, period: Period, hotelMonths = new Months(books.events)): MonthEnd {
  const months = monthsIn(period).map((name) => hotelMonths.of(name));
  const joined = (list: Exclude<keyof Month, 'tallies'>) =>
    ([] as EventBrief[]).concat(...months.map((month) => month[list]));
  const summed = (measure: keyof Month['tallies']) => added(...months.map(({ tallies }) => tallies[measure]));
  const [definites, options, closed] = [joined('definites'), joined('options'), joined('closed')];
  const among = {
    billed: definites,
    unbilled: definites,
    definite: definites,
    weighted: options,
    expected: definites.concat(options),
    options,
    fees: closed,
    lost: closed,
  };
  // A screen shows one figure's categories at a time, so they are added up when they are read.
  function split(measure: Revenue, { count, guests, total }: Tally) {
    let net: Net | undefined;
    return {
      count,
      guests,
      total,
      get net() {
        return (net ??= netBy(among[measure], measure, books.currency));
      },
    };
  }
  const [definite, lost] = [added(summed('billed'), summed('unbilled')), summed('lost')];
  const decided = added(definite, lost);
  const begunEarlier = hotelMonths.runningOn.filter((event) => monthOf(event) < period.first);
  return {
    period,
    events: joined('events'),
    among,
    revenue: {
      billed: split('billed', summed('billed')),
      unbilled: split('unbilled', summed('unbilled')),
      definite: split('definite', definite),
      weighted: split('weighted', summed('weighted')),
      expected: split('expected', added(definite, summed('weighted'))),
      options: split('options', summed('options')),
      fees: split('fees', summed('fees')),
    },
    lost,
    won: { byCount: shareOf(definite.count, decided.count), byValue: shareOf(definite.total, decided.total) },
    rooms: roomUse(definites.concat(eventsOf(begunEarlier, 'definite')), books, period),
  };
}
