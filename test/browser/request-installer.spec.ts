import { expect, test } from '../support/browser';
import { hoursFromNow } from '../support/places';

const PRICE = 'Price estimate in lei (optional)';

const inHours = (hours) => ({
  windowStart: hoursFromNow(hours),
  windowEnd: hoursFromNow(hours + 2),
});

test('opportunities can be scanned and hidden with undo, and follow the clock', async ({
  server,
  openPhone,
}) => {
  const [user, rival] = [await server.installer(), await server.installer()];
  const client = await server.client();
  await client.postRequest({
    title: 'Flood',
    urgent: true,
    photoIds: [(await client.upload()).id],
  });
  const tap = await client.postRequest({ title: 'Dripping tap', ...inHours(30) });
  await rival.apply(tap);
  await server.query('UPDATE notifications SET delivered = true');
  await server.query('UPDATE profiles SET mailbox_missing = true');
  const phone = await openPhone({ user, before: (page) => page.clock.install() });

  await expect(phone.cards).toHaveText([/UrgentNewjust nowFloodCurge apă/, /^New.*Dripping tap/]);
  await expect(phone.cards.first().locator('img')).toBeVisible();
  await phone.see('Sanitary · No offers yet', 'Sanitary · 1 offer');
  await phone.tap('Your mailbox does not exist');
  await phone.see(new RegExp(user.email), 'Allow notifications');
  await phone.tap('Your mailbox does not exist', 'Not for me');
  await phone.see('The request is hidden.');
  await expect(phone.cards).toHaveText([/Flood/]);
  expect(await client.get(`/requests/${tap.id}`)).toMatchObject({ declinedCount: 1 });
  await phone.tap('Undo', 'Dripping tap');
  await expect
    .poll(() => client.get(`/requests/${tap.id}`))
    .toMatchObject({
      declinedCount: 0,
      openedCount: 2,
    });
  await phone.tap('Back');
  await expect(phone.cards.last()).toHaveText(/^Open/);

  await phone.setOffline(true);
  await phone.see('You are offline');
  await phone.page.clock.fastForward('06:01:00');
  await expect(phone.cards).toHaveText([/^Expired6 hours agoFlood/, /^Open6 hours ago/]);
  await phone.tap('Flood');
  await phone.see('The request expired');
  await expect(phone.control('Apply')).toHaveCount(0);
});

test('an application whose reply was lost takes the later edit, is in view, and can be corrected', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const client = await server.client();
  const request = await client.postRequest({ description: 'A long story. '.repeat(120) });
  const received = async () => (await client.get(`/requests/${request.id}`)).applications;
  const phone = await openPhone({
    user,
    before: (page) => page.routeWebSocket('**/ws', (socket) => socket.close()),
  });
  await phone.tap(request.title);
  await phone.text('Approximate area').scrollIntoViewIfNeeded();
  await phone.tap('Apply', 'Send application');
  await phone.see('Fill this in.');
  await phone.fill({ Message: 'On my way', [PRICE]: '35' });
  await expect(phone.text('Fill this in.')).toHaveCount(0);

  await phone.cutReply('POST /requests/:id/applications');
  const answerAgain = await phone.refuse('GET /requests/:id', { times: Infinity });
  await phone.tap('Send application');
  await phone.see('Retry');
  await phone.fill({ [PRICE]: '350' });
  answerAgain();
  await phone.tap('Retry');
  await expect(phone.text('350 lei')).toBeInViewport();
  expect(await received()).toMatchObject([{ priceEstimateRon: 350 }]);

  await phone.tap('Edit application');
  await phone.fill({ [PRICE]: '300' });
  const release = await phone.hold('PUT /applications/:id');
  await phone.tap('Send application', 'Close', 'Back');
  release();
  await phone.tap('Applications', '300 lei', 'Withdraw');
  await phone.see('Withdraw your application?');
  await phone.tap('Withdraw');
  await phone.see('You withdrew your application');
  expect(await phone.stored()).not.toContain('On my way');
  expect(await client.alertTypes()).toEqual(['application_updated', 'new_application']);
});

