import { addDays } from '../src/rules/time/property-time';
import { speakerFor } from '../src/words/speaker';
import { block, booking } from '../test/support/changes';
import { DAY, expect, test, TODAY } from './support/fixtures';

const { date } = speakerFor('en', 'en-GB');

test('a long list and a long table grow when their end is tapped or scrolled to', async ({ hotel, phoneOf }) => {
  const events = Array.from({ length: 45 }, (_, day) => booking(hotel.salon, `${addDays(DAY, day)} 09:00-10:00`));
  await (await hotel.as('sales')).save(...events.flat());
  const sales = await phoneOf('sales');
  for (const [width, rows, counts] of [
    [390, sales.page.locator('app-event-row'), [8, 24, 40]],
    [1280, sales.page.getByRole('rowheader'), [14, 44, 45]],
  ]) {
    // So low that the end is not in sight at first.
    await sales.page.setViewportSize({ width, height: 400 });
    await sales.page.goto('/events');
    await expect(rows).toHaveCount(counts[0]);
    await sales.button(/^Show more/).dispatchEvent('click');
    await expect(rows).toHaveCount(counts[1]);
    await sales.button(/^Show more/).scrollIntoViewIfNeeded();
    await expect(rows).toHaveCount(counts[2]);
  }
});

test('the table sorts by keyboard, and the total follows the filters', async ({ hotel, phoneOf }) => {
  const event = (day, fields) => booking(hotel.salon, `${addDays(DAY, day)} 09:00-10:00`, fields);
  await (
    await hotel.as('sales')
  ).save(
    ...event(0, { name: 'Zoo day', rentalPrice: '900.00' }),
    ...event(1, { name: 'Élan 10', rentalPrice: '10000.00', clientName: 'Beta' }),
    ...event(2, { name: 'Élan 9', rentalPrice: '2000.50', clientName: 'acme', status: 'lost' }),
  );
  const sales = await phoneOf('sales', { viewport: { width: 1280, height: 800 } });
  await sales.tab('Events');
  await sales.sees(/3 events · EUR\s10,900.00 expected/);
  await sales.sees(/Cancelled and lost, not counted: EUR\s2,000.50/);
  for (const [column, direction, names] of [
    ['Event', 'ascending', ['Élan 9', 'Élan 10', 'Zoo day']],
    ['Client', 'ascending', ['Élan 9', 'Élan 10', 'Zoo day']],
    ['Client', 'descending', ['Élan 10', 'Élan 9', 'Zoo day']],
    ['Client', undefined, ['Zoo day', 'Élan 10', 'Élan 9']],
    ['Expected revenue', 'ascending', ['Zoo day', 'Élan 9', 'Élan 10']],
  ]) {
    await sales.button(column).press('Enter');
    await expect(sales.page.getByRole('rowheader')).toHaveText(names);
    await expect(sales.page.locator(direction ? `[aria-sort=${direction}]` : '[aria-sort]')).toHaveText(
      direction ? [column] : [],
    );
  }
  await sales.fill({ 'Search events': 'elan' });
  await expect(sales.page.getByRole('rowheader')).toHaveText(['Élan 9', 'Élan 10']);
  await sales.tap('Filters');
  await sales.fill({ Status: 'Definite' });
  await sales.sees(/1 event · EUR\s10,000.00/);
  await sales.doesNotSee('not counted');
  await sales.tap(/^Filters/);
  await expect(sales.field('Status')).toBeHidden();
  await sales.tap(/^Filters/);
  await expect(sales.field('Status').locator(':checked')).toHaveText('Definite');
  await sales.press(sales.page.getByRole('row', { name: 'Beta' }));
  await sales.isOn('Event');
});

test('the Events list goes by an event’s blocks, not by the days between them', async ({ hotel, phoneOf }) => {
  const [series, first] = booking(hotel.ballroom, `${addDays(TODAY, -3)} 09:00-10:00`, { name: 'Series' });
  const last = addDays(DAY, 5);
  await (
    await hotel.as('sales')
  ).save(
    series,
    first,
    block(series, hotel.ballroom, `${last} 09:00-10:00`),
    ...booking(hotel.salon, `${DAY} 09:00-10:00`, { name: 'Lunch' }),
  );
  const sales = await phoneOf('sales');
  const listed = (...names) => expect(sales.page.locator('app-event-row strong')).toHaveText(names);
  await sales.tab('Events');
  await listed('Lunch', 'Series');
  await expect(sales.link('Series')).toContainText(
    `${date(last, 'weekday')} ${Number(last.slice(8))} ${date(last, 'monthYear')}`,
  );
  await sales.tap('Filters');
  await sales.fill({ From: DAY, To: addDays(DAY, 1) });
  await listed('Lunch');
  await sales.fill({ From: last });
  await sales.sees('The From date is after the To date.');
  await sales.fill({ To: last });
  await listed('Series');
});

test('a row opens its event in place, or in a new tab if that is asked for', async ({ hotel, phoneOf }) => {
  const [event, room] = booking(hotel.salon, `${DAY} 09:00-10:00`, { name: 'Zoo day' });
  await (await hotel.as('sales')).save(event, room);
  const sales = await phoneOf('sales');
  const { page } = sales;
  await sales.tab('Events');
  const row = page.locator('app-event-row').getByRole('link');
  const [tab] = await Promise.all([page.context().waitForEvent('page'), row.click({ modifiers: ['ControlOrMeta'] })]);
  await expect(tab).toHaveURL(new RegExp(`/event/${event.id}$`));
  await expect(page).toHaveURL(/\/events$/);
  await tab.close();

  const launchedAt = await page.evaluate(() => performance.timeOrigin);
  await sales.press(row);
  await expect(page.locator('app-event-page .title')).toHaveText('Zoo day');
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(launchedAt);
});
