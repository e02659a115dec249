import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { caller, times } from '../support/api';
import { hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';
import { eventually } from '../support/surroundings';

const server = await serverForTests({ TRUST_PROXY: '127.0.0.1' });
const { guest } = server;

const signIn = ({ email }, password, address = '192.0.2.1') =>
  guest.call('POST', '/auth/login', { email, password }, { 'x-forwarded-for': address });
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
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

test('ten wrong passwords, even at once, pause one address for 15 minutes', async () => {
  const user = await server.client();
  const replies = await times(14, () => signIn(user, randomUUID()));
  expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await signIn(user, user.password)).body.code).toBe('sign_in_paused');
  expect((await signIn(user, user.password, '192.0.2.2')).status).toBe(200);
  server.setTime(hoursFromNow(0.26));
  expect((await signIn(user, user.password)).status).toBe(200);
});

test('fifty wrong passwords pause everyone, until a reset, which also ends other sign-ins', async () => {
  const user = await server.client();
  await server.nextCode(user.email);
  await times(50, (index) => signIn(user, randomUUID(), `192.0.2.${index + 10}`));
  expect((await signIn(user, user.password)).status).toBe(429);

  await guest.post('/auth/password/forgot', { email: user.email });
  const reset = {
    email: user.email,
    code: await server.nextCode(user.email),
    password: randomUUID(),
  };
  await guest.post('/auth/password/reset', reset);
  expect((await signIn(user, reset.password)).status).toBe(200);
  expect((await signIn(user, user.password)).status).toBe(401);
  expect((await user.call('GET', '/me')).status).toBe(401);
  expect((await guest.call('POST', '/auth/password/reset', reset)).body.code).toBe('wrong_code');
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
  const late = await server.nextCode(user.email);
  server.setTime(hoursFromNow(0.26));
  expect(await confirmWith(user, late)).toBe(400);
});

test('five codes a day are mailed, and asking for a reset never tells who has an account', async () => {
  const user = await server.client();
  await times(4, () => user.post('/auth/email/resend'));
  expect((await user.call('POST', '/auth/email/resend')).body.code).toBe('code_limit');
  for (const email of [user.email, 'nobody@example.com']) {
    expect((await guest.call('POST', '/auth/password/forgot', { email })).status).toBe(204);
  }
  expect(await server.query(`SELECT FROM email_codes WHERE purpose = 'reset'`)).toHaveLength(0);
});

test('a corrected address needs the password, voids old codes and gets a new one', async () => {
  const user = await server.client();
  const oldCode = await server.nextCode(user.email);
  const email = `${randomUUID()}@example.com`;
  expect((await user.call('PUT', '/me/email', { email, password: randomUUID() })).body.code).toBe(
    'wrong_password',
  );
  await user.put('/me/email', { email, password: user.password });
  const newCode = await server.nextCode(email);
  expect(await confirmWith(user, oldCode)).toBe(400);
  expect(await confirmWith(user, newCode)).toBe(204);
  expect(await user.get('/me')).toMatchObject({ email, emailConfirmed: true });
});

test('a code whose job was lost is mailed by the timed sweep, and only once', async () => {
  const codeJobs = "FROM graphile_worker.jobs WHERE task_identifier = 'mail_code'";
  await server.stopSmtp();
  const client = await server.client();
  await eventually(async () => {
    await server.query(`SELECT graphile_worker.complete_jobs(ARRAY(SELECT id ${codeJobs}))`);
    return (await server.query(`SELECT ${codeJobs}`)).length === 0;
  });
  await server.startSmtp();

  server.setTime(Date.now() + 60_000);
  await server.runJob('queue_unsent_codes');
  const code = await server.nextCode(client.email);
  const drained = async () => (await server.query(`SELECT ${codeJobs}`)).length === 0;
  await eventually(drained);
  await server.runJob('queue_unsent_codes');
  await eventually(drained);
  expect(server.inbox.filter(({ to }) => to === client.email)).toEqual([]);
  expect((await client.call('POST', '/auth/email/confirm', { code })).status).toBe(204);
});
