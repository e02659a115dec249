import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { accountSteps } from '../support/accounts';
import { idsOf, times } from '../support/api';
import { CLUJ } from '../support/places';
import { serverForTests } from '../support/server';
import { eventually } from '../support/surroundings';

const server = await serverForTests();
const { signIn } = accountSteps(server);

test("an export holds all of a person's own data, and nothing private of anyone else", async () => {
  const [installer, rival] = [await server.installer(), await server.installer()];
  const client = await server.client();
  const photo = await client.upload();
  const done = await server.completedJob(client, installer, {
    photoIds: [photo.id],
    contactName: 'Bunica',
  });
  await client.post(`/requests/${done.id}/review`, { stars: 4, comment: 'Bine' });
  const open = await client.postRequest();
  await rival.apply(open, { message: 'Oferta rivalului' });
  await client.put(`/favourites/${installer.id}`);
  await client.post('/devices', { token: 'her-phone', platform: 'ios' });
  await client.post('/reports', {
    subject: 'installer',
    id: installer.id,
    reason: 'spam',
    details: 'Reclamă',
  });
  await client.post('/blocks', { subject: 'installer', id: rival.id });
  await installer.put('/me/schedule', { slots: [{ weekday: 1, startMin: 480, endMin: 960 }] });

  const hers = await client.get('/me/export');
  expect(hers).toMatchObject({
    profile: { email: client.email, phone: '+40722123456', termsVersion: 1 },
    requests: [
      { address: done.address, contactName: 'Bunica', photoIds: [photo.id] },
      { id: open.id },
    ],
    photos: [{ url: photo.url }],
    reviewsWritten: [{ stars: 4, comment: 'Bine' }],
    favourites: [{ installerId: installer.id }],
    signIns: [{ installationId: 'her-phone' }],
    reports: [{ details: 'Reclamă' }],
    blocks: [{ subject: 'installer' }],
  });
  const his = await installer.get('/me/export');
  expect(his).toMatchObject({
    installerProfile: { description: 'Lucrez curat.', radiusKm: 25 },
    schedule: [{ weekday: 1 }],
    applications: [{ message: 'Pot veni azi.', status: 'accepted' }],
    reviewsReceived: [{ comment: 'Bine', authorName: 'Ana P.' }],
  });
  expect(his.notifications).toHaveLength((await installer.alerts()).length);
  for (const secret of [installer.email, 'argon2', client.token])
    expect(JSON.stringify(hers)).not.toContain(secret);
  for (const secret of [
    client.id,
    client.email,
    'Popescu',
    '722123456',
    'Ascunsă',
    'Bunica',
    'rivalului',
    'Reclamă',
  ])
    expect(JSON.stringify(his)).not.toContain(secret);
});

test("a deleted installer's place among the 20 goes to the next nearest, or leaves the count", async () => {
  const [first, second] = await times(20, () => server.installer());
  const next = await server.installer({ lat: CLUJ.lat + 0.05 });
  const client = await server.client();
  const { id } = await client.postRequest();
  const alerted = async () => (await client.get(`/requests/${id}`)).notifiedCount;
  expect(await next.alertTypes()).toEqual([]);

  await first.delete('/account');
  await eventually(async () => (await next.alertTypes()).includes('new_request_nearby'));
  expect(await alerted()).toBe(20);
  await second.delete('/account');
  expect(await alerted()).toBe(19);
});

test('while an installer is being erased posts go on without them, and a job finishes a cut erasure', async () => {
  const [leaving, staying] = [await server.installer(), await server.installer()];
  const client = await server.client();
  const assigned = await server.assignedJob(client, leaving);
  await server.letMailGoOut();

  const holder = new Client(server.settings.DATABASE_URL);
  onTestFinished(() => holder.end());
  await holder.connect();
  await holder.query('BEGIN');
  await holder.query('SELECT FROM notifications WHERE user_id = $1 FOR UPDATE', [leaving.id]);
  const deletion = leaving.call('DELETE', '/account');
  const erasure = await eventually(async () => {
    const waiting = await server.query(`SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'DELETE FROM notifications%'`);
    return waiting[0];
  });

  expect((await client.postRequest()).notifiedCount).toBe(1);
  expect(idsOf((await server.guest.get('/installers', CLUJ)).items)).toEqual([staying.id]);
  expect(await server.query('SELECT pg_terminate_backend($1) AS cut', [erasure.pid])).toEqual([
    { cut: true },
  ]);
  expect((await deletion).status).toBe(204);
  await holder.query('ROLLBACK');

  expect((await server.guest.call('GET', `/installers/${leaving.id}`)).status).toBe(404);
  expect((await leaving.call('GET', '/me')).status).toBe(401);
  expect((await signIn(leaving, leaving.password)).status).toBe(401);
  await server.client({ email: leaving.email });

  await server.runJob('erase_closed_accounts');
  expect(await server.query('SELECT FROM profiles WHERE id = $1', [leaving.id])).toEqual([]);
  expect((await client.get(`/requests/${assigned.id}`)).cancelReason).toBe('account_deleted');
});
