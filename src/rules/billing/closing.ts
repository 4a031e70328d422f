import { type Message, message } from '../../words/message';
import type { StoredStatus } from '../records/vocabulary';
import type { Span } from '../time/property-time';

/** Why it is not the time to close an event: it has to be cancelled, or definite with its last function begun. */
export function whyNotClosable(
  { name, status }: { name: string; status: StoredStatus },
  blocks: readonly Span[],
  now: string,
): Message | undefined {
  if (status === 'cancelled') return undefined;
  if (status !== 'definite') return message('bill.refused.status', { name });
  return blocks.some(({ start }) => start > now) ? message('bill.refused.early', { name }) : undefined;
}
