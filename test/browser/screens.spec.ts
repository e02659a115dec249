import { createRequire } from 'node:module';

import { picture, times } from '../support/api';
import { expect, test } from '../support/browser';
import { inspectScreen } from '../support/inspect-screen';
import { CLUJ, hoursFromNow, northOf } from '../support/places';

// The app's files are CommonJS to Node.
const require = createRequire(import.meta.url);

const LONG_NAME = 'Instalații Termice și Sanitare Constantinescu-Brâncoveanu și Asociații';
const LONG_TITLE = 'Centrala termică pierde presiune și se oprește noaptea, cu eroare pe afișaj';

async function busyTown(server) {
  const installer = await server.installer({
    ...northOf(CLUJ, 1),
    categories: ['thermal', 'sanitary'],
  });
  const firm = await server.installer({
    displayName: LONG_NAME,
    kind: 'company',
    categories: ['sanitary', 'renewable', 'post_install_repair'],
    ...northOf(CLUJ, 4),
  });
  await installer.put('/me/schedule', {
    slots: [1, 2].flatMap((weekday) =>
      [480, 840].map((startMin) => ({ weekday, startMin, endMin: startMin + 240 })),
    ),
  });
  await server.rate(installer, [5, 4, 5]);
  const client = await server.client();
  const photoIds = await times(
    2,
    async (index) =>
      (await client.upload(await picture(['tan', 'silver'][index]).jpeg().toBuffer())).id,
  );
  await server.completedJob(client, installer, { title: 'Gata' });
  await server.assignedJob(client, installer, { title: 'În lucru' });
  await firm.apply(await client.postRequest({ title: LONG_TITLE, photoIds }), {
    priceEstimateRon: 1250,
  });
  await client.put(`/favourites/${firm.id}`);
  await server.query('UPDATE notifications SET delivered = true');
  return { installer, firm, client };
}

