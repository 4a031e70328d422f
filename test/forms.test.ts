// What a form shows before Save is what is stored.
import '@angular/compiler';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Batch } from '../src/app/booking/lines/batch';
import { amountField } from '../src/app/ui/field';
import { blockOf } from '../src/rules/booking/functions';
import { lineAmount, sum } from '../src/rules/money/money';
import { INPUTS } from '../src/rules/records/inputs';
import { Refusal } from '../src/rules/records/refusal';
import { speakerFor } from '../src/words/speaker';
import { block, create, menuLine, patch, requirement, when } from './support/changes';
import { openForms, type } from './support/forms';

const venue = (name, rentalPrice) => create('Venue', { name, capacity: 200, rentalPrice });
const [terrace, boardroom, foyer] = [venue('Terrace', '1200.50'), venue('Boardroom', '200.00'), venue('Foyer', '0.00')];
const lunch = create('MenuItem', { name: 'Lunch', kind: 'item', unitPrice: '32.99', perPerson: true });
const cake = create('MenuItem', { name: 'Cake', kind: 'item', unitPrice: '75.00' });
const itemOf = ({ id, fields }) => ({ menuItemId: id, customName: null, unitPrice: fields.unitPrice });

const event = create('Event', { name: 'Summit', pax: 100, status: 'hold' });
const plenary = block(event, terrace, '2027-03-10 09:00-12:00', { rentalPrice: '1200.50' });
const breakout = block(event, boardroom, '2027-03-10 14:00-16:00', { pax: 30, rentalPrice: '150.00' });
const lineIn = (held, item, quantity) =>
  create('EventMenuLine', { ...menuLine(event, item, quantity).fields, blockId: held?.id ?? null });
const meal = lineIn(plenary, lunch, 100);

const summit = (...more) => openForms(terrace, boardroom, foyer, lunch, cake, event, plenary, breakout, meal, ...more);

test.each([
  ['de-DE', '1250.00'],
  ['es-ES', '1250.00'],
  ['en-US', undefined],
])('in %s, the amount 1.250 is %s', (locale, amount) => {
  const field = amountField(INPUTS.VenueBlock.rentalPrice, speakerFor('en', locale, 'EUR'));
  type(field, '1.250');
  expect(field.value()).toBe(amount);
});

describe('the menu', () => {
  test.each([
    [undefined, 30],
    [100, 100],
  ])('a lunch that moves to a function of 30, with %s typed, is %i', (typed, quantity) => {
    const { linesForm, save, read } = summit();
    const form = linesForm(event);
    const [{ fields }] = form.lines.drafts();
    type(fields.blockId, breakout.id);
    expect(fields.quantity.value()).toBe(30);
    if (typed) type(fields.quantity, typed);
    save(...form.changes());
    expect([fields.quantity.value(), read(meal).quantity]).toEqual([quantity, quantity]);
  });

  test('a typed quantity stands through a move, and through a change of pax that the form never saw', () => {
    const { linesForm, save, read } = summit();
    const form = linesForm(event);
    const [{ fields }] = form.lines.drafts();
    type(fields.quantity, 100);
    const changes = form.changes();
    save(patch(event, { pax: 150 }));
    type(fields.blockId, breakout.id);
    expect(fields.quantity.value()).toBe(100);
    save(...changes);
    expect(read(meal).quantity).toBe(100);
  });

  test('follows a colleague’s pax, price and lines, and has nothing of its own to save', () => {
    const { linesForm, save } = summit();
    const { lines, newLine, changes } = linesForm(event);
    const shown = () => lines.drafts().map(({ fields }) => `${fields.quantity.typed()} × ${fields.unitPrice.typed()}`);
    const added = newLine(itemOf(lunch), null);
    lines.add(added);
    expect(shown()).toEqual(['100 × 32.99', '100 × 32.99']);
    save(patch(event, { pax: 150 }), patch(meal, { unitPrice: '30.00' }), lineIn(null, cake, 2));
    expect(shown()).toEqual(['150 × 30.00', '2 × 75.00', '150 × 32.99']);
    lines.remove(added);
    save(patch(meal, { deleted: true }));
    expect(shown()).toEqual(['2 × 75.00']);
    expect([changes(), lines.addedOrRemoved()]).toEqual([[], false]);
  });

  test('each ticked function keeps its own time, and those that have the item are known', () => {
    const { lines, newLine } = summit().linesForm(event);
    const batch = new Batch(lines, (blockId) => newLine(itemOf(lunch), blockId));
    const times = () => [null, plenary.id, breakout.id].map((id) => batch.lineFor(id)?.fields.time.value());
    batch.addFor(null);
    // A time input reports each valid time on the way to the one that is meant.
    for (const time of ['09:03', '09:30']) type(batch.pattern.fields.time, time);
    batch.addFor(plenary.id);
    type(batch.pattern.fields.time, '15:00');
    batch.addFor(breakout.id);
    expect(times()).toEqual(['09:30', '09:30', '15:00']);
    type(batch.timeFor(plenary.id), '10:30');
    expect(times()).toEqual(['09:30', '10:30', '15:00']);
    expect(batch.earlierLines().map(({ id }) => id)).toEqual([meal.id]);
  });
});

