import { test as base, expect } from '@playwright/test';

import { people } from './api';
import { isAppFile, Phone } from './phone';
import { CLUJ } from './places';
import { startServerProcess } from './server-process';
import { startSurroundings } from './surroundings';

export { expect };

/** What the browser itself logs about a refused call or a cut line. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

function preparePage(account) {
  if (account && !sessionStorage.getItem('preferences')) {
    sessionStorage.setItem('account', JSON.stringify(account));
    sessionStorage.setItem('owner', JSON.stringify({ state: { id: account.id }, version: 1 }));
    sessionStorage.setItem('preferences', '{"state":{},"version":1}');
  }
  window.dialled = [];
  navigation.addEventListener('navigate', (event) => {
    if (!event.destination.url.startsWith('tel:')) return;
    window.dialled.push(event.destination.url);
    event.preventDefault();
  });
}

export const test = base.extend({
  /** The production server in its own process, on a throw-away database. */
  server: [
    async ({}, provide) => {
      const around = await startSurroundings();
      const settings = { ...around.settings, OPERATOR_EMAILS: 'operator@racord.example' };
      let running = await startServerProcess(settings);
      const restart = async () => {
        await running.stop('SIGKILL');
        running = await startServerProcess(settings, running.port);
      };
      await provide({ ...around, ...people(running.url), url: running.url, restart });
      await running.stop('SIGKILL');
      await around.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app as a phone far from Bucharest's zone. A console error or an axe finding fails the test. */
  openPhone: async ({ browser, server }, provide) => {
    await server.empty();
    const phones = [];
    const errors = [];
    await provide(async ({ user, position = CLUJ, path = '/', before, ...emulated } = {}) => {
      const context = await browser.newContext({
        locale: 'en-GB',
        viewport: { width: 390, height: 844 },
        timezoneId: 'Pacific/Honolulu',
        // A page served by a route has no address, so Chromium asks before it may open a socket to loopback.
        permissions: ['local-network-access', ...(position ? ['geolocation'] : [])],
        geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
        ...emulated,
      });
      await context.route(isAppFile, (route) => {
        const { pathname } = new URL(route.request().url());
        return route.fulfill({
          path: `dev/dist${pathname === '/' ? '/index.html' : decodeURIComponent(pathname)}`,
        });
      });
      const { id, role, isPublished } = (await user?.get('/me')) ?? {};
      await context.addInitScript(
        preparePage,
        user && { id, role, isPublished, token: user.token },
      );
      const page = await context.newPage();
      const phone = new Phone(page);
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on(
        'console',
        (message) =>
          message.type() === 'error' &&
          !NETWORK_LOG.test(message.text()) &&
          !phone.expectedError?.test(message.text()) &&
          errors.push(message.text()),
      );
      await before?.(page, phone);
      await page.goto(server.url + path);
      phones.push(phone);
      return phone;
    });
    try {
      for (const phone of phones) expect(await phone.accessibilityFindings()).toEqual([]);
      expect(errors).toEqual([]);
    } finally {
      for (const phone of phones) await phone.page.context().close();
    }
  },
});
