// What the Counts screen shows before Save is what is stored.
import '@angular/compiler';
import { expect, test } from 'vitest';
import { block, booking, catalogue, create, menuLine, patch, requirement } from './support/changes';
import { openForms, type } from './support/forms';

const { ballroom, salon, dinner, cake } = catalogue();
const fish = create('MenuItem', { name: 'Fish', kind: 'item', unitPrice: '40.00', perPerson: true });
const [event, room] = booking(ballroom, '2027-03-20 18:00-23:00', { pax: 120 });
const [meal, sole, cakes] = [menuLine(event, dinner, 120), menuLine(event, fish, 40), menuLine(event, cake, 3)];
const [covers, stage] = [requirement(event, { customName: 'Chair covers', quantity: 120 }), requirement(event)];

function wedding(oversetPercent = '5') {
  const forms = openForms(ballroom, salon, dinner, cake, fish, event, room, meal, sole, cakes, covers, stage);
  forms.save(patch(forms.property, { oversetPercent }));
  function open() {
    const form = forms.countsForm(event);
    const loose = (group = 0) => form.groups()[group].loose;
    return { form, counts: form.functions()[0], loose, submit: () => forms.save(...form.changes()) };
  }
  return { ...forms, open };
}

const idsOf = (loose) => loose.map(({ line }) => line.id);

test('a guarantee fills in the set, shows which lines follow, and offers the others', () => {
  const { open, read } = wedding();
  const { form, counts, loose, submit } = open();
  expect([form.changes(), idsOf(loose())]).toEqual([[], [sole.id]]);
  type(counts.guaranteed, 115);
  expect(counts.setFor.value()).toBe(121);
  expect(form.groups()[0].following).toMatchObject([{ id: meal.id, quantity: 115 }]);
  expect(idsOf(loose())).toEqual([sole.id, cakes.id, covers.id]);
  type(loose()[0].quantity, 35);
  type(loose()[2].quantity, 121);
  submit();
  expect(read(room)).toMatchObject({ pax: null, guaranteed: 115, setFor: 121 });
  expect([meal, sole, cakes, covers].map((line) => read(line).quantity)).toEqual([115, 35, 3, 121]);
});

test.each([
  ['the usual set follows', { setFor: 121 }, 100, undefined, 105],
  ['it goes with the guarantee', { setFor: 121 }, '', undefined, null],
  ['another stays', { setFor: 118 }, 100, undefined, 118],
  ['a typed one stands, even if it is the stored one', { setFor: 121 }, 100, 121, 121],
  ['an emptied one stays empty', { setFor: 121 }, 100, '', null],
])('%s', (_name, stored, guaranteed, typed, setFor) => {
  const { open, read, save } = wedding();
  save(patch(room, { guaranteed: 115, ...stored }));
  const { counts, submit } = open();
  type(counts.guaranteed, guaranteed);
  if (typed !== undefined) type(counts.setFor, typed);
  expect(counts.setFor.value()).toBe(setFor);
  submit();
  expect(read(room).setFor).toBe(setFor);
});

test('with no percentage, no set is filled in', () => {
  const { counts } = wedding('0').open();
  type(counts.guaranteed, 115);
  expect(counts.setFor.value()).toBeNull();
});

test('only a guarantee that is lowered or cleared is one to ask about', () => {
  const { open, save } = wedding();
  const { counts } = open();
  const askedAt = (typed) => (type(counts.guaranteed, typed), counts.lowered());
  expect(askedAt(110)).toBeUndefined();
  save(patch(room, { guaranteed: 115 }));
  expect([110, '', 115, 116].map(askedAt)).toEqual([
    { was: 115, is: 110 },
    { was: 115, is: null },
    undefined,
    undefined,
  ]);
});

test('an only function’s expected count is the event’s pax, and one of several is its own', () => {
  const { open, read, save } = wedding();
  const first = open();
  type(first.counts.expected, 130);
  first.submit();
  expect([read(event).pax, read(room).pax, read(meal).quantity]).toEqual([130, null, 130]);

  save(block(event, salon, '2027-03-21 10:00-12:00'), patch(meal, { blockId: room.id }));
  const second = open();
  type(second.counts.expected, 140);
  expect(idsOf(second.loose(2))).toEqual([sole.id]);
  second.submit();
  expect([read(event).pax, read(room).pax, read(meal).quantity]).toEqual([130, 140, 140]);
});

test('the booking form says that a guarantee stands, and a duplicate has none', () => {
  const { save, bookingForm, file } = wedding();
  save(patch(room, { guaranteed: 115, setFor: 121 }));
  const draft = bookingForm(event);
  const [original] = draft.schedule.blocks.drafts();
  type(draft.form.pax, 130);
  expect([draft.schedule.headCountOf(original), draft.schedule.paxHint().key]).toEqual([115, 'counts.overrides']);
  draft.schedule.add([draft.schedule.copyOf(original, '2027-03-21')]);
  save(...draft.changes());
  const { blocks, menu } = file(event);
  expect(blocks).toMatchObject([
    { guaranteed: 115, setFor: 121 },
    { guaranteed: null, setFor: null },
  ]);
  expect(menu.filter(({ menuItemId }) => menuItemId === dinner.id).map(({ quantity }) => quantity)).toEqual([115, 130]);
});
