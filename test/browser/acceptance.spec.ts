import { times } from '../support/api';
import { expect, test } from '../support/browser';
import { BRASOV, CLUJ, northOf } from '../support/places';

const nearAndFar = (server, nearCategories = ['thermal']) =>
  Promise.all([
    server.installer({ displayName: 'Far', categories: ['thermal'], ...northOf(CLUJ, 12) }),
    server.installer({ displayName: 'Near', categories: nearCategories, ...northOf(CLUJ, 3) }),
  ]);

test('check 1: the nearer installer is listed first, and both distances show', async ({
  server,
  openPhone,
}) => {
  await nearAndFar(server);
  const phone = await openPhone({ user: await server.client() });
  await expect(phone.cards).toHaveText([/Near3\.0 km/, /Far12\.0 km/]);
});

test('check 2: a category and a distance cap hide the installer who lacks the category', async ({
  server,
  openPhone,
}) => {
  await nearAndFar(server, ['electrical']);
  const phone = await openPhone({ user: await server.client() });
  await expect(phone.cards).toHaveCount(2);
  await phone.tap('Filters', '25 km', 'Thermal', 'Apply');
  await expect(phone.cards).toHaveText([/Far/]);
});

test("check 3: with location denied, results are ordered from the chosen city's centre", async ({
  server,
  openPhone,
}) => {
  await nearAndFar(server);
  await server.installer({ displayName: 'Outskirts', ...northOf(BRASOV, 8) });
  await server.installer({ displayName: 'Central', ...BRASOV });
  const phone = await openPhone({ position: null });
  await phone.tap('Find an installer');
  await phone.see('We have no access to your position. Choose a county and city.');
  await phone.tap('Brașov');
  await phone.see('Făgăraș');
  await phone.tap('Brașov');
  await expect(phone.cards).toHaveText([/Central/, /Outskirts/, /Near/, /Far/]);
  await phone.page.reload();
  await phone.see('Distances from Brașov');
});

test("check 4: Call opens the dialer with the installer's number", async ({
  server,
  openPhone,
}) => {
  await server.installer();
  const phone = await openPhone();
  await phone.tap('Find an installer', 'Ion Instalatorul', 'Call 0733 111 222');
  await expect.poll(() => phone.page.evaluate('dialled')).toEqual(['tel:+40733111222']);
});

test('check 5: a window that ends before it starts is blocked with an error on the field', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await server.client() });
  await phone.describeJob();
  await phone.goToSummary();
  await phone.tap('When', 'Tomorrow', 'When', /^Until, time/);
  await phone.inView(phone.page.locator('input')).first().fill('07');
  await phone.tap('Save');
  await phone.see('07:00', 'The end must be after the start.');
  await phone.tap('Continue', 'Back', 'Post request');
  await phone.see('The end must be after the start.');
  expect(await server.query('SELECT FROM requests')).toEqual([]);
});

test('check 6: only the installer in range is alerted, at once, and sees both photos', async ({
  server,
  openPhone,
}) => {
  const outOfRange = await server.installer({ ...northOf(CLUJ, 12), radiusKm: 10 });
  const outside = await openPhone({ user: outOfRange });
  const inside = await openPhone({ user: await server.installer(northOf(CLUJ, 3)) });
  const client = await openPhone({ user: await server.client() });
  await client.describeJob();
  await client.addPhotos(['red', 'blue']);
  await client.goToSummary();
  await client.see('1 installer will be alerted, 3.0 km away.');
  await client.tap('Post request');

  await inside.see('New request near you', 'Sanitary · Cluj-Napoca · 2.8 km');
  await expect(inside.control('Notifications, 1 unread')).toBeVisible();
  await inside.tap('New request near you');
  await inside.see('Water under the sink', 'Approximate area');
  const widths = () =>
    inside
      .labelled(/^Photo \d$/)
      .locator('img')
      .evaluateAll((images) => images.map((image) => image.naturalWidth));
  await expect.poll(widths).toEqual([400, 400]);
  await inside.tap('Photo 2');
  await inside.see('Photo 2 of 2');
  await client.see('1 installer was alerted', /^1\s*opened it/);
  await outside.tap('Notifications');
  await outside.see('No notifications yet');
});

test('check 7: accepting A assigns the request, rejects B, tells both and shows A the contact', async ({
  server,
  openPhone,
}) => {
  const [a, b] = await times(2, async (index) =>
    openPhone({ user: await server.installer({ displayName: `Installer ${'AB'[index]}` }) }),
  );
  const owner = await server.client();
  const request = await owner.postRequest();
  const client = await openPhone({ user: owner });
  await client.tap('Requests', request.title);
  for (const [phone, price] of [
    [a, '1.500 lei'],
    [b, ''],
  ]) {
    await phone.cards.first().click();
    await phone.tap('Apply');
    await phone.fill({ Message: 'I can come today', 'Price estimate in lei (optional)': price });
    await phone.tap('Send application');
    await phone.see('Application pending');
  }
  await expect(a.text(/Ascunsă/)).toHaveCount(0);
  await client.see('1 500 lei', 'Installer B');
  await client.control('Accept').first().click();
  await client.see('Accept this offer?');
  await client.tap('Accept');

  await a.see(
    'Your application was accepted',
    'Application accepted',
    /Strada Ascunsă 17/,
    'Call 0722 123 456',
  );
  await b.see(
    'Your application was not chosen',
    'Application not chosen',
    'The client chose another installer',
  );
  await client.see('Assigned', 'Application accepted', 'Application not chosen');
});

