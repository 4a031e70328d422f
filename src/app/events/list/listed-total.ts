import { isClosed } from '../../../rules/booking/event-status';
import { formatAmount } from '../../../rules/money/money';
import type { EventBrief } from '../../../rules/records/summary';
import { type Message, message } from '../../../rules/words/message';

/** The sum of the listed rows. Where cancelled or lost events are among others, a second line leaves them out. */
export function listedTotal(events: readonly EventBrief[]): Message[] {
  let [all, closed] = [0n, 0n];
  for (const { total, status } of events) {
    all += total;
    if (isClosed(status)) closed += total;
  }
  return [
    message('events.list.found', { count: events.length, total: formatAmount(all) }),
    ...(closed > 0n && closed < all ? [message('events.list.standing', { total: formatAmount(all - closed) })] : []),
  ];
}
