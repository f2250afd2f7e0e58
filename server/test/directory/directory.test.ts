import type { Facility } from '@detention/core';
import { aFacility } from '@detention/core/testing';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { facilities } from '../../src/db/tables/records';
import { importPlaces } from '../../src/directory/import/import-places';
import { readPlaces } from '../../src/directory/import/read-places';
import { preloadDirectory } from '../../src/directory/preload';
import { directoryRevision } from '../../src/directory/shared-rows';
import starter from '../../src/directory/starter/pinned.json';
import { okBody, startTestServer, type TestDriver, type TestServer } from '../support';

let server: TestServer;
let driver: TestDriver;
beforeAll(async () => {
  server = await startTestServer({ preload: false });
  await Promise.all([preloadDirectory(server.context), preloadDirectory(server.context)]);
  driver = await server.signUp();
});
afterAll(() => server.close());

const listOf = (rows: string[]) =>
  readPlaces(Buffer.from(['name,address,city,state,type,lat,lng', ...rows].join('\n')));
const importRows = async (...rows: string[]) => (await importPlaces(server.db, listOf(rows))).map((row) => row.outcome);
const search = async (query: string, who = driver): Promise<Facility[]> =>
  okBody(await who.get(`/facilities?${query}`)).facilities;
const manyRows = (count: number, name: string) => Array.from({ length: count }, (_, n) => `${name} ${n},,Ely,NV,,,`);

describe('the shared directory', () => {
  it('is preloaded once, even by two instances at a time', async () => {
    const page = okBody(await driver.get('/facilities'));
    expect(page).toMatchObject({ cursor: starter.length, more: false });
    expect(page.facilities).toEqual(starter.map((place) => ({ ...place, source: 'preloaded', versions: {} })));
  });

  it('is searched with the caller’s own facilities, and never with another’s', async () => {
    okBody(await driver.post('/facilities', aFacility({ name: 'Private Yard' })));
    const names = async (query: string, who = driver) => (await search(query, who)).map(({ name }) => name);
    expect(await names('q=JOLIET&state=illinois')).toEqual([
      'Private Yard',
      'Port of Joliet',
      'Union Pacific Global IV',
    ]);
    expect(await names('q=joliet&type=Ramp')).toEqual(['Union Pacific Global IV']);
    expect(await names('q=private', await server.signUp())).toEqual([]);
    expect(await names('since=0')).not.toContain('Private Yard');
    expect((await driver.get('/facilities?state=ZZ')).status).toBe(400);
  });

  it('hides a withdrawn starter port on a server that has it, and tells phones once', async () => {
    const denver = starter.find(({ name }) => name === 'Port of Denver')!;
    await server.db.update(facilities).set({ hidden: false }).where(eq(facilities.id, denver.id));
    const since = await directoryRevision(server.db);
    await preloadDirectory(server.context);
    await preloadDirectory(server.context);
    expect(await search(`since=${since}`)).toMatchObject([{ id: denver.id, hidden: true }]);
    expect(await directoryRevision(server.db)).toBe(since + 1);
    expect(await search('q=denver&type=port')).toEqual([]);
  });

  it('gives a phone only what changed since its cursor, page by page', async () => {
    const since = await directoryRevision(server.db);
    await importRows(...manyRows(1_200, 'Paged'));
    const first = okBody(await driver.get(`/facilities?since=${since}`));
    const second = okBody(await driver.get(`/facilities?since=${first.cursor}`));
    expect([first.facilities.length, first.more, second.facilities.length, second.more]).toEqual([
      1000,
      true,
      200,
      false,
    ]);
    const ahead = okBody(await driver.get(`/facilities?since=${second.cursor + 5}`));
    expect(ahead).toEqual({ facilities: [], cursor: second.cursor, more: false });
  });
});

describe('importing', () => {
  it('adds nothing the second time, and updates a moved pin in place', async () => {
    const rows = [
      'Twice Cold,1 A St,Ely,NV,,39.2,-114.9',
      'Twice Cold,2 B St,Ely,NV,,,',
      'TWICE COLD,1 A St.,Ely,NV,,,',
    ];
    expect(await importRows(...rows)).toEqual(['added', 'added', 'skipped']);
    const [revision, [before]] = [await directoryRevision(server.db), await search('q=twice')];
    expect(await importRows(...rows)).toEqual(['unchanged', 'unchanged', 'skipped']);
    expect(await directoryRevision(server.db)).toBe(revision);
    expect(await importRows('Twice Cold,1 A St,Ely,NV,,39.3,-114.9')).toEqual(['updated']);
    expect(await search(`since=${revision}`)).toEqual([{ ...before, lat: 39.3 }]);
  });

  it('gives a starter place its address and exact pin, which neither a restart nor a poorer list takes away', async () => {
    const [before] = await search('q=corwith');
    const rows = [
      `${before.name},1 Gate Rd,Chicago,IL,ramp,41.82,-87.71`,
      `${before.name},2 Gate Rd,Chicago,IL,ramp,,`,
    ];
    expect(await importRows(...rows)).toEqual(['updated', 'added']);
    expect(await importRows(...rows)).toEqual(['unchanged', 'unchanged']);
    await preloadDirectory(server.context);
    expect(await importRows(`${before.name},,Chicago,IL,ramp,,`)).toEqual(['unchanged']);
    const improved = { ...before, address: '1 Gate Rd', lat: 41.82, lng: -87.71, pinApproximate: false };
    expect(await search('q=corwith')).toContainEqual(improved);
  });

  it('changes nothing when the database refuses a late row', async () => {
    const list = listOf(manyRows(2_100, 'Doomed'));
    list.places[2_050].place.address = '\0';
    await expect(importPlaces(server.db, list)).rejects.toThrow();
    expect(await search('q=doomed')).toEqual([]);
  });
});
