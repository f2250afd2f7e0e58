import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { aDetail, aStamp, chicago } from '@detention/core/testing';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { saveStop, TEST_PASSWORD, uploadFile } from '../support';
import { sharedServer } from '../support/shared-server';

const SCRIPT = '/static/index-0123456789abcdef0123456789abcdef.js';

const folder = mkdtempSync(join(tmpdir(), 'detention-web-'));
const webDir = join(folder, 'web');
mkdirSync(join(webDir, 'static'), { recursive: true });
writeFileSync(join(webDir, 'index.html'), '<title>The app</title>');
writeFileSync(join(webDir, SCRIPT), 'start();'.repeat(1_000));
writeFileSync(join(folder, 'private.txt'), 'outside the app');
afterAll(() => rmSync(folder, { recursive: true }));

const logLines: string[] = [];
const server = sharedServer({
  webDir,
  logTo: { write: (line) => logLines.push(line) },
  settings: { LOG_LEVEL: 'debug', AUTH_RATE_LIMIT: '8', ACCOUNT_RATE_LIMIT: '30' },
});

describe('the browser app', () => {
  it.each(['/', '/app', '/app/stops/1?x=1'])('is served at %s, and always checked for a newer build', async (path) => {
    const { body, headers } = await server.request('GET', path);
    expect(body).toContain('The app');
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  });

  it('has its hashed files compressed and cached for good', async () => {
    const { body, headers } = await server.request('GET', SCRIPT, undefined, { 'accept-encoding': 'br, gzip' });
    expect(body).toBe('start();'.repeat(1_000));
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  it.each([SCRIPT.replace('0123', 'ffff'), '/static/', '/..%2fprivate.txt', '/%00'])(
    'has nothing at %s',
    async (path) => {
      const { status, headers } = await server.request('GET', path);
      expect([400, 403, 404]).toContain(status);
      expect(headers.get('cache-control')).toBe('no-store');
    },
  );
});

it('answers the probes, however often they come', async () => {
  for (let probe = 0; probe < 35; probe++) expect((await server.request('HEAD', '/ping')).status).toBe(204);
  expect((await server.request('GET', '/health')).body).toEqual({ status: 'ok' });
});

it('logs JSON lines with no token, password, email or position, also for a failed query', async () => {
  const driver = await server.signUp();
  const { stop } = await saveStop(driver, aDetail({ arrived: '08:00' }));
  const { linkToken } = (await uploadFile(driver, { stopId: stop.id })).body;
  await server.request('GET', `/proof/${linkToken}`);
  await server.request('POST', `/proof/${linkToken}`);
  await server.db.execute(sql`alter table stamps add constraint broken check (kind <> 'departed') not valid`);
  const failed = await driver.post('/stamps', aStamp(stop.id, 'departed', chicago('13:00')));
  expect(failed.status).toBe(500);
  expect(JSON.stringify(failed.body)).not.toMatch(/stamps|broken/);

  const entries = logLines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ route: '/proof/:token', status: 200 }));
  expect(entries.find(({ level }) => level === 'error').err.message).toContain('broken');
  const { accessToken, refreshToken } = driver.session;
  for (const secret of [accessToken, refreshToken, linkToken, TEST_PASSWORD, driver.email, '41.525', '88.0817']) {
    expect(logLines.join()).not.toContain(secret);
  }
});

describe('rate limits', () => {
  it('count each account by itself, though all come from one address', async () => {
    const [busy, neighbour] = [await server.signUp(), await server.signUp()];
    for (let call = 0; call < 30; call++) expect((await busy.get('/me')).status).toBe(200);
    const refused = await busy.get('/me');
    expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await neighbour.get('/me')).status).toBe(200);
  });

  it('count sign-in by address, and believe no forwarded one without TRUST_PROXY', async () => {
    const statuses = [];
    for (let host = 0; host < 9; host++) {
      const credentials = { email: `driver${host}@example.com`, password: 'guess' };
      statuses.push(
        (await server.request('POST', '/auth/login', credentials, { 'x-forwarded-for': `203.0.113.${host}` })).status,
      );
    }
    expect(statuses).toEqual([...Array(8).fill(401), 429]);
  });
});
