import { DAY_MS, toInstant } from '@detention/core';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { users } from '../../src/db/tables/users';
import { sharedServer } from '../support/shared-server';

const server = sharedServer();

it("changes only the fields sent, and never the server's own", async () => {
  const driver = await server.signUp();
  const forged = { plan: 'pro', proExpiresAt: '2099-01-01T00:00:00Z', email: 'other@example.com' };
  const { body } = await driver.put('/me', { name: ' Pat ', defaultRateCents: 7500, ...forged });
  expect(body).toMatchObject({
    name: 'Pat',
    defaultRateCents: 7500,
    defaultFreeMin: 120,
    plan: 'free',
    proExpiresAt: null,
    email: driver.email,
  });
  expect((await driver.get('/me')).body).toEqual(body);
});

it('keeps the newer change of each field, in whatever order they arrive', async () => {
  const driver = await server.signUp();
  await driver.put('/me', { name: 'Newer', versions: { name: 20 } });
  const { body } = await driver.put('/me', { name: 'Older', company: 'Kept', versions: { name: 10, company: 10 } });
  expect(body).toMatchObject({ name: 'Newer', company: 'Kept' });
});

it.each([
  ['defaultRateCents', 0],
  ['defaultRateCents', 50_001],
  ['defaultFreeMin', -1],
  ['defaultFreeMin', 601],
  ['replyEmail', 'not an email'],
  ['name', 'nul\0'],
])('refuses %s = %j at its field', async (field, value) => {
  const driver = await server.signUp();
  expect(await driver.put('/me', { [field]: value })).toMatchObject({ status: 400, body: { code: 'invalid', field } });
});

it.each(['autoDetect', 'reminders'])('needs Pro to turn %s on after the first invoice', async (toggle) => {
  const driver = await server.signUp();
  expect((await driver.put('/me', { [toggle]: true })).status).toBe(200);
  await server.db
    .update(users)
    .set({ firstInvoiceSentAt: toInstant(server.clock.now()) })
    .where(eq(users.id, driver.id));
  expect((await driver.put('/me', { [toggle]: true, name: 'Still saves' })).status).toBe(200);
  await driver.put('/me', { [toggle]: false });
  expect(await driver.put('/me', { [toggle]: true })).toMatchObject({ status: 402, body: { code: 'pro_required' } });
  await server.grantPro(driver);
  expect((await driver.put('/me', { [toggle]: true })).body[toggle]).toBe(true);
});

it('reads as free from the moment that Pro expires', async () => {
  const driver = await server.signUp();
  await server.grantPro(driver, server.clock.now() + DAY_MS);
  expect((await driver.get('/me')).body.plan).toBe('pro');
  server.clock.advance(DAY_MS);
  expect((await driver.get('/me')).body.plan).toBe('free');
});
