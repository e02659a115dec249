import { expect, test } from 'vitest';

import { accountSteps, newAddress, otherThan } from '../support/accounts';
import { times } from '../support/api';
import { hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const { askForReset, clientAt, confirmedClient, reset, signIn, takeMail } = accountSteps(server);

const moveTo = (user, email) => user.call('PUT', '/me/email', { email, password: user.password });
const confirmWith = (user, code) => user.call('POST', '/auth/email/confirm', { code });
const release = (secret) => server.guest.call('POST', '/auth/email/release', secret);

async function unconfirmedWithRequest(fields?) {
  const user = await server.client();
  const request = await user.postRequest(fields);
  const { code, token } = await askForReset(user.email);
  return { user, request, token, byCode: { email: user.email, code } };
}

test('a mistyped address can be corrected after its codes are used up, and Resend gives its wait', async () => {
  const start = hoursFromNow(0);
  server.setTime(start);
  const user = await server.client();
  await times(4, () => user.post('/auth/email/resend'));
  const oldCode = (await takeMail(user.email)).at(-1).code;
  expect((await user.call('POST', '/auth/email/resend')).body.code).toBe('code_limit');
  const { resendAt } = await user.put('/auth/email/code');
  expect(Date.parse(resendAt) - Date.parse(start)).toBe(24 * 3600_000);
  const { token } = await askForReset(user.email);

  const email = newAddress();
  expect((await moveTo({ ...user, password: 'guess' }, email)).body.code).toBe('wrong_password');
  expect((await moveTo(user, email)).status).toBe(204);
  expect((await reset({ token })).status).toBe(400);
  expect((await confirmWith(user, oldCode)).status).toBe(400);
  await server.confirm({ ...user, email });
  expect(await user.get('/me')).toMatchObject({ email, emailConfirmed: true });
});

test('one account mails 15 codes a day in all', async () => {
  const user = await server.client();
  const replies = await times(15, () => moveTo(user, newAddress()));
  expect(replies.filter(({ status }) => status !== 204)).toMatchObject([
    { body: { code: 'code_limit' } },
  ]);
});

test('a confirmed address stays until the new one is proved, and is told of the change', async () => {
  const user = await confirmedClient();
  const [typo, email] = [newAddress(), newAddress()];
  const unchanged = { email: user.email, emailConfirmed: true };
  await moveTo(user, user.email);
  expect(await user.get('/me')).toMatchObject({ ...unchanged, pendingEmail: null });
  expect(await takeMail(user.email)).toEqual([]);

  await moveTo(user, typo);
  await moveTo(user, typo);
  expect(await user.get('/me')).toMatchObject({ ...unchanged, pendingEmail: typo });
  expect((await signIn(user, user.password)).status).toBe(200);
  expect(await takeMail(user.email)).toMatchObject([
    { subject: 'S-a cerut schimbarea adresei tale de e-mail' },
  ]);
  const [{ code: typosCode }] = await takeMail(typo);
  await moveTo(user, user.email);
  expect((await confirmWith(user, typosCode)).status).toBe(400);

  await moveTo(user, email);
  await takeMail(user.email);
  await server.confirm({ ...user, email });
  expect(await user.get('/me')).toMatchObject({ email, emailConfirmed: true, pendingEmail: null });
  expect((await takeMail(user.email))[0].subject).toContain('a fost schimbată');
  expect((await signIn(user, user.password)).status).toBe(401);
  expect((await signIn({ email }, user.password)).status).toBe(200);
});

test('an address that is taken, before or while it is pending, changes nothing', async () => {
  const [user, other] = [await confirmedClient(), await server.client()];
  expect((await moveTo(user, other.email)).body.code).toBe('email_taken');
  const email = newAddress();
  await moveTo(user, email);
  const [{ code }] = await takeMail(email);
  await moveTo(other, email);
  expect((await confirmWith(user, code)).body.code).toBe('email_taken');
  expect(await user.get('/me')).toMatchObject({ email: user.email, emailConfirmed: true });
});

test('a reset cancels a pending address', async () => {
  const user = await confirmedClient();
  await moveTo(user, newAddress());
  await reset({ token: (await askForReset(user.email)).token, password: user.password });
  expect((await signIn(user, user.password)).body.profile.pendingEmail).toBeNull();
});

test('a missing mailbox is on the profile until an address is proved', async () => {
  const user = await confirmedClient();
  await server.query('UPDATE profiles SET mailbox_missing = true');
  expect((await user.get('/me')).mailboxMissing).toBe(true);
  await user.post('/auth/email/resend');
  await server.confirm(user);
  expect((await user.get('/me')).mailboxMissing).toBe(false);
});

test('a never confirmed account with a request is reset only with its phone number', async () => {
  const { user, token, byCode } = await unconfirmedWithRequest({
    contactPhone: '+39 312 345 6789',
  });
  const wrongCode = { ...byCode, code: otherThan(byCode.code) };
  expect((await reset(wrongCode)).body.code).toBe('wrong_code');
  for (const secret of [byCode, { token }]) {
    expect((await reset(secret)).body).toMatchObject({
      code: 'phone_proof_required',
      fields: { phone: 'required' },
    });
    expect((await reset({ ...secret, phone: '0733 000 000' })).body.fields).toEqual({
      phone: 'wrong_phone',
    });
  }
  expect((await user.get('/me')).emailConfirmed).toBe(false);
  expect((await reset({ ...byCode, phone: '0039 3123456789' })).status).toBe(204);
  expect((await reset({ token: (await askForReset(user.email)).token })).status).toBe(204);
});

test("a never confirmed installer who holds a client's address is reset only with a phone number", async () => {
  const installer = await server.installer();
  await server.assignedJob(await server.client(), installer);
  const { token } = await askForReset(installer.email);
  expect((await reset({ token })).body.code).toBe('phone_proof_required');
  expect((await reset({ token, phone: '0733 111 222' })).status).toBe(204);
});

test('five phone numbers can be tried in a day', async () => {
  const { token } = await unconfirmedWithRequest();
  await times(5, (index) => reset({ token, phone: `073300000${index}` }));
  expect((await reset({ token, phone: '0722123456' })).body.code).toBe('phone_proof_paused');
  server.setTime(hoursFromNow(24.1));
  expect((await reset({ token, phone: '0722123456' })).status).toBe(204);
});

test('the true owner of a mistyped address takes it, and the old account keeps its data', async () => {
  const { user, request, token, byCode } = await unconfirmedWithRequest();
  expect((await release({ ...byCode, code: otherThan(byCode.code) })).status).toBe(400);
  expect((await release(byCode)).status).toBe(204);
  expect((await reset({ token, phone: '0722123456' })).status).toBe(400);

  const owner = await clientAt(user.email);
  await server.confirm(owner);
  expect((await owner.get('/requests/mine')).items).toEqual([]);
  expect((await release({ token: (await askForReset(owner.email)).token })).status).toBe(403);

  expect((await user.get('/me')).email).toBeNull();
  expect((await user.get(`/requests/${request.id}`)).address).toBe(request.address);
  const email = newAddress();
  await moveTo(user, email);
  await server.confirm({ ...user, email });
  expect((await signIn({ email }, user.password)).body.profile.id).toBe(user.id);
});
