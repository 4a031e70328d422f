// What fingers and keyboards do that a form does not expect.
import { booking, create, gala, menuLine } from '../test/support/changes';
import { bookGala, statuses } from './support/events';
import { EVENING, expect, test } from './support/fixtures';

test('text that a keyboard is still composing is searched for, asked about and saved', async ({ hotel, phoneOf }) => {
  await hotel.submitted(await bookGala(hotel));
  const approver = await phoneOf('approver');
  await approver.startBooking({});
  await approver.compose('Event name', '송년회');
  await approver.submit({});
  await approver.follow('Edit booking');
  await approver.compose('Client name', '한빛');
  await approver.page.evaluate(() => history.back());
  await approver.answer('Keep editing');
  await approver.compose('Setup style', '연회');
  await approver.page.keyboard.press('Enter');
  await approver.sees('Ballroom A · 연회');
  await approver.back('Events');
  for (const text of ['소', '송', '송년ㅎ']) await approver.compose('Search events', text);
  await expect(approver.field('Search events')).toHaveValue('송년ㅎ');
  await expect(approver.page.locator('app-event-row strong')).toHaveText(['송년회']);

  await approver.openOrder('Spring gala');
  await approver.compose('Comment', '너무 비쌈');
  await approver.tap('Reject');
  await expect(approver.page.locator('q')).toHaveText('너무 비쌈');
});

for (const [gap, reducedMotion] of [
  [130, 'reduce'],
  [600, 'no-preference'],
]) {
  test(`a double tap ${gap} ms apart acts once (motion: ${reducedMotion})`, async ({ hotel, phoneOf }) => {
    const [sales, api] = [await phoneOf('sales', { reducedMotion }), await hotel.as('sales')];
    await sales.startBooking({ 'Event name': 'Twice tapped' });
    await sales.doubleTap(sales.button('Save'), gap);
    await sales.follow('Edit menu');
    for (const name of ['Add Cake', 'Add again Cake', 'Add Gala dinner']) await sales.tap(new RegExp(`^${name}`));
    await sales.doubleTap(sales.button('Remove').first(), gap);
    await sales.submit({});
    await sales.synced();
    expect([(await api.all('EventMenuLine')).length, (await api.all('EventOrder')).length]).toEqual([2, 0]);

    await sales.doubleTap(sales.button('Change status'), gap);
    await sales.answer('Make definite');
    await sales.doubleTap(sales.button('Generate event order'), gap);
    await sales.sees('Draft: not yet approved');
    await sales.doubleTap(sales.button('Submit for approval'), gap);
    await sales.sees('Submitted: not yet approved');
    await sales.synced();
    expect(await api.all('EventOrder')).toMatchObject([{ fields: { status: 'submitted' } }]);
  });
}

test('quick taps that are meant all count: on a stepper, elsewhere, and by keyboard', async ({ hotel, phoneOf }) => {
  const [event, room] = booking(hotel.ballroom, EVENING);
  await (await hotel.as('sales')).save(event, room, ...[1, 2, 3, 4].map((count) => menuLine(event, hotel.cake, count)));
  const sales = await phoneOf('sales');
  await sales.tap(/^Go to date/);
  await sales.fill({ 'Go to date': '2030-01-01' });
  await sales.button('Next week').click({ clickCount: 3 });
  await expect(sales.button(/^Tue,? 22 Jan$/)).toBeVisible();

  await sales.openEvent('Spring gala');
  await sales.follow('Edit menu');
  await sales.press(sales.button('Remove').last());
  await sales.button('Remove').first().click();
  await expect(sales.field('Quantity')).toHaveCount(2);
  await sales.button('Remove').first().press('Enter');
  await expect(sales.field('Quantity')).toHaveCount(1);
  await expect(sales.field('Quantity')).toHaveValue('3');
});

test('an item added far down a catalogue says so under the finger, and is added again only on purpose', async ({
  hotel,
  phoneOf,
}) => {
  const names = Array.from({ length: 40 }, (_, index) => `Item ${index + 1}`);
  await (
    await hotel.as('admin')
  ).save(
    ...names.map((name) => create('MenuItem', { name, kind: 'item', unitPrice: '2.00' })),
    ...names.map((name) => create('RequirementItem', { name, unitPrice: '2.00' })),
  );
  await (await hotel.as('sales')).save(...booking(hotel.ballroom, EVENING));
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  // As in Safari, which does not hold the scroll position when something is added above it.
  await sales.page.addStyleTag({ content: 'ion-content::part(scroll) { overflow-anchor: none }' });
  for (const screen of ['Edit menu', 'Edit requirements']) {
    await sales.follow(screen);
    await sales.button(/^Show more/).scrollIntoViewIfNeeded();
    const row = sales.button(/Item 25 /);
    await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { y } = await row.boundingBox();
    await sales.doubleTap(row, 300);
    await expect(row).toHaveText(/Add again.*On this event\s*$/);
    expect((await row.boundingBox()).y).toBeCloseTo(y, -1);
    await sales.press(row);
    await expect(row).toContainText('On this event 2 times');
    await sales.sees(/^EUR\s4\.00/);
    await sales.submit({});
  }
});

test('Back closes a sheet or a question, and nothing comes of it', async ({ hotel, phoneOf }) => {
  await (await hotel.as('sales')).save(...gala(hotel, EVENING));
  const sales = await phoneOf('sales');
  for (const [open, words] of [
    [() => sales.tap('Change status'), 'Make hold'],
    [() => sales.changeStatus('Cancel event'), 'Keep event'],
  ]) {
    await sales.openEvent('Spring gala');
    await open();
    await sales.sees(words);
    await sales.page.goBack();
    await sales.isOn('Events');
    await expect(sales.page.locator('ion-alert, ion-action-sheet, ion-modal')).toHaveCount(0);
  }
  await sales.synced();
  expect(await statuses(hotel)).toEqual({ 'Spring gala': 'definite' });
});
