// At the head of an order: the functions that are no longer as it has them.
import { type Outline, standingOf } from '../../rules/orders/standing';
import type { Order } from '../../rules/records/records';
import type { Schedule } from '../../rules/records/schedule-fields';
import type { Speaker } from '../../words/speaker';
import type { CountReader } from '../ui/count-words';
import { readsAsOrdered, whereAndHowMany } from './day-functions';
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
  const parts = standingOf(order, schedule).flatMap((standing) => {
    if (readsAsOrdered(standing, speaker, reader)) return [];
    const { ordered, present } = standing;
    const now = present ? list(factsOf(present), 'dots') : t('orders.daySheet.removed');
    const then = ordered ? t('orders.onOrder', { facts: factsOf(ordered) }) : t('orders.daySheet.awaiting');
    return textPart(`${now}\n${then}`, 'caution');
  });
  return section(t('orders.standsNow'), parts);
}
