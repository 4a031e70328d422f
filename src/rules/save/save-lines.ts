// What follows for an event's lines once a save's changes are in.
import { blockOf, headCount } from '../booking/functions';
import type { EventFile } from '../records/event-file';
import { findRow, lineName } from '../records/record-source';
import { Refusal } from '../records/refusal';
import { distinct, type Message, message } from '../words/message';
import type { Saving } from './saving';

/** Nothing cascades: whoever removes a block says what becomes of its lines. */
export function checkLineBlocks({ after: source }: Saving, before: EventFile, after: EventFile): void {
  const strays = [...after.menu, ...after.requirements].filter(
    (line) => line.blockId !== null && !blockOf(line, after.blocks),
  );
  for (const line of strays) {
    if (findRow(source, 'VenueBlock', line.blockId)?.eventId !== line.eventId)
      throw new Refusal('invalid', message('rules.line.otherEventsBlock'));
    if (!blockOf(line, before.blocks))
      throw new Refusal('deleted', message('rules.line.blockRemoved', { item: lineName(source, line) }));
  }
  if (strays.length > 0)
    throw new Refusal(
      'invalid',
      message('rules.line.leftBehind', { items: distinct(strays.map((line) => lineName(source, line))) }),
    );
}

/** Per-person lines that stood at their function's head count follow it, unless the save sets their quantity. */
export function followHeadCounts(
  saving: Saving,
  before: EventFile,
  after: EventFile,
  quantitiesSet: Set<string>,
): void {
  if (!before.event || !after.event) return;
  const earlier = new Map(before.menu.map((line) => [line.id, line]));
  const [followed, stayed]: [Message[], Message[]] = [[], []];
  for (const line of after.menu) {
    const held = earlier.get(line.id);
    if (!held) continue;
    const heldBlock = blockOf(held, before.blocks);
    // A whole-event line keeps to the count that it had, even if blocks come or go around it.
    const blockId = line.blockId ?? (held.blockId === null ? heldBlock?.id : undefined);
    const was = headCount(heldBlock, before.event);
    const is = headCount(
      after.blocks.find(({ id }) => id === blockId),
      after.event,
    );
    if (was === is || line.quantity === is) continue;
    const item = findRow(saving.after, 'MenuItem', line.menuItemId);
    if (item?.perPerson && line.quantity === was && !quantitiesSet.has(line.id)) {
      saving.patch('EventMenuLine', line.id, { quantity: is });
      followed.push(message('rules.pax.moved', { item: item.name, was, is }));
    } else if (item) {
      stayed.push(message('rules.pax.kept', { item: item.name, is: line.quantity }));
    }
  }
  const lists = { followed: distinct(followed), stayed: distinct(stayed) };
  if (followed.length > 0 && stayed.length > 0) saving.notes.push(message('rules.pax.both', lists));
  else if (followed.length > 0) saving.notes.push(message('rules.pax.followed', { followed: lists.followed }));
  else if (stayed.length > 0) saving.notes.push(message('rules.pax.stayed', { stayed: lists.stayed }));
}
