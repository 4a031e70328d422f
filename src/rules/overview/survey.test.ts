import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/property-time';
import { surveyOf, surveyor } from './survey';

const today = { date: '2027-03-20', start: '2027-03-20T00:00:00.000Z' };
const noonIn = (days: number) => `${addDays(today.date, days)}T12:00:00.000Z`;

function summaryOf(days: number, fields = {}, orders = []) {
  const event = { start: noonIn(days), end: noonIn(days), status: 'definite', total: 100n, firstBilledAt: null };
  return { event: { ...event, blocks: [event], followUp: null, duePayments: [], ...fields }, orders };
}

test.each([
  ['is still to be closed', summaryOf(-30), true],
  ['is long over', summaryOf(-31, {}, [{ state: 'dispatched', end: noonIn(-31) }]), false],
  ['has a follow-up', summaryOf(-99, { followUp: { date: today.date } }), true],
  ['is owed money', summaryOf(-99, { duePayments: [{}] }), true],
  ['has an order that waits', summaryOf(-99, {}, [{ state: 'submitted', end: noonIn(-99) }]), true],
  ['was moved back after its order', summaryOf(-99, {}, [{ state: 'outdated', end: noonIn(1) }]), true],
  ['a department has, moved ahead', { orders: [{ end: noonIn(-99), present: [{ end: noonIn(1) }] }] }, true],
])('whether an event that %s is open', (_, summary, isOpen) => {
  expect(surveyOf([summary], today).open).toEqual(isOpen ? [summary] : []);
});

test.each([
  [[-1], false],
  [[0], true],
  [[49], true],
  [[50], false],
  [[-5, 10], true],
  [[-5, 60], false],
])('whether an event with functions in %j days is soon', (days, isSoon) => {
  const blocks = days.map((day) => ({ start: noonIn(day), end: noonIn(day) }));
  const summary = summaryOf(days[0], { end: blocks.at(-1).end, blocks });
  expect(surveyOf([summary], today).soon).toEqual(isSoon ? [summary.event] : []);
});

test('a survey is the same whatever was surveyed before it', () => {
  const made = (seed: number) =>
    summaryOf((seed % 150) - 60, {
      status: seed % 4 ? 'definite' : 'lost',
      total: BigInt(seed),
      firstBilledAt: seed % 7 ? null : noonIn(-seed),
    });
  const splice = fc.tuple(fc.nat(700), fc.constantFrom(0, 1, 300), fc.array(fc.nat(999), { maxLength: 2 }));
  fc.assert(
    fc.property(fc.array(splice), (splices) => {
      const survey = surveyor(today);
      let all = Array.from({ length: 600 }, (_, seed) => made(seed));
      for (const [at, removed, added] of splices) {
        all = all.toSpliced(at, removed, ...added.map(made));
        expect(survey(all)).toEqual(surveyOf(all, today));
      }
    }),
    { seed: 5, numRuns: 20 },
  );
});
