import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,packages/*,scripts,bench}/**/*.test.ts'],
    // Each worker may hold an embedded database of several hundred megabytes.
    maxWorkers: Math.min(availableParallelism(), 8),
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
