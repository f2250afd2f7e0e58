import { startTestServer } from '@detention/server/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';

let server;

beforeAll(async () => {
  const settings = { OPERATOR_NAME: 'Docks & <Ramps> LLC', SUPPORT_EMAIL: 'help@example.com' };
  server = await startTestServer({ preload: false, settings });
});
afterAll(() => server.close());

test.each([
  ['/terms', '<h1>Terms of use</h1>'],
  ['/privacy', '<h1>Privacy policy</h1>'],
])('%s opens with no account, names the operator as text, and its links work', async (path, heading) => {
  const { body } = await server.request('GET', path);
  expect(body).toContain(heading);
  expect(body).toContain('Docks &amp; &lt;Ramps&gt; LLC');
  expect(body).toContain('help@example.com');
  const linked = await Promise.all(
    [...body.matchAll(/href="(.+?)"/g)].map(([, to]) => server.request('GET', `/${to}`)),
  );
  expect(linked.map(({ status }) => status)).toEqual([200, 200, 200]);
});
