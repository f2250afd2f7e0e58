import { directoryEntry, type DirectoryEntry, type Facility } from '@detention/core';
import { Mutex } from 'async-mutex';
import { getDirectoryPage } from '@/api/directory';
import { createSettings, THIS_PHONE, writeSetting } from '@/sync/settings';
import type { Workspace } from '../account/workspace';

const PROGRESS_KEY = 'directory';
const pageKey = (page: number): string => `directory/${page}`;

interface Progress {
  serverUrl: string;
  cursor: number;
  pages: number;
}

/**
 * The phone's copy of the shared directory, for every account on it. Each page is stored as it came, as one
 * value with its search text, so loading takes a read per thousand places and a stamp's write fits in between.
 */
export interface DirectoryCopy {
  /** Read from disk on first use. */
  entries(): Promise<DirectoryEntry[]>;
  /** Fetches what is new, and resolves with whether there was any. */
  update(onPage: (facilities: Facility[]) => Promise<void>): Promise<boolean>;
}

export function createDirectoryCopy({ database, client, device: { serverUrl } }: Workspace): DirectoryCopy {
  const settings = createSettings(database, THIS_PHONE);
  const fresh: Progress = { serverUrl, cursor: 0, pages: 0 };
  const reading = new Mutex();
  const fetching = new Mutex();
  const loaded = new Map<string, DirectoryEntry>();
  let loadedPages = 0;

  async function readProgress(): Promise<Progress> {
    const progress = await settings.get<Progress>(PROGRESS_KEY);
    return progress?.serverUrl === serverUrl ? progress : fresh;
  }

  const startOver = (): Promise<void> =>
    reading.runExclusive(async () => {
      await settings.set(PROGRESS_KEY, fresh);
      loaded.clear();
      loadedPages = 0;
    });

  async function fetchNew(onPage: (facilities: Facility[]) => Promise<void>): Promise<boolean> {
    for (let hasNew = false; ; hasNew = true) {
      const { cursor, pages } = await readProgress();
      const page = await getDirectoryPage(client, cursor);
      if (page.cursor === cursor) return hasNew;
      // The server was restored from a backup, or set up anew.
      if (page.cursor < cursor) {
        await startOver();
        continue;
      }
      await onPage(page.facilities);
      await database.transaction(async (sql) => {
        await writeSetting(sql, THIS_PHONE, pageKey(pages), page.facilities.map(directoryEntry));
        await writeSetting(sql, THIS_PHONE, PROGRESS_KEY, { serverUrl, cursor: page.cursor, pages: pages + 1 });
      });
      if (!page.more) return true;
    }
  }

  return {
    entries: () =>
      reading.runExclusive(async () => {
        for (const { pages } = await readProgress(); loadedPages < pages; loadedPages += 1) {
          const page = await settings.get<DirectoryEntry[]>(pageKey(loadedPages));
          // A later page holds the newer version of a place.
          for (const entry of page ?? []) loaded.set(entry.facility.id, entry);
        }
        return [...loaded.values()];
      }),
    update: (onPage) => fetching.runExclusive(() => fetchNew(onPage)),
  };
}
