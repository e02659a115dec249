import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { hashSecret } from '../../server/src/auth/hashing';
import { accountSteps, newAddress, otherThan } from '../support/accounts';
import { requestBody, times } from '../support/api';
import { hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';

vi.mock('../../server/src/auth/hashing', { spy: true });

const server = await serverForTests();
const { askForReset, clientAt, confirmedClient, reset, signIn, takeMail } = accountSteps(server);

const pauseEveryone = (user) => times(50, (index) => signIn(user, 'guess', `198.51.100.${index}`));
const postStatus = async (user) => (await user.call('POST', '/requests', requestBody())).status;

test('behind a local proxy, ten wrong passwords pause only their own network, for 15 minutes', async () => {
  const user = await server.client();
  const replies = await times(14, () => signIn(user, randomUUID()));
  expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await signIn(user, user.password)).body.code).toBe('sign_in_paused');
  expect((await signIn(user, user.password, '192.0.2.2')).status).toBe(200);
  server.setTime(hoursFromNow(0.26));
  expect((await signIn(user, user.password)).status).toBe(200);
});

test('an IPv6 /64 counts as one network', async () => {
  const user = await server.client();
  await times(10, (index) => signIn(user, 'guess', `2001:db8:0:1:${index}::1`));
  expect((await signIn(user, user.password, '2001:db8:0:1:ffff::')).status).toBe(429);
  expect((await signIn(user, user.password, '2001:db8:0:2::1')).status).toBe(200);
});

test('the owner gets in by a reset link, whatever a stranger has used up', async () => {
  const user = await confirmedClient();
  const { email } = user;
  const mails = [];
  for (let asked = 0; asked < 5; asked++) mails.push(await askForReset(email));
  expect(await askForReset(email)).toBeUndefined();
  await times(5, () => reset({ email, code: otherThan(mails[4].code) }));
  for (const { code } of mails) expect((await reset({ email, code })).status).toBe(400);

  server.setTime(hoursFromNow(25));
  await pauseEveryone(user);
  expect((await signIn(user, user.password)).status).toBe(429);
  await user.put('/me/email', { email, password: user.password });

  const password = randomUUID();
  expect((await reset({ token: mails[0].token, password })).status).toBe(204);
  await pauseEveryone(user);
  expect((await signIn(user, password, '192.0.2.2')).status).toBe(429);
  expect((await signIn(user, password)).status).toBe(200);
  expect((await signIn(user, user.password)).status).toBe(401);
  expect((await user.call('GET', '/me')).status).toBe(401);
  for (const { token } of mails) expect((await reset({ token })).status).toBe(400);
});

test('a link works once, also when sent twice at once, and for 48 hours', async () => {
  const { email } = await confirmedClient();
  const { token, code } = await askForReset(email);
  const replies = await Promise.all([reset({ token }), reset({ token }), reset({ email, code })]);
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 400, 400]);

  const late = await askForReset(email);
  server.setTime(hoursFromNow(48.1));
  expect((await reset({ token: late.token })).body.code).toBe('wrong_code');
});

test('a reset that has used the links up lets new ones be mailed', async () => {
  const { email } = await confirmedClient();
  const { token } = await askForReset(email);
  await times(5, () => server.guest.post('/auth/password/forgot', { email }));
  await reset({ token });
  expect((await askForReset(email)).token).toBeDefined();
});

test('a reset hashes no password until its code or link is proved, and hides who has an account', async () => {
  const { email } = await confirmedClient();
  const { code } = await askForReset(email);
  const password = randomUUID();
  expect(await askForReset(newAddress())).toBeUndefined();
  const wrong = await reset({ email, code: otherThan(code), password });
  expect(await reset({ email: newAddress(), code, password })).toEqual(wrong);
  expect(await reset({ token: 'made-up', password })).toEqual(wrong);
  expect(hashSecret).not.toHaveBeenCalledWith(password, expect.anything());
  await reset({ email, code, password });
  expect(hashSecret).toHaveBeenCalledWith(password, expect.anything());
});

test('signing up again mails a stranger no more codes, and still succeeds', async () => {
  const email = newAddress();
  const mails = [];
  for (let round = 0; round < 7; round++) {
    const user = await server.client({ email });
    mails.push(...(await takeMail(email)));
    await user.delete('/account');
  }
  expect(mails).toHaveLength(5);

  const owner = await server.client({ email });
  expect((await owner.put('/auth/email/code')).isLive).toBe(false);
  server.setTime(hoursFromNow(24.1));
  expect((await owner.put('/auth/email/code')).isLive).toBe(true);
});

test('the limits of a confirmed account outlive it for their own period, through any later account', async () => {
  const first = await confirmedClient();
  await times(10, () => first.postRequest());
  await first.delete('/account');
  await (await server.client({ email: first.email })).delete('/account');
  await takeMail(first.email);

  const third = await clientAt(first.email);
  expect(await postStatus(third)).toBe(429);
  await server.confirm(third);
  expect(await postStatus(third)).toBe(429);
  server.setTime(hoursFromNow(24.1));
  await third.postRequest({ windowEnd: hoursFromNow(30) });
  await server.runJob('tidy_up');
  expect(await server.query('SELECT subject FROM allowances')).toEqual([{ subject: third.id }]);
});

test('confirming clears what an unconfirmed account used up', async () => {
  const squatter = await server.client();
  await times(10, () => squatter.postRequest());
  await squatter.delete('/account');
  await takeMail(squatter.email);

  const owner = await clientAt(squatter.email);
  expect(await postStatus(owner)).toBe(429);
  await server.confirm(owner);
  expect(await postStatus(owner)).toBe(201);
});