for (const language of ['ro', 'en']) {
  const w = require(`../../lib/i18n/${language}`)[language];

  /** Each stop is a picture's name, the taps that lead there, and a text that shows it has loaded. */
  async function tour(phone, stops) {
    for (const [name, taps, loaded] of stops) {
      await phone.tap(...taps);
      await phone.see(loaded);
      await inspectScreen(phone, `${language}-${name}`);
    }
  }
  const { back, close, next } = w.common;

  test.describe(`every screen in ${language}`, () => {
    test.slow();

    test('as a guest', async ({ server, openPhone }) => {
      await busyTown(server);
      const phone = await openPhone({ locale: language });
      await tour(phone, [
        ['welcome', [], w.welcome.title],
        ['sign-up-role', [w.auth.signUp], w.auth.roleQuestion],
        ['sign-up-details', [w.auth.role.client.title, w.auth.signUp], w.field.required],
        ['privacy', [w.auth.privacy], /alerte@racord/],
        ['search', [back, back, back, w.welcome.browse], LONG_NAME],
        ['filters', [w.filters.title], w.filters.distance],
        ['place-picker', [w.filters.anywhere, 'Alba'], 'Aiud'],
        ['search-empty', ['Aiud', w.filters.apply], w.search.wayOut.anyPlace],
        ['top-rated', [w.search.wayOut.anyPlace, w.topRated.seeAll], 'Ion Instalatorul'],
        ['profile', ['Ion Instalatorul'], w.installer.services],
        ['profile-reviews', [w.installer.tab.reviews], 'Ana P.'],
        ['search-map', [back, back, w.places.view.map], 'II'],
        ['guest-requests', [w.tabs.requests], w.auth.needed],
        ['about', [w.tabs.account, w.about.title], /1\.\d+\.\d+/],
        ['sign-in', [back, w.auth.signIn], w.auth.welcomeBack],
        ['password-forgot', [w.password.forgot], w.password.forgotHint],
      ]);
      await phone.fill({ [w.auth.email]: 'ana@example.com' });
      await tour(phone, [['password-reset', [w.password.sendCode], w.password.new]]);
    });

    test('as a client', async ({ server, openPhone }) => {
      const { client, firm } = await busyTown(server);
      await firm.put('/me/inactive', { inactiveUntil: hoursFromNow(200) });
      const phone = await openPhone({ user: client, locale: language });
      await tour(phone, [
        ['requests', [w.tabs.requests], LONG_TITLE],
        ['request-client', [LONG_TITLE], LONG_NAME],
        ['accept', [w.application.accept.yes], w.application.accept.title],
        ['applications-received', [close], LONG_NAME],
        [
          'review',
          [back, w.myRequests.group.closed, 'Gata', w.review.form.open],
          w.review.question,
        ],
        ['favourites', [close, back, w.tabs.favourites], LONG_NAME],
        ['account', [w.tabs.account], w.account.edit],
        ['account-edit', [w.account.edit], w.account.name],
        ['email-confirm', [back, w.email.confirm], w.email.code],
        ['email-change', [w.email.wrongAddress], w.email.changeHint],
        ['draft-category', [back, back, w.tabs.post], w.draft.category.title],
      ]);
      await phone.tap(w.category.sanitary);
      await phone.fill({
        [w.draft.text.titleLabel]: 'Țeavă spartă',
        [w.draft.text.description]: LONG_TITLE,
      });
      await phone.addPhotos(['tan', 'silver'], w.photos);
      await tour(phone, [
        ['draft-description', [], w.photos.sent],
        ['draft-place', [next, w.places.usePosition], 'Cluj-Napoca, Cluj'],
        ['pin-map', [w.places.useMap], w.places.pinHint],
        ['draft-window', [w.places.pinConfirm, next], w.draft.window.title],
        ['draft-summary', [w.draft.window.preset.asap], /1[.,]0 km/],
      ]);
    });

    test('as an installer', async ({ server, openPhone }) => {
      const phone = await openPhone({ user: (await busyTown(server)).installer, locale: language });
      await tour(phone, [
        ['opportunities', [], LONG_TITLE],
        ['request-installer', [LONG_TITLE], w.request.area],
        ['photo', [w.photos.numbered.replace('{{number}}', '1')], /1 \w+ 2/],
        ['apply', [back, w.application.form.open], w.application.price],
        ['opportunities-map', [close, back, w.places.view.map], '1'],
        ['notifications', [new RegExp(`^${w.alerts.title},`)], w.alertType.review_received],
        ['applications', [back, w.tabs.applications], 'În lucru'],
        ['job', ['În lucru'], w.request.outcome.assigned],
        [
          'inactive-period',
          [back, w.tabs.availability, w.away.plan, w.away.quick.week],
          w.away.first,
        ],
        ['availability', [w.common.save], w.away.current.text],
        ['schedule', [w.schedule.change], w.schedule.typingHint],
        ['setup-identity', [back, w.tabs.account, w.account.edit], w.setup.identity],
        ['setup-services', [next], w.setup.services],
        ['setup-area', [next], w.setup.area],
      ]);
    });

    test('empty, loading, failed and offline', async ({ server, openPhone }) => {
      const phone = await openPhone({ user: await server.client(), locale: language });
      await tour(phone, [
        ['empty-favourites', [w.tabs.favourites], w.favourites.empty],
        ['empty-notifications', [w.alerts.title], w.alerts.empty],
      ]);
      let fail;
      const failing = new Promise((resolve) => (fail = resolve));
      await phone.page.route('**/requests/mine*', (route) => failing.then(() => route.abort()));
      await tour(phone, [['loading', [back, w.tabs.requests], w.myRequests.title]]);
      await expect(phone.labelled(w.common.loading)).toBeVisible();
      fail();
      await tour(phone, [['failed', [], w.common.loadFailed]]);
      await phone.setOffline(true);
      await tour(phone, [['offline', [], w.common.needsNetwork]]);
    });
  });
}
