import { expect, test } from '../support/browser';

test('a slow post covers its draft, and can be called off while it waits for photos', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  const releasePhoto = await phone.hold('POST /photos');
  const releasePost = await phone.hold('POST /requests');
  await phone.describeJob();
  await phone.addPhotos(['teal']);
  await phone.goToSummary();
  await phone.tap('Post request');
  await phone.see('Sending the request…', '0 of 1 uploaded');
  await phone.tap('Close', 'Burst pipe');
  releasePhoto();
  await phone.fill({ Description: 'Changed in time' });
  await phone.tap('Continue');
  await phone.see('1 of 1 uploaded');

  await phone.tap('Post request');
  await phone.see('Sending the request…');
  await expect(phone.control(/^(Close|Back|Burst pipe)$/)).toHaveCount(0);
  releasePost();
  await phone.see('Open');
  expect((await user.get('/requests/mine')).items).toMatchObject([
    { description: 'Changed in time' },
  ]);
});

test('an edit outlasts an alert and a restart, and leaving it asks and discards', async ({
  server,
  openPhone,
}) => {
  const worker = await server.installer();
  const user = await server.client();
  const request = await user.postRequest();
  const phone = await openPhone({ user });
  await phone.tap('Requests', request.title, 'Edit request', request.title);
  await phone.fill({ Title: 'Half done' });
  await worker.apply(request);
  await phone.tap('An installer applied');
  await phone.see('Pot veni azi.');
  await phone.tap('Back');
  await expect(phone.labelled('Title')).toHaveValue('Half done');

  await phone.page.reload();
  await phone.tap('Requests', 'Finish the changes you started');
  await phone.see('Check your request', 'Half done');
  await expect(phone.control('Discard draft')).toHaveCount(0);
  await phone.tap('Back', 'Leave');
  await phone.tap(request.title, 'Edit request');
  await phone.see('Check your request', request.title);
  await phone.tap('Back');
  await phone.see('Pot veni azi.');
});

test('an alert about another request opens over the one on screen', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const client = await server.client();
  await client.postRequest({ title: 'First', description: 'About the first' });
  const phone = await openPhone({ user });
  await phone.tap('Close', 'First');
  await phone.see('About the first');
  await client.postRequest({ title: 'Second', description: 'About the second' });
  await phone.tap('New request near you');
  await phone.see('About the second');
  await phone.tap('Back');
  await phone.see('About the first');
});

test("an installer's application and profile text outlast an expired sign-in", async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const request = await (await server.client()).postRequest();
  await user.post('/notifications/read');
  const phone = await openPhone({ user });
  const expire = async () => {
    await server.query('DELETE FROM sessions');
    await phone.signIn(user);
  };

  await phone.tap(request.title, 'Apply');
  await phone.fill({ Message: 'On my way' });
  await expire();
  await phone.tap(request.title, 'Apply');
  await expect(phone.labelled('Message')).toHaveValue('On my way');
  await phone.tap('Close', 'Back');

  await phone.tap('Account', 'Edit profile');
  await phone.fill({ Phone: '0744 000 111' });
  await expire();
  await phone.tap('Account', 'Edit profile');
  await expect(phone.labelled('Phone')).toHaveValue('0744 000 111');
  await phone.tap('Back', 'Leave', 'Edit profile');
  await expect(phone.labelled('Phone')).toHaveValue('0733 111 222');
});

test('opening a request reads its alert, and the list drops it once it has closed', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const client = await server.client();
  const request = await client.postRequest();
  const phone = await openPhone({ user });
  await phone.tap('Close', request.title);
  await phone.see(request.description);
  await client.post(`/requests/${request.id}/cancel`);
  await phone.tap('Back');
  await phone.see('No open requests in your area');
  await expect(phone.control('Notifications')).toBeVisible();
});

test('offline, saved results follow the filters and can be called', async ({
  server,
  openPhone,
}) => {
  await server.installer({ displayName: 'Plumber' });
  await server.installer({ displayName: 'Heater', categories: ['thermal'] });
  const phone = await openPhone();
  await phone.tap('Find an installer');
  await expect(phone.cards).toHaveCount(2);
  await phone.setOffline(true);
  await phone.page.getByRole('checkbox', { name: 'Thermal' }).click();
  await expect(phone.cards).toHaveText([/Heater/]);
  await phone.tap('Heater');
  await expect(phone.control(/^Call 0733/)).toBeEnabled();
});

test('a position that stops coming leaves a working search alone', async ({
  server,
  openPhone,
}) => {
  await server.installer();
  const phone = await openPhone({ before: (page) => page.clock.install() });
  await phone.tap('Find an installer');
  await expect(phone.cards).toHaveCount(1);
  await phone.page.evaluate(
    () =>
      new Promise((asked) => {
        navigator.geolocation.getCurrentPosition = () => asked();
        for (const value of ['hidden', 'visible']) {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        }
      }),
  );
  await phone.page.clock.runFor(9000);
  await phone.see(/^From your position/);
  await expect(phone.cards).toHaveCount(1);
});

test('a sign-in that was backed out of is not resumed by a later sign-up', async ({
  server,
  openPhone,
}) => {
  await server.installer({ displayName: 'Plumber' });
  const phone = await openPhone();
  await phone.tap('Find an installer', 'Plumber', 'Add to favourites');
  await phone.tap('Back', 'Back', 'Account', 'Create account');
  await phone.tap('I need an installer');
  await phone.fill({
    'First and last name': 'Ana',
    'E-mail': `${crypto.randomUUID()}@example.com`,
    Password: crypto.randomUUID(),
  });
  await phone.tap('Create account');
  await phone.see('Hello, Ana');
  expect(phone.callsTo('PUT /favourites/:id')).toEqual([]);
});
