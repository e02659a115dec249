import { DateTime } from 'luxon';

import { tour } from '../support/tour';

const TODAY = DateTime.now().setZone('Europe/Bucharest');
const days = (first, last) => ({
  from: TODAY.plus({ days: first }).startOf('day').toISO(),
  until: TODAY.plus({ days: last }).endOf('day').toISO(),
});

tour('setup', async ({ server, openPhone, w, visit }) => {
  const phone = await openPhone({ user: await server.signUp('installer') });
  await phone.fill({ [w.setup.displayName]: 'Termo Ardeal', [w.account.phone]: '0733111222' });
  await visit(phone, [
    ['setup-identity', [w.installer.kind.company, w.common.next], w.field.required],
    ['setup-account', [w.tabs.account], w.account.signOut.yes],
    ['setup-services', [w.common.close, w.installer.kind.person, w.common.next], w.setup.services],
  ]);
  await phone.inView(phone.page.getByRole('checkbox')).first().click();
  await visit(phone, [
    ['setup-area', [w.common.next, w.places.usePosition], 'Cluj-Napoca, Cluj'],
    ['setup-hours', [w.common.next], w.setup.hours],
  ]);
});

tour('hours and inactive periods', async ({ server, openPhone, w, visit }) => {
  const [user, client] = [await server.installer(), await server.client()];
  await server.assignedJob(client, user);
  await user.apply(await client.postRequest({ title: 'Montat baterie de duș' }));
  await user.post('/notifications/read');
  await user.put('/me/inactive-periods', { periods: [days(2, 5), days(20, 20), days(200, 224)] });
  const slots = [
    [1, 8, 12],
    [1, 13, 17],
    [2, 22, 24],
    [3, 0, 6],
    [4, 8, 17],
  ];
  await user.put('/me/schedule', {
    slots: slots.map(([weekday, start, end]) => ({
      weekday,
      startMin: start * 60,
      endMin: end * 60,
    })),
  });
  const remove = new RegExp(`^${w.inactive.remove.replace('{{days}}', '')}`);
  await visit(await openPhone({ user }), [
    [
      'inactive-period',
      [w.tabs.availability, w.inactive.plan, w.inactive.quick.tomorrow],
      w.inactive.commitmentsHint,
    ],
    ['availability', [w.inactive.saveAnyway], w.inactive.underWay],
    ['remove-period', [remove], w.inactive.removal.title],
    ['schedule', [w.common.notNow, w.schedule.change], w.schedule.typingHint],
  ]);
});

tour('keeping a profile published', async ({ server, openPhone, visit }) => {
  const phone = await openPhone();
  await server.installer();
  const [{ token }] = await server.query('SELECT unsubscribe_token AS token FROM profiles');
  await phone.page.goto(`${server.url}/keep/${token}`);
  const button = 'Păstrează-mi profilul publicat';
  await visit(phone, [
    ['keep-profile', [], button],
    ['profile-kept', [button], 'Profilul tău este publicat'],
  ]);
});
