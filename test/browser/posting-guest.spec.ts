import { expect, test } from '../support/browser';
import { requestsOf } from '../support/requests';

const newAccount = () => ({
  email: `${crypto.randomUUID()}@example.com`,
  password: crypto.randomUUID(),
});

/** One tap into the first field, then the keyboard's Next. */
async function typeFrom(phone, label, values) {
  await phone.labelled(label).click();
  phone.taps++;
  for (const [index, value] of values.entries()) {
    if (index > 0) await phone.page.keyboard.press('Enter');
    await expect(phone.page.locator(':focus')).toHaveValue('');
    await phone.page.keyboard.insertText(value);
  }
}

async function signInAtSummary(phone, { email, password }) {
  await phone.tap('I have an account');
  await phone.fill({ 'E-mail': email, Password: password });
  await phone.tap('Post request');
}

test('from a fresh install, a flood is posted with a photo and an address in twelve taps', async ({
  server,
  openPhone,
}) => {
  const installer = await server.installer();
  const { email, password } = newAccount();
  const phone = await openPhone();
  await phone.tap('Post a request', 'Sanitary', 'Burst pipe');
  await expect(phone.labelled('Description')).toBeFocused();
  await phone.page.keyboard.insertText('Water under the sink');
  await phone.addPhotos(['blue']);
  await phone.see('Water leaking? Close the main valve', 'Added');
  await phone.tap('Continue', 'My position');
  await phone.see('Cluj-Napoca, Cluj');
  await typeFrom(phone, 'Address (optional)', ['Str. Lungă 5']);
  await phone.tap('Continue', 'As soon as possible');
  await typeFrom(phone, 'First and last name', ['Ana Pop', email, password, '0722 123 456']);
  await phone.tap('Post request');
  await phone.see('Open', '1 installer was alerted', 'Six-digit code');
  expect(phone.taps).toBe(12);

  const [{ targetId }] = await installer.alerts();
  expect(await installer.get(`/requests/${targetId}`)).toMatchObject({
    title: 'Burst pipe',
    description: 'Water under the sink',
    urgent: true,
    photos: [{ order: 0 }],
  });
  const { profile } = await server.guest.post('/auth/login', { email, password });
  expect(profile).toMatchObject({ role: 'client', phone: '+40722123456' });
  expect(await phone.stored()).not.toMatch(new RegExp(`Lungă|${password}`));
});

test('from Italy, a request for a parent keeps the village and whom to call', async ({
  server,
  openPhone,
}) => {
  const dorna = { lat: 47.35, lng: 25.36, countyCode: 'SV', city: 'Vatra Dornei' };
  const installer = await server.installer({ ...dorna, categories: ['thermal'] });
  const taken = await server.client();
  const phone = await openPhone({ position: { lat: 45.07, lng: 7.69 }, timezoneId: 'Europe/Rome' });
  await phone.tap('Post a request', 'Thermal', 'Boiler will not start');
  await phone.fill({ Description: 'My mother has no heat' });
  await phone.tap('Continue', /^City and county/);
  await phone.pickPlace('gura haitii', 'Gura Haitii');
  await phone.tap('Continue', 'Tomorrow', 'Someone else takes the call');
  await phone.see('Gura Haitii, Șaru Dornei, Suceava', 'tomorrow, 08:00–20:00 (Romanian time)');

  const { email, password } = newAccount();
  await phone.fill({
    'First and last name': 'Dan Pop',
    'E-mail': taken.email,
    'Their name (optional)': 'Maria',
    Phone: '0230',
  });
  await phone.page.reload();
  await phone.tap('Post a request');
  await phone.fill({ Password: password });
  await phone.tap('Post request');
  await expect(phone.text(/^Enter one number/)).toBeInViewport();
  await phone.fill({ Phone: '0230 371 000' });
  await expect(phone.text(/^Enter one number/)).toHaveCount(0);
  await phone.tap('Post request');
  await expect(phone.text('An account already has this e-mail.')).toBeInViewport();
  await phone.fill({ 'E-mail': email });
  await phone.cutReply('POST /auth/signup');
  await phone.tap('Post request');
  await phone.see('Open', '1 installer was alerted');

  // His own number is foreign, so it goes with the request and not into the profile.
  await phone.tap('Back');
  await phone.describeJob();
  await phone.tap('Continue', 'Same as last time', 'This week');
  await expect(phone.labelled('Their name (optional)')).toHaveValue('Maria');
  await phone.tap('Someone else takes the call');
  await phone.fill({ Phone: '0039 312 345 6789' });
  await phone.tap('Post request');
  await phone.see('Open', 'Burst pipe');
  expect(
    await server.query(
      'SELECT locality, contact_name AS name, contact_phone AS phone FROM requests ORDER BY seq',
    ),
  ).toEqual([
    { locality: 'Gura Haitii', name: 'Maria', phone: '+40230371000' },
    { locality: 'Gura Haitii', name: null, phone: '+393123456789' },
  ]);
  expect(
    JSON.stringify([await installer.alerts(), await installer.get('/requests/open')]),
  ).not.toMatch(/Maria|371000/);
});

