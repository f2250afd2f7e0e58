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
import { confirmedUser, removeConfirmed, storeConfirmed, storeRows } from './confirmed';
import type { Change, Write } from './outbox';
import { PROGRESS_KEY, type Progress } from './progress';
import { compare, heldAmong, needsComparing, type Comparison, type Copy, type Held } from './recheck';
import { familyOf } from './rows';
import { writeSetting } from './settings';

/* How one page of the account's changes gets into the phone's copy. */

interface Circumstances {
  before: Progress;
  /** The page is one of several, so screens need not hear which stops it changed. */
  isOfMany: boolean;
  /** False for a page that left before a purchase, which it must not undo. */
  takesUser(): boolean;
}

interface TakenPage {
  progress: Progress;
  change: Change;
}

interface Intake extends Comparison, Pick<Change, 'families'> {
  unparsedRows?: string;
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

/** Nearly all of a first restore needs no comparing, and so is never parsed on the screen's thread. */
async function unparsed(copy: Copy, { rowsJson }: Changes, deleted: Tombstone[]): Promise<Intake> {
  return { ...(await compare(copy, [], [], deleted)), unparsedRows: rowsJson };
}

async function compared(copy: Copy, { rowsJson }: Changes, deleted: Tombstone[], held: Held[]): Promise<Intake> {
  const pulled = recordsInRows(rowsJson).filter(({ type }) => isKnownType(type));
  const comparison = await compare(copy, held, pulled, deleted);
  // A tombstone does not say which stop its record belonged to.
  return { ...comparison, families: deleted.length > 0 ? undefined : [...new Set(comparison.records.map(familyOf))] };
}

/** Null for a page that brings nothing new. */
export async function takePage(
  copy: Copy,
  page: Changes,
  { before, isOfMany, takesUser }: Circumstances,
): Promise<TakenPage | null> {
  const { database, owner, outbox } = copy;
  const { deleted, isAll } = knownIn(page);
  const ids = Object.values(page.ids).flat();
  const [heldUser, held] = await Promise.all([confirmedUser(database, owner), heldAmong(copy, ids)]);
  const hasNewUser = takesUser() && JSON.stringify(page.user) !== JSON.stringify(heldUser);
  if (!hasNewUser && page.cursor === before.cursor && page.mark === before.mark) return null;

  const isBulk = isOfMany && isAll && !held.some((row) => needsComparing(row, before));
  const intake = await (isBulk ? unparsed(copy, page, deleted) : compared(copy, page, deleted, held));
  const { records, resends, hasSkipped, families, unparsedRows } = intake;
  if (hasNewUser) {
    resends.unshift(...lostProfile(heldUser, page.user));
    records.push({ type: 'user', record: page.user });
    families?.push(owner);
  }
  await outbox.resend(resends);
  const skippedBy = hasSkipped || !isAll ? APP_VERSION : before.skippedBy;
  const progress = { ...before, cursor: page.cursor, mark: page.mark, skippedBy };
  // The cursor moves in the same transaction, so a page is never half taken.
  const removedFiles = await database.transaction(async (sql) => {
    if (unparsedRows) await storeRows(sql, owner, unparsedRows);
    await storeConfirmed(sql, owner, records);
    await writeSetting(sql, owner, PROGRESS_KEY, progress);
    return removeConfirmed(sql, owner, deleted);
  });
  return { progress, change: { removedFiles, families } };
}
