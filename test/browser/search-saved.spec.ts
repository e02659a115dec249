import { expect, test } from '../support/browser';
import { ALWAYS_ON_DUTY, filterByPlace, toggle } from '../support/finding';
import { CLUJ, FLORESTI, hoursFromNow, northOf } from '../support/places';

test('with a signal but no data, saved results and favourites open and can be called', async ({
  server,
  openPhone,
}) => {
  const plumber = await server.installer({ displayName: 'Plumber' });
  const resting = await server.installer({ displayName: 'Resting' });
  const heater = await server.installer({
    displayName: 'Heater',
    categories: ['thermal', 'sanitary'],
    ...northOf(CLUJ, 3),
  });
  await server.rate(heater, [5]);
  await resting.put('/me/inactive', { inactiveUntil: hoursFromNow(48) });
  const user = await server.client();
  for (const { id } of [plumber, resting]) await user.put(`/favourites/${id}`);
  const phone = await openPhone({ user });
  await expect(phone.cards).toHaveText([/Plumber/, /Heater/]);
  const narrowed = phone.page.waitForResponse(/category=thermal/);
  await toggle(phone, 'Thermal');
  await narrowed;
  await expect.poll(() => phone.stored()).toContain('Resting');

  const restore = await phone.dropAllData();
  await phone.page.reload();
  await expect(phone.cards).toHaveText([/Heater/]);
  await phone.tap('Remove the filter Thermal', 'Filters', 'Best rated', 'Apply');
  await expect(phone.cards).toHaveText([/Heater/, /Plumber/]);
  await phone.tap('Favourites');
  await expect(phone.cards).toHaveText([/Resting.*Unavailable until/, /Plumber/]);
  await expect(phone.control('Call Resting')).toHaveCount(0);
  await phone.tap('Resting');
  await expect(phone.control(/^Call/)).toBeDisabled();
  await expect(phone.control('Remove from favourites')).toBeVisible();
  await phone.tap('Back', 'Call Plumber');
  await expect.poll(() => phone.page.evaluate(() => window.dialled)).toEqual(['tel:+40733111222']);

  await restore();
  await phone.tap('Account', 'Sign out', 'Sign out');
  await expect.poll(() => phone.stored()).not.toContain('Resting');
});

test('whoever is inactive, deleted or blocked leaves the lists, and what is saved', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const named = {};
  for (const [km, displayName] of ['Resting', 'Deleted', 'Blocked', 'Working'].entries()) {
    named[displayName] = await server.installer({ displayName, ...northOf(CLUJ, km) });
    await named[displayName].put('/me/schedule', ALWAYS_ON_DUTY);
    await user.put(`/favourites/${named[displayName].id}`);
  }
  const phone = await openPhone({ user });
  await expect(phone.cards).toHaveText(Array(4).fill(/Available now/));

  await named.Resting.put('/me/inactive', { inactiveUntil: hoursFromNow(48) });
  await named.Deleted.delete('/account');
  await phone.tap('Favourites');
  await expect(phone.cards).toHaveText([/Working/, /Blocked/, /Resting.*Unavailable until/]);
  await phone.tap('Blocked', 'Report or block', 'Block this installer', 'Block');
  await expect(phone.cards).toHaveText([/Working/, /Resting/]);
  await phone.tap('Search');
  await expect(phone.cards).toHaveText([/Working/]);

  await phone.dropAllData();
  await phone.page.reload();
  await expect(phone.cards).toHaveText([/Working/]);
});

test('with no network, badges still end on time', async ({ server, openPhone }) => {
  const user = await server.client();
  const leaving = await server.installer({ displayName: 'Leaving' });
  const returning = await server.installer({ displayName: 'Returning' });
  await leaving.put('/me/schedule', ALWAYS_ON_DUTY);
  await leaving.put('/me/inactive', {
    inactiveFrom: hoursFromNow(1),
    inactiveUntil: hoursFromNow(48),
  });
  await returning.put('/me/inactive', { inactiveUntil: hoursFromNow(1) });
  for (const { id } of [leaving, returning]) await user.put(`/favourites/${id}`);
  const phone = await openPhone({ user, before: (page) => page.clock.install() });
  await toggle(phone, 'Available now');
  await expect(phone.cards).toHaveText([/Leaving/]);
  await phone.tap('Favourites');
  await expect(phone.cards).toHaveText([/Returning.*Unavailable until/, /Leaving.*Available now/]);

  await phone.setOffline(true);
  await phone.page.clock.fastForward('01:01:00');
  await expect(phone.cards.filter({ hasText: /available/i })).toHaveCount(0);
  await expect(phone.control('Call Returning')).toBeVisible();
  await phone.tap('Search');
  await expect(phone.cards).toHaveCount(0);
});

test('a failed list of those who also come to a town says so', async ({ server, openPhone }) => {
  await server.installer({ displayName: 'Local', ...FLORESTI });
  await server.installer({ displayName: 'Visitor' });
  const phone = await openPhone();
  await phone.page.route(/based=elsewhere/, (route) => route.fulfill({ status: 503 }));
  await phone.tap('Find an installer');
  await filterByPlace(phone, 'floresti', 'Florești');
  const failure = phone.text('We could not find out who else works in Florești.');
  await expect(failure).toBeVisible();
  await phone.page.unroute(/based=elsewhere/);
  await phone.control('Retry').first().click();
  await expect(failure).toHaveCount(0);
  await expect(phone.cards).toHaveText([/Local/, /Visitor/]);
});

test('a category that only a newer server knows is shown and saved', async ({
  server,
  openPhone,
}) => {
  await server.installer({ categories: ['thermal', 'sanitary'] });
  const phone = await openPhone();
  await phone.page.route(/\/installers/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('thermal', 'lifts') });
  });
  await phone.tap('Find an installer', 'Ion Instalatorul');
  await phone.see('Work area', 'Other work');
  await phone.dropAllData();
  await phone.page.reload();
  await expect(phone.cards).toHaveText([/Other work, Sanitary/]);
});
