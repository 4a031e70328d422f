import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { extractText } from 'unpdf';
import { DOUBLE_TAP } from '../../src/app/ui/double-taps';
import { loadLanguage } from '../../src/words/languages';
import { speakerFor } from '../../src/words/speaker';
import { PASSWORD } from '../../test/support/changes';

/** Drives the app as a person does: by the words on the screen that is showing. */
export class Phone {
  private lastTap = { x: 0, y: 0, at: 0 };

  private t = speakerFor('en', 'en-GB').t;

  constructor(readonly page) {}

  /** For a phone in another language. Returns what words a key in it. */
  async speak(language) {
    await loadLanguage(language);
    return (this.t = speakerFor(language, language).t);
  }

  text(words) {
    return this.page.getByText(words).filter({ visible: true }).first();
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: typeof name === 'string' });
  }

  link(name) {
    return this.page.getByRole('link', { name }).first();
  }

  segment(name, within = this.page) {
    return within.locator('ion-segment').getByRole('tab', { name, exact: typeof name === 'string' });
  }

  orderRow(name) {
    return this.page.locator('app-order-row').getByRole('link', { name });
  }

  field(label, within = this.page) {
    return within.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  group(name) {
    return this.page.getByRole('group', { name, exact: true }).last();
  }

  sees(words) {
    return expect(this.text(words)).toBeVisible();
  }

  doesNotSee(words) {
    return expect(this.text(words)).toBeHidden();
  }

  isOn(heading) {
    return expect(this.page.getByRole('heading', { level: 1 })).toHaveText([heading]);
  }

  /** While one screen replaces another, both are showing. */
  settled() {
    return expect(this.page.locator('h1').filter({ visible: true })).toHaveCount(1);
  }

  /** Nobody reads a new control and taps it within a second without moving their finger, so this waits as they would. */
  async press(control) {
    await control.hover({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const spot = { x: x + width / 2, y: y + height / 2 };
    if (Math.hypot(spot.x - this.lastTap.x, spot.y - this.lastTap.y) < 1.5 * DOUBLE_TAP.withinPx)
      await this.page.waitForTimeout(Math.max(0, this.lastTap.at + DOUBLE_TAP.withinMs - Date.now()));
    await control.click();
    this.lastTap = { ...spot, at: Date.now() };
    await this.redrawn();
  }

  /**
   * A tap is answered in the next frame, and the focus moves after that. Until then a field that it replaces is still
   * there to be typed into.
   */
  private redrawn() {
    return this.page.waitForFunction(async () => {
      for (const wait of [requestAnimationFrame, requestAnimationFrame, setTimeout])
        await new Promise((done) => wait(done));
      return true;
    });
  }

  /** Two touches on one spot, whatever is there by the second. */
  async doubleTap(control, gap) {
    await this.page.waitForTimeout(Math.max(0, this.lastTap.at + DOUBLE_TAP.withinMs - Date.now()));
    await control.hover({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const spot = { x: x + width * 0.8, y: y + height / 2 };
    // The touches carry their own times, so that a busy machine cannot stretch the gap.
    const [input, first] = [await this.page.context().newCDPSession(this.page), Date.now()];
    for (const delay of [0, gap]) {
      await this.page.waitForTimeout(delay);
      const timestamp = (first + delay) / 1000;
      await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [spot], timestamp });
      await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    }
    this.lastTap = { ...spot, at: Date.now() };
  }

  /** Types as a Korean or Chinese keyboard does, leaving the text still being composed. */
  async compose(label, text) {
    await this.field(label).focus();
    const input = await this.page.context().newCDPSession(this.page);
    await input.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  }

  async tap(name) {
    await this.settled();
    await this.press(this.button(name));
  }

  async follow(name) {
    await this.settled();
    await this.press(this.link(name));
  }

  async tab(name) {
    await this.press(this.page.locator('ion-tab-bar').getByRole('tab', { name }));
    await this.isOn(name);
  }

  /** Taps a button of the dialog or sheet that is open. */
  async answer(name) {
    const button = this.page.getByRole('button', { name, exact: true });
    const id = await this.page
      .locator('ion-alert, ion-action-sheet, ion-modal')
      .filter({ has: button })
      .getAttribute('id');
    await this.press(this.page.locator(`#${id}`).locator(button));
    await expect(this.page.locator(`#${id}`)).toBeHidden();
  }

  async fill(values, within?) {
    for (const [label, value] of Object.entries(values)) {
      const field = this.field(label, within);
      const kind = await field.evaluate((element) => element.type ?? element.role);
      if (kind === 'select-one') await this.choose(field, value);
      else if (kind === 'group') await this.press(field.getByRole('tab', { name: value }));
      else if (kind === 'checkbox') await this.setChecked(field, value);
      else await field.fill(value);
    }
  }

  /** An option may go on to say more, as a venue's does. */
  async choose(select, label) {
    await expect(select).toContainText(label);
    const texts = (await select.locator('option').allTextContents()).map((text) => text.trim());
    const index = texts.includes(label) ? texts.indexOf(label) : texts.findIndex((text) => text.startsWith(label));
    await select.selectOption({ index });
  }

  async setChecked(box, checked) {
    if ((await box.isChecked()) !== checked) await this.press(box);
  }

  async submit(values, heading = 'Event') {
    await this.fill(values);
    await this.tap(this.t('terms.button.save'));
    await this.isOn(heading);
  }

  async signIn(email, { password = PASSWORD, ...more } = {}) {
    if (!this.page.url().includes('sign-in')) await this.page.goto('/');
    await this.fill({ ...more, [this.t('terms.field.email')]: email, [this.t('terms.field.password')]: password });
    await this.tap(this.t('shell.signIn.action'));
    await expect(this.page).not.toHaveURL(/sign-in/);
    await expect(this.page.locator('app-page').first()).toBeVisible();
    await this.doesNotSee(this.t('shell.loading'));
  }

  async startBooking(values) {
    await this.tab('Events');
    await this.follow('New booking');
    await this.fill({ Pax: '200', Venue: 'Ballroom A', ...values });
  }

  async openEvent(name) {
    await this.tab('Events');
    await this.press(this.page.locator('app-event-row, app-event-table').getByRole('link', { name }));
    await this.isOn('Event');
  }

  async openOrder(eventName) {
    await this.tab('Approvals');
    await this.press(this.orderRow(eventName).first());
    await this.isOn('Event order');
  }

  async changeStatus(move) {
    await this.tap('Change status');
    await this.answer(move);
  }

  async back(heading) {
    await this.tap(this.t('terms.button.back'));
    await this.isOn(heading);
  }

  /** Taps "Share PDF" or another such button, and reads the text of each page that comes out. */
  async sharePdf(button = this.t('terms.button.sharePdf')) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    const bytes = readFileSync(await download.path());
    return { name: download.suggestedFilename(), bytes, pages: (await extractText(new Uint8Array(bytes))).text };
  }

  /** Waits until the service worker has cached the whole app. */
  async install() {
    const cachedAll = async () => {
      await navigator.serviceWorker.ready;
      const { assetGroups } = await (await fetch('/ngsw.json')).json();
      return (
        (await Promise.all(assetGroups[0].urls.map((url) => caches.match(url)))).every(Boolean) &&
        !!navigator.serviceWorker.controller
      );
    };
    await expect.poll(() => this.page.evaluate(cachedAll), { timeout: 60_000 }).toBe(true);
  }

  /** Waits for a colleague's save, and then until this device has stored it. */
  async hears(save) {
    await save;
    const isPull = (request) => request.method() === 'GET' && request.url().includes('/sync?');
    // The first pull may have left before the save. The second brings it, and the third follows once that is stored.
    for (let pulls = 0; pulls < 3; pulls++) {
      const next = this.page.waitForRequest(isPull, { timeout: 30_000 });
      await this.page.evaluate(() => dispatchEvent(new Event('online')));
      await next;
    }
  }

  /** Stops a first download once the upcoming bookings have come, but not its news. Returns how to let the rest through. */
  async holdFirstDownload() {
    let [upcomingSent, release] = [false, undefined];
    const released = new Promise((resolve) => (release = resolve));
    await this.page.route('**/sync?*', async (route) => {
      if (new URL(route.request().url()).searchParams.has('news')) return route.continue();
      if (upcomingSent) return released.then(() => route.continue());
      const response = await route.fetch();
      upcomingSent = 'heldFrom' in (await response.json());
      await route.fulfill({ response });
    });
    return release;
  }

  async goOffline() {
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  synced() {
    return expect(this.page.getByText(/Pending sync|Offline/).filter({ visible: true })).toHaveCount(0);
  }
}
