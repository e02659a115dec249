import { times } from '../support/api';
import { expect, test } from '../support/browser';
import { filterByPlace } from '../support/finding';
import { BRASOV, CLUJ, FLORESTI, northOf } from '../support/places';

const BUCHAREST = { lat: 44.43, lng: 26.1 };

function holdPositions() {
  const waiting = [];
  navigator.geolocation.getCurrentPosition = (found) => waiting.push(found);
  window.givePosition = ({ lat: latitude, lng: longitude }) =>
    waiting.splice(0).map((found) => found({ coords: { latitude, longitude, accuracy: 20 } }));
  window.isAskedForPosition = () => waiting.length > 0;
}

test('the picker offers counties and sectors, and looks beyond the chosen county', async ({
  server,
  openPhone,
}) => {
  await server.installer();
  const phone = await openPhone();
  const type = (text) => phone.fill({ 'Town, commune or village': text });
  await phone.tap('Find an installer');
  await filterByPlace(phone, 'jud cluj', 'All of Cluj county');
  await expect(phone.control('Remove the filter All of Cluj county')).toBeVisible();

  await phone.tap('Filters', /^County and city/);
  await type('b');
  await phone.text(/^Village not listed/).scrollIntoViewIfNeeded();
  await type('bra');
  await expect(phone.control('Brașov').first()).toBeInViewport();
  await type('');
  await phone.tap('Remove the filter Cluj', 'București', 'Sectorul 3', 'Apply');
  await expect(phone.control('Remove the filter București')).toBeVisible();

  await phone.tap(/^From your position/);
  await phone.pickPlace('Sălicea, jud. Cluj', 'Cluj county');
  await phone.see('Choose the commune or town that Sălicea is part of.');
  await phone.pickPlace('ciuri', 'Ciurila');
  await phone.see('Distances from Ciurila');
  expect(await phone.stored()).toContain('Sălicea');
});

test('a town filter and "Best rated" change nothing but themselves', async ({
  server,
  openPhone,
}) => {
  await server.installer({ displayName: 'Clujean' });
  await server.installer({ displayName: 'Brașovean', ...BRASOV });
  const phone = await openPhone({ position: null });
  await phone.tap('Find an installer');
  await phone.pickPlace('turda', 'Turda');
  await filterByPlace(phone, 'brasov', 'Brașov');
  await phone.see('Distances from Brașov');
  await phone.page.reload();
  await phone.tap('Remove the filter Brașov');
  await phone.see('Distances from Turda');

  await filterByPlace(phone, 'brasov', 'Brașov');
  await phone.tap('Distances from Brașov');
  await phone.pickPlace('gherla', 'Gherla');
  await phone.see('Distances from Gherla');
  await expect(phone.cards).toHaveText([/Clujean/, /Brașovean/]);

  const located = await openPhone();
  await located.tap('Find an installer', 'Filters', 'Best rated', 'Apply');
  await located.see('Best rated within 50 km');
  await expect(located.cards).toHaveText([/Clujean/]);
  await filterByPlace(located, 'brasov', 'Brașov');
  await expect(located.cards).toHaveText([/Brașovean/]);
  await located.tap('Remove the filter Best rated', 'Remove the filter Brașov');
  await expect(located.cards).toHaveText([/Clujean/, /Brașovean/]);
});

test('a slow position closes no picker, and clears neither the list nor a sheet', async ({
  server,
  openPhone,
}) => {
  await server.installer();
  const phone = await openPhone({
    before: (page) => Promise.all([page.addInitScript(holdPositions), page.clock.install()]),
  });
  const { page } = phone;
  const outlastPatience = async () => {
    await page.waitForFunction(() => window.isAskedForPosition());
    await page.clock.fastForward(9000);
  };

  await phone.tap('Find an installer');
  await phone.see('Finding your position');
  await outlastPatience();
  await phone.see(/^The phone has not found your position/, 'Alba');
  await page.evaluate((position) => window.givePosition(position), CLUJ);
  await expect(phone.text(/^The phone has not found your position/)).toHaveCount(0);
  await phone.see('Alba');
  await phone.tap('Back');
  await expect(phone.cards).toHaveCount(1);

  await page.reload();
  await expect(phone.cards).toHaveCount(1);
  await phone.tap('Filters', '25 km');
  await outlastPatience();
  await phone.tap('Apply');
  await phone.see('From your position · Cluj-Napoca', 'Up to 25 km', 'Ion Instalatorul');
});

test('abroad, the last position stands in until the phone is back', async ({ openPhone }) => {
  const phone = await openPhone();
  const reopenAt = async ({ lat: latitude, lng: longitude }) => {
    await phone.page.context().setGeolocation({ latitude, longitude });
    await phone.page.reload();
  };
  await phone.tap('Find an installer');
  await phone.see('From your position · Cluj-Napoca');
  await reopenAt({ lat: 48.2, lng: 16.37 });
  await phone.see('Distances from Cluj-Napoca');
  await reopenAt(BRASOV);
  await phone.see('From your position · Brașov');
});

test('from far away, the map frames a town and tells its own installers from visitors', async ({
  server,
  openPhone,
}) => {
  await times(7, (index) =>
    server.installer({ displayName: `Local ${index}`, ...northOf(CLUJ, index === 0 ? 0.9 : 0) }),
  );
  await server.installer({ displayName: 'Visitor', ...FLORESTI });
  const phone = await openPhone({ position: BUCHAREST });
  await phone.tap('Find an installer');
  await filterByPlace(phone, 'cluj', 'Cluj-Napoca');
  await phone.tap('Map');
  await expect(phone.control('Visitor · Based in Florești')).toBeInViewport();
  await phone.tap('7 installers here');
  await expect(phone.control('Local 0')).toBeInViewport();
  await phone.tap('6 installers here');
  await expect(phone.cards).toHaveCount(6);
});

test('Top Rated opens nationwide, and the home row keeps to the own county', async ({
  server,
  openPhone,
}) => {
  await server.rate(await server.installer({ displayName: 'Clujean' }), [5, 5, 4]);
  const local = await server.installer({ displayName: 'Brașovean', ...BRASOV });
  await server.rate(local, [5, 4, 4], BRASOV);
  const phone = await openPhone({ position: BRASOV });
  const inHomeRow = (name) =>
    phone.inView(phone.page.getByRole('button').filter({ hasText: name }));
  await phone.tap('Find an installer');
  await phone.see('Top Rated in Brașov');
  await expect(inHomeRow('Brașovean')).toHaveCount(1);
  await expect(inHomeRow('Clujean')).toHaveCount(0);

  await phone.tap('See all');
  await expect(phone.cards).toHaveText([/Clujean.*4\.67/, /Brașovean.*4\.33/]);
  await phone.tap('Another county');
  await phone.pickPlace('cluj', 'All of Cluj county');
  await expect(phone.cards).toHaveText([/Clujean/]);

  await phone.tap('Back', /^From your position/);
  await phone.pickPlace('iasi', 'Iași');
  await phone.see('Top Rated nationwide');
  await expect(inHomeRow('Clujean')).toHaveCount(1);
});
