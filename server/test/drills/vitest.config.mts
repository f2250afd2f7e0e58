import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['server/test/drills/*.drill.ts'],
    testTimeout: 30 * 60_000,
    hookTimeout: 120_000,
    fileParallelism: false,
    reporters: 'verbose',
  },
});
