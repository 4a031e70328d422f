import axe from 'axe-core';
import { addDays } from '../src/rules/time/property-time';
import { booking, create, gala } from '../test/support/changes';
import { brokenWords } from './support/broken-words';
import { expect, test, TODAY } from './support/fixtures';

for (const [width, colorScheme, language] of [
  [390, 'light', 'en'],
  [320, 'dark', 'de'],
  [1280, 'light', 'en'],
]) {
  test(`no screen has a serious axe violation, clips, breaks a word or scrolls sideways at ${width} px, ${colorScheme}, ${language}`, async ({
    hotel,
    newPhone,
  }) => {
    test.slow();
    const [event, ...parts] = gala(hotel, `${TODAY} 18:00-22:00`, {
      name: `Gala ${'W'.repeat(60)}`,
      status: 'tentative',
      optionDate: addDays(TODAY, -1),
      followUpDate: TODAY,
      clientName: 'Acme',
      clientNote: '+49 30 5550 1234, accounts.payable@a-very-long-name.example',
    });
    const api = await hotel.as('approver');
    await api.save(
      event,
      ...parts,
      ...booking(hotel.ballroom, `${TODAY} 19:00-23:00`),
      ...booking(hotel.salon, `${TODAY} 09:00-10:00`, { status: 'hold' }),
    );
    const [past, ...charged] = gala(hotel, `${addDays(TODAY, -3)} 18:00-22:00`, { minimumSpend: '20000.00' });
    const allowance = create('Adjustment', { eventId: past.id, name: 'Goodwill', category: 'food', amount: '-200.00' });
    const bill = create('FinalBill', { eventId: past.id });
    Object.assign(charged[0].fields, { actual: 210 });
    await api.save(past, ...charged, allowance, bill);
    const [sent, waiting] = [await hotel.dispatched(event), await hotel.submitted(event)];
    const phone = await newPhone({ viewport: { width, height: 844 }, colorScheme, locale: language });
    const { page } = phone;
    const t = await phone.speak(language);

    async function check(screen) {
      await phone.doesNotSee(t('shell.loading'));
      await page.evaluate(axe.source);
      const found = await page.evaluate(async () => {
        const { violations } = await window.axe.run();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        const wide = [
          ...document.querySelectorAll(
            '.column, .foot, .bar, ion-header, h1, ion-button, ion-segment-button, ion-tab-button',
          ),
        ].filter((part) => part.checkVisibility() && part.scrollWidth > part.clientWidth + 1);
        return [
          ...serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
          ...wide.map(({ outerHTML }) => `too wide: ${outerHTML.slice(0, 200)}`),
        ];
      });
      expect.soft([...found, ...(await page.evaluate(brokenWords))], screen).toEqual([]);
    }

    async function visit(...paths) {
      for (const path of paths) {
        await page.goto(path);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await expect(page).toHaveURL(path);
        await check(path);
      }
    }

    async function switchTo(login) {
      await page.goto('/more');
      await phone.tap(t('shell.more.signOut'));
      await phone.isOn('Banquet');
      await phone.signIn(hotel.email(login));
    }

    await visit('/sign-in');
    await phone.signIn(hotel.email('approver'));
    await visit('/diary');
    await phone.press(phone.segment(/./).first());
    await check('day');
    await phone.press(phone.segment(/./).nth(2));
    await expect(page.locator('app-month-grid')).toBeVisible();
    await check('month');
    await phone.press(phone.segment(/./).nth(3));
    await check('day sheet');
    await visit(
      '/find',
      '/approvals',
      '/forecast',
      '/month-end',
      '/month-end/events?first=2015-01&last=2040-12&measure=decided',
      `/month/${TODAY.slice(0, 7)}`,
      '/unsent',
      '/password',
      '/calendar',
      '/closure/new',
      `/order/${event.id}/${waiting.id}`,
      '/to-do?whose=all',
      '/events',
    );
    await phone.tap(t('events.list.filters'));
    await check('filters');
    await visit(...[`/bill/${bill.id}`, '/close', '/minimum', ''].map((screen) => `/event/${past.id}${screen}`));
    await visit(
      ...[
        '/edit',
        '/menu',
        '/requirements',
        '/counts',
        '/move',
        '/copy',
        '/rates',
        '/follow-up',
        '/client',
        '/payments',
        '/payments/record',
        '/history',
        '',
      ].map((screen) => `/event/${event.id}${screen}`),
    );
    await phone.tap(t('events.status.change'));
    await phone.sees(t('events.status.make.lost'));
    await check('status sheet');
    await phone.answer(t('events.status.make.cancelled'));
    await phone.sees(t('events.status.keep'));
    await check('confirmation');
    await visit('/book');
    await phone.tap(t('terms.button.save'));
    await phone.sees(t('rules.field.required'));
    await check('problems');
    await switchTo('admin');
    await visit(
      '/more',
      '/admin/property',
      '/admin/import',
      ...['venues', 'menu-items', 'requirement-items', 'event-types', 'users'].flatMap((list) => [
        `/admin/${list}`,
        `/admin/${list}/new`,
      ]),
    );
    await switchTo('kitchen');
    await visit('/approvals', `/order/${event.id}/${sent.id}`);
  });
}

test('the main job works by keyboard alone', async ({ hotel, phoneOf }) => {
  const desk = { viewport: { width: 1280, height: 800 }, hasTouch: false };

  /** Presses Tab until the control has the focus, then presses Enter on it or types into it. */
  async function use({ page }, control, text?) {
    await expect(control).toBeVisible();
    const focused = () => control.evaluate((element) => element.matches(':focus'));
    for (let presses = 0; presses < 80 && !(await focused()); presses++) await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
    await (text ? page.keyboard.type(text) : page.keyboard.press('Enter'));
  }

  const sales = await phoneOf('sales', desk);
  await use(sales, sales.button(/^Book Ballroom A on Sun/));
  await use(sales, sales.field('Event name'), 'Keyboard gala');
  await use(sales, sales.field('Pax'), '120\n');
  await use(sales, sales.link('Edit menu'));
  await use(sales, sales.button(/^Add Gala dinner/));
  await use(sales, sales.button('Save'));
  await use(sales, sales.button('Change status'));
  await use(sales, sales.button('Make definite'));
  await sales.sees(/^Definite$/);
  await use(sales, sales.button('Generate event order'));
  await use(sales, sales.button('Submit for approval'));

  for (const [login, action] of [
    ['approver', 'Approve'],
    ['kitchen', 'Acknowledge'],
  ]) {
    const phone = await phoneOf(login, desk);
    await use(phone, phone.page.getByRole('tab', { name: 'Approvals' }));
    await use(phone, phone.link('Keyboard gala'));
    await use(phone, phone.button(action));
    await expect(phone.button(action)).toBeHidden();
  }
  await sales.sees('Fully acknowledged');
  expect(await (await hotel.as('sales')).all('Event')).toMatchObject([{ fields: { pax: 120, status: 'definite' } }]);
});
