import { expect, test } from 'vitest';
import { formatted, message } from '../../../words/message';
import { ENGLISH } from '../../../words/speaker';
import { changedParts } from './changed-parts';

const dots = (...parts) => formatted('dots', parts);
const time = (value) => formatted('time', value);
const guaranteed = message('rules.field.labelled', { label: 'Guaranteed', text: '115' });

test.each([
  [dots('Coffee', time('10:30'), 'Hall'), dots('Coffee', time('11:00'), 'Hall'), ['Coffee · Hall', '10:30', '11:00']],
  [dots('Coffee', time('10:30')), dots('Coffee', time('10:30'), 'Decaf'), ['Coffee · 10:30', '', 'Decaf added']],
  [dots('Snack'), dots('Snack', time('01:00')), ['Snack', '', '01:00 added']],
  [dots('Gala', 'Hall'), dots(dots('Gala', 'Hall'), guaranteed), ['Gala · Hall', '', 'Guaranteed: 115']],
  [dots('Coffee', 'Decaf'), '', ['', 'Coffee · Decaf', '']],
  ['Gala · old', 'Gala · new', ['', 'Gala · old', 'Gala · new']],
])('what was kept is told apart from what changed (%#)', (was, is, expected) => {
  expect(Object.values(changedParts(was, is)).map(ENGLISH.say)).toEqual(expected);
});