test('the working day: jobs in order of time, whom to call, the map, and backing out', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const owner = await server.client();
  const first = await server.assignedJob(owner, user, {
    title: "Mother's boiler",
    address: 'Str. Morii 3',
    locality: 'Făget',
    contactName: 'Maria Pop',
    contactPhone: '0744 555 666',
    ...inHours(2),
  });
  await server.assignedJob(owner, user, { title: 'Later', ...inHours(50) });
  await user.apply(await owner.postRequest({ title: 'Undecided' }));
  await server.query('UPDATE notifications SET read = true');
  const client = await openPhone({ user: owner, path: `/#requests/${first.id}` });
  const phone = await openPhone({ user });
  await phone.page.evaluate(() => (window.open = (url) => window.dialled.push(url)));

  await phone.tap('Applications');
  await expect(phone.cards).toHaveText([/Mother's boiler/, /Later/]);
  await phone.tap("Mother's boiler");
  await phone.see('Maria Pop', 'Str. Morii 3, Făget, Cluj-Napoca, Cluj', 'Posted by Ana Popescu');
  await phone.tap('Call 0744 555 666', 'Call the client: 0722 123 456', 'Open in Maps');
  expect(await phone.page.evaluate(() => window.dialled)).toEqual([
    'tel:+40744555666',
    'tel:+40722123456',
    `geo:${first.lat},${first.lng}?q=${first.lat},${first.lng}`,
  ]);

  await phone.tap("I can't come");
  await phone.see('Give up this job?');
  await phone.tap("I can't come");
  await phone.see('You are no longer going to this job');
  await expect(phone.text(/Morii|Maria/)).toHaveCount(0);
  expect(await phone.stored()).not.toMatch(/Morii|Maria/);
  await client.see('Visit called off', 'Find someone else');
  await phone.tap('Back');
  await expect(phone.cards).toHaveText([/Later/]);
  await phone.tap('Waiting');
  await expect(phone.cards).toHaveText([/Undecided/]);
  await phone.tap('Closed');
  await expect(phone.cards).toHaveText([/Visit called off.*Mother's boiler/]);
});

test('accepted jobs open after an offline start, and an address goes however its end is learnt', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const owner = await server.client();
  const jobs = {};
  for (const title of ['Alert', 'Detail', 'Bell', 'List', 'Kept'])
    jobs[title] = await server.assignedJob(owner, user, { title, address: `${title} Street 1` });
  await user.post('/notifications/read');
  let isDeaf = false;
  const phone = await openPhone({
    user,
    before: (page) =>
      page.routeWebSocket('**/ws', (socket) =>
        socket.connectToServer().onMessage((frame) => isDeaf || socket.send(frame)),
      ),
  });
  const savedStreets = async () => (await phone.stored()).match(/\w+(?= Street)/g) ?? [];
  await expect.poll(savedStreets).toEqual(Object.keys(jobs));

  const cut = (route) => route.abort();
  const api = /\/(health|me|requests|applications|installers|notifications|devices)/;
  await phone.page.route(api, cut);
  await phone.page.reload();
  await phone.see('You are offline');
  await phone.tap('Applications', 'Alert', 'Call 0722 123 456');
  await phone.see(/^Alert Street 1/);
  expect(await phone.page.evaluate(() => window.dialled)).toEqual(['tel:+40722123456']);

  // From here the list of jobs does not load, so that each other way is the only one.
  const listAgain = await phone.refuse('GET /applications/mine', { times: Infinity });
  await phone.page.unroute(api, cut);
  await expect.poll(() => phone.callsTo('POST /notifications/read')).not.toEqual([]);
  const cancel = (title) => owner.post(`/requests/${jobs[title].id}/cancel`);
  const release = await phone.hold('GET /requests/:id');
  await cancel('Alert');
  await expect(phone.text(/Street/)).toHaveCount(0);
  release();
  await phone.see('Cancelled');
  await phone.tap('Close', 'Back');
  expect(await savedStreets()).toEqual(['Detail', 'Bell', 'List', 'Kept']);

  isDeaf = true;
  await cancel('Detail');
  await phone.tap('Detail');
  await expect.poll(savedStreets).toEqual(['Bell', 'List', 'Kept']);
  await cancel('Bell');
  await phone.tap('Back', /^Notifications/);
  await expect.poll(savedStreets).toEqual(['List', 'Kept']);
  await cancel('List');
  listAgain();
  await phone.tap('Back');
  await expect.poll(savedStreets).toEqual(['Kept']);

  await phone.tap('Account', 'Sign out');
  await phone.page.getByRole('dialog').getByText('Sign out', { exact: true }).click();
  await expect.poll(savedStreets).toEqual([]);
});

test('a request whose client has left stays as a cancelled application', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const client = await server.client();
  await user.apply(await client.postRequest());
  await client.delete('/account');
  const phone = await openPhone({ user });
  await expect(phone.page.getByRole('alert')).toHaveText(/The request was cancelled(?!.*more)/);
  await phone.tap('Applications', 'Close', 'Closed', 'Cancelled');
  await phone.see('Deleted request', 'The client deleted their account.');
});
