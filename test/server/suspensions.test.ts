import { expect, test } from 'vitest';

import { idsOf, requestBody, times } from '../support/api';
import { OPERATOR, signInOperator } from '../support/console';
import { holdLock } from '../support/locks';
import { CLUJ, hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';
import { openSocket, signedInSocket } from '../support/socket';
import { eventually } from '../support/surroundings';

const server = await serverForTests({ OPERATOR_EMAILS: OPERATOR });

const listed = async () =>
  idsOf((await server.guest.get('/installers', { lat: CLUJ.lat, lng: CLUJ.lng })).items);

async function lift(operator, { email }) {
  const { html } = await operator.open(`/console/people?q=${encodeURIComponent(email)}`);
  await operator.decide('lift', /lift\/([\w-]+)/.exec(html)[1], { reason: 'Am greșit.' });
}

test('a suspension ends sign-ins and open work, hides the profile, and can be lifted', async () => {
  const [client, installer] = [await server.client(), await server.installer()];
  await server.rate(installer, [5, 5, 5]);
  await client.put(`/favourites/${installer.id}`);
  const job = await server.assignedJob(client, installer);
  const request = await client.postRequest();
  await installer.apply(request);
  const phone = await signedInSocket(server.url, installer);
  const shown = async () => ({
    search: await listed(),
    top: idsOf((await server.guest.get('/installers/top')).items),
    favourites: idsOf((await client.get('/favourites')).items),
    page: (await server.guest.call('GET', `/installers/${installer.id}`)).status,
    reviews: (await server.guest.call('GET', `/installers/${installer.id}/reviews`)).status,
  });

  const operator = await signInOperator(server);
  await operator.decide('suspend', installer.id);
  expect(await phone.closed).toBe(4401);
  expect((await installer.call('GET', '/me')).status).toBe(401);
  expect(await shown()).toEqual({ search: [], top: [], favourites: [], page: 404, reviews: 404 });
  expect(await client.get(`/requests/${job.id}`)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'removed',
  });
  expect(await client.alertTypes()).toContain('request_cancelled');
  expect((await client.get(`/requests/${request.id}`)).applications[0].status).toBe('withdrawn');
  const missed = await client.postRequest();
  expect(missed.notifiedCount).toBe(0);
  expect((await operator.open('/console/overview')).text).toContain('5 / 6');

  await lift(operator, installer);
  const back = [installer.id];
  expect(await shown()).toEqual({
    search: back,
    top: back,
    favourites: back,
    page: 200,
    reviews: 200,
  });
  expect((await client.get(`/requests/${missed.id}`)).notifiedCount).toBe(1);
});

test('a suspended person reads why, can only export or delete, and is still suspended on returning', async () => {
  const client = await server.client();
  const [name] = client.email.split('@');
  const operator = await signInOperator(server);
  await operator.decide('suspend', client.id);

  const { token, profile } = await server.guest.post('/auth/login', {
    email: client.email,
    password: client.password,
  });
  expect(profile.suspension).toMatchObject({ ground: 'fraud', reason: 'Cere avans.' });
  const call = (method, path, body?) =>
    server.guest.call(method, path, body, { authorization: `Bearer ${token}` });
  expect((await call('POST', '/requests', requestBody())).body.code).toBe('account_suspended');
  const phone = await openSocket(server.url);
  phone.socket.send(JSON.stringify({ type: 'auth', token }));
  await phone.closed;
  expect(phone.frames).toEqual([]);
  expect((await call('GET', '/me/export')).status).toBe(200);
  expect((await call('DELETE', '/account')).status).toBe(204);

  const returned = await server.client({ email: `${name}+nou@example.com` });
  await expect(returned.postRequest()).rejects.toThrow('account_suspended');
  await returned.delete('/account');
  const { put, password } = await server.client();
  await expect(put('/me/email', { email: client.email, password })).rejects.toThrow('email_taken');
  expect(JSON.stringify(await server.query('TABLE suspensions'))).not.toContain(name);

  await lift(operator, client);
  expect((await (await server.client({ email: client.email })).get('/me')).suspension).toBeNull();
});

