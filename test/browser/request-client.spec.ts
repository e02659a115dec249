import { requestBody, times } from '../support/api';
import { expect, test } from '../support/browser';
import { BRASOV, CLUJ, hoursFromNow, northOf } from '../support/places';

const ALL_WEEK = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startMin: 0, endMin: 1440 }));

const dialled = (phone) => phone.page.evaluate(() => window.dialled);

async function openRequest(openPhone, user, { id }, options?) {
  await user.post('/notifications/read');
  return openPhone({ user, path: `/#requests/${id}`, ...options });
}

test('with no offers, the client sees how far it has come and whom to call, on duty first', async ({
  server,
  openPhone,
}) => {
  await server.installer({ displayName: 'Distant', ...BRASOV });
  const user = await server.client();
  const request = await user.postRequest({ urgent: true });
  const phone = await openRequest(openPhone, user, request, {
    before: (page) => page.clock.install(),
  });
  await phone.see('Urgent', 'There is nobody to alert yet', 'Installers to call', 'Distant');
  await phone.fill({ 'Six-digit code': await server.nextCode(user.email) });
  await phone.tap('Confirm');
  await expect(phone.labelled('Six-digit code')).toHaveCount(0);

  const asleep = await server.installer({ displayName: 'Asleep' });
  const awake = await server.installer({
    displayName: 'Awake',
    phone: '0744 000 111',
    ...northOf(CLUJ, 9),
  });
  await awake.put('/me/schedule', { slots: ALL_WEEK });
  await asleep.get(`/requests/${request.id}`);
  await asleep.post(`/requests/${request.id}/decline`);
  await phone.page.clock.fastForward(60_000);
  await phone.see('2 installers were alerted', /within 15 minutes/, '1opened it', '0offers');
  await phone.see('1 installer declined.');
  await expect(phone.cards).toHaveText([/Awake/, /Asleep/, /Distant/]);

  await awake.post(`/requests/${request.id}/decline`);
  await phone.see('No offers yet', /^None of those alerted can take it/);
  await expect.poll(user.alerts).toMatchObject([{ type: 'no_offers_yet', read: true }]);
  await phone.tap('Call Awake');
  expect(await dialled(phone)).toEqual(['tel:+40744000111']);

  await user.put(`/requests/${request.id}`, requestBody({ category: 'water' }));
  await phone.page.clock.fastForward(10_000);
  await phone.see('There is nobody to alert yet');
});

test('offers are compared on one screen, and accepting asks for the address and leaves Call', async ({
  server,
  openPhone,
}) => {
  const [near, rated, cheap] = await times(3, (index) =>
    server.installer({
      displayName: ['Near', 'Rated', 'Cheap'][index],
      phone: `0744 000 11${index}`,
      ...northOf(CLUJ, index + 1),
    }),
  );
  await server.rate(rated, [5]);
  const user = await server.client();
  const request = await user.postRequest({ address: '' });
  await near.apply(request);
  await rated.apply(request, { priceEstimateRon: 1500, message: 'Copper or plastic? '.repeat(20) });
  await cheap.apply(request, { priceEstimateRon: 200 });
  const phone = await openRequest(openPhone, user, request);

  await phone.see('3 offers', '200 lei – 1 500 lei', '3opened it');
  await expect(phone.control('Accept').nth(2)).toBeInViewport({ ratio: 1 });
  await expect(phone.cards).toHaveText([/Cheap/, /Rated/, /Near/]);
  await phone.tap('Distance');
  await expect(phone.cards).toHaveText([/Near/, /Rated/, /Cheap/]);
  await phone.tap('Rating');
  await expect(phone.cards).toHaveText([/Rated/, /Near/, /Cheap/]);

  await phone.tap('Call', 'Accept');
  await phone.see('Accept this offer?');
  await phone.tap('Accept');
  await phone.see('Fill this in.');
  await phone.fill({ Address: 'Str. Morii 3' });
  await expect(phone.text('Fill this in.')).toHaveCount(0);
  await phone.cutReply('POST /requests/:id/accept');
  await phone.tap('Accept', 'Call 0744 000 112');
  await expect(phone.control('Retry')).toHaveCount(0);
  await expect(phone.text('Application not chosen')).toHaveCount(2);
  expect(await dialled(phone)).toEqual(Array(2).fill('tel:+40744000112'));
  expect(await cheap.get(`/requests/${request.id}`)).toMatchObject({ address: 'Str. Morii 3' });
});