test('check 8: an inactive installer leaves search, cannot apply, and is labelled in favourites', async ({
  server,
  openPhone,
}) => {
  const worker = await server.installer();
  const owner = await server.client();
  await owner.put(`/favourites/${worker.id}`);
  const installer = await openPhone({ user: worker });
  await installer.tap('Availability', 'Plan time off', 'Tomorrow', 'Save');
  await installer.see(/^You are inactive until/);
  const { inactiveUntil } = await worker.get('/me');
  const inBucharest = (options) =>
    new Date(inactiveUntil).toLocaleString('en-GB', { timeZone: 'Europe/Bucharest', ...options });
  expect(inBucharest({ timeStyle: 'medium' })).toBe('23:59:59');
  expect((Date.parse(inactiveUntil) - Date.now()) / 86_400_000 - 1.5).toBeCloseTo(0, -0.1);

  const request = await owner.postRequest();
  await installer.page.reload();
  await installer.tap(request.title);
  await installer.see('Approximate area', /cannot apply/);
  await expect(installer.control('Apply')).toHaveCount(0);

  const label = new RegExp(`^Unavailable until ${inBucharest({ day: 'numeric', month: 'long' })}`);
  const client = await openPhone({ user: owner });
  await client.see('No installers are active yet');
  await client.tap('Favourites', label);
  await client.see('Profile', label);
  await expect(client.control('Call 0733 111 222')).toBeDisabled();

  await installer.tap('Reactivate');
  await installer.see('New request near you', 'Apply');
});

test('check 9: a review raises the count and moves the average, and a second is refused', async ({
  server,
  openPhone,
}) => {
  const worker = await server.installer();
  await server.rate(worker, [5]);
  const owner = await server.client();
  const job = await server.assignedJob(owner, worker);
  await owner.post('/notifications/read');
  const phone = await openPhone({ user: owner });
  await phone.tap('Requests', 'Assigned', job.title, 'Mark as completed');
  await phone.see('Is the job done?');
  await phone.tap('Mark as completed', '4 stars');
  await phone.fill({ 'Comment (optional)': '<b>Tidy</b> work' });
  await phone.tap('Send review');
  await phone.see('You have reviewed this job.', '4.5 · 2 reviews');
  await expect(phone.control('Leave a review')).toHaveCount(0);
  await expect(owner.post(`/requests/${job.id}/review`, { stars: 1 })).rejects.toThrow(
    'already_reviewed',
  );
  await phone.tap('Ion Instalatorul', 'Reviews');
  await phone.see('<b>Tidy</b> work', 'Ana P.');
});

test('check 10: the heart adds an installer to Favourites and removes them again', async ({
  server,
  openPhone,
}) => {
  await server.installer();
  const phone = await openPhone({ user: await server.client() });
  await phone.tap(
    'Favourites',
    'Find an installer',
    'Ion Instalatorul',
    'Add to favourites',
    'Back',
    'Favourites',
  );
  await expect(phone.cards).toHaveText([/Ion Instalatorul/]);
  await phone.tap('Ion Instalatorul', 'Remove from favourites', 'Back');
  await phone.see('No favourites yet');
});

test('check 11: Top Rated lists only the installer with three reviews or more', async ({
  server,
  openPhone,
}) => {
  const [far, near] = await nearAndFar(server, ['sanitary']);
  await far.publish({ categories: ['sanitary'] });
  await server.rate(near, [5, 5]);
  await server.rate(far, [4, 4, 5, 3, 4]);
  const phone = await openPhone();
  await phone.tap('Find an installer', 'See all');
  await expect(phone.cards).toHaveText([/Far.*4\.0 · 5 reviews/]);
});

test('check 12: offline, the last results show under the banner, and submitting gives a toast', async ({
  server,
  openPhone,
}) => {
  await nearAndFar(server);
  const owner = await server.client();
  const phone = await openPhone({ user: owner });
  await expect(phone.cards).toHaveCount(2);
  await phone.setOffline(true);
  await phone.page
    .context()
    .setGeolocation({ latitude: northOf(CLUJ, 2).lat, longitude: CLUJ.lng });
  await phone.page.reload();
  await phone.see('You are offline', 'Your last results');
  await expect(phone.cards).toHaveText([/Near1\.0 km/, /Far10\.0 km/]);
  expect(await phone.stored()).not.toContain(owner.email);

  await phone.describeJob();
  await phone.goToSummary();
  await phone.tap('Post request');
  await phone.see('No internet connection. Try again when it is back.');
  await phone.setOffline(false);
  await phone.tap('Post request');
  await phone.see('Open', 'Burst pipe');
});
