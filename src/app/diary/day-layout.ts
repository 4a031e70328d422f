// Fits a day to the screen's width. Positions are hours from the day's midnight.
import { isOption } from '../../rules/booking/event-status';
import type { DiaryBlock } from './diary-layout';

interface Hours {
  from: number;
  to: number;
}

const USUAL_HOURS: Hours = { from: 6, to: 24 };
const ROUNDED_TO = 3;

const hoursInto = (date: string, localTime: string) => (Date.parse(`${localTime}Z`) - Date.parse(date)) / 3_600_000;

/** The usual hours, widened until every function of the date is within them. */
export function hoursShown(blocks: readonly DiaryBlock[], date: string): Hours {
  let { from, to } = USUAL_HOURS;
  for (const { localStart, localEnd, status } of blocks) {
    const start = hoursInto(date, localStart);
    if (start >= 24 || status === 'closure') continue;
    from = Math.min(from, Math.max(start, 0));
    to = Math.max(to, hoursInto(date, localEnd));
  }
  return { from: Math.floor(from / ROUNDED_TO) * ROUNDED_TO, to: Math.ceil(to / ROUNDED_TO) * ROUNDED_TO };
}

interface PlacedBlock {
  block: DiaryBlock;
  lane: number;
  bar: Hours;
  /** The bar with its caption, which may be the wider of the two. */
  box: Hours;
}

const turnOf = ({ status, rank = 1 }: DiaryBlock) => (status !== 'closure' && isOption(status) ? rank : 0);

/** Gives each block the first lane in which it covers no other. Options go under the bookings that they wait behind. */
export function placeInLanes(
  blocks: readonly DiaryBlock[],
  date: string,
  shown: Hours,
  captionHours: number,
): PlacedBlock[] {
  const placed: PlacedBlock[] = [];
  for (const block of blocks.toSorted((a, b) => turnOf(a) - turnOf(b))) {
    const bar = {
      from: Math.max(hoursInto(date, block.localStart), shown.from),
      to: Math.min(hoursInto(date, block.localEnd), shown.to),
    };
    if (bar.from >= shown.to) continue;
    const from = Math.max(Math.min(bar.from, shown.to - captionHours), shown.from);
    const box = { from, to: Math.min(Math.max(bar.to, from + captionHours), shown.to) };
    const taken = placed.filter((other) => other.box.from < box.to && other.box.to > box.from).map(({ lane }) => lane);
    let lane = 0;
    while (taken.includes(lane)) lane++;
    placed.push({ block, lane, bar, box });
  }
  return placed;
}
