import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { addMonths, todayAt } from '../../src/rules/time/property-time';
import { Database } from '../../src/server/database/database';
import { ENGLISH } from '../../src/words/speaker';
import { ZONE } from '../../test/support/changes';
import { serve } from '../../test/support/command-line';
import { openHotel } from '../../test/support/hotel';
import { Phone } from './phone';

export const TODAY = todayAt(new Date().toISOString(), ZONE).date;
/** The 10th of next month: always ahead, in the forecast, and never a night when the clocks change. */
export const DAY = addMonths(`${TODAY.slice(0, 8)}10`, 1);
export const MONTH = ENGLISH.date(DAY, 'fullMonthYear');
export const EVENING = `${DAY} 18:00-22:00`;
export const FIRST_NUMBER = `EO-${TODAY.slice(0, 4)}-0001`;

export async function withServer(use, options?) {
  const folder = mkdtempSync(join(tmpdir(), 'banquet-e2e-'));
  const server = await serve(folder, options);
  const database = new Database(join(folder, 'banquet.db'));
  try {
    await use({ ...server, database });
  } finally {
    database.close();
    await server.stop();
    rmSync(folder, { recursive: true });
  }
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: [({}, use) => withServer(use), { scope: 'worker' }],

  hotel: async ({ server }, use) => use(await openHotel(server.database, server.url)),

  /** Makes devices, each in a browser context of its own. A script error on any of them fails the test. */
  newPhone: async ({ browser, server }, use) => {
    const [contexts, errors] = [[], []];
    await use(async (options = {}) => {
      const context = await browser.newContext({ baseURL: server.url, serviceWorkers: 'block', ...options });
      contexts.push(context);
      context.on('weberror', (event) => errors.push(event.error().message));
      // Angular reports what it catches on the console, and the browser does the same for a blocked script or style.
      context.on(
        'console',
        (message) => /^ERROR|Content Security Policy/.test(message.text()) && errors.push(message.text()),
      );
      return new Phone(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  phoneOf: async ({ newPhone, hotel }, use) =>
    use(async (login, options?) => {
      const phone = await newPhone(options);
      await phone.signIn(hotel.email(login));
      return phone;
    }),
});

export { expect };
