import { resolve } from 'node:path';
import { Linter } from 'eslint';
import { expect, test } from 'vitest';
import { oneWayFloors } from '../scripts/lint-floors.js';

test.each([
  ['rules/orders/a.ts', `import '../records/records';`, []],
  ['app/events/detail/a.ts', `import '../list/event-filter';`, []],
  ['rules/records/a.ts', `import '../orders/orders';`, ['up']],
  ['words/de/a.ts', `export * from '../../rules/money/money';`, ['up']],
  ['app/diary/a.ts', `import('../routes');`, ['up']],
  ['rules/attic/a.ts', ``, ['unlisted']],
])('the lint judges %s with “%s”', (file, code, problems) => {
  const found = new Linter().verify(code, [oneWayFloors], resolve('src', file));
  expect(found.map(({ messageId }) => messageId)).toEqual(problems);
});
