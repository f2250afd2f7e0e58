import {
  FIRST_VERSIONS,
  mergeWrite,
  PROFILE_FIELDS,
  recordsInRows,
  recordTypeSchema,
  tombstoneSchema,
  type Tombstone,
  type User,
} from '@detention/core';
import { APP_VERSION } from '@/api/client';
import type { Changes } from '@/api/records';
import { confirmedUser, removeConfirmed, storeConfirmed, storeUndisputed } from './confirmed';
import type { Change, Write } from './outbox';
import { PROGRESS_KEY, type Progress } from './progress';
import { compare, type Copy } from './recheck';
import { familyOf } from './rows';
import { writeSetting } from './settings';

/* How one page of the account's changes gets into the phone's copy. */

interface Circumstances {
  before: Progress;
  /** The page is one of several, so screens need not hear which stops it changed. */
  isOfMany: boolean;
  /** False while the saved cursor is recent, so that little would be fetched again if the app were killed. */
  isSaveDue: boolean;
  /** False for a page that left before a purchase, which it must not undo. */
  takesUser(): boolean;
}

interface TakenPage {
  progress: Progress;
  isSaved: boolean;
  change: Change;
}

const isKnownType = (type: string): boolean => recordTypeSchema.safeParse(type).success;

/** A newer server may send kinds of record and of deletion that this version has never heard of. */
function knownIn(page: Changes): { deleted: Tombstone[]; isAll: boolean } {
  const deleted = page.deleted.flatMap((tombstone) => tombstoneSchema.safeParse(tombstone).data ?? []);
  const areTypesKnown = Object.entries(page.ids).every(([type, ids]) => ids.length === 0 || isKnownType(type));
  return { deleted, isAll: areTypesKnown && deleted.length === page.deleted.length };
}

function lostProfile(held: User | null, user: User): Write[] {
  const lost = PROFILE_FIELDS.filter((field) => held && mergeWrite(user, held, [field]) !== user);
  if (!held || lost.length === 0) return [];
  const versions = Object.fromEntries(lost.map((field) => [field, held.versions[field] ?? 0]));
  return [{ type: 'user', record: { ...held, versions: { ...FIRST_VERSIONS, ...versions } } }];
}

/** Nearly all of a restore is stored so, and is never parsed on the screen's thread. False if some of it is left. */
function storeUnparsed({ database, owner }: Copy, { lines, ids, mark }: Changes, before: Progress): Promise<boolean> {
  return database.exclusively(async (sql) => {
    // First, or a server that then lost these rows would go unnoticed.
    if (mark !== before.mark) await writeSetting(sql, owner, PROGRESS_KEY, { ...before, mark });
    const count = Object.values(ids).reduce((sum, list) => sum + list.length, 0);
    return (await storeUndisputed(sql, owner, lines.second)) === count;
  });
}

/** Null for a page that brings nothing new. */
export async function takePage(
  copy: Copy,
  page: Changes,
  { before, isOfMany, isSaveDue, takesUser }: Circumstances,
): Promise<TakenPage | null> {
  const { database, owner, outbox } = copy;
  const { deleted, isAll } = knownIn(page);
  const moved = { ...before, cursor: page.cursor, mark: page.mark };
  const isStored = isOfMany && isAll && (await storeUnparsed(copy, page, before));
  if (isStored && page.more && deleted.length === 0 && !isSaveDue)
    return { progress: moved, isSaved: false, change: {} };

  const pulled = isStored ? [] : recordsInRows(page.lines.secondAsText()).filter(({ type }) => isKnownType(type));
  const [heldUser, { records, resends, hasSkipped }] = await Promise.all([
    confirmedUser(database, owner),
    compare(copy, pulled, deleted),
  ]);
  const hasNewUser = takesUser() && JSON.stringify(page.user) !== JSON.stringify(heldUser);
  if (!hasNewUser && page.cursor === before.cursor && page.mark === before.mark) return null;
  if (hasNewUser) {
    resends.unshift(...lostProfile(heldUser, page.user));
    records.push({ type: 'user', record: page.user });
  }
  await outbox.resend(resends);
  const progress = { ...moved, skippedBy: hasSkipped || !isAll ? APP_VERSION : before.skippedBy };
  // The cursor moves with the last of the page, so one that is half taken comes again.
  const removedFiles = await database.transaction(async (sql) => {
    await storeConfirmed(sql, owner, records);
    await writeSetting(sql, owner, PROGRESS_KEY, progress);
    return removeConfirmed(sql, owner, deleted);
  });
  // A tombstone does not say which stop its record belonged to.
  const families = isStored || deleted.length > 0 ? undefined : [...new Set(records.map(familyOf))];
  return { progress, isSaved: true, change: { removedFiles, families } };
}
