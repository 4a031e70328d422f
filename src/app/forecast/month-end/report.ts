// A comparison in words and bars, as the screen and the PDF both show it.
import { CATEGORIES } from '../../../rules/money/categories';
import { sum } from '../../../rules/money/money';
import { shareOf, type Tally } from '../../../rules/overview/figures';
import { type MonthEnd, type Revenue, REVENUES } from '../../../rules/overview/month-end';
import { monthAfter, monthsIn, type Period } from '../../../rules/overview/period';
import { ascending } from '../../../rules/records/records';
import type { Behind, GroupedBy } from './behind';
import { both, Comparison, inPercent, type Pair, shareText } from './comparison';
import { periodName } from './period-name';

export interface Figure {
  text: string;
  note?: string;
  /** What its bar is drawn from. */
  size: number;
  /** Missing for what several groups come to. */
  behind?: Behind;
}

export interface Line extends Pair<Figure> {
  label: string;
  isTotal?: boolean;
}

export interface Lines {
  lines: Line[];
  /** The size that fills a bar. */
  scale: number;
  /** How many there is no line for. */
  rest: number;
}

export interface Headline extends Line {
  change: string;
  trend: number;
}

export interface Column extends Pair<{ definite: number; weighted: number; behind: Behind }> {
  label: string;
  /** Its figures, for a pointer that rests on it. */
  title: Pair<string>;
  isInPeriod: boolean;
}

const LEAST_COLUMNS = 12;
/** For a longer period, whose labels carry their year. */
const MOST_LABELS = 4;
const MOST_GRID_LINES = 4;

const linesOf = (lines: Line[], rest = 0): Lines => ({
  lines,
  scale: Math.max(1, ...lines.flatMap(({ now, before }) => [now.size, before.size])),
  rest,
});

/** As two lists to set side by side, unless it has only one line. */
export function halved({ lines, scale, rest }: Lines): Lines[] {
  const half = Math.ceil(lines.length / 2);
  const halves = [
    { lines: lines.slice(0, half), scale, rest: 0 },
    { lines: lines.slice(half), scale, rest },
  ];
  return halves.filter((list) => list.lines.length > 0);
}

export class Report extends Comparison {
  readonly names = both(this, ({ period }) => periodName(period, this.speaker, 'short'));

  headlines(): Headline[] {
    const { t, number, money } = this.speaker;
    const ofDefinites = (label: string, figureOf: (definite: Tally) => [string, number], shows?: 'guests') => {
      const figures = both(this, ({ period, revenue }): Figure => {
        const [text, size] = figureOf(revenue.definite);
        return { text, size, behind: { ...period, measure: 'definite', shows } };
      });
      const change = shareOf(figures.now.size - figures.before.size, figures.before.size);
      const trend = Math.sign(inPercent(change ?? 0));
      const sign = trend > 0 ? '+' : trend < 0 ? '−' : '';
      return {
        label,
        ...figures,
        trend,
        change: change === null ? '' : sign + shareText(Math.abs(change), this.speaker),
      };
    };
    return [
      ofDefinites(t('monthEnd.definiteRevenue'), ({ total }) => [money(total), Number(total)]),
      ofDefinites(t('monthEnd.events'), ({ count }) => [number(count), count]),
      ofDefinites(t('monthEnd.guests'), ({ guests }) => [number(guests), guests], 'guests'),
      { ...this.wonLine('byValue'), change: '', trend: 0 },
    ];
  }

  /** A period shorter than a year is drawn with the months that lead up to it. Sizes are shares of the highest tick. */
  chart(): { columns: Column[]; ticks: string[] } {
    const { period } = this.now;
    const { t, date, money, locale } = this.speaker;
    const yearToLast = monthAfter(period.last, 1 - LEAST_COLUMNS);
    const drawn = { first: period.first < yearToLast ? period.first : yearToLast, last: period.last };
    const months = monthsIn(drawn).map((shown) =>
      both({ now: shown, before: monthAfter(shown, -12) }, (month) => {
        const { billed, unbilled, weighted } = this.months.of(month).tallies;
        return { month, definite: billed.total + unbilled.total, weighted: weighted.total };
      }),
    );
    const highest = Math.max(
      10_000,
      ...months.flatMap(({ now, before }) =>
        [now, before].map(({ definite, weighted }) => Number(definite + weighted)),
      ),
    );
    const power = 10 ** Math.floor(Math.log10(highest / MOST_GRID_LINES));
    const step = power * ([1, 2, 2.5, 5].find((times) => times * power * MOST_GRID_LINES >= highest) ?? 10);
    const steps = Math.ceil(highest / step);
    const compact = new Intl.NumberFormat(locale, { notation: 'compact', maximumFractionDigits: 2 });
    const labelEvery = months.length > LEAST_COLUMNS ? Math.ceil(months.length / MOST_LABELS) : 1;
    return {
      ticks: Array.from({ length: steps + 1 }, (_, index) => compact.format((index * step) / 100)),
      columns: months.map((pair, index) => ({
        ...both(pair, ({ month, definite, weighted }) => ({
          definite: Number(definite) / (steps * step),
          weighted: Number(weighted) / (steps * step),
          behind: { first: month, last: month, measure: 'expected' as const },
        })),
        label: index % labelEvery ? '' : date(`${pair.now.month}-01`, labelEvery > 1 ? 'monthYear' : 'month'),
        title: both(pair, ({ month, definite, weighted }) =>
          t('monthEnd.was', { period: date(`${month}-01`, 'monthYear'), figure: money(definite + weighted) }),
        ),
        isInPeriod: pair.now.month >= period.first,
      })),
    };
  }

