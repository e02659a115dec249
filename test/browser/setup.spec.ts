import { installerBody } from '../support/api';
import { expect, test } from '../support/browser';

async function fillInServicesAndArea(phone) {
  await phone.tap('Sanitary', 'Continue', 'My position');
  await phone.see('Cluj-Napoca, Cluj');
  await phone.tap('Continue');
  await phone.see('When do you work?');
}

test('errors go as they are put right, and Back during a slow publish still ends setup', async ({
  server,
  openPhone,
}) => {
  const user = await server.signUp('installer');
  const phone = await openPhone({ user });
  await phone.tap('Company', 'Continue');
  await expect(phone.text('Fill this in.')).toHaveCount(3);
  await expect(phone.control('Delete account')).toHaveCount(0);
  await phone.fill({
    'Display name': 'Dan Pop',
    'Company name': 'Termo '.repeat(20),
    Phone: '0733111222',
  });
  await expect(phone.text('Fill this in.')).toHaveCount(0);
  await phone.tap('Individual', 'Continue');
  await fillInServicesAndArea(phone);

  const release = await phone.hold('PUT /installers/:id');
  await phone.tap('Round the clock', 'Publish profile', 'Back', 'Back');
  await phone.see('What work do you do?');
  release();
  await phone.tap('Later');
  await phone.page.reload();
  await phone.tap('Availability');
  await expect(phone.text('00:00–24:00')).toHaveCount(7);
  expect(await user.get(`/installers/${user.id}`)).toMatchObject({
    displayName: 'Dan Pop',
    companyName: null,
    availableNow: true,
  });
});

test('a profile published on another phone ends setup here, and is not overwritten', async ({
  server,
  openPhone,
}) => {
  const user = await server.signUp('installer');
  const [finishing, idle] = [await openPhone({ user }), await openPhone({ user })];
  await finishing.fill({ 'Display name': 'Half done', Phone: '0733111222' });
  await finishing.tap('Continue');
  await fillInServicesAndArea(finishing);

  await user.put(`/installers/${user.id}`, installerBody());
  await finishing.tap('Publish profile');
  await idle.page.reload();
  for (const phone of [finishing, idle])
    await phone.see(/already published from another phone/, 'Opportunities');
  expect(await user.get(`/installers/${user.id}`)).toMatchObject({
    displayName: 'Ion Instalatorul',
    schedule: [],
  });
});

test('a newcomer can sign out from the header', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await server.signUp('installer') });
  await phone.tap('Account', 'Sign out', 'Sign out');
  await phone.see('Create account');
});

test('an edit outlasts an ended sign-in and Back, and undoes nothing from another phone', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const phone = await openPhone({ user });
  await phone.tap('Account', 'Edit profile');
  await phone.fill({ 'Display name': 'Ion Nou' });
  await user.publish({ description: 'Written on the tablet' });
  await server.query('DELETE FROM sessions');
  await phone.signIn(user);

  await phone.tap('Account', 'Edit profile');
  await expect(phone.labelled('Display name')).toHaveValue('Ion Nou');
  const release = await phone.holdReply('PUT /installers/:id');
  await phone.tap('Continue', 'Thermal', 'Continue', '50 km', 'Save', 'Back');
  release();
  await phone.see('Your profile was saved.');
  await phone.tap('Back', 'Back');
  await phone.see('Ion Nou', 'Edit profile');
  expect(await server.guest.get(`/installers/${user.id}`)).toMatchObject({
    description: 'Written on the tablet',
    categories: ['thermal', 'sanitary'],
    radiusKm: 50,
  });
});
