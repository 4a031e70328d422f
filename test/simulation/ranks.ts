// What must hold of ranks. The order of each pair is followed from the server's raw records, save by save.
import { expect } from 'vitest';
import { Ranking } from '../../src/rules/booking/ranks';
import { blockLock } from '../../src/rules/records/locks';
import { eventIdOf } from '../../src/rules/records/records';

const rows = (records, entity) =>
  records.filter((record) => record.entity === entity).map(({ id, fields }) => ({ id, ...fields }));

const isOption = ({ status }) => status === 'hold' || status === 'tentative';

/** Every two functions of different events that want some floor at the same time, both ways round. */
function rivalries(records) {
  const events = new Map(rows(records, 'Event').map((event) => [event.id, event]));
  const floors = new Map(rows(records, 'Venue').map(({ id, partIds }) => [id, partIds.length > 0 ? partIds : [id]]));
  const functions = rows(records, 'VenueBlock')
    .map((block) => ({ ...block, event: events.get(block.eventId), floor: floors.get(block.venueId) }))
    .filter(({ deleted, event }) => !deleted && (isOption(event) || event.status === 'definite'));
  return functions.flatMap((one) =>
    functions.flatMap((other) => (one.event !== other.event && shareGround(one, other) ? { one, other } : [])),
  );
}

const shareGround = (...all) =>
  all.every((a) => all.every((b) => a.start < b.end)) &&
  all[0].floor.some((part) => all.every(({ floor }) => floor.includes(part)));

const lockOf = (one) => blockLock(one.event, one);

function turnsIn(records) {
  const events = new Map(rows(records, 'Event').map((event) => [event.id, event]));
  const ranking = new Ranking({ contender: (id) => events.get(id) });
  return rivalries(records).map((pair) => ({
    ...pair,
    isAhead: ranking.isAhead(lockOf(pair.one), lockOf(pair.other)),
  }));
}

/** Takes the server's records around one save, which is about one event at most. */
export function checkTurns(recordsBefore, recordsAfter, changes) {
  const [before, after] = [turnsIn(recordsBefore), turnsIn(recordsAfter)];
  const saved = recordsAfter.find(({ id }) => id === changes[0].id);
  const savedId = saved && eventIdOf(saved);
  const named = ({ one, other }) => `${one.event.name} and ${other.event.name}`;
  const ahead = after.filter(({ isAhead }) => isAhead);
  expect(ahead.length * 2, 'of each two, one is ahead').toBe(after.length);
  const areMutual = (a, b) =>
    a.one.event === b.other.event && a.other.event === b.one.event && shareGround(a.one, a.other, b.one, b.other);
  expect(ahead.filter((a) => ahead.some((b) => areMutual(a, b))).map(named), 'each ahead of the other').toEqual([]);

  for (const turn of after) {
    const { one, other, isAhead } = turn;
    const ofBoth = (pair) => pair.one.eventId === one.eventId && pair.other.eventId === other.eventId;
    const earlier = before.filter(ofBoth);
    const same = earlier.find((pair) => pair.one.id === one.id && pair.other.id === other.id);
    if (!isOption(one.event) || !isOption(other.event)) expect(isAhead, named(turn)).toBe(isOption(other.event));
    else if (earlier.length === 0 && savedId === one.eventId) expect(isAhead, `${named(turn)} newly met`).toBe(false);
    else if (
      same &&
      (after.filter(ofBoth).length === 1 || (savedId && ![one.eventId, other.eventId].includes(savedId)))
    )
      expect(isAhead, `${named(turn)} keep their order`).toBe(same.isAhead);
  }
}

/** Each function's rank, as a source of records gives it. */
export function ranksOn(source, records) {
  const ranking = new Ranking(source);
  return Object.fromEntries(rivalries(records).map(({ one }) => [one.id, ranking.rankOf(lockOf(one))]));
}
