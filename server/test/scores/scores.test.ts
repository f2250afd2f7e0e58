import { randomUUID } from 'node:crypto';
import type { Broker, Facility, Score, StopDetail } from '@detention/core';
import { aBroker, aDetail, aFacility, chicago } from '@detention/core/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import starter from '../../src/directory/starter/pinned.json';
import { scorePools } from '../../src/db/tables/scores';
import { codeIn, startInbox, type Inbox } from '../mail/inbox';
import { okBody, saveStop, startTestServer, type TestDriver, type TestServer } from '../support';

let server: TestServer;
let inbox: Inbox;
let reader: TestDriver;
beforeAll(async () => {
  inbox = await startInbox();
  server = await startTestServer({ now: chicago('18:00'), settings: { SMTP_URL: inbox.url } });
  reader = await aPro();
});
afterAll(async () => {
  await server.close();
  await inbox.close();
});

async function aPro() {
  const driver = await server.signUp();
  await server.grantPro(driver);
  return driver;
}

function visit(driver: TestDriver, broker: Broker, facility: Facility = aFacility(), times?: { arrived: string }) {
  return saveStop(driver, { ...aDetail(times, { brokerId: broker.id, facilityId: facility.id }), broker, facility });
}

async function rate(driver: TestDriver, { stop }: StopDetail, stars: number, targetType = 'broker', id = randomUUID()) {
  const targetId = targetType === 'broker' ? stop.brokerId : stop.facilityId;
  okBody(await driver.post('/ratings', { id, stopId: stop.id, targetType, targetId, stars, comment: 'Private words' }));
  return id;
}

async function claim(driver: TestDriver, { stop, broker }: StopDetail, fields: object = {}) {
  const path = `/claims/${randomUUID()}`;
  okBody(await driver.put(path, { stopId: stop.id, to: broker!.email, ...fields }));
  await server.runJobs();
  return { pay: async () => okBody(await driver.put(path, { status: 'paid', paidCents: 22500 })) };
}

const scores = async (query: string, driver = reader): Promise<Score[]> =>
  okBody(await driver.get(`/scores?${query}`)).scores;

