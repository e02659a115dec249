import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{domain,server}/**/*.test.ts'],
    setupFiles: ['test/support/seed.ts'],
    // Far from Bucharest, so that code which leans on the process's zone fails.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