test('a post that was let in just before a suspension does not land after it', async () => {
  const client = await server.client();
  const operator = await signInOperator(server);
  const lock = await holdLock(server, 'LOCK decisions');
  const suspending = operator.decide('suspend', client.id);
  await lock.waitedForBy(1);
  const posting = client.call('POST', '/requests', requestBody());
  await lock.waitedForBy(2);
  await lock.release();
  await suspending;
  expect((await posting).body.code).toBe('account_suspended');
});

test('a suspension that has no account left is forgotten after three years', async () => {
  const [gone, staying] = [await server.client(), await server.client()];
  const operator = await signInOperator(server);
  for (const { id } of [gone, staying]) await operator.decide('suspend', id);
  await operator.decide('erase', gone.id);
  server.setTime(hoursFromNow(24 * 1096));
  await server.runJob('tidy_up');
  expect((await (await server.client({ email: gone.email })).get('/me')).suspension).toBeNull();
  const { email, password } = staying;
  expect(
    (await server.guest.post('/auth/login', { email, password })).profile.suspension,
  ).not.toBeNull();
});

test('profiles that share a phone number are flagged, and the ticked ones suspended together', async () => {
  const [owner, ...copies] = await times(4, () => server.installer());
  const outsider = await server.installer({ phone: '0755000111' });
  const operator = await signInOperator(server);
  const [flag, ...others] = await operator.queued('flags');
  expect(others).toEqual([]);
  expect((await operator.open(`/console/flags/${flag}`)).text).toContain('Accounts: 4');

  await expect(operator.decide('suspend-group', flag)).rejects.toThrow('Tick at least one');
  await operator.decide('suspend-group', flag, { person: idsOf([...copies, outsider]) });
  expect((await listed()).sort()).toEqual(idsOf([owner, outsider]).sort());
  await owner.publish({ description: 'Același număr' });
  expect(await operator.queued('flags')).toEqual([]);
});

test('the alerts that a suspended group had taken go to the installers behind it', async () => {
  const copies = await times(20, () => server.installer());
  const honest = await server.installer({ phone: '0755000111', lat: CLUJ.lat + 0.02 });
  const client = await server.client();
  const request = await client.postRequest();
  expect(await honest.alerts()).toEqual([]);

  const operator = await signInOperator(server);
  const [flag] = await operator.queued('flags');
  await operator.decide('suspend-group', flag, { person: idsOf(copies) });
  await eventually(async () => (await client.get(`/requests/${request.id}`)).notifiedCount === 1);
  expect(await honest.alertTypes()).toEqual(['new_request_nearby']);
});

test('a dismissed flag comes back when its group grows, and goes when the group does', async () => {
  const join = (email) => server.signUp('client', { email });
  const accounts = [await join('ana.pop@gmail.com'), await join('anapop+2@googlemail.com')];
  await join('ana.pop@yahoo.com');
  await join('anapop@yahoo.com');
  const operator = await signInOperator(server);
  await operator.decide('dismiss-flag', ...(await operator.queued('flags')));
  expect(await operator.queued('flags')).toEqual([]);

  await join('a.n.a.pop@gmail.com');
  expect(await operator.queued('flags')).toHaveLength(1);
  for (const account of accounts) await account.delete('/account');
  await server.runJob('announce_queue');
  expect(await server.query('TABLE flags')).toEqual([]);
});

test('a third review from one client is flagged, and removing them all recounts the rating', async () => {
  const installer = await server.installer();
  const friend = await server.client({ phone: '0755000111' });
  await server.rate(installer, [2]);
  const operator = await signInOperator(server);
  for (let written = 0; written < 3; written++) {
    expect(await operator.queued('flags')).toEqual([]);
    await friend.post(`/requests/${(await server.completedJob(friend, installer)).id}/review`, {
      stars: 5,
    });
  }
  await operator.decide('remove-reviews', ...(await operator.queued('flags')));
  expect(await server.guest.get(`/installers/${installer.id}`)).toMatchObject({
    ratingAvg: 2,
    ratingCount: 1,
  });
  expect(await operator.queued('flags')).toEqual([]);
});
