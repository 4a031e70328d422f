// At the head of an order: the functions that are no longer as it has them.
import { hasNewCount } from '../../rules/orders/orders';
import { type Outline, type Standing, standingOf } from '../../rules/orders/standing';
import type { FrozenBlock } from '../../rules/records/order-fields';
import type { Order } from '../../rules/records/records';
import type { Schedule } from '../../rules/records/schedule-fields';
import { message } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { type CountReader, countsInWords } from '../ui/count-words';
import { orderedInstead, whereAndHowMany } from './day-functions';
import { section, type SheetPart, textPart } from './sheet';

export function presentParts(
  order: Order,
  schedule: Schedule | undefined,
  speaker: Speaker,
  reader: CountReader,
): SheetPart[] {
  if (order.cancelled || order.outdatedBy.includes('revision')) return [];
  const { t, list, span } = speaker;
  const factsOf = (block: Outline) => [span(block), block.name, whereAndHowMany(block, speaker, reader)];
  function onOrder({ ordered, present }: Standing): string {
    if (!ordered) return t('orders.daySheet.awaiting');
    return present
      ? orderedInstead(ordered, present, speaker, reader)
      : t('orders.onOrder', { facts: factsOf(ordered) });
  }
  const parts = standingOf(order, schedule).flatMap((standing) => {
    const now = standing.present ? list(factsOf(standing.present), 'dots') : t('orders.daySheet.removed');
    const then = onOrder(standing);
    return then ? textPart(`${now}\n${then}`, 'caution') : [];
  });
  return section(t('orders.standsNow'), parts);
}

/** The new counts again, for beside their functions' lines, which are still for the earlier ones. */
export function newCounts(
  order: Order,
  schedule: Schedule | undefined,
  speaker: Speaker,
  reader: CountReader,
): Map<FrozenBlock | undefined, string> {
  if (!hasNewCount(order)) return new Map();
  return new Map(
    standingOf(order, schedule).flatMap(({ ordered, present }) => {
      if (!ordered || !present || !orderedInstead(ordered, present, speaker, reader)) return [];
      const labelled = { label: message('terms.orderState.newCount'), text: countsInWords(present, reader) };
      return [[ordered.frozen, speaker.t('rules.field.labelled', labelled)] as const];
    }),
  );
}
