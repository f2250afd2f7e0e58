import { MINUTE_MS } from '@detention/core';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { mails } from '../../src/db/tables/mail';
import type { TestDriver } from '../support';
import { sharedServer } from '../support/shared-server';

const NEW_PASSWORD = 'copper violin tundra biscuit';

const server = sharedServer();

/** The code that was queued for mailing, if one was. */
async function askForCode({ id, email }: TestDriver) {
  expect((await server.request('POST', '/auth/forgot', { email })).status).toBe(204);
  const [mail] = await server.db.delete(mails).where(eq(mails.ownerId, id)).returning();
  return mail && /code is (\d{8})/.exec(JSON.stringify(mail))![1];
}

const reset = ({ email }: TestDriver, code?: string, password = NEW_PASSWORD) =>
  server.request('POST', '/auth/reset', { email, code, password });
const login = ({ email }: TestDriver, password: string) => server.request('POST', '/auth/login', { email, password });

it('sets the new password, signs in, and ends every earlier session', async () => {
  const driver = await server.signUp();
  const code = await askForCode(driver);
  expect(await reset(driver, `${code!.slice(0, 4)} ${code!.slice(4)}`)).toMatchObject({
    status: 200,
    body: { user: { id: driver.id } },
  });
  expect((await driver.get('/me')).status).toBe(401);
  expect((await login(driver, driver.password)).status).toBe(401);
  expect((await login(driver, NEW_PASSWORD)).status).toBe(200);
  expect((await reset(driver, code)).body.code).toBe('wrong_code');
});

it('answers the same for an unknown email', async () => {
  expect((await server.request('POST', '/auth/forgot', { email: 'nobody@example.com' })).status).toBe(204);
});

it('refuses a weak password without using up the code', async () => {
  const driver = await server.signUp();
  const code = await askForCode(driver);
  expect((await reset(driver, code, 'letmein')).body.code).toBe('weak_password');
  expect((await reset(driver, code)).status).toBe(200);
});

it("refuses another account's code, a replaced one and an expired one", async () => {
  const [driver, other] = [await server.signUp(), await server.signUp()];
  const [replaced, newest] = [await askForCode(driver), await askForCode(driver)];
  expect((await reset(driver, await askForCode(other))).status).toBe(400);
  expect((await reset(driver, replaced)).status).toBe(400);
  server.clock.advance(30 * MINUTE_MS);
  expect((await reset(driver, newest)).status).toBe(400);
});

it('gives up a code after five wrong guesses, also made at once', async () => {
  const driver = await server.signUp();
  const code = await askForCode(driver);
  await Promise.all(Array.from({ length: 5 }, () => reset(driver, code === '00000000' ? '11111111' : '00000000')));
  expect((await reset(driver, code)).status).toBe(400);
});

it('mails five codes an hour, says so at the sixth, and the last stays good', async () => {
  const driver = await server.signUp();
  const codes = [];
  for (let ask = 0; ask < 5; ask++) codes.push(await askForCode(driver));
  expect(await server.request('POST', '/auth/forgot', { email: driver.email })).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('No new code was sent') },
  });
  expect((await reset(driver, codes[4])).status).toBe(200);
});

it('lets a driver in who was stopped for wrong passwords', async () => {
  const driver = await server.signUp();
  for (let guess = 0; guess < 11; guess++) await login(driver, 'forgotten');
  await reset(driver, await askForCode(driver));
  expect((await login(driver, NEW_PASSWORD)).status).toBe(200);
});
