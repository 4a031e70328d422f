// Entering an event of many functions, and what each one needs.
import { LIMITS } from '../src/rules/records/limits';
import { addDays } from '../src/rules/time/property-time';
import { block, booking, create, gala, menuLine, patch, requirement } from '../test/support/changes';
import { DAY, EVENING, expect, test } from './support/fixtures';

const DAYS = [DAY, addDays(DAY, 1), addDays(DAY, 2)];

/** The live lines on the server, each as "function day time quantity item". */
async function storedLines(hotel) {
  const records = (await (await hotel.as('sales')).all()).filter(({ fields }) => !fields.deleted);
  const fieldsOf = (id) => records.find((record) => record.id === id)?.fields;
  return records
    .filter(({ entity }) => entity === 'EventMenuLine' || entity === 'EventRequirement')
    .map(({ fields: { blockId, time, quantity, customName, menuItemId, requirementItemId } }) => {
      const on = fieldsOf(blockId);
      const where = on
        ? `${on.name || fieldsOf(on.venueId).name} ${DAYS.indexOf(on.localStart.slice(0, 10)) + 1}`
        : 'Event';
      return [where, time, quantity, customName ?? fieldsOf(menuItemId ?? requirementItemId).name]
        .filter(Boolean)
        .join(' ');
    })
    .sort();
}

const holds = (hotel, lines) => expect.poll(() => storedLines(hotel)).toEqual(lines.toSorted());
const within = (group, name) => group.getByRole('button', { name, exact: typeof name === 'string' });
const rows = (phone) => phone.page.locator('app-block-row strong');

async function addTo(phone, item, functions, values = {}) {
  await phone.tap(item);
  const question = phone.group('For which functions?');
  await phone.fill(values, question);
  for (const box of await question.getByRole('checkbox', { name: functions }).all()) await phone.press(box);
  await phone.press(within(question, 'Done'));
}

test('a congress of 19 functions takes 31 edits, and each function gets its own lines', async ({ hotel, phoneOf }) => {
  test.slow();
  const perPerson = (name) => create('MenuItem', { name, kind: 'item', unitPrice: '6.00', perPerson: true });
  await (
    await hotel.as('admin')
  ).save(
    ...['Foyer', 'Salon C', 'Restaurant'].map((name) => create('Venue', { name, capacity: 250 })),
    ...['Coffee', 'Buffet', 'Beef', 'Vegetarian', 'Snack'].map(perPerson),
  );
  const sales = await phoneOf('sales');
  await sales.tab('Events');
  await sales.follow('New booking');
  await sales.fill({ 'Event name': 'Congress', Pax: '220' });

  // Every tap and every field counts as one.
  const name = 'Function name';
  const steps = [
    { Date: DAY, Venue: 'Ballroom A' },
    'Add another venue or day',
    { [name]: 'Breakout 1', 'Function pax': '30', Venue: 'Salon B' },
    'Duplicate',
    { [name]: 'Breakout 2', Venue: 'Salon C' },
    'Add another venue or day',
    { [name]: 'Coffee break', Start: '10:30', End: '11:00', Venue: 'Foyer' },
    'Duplicate',
    { Start: '15:00' },
    'Duplicate',
    { [name]: 'Lunch', Start: '12:30', End: '14:00', Venue: 'Restaurant' },
    'Repeat this day',
    /^2 more days/,
    'Add another venue or day',
    { [name]: 'Gala', 'Function pax': '180', Date: DAYS[1], Start: '19:00', End: '02:00', Venue: 'Ballroom A' },
  ];
  let edits = 0;
  for (const step of steps) {
    const isTap = typeof step === 'string' || step instanceof RegExp;
    await (isTap ? sales.tap(step) : sales.fill(step));
    edits += isTap ? 1 : Object.keys(step).length;
  }
  expect(edits).toBeLessThanOrEqual(95 / 3);
  const day = ['Ballroom A', 'Breakout 1', 'Breakout 2', 'Coffee break', 'Lunch', 'Coffee break'];
  await sales.tap(/^Gala/);
  await expect(rows(sales)).toHaveText([...day, ...day, 'Gala', ...day]);
  await sales.doesNotSee('Over capacity');
  await sales.submit({});

  await sales.follow('Edit menu');
  await addTo(sales, /^Add Coffee/, /Coffee break · 10:30–11:00/, { Time: '10:30' });
  await addTo(sales, /^Add again Coffee/, /Coffee break · 15:00–15:30/, { Time: '15:00' });
  await addTo(sales, /^Add Buffet/, /Lunch/, { Time: '12:30' });
  await addTo(sales, /^Add Beef/, /Gala/, { Time: '19:45' });
  await addTo(sales, /^Add Vegetarian/, /Gala/, { Time: '19:45' });
  await addTo(sales, /^Add Snack/, /Gala/, { Time: '00:30' });
  await sales.fill({ Quantity: '156' }, sales.group('Beef'));
  await sales.press(within(sales.group('Vegetarian'), 'Details'));
  await sales.fill({ Quantity: '24', Note: '2 nut allergies, table 4' }, sales.group('Vegetarian'));
  await sales.press(within(sales.group('Snack'), 'Details'));
  await expect(sales.field('Time', sales.group('Snack'))).toHaveAccessibleDescription(/After midnight, on \w+,? 12/);
  await sales.submit({});
  await sales.follow('Edit requirements');
  await addTo(sales, 'Add a custom item', /, 10 .*Breakout| 10 .*Breakout/, {
    'Item name': 'Flip chart',
    Department: 'Setup',
  });
  await sales.submit({});

  await holds(hotel, [
    ...[1, 2, 3].flatMap((n) => [
      `Coffee break ${n} 10:30 220 Coffee`,
      `Coffee break ${n} 15:00 220 Coffee`,
      `Lunch ${n} 12:30 220 Buffet`,
    ]),
    'Gala 2 19:45 156 Beef',
    'Gala 2 19:45 24 Vegetarian',
    'Gala 2 00:30 180 Snack',
    'Breakout 1 1 1 Flip chart',
    'Breakout 2 1 1 Flip chart',
  ]);
  const menu = await (await hotel.as('sales')).all('EventMenuLine');
  expect(menu.filter(({ fields }) => fields.note)).toMatchObject([
    { fields: { quantity: 24, note: '2 nut allergies, table 4' } },
  ]);
  await sales.follow('Edit booking');
  await expect(rows(sales)).toHaveText([...day, ...day, 'Gala', ...day]);
});

