import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { accountSteps, newAddress, otherThan } from '../support/accounts';
import { caller, times } from '../support/api';
import { hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const { guest } = server;
const { askForReset, confirmedClient, reset, signIn, takeMail } = accountSteps(server);

const confirmWith = async (user, code) =>
  (await user.call('POST', '/auth/email/confirm', { code })).status;

test('sign-up takes input as people type it, and stores only hashes of secrets', async () => {
  const password = `Ș ${randomUUID()}`;
  const body = {
    email: '  Ana.Pop@Example.COM ',
    password,
    role: 'client',
    displayName: ' Ana 🙂 ',
    phone: '0722.123.456',
  };
  const { token, profile } = await guest.post('/auth/signup', body);
  expect(profile).toMatchObject({
    email: 'ana.pop@example.com',
    displayName: 'Ana 🙂',
    phone: '+40722123456',
    language: 'ro',
    emailConfirmed: false,
  });
  const [stored] = await server.query('SELECT password_hash, token_hash FROM profiles, sessions');
  expect(stored.password_hash).toMatch(/^\$argon2id\$/);
  expect(stored.token_hash).not.toContain(token);
  expect((await signIn({ email: 'ANA.POP@example.com' }, password.normalize('NFD'))).status).toBe(
    200,
  );
  expect(await guest.call('POST', '/auth/signup', body)).toMatchObject({
    status: 409,
    body: { fields: { email: 'email_taken' } },
  });
});

test('bad sign-up input names every field', async () => {
  const reply = await guest.call('POST', '/auth/signup', {
    email: 'ana@',
    password: 'short',
    role: 'admin',
    phone: '0900123456',
  });
  expect(reply.status).toBe(400);
  expect(reply.body.fields).toEqual({
    email: 'invalid_email',
    password: 'password_length',
    role: 'invalid',
    displayName: 'required',
    phone: 'premium_phone',
  });
});

test('a token lives while it is used and expires when it is not', async () => {
  const user = await server.client();
  for (const [days, status] of [
    [59, 200],
    [118, 200],
    [179, 401],
  ]) {
    server.setTime(hoursFromNow(days * 24));
    expect((await user.call('GET', '/me')).status).toBe(status);
  }
});

test('signing out ends that sign-in and its device, and no other', async () => {
  const user = await server.client();
  const second = caller(server.url, (await signIn(user, user.password)).body.token);
  await user.post('/devices', { token: 'first', platform: 'ios' });
  await second.post('/devices', { token: 'second', platform: 'android' });
  await user.post('/auth/logout');
  expect((await user.call('GET', '/me')).status).toBe(401);
  expect((await second.call('GET', '/me')).status).toBe(200);
  expect(await server.query('SELECT token FROM device_tokens')).toEqual([{ token: 'second' }]);
});

test('a profile change keeps the fields that it leaves out', async () => {
  const user = await server.client();
  const photo = await user.upload();
  await user.patch('/me', { photoId: photo.id, language: 'en' });
  expect(await user.patch('/me', { phone: null })).toMatchObject({
    displayName: 'Ana Popescu',
    language: 'en',
    phone: null,
    photoUrl: photo.thumbnailUrl,
  });
});

test('a code confirms once, typed with spaces too, and cannot reset a password', async () => {
  const user = await server.client();
  const code = await server.nextCode(user.email);
  const asReset = await guest.call('POST', '/auth/password/reset', {
    email: user.email,
    code,
    password: randomUUID(),
  });
  expect(asReset.status).toBe(400);
  expect(await confirmWith(user, `${code.slice(0, 3)} ${code.slice(3)}`)).toBe(204);
  expect((await user.get('/me')).emailConfirmed).toBe(true);
  expect(await confirmWith(user, code)).toBe(400);
});

test('a code dies after five tries or 15 minutes', async () => {
  const user = await server.client();
  const guessed = await server.nextCode(user.email);
  await times(5, () => confirmWith(user, otherThan(guessed)));
  expect(await confirmWith(user, guessed)).toBe(400);

  await user.post('/auth/email/resend');
  const [{ code: late }] = await takeMail(user.email);
  server.setTime(hoursFromNow(0.26));
  expect(await confirmWith(user, late)).toBe(400);
});

test('a code that the relay kept waiting is mailed once, and its minutes start then', async () => {
  await server.stopSmtp();
  const user = await server.client();
  server.setTime(hoursFromNow(2));
  await server.startSmtp();
  const mails = await takeMail(user.email);
  expect(mails).toHaveLength(1);
  expect(await confirmWith(user, mails[0].code)).toBe(204);
});

test('the code screen gets a fresh code only when the last can no longer be entered', async () => {
  const user = await server.client();
  expect(await user.put('/auth/email/code')).toEqual({ isLive: true, resendAt: null });
  expect(await takeMail(user.email)).toHaveLength(1);

  server.setTime(hoursFromNow(0.26));
  await times(3, () => user.put('/auth/email/code'));
  const fresh = await takeMail(user.email);
  expect(fresh).toHaveLength(1);
  expect(await confirmWith(user, fresh[0].code)).toBe(204);
  await user.put('/auth/email/code');
  expect(await takeMail(user.email)).toEqual([]);
});

test.each([
  ['\u200bana@example.com\u202c', 'ana@example.com'],
  ['a&b@example.com', 'a&b@example.com'],
  ['Ana@Instalații.example', 'ana@instalații.example'],
])('the address %j gets its code as %j', async (typed, email) => {
  const user = await server.client({ email: typed });
  await server.confirm({ ...user, email });
  expect(await user.get('/me')).toMatchObject({ email, emailConfirmed: true });
});

test('the version of the terms is stored with the time at which it was first accepted', async () => {
  const [signedUpAt, acceptedAt] = [hoursFromNow(1), hoursFromNow(2)];
  server.setTime(signedUpAt);
  const user = await server.client();
  expect(await user.get('/me')).toMatchObject({ termsVersion: 1, termsAcceptedAt: signedUpAt });

  await server.query('UPDATE profiles SET terms_version = NULL, terms_accepted_at = NULL');
  expect((await user.patch('/me', { language: 'en' })).termsVersion).toBeNull();
  expect((await user.call('PATCH', '/me', { termsVersion: 99 })).status).toBe(400);
  for (const time of [acceptedAt, hoursFromNow(3)]) {
    server.setTime(time);
    expect(await user.patch('/me', { termsVersion: 1 })).toMatchObject({
      termsVersion: 1,
      termsAcceptedAt: acceptedAt,
    });
  }
});

test('a new password ends the other sign-ins, a pending address and reset links', async () => {
  const user = await confirmedClient();
  const other = caller(server.url, (await signIn(user, user.password)).body.token);
  await other.put('/me/email', { email: newAddress(), password: user.password });
  const { token } = await askForReset(user.email);
  const newPassword = randomUUID();

  expect(await user.call('PUT', '/me/password', { password: 'guess', newPassword })).toMatchObject({
    status: 401,
    body: { fields: { password: 'wrong_password' } },
  });
  await user.put('/me/password', { password: user.password, newPassword });
  expect((await user.get('/me')).pendingEmail).toBeNull();
  expect((await other.call('GET', '/me')).status).toBe(401);
  expect((await reset({ token })).status).toBe(400);
  expect((await signIn(user, user.password)).status).toBe(401);
  expect((await signIn(user, newPassword)).status).toBe(200);
});
