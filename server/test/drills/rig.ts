import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { Stamp } from '@detention/core';
import { aDetail } from '@detention/core/testing';
import { expect, onTestFinished } from 'vitest';
import { startPostgres } from '../../../scripts/throwaway-postgres.mjs';
import { okBody, type TestDriver } from '../support';
import { pullPages } from '../support/inspect';
import { BUILT_CLI, postgresSettings, startServerProcess } from '../support/server-process';

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'detention-drill-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function postgresRig() {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  return { postgres, settings: postgresSettings(postgres.url, tempFolder()) };
}

export async function startInstance(settings: Record<string, string>, onSpawn?: (pid: number) => void) {
  const server = await startServerProcess(BUILT_CLI, settings, onSpawn);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/**
 * Stamps stop after stop, repeating a write that got no answer or a 5xx as the outbox does. An acknowledged
 * write is never repeated, so one that the server then lost stays lost.
 */
export function keepStamping(drivers: TestDriver[]) {
  const acknowledged = new Map<TestDriver, Stamp[]>(drivers.map((driver) => [driver, []]));
  let isRunning = true;

  async function deliver(driver: TestDriver, path: string, record: object) {
    for (;;) {
      const answer = await driver.post(path, record).catch(() => null);
      if (answer && answer.status < 500) return okBody(answer);
      await sleep(50);
    }
  }

  const phones = Promise.allSettled(
    drivers.map(async (driver) => {
      while (isRunning) {
        const { stop, stamps } = aDetail(undefined, { facilityId: null, brokerId: null });
        await deliver(driver, '/stops', stop);
        for (const stamp of stamps) {
          await deliver(driver, '/stamps', stamp);
          acknowledged.get(driver)!.push(stamp);
        }
      }
    }),
  );
  const count = () => [...acknowledged.values()].reduce((sum, stamps) => sum + stamps.length, 0);

  async function finish() {
    isRunning = false;
    expect((await phones).filter(({ status }) => status === 'rejected')).toEqual([]);
  }

  return {
    count,
    async untilMore(more: number) {
      const wanted = count() + more;
      await expect.poll(count, { timeout: 60_000, interval: 7 }).toBeGreaterThanOrEqual(wanted);
    },
    stop: finish,
    async expectNoneLost() {
      await finish();
      for (const [driver, stamps] of acknowledged) {
        const pages = await pullPages(driver);
        expect(pages.flatMap(({ records }) => records.stamp)).toEqual(stamps);
        expect(new Set(pages.flatMap(({ records }) => records.stop.map(({ state }) => state)))).toEqual(
          new Set(['departed']),
        );
      }
    },
  };
}

export const runCommand = (settings: Record<string, string>, ...args: string[]) =>
  promisify(execFile)(process.execPath, [BUILT_CLI, ...args], { env: settings });

/** The request that uploads this file whole, for a drill that sends it at its own pace. */
export async function encodedUpload({ session }: TestDriver, stopId: string, bytes: Buffer) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), stopId, kind: 'bol' })) form.append(name, value);
  form.append('file', new Blob([bytes]));
  const encoded = new Response(form);
  const headers = { ...Object.fromEntries(encoded.headers), authorization: `Bearer ${session.accessToken}` };
  return { options: { method: 'POST', headers, agent: false }, body: Buffer.from(await encoded.arrayBuffer()) };
}
