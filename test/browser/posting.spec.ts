import sharp from 'sharp';

import { requestBody } from '../support/api';
import { expect, test } from '../support/browser';
import { BRASOV, CLUJ, hoursFromNow, northOf } from '../support/places';

const requestsOf = async (user) => (await user.get('/requests/mine')).items;

test('posting takes seven taps, asks for a missing phone, and takes six the second time', async ({
  server,
  openPhone,
}) => {
  const user = await server.client({ phone: undefined });
  const phone = await openPhone({ user });
  await phone.describeJob();
  await phone.goToSummary();
  await phone.fill({ Phone: '0722.123.456' });
  await phone.tap('Post request');
  await phone.see('Open');
  expect(phone.taps).toBe(7);

  await phone.tap('Back');
  phone.taps = 0;
  await phone.describeJob('Another');
  await phone.tap('Continue', 'Same as last time', 'Tomorrow');
  await phone.control('Post request').dblclick();
  await phone.see('Open', 'Another');
  expect(phone.taps + 1).toBe(6);
  expect(await requestsOf(user)).toMatchObject([
    { title: 'Another', ...CLUJ },
    { title: 'Burst pipe', ...CLUJ },
  ]);
});

test('with no location and no map, a village is enough, in eight taps', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user, position: null, path: '/?no-map' });
  await phone.tap('Back');
  phone.taps = 0;
  await phone.describeJob();
  await phone.tap('Continue', /^City and county/);
  await phone.pickPlace('luna de sus', 'Luna de Sus');
  await phone.see('Florești, Cluj');
  await expect(phone.control('Pick on the map')).toHaveCount(0);
  await phone.tap('Continue', 'This week', 'Post request');
  await phone.see('Open');
  expect(phone.taps).toBe(8);
  expect(await requestsOf(user)).toMatchObject([
    { city: 'Florești', lng: expect.closeTo(23.43, 1) },
  ]);
});

test('the map moves under the pin, and correcting the city can leave the pin where it was', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  await phone.see(/^From your position/);
  await phone.describeJob();
  await phone.tap('Continue', 'Pick on the map');
  const map = phone.page.locator('.leaflet-container');
  await expect(async () => {
    await map.press('Shift+ArrowLeft');
    await expect(phone.text('Florești, Cluj')).toBeVisible({ timeout: 500 });
  }).toPass();
  await phone.tap('Use this spot', /^City and county/);
  await phone.pickPlace('cluj napoca', 'Cluj-Napoca');
  await phone.tap('Leave the pin where it was', 'Continue', 'Tomorrow', 'Post request');
  await phone.see('Open');
  const [{ city, lng }] = await requestsOf(user);
  expect([city, lng < 23.55]).toEqual(['Cluj-Napoca', true]);
});

test('one photo fails and is retried on its own; a noisy one still fits; a seventh is refused', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  await phone.describeJob();
  await phone.page.route('**/photos', (route) => route.abort(), { times: 1 });
  const noise = { type: 'gaussian', mean: 128, sigma: 120 };
  await phone.addPhotos([
    'red',
    await sharp({ create: { width: 1700, height: 1700, channels: 3, noise } })
      .jpeg({ quality: 95 })
      .toBuffer(),
  ]);
  await phone.see('Upload failed', 'Uploaded');
  const kept = await phone.page.evaluate(async () => {
    const blob = await (await (await caches.open(window.name)).matchAll())[1].blob();
    return { bytes: blob.size, width: (await createImageBitmap(blob)).width };
  });
  expect(kept.width).toBe(1600);
  expect(kept.bytes).toBeLessThanOrEqual(1_000_000);

  await phone.tap('Upload photo 1 again');
  await phone.addPhotos(Array(5).fill('green'));
  await phone.see('You can add 6 photos at most.');
  await expect(phone.text('Uploaded')).toHaveCount(6);
  await phone.tap('Remove photo 3');
  await phone.goToSummary();
  await phone.tap('Post request');
  await phone.see('Open');
  expect((await requestsOf(user))[0].photos).toHaveLength(5);
});

test('a draft survives bad input, Back, a reload and the loss of its uploads', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  await phone.describeJob('x'.repeat(81));
  await phone.addPhotos(['red']);
  await phone.tap('Continue');
  await phone.see('This text is too long.', '81/80', 'Uploaded');
  await phone.fill({ Title: 'Țeavă 🔧' });
  await phone.tap('Back', 'Back', 'Post');
  await phone.fill({ 'Address (optional)': 'Str. Lungă 5' });
  await phone.tap('My position');
  await phone.see('Cluj-Napoca, Cluj');
  await phone.tap('Continue', 'Tomorrow');

  await phone.page.reload();
  await server.query('DELETE FROM photos');
  await phone.tap('Requests', 'Finish the request you started');
  await phone.see('Țeavă 🔧', '1 of 1 uploaded', /08:00–20:00/);
  await phone.tap('Post request');
  await phone.see('Open');
  expect(await requestsOf(user)).toMatchObject([
    {
      title: 'Țeavă 🔧',
      description: 'Water under the sink',
      address: 'Str. Lungă 5',
      photos: [{ order: 0 }],
    },
  ]);
  expect(await phone.stored()).not.toContain('Lungă');
});

