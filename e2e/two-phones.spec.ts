import { HOUR_MS } from '@detention/core';
import { aDetail, aStamp, chicago } from '@detention/core/testing';
import { addBrokers, EMPTY_SERVER, okBody, saveStop, uploadFile } from '@detention/server/testing';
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

test('a stamp form that was open while the other phone edited it puts nothing back', async ({ app, page, driver }) => {
  const { stamps } = await saveStop(driver, aDetail({ arrived: '06:00' }));
  await app.signIn(driver);
  await app.testId('stamp-arrived').click();
  await expect(app.field('Arrived time')).toHaveValue('2027-01-05T06:00');
  okBody(await driver.post('/stamps', { ...stamps[0], at: chicago('05:30') }));
  await app.setSignal(true);
  await app.sees('Jan 5, 2027, 5:30:00 AM CST');
  await app.tap('Save time');
  await expect(page.getByRole('tab', { name: 'Log Stop' })).toBeVisible();
  await expect(app.testId('stamp-arrived')).toContainText('5:30 AM');
});

test("the warning about another phone's stamp ends with the driver's word, and a deleted stop is in view", async ({
  app,
  driver,
}) => {
  const { stop } = await saveStop(driver, aDetail({ arrived: '06:00' }));
  okBody(await driver.post('/stamps', aStamp(stop.id, 'arrived', chicago('06:05'), { deviceId: crypto.randomUUID() })));
  await app.signIn(driver);
  await app.tap('Check: Two phones stamped this stop');
  await app.button('Leave it out').scrollIntoViewIfNeeded();
  await app.shot('rival-stamp');
  await app.tap('Leave it out');
  await app.tap('Open on Log Stop');
  await app.sees(/^Synced$/);
  await expect(app.text('Two phones stamped this stop')).toBeHidden();

  await app.setSignal(false);
  await app.stamp('Dock In', '07:00');
  await driver.delete(`/stops/${stop.id}`);
  await app.setSignal(true);
  await expect(app.text('That stop was deleted.')).toBeVisible();
  await app.shot('deleted-elsewhere');
  await expect(app.text('Failed to sync')).toBeInViewport();
});

test("another phone's photo says that it needs signal, comes with it, and is named if a restore loses it", async ({
  app,
  page,
  server,
  driver,
}) => {
  await app.setTime('14:00');
  const { stop } = await saveStop(driver);
  okBody(await uploadFile(driver, { stopId: stop.id }));
  await app.signIn(driver);
  await app.setSignal(false);
  await app.tab('Stops');
  await app.tap(/^Joliet Cold Storage/);
  await app.sees('Needs signal');
  await app.setSignal(true);
  await expect(app.button('BOL photo 1, uploaded').locator('img')).toHaveJSProperty('naturalWidth', 64);

  const { tables } = await server.backUp();
  await server.restore({ tables: { ...tables, attachments: [], sync_marks: [] }, files: {} });
  await page.reload();
  await app.sees(/^Missing$/);
  await app.shot('missing-photo');
  await saveStop(driver, aDetail({}));
  await app.open();
  await app.sees('Synced, but 1 other change failed to sync');
  await app.shot('missing-elsewhere');
  await app.tap(/failed to sync$/);
  await app.sees('The server has lost 1 file');
  await app.shot('missing-files');
  await app.tap('Go on without it');
  await app.tap('Go on without');
  await app.sees('Everything is synced');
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

test('a new phone takes a history of several pages, though its token runs out between them', async ({
  app,
  server,
  driver,
}) => {
  const oldest = await saveStop(driver, aDetail(undefined, { loadNo: 'ÅÑ-1' }));
  for (let page = 0; page < 2; page++) await addBrokers(server, driver.id, 1_000);
  await saveStop(driver, aDetail({ arrived: '06:00' }, { loadNo: 'OPEN-2' }));
  await addBrokers(server, driver.id, 1);
  let pagesAsked = 0;
  server.setFaults(({ path }) => void (path === '/sync' && ++pagesAsked === 2 && server.clock.advance(HOUR_MS)));
  await app.signIn(driver);
  await app.sees(/OPEN-2/);
  await app.tab('Stops');
  await app.sees(new RegExp(oldest.stop.loadNo));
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
  await expect(app.text('Update the app to sync')).toBeInViewport();
  await app.shot('needs-update');
  await app.stamp('Dock In', '07:30');
});
