import { recordTypeSchema, type Attachment, type SyncPage } from '@detention/core';
import { removeConfirmed, storeConfirmed } from './confirmed';
import type { Database } from './database';
import type { Typed } from './rows';
import { writeSetting } from './settings';

export const CURSOR_KEY = 'syncCursor';

export function recordsIn(page: SyncPage): Typed[] {
  return recordTypeSchema.options.flatMap((type) => page.records[type].map((record) => ({ type, record }) as Typed));
}

/** The cursor moves in the same transaction, so a page is never half taken. Gives the attachments whose files can go. */
export function storePage(database: Database, owner: string, page: SyncPage, records: Typed[]): Promise<Attachment[]> {
  return database.transaction(async (sql) => {
    await storeConfirmed(sql, owner, records);
    await writeSetting(sql, owner, CURSOR_KEY, page.cursor);
    return removeConfirmed(sql, owner, page.deleted);
  });
}
