import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** One server for a Vitest file. The object is filled in before the first test. */
export function sharedServer(options: TestServerOptions = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ now: '2027-01-06T12:00:00Z', preload: false, ...options }));
  });
  afterAll(() => server.close());
  return server;
}
