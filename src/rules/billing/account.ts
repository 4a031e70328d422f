import { isClosed } from '../booking/event-status';
import { receivedOf } from '../booking/payments';
import { toHundredths } from '../money/money';
import { type BookedFile, currentBill } from '../records/event-file';
import { billedQuantity, isOnConsumption } from './billed-quantity';
import { chargesOf } from './payable';

interface Account {
  payable: bigint;
  received: bigint;
  /** Negative if the client has paid too much. */
  balance: bigint;
}

/** Whether the event already holds something that its bill will count, and its payable as ordered does not. */
export const billMayDiffer = (file: BookedFile): boolean =>
  !currentBill(file) &&
  !isClosed(file.event.status) &&
  (file.adjustments.length > 0 ||
    file.event.minimumSpend !== null ||
    [...file.menu, ...file.requirements].some(
      (line) => isOnConsumption(line) || billedQuantity(line, file) !== line.quantity,
    ));

export function accountOf(file: BookedFile, currency: string): Account {
  const payable = toHundredths(chargesOf(file, currency).payable);
  const received = receivedOf(file.payments);
  return { payable, received, balance: payable - received };
}
