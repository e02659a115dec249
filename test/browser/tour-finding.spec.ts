import { times } from '../support/api';
import { busyTown, LONG_NAME } from '../support/busy-town';
import { ALWAYS_ON_DUTY } from '../support/finding';
import { CLUJ, FLORESTI, northOf } from '../support/places';
import { tour } from '../support/tour';

tour('finding an installer', async ({ server, openPhone, w, visit }) => {
  const { client, firm } = await busyTown(server);
  await firm.put('/me/schedule', ALWAYS_ON_DUTY);
  await server.installer({ displayName: 'Dan Florea', ...FLORESTI });
  await times(2, () => server.installer({ displayName: 'Radu Pop', ...northOf(CLUJ, -5) }));
  const phone = await openPhone({ user: client });
  const type = (text) => phone.fill({ [w.places.search]: text });
  const place = new RegExp(`^${w.filters.basedIn}`);
  const alsoCome = w.search.alsoCome.replace('{{city}}', 'Cluj-Napoca');

  await visit(phone, [
    ['search', [], LONG_NAME],
    ['top-rated', [w.topRated.seeAll], w.topRated.nationwide],
    ['profile', ['Ion Instalatorul'], w.installer.workArea],
    ['profile-reviews', [w.installer.tab.reviews], 'Ana P.'],
    ['search-top-rated', [w.common.back, w.common.back], w.topRated.seeAll],
    ['filters', [w.filters.title], w.filters.apply],
    ['place-picker', [place], 'Alba'],
  ]);
  await type('bistrita');
  await visit(phone, [['place-picker-typed', [], 'Bistrița Bârgăului']]);
  await type('Kolozsvár');
  await visit(phone, [
    ['search-map', ['Cluj-Napoca', w.filters.apply, w.places.view.map], alsoCome],
    ['search-map-sheet', ['DF'], 'Dan Florea'],
    [
      'search-empty',
      [w.common.close, w.places.view.list, w.search.tile.water],
      w.search.wayOut.anyCategory,
    ],
    ['favourites', [w.tabs.favourites], LONG_NAME],
  ]);
  await server.query(`UPDATE installers SET last_used_at = now() - interval '61 days'`);
  await visit(phone, [
    ['profile-unpublished', [LONG_NAME], w.installer.unpublishedHint],
    ['favourites-empty', [w.favourites.remove, w.common.back], w.favourites.empty],
  ]);
});
