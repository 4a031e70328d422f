// The little of an order that lists and notices need.
import { isOption } from '../booking/event-status';
import { type HeadCounts, headCounts } from '../booking/functions';
import { type EventFile, wholeSpan } from '../records/event-file';
import { byStart, type Order } from '../records/records';
import type { Schedule } from '../records/schedule-fields';
import type { Department, StoredStatus } from '../records/vocabulary';
import type { Span } from '../time/property-time';
import { awaitedDepartments, lastDispatched, type OrderState, orderState } from './orders';
import { mayCarryOn } from './outdating';
import { hasFewerDates, isAsOrdered, type Outline, presentStatus, scheduleBeside, standingOf } from './standing';

/** A device holds thousands, so a name and counts are there only if the function has its own. */
export type BriefBlock = Span & { venueName: string; name?: string; pax?: number; counts?: HeadCounts };

/** A function as it is now, with the order's own if that differs, or null if the order does not have it. */
export type PresentBlock = BriefBlock & { ordered?: BriefBlock | null };

export type OrderBrief = Span &
  Pick<
    Order,
    | 'id'
    | 'eventId'
    | 'number'
    | 'revision'
    | 'status'
    | 'submittedBy'
    | 'comment'
    | 'departments'
    | 'markedAt'
    | 'outdatedByUser'
  > & {
    blocks: BriefBlock[];
    /** Only for the revision that the departments have, and only if the event's functions are no longer its own. */
    present?: PresentBlock[];
    /** Only if the event is a hold or tentative. */
    option?: StoredStatus;
    /** Only if the event has been cancelled and reinstated since. */
    reinstated?: true;
    /** Only if the event has moved to other dates. */
    newDates?: string[];
    /** Only if those are all among the order's own. */
    fewerDates?: true;
    eventName: string;
    pax: number;
    state: OrderState;
    /** False once anything but billing has outdated it. */
    carryOn: boolean;
    awaited: Department[];
  };

function briefBlock(block: Outline, eventPax?: number): BriefBlock {
  const { start, end, venueName, name, pax, expected, guaranteed, setFor } = block;
  return {
    start,
    end,
    venueName,
    ...(name && { name }),
    ...(pax !== eventPax && { pax }),
    ...((guaranteed ?? setFor) !== null && { counts: { pax, expected, guaranteed, setFor } }),
  };
}

function presentBlocks(order: Order, schedule: Schedule): PresentBlock[] | undefined {
  const standings = standingOf(order, schedule);
  if (standings.every(isAsOrdered)) return undefined;
  return standings
    .flatMap((standing): PresentBlock[] => {
      const { ordered, present } = standing;
      if (!present) return [];
      const block = briefBlock(present);
      return [isAsOrdered(standing) ? block : { ...block, ordered: ordered ? briefBlock(ordered) : null }];
    })
    .sort(byStart);
}

export function orderBrief(order: Order, file: EventFile): OrderBrief {
  const [{ snapshot }, { orders, acknowledgements }, schedule] = [order, file, scheduleBeside(order, file)];
  const present = schedule && order === lastDispatched(orders) ? presentBlocks(order, schedule) : undefined;
  const status = presentStatus(order, schedule);
  return {
    id: order.id,
    eventId: order.eventId,
    number: order.number,
    revision: order.revision,
    status: order.status,
    submittedBy: order.submittedBy,
    comment: order.comment,
    departments: order.departments,
    markedAt: order.markedAt,
    outdatedByUser: order.outdatedByUser,
    ...wholeSpan(snapshot.blocks),
    blocks: snapshot.blocks.map((block) =>
      briefBlock(Object.assign({}, block, headCounts(block, snapshot)), snapshot.pax),
    ),
    ...(present && { present }),
    ...(isOption(status) && { option: status }),
    ...(order.outdatedBy.includes('reinstated') && { reinstated: true }),
    ...(order.newDates.length > 0 && { newDates: order.newDates }),
    ...(hasFewerDates(order) && { fewerDates: true }),
    eventName: snapshot.name,
    pax: snapshot.pax,
    state: orderState(order, acknowledgements),
    carryOn: mayCarryOn(order),
    awaited: awaitedDepartments(order, acknowledgements),
  };
}
