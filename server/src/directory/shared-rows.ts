import { isNull, max, sql } from 'drizzle-orm';
import { facilities } from '../db/tables/records';
import type { Db } from '../db/types';
import type { Place } from './place';

const ROWS_PER_STATEMENT = 2_000;

export type SharedPlace = Place & { id: string };

export const isPreloaded = isNull(facilities.ownerId);

export async function directoryRevision(db: Db): Promise<number> {
  const [newest] = await db
    .select({ revision: max(facilities.revision) })
    .from(facilities)
    .where(isPreloaded);
  return newest?.revision ?? 0;
}

/** Writers take turns and so commit in revision order, which lets phones page by revision and miss nothing. */
export function writeDirectory<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('detention-pay directory'))`);
    return work(tx);
  });
}

/** Adds or replaces each place under a revision of its own. Call it inside `writeDirectory`. */
export async function savePlaces(tx: Db, places: readonly SharedPlace[]): Promise<void> {
  const revision = await directoryRevision(tx);
  const rows = places.map((place, index) => ({
    ...place,
    source: 'preloaded' as const,
    revision: revision + index + 1,
  }));
  const changing = ['revision', 'name', 'address', 'city', 'type', 'lat', 'lng', 'hidden'].map((name) => [
    name,
    sql.raw(`excluded.${name}`),
  ]);
  const set = { ...Object.fromEntries(changing), pinApproximate: sql`excluded.pin_approximate` };
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await tx
      .insert(facilities)
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflictDoUpdate({ target: facilities.id, set, setWhere: isPreloaded });
  }
}
