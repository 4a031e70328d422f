import { formatAmount, lineAmount, type PricedLine } from '../money/money';
import { billOf } from '../money/rates';
import { contentFields } from '../records/declared';
import type { ContentEntity } from '../records/entities';
import { defaultsOf } from '../records/inputs';
import type { OrderFields, OrderSnapshot, Signatures } from '../records/order-fields';
import { keysOf } from '../records/vocabulary';
import { anchored, firstReleaseClock, firstReleaseLocalTime } from '../time/property-time';
import type { Surroundings } from './upgrade';

/** Returns the order itself if it needs nothing. */
export function upgradeOrder(stored: OrderFields, surroundings: Surroundings): OrderFields {
  let order = stored.snapshot.format === undefined ? toFormat2(stored, surroundings) : stored;
  if (order.snapshot.format === 2) order = { ...order, snapshot: toFormat3(order.snapshot) };
  if (!Object.hasOwn(order, 'changes')) order = { ...order, changes: null, newDates: [] };
  const held = order.snapshot;
  const lists = {
    blocks: filledIn('VenueBlock', held.blocks).map((block) => anchored(block, held.timezone)),
    menu: filledIn('EventMenuLine', held.menu),
    requirements: filledIn('EventRequirement', held.requirements),
  };
  const [snapshot = held] = filledIn('Event', [held]);
  const isSame = keysOf(lists).every((list) => lists[list].every((part, index) => part === held[list][index]));
  return isSame && snapshot === held ? order : { ...order, snapshot: { ...snapshot, ...lists } };
}

/** A field that was declared after the order was made has its default there, so that it is not taken for a change. */
function filledIn<Part extends object>(entity: ContentEntity, parts: Part[]): Part[] {
  const defaults = defaultsOf(entity);
  const printed = contentFields(entity).filter(([field, { prints }]) => prints === true && field in defaults);
  return parts.map((part) => {
    const missing = printed.filter(([field]) => !(field in part)).map(([field]) => [field, defaults[field]] as const);
    return missing.length > 0 ? { ...part, ...Object.fromEntries(missing) } : part;
  });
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
    },
  };
}

/** Before 0.2.0 no line had a function, all of the menu counted as food, and there were no rates. */
function toFormat3(snapshot: OrderSnapshot): OrderSnapshot {
  const wholeEvent = { blockId: null, time: null };
  const parts = {
    blocks: snapshot.blocks.map((block) => ({ ...block, name: '', pax: null, note: '' })),
    menu: snapshot.menu.map((line) => ({
      ...line,
      ...wholeEvent,
      note: '',
      category: 'food' as const,
      description: '',
    })),
    requirements: snapshot.requirements.map((line) => ({ ...line, ...wholeEvent })),
  };
  return { ...snapshot, ...parts, format: 3, rates: null, ...billOf(parts, null, snapshot.currency) };
}
