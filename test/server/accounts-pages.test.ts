import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { accountSteps, newAddress, otherThan } from '../support/accounts';
import { times } from '../support/api';
import { serverForTests } from '../support/server';

const STORES = {
  APP_STORE_URL: 'https://apple.example/racord',
  PLAY_STORE_URL: 'https://play.example/racord',
};
const server = await serverForTests({ ...STORES, OPERATOR_NAME: 'Țevi & Fii SRL' });
const { askForReset, browse, confirmedClient, reset, signIn, takeMail } = accountSteps(server);

async function deletionCode(email) {
  await takeMail(email);
  await browse('/delete-account', { email });
  return (await takeMail(email))[0].code;
}

test.each(['/', `/open/requests/${randomUUID()}`])('%s says where to get the app', async (path) => {
  const { page } = await browse(path);
  for (const url of Object.values(STORES)) expect(page).toContain(`href="${url}"`);
});

test.each(['/terms', '/privacy', '/support'])(
  '%s names the operator, in both languages',
  async (path) => {
    for (const language of ['ro', 'en']) {
      const { page } = await browse(`${path}?lang=${language}`);
      expect(page).toContain(`<html lang="${language}">`);
      expect(page).toContain('Țevi &amp; Fii SRL');
    }
  },
);

test.each([
  '/open/requests/1b9d6b',
  '/open/requ',
  '/unsubscribe/1b9d',
  '/reset/abc',
  '/reset/',
  '/open/requests/%E',
])('the cut-off link %s gets a page', async (path) => {
  const { status, page } = await browse(path);
  expect([400, 404]).toContain(status);
  expect(page).toContain('<h1>Linkul nu funcționează</h1>');
});

test('opening a reset link changes nothing, and its form sets the password once', async () => {
  const user = await confirmedClient();
  const link = `/reset/${(await askForReset(user.email)).token}`;
  expect((await browse(link)).page).toContain('Alege o parolă nouă');
  const refused = await browse(link, { password: 'scurtă' });
  expect(refused.page).toContain('între 8 și 128');
  expect(refused.page).not.toContain('scurtă');
  await user.get('/me');

  const password = randomUUID();
  expect((await browse(link, { password })).page).toContain('Parola a fost schimbată');
  expect((await signIn(user, password)).status).toBe(200);
  expect((await browse(link, { password })).page).toContain('Linkul nu funcționează');
});

test('a reset link of a never confirmed account asks for the phone, or frees the address', async () => {
  const user = await server.client();
  await user.postRequest();
  const link = `/reset/${(await askForReset(user.email)).token}`;
  expect((await browse(link)).page).toContain('Telefonul din cerere');
  expect((await browse(link, { password: randomUUID(), phone: '0733000000' })).page).toContain(
    'Nu acesta este numărul',
  );
  expect((await browse(link, { release: 'on' })).page).toContain('Adresa ta este liberă');
  expect((await user.get('/me')).email).toBeNull();
});

test('an account is deleted by a code that was mailed for that, and by no other', async () => {
  const user = await confirmedClient();
  const { email } = user;
  const resetCode = (await askForReset(email)).code;
  expect((await browse('/delete-account', { email, code: resetCode })).status).toBe(400);
  const code = await deletionCode(email);
  expect((await reset({ email, code })).status).toBe(400);
  await user.get('/me');
  expect((await browse('/delete-account', { email, code })).page).toContain('Contul a fost șters');
  expect(await server.query('SELECT FROM profiles')).toEqual([]);
});

test("the reader of a mistyped address cannot delete a stranger's request", async () => {
  const user = await server.client();
  await user.postRequest();
  const form = { email: user.email, code: await deletionCode(user.email) };
  expect((await browse('/delete-account', form)).page).toContain('Telefonul din cerere');
  await user.get('/me');
  expect((await browse('/delete-account', { ...form, phone: '0722 123 456' })).status).toBe(200);
});

test('the deletion form mails five codes a day, and answers the same with and without an account', async () => {
  const answers = async (email, code) => {
    const replies = [];
    for (let asked = 0; asked < 6; asked++) {
      replies.push(await browse('/delete-account', { email }));
      await server.letMailGoOut();
    }
    replies.push(await browse('/delete-account', { email, code }));
    return JSON.stringify(replies).replaceAll(email, '');
  };
  const { email } = await confirmedClient();
  const code = otherThan(await deletionCode(email));
  expect(await answers(email, code)).toBe(await answers(newAddress(), code));
  expect(await takeMail(email)).toHaveLength(4);
});

test('a refused report comes back as text with its error, and one network sends 20 a day', async () => {
  const details = '</textarea><script>alert(1)</script>';
  const report = {
    location: 'Ion, Cluj',
    reason: 'fraud',
    details,
    name: '',
    email: '',
    goodFaith: 'on',
  };
  const { status, page } = await browse('/support', { ...report, email: 'ana@' });
  expect(status).toBe(400);
  expect(page).toContain('nume@exemplu.ro');
  expect(page).toContain('&lt;/textarea&gt;&lt;script&gt;');
  expect(page).not.toContain('<script>');

  const replies = await times(21, () => browse('/support', report));
  expect(replies.filter((reply) => reply.status !== 200)).toMatchObject([
    { status: 429, page: expect.stringContaining('Ion, Cluj') },
  ]);
  expect(await server.query('SELECT FROM reports WHERE details = $1', [details])).toHaveLength(20);
});
