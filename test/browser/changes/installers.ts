import { expect } from '@playwright/test';

import { hoursFromNow } from '../../support/places';

const profileHolds = (user, fields) => async () =>
  expect(await user.get(`/installers/${user.id}`)).toMatchObject(fields);

export const installerChanges = [
  {
    name: 'publishing a profile',
    route: 'PUT /installers/:id',
    async reach({ server, openPhone }) {
      const user = await server.signUp('installer', { phone: '0733 111 222' });
      const phone = await openPhone({ user });
      await phone.fill({ 'Display name': 'Ion', Phone: '0733 111 222' });
      await phone.tap('Continue', 'Sanitary', 'Continue', 'My position');
      await phone.see(/Cluj-Napoca/);
      await phone.tap('Continue');
      return {
        phone,
        button: 'Publish profile',
        edit: () => phone.tap('Round the clock'),
        shows: 'Six-digit code',
        stored: profileHolds(user, { schedule: Array(7).fill({ startMin: 0, endMin: 1440 }) }),
      };
    },
  },
  {
    name: "editing an installer's profile",
    route: 'PUT /installers/:id',
    async reach({ server, openPhone }) {
      const user = await server.installer();
      const phone = await openPhone({ user });
      await phone.tap('Account', 'Edit profile', 'Continue', 'Continue', '35 km');
      const stored = profileHolds(user, { radiusKm: 75 });
      return {
        phone,
        button: 'Save',
        edit: () => phone.tap('75 km'),
        shows: 'Your profile was saved.',
        stored,
      };
    },
  },
  {
    name: 'saving the schedule',
    route: 'PUT /me/schedule',
    async reach({ server, openPhone }) {
      const user = await server.installer();
      const phone = await openPhone({ user });
      await phone.tap('Availability', 'Change hours', 'Monday: add a range');
      return {
        phone,
        button: 'Save',
        edit: () => phone.fill({ 'Monday: end of range 1': '19' }),
        shows: '08:00–19:00',
        stored: profileHolds(user, { schedule: [{ endMin: 19 * 60 }] }),
      };
    },
  },
  {
    name: 'planning an inactive period',
    route: 'PUT /me/inactive-periods',
    async reach({ server, openPhone }) {
      const user = await server.installer();
      const phone = await openPhone({ user });
      await phone.tap('Availability', 'Plan time off', 'One week');
      async function stored() {
        const { inactivePeriods } = await user.get('/me');
        expect(inactivePeriods.map(({ until }) => until > hoursFromNow(24 * 12))).toEqual([true]);
      }
      return {
        phone,
        button: 'Save',
        edit: () => phone.tap('Two weeks'),
        shows: 'Under way',
        stored,
      };
    },
  },
  {
    name: 'coming back early',
    route: 'PUT /me/inactive-periods',
    async reach({ server, openPhone }) {
      const user = await server.installer();
      const later = { from: hoursFromNow(500), until: hoursFromNow(600) };
      await user.put('/me/inactive-periods', {
        periods: [{ from: null, until: hoursFromNow(48) }, later],
      });
      const phone = await openPhone({ user });
      await phone.tap('Availability');
      await phone.see('Under way');
      async function stored() {
        await expect(phone.text('Under way')).toHaveCount(0);
        expect((await user.get('/me')).inactivePeriods).toEqual([later]);
      }
      return { phone, button: 'Reactivate', shows: 'Plan time off', stored };
    },
  },
];
