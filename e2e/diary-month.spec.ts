import { addDays, addMonths, mondayOf } from '../src/rules/time/property-time';
import { speakerFor } from '../src/words/speaker';
import { booking, create } from '../test/support/changes';
import { DAY, expect, test } from './support/fixtures';

const words = speakerFor('en', 'en-GB');
const DESK = { viewport: { width: 1280, height: 800 }, hasTouch: false };
/** Days from a Monday early in next month. */
const on = (day) => addDays(mondayOf(DAY), day);
const named = (day) => words.date(on(day), 'day');

async function showNextMonth(phone) {
  await phone.fill({ 'Diary shows': 'Month' });
  await phone.tap('Next month');
}

const weekOf = (phone, venue, day) => phone.group(venue).getByRole('button', { name: named(day) });

test('the month shows which Saturdays a room has free, and a tap opens that room’s week', async ({
  hotel,
  phoneOf,
}) => {
  const suites = Array.from({ length: 40 }, (_, index) => create('Venue', { name: `Suite ${index}`, capacity: 10 }));
  const whole = create('Venue', { name: 'Floor', capacity: 360, partIds: [hotel.ballroom.id, hotel.salon.id] });
  const api = await hotel.as('admin');
  await api.save(
    ...suites,
    whole,
    ...booking(hotel.ballroom, `${on(4)} 19:00-02:00`),
    ...booking(hotel.salon, `${on(5)} 18:00-22:00`, { status: 'hold' }),
    create('VenueClosure', { venueId: hotel.ballroom.id, from: on(11), until: on(13) }),
  );
  const sales = await phoneOf('sales');
  await showNextMonth(sales);
  const saturday = (day) => String(Number(on(day).slice(8)));
  for (const [venue, first, second] of [
    ['Floor', '', ''],
    ['Ballroom A', saturday(5), ''],
    ['Salon B', '', saturday(12)],
  ]) {
    await expect(weekOf(sales, venue, 5)).toHaveText(first);
    await expect(weekOf(sales, venue, 12)).toHaveText(second);
  }
  await expect(weekOf(sales, 'Floor', 5)).toHaveAccessibleName(new RegExp(`Hold, Evening, via Salon B, ${named(5)}`));
  await expect(sales.group('Floor').getByRole('button').last()).toBeInViewport({ ratio: 0.99 });
  const { width, height } = await weekOf(sales, 'Floor', 5).boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  const rows = sales.page.locator('app-month-grid').getByRole('group');
  expect(await rows.count()).toBeLessThan(17);

  await api.save(...booking(hotel.salon, `${on(12)} 09:00-10:00`));
  await expect(weekOf(sales, 'Salon B', 12)).toHaveText('', { timeout: 15_000 });

  while ((await rows.count()) < 43) await rows.last().evaluate((row) => row.scrollIntoView());
  await sales.press(weekOf(sales, 'Suite 30', 12));
  const free = sales.button(`Book Suite 30 on ${named(12)}`);
  await expect(free).toBeInViewport();
  await sales.press(free);
  await expect(sales.field('Date')).toHaveValue(on(12));
  await sales.back('Diary');
  await showNextMonth(sales);
  await expect(sales.button(/^Go to date/)).toHaveAccessibleName(
    new RegExp(words.date(addMonths(DAY, 1), 'monthYear')),
  );
});

test('at a desk, a pointer picks a day of the month, and the keyboard opens its week', async ({ hotel, phoneOf }) => {
  await (await hotel.as('sales')).save(...booking(hotel.salon, `${on(2)} 18:00-22:00`, { name: 'Wedding' }));
  const sales = await phoneOf('sales', DESK);
  await showNextMonth(sales);
  const week = weekOf(sales, 'Salon B', 2);
  const { width } = await week.boundingBox();
  const at = (weekday) => ({ position: { x: ((weekday + 0.5) * width) / 7, y: 20 } });

  await week.click(at(5));
  await expect(sales.field('Venue')).toHaveValue(hotel.salon.id);
  await expect(sales.field('Date')).toHaveValue(on(5));
  await sales.back('Diary');

  await week.hover(at(2));
  await expect(week).toHaveAttribute('title', /Wedding, 18:00–22:00, 200 pax, Definite/);
  await week.click(at(2));
  await expect(sales.page.locator('app-day-grid')).toContainText('Wedding');

  await sales.fill({ 'Diary shows': 'Month' });
  await week.press('Enter');
  await expect(sales.page.locator('app-week-grid').getByRole('group', { name: 'Salon B' })).toBeFocused();
  await sales.page.keyboard.press('Tab');
  await expect(sales.button(`Book Salon B on ${named(0)}`)).toBeFocused();
});

test('at a desk, the week’s rows fill the screen, and a crowded cell’s names are whole', async ({ hotel, phoneOf }) => {
  const suites = Array.from({ length: 5 }, (_, index) => create('Venue', { name: `Suite ${index}`, capacity: 10 }));
  const options = ['09', '10', '11', '12', '13'].flatMap((hour) =>
    booking(hotel.salon, `${on(2)} ${hour}:00-${hour}:30`, { name: 'Brückner & Söhne', status: 'hold' }),
  );
  await (await hotel.as('admin')).save(...suites, ...options);
  const sales = await phoneOf('sales', DESK);
  await showNextMonth(sales);
  await weekOf(sales, 'Salon B', 2).press('Enter');
  const names = sales.page.locator('app-week-grid').getByText('Brückner & Söhne');
  await expect(names).toHaveCount(5);
  expect(await names.evaluateAll((all) => all.filter((name) => name.scrollWidth > name.clientWidth).length)).toBe(0);
  await expect(sales.group('Salon B').getByText('200 pax').filter({ visible: true })).toHaveCount(5);
  const { y, height } = await sales.group('Suite 4').boundingBox();
  expect(y + height).toBeCloseTo(DESK.viewport.height, -1);
});

for (const width of [320, 390])
  test(`the German header stays one row at ${width} px, offline too`, async ({ hotel, newPhone }) => {
    const sales = await newPhone({ viewport: { width, height: 844 }, locale: 'de' });
    const t = await sales.speak('de');
    await sales.signIn(hotel.email('sales'));
    await sales.goOffline();
    const stamp = sales.link(t('shell.sync.offline'));
    await expect(stamp).toBeVisible();
    expect((await stamp.boundingBox()).height).toBeGreaterThanOrEqual(44);
    expect((await sales.page.locator('ion-toolbar').first().boundingBox()).height).toBeLessThan(60);
  });
