import { DateTime } from 'luxon';

import { expect, test } from '../support/browser';
import { hoursFromNow } from '../support/places';

const TODAY = DateTime.now().setZone('Europe/Bucharest');
const endOf = (day) => day.endOf('day').toUTC().toISO();
const FAR_DAY = TODAY.plus({ days: 60 });
const FAR_OFF = { from: FAR_DAY.startOf('day').toUTC().toISO(), until: endOf(FAR_DAY) };
const periodsOf = async (user) => (await user.get('/me')).inactivePeriods;

test('weekly hours are typed loosely, checked, and copied to all weekdays', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const phone = await openPhone({ user });
  await phone.tap('Availability', 'Change hours', 'Monday: add a range', 'Monday: add a range');
  await phone.fill({
    'Monday: start of range 1': '730',
    'Monday: start of range 2': '16',
    'Monday: end of range 2': '24',
  });
  await phone.tap('Save');
  await phone.see('The ranges overlap.');
  await phone.tap('Back', 'Not now');
  await phone.fill({ 'Monday: start of range 2': '17.00' });
  await phone.tap('Copy to all weekdays', 'Save');
  await expect(phone.text('07:30–17:00, 17:00–24:00')).toHaveCount(5);
  expect((await user.get(`/installers/${user.id}`)).schedule.at(-1)).toEqual({
    weekday: 5,
    startMin: 1020,
    endMin: 1440,
  });
});

test('a night is split and shown whole, outlasts an ended sign-in, and Retry sends the latest', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const phone = await openPhone({ user, viewport: { width: 360, height: 640 } });
  await phone.tap('Availability', 'Change hours', 'Monday: add a range');
  await phone.fill({ 'Monday: start of range 1': '22', 'Monday: end of range 1': '5' });
  await phone.see('Ends the next day, at 05:00.');
  await phone.tap('Tuesday: add a range', 'Tuesday: add a range', 'Sunday: add a range', 'Save');
  await expect(phone.text(/^The hours after midnight count as a range/)).toBeInViewport();
  await phone.tap('Tuesday: remove range 2', 'Tuesday: remove range 1', 'Sunday: remove range 1');
  await expect(phone.text(/^The hours after midnight/)).toHaveCount(0);

  await server.query('DELETE FROM sessions');
  await phone.signIn(user);
  await phone.refuse('PUT /me/schedule');
  await phone.tap('Availability', 'Change hours', 'Save');
  await phone.see('Retry');
  await phone.fill({ 'Monday: end of range 1': '6' });
  await phone.tap('Retry');
  await phone.see('22:00–06:00');
  expect((await server.guest.get(`/installers/${user.id}`)).schedule).toEqual([
    { weekday: 1, startMin: 1320, endMin: 1440 },
    { weekday: 2, startMin: 0, endMin: 360 },
  ]);
});

test('days picked on a phone in another zone are whole Bucharest days, and each period is its own', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const first = TODAY.plus({ days: 3 });
  const last = first.plus({ days: 2 });
  const phone = await openPhone({ user });
  await phone.tap('Availability', 'Plan time off');
  for (const [field, { year, month, day }] of [
    [/^First day:/, first],
    [/^Inactive until:/, last],
  ]) {
    await phone.tap(field);
    await phone.page
      .getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`)
      .click();
    await phone.tap('Save');
  }
  await phone.see(new RegExp(`^You are back in search on ${last.plus({ days: 1 }).day} `));
  await phone.tap('Save');
  await phone.see('3 days');
  const holiday = { from: first.startOf('day').toUTC().toISO(), until: endOf(last) };
  expect(await periodsOf(user)).toEqual([holiday]);

  await phone.tap('Plan time off', 'Just today');
  await user.put('/me/inactive-periods', { periods: [holiday, FAR_OFF] });
  await phone.cutReply('PUT /me/inactive-periods');
  await phone.tap('Save');
  await phone.see(/^You are inactive until/, 'Under way', '3 days', '1 day');
  expect(await periodsOf(user)).toEqual([{ from: null, until: endOf(TODAY) }, holiday, FAR_OFF]);

  await phone.tap('Reactivate');
  await expect(phone.text('Under way')).toHaveCount(0);
  await phone
    .control(/^Change: /)
    .first()
    .click();
  await phone.tap('One month');
  await phone.see(/^You are back in search on/);
  await phone.tap('One week', 'Save');
  await phone.see('7 days');
  await phone
    .control(/^Remove: /)
    .first()
    .click();
  await phone.tap('Remove time off');
  await expect.poll(() => periodsOf(user)).toEqual([FAR_OFF]);
});

test('the work that falls in a period is named and settled first, and the period ends by the clock', async ({
  server,
  openPhone,
}) => {
  const [user, client] = [await server.installer(), await server.client()];
  const job = await server.assignedJob(client, user, { title: 'Boiler' });
  await user.apply(await client.postRequest({ title: 'Tap' }));
  const nextWeek = { windowStart: hoursFromNow(200), windowEnd: hoursFromNow(210) };
  await user.apply(await client.postRequest({ title: 'Drain', ...nextWeek }));
  await user.post('/notifications/read');
  const phone = await openPhone({ user, before: (page) => page.clock.install() });
  await phone.tap('Availability', 'Plan time off', 'Tomorrow');
  await phone.see('2 jobs fall in these days', 'Boiler', 'Tap');
  await expect(phone.text('Drain')).toHaveCount(0);

  await phone.tap('Call', "I can't come", "I can't come");
  expect(await phone.page.evaluate(() => window.dialled)).toEqual(['tel:+40722123456']);
  await phone.see('1 job falls in these days', 'Save anyway');
  expect((await client.get(`/requests/${job.id}`)).backedOut).toBe(true);
  await phone.tap('Withdraw', 'Withdraw', 'Save');
  await phone.see(/^You are inactive until/);

  await phone.setOffline(true);
  await phone.page.clock.fastForward(3 * 86_400_000);
  await expect(phone.text(/^You are inactive until/)).toHaveCount(0);
  await phone.see(/^While inactive you are hidden/);
});

test('an application names a bad price, keeps its text, and can be withdrawn', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const request = await (await server.client()).postRequest();
  await user.post('/notifications/read');
  const phone = await openPhone({ user });
  await phone.tap('Map', '1 request in this area', request.title, 'Apply');
  await phone.fill({ Message: 'On my way', 'Price estimate in lei (optional)': '12,5' });
  await phone.tap('Send application');
  await phone.see('Enter whole lei, with no comma or decimals.');
  await phone.tap('Close', 'Apply');
  await phone.fill({ 'Price estimate in lei (optional)': '125' });
  await phone.tap('Send application');
  await phone.see('On my way', /125 lei/);
  await phone.tap('Withdraw');
  await phone.see('Withdraw your application?');
  await phone.tap('Withdraw', 'Back', 'Applications', 'Closed');
  await phone.see('Application withdrawn');
});
