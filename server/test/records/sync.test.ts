import { randomUUID } from 'node:crypto';
import { recordsInRows, syncPageSchema, toInstant } from '@detention/core';
import { aBroker, aDetail, aStop } from '@detention/core/testing';
import { expect, it } from 'vitest';
import { writeAccount } from '../../src/rows/write-account';
import { brokers, stops } from '../../src/db/tables/records';
import { addBrokers, okBody, saveStop } from '../support';
import { fullAccount } from '../support/full-account';
import { pullPages } from '../support/inspect';
import { sharedServer } from '../support/shared-server';

const server = sharedServer();

it("restores every kind of record, in exactly the models' shape", async () => {
  const { driver } = await fullAccount(server);
  const { body } = await driver.get('/sync');
  expect(syncPageSchema.parse(body)).toStrictEqual(body);
  expect(Object.entries(body.records).filter(([, list]) => (list as []).length === 0)).toEqual([]);
  expect(body).toMatchObject({ more: false, user: { id: driver.id }, serverTime: toInstant(server.clock.now()) });
});

it('pages without splitting a revision, and gives each record once', async () => {
  const driver = await server.signUp();
  for (let batch = 0; batch < 8; batch++) {
    await writeAccount(server.db, driver.id, async ({ tx, revision }) => {
      const owned = { ownerId: driver.id, revision };
      await tx.insert(stops).values(Array.from({ length: 200 }, () => ({ ...aStop(), ...owned })));
      await tx.insert(brokers).values(Array.from({ length: 100 }, () => ({ ...aBroker(), ...owned })));
    });
  }
  const pages = (await pullPages(driver)).map(({ records }) =>
    [...records.stop, ...records.broker].map(({ id }) => id),
  );
  expect(pages.map((ids) => ids.length)).toEqual([1200, 1200]);
  expect(new Set(pages.flat()).size).toBe(2400);
});

it('says, when asked, where the large pages that follow will end', async () => {
  const driver = await server.signUp();
  for (let thousand = 0; thousand < 10; thousand++) await addBrokers(server, driver.id, 1_000);
  const first = (await driver.get('/sync?ahead=true')).body;
  const pages = [first];
  while (pages.at(-1).more) pages.push((await driver.get(`/sync?since=${pages.at(-1).cursor}&large=true`)).body);
  expect(pages.map(({ records }) => records.broker.length)).toEqual([1_000, 4_000, 4_000, 1_000]);
  expect(pages.map(({ nextCursors }) => nextCursors)).toEqual([[pages[1].cursor, pages[2].cursor], ...Array(3)]);
});

it('ends a page at `until`, unless it is full before that or would be empty', async () => {
  const driver = await server.signUp();
  for (const length of [10, 20, 1_000, 40]) await addBrokers(server, driver.id, length);
  const { cursor: full } = (await driver.get('/sync')).body;
  const pageUntil = async (until: number) => {
    const { records, cursor, more } = (await driver.get(`/sync?until=${until}`)).body;
    return [records.broker.length, cursor, more];
  };
  expect(await pageUntil(full - 1)).toEqual([30, full - 1, true]);
  for (const until of [0, full + 1, 1e9]) expect(await pageUntil(until)).toEqual([1_030, full, true]);
});

it('leaves out no kind of record that shares the revision which fills a page', async () => {
  const driver = await server.signUp();
  await writeAccount(server.db, driver.id, async ({ tx, revision }) => {
    const owned = { ownerId: driver.id, revision };
    await tx.insert(brokers).values(Array.from({ length: 1_200 }, () => ({ ...aBroker(), ...owned })));
    await tx.insert(stops).values({ ...aStop(), ...owned });
  });
  await addBrokers(server, driver.id, 1);
  const counts = (await pullPages(driver)).map(({ records }) => [records.broker.length, records.stop.length]);
  expect(counts).toEqual([
    [1_200, 1],
    [1, 0],
  ]);
});

it.each([
  ['gzip, br', 'gzip'],
  ['br;q=1, gzip;q=0.5', 'gzip'],
  ['identity', null],
])('gives a long page to a client that takes "%s"', async (accepted, encoding) => {
  const driver = await server.signUp();
  await addBrokers(server, driver.id, 900);
  const { headers, body } = await driver.request('GET', '/sync', undefined, { 'accept-encoding': accepted });
  expect([headers.get('content-encoding'), body.records.broker.length]).toEqual([encoding, 900]);
});

