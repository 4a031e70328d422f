import { formatAmount, lineAmount, type PricedLine } from '../money/money';
import type { FieldsOf } from '../records/records';
import type { Surroundings } from '../records/upgrade';
import { anchored, firstReleaseClock, firstReleaseLocalTime } from '../time/property-time';
import { frozenCharges, type Signatures } from './snapshot';

type OrderFields = FieldsOf['EventOrder'];

/** Returns the order itself if it needs nothing. */
export function upgradeOrder(stored: OrderFields, surroundings: Surroundings): OrderFields {
  const order = stored.snapshot.format === undefined ? toFormat2(stored, surroundings) : stored;
  const { snapshot } = order;
  const blocks = snapshot.blocks.map((block) => anchored(block, snapshot.timezone));
  return blocks.every((block, index) => block === snapshot.blocks[index])
    ? order
    : { ...order, snapshot: { ...snapshot, blocks } };
}

/** Freezes what 0.1.0 worked out each time that it showed an order. */
function toFormat2(order: OrderFields, surroundings: Surroundings): OrderFields {
  const { snapshot } = order;
  const zone = snapshot.timezone;
  const frozen = <Line extends PricedLine>(line: Line) => ({
    ...line,
    id: null,
    amount: formatAmount(lineAmount(line)),
  });
  const signatures: Signatures = { generated: { name: '', at: firstReleaseLocalTime(order.createdAt, zone) } };
  for (const step of ['submitted', 'approved', 'rejected'] as const) {
    const at = order[`${step}At`];
    if (at) signatures[step] = { name: surroundings.nameOf(order[`${step}By`]), at: firstReleaseLocalTime(at, zone) };
  }
  return {
    ...order,
    signatures,
    outdatedBy: order.outdated ? ['unknown'] : [],
    snapshot: {
      ...snapshot,
      format: 2,
      blocks: snapshot.blocks.map((block) => ({ ...block, id: null, ...firstReleaseClock(block, zone) })),
      menu: snapshot.menu.map(frozen),
      requirements: snapshot.requirements.map(frozen),
      charges: frozenCharges(snapshot).charges,
    },
  };
}
