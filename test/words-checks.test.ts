import angular from 'angular-eslint';
import { Linter } from 'eslint';
import { describe, expect, test } from 'vitest';
import { wordsInCatalogues } from '../scripts/lint-words.js';
import { linesFailing } from './support/type-check';

describe('the type check', () => {
  const english = `export default { shop: {
    title: 'Title',
    booked: '{{venue}} is booked on {{date, date}}',
    rooms: { free_one: 'One room', free_other: '{{count}} rooms' },
  } } as const;`;
  const german = (changed) =>
    `translation('de', 'shop', ${JSON.stringify({
      title: 'Titel',
      booked: 'Am {{date, date}} ist {{venue}} belegt',
      rooms: { free_one: '{{count}} Raum', free_other: '{{count}} Räume' },
      ...changed,
    })})`;
  const passing = [
    `message('shop.title')`,
    `message('shop.booked', { venue: message('shop.title'), date: '2027-03-20' })`,
    `message('shop.rooms.free', { count: 2 })`,
    german({}),
    german({ rooms: { free_other: '{{count}} 间' } }).replace(`'de'`, `'zh'`),
  ];
  const failing = [
    `message('shop.titel')`,
    `message('shop.rooms')`,
    `message('shop.title', { venue: 'A' })`,
    `message('shop.booked')`,
    `message('shop.booked', { venue: 'A' })`,
    `message('shop.booked', { venue: 'A', date: 20 })`,
    `message('shop.booked', { venue: 'A', date: '2027-03-20', pax: 1 })`,
    `message('shop.rooms.free', { count: '2' })`,
    german({ title: undefined }),
    german({ extra: 'Mehr' }),
    german({ title: 'Titel {{venue}}' }),
    german({ booked: '{{venue}} ist belegt' }),
    german({ booked: 'Am {{date}} ist {{venue}} belegt' }),
    german({ rooms: { free_other: '{{count}} Räume' } }),
    german({ rooms: { free_one: 'Ein Raum', free_other: 'Räume' } }),
  ];

  test('fails exactly the wrong calls and translations', () => {
    const lines = [
      `import { translation } from './catalogue'; import { message } from './message';`,
      ...passing,
      ...failing,
    ];
    expect(linesFailing('src/words/trial.ts', lines, { 'src/words/en/index.ts': english })).toEqual(failing);
  });
});

describe('the lint', () => {
  const problems = (template) =>
    new Linter()
      .verify(
        template,
        [{ ...wordsInCatalogues, languageOptions: { parser: angular.templateParser } }],
        'src/app/a.html',
      )
      .map(({ ruleId }) => ruleId);

  test.each([
    `<p>Save</p>`,
    `@if (a) { 保存 }`,
    `<p>{{ count }} pax</p>`,
    `<p>{{ a ? words.t('x.y') : ('None') }}</p>`,
    `<p>{{ name ?? 'Nobody' }}</p>`,
    '<p>{{ `${count} pax` }}</p>',
    `<p>{{ words.say('Hello') }}</p>`,
    `<app-page heading="Events" />`,
    `<img alt="Logo of {{ name }}" />`,
    `<input [placeholder]="'Search'" />`,
    `<a [attr.aria-label]="'Remove ' + name"></a>`,
  ])('fails %s', (template) => expect(problems(template)).toEqual(['words/no-literal-text']));

  test.each([
    `<p class="note">{{ words.t('events.title') }} · {{ a }} × 2</p>`,
    `<p [class]="a ? 'danger' : ''">{{ status === 'hold' ? words.date(day, 'full') : '' }}</p>`,
    `<app-field kind="text" [label]="words.t('terms.field.name')" />`,
  ])('passes %s', (template) => expect(problems(template)).toEqual([]));
});
