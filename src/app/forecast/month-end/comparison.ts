// A period beside the same one a year before, in figures. The screen, the PDF and the workbook are all made from it.

import { emptyTally, type Tallied, tallyBy } from '../../../rules/overview/figures';
import { GROUP_KEYS, type MonthEnd, monthEnd } from '../../../rules/overview/month-end';
import type { Months } from '../../../rules/overview/months';
import { monthAfter, monthsIn, type Period, yearBefore } from '../../../rules/overview/period';
import type { RoomUse } from '../../../rules/overview/room-use';
import type { EventBrief } from '../../../rules/overview/summary';
import { LOST_REASONS } from '../../../rules/records/vocabulary';
import type { Speaker } from '../../../words/speaker';
import type { GroupedBy } from './behind';
import type { NamedBooks } from './books';

export interface Pair<Value> {
  now: Value;
  before: Value;
}

export const both = <From, To>({ now, before }: Pair<From>, convert: (value: From) => To): Pair<To> => ({
  now: convert(now),
  before: convert(before),
});

export interface Group extends Pair<Tallied> {
  /** A month goes by the one in the present period. */
  key: string;
}

export interface Room extends Pair<RoomUse> {
  id: string;
  name: string;
}

/** To one decimal. */
export const inPercent = (share: number): number => Math.round(share * 1000) / 10;

export const shareText = (share: number | null, { percent }: Speaker): string =>
  share === null ? '–' : percent(inPercent(share));

/** `events` are the group's, and name a client as the latest of them spells it. */
export function groupName(
  by: GroupedBy,
  key: string,
  events: readonly EventBrief[],
  { nameOf }: NamedBooks,
  { t, date }: Speaker,
): string {
  switch (by) {
    case 'month':
      return date(`${key}-01`, 'fullMonthYear');
    case 'owner':
      return nameOf(key);
    case 'type':
      return nameOf(key) || t('diary.forecast.noType');
    case 'client':
      return key && events.length > 0
        ? events.reduce((latest, event) => (event.start > latest.start ? event : latest)).clientName
        : t('monthEnd.noClient');
    case 'reason': {
      const reason = LOST_REASONS.find((each) => each === key);
      return t(reason ? `terms.lostReason.${reason}` : 'monthEnd.noReason');
    }
  }
}

export function venueName(id: string, { venues, nameOf }: NamedBooks, { t }: Speaker): string {
  const isRetired = venues.some((venue) => venue.id === id && !venue.active);
  return isRetired ? t('monthEnd.rooms.inactive', { venue: nameOf(id) }) : nameOf(id);
}

export class Comparison implements Pair<MonthEnd> {
  readonly now: MonthEnd;
  readonly before: MonthEnd;

  constructor(
    readonly books: NamedBooks,
    protected readonly months: Months,
    period: Period,
    readonly speaker: Speaker,
  ) {
    this.now = monthEnd(books, period, months);
    this.before = monthEnd(books, yearBefore(period), months);
  }

  /**
   * Every month of the period, or else the groups that have an event in either year, each added up by the measure.
   * That also narrows the events, unless `ofAll`.
   */
  groups(by: GroupedBy, measure: keyof MonthEnd['among'], { ofAll = false } = {}): Group[] {
    const { now, before } = both(this, ({ events, among }) =>
      tallyBy(ofAll ? events : among[measure], measure, GROUP_KEYS[by]),
    );
    const none = { events: [], tally: emptyTally() };
    const keys = by === 'month' ? monthsIn(this.now.period) : [...new Set([...now.keys(), ...before.keys()])];
    return keys.map((key) => ({
      key,
      now: now.get(key) ?? none,
      before: before.get(by === 'month' ? monthAfter(key, -12) : key) ?? none,
    }));
  }

  nameOf(by: GroupedBy, { key, now, before }: Group): string {
    return groupName(by, key, now.events.length > 0 ? now.events : before.events, this.books, this.speaker);
  }

  /** The most used first. An inactive venue is left out unless it was used in either year. */
  rooms(): Room[] {
    return this.books.venues
      .flatMap(({ id, active }) => {
        const { now, before } = both(this, ({ rooms }) => rooms.get(id) as RoomUse);
        if (!active && now.usedDays + before.usedDays === 0) return [];
        return { id, name: venueName(id, this.books, this.speaker), now, before };
      })
      .sort((a, b) => (b.now.share ?? -1) - (a.now.share ?? -1));
  }
}
