import '@angular/compiler';
import { signal } from '@angular/core';
import { beforeEach, expect, test } from 'vitest';
import { ENGLISH } from '../../words/speaker';
import { PackageComponents } from './package-components';

const food = (name, value, time) => ({ name, category: 'food', value, time });
const [morning, lunch, afternoon] = [
  food('Coffee', '5.00', '10:30'),
  food('Lunch', '25.00', '12:30'),
  food('Coffee', '5.00', '15:00'),
];
const fruit = food('Fruit', '2.00', '16:00');
let held, form;

const type = (row, values) => Object.entries(values).forEach(([name, value]) => row[name].control.setValue(value));

function add(values) {
  form.add();
  type(form.rows().at(-1), values);
}

beforeEach(() => {
  held = signal([morning, lunch, afternoon]);
  form = new PackageComponents(held, signal('50.00'), ENGLISH);
});

test('an untouched form follows a colleague, and has nothing to save', () => {
  form.rows();
  held.set([fruit, { ...lunch, time: null }]);
  expect([form.value(), form.changed()]).toEqual([[fruit, { ...lunch, time: undefined }], false]);
});

test.each([
  ['adds one', [morning, lunch, afternoon, fruit], (mine) => [morning, mine, afternoon, fruit]],
  ['removes an earlier one', [lunch, afternoon], (mine) => [mine, afternoon]],
  ['changes its value', [morning, { ...lunch, value: '30.00' }], (mine) => [morning, { ...mine, value: '30.00' }]],
  ['renames it', [{ ...lunch, name: 'Buffet' }], (mine) => [{ ...mine, name: 'Buffet' }]],
  ['changes its time too', [{ ...lunch, time: '12:00' }], (mine) => [mine]],
  ['removes it', [morning, fruit], (mine) => [morning, fruit, mine]],
])('a typed time stands, and the rest follows a colleague who %s', (_what, theirs, expected) => {
  type(form.rows()[1], { time: '13:00' });
  held.set(theirs);
  expect([form.value(), form.changed()]).toEqual([expected({ ...lunch, time: '13:00' }), true]);
});

test('of two components with one name, the one that is left keeps what was typed', () => {
  type(form.rows()[2], { value: '6.00' });
  held.set([lunch, afternoon]);
  expect(form.value()).toEqual([lunch, { ...afternoon, value: '6.00' }]);
});

test('what the user adds or removes stays so, beside a colleague’s change', () => {
  form.remove(form.rows()[0]);
  add(fruit);
  held.set([{ ...morning, value: '6.00' }, { ...lunch, value: '30.00' }, afternoon]);
  expect([form.value(), form.changed()]).toEqual([[{ ...lunch, value: '30.00' }, afternoon, fruit], true]);
});

test('once the changes are stored, each component shows once and nothing is left to save', () => {
  form.remove(form.rows()[0]);
  type(form.rows()[0], { name: 'Buffet', value: '30.00' });
  add(fruit);
  const saved = form.value();
  held.set(saved);
  expect([form.value(), form.changed()]).toEqual([saved, false]);
});
