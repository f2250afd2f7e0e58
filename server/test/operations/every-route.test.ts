import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { idSchema } from '@detention/core';
import type { FastifyInstance } from 'fastify';
import { beforeAll, describe, expect, it } from 'vitest';
import { TEST_PASSWORD, uploadFile, type Answer } from '../support';
import { fullAccount } from '../support/full-account';
import { allRows } from '../support/inspect';
import { sharedServer } from '../support/shared-server';

interface Route {
  method: string;
  url: string;
  name: string;
  isPublic: boolean;
}
type Account = Awaited<ReturnType<typeof fullAccount>>;
type Body = Record<string, unknown>;

const routes: Route[] = [];
subscribe('fastify.initialization', (message) =>
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url, config }) => {
    if (method !== 'HEAD')
      routes.push({ method: String(method), url, name: `${method} ${url}`, isPublic: !!config?.public });
  }),
);

const server = sharedServer();
let owner: Account;
let other: Account;
beforeAll(async () => {
  [owner, other] = [await fullAccount(server), await fullAccount(server)];
});

const CREDENTIALS = { email: 'nobody@example.com', password: TEST_PASSWORD };

/** A good body for each call that takes one and names no record. */
const RECORDLESS_BODIES: Record<string, Body> = {
  'PUT /me': { name: 'Pat', company: 'Co', replyEmail: 'a@example.com', defaultFreeMin: 60, versions: {} },
  'PUT /me/email': { ...CREDENTIALS, password: 'not the password' },
  'POST /me/email/code': {},
  'POST /me/email/confirm': { code: '12345678' },
  'PUT /me/password': { currentPassword: 'not the password', password: TEST_PASSWORD },
  'POST /auth/signup': CREDENTIALS,
  'POST /auth/login': CREDENTIALS,
  'POST /auth/forgot': CREDENTIALS,
  'POST /auth/reset': { ...CREDENTIALS, code: '12345678' },
  'POST /auth/refresh': { refreshToken: 'unknown' },
  'POST /auth/logout': { refreshToken: 'unknown' },
  'POST /delete-account': { ...CREDENTIALS, password: 'not the password' },
  'POST /billing/receipts': { store: 'local', plan: 'yearly' },
  'POST /billing/local/events': { event: 'cancel' },
  'POST /billing/apple/notifications': { signedPayload: 'a.b.c' },
  'POST /billing/google/notifications': { message: { data: '' } },
};

function recordOf({ url }: Route, { bodies }: Account) {
  const byPath: Record<string, object> = { ...bodies, '/uploads': { ...bodies['/attachments'], sizeBytes: 1 } };
  return byPath[`/${url.split('/')[1]}`] as Body | undefined;
}
const takesBody = ({ method }: Route) => method === 'POST' || method === 'PUT';
const idFieldsOf = (body: Body) => Object.keys(body).filter((field) => idSchema.safeParse(body[field]).success);

function send(route: Route, { driver }: Account, body: Body) {
  if (route.name === 'POST /attachments') return uploadFile(driver, body as Record<string, string>);
  const path = route.url.replace(/:\w+/, encodeURIComponent(String(body.id).toWellFormed()));
  if (route.name === 'PUT /uploads/:id')
    return driver.request('PUT', `${path}?offset=0`, 'x', { 'content-type': 'application/octet-stream' });
  return driver.request(route.method, path, takesBody(route) ? body : undefined);
}

describe('isolation', () => {
  it('asks for a token on every route but these', async () => {
    expect(
      routes
        .filter(({ isPublic }) => isPublic)
        .map(({ name }) => name)
        .sort(),
    ).toEqual([
      'GET /delete-account',
      'GET /health',
      'GET /openapi.json',
      'GET /ping',
      'GET /privacy',
      'GET /proof/:token',
      'GET /terms',
      'POST /auth/fate',
      'POST /auth/forgot',
      'POST /auth/login',
      'POST /auth/logout',
      'POST /auth/refresh',
      'POST /auth/reset',
      'POST /auth/signup',
      'POST /billing/apple/notifications',
      'POST /billing/google/notifications',
      'POST /delete-account',
    ]);
    for (const { method, url, name } of routes.filter(({ isPublic }) => !isPublic)) {
      expect.soft((await server.request(method, url.replace(':id', randomUUID()))).status, name).toBe(401);
    }
  });

  it('refuses the token of an ended session on every route', async () => {
    const leaver = await fullAccount(server);
    await server.request('POST', '/auth/logout', { refreshToken: leaver.driver.session.refreshToken });
    for (const route of routes.filter(({ isPublic }) => !isPublic)) {
      const body = RECORDLESS_BODIES[route.name] ?? recordOf(route, leaver) ?? {};
      expect.soft((await send(route, leaver, body)).status, route.name).toBe(401);
    }
  });

  it("lets no route read, change or attach to another account's records", async () => {
    const ownersRows = async () => (await allRows(server.db)).filter((row) => row.includes(owner.driver.id));
    const before = await ownersRows();
    const ownersIds = [owner.driver.id, ...Object.values(owner.bodies).map(({ id }) => id)];
    const secrets = new RegExp([...ownersIds, owner.driver.email, owner.attachment.linkToken].join('|'));
    const expectRefusal = ({ status, body }: Answer, attempt: string) => {
      expect.soft([404, 409], attempt).toContain(status);
      expect.soft(JSON.stringify(body), attempt).not.toMatch(secrets);
    };

    for (const route of routes.filter(({ isPublic, name }) => !isPublic && name !== 'DELETE /me')) {
      if (route.name in RECORDLESS_BODIES) {
        const { body } = await send(route, other, {
          ...RECORDLESS_BODIES[route.name],
          id: owner.driver.id,
          ownerId: owner.driver.id,
        });
        if (route.url.startsWith('/me/')) expect.soft(JSON.stringify(body), route.name).not.toMatch(secrets);
        else expect.soft(body.id, route.name).toBe(other.driver.id);
      } else if (route.method === 'GET' && !route.url.includes(':')) {
        for (const query of ['', `?ownerId=${owner.driver.id}`, ...ownersIds.map((id) => `?targetId=${id}`)]) {
          expect
            .soft(JSON.stringify((await other.driver.get(route.url + query)).body), route.name)
            .not.toMatch(secrets);
        }
      } else {
        const [owners, others] = [recordOf(route, owner), recordOf(route, other)];
        if (!owners) throw new Error(`Add a record for ${route.name} to fullAccount.`);
        expectRefusal(await send(route, other, owners), route.name);
        for (const field of takesBody(route) ? idFieldsOf(owners) : []) {
          const attempt = { ...others, id: randomUUID(), [field]: owners[field] };
          expectRefusal(await send(route, other, attempt), `${route.name} with the owner's ${field}`);
        }
      }
    }
    expect(await ownersRows()).toEqual(before);
    expect((await allRows(server.db)).filter((row) => row.includes(other.driver.id)).join()).not.toMatch(secrets);
  });
});

