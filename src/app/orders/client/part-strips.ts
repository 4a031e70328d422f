// Each part of a client's sheet as strips. Hours stand in the margin, and all prices line up down the paper.
import type { TextStyle } from '../pdf-text';
import type { SheetFact, SheetFunction, SheetPart, SheetRow, SheetTable } from '../sheet';
import { RULES, TYPE } from './stationery';
import { type Drawn, leading, spaced, type Typesetter, unbroken } from './typesetter';

const GUTTER = 14;
const LEAST_HOURS = 78;
const MOST_UNBROKEN_ROWS = 4;
/** The space before "next day", which goes on a line of its own. */
const AFTER_HOURS = /(?<=\d|[AP]M|m\.) (?![AP]M|[ap]\.|m\.)(?=\D+$)/;

/** A priced row has a quantity, a name, a price and an amount. Any other has a name and an amount. */
function readRow({ cells }: SheetRow, { columns }: SheetTable): { name: string; rate: string; amount: string } {
  const amount = cells.at(-1) ?? '';
  if (columns[0]?.kind !== 'count') return { name: cells[0] ?? '', rate: '', amount };
  const [quantity = '', name = '', price] = cells;
  if (quantity === '1') return { name, rate: '', amount };
  return { name, rate: price ? `${quantity} × ${price}` : quantity, amount };
}

export class PartStrips {
  /** Where the text begins, beside the hours. */
  readonly indent: number;
  private readonly amountsFrom: number;
  private readonly ratesFrom: number;

  constructor(
    private readonly set: Typesetter,
    parts: readonly SheetPart[],
  ) {
    const hours = parts.flatMap((part) => (part.kind === 'function' ? part.hours.split(AFTER_HOURS) : []));
    const rows = parts.flatMap((part) => (part.kind === 'table' ? part.rows.map((row) => readRow(row, part)) : []));
    const widest = (cell: 'rate' | 'amount', style: 'quiet' | 'strong') =>
      GUTTER +
      set.widest(
        rows.map((row) => row[cell]),
        TYPE[style],
      );
    this.indent = Math.max(set.widest(hours, TYPE.body), LEAST_HOURS) + GUTTER;
    this.amountsFrom = set.width - widest('amount', 'strong');
    this.ratesFrom = this.amountsFrom - widest('rate', 'quiet');
  }

  /** `kind` says what the paper is, above the event's name. */
  of(part: SheetPart, next: SheetPart | undefined, kind: string): Drawn[] {
    switch (part.kind) {
      case 'title':
        return this.title(kind, part.name, part.dates);
      case 'facts':
        return this.facts(part.facts);
      case 'heading':
        return this.heading(part.text);
      case 'text':
        if (part.tone) return spaced(9, this.set.centred(part.text, TYPE.caution));
        return spaced(7, this.set.row({ text: part.text, style: TYPE.body, from: this.indent }));
      case 'function':
        return (next?.kind === 'table' ? leading : unbroken)(this.function(part));
      case 'table':
        return this.table(part);
      case 'bill':
        return this.sums(part.lines, part.due);
    }
  }

  heading(text: string): Drawn[] {
    return leading([...spaced(17, this.set.row({ text, style: TYPE.heading })), this.set.rule(2, RULES.gilt)]);
  }

  private title(kind: string, name: string, dates: string): Drawn[] {
    const { set } = this;
    const style = set.widest([name], TYPE.name) > set.width ? TYPE.longName : TYPE.name;
    return [
      ...spaced(20, set.centred(kind, TYPE.kind)),
      ...spaced(2, set.centred(name, style)),
      ...spaced(2, set.centred(dates, TYPE.dates)),
    ];
  }

  /** Side by side, each as wide as its share of the words. */
  private facts(facts: readonly SheetFact[]): Drawn[] {
    const { set } = this;
    if (facts.length === 0) return [];
    const wanted = facts.map(({ label, value }) => GUTTER + Math.min(set.widest([label, value], TYPE.strong), 170));
    const edge = (count: number) => wanted.slice(0, count).reduce((sum, width) => sum + width, 0);
    const at = (count: number) => (edge(count) / edge(facts.length)) * set.width;
    const across = (index: number) => ({ from: at(index) + 4, to: at(index + 1) - 4, align: 'centre' as const });
    const labels = facts.map(({ label }, index) => ({ text: label, style: TYPE.small, ...across(index) }));
    const values = facts.map(({ value, strong }, index) => ({
      text: value,
      style: strong ? TYPE.strong : TYPE.body,
      ...across(index),
    }));
    return unbroken([
      set.rule(16, RULES.hair),
      ...spaced(7, set.row(...labels)),
      ...spaced(1, set.row(...values)),
      set.rule(8, RULES.hair),
    ]);
  }

  private function({ hours, title, details, stamps }: SheetFunction): Drawn[] {
    const { set, indent: from } = this;
    const [when, nextDay] = hours.split(AFTER_HOURS);
    const margin = (text = '') => ({ text, style: TYPE.body, to: from - GUTTER });
    return [
      ...spaced(12, set.row(margin(when), { text: title, style: TYPE.title, from })),
      ...set.row(margin(nextDay), { text: details.join('\n'), style: TYPE.quiet, from }),
      ...stamps.flatMap(({ text }) => set.row({ text, style: TYPE.caution, from })),
    ];
  }

  private table(table: SheetTable): Drawn[] {
    const { set, indent: from, amountsFrom, ratesFrom } = this;
    const strips = table.rows.flatMap((row, index) => {
      const { name, rate, amount } = readRow(row, table);
      const style = row.strong ? TYPE.strong : TYPE.body;
      const line = set.row(
        { text: name, style, from, to: rate ? ratesFrom : amountsFrom },
        { text: rate, style: TYPE.quiet, from: ratesFrom, to: amountsFrom, align: 'right' },
        { text: amount, style, from: amountsFrom, align: 'right' },
      );
      const about = set.row({ text: row.description ?? '', style: TYPE.small, from, to: ratesFrom });
      const above = index > 0 ? [set.rule(3.5, { ...RULES.hair, from })] : [];
      return [...above, ...spaced(index > 0 ? 3 : 6, about.length > 0 ? leading(line) : line), ...about];
    });
    return table.rows.length <= MOST_UNBROKEN_ROWS ? unbroken(strips) : strips;
  }

  private sums(lines: readonly SheetFact[], due: SheetFact): Drawn[] {
    const { set, indent: from } = this;
    const charge = ({ label, value }: SheetFact, style: TextStyle, labelStyle = style) => {
      const to = set.width - set.widest([value], style) - GUTTER;
      return set.row({ text: label, style: labelStyle, from, to }, { text: value, style, from: to, align: 'right' });
    };
    const underline = { ...RULES.ink, from };
    return unbroken([
      ...spaced(
        7,
        lines.flatMap((line) => spaced(3, charge(line, TYPE.body))),
      ),
      ...(lines.length > 0 ? [set.rule(6, underline)] : []),
      ...spaced(4, charge(due, TYPE.total, TYPE.title)),
      set.rule(4, underline),
      set.rule(2, underline),
    ]);
  }
}
