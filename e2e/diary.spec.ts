import { addDays, addMonths, mondayOf } from '../src/rules/time/property-time';
import { speakerFor } from '../src/words/speaker';
import { booking, create, gala } from '../test/support/changes';
import { DAY, EVENING, expect, MONTH, test, TODAY } from './support/fixtures';

const words = speakerFor('en', 'en-GB');
const DESK = { viewport: { width: 1280, height: 800 }, hasTouch: false };
const MONDAY = mondayOf(DAY);
const on = (day) => addDays(MONDAY, day);

async function goTo(phone, date) {
  await phone.tap(/^Go to date/);
  await phone.fill({ 'Go to date': date });
  await phone.field('Go to date').blur();
}

const show = (phone, view) => phone.fill({ 'Diary shows': view });
const rowsOf = (phone) => phone.page.locator('app-diary-page ion-content').getByRole('group');

test('the week shows seven days of ten rooms on a phone and fourteen at a desk, and further rooms as it is scrolled', async ({
  hotel,
  phoneOf,
}) => {
  const venues = Array.from({ length: 45 }, (_, index) => create('Venue', { name: `Suite ${index}`, capacity: 10 }));
  const bookings = venues.flatMap((venue) => [
    ...booking(venue, `${on(6)} 09:00-10:00`),
    ...booking(venue, `${on(6)} 18:00-22:00`, { status: 'hold' }),
  ]);
  await (await hotel.as('admin')).save(...venues, ...bookings);
  for (const [options, rooms] of [
    [{}, 10],
    [DESK, 14],
  ]) {
    const sales = await phoneOf('sales', options);
    await goTo(sales, DAY);
    await expect(rowsOf(sales).nth(2).locator('.block')).toHaveCount(2);
    for (const row of [0, rooms - 1]) await expect(rowsOf(sales).nth(row)).toBeInViewport({ ratio: 1 });
    await expect(sales.button(words.date(on(6), 'day'))).toBeInViewport({ ratio: 1 });

    const drawn = await rowsOf(sales).count();
    expect(drawn).toBeLessThan(17);
    await sales.button('More venues').dispatchEvent('click');
    await expect(rowsOf(sales)).toHaveCount(drawn + 16);
    while ((await rowsOf(sales).count()) < 47)
      await rowsOf(sales)
        .last()
        .evaluate((row) => row.scrollIntoView());
    await expect(sales.group('Suite 44').locator('.block')).toHaveCount(2);
    if (options === DESK) continue;

    await sales.press(sales.group('Suite 40').getByRole('button', { name: /Definite.*Hold/ }));
    await expect(sales.page.locator('app-day-grid').getByRole('group', { name: 'Suite 40' })).toBeInViewport();
  }
});

test('a mark opens its booking, a crowded cell its day, and the day has every booking in sight', async ({
  hotel,
  phoneOf,
}) => {
  const api = await hotel.as('sales');
  await api.save(
    ...booking(hotel.ballroom, `${on(2)} 18:00-02:00`, { name: 'Wedding' }),
    ...booking(hotel.ballroom, `${on(2)} 05:00-05:30`, { name: 'Run', pax: 12, status: 'tentative' }),
  );
  const sales = await phoneOf('sales');
  await goTo(sales, on(-7));
  await sales.tap('Next week');
  await sales.tap('Wedding, until 02:00, 200 pax, Definite');
  await sales.isOn('Event');
  await sales.back('Diary');

  await sales.tap(/Run.*Tentative.*Wedding.*Definite/);
  await expect(sales.segment('Day')).toHaveAttribute('aria-selected', 'true');
  const wedding = sales.button(/^Wedding 200 pax · 18:00–02:00 next day Definite/);
  for (const mark of [wedding, sales.button(/^Run/)]) await expect(mark).toBeInViewport({ ratio: 0.99 });
  const [bar, eighteen] = [await wedding.locator('.block').boundingBox(), await sales.text(/^18:00$/).boundingBox()];
  const hour = eighteen.width / 3;
  expect([(bar.x - eighteen.x) / hour, bar.width / hour]).toEqual([expect.closeTo(0, 0), expect.closeTo(8, 0)]);

  const salon = await sales.group('Salon B').boundingBox();
  await sales.page.touchscreen.tap(eighteen.x + hour * 1.5, salon.y + 20);
  await expect(sales.field('Venue')).toHaveValue(hotel.salon.id);
  await expect(sales.field('Date')).toHaveValue(on(2));
  await expect(sales.field('Start')).toHaveValue('19:00');
});

test('at a desk, a pointer picks one of a cell’s marks, and the keyboard opens its day', async ({ hotel, phoneOf }) => {
  await (
    await hotel.as('sales')
  ).save(
    ...booking(hotel.ballroom, `${DAY} 09:00-12:00`, { name: 'Run' }),
    ...booking(hotel.ballroom, EVENING, { name: 'Wedding' }),
  );
  const sales = await phoneOf('sales', DESK);
  await goTo(sales, DAY);
  await sales.press(sales.page.getByRole('img', { name: /^Wedding/ }));
  await expect(sales.page.getByRole('heading', { name: 'Wedding' })).toBeVisible();
  await sales.back('Diary');

  const cell = sales.button(/^Run.*Wedding/);
  await expect(cell).toHaveAccessibleDescription(words.date(DAY, 'day'));
  await cell.press('Enter');
  await expect(sales.segment('Day')).toHaveAttribute('aria-selected', 'true');
});

