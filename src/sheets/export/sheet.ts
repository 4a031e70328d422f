// A table to be written, in neither format yet.
import type { PlainKey } from '../../words/catalogue';
import { message, type Words } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { CHOICES, type Column, fieldsOf, type Kind, setupStyleOf, titleOf, typeOf, type Values } from '../columns';

/** Null is empty, and a number is a count. */
export type SheetCell = Words | number | null | { amount: string } | { date: string } | { time: string };

export interface Sheet {
  name: Words;
  headers: Words[];
  /** They may be gone through more than once. */
  rows: Iterable<SheetCell[]>;
}

export function cellText(cell: SheetCell, speaker: Speaker): string {
  if (cell === null || typeof cell !== 'object') return String(cell ?? '');
  if ('amount' in cell) return speaker.typedAmount(cell.amount);
  if ('date' in cell) return cell.date;
  return 'time' in cell ? cell.time : speaker.say(cell);
}

export const yesOrNo = (flag: boolean): SheetCell => message(flag ? 'terms.yes' : 'terms.no');

function cellOf(column: Column, value: unknown): SheetCell {
  if (value === null || value === undefined) return null;
  if (typeof value === 'number') return value;
  if (typeof value === 'boolean') return yesOrNo(value);
  if (Array.isArray(value)) return value.join(' + ');
  const [type, text] = [typeOf(column), value as string];
  if (type === 'amount') return { amount: text };
  if (type === 'date') return { date: text };
  if (type === 'time') return { time: text };
  const label = (CHOICES as Record<string, Record<string, readonly PlainKey[]>>)[type]?.[text]?.[0];
  return label ? message(label) : text;
}

/** A table that `readRows` reads back as the same values. With no rows it is a template, whose setup styles are given. */
export function sheetOf<K extends Kind>(kind: K, rows: Values<K>[], setupStyles: string[] = []): Sheet {
  const records = rows as (Record<string, unknown> & Pick<Values<'venues'>, 'setups'>)[];
  const styles = new Set([...setupStyles, ...records.flatMap(({ setups }) => Object.keys(setups ?? {}))]);
  const columns = [...fieldsOf(kind), ...[...styles].map((style): Column => `setup:${style}`)];
  return {
    name: message(`sheets.kind.${kind}`),
    headers: columns.map(titleOf),
    rows: records.map((values) =>
      columns.map((column) => {
        const style = setupStyleOf(column);
        return cellOf(column, style === undefined ? values[column] : values.setups?.[style]);
      }),
    ),
  };
}
