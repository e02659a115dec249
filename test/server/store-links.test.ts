import { expect, test } from 'vitest';

import { serverForTests } from '../support/server';

const server = await serverForTests({ PLAY_STORE_URL: 'https://play.example/racord' });

test.each([
  ['android', 'https://play.example/racord'],
  ['ios', 'https://racord.example/'],
])('/store/%s leads to its store, or to the home page without one', async (platform, location) => {
  const { statusCode, headers } = await server.inject(`/store/${platform}`);
  expect([statusCode, headers.location]).toEqual([302, location]);
});
