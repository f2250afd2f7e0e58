import { once } from 'node:events';
import { get, request } from 'node:http';
import { MAX_ATTACHMENT_BYTES } from '@detention/core';
import pg from 'pg';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { percentile } from '../../../bench/figures';
import { stampsToPost, timeCall } from '../../../bench/server/load';
import { aPhoto, okBody, saveStop, signUpAt, uploadFile, type TestDriver } from '../support';
import { helpersOf, peakMegabytes } from './machine';
import { encodedUpload, postgresRig, startInstance } from './rig';

const ROUNDS = 5;
const MEMORY_CAP_MB = 1_024;

const hugePng = (progressive: boolean) =>
  sharp({ create: { width: 7_900, height: 7_900, channels: 4, background: '#8899aa80' } })
    .toColourspace('rgb16')
    .png({ progressive })
    .toBuffer();

async function fillDirectory(url: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`
    insert into facilities (id, revision, name, address, city, state, type, lat, lng, source)
    select gen_random_uuid(), 1000 + n, left(md5(n::text), 7) || ' Cold Storage ' || n, n || ' Dock Road',
      'Town ' || left(md5((n % 5000)::text), 6), (array['IL','TX','CA','GA'])[1 + n % 4], 'dock',
      30 + random() * 15, -120 + random() * 40, 'preloaded'
    from generate_series(1, 200000) n`);
  await client.query('vacuum analyze');
  await client.query('checkpoint');
  await client.end();
}

/** Encoded beforehand, so that the work of this process stays out of the stamps' times. */
async function preparedUpload(url: string, driver: TestDriver, stopId: string, bytes: Buffer) {
  const { options, body } = await encodedUpload(driver, stopId, bytes);
  return async () => (await once(request(`${url}/attachments`, options).end(body), 'response'))[0].resume().statusCode;
}

it('answers huge pictures, stalled readers and directory searches at once, in 1 GB, while stamps stay quick', async () => {
  const { postgres, settings } = await postgresRig();
  await (await startInstance(settings)).stop();
  await fillDirectory(postgres.url);
  const pictures = [await hugePng(false), await hugePng(true)];
  const largeFile = Buffer.concat([await aPhoto()], MAX_ATTACHMENT_BYTES);
  const [quiet, busy, peaks] = [[], [], []] as [number[], number[], number[]];

  // A new server each round, since each builds its index only once.
  for (let round = 0; round < ROUNDS; round++) {
    const { url, pid, stop } = await startInstance(settings);
    // Four accounts, so that no limit on one account lightens the load.
    const strangers = await Promise.all(
      [1, 2, 3, 4].map(async () => {
        const driver = await signUpAt(url);
        const stopId = (await saveStop(driver)).stop.id;
        const link: string = okBody(await uploadFile(driver, { stopId }, largeFile)).remoteUrl;
        const uploads = await Promise.all(pictures.map((bytes) => preparedUpload(url, driver, stopId, bytes)));
        return { driver, stopId, link, uploads };
      }),
    );
    await timeCall(`${url}/stops/${strangers[0]!.stopId}/invoice.pdf`, strangers[0]!.driver);
    const driver = await signUpAt(url);
    async function stampWhile(goesOn: (count: number) => boolean, samples: number[]) {
      for (let count = 0; goesOn(count);) {
        for (const stamp of await stampsToPost(url, driver, 4))
          samples.push(await timeCall(`${url}/stamps`, driver, stamp));
        count += 4;
      }
    }
    await stampWhile((count) => count < 1_000, []);
    await stampWhile((count) => count < 1_000, quiet);

    const readers = strangers.flatMap(({ link }) => Array.from({ length: 25 }, () => get(link, { agent: false })));
    let isLoaded = true;
    const loads = Promise.all([
      Promise.all(strangers.flatMap(({ uploads }) => uploads.map((send) => send()))),
      Promise.all(readers.map(async (reader) => (await once(reader, 'response'))[0].statusCode)),
      Promise.all(strangers.slice(1).map((each) => each.driver.get('/facilities?q=cold+storage+1234'))),
    ]).finally(() => (isLoaded = false));
    await stampWhile(() => isLoaded, busy);
    const [uploaded, read, searched] = await loads;
    expect(uploaded).toEqual(strangers.flatMap(() => [200, 422]));
    expect(read).toEqual(Array(100).fill(200));
    for (const answer of searched) expect(okBody(answer).facilities[0].name).toContain('Cold Storage');

    const each = [pid, ...helpersOf(pid)].map(peakMegabytes);
    console.log(`Peak MB of the server and its helpers: ${each.join(' + ')}`);
    peaks.push(each.reduce((sum, megabytes) => sum + megabytes));
    for (const reader of readers) reader.destroy();
    await stampWhile((count) => count < 1_000, quiet);
    expect(await stop()).toBe(0);
  }

  const [alone, beside] = [percentile(quiet, 0.99), percentile(busy, 0.99)];
  console.log(`Stamp p99: ${beside.toFixed(1)} ms over ${busy.length} under load, ${alone.toFixed(1)} ms alone`);
  // Peaks that came at different times are added up, so no cap of this size could have been reached.
  expect(Math.max(...peaks)).toBeLessThan(MEMORY_CAP_MB);
  expect(beside).toBeLessThanOrEqual(2 * alone);
});
