import { fork } from 'node:child_process';
import { once } from 'node:events';
import { get, request } from 'node:http';
import { MAX_ATTACHMENT_BYTES } from '@detention/core';
import pg from 'pg';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { percentile } from '../../../bench/figures';
import { timeCall } from '../../../bench/server/load';
import { aPhoto, okBody, saveStop, signUpAt, uploadFile, type TestDriver } from '../support';
import { busyCores, helpersOf, memoryCap, peakMegabytes } from './machine';
import { encodedUpload, postgresRig, startInstance } from './rig';

const ROUNDS = Number(process.env.ROUNDS ?? 5);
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

/** Encoded beforehand, so that all of them arrive at once. */
async function preparedUpload(url: string, driver: TestDriver, stopId: string, bytes: Buffer) {
  const { options, body } = await encodedUpload(driver, stopId, bytes);
  return async () => (await once(request(`${url}/attachments`, options).end(body), 'response'))[0].resume().statusCode;
}

async function startStamper(url: string) {
  const child = fork(new URL('stamper.ts', import.meta.url), [url], { execArgv: ['--import', 'tsx'] });
  onTestFinished(() => void child.kill());
  const ended = once(child, 'exit').then(() => Promise.reject(new Error('The stamper ended.')));
  const answer = () => Promise.race([once(child, 'message'), ended]);
  await answer();
  return {
    /** Resolves with the milliseconds that each stamp took. */
    async time(count = Number.MAX_SAFE_INTEGER): Promise<number[]> {
      child.send(count);
      return (await answer())[0];
    },
    halt: () => child.send(0),
  };
}

it('answers huge pictures, stalled readers and directory searches at once, in 1 GB, while stamps stay quick', async ({
  skip,
}) => {
  const { postgres, settings } = await postgresRig();
  await (await startInstance(settings)).stop();
  await fillDirectory(postgres.url);
  const pictures = [await hugePng(false), await hugePng(true)];
  const largeFile = Buffer.concat([await aPhoto()], MAX_ATTACHMENT_BYTES);
  const [quiet, busy, peaks, otherWork] = [[], [], [], []] as [number[], number[], number[], number[]];

  const cap = memoryCap(MEMORY_CAP_MB);
  if (!cap) console.log('No memory cap is set: that needs root and the memory controller of cgroup v1.');

  // A new server each round, since each builds its index only once.
  for (let round = 0; round < ROUNDS; round++) {
    const { url, pid, stop } = await startInstance(settings, cap?.admit);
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
    const stamper = await startStamper(url);
    await stamper.time(1_000);
    otherWork.push(await busyCores());
    const before = await stamper.time(1_000);

    const [underLoad, startMs] = [stamper.time(), performance.now()];
    const readers = strangers.flatMap(({ link }) => Array.from({ length: 25 }, () => get(link, { agent: false })));
    const [uploaded, read, searched] = await Promise.all([
      Promise.all(strangers.flatMap(({ uploads }) => uploads.map((send) => send()))),
      Promise.all(readers.map(async (reader) => (await once(reader, 'response'))[0].statusCode)),
      Promise.all(strangers.slice(1).map((each) => each.driver.get('/facilities?q=cold+storage+1234'))),
    ]).finally(() => stamper.halt());
    console.log(`The last answer came after ${((performance.now() - startMs) / 1_000).toFixed(1)} s`);
    const during = await underLoad;
    expect(uploaded).toEqual(strangers.flatMap(() => [200, 422]));
    expect(read).toEqual(Array(100).fill(200));
    for (const answer of searched) expect(okBody(answer).facilities[0].name).toContain('Cold Storage');

    const each = [pid, ...helpersOf(pid)].map(peakMegabytes);
    console.log(`Peak MB of the server and its helpers: ${each.join(' + ')}`);
    peaks.push(each.reduce((sum, megabytes) => sum + megabytes));
    for (const reader of readers) reader.destroy();
    const after = await stamper.time(1_000);
    const p99s = [before, during, after].map((times) => percentile(times, 0.99).toFixed(1));
    console.log(`Stamp p99 before, during and after: ${p99s.join(', ')} ms`);
    quiet.push(...before, ...after);
    busy.push(...during);
    expect(await stop()).toBe(0);
    otherWork.push(await busyCores());
  }

  const [alone, beside] = [percentile(quiet, 0.99), percentile(busy, 0.99)];
  console.log(`Stamp p99: ${beside.toFixed(1)} ms over ${busy.length} under load, ${alone.toFixed(1)} ms alone`);
  if (cap) console.log(`Peak under the cap: ${cap.peaks()}`);
  expect(cap?.kills() ?? 0).toBe(0);
  // The cap does not count pages that another process read first, such as Node's own code. This sum does.
  expect(Math.max(...peaks)).toBeLessThan(MEMORY_CAP_MB);
  // Other work slows the quiet stamps too, and could pass a server that misses.
  const cores = Math.max(...otherWork);
  skip(cores > 0.5, `Memory holds, but the times say nothing: other work took up to ${cores.toFixed(1)} cores.`);
  expect(beside).toBeLessThanOrEqual(2 * alone);
});
