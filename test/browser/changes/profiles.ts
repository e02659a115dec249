import { expect } from '@playwright/test';

async function atProfile({ server, openPhone }, { saved = false } = {}) {
  const [installer, user] = [await server.installer(), await server.client()];
  if (saved) await user.put(`/favourites/${installer.id}`);
  const phone = await openPhone({ user });
  await phone.tap('Ion Instalatorul');
  const holds = (path, count) => async () =>
    expect((await user.get(path)).items).toHaveLength(count);
  return { phone, holds };
}

export const profileChanges = [
  {
    name: 'adding a favourite',
    route: 'PUT /favourites/:installerId',
    async reach(world) {
      const { phone, holds } = await atProfile(world);
      return {
        phone,
        button: 'Add to favourites',
        shows: 'Remove from favourites',
        stored: holds('/favourites', 1),
      };
    },
  },
  {
    name: 'removing a favourite',
    route: 'DELETE /favourites/:installerId',
    async reach(world) {
      const { phone, holds } = await atProfile(world, { saved: true });
      return {
        phone,
        button: 'Remove from favourites',
        shows: 'Add to favourites',
        stored: holds('/favourites', 0),
      };
    },
  },
  {
    name: 'reporting',
    route: 'POST /reports',
    async reach(world) {
      const { phone } = await atProfile(world);
      await phone.tap('Report or block', 'Report this profile', /^Spam/);
      return {
        phone,
        button: 'Send the report',
        edit: () => phone.fill({ 'Details (optional)': 'An advert' }),
        shows: 'We have your report',
        stored: async () =>
          expect(await world.server.query('SELECT details FROM reports')).toEqual([
            { details: 'An advert' },
          ]),
      };
    },
  },
  {
    name: 'blocking',
    route: 'POST /blocks',
    async reach(world) {
      const { phone, holds } = await atProfile(world);
      await phone.tap('Report or block', 'Block this installer');
      await expect(phone.control('Block')).toBeEnabled();
      return {
        phone,
        button: 'Block',
        shows: 'You have blocked them.',
        stored: holds('/blocks', 1),
      };
    },
  },
  {
    name: 'unblocking',
    route: 'DELETE /blocks/:id',
    async reach({ server, openPhone }) {
      const user = await server.client();
      await user.post('/blocks', { subject: 'installer', id: (await server.installer()).id });
      const phone = await openPhone({ user });
      await phone.tap('Account', 'Blocked people');
      const stored = async () => expect((await user.get('/blocks')).items).toEqual([]);
      return { phone, button: 'Unblock', shows: 'You have blocked nobody', stored };
    },
  },
];
