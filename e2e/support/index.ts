import { fileURLToPath } from 'node:url';
import { chicago } from '@detention/core/testing';
import { okBody, startTestServer, type TestDriver, type TestServer } from '@detention/server/testing';
import { test as base, expect } from '@playwright/test';
import { driveApp, type App } from './app';

export const WEB_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));

interface Fixtures {
  /** Environment variables for the server: `test.use({ settings })`. */
  settings: Record<string, string>;
  /** The real server, this test's own, with its clock stopped at 07:00 in Chicago. */
  server: TestServer;
  /** An account with its profile set up: 120 free minutes at $75. Not yet signed in on `app`. */
  driver: TestDriver;
  /** At the Joliet pin, on the server's time, with no page open yet. */
  app: App;
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],
  server: async ({ settings }, provide) => {
    const server = await startTestServer({ now: chicago('07:00'), webDir: WEB_DIR, liveJobs: true, settings });
    await provide(server);
    await server.close();
  },
  driver: async ({ server }, provide) => {
    const driver = await server.signUp('driver@example.com');
    const profile = {
      name: 'Test Driver',
      company: 'Example Hauling LLC',
      mcNumber: 'MC 123456',
      defaultRateCents: 7500,
    };
    okBody(await driver.put('/me', profile));
    await provide(driver);
  },
  app: async ({ page, server }, provide) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    const app = driveApp(page, server);
    await app.setTime(server.clock.now());
    await app.moveTo();
    await provide(app);
    expect(crashes).toEqual([]);
  },
});

export { driveApp, expect, type App };
