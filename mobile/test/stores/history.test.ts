import { randomUUID } from 'node:crypto';
import { aBroker, aDetail, aFacility, chicago } from '@detention/core/testing';
import { okBody, saveStop, startTestServer, type TestServer } from '@detention/server/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startPhone, type Phone } from './support/phone';

const [slowpay, acme] = [aBroker({ name: 'Slowpay Logistics', mcNumber: 'MC 700300' }), aBroker({ name: 'Acme' })];
const walmart = aFacility({ name: 'Walmart Distribution Center', address: '405 Booth Rd' });
const ramp = aFacility({ name: 'Union Pacific Global IV', type: 'ramp' });

let server: TestServer;
let phone: Phone;

beforeAll(async () => {
  server = await startTestServer({ now: chicago('20:00') });
  const driver = await server.signUp();
  const stops = [
    ['48-213', slowpay, walmart, '13:00'],
    ['77001', acme, walmart, '11:00'],
    ['100%', slowpay, ramp, '09:00'],
  ] as const;
  for (const [hour, [loadNo, broker, facility, departed]] of stops.entries()) {
    const fields = { loadNo, rateConNo: `RC.${hour}`, createdAt: chicago(`0${hour}:00`) };
    const detail = aDetail({ arrived: '08:00', departed }, { ...fields, brokerId: broker.id, facilityId: facility.id });
    const { stop } = await saveStop(driver, { ...detail, broker, facility });
    const sent = { stopId: stop.id, to: broker.email, selfSentAt: chicago('14:00') };
    if (hour === 0) okBody(await driver.put(`/claims/${randomUUID()}`, sent));
  }
  phone = await startPhone(server, driver);
  await phone.sync();
  server.setFaults(() => ({ drop: 'before' }));
});
afterAll(async () => {
  phone.kill();
  await server.close();
});

describe('with no signal', () => {
  it.each([
    ['48213', ['48-213']],
    ['#48-213', ['48-213']],
    ['213', ['48-213']],
    ['rc1', ['77001']],
    ['RC.1', ['77001']],
    ['mc700300', ['100%', '48-213']],
    ['SLOWPAY', ['100%', '48-213']],
    ['700300', ['100%', '48-213']],
    ['wal mart dc', ['77001', '48-213']],
    ['slowpay up global 4', ['100%']],
    ['booth acme', ['77001']],
    ['delivery', []],
    ["' OR 1=1", []],
  ])('Stops finds %s', async (search, loads) => {
    const found = await phone.account.lists.stops(10, undefined, search);
    expect(found.map(({ stop }) => stop.loadNo)).toEqual(loads);
  });

  it('a search goes on from its last page', async () => {
    const [first] = await phone.account.lists.stops(1, undefined, 'slowpay');
    expect(await phone.account.lists.stops(5, first, 'slowpay')).toMatchObject([{ stop: { loadNo: '48-213' } }]);
  });

  it('each dock and broker has its own figure', async () => {
    const { ownFigure } = phone.account.lists;
    expect(await ownFigure('facility', walmart.id)).toBe('You usually wait 4 h (2 stops)');
    expect([await ownFigure('broker', slowpay.id), await ownFigure('broker', acme.id)]).toEqual(['1 claim open', null]);
  });

  it('Scores lists the latest first, and leaves out one that was hidden', async () => {
    const ids = async () => (await phone.account.lists.ownTargets()).map(({ targetId }) => targetId);
    expect(await ids()).toEqual([ramp.id, slowpay.id, walmart.id, acme.id]);
    await phone.account.planning.saveBroker({ hidden: true }, slowpay);
    expect(await ids()).toEqual([ramp.id, walmart.id, acme.id]);
  });
});
