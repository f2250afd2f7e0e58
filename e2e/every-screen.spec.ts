import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { aBroker, aDetail, aFacility, chicago, JOLIET } from '@detention/core/testing';
import { okBody, saveStop, uploadFile, type TestDriver } from '@detention/server/testing';
import { expect, test, type App } from './support';

const LONG = {
  facility: {
    name: 'Consolidated Midwestern Refrigerated Warehousing and Cross-Dock Distribution Center No. 14 (East Gate)',
  },
  broker: {
    name: 'Transcontinental Ünïon Перевозки Freight Brokerage & Logistics Solutions, Incorporated',
    email: `accounts.payable.detention.claims@${'longdomain'.repeat(4)}.example`,
  },
  stop: { loadNo: 'LD-2027-0000048213-PART-2-OF-3-REEFER', rateCents: 49_999 },
};

const LOOKS = [
  { name: 'small-light', viewport: { width: 360, height: 640 }, colorScheme: 'light', words: {} },
  { name: 'large-dark', viewport: { width: 390, height: 844 }, colorScheme: 'dark', words: {} },
  { name: 'small-dark-long', viewport: { width: 360, height: 640 }, colorScheme: 'dark', words: LONG },
  { name: 'large-light-long', viewport: { width: 390, height: 844 }, colorScheme: 'light', words: LONG },
] as const;

async function saveStops(driver: TestDriver, words: Partial<typeof LONG>) {
  const [facility, broker] = [aFacility(words.facility), aBroker(words.broker)];
  const save = (times?: Parameters<typeof aDetail>[0]) => {
    const detail = aDetail(times, { ...words.stop, facilityId: facility.id, brokerId: broker.id });
    const stamps = detail.stamps.map((stamp, index) => ({
      ...stamp,
      lat: JOLIET.lat + 0.0003 * (index + 1),
      lng: JOLIET.lng + 0.0005 * (index % 3),
    }));
    return saveStop(driver, { ...detail, facility, broker, stamps });
  };
  const [claimed, finished, open] = [await save(), await save(), await save({ arrived: '07:52', dockIn: '10:41' })];
  okBody(await driver.post('/stamps', { ...finished.stamps[2], at: chicago('12:40') }));
  const photo = okBody(await uploadFile(driver, { stopId: finished.stop.id }));
  const claim = okBody(await driver.put(`/claims/${randomUUID()}`, { stopId: claimed.stop.id, to: broker.email }));
  return {
    finished: finished.stop.id,
    open: open.stop.id,
    photo: photo.id,
    claim: claim.id,
    serial: claim.invoices[0].serial,
  };
}

/** Nothing serious for axe, nothing wider than the phone, and no target too small for a glove. */
async function check(app: App, name: string) {
  await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  // The invoice is a sheet of paper in a sandboxed frame, where axe can't run.
  const { violations } = await new AxeBuilder({ page: app.page }).setLegacyMode().exclude('iframe').analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(-160)}`)),
      name,
    )
    .toEqual([]);
  const misfits = await app.page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto], button, input, [role=radio], [role=tab], [role=switch]')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-disabled=true]'))
      .filter((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        return left < 0 || right > innerWidth + 1 || (element.dir !== 'auto' && Math.min(width, height) < 47.5);
      })
      .map((element) => element.ariaLabel ?? element.innerText),
  );
  expect.soft(misfits, name).toEqual([]);
  await app.shot(name);
}

for (const { name, viewport, colorScheme, words } of LOOKS) {
  test.describe(name, () => {
    test.use({ viewport, colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('every screen is accessible and fits', async ({ app, page, server, driver }) => {
      test.slow();
      const visit = async (screen: string, path: string, landmark: string | RegExp) => {
        await app.open(`/app/${path}`);
        await app.sees(landmark);
        await check(app, `${name}/${screen}`);
      };
      await app.setTime('14:00');
      await visit('sign-in', '', 'Stamp the wait');
      await app.signIn(driver);
      await visit('empty-log', 'log', 'No stop planned');
      await visit('empty-stops', 'stops', 'No stops yet');
      for (const tab of ['claims', 'scores', 'reports']) await visit(`empty-${tab}`, tab, /^No |Nothing|\$0\.00/);
      await visit('paywall', 'pro?feature=sendInvoice&amountCents=22500', 'Yearly');
      await visit('profile-free', 'profile', 'Edit profile');

      okBody(await driver.post('/billing/receipts', { store: 'local', plan: 'yearly' }));
      const { finished, open, photo, claim, serial } = await saveStops(driver, words);
      await server.runJobs();
      await visit('log', 'log', 'Owed so far');
      await expect(app.button('Completed')).toBeInViewport({ ratio: 1 });
      await visit('notice', `stops/${open}/notice`, 'Send notice');
      await visit('stops', 'stops', 'To invoice');
      await visit('summary', `stops/${finished}`, 'Detention owed');
      for (const [index, part] of [/^Stamps ·/, /^Map$/, /^ELD log$/, 'Where to next?'].entries()) {
        await app.text(part).evaluate((element) => element.scrollIntoView());
        await app.shot(`${name}/summary-${index + 2}`);
      }
      await visit('stamp', `stops/${finished}/stamps/completed`, 'First logged');
      await visit('pin', `stops/${finished}/pin`, 'Save pin');
      await visit('photo', `stops/${finished}/photos/${photo}`, 'Uploaded');
      await visit('paperwork', `stops/${finished}/paperwork`, 'Save paperwork');
      await visit('invoice', `stops/${finished}/invoice`, 'Export');
      await visit('send', `stops/${finished}/send`, 'We follow up for you');
      await visit('plan', `plan?stopId=${open}`, 'Local time at the facility (CST)');
      await app.tap(/^More terms/);
      await check(app, `${name}/more-terms`);
      await visit('facilities', 'facilities', 'Recent');
      await visit('facility-form', 'facility', 'Pin at the gate');
      await visit('brokers', 'brokers', /@/);
      await visit('broker-form', 'broker', 'Save broker');
      await visit('claims', 'claims', 'notice sent');
      await visit('claim', `claims/${claim}`, 'Notices sent');
      await visit('mark-paid', `claims/${claim}/paid`, 'Save payment');
      await visit('approval', `claims/${claim}/dates/payBy`, 'Save date');
      await visit('sent-invoice', `claims/${claim}/invoices/${serial}`, 'Easy to read');
      await visit('scores', 'scores', 'Not enough data');
      await visit('reports', 'reports', 'Export CSV');
      await visit('profile', 'profile', 'Edit profile');
      await visit('profile-form', 'profile/edit', 'Save profile');
      await visit('confirm-email', 'profile/confirm', 'Email me a new code');
      await visit('change-email', 'profile/email', 'New email');
      await visit('change-password', 'profile/password', 'Current password');
      await visit('sync', 'sync', 'Everything is synced');
      await visit('missing-stop', `stops/${randomUUID()}`, 'This stop is gone');
      await app.setSignal(false);
      await visit('offline-scores', 'scores', 'Scores need a signal');
      await app.tab('Log Stop');
      await app.tap('BOL photo');
      await expect(page.getByRole('dialog')).toBeVisible();
      await check(app, `${name}/dialog`);
    });
  });
}
