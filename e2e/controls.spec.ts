// What the app adds to Ionic's inputs and buttons.
import { brokenWords } from './support/broken-words';
import { bookGala } from './support/events';
import { expect, test } from './support/fixtures';

test('an input has its label, suggestions and problem, and the problem has the row’s width', async ({
  hotel,
  phoneOf,
}) => {
  await bookGala(hotel);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit booking');
  await sales.press(sales.text(/^Setup style$/));
  await expect(sales.field('Setup style')).toBeFocused();
  expect(
    await sales.field('Setup style').evaluate(({ list }) => [...list.options].map(({ value }) => value)),
  ).toContain('Theatre');
  await sales.back('Event');

  await sales.follow('Edit menu');
  await sales.fill({ Quantity: 'many' });
  await sales.tap('Save');
  const quantity = sales.field('Quantity');
  await expect(quantity).toBeFocused();
  await expect(quantity).toHaveAccessibleDescription(/Enter a number/);
  const [box, problem] = [await quantity.boundingBox(), await sales.text(/Enter a number/).boundingBox()];
  expect(problem.width).toBeGreaterThan(3 * box.width);
  expect(problem.y).toBeGreaterThanOrEqual(box.y + box.height);
  await sales.fill({ Quantity: '5' });
  await expect(quantity).toHaveAttribute('aria-invalid', 'false');
});

test('a search is cleared by its button, and Back returns the focus to the button that was left by', async ({
  hotel,
  phoneOf,
}) => {
  await bookGala(hotel);
  const sales = await phoneOf('sales');
  await sales.tab('Events');
  await sales.fill({ 'Search events': 'autumn' });
  await sales.doesNotSee('Spring gala');
  await sales.tap('Clear');
  await expect(sales.field('Search events')).toHaveValue('');
  await expect(sales.field('Search events')).toBeFocused();
  await sales.sees('Spring gala');

  await sales.link('New booking').press('Enter');
  await sales.isOn('New booking');
  await sales.back('Events');
  await expect(sales.link('New booking')).toBeFocused();
});

test('a small phone’s header keeps its words whole beside the count of unsent work', async ({ hotel, newPhone }) => {
  const event = await bookGala(hotel);
  const sales = await newPhone({ viewport: { width: 320, height: 640 }, locale: 'es' });
  const t = await sales.speak('es');
  await sales.signIn(hotel.email('sales'));
  await sales.page.goto(`/event/${event.id}/edit`);
  await sales.fill({ [t('terms.field.pax')]: '80' });
  await sales.page.route('**/sync*', (route) => route.abort());
  await sales.submit({}, t('terms.entity.Event'));
  for (const path of [`/event/${event.id}/requirements`, '/diary', '/unsent']) {
    await sales.page.goto(path);
    await sales.sees(t('shell.sync.pending', { saves: 1 }));
    expect(await sales.page.evaluate(brokenWords)).toEqual([]);
  }
});
