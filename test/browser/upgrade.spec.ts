/** Every store as release 1.0.0 saved it, at version 1. These shapes are history: never update them. */
import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/browser';
import { CLUJ, FLORESTI, hoursFromNow } from '../support/places';

function plant([account, stores]) {
  if (sessionStorage.length > 0) return;
  sessionStorage.setItem('account', JSON.stringify(account));
  for (const [name, state] of Object.entries({ owner: { id: account.id }, ...stores }))
    sessionStorage.setItem(name, JSON.stringify({ state, version: 1 }));
}

const PREFERENCES = {
  language: 'en',
  browsesAsGuest: true,
  askedToNotify: true,
  installationId: 'the-same-phone',
};

const openWith = (openPhone, account, stores, before?) =>
  openPhone({
    locale: 'ro-RO',
    position: null,
    async before(page, phone) {
      await page.addInitScript(plant, [account, { preferences: PREFERENCES, ...stores }]);
      await before?.(phone);
    },
  });

test("a client's search, results, drafts and review open whole", async ({ server, openPhone }) => {
  const installer = await server.installer();
  const user = await server.client();
  const photo = await user.upload();
  const done = await server.completedJob(user, installer, { title: 'Finished job' });
  const open = await user.postRequest({ photoIds: [photo.id] });
  const window = { windowStart: hoursFromNow(30), windowEnd: hoursFromNow(34) };
  const { category, title, description, address, windowStart, windowEnd } = open;
  const unedited = {
    title,
    description,
    photos: [{ key: photo.id, photoId: photo.id, remoteUrl: photo.thumbnailUrl }],
    address,
    phone: '',
    category,
    pin: CLUJ,
    editing: open.id,
    window: { windowStart, windowEnd },
  };
  const draft = {
    category: 'thermal',
    title: 'Cold radiator',
    description: 'Since Monday',
    address: 'Strada Lungă 5',
  };
  const card = {
    id: randomUUID(),
    displayName: 'Saved Heater',
    phone: '+40733111222',
    photoUrl: null,
    categories: ['thermal'],
    ratingAvg: 4.5,
    ratingCount: 2,
    ...FLORESTI,
    radiusKm: 25,
    distanceKm: 0,
    coversOrigin: true,
    availableNow: true,
    inactiveUntil: null,
  };
  const place = { ...FLORESTI, name: 'Florești', kind: 'commune', population: 22_813 };

  let restoreSearch;
  const phone = await openWith(
    openPhone,
    { token: user.token, id: user.id, role: 'client' },
    {
      search: {
        origin: { lat: place.lat, lng: place.lng, name: place.name, fromDevice: false },
        filters: { categories: ['thermal'], sort: 'rating', radiusKm: 25, countyCode: 'CJ', place },
      },
      'last-results': { cards: [card] },
      'shown-alerts': { ids: (await user.alerts()).map(({ id }) => id) },
      'unsent-forms': { [`review:${done.id}`]: { stars: 4, comment: 'Half a review' } },
      drafts: {
        byId: {
          new: { ...draft, photos: [], phone: '', pin: FLORESTI, window, postKey: randomUUID() },
          [`edit:${open.id}`]: {
            ...unedited,
            title: 'Half edited',
            unedited: JSON.stringify(unedited),
          },
        },
      },
    },
    async (opening) =>
      (restoreSearch = await opening.refuse('GET /installers', { times: Infinity })),
  );

  await phone.see('Hello, Ana', /Florești/, 'Up to 25 km', 'Best rated', 'Saved Heater');
  restoreSearch();
  await expect
    .poll(() => server.query('SELECT token FROM device_tokens'))
    .toEqual([{ token: 'the-same-phone' }]);
  await expect
    .poll(async () => (await user.get('/notifications', { unseen: true })).items)
    .toEqual([]);

  await phone.tap('Requests', 'Half edited', 'Save changes');
  await expect
    .poll(() => user.get(`/requests/${open.id}`))
    .toMatchObject({ title: 'Half edited', photos: [{ id: photo.id }], windowEnd });
  await phone.see('1 installer was alerted');
  await phone.tap('Back', 'Cold radiator', 'Post request');
  await expect
    .poll(async () => (await user.get('/requests/mine')).items[0])
    .toMatchObject({ ...draft, ...FLORESTI, ...window });
  await phone.see('There is nobody to alert yet', 'Request');
  await phone.tap('Back', 'Closed', 'Finished job', 'Leave a review', 'Send review');
  await expect
    .poll(async () => (await user.get(`/installers/${installer.id}/reviews`)).items)
    .toMatchObject([{ stars: 4, comment: 'Half a review' }]);
});

test("an installer's unsent application opens whole, and a shown alert is not shown again", async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const request = await (await server.client()).postRequest();
  const phone = await openWith(
    openPhone,
    { token: user.token, id: user.id, role: 'installer', isPublished: true },
    {
      'shown-alerts': { ids: (await user.alerts()).map(({ id }) => id) },
      'unsent-forms': {
        [`application:${request.id}`]: { message: 'On my way', priceEstimateRon: '1.500' },
      },
    },
  );
  await expect
    .poll(async () => (await user.get('/notifications', { unseen: true })).items)
    .toEqual([]);
  await expect(phone.text('New request near you')).toHaveCount(0, { timeout: 500 });
  await phone.tap(request.title, 'Apply', 'Send application');
  await expect
    .poll(async () => (await user.get('/applications/mine')).items)
    .toMatchObject([{ message: 'On my way', priceEstimateRon: 1500 }]);
});

test('an unfinished setup goes on from its step', async ({ server, openPhone }) => {
  const user = await server.signUp('installer');
  const photo = await user.upload();
  const profile = {
    photoUrl: photo.thumbnailUrl,
    displayName: 'Termo',
    kind: 'company',
    companyName: 'Termo SRL',
    categories: ['thermal', 'water'],
    description: 'Since 1999',
    radiusKm: 35,
  };
  const phone = await openWith(
    openPhone,
    { token: user.token, id: user.id, role: 'installer', isPublished: false },
    {
      'installer-setup': {
        ...profile,
        phone: '0733 111 222',
        photoId: photo.id,
        step: 'SetupArea',
        pin: FLORESTI,
      },
    },
  );
  await phone.see('Where do you work?');
  await phone.tap('Continue', 'Publish profile');
  await phone.see('Six-digit code');
  expect(await user.get(`/installers/${user.id}`)).toMatchObject({
    ...profile,
    ...FLORESTI,
    phone: '+40733111222',
  });
});
