import { randomBytes } from 'node:crypto';
import { aDetail } from '@detention/core/testing';
import { saveStop, type TestServer } from '@detention/server/testing';
import sharp from 'sharp';
import { expect, test, type App } from './support';
import { openFinishedStop, seesLine } from './support/invoicing';

/** Its third piece stands still until the returned function is called. */
async function chooseSlowPhoto(app: App, server: TestServer) {
  const grainy = sharp(randomBytes(900 * 900 * 3), { raw: { width: 900, height: 900, channels: 3 } });
  let [pieces, letThrough] = [0, (_?: unknown) => {}];
  const stalled = new Promise((resolve) => (letThrough = resolve));
  server.setFaults(({ method }) => method === 'PUT' && ++pieces === 3 && { delay: stalled });
  await app.chooseFiles('Choose from gallery', [
    { name: 'bol.jpg', mimeType: 'image/jpeg', buffer: await grainy.jpeg().toBuffer() },
  ]);
  await expect.poll(() => pieces).toBe(3);
  return letThrough;
}

test('a slow photo shows its progress, and says why when the server puts it off', async ({ app, server, driver }) => {
  await saveStop(driver, aDetail({ arrived: '08:00' }));
  await app.setTime('09:00');
  await app.signIn(driver);
  await app.tap('BOL photo');
  const letThrough = await chooseSlowPhoto(app, server);
  await app.sees(/^Uploading BOL photo: [1-9]\d%$/);
  await expect(app.button(/^BOL [1-9]\d%$/)).toBeInViewport();
  await app.shot('upload-moving');

  server.context.storage.freeBytes = async () => 0;
  letThrough();
  await app.sees('The server has no room for files just now');
  await expect(app.button('BOL Later')).toBeInViewport();
  await app.shot('upload-put-off');
  await app.text('The server has no room').click();
  await app.sees('1 change saved on this phone');
  await app.shot('upload-put-off-sync');
});

test('an invoice that waits for a slow photo says so, and then goes', async ({ app, server, driver }) => {
  await server.grantPro(driver);
  await openFinishedStop(app, driver);
  await app.tap('Add: No signed BOL yet');
  const letThrough = await chooseSlowPhoto(app, server);
  await app.tap('Preview invoice');
  await app.tap('Send to broker');
  await app.tap('Send $225.00 invoice');
  await app.sees(/It waits for its files\.\sUploading BOL photo: [1-9]\d%/);
  await app.shot('upload-holds-invoice');
  letThrough();
  await seesLine(app, 'Notices sent', '1 of 4');
});
