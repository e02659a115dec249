import { expect, test } from '../support/browser';
import { CLUJ } from '../support/places';
import { requestsOf } from '../support/requests';

test('with no location and no map, a village is enough, in eight taps', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user, position: null, path: '/?no-map' });
  await phone.tap('Back');
  phone.taps = 0;
  await phone.describeJob();
  await phone.tap('Continue', /^City and county/);
  await phone.pickPlace('luna de sus', 'Luna de Sus');
  await phone.see('Florești, Cluj');
  await expect(phone.control('Pick on the map')).toHaveCount(0);
  await phone.tap('Continue', 'This week', 'Post request');
  await phone.see('Open');
  expect(phone.taps).toBe(8);
  expect(await requestsOf(user)).toMatchObject([
    { city: 'Florești', locality: 'Luna de Sus', lng: expect.closeTo(23.43, 1) },
  ]);
});

test('the map moves under the pin, and correcting the city can leave the pin where it was', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  await phone.see(/^From your position/);
  await phone.describeJob();
  await phone.tap('Continue', 'Pick on the map');
  const map = phone.page.locator('.leaflet-container');
  await expect(async () => {
    await map.press('Shift+ArrowLeft');
    await expect(phone.text(/Florești, Cluj$/)).toBeVisible({ timeout: 500 });
  }).toPass();
  await phone.tap('Use this spot', /^City and county/);
  await phone.pickPlace('cluj napoca', 'Cluj-Napoca');
  await phone.tap('Leave the pin where it was', 'Continue', 'Tomorrow', 'Post request');
  await phone.see('Open');
  const [{ city, lng }] = await requestsOf(user);
  expect([city, lng < 23.55]).toEqual(['Cluj-Napoca', true]);
});

test('a nudged pin keeps its village, and a village that is not bundled can be typed', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  await phone.describeJob();
  await phone.tap('Continue', 'Continue');
  await expect(phone.text('Fill this in.')).toBeInViewport();
  await phone.tap(/^City and county/);
  await phone.pickPlace('dudu chiajna', 'Dudu');
  await expect(phone.text('Fill this in.')).toHaveCount(0);
  await phone.tap('Pick on the map');
  await phone.inView(phone.page.locator('.leaflet-container')).press('Shift+ArrowRight');
  await expect(phone.page.locator('.leaflet-pan-anim')).toHaveCount(0);
  await phone.see('Dudu, Chiajna, Ilfov');
  await phone.tap('Use this spot', 'Continue', 'Tomorrow', 'Post request', 'Edit request');
  const [nudged] = await requestsOf(user);
  expect(nudged).toMatchObject({ locality: 'Dudu', city: 'Chiajna' });
  expect(nudged.lng).toBeGreaterThan(26.005);

  await phone.tap('Where', /^City and county/);
  await phone.pickPlace('Sat Sălicea, Com. Ciurila', /Sălicea/);
  await expect(phone.labelled('Village or neighbourhood (optional)')).toHaveValue('Sălicea');
  await phone.fill({ 'Village or neighbourhood (optional)': 'Pruniș' });
  await phone.tap('Continue', 'Save changes');
  await phone.see('Open', /Pruniș, Ciurila, Cluj/);
});

test('a position that is only good to 5 km becomes the pin once it has been checked', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  for (const path of ['/', '/?no-map']) {
    const geolocation = { latitude: CLUJ.lat, longitude: CLUJ.lng, accuracy: 5000 };
    const phone = await openPhone({ user, path, geolocation });
    await phone.describeJob();
    await phone.tap('Continue', 'My position');
    await phone.see('Your position may be 5.0 km off.');
    await phone.tap('Back', 'Continue');
    await phone.see('Fill this in.');
    await phone.tap('My position');
    if (path === '/') await phone.tap('Use this spot');
    else await phone.pickPlace('cluj napoca', 'Cluj-Napoca');
    await phone.tap('Continue');
    await phone.see('When can someone come?');
  }
});
