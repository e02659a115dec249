import { expect, test } from '../support/browser';

test('a phone in neither language gets Romanian, with errors beside their fields', async ({
  openPhone,
}) => {
  const phone = await openPhone({ locale: 'de-DE' });
  await phone.tap('Creează cont', 'Caut un instalator');
  await phone.fill({ 'E-mail': 'ana@', Parolă: 'scurt', 'Telefon (opțional)': '+49 1512 3456789' });
  await phone.tap('Creează cont');
  await phone.see(
    'Completează acest câmp.',
    'Scrie o adresă de forma nume@exemplu.ro.',
    'Parola trebuie să aibă între 8 și 128 de caractere.',
    'Acceptăm doar numere din România (+40).',
  );
});

test('a mistyped address is corrected and confirmed, and the reminder goes', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const email = `${crypto.randomUUID()}@example.com`;
  const phone = await openPhone({ user });
  await phone.tap('Account', 'Confirm your e-mail', 'Correct the address');
  await phone.fill({ 'E-mail': email, Password: crypto.randomUUID() });
  await phone.tap('Save');
  await phone.see('The e-mail or the password is wrong.');
  await phone.fill({ Password: user.password });
  await phone.tap('Save');
  await phone.fill({ 'Six-digit code': await server.nextCode(email) });
  await phone.tap('Confirm');
  await phone.see('Edit profile', email);
  await expect(phone.control('Confirm your e-mail')).toHaveCount(0);
});

test('a forgotten password is reset by code, which signs the other phone out', async ({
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
  await phone.fill({
    'Six-digit code': await server.nextCode(user.email),
    'New password': crypto.randomUUID(),
  });
  await phone.tap('Change the password');
  await phone.see('Hello, Ana');
  await other.see('Welcome back');
});

test('the profile, the mail switch and the language are changed and kept', async ({
  server,
  openPhone,
}) => {
  const user = await server.client({ language: 'en' });
  const phone = await openPhone({ user });
  await phone.tap('Account', 'Edit profile');
  await phone.fill({ 'First and last name': 'Ioana Pop', Phone: '0264 591 234' });
  await phone.tap('Save', 'E-mail alerts');
  await expect(phone.control('E-mail alerts')).not.toBeChecked();
  await phone.tap('Română');
  await expect
    .poll(() => user.get('/me'))
    .toMatchObject({
      displayName: 'Ioana Pop',
      phone: '+40264591234',
      emailAlerts: false,
      language: 'ro',
    });
  await phone.page.reload();
  await phone.see('Bună, Ioana');
});

test('an installer edits their profile in the setup steps', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await server.installer() });
  await phone.see(/^Your e-mail is not confirmed/, 'Allow notifications');
  await phone.tap('Account', 'Edit profile', 'Continue', 'Thermal', 'Back', 'Back', 'Leave');
  await phone.tap(
    'Edit profile',
    'Continue',
    'Water',
    'Continue',
    '50 km',
    'Save',
    'Opportunities',
  );
  await phone.see('Sanitary and Water, within 50 km of Cluj-Napoca');
});

test('signing out leaves nothing of the account on the phone or in the device list', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  await phone.describeJob();
  await phone.addPhotos(['red']);
  await phone.see('Uploaded');
  await expect.poll(() => server.query('SELECT FROM device_tokens')).toHaveLength(1);
  await phone.tap('Back', 'Back', 'Account', 'Sign out');
  await phone.see('Sign out?');
  await phone.tap('Sign out');
  await phone.see('Find an installer');
  await expect.poll(() => phone.stored()).toMatch(/,\[\]\]$/);
  expect(await phone.stored()).not.toMatch(new RegExp(`${user.id}|${user.token}|Burst|Cluj`));
  await expect.poll(() => server.query('SELECT FROM device_tokens')).toHaveLength(0);
});

test('deleting the account asks first, and ends at Welcome', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await server.client() });
  await phone.tap('Account', 'Delete account', 'Not now');
  expect(await server.query('SELECT FROM profiles')).toHaveLength(1);
  await phone.tap('Delete account');
  await phone.see('Delete your account for good?');
  await phone.tap('Delete account');
  await phone.see('Find an installer');
  expect(await server.query('SELECT FROM profiles')).toHaveLength(0);
});
