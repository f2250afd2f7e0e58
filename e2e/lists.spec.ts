import { aDetail, chicago } from '@detention/core/testing';
import { saveStop } from '@detention/server/testing';
import { expect, test } from './support';

const STOP_COUNT = 60;

test('long lists scroll to their end, and a search finds an old stop', async ({ app, driver }) => {
  for (let n = 0; n < STOP_COUNT; n += 1) {
    const detail = aDetail(undefined, { loadNo: `L${n}X`, createdAt: chicago(`06:${String(n).padStart(2, '0')}`) });
    await saveStop(driver, { ...detail, facility: detail.facility && { ...detail.facility, name: `Dock ${n} Foods` } });
  }
  await app.setTime(chicago('14:00'));
  await app.signIn(driver);
  const { page } = app;
  async function scrollTo(tab: string, text: string) {
    await page.getByRole('tab', { name: tab }).click();
    await page.mouse.move(180, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 500);
      await expect(page.getByText(text).filter({ visible: true })).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [50] });
  }

  await scrollTo('Stops', 'Load L0X');
  await scrollTo('Scores', 'Dock 0 Foods');

  await app.open('/app/stops');
  await page.getByLabel('Search stops').fill('dock l7x');
  await app.sees('Dock 7 Foods');
  await expect(page.getByText('Dock 59 Foods')).toBeHidden();
});

test('Stops does not ask for the invoice of a stop that the driver is not billing', async ({ app, driver }) => {
  await saveStop(driver, aDetail(undefined, { notBilling: true }));
  await app.setTime(chicago('14:00'));
  await app.signIn(driver);
  await app.tab('Stops');
  await app.sees('Not billing');
  await expect(app.page.getByText('To invoice')).toBeHidden();
});
