// The app's side of the Capacitor plugins, against a stand-in for the native bridge. No native code runs here.
import { addDays, instantAt } from '../src/rules/time/property-time';
import { patch, ZONE } from '../test/support/changes';
import { bookGala } from './support/events';
import { DAY, expect, FIRST_NUMBER, test } from './support/fixtures';

function standInForAndroid() {
  // Kept over a reload, as the phone keeps them.
  const held = () => JSON.parse(sessionStorage.notifications ?? '[]');
  const hold = (list) => void (sessionStorage.notifications = JSON.stringify(list));
  const notifications = {
    checkPermissions: () => ({ display: sessionStorage.permission ?? 'prompt' }),
    requestPermissions: () => ({ display: (sessionStorage.permission = 'granted') }),
    schedule: ({ notifications }) =>
      hold([
        ...held(),
        ...notifications.map((one) => ({ ...one, schedule: one.schedule && { at: one.schedule.at.getTime() } })),
      ]),
    cancel: ({ notifications }) => hold(held().filter(({ id }) => !notifications.some((one) => one.id === id))),
    getDeliveredNotifications: () => ({ notifications: held().filter(({ schedule }) => !schedule) }),
    cancelAll: () => hold(held().filter(({ schedule }) => !schedule)),
    removeAllDeliveredNotifications: () => hold(held().filter(({ schedule }) => schedule)),
  };
  const methods = {
    LocalNotifications: [...Object.keys(notifications), 'addListener'],
    App: ['minimizeApp'],
    Filesystem: ['writeFile', 'readdir', 'deleteFile'],
    Haptics: ['notification'],
    Share: ['share'],
    StatusBar: ['setStyle'],
  };
  window.calls = [];
  window.cache = new Set(['EO-2026-0007-revision-1.pdf', 'WebView']);
  window.androidBridge = {};
  window.Capacitor = {
    PluginHeaders: Object.entries(methods).map(([name, list]) => ({
      name,
      methods: list.map((method) => ({ name: method, rtype: method === 'addListener' ? 'callback' : 'promise' })),
    })),
    nativeCallback: (_plugin, _method, _options, listener) => void (window.tapNotification = listener),
    async nativePromise(plugin, method, options) {
      if (plugin === 'LocalNotifications') return notifications[method](options);
      if (method === 'readdir') return { files: [...window.cache].map((name) => ({ name })) };
      if (method === 'deleteFile') return void window.cache.delete(options.path);
      if (method === 'writeFile') window.cache.add(options.path);
      window.calls.push({ call: `${plugin}.${method}`, ...options });
      return { uri: `file:///cache/${options?.path}` };
    },
  };
}

async function inShell(newPhone, server) {
  const phone = await newPhone({ baseURL: 'https://localhost', bypassCSP: true });
  const { page } = phone;
  // Both the shell's origin and the hotel's address are answered by the local server.
  await page.route(/^https:\/\/(localhost|hotel\.example)\//, async (route) =>
    route.fulfill({
      response: await route.fetch({
        url: route
          .request()
          .url()
          .replace(/^https:\/\/[^/]+/, server.url),
        headers: await route.request().allHeaders(),
      }),
    }),
  );
  await page.addInitScript(standInForAndroid);
  return phone;
}