test('copies take their lines along, at their own head count and times', async ({ hotel, phoneOf }) => {
  const [event, room, dinner, projector] = gala(hotel, EVENING);
  await (await hotel.as('sales')).save(event, room, dinner, projector, patch(dinner, { time: '19:00' }));
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit booking');
  await sales.tap('Function details');
  await sales.fill({ 'Function name': 'Dinner', 'Setup note': 'Rounds of ten' });
  await sales.tap('Repeat on following days');
  await sales.tap(/^1 more day/);
  await sales.press(sales.button('Repeat this day').first());
  await sales.tap(/^1 more day/);
  await sales.sees('Those days already have this');
  await sales.answer('OK');

  await sales.press(sales.button(/^Dinner/).first());
  await sales.tap('Duplicate');
  await sales.fill({ 'Function name': 'Crew', 'Function pax': '12', Start: '12:00' });
  await expect(sales.field('End')).toHaveValue('16:00');
  await sales.sees('The hours of “Crew” have changed. Check these times: Gala dinner at 19:00.');
  await sales.fill({ 'Time of Gala dinner': '12:30', Pax: '210' });
  await sales.doesNotSee('Check these times');
  await sales.submit({});
  await holds(hotel, [
    ...[1, 2].flatMap((n) => [`Dinner ${n} 19:00 210 Gala dinner`, `Dinner ${n} 1 Projector`]),
    'Crew 1 12:30 12 Gala dinner',
    'Crew 1 1 Projector',
  ]);
  const blocks = await (await hotel.as('sales')).all('VenueBlock');
  expect(blocks.map(({ fields }) => [fields.note, fields.rentalPrice])).toEqual(
    Array(3).fill(['Rounds of ten', '2000.00']),
  );

  await sales.follow('Edit menu');
  const crewMeal = sales.page.getByRole('group', { name: 'Gala dinner' }).first();
  await sales.press(within(crewMeal, 'Details'));
  await sales.fill({ Function: 'Whole event' }, crewMeal);
  await expect(sales.field('Quantity', crewMeal)).toHaveValue('210');
  await sales.submit({});
  await expect.poll(() => storedLines(hotel)).toContain('Event 12:30 210 Gala dinner');
});

