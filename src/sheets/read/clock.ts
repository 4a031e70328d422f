// Times such as 2:00 to 5:00 read two ways. Any one time of the file can settle which, or else the user is asked.
import { endsNextDay } from '../../rules/time/property-time';
import { formatted, message } from '../../words/message';
import type { Values } from '../columns';
import type { Answers } from './conventions';
import type { GridRow } from './grid';
import { rowName } from './places';
import { type Findings, quoted } from './problems';
import type { KnownHeading, Table } from './table';
import { readClock } from './times';

const FIRST_MORNING = '06:00';
const NOON = '12:00';

const otherHalf = (time: string) => `${String((Number(time.slice(0, 2)) + 12) % 24).padStart(2, '0')}${time.slice(2)}`;

function firstAfter(start: string, time: string): string {
  const [early, late] = time < NOON ? [time, otherHalf(time)] : [otherHalf(time), time];
  return early <= start && late > start ? late : early;
}

interface Timed {
  gridRow: GridRow;
  values: Values<'bookings'>;
}

/** Puts the rows' times on the 24-hour clock, or asks which clock they are on. */
export function settleClock(table: Table, known: KnownHeading[], rows: Timed[], answers: Answers, found: Findings) {
  const cellOf = ({ cells }: GridRow, field: 'startTime' | 'endTime') =>
    cells[known.find(({ column }) => column === field)?.index ?? -1] ?? '';
  const formOf = (gridRow: GridRow, field: 'startTime' | 'endTime') => readClock(cellOf(gridRow, field))?.form;
  const formsOf = (gridRow: GridRow) => [formOf(gridRow, 'startTime'), formOf(gridRow, 'endTime')];
  if (answers.clock === '24' || table.rows.some((gridRow) => formsOf(gridRow).includes('clear'))) return;

  if (!answers.clock) {
    const open = rows.filter(({ gridRow }) => formsOf(gridRow).includes('bare'));
    const odd = open.find(({ values }) => values.startTime < FIRST_MORNING || endsNextDay(values));
    const gridRow = (answers.unattended ? odd : (odd ?? open[0]))?.gridRow;
    if (!gridRow) return;
    const times = { start: quoted(cellOf(gridRow, 'startTime')), end: quoted(cellOf(gridRow, 'endTime')) };
    found.questions.push({ row: gridRow.row, topic: 'clock', message: message('sheets.question.clock', times) });
    return;
  }

  for (const { gridRow, values } of rows) {
    const [start, end] = formsOf(gridRow);
    if (start === 'bare' && values.startTime < NOON) {
      const ticked = answers.ticks?.clock?.[gridRow.row] ?? false;
      if (values.startTime >= FIRST_MORNING) {
        const hours = `${quoted(cellOf(gridRow, 'startTime'))}–${quoted(cellOf(gridRow, 'endTime'))}`;
        const what = formatted('dots', [values.event, formatted('day', values.date), hours]);
        const label = message('sheets.table.atRow', { row: rowName(table.sheets, gridRow.row), problem: what });
        found.ticks.push({ topic: 'clock', key: gridRow.row, label, ticked });
      }
      if (ticked || values.startTime < FIRST_MORNING) values.startTime = otherHalf(values.startTime);
    }
    if (end === 'bare') values.endTime = firstAfter(values.startTime, values.endTime);
  }
}
