import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@detention/core';
import { aDetail } from '@detention/core/testing';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { mailStandingJob } from '../../src/account/mail-standing';
import { users } from '../../src/db/tables/users';
import { openOffice } from '../claims/office';
import { codeIn } from '../mail/inbox';
import { okBody, saveStop, TEST_PASSWORD, type TestDriver } from '../support';

const NEW_PASSWORD = 'copper violin tundra biscuit';

const office = openOffice();
const anAddress = () => `${randomUUID()}@driver.example`;
const post = (path: string, body: object) => office.server.request('POST', path, body);
const login = (email: string, password = TEST_PASSWORD) => post('/auth/login', { email, password });

async function codeFor(email: string) {
  await office.server.runJobs();
  return codeIn(office.inbox.mailTo(email));
}

const confirm = async (driver: TestDriver, email = driver.email) =>
  driver.post('/me/email/confirm', { code: await codeFor(email) });

/** Any earlier code has arrived by then. */
async function changeEmail(driver: TestDriver, email: string, password = TEST_PASSWORD) {
  await office.server.runJobs();
  return driver.put('/me/email', { email, password });
}

async function reset(email: string, fields: object = {}) {
  await office.server.runJobs();
  okBody(await post('/auth/forgot', { email }));
  return okBody(await post('/auth/reset', { email, code: await codeFor(email), password: NEW_PASSWORD, ...fields }));
}

/** As the upgrade leaves an account that was made before there were codes. */
async function makeReleased({ id }: TestDriver) {
  await office.server.db.update(users).set({ emailStatus: 'unasked', wasAskedAtSignUp: false }).where(eq(users.id, id));
  await office.server.runJobs();
}

async function aDriverInDoubt(loadNo: string) {
  const driver = await office.server.signUpUnconfirmed();
  okBody(await driver.put('/me', { mcNumber: 'MC 123456 / DOT 7654321' }));
  await saveStop(driver, aDetail(undefined, { loadNo }));
  await office.server.runJobs();
  return driver;
}

describe('confirming', () => {
  it('holds mail to others until the code is typed, and blocks nothing else', async () => {
    const driver = await office.server.signUpUnconfirmed();
    expect(driver.session.user.emailStatus).toBe('unconfirmed');
    await office.server.grantPro(driver);
    const [{ stop }, to] = [await saveStop(driver), anAddress()];
    okBody(await driver.post('/advance-notices', { id: randomUUID(), stopId: stop.id, to }));
    okBody(await driver.put(`/claims/${randomUUID()}`, { stopId: stop.id, to }));
    await office.runOn(0.5);
    expect(office.inbox.mailTo(to)).toEqual([]);

    expect((await driver.post('/me/email/confirm', { code: '00000000' })).body.code).toBe('wrong_code');
    expect(okBody(await confirm(driver)).emailStatus).toBe('confirmed');
    await office.server.runJobs();
    expect(office.inbox.mailTo(to)).toHaveLength(2);
    expect((await confirm(driver)).status).toBe(200);
  });

  it('replaces a code that has expired, up to a limit that a new account does not reset', async () => {
    const driver = await office.server.signUpUnconfirmed();
    await office.runOn(0);
    office.server.clock.advance(DAY_MS);
    expect((await confirm(driver)).status).toBe(400);
    for (let ask = 0; ask < 5; ask++) {
      okBody(await driver.post('/me/email/code'));
      await office.server.runJobs();
    }
    expect((await driver.post('/me/email/code')).status).toBe(429);
    expect((await confirm(driver)).status).toBe(200);

    okBody(await driver.delete('/me'));
    await office.server.signUpUnconfirmed(driver.email);
    await office.server.runJobs();
    expect(office.inbox.mailTo(driver.email)).toHaveLength(6);
  });

  it("lets a released account's open claim keep its notices, and asks it for a code", async () => {
    const { driver, send, mail } = await office.aCase();
    okBody(await send());
    await office.runOn(0);
    await makeReleased(driver);
    await office.runOn(3);
    expect(mail()).toHaveLength(2);
    expect(okBody(await driver.post('/me/email/code')).emailStatus).toBe('unconfirmed');
    expect(okBody(await confirm(driver)).emailStatus).toBe('confirmed');
  });

  it("copies no mail to an address that may be somebody else's", async () => {
    const { driver, mark, mail } = await office.aSentCase();
    await makeReleased(driver);
    const before = office.inbox.mailTo(driver.email).length;
    okBody(await mark({ status: 'withdrawn' }));
    await office.server.runJobs();
    expect([mail().length, office.inbox.mailTo(driver.email).length]).toEqual([2, before]);
  });
});

