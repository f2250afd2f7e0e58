import { inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { facilities } from '../db/tables/records';
import { savePlaces, writeDirectory, type SharedPlace } from './shared-rows';
import pinned from './starter/pinned.json' with { type: 'json' };

const STARTER = pinned as SharedPlace[];

/** Adds the starter places that are missing, and leaves alone any that an import has improved. */
export function preloadDirectory({ db }: Pick<Context, 'db'>): Promise<void> {
  return writeDirectory(db, async (tx) => {
    const ids = STARTER.map(({ id }) => id);
    const stored = await tx.select({ id: facilities.id }).from(facilities).where(inArray(facilities.id, ids));
    const storedIds = new Set(stored.map(({ id }) => id));
    const missing = STARTER.filter(({ id }) => !storedIds.has(id));
    await savePlaces(tx, missing);
  });
}
