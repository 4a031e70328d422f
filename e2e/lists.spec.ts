import { addDays, formatDate } from '../src/rules/time/property-time';
import { block, booking, create } from '../test/support/changes';
import { DAY, expect, test, TODAY } from './support/fixtures';

test('long lists and a long Diary grow when their end is tapped or scrolled to', async ({ hotel, phoneOf }) => {
  const venues = Array.from({ length: 45 }, (_, index) => create('Venue', { name: `Suite ${index}`, capacity: 10 }));
  await (await hotel.as('admin')).save(...venues, ...venues.flatMap((venue) => booking(venue, `${DAY} 09:00-10:00`)));
  // So low that neither end is in sight at first.
  const sales = await phoneOf('sales', { viewport: { width: 390, height: 400 } });
  for (const [tab, more, rows, counts] of [
    ['Diary', 'More venues', sales.page.getByRole('group'), [6, 12, 18]],
    ['Events', /^Show more/, sales.page.locator('app-event-row'), [10, 30, 45]],
  ]) {
    await sales.tab(tab);
    await expect(rows).toHaveCount(counts[0]);
    await sales.button(more).dispatchEvent('click');
    await expect(rows).toHaveCount(counts[1]);
    await sales.button(more).scrollIntoViewIfNeeded();
    await expect(rows).toHaveCount(counts[2]);
  }
});

test('the Events and Approvals lists go by an event’s blocks, not by the days between them', async ({
  hotel,
  phoneOf,
}) => {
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
  await hotel.submitted(series);
  const sales = await phoneOf('sales');
  const listed = (...names) => expect(sales.page.locator('app-event-row strong')).toHaveText(names);
  await sales.tab('Approvals');
  await expect(sales.link('Series')).toContainText(formatDate(last, 'ddd D MMM YYYY'));
  await sales.tab('Events');
  await listed('Lunch', 'Series');
  await expect(sales.link('Series')).toContainText(formatDate(last, 'ddd D MMM YYYY'));
  await sales.tap('Filters');
  await sales.fill({ From: DAY, To: addDays(DAY, 1) });
  await listed('Lunch');
  await sales.fill({ From: last });
  await sales.sees('The From date is after the To date.');
  await sales.fill({ To: last });
  await listed('Series');
});
