import {
  facilitySchema,
  indexPlaces,
  packIndexes,
  PLACE_INDEX_VERSION,
  unpackIndexes,
  type Facility,
  type PlaceIndex,
} from '@detention/core';
import { Mutex } from 'async-mutex';
import { getDirectoryPage } from '@/api/directory';
import { createSettings, THIS_PHONE, writeSetting } from '@/sync/settings';
import type { Workspace } from '../account/workspace';

const PROGRESS_KEY = 'directory';
const pageKey = (page: number | '%'): string => `directory/${page}`;

interface Progress {
  serverUrl: string;
  cursor: number;
  pages: number;
  indexVersion?: number;
}

/**
 * The phone's copy of the shared directory, for every account on it. Each page is indexed as it comes and stored
 * as one value, so loading takes a read per thousand places and a stamp's write fits in between.
 */
export interface DirectoryCopy {
  /** Oldest first, and read from disk on first use. */
  indexes(): Promise<PlaceIndex[]>;
  isRead(): boolean;
  /** Fetches what is new, and resolves with whether there was any. */
  update(onPage: (facilities: Facility[]) => Promise<void>): Promise<boolean>;
}

function indexesIn(page: string): PlaceIndex[] {
  if (!page.startsWith('[')) return unpackIndexes(page);
  // Release 0.1.0 stored a list. Such a copy serves until there is signal to fetch it anew.
  const listed: { facility?: unknown }[] = JSON.parse(page);
  return indexPlaces(listed.flatMap(({ facility }) => (facility ? facilitySchema.parse(facility) : [])));
}

export function createDirectoryCopy({ database, client, device: { serverUrl } }: Workspace): DirectoryCopy {
  const settings = createSettings(database, THIS_PHONE);
  const fresh: Progress = { serverUrl, cursor: 0, pages: 0, indexVersion: PLACE_INDEX_VERSION };
  const reading = new Mutex();
  const fetching = new Mutex();
  const loadedPages: PlaceIndex[][] = [];
  let isRead = false;

  async function readProgress(): Promise<Progress> {
    const progress = await settings.get<Progress>(PROGRESS_KEY);
    return progress?.serverUrl === serverUrl ? progress : fresh;
  }

  async function readPage(pageNumber: number): Promise<PlaceIndex[]> {
    const sql = 'SELECT value FROM settings WHERE owner = ? AND key = ?';
    const [row] = await database.all<{ value: string }>(sql, [THIS_PHONE, pageKey(pageNumber)]);
    return indexesIn(row?.value ?? '');
  }

  /** A first page takes the place of all that was there. */
  const store = (facilities: Facility[], pageNumber: number, progress: Progress): Promise<void> =>
    reading.runExclusive(async () => {
      const page = packIndexes(indexPlaces(facilities));
      await database.transaction(async (sql) => {
        if (pageNumber === 0)
          await sql.run('DELETE FROM settings WHERE owner = ? AND key LIKE ?', [THIS_PHONE, pageKey('%')]);
        await sql.run('INSERT OR REPLACE INTO settings VALUES (?, ?, ?)', [THIS_PHONE, pageKey(pageNumber), page]);
        await writeSetting(sql, THIS_PHONE, PROGRESS_KEY, progress);
      });
      if (pageNumber === 0) loadedPages.length = 0;
    });

  async function fetchNew(onPage: (facilities: Facility[]) => Promise<void>): Promise<boolean> {
    const stored = await readProgress();
    let progress = stored.indexVersion === PLACE_INDEX_VERSION ? stored : fresh;
    for (let hasNew = false; ; hasNew = true) {
      const { cursor, pages } = progress;
      const page = await getDirectoryPage(client, cursor);
      if (page.cursor === cursor) return hasNew;
      // The server was restored from a backup, or set up anew.
      if (page.cursor < cursor) {
        progress = fresh;
        continue;
      }
      await onPage(page.facilities);
      progress = { ...fresh, cursor: page.cursor, pages: pages + 1 };
      await store(page.facilities, pages, progress);
      if (!page.more) return true;
    }
  }

  return {
    indexes: () =>
      reading.runExclusive(async () => {
        for (const { pages } = await readProgress(); loadedPages.length < pages;) {
          loadedPages.push(await readPage(loadedPages.length));
        }
        isRead = true;
        return loadedPages.flat();
      }),
    isRead: () => isRead,
    update: (onPage) => fetching.runExclusive(() => fetchNew(onPage)),
  };
}
