import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { holdMailIfCopied } from '../../src/backup/mail-hold';
import { call, okBody, RELEASED_SERVER, signUpAt, startTestServer } from '../support';
import { SOURCE_CLI, startServerProcess } from '../support/server-process';

it('holds waiting mail at the first start on a database that was loaded from a dump, and at no other', async () => {
  const { context, db, close } = await startTestServer({ upgradedFrom: RELEASED_SERVER, preload: false });
  onTestFinished(close);
  async function hoursHeldByStart() {
    await db.execute(sql`update mails set due_at = now()`);
    await holdMailIfCopied(context);
    const { rows } = await db.execute(sql`select round(extract(epoch from due_at - now()) / 3600)::int from mails`);
    return rows.flatMap(Object.values);
  }
  expect([await hoursHeldByStart(), await hoursHeldByStart()]).toEqual([[0], [0]]);
  await db.execute(sql`vacuum (full, freeze) origin`);
  expect(await hoursHeldByStart()).toEqual([0]);
  await db.execute(sql`with dumped as (delete from origin returning *) insert into origin select * from dumped`);
  expect([await hoursHeldByStart(), await hoursHeldByStart()]).toEqual([[24], [0]]);
});

it.skipIf(process.env.TEST_DATABASE_URL)(
  'logs each deleted account, and deletes the accounts that the operator names',
  { timeout: 240_000 },
  async () => {
    const settings = { DATA_DIR: mkdtempSync(join(tmpdir(), 'detention-deletion-')) };
    let server = await startServerProcess(SOURCE_CLI, settings);
    onTestFinished(async () => {
      await server.stop('SIGKILL');
      rmSync(settings.DATA_DIR, { recursive: true });
    });
    const [gone, named, kept] = [await signUpAt(server.url), await signUpAt(server.url), await signUpAt(server.url)];
    okBody(await gone.delete('/me'));
    await server.stop();
    expect(server.output()).toContain(`"account":"${gone.id}","msg":"account deleted"`);

    const deleteAccounts = (...ids: string[]) =>
      promisify(execFile)(process.execPath, ['--import', 'tsx', SOURCE_CLI, 'delete-account', ...ids], {
        env: settings,
      });
    await expect(deleteAccounts(kept.id, kept.email)).rejects.toThrow("is not an account's id. Nothing was deleted.");
    const unknown = randomUUID();
    const { stdout } = await deleteAccounts(unknown, named.id.toUpperCase());
    expect(stdout).toContain(`There is no account ${unknown}.`);
    expect(stdout).toContain(`Deleted ${named.id}.`);

    server = await startServerProcess(SOURCE_CLI, settings);
    const logIn = async ({ email, password }) =>
      (await call(`${server.url}/auth/login`, 'POST', { email, password })).status;
    expect([await logIn(named), await logIn(kept)]).toEqual([401, 200]);
  },
);