for (const changed of [false, true]) {
  test(`a dropped reply and a retry make one request${changed ? ', with what changed saved as an edit' : ''}`, async ({
    server,
    openPhone,
  }) => {
    const installer = await server.installer();
    const user = await server.client();
    const phone = await openPhone({ user });
    await phone.describeJob();
    await phone.goToSummary();
    await phone.page.route('**/requests', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await phone.tap('Post request');
    await phone.see('The server did not answer. Check your signal and retry.');
    if (changed) {
      await phone.tap('Burst pipe');
      await phone.fill({ Title: 'Two burst pipes' });
      await phone.tap('Continue');
    }
    await phone.tap(changed ? 'Post request' : 'Retry');
    await phone.see('1 installer was alerted');
    await expect(phone.control('Retry')).toHaveCount(0, { timeout: 1000 });
    expect(await requestsOf(user)).toMatchObject([
      { title: changed ? 'Two burst pipes' : 'Burst pipe' },
    ]);
    expect(await installer.alerts()).toHaveLength(1);
  });
}

test('a guest who taps Post lands in the flow; after a 401 the draft returns to its owner only', async ({
  server,
  openPhone,
}) => {
  const [user, other] = [await server.client(), await server.client()];
  const phone = await openPhone();
  await phone.tap('Find an installer', 'Post');
  await phone.signIn(user);
  await phone.tap('Sanitary');
  await phone.fill({ Title: 'Private words' });

  const signInAgainAs = async (account) => {
    await server.query('DELETE FROM sessions');
    await phone.see(/^Sign in again to go on/);
    await phone.signIn(account);
    await phone.tap('Post');
  };
  await signInAgainAs(user);
  await expect(phone.labelled('Title')).toHaveValue('Private words');
  await signInAgainAs(other);
  await phone.see('What kind of job is it?');
  expect(await phone.stored()).not.toContain('Private words');
});

test('with nobody matching, the client is told whom to call, and an installer who signs up is alerted', async ({
  server,
  openPhone,
}) => {
  await server.installer({ displayName: 'Distant', ...BRASOV });
  const client = await openPhone({ user: await server.client() });
  await client.describeJob();
  await client.goToSummary();
  await client.see('There is nobody to alert yet');
  await client.tap('Post request');
  await client.see('Open', 'There is nobody to alert yet', 'Call the nearest', 'Distant');

  const email = `${crypto.randomUUID()}@example.com`;
  const newcomer = await openPhone({ position: northOf(CLUJ, 2) });
  await newcomer.tap('Create account', 'I am an installer');
  await newcomer.fill({
    'First and last name': 'Ștefan Țurcanu',
    'E-mail': email,
    Password: crypto.randomUUID(),
  });
  await newcomer.tap('Create account', 'Company');
  await newcomer.fill({ 'Company name': 'Țurcanu SRL', Phone: '0744 555 666' });
  await newcomer.addPhotos(['navy']);
  await newcomer.see('Change the photo');
  await newcomer.tap('Continue', 'Thermal', 'Sanitary');
  await newcomer.page.reload();
  await newcomer.tap('Continue', 'My position', '15 km');
  await newcomer.see('Cluj-Napoca, Cluj');
  await newcomer.tap('Publish profile');
  await newcomer.see('New request near you');
  await newcomer.fill({ 'Six-digit code': await server.nextCode(email) });
  await newcomer.tap('Confirm');
  await newcomer.see('Thermal and Sanitary, within 15 km of Cluj-Napoca');
  await expect(newcomer.text(/e-mail is not confirmed/)).toHaveCount(0);
  await client.see('1 installer was alerted');
  expect((await server.guest.get('/installers', CLUJ)).items).toMatchObject([
    { displayName: 'Ștefan Țurcanu', photoUrl: expect.any(String) },
  ]);
});

test('a request is edited, cancelled and posted again with its photo, and an old alert says what happened', async ({
  server,
  openPhone,
}) => {
  const worker = await server.installer();
  const user = await server.client();
  const request = await user.postRequest({
    photoIds: [(await user.upload()).id],
    windowEnd: hoursFromNow(9),
  });
  const phone = await openPhone({ user });
  await phone.tap('Requests', request.title, 'Edit request', request.title);
  await phone.fill({ Title: 'Edited' });
  await phone.tap('Continue', 'Save changes', 'Cancel request');
  await phone.see('Cancel this request?');
  await phone.tap('Cancel request', 'Post again', 'Tomorrow', 'Post request');
  await phone.see('1 installer was alerted');
  const same = { title: 'Edited', address: request.address, photos: request.photos };
  expect(await requestsOf(user)).toMatchObject([
    { ...same, status: 'open' },
    { ...same, status: 'cancelled', windowEnd: request.windowEnd },
  ]);

  const installer = await openPhone({ user: worker, path: `/#requests/${request.id}` });
  await installer.see('The request was cancelled and takes no more applications.');
});

test('a request edited away from everyone it alerted says so, and whom to call', async ({
  server,
  openPhone,
}) => {
  await server.installer({ displayName: 'Left behind' });
  const user = await server.client();
  const { id } = await user.postRequest();
  await user.put(`/requests/${id}`, requestBody(BRASOV));
  const phone = await openPhone({ user, path: `/#requests/${id}` });
  await phone.see(/^Right now, no available installer/, 'Call the nearest', 'Left behind');
});
