import { once } from 'node:events';
import { get } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createHttpApp } from '../../src/http/create';
import { call } from '../support';
import { sharedServer } from '../support/shared-server';

const server = sharedServer({ preload: false });
/** More than a socket's buffers take. */
const LARGE = Buffer.alloc(12e6, 'a');

it.each([
  { kind: 'file', answer: LARGE, most: 6 },
  { kind: 'page', answer: LARGE.toString(), most: 16 },
])('holds $most of a stalled client’s large answers, as a $kind, until it hangs up', async ({ answer, most }) => {
  const app = await createHttpApp(server.context);
  app.get('/large', { config: { public: true } }, async () => answer);
  app.get('/small', { config: { public: true } }, async () => 'a');
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const readers = Array.from({ length: most + 2 }, () => get(`${url}/large`, { agent: false }).on('error', () => {}));
  const hangUp = () => readers.forEach((reader) => reader.destroy());
  onTestFinished(async () => {
    hangUp();
    await app.close();
  });

  const statuses = await Promise.all(readers.map(async (each) => (await once(each, 'response'))[0].statusCode));
  expect(statuses.sort()).toEqual([...Array(most).fill(200), 429, 429]);
  expect((await call(`${url}/large`, 'GET')).body.code).toBe('rate_limited');
  expect((await call(`${url}/small`, 'GET')).status).toBe(200);
  hangUp();
  await expect.poll(async () => (await call(`${url}/large`, 'GET')).status).toBe(200);
  for (let count = 0; count < most; count++) expect((await call(`${url}/large`, 'GET')).status).toBe(200);
});
