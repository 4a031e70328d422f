import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchKey } from '../../../words/search';
import { eventsFound } from './event-filter';

test('a search finds the same whatever was searched for before it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aAeéßs -한하ΣΟ\u0301'), maxLength: 4 });
  fc.assert(
    fc.property(fc.array(text), text, text, fc.boolean(), (names, before, typed, adds) => {
      const rows = names.map((name) => ({ event: { searchText: searchKey(name) } }));
      const [source, search] = [before, adds ? before + typed : typed].map((query) => ({ rows, query }));
      expect(eventsFound(search, { source, value: eventsFound(source) })).toEqual(eventsFound(search));
    }),
    { seed: 13, numRuns: 500 },
  );
});
