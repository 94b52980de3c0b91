import { defineConfig } from 'vitest/config';

// These bound a hang. No test measures speed.
const patience = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 60_000 } },
};

const needsRealServices = process.env.TEST_DATABASE_URL ? [] : ['**/*.full.test.ts'];

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'], ...patience } },
      {
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts'],
          exclude: needsRealServices,
          ...patience,
        },
      },
      { test: { name: 'e2e', include: ['e2e/**/*.test.ts'], ...patience } },
    ],
  },
});
