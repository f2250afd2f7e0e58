import { expect, it } from 'vitest';
import { okBody, TEST_PASSWORD } from '../support';
import { sharedServer } from '../support/shared-server';

const NEW_PASSWORD = 'copper violin tundra biscuit';

const server = sharedServer();
const login = (email: string, password: string) => server.request('POST', '/auth/login', { email, password });

it('asks for no code on a server that sends no mail', async () => {
  const [driver, other] = [await server.signUp(), await server.signUp()];
  expect(driver.session.user.emailStatus).toBe('unasked');
  expect((await driver.post('/me/email/code')).body.code).toBe('nothing_to_confirm');
  const change = (email: string) => driver.put('/me/email', { email, password: TEST_PASSWORD });
  expect((await change(other.email)).status).toBe(409);
  expect(okBody(await change('Fixed@Example.com'))).toMatchObject({
    email: 'fixed@example.com',
    replyEmail: 'fixed@example.com',
  });
  expect(okBody(await login('fixed@example.com', TEST_PASSWORD)).user.id).toBe(driver.id);
});

it('changes the password, and ends every session but this one', async () => {
  const driver = await server.signUp();
  const { refreshToken } = okBody(await login(driver.email, TEST_PASSWORD));
  const change = (currentPassword: string, password: string) =>
    driver.put('/me/password', { currentPassword, password });
  expect((await change('a guess', NEW_PASSWORD)).body).toMatchObject({
    code: 'wrong_password',
    field: 'currentPassword',
  });
  expect((await change(TEST_PASSWORD, 'letmein')).body.code).toBe('weak_password');
  okBody(await change(TEST_PASSWORD, NEW_PASSWORD));
  // Again, as after an answer that was lost.
  okBody(await change(TEST_PASSWORD, NEW_PASSWORD));
  expect((await driver.get('/me')).status).toBe(200);
  expect((await server.request('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
  expect((await login(driver.email, TEST_PASSWORD)).status).toBe(401);
  expect((await login(driver.email, NEW_PASSWORD)).status).toBe(200);
});

it('stops guesses at the password from a phone that is signed in', async () => {
  const driver = await server.signUp();
  const change = (password: string) => driver.put('/me/email', { email: 'taker@example.com', password });
  for (let guess = 0; guess < 10; guess++) await change('a guess');
  expect((await change(TEST_PASSWORD)).status).toBe(429);
});
