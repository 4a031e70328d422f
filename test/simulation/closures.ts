// Closing rooms on the days that everyone is booking, and what must hold of that.
import { expect } from 'vitest';
import { addDays } from '../../src/rules/time/property-time';
import { create, patch } from '../support/changes';

/** Adds a closure, or moves or removes one that the device knows. */
export function closureChange(catalogue, venue, { choice, label }) {
  const known = catalogue
    .filter(({ entity, fields }) => entity === 'VenueClosure' && !fields.deleted)
    .sort((a, b) => a.fields.reason.localeCompare(b.fields.reason));
  const from = `2027-03-${20 + (choice % 3)}`;
  const days = { from, until: addDays(from, (choice >> 5) % 2) };
  const closure = known[(choice >> 6) % 2];
  if (!closure) return create('VenueClosure', { venueId: venue.id, ...days, reason: label });
  return patch(closure, [{ deleted: true }, days, { venueId: venue.id }, { until: days.until }][choice >> 8]);
}

// The hotel is an hour ahead of UTC on all of these days.
const midnight = (date) => Date.parse(`${date}T00:00+01:00`);

export function checkClosures(closures, definiteBlocks, shareFloor) {
  const meets = (block, closure) =>
    Date.parse(block.end) > midnight(closure.from) &&
    Date.parse(block.start) < midnight(addDays(closure.until, 1)) &&
    shareFloor(block, closure);
  expect(
    definiteBlocks.filter((block) => closures.some((closure) => meets(block, closure))),
    'definite in a closed room',
  ).toEqual([]);
  expect(closures.filter(({ from, until }) => until < from)).toEqual([]);
}
