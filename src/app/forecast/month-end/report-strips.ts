// Each part of the month end as strips of a PDF.
import { CATEGORIES } from '../../../rules/money/categories';
import { RULES, TYPE } from '../../orders/client/stationery';
import { type Box, type Drawn, leading, spaced, type Typesetter } from '../../orders/client/typesetter';
import type { Colour, TextStyle } from '../../orders/pdf-text';
import { both } from './comparison';
import type { Line, Lines, Report } from './report';

const INK = TYPE.body.colour;
const FILLS = {
  now: { definite: [27, 110, 60], weighted: [255, 196, 9] },
  before: { definite: [168, 163, 148], weighted: RULES.hair.colour },
} as const satisfies Record<string, Record<string, Colour>>;
const SMALL = { size: 8, colour: INK };
const QUIET = { ...SMALL, colour: TYPE.small.colour };
const TINY = { ...QUIET, size: 6.5 };
const HEADING = { ...TYPE.title, size: 11 };
const BETWEEN_LISTS = 24;
const LINE_HEIGHT = 19;
const LEAST_FIGURE_WIDTH = 62;
const CHART = { height: 100, axis: 34 };

export type List = Lines & { heading: string };

const paler = (colour: Colour) => colour.map((value) => Math.round(value + (255 - value) * 0.6)) as unknown as Colour;

export class ReportStrips {
  private readonly figureWidth: number;

  constructor(
    private readonly set: Typesetter,
    private readonly report: Report,
  ) {
    const largest = report.revenueLines().lines.flatMap(({ now, before }) => [now.text, before.text]);
    this.figureWidth = Math.max(LEAST_FIGURE_WIDTH, set.widest(largest, { ...SMALL, bold: true }) + 6);
  }

  headlines(): Drawn[] {
    const { set, report } = this;
    const edges = [0, 0.37, 0.58, 0.79, 1].map((share) => share * set.width);
    const headlines = report.headlines().map((each, index) => ({ ...each, from: edges[index], to: edges[index + 1] }));
    const across = (style: TextStyle, textOf: (headline: (typeof headlines)[number]) => string) =>
      set.row(
        ...headlines.map((headline) => ({ text: textOf(headline), style, from: headline.from, to: headline.to })),
      );
    const { t } = report.speaker;
    return [
      ...across({ ...QUIET, bold: true }, ({ label }) => label),
      ...across({ ...TYPE.total, size: 17 }, ({ now }) => now.text),
      ...across({ ...SMALL, bold: true }, ({ change }) => change),
      ...across(QUIET, ({ before }) => t('monthEnd.was', { period: report.names.before, figure: before.text })),
    ];
  }

  chart(): Drawn[] {
    const { set, report } = this;
    const { columns, ticks } = report.chart();
    const step = (set.width - CHART.axis) / columns.length;
    const draw = (top: number) => {
      const bottom = top + CHART.height;
      ticks.forEach((text, index) => {
        const y = bottom - (index * CHART.height) / (ticks.length - 1);
        set.rule(0, { ...(index ? RULES.hair : RULES.ink), from: CHART.axis }).draw(y);
        this.write(y - 5, { text, style: TINY, to: CHART.axis - 3, align: 'right' });
      });
      columns.forEach((column, index) => {
        const left = CHART.axis + index * step;
        for (const [year, from, width] of [['before', 0.12, 0.3] as const, ['now', 0.42, 0.46] as const]) {
          let y = bottom;
          for (const part of ['definite', 'weighted'] as const) {
            const [fill, height] = [FILLS[year][part], column[year][part] * CHART.height];
            y -= height;
            this.fill(column.isInPeriod ? fill : paler(fill), left + from * step, y, width * step, height);
          }
        }
        const middle = left + step / 2;
        this.write(bottom + 2, {
          text: column.label,
          style: TINY,
          from: middle - 30,
          to: middle + 30,
          align: 'centre',
        });
      });
    };
    return [{ gap: 14, height: CHART.height + 13, leads: true, draw }, this.legend()];
  }

