// An order, a quote or a day sheet as words and tables. The screen and the PDF both draw this, so they cannot disagree.
import { groupBy } from '../../rules/records/group-by';
import type { Department } from '../../rules/records/vocabulary';
import { addDays } from '../../rules/time/property-time';
import { formatted, message, type Words } from '../../words/message';
import type { DateStyle } from '../../words/notation';
import type { Speaker } from '../../words/speaker';

export type Tone = 'plain' | 'good' | 'caution' | 'danger';

export interface Stamp {
  text: string;
  tone: Tone;
}

export interface SheetFact {
  label: string;
  value: string;
  strong?: boolean;
}

export interface SheetColumn {
  /** Only the `text` column wraps, and it takes the width that the others leave. */
  kind: 'time' | 'count' | 'text' | 'amount';
  label?: string;
}

/** Its note, description and mark go with the `text` cell. */
export interface SheetRow {
  cells: string[];
  /** Stands out, since it may be about an allergy. */
  note?: string;
  description?: string;
  mark?: string;
  strong?: boolean;
}

export interface SheetTable {
  kind: 'table';
  title: string;
  /** For a table that the heading above it already names. */
  untitled?: boolean;
  columns: SheetColumn[];
  rows: SheetRow[];
}

export interface SheetFunction {
  kind: 'function';
  hours: string;
  title: string;
  details: string[];
  stamps: Stamp[];
  link?: string[];
}

export type SheetPart =
  | { kind: 'title'; hotel: string; name: string; dates: string }
  /** One that `closes` its sheet is never alone on the last page. */
  | { kind: 'heading'; text: string; closes?: boolean }
  /** With a `boxTitle` it is framed, as what must not be missed. */
  | { kind: 'text'; text: string; tone?: Tone; boxTitle?: string }
  | { kind: 'facts'; facts: SheetFact[] }
  | { kind: 'bill'; lines: SheetFact[]; due: SheetFact }
  | SheetFunction
  | SheetTable;

export interface Sheet {
  /** These four head every page of paper. */
  label: string;
  number: string;
  revision: string;
  caution: string;
  /** Stands at the foot of every page. */
  subject: string;
  fileName: string;
  parts: SheetPart[];
}

/** A heading with its parts, or nothing if there are none. */
export const section = (text: string, parts: SheetPart[]): SheetPart[] =>
  parts.length > 0 ? [{ kind: 'heading', text }, ...parts] : [];

export const textPart = (text: string, tone?: Tone): SheetPart[] => (text ? [{ kind: 'text', text, tone }] : []);

export const boxPart = (boxTitle: string, text: string): SheetPart[] =>
  text ? [{ kind: 'text', text, boxTitle }] : [];

export const factsPart = (facts: SheetFact[]): SheetPart => ({
  kind: 'facts',
  facts: facts.filter(({ value }) => value !== ''),
});

export const grouped = <Item>(items: readonly Item[], keyOf: (item: Item) => unknown): [Item, ...Item[]][] => [
  ...groupBy(items, keyOf).values(),
];

export const departmentName = (department: Department): Words => message(`terms.department.${department}`);

export const departmentList = (departments: readonly Department[]): Words =>
  formatted('commas', departments.map(departmentName));

/** Only days that follow each other read as a stretch. */
export function datesInWords(dates: readonly string[], { t, date }: Speaker, style: DateStyle = 'full'): string {
  const lasts = dates.filter((day) => !dates.includes(addDays(day, 1)));
  return dates
    .filter((day) => !dates.includes(addDays(day, -1)))
    .map((first, index) => {
      const last = lasts[index] ?? first;
      return last === first
        ? date(first, style)
        : t('orders.stretch', { first: date(first, style), last: date(last, style) });
    })
    .join(t('orders.betweenDates'));
}
