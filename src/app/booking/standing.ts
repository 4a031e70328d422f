// Where an event stands, for the screens that change it.
import { isClosed, shownStatus } from '../../rules/booking/event-status';
import { currentBill, type EventFile, wholeSpan } from '../../rules/records/event-file';
import type { Order } from '../../rules/records/records';
import type { EventStatus } from '../../rules/records/vocabulary';
import type { Today } from '../../rules/time/property-time';
import { type Message, message } from '../../words/message';

/** An event that has yet to be saved counts as a hold. */
export const statusOf = ({ event, blocks }: EventFile, today: Today): EventStatus =>
  event ? shownStatus({ ...event, ...wholeSpan(blocks) }, today) : 'hold';

/** A colleague may cancel or close an event while its form is open. */
export function closedCaution({ event, bills }: EventFile): Message | undefined {
  if (currentBill({ bills })) return message('bill.stillTaken');
  return event && isClosed(event.status)
    ? message('events.status.closed', { status: message(`terms.status.${event.status}`) })
    : undefined;
}

export const currentOrderOf = ({ orders }: EventFile): Order | undefined =>
  orders.findLast(({ outdated, status }) => !outdated && status !== 'rejected');

export const REDATING_QUESTION = {
  header: message('events.move.completed.header'),
  message: message('events.move.completed.message'),
  confirm: message('events.move.completed.confirm'),
  decline: message('shell.leave.stay'),
};
