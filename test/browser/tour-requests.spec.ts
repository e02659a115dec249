import { times } from '../support/api';
import { busyTown, LONG_NAME, LONG_TITLE } from '../support/busy-town';
import { CLUJ, northOf } from '../support/places';
import { tour } from '../support/tour';

const MESSAGES = [
  'Pot ajunge într-o oră. Prețul include deplasarea.',
  'Bună ziua! Este țeavă de cupru sau PPR? Dacă e de cupru, aduc și trusa de lipit. Piesele se plătesc separat, pe bon.',
  'Vin mâine dimineață să văd despre ce e vorba.',
];

tour("a client's requests", async ({ server, openPhone, w, visit }) => {
  const { client, installer, firm } = await busyTown(server);
  const others = await times(2, (index) =>
    server.installer({
      displayName: ['Ștefan Țurcanu', 'Aqua Service'][index],
      ...northOf(CLUJ, 2 + index * 5),
    }),
  );
  await client.postRequest({ title: 'Robinet care picură' });
  const flood = await client.postRequest({ urgent: true, address: '' });
  for (const [index, applicant] of [installer, ...others].entries())
    await applicant.apply(flood, { message: MESSAGES[index], priceEstimateRon: [350, 200][index] });
  await firm.post(`/requests/${flood.id}/decline`);
  const dropped = await server.assignedJob(client, installer, { title: 'Montaj boiler' });
  await installer.post(`/requests/${dropped.id}/back-out`);
  await server.query('UPDATE notifications SET delivered = true');

  const { back, close } = w.common;
  const phone = await openPhone({ user: client });
  await visit(phone, [
    ['requests', [w.tabs.requests], LONG_TITLE],
    ['request-posted', ['Robinet care picură'], w.progress.whomToCall],
    ['request-menu', [w.request.menu], w.step.edit],
    ['cancel', [w.step.cancel], w.cancelReason.why],
    ['request-long-names', [close, back, LONG_TITLE], LONG_NAME],
    ['applications-received', [back, flood.title], MESSAGES[0]],
    ['accept', [w.accept.yes], w.accept.title],
  ]);
  const [{ id }] = (await others[1].get('/applications/mine')).items;
  await others[1].put(`/applications/${id}`, { message: MESSAGES[2], priceEstimateRon: 500 });
  await phone.see(w.accept.changed.title);
  await phone.page.getByRole('alert').getByLabel(close).click();
  await visit(phone, [
    ['accept-changed', [], w.accept.now],
    [
      'request-assigned',
      [w.accept.back, back, w.myRequests.group.assigned, 'Calorifer rece'],
      w.step.complete,
    ],
    ['request-backed-out', [back, 'Montaj boiler'], w.heading.installerBackedOut.text],
    ['review', [back, w.myRequests.group.closed, 'Gata', w.step.review], w.review.question],
  ]);
});

tour("an installer's requests", async ({ server, openPhone, w, visit }) => {
  const { client, installer } = await busyTown(server);
  const flood = await client.postRequest({ title: 'Curge din tavan', urgent: true });
  await installer.apply(await client.postRequest({ title: 'Robinet care picură' }), {
    priceEstimateRon: 150,
  });
  await server.assignedJob(client, installer, {
    title: 'Boilerul mamei',
    locality: 'Mănăștur',
    contactName: 'Maria Popescu',
    contactPhone: '0744 555 666',
  });
  await server.query('UPDATE notifications SET delivered = true');

  const { back, close } = w.common;
  const bell = new RegExp(`^${w.alerts.title}`);
  const phone = await openPhone({ user: installer });
  await visit(phone, [
    ['opportunities', [], flood.title],
    ['opportunities-notices', [w.alerts.obstacle.unconfirmed], w.opportunities.widen],
    ['opportunities-map', [w.places.view.map], w.places.view.list],
    ['request-installer', [w.places.view.list, LONG_TITLE], w.request.areaHint],
    ['photo', [w.photos.numbered.replace('{{number}}', '1')], /1 \S+ 2$/],
    ['apply', [back, w.step.apply], w.application.price],
    ['request-applied', [close, back, 'Robinet care picură'], w.application.yours],
    ['notifications', [back, bell], w.alertType.application_accepted],
    ['applications', [back, w.tabs.applications], w.contact.openMap],
    ['request-accepted', ['Boilerul mamei'], 'Maria Popescu'],
    ['back-out', [w.step.back_out], w.question.back_out.title],
    ['applications-closed', [close, back, w.myApplications.group.closed], 'Gata'],
  ]);

  const newcomer = await openPhone({ user: await server.installer({ categories: ['water'] }) });
  await visit(newcomer, [['notifications-empty', [bell], w.alerts.empty]]);
  await client.postRequest({ category: 'water', urgent: true });
  await visit(newcomer, [['banner', [], w.urgent]]);
});
