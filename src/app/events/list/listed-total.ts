import { isClosed } from '../../../rules/booking/event-status';
import { formatAmount } from '../../../rules/money/money';
import type { EventBrief } from '../../../rules/overview/summary';
import { type Message, message } from '../../../words/message';

/** What the listed events are expected to bring, and apart from that what the cancelled and lost ones would have. */
export function listedTotal(events: readonly EventBrief[]): Message[] {
  let [expected, closed] = [0n, 0n];
  for (const { total, status } of events) {
    if (isClosed(status)) closed += total;
    else expected += total;
  }
  return [
    message('events.list.found', { count: events.length, total: formatAmount(expected) }),
    ...(closed > 0n ? [message('events.list.closed', { total: formatAmount(closed) })] : []),
  ];
}
