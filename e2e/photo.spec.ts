import { aPhoto, okBody, saveStop, uploadFile } from '@detention/server/testing';
import { expect, test } from './support';

async function openPhoto({ app, page, driver }) {
  const { stop } = await saveStop(driver);
  okBody(await uploadFile(driver, { stopId: stop.id }, await aPhoto()));
  await app.signIn(driver);
  await app.open(`/app/stops/${stop.id}`);
  await app.tap('BOL photo 1, uploaded');
  await expect(app.button('Remove photo')).toBeVisible();
  return page.getByRole('img', { name: /^BOL/ }).last();
}

test('a double tap zooms a photo', async ({ app, page, driver }) => {
  const photo = await openPhoto({ app, page, driver });
  await expect(async () => {
    await page.mouse.dblclick(180, 320, { delay: 30 });
    await expect.poll(async () => (await photo.boundingBox()).width, { timeout: 2_000 }).toBeGreaterThan(720);
  }).toPass();
});

test("a browser that can't fetch the zoom still shows the photo", async ({ app, page, driver }) => {
  await page.route(/Zoomable/, (route) => route.abort('internetdisconnected'));
  const refused = page.waitForEvent('requestfailed', (request) => request.url().includes('Zoomable'));
  const photo = await openPhoto({ app, page, driver });
  await refused;
  await expect(photo).toBeVisible();
  await app.shot('photo');
  await app.tap('Remove photo');
  await app.sees('Remove this photo?');
});
