// The little of an event that lists, the Diary and the forecast need, so that a device can keep every event in memory.
import { searchKey } from '../../words/search';
import { awaitingGuarantee } from '../booking/guarantees';
import { toHundredths, totalOf } from '../money/money';
import { type DuePayment, duePayments } from '../booking/payments';
import { type OrderBrief, orderBrief } from '../orders/order-brief';
import { currentBill, type EventFile, wholeSpan } from '../records/event-file';
import type { Contender } from '../records/rank-fields';
import type { ReplacedMove, Row } from '../records/records';
import type { Span, Times } from '../time/property-time';

export type EventBrief = Span &
  Contender &
  Pick<
    Row<'Event'>,
    'id' | 'name' | 'clientName' | 'reference' | 'typeId' | 'ownerId' | 'pax' | 'status' | 'optionDate' | 'reversion'
  > & {
    blocks: (Times & Pick<Row<'VenueBlock'>, 'venueId' | 'position' | 'pax' | 'guaranteed'>)[];
    awaitsGuarantee: boolean;
    replacedMoves: ReplacedMove[];
    /** Its bill's once it is billed, unless it is cancelled: that counts as it was booked. */
    total: bigint;
    billed: boolean;
    /** When it was first closed, even if it has been reopened since. */
    firstBilledAt: string | null;
    duePayments: DuePayment[];
    followUp: { date: string; note: string } | null;
    rankNews?: Row<'RankNews'>;
    searchText: string;
  };

export interface EventSummary {
  id: string;
  /** Missing for operations staff, and until the event and a block of it have both arrived. */
  event?: EventBrief;
  /** The orders that have been submitted, oldest revision first. */
  orders: OrderBrief[];
  /** When its functions start, for a department that has its schedule and no order. */
  unordered?: string[];
}

/** A phone number is also found when it is typed without its spaces and marks. */
function searchTextOf({ name, clientName, clientNote, reference }: Row<'Event'>, orders: EventFile['orders']): string {
  const dialled = clientNote.match(/\d+(?:[ ./()-]+\d+)+/g)?.map((number) => number.replace(/\D/g, '')) ?? [];
  const numbers = new Set(orders.map(({ number }) => number));
  return searchKey([name, clientName, reference, ...numbers, clientNote, ...dialled].join(' '));
}

export function summarize(id: string, file: EventFile): EventSummary {
  const orders = file.orders.filter((order) => order.status !== 'draft').map((order) => orderBrief(order, file));
  if (!file.event && file.schedule && orders.length === 0)
    return { id, orders, unordered: file.schedule.functions.map(({ start }) => start) };
  if (!file.event || file.blocks.length === 0) return { id, orders };
  const { name, clientName, reference, typeId, ownerId, pax, status, optionDate, reversion } = file.event;
  const { followUpDate, followUpNote } = file.event;
  const { start, end } = wholeSpan(file.blocks);
  const bill = currentBill(file);
  const event = {
    id,
    name,
    clientName,
    reference,
    typeId,
    ownerId,
    pax,
    status,
    optionDate,
    reversion,
    start,
    end,
    blocks: file.blocks.map(({ venueId, position, start, end, localStart, localEnd, pax, guaranteed }) => ({
      venueId,
      position,
      start,
      end,
      localStart,
      localEnd,
      pax,
      guaranteed,
    })),
    awaitsGuarantee: awaitingGuarantee(file).length > 0,
    replacedMoves: file.blocks.flatMap(({ replacedMove }) => replacedMove ?? []),
    total: bill && status === 'definite' ? toHundredths(bill.snapshot.total) : totalOf(file),
    billed: !!bill,
    firstBilledAt: file.bills[0]?.createdAt ?? null,
    duePayments: duePayments(file),
    followUp: followUpDate ? { date: followUpDate, note: followUpNote } : null,
    createdAt: file.event.createdAt,
    precedence: file.event.precedence,
    rankNews: file.rankNews,
    searchText: searchTextOf(file.event, file.orders),
  };
  return { id, event, orders };
}
