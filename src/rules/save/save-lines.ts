// What follows for an event's lines once a save's changes are in.
import { distinct, type Message, message } from '../../words/message';
import { blockOf, countedBy, headCount } from '../booking/functions';
import type { EventFile } from '../records/event-file';
import { findRow, lineName } from '../records/record-source';
import type { Line, Row } from '../records/records';
import { Refusal } from '../records/refusal';
import type { Saving } from './saving';

export function checkNamed(line: Line): void {
  const itemId = 'menuItemId' in line ? line.menuItemId : line.requirementItemId;
  if (itemId === null && line.customName === null) throw new Refusal('invalid', message('rules.line.needsName'));
}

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

type Counted = Pick<EventFile, 'blocks'> & { event: Row<'Event'> };

/** The head count that a line went by before a save, and the one that it goes by after it. */
function countsOf(held: Row<'EventMenuLine'>, line: Row<'EventMenuLine'>, before: Counted, after: Counted) {
  const from = countedBy(held, before.blocks, before.event);
  const moved = line.blockId !== held.blockId && line.blockId !== blockOf(held, before.blocks)?.id;
  const own = blockOf(line, after.blocks);
  // A whole-event line keeps to the count that it had, even if blocks come or go around it.
  const to = moved ? own : from && (after.blocks.find(({ id }) => id === from.id) ?? own);
  return { was: headCount(from, before.event), is: headCount(to, after.event) };
}

const recountsAnyBlock = (before: Counted, after: Counted): boolean =>
  after.blocks.some((block) => {
    const held = before.blocks.find(({ id }) => id === block.id);
    return held && headCount(held, before.event) !== headCount(block, after.event);
  });

/** Per-person lines that stood at their head count follow it, unless the save sets their quantity. */
export function followHeadCounts(
  saving: Saving,
  heldFile: EventFile,
  file: EventFile,
  quantitiesSet: Set<string>,
): void {
  if (!heldFile.event || !file.event) return;
  const before = { blocks: heldFile.blocks, event: heldFile.event };
  const after = { blocks: file.blocks, event: file.event };
  const paxChanged = before.event.pax !== after.event.pax;
  const blockRecounted = recountsAnyBlock(before, after);
  const earlier = new Map(heldFile.menu.map((line) => [line.id, line]));
  const [followed, stayed]: [Message[], Message[]] = [[], []];
  for (const line of file.menu) {
    const held = earlier.get(line.id);
    if (!held) continue;
    const { was, is } = countsOf(held, line, before, after);
    // Whoever changes another count may well expect this line to follow it, and is told that it did not.
    const otherChanged = paxChanged || (blockRecounted && line.blockId === null);
    if (was === is ? !otherChanged : line.quantity === is) continue;
    if (was === is && !line.perPerson) continue;
    const item = lineName(saving.after, line);
    if (was !== is && line.perPerson && line.quantity === was && !quantitiesSet.has(line.id)) {
      saving.patch('EventMenuLine', line.id, { quantity: is });
      followed.push(message('rules.pax.moved', { item, was, is }));
    } else {
      stayed.push(message('rules.pax.kept', { item, is: line.quantity }));
    }
  }
  const lists = { followed: distinct(followed), stayed: distinct(stayed) };
  if (followed.length > 0 && stayed.length > 0) saving.notes.push(message('rules.pax.both', lists));
  else if (followed.length > 0) saving.notes.push(message('rules.pax.followed', { followed: lists.followed }));
  else if (stayed.length > 0) saving.notes.push(message('rules.pax.stayed', { stayed: lists.stayed }));
}
