// What an event's client has to pay in all.
import { isClosed } from '../booking/event-status';
import { type Bill, billOf, billOfNet } from '../money/rates';
import { type CategorizedLine, netOf, unitOf } from '../money/shares';
import { type BookedFile, currentBill } from '../records/event-file';
import type { Row } from '../records/records';

type Owing = Pick<BookedFile, 'event' | 'blocks' | 'menu' | 'requirements' | 'adjustments' | 'bills'>;

export const adjustmentAsLine = ({ category, amount }: Row<'Adjustment'>): CategorizedLine => ({
  category,
  quantity: 1,
  unitPrice: amount,
});

/** The final bill's figures once it is closed. Until then, as ordered, or only its adjustments if it is off. */
export function chargesOf(file: Owing, currency: string): Bill {
  const { rates, status } = file.event;
  return (
    currentBill(file)?.snapshot ??
    (isClosed(status)
      ? billOfNet(netOf(file.adjustments.map(adjustmentAsLine), unitOf(currency)), rates, currency)
      : billOf(file, rates, currency))
  );
}