  /** Leaves out billing in a hotel that has made no bill, and fees unless either year has one. */
  revenues(): Revenue[] {
    const bills = this.months.hasBills;
    const fees = this.now.revenue.fees.count + this.before.revenue.fees.count > 0;
    const shown: Partial<Record<Revenue, boolean>> = { billed: bills, unbilled: bills, fees };
    return REVENUES.filter((measure) => shown[measure] ?? true);
  }

  revenueLines(): Lines {
    return linesOf(
      this.revenues().map((measure) => ({
        label: this.speaker.t(`monthEnd.measure.${measure}`),
        isTotal: measure === 'definite' || measure === 'expected',
        ...both(this, ({ period, revenue }) => this.figure(revenue[measure], { ...period, measure })),
      })),
    );
  }

  categoryLines(measure: Revenue): Lines {
    const { t, amount } = this.speaker;
    const lines = CATEGORIES.map((category) => ({
      label: t(`terms.category.${category}`),
      ...both(this, ({ period, revenue }) => {
        const net = revenue[measure].net[category];
        return { text: amount(net), size: Number(net), behind: { ...period, measure, category } };
      }),
    }));
    return linesOf([...lines, this.totalLine(measure)]);
  }

  /** Months in their order, and other groups with the largest first. Those beyond `most` share a line. */
  groupLines(by: GroupedBy, measure: Revenue | 'lost', most = Infinity): Lines {
    const groups = this.groups(by, measure)
      .map((group) => ({ group, now: group.now.tally, before: group.before.tally }))
      .filter(({ now, before }) => by === 'month' || now.count + before.count > 0);
    if (by !== 'month')
      groups.sort(
        (a, b) =>
          Number(b.now.total - a.now.total || b.before.total - a.before.total) || ascending(a.group.key, b.group.key),
      );
    const rest = groups.length > most + 1 ? groups.splice(most) : [];
    const lines = groups.map(({ group, now, before }): Line => {
      const behind = (period: Period, month: string): Behind =>
        by === 'month' ? { first: month, last: month, measure } : { ...period, measure, by, key: group.key };
      return {
        label: this.nameOf(by, group),
        now: this.figure(now, behind(this.now.period, group.key)),
        before: this.figure(before, behind(this.before.period, by === 'month' ? monthAfter(group.key, -12) : '')),
      };
    });
    if (rest.length > 0) {
      const together = (year: keyof Pair<Tally>): Figure => {
        const count = rest.reduce((events, each) => events + each[year].count, 0);
        return { ...this.figure({ count, total: sum(rest.map((each) => each[year].total)) }), size: 0 };
      };
      const label = this.speaker.t('monthEnd.others', { rest: rest.length });
      lines.push({ label, now: together('now'), before: together('before') });
    }
    return linesOf([...lines, this.totalLine(measure)], rest.length);
  }

  wonLines(): Lines {
    return linesOf([this.wonLine('byCount'), this.wonLine('byValue')]);
  }

  roomLines(most = Infinity): Lines {
    const rooms = this.rooms();
    const lines = rooms.slice(0, most).map(({ id, name, ...use }) => {
      const figure = (year: keyof Pair<Figure>): Figure => ({
        text: shareText(use[year].share, this.speaker),
        note: this.speaker.t('monthEnd.rooms.days', { used: use[year].usedDays, open: use[year].openDays }),
        size: use[year].share ?? 0,
        behind: { ...this[year].period, measure: 'definite', venue: id },
      });
      return { label: name, now: figure('now'), before: figure('before') };
    });
    return linesOf(lines, rooms.length - lines.length);
  }

  private wonLine(basis: keyof MonthEnd['won']): Line {
    const { t } = this.speaker;
    return {
      label: t(`monthEnd.won.${basis}`),
      ...both(this, ({ period, won, lost, revenue: { definite } }): Figure => {
        const counts = { part: definite.count, whole: definite.count + lost.count };
        return {
          text: shareText(won[basis], this.speaker),
          note: basis === 'byCount' ? t('monthEnd.won.outOf', counts) : undefined,
          size: won[basis] ?? 0,
          behind: { ...period, measure: 'decided' },
        };
      }),
    };
  }

  private totalLine(measure: Revenue | 'lost'): Line {
    return {
      label: this.speaker.t('monthEnd.total'),
      isTotal: true,
      ...both(this, ({ period, lost, revenue }) => ({
        ...this.figure(measure === 'lost' ? lost : revenue[measure], { ...period, measure }),
        size: 0,
      })),
    };
  }

  private figure({ count, total }: Omit<Tally, 'guests'>, behind?: Behind): Figure {
    const { t, amount } = this.speaker;
    return { text: amount(total), note: t('monthEnd.eventCount', { count }), size: Number(total), behind };
  }
}
