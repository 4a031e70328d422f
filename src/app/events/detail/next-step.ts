import { whyNotClosable } from '../../../rules/billing/closing';
import { isOption } from '../../../rules/booking/event-status';
import { currentBill, type EventFile } from '../../../rules/records/event-file';
import { currentOrderOf } from '../../booking/standing';

type NextStep = { to: 'quote' | 'generate' | 'close' } | { to: 'order' | 'bill'; id: string };

/** What an event's main button does. Most cancelled events have no fee, and so nothing to close. */
export function nextStepOf(file: EventFile, now: string): NextStep | undefined {
  const [{ event }, bill, order] = [file, currentBill(file), currentOrderOf(file)];
  if (bill) return { to: 'bill', id: bill.id };
  if (!event || event.status === 'lost') return undefined;
  if (event.status === 'cancelled') return file.adjustments.length > 0 ? { to: 'close' } : undefined;
  if (!whyNotClosable(event, file.blocks, now)) return { to: 'close' };
  if (order) return { to: 'order', id: order.id };
  return { to: isOption(event.status) ? 'quote' : 'generate' };
}
