import { recorded } from '../history/entries';
import { unreplaced } from '../orders/orders';
import { marksAfter } from '../orders/outdating';
import { eventFile, wholeSpan } from '../records/event-file';
import type { Stored } from '../records/records';
import type { SaveContext } from './saving';

/** What a restore writes for one event. Nobody can know what followed the backup, so no order of it is to be trusted. */
export function outdateAfterRestore(records: readonly Stored[], context: Pick<SaveContext, 'now' | 'newId'>): Stored[] {
  const { blocks, orders } = eventFile(records);
  if (wholeSpan(blocks).end <= context.now) return [];
  return unreplaced(orders)
    .filter(({ status }) => status !== 'rejected')
    .flatMap((order): Stored[] => {
      const { id, version, ...fields } = order;
      const marks = marksAfter(order, { causes: ['restore'] }, { now: context.now, userId: null });
      const entry = recorded('order', { is: { number: order.number, revision: order.revision, step: 'restored' } });
      return [
        { entity: 'EventOrder', id, version: version + 1, fields: { ...fields, ...marks } },
        {
          entity: 'HistoryEntry',
          id: context.newId(),
          version: 1,
          fields: { eventId: order.eventId, userId: null, at: context.now, ...entry },
        },
      ];
    });
}
