import { inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { facilities } from '../db/tables/records';
import { savePlaces, writeDirectory, type SharedPlace } from './shared-rows';
import pinned from './starter/pinned.json' with { type: 'json' };

const STARTER = pinned as SharedPlace[];

/** Adds the starter places that are missing and hides those withdrawn. It leaves alone any that an import has improved. */
export function preloadDirectory({ db }: Pick<Context, 'db'>): Promise<void> {
  return writeDirectory(db, async (tx) => {
    const ids = STARTER.map(({ id }) => id);
    const rows = await tx.select().from(facilities).where(inArray(facilities.id, ids));
    const storedById = new Map(rows.map((row) => [row.id, row]));
    const due = STARTER.filter(({ id, hidden, lat }) => {
      const stored = storedById.get(id);
      return !stored || (hidden && !stored.hidden && stored.pinApproximate && stored.lat === lat && !stored.address);
    });
    await savePlaces(tx, due);
  });
}