test('the native shell asks for the server, and uses haptics, the share sheet, the status bar and Back', async ({
  server,
  hotel,
  newPhone,
}) => {
  await hotel.submitted(await bookGala(hotel));
  const phone = await inShell(newPhone, server);
  const { page } = phone;
  const lastCall = () => expect.poll(() => page.evaluate(() => window.calls.at(-1)));
  const pressBack = () => page.evaluate(() => document.dispatchEvent(new Event('backbutton')));

  await phone.signIn(hotel.email('approver'), { 'Server address': 'Hotel.example/' });
  await lastCall().toEqual({ call: 'StatusBar.setStyle', style: 'LIGHT' });
  const cache = () => expect.poll(() => page.evaluate(() => [...window.cache]));
  await cache().toEqual(['WebView']);
  await page.emulateMedia({ colorScheme: 'dark' });
  await lastCall().toEqual({ call: 'StatusBar.setStyle', style: 'DARK' });

  await phone.startBooking({ 'Event name': 'Clash', Status: 'Definite', Date: DAY, End: '19:00' });
  await phone.tap('Save');
  await lastCall().toEqual({ call: 'Haptics.notification', type: 'ERROR' });
  await pressBack();
  await phone.answer('Discard');
  await phone.isOn('Events');

  await phone.openOrder('Spring gala');
  await phone.tap('Approve');
  await lastCall().toEqual({ call: 'Haptics.notification', type: 'SUCCESS' });
  await page.evaluate(() => window.cache.add('shared-earlier.pdf'));
  await phone.tap('Share PDF');
  await lastCall().toMatchObject({ call: 'Share.share', files: [`file:///cache/${FIRST_NUMBER}-revision-1.pdf`] });
  const written = await page.evaluate(() => window.calls.at(-2));
  expect([written.directory, atob(written.data).slice(0, 5)]).toEqual(['CACHE', '%PDF-']);
  await cache().toEqual(['WebView', `${FIRST_NUMBER}-revision-1.pdf`]);

  await pressBack();
  await phone.isOn('Approvals');
  await pressBack();
  await lastCall().toEqual({ call: 'App.minimizeApp' });

  await page.addStyleTag({ content: 'html { --safe-area-inset-top: 47px; --safe-area-inset-bottom: 34px }' });
  const [heading, tab] = [
    await page.getByRole('heading', { level: 1 }).boundingBox(),
    await page.getByRole('tab', { name: 'More' }).boundingBox(),
  ];
  expect(heading.y).toBeGreaterThanOrEqual(47);
  expect(tab.y + tab.height).toBeLessThanOrEqual(844 - 34);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the native shell notifies, schedules reminders ahead, and takes all back at sign-out', async ({
  server,
  hotel,
  newPhone,
}) => {
  const optionDate = addDays(DAY, -3);
  const [event, sales] = [await bookGala(hotel, { status: 'hold', optionDate }), await hotel.as('sales')];
  const order = await hotel.submitted(event);
  const phone = await inShell(newPhone, server);
  const { page } = phone;
  const held = () => expect.poll(() => page.evaluate(() => JSON.parse(sessionStorage.notifications ?? '[]')));
  const expiry = (date) => ({
    title: 'Option expired',
    isExactNotification: false,
    sound: 'default',
    // The app corrects for the device's clock, by a few milliseconds here.
    schedule: { at: expect.closeTo(Date.parse(instantAt(addDays(date, 1), '08:00', ZONE)), -3) },
  });
  await phone.signIn(hotel.email('sales'), { 'Server address': 'hotel.example' });
  await phone.tab('More');
  expect(await page.evaluate(() => sessionStorage.permission)).toBeUndefined();
  await phone.press(phone.field('Notify me on this device'));
  await held().toMatchObject([expiry(optionDate)]);
  await sales.save(patch(event, { optionDate: addDays(optionDate, 1) }));
  await held().toMatchObject([expiry(addDays(optionDate, 1))]);
  await sales.save(patch(event, { followUpDate: addDays(optionDate, 1), followUpNote: 'Ring Anna' }));
  const followUp = { ...expiry(optionDate), title: 'Follow-up due', body: expect.not.stringContaining('Anna') };
  await held().toMatchObject([followUp, expiry(addDays(optionDate, 1))]);
  await phone.press(phone.field('Expired options'));
  await held().toMatchObject([followUp]);

  await (await hotel.as('approver')).save(patch(order, { status: 'rejected', comment: 'Add wine' }));
  await held().toMatchObject([{}, { title: 'Your order was rejected', body: expect.not.stringContaining('wine') }]);
  await page.evaluate(() => window.tapNotification({ notification: JSON.parse(sessionStorage.notifications)[1] }));
  await phone.isOn('Event order');
  await phone.back('More');

  await phone.tap('Sign out');
  await expect(phone.button('Sign in')).toBeVisible();
  await held().toEqual([]);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

for (const [name, hoursLate, isHeld] of [
  ['an expiry that Android skipped while it was off is told once', 1, false],
  ['an expiry that Android is showing is told once', 1, true],
  ['an app that is opened at night shows an expiry, and leaves its notification for 08:00', -5, true],
]) {
  test(name, async ({ server, hotel, newPhone }) => {
    const event = await bookGala(hotel, { status: 'hold', optionDate: addDays(DAY, -3) });
    const order = await hotel.submitted(event);
    const phone = await inShell(newPhone, server);
    const { page } = phone;
    const held = () => page.evaluate(() => JSON.parse(sessionStorage.notifications ?? '[]'));
    await phone.signIn(hotel.email('sales'), { 'Server address': 'hotel.example' });
    await phone.tab('More');
    await phone.press(phone.field('Notify me on this device'));
    await expect.poll(held).toHaveLength(1);
    const [{ schedule, ...expiry }] = await held();

    // The phone wakes after the expiry, and so does the server as the app hears it.
    const time = new Date(schedule.at + hoursLate * 3_600_000);
    await page.route('https://hotel.example/**', async (route) => {
      const url = route.request().url().replace('https://hotel.example', server.url);
      const response = await route.fetch({ url, headers: await route.request().allHeaders() });
      await route.fulfill({ response, headers: { ...response.headers(), 'banquet-time': time.toISOString() } });
    });
    const kept = isHeld ? [{ ...expiry, ...(hoursLate < 0 && { schedule }) }] : [];
    await page.evaluate((list) => (sessionStorage.notifications = JSON.stringify(list)), kept);
    await page.clock.setSystemTime(time);
    await page.reload();
    await expect(page).toHaveTitle('(1) Banquet');
    await (await hotel.as('approver')).save(patch(order, { status: 'rejected', comment: 'Add wine' }));
    await expect
      .poll(async () => (await held()).map(({ title }) => title).sort())
      .toEqual(['Option expired', 'Your order was rejected']);
    expect((await held()).filter(({ schedule }) => schedule)).toHaveLength(hoursLate < 0 ? 1 : 0);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
