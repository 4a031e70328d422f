// The little of an event that lists, the Diary and the forecast need, so that a device can keep every event in memory.
import { type EventFile, wholeSpan } from './event-file';
import { chargesOf } from '../money/money';
import { awaitedDepartments, type OrderState, orderState } from '../orders/orders';
import type { Span } from '../time/property-time';
import type { Order, ReplacedMove, Row } from './records';
import { searchKey } from '../words/search';
import type { Department } from '../words/vocabulary';

export type EventBrief = Span &
  Pick<
    Row<'Event'>,
    'id' | 'name' | 'clientName' | 'typeId' | 'ownerId' | 'pax' | 'status' | 'optionDate' | 'reversion'
  > & {
    blocks: (Span & { venueId: string })[];
    replacedMoves: ReplacedMove[];
    total: bigint;
    searchText: string;
  };

export type OrderBrief = Span &
  Pick<Order, 'id' | 'eventId' | 'number' | 'revision' | 'status' | 'submittedBy' | 'comment'> & {
    blocks: Span[];
    eventName: string;
    pax: number;
    state: OrderState;
    awaited: Department[];
  };

export interface EventSummary {
  id: string;
  /** Missing for operations staff, and until the event and a block of it have both arrived. */
  event?: EventBrief;
  /** The orders that have been submitted, oldest revision first. */
  orders: OrderBrief[];
}

export function summarize(id: string, file: EventFile): EventSummary {
  const orders = file.orders.filter((order) => order.status !== 'draft').map((order) => orderBrief(order, file));
  if (!file.event || file.blocks.length === 0) return { id, orders };
  const { name, clientName, typeId, ownerId, pax, status, optionDate, reversion } = file.event;
  const event = {
    id,
    name,
    clientName,
    typeId,
    ownerId,
    pax,
    status,
    optionDate,
    reversion,
    ...wholeSpan(file.blocks),
    blocks: file.blocks.map(({ venueId, start, end }) => ({ venueId, start, end })),
    replacedMoves: file.blocks.flatMap(({ replacedMove }) => replacedMove ?? []),
    total: chargesOf(file).total,
    searchText: searchKey(`${name} ${clientName} ${[...new Set(file.orders.map(({ number }) => number))].join(' ')}`),
  };
  return { id, event, orders };
}

function orderBrief(order: Order, { acknowledgements }: EventFile): OrderBrief {
  const { id, eventId, number, revision, status, submittedBy, comment, snapshot } = order;
  return {
    id,
    eventId,
    number,
    revision,
    status,
    submittedBy,
    comment,
    ...wholeSpan(snapshot.blocks),
    blocks: snapshot.blocks.map(({ start, end }) => ({ start, end })),
    eventName: snapshot.name,
    pax: snapshot.pax,
    state: orderState(order, acknowledgements),
    awaited: awaitedDepartments(order, acknowledgements),
  };
}
