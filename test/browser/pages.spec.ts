import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/browser';
import { eventually } from '../support/surroundings';

const VIEWS = [
  { width: 320, height: 640, colorScheme: 'dark' },
  { width: 1280, height: 800, colorScheme: 'light' },
];

/** Any finding of axe fails, however slight. The pictures go to `test-results/screens`. */
async function inspect(page, name) {
  for (const { colorScheme, ...size } of VIEWS) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect
      .soft(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        name,
      )
      .toEqual([]);
    expect
      .soft(await page.evaluate(() => document.documentElement.scrollWidth), name)
      .toBe(size.width);
    await page.screenshot({
      path: `test-results/screens/pages/${name}-${size.width}.png`,
      fullPage: true,
    });
  }
}

const press = (page, name) => page.getByRole('button', { name }).click();
const expectHeading = (page, text) => expect(page.locator('h1')).toHaveText(text);

test.beforeEach(({ server }) => server.empty());

test('a visitor reads the pages and sends a report', async ({ server, page }) => {
  for (const [name, path] of Object.entries({
    home: '/',
    terms: '/terms',
    privacy: '/privacy?lang=en',
    'cut-off': '/open/requests/1b9d',
  })) {
    await page.goto(server.url + path);
    await inspect(page, name);
  }
  expect(
    await page.evaluate(() => [...document.fonts].some(({ status }) => status === 'loaded')),
  ).toBe(true);
  await page.getByRole('link', { name: 'English' }).click();
  await expectHeading(page, 'This link does not work');

  await page.goto(`${server.url}/support?location=Ion, Cluj`);
  await page.getByText('Cât costă Racord?').click();
  await inspect(page, 'support');
  await page.getByLabel('Motivul').selectOption('fraud');
  await page.getByLabel('Ce nu este în regulă').fill('Cere bani în avans.');
  await page.getByLabel('E-mailul tău').fill('ana@');
  await page.getByLabel('Declar cu bună-credință').check();
  await press(page, 'Trimite sesizarea');
  await expect(page.getByLabel('E-mailul tău')).toHaveAccessibleDescription(/nume@exemplu.ro/);
  await inspect(page, 'report-refused');
  await page.getByLabel('E-mailul tău').fill('ana@instalații.example');
  await press(page, 'Trimite sesizarea');
  await expectHeading(page, 'Am primit sesizarea');
  expect(await server.query('SELECT details, reporter_email FROM reports')).toEqual([
    { details: 'Cere bani în avans.', reporter_email: 'ana@instalații.example' },
  ]);

  await page.goto(`${server.url}/open/requests/${crypto.randomUUID()}`);
  await inspect(page, 'open-app');
});

test('without the app, someone stops alert mail, resets their password and deletes their account', async ({
  server,
  page,
}) => {
  const user = await server.client();
  const { email } = user;
  await user.postRequest();
  await server.nextCode(email);
  const [{ token }] = await server.query('SELECT unsubscribe_token AS token FROM profiles');
  await page.goto(`${server.url}/unsubscribe/${token}`);
  await inspect(page, 'unsubscribe');
  await press(page, 'Oprește alertele pe e-mail');
  await expectHeading(page, 'Alertele pe e-mail sunt oprite');

  await server.guest.post('/auth/password/forgot', { email });
  const { text } = await eventually(() =>
    server.inbox.find(({ to, text }) => to === email && text.includes('/reset/')),
  );
  await server.nextCode(email);
  await page.goto(server.url + /\/reset\/\S+/.exec(text)[0]);
  await inspect(page, 'reset');
  await page.getByLabel('Telefonul din cerere').fill('0722 123 456');
  await page.getByLabel('Parola nouă').fill(crypto.randomUUID());
  await press(page, 'Salvează parola');
  await expectHeading(page, 'Parola a fost schimbată');

  await page.goto(`${server.url}/delete-account`);
  await inspect(page, 'deletion');
  await page.getByLabel('E-mailul contului').fill(email);
  await press(page, 'Trimite codul');
  await page.getByLabel('Codul de șase cifre').fill(await server.nextCode(email));
  await inspect(page, 'deletion-code');
  await press(page, 'Șterge contul');
  await expectHeading(page, 'Contul a fost șters');
  expect(await server.query('SELECT FROM profiles')).toEqual([]);
});
