import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{domain,server}/**/*.test.ts'],
    setupFiles: ['test/support/seed.ts'],
    // Far from Bucharest, so that code which leans on the process's zone fails.
    env: { TZ: 'America/Los_Angeles' },
    // Each server under test may hold 20 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