test('a room that is held through another says through which', async ({ hotel, phoneOf }) => {
  const whole = create('Venue', { name: 'Whole floor', capacity: 360, partIds: [hotel.ballroom.id, hotel.salon.id] });
  await (await hotel.as('admin')).save(whole, ...booking(hotel.salon, EVENING));
  const sales = await phoneOf('sales', DESK);
  await goTo(sales, DAY);
  await expect(rowsOf(sales)).toContainText(['Whole floor', 'Ballroom A', 'Salon B']);
  const day = words.date(DAY, 'day');
  await expect(sales.button(`Book Ballroom A on ${day}`)).toBeVisible();
  await expect(sales.button(`Book Whole floor on ${day}`)).toBeHidden();
  for (const view of ['Week', 'Day']) {
    await show(sales, view);
    await expect(sales.group('Whole floor').getByRole('button', { name: /Spring gala.*Definite/ })).toContainText(
      'via Salon B',
    );
  }
  await sales.tap(/^via Salon B.*Spring gala/);
  await sales.isOn('Event');
});

test('the day sheet follows the Diary’s date controls', async ({ hotel, phoneOf }) => {
  await (await hotel.as('sales')).save(...gala(hotel, EVENING));
  const sales = await phoneOf('sales');
  await show(sales, 'Sheet');
  await goTo(sales, addDays(DAY, -1));
  const sheet = sales.page.locator('app-day-sheet');
  await expect(sheet).not.toContainText('Spring gala');
  await sales.tap('Next day');
  await expect(sheet).toContainText('Spring gala');
});

test('a banquet for 180 on a Saturday in June is found and held offline in ten taps', async ({ hotel, phoneOf }) => {
  const june = addMonths(`${TODAY.slice(0, 4)}-06-01`, 12);
  const saturday = addDays(mondayOf(addDays(june, 1)), 5);
  const room = (name, Banquet) =>
    create('Venue', { name, capacity: 400, setupStyles: ['Banquet'], capacities: { Banquet } });
  const [hall, garden] = [room('Hall', 200), room('Garden', 250)];
  const api = await hotel.as('admin');
  await api.save(
    ...[hall, garden, room('Theatre', 170)],
    ...booking(hall, `${saturday} 23:00-02:00`, { name: 'Ball' }),
    ...booking(garden, `${saturday} 12:00-19:00`, { name: 'Fair', status: 'hold' }),
  );
  const sales = await phoneOf('sales', { serviceWorkers: 'allow' });
  await sales.install();
  await sales.goOffline();
  await sales.page.reload();

  let taps = 0;
  const tap = (control) => (taps++, sales.press(control));
  await tap(sales.link('Find a room'));
  await tap(sales.field('Pax'));
  await sales.page.keyboard.type('180');
  // One tap opens the list, and one picks from it.
  taps += 2;
  await sales.fill({ Dates: words.date(june, 'fullMonthYear') });
  for (const choice of [sales.segment('Banquet'), sales.field('Sat'), sales.segment('Evening')]) await tap(choice);
  await expect(sales.page.locator('app-find-room-page h2').first()).toHaveText(words.date(saturday, 'full'));
  const found = sales.page.locator('app-found-room');
  for (const [index, text] of [
    /Hall.*Ball.*Taken/,
    /Garden.*Fair.*Optioned/,
    /Ballroom A.*Free/,
    /Hall.*Free/,
  ].entries())
    await expect(found.nth(index)).toHaveText(text);
  await tap(found.nth(2));
  await tap(sales.field('Event name'));
  await sales.page.keyboard.type('June dinner');
  await tap(sales.button('Save'));
  await sales.isOn('Event');
  expect(taps).toBeLessThanOrEqual(10);

  await sales.back('Find a room');
  await expect(found.nth(2)).toHaveText(/June dinner · Hold.*Optioned/);
  await sales.goOnline();
  await sales.synced();
  const held = (await api.all('Event')).find(({ fields }) => fields.name === 'June dinner');
  expect(held.fields).toMatchObject({ pax: 180, status: 'hold' });
  expect((await api.all('VenueBlock')).find(({ fields }) => fields.eventId === held.id).fields).toMatchObject({
    venueId: hotel.ballroom.id,
    localStart: `${saturday}T18:00`,
    localEnd: `${addDays(saturday, 1)}T00:00`,
    setupStyle: 'Banquet',
  });
});

