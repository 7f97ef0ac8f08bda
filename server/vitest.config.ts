import { defineConfig } from 'vitest/config';

// `npm run test:postgres` sets the address. The tests under faults/ need real processes and connections.
const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: onPostgres ? [] : ['test/faults/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: 2,
  },
});