describe('the booking form', () => {
  test('a new venue brings its usual rental in place of the old one’s, and shows it beside an agreed one', () => {
    const { bookingForm, save, read } = summit();
    const form = bookingForm(event);
    const [usual, agreed] = form.schedule.blocks.drafts();
    type(usual.fields.venueId, boardroom.id);
    type(agreed.fields.venueId, terrace.id);
    expect([usual.otherRental(), agreed.otherRental()]).toEqual(['', '1200.50']);
    save(...form.changes());
    expect([read(plenary).rentalPrice, read(breakout).rentalPrice]).toEqual(['200.00', '150.00']);
  });

  test('every change of a head count says which lines followed and which did not', () => {
    const { bookingForm, save } = summit(lineIn(null, lunch, 100));
    const edited = (edit) => {
      const form = bookingForm(event);
      edit(form, form.schedule.blocks.drafts());
      return save(...form.changes());
    };
    const removal = ({ schedule }, [first]) => {
      schedule.lines.send(schedule.lines.of(first.id), breakout.id);
      schedule.blocks.remove(first);
    };
    expect(edited(removal)).toEqual(['Followed the head count: Lunch (100 → 30).']);
    expect(edited(({ form }) => type(form.pax, 150))).toEqual([
      'Followed the head count: Lunch (100 → 150). Did not follow: Lunch (stays at 30).',
    ]);
    expect(edited((_, [only]) => type(only.fields.pax, 40))).toEqual([
      'Followed the head count: Lunch (30 → 40). Did not follow: Lunch (stays at 150).',
    ]);
    expect(edited(({ form }) => type(form.name, 'Congress'))).toEqual([]);
  });

  test('a repeat copies a function as a colleague has left it', () => {
    const { bookingForm, save, file } = summit();
    const form = bookingForm(event);
    const [first] = form.schedule.blocks.drafts();
    const theirs = { name: 'Keynote', pax: 80, setupStyle: 'Theatre', note: 'Lectern', rentalPrice: '900.00' };
    type(first.fields.endTime, '13:00');
    save(patch(plenary, theirs), patch(meal, { time: '11:30' }));
    form.schedule.add(form.schedule.repeatsOf([first], 1));
    save(...form.changes());
    expect(file(event).blocks.at(-1)).toMatchObject({ ...theirs, localEnd: '2027-03-11T13:00' });
    expect(file(event).menu).toMatchObject(Array(2).fill({ quantity: 80, time: '11:30' }));
  });

  test('replaces a colleague’s move unseen only if the user had typed before it came', () => {
    const { bookingForm, save, read } = summit();
    const [early, late] = bookingForm(event).schedule.blocks.drafts();
    type(early.fields.venueId, boardroom.id);
    save(patch(plenary, { venueId: foyer.id }), patch(breakout, { venueId: foyer.id }));
    type(late.fields.venueId, terrace.id);
    expect(read(plenary).venueId).toBe(foyer.id);
    expect([early.version, late.version]).toEqual([1, 2]);
  });

  test('sends no status once a colleague has cancelled the event', () => {
    const { bookingForm, save } = summit();
    const form = bookingForm(event);
    type(form.form.status, 'tentative');
    save(patch(event, { status: 'cancelled' }));
    expect([form.statusIsOpen(), form.changes()]).toEqual([false, []]);
  });
});

