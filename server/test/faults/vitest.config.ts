import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/*.faults.ts'],
    reporters: 'verbose',
    // The scenarios wait for real timeouts, retries and once-a-minute tasks.
    testTimeout: 300_000,
    hookTimeout: 180_000,
    maxWorkers: 3,
  },
});