it('takes few large claims to a page, and lets none grow past 1 MB', async () => {
  const { driver } = await fullAccount(server);
  const [claim] = (await driver.get('/sync')).body.records.claim;
  const restore = (id: string, serial: number) => {
    const invoices = [{ ...claim.invoices[0], serial, source: 'x'.repeat(900_000) }];
    return driver.put(`/claims/${id}`, { restored: { ...claim, stopId: id, invoices, mails: [] } });
  };
  const ids = Array.from({ length: 12 }, () => randomUUID());
  for (const id of ids) okBody(await restore(id, 1));
  expect(await restore(ids[0]!, 2)).toMatchObject({ status: 413, body: { code: 'too_large' } });
  expect((await pullPages(driver)).map(({ records }) => records.claim.length)).toEqual([1 + 5, 5, 2]);
});

it('says the same in brief, in far fewer bytes', async () => {
  const { driver } = await fullAccount(server);
  const [whole, brief] = [(await driver.get('/sync')).body, (await driver.get('/sync?brief=true')).body];
  expect(syncPageSchema.parse(brief)).toStrictEqual(whole);
  expect(JSON.stringify(brief.records.stamp).length).toBeLessThan(JSON.stringify(whole.records.stamp).length * 0.7);
});

it('says the same as rows, compressed, under the keys that released phones file them by', async () => {
  const driver = await server.signUp();
  const { stop, stamps, facility, broker } = await saveStop(driver, aDetail({ arrived: '08:00' }));
  const { records, ...envelope } = (await driver.get('/sync?brief=true')).body;
  const { body, headers } = await driver.get('/sync?rows=true');
  const [first, rows] = body.split('\n');
  expect(JSON.parse(first)).toMatchObject({ ...envelope, ids: { stop: [stop.id], stamp: [stamps[0]!.id], claim: [] } });
  expect(recordsInRows(rows).map(({ record }) => record)).toEqual(Object.values(records).flat());
  expect(Object.keys(JSON.parse(rows)).map((keys) => JSON.parse(keys))).toEqual([
    ['facility', facility!.id, facility!.id, 'joliet cold storage', null],
    ['broker', broker!.id, broker!.id, 'example freight', null],
    ['stop', stop.id, stop.id, stop.createdAt + stop.id, 1],
    ['stamp', stamps[0]!.id, stop.id, null, null],
  ]);
  expect(headers.get('content-encoding')).toBe('gzip');
});

it('puts an open stop, with its stamps and parties, on the first page of a long history', async () => {
  const driver = await server.signUp();
  await addBrokers(server, driver.id, 1_000);
  await saveStop(driver);
  const { stop, stamps, facility, broker } = await saveStop(driver, aDetail({ arrived: '08:00' }));
  const { records, more, cursor } = (await driver.get('/sync?openFirst=true')).body;
  expect([more, records.broker.length]).toEqual([true, 1_001]);
  expect(records).toMatchObject({ stop: [{ id: stop.id }], stamp: stamps, facility: [{ id: facility!.id }] });
  expect(records.broker.at(-1).id).toBe(broker!.id);
  expect((await driver.get(`/sync?openFirst=true&since=${cursor}`)).body.records.stop).toHaveLength(2);
});

it('misses nothing that is written while a phone pulls', async () => {
  const driver = await server.signUp();
  const details = Array.from({ length: 12 }, () => aDetail());
  let isWriting = true;
  const writes = Promise.all(details.map((detail) => saveStop(driver, detail))).finally(() => (isWriting = false));
  const seen = new Map<string, string>();
  for (let cursor = 0, isLast = false; !isLast;) {
    isLast = !isWriting;
    for (const page of await pullPages(driver, cursor)) {
      for (const { id, state } of page.records.stop) seen.set(id, state);
      for (const { id, at } of page.records.stamp) seen.set(id, at);
      cursor = page.cursor;
    }
  }
  await writes;
  const expected = details.flatMap(({ stop, stamps }) => [
    [stop.id, 'departed'],
    ...stamps.map(({ id, at }) => [id, at]),
  ]);
  expect(Object.fromEntries(seen)).toEqual(Object.fromEntries(expected));
});

it('starts over for a cursor from before a restored backup', async () => {
  const driver = await server.signUp();
  await saveStop(driver);
  const first = (await driver.get('/sync')).body;
  expect((await driver.get('/sync?since=9999')).body).toEqual({ ...first, restarted: true });
});