describe('over random edits by the user and by a colleague', () => {
  const COUNTS = [30, 100, 150];
  const VENUES = [terrace, boardroom, foyer];
  const PRICES = ['0.00', '200.00', '1200.50', '75.25'];
  const pick = (list, n) => list[n % list.length];
  const some = (list, n, act) => list.length > 0 && act(pick(list, n));
  const on = (entity, { id }, fields) => patch({ entity, id }, fields);

  // Each takes the event as it is stored, and two numbers to choose by.
  const THEIRS = [
    (_, n) => [patch(event, { pax: pick(COUNTS, n) })],
    (_, n) => [patch(event, { name: `Theirs ${n}`, status: pick(['hold', 'tentative'], n) })],
    ({ blocks }, n, m) => [on('VenueBlock', pick(blocks, n), { pax: pick([null, ...COUNTS], m) })],
    ({ blocks }, n, m) => [on('VenueBlock', pick(blocks, n), { venueId: pick(VENUES, m).id, name: `Theirs ${m}` })],
    ({ blocks }, n, m) => [on('VenueBlock', pick(blocks, n), { rentalPrice: pick(PRICES, m) })],
    ({ blocks }, n, m) => [on('VenueBlock', pick(blocks, n), when(`2027-03-1${m % 4} 10:00-1${2 + (m % 5)}:00`))],
    (_, n) => [block(event, pick(VENUES, n), '2027-03-12 18:00-20:00')],
    ({ blocks, menu, requirements }, n) =>
      blocks.length > 1 && [
        on('VenueBlock', pick(blocks, n), { deleted: true }),
        ...Object.entries({ EventMenuLine: menu, EventRequirement: requirements }).flatMap(([entity, lines]) =>
          lines
            .filter(({ blockId }) => blockId === pick(blocks, n).id)
            .map((line) => on(entity, line, { blockId: null })),
        ),
      ],
    ({ blocks }, n, m) => [lineIn(pick([null, ...blocks], n), pick([lunch, cake], m), pick(COUNTS, m))],
    ({ menu }, n) => some(menu, n, (line) => [on('EventMenuLine', line, { deleted: true })]),
    ({ menu, blocks }, n, m) =>
      some(menu, n, (line) => [on('EventMenuLine', line, { blockId: pick([null, ...blocks], m)?.id ?? null })]),
    ({ menu }, n, m) => some(menu, n, (line) => [on('EventMenuLine', line, { time: `1${m % 9}:15` })]),
    ({ requirements }, n, m) =>
      some(requirements, n, (line) => [on('EventRequirement', line, { quantity: 1 + m, unitPrice: pick(PRICES, m) })]),
  ];

  const valuesOf = (fields) => Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.value()]));
  const byId = (rows, show = (row) => row) => Object.fromEntries(rows.map((row) => [row.id, show(row)]));

  /** Plays the steps, and saves. `shown` and `stored` have to agree unless the rules refuse, which few may. */
  function holds({ open, mine, shown, stored }) {
    const n = fc.nat(59);
    const steps = fc.array(fc.tuple(fc.boolean(), fc.nat(999), n, n), { maxLength: 14, size: 'max' });
    const runs = 300;
    let saved = 0;
    const agree = fc.property(steps, (steps) => {
      const hotel = summit(lineIn(null, lunch, 100), lineIn(breakout, lunch, 30), requirement(event));
      const form = open(hotel);
      for (const [isMine, which, n, m] of steps) {
        if (isMine) pick(mine, which)(form, hotel.file(event), n, m);
        else hotel.save(...(pick(THEIRS, which)(hotel.file(event), n, m) || []));
        // The screen is drawn after every step.
        shown(form);
      }
      const before = shown(form);
      try {
        hotel.save(...form.changes());
      } catch (error) {
        if (error instanceof Refusal) return;
        throw error;
      }
      saved++;
      const after = stored(hotel.file(event));
      expect(after).toMatchObject(before);
      expect(Object.keys(after.rows).sort()).toEqual(Object.keys(before.rows).sort());
    });
    fc.assert(agree, { seed: 16, numRuns: runs });
    expect(saved).toBeGreaterThan(runs * 0.8);
  }

  test.each(['menu', 'requirements'])('the %s form shows the lines and the subtotal that are stored', (part) => {
    const typing =
      (name, valueOf) =>
      ({ lines }, file, n, m) =>
        some(lines.drafts(), n, ({ fields }) => fields[name] && type(fields[name], valueOf(m, file)));
    const blockId = (m, { blocks }) => pick([null, ...blocks], m)?.id ?? '';
    const stage = { requirementItemId: null, customName: 'Stage', department: 'setup', unitPrice: '10.00' };
    holds({
      open: (hotel) => hotel.linesForm(event, part),
      mine: [
        typing('blockId', blockId),
        typing('blockId', blockId),
        typing('quantity', (m) => pick(COUNTS, m)),
        typing('quantity', (m) => pick(COUNTS, m)),
        typing('unitPrice', (m) => pick(PRICES, m)),
        typing('time', (m) => pick(['', '12:30'], m)),
        typing('category', (m) => pick(['food', 'beverage'], m)),
        ({ lines }, _, n) => some(lines.drafts(), n, (line) => lines.remove(line)),
        ({ lines, newLine }, file, n, m) =>
          lines.add(newLine(part === 'menu' ? itemOf(pick([lunch, cake], n)) : stage, blockId(m, file) || null)),
      ],
      shown: ({ lines }) => ({
        rows: byId(lines.drafts(), ({ fields }) => valuesOf(fields)),
        subtotal: sum(lines.drafts().map((line) => line.amount())),
      }),
      stored: (file) => ({ rows: byId(file[part]), subtotal: sum(file[part].map(lineAmount)) }),
    });
  });

  test('the booking form shows the event, the functions and the lines of each that are stored', () => {
    const ofBlock =
      (act) =>
      ({ schedule }, _, n, m) =>
        some(schedule.blocks.drafts(), n, (draft) => act(draft, m, schedule));
    const typing = (name, values) => ofBlock(({ fields }, m) => type(fields[name], pick(values, m)));
    holds({
      open: (hotel) => hotel.bookingForm(event),
      mine: [
        ({ form }, _, n) => type(form.pax, pick(COUNTS, n)),
        ({ form }, _, n) => type(form.name, pick(['Summit', 'Mine'], n)),
        typing(
          'venueId',
          VENUES.map(({ id }) => id),
        ),
        typing('rentalPrice', ['', ...PRICES]),
        typing('pax', ['', ...COUNTS]),
        typing('date', ['2027-03-10', '2027-03-15']),
        typing('endTime', ['21:00', '22:00']),
        ofBlock((draft, _, schedule) => schedule.add([schedule.copyOf(draft)])),
        ofBlock((draft, m, schedule) => schedule.add(schedule.repeatsOf([draft], 1 + (m % 2)))),
        ofBlock((draft, m, { blocks, lines }) => {
          const others = blocks.drafts().filter((other) => other !== draft);
          if (others.length === 0) return;
          lines.send(lines.of(draft.id), pick([undefined, ...others], m)?.id);
          blocks.remove(draft);
        }),
      ],
      shown: ({ form, schedule }) => ({
        event: valuesOf(form),
        rows: byId(schedule.blocks.drafts(), (draft) => ({
          ...valuesOf(draft.fields),
          times: schedule.lines
            .all()
            .filter((line) => blockOf(line, schedule.blocks.drafts()) === draft)
            .map(({ time }) => time?.value() ?? null)
            .sort(),
        })),
      }),
      stored: ({ event, blocks, menu, requirements }) => ({
        event,
        rows: byId(blocks, (row) => ({
          ...row,
          date: row.localStart.slice(0, 10),
          startTime: row.localStart.slice(11),
          endTime: row.localEnd.slice(11),
          times: [...menu, ...requirements]
            .filter((line) => blockOf(line, blocks) === row)
            .map(({ time }) => time)
            .sort(),
        })),
      }),
    });
  });
});
