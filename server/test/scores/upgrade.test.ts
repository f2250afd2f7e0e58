import { chicago } from '@detention/core/testing';
import { expect, it, onTestFinished } from 'vitest';
import { codeIn, startInbox } from '../mail/inbox';
import { okBody, RELEASED_SERVER, startTestServer, TEST_PASSWORD } from '../support';

it("counts the first release's scores afresh, and for others once their driver has confirmed", async () => {
  const inbox = await startInbox();
  const now = chicago('11:00', '2027-01-08');
  const server = await startTestServer({
    upgradedFrom: RELEASED_SERVER,
    now,
    preload: false,
    settings: { SMTP_URL: inbox.url },
  });
  onTestFinished(async () => void (await Promise.all([server.close(), inbox.close()])));
  await server.runJobs();
  const login = { email: 'driver@example.com', password: TEST_PASSWORD };
  const { accessToken } = okBody(await server.request('POST', '/auth/login', login));
  const call = async (method: string, path: string, body?: object) =>
    okBody(await server.request(method, path, body, { authorization: `Bearer ${accessToken}` }));
  const released = [
    { name: 'Example Freight', avgStars: 4, ratingCount: 1, claimsSent: 2, claimsPaid: 1 },
    { name: 'Joliet Cold Storage', avgStars: 2, ratingCount: 1, claimsSent: 2, claimsPaid: 1 },
  ];
  const reader = await server.signUp();
  await server.grantPro(reader);
  const published = async () => okBody(await reader.get('/scores')).scores;

  expect((await call('GET', '/scores?scope=own')).scores).toMatchObject(released);
  expect(await published()).toEqual([]);
  await call('POST', '/me/email/code');
  await server.runJobs();
  await call('POST', '/me/email/confirm', { code: codeIn(inbox.mailTo(login.email)) });
  expect(await published()).toMatchObject(released);
});
