// The month end as a workbook. Each figure's column is followed by the year before's.
import { CATEGORIES } from '../../../rules/money/categories';
import { formatAmount } from '../../../rules/money/money';
import { amountOf, type Measure, tally } from '../../../rules/overview/figures';
import { type Grouping, GROUPINGS, type MonthEnd, type Revenue, REVENUES } from '../../../rules/overview/month-end';
import type { EventBrief } from '../../../rules/overview/summary';
import { byStart } from '../../../rules/records/records';
import { titleOf } from '../../../sheets/columns';
import type { Sheet, SheetCell } from '../../../sheets/export/sheet';
import { message, type Words } from '../../../words/message';
import { both, type Comparison, groupName, inPercent, type Pair } from './comparison';
import { periodName } from './period-name';

type Column<Value> = [Words, (value: Value) => SheetCell];
type Events = readonly EventBrief[];

const amount = (hundredths: bigint): SheetCell => ({ amount: formatAmount(hundredths) });
const percent = (share: number | null): SheetCell => (share === null ? null : inPercent(share));
const percentTitle = (figure: Words) => message('monthEnd.inPercent', { figure });
const TOTAL = message('monthEnd.total');

function sheetOfPairs<Value>(name: Words, first: Words, columns: Column<Value>[], rows: [Words, Pair<Value>][]): Sheet {
  return {
    name,
    headers: [first, ...columns.flatMap(([figure]) => [figure, message('monthEnd.ofYearBefore', { figure })])],
    rows: rows.map(([label, { now, before }]) => [
      label,
      ...columns.flatMap(([, cellOf]) => [cellOf(now), cellOf(before)]),
    ]),
  };
}

function revenueSheet(comparison: Comparison): Sheet {
  type Figures = MonthEnd['revenue'][Revenue];
  return sheetOfPairs<Figures>(
    message('monthEnd.revenue'),
    periodName(comparison.now.period, comparison.speaker),
    [
      [TOTAL, ({ total }) => amount(total)],
      ...CATEGORIES.map((each): Column<Figures> => [message(`terms.category.${each}`), ({ net }) => amount(net[each])]),
      [message('monthEnd.events'), ({ count }) => count],
      [message('monthEnd.guests'), ({ guests }) => guests],
    ],
    REVENUES.map((measure) => [
      message(`monthEnd.measure.${measure}`),
      both(comparison, ({ revenue }) => revenue[measure]),
    ]),
  );
}

/** The largest group first, unless they are months, and then the whole. */
function groupRows(
  comparison: Comparison,
  by: Grouping | 'reason',
  measure: 'definite' | 'lost',
): [Words, Pair<Events>][] {
  const groups = comparison.groups(by, measure, { ofAll: by !== 'reason' });
  if (by !== 'month') groups.sort((a, b) => Number(b.now.tally.total - a.now.tally.total));
  return [
    ...groups.map((group): [Words, Pair<Events>] => [
      comparison.nameOf(by, group),
      both(group, ({ events }) => events),
    ]),
    [TOTAL, both(comparison, ({ events }) => events)],
  ];
}

const totalColumn = (measure: Measure): Column<Events> => [
  message(`monthEnd.measure.${measure}`),
  (events) => amount(tally(events, measure).total),
];

const groupSheet = (comparison: Comparison, by: Grouping): Sheet =>
  sheetOfPairs<Events>(
    message(`monthEnd.by.${by}`),
    message(`monthEnd.group.${by}`),
    [
      ...REVENUES.map(totalColumn),
      totalColumn('lost'),
      [message('monthEnd.definiteEvents'), (events) => tally(events, 'definite').count],
      [message('monthEnd.guests'), (events) => tally(events, 'definite').guests],
    ],
    groupRows(comparison, by, 'definite'),
  );

const lostSheet = (comparison: Comparison): Sheet =>
  sheetOfPairs<Events>(
    message('monthEnd.lostBusiness'),
    message('monthEnd.reason'),
    [totalColumn('lost'), [message('monthEnd.events'), (events) => tally(events, 'lost').count]],
    groupRows(comparison, 'reason', 'lost'),
  );

const wonSheet = (comparison: Comparison): Sheet =>
  sheetOfPairs<number | null>(
    message('monthEnd.measure.decided'),
    periodName(comparison.now.period, comparison.speaker),
    [[percentTitle(message('monthEnd.measure.decided')), percent]],
    (['byCount', 'byValue'] as const).map((basis) => [
      message(`monthEnd.won.${basis}`),
      both(comparison, ({ won }) => won[basis]),
    ]),
  );

const roomSheet = (comparison: Comparison): Sheet =>
  sheetOfPairs(
    message('monthEnd.rooms.heading'),
    titleOf('venue'),
    [
      [percentTitle(message('monthEnd.rooms.share')), ({ share }) => percent(share)],
      [message('monthEnd.rooms.used'), ({ usedDays }) => usedDays],
      [message('monthEnd.rooms.open'), ({ openDays }) => openDays],
    ],
    comparison.rooms().map((room) => [room.name, room]),
  );

/** Both years' events, from which every sum can be checked. */
function eventSheet({ now, before, books, speaker }: Comparison): Sheet {
  const named = (by: 'type' | 'reason', key: string | null) => key && groupName(by, key, [], books, speaker);
  const columns: Column<EventBrief>[] = [
    [titleOf('date'), ({ blocks }) => ({ date: blocks[0]?.localStart.slice(0, 10) ?? '' })],
    [titleOf('event'), ({ name }) => name],
    [titleOf('clientName'), ({ clientName }) => clientName],
    [titleOf('owner'), ({ ownerId }) => books.nameOf(ownerId)],
    [titleOf('type'), ({ typeId }) => named('type', typeId)],
    [titleOf('status'), ({ status }) => message(`terms.status.${status}`)],
    [message('monthEnd.reason'), ({ lostReason }) => named('reason', lostReason)],
    [message('monthEnd.guests'), ({ guests }) => guests],
    ...(['billed', 'unbilled', 'weighted', 'options', 'fees', 'lost'] as const).map((measure): Column<EventBrief> => [
      message(`monthEnd.measure.${measure}`),
      (event) => {
        const { count, total } = tally([event], measure);
        return count > 0 ? amount(total) : null;
      },
    ]),
    ...CATEGORIES.map((category): Column<EventBrief> => [
      message(`terms.category.${category}`),
      (event) => (event.split.length > 0 ? amount(amountOf(event, 'definite', books.currency, category)) : null),
    ]),
  ];
  return {
    name: message('monthEnd.events'),
    headers: [message('monthEnd.period.label'), ...columns.map(([title]) => title)],
    rows: [now, before].flatMap(({ period, events }) => {
      const name = periodName(period, speaker);
      return events.toSorted(byStart).map((event) => [name, ...columns.map(([, cellOf]) => cellOf(event))]);
    }),
  };
}

export const monthEndSheets = (comparison: Comparison): [Sheet, ...Sheet[]] => [
  revenueSheet(comparison),
  ...GROUPINGS.map((by) => groupSheet(comparison, by)),
  lostSheet(comparison),
  wonSheet(comparison),
  roomSheet(comparison),
  eventSheet(comparison),
];
