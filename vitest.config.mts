import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    setupFiles: ['core/test/seed.ts'],
    projects: [
      { extends: true, test: { name: 'core', include: ['core/test/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['server/test/**/*.test.ts'] } },
      // The app's real stores and outbox against the real server. Screens and adapters run under Jest.
      { extends: true, test: { name: 'stores', include: ['mobile/test/stores/**/*.test.ts'] } },
    ],
  },
});