describe('scores', () => {
  it('pool drivers’ brokers by MC number, and publish only a name, the number and totals', async () => {
    const [first, second] = [await aPro(), await aPro()];
    const theirs = aBroker({ name: 'Alder Freight', email: 'pat@alder.example', mcNumber: 'MC-0700100' });
    await rate(first, await visit(first, theirs), 5);
    await rate(
      second,
      await visit(second, aBroker({ name: 'ALDER', email: 'x@other.example', mcNumber: '700100' })),
      2,
    );
    const found = await scores('q=alder');
    expect(found).toEqual([
      {
        targetType: 'broker',
        targetId: expect.not.stringContaining(theirs.id),
        name: 'Alder Freight',
        detail: 'MC 700100',
        avgStars: 3.5,
        ratingCount: 2,
        raterCount: 2,
        claimsSent: 0,
        claimsPaid: 0,
        payPct: null,
      },
    ]);
    expect(await scores('q=MC700100')).toEqual(found);
    expect(await scores('q=pat@alder.example')).toEqual([]);
    expect(await scores('q=alder', first)).toMatchObject([{ targetId: theirs.id }]);
    expect(await scores('scope=own', second)).toMatchObject([{ name: 'ALDER', avgStars: 3.5 }, { avgStars: null }]);
  });

  it('pool by company domain, but by the whole address on a public mail service', async () => {
    const driver = await aPro();
    for (const email of ['a@birch.example', 'b@birch.example', 'birch1@gmail.com', 'birch2@gmail.com']) {
      await rate(driver, await visit(driver, aBroker({ name: 'Birch', email })), 4);
    }
    expect((await scores('q=birch')).map(({ ratingCount }) => ratingCount).sort()).toEqual([1, 1, 2]);
  });

  it('pool facilities by name, city and state', async () => {
    const [first, second] = [await aPro(), await aPro()];
    const preloaded = aFacility({ ...(starter[0] as Facility), source: 'preloaded' });
    const typed = aFacility({ name: preloaded.name.toLowerCase(), city: preloaded.city });
    await rate(first, await visit(first, aBroker(), preloaded), 1, 'facility');
    await rate(second, await visit(second, aBroker(), typed), 2, 'facility');
    expect(await scores('q=elwood illinois&targetType=facility')).toMatchObject([
      { targetId: preloaded.id, name: preloaded.name, detail: 'Elwood, IL', avgStars: 1.5 },
    ]);
  });

  it('give the paid share from the third claim sent through the app, and publish nothing unrated', async () => {
    const driver = await aPro();
    const broker = aBroker({ name: 'Cedar', email: 'ap@cedar.example' });
    const facility = aFacility({ name: 'Cedar Dock' });
    const send = async (fields?: object) => claim(driver, await visit(driver, broker, facility), fields);
    await (await send({ selfSentAt: chicago('14:00') })).pay();
    await (await send()).pay();
    await send();
    expect(await scores(`targetId=${broker.id}`, driver)).toMatchObject([
      { claimsSent: 2, claimsPaid: 1, payPct: null },
    ]);
    await (await send()).pay();
    const figures = { claimsSent: 3, claimsPaid: 2, payPct: 2 / 3 };
    expect(await scores('scope=own', driver)).toMatchObject([figures, figures]);
    expect(await scores('q=cedar')).toEqual([]);
  });

  it('follow a changed rating, an edited broker, a moved stop and a deleted stop', async () => {
    const driver = await aPro();
    const broker = aBroker({ name: 'Dogwood', email: 'ap@dogwood.example' });
    const [one, two] = [await visit(driver, broker), await visit(driver, broker)];
    await rate(driver, one, 3, 'broker', await rate(driver, one, 1));
    await rate(driver, two, 5);
    okBody(await driver.post('/brokers', { ...broker, name: 'Dogwood LLC', mcNumber: '700200' }));
    expect(await scores('q=dogwood')).toMatchObject([{ name: 'Dogwood LLC', detail: 'MC 700200', avgStars: 4 }]);
    okBody(await driver.post('/stops', { ...two.stop, brokerId: null }));
    expect(await scores('q=dogwood')).toMatchObject([{ avgStars: 3, ratingCount: 1 }]);
    okBody(await driver.delete(`/stops/${one.stop.id}`));
    expect(await scores('q=dogwood')).toEqual([]);
  });

  it('add up when drivers rate at the same time, and forget a deleted account', async () => {
    const drivers = await Promise.all([1, 2, 3, 4].map(aPro));
    const before = await server.db.select().from(scorePools).orderBy(scorePools.id);
    await Promise.all(
      drivers.map(async (driver, index) => {
        const broker = aBroker({ name: `Elm ${index}`, email: 'ap@elm.example' });
        const detail = await visit(driver, broker, aFacility({ name: 'Fir Dock' }));
        await Promise.all([rate(driver, detail, index + 1), rate(driver, detail, 5, 'facility')]);
      }),
    );
    expect(await scores('q=elm')).toMatchObject([{ avgStars: 2.5, ratingCount: 4 }]);
    const leave = async (driver: TestDriver) =>
      okBody(await driver.request('DELETE', '/me', { password: driver.password }));
    await Promise.all(drivers.slice(0, 3).map(leave));
    expect(await scores('q=elm')).toMatchObject([{ name: 'Elm 3', avgStars: 4, ratingCount: 1 }]);
    await leave(drivers[3]);
    expect(await server.db.select().from(scorePools).orderBy(scorePools.id)).toEqual(before);
  });

  it('count a rating only while its stop is departed', async () => {
    const driver = await aPro();
    const broker = aBroker({ name: 'Ginkgo', email: 'ap@ginkgo.example' });
    const { stamps, ...rest } = aDetail(undefined, { brokerId: broker.id });
    const [detail, departed] = [
      await saveStop(driver, { ...rest, broker, stamps: stamps.slice(0, -1) }),
      stamps.at(-1)!,
    ];
    await rate(driver, detail, 1);
    expect(await scores('q=ginkgo')).toEqual([]);
    okBody(await driver.post('/stamps', departed));
    expect(await scores('q=ginkgo')).toMatchObject([{ avgStars: 1 }]);
    okBody(await driver.delete(`/stamps/${departed.id}`));
    expect(await scores('q=ginkgo')).toEqual([]);
  });

  it('count each driver as one voice, and for others only once confirmed', async () => {
    const [known, newcomer] = [await aPro(), await server.signUpUnconfirmed()];
    const hazel = () => aBroker({ name: 'Hazel', email: 'ap@hazel.example' });
    await rate(known, await visit(known, hazel()), 5);
    const broker = hazel();
    for (const each of [broker, broker, hazel()]) await rate(newcomer, await visit(newcomer, each), 1);
    expect(await scores('q=hazel')).toMatchObject([{ avgStars: 5, ratingCount: 1 }]);
    const both = { avgStars: 3, ratingCount: 4, raterCount: 2 };
    expect(await scores(`targetId=${broker.id}`, newcomer)).toMatchObject([both]);
    await server.runJobs();
    okBody(await newcomer.post('/me/email/confirm', { code: codeIn(inbox.mailTo(newcomer.email)) }));
    expect(await scores('q=hazel')).toMatchObject([both]);
    expect(await scores(`targetId=${broker.id}`, newcomer)).toMatchObject([both]);
  });

  it('count a claim only for the broker that it went to', async () => {
    const driver = await aPro();
    const broker = aBroker({ name: 'Ivy', email: 'ap@ivy.example' });
    const facility = aFacility({ name: 'Ivy Dock' });
    const claimsSent = async () => (await scores('scope=own', driver)).map((score) => score.claimsSent);
    for (const to of [driver.email, 'ap@elsewhere.example', 'pat@ivy.example']) {
      await claim(driver, await visit(driver, broker, facility), { to });
    }
    expect(await claimsSent()).toEqual([1, 1]);
    okBody(await driver.post('/brokers', { ...broker, email: driver.email }));
    expect(await claimsSent()).toEqual([0, 0]);
  });

  it('pool a broker with no MC number where the domain agrees, under the name that most drivers use', async () => {
    const [blank, numbered, third, unrated] = await Promise.all([1, 2, 3, 4].map(aPro));
    const juniper = (name: string, mcNumber: string | null) =>
      aBroker({ name, email: `${name.length}@juniper.example`, mcNumber });
    await rate(blank, await visit(blank, juniper('juniper - pat', null)), 1);
    const unratedBroker = juniper('Juniper', '700300');
    await visit(unrated, unratedBroker);
    expect(await scores(`targetId=${unratedBroker.id}`, unrated)).toMatchObject([{ avgStars: 1 }]);

    await rate(numbered, await visit(numbered, juniper('Juniper Freight', '700300')), 3);
    await rate(third, await visit(third, juniper('Juniper Freight', null)), 5);
    expect(await scores('q=juniper')).toMatchObject([{ name: 'Juniper Freight', detail: 'MC 700300', avgStars: 3 }]);
    expect(await scores('scope=own&targetType=broker', blank)).toMatchObject([{ ratingCount: 3 }]);
    okBody(await numbered.delete('/me'));
    expect(await scores('q=juniper')).toMatchObject([{ detail: null, ratingCount: 2 }]);
  });

  it('show a free driver only where they have a departed stop', async () => {
    const free = await server.signUp();
    const [visited, planned] = [aBroker({ name: 'Visited' }), aBroker({ name: 'Planned' })];
    await visit(free, visited);
    await visit(free, planned, aFacility({ name: 'Open Dock' }), { arrived: '08:00' });
    expect((await scores('', free)).map(({ name }) => name)).toEqual(['Joliet Cold Storage', 'Visited']);
    expect(await scores('q=vis', free)).toMatchObject([{ targetId: visited.id }]);
    expect(await scores(`targetId=${visited.id}`, free)).toHaveLength(1);
    for (const query of ['scope=all', `targetId=${planned.id}`, `scope=own&targetId=${starter[0].id}`]) {
      expect((await free.get(`/scores?${query}`)).status).toBe(402);
    }
    await server.grantPro(free);
    expect(await scores(`targetId=${planned.id}`, free)).toMatchObject([{ name: 'Planned' }]);
    expect((await reader.get(`/scores?targetId=${planned.id}`)).status).toBe(404);
  });
});
