import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openContext } from '../../src/context';
import { OperatorError } from '../../src/operator-error';
import { readConfig } from '../../src/settings/config';
import { diskStorage } from '../../src/storage/disk';
import { allFiles } from '../support/inspect';

vi.mock('node:fs/promises', async (original) => {
  const fs = await original<typeof import('node:fs/promises')>();
  return { ...fs, writeFile: vi.fn(fs.writeFile) };
});

let dataDir: string;
beforeEach(() => void (dataDir = mkdtempSync(join(tmpdir(), 'detention-data-'))));
afterEach(() => rmSync(dataDir, { recursive: true }));

it("names the cause when DATA_DIR can't be written", async () => {
  const DATA_DIR = join(dataDir, 'a-file');
  writeFileSync(DATA_DIR, '');
  await expect(openContext(readConfig({ DATA_DIR }))).rejects.toStrictEqual(
    new OperatorError(`Can't write to ${DATA_DIR}: it is not a folder. Mend that, or set another DATA_DIR.`),
  );
});

it('leaves no draft of a file that did not fit', async () => {
  vi.mocked(writeFile).mockImplementationOnce(async (path) => {
    writeFileSync(String(path), 'half');
    throw new Error('ENOSPC');
  });
  await expect(diskStorage(dataDir).put('owner/file', Buffer.from('whole'))).rejects.toThrow('ENOSPC');
  expect(await allFiles(dataDir)).toEqual([]);
});

it('removes with a file the draft that a crash left of it, and no other', async () => {
  mkdirSync(join(dataDir, 'files/owner'), { recursive: true });
  for (const name of ['a.1.part', 'ab.1.part']) writeFileSync(join(dataDir, 'files/owner', name), '');
  await diskStorage(dataDir).remove('owner/a');
  expect(await allFiles(dataDir)).toEqual([join('files/owner/ab.1.part')]);
});
