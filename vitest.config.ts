import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,backend,dev}/test/**/*.test.ts'],
    // Generous, since these only stop a test that hangs. Speed is the benchmark's concern.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each has a server and its pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
