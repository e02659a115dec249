import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { picture } from './api';

export const CONTROLS =
  'button, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';

export const isAppFile = ({ pathname }) => /^\/($|_expo\/|assets\/|favicon)/.test(pathname);

/** A route is written like "PATCH /requests/:id". The query is left out. */
const isCallTo = (route, request) =>
  new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(
    `${request.method()} ${new URL(request.url()).pathname}`,
  );

/** The app in one browser page, driven by what a person sees. Text is matched whole. */
export class Phone {
  taps = 0;
  /** What the page may log as an error without failing the test. */
  expectedError;
  #requests = [];

  constructor(page) {
    this.page = page;
    page.on('request', (request) => this.#requests.push(request));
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

  /** Playwright's requests to a route so far, answered or not. */
  callsTo(route) {
    return this.#requests.filter((request) => isCallTo(route, request));
  }

  /** Gives a function that ends it early. The latest to be set up sees a call first. */
  async #intercept(route, times, handle) {
    await this.page.route('**', (call) =>
      isCallTo(route, call.request()) && times-- > 0 ? handle(call) : call.fallback(),
    );
    return () => void (times = 0);
  }

  /** The server does the work of the next call, and its reply is lost. */
  cutReply(route, { times = 1 } = {}) {
    return this.#intercept(route, times, (call) => call.fetch().then(() => call.abort()));
  }

  /** The next call is answered with an error, and never reaches the server. */
  refuse(route, { times = 1, status = 503, code = 'unavailable', ...rest } = {}) {
    return this.#intercept(route, times, (call) =>
      call.fulfill({ status, json: { code, ...rest } }),
    );
  }

  /** Calls wait on their way to the server, until the function that this gives is called. */
  hold(route) {
    return this.#holdUntilReleased(route, (call, released) => released.then(() => call.fallback()));
  }

  /** Like `hold`, but the server does the work at once and only its reply waits. */
  holdReply(route) {
    return this.#holdUntilReleased(route, async (call, released) => {
      const response = await call.fetch();
      await released;
      await call.fulfill({ response });
    });
  }

  async #holdUntilReleased(route, handle) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    void released.then(await this.#intercept(route, Infinity, (call) => handle(call, released)));
    return release;
  }

  /** A signal but no data: calls and new sockets get no answer. Gives a function that ends it. */
  async dropAllData() {
    const hangUps = [];
    let dropping = true;
    await this.page.route(
      (url) => !isAppFile(url),
      (call) => (dropping ? hangUps.push(() => call.abort()) : call.fallback()),
    );
    await this.page.routeWebSocket('**/ws', (socket) =>
      dropping ? hangUps.push(() => socket.close()) : socket.connectToServer(),
    );
    return () => {
      dropping = false;
      return Promise.allSettled(hangUps.map((hangUp) => hangUp()));
    };
  }

  stored() {
    return this.page.evaluate(async () =>
      JSON.stringify([sessionStorage, localStorage, await caches.keys()]),
    );
  }

  /** Looks again after a moment, since something that is fading in has too little contrast. */
  async accessibilityFindings(tries = 3) {
    const { violations } = await new AxeBuilder({ page: this.page })
      .options({ resultTypes: ['violations'], preload: false })
      .setLegacyMode()
      .analyze();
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
