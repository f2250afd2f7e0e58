import { aDetail } from '@detention/core/testing';
import { okBody, saveStop } from '@detention/server/testing';
import { codeIn, type Inbox } from '../server/test/mail/inbox';
import { expect, type App } from './support';
import { openFinishedStop } from './support/invoicing';
import { test } from './support/mail';

const NEW_PASSWORD = 'copper violin harbor tundra';

async function codeFor(inbox: Inbox, address: string, subject: string) {
  const mailed = () => inbox.mailTo(address).filter((mail) => mail.subject?.includes(subject));
  await expect.poll(mailed).not.toEqual([]);
  return codeIn(mailed())!;
}

async function resetAfterRestart(app: App, email: string, code: string) {
  await app.open();
  await app.field('Email').fill(email);
  await app.tap('Forgot your password?');
  await app.shot('email-reset');
  await app.tap('I have a code');
  await app.field('Code').fill(code);
  await app.field('New password').fill(NEW_PASSWORD);
  await app.shot('email-reset-code');
  await app.tap('Set password and sign in');
  await app.sees('This email was never confirmed');
}

test('held mail says why, and leaves once a mistyped email is mended and confirmed', async ({ app, server, inbox }) => {
  const driver = await server.signUpUnconfirmed('drvier@example.com');
  okBody(await driver.put('/me', { name: 'Test Driver' }));
  const { broker } = await saveStop(driver, aDetail({ arrived: '06:30' }));
  await app.signIn(driver);
  await app.tap(/^Advance notice/);
  await app.tap(/^Send/);
  await app.sees(/as soon as you confirm your email/);
  await app.shot('email-held');
  expect(inbox.mailTo(broker!.email)).toEqual([]);

  await app.open('/app/profile');
  await app.sees('Mail to brokers waits');
  await app.shot('email-profile');
  await app.tap('Enter code: Confirm your email');
  await app.tap('Wrong address? Change it');
  await app.field('New email').fill('driver@example.com');
  await app.field('Your password').fill(driver.password);
  await app.shot('email-change');
  await app.tap('Change email');
  await app.field('Code').fill('00000000');
  await app.tap('Confirm');
  await app.sees('That code is wrong');
  await app.shot('email-confirm');
  await app.field('Code').fill(await codeFor(inbox, 'driver@example.com', 'Confirm'));
  await app.tap('Confirm');
  await app.sees('Your email is confirmed');
  await expect
    .poll(() => inbox.mailTo(broker!.email).map(({ replyTo }) => replyTo?.value[0].address))
    .toEqual(['driver@example.com']);

  await app.tap('Change password');
  await app.field('Current password').fill(driver.password);
  await app.field('New password').fill(NEW_PASSWORD);
  await app.shot('email-password');
  await app.tap('Change password');
  await app.sees('Your password is changed');
});

test("an address's owner claims it, with a code that outlasts a restart", async ({ app, server, inbox }) => {
  const squatter = await server.signUpUnconfirmed('owner@example.com');
  okBody(await squatter.put('/me', { name: 'Somebody Else' }));
  await app.open();
  await app.tap('Sign up');
  await app.field('Email').fill(squatter.email);
  await app.field('Password').fill(NEW_PASSWORD);
  await app.tap('Create account');
  await app.sees('already has an account');
  await app.shot('email-taken');
  await app.tap("It's my email, but not my account");
  await app.shot('email-claim');
  await app.tap('Email me a code');

  await resetAfterRestart(app, squatter.email, await codeFor(inbox, squatter.email, 'Reset'));
  await app.tap("It's not my account");
  await app.shot('email-start-empty');
  await app.tap('Start empty');
  await app.sees('Set up your profile');
});

test('sign-up asks for the code without waiting for it', async ({ app, inbox }) => {
  await app.open();
  await app.tap('Sign up');
  await app.field('Email').fill('driver@example.com');
  await app.field('Password').fill(NEW_PASSWORD);
  await app.tap('Create account');
  await app.field('Your name').fill('Test Driver');
  await app.shot('email-setup');
  await app.tap('Enter code: Confirm your email');
  await app.field('Code').fill(await codeFor(inbox, 'driver@example.com', 'Confirm'));
  await app.tap('Confirm');
  await app.sees('Your email is confirmed');
  await expect(app.field('Your name')).toHaveValue('Test Driver');
});

test('a held invoice says why, also once the address has gone to its owner', async ({ app, server, inbox }) => {
  const driver = await server.signUpUnconfirmed('owner@example.com');
  okBody(await driver.put('/me', { name: 'Test Driver' }));
  await server.grantPro(driver);
  await openFinishedStop(app, driver);
  await app.tap('Preview invoice');
  await app.tap('Send to broker');
  await app.sees('Mail to brokers waits');
  await app.shot('email-send');
  await app.tap('Send $225.00 invoice');
  await app.sees(/as soon as you confirm your email/);
  await app.shot('email-held-claim');

  const { email } = driver;
  okBody(await server.request('POST', '/auth/forgot', { email }));
  const claim = { email, code: await codeFor(inbox, email, 'Reset'), password: NEW_PASSWORD, startFresh: true };
  okBody(await server.request('POST', '/auth/reset', claim));
  await app.page.reload();
  await app.sees('Another account has confirmed');
  await app.shot('email-lost');
});

test('a driver who never confirmed and forgot the password gets their stops back', async ({ app, server, inbox }) => {
  const driver = await server.signUpUnconfirmed('driver@example.com');
  okBody(await driver.put('/me', { name: 'Test Driver' }));
  await saveStop(driver, aDetail(undefined, { loadNo: '4821377' }));
  okBody(await server.request('POST', '/auth/forgot', { email: driver.email }));

  await resetAfterRestart(app, driver.email, await codeFor(inbox, driver.email, 'Reset'));
  await app.shot('email-in-doubt');
  await app.field('MC or load number').fill('4821377');
  await app.tap('Set password and sign in');
  await app.tab('Stops');
  await app.sees('4821377');
});
