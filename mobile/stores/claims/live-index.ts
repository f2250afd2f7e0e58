import { isVoid } from '@detention/core';
import { Mutex } from 'async-mutex';
import { placeholders } from '@/sync/database';
import { readRows, recordsOfType, type Row } from '@/sync/rows';
import type { Foundation } from '../account/foundation';
import { readClaimIndex, type IndexedClaim } from './claim-index';

/** After more changes than this, reading everything again is as quick. */
const MOST_PATCHED = 200;

export const sortKeyOf = ({ createdAt, id }: Pick<IndexedClaim, 'createdAt' | 'id'>): string => createdAt + id;

/** Every claim, newest first. Read whole once, and from then on only for the stops that have changed. */
export function createLiveIndex(foundation: Foundation): () => Promise<IndexedClaim[]> {
  const { database, userId, onRecordsChange } = foundation;
  const reading = new Mutex();
  let index: IndexedClaim[] = [];
  /** Null when any may have. */
  let changed: string[] | null = null;
  onRecordsChange((families) => {
    changed =
      changed && families && changed.length + families.length <= MOST_PATCHED ? [...changed, ...families] : null;
  });

  async function patched(families: string[]): Promise<IndexedClaim[]> {
    if (families.length === 0) return index;
    const rows = await database.all<Row>(
      `SELECT type, data FROM latest WHERE +owner = ? AND +type = 'claim' AND parent_id IN (${placeholders(families)})`,
      [userId, ...families],
    );
    const fresh = recordsOfType(readRows(rows), 'claim');
    // A claim that is gone was named by its own id.
    const stale = new Set([...families, ...fresh.map(({ id }) => id)]);
    const claims = index.filter(({ id }) => !stale.has(id));
    for (const claim of fresh.filter((each) => !isVoid(each))) {
      const place = claims.findIndex((each) => sortKeyOf(each) < sortKeyOf(claim));
      claims.splice(place < 0 ? claims.length : place, 0, claim);
    }
    return claims;
  }

  return () =>
    reading.runExclusive(async () => {
      const families = changed;
      changed = [];
      try {
        return (index = await (families ? patched(families) : readClaimIndex(foundation)));
      } catch (error) {
        changed = null;
        throw error;
      }
    });
}