test('removing a function asks about its lines, and about one that a colleague adds meanwhile', async ({
  hotel,
  phoneOf,
}) => {
  const [api, [event, room]] = [await hotel.as('coordinator'), booking(hotel.ballroom, EVENING)];
  const [tea, talk] = ['Tea', 'Talk'].map((name, n) =>
    block(event, hotel.salon, `${DAY} 1${n}:00-1${n}:30`, { name, pax: 30 }),
  );
  const meal = menuLine(event, hotel.dinner, 30);
  await api.save(
    event,
    room,
    tea,
    talk,
    meal,
    patch(meal, { blockId: tea.id }),
    requirement(event, { blockId: talk.id }),
  );
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit booking');
  await sales.tap(/^Tea/);
  await sales.tap('Remove');
  await sales.answer('Close');
  await expect(rows(sales)).toHaveText(['Tea', 'Talk', 'Ballroom A']);
  await sales.tap('Remove');
  await sales.tap(/^Move to .*Ballroom A/);
  await sales.tap(/^Talk/);
  await sales.tap('Remove');
  await sales.answer('Remove with the function');

  await sales.hears(api.save(requirement(event, { customName: 'Lectern', blockId: talk.id })));
  await sales.tap('Save');
  await sales.sees('“Talk” has 1 menu line or requirement');
  await sales.tap(/^Move to .*Ballroom A/);
  await sales.sees('Gala dinner (30 → 200)');
  await holds(hotel, ['Ballroom A 1 200 Gala dinner', 'Ballroom A 1 1 Lectern']);
});

test('a problem opens whatever hides it, and a limit is told before anything is typed', async ({ hotel, phoneOf }) => {
  const [event, room] = booking(hotel.ballroom, EVENING);
  const others = Array.from({ length: LIMITS.blocks - 2 }, (_, n) =>
    block(event, hotel.ballroom, `${addDays(DAY, n + 1)} 10:00-11:00`),
  );
  await (await hotel.as('sales')).save(event, room, ...others);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit booking');
  await sales.tap('Add another venue or day');
  await sales.tap('Duplicate');
  await expect(sales.field('Venue')).toHaveAccessibleDescription(/required/);
  await sales.tap('Add another venue or day');
  await sales.sees('at most 200 venue blocks');
  await sales.answer('OK');
  await sales.tap(/^New function/);
  await expect(sales.group('New function')).toContainText('Incomplete');
  await sales.tap('Save');
  await expect(sales.field('Venue')).toBeFocused();
});

test('a plain booking shows no further fields, until one has a value or a problem', async ({ hotel, phoneOf }) => {
  await (await hotel.as('admin')).save(patch(hotel.dinner, { description: 'Soup, beef and sorbet' }));
  const sales = await phoneOf('sales');
  const inputs = sales.page.locator('app-field').filter({ visible: true });
  await sales.startBooking({ 'Event name': 'Plain', Date: DAY });
  await expect(inputs).toHaveCount(13);
  await expect(sales.field('Client contact note')).toHaveAccessibleDescription(/Printed/);
  await sales.tap('Owner, billing and internal notes');
  await sales.tap('Function details');
  await sales.fill({ 'Internal note': 'Pays late', 'Function pax': '0' });
  await sales.tap('Function details');
  await expect(sales.field('Function pax')).toHaveAccessibleDescription(/1 to 10,000/);
  await sales.submit({ 'Function pax': '' });
  await sales.follow('Edit booking');
  await expect(sales.field('Internal note')).toHaveValue('Pays late');
  await expect(inputs).toHaveCount(16);
  await sales.back('Event');

  await sales.follow('Edit menu');
  await sales.tap(/^Add Gala dinner.*Soup, beef and sorbet/);
  await expect(inputs).toHaveCount(1);
  await sales.tap('Price, time and note');
  await sales.fill({ 'Unit price': '42,50', Time: '19:45' });
  await sales.sees(/^EUR\s8,500\.00/);
  await sales.submit({});
  await holds(hotel, ['Event 19:45 200 Gala dinner']);
  await sales.follow('Edit menu');
  await expect(sales.field('Unit price')).toHaveValue('42.50');
});

test('adding a package that includes the room leads to the offer to clear the rental', async ({ hotel, phoneOf }) => {
  const components = [{ name: 'Room', category: 'rental', value: '20.00' }];
  const dayRate = create('MenuItem', { name: 'Day rate', kind: 'package', unitPrice: '50.00', components });
  const [event, room] = booking(hotel.ballroom, `${DAY} 09:00-17:00`, { rentalPrice: '900.00' });
  await (await hotel.as('admin')).save(dayRate, event, room);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit menu');
  await sales.tap(/^Add Day rate/);
  const offer = sales.page.getByRole('checkbox', { name: /^Clear this function’s own rental/ });
  await expect(offer).toBeFocused();
  await expect(offer).toBeInViewport();
});
