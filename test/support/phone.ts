import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { picture } from './api';

export const CONTROLS =
  'button, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';

/** The app in one browser page, driven by what a person sees. Text is matched whole. */
export class Phone {
  taps = 0;

  constructor(page) {
    this.page = page;
  }

  /** Leaves out screens under the top one, and whatever a sheet covers. */
  inView(locator) {
    return locator.and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  text(words) {
    return this.inView(this.page.getByText(words, { exact: true }));
  }

  labelled(label) {
    return this.inView(this.page.getByLabel(label, { exact: true }));
  }

  control(name) {
    const controls = this.inView(this.page.locator(CONTROLS));
    const named = this.page.getByText(name, { exact: true });
    return controls.filter({ has: named }).or(controls.and(this.labelled(name)));
  }

  /** The cards and rows of the list on screen. */
  get cards() {
    return this.inView(this.page.getByRole('link'));
  }

  async tap(...names) {
    for (const name of names) {
      await this.control(name).last().click();
      this.taps++;
    }
  }

  async see(...texts) {
    for (const words of texts) await expect(this.text(words).first()).toBeVisible();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.labelled(label).fill(value);
  }

  async signIn({ email, password }) {
    await this.fill({ 'E-mail': email, Password: password });
    await this.tap('Sign in');
  }

  async pickPlace(typed, name) {
    await this.fill({ 'Town, commune or village': typed });
    await this.control(name).first().click();
    this.taps++;
  }

  async addPhotos(pictures, words = { add: 'Add a photo', library: 'Choose from the library' }) {
    const files = await Promise.all(
      pictures.map(async (one, index) => ({
        name: `${index}.jpg`,
        mimeType: 'image/jpeg',
        buffer: typeof one === 'string' ? await picture(one).jpeg().toBuffer() : one,
      })),
    );
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(words.add, words.library);
    await (await chooser).setFiles(files);
  }

  async describeJob(title = 'Burst pipe') {
    await this.tap('Post', 'Sanitary');
    await this.fill({ Title: title, Description: 'Water under the sink' });
  }

  /** From the description to the summary, at the phone's position and as soon as possible. */
  async goToSummary() {
    await this.tap('Continue', 'My position');
    await this.see('Cluj-Napoca, Cluj');
    await this.tap('Continue', 'As soon as possible');
  }

  /** Chromium tells `navigator.connection` nothing about an emulated outage, as a real one would. */
  async setOffline(offline) {
    await this.page.context().setOffline(offline);
    await this.page.waitForFunction((wanted) => navigator.onLine !== wanted, offline);
    await this.page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  }

  stored() {
    return this.page.evaluate(async () =>
      JSON.stringify([sessionStorage, localStorage, await caches.keys()]),
    );
  }

  /** Looks again after a moment, since something that is fading in has too little contrast. */
  async accessibilityFindings(tries = 3) {
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
        ),
      );
    if (findings.length === 0 || tries === 1) return findings;
    await this.page.waitForTimeout(400);
    return this.accessibilityFindings(tries - 1);
  }
}
