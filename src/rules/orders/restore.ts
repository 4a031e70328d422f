import { eventFile, wholeSpan } from '../records/event-file';
import type { Stored } from '../records/records';
import type { SaveContext } from '../save/saving';
import { orderTitle } from './orders';
import { outdatedBy } from './outdating';

/** What a restore writes for one event. Nobody can know what followed the backup, so no order of it is to be trusted. */
export function outdateAfterRestore(records: readonly Stored[], context: Pick<SaveContext, 'now' | 'newId'>): Stored[] {
  const { blocks, orders } = eventFile(records);
  if (wholeSpan(blocks).end <= context.now) return [];
  return orders
    .filter(({ status }) => status !== 'rejected')
    .flatMap(({ id, version, ...order }): Stored[] => [
      { entity: 'EventOrder', id, version: version + 1, fields: { ...order, ...outdatedBy(order, ['restore']) } },
      {
        entity: 'HistoryEntry',
        id: context.newId(),
        version: 1,
        fields: {
          eventId: order.eventId,
          userId: null,
          at: context.now,
          field: 'order',
          oldValue: '',
          newValue: `${orderTitle(order)} outdated, because the server was restored from a backup`,
        },
      },
    ]);
}
