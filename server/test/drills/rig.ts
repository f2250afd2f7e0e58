import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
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

export async function startInstance(settings: Record<string, string>) {
  const server = await startServerProcess(BUILT_CLI, settings);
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

  return {
    count,
    async untilMore(more: number) {
      const wanted = count() + more;
      await expect.poll(count, { timeout: 60_000, interval: 7 }).toBeGreaterThanOrEqual(wanted);
    },
    async expectNoneLost() {
      isRunning = false;
      expect((await phones).filter(({ status }) => status === 'rejected')).toEqual([]);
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
