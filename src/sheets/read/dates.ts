import { addDays, isSupportedDate } from '../../rules/time/property-time';
import { LANGUAGE_CODES } from '../../words/languages';
import { searchKey } from '../../words/search';
import { plainly, type Sense } from './conventions';
import { type Cell, clockOf, textOf } from './grid';

const DAY_ZERO = '1899-12-30';
// A clock time may follow. One with a zone is left unread, since it may not be the hotel's.
const TIME_AFTER = /(?:t|,? )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?$|t00:00:00(?:\.0+)?z$/;
const FILLER = /(?<=\d)(?:st|nd|rd|th)\b|\b(?:del?|of)\b|[年月日号]|(?:周|星期)./g;

function calendarNames(part: 'month' | 'weekday'): [string, number][] {
  return LANGUAGE_CODES.flatMap((language) =>
    (['long', 'short'] as const).flatMap((length) => {
      const format = new Intl.DateTimeFormat(language, { [part]: length, timeZone: 'UTC' });
      return Array.from({ length: 12 }, (_, index): [string, number] => [
        searchKey(format.format(part === 'month' ? Date.UTC(2027, index) : Date.UTC(2027, 0, index))).replace('.', ''),
        index + 1,
      ]);
    }),
  );
}

const MONTHS = new Map([...calendarNames('month'), ['mrz', 3], ['maerz', 3], ['setiembre', 9]]);
const WEEKDAYS = new Map(calendarNames('weekday'));

const supported = (date: string) => (isSupportedDate(date) ? date : undefined);

const dateOf = (year: string, month: string | number, day: string) =>
  supported(`${year.length === 2 ? `20${year}` : year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`);

function senseFigures(first: string, second: string, third: string): Sense<string> {
  if (first.length === 4) return plainly(dateOf(first, second, third));
  const [dmy, mdy] = [dateOf(third, second, first), dateOf(third, first, second)];
  if (dmy === mdy) return plainly(dmy);
  if (dmy && mdy) return { either: { dmy, mdy } };
  return dmy ? { value: dmy, shows: 'dmy' } : { value: mdy as string, shows: 'mdy' };
}

export function senseDate(cell: Cell): Sense<string> {
  if (cell instanceof Date) return plainly(supported(clockOf(cell).slice(0, 10)));
  const text = searchKey(textOf(cell)).replace(TIME_AFTER, '');
  if (/^\d{5}(\.\d+)?$/.test(text)) return plainly(supported(addDays(DAY_ZERO, Math.floor(Number(text)))));
  if (/^\d{8}$/.test(text)) return plainly(dateOf(text.slice(0, 4), text.slice(4, 6), text.slice(6)));

  const parts: string[] = text.replace(FILLER, ' ').match(/\d+|\p{L}+/gu) ?? [];
  if (parts.length === 4 && WEEKDAYS.has(parts[0] ?? '')) parts.shift();
  if (parts.length !== 3) return undefined;
  const [first = '', second = '', third] = parts.filter((part) => /^\d/.test(part));
  if (third !== undefined) return senseFigures(text.includes('年') ? first.padStart(4, '20') : first, second, third);
  const month = parts.map((part) => MONTHS.get(part)).find(Boolean);
  if (!month) return undefined;
  return plainly(first.length === 4 ? dateOf(first, month, second) : dateOf(second, month, first));
}
