import { readAmount, withCents } from '../../rules/money/typed-numbers';
import { plainly, type Sense } from './conventions';
import { type Cell, textOf } from './grid';

const EXPONENT = /^\d+([.,]\d+)?e[+-]?\d{1,2}$/i;
const THOUSANDS_OR_DECIMALS = /^(\D*[1-9]\d{0,2})([.,])(\d{3})(\D*)$/;
const DECIMAL_MARK = /([.,])\d{1,2}\D*$/;
const GROUP_MARK = /([.,])\d{2,3}\1\d{3}\D*$/;

function amountIn(text: string, currency: string): string | undefined {
  const reading = readAmount(text, currency);
  return 'value' in reading ? reading.value : undefined;
}

/** Drops zeros past the second decimal, which say nothing. */
const shortened = (text: string) => text.replace(/(?<=[.,]\d\d)0{2,}(?=\D*$)|(?<=^\D*0[.,]\d\d)0(?=\D*$)/, '');

/** Half up. Fifteen digits hide the binary noise that would round 1.005 down. */
export const toCents = (amount: number): number => Math.round(Number((amount * 100).toPrecision(15))) / 100;

export function senseAmount(cell: Cell, currency: string): Sense<string> {
  const text = withCents(textOf(cell).normalize('NFKC'));
  if (typeof cell === 'number' || EXPONENT.test(text)) {
    const number = Number(text.replace(',', '.'));
    return Number(number.toFixed(2)) === number ? plainly(amountIn(number.toFixed(2), '')) : undefined;
  }
  if (typeof cell !== 'string') return undefined;

  const [, whole, mark, last = '', sign] = THOUSANDS_OR_DECIMALS.exec(text) ?? [];
  if (mark) {
    const thousands = amountIn(`${whole}${last}${sign}`, currency);
    const decimals = last.endsWith('0') ? amountIn(`${whole}.${last.slice(0, 2)}${sign}`, currency) : undefined;
    if (thousands === undefined) return undefined;
    return { either: mark === '.' ? { point: decimals, comma: thousands } : { point: thousands, comma: decimals } };
  }

  const value = amountIn(shortened(text), currency);
  if (value === undefined) return undefined;
  const decimalMark = DECIMAL_MARK.exec(shortened(text))?.[1];
  const groupMark = GROUP_MARK.exec(text)?.[1];
  if (!decimalMark && !groupMark) return { value };
  return { value, shows: (decimalMark ? decimalMark === '.' : groupMark === ',') ? 'point' : 'comma' };
}

const whole = (amount: string | undefined) => (amount?.endsWith('.00') ? Number(amount) : undefined);

/** 1,200 can only be twelve hundred, since a count has no fraction, but 1.000 could be one. */
export function senseCount(cell: Cell): Sense<number> {
  const sense = senseAmount(cell, '');
  if (!sense) return undefined;
  if ('value' in sense) {
    const value = whole(sense.value);
    return value === undefined ? undefined : { value, shows: sense.shows };
  }
  const [point, comma] = [whole(sense.either.point), whole(sense.either.comma)];
  if (point === undefined) return comma === undefined ? undefined : { value: comma, shows: 'comma' };
  return comma === undefined ? { value: point, shows: 'point' } : { either: { point, comma } };
}