test('a price that changes under the question, or unseen before a Retry, is never accepted', async ({
  server,
  openPhone,
}) => {
  const worker = await server.installer();
  const user = await server.client();
  const request = await user.postRequest();
  const { id, message } = await worker.apply(request, { priceEstimateRon: 35 });
  const ask = (priceEstimateRon) =>
    worker.put(`/applications/${id}`, { message, priceEstimateRon });
  const phone = await openRequest(openPhone, user, request);

  await phone.tap('Accept');
  await phone.see('Accept this offer?', '35 lei');
  await ask(350);
  await phone.see('The offer has just changed', '35 lei', '350 lei');
  await expect(phone.control('Accept')).toHaveCount(0);

  await phone.refuse('POST /requests/:id/accept');
  await phone.tap('Back to the offers', 'Accept');
  await phone.see('Accept this offer?', '350 lei');
  await phone.tap('Accept');
  await phone.see('Retry');
  const release = await phone.hold('GET /requests/:id');
  await ask(900);
  const refusal = phone.page.waitForResponse('**/accept');
  await phone.tap('Retry');
  expect((await refusal).status()).toBe(409);
  release();
  await phone.see('The offer has just changed', '900 lei');

  await worker.post(`/applications/${id}/withdraw`);
  await phone.see('The offer no longer stands');
  expect(await user.get(`/requests/${request.id}`)).toMatchObject({ status: 'open' });
});

test('after a no-show, three taps post again without that installer, and an earlier offer is filled in', async ({
  server,
  openPhone,
}) => {
  const absent = await server.installer({ displayName: 'Absent' });
  const second = await server.installer({ displayName: 'Second' });
  const user = await server.client();
  const request = await user.postRequest();
  await second.apply(request, { message: 'Still free', priceEstimateRon: 240 });
  const { id: applicationId } = await absent.apply(request);
  await user.post(`/requests/${request.id}/accept`, { applicationId });
  await server.query(
    `UPDATE requests SET window_start = now() - interval '5 hours', window_end = now() - interval '1 hour', follow_up_at = NULL`,
  );

  const phone = await openRequest(openPhone, user, request);
  await phone.see('Was the job done?', 'Mark as completed');
  await phone.tap('Find someone else', 'As soon as possible', 'Post request');
  await phone.see('1 installer was alerted');
  await expect(phone.cards).toHaveText([/Second/]);
  const [again, old] = (await user.get('/requests/mine')).items;
  expect(old).toMatchObject({ status: 'cancelled', cancelReason: 'no_show' });
  expect((await absent.alertTypes())[0]).toBe('request_cancelled');

  const installer = await openRequest(openPhone, second, again);
  await installer.tap('Apply');
  await expect(installer.labelled('Message')).toHaveValue('Still free');
  await installer.tap('Send application');
  await phone.see('1 offer', '240 lei');
});

test('a request is edited, cancelled with a reason and posted again with its photo', async ({
  server,
  openPhone,
}) => {
  const worker = await server.installer();
  const user = await server.client();
  const request = await user.postRequest({
    photoIds: [(await user.upload()).id],
    windowEnd: hoursFromNow(9),
  });
  await worker.apply(request);
  const phone = await openRequest(openPhone, user, request);
  await phone.tap('Request options', 'Edit request', request.title);
  await phone.fill({ Title: 'Edited' });
  await phone.tap('Continue', 'Save changes', 'Cancel request', 'I found help elsewhere');
  await phone.tap('Cancel request', 'Post again', 'Tomorrow', 'Post request');
  await phone.see('1 installer was alerted');
  const same = { title: 'Edited', address: request.address, photos: request.photos };
  expect((await user.get('/requests/mine')).items).toMatchObject([
    { ...same, status: 'open' },
    { ...same, status: 'cancelled', windowEnd: request.windowEnd },
  ]);

  const installer = await openRequest(openPhone, worker, request);
  await installer.see('Cancelled', 'The client found help elsewhere.');
  await installer.tap('Back', 'Notifications');
  await expect(installer.text('The request was cancelled')).toHaveCount(3);
});

test('completing leads to the review, and the client reads that an installer has left', async ({
  server,
  openPhone,
}) => {
  const worker = await server.installer();
  const user = await server.client();
  await server.assignedJob(user, worker, { title: 'Under way' });
  const phone = await openRequest(openPhone, user, await server.assignedJob(user, worker));
  await phone.tap('Mark as completed');
  await phone.see('Is the job done?');
  await phone.tap('Mark as completed', 'Send review');
  const problem = phone.page.getByRole('dialog').getByRole('alert');
  await expect(problem).toBeInViewport();
  await phone.tap('4 stars');
  await expect(problem).toHaveCount(0);
  await phone.fill({ 'Comment (optional)': 'Tidy work' });

  await server.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await phone.signIn(user);
  await phone.tap('Requests', 'Closed', 'To review', 'Leave a review');
  await expect(phone.labelled('Comment (optional)')).toHaveValue('Tidy work');
  await phone.tap('Send review');
  await phone.see('You have reviewed this job.');
  expect((await worker.get(`/installers/${worker.id}/reviews`)).items).toMatchObject([
    { stars: 4 },
  ]);

  await worker.delete('/account');
  await phone.see('The job stays completed, but their account was deleted.');
  await phone.tap('The request was cancelled');
  await phone.see('Under way', /^They deleted their account/, 'Find someone else');
});
