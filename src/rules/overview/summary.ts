// The little of an event that lists, the Diary and the forecast need, so that a device can keep every event in memory.
import { searchKey } from '../../words/search';
import { isClosed } from '../booking/event-status';
import { headCount } from '../booking/functions';
import { awaitingGuarantee } from '../booking/guarantees';
import { CATEGORIES } from '../money/categories';
import { sum, toHundredths, totalOf } from '../money/money';
import { bookedNet, CENT, type Unit, WHOLE_UNIT } from '../money/shares';
import { type DuePayment, duePayments } from '../booking/payments';
import { type OrderBrief, orderBrief } from '../orders/order-brief';
import { type BookedFile, currentBill, type EventFile, wholeSpan } from '../records/event-file';
import type { Contender } from '../records/rank-fields';
import type { ReplacedMove, Row } from '../records/records';
import type { Span, Times } from '../time/property-time';

/** An amount for each of `CATEGORIES`, in that order. */
export type Split = readonly bigint[];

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
    /** `total` by category. For a cancelled or lost event it is the fee that was billed, or empty. */
    split: Split;
    /** A summary does not know the currency, so this is `split` in one without decimals, where that differs. */
    wholeSplit?: Split;
    guests: number;
    lostReason: Row<'Event'>['lostReason'];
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

/** The actual count of its largest function, or else that head count. Of equally large ones, the greatest actual counts. */
function guestsOf({ event, blocks }: BookedFile): number {
  const largest = Math.max(...blocks.map((block) => headCount(block, event)));
  const actuals = blocks.flatMap((block) => (headCount(block, event) === largest ? (block.actual ?? []) : []));
  return actuals.length > 0 ? Math.max(...actuals) : largest;
}

function revenueOf(file: BookedFile): Pick<EventBrief, 'total' | 'split' | 'wholeSplit'> {
  const net = currentBill(file)?.snapshot.net;
  const billed = net && CATEGORIES.map((category) => toHundredths(net[category]));
  if (isClosed(file.event.status)) return { total: totalOf(file), split: billed ?? [] };
  if (billed) return { total: sum(billed), split: billed };
  const splitIn = (unit: Unit) => {
    const booked = bookedNet(file, unit);
    return CATEGORIES.map((category) => booked[category]);
  };
  const split = splitIn(CENT);
  const wholeSplit = file.menu.some(({ components }) => components?.length) ? splitIn(WHOLE_UNIT) : split;
  const differs = wholeSplit.some((amount, index) => amount !== split[index]);
  return differs ? { total: sum(split), split, wholeSplit } : { total: sum(split), split };
}

export function summarize(id: string, file: EventFile): EventSummary {
  const orders = file.orders.filter((order) => order.status !== 'draft').map((order) => orderBrief(order, file));
  if (!file.event && file.schedule && orders.length === 0)
    return { id, orders, unordered: file.schedule.functions.map(({ start }) => start) };
  if (!file.event || file.blocks.length === 0) return { id, orders };
  const { name, clientName, reference, typeId, ownerId, pax, status, optionDate, reversion } = file.event;
  const { followUpDate, followUpNote, lostReason } = file.event;
  const { start, end } = wholeSpan(file.blocks);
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
    guests: guestsOf(file as BookedFile),
    lostReason,
    billed: !!currentBill(file),
    firstBilledAt: file.bills[0]?.createdAt ?? null,
    duePayments: duePayments(file),
    followUp: followUpDate ? { date: followUpDate, note: followUpNote } : null,
    createdAt: file.event.createdAt,
    precedence: file.event.precedence,
    rankNews: file.rankNews,
    searchText: searchTextOf(file.event, file.orders),
  };
  return { id, event: Object.assign(event, revenueOf(file as BookedFile)), orders };
}
