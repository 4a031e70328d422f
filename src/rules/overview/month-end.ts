// A period's figures, groups, lost business and rooms.

import { groupBy } from '../records/group-by';
import { clientKey } from './clients';
import { eventsOf, type Net, netBy, shareOf, type Tally, tally } from './figures';
import { eventsIn, monthOf, type Period } from './period';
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
  revenue: Record<Revenue, Tally & { net: Net }>;
  lost: Tally;
  lostByReason: Map<string, Tally>;
  won: { byCount: number | null; byValue: number | null };
  rooms: Map<string, RoomUse>;
}

const added = (a: Tally, b: Tally): Tally => ({
  count: a.count + b.count,
  guests: a.guests + b.guests,
  total: a.total + b.total,
});

/** A caller that has the period's events at hand can spare the search for them. */
export function monthEnd(books: Books, period: Period, events = eventsIn(books.events, period)): MonthEnd {
  const [definites, options, closed] = [
    eventsOf(events, 'definite'),
    eventsOf(events, 'options'),
    eventsOf(events, 'lost'),
  ];
  const [billed, unbilled] = [tally(definites, 'billed'), tally(definites, 'unbilled')];
  const [definite, weighted, lost] = [added(billed, unbilled), tally(options, 'weighted'), tally(closed, 'lost')];
  // A screen shows one figure's categories at a time, so they are added up when they are read.
  const split = (figures: Tally, among: readonly EventBrief[], measure: Revenue) => {
    let net: Net | undefined;
    const { count, guests, total } = figures;
    return {
      count,
      guests,
      total,
      get net() {
        return (net ??= netBy(among, measure, books.currency));
      },
    };
  };
  const decided = added(definite, lost);
  return {
    period,
    events,
    revenue: {
      billed: split(billed, definites, 'billed'),
      unbilled: split(unbilled, definites, 'unbilled'),
      definite: split(definite, definites, 'definite'),
      weighted: split(weighted, options, 'weighted'),
      expected: split(added(definite, weighted), events, 'expected'),
      options: split(tally(options, 'options'), options, 'options'),
      fees: split(tally(closed, 'fees'), closed, 'fees'),
    },
    lost,
    lostByReason: new Map(
      [...groupBy(closed, GROUP_KEYS.reason)].map(([reason, some]) => [reason, tally(some, 'lost')]),
    ),
    won: { byCount: shareOf(definite.count, decided.count), byValue: shareOf(definite.total, decided.total) },
    rooms: roomUse(books.events, books, period),
  };
}

/** Every event is in exactly one group, so any measure of the groups adds up to the whole. */
export const groupsOf = (events: readonly EventBrief[], grouping: Grouping): Map<string, EventBrief[]> =>
  groupBy(events, GROUP_KEYS[grouping]);