test('Find a room says what is wrong with a search, and lists nothing for it', async ({ phoneOf }) => {
  const sales = await phoneOf('sales');
  await sales.follow('Find a room');
  await sales.fill({ Pax: '301' });
  await sales.sees('No room is big enough. The largest holds 300.');
  await sales.fill({ Pax: '100', Dates: 'Other dates…', Hours: 'Other' });
  const right = { From: '2027-03-27', To: '2027-03-27', Start: '18:00', End: '02:30' };
  for (const [label, value, problem] of [
    ['To', '2027-03-26', /before the From date/],
    ['To', '2028-03-28', /at most a year/],
    ['End', '07:00', /by 06:00/],
  ]) {
    await sales.fill({ ...right, [label]: value });
    await sales.field(label).blur();
    await expect(sales.field(label)).toHaveAccessibleDescription(problem);
    await expect(sales.page.locator('app-found-room')).toHaveCount(0);
  }
  await sales.fill(right);
  await expect(sales.page.locator('app-found-room')).toHaveText([/Ballroom A.*02:30 does not exist/]);
  await sales.doesNotSee(/^Free$/);
});

test('the Forecast says that it is weighted, its chart follows a change, and a tapped bar opens its month', async ({
  hotel,
  phoneOf,
}) => {
  const sales = await phoneOf('sales');
  await sales.tab('Forecast');
  const chart = sales.page.getByRole('img', { name: 'Weighted revenue by month' });
  await expect(chart).toHaveAttribute('width');
  const hasDefiniteGreen = () =>
    chart.evaluate((canvas) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return data.join().includes('27,110,60,255');
    });
  expect(await hasDefiniteGreen()).toBe(false);
  await (await hotel.as('sales')).save(...gala(hotel, EVENING));
  await expect.poll(hasDefiniteGreen).toBe(true);
  await sales.sees(/Next 12 months\s*weighted by status.*EUR\s12,300.00/);
  await chart.tap({ position: { x: 70, y: 100 } });
  await sales.isOn(MONTH);
  await sales.sees(/Month’s forecast\s*weighted by status.*EUR\s12,300.00/);
});

test('during a first download, nothing is called free or without an order until that is known', async ({
  hotel,
  newPhone,
}) => {
  const past = addDays(TODAY, -90);
  const [event, ...parts] = gala(hotel, EVENING, { name: 'Coming gala' });
  await (
    await hotel.as('sales')
  ).save(event, ...parts, ...booking(hotel.salon, `${past} 09:00-10:00`, { name: 'Old' }));
  await hotel.dispatched(event);
  const sales = await newPhone();
  const release = await sales.holdFirstDownload();
  await sales.signIn(hotel.email('sales'));
  const waits = () =>
    expect(sales.page.locator('app-diary-page .scroller .empty')).toHaveText(words.t('shell.loading'));

  await goTo(sales, past);
  await waits();
  await goTo(sales, DAY);
  await expect(sales.button(/^Coming gala/)).toBeVisible();
  await show(sales, 'Sheet');
  await expect(sales.button('Share PDF')).toBeDisabled();
  await sales.follow('Find a room');
  await sales.fill({ Pax: '10', Dates: words.t('diary.find.otherDates'), [words.t('diary.find.from')]: past });
  await expect(sales.page.locator('app-find-room-page p[role=status]')).toHaveText(words.t('shell.loading'));
  await expect(sales.page.locator('app-found-room')).toHaveCount(0);
  await sales.back('Diary');
  await waits();

  release();
  await sales.sees('Waiting for Kitchen, AV');
  await show(sales, 'Week');
  await goTo(sales, past);
  await expect(sales.button(/^Old/)).toBeVisible();
});

test('in the day, the blank hours beside a short booking book the room', async ({ hotel, phoneOf }) => {
  await (await hotel.as('sales')).save(...booking(hotel.ballroom, `${DAY} 09:00-10:00`, { name: 'Run' }));
  const sales = await phoneOf('sales');
  await goTo(sales, DAY);
  await show(sales, 'Day');
  const bar = await sales.button(/^Run/).locator('.block').boundingBox();
  const hour = bar.width + 1;
  for (const [hours, below, start] of [
    [3.5, 8, '12:00'],
    [8.5, 24, '17:00'],
  ]) {
    await sales.page.waitForTimeout(1000);
    await sales.page.mouse.click(bar.x + hours * hour, bar.y + below);
    await expect(sales.field('Start')).toHaveValue(start);
    await sales.back('Diary');
  }
  await sales.tap(/^Run/);
  await sales.isOn('Event');
});

test('no word of a venue’s name is broken on a small phone', async ({ hotel, phoneOf }) => {
  const names = ['Boardroom', 'Mammoth', 'WOODHAM', 'Wintergarten'];
  await (await hotel.as('admin')).save(...names.map((name) => create('Venue', { name, capacity: 10 })));
  for (const width of [390, 340]) {
    const sales = await phoneOf('sales', { viewport: { width, height: 800 } });
    for (const name of names) {
      const label = sales.group(name).locator('b');
      const linesOf = (label) => Math.round(label.offsetHeight / parseFloat(getComputedStyle(label).lineHeight));
      await expect.poll(() => label.evaluate(linesOf), name).toBe(1);
    }
  }
});
