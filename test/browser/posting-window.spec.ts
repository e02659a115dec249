import { expect, test } from '../support/browser';
import { requestsOf } from '../support/requests';

const DAY_MS = 86_400_000;

async function setHour(phone, edge, hour) {
  await phone.tap(new RegExp(`^${edge}, time`), 'Type the time');
  const hours = phone.inView(phone.page.locator('input')).first();
  await hours.clear();
  await hours.fill(hour);
  await phone.tap('Save');
}

async function openWindowStep(phone) {
  await phone.describeJob();
  await phone.tap('Continue', 'My position');
  await phone.see('Cluj-Napoca, Cluj');
  await phone.tap('Continue');
}

test('the end follows the start until it is set, its error is in view, and it can be 24:00', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({
    user,
    viewport: { width: 360, height: 740 },
    timezoneId: 'Europe/Bucharest',
  });
  await openWindowStep(phone);
  await setHour(phone, 'From', '10');
  await expect(phone.control('Until, time: 22:00')).toBeVisible();
  await setHour(phone, 'Until', '14');
  await setHour(phone, 'From', '18');
  const error = phone.text('The end must be after the start.');
  await expect(error).toBeInViewport({ ratio: 1 });
  await phone.text('When can someone come?').scrollIntoViewIfNeeded();
  await phone.tap('Continue');
  await expect(error).toBeInViewport({ ratio: 1 });

  await setHour(phone, 'Until', '24');
  await expect(phone.control('Until, time: 24:00')).toBeVisible();
  await expect(error).toHaveCount(0);
  await phone.tap('Continue', 'Post request');
  await phone.see('Open', 'tomorrow, 18:00–24:00');
  const [{ windowStart, windowEnd }] = await requestsOf(user);
  expect(Date.parse(windowEnd) - Date.parse(windowStart)).toBe(DAY_MS / 4);
});

test('with the phone a day fast, "As soon as possible" starts now', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({
    user,
    before: (page) => page.clock.install({ time: Date.now() + DAY_MS }),
  });
  await openWindowStep(phone);
  await phone.tap('As soon as possible', 'Post request');
  await phone.see('Open', /^today, /);
  const [{ windowStart, createdAt }] = await requestsOf(user);
  expect(Math.abs(Date.parse(windowStart) - Date.parse(createdAt))).toBeLessThan(90_000);
});

test('a "Tomorrow" draft that is finished the next day keeps its day', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user, timezoneId: 'Europe/Bucharest' });
  await openWindowStep(phone);
  await phone.tap('Tomorrow');
  await phone.see('tomorrow, 08:00–20:00');
  const { window } = await phone.page.evaluate(
    () => JSON.parse(sessionStorage.drafts).state.byId.new,
  );

  // The app takes its time from the server's replies.
  await phone.page.route(
    /\/(me|health|requests|installers|notifications|favourites|devices)\b/,
    async (call) => {
      const response = await call.fetch();
      const headers = {
        ...response.headers(),
        'racord-time': String(Date.parse(window.windowStart)),
      };
      await call.fulfill({ response, headers });
    },
  );
  await phone.page.reload();
  await phone.tap('Post', 'today, 08:00–20:00');
  await expect(phone.control('Tomorrow')).not.toBeChecked();
  await phone.tap('Continue', 'Post request');
  await phone.see('Open');
  expect(await requestsOf(user)).toMatchObject([window]);
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});
