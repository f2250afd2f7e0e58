import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { aBroker } from '@detention/core/testing';
import { expect, it, onTestFinished } from 'vitest';
import { call, signUpAt } from '../support';
import { SOURCE_CLI, startServerProcess } from '../support/server-process';

it.skipIf(process.env.TEST_DATABASE_URL)(
  'refuses a second process on its folder, finishes a request at shutdown, and keeps data and sessions',
  { timeout: 240_000 },
  async () => {
    const settings = { DATA_DIR: mkdtempSync(join(tmpdir(), 'detention-process-')) };
    let server = await startServerProcess(SOURCE_CLI, settings);
    onTestFinished(async () => {
      await server.stop('SIGKILL');
      rmSync(settings.DATA_DIR, { recursive: true });
    });
    await expect(startServerProcess(SOURCE_CLI, settings)).rejects.toThrow(
      /code 1:\nAnother process is using the database/,
    );

    const authorization = `Bearer ${(await signUpAt(server.url)).session.accessToken}`;
    const broker = aBroker();
    const slowPost = request(`${server.url}/brokers`, {
      method: 'POST',
      headers: { authorization, 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(slowPost, 'continue');
    const exited = server.stop('SIGINT');
    await expect.poll(server.output, { timeout: 30_000 }).toContain('"stopping"');
    void server.stop('SIGINT');
    const [response] = await once(slowPost.end(JSON.stringify(broker)), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await exited).toBe(0);

    server = await startServerProcess(SOURCE_CLI, settings);
    expect((await call(`${server.url}/sync`, 'GET', undefined, { authorization })).body.records.broker).toEqual([
      broker,
    ]);
  },
);
