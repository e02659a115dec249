import { expect, test } from 'vitest';

import { requestBody } from '../support/api';
import { OPERATOR, signInOperator, visitor } from '../support/console';
import { hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';
import { eventually } from '../support/surroundings';

const server = await serverForTests({ OPERATOR_EMAILS: OPERATOR });

const report = async (user, subject, { id }, details = 'Pare o țeapă') =>
  (await user.post('/reports', { subject, id, reason: 'fraud', details })).id;
const noticesOf = async (user) => (await user.get('/notices')).items;

async function mailTo({ email }, subject) {
  await server.letMailGoOut();
  return server.inbox.filter((mail) => mail.to === email && subject.test(mail.subject));
}

test('a removal answers every report of the thing, and gives its author the reason but no name', async () => {
  const client = await server.client();
  await server.confirm(client);
  const reporters = [
    await server.installer({ displayName: 'Vasile Vigilent' }),
    await server.installer(),
  ];
  const photo = await client.upload();
  const request = await client.postRequest({ description: 'Trimite avans', photoIds: [photo.id] });
  const first = await report(reporters[0], 'request', request);
  await report(reporters[1], 'request', request);

  const operator = await signInOperator(server);
  await operator.decide('remove', request.id, { report: first });
  expect(await operator.queued('reports')).toEqual([]);
  expect(await reporters[0].get(`/requests/${request.id}`)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'removed',
    description: '',
    photos: [],
  });
  await eventually(async () => (await server.follow(photo.url)).status === 404);

  const told = { action: 'remove_request', label: request.title, read: false };
  expect(await noticesOf(client)).toMatchObject([
    { ...told, audience: 'author', ground: 'fraud', reason: 'Cere avans.' },
  ]);
  for (const reporter of reporters)
    expect(await noticesOf(reporter)).toMatchObject([
      { ...told, audience: 'reporter', reason: null },
    ]);
  const [statement] = await mailTo(client, /șters o cerere/);
  expect(statement.text).toMatch(/Înșelătorie.*Cere avans.*de un om.*alerte@racord\.example/s);
  const allTheyGet = JSON.stringify([statement.text, await client.get('/me/export')]);
  expect(allTheyGet).not.toMatch(RegExp(`Vigilent|țeapă|${reporters[0].id}`));
  expect(await mailTo(reporters[0], /sesizarea/), 'an unconfirmed address').toEqual([]);

  await expect(operator.decide('remove', request.id)).rejects.toThrow('no longer there');
  expect((await operator.open('/console/log')).text).toMatch(
    RegExp(`Request removed.*Cere avans.*${OPERATOR}`),
  );
  await reporters[0].post('/notices/read', {
    ids: [(await noticesOf(client))[0].id, (await noticesOf(reporters[0]))[0].id],
  });
  expect(await noticesOf(client)).toMatchObject([{ read: false }]);
  expect(await noticesOf(reporters[0])).toMatchObject([{ read: true }]);
});

test('a report keeps what was reported, as text, until a year after its decision', async () => {
  const markup = '<script>alert(1)</script>';
  const client = await server.client({ displayName: markup });
  const installer = await server.installer();
  const photo = await client.upload();
  const request = await client.postRequest({
    title: markup,
    description: 'Trimite avans',
    photoIds: [photo.id],
  });
  const id = await report(installer, 'request', request, `"><img src=x>`);
  const operator = await signInOperator(server);
  const search = `/console/people?q=${encodeURIComponent(markup)}`;
  for (const path of [
    '/console',
    `/console/reports/${id}`,
    `/console/people/${client.id}`,
    search,
  ]) {
    const { html } = await operator.open(path);
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toMatch(/<script|<img src=x/);
  }

  await client.put(`/requests/${request.id}`, requestBody({ description: 'Nimic suspect' }));
  expect((await operator.open(`/console/reports/${id}`)).text).toMatch(
    /Trimite avans.*Nimic suspect/,
  );
  await client.delete('/account');
  await eventually(async () => (await server.follow(photo.url)).status === 404);
  expect((await operator.open(`/console/reports/${id}`)).text).toMatch(
    /Trimite avans.*no longer in the app/,
  );

  await operator.decide('resolve', id);
  const keptAfter = async (days) => {
    server.setTime(hoursFromNow(days * 24));
    await server.runJob('tidy_up');
    server.setTime(undefined);
    const pages = [`/console/reports/${id}`, `/console/photos/${photo.id}`];
    return Promise.all(pages.map(async (path) => (await operator.open(path)).status));
  };
  expect(await keptAfter(364)).toEqual([200, 200]);
  expect(await keptAfter(366)).toEqual([404, 404]);
});

test('a dismissal needs a reason, gives it to the reporter alone, and happens once', async () => {
  const [client, installer] = [await server.client(), await server.installer()];
  const id = await report(client, 'installer', installer);
  const operator = await signInOperator(server);
  await expect(operator.decide('dismiss', id, { reason: '  ' })).rejects.toThrow('Give a reason');
  const dismiss = () => operator.decide('dismiss', id, { reason: 'Nu încalcă nimic.' });
  await Promise.allSettled([dismiss(), dismiss()]);
  expect(await noticesOf(client)).toMatchObject([
    { action: 'dismiss', reason: 'Nu încalcă nimic.' },
  ]);
  expect(await noticesOf(installer)).toEqual([]);
  expect(await server.query('TABLE decisions')).toHaveLength(1);
});

