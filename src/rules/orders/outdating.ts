// Which changes to an event make its orders untrue.
import { NIL, v5 as digest } from 'uuid';
import { headCount } from '../booking/functions';
import { followedBy } from '../booking/guarantees';
import type { ChangeKind } from '../records/declarations';
import { contentFields, contentRows } from '../records/declared';
import type { Difference } from '../records/differences';
import { type ContentEntity, declarationOf } from '../records/entities';
import type { EventFile } from '../records/event-file';
import { defaultsOf, type Commands } from '../records/inputs';
import type { OrderFields, OutdatingCause } from '../records/order-fields';
import { ascending, type Order, type Row, sameValue } from '../records/records';
import type { LocalSpan } from '../time/property-time';
import { datesOf, hasNewCount } from './orders';

type Booked = EventFile & { event: Row<'Event'> };

/** A guarantee that leaves the head count as it was changes no work, and what follows one is part of the new count. */
function addsNoCause(difference: Difference, field: string, before: Booked, after: Booked): boolean {
  if (!difference.was || !difference.is) return false;
  if (difference.entity === 'VenueBlock' && field === 'guaranteed')
    return headCount(difference.was, before.event) === headCount(difference.is, after.event);
  if (difference.entity !== 'EventMenuLine' || field !== 'quantity') return false;
  const [from, to] = [followedBy(difference.was, before), followedBy(difference.is, after)];
  return !!from && from.id === to?.id && from.guaranteed !== to.guaranteed;
}

export const outdatingCauses = (changed: readonly Difference[], before: Booked, after: Booked): ChangeKind[] =>
  changed.flatMap((difference) => {
    const { entity, was, is, fields } = difference;
    const declared = declarationOf(entity);
    if (!declared.onOrders) return [];
    if (!was || !is) return declared.onOrders;
    return fields
      .filter((field) => !addsNoCause(difference, field, before, after))
      .flatMap((field) => declared.fields[field]?.outdates ?? []);
  });

/** Whether an order's work stands: it is current, or is known to be outdated by billing alone. */
export const mayCarryOn = ({
  outdated,
  outdatedBy,
  cancelled,
}: Pick<Order, 'outdated' | 'outdatedBy' | 'cancelled'>): boolean =>
  !cancelled && (!outdated || (outdatedBy.length > 0 && outdatedBy.every((cause) => cause === 'billing')));

export const takesAcknowledgements = (order: Order): boolean => order.status === 'dispatched' && mayCarryOn(order);

export interface EventChange {
  causes: readonly OutdatingCause[];
  cancelled?: boolean;
  /** As they are after the change. */
  blocks?: readonly LocalSpan[];
  redated?: boolean;
}

/** Whether a function has gone to another date, or the event has gained or lost one. */
export function isRedated(before: EventFile, after: EventFile): boolean {
  const dates = new Map(before.blocks.map(({ id, localStart }) => [id, localStart.slice(0, 10)]));
  return (
    !sameValue(datesOf(before.blocks), datesOf(after.blocks)) ||
    after.blocks.some(({ id, localStart }) => !localStart.startsWith(dates.get(id) ?? ''))
  );
}

function newDatesOf({ snapshot }: Order, blocks: readonly LocalSpan[]): string[] {
  const dates = datesOf(blocks);
  return sameValue(dates, datesOf(snapshot.blocks)) ? [] : dates;
}

/** The fields that mark an order after a change. A rejected one stays rejected. */
export function marksAfter(
  order: Order,
  { causes, cancelled = order.cancelled, blocks, redated }: EventChange,
  { now, userId }: { now: string; userId: string | null },
): Partial<OrderFields> {
  if (order.status === 'rejected') return { cancelled };
  const reinstated: OutdatingCause[] = order.cancelled && !cancelled ? ['reinstated'] : [];
  const marks = {
    cancelled,
    outdated: true,
    outdatedBy: [...new Set([...order.outdatedBy, ...causes, ...reinstated])],
    // A replaced revision hears of no later move, so it names no date that could stop being true.
    newDates: causes.includes('revision') ? [] : blocks ? newDatesOf(order, blocks) : order.newDates,
  };
  if (!order.outdated) return { ...marks, markedAt: now, outdatedByUser: userId };
  // Departments work on through a new count, so they have to hear of the next one, and of whatever stops them.
  const followsNewCount = hasNewCount(order) && causes.some((cause) => cause !== 'billing');
  if (!redated && !followsNewCount && cancelled === order.cancelled && mayCarryOn(marks) === mayCarryOn(order))
    return marks;
  // The time tells one notice from the next, so it rises even if the clock has not.
  const markedAt = Math.max(Date.parse(now), order.markedAt ? Date.parse(order.markedAt) + 1 : 0);
  return { ...marks, markedAt: new Date(markedAt).toISOString() };
}

export const awaitingApproval = ({ orders }: Pick<EventFile, 'orders'>): Order | undefined =>
  orders.find(({ status, outdated }) => status === 'submitted' && !outdated);

export type Seen = NonNullable<Commands<'EventOrder'>['seen']>;

/** Travels with a new order, so that the server can tell whether it would make the order that was previewed. */
export const whatSenderSees = (file: EventFile): Seen => ({
  content: contentDigest(file),
  latest: file.orders.at(-1)?.id ?? null,
  awaiting: awaitingApproval(file) !== undefined,
});

/** A device asks three times for each order: to send it, to check it and to show it. */
let lastDigested: { content: string; digest: string } | undefined;

/** Fields at their default are left out, so that a release which adds one does not refuse the orders queued before it. */
function contentDigest(file: EventFile): string {
  const values = Object.entries(contentRows(file)).flatMap(([name, rows]: [string, { id: string }[]]) => {
    const entity = name as ContentEntity;
    const defaults = defaultsOf(entity);
    const printed = contentFields(entity).filter(([, { outdates }]) => outdates);
    return rows.flatMap((row: Record<string, unknown> & { id: string }) =>
      printed
        .filter(([field]) => !sameValue(row[field], defaults[field]))
        .map(([field]) => JSON.stringify([row.id, field, row[field]])),
    );
  });
  const content = values.sort(ascending).join();
  if (content !== lastDigested?.content) lastDigested = { content, digest: digest(content, NIL) };
  return lastDigested.digest;
}
