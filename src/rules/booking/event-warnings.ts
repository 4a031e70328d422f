// What whoever opens a stored event should check. None of it is stored, so each warning lasts as long as its cause.
import { distinct, type Message, message } from '../../words/message';
import { type EventFile, wholeSpan } from '../records/event-file';
import { findRow, lineName, type RecordSource } from '../records/record-source';
import type { Today } from '../time/property-time';
import { bookingWarnings } from './booking-warnings';
import { isClosed, isOption } from './event-status';
import { blockOf } from './functions';
import { setTooLow } from './guarantees';
import { replacedMoveText } from './notices';
import { bookingSlips, otherMonth, timedOutside } from './slips';

export function eventWarnings(
  source: RecordSource,
  { event, blocks, menu, requirements }: EventFile,
  { today, zone }: { today: Today; zone: string },
): Message[] {
  if (!event) return [];
  const ofRooms = blocks.flatMap(({ venueId, replacedMove }) => {
    const venue = findRow(source, 'Venue', venueId);
    return [
      ...(replacedMove ? [replacedMoveText(source, event.name, replacedMove)] : []),
      ...(venue?.active === false ? [message('events.detail.inactiveVenue', { venue: venue.name })] : []),
    ];
  });
  if (isClosed(event.status)) return distinct(ofRooms);
  // A definite's dates are meant to pass. One is suspect only if it had before the booking, and others have yet to.
  const isOver = wholeSpan(blocks).end < today.start;
  const dated = blocks.map((block) => ({
    ...block,
    redated: isOption(event.status) || (!isOver && block.end < event.createdAt),
  }));
  return distinct([
    ...ofRooms,
    ...bookingWarnings(source, { ...event, blocks }, zone),
    ...bookingSlips(source, { ...event, blocks: dated }, today),
    ...blocks.flatMap((block) => setTooLow(source, block, event)),
    ...otherMonth(blocks.toSorted((a, b) => a.position - b.position)),
    ...menu.flatMap((line) =>
      line.components.flatMap(({ name, time }) => timedOutside(name, time, blockOf(line, blocks))),
    ),
    ...[...menu, ...requirements].flatMap((line) =>
      timedOutside(lineName(source, line), line.time, blockOf(line, blocks)),
    ),
  ]);
}
