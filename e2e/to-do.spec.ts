import { addDays } from '../src/rules/time/property-time';
import { booking } from '../test/support/changes';
import { bookGala } from './support/events';
import { DAY, expect, test, TODAY } from './support/fixtures';

const FAR = addDays(DAY, 30);

test('a follow-up is planned, comes up in To do, is done offline, and offers the next', async ({ hotel, phoneOf }) => {
  const client = await hotel.as('sales');
  await client.save(...booking(hotel.salon, `${FAR} 09:00-10:00`, { name: 'Kick-off', clientNote: '030 1234567' }));
  const sales = await phoneOf('sales');
  await sales.tab('Events');
  await sales.sees('Kick-off');
  await sales.doesNotSee('To do');

  await sales.openEvent('Kick-off');
  await sales.follow('Follow up');
  await sales.fill({ 'Follow-up note': 'Ask about the wine' });
  await sales.tap('Save');
  await expect(sales.field('Follow-up date')).toHaveAttribute('aria-invalid', 'true');
  await sales.fill({ 'Follow-up date': addDays(FAR, 1) });
  await sales.sees('The event is over by then');
  await sales.submit({ 'Follow-up date': TODAY });
  await sales.sees('Ask about the wine');
  await sales.back('Events');
  await sales.sees('Follow-up due: “Kick-off”');

  await sales.follow(/To do\s*1 due/);
  await sales.isOn('To do');
  await sales.goOffline();
  await sales.follow(/Follow up\s*Kick-off.*Ask about the wine/);
  await expect(sales.link('030 1234567')).toHaveAttribute('href', 'tel:0301234567');
  await sales.tap('Done');
  await sales.sees('Plan the next');
  await expect(sales.field('Follow-up note')).toHaveValue('');
  await sales.tap('In a week');
  await sales.submit({ 'Follow-up note': 'Send the menu' }, 'To do');
  await sales.sees('Nothing is due on your events.');
  await sales.goOnline();
  await sales.synced();
  expect((await client.all('Event'))[0].fields.followUpDate).toBe(addDays(TODAY, 7));

  await sales.back('Events');
  await sales.doesNotSee(/To do|Follow-up due/);
  await sales.openEvent('Kick-off');
  await sales.tap('Done');
  await expect(sales.link('Plan the next')).toBeVisible();
  await sales.follow('Booking history');
  for (const note of ['Ask about the wine', 'Send the menu']) await sales.sees(note);
});

test('someone with nothing of their own to do reaches everyone’s', async ({ hotel, phoneOf }) => {
  await bookGala(hotel, { status: 'hold', optionDate: addDays(TODAY, -1) });
  const director = await phoneOf('director');
  await director.tab('Events');
  await director.follow(/To do\s*1 for colleagues/);
  await expect(director.link(/Option expired\s*Spring gala/)).toContainText('Sam Sales');
  await director.press(director.segment('Mine'));
  await director.sees('Nothing is due on your events.');
  await director.press(director.segment('Everyone’s'));
  await director.follow(/Option expired/);
  await director.isOn('Event');
});
