// A period's figures, groups, lost business and rooms.
import type { Category } from '../money/categories';
import { groupBy } from '../records/group-by';
import { clientKey } from './clients';
import { eventsOf, netBy, shareOf, type Tally, tally } from './figures';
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
  revenue: Record<Revenue, Tally & { net: Record<Category, bigint> }>;
  lost: Tally;
  lostByReason: Map<string, Tally>;
  won: { byCount: number | null; byValue: number | null };
  rooms: Map<string, RoomUse>;
}

export function monthEnd(books: Books, period: Period): MonthEnd {
  const events = eventsIn(books.events, period);
  const revenue = Object.fromEntries(
    REVENUES.map((measure) => [measure, { ...tally(events, measure), net: netBy(events, measure, books.currency) }]),
  ) as MonthEnd['revenue'];
  const [{ definite }, decided] = [revenue, tally(events, 'decided')];
  const reasons = groupBy(eventsOf(events, 'lost'), GROUP_KEYS.reason);
  return {
    period,
    events,
    revenue,
    lost: tally(events, 'lost'),
    lostByReason: new Map([...reasons].map(([reason, lost]) => [reason, tally(lost, 'lost')])),
    won: { byCount: shareOf(definite.count, decided.count), byValue: shareOf(definite.total, decided.total) },
    rooms: roomUse(books.events, books, period),
  };
}

/** Every event is in exactly one group, so any measure of the groups adds up to the whole. */
export const groupsOf = (events: readonly EventBrief[], grouping: Grouping): Map<string, EventBrief[]> =>
  groupBy(events, GROUP_KEYS[grouping]);