  /** Each kind of revenue by category, with the year before under it. */
  revenueTable(): Drawn[] {
    const { set, report } = this;
    const { t, amount, number } = report.speaker;
    const edges = [0.3, 0.37, 0.5, 0.63, 0.75, 0.865, 1].map((share) => share * set.width);
    const row = (label: Box, style: TextStyle, cells: string[]) =>
      set.row(
        { ...label, to: 0.235 * set.width },
        ...cells.map((text, index): Box => {
          return { text, style, from: edges[index - 1] ?? 0.22 * set.width, to: edges[index], align: 'right' };
        }),
      );
    const titles = [
      t('monthEnd.events'),
      t('monthEnd.guests'),
      ...CATEGORIES.map((each) => t(`terms.category.${each}`)),
    ];
    return [
      ...spaced(10, row({ text: t('monthEnd.revenue'), style: HEADING }, TINY, [...titles, t('monthEnd.total')])),
      set.rule(1, RULES.ink),
      ...report.revenues().flatMap((measure) => {
        const cells = both(report, ({ revenue: { [measure]: figures } }) => [
          ...[figures.count, figures.guests].map(number),
          ...[...CATEGORIES.map((each) => figures.net[each]), figures.total].map(amount),
        ]);
        const style = { ...SMALL, bold: measure === 'definite' || measure === 'expected' };
        return [
          ...spaced(1.5, row({ text: t(`monthEnd.measure.${measure}`), style }, style, cells.now)),
          ...row({ text: report.names.before, style: TINY }, TINY, cells.before),
          set.rule(1.5, RULES.hair),
        ];
      }),
    ];
  }

  /** Two lists side by side, kept on one page if one can hold them. */
  lists(...lists: List[]): Drawn[] {
    const width = (this.set.width - BETWEEN_LISTS) / 2;
    const each = (draw: (list: List, from: number, to: number, top: number) => void) => (top: number) =>
      lists.forEach((list, side) =>
        draw(list, side * (width + BETWEEN_LISTS), side * (width + BETWEEN_LISTS) + width, top),
      );
    const head = { gap: 12, height: 17, leads: true, draw: each((...place) => this.drawHead(...place)) };
    const rows = Array.from({ length: Math.max(...lists.map(({ lines }) => lines.length)) }, (_, index) => ({
      gap: 0,
      height: LINE_HEIGHT,
      leads: false,
      draw: each(({ lines: { [index]: line }, scale }, ...place) => line && this.drawLine(line, scale, ...place)),
    }));
    return [head, ...leading(rows.slice(0, -1)), ...rows.slice(-1)];
  }

  private drawHead({ heading }: List, from: number, to: number, top: number): void {
    const { names } = this.report;
    this.write(top, this.set.cut({ text: heading, style: HEADING, from, to: to - 2 * this.figureWidth + 22 }));
    for (const [text, end] of [[names.now, to - this.figureWidth] as const, [names.before, to] as const]) {
      const lines = this.set.row({ text, style: TINY, from: end - this.figureWidth + 4, to: end, align: 'right' });
      lines.forEach((line, index) => line.draw(top + 14 - (lines.length - index) * line.height));
    }
    this.set.rule(0, { ...RULES.ink, from, to }).draw(top + 16);
  }

  private drawLine({ label, now, before, isTotal: bold }: Line, scale: number, from: number, to: number, top: number) {
    const labelEnd = to - 2 * this.figureWidth;
    this.write(top, this.set.cut({ text: label, style: { ...SMALL, bold }, from, to: labelEnd + 16 }));
    this.fill(INK, from, top + 11.8, ((labelEnd - from) * now.size) / scale, 2.6);
    this.fill(FILLS.before.definite, from, top + 15, ((labelEnd - from) * before.size) / scale, 1.6);
    for (const [{ text, note = '' }, style, end] of [
      [now, SMALL, to - this.figureWidth] as const,
      [before, QUIET, to] as const,
    ]) {
      this.write(top, { text, style: { ...style, bold }, from, to: end, align: 'right' });
      this.write(top + 9.5, { text: note, style: TINY, from, to: end, align: 'right' });
    }
    this.set.rule(0, { ...(bold ? RULES.ink : RULES.hair), from, to }).draw(top + LINE_HEIGHT - 0.6);
  }

  private legend(): Drawn {
    const { t } = this.report.speaker;
    const keys = [
      [t('terms.status.definite'), FILLS.now.definite],
      [t('monthEnd.measure.weighted'), FILLS.now.weighted],
      [t('monthEnd.yearBefore'), FILLS.before.definite],
    ] as const;
    const draw = (top: number) => {
      let from = CHART.axis;
      for (const [text, colour] of keys) {
        this.fill(colour, from, top + 2, 5, 5);
        this.write(top, { text, style: TINY, from: from + 8 });
        from += this.set.widest([text], TINY) + 20;
      }
    };
    return { gap: 0, height: 9, leads: false, draw };
  }

  private write(top: number, box: Box): void {
    this.set.row(box)[0]?.draw(top);
  }

  private fill(colour: Colour, from: number, top: number, width: number, height: number): void {
    if (width > 0 && height > 0)
      this.set.pdf.setFillColor(...colour).rect(this.set.margin + from, top, width, height, 'F');
  }
}
