import { existsSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../operator-error';
import { nullIfMissing } from '../storage/disk';

const MOST_TRIES = 10;

/**
 * Copies an embedded database that a server may be writing, without ever making that server wait. This is how
 * PostgreSQL's own base backups work: the log is copied after the tables, and opening the copy replays it from
 * the checkpoint that was newest at the start. A new checkpoint may drop that part of the log, so it means another try.
 */
export async function copyLiveDatabase(from: string, to: string): Promise<void> {
  const [control, log] = [join('global', 'pg_control'), 'pg_wal'];

  async function tryCopying(): Promise<boolean> {
    await rm(to, { recursive: true, force: true });
    const checkpoint = await readFile(join(from, control));
    await cp(from, to, { recursive: true, filter: (path) => path !== join(from, log) && existsSync(path) });
    await cp(join(from, log), join(to, log), { recursive: true });
    await writeFile(join(to, control), checkpoint);
    return checkpoint.equals(await readFile(join(from, control)));
  }

  for (let tries = 0; tries < MOST_TRIES; tries++) if (await tryCopying().catch(nullIfMissing)) return;
  throw new OperatorError('The database changes faster than it can be copied. Stop the server and try again.');
}
