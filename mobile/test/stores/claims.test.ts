import { DAY_MS, toInstant } from '@detention/core';
import { aDetail } from '@detention/core/testing';
import { aPhoto, okBody, saveStop } from '@detention/server/testing';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import type { Device } from '@/device/ports';
import { sharedServer } from '../../../server/test/support/shared-server';
import { startPhone } from './support/phone';

const server = sharedServer();
const TO = 'ap@broker.example';
const loseSignal = () => server.setFaults(() => ({ drop: 'before' }));
beforeEach(() => server.setFaults(null));

async function aDriver({ pro = true, parts = {} as Partial<Device> } = {}) {
  const driver = await server.signUp();
  if (pro) await server.grantPro(driver);
  const { stop } = await saveStop(driver, aDetail());
  async function newPhone() {
    const phone = await startPhone(server, driver, parts);
    onTestFinished(phone.kill);
    await phone.sync();
    return phone;
  }
  const phone = await newPhone();
  /** Everything reaches the server, the mail leaves, and the phone hears of it. */
  async function settle() {
    server.setFaults(null);
    await phone.sync();
    await server.runJobs();
    await phone.sync();
    return (await phone.detail(stop.id)).claim;
  }
  return { driver, stop, phone, newPhone, settle, claims: phone.account.claims };
}

it('keeps a queued send through a restart and a lost reply, and sends it once, after its photo', async () => {
  const { stop, phone, claims, settle } = await aDriver();
  loseSignal();
  phone.hardware.picks = [new Blob([await aPhoto()], { type: 'image/jpeg' })];
  await phone.account.attachments.add(stop.id, 'bol', 'gallery');
  await claims.send(stop.id, TO);
  await phone.restart();
  const { claim: queued } = await phone.detail(stop.id);
  expect(queued).toMatchObject({ delivery: 'queued', amountCents: 22_500 });

  server.setFaults(({ method }) => (method === 'PUT' ? { drop: 'after' } : {}));
  await phone.sync();
  await server.runJobs();
  expect(await settle()).toMatchObject({ fingerprint: queued!.fingerprint, history: [{ notice: 1 }] });
  expect(phone.unsent).toEqual([]);
});

it('makes one claim and one email when two phones send the same invoice', async () => {
  const { stop, claims, newPhone, settle } = await aDriver();
  const other = await newPhone();
  loseSignal();
  await claims.send(stop.id, TO);
  server.clock.advance(1_000);
  await other.account.claims.send(stop.id, TO);
  await settle();
  await other.sync();
  expect([(await settle())!.history.length, other.unsent]).toEqual([1, []]);
});

it('shows a send as refused when another phone changed the amount, and sends the new amount on retry', async () => {
  const { driver, stop, phone, claims, settle } = await aDriver();
  server.setFaults(({ method }) => (method === 'PUT' ? { drop: 'before' } : {}));
  await claims.send(stop.id, TO);
  okBody(await driver.post('/stops', { ...stop, rateCents: 10_000 }));
  await settle();
  expect(phone.unsent).toMatchObject([{ failure: { code: 'amount_changed' } }]);

  await claims.send(stop.id, TO);
  expect(await settle()).toMatchObject({ amountCents: 30_000, noticesSent: 1 });
});

it('dates a payment by when it was marked, however late the server hears', async () => {
  const { stop, claims, settle } = await aDriver();
  const claimId = await claims.send(stop.id, TO);
  await settle();
  loseSignal();
  const markedAt = toInstant(server.clock.now());
  await claims.change(claimId, { status: 'paid', paidCents: 20_000 });
  server.clock.advance(4 * DAY_MS);
  await server.runJobs();
  expect(await settle()).toMatchObject({ status: 'paid', closedAt: markedAt, noticesSent: 2, nextNoticeAt: null });
});

it('lets a free driver record their own send, but not ask for ours', async () => {
  const { stop, phone, claims, settle } = await aDriver({ pro: false });
  await expect(claims.send(stop.id, TO)).rejects.toThrow('needs Pro');
  await claims.markSelfSent(stop.id);
  expect(await settle()).toMatchObject({ selfSent: true, noticesSent: 1, history: [] });
  expect(phone.account.profile.canUse('autoDetect')).toBe(false);
});

it("gives a browser the server's PDF only when the server has every change, and else the phone's own page", async () => {
  const outputs: string[] = [];
  const documents: Device['documents'] = {
    outputCsv: async () => undefined,
    async outputPdf(_action, source) {
      outputs.push(source.fromServer ? Buffer.from(await source.fromServer()).toString('latin1') : await source.html());
    },
  };
  const { stop, phone, claims } = await aDriver({ parts: { documents } });
  server.setFaults(({ method }) => (method === 'POST' ? { refuse: 503 } : {}));
  await phone.account.planning.update(stop.id, { rateCents: 10_000 });
  await claims.invoices.output('export', await phone.detail(stop.id));
  server.setFaults(null);
  await claims.invoices.output('export', await phone.detail(stop.id));
  expect(outputs[0]).toMatch(/^<!DOCTYPE html>.*\$300\.00/s);
  expect(outputs[1].slice(0, 5)).toBe('%PDF-');
});
