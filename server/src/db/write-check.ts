import { DrizzleQueryError, sql } from 'drizzle-orm';
import type { Db } from './types';

/** PostgreSQL's codes for a full disk, a read-only database and a failed write. */
const CANT_WRITE = ['53100', '25006', '58030'];

export function isWriteFailure(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error && 'code' in cause && CANT_WRITE.includes(String(cause.code));
}

/** A new table needs a new page of disk. Changing a row would still work on a disk that has none. */
export async function tryWriting(db: Db): Promise<void> {
  await db.execute(sql`create temporary table write_check on commit drop as select 1`);
}