test('an application, a review and a photo can each be removed', async () => {
  const [client, installer] = [await server.client(), await server.installer()];
  await server.rate(installer, [5, 1]);
  const [unfair] = (await client.get(`/installers/${installer.id}/reviews`)).items;
  const [kept, removed, avatar] = [
    await client.upload(),
    await client.upload(),
    await installer.upload(),
  ];
  await installer.patch('/me', { photoId: avatar.id });
  const request = await client.postRequest({ photoIds: [removed.id, kept.id] });
  const application = await installer.apply(request);

  const operator = await signInOperator(server);
  for (const { id } of [unfair, application]) await operator.decide('remove', id);
  for (const { id } of [removed, avatar]) await operator.decide('remove-photo', id);

  expect(await client.get(`/installers/${installer.id}`)).toMatchObject({
    ratingAvg: 5,
    ratingCount: 1,
    photoUrl: null,
  });
  expect(await client.get(`/requests/${request.id}`)).toMatchObject({
    status: 'open',
    photos: [{ id: kept.id }],
    applications: [{ status: 'rejected', message: '' }],
  });
  await eventually(async () => (await server.follow(removed.url)).status === 404);
  await expect(client.postRequest({ photoIds: [removed.id] })).rejects.toThrow('unknown_photo');
  expect((await noticesOf(installer)).map(({ action }) => action)).toEqual([
    'remove_photo',
    'remove_application',
  ]);
});

test('someone without an account gets a receipt and then the outcome, in their language', async () => {
  const installer = await server.installer();
  const witness = { email: 'martor@example.com' };
  await visitor(server.url).submit('/support?lang=en', {
    ...witness,
    location: `racord://installers/${installer.id}`,
    reason: 'personal_data',
    details: 'That is my number',
    goodFaith: 'on',
  });
  const operator = await signInOperator(server);
  const [id] = await operator.queued('reports');
  expect((await operator.open(`/console/reports/${id}`)).text).toMatch(/my number.*Lucrez curat/);
  await operator.decide('suspend', installer.id);
  expect(await mailTo(witness, /received your report/)).toHaveLength(1);
  const [outcome] = await mailTo(witness, /answer/);
  expect(outcome.text).toContain('We suspended the account');
});

test('the operator exports and erases a person, who is told of both', async () => {
  const client = await server.client();
  await server.confirm(client);
  await client.postRequest();
  const operator = await signInOperator(server);
  const download = await operator.decide('export', client.id, { reason: 'Ai cerut prin e-mail.' });
  expect(download.headers.get('content-disposition')).toMatch(/^attachment/);
  expect(JSON.parse(download.html).requests).toEqual((await client.get('/me/export')).requests);

  await operator.decide('erase', client.id, { reason: 'Ai cerut prin e-mail.' });
  expect((await client.call('GET', '/me')).status).toBe(401);
  expect(await mailTo(client, /copie a datelor|a fost șters/)).toHaveLength(2);
  const { text } = await operator.open('/console/log');
  expect(text).toMatch(/Account erased.*Data exported/);
  expect(text).not.toContain('Ana Popescu');
});

test('a person is found by what an operator would have at hand', async () => {
  const person = await server.installer(
    {
      displayName: 'Ștefan Țurcanu',
      kind: 'company',
      companyName: 'Apă Caldă SRL',
      phone: '0744555666',
    },
    { email: 'stefan.turcanu@gmail.com' },
  );
  const application = await person.apply(await (await server.client()).postRequest());
  const operator = await signInOperator(server);
  const find = async (typed) => {
    const { html } = await operator.open(`/console/people?q=${encodeURIComponent(typed)}`);
    return [...html.matchAll(/people\/([\w-]+)/g)].map(([, id]) => id);
  };
  const ways = [
    'turcanu stefan',
    'ŞTEFAN',
    'apa calda',
    '0744 555 666',
    'StefanTurcanu+x@gmail.com',
  ];
  for (const typed of [
    ...ways,
    `https://racord.example/open/installers/${person.id}`,
    application.id,
  ])
    expect(await find(typed), typed).toEqual([person.id]);
  for (const typed of ['%', "a'b\\ | !(", 'Nimeni']) expect(await find(typed), typed).toEqual([]);
});

test('the overview counts requests by Bucharest day, and unanswered ones beside the installers', async () => {
  server.setTime('2030-03-09T22:30:00Z');
  const window = { windowStart: '2030-03-11T08:00:00Z', windowEnd: '2030-03-11T12:00:00Z' };
  const [client, installer] = [await server.client(), await server.installer()];
  await installer.apply(await client.postRequest(window));
  await client.postRequest({ ...window, category: 'thermal' });
  const { text } = await (await signInOperator(server)).open('/console/overview');
  expect(text).toContain('50% 1 / 2');
  expect(text).toContain('10 March 2 1 9 March 0 0');
  expect(text).toContain('Cluj 0 1 without an offer 1 0 0 0 0 0 Alba');
  expect(text).toContain('Can be stored');
});
