import { randomUUID } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS, toInstant } from '@detention/core';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MANIFEST, writeArchive } from '../../src/backup/archive';
import { restoreBackup } from '../../src/backup/restore';
import { knownMigrations } from '../../src/backup/tables';
import { writeBackup } from '../../src/backup/write';
import { openDatabase } from '../../src/db/open';
import type { Db } from '../../src/db/types';
import { readConfig, type Config } from '../../src/settings/config';
import { diskStorage } from '../../src/storage/disk';
import { RELEASED_SERVER, startTestServer } from '../support';
import { createDatabase } from '../support/database';
import { allRows } from '../support/inspect';
import { takeSnapshot } from '../support/snapshot';

const log = pino({ level: 'silent' });
const folder = mkdtempSync(join(tmpdir(), 'detention-backup-'));
const cleanUps: (() => unknown)[] = [() => rmSync(folder, { recursive: true })];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

const SECRET = 'the secret of the server that was backed up';
const RELEASED_MANIFEST = {
  format: 1,
  madeAt: '2027-01-06T00:00:00.000Z',
  migratedTo: knownMigrations()[0]!.folderMillis,
  sequences: { google_turns: '41' },
  authSecret: SECRET,
};

const embeddedAt = (name: string) => readConfig({ DATA_DIR: join(folder, name) });

/** On PostgreSQL when the tests run on it, so that the archive crosses from one kind to the other. */
async function newPlace(name: string) {
  if (!process.env.TEST_DATABASE_URL) return embeddedAt(name);
  const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL);
  cleanUps.push(drop);
  return readConfig({ DATA_DIR: join(folder, name), DATABASE_URL: url, AUTH_SECRET: SECRET });
}

async function archiveOf(name: string, entries: Record<string, unknown>) {
  await writeArchive(join(folder, name), async (add) => {
    for (const [name, value] of Object.entries(entries))
      await add({ name, bytes: value instanceof Buffer ? value : Buffer.from(JSON.stringify(value)) });
  });
  return join(folder, name);
}

async function inDatabase<Result>(config: Config, work: (db: Db) => Promise<Result>) {
  const { db, close } = await openDatabase(config, log);
  return work(db).finally(close);
}

const count = async (db: Db, query: string) => Number(Object.values((await db.execute(sql.raw(query))).rows[0]!)[0]);
const FOREIGN_KEYS = "select count(*) from pg_constraint where contype = 'f'";

