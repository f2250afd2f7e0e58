import { HOUR_MS } from '@detention/core';
import { aDetail, chicago } from '@detention/core/testing';
import { aPhoto, saveStop } from '@detention/server/testing';
import sharp from 'sharp';
import { expect, test } from './support';

const onServer = async (driver) => (await driver.get('/sync')).body.records;

test('acceptance check 5: a stamp and 2 photos made in airplane mode upload later, with the first time', async ({
  app,
  page,
  driver,
}) => {
  await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  await app.sees('Joliet Cold Storage');
  await app.setSignal(false);
  await app.stamp('Arrived', '08:00');
  const sideways = await sharp(await aPhoto())
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await app.tap('BOL photo');
  await app.chooseFiles('Choose from gallery', [
    { name: 'page-1.jpg', mimeType: 'image/jpeg', buffer: sideways },
    { name: 'page-2.png', mimeType: 'image/png', buffer: await aPhoto('png') },
  ]);
  await expect(app.button('BOL 2')).toBeVisible();
  await page.reload();
  await app.sees('Saved on this phone');
  expect(await onServer(driver)).toMatchObject({ stamp: [], attachment: [] });

  await app.setTime('09:30');
  await app.setSignal(true);
  await app.sees(/^Synced$/);
  const { stamp, attachment } = await onServer(driver);
  expect(stamp).toMatchObject([{ kind: 'arrived', at: chicago('08:00'), originalAt: null }]);
  const photos = await Promise.all(
    attachment.map(async ({ remoteUrl }) => sharp(await (await fetch(remoteUrl)).arrayBuffer()).metadata()),
  );
  expect(photos.map(({ format, width, height }) => `${format} ${width}x${height}`).sort()).toEqual([
    'jpeg 48x64',
    'jpeg 64x48',
  ]);

  await app.tap(/^Stop Summary/);
  await app.tap('BOL photo 1, uploaded');
  await app.tap('Remove photo');
  await app.tap('Remove');
  await app.sees('BOL photos · 1 of 20');
  await expect.poll(async () => (await onServer(driver)).attachment.length).toBe(1);
});

test('acceptance check 11: Departed before Completed is refused, and a good edit keeps the first time', async ({
  app,
  driver,
}) => {
  await app.setTime('14:00');
  const { stop } = await saveStop(driver);
  await app.signIn(driver);
  await app.open(`/app/stops/${stop.id}`);
  await app.testId('stamp-departed').click();
  for (const [time, error] of [
    ['12:30', "Departed can't be before Completed"],
    ['14:30', "Departed can't be in the future"],
  ]) {
    await app.field('Departed time').fill(`2027-01-05T${time}`);
    await app.tap('Save time');
    await app.sees(error);
  }
  await app.shot('edit-stamp');
  await app.field('Departed time').fill('2027-01-05T13:30');
  await app.tap('Save time');
  await expect(app.testId('Detention owed')).toHaveText('$262.50');
  await expect(app.testId('stamp-departed')).toContainText('edited');
  await app.sees('First logged 1:00:00 PM CST');
  await expect
    .poll(async () => (await onServer(driver)).stamp.find(({ kind }) => kind === 'departed'))
    .toMatchObject({ at: chicago('13:30'), originalAt: chicago('13:00') });
});

