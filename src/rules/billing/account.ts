import { receivedOf } from '../booking/payments';
import { toHundredths } from '../money/money';
import type { BookedFile } from '../records/event-file';
import { chargesOf } from './payable';

export interface Account {
  payable: bigint;
  received: bigint;
  /** Negative if the client has paid too much. */
  balance: bigint;
}

export function accountOf(file: BookedFile, currency: string): Account {
  const payable = toHundredths(chargesOf(file, currency).payable);
  const received = receivedOf(file.payments);
  return { payable, received, balance: payable - received };
}
