// What the app adds to Ionic's inputs and buttons.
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
