// An order's functions beside the event's present ones.
import { headCounts } from '../booking/functions';
import { contentFields } from '../records/declared';
import type { EventFile } from '../records/event-file';
import type { FrozenBlock } from '../records/order-fields';
import { type Order, sameValue } from '../records/records';
import type { Schedule, ScheduledFunction } from '../records/schedule-fields';
import { earlierFunctions } from './order-changes';
import { datesOf, hasNewCount } from './orders';
import { mayCarryOn } from './outdating';

/** When, where and for how many. */
export type Outline = Omit<ScheduledFunction, 'id' | 'venueId'>;

/** A function that has been added has no `ordered`, and one that has been removed no `present`. */
export interface Standing {
  ordered?: Outline & { frozen: FrozenBlock };
  present?: Outline;
}

/** Instants only follow from the clock times. */
const FACTS = contentFields('VenueBlock').flatMap(([field, { operations, prints, kind }]) =>
  operations === 'asItStands' && kind !== 'instant' ? ((prints === true ? field : prints) as keyof Outline) : [],
);

export const isAsOrdered = ({ ordered, present }: Standing): boolean =>
  !!ordered && !!present && FACTS.every((fact) => sameValue(ordered[fact], present[fact]));

/** Bookers are sent no schedule, but read a new count too. Nothing else about the order's functions has changed then. */
export function scheduleBeside(order: Order, { event, blocks, schedule }: EventFile): Schedule | undefined {
  if (!event || !hasNewCount(order)) return schedule;
  const functions = blocks.map((block, index) =>
    Object.assign({ venueName: order.snapshot.blocks[index]?.venueName ?? '' }, block, headCounts(block, event)),
  );
  return { name: event.name, status: event.status, functions };
}

/** With no schedule, as for an event that is long over, the order is all that is known. */
export function standingOf(order: Order, schedule: Schedule | undefined): Standing[] {
  const { snapshot } = order;
  const blocks = snapshot.blocks.map((frozen) => Object.assign({ frozen }, frozen, headCounts(frozen, snapshot)));
  if (!schedule) return blocks.map((ordered) => ({ ordered, present: ordered }));
  const { functions, cutAt = '' } = schedule;
  // An order that stands can differ only in its rooms' names. Any other difference is a schedule that is yet to arrive.
  if (mayCarryOn(order)) {
    const names = new Map(functions.map(({ id, venueName }) => [id as string | null, venueName]));
    return blocks.map((ordered) => ({
      ordered,
      present: Object.assign({}, ordered, { venueName: names.get(ordered.id) ?? ordered.venueName }),
    }));
  }
  const unlisted = blocks.filter(({ id, localStart }) => localStart < cutAt && !functions.some((one) => one.id === id));
  const { selves, gone } = earlierFunctions(
    blocks.filter((block) => !unlisted.includes(block)),
    functions,
  );
  return [
    ...unlisted.map((ordered) => ({ ordered, present: ordered })),
    ...functions.map((present) => ({ ordered: selves.get(present), present })),
    ...gone.map((ordered) => ({ ordered })),
  ];
}

export const presentStatus = (order: Order, schedule: Schedule | undefined) =>
  (mayCarryOn(order) ? undefined : schedule?.status) ?? order.snapshot.status;

/** Departments work on through a new count. */
export const workStands = (order: Order): boolean => mayCarryOn(order) || hasNewCount(order);

/** Whether the event has lost some of the order's dates, and gained none. */
export const hasFewerDates = ({ newDates, snapshot }: Order): boolean =>
  newDates.length > 0 && newDates.every((date) => datesOf(snapshot.blocks).includes(date));
