import { defineConfig } from 'vitest/config';

const EMULATOR_TEST_TIMEOUT_MS = 60_000;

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
    ],
  },
});