describe('an address that was never confirmed', () => {
  it('gives its owner an empty account, and leaves the other its records and a way to mend the typo', async () => {
    const typist = await office.server.signUpUnconfirmed();
    const { stop } = await saveStop(typist);
    const owner = await reset(typist.email, { startFresh: true });
    expect(owner.user).toMatchObject({ email: typist.email, emailStatus: 'confirmed' });
    const ownersRecords = await office.server.request('GET', '/sync?since=0', undefined, {
      authorization: `Bearer ${owner.accessToken}`,
    });
    expect(ownersRecords.body.records.stop).toEqual([]);
    expect(okBody(await login(typist.email, NEW_PASSWORD)).user.id).toBe(owner.user.id);

    expect(okBody(await login(typist.email)).user).toMatchObject({ id: typist.id, emailStatus: 'lost' });
    expect(okBody(await post('/auth/fate', { userId: typist.id })).fate).not.toBe('deleted');
    expect((await typist.post('/me/email/code')).body.code).toBe('email_taken');
    const email = anAddress();
    okBody(await changeEmail(typist, email));
    expect(okBody(await confirm(typist, email))).toMatchObject({ email, replyEmail: email, emailStatus: 'confirmed' });
    expect(okBody(await typist.get('/sync?since=0')).records.stop).toMatchObject([{ id: stop.id }]);
  });

  it.each([
    { ownNumber: 'mc-123456' },
    { ownNumber: '7654321' },
    { ownNumber: 'LD 48-213' },
    { password: TEST_PASSWORD, startFresh: true },
  ])('stays with its account for somebody who knows %o', async (proof) => {
    const driver = await aDriverInDoubt('LD48213');
    expect((await reset(driver.email, proof)).user).toMatchObject({ id: driver.id, emailStatus: 'confirmed' });
  });

  it('is neither opened nor emptied by the code alone, and each try at a number uses up a guess', async () => {
    const driver = await aDriverInDoubt('12');
    okBody(await post('/auth/forgot', { email: driver.email }));
    const fields = { email: driver.email, code: await codeFor(driver.email), password: NEW_PASSWORD };
    const answers = [];
    for (const ownNumber of [undefined, '', '12', '12345', '654321', '123456'])
      answers.push((await post('/auth/reset', { ...fields, ownNumber })).body.code);
    expect(answers).toEqual([...Array(5).fill('account_in_doubt'), 'wrong_code']);
    expect(okBody(await driver.get('/me')).emailStatus).toBe('unconfirmed');
  });

  it('asks for the number of a released account too', async () => {
    const driver = await aDriverInDoubt('LD48213');
    await makeReleased(driver);
    await expect(reset(driver.email)).rejects.toThrow('account_in_doubt');
    expect((await reset(driver.email, { ownNumber: '48213' })).user.id).toBe(driver.id);
  });

  it('stays with a released account that has no number, unless it is claimed', async () => {
    const [forgetful, squatter] = [await office.server.signUp(), await office.server.signUp()];
    await Promise.all([forgetful, squatter].map(makeReleased));
    expect((await reset(forgetful.email)).user.id).toBe(forgetful.id);
    expect((await reset(squatter.email, { startFresh: true })).user.id).not.toBe(squatter.id);
    expect((await reset(forgetful.email, { startFresh: true })).user.id).toBe(forgetful.id);
  });

  it('can be taken by changing to it', async () => {
    const [squatter, owner] = [await office.server.signUpUnconfirmed(), await office.server.signUp()];
    await office.server.runJobs();
    okBody(await changeEmail(owner, squatter.email));
    expect(okBody(await confirm(owner, squatter.email)).email).toBe(squatter.email);
    expect(okBody(await squatter.get('/me')).emailStatus).toBe('lost');
  });
});

describe('changing the email', () => {
  it('needs the password and the new address’s code, and tells the old address', async () => {
    const [driver, other, email] = [await office.server.signUp(), await office.server.signUp(), anAddress()];
    okBody(await driver.put('/me', { replyEmail: 'office@carrier.example' }));
    expect(await changeEmail(driver, email, 'a guess')).toMatchObject({ status: 403, body: { field: 'password' } });
    expect((await changeEmail(driver, other.email)).status).toBe(409);
    expect(okBody(await changeEmail(driver, email))).toMatchObject({ email: driver.email, pendingEmail: email });
    okBody(await post('/auth/forgot', { email: driver.email }));
    const resetCode = await codeFor(driver.email);

    expect(okBody(await confirm(driver, email))).toMatchObject({ email, replyEmail: 'office@carrier.example' });
    expect([(await login(email)).status, (await login(driver.email)).status]).toEqual([200, 401]);
    expect((await post('/auth/reset', { email, code: resetCode, password: NEW_PASSWORD })).status).toBe(400);
    await office.server.runJobs();
    expect(office.inbox.mailTo(driver.email).at(-1)?.text).toContain(email);
  });

  it("never confirms one address with another's code", async () => {
    const [driver, own, strangers] = [await office.server.signUpUnconfirmed(), anAddress(), anAddress()];
    okBody(await changeEmail(driver, own));
    okBody(await changeEmail(driver, strangers));
    expect((await confirm(driver, own)).body.code).toBe('wrong_code');
    expect((await confirm(driver)).body.code).toBe('wrong_code');
  });

  it('does not confirm the present address with its code when the server stops sending mail', async () => {
    const [driver, own] = [await office.server.signUpUnconfirmed(), anAddress()];
    okBody(await changeEmail(driver, own));
    const code = await codeFor(own);
    const { context } = office.server;
    await mailStandingJob({ ...context, config: { ...context.config, SMTP_URL: undefined } }).run(AbortSignal.any([]));
    await office.server.runJobs();
    expect((await driver.post('/me/email/confirm', { code })).body.code).toBe('wrong_code');
  });

  it('is called off by naming the present address', async () => {
    const [driver, email] = [await office.server.signUp(), anAddress()];
    okBody(await changeEmail(driver, email));
    okBody(await changeEmail(driver, driver.email));
    expect(okBody(await confirm(driver, email))).toMatchObject({ email: driver.email, pendingEmail: null });
  });
});
