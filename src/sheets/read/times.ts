import { MINUTE_MS } from '../../rules/time/property-time';
import { type Cell, clockOf, isTimeOnly, textOf } from './grid';

interface Clock {
  /** HH:mm */
  time: string;
  /** Written as 24:00 or later. */
  pastMidnight: boolean;
  /** If the cell gives one too. */
  date?: string;
  /** A bare time such as 2:00 could be on either clock. A clear one shows that its file's are not, as "noon" does not. */
  form: 'bare' | 'named' | 'clear';
}

const DAY_MINUTES = 24 * 60;
const LATEST_MINUTES = 30 * 60;
const TIME =
  /^(?:(?<date>\d{4}-\d\d-\d\d)[t ])?(?<period>凌晨|早上|上午|中午|下午|晚上)? ?(?<hours>\d{1,2})(?:[:.,h点时]?(?<minutes>[0-5]\d|半)分?(?::[0-5]\d(?:\.0+)?)?)? ?(?:(?<half>[ap])\.? ?(?:m\.?)?|h|hrs?\.?|uhr|点)?$/;
const NAMED = new Map(Object.entries({ noon: 12 * 60, midnight: 0 }));
/** The days on which spreadsheets keep a time without a date, and the days after them, which hold 24:00 and later. */
const DAYS_ZERO = ['1899-12-30', '1899-12-31', '1904-01-01'];
const DAYS_AFTER = ['1900-01-01', '1904-01-02'];

function clockAt(minutes: number, form: Clock['form'], date?: string): Clock | undefined {
  if (minutes > LATEST_MINUTES) return undefined;
  const time = new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
  return { time, pastMidnight: minutes >= DAY_MINUTES, date, form };
}

/** A spreadsheet turns a typed 9.30 into the number 9.3, and shows a time that lost its format as a fraction of a day. */
function numberAsTime(number: number): Clock | undefined {
  const minutes = Math.round(number * DAY_MINUTES);
  if (number < 1 && minutes % 5 === 0) return clockAt(minutes, 'clear');
  if (Number.isInteger(number)) return textAsTime(String(number));
  // 9.5 and 9.25 could as well be decimal hours.
  if (number % 0.25 === 0 || Number(number.toFixed(2)) !== number) return undefined;
  return textAsTime(number.toFixed(2));
}

function textAsTime(text: string): Clock | undefined {
  const { date, period, hours, minutes = '0', half } = TIME.exec(text)?.groups ?? {};
  if (hours === undefined) return undefined;
  let hour = Number(hours);
  const isClear = date || period || half || hour > 12 || hours.startsWith('0');
  if (half && hour > 12) return undefined;
  if (half) hour = (hour % 12) + (half === 'p' ? 12 : 0);
  else if (hour === 12 && (period === '凌晨' || period === '晚上')) hour = 0;
  else if (period === '下午' || (period === '晚上' && hour > 4) || (period === '中午' && hour < 3))
    hour = (hour % 12) + 12;
  return clockAt(hour * 60 + (minutes === '半' ? 30 : Number(minutes)), isClear ? 'clear' : 'bare', date);
}

export function readClock(cell: Cell): Clock | undefined {
  if (cell instanceof Date) {
    const [date = '', time = ''] = clockOf(cell).split('T');
    if (!isTimeOnly(cell)) return { time, pastMidnight: false, date, form: 'clear' };
    const pastMidnight = DAYS_AFTER.includes(date);
    return pastMidnight || DAYS_ZERO.includes(date) ? { time, pastMidnight, form: 'clear' } : undefined;
  }
  const text = textOf(cell).normalize('NFKC').toLowerCase();
  const isNumber = typeof cell === 'number' ? cell >= 0 : /^\d+[.,](\d|\d{3,})$/.test(text);
  if (isNumber) return numberAsTime(Number(text.replace(',', '.')));
  const named = NAMED.get(text);
  return named === undefined ? textAsTime(text) : clockAt(named, 'named');
}
