import { formatAmount } from '../../../rules/money/money';
import type { Totals } from '../../../rules/overview/survey';
import { type Message, message } from '../../../words/message';

export const listedTotal = (count: number, { expected, closed }: Totals): Message[] => [
  message('events.list.found', { count, total: formatAmount(expected) }),
  ...(closed > 0n ? [message('events.list.closed', { total: formatAmount(closed) })] : []),
];
