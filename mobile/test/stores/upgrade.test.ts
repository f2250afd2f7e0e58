import { readFile } from 'node:fs/promises';
import { finalDetention, isClaimOutdated, metersFromPin, sitePin } from '@detention/core';
import { chicago } from '@detention/core/testing';
import { aPhoto, okBody, RELEASED_SERVER, startTestServer, TEST_PASSWORD } from '@detention/server/testing';
import { afterAll, describe, expect, test } from 'vitest';
import { createHardware } from './support/fake-device';
import { launchOn } from './support/phone';
import { collectMail } from './support/two-phones';

const server = await startTestServer({
  upgradedFrom: RELEASED_SERVER,
  now: chicago('11:00', '2027-01-08'),
  preload: false,
});
const hardware = createHardware(server.url, server.clock.now);
hardware.sqlite.exec(await readFile(new URL('../fixtures/phone-1.sql', import.meta.url), 'utf8'));
for (const [id] of hardware.sqlite.exec("SELECT id FROM latest WHERE type = 'attachment'")[0].values) {
  hardware.files.set(id, new Blob([await aPhoto()], { type: 'image/jpeg' }));
}
const releasedRows = hardware.sqlite.exec(
  "SELECT type, id, data FROM latest WHERE type IN ('stop', 'stamp', 'facility', 'pin', 'broker', 'rating')",
)[0].values;
const login = { email: 'driver@example.com', password: TEST_PASSWORD };
const { user, ...tokens } = okBody(await server.request('POST', '/auth/login', login));
hardware.tokens = { userId: user.id, ...tokens };

server.setFaults(() => ({ drop: 'before' }));
const phone = await launchOn(hardware);
afterAll(async () => {
  phone.kill();
  await server.close();
});

async function stopsByLoad() {
  return Object.fromEntries((await phone.account.lists.stops(10)).map((detail) => [detail.stop.loadNo, detail]));
}

describe.each([
  ['with no signal', async () => undefined],
  [
    'after its first sync',
    async () => {
      server.setFaults(null);
      await phone.sync();
      await server.runJobs();
      await phone.sync();
      expect(phone.unsent).toEqual([]);
    },
  ],
])('the phone database of the first release, %s', (_, prepare) => {
  test('has every stop, stamp and photo, at the same pay', async () => {
    await prepare();
    const stops = await stopsByLoad();
    const summaries = Object.entries(stops).map(([loadNo, detail]) => [
      loadNo,
      detail.stamps.length,
      detail.attachments.length,
      finalDetention(detail)?.payCents,
    ]);
    expect(summaries).toEqual([
      ['UNSENT', 2, 1, undefined],
      ['QUEUED', 4, 0, 22_500],
      ['SELF-SENT', 4, 0, 22_500],
      ['OPEN', 4, 1, 22_500],
      ['PART-PAID', 4, 0, 22_500],
    ]);
    expect(phone.account.profile.store.getState().user).toMatchObject({ name: 'Test Driver', defaultFreeMin: 90 });
    expect([hardware.files.size, hardware.reportedErrors]).toEqual([2, []]);
  });

  test('has every value of these, so that no appointment, zone or rate has moved', async () => {
    for (const [type, id, data] of releasedRows) {
      // The server works out a stop's state from its stamps.
      const { versions: _versions, state: _state, ...released } = JSON.parse(data);
      expect(await phone.account.records.get(type, id), type).toMatchObject(released);
    }
  });

  test('measures each stamp from the pin that stood at its time', async () => {
    const measured = Object.values(await stopsByLoad()).flatMap((detail) =>
      detail.stamps.map((stamp) => [metersFromPin(stamp, sitePin(detail)), stamp.distanceFromPinM]),
    );
    expect(measured.map(([now]) => now)).toEqual(measured.map(([, atTheTap]) => atTheTap));
  });

  test('has every claim, and none is outdated', async () => {
    const stops = await stopsByLoad();
    expect(stops['PART-PAID'].claim).toMatchObject({
      status: 'paid',
      paidCents: 15_025,
      payments: [{ cents: 15_025 }],
    });
    expect((await phone.account.claims.list.totals()).paidThisYearCents).toBe(15_025);
    for (const loadNo of ['OPEN', 'SELF-SENT', 'QUEUED']) {
      expect(stops[loadNo].claim, loadNo).toMatchObject({ status: 'open', amountCents: 22_500 });
      expect(isClaimOutdated(stops[loadNo], phone.account.profile.store.getState().user), loadNo).toBe(false);
    }
  });
});

test('mails the invoice that the first release had queued, once', async () => {
  const { claim } = (await stopsByLoad()).QUEUED;
  expect(claim.mails).toMatchObject([{ notice: 1, status: 'sent' }]);
  expect((await collectMail(server)).filter((to) => to === claim.to)).toHaveLength(1);
});

test("sends such a claim's invoice again once, for a change that it kept too little to notice", async () => {
  const { stop, facility, claim } = (await stopsByLoad()).OPEN;
  const { claims, directory } = phone.account;
  await directory.save({ address: '7 Right Rd' }, facility);
  await claims.send(stop.id, claim.to);
  await phone.sync();
  const corrected = (await stopsByLoad()).OPEN.claim;
  expect(claims.invoices.asSent(corrected, corrected.invoices[1].serial)?.invoice).toMatchObject({
    facility: { address: '7 Right Rd' },
    replacesDate: 'Jan 5, 2027',
  });
  expect(phone.unsent).toEqual([]);
  await expect(claims.send(stop.id, claim.to)).rejects.toThrow('already gone there');
});
