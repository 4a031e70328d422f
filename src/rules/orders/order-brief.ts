// The little of an order that lists and notices need.
import { type EventFile, wholeSpan } from '../records/event-file';
import type { Order } from '../records/records';
import type { Span } from '../time/property-time';
import type { Department } from '../words/vocabulary';
import { awaitedDepartments, type OrderState, orderState } from './orders';
import { mayCarryOn } from './outdating';

/** A device holds thousands, so a name and a head count are there only if the function has its own. */
export type BriefBlock = Span & { venueName: string; name?: string; pax?: number };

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
    /** Only if the event has moved to other dates. */
    newDates?: string[];
    eventName: string;
    pax: number;
    state: OrderState;
    /** False once anything but billing has outdated it. */
    carryOn: boolean;
    awaited: Department[];
  };

export function orderBrief(order: Order, { acknowledgements }: EventFile): OrderBrief {
  const { snapshot } = order;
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
    blocks: snapshot.blocks.map(({ start, end, venueName, name, pax }) => ({
      start,
      end,
      venueName,
      ...(name && { name }),
      ...(pax !== null && { pax }),
    })),
    ...(order.newDates.length > 0 && { newDates: order.newDates }),
    eventName: snapshot.name,
    pax: snapshot.pax,
    state: orderState(order, acknowledgements),
    carryOn: mayCarryOn(order),
    awaited: awaitedDepartments(order, acknowledgements),
  };
}
