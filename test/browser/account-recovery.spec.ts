import { newAddress, otherThan } from '../support/accounts';
import { expect, test } from '../support/browser';

test('the code screen renews an old code, shows its wait, and lets a mistyped address be corrected', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  await server.nextCode(user.email);
  await expect
    .poll(() =>
      server.query(
        "UPDATE outbox SET tried_at = now() - interval '1 hour' WHERE due_at IS NULL AND id IN (SELECT id FROM email_codes) RETURNING id",
      ),
    )
    .toHaveLength(1);
  const phone = await openPhone({ user });
  await phone.tap('Account', 'Confirm your e-mail');
  await server.nextCode(user.email);
  await phone.see(`We have sent a code to ${user.email}.`);
  await user.post('/auth/email/resend');
  await user.post('/auth/email/resend');
  await phone.tap('Send another code');
  await phone.see(/^You have reached the limit of codes. You can ask for another from tomorrow/);

  const email = newAddress();
  await phone.tap('Correct the address');
  await phone.fill({ 'E-mail': email, Password: 'not the password' });
  await phone.tap('Save');
  await phone.see('This password is wrong.');
  await phone.fill({ Password: user.password });
  await expect(phone.text('This password is wrong.')).toHaveCount(0);
  expect(await phone.stored()).toContain(email);
  expect(await phone.stored()).not.toContain(user.password);
  await phone.cutReply('PUT /me/email');
  await phone.tap('Save');
  await phone.fill({ 'Six-digit code': await server.nextCode(email) });
  await phone.cutReply('POST /auth/email/confirm');
  await phone.tap('Confirm');
  await phone.see('Your e-mail address is confirmed.', 'Edit profile', email);
  await expect(phone.control('Confirm your e-mail')).toHaveCount(0);
});

test('an address without a mailbox is replaced once the next is proved, and the password is changed', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  await server.query('UPDATE profiles SET email_confirmed = true, mailbox_missing = true');
  const [email, password] = [newAddress(), crypto.randomUUID()];
  const phone = await openPhone({ user });
  await phone.tap('Account');
  await phone.see(`The address ${user.email} does not exist, so we no longer send you e-mail.`);
  await phone.tap('Enter another address');
  await phone.fill({ 'E-mail': email, Password: user.password });
  await phone.tap('Save', 'Later');
  await phone.see(user.email, `Your new address, ${email}, is not confirmed yet.`);
  await phone.tap('Enter the code');
  await phone.fill({ 'Six-digit code': await server.nextCode(email) });
  await phone.tap('Confirm');
  await phone.see(email);

  await phone.tap('Change the password');
  await phone.fill({ 'Current password': user.password, 'New password': password });
  await phone.cutReply('PUT /me/password', { times: 2 });
  await phone.tap('Save', 'Retry');
  await phone.see('Your password is changed.');
  await server.guest.post('/auth/login', { email, password });
});

test('a reset whose reply is lost signs in, and signs the other phone out', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  await server.nextCode(user.email);
  const other = await openPhone({ user });
  const phone = await openPhone();
  await phone.tap('Have an account? Sign in');
  await phone.fill({ 'E-mail': ` ${user.email.toUpperCase()}` });
  await phone.tap('Forgot your password?', 'Send the code');
  await server.nextCode(user.email);
  await phone.tap('Ask for another code');
  await phone.see(/^We send at most 5 codes a day. If no new one comes, use the link/);
  const code = await server.nextCode(user.email);
  await phone.fill({ 'Six-digit code': otherThan(code), 'New password': crypto.randomUUID() });
  await phone.tap('Change the password');
  await phone.see('The code is wrong or has expired.');
  await phone.fill({ 'Six-digit code': code });
  await phone.cutReply('POST /auth/password/reset');
  await phone.refuse('POST /auth/login');
  await phone.tap('Change the password', 'Retry');
  await phone.see('Hello, Ana');
  await other.see('Welcome back');
});

test("the true owner of a mistyped address never sees the stranger's request, and takes the address", async ({
  server,
  openPhone,
}) => {
  const stranger = await server.client();
  await stranger.postRequest();
  await server.nextCode(stranger.email);
  const phone = await openPhone();
  await phone.tap('Have an account? Sign in');
  await phone.fill({ 'E-mail': stranger.email });
  await phone.tap('Forgot your password?', 'Send the code');
  await phone.fill({
    'Six-digit code': await server.nextCode(stranger.email),
    'New password': crypto.randomUUID(),
  });
  await phone.tap('Change the password');
  await phone.fill({ 'The request’s phone number': '0744 000 111' });
  await phone.tap('Change the password');
  await phone.see('This is not the number of the request.');
  await phone.cutReply('POST /auth/email/release');
  await phone.tap('Free my address', 'Retry', 'I need an installer');
  await expect(phone.labelled('E-mail')).toHaveValue(stranger.email);
  await phone.fill({ 'First and last name': 'Dan Pop', Password: crypto.randomUUID() });
  await phone.tap('Create account');
  await phone.see('Hello, Dan');

  const strangersPhone = await openPhone({ user: stranger });
  const email = newAddress();
  await strangersPhone.tap('Account', 'Add your e-mail');
  await strangersPhone.fill({ 'E-mail': email, Password: stranger.password });
  await strangersPhone.tap('Save');
  await strangersPhone.see(`We have sent a code to ${email}.`);
});

test('an open request asks for the code, and looking at it mails none', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  await user.postRequest();
  await server.nextCode(user.email);
  await server.query('UPDATE email_codes SET tries = 5');
  const phone = await openPhone({ user });
  await phone.tap('Requests', 'Țeavă spartă în baie');
  await expect(phone.control('Confirm your e-mail')).toBeVisible();
  expect(phone.callsTo('PUT /auth/email/code')).toEqual([]);
  await phone.tap('Confirm your e-mail');
  const code = await server.nextCode(user.email);
  await phone.tap('Later');
  await phone.see(/^Confirm your e-mail, to hear of offers/);
  await phone.fill({ 'Six-digit code': code });
  await phone.tap('Confirm');
  await phone.see('Your e-mail address is confirmed.');
  await expect(phone.labelled('Six-digit code')).toHaveCount(0);
});
