// A copy is a separate hold with an event's blocks, lines and prices, made in a save of its own.
import { type Message, message } from '../../words/message';
import { copiedValues } from '../records/declared';
import type { ContentEntity } from '../records/entities';
import type { EventFile } from '../records/event-file';
import { isTooLargeToSend, LIMITS } from '../records/limits';
import { mayBook } from '../records/permissions';
import { findRow, Overlay, type RecordSource } from '../records/record-source';
import type { Change, Line, Row } from '../records/records';
import { addDays, LAST_DATE, type Today } from '../time/property-time';
import { atExpectedCounts } from './guarantees';
import { dateWarnings, daysBetween } from './move';

const MOST_COPIES = 60;
const WEEK = 7;

/** An event's file, with its blocks where the copy is to be. */
export type Original = Pick<EventFile, 'blocks' | 'menu' | 'requirements'> & { event: Row<'Event'> };

/** The first date after `date` that has its weekday and has not passed. */
export const nextWeekly = (date: string, today: Today): string =>
  addDays(date, WEEK * Math.max(1, Math.ceil(daysBetween(date, today.date) / WEEK)));

export function weeklyDates(first: string, until: string): { dates: string[] } | { problem: Message } {
  const count = Math.floor(daysBetween(first, until) / WEEK) + 1;
  const dateOf = (week: number) => addDays(first, week * WEEK);
  if (count < 1) return { problem: message('events.copy.endsFirst') };
  if (count > MOST_COPIES)
    return { problem: message('events.copy.tooMany', { most: MOST_COPIES, last: dateOf(MOST_COPIES - 1) }) };
  return { dates: Array.from({ length: count }, (_, week) => dateOf(week)) };
}

const creation = (entity: ContentEntity, id: string, original: object, own: object): Change => ({
  entity,
  id,
  version: 0,
  fields: { ...copiedValues(entity, original), ...own },
});

/** The event's create comes first. It names no owner who no longer books. */
export function copyChanges(
  source: Pick<RecordSource, 'get'>,
  original: Original,
  newId: () => string,
): [Change, ...Change[]] {
  const { event, blocks, menu, requirements } = atExpectedCounts(original);
  const eventId = newId();
  const { ownerId, ...ownerless } = event;
  const owner = findRow(source, 'User', ownerId);
  const copies = new Map<string | null, Change>(
    blocks.map((block) => [block.id, creation('VenueBlock', newId(), block, { eventId })]),
  );
  const line = (entity: ContentEntity, row: Line) =>
    creation(entity, newId(), row, { eventId, blockId: copies.get(row.blockId)?.id ?? null });
  return [
    creation('Event', eventId, owner?.active && mayBook(owner.role) ? event : ownerless, { status: 'hold' }),
    ...copies.values(),
    ...menu.map((row) => line('EventMenuLine', row)),
    ...requirements.map((row) => line('EventRequirement', row)),
  ];
}

/** Why the event cannot be copied to any date. */
export function copyProblem(source: Pick<RecordSource, 'get'>, original: Original): Message | undefined {
  const changes = copyChanges(source, original, () => original.event.id);
  if (changes.length > LIMITS.changes)
    return message('events.copy.tooManyParts', { parts: changes.length - 1, most: LIMITS.changes - 1 });
  return isTooLargeToSend(changes) ? message('events.copy.tooMuchText') : undefined;
}

/** The names of the deactivated catalogue entries that a copy keeps, as its original does. */
export function deactivatedIn(source: Pick<RecordSource, 'get'>, original: Original): string[] {
  const entries = [
    findRow(source, 'EventType', original.event.typeId),
    ...original.blocks.map(({ venueId }) => findRow(source, 'Venue', venueId)),
    ...original.menu.map(({ menuItemId }) => findRow(source, 'MenuItem', menuItemId)),
    ...original.requirements.map(({ requirementItemId }) => findRow(source, 'RequirementItem', requirementItemId)),
  ];
  return [...new Set(entries.flatMap((entry) => (entry && !entry.active ? entry.name : [])))];
}

/** The warnings of each copy. Those of an event that lasts over a week can also be in each other's way. */
export function copyWarnings(
  source: RecordSource,
  event: Row<'Event'>,
  copies: readonly { blocks: Row<'VenueBlock'>[]; wanted: boolean }[],
  clock: { today: Today; zone: string },
): Message[][] {
  const withCopies = new Overlay(source);
  const arriving = { createdAt: LAST_DATE, precedence: {} };
  const holds = copies.map(({ blocks, wanted }, index) => {
    const hold = { ...event, id: `copy ${index}`, status: 'hold' as const, optionDate: null, ...arriving };
    if (wanted) {
      withCopies.put({ entity: 'Event', id: hold.id, version: 1, fields: hold });
      for (const block of blocks) {
        const fields = { ...block, eventId: hold.id };
        withCopies.put({ entity: 'VenueBlock', id: `${hold.id} ${block.id}`, version: 1, fields });
      }
    }
    return { hold, blocks };
  });
  return holds.map(({ hold, blocks }) => dateWarnings(withCopies, hold, blocks, clock));
}
