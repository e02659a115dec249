import { DateTime } from 'luxon';

import { expect, test } from '../support/browser';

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

test('days picked on a phone in another zone are whole Bucharest days, and can be cancelled', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const first = DateTime.now().setZone('Europe/Bucharest').plus({ days: 3 });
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
    await phone.page.getByTestId('react-native-paper-dates-save').click();
  }
  await phone.see(new RegExp(`^You are back in search on ${last.plus({ days: 1 }).day} `));
  await phone.tap('Save');
  await phone.see('Until then you stay active.');
  expect(await user.get('/me')).toMatchObject({
    isActive: true,
    inactiveFrom: first.startOf('day').toUTC().toISO(),
    inactiveUntil: last.endOf('day').toUTC().toISO(),
  });
  await phone.tap('Cancel time off');
  await phone.see('Plan time off');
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
  await phone.see('On my way', 'About 125 lei');
  await phone.tap('Withdraw');
  await phone.see('Withdraw your application?');
  await phone.tap('Withdraw', 'Back', 'Applications');
  await phone.see('My Applications', 'Application withdrawn');
});
