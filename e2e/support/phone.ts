import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { extractText } from 'unpdf';
import { PASSWORD } from '../../test/support/changes';

/** Drives the app as a person does: by the words on the screen that is showing. */
export class Phone {
  constructor(readonly page) {}

  text(words) {
    return this.page.getByText(words).filter({ visible: true }).first();
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: typeof name === 'string' });
  }

  link(name) {
    return this.page.getByRole('link', { name }).first();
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

  async tap(name) {
    await this.settled();
    await this.button(name).click();
  }

  async follow(name) {
    await this.settled();
    await this.link(name).click();
  }

  async tab(name) {
    await this.page.getByRole('tab', { name }).click();
    await this.isOn(name);
  }

  /** Taps a button of the dialog or sheet that is open. */
  async answer(name) {
    const button = this.page.getByRole('button', { name, exact: true });
    const id = await this.page.locator('ion-alert, ion-action-sheet').filter({ has: button }).getAttribute('id');
    await this.page.locator(`#${id}`).locator(button).click();
    await expect(this.page.locator(`#${id}`)).toBeHidden();
  }

  async fill(values, within?) {
    for (const [label, value] of Object.entries(values)) {
      const field = this.field(label, within);
      const kind = await field.evaluate((element) => element.type ?? element.role);
      if (kind === 'select-one') await field.selectOption({ label: value });
      else if (kind === 'radiogroup') await field.getByRole('radio', { name: value }).check();
      else if (kind === 'checkbox') await field.setChecked(value);
      else await field.fill(value);
    }
  }

  async submit(values, heading = 'Event') {
    await this.fill(values);
    await this.tap('Save');
    await this.isOn(heading);
  }

  async signIn(email, { password = PASSWORD, ...more } = {}) {
    if (!this.page.url().includes('sign-in')) await this.page.goto('/');
    await this.fill({ ...more, Email: email, Password: password });
    await this.tap('Sign in');
    await expect(this.page).not.toHaveURL(/sign-in/);
    await expect(this.page.locator('app-page').first()).toBeVisible();
    await this.doesNotSee('Loading…');
  }

  async startBooking(values) {
    await this.tab('Events');
    await this.follow('New booking');
    await this.fill({ Pax: '200', Venue: 'Ballroom A', ...values });
  }

  async openEvent(name) {
    await this.tab('Events');
    await this.page.locator('app-event-row').getByRole('link', { name }).click();
    await this.isOn('Event');
  }

  async openOrder(eventName) {
    await this.tab('Approvals');
    await this.follow(eventName);
    await this.isOn('Event order');
  }

  async changeStatus(move) {
    await this.tap('Change status');
    await this.answer(move);
  }

  async back(heading) {
    await this.tap('Back');
    await this.isOn(heading);
  }

  /** Taps "Share PDF", and reads the text of each page that comes out. */
  async sharePdf() {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap('Share PDF')]);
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