test('"I\'m here now" stamps first and takes the details later, and the load carries to the next stop', async ({
  app,
  page,
  driver,
}) => {
  const { facility, broker } = aDetail();
  await driver.post('/facilities', facility);
  await driver.post('/brokers', broker);
  await app.signIn(driver);
  await app.setTime('08:20');
  await app.tap("I'm here now");
  await app.sees('The invoice needs: facility, appointment and terms, broker, load number.');
  await app.shot('here-now');
  await app.tap('Add: Add the details');
  await app.tap('Facility: Choose or add');
  await page.getByRole('button', { name: /, IL/ }).first().click();
  await app.tap('Broker: Choose or add');
  await app.tap(/^Example Freight/);
  await app.field('Load number').fill('77001');
  await app.tap('Save stop');
  await app.sees('Enter the date and time.');
  await app.field('Appointment time').fill('2027-01-05T08:00');
  await app.tap('Save stop');
  await expect(page.getByRole('heading', { name: 'Joliet Cold Storage' })).toBeVisible();
  await app.sees('Arrived 20 min late');

  await app.setTime('12:00');
  await app.tap(/^Stop Summary/);
  await app.testId('stamp-departed').click();
  await app.field('Departed time').fill('2027-01-05T11:20');
  await app.tap('Save time');
  await expect(app.testId('Detention owed')).toHaveText('$75.00');
  await expect(app.testId('stamp-departed')).toContainText('Entered later');
  await app.tap('Next stop, same load');
  await expect(app.field('Load number')).toHaveValue('77001');
  await expect(app.button('Broker: Example Freight')).toBeVisible();
});

test('a double tap makes one stamp, and Undo takes a mis-tapped Departed back', async ({ app, driver }) => {
  await app.setTime('12:00');
  await saveStop(driver, aDetail({ arrived: '08:00', dockIn: '09:00' }));
  await app.signIn(driver);
  await app.button('Completed').dblclick({ position: { x: 100, y: 68 } });
  await app.tap('Departed');
  await app.sees('Detention owed');
  await app.tap('Undo Departed');
  await expect(app.button('Departed')).toBeEnabled();
  await app.sees(/^Synced$/);
  expect((await onServer(driver)).stamp.map(({ kind }) => kind).sort()).toEqual(['arrived', 'completed', 'dockIn']);
});

test('with location denied, or no fix in 15 seconds, the stamp is still made', async ({
  app,
  page,
  context,
  driver,
}) => {
  await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.stamp('Arrived', '08:00');
  await expect(app.testId('stamp-arrived')).toContainText(/8:00 AM.*permission denied/);

  await page.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => undefined));
  await app.setTime('09:00');
  await app.tap('Dock In');
  await expect(app.testId('stamp-dockIn')).toContainText('Time saved. Finding GPS');
  await page.clock.runFor(15_000);
  await expect(app.testId('stamp-dockIn')).toContainText(/9:00 AM.*no GPS fix in 15 seconds/);
});

test("a phone clock that disagrees with the server's is pointed out", async ({ app, server, driver }) => {
  await saveStop(driver, aDetail({}));
  server.clock.advance(HOUR_MS);
  await app.signIn(driver);
  await app.sees("This phone's clock is 1 h slow");
});

test('stops can be switched between, cancelled and deleted', async ({ app, driver }) => {
  await saveStop(driver, aDetail({}));
  await saveStop(driver, aDetail({}, { loadNo: '900', appointmentAt: chicago('15:00') }));
  await app.signIn(driver);
  await app.sees('Delivery · Load 48213');
  await app.tap(/Load 900/);
  await app.sees('Delivery · Load 900');
  await app.tap(/^Stop Summary/);
  await app.tap('Cancel this stop');
  await expect(app.button('Reopen this stop')).toBeVisible();
  await app.tap('Delete this stop');
  await app.tap('Delete stop');
  await app.sees('Delivery · Load 48213');
  await expect.poll(async () => (await onServer(driver)).stop).toMatchObject([{ loadNo: '48213' }]);
});

test('a refused stamp shows its reason, with Retry', async ({ app, server, driver }) => {
  await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  server.setFaults(({ path }) => path === '/stamps' && { refuse: 400 });
  await app.stamp('Arrived', '07:05');
  await app.tap('Review: Failed to sync');
  await app.sees('The server refused this.');
  await app.shot('sync-failed');
  server.setFaults(null);
  await app.tap('Retry');
  await app.sees('Everything is synced');
  expect((await onServer(driver)).stamp).toHaveLength(1);
});