describe("an archive of the first release's tables", { timeout: 240_000 }, () => {
  const first = embeddedAt('first');
  let archive: string;
  beforeAll(async () => {
    const [mail] = RELEASED_SERVER.tables.mails!;
    const dueAts = ['2020-01-01', toInstant(Date.now() + HOUR_MS), '2999-01-01'];
    const mails = dueAts.map((due_at) => ({ ...mail, id: randomUUID(), due_at }));
    const { files } = RELEASED_SERVER;
    const tables = { ...RELEASED_SERVER.tables, mails };
    archive = await archiveOf('released.tar.gz', {
      [MANIFEST]: RELEASED_MANIFEST,
      ...Object.fromEntries(Object.entries(tables).map(([table, rows]) => [`tables/${table}/0.json`, rows])),
      ...Object.fromEntries(Object.entries(files).map(([key, text]) => [`files/${key}`, Buffer.from(text, 'base64')])),
    });
    await restoreBackup(first, log, archive);
  }, 240_000);

  it('opens as an upgraded database would, and is not restored over one', async () => {
    await expect(restoreBackup(first, log, archive)).rejects.toThrow('already in use');
    const upgraded = await startTestServer({ upgradedFrom: RELEASED_SERVER, preload: false });
    cleanUps.push(upgraded.close);
    const describeAll = async (db: Db, dataDir: string) => {
      const { tables, files } = await takeSnapshot(db, dataDir);
      const rowCounts = Object.fromEntries(Object.entries(tables).map(([table, rows]) => [table, rows.length]));
      return { files, rowCounts, stamps: tables.stamps, foreignKeys: await count(db, FOREIGN_KEYS) };
    };
    const upgradedCopy = await describeAll(upgraded.db, upgraded.dataDir);
    expect(await inDatabase(first, (db) => describeAll(db, first.DATA_DIR))).toEqual({
      ...upgradedCopy,
      rowCounts: { ...upgradedCopy.rowCounts, mails: 3 },
    });
    expect(readFileSync(join(first.DATA_DIR, 'auth-secret'), 'utf8')).toBe(SECRET);
  });

  it('gives phones a day to say that a notice has left, or that its claim is paid', async () => {
    const hoursAhead = 'select round(extract(epoch from due_at - now()) / 3600)::int as hours from mails order by 1';
    const { rows } = await inDatabase(first, (db) => db.execute<{ hours: number }>(sql.raw(hoursAhead)));
    expect(rows.map(({ hours }) => Math.min(hours, 1_000))).toEqual([24, 24, 1_000]);
  });

  it('is saved again while in use, with every row, file and sequence', async () => {
    const [path, second] = [join(folder, 'live.tar.gz'), await newPlace('second')];
    const rows = await inDatabase(first, async (db) => {
      await db.execute(sql`insert into file_removals select n, now() from generate_series(1, 1200) n`);
      // The next restore would hold these again.
      await db.execute(sql`delete from mails where due_at < now() + interval '2 days'`);
      await writeBackup(first, log, path);
      return allRows(db);
    });
    expect(statSync(path).mode & 0o077).toBe(0);
    await restoreBackup(second, log, path);
    await inDatabase(second, async (db) => {
      expect(await allRows(db)).toEqual(rows);
      expect((await takeSnapshot(db, second.DATA_DIR)).files).toEqual(RELEASED_SERVER.files);
      expect(await count(db, "select nextval('google_turns')")).toBeGreaterThan(41);
    });
  });

  it('is not saved again by settings that lead to the database but to none of its files', async () => {
    const [path, elsewhere] = [join(folder, 'fileless.tar.gz'), embeddedAt('elsewhere')];
    cpSync(join(first.DATA_DIR, 'database'), join(elsewhere.DATA_DIR, 'database'), { recursive: true });
    await diskStorage(elsewhere.DATA_DIR).put("another/server's/file", Buffer.from('stray'));
    await expect(writeBackup(elsewhere, log, path)).rejects.toThrow(`files are not in ${elsewhere.DATA_DIR}`);
    expect(existsSync(path)).toBe(false);
  });

  it('is refused before anything is written when it is cut, changed, foreign or from a newer release', async () => {
    const whole = readFileSync(archive);
    const saved = (bytes: Buffer | string) => (writeFileSync(join(folder, 'bad'), bytes), join(folder, 'bad'));
    const target = embeddedAt('untouched');
    const expectRefusal = (path: string, reason: string) =>
      expect(restoreBackup(target, log, path)).rejects.toThrow(reason);

    for (const length of [0, whole.length >> 1, whole.length - 4])
      await expectRefusal(saved(whole.subarray(0, length)), 'is damaged');
    await expectRefusal(saved(Buffer.from(whole).fill(7, 2_000, 2_001)), 'is damaged');
    await expectRefusal(saved('name,city,state'), 'not a backup');
    await expectRefusal(await archiveOf('bad', {}), 'no manifest');
    await expectRefusal(await archiveOf('bad', { [MANIFEST]: RELEASED_MANIFEST, 'files/a/../../x': 1 }), 'it holds');
    await expectRefusal(await archiveOf('bad', { [MANIFEST]: { ...RELEASED_MANIFEST, migratedTo: 9e12 } }), 'newer');
    expect(existsSync(target.DATA_DIR)).toBe(false);
  });
});

it('makes no archive, and no database, of a mistyped DATA_DIR', async () => {
  await expect(writeBackup(embeddedAt('typo'), log, join(folder, 'typo.tar.gz'))).rejects.toThrow('no database');
  expect(readdirSync(folder).filter((name) => name.startsWith('typo'))).toEqual([]);
});
