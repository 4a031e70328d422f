import { booking } from '../test/support/changes';
import { DAY, EVENING, expect, test } from './support/fixtures';

const notices = ({ page }) => page.getByRole('region', { name: 'Notices' }).getByRole('link');

async function openDiaryAt(phone, view) {
  await phone.tab('Diary');
  await phone.tap(/^Go to date/);
  await phone.fill({ 'Go to date': DAY });
  await phone.press(phone.segment(view));
}

test('three people hold one evening: all see the same ranks, and the second is told as its place changes', async ({
  phoneOf,
}) => {
  const [first, second, third] = [await phoneOf('sales'), await phoneOf('coordinator'), await phoneOf('approver')];
  // Typed before the others, and sent after them.
  await third.startBooking({ 'Event name': 'Chen party', Date: DAY });
  await third.goOffline();
  await third.submit({});
  await first.startBooking({ 'Event name': 'Adler wedding', Date: DAY });
  await first.submit({});
  await first.synced();
  await second.startBooking({ 'Event name': 'Berg dinner', Date: DAY, 'Option date': DAY });
  await second.sees(/^Second option: “Adler wedding” \(Hold\) is ahead for Ballroom A/);
  await second.submit({});
  await second.synced();
  await third.goOnline();
  await third.sees(/^Third option: “Adler wedding”.* and “Berg dinner”/);
  await first.sees(/^First option: “Berg dinner”.* and “Chen party”/);

  for (const phone of [first, second, third]) {
    await phone.back('Events');
    await openDiaryAt(phone, 'Day');
    await expect(phone.page.locator('app-day-grid .track button')).toHaveText([
      /Adler wedding.*First option/,
      /Berg dinner.*Second option/,
      /Chen party.*Third option/,
    ]);
  }
  await second.tab('Events');
  await expect(notices(second)).toHaveText([/“Chen party” now waits behind “Berg dinner”/]);

  await first.openEvent('Adler wedding');
  await first.changeStatus('Mark lost');
  await first.answer('Mark lost');
  await expect(notices(second)).toHaveText([/“Berg dinner” is now first for Ballroom A/]);
  await second.tap('Dismiss');

  await third.openEvent('Chen party');
  await third.sees(/^Second option: “Berg dinner”/);
  await third.changeStatus('Make definite');
  await third.sees(/“Berg dinner” \(Cleo Coordinator, option date .+\) has Ballroom A/);
  await third.answer('Not yet');
  await third.sees(/^Second option: “Berg dinner”/);
  await expect(notices(second)).toHaveCount(0);
  await third.changeStatus('Make definite');
  await third.answer('Make definite anyway');
  await third.sees(/^“Berg dinner” \(Hold\) waits behind this event/);
  await expect(notices(second)).toHaveText([/“Berg dinner” can no longer have Ballroom A.*“Chen party” is definite/]);
});

test('Find a room and the week show the queue, and the form and a notice ask before jumping it', async ({
  hotel,
  phoneOf,
}) => {
  const [colleague, me] = [await hotel.as('coordinator'), await hotel.as('sales')];
  await colleague.save(...booking(hotel.ballroom, EVENING, { name: 'Adler wedding', status: 'hold' }));
  const [sold, ...room] = booking(hotel.ballroom, EVENING, { name: 'Sold' });
  await colleague.save(sold, ...room);
  await me.save(...booking(hotel.ballroom, EVENING, { name: 'Berg dinner' }));
  await colleague.save({ ...sold, version: 1, fields: { status: 'cancelled' } });
  const sales = await phoneOf('sales');
  await openDiaryAt(sales, 'Week');
  await expect(sales.page.getByRole('img', { name: /Berg dinner.*Second option/ })).toHaveText('#2 Berg dinner');

  await sales.page.goto('/find');
  await sales.fill({ Pax: '200', Dates: 'Other dates' });
  await sales.fill({ From: DAY, To: DAY });
  await sales.press(sales.segment('Evening'));
  await expect(sales.link('Ballroom A')).toHaveText(
    /Adler wedding · Hold · First option.*Berg dinner · Tentative · Second option.*If you hold it: Third option/,
  );
  await sales.follow('Ballroom A');
  await sales.fill({ 'Event name': 'Chen party', Status: 'Definite' });
  await sales.tap('Save');
  await sales.sees('2 options are ahead');
  await sales.answer('Not yet');
  await sales.submit({ Status: 'Hold' });
  await sales.synced();

  await sales.page.goto('/events');
  await sales.tap('Make definite');
  await sales.sees('“Adler wedding” (Cleo Coordinator, no option date)');
  await sales.answer('Make definite anyway');
  await expect(notices(sales)).toHaveCount(0);
  await sales.openEvent('Adler wedding');
  await sales.sees(/^Second option: “Berg dinner” \(Definite\)/);
});
