// What must hold on the server, worked out from its raw records and without the rules under test.
import { expect } from 'vitest';
import { checkClosures } from './closures';

const rows = (records, entity) =>
  records.filter((record) => record.entity === entity).map(({ id, fields }) => ({ id, ...fields }));

export function checkRooms(records) {
  const events = new Map(rows(records, 'Event').map((event) => [event.id, event]));
  const live = (entity) => rows(records, entity).filter(({ deleted }) => !deleted);
  const blocks = live('VenueBlock');
  const floorOf = new Map(rows(records, 'Venue').map(({ id, partIds }) => [id, partIds.length > 0 ? partIds : [id]]));
  const shareFloor = (a, b) => floorOf.get(a.venueId).some((part) => floorOf.get(b.venueId).includes(part));
  const locks = blocks.filter(({ eventId }) => events.get(eventId).status === 'definite');
  const clash = (a, b) => a.eventId !== b.eventId && a.start < b.end && b.start < a.end && shareFloor(a, b);
  expect(
    locks.filter((a) => locks.some((b) => clash(a, b))),
    'double-booked',
  ).toEqual([]);
  checkClosures(live('VenueClosure'), locks, shareFloor);

  const hasItsBlock = (line) => blocks.some(({ id, eventId }) => id === line.blockId && eventId === line.eventId);
  expect(
    live('EventMenuLine').filter((line) => line.blockId !== null && !hasItsBlock(line)),
    'on a removed block',
  ).toEqual([]);
  return { events, live, blocks };
}

export function checkServer(records) {
  const { events, live, blocks } = checkRooms(records);
  const orders = rows(records, 'EventOrder');
  const numbers = [...new Set(orders.map(({ eventId, number }) => `${number} ${eventId}`))]
    .sort()
    .map((pair) => pair.split(' ')[0]);
  expect(numbers, 'one number an event, with no gap').toEqual(
    numbers.map((_, index) => `EO-2027-${String(index + 1).padStart(4, '0')}`),
  );
  expect(new Set(orders.map(({ eventId }) => eventId)).size).toBe(numbers.length);
  expect(new Set(orders.map(({ number, revision }) => `${number} ${revision}`)).size).toBe(orders.length);

  const dispatched = orders.filter(({ status }) => status === 'dispatched');
  expect(
    dispatched.filter(({ approvedBy, submittedBy }) => approvedBy === submittedBy),
    'self-approved',
  ).toEqual([]);
  for (const order of dispatched.filter(({ outdated }) => !outdated)) {
    const { name, pax, status } = events.get(order.eventId);
    const ofEvent = (parts) => parts.filter(({ eventId }) => eventId === order.eventId);
    const outline = (parts) =>
      parts.map(({ id, start, end, blockId, quantity }) => [id, start, end, blockId, quantity].join()).sort();
    expect(order.snapshot, 'a current order describes its event').toMatchObject({ name, pax, status });
    expect(outline([...order.snapshot.blocks, ...order.snapshot.menu])).toEqual(
      outline(ofEvent([...blocks, ...live('EventMenuLine')])),
    );
    expect(dispatched.filter((other) => other.eventId === order.eventId && !other.outdated)).toHaveLength(1);
  }
}

export function checkApprovals(before, after) {
  for (const order of rows(after, 'EventOrder').filter(({ status }) => status === 'dispatched')) {
    const was = rows(before, 'EventOrder').find(({ id }) => id === order.id);
    if (was.status !== 'dispatched')
      expect(was, 'approved while outdated').toMatchObject({ status: 'submitted', outdated: false });
  }
}

/** A save was applied exactly once and whole, or else not at all and is on its device's "Not saved" list. */
export function checkSave({ label, changes, answers, refused }, records) {
  expect(new Set(answers).size, `${label} always got the same answer`).toBe(1);
  const applied = answers[0] === 200;
  expect(refused, `${label} is on the list`).toBe(!applied);
  for (const { entity, id, version, fields } of changes) {
    // A second acknowledgement succeeds and adds nothing.
    if (version === 0 && entity !== 'Acknowledgement')
      expect(
        records.some((record) => record.id === id),
        `${label} made ${entity}`,
      ).toBe(applied);
    if (entity === 'Event') {
      const entries = rows(records, 'HistoryEntry').filter(({ newValue }) => newValue.split(' · ')[0] === fields.name);
      expect(entries, `${label} in history`).toHaveLength(applied ? 1 : 0);
    }
  }
}
