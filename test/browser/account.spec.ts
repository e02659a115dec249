import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/browser';

test('a sign-up in Romanian gets past its errors, a typing mistake and a lost reply', async ({
  server,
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
  await phone.fill({
    'Prenume și nume': 'محمد حسن',
    'E-mail': 'ana@gmial.com',
    Parolă: crypto.randomUUID(),
    'Telefon (opțional)': 'tel. 0722 123 456',
  });
  await expect(phone.inView(phone.page.getByRole('alert'))).toHaveCount(0);
  await phone.see('Ai vrut să scrii gmail.com?');
  await phone.tap('Da, corectează');
  await phone.labelled('E-mail').press('Enter');
  await expect(phone.labelled('Parolă')).toBeFocused();
  await phone.cutReply('POST /auth/signup');
  await phone.tap('Creează cont');
  await phone.see('Bună, \u200e\u2068محمد\u2069');
  expect(await server.query('SELECT email, phone, terms_version FROM profiles')).toEqual([
    { email: 'ana@gmail.com', phone: '+40722123456', terms_version: 1 },
  ]);
});

test('an edit outlasts an ended sign-in, and only a choice changes the language of mail', async ({
  server,
  openPhone,
}) => {
  const user = await server.client({ language: 'ro' });
  const stored = async () => (await server.query('SELECT * FROM profiles'))[0];
  const phone = await openPhone({ user });
  await phone.tap('Account', 'Edit profile');
  await phone.fill({ 'First and last name': 'Ioana Pop', Phone: '0264 591 234' });
  await server.query('DELETE FROM sessions');
  await phone.signIn(user);
  await phone.refuse('PATCH /me', {
    status: 400,
    code: 'invalid_input',
    fields: { photoId: 'unknown_photo' },
  });
  await phone.tap('Account', 'Edit profile', 'Save');
  await phone.see(/photo is no longer on the server/);
  await phone.tap('Save', 'E-mail alerts');
  await expect(phone.control('E-mail alerts')).not.toBeChecked();
  expect(await stored()).toMatchObject({
    display_name: 'Ioana Pop',
    phone: '+40264591234',
    email_alerts: false,
    language: 'ro',
  });

  await phone.setOffline(true);
  await phone.tap('Română', 'English');
  await phone.setOffline(false);
  await expect.poll(stored).toMatchObject({ language: 'en' });
  await phone.tap('Română');
  await expect.poll(stored).toMatchObject({ language: 'ro' });
  await phone.page.reload();
  await phone.see('Bună, Ioana');
});

test('an installer edits their profile in the setup steps', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await server.installer() });
  await phone.tap('Account', 'Edit profile', 'Continue', 'Thermal', 'Back', 'Back', 'Leave');
  await phone.tap(
    'Edit profile',
    'Continue',
    'Water',
    'Continue',
    '50 km',
    'Save',
    'Opportunities',
    'Your e-mail is not confirmed',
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

test('an account from before the terms accepts them, and downloads its data', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  await user.postRequest();
  await server.query('UPDATE profiles SET terms_version = NULL, terms_accepted_at = NULL');
  const phone = await openPhone({ user });
  await phone.tap('Account', 'Read the terms', 'I accept the terms');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Download my data');
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    profile: { email: user.email, termsVersion: 1 },
    requests: [{ address: 'Strada Ascunsă 17' }],
  });
  await expect(phone.control('Read the terms')).toHaveCount(0);
});

test('a failed deletion is never retried for the next account, and one whose reply is lost ends at Welcome', async ({
  server,
  openPhone,
}) => {
  const [first, second] = [await server.client(), await server.client()];
  const phone = await openPhone({ user: first });
  await phone.refuse('DELETE /account');
  await phone.tap('Account', 'Delete account');
  await phone.see('Delete your account for good?');
  await phone.tap('Delete account');
  await expect(phone.control('Retry')).toBeVisible();
  await phone.tap('Sign out');
  await phone.see('Sign out?');
  await phone.tap('Sign out', 'Have an account? Sign in');
  await phone.signIn(second);
  await phone.see('Hello, Ana');
  await expect(phone.control('Retry')).toHaveCount(0);
  expect(await server.query('SELECT FROM profiles')).toHaveLength(2);

  await phone.describeJob();
  await phone.cutReply('DELETE /account');
  await phone.tap('Back', 'Back', 'Account', 'Delete account');
  await phone.see('Delete your account for good?');
  await phone.tap('Delete account');
  await phone.see('Find an installer');
  expect(await phone.stored()).not.toContain('Burst');
  expect(await server.query('SELECT id FROM profiles')).toEqual([{ id: first.id }]);
});
