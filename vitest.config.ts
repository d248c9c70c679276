import { defineConfig } from 'vitest/config';

const EMULATOR_TEST_TIMEOUT_MS = 60_000;
const BROWSER_TEST_TIMEOUT_MS = 240_000;

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,catalog,server,tools,dev}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'dev/client/**'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'api',
          include: ['e2e/api/**/*.test.ts'],
          testTimeout: EMULATOR_TEST_TIMEOUT_MS,
          hookTimeout: EMULATOR_TEST_TIMEOUT_MS,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['e2e/{acceptance,journeys}/**/*.test.ts'],
          testTimeout: BROWSER_TEST_TIMEOUT_MS,
          hookTimeout: BROWSER_TEST_TIMEOUT_MS,
          expect: { poll: { timeout: 20_000 } },
          // Runs after the other projects and one file at a time, since check 9 has a time limit.
          sequence: { groupOrder: 1 },
          maxWorkers: 1,
        },
      },
    ],
  },
});
