import { execFileSync } from 'node:child_process';
import { closeSync, openSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS, sessionSchema } from '@detention/core';
import { aDetail } from '@detention/core/testing';
import { describe, expect, it } from 'vitest';
import { defaultPasswordHasher } from '../../src/password-hasher';
import { ACCESS_TOKEN_MS } from '../../src/auth/tokens';
import { okBody, TEST_PASSWORD } from '../support';
import { allRows } from '../support/inspect';
import { sharedServer } from '../support/shared-server';

const server = sharedServer({ settings: { TRUST_PROXY: 'loopback', PUBLIC_URL: 'https://pay.example' } });

const signUp = (email: string, password = TEST_PASSWORD) => server.request('POST', '/auth/signup', { email, password });
const login = (email: string, password: string, ip = '198.51.100.1') =>
  server.request('POST', '/auth/login', { email, password }, { 'x-forwarded-for': ip });
const refresh = (refreshToken: string) => server.request('POST', '/auth/refresh', { refreshToken });
const me = (accessToken: string) => server.request('GET', '/me', undefined, { authorization: `Bearer ${accessToken}` });

describe('sign-up', () => {
  it('answers with a session and the default profile', async () => {
    const { user } = sessionSchema.parse((await signUp('new@example.com')).body);
    expect(user).toMatchObject({
      name: '',
      replyEmail: 'new@example.com',
      defaultFreeMin: 120,
      plan: 'free',
      autoDetect: false,
      reminders: false,
      firstInvoiceSentAt: null,
    });
  });

  it('takes an email in any letter case, with spaces around it, for one account', async () => {
    await signUp('name@example.com');
    expect(await signUp('Name@Example.com ')).toMatchObject({ status: 409, body: { field: 'email' } });
    expect((await login(' NAME@example.com', TEST_PASSWORD)).status).toBe(200);
  });

  it.each(['password1', 'qwerty123456', 'weakling@example.com'])('refuses the password %s', async (password) => {
    expect(await signUp('weakling@example.com', password)).toMatchObject({
      status: 400,
      body: { code: 'weak_password', field: 'password' },
    });
  });

  it('stores neither the password nor a token', async () => {
    const { session } = await server.signUp();
    const rotated = (await refresh(session.refreshToken)).body;
    const stored = (await allRows(server.db)).join();
    for (const secret of [TEST_PASSWORD, session.refreshToken, rotated.refreshToken])
      expect(stored).not.toContain(secret);
  });

  it('hashes with argon2id, however an accent was typed', async () => {
    const hash = await defaultPasswordHasher.hash('caf\u00e9 gravel');
    expect(hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
    expect(await defaultPasswordHasher.verify(hash, 'cafe\u0301 gravel')).toBe(true);
  });
});

describe('sign-in', () => {
  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await server.signUp();
    const wrong = await login(email, 'not the password');
    expect(wrong.status).toBe(401);
    expect((await login('nobody@example.com', TEST_PASSWORD)).body).toEqual(wrong.body);
  });

  it('stops one address guessing at one account, and nobody else', async () => {
    const [driver, neighbour] = [await server.signUp(), await server.signUp()];
    for (let guess = 0; guess < 10; guess++) expect((await login(driver.email, `guess ${guess}`)).status).toBe(401);
    expect((await login(driver.email, TEST_PASSWORD)).status).toBe(429);
    expect((await login(neighbour.email, TEST_PASSWORD)).status).toBe(200);
    expect((await login(driver.email, TEST_PASSWORD, '198.51.100.2')).status).toBe(200);
    server.clock.advance(15 * MINUTE_MS);
    expect((await login(driver.email, TEST_PASSWORD)).status).toBe(200);
  });

  it('stops many addresses guessing at one account', async () => {
    const { email } = await server.signUp();
    await Promise.all(Array.from({ length: 100 }, (_, host) => login(email, 'guess', `203.0.113.${host}`)));
    expect((await login(email, 'guess', '203.0.113.200')).status).toBe(429);
  });
});

describe('tokens', () => {
  it('refuses an access token that has expired or been altered', async () => {
    const { accessToken } = (await server.signUp()).session;
    const [header, , signature] = accessToken.split('.');
    const otherPayload = (await server.signUp()).session.accessToken.split('.')[1];
    expect((await me(`${header}.${otherPayload}.${signature}`)).status).toBe(401);
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
    for (const token of [unsigned, `${accessToken}A`, accessToken.slice(0, -1), 'é', '.'])
      expect((await me(token)).status).toBe(401);
    expect((await me(accessToken)).status).toBe(200);
    server.clock.advance(ACCESS_TOKEN_MS);
    expect((await me(accessToken)).status).toBe(401);
  });

  it("lets a stamp in while password hashes or files hold all of Node's threads", async () => {
    const driver = await server.signUp();
    const { stop, stamps } = aDetail(undefined, { facilityId: null, brokerId: null });
    okBody(await driver.post('/stops', stop));
    const pipe = join(server.dataDir, 'pipe');
    execFileSync('mkfifo', [pipe]);
    // Each holds a thread until the pipe has a writer.
    const readers = [1, 2, 3, 4].map(() => open(pipe));
    const answer = await Promise.race([driver.post('/stamps', stamps[0]), sleep(20_000, null, { ref: false })]);
    const writer = openSync(pipe, 'w');
    for (const reader of readers) await (await reader).close();
    closeSync(writer);
    expect(answer?.status).toBe(200);
  });

  it('signs nobody out when the answer to a refresh is lost, however long ago', async () => {
    const { refreshToken } = (await server.signUp()).session;
    server.setFaults(() => ({ drop: 'after' }));
    await expect(refresh(refreshToken)).rejects.toThrow('fetch failed');
    server.setFaults(null);
    server.clock.advance(400 * DAY_MS);
    await server.runJobs();
    expect((await me((await refresh(refreshToken)).body.accessToken)).status).toBe(200);
  });

  it('keeps the token that the phone holds when an earlier refresh arrives late', async () => {
    const { refreshToken } = (await server.signUp()).session;
    const held = (await refresh(refreshToken)).body.refreshToken;
    await refresh(refreshToken);
    expect((await refresh(held)).status).toBe(200);
  });

  it('refuses a refresh token once its successor has been used', async () => {
    const first = (await server.signUp()).session.refreshToken;
    const second = (await refresh(first)).body.refreshToken;
    const third = (await refresh(second)).body.refreshToken;
    expect(new Set([first, second, third]).size).toBe(3);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(200);
  });

  it('signs nobody out when the server is restored to before some refreshes, and takes no forged token', async () => {
    const chain = [(await server.signUp()).session.refreshToken];
    const backup = await server.backUp();
    while (chain.length < 4) chain.push((await refresh(chain.at(-1)!)).body.refreshToken);
    await server.restore(backup);
    expect((await refresh(chain[3]!.replace('.3.', '.9.'))).status).toBe(401);
    expect((await me((await refresh(chain[3]!)).body.accessToken)).status).toBe(200);
    for (const spent of chain.slice(0, 3)) expect((await refresh(spent)).status).toBe(401);
  });

  it('ends one session at sign-out, at once, and leaves the other phone signed in', async () => {
    const { session, email } = await server.signUp();
    const otherPhone = (await login(email, TEST_PASSWORD)).body;
    expect((await server.request('POST', '/auth/logout', { refreshToken: session.refreshToken })).status).toBe(204);
    expect((await me(session.accessToken)).status).toBe(401);
    expect((await refresh(session.refreshToken)).status).toBe(401);
    expect((await me(otherPhone.accessToken)).status).toBe(200);
  });
});
