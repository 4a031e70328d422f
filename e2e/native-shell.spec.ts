// The app's side of the Capacitor plugins, against a stand-in for the native bridge. No native code runs here.
import { bookGala } from './support/events';
import { DAY, expect, FIRST_NUMBER, test } from './support/fixtures';

function standInForAndroid() {
  const methods = {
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
      methods: list.map((method) => ({ name: method, rtype: 'promise' })),
    })),
    async nativePromise(plugin, method, options) {
      if (method === 'readdir') return { files: [...window.cache].map((name) => ({ name })) };
      if (method === 'deleteFile') return void window.cache.delete(options.path);
      if (method === 'writeFile') window.cache.add(options.path);
      window.calls.push({ call: `${plugin}.${method}`, ...options });
      return { uri: `file:///cache/${options?.path}` };
    },
  };
}

test('the native shell asks for the server, and uses haptics, the share sheet, the status bar and Back', async ({
  server,
  hotel,
  newPhone,
}) => {
  await hotel.submitted(await bookGala(hotel));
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
