import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/browser';
import { nextConsoleLink, OPERATOR } from '../support/console';

const WIDTHS = [
  { name: 'phone', width: 360, height: 740, colorScheme: 'dark' },
  { name: 'desk', width: 1280, height: 800, colorScheme: 'light' },
];

/** The operator at the console. Each page that they stop at is pictured and checked at both widths. */
async function openConsole(page, server) {
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const operator = {
    follow: (name) => page.getByRole('link', { name, exact: true }).first().click(),
    press: (name) => page.getByRole('button', { name, exact: true }).click(),
    async stopAt(picture, text) {
      await expect(page.getByText(text).first()).toBeVisible();
      for (const { name, colorScheme, ...size } of WIDTHS) {
        await page.setViewportSize(size);
        await page.emulateMedia({ colorScheme });
        const path = `test-results/screens/console-${name}/${picture}.png`;
        await page.screenshot({ path, fullPage: true });
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const findings = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft([...findings, ...errors], path).toEqual([]);
        expect
          .soft(await page.evaluate('document.documentElement.scrollWidth'), path)
          .toBe(size.width);
      }
    },
    async decide(action, reason, picture?) {
      await operator.follow(action);
      await page.getByLabel('Motivul').fill(reason);
      if (picture) await operator.stopAt(picture, action);
      await operator.press(action);
      await expect(page.getByText('Decizia a fost aplicată')).toBeVisible();
    },
  };
  await page.goto(`${server.url}/console`);
  await page.getByLabel('Adresa ta de e-mail').fill(OPERATOR);
  await operator.stopAt('sign-in', 'Consola operatorului');
  await operator.press('Trimite-mi un link');
  await page.goto(server.url + (await nextConsoleLink(server)));
  await operator.press('Intră în consolă');
  return operator;
}

test('a report in the app leads to a removal in the console, and both sides hear of it', async ({
  server,
  openPhone,
  page,
}) => {
  test.slow();
  const installer = await server.installer();
  const client = await server.client();
  const title = 'Renovare 12 băi, plătesc dublu';
  const description = 'Trimiteți-mi întâi o garanție de 200 de lei pe card.';
  await client.postRequest({ title, description, photoIds: [(await client.upload()).id] });
  await installer.apply(await client.postRequest());
  await client.postRequest({ category: 'electrical' });

  const reporter = await openPhone({ user: installer });
  await reporter.tap(title, 'Report or block', 'Report this request');
  await reporter.fill({ 'Details (optional)': 'Cere bani în avans.' });
  await reporter.tap('Send the report');
  await reporter.see('Choose a reason.');
  await reporter.tap('A scam or a fake', 'Close', 'Report or block', 'Report this request');
  await reporter.cutReply('POST /reports');
  await reporter.tap('Send the report', 'Retry');
  await reporter.see('We have your report');
  await reporter.tap('Done');

  const operator = await openConsole(page, server);
  await operator.stopAt('queue', 'În așteptare (1)');
  await operator.follow('Vezi sesizarea');
  await operator.stopAt('report', 'Cere bani în avans.');
  await operator.decide('Șterge conținutul', 'Nu poți cere bani instalatorilor.', 'decide');
  await operator.follow('Ana Popescu');
  await operator.stopAt('person', 'Exportă datele');
  await operator.follow('Jurnal');
  await operator.stopAt('log', 'Cerere ștearsă');
  await operator.follow('Situație');
  await operator.stopAt('overview', '1 fără ofertă');

  await reporter.tap('Back');
  await expect(reporter.text(title)).toHaveCount(0);
  await reporter.tap('You have a message from Racord');
  await reporter.see('We removed the request. Thank you!', `About: ${title}`);
  await reporter.tap('Back');
  await expect(reporter.text('You have a message from Racord')).toHaveCount(0);

  const author = await openPhone({ user: client });
  await author.tap('You have a message from Racord');
  await author.see(
    'We removed a request of yours',
    'The reason: Nu poți cere bani instalatorilor.',
    /If you disagree/,
  );
  await expect(author.text(/Ion Instalatorul/)).toHaveCount(0);
});

test('a flagged group is suspended, reads why, and is let back in', async ({
  server,
  openPhone,
  page,
}) => {
  test.slow();
  await server.installer({ displayName: 'Titularul Numărului' });
  const copy = await server.installer();
  const { address } = await server.assignedJob(await server.client(), copy);
  const phone = await openPhone({ user: copy });
  await phone.tap('Applications');
  await expect.poll(() => phone.stored()).toContain(address);

  const operator = await openConsole(page, server);
  await operator.follow('Vezi conturile');
  await operator.stopAt('flag', 'Titularul Numărului');
  await operator.follow('Suspendă conturile');
  await page.getByLabel('Titularul Numărului').uncheck();
  await page.getByLabel('Regula încălcată').selectOption('Înșelătorie sau fals');
  await page.getByLabel('Motivul').fill('Folosești numărul altcuiva.');
  await operator.stopAt('suspend-group', 'Conturile de suspendat');
  await operator.press('Suspendă conturile');

  await phone.signIn(copy);
  await phone.see('Your account has been suspended', 'The reason: Folosești numărul altcuiva.');
  await expect(phone.text('Opportunities')).toHaveCount(0);
  await expect.poll(() => phone.stored()).not.toContain(address);
  await phone.page.reload();
  await phone.see('Your account has been suspended', 'Download my data');

  await operator.follow('Persoane');
  await operator.stopAt('people', 'Folosești numărul altcuiva.');
  await operator.decide('Ridică suspendarea', 'Ne-ai arătat că lucrați împreună.');
  await phone.page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );
  await phone.tap('You have a message from Racord');
  await phone.see('Your account is no longer suspended');
});

test('a client blocks their installer, cancels the job, and undoes the block', async ({
  server,
  openPhone,
}) => {
  const [client, installer] = [await server.client(), await server.installer()];
  const job = await server.assignedJob(client, installer);
  const phone = await openPhone({ user: client });
  await phone.tap('Ion Instalatorul', 'Report or block', 'Block this installer');
  await phone.see(job.title);
  await phone.cutReply('POST /blocks');
  await phone.tap('Block', 'Cancel the work', 'Retry');
  await phone.see('You have blocked them.');
  await expect(phone.text('Ion Instalatorul')).toHaveCount(0);
  expect((await installer.get(`/requests/${job.id}`)).status).toBe('cancelled');

  await phone.tap('Account', 'Blocked people', 'Unblock');
  await phone.see('You have blocked nobody');
  await phone.tap('Back', 'Search');
  await phone.see('Ion Instalatorul');
});
