import { aDetail } from '@detention/core/testing';
import { EMPTY_SERVER, okBody, saveStop } from '@detention/server/testing';
import { expect, test, type App } from './support';

async function fillSignIn(app: App, { email, password }) {
  await app.field('Email').fill(email);
  await app.field('Password').fill(password);
  await app.tap('Sign in');
}

test('a form saves only what its driver changed', async ({ app, page, driver }) => {
  const { stop } = await saveStop(driver, aDetail({}));
  const held = async () => (await driver.get('/sync')).body;
  const pullOtherPhonesChange = async () => {
    const pulled = page.waitForResponse(/\/sync\?/);
    await app.setSignal(true);
    await pulled;
  };
  await app.signIn(driver);

  await app.open(`/app/plan?stopId=${stop.id}`);
  await app.field('Load number').fill('NEW-1');
  okBody(await driver.post('/stops', { ...stop, rateCents: 9000 }));
  await pullOtherPhonesChange();
  await app.tap('Save stop');
  await expect.poll(held).toMatchObject({ records: { stop: [{ loadNo: 'NEW-1', rateCents: 9000 }] } });

  await app.open();
  await app.tap('Profile');
  await app.tap('Edit profile');
  await app.field('Company (optional)').fill('Renamed Hauling');
  okBody(await driver.put('/me', { defaultRateCents: 9900 }));
  await pullOtherPhonesChange();
  await app.tap('Save profile');
  await expect.poll(held).toMatchObject({ user: { company: 'Renamed Hauling', defaultRateCents: 9900 } });
});

test('a new phone that loses the signal says what is not restored, and mends itself', async ({
  app,
  server,
  driver,
}) => {
  await saveStop(driver);
  server.setFaults(({ path }) => path === '/sync' && { drop: 'before' });
  await app.open();
  await fillSignIn(app, driver);
  await expect(app.text('Not restored yet')).toBeInViewport();
  await expect(app.text('No stop planned')).toBeHidden();
  await app.shot('not-restored');
  await app.tab('Stops');
  await app.sees('Not restored yet');
  await expect(app.text('No stops yet')).toBeHidden();
  await app.shot('not-restored-stops');
  server.setFaults(null);
  await app.sees('Joliet Cold Storage');
});

test('an emptied server signs the phone out, and a new sign-up gets its work', async ({ app, server, driver }) => {
  await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  await app.setSignal(false);
  await app.stamp('Arrived', '07:05');
  await server.restore(EMPTY_SERVER);
  await app.setSignal(true);
  await app.sees('You were signed out');
  await app.shot('signed-out');

  const again = await server.signUp(driver.email);
  await fillSignIn(app, again);
  await app.sees('Upload your earlier work?');
  await app.shot('kept-work');
  await app.tap('Upload it');
  await expect.poll(async () => (await again.get('/sync')).body.records.stamp).toMatchObject([{ kind: 'arrived' }]);
  await expect(app.button('Dock In')).toBeVisible();
});

test('an app that the server no longer serves asks for an update, and stamps on', async ({ app, driver }) => {
  await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  await app.page.route(/\/(sync|stamps|stops)\b/, (route) =>
    route.fulfill({ status: 426, json: { code: 'update_required', message: 'Update the app.' } }),
  );
  await app.stamp('Arrived', '07:05');
  await app.sees('Update the app to sync');
  await app.shot('needs-update');
  await app.stamp('Dock In', '07:30');
});
