import { times } from '../support/api';
import { expect, test } from '../support/browser';
import { ALWAYS_ON_DUTY, filterByPlace, toggle } from '../support/finding';
import { BRASOV, CLUJ, FLORESTI, northOf } from '../support/places';

test('a city lists its own installers, then those who cover it, and becomes the origin', async ({
  server,
  openPhone,
}) => {
  await server.installer({ displayName: 'Local', ...northOf(FLORESTI, 7), radiusKm: 5 });
  await server.installer({ displayName: 'Visitor' });
  await server.installer({ displayName: 'Homebody', radiusKm: 5 });
  const phone = await openPhone({ position: { lat: 48.2, lng: 16.37 } });
  await phone.tap('Find an installer');
  await phone.see(/^Your position is outside Romania/);
  await phone.fill({ 'Town, commune or village': 'Zăpodioara' });
  await phone.see('We cannot find this place', /Add its commune/);
  await phone.pickPlace('Tg. Mures', 'Târgu Mureș');
  await filterByPlace(phone, 'floresti cluj', 'Florești');
  await phone.see('Distances from Florești', 'Based in Florești', 'Also working in Florești');
  await expect(phone.cards).toHaveText([
    /Local.*Does not cover your area/,
    /Visitor.*Covers your area/,
  ]);
});

test('tiles filter in one tap, chips remove filters, and both are remembered', async ({
  server,
  openPhone,
}) => {
  await server.installer({ displayName: 'Plumber' });
  await server.installer({ displayName: 'Heater', categories: ['thermal'] });
  const phone = await openPhone();
  await phone.tap('Find an installer');
  await toggle(phone, 'Thermal');
  await phone.page.reload();
  await expect(phone.cards).toHaveText([/Heater/]);
  await phone.tap('Remove the filter Thermal');
  await expect(phone.cards).toHaveCount(2);
});

test('two chips keep those who are on duty and those who come here', async ({
  server,
  openPhone,
}) => {
  await server.installer({ displayName: 'Sleeping' });
  const homebody = await server.installer({ displayName: 'Homebody', ...FLORESTI, radiusKm: 5 });
  await homebody.put('/me/schedule', ALWAYS_ON_DUTY);
  const phone = await openPhone();
  await phone.tap('Find an installer');
  await toggle(phone, 'Available now');
  await expect(phone.cards).toHaveText([/Homebody/]);
  await toggle(phone, 'Comes to my area');
  await phone.see('No matching installer is available now');
  await phone.tap('Include those who are off duty');
  await expect(phone.cards).toHaveText([/Sleeping/]);
});

test('an empty result names the filter in the way and offers a step that works', async ({
  server,
  openPhone,
}) => {
  await server.installer({ displayName: 'Nearby', ...northOf(CLUJ, 18), radiusKm: 5 });
  await server.installer({ displayName: 'Brașovean', ...BRASOV, radiusKm: 5 });
  const phone = await openPhone();
  await phone.tap('Find an installer', 'Filters', 'Best rated', '5 km', 'Apply');
  await phone.see('No installer within 5 km');
  await phone.tap('Search up to 25 km');
  await expect(phone.cards).toHaveText([/Nearby/]);
  await phone.see('Best rated');

  await filterByPlace(phone, 'brasov', 'Brașov');
  await phone.see('Installers in Brașov are over 25 km from Cluj-Napoca');
  await phone.tap('Measure from Brașov');
  await expect(phone.cards).toHaveText([/Brașovean/]);

  await filterByPlace(phone, 'codlea', 'Codlea');
  await phone.see('No matching installer is based in Codlea');
  await phone.tap('Search all of Brașov county');
  await expect(phone.cards).toHaveText([/Brașovean/]);
  await phone.see('From your position · Cluj-Napoca');
});

test('the list pages, and installers who share a point on the map can each be reached', async ({
  server,
  openPhone,
}) => {
  await times(23, (index) =>
    server.installer({ displayName: `Number ${index}`, ...northOf(CLUJ, Math.max(2, index)) }),
  );
  const phone = await openPhone();
  await phone.tap('Find an installer');
  await expect(async () => {
    await phone.cards.last().scrollIntoViewIfNeeded();
    await expect(phone.text('Number 22')).toBeVisible({ timeout: 500 });
  }).toPass();
  await phone.tap('Filters', '5 km', 'Apply', 'Map', '3 installers here');
  await expect(phone.cards).toHaveCount(3);
  await phone.tap('Number 1');
  await phone.see('Profile', 'Number 1');
});

test('a guest who taps the heart signs in, comes back, and finds it saved', async ({
  server,
  openPhone,
}) => {
  await server.installer();
  const user = await server.client();
  const phone = await openPhone();
  await phone.tap('Find an installer', 'Ion Instalatorul', 'Add to favourites');
  await phone.signIn(user);
  await expect(phone.control('Remove from favourites')).toBeVisible();
  await expect.poll(async () => (await user.get('/favourites')).items).toHaveLength(1);
});

test('a failing server gives a retry toast that works', async ({ server, openPhone }) => {
  await server.installer();
  const phone = await openPhone();
  await phone.page.route(
    '**/installers?*',
    (route) => route.fulfill({ status: 503, json: { code: 'unavailable' } }),
    { times: 2 },
  );
  await phone.tap('Find an installer');
  await phone.see('We could not load this');
  await phone.page.getByRole('alert').getByText('Retry', { exact: true }).click();
  await expect(phone.cards).toHaveCount(1);
});
