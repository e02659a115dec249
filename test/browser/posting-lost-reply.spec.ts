import { requestBody } from '../support/api';
import { expect, test } from '../support/browser';
import { CLUJ } from '../support/places';
import { requestsOf } from '../support/requests';

const IN_DOUBT = 'Checking whether this was posted';
const WAS_POSTED = 'Your request “Burst pipe” was posted.';

/** Posts, loses the reply, and keeps the app from asking until the returned function is called. */
async function postIntoSilence(phone, lose = () => phone.cutReply('POST /requests')) {
  const question = /idempotencyKey=/;
  await phone.describeJob();
  await phone.goToSummary();
  await phone.page.route(question, (call) => call.abort());
  await lose();
  await phone.tap('Post request');
  await phone.see(IN_DOUBT, 'Retry');
  return () => phone.page.unroute(question);
}

async function retitle(phone, title) {
  await phone.tap('Burst pipe');
  await phone.fill({ Title: title });
  await phone.tap('Continue');
}

test('a posted draft becomes its request, at a retry, by itself, or after a restart', async ({
  server,
  openPhone,
}) => {
  const installer = await server.installer();
  const user = await server.client();
  const phone = await openPhone({ user });
  await postIntoSilence(phone);
  await phone.tap('Retry');
  await phone.see('Open', '1 installer was alerted');

  await phone.tap('Back');
  await (
    await postIntoSilence(phone)
  )();
  await phone.see('Open', WAS_POSTED);

  await phone.tap('Back');
  const answer = await postIntoSilence(phone);
  const [live] = await requestsOf(user);
  await user.put(`/requests/${live.id}`, requestBody({ title: live.title, description: 'Edited' }));
  await user.post(`/requests/${live.id}/accept`, {
    applicationId: (await installer.apply(live)).id,
  });
  await user.post('/notifications/read');
  await phone.page.reload();
  await phone.tap('Requests');
  await phone.see(IN_DOUBT);
  await answer();
  await phone.see(WAS_POSTED);
  await expect(phone.text(/^(Finish the|Checking whether)/)).toHaveCount(0);
  await phone.tap('Post');
  await phone.see('What kind of job is it?');
  expect(await requestsOf(user)).toMatchObject([
    { status: 'assigned', description: 'Edited' },
    {},
    {},
  ]);
});

test('what was typed since is kept, and the person chooses between an edit and a new request', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  let answer = await postIntoSilence(phone);
  await retitle(phone, 'Two burst pipes');
  const [live] = await requestsOf(user);
  await user.put(`/requests/${live.id}`, { ...live, description: 'Edited on another phone' });
  await answer();
  await phone.see('This request is already posted', 'Edited on another phone');
  await phone.tap('Save changes');
  await phone.see('Open');

  // Pressing Post again, with the question still unanswered, overwrites nothing either.
  await phone.tap('Back');
  answer = await postIntoSilence(phone);
  await retitle(phone, 'Another job');
  await phone.tap('Post request', 'Post as a new request');
  await phone.see('Open', 'Another job');
  await answer();

  await phone.tap('Back');
  answer = await postIntoSilence(phone);
  await retitle(phone, 'Too late');
  await user.post(`/requests/${(await requestsOf(user))[0].id}/cancel`);
  await answer();
  await phone.see(/^The posted request is no longer open/, 'Post as a new request');
  await expect(phone.control('Save changes')).toHaveCount(0);
  expect(await requestsOf(user)).toMatchObject([
    { title: 'Burst pipe', status: 'cancelled' },
    { title: 'Another job' },
    { title: 'Burst pipe' },
    { id: live.id, title: 'Two burst pipes', description: 'Edited on another phone', urgent: true },
  ]);
});

test('discarding asks first, and shows a request that is live instead of hiding it', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  let answer = await postIntoSilence(phone, () => phone.refuse('POST /requests'));
  await phone.tap('Discard draft');
  await phone.see('Discard this draft?');
  await phone.tap('Discard draft');
  await phone.see('The server did not answer. Check your signal and retry.', IN_DOUBT);
  await answer();
  await expect(phone.text(IN_DOUBT)).toHaveCount(0);
  await phone.tap('Retry', 'Post');
  await phone.see('What kind of job is it?');

  // This post is held up on its way, and arrives after the server has said that it has none.
  await phone.tap('Back');
  const sent = phone.page.waitForRequest((call) => call.url().endsWith('/requests'));
  answer = await postIntoSilence(phone, () => phone.refuse('POST /requests'));
  await answer();
  await expect(phone.text(IN_DOUBT)).toHaveCount(0);
  await phone.tap('Discard draft');
  const late = await sent;
  await user.post('/requests', late.postDataJSON(), {
    'idempotency-key': late.headers()['idempotency-key'],
  });
  await phone.tap('Discard draft');
  await phone.see(WAS_POSTED, 'Open', 'Cancel request');
  expect(await requestsOf(user)).toHaveLength(1);
});

test('a draft that release 1.0.0 left with a key is settled too', async ({ server, openPhone }) => {
  const user = await server.client();
  const body = requestBody({ title: 'Burst pipe' });
  const postKey = crypto.randomUUID();
  await user.post('/requests', body, { 'idempotency-key': postKey });
  const { category, description, address, windowStart, windowEnd } = body;
  const openWith = (title) => {
    const window = { windowStart, windowEnd };
    const draft = {
      postKey,
      category,
      title,
      description,
      address,
      pin: CLUJ,
      preset: 'asap',
      window,
      photos: [],
      phone: '',
    };
    const saved = JSON.stringify({ state: { byId: { new: draft } }, version: 1 });
    return openPhone({
      user,
      before: (page) =>
        page.addInitScript((drafts) => sessionStorage.setItem('drafts', drafts), saved),
    });
  };
  await (await openWith('Burst pipe ')).see(WAS_POSTED);

  const phone = await openWith('Typed since');
  await phone.tap('Requests', 'Finish the changes you started', 'Save changes');
  await phone.see('Open');
  expect(await requestsOf(user)).toMatchObject([{ title: 'Typed since', windowEnd }]);
});

test('after a deletion that never arrived, a sign-in that ends later keeps the draft', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  await phone.describeJob();
  await phone.page.route('**/account', (call) => call.abort());
  await phone.tap('Back', 'Back', 'Account', 'Delete account');
  await phone.see('Not now');
  await phone.tap('Delete account');
  await phone.see('Retry');

  await phone.page.evaluate(() => {
    const owner = JSON.parse(sessionStorage.owner);
    owner.state.askedToDeleteAt -= 3_600_000;
    sessionStorage.owner = JSON.stringify(owner);
  });
  await phone.page.reload();
  await phone.tap('Account');
  await phone.see(user.email);
  await server.query('DELETE FROM sessions');
  await phone.see(/^Sign in again to go on/);
  await phone.signIn(user);
  await phone.tap('Requests');
  await phone.see('Finish the request you started', 'Burst pipe');
});