test('a guest neither sees nor overwrites the draft of an expired sign-in', async ({
  server,
  openPhone,
}) => {
  const [owner, other] = [await server.client(), await server.client()];
  const phone = await openPhone({ user: owner });
  await phone.describeJob('Private words');
  await phone.addPhotos(['red']);
  await phone.see('Uploaded');

  async function writeAsGuest(title) {
    await server.query('DELETE FROM sessions WHERE user_id = $1', [owner.id]);
    await phone.see(/^Sign in again to go on/);
    await phone.tap('Back', 'Post a request', 'Electrical');
    await expect(phone.labelled('Title')).toHaveValue('');
    await phone.fill({ Title: title, Description: 'No light' });
    await phone.addPhotos(['green']);
    await phone.see('Added');
    await phone.goToSummary();
  }

  await writeAsGuest('By the owner');
  await signInAtSummary(phone, owner);
  await phone.see('Open', 'By the owner');
  await phone.tap('Back', 'Finish the request you started', 'Back');
  await expect(phone.labelled('Title')).toHaveValue('Private words');
  await phone.see('Uploaded');

  await writeAsGuest('By another');
  await signInAtSummary(phone, await server.installer());
  await phone.see(/^This is an installer’s account/);
  await signInAtSummary(phone, other);
  await phone.see('Open');
  expect(await requestsOf(other)).toMatchObject([{ title: 'By another', photos: [{ order: 0 }] }]);
  expect(await phone.stored()).not.toContain('Private words');
  expect(
    await phone.page.evaluate(async () => (await (await caches.open(window.name)).keys()).length),
  ).toBe(0);
});

test('a guest can discard a draft, and a forgotten password leads back to the next one', async ({
  server,
  openPhone,
}) => {
  const user = await server.client({ phone: undefined });
  await user.post('/auth/email/confirm', { code: await server.nextCode(user.email) });
  const phone = await openPhone();
  await phone.tap('Find an installer');
  await phone.describeJob('Never mind');
  await phone.tap('Continue', 'Discard draft');
  await phone.see('Discard this draft?');
  await phone.tap('Discard draft');
  await phone.describeJob();
  await phone.goToSummary();

  await phone.fill({ 'E-mail': user.email });
  await phone.tap('I have an account', /^Forgot/, /^Send/);
  await phone.fill({
    'Six-digit code': await server.nextCode(user.email),
    'New password': crypto.randomUUID(),
  });
  await phone.labelled('New password').press('Enter');
  await phone.see('Check your request', 'Burst pipe');
  await phone.tap('Post request');
  await expect(phone.text('Fill this in.')).toBeInViewport();
  expect(await phone.stored()).not.toContain('Never mind');
});