describe('bad input', { timeout: 240_000 }, () => {
  const BAD_BODIES = {
    'cut short': '{"id":',
    'not an object': '[1]',
    null: 'null',
    empty: '',
    oversized: JSON.stringify({ name: 'x'.repeat(300_000) }),
    'nested arrays': '['.repeat(30_000) + ']'.repeat(30_000),
    'nested in a field': `{"id":${'{"a":'.repeat(9_000)}1${'}'.repeat(9_001)}`,
    'prototype key': '{"__proto__":{"plan":"pro"}}',
  };
  const BAD_VALUES = [
    null,
    '',
    'a\0b',
    '\ud800',
    'x'.repeat(5_000),
    -1,
    1e300,
    2 ** 40,
    [[]],
    { a: {} },
    '2000-01-01T00:00:00+14:00',
    '2027-02-30T00:00:00Z',
  ];

  it('refuses malformed, oversized and deeply nested bodies with a 4xx on every route', async () => {
    for (const { method, url, name } of routes.filter(takesBody)) {
      const path = url.replace(':id', randomUUID());
      for (const [fault, text] of Object.entries(BAD_BODIES)) {
        if (name === 'PUT /me' && fault === 'nested in a field') continue;
        const { status } = await other.driver.request(method, path, text);
        expect.soft(Math.floor(status / 100), `${name}, ${fault}`).toBe(4);
      }
      for (const type of ['text/plain', 'image/png', 'multipart/form-data', 'multipart/form-data; boundary=x']) {
        const { status } = await other.driver.request(method, path, '--x\r\nContent-Disposition: form-da', {
          'content-type': type,
        });
        expect.soft(Math.floor(status / 100), `${name} as ${type}`).toBe(4);
      }
    }
  });

  it('never fails on a bad value in any field, path or query', async () => {
    for (const route of routes.filter(({ name }) => name !== 'DELETE /me')) {
      const good = RECORDLESS_BODIES[route.name] ?? recordOf(route, other) ?? {};
      for (const value of BAD_VALUES) {
        const query = ['since', 'q', 'offset'].map((name) => `?${new URLSearchParams({ [name]: String(value) })}`);
        const isList = route.method === 'GET' && !route.url.includes(':');
        const answers = await Promise.all(
          isList
            ? query.map((each) => other.driver.get(route.url + each))
            : (takesBody(route) ? Object.keys(good) : ['id']).map((field) =>
                send(route, other, { ...good, [field]: value }),
              ),
        );
        for (const { status } of answers)
          expect.soft(status, `${route.name} with ${JSON.stringify(value).slice(0, 30)}`).toBeLessThan(500);
      }
    }
  });

  it('answers an unknown or unreadable address in the usual shape', async () => {
    expect(await server.request('GET', '/nothing')).toMatchObject({ status: 404, body: { code: 'not_found' } });
    expect(await server.request('GET', '/proof/%zz')).toMatchObject({ status: 400, body: { code: 'bad_request' } });
  });

  it('takes a DELETE that names JSON and has no body', async () => {
    expect((await other.driver.request('DELETE', `/pins/${randomUUID()}`, '')).status).toBe(204);
  });
});

it('describes every API route in OpenAPI', async () => {
  const { paths } = (await server.request('GET', '/openapi.json')).body;
  const undescribed = routes.filter(
    ({ method, url }) => !paths[url.replace(/:(\w+)/, '{$1}')]?.[method.toLowerCase()]?.summary,
  );
  expect(undescribed.map(({ url }) => url).join()).toMatch(
    /^((\/openapi.json|\/delete-account|\/terms|\/privacy),?)*$/,
  );
  expect(paths['/attachments'].post.requestBody.content['multipart/form-data'].schema.required).toContain('file');
});
