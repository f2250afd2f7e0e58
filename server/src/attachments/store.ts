import { randomBytes, randomUUID } from 'node:crypto';
import { attachmentProblem, HOUR_MS, toInstant, type AttachmentUpload } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { attachments } from '../db/tables/records';
import type { UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import type { CapacityLimits } from '../http/capacity';
import { ApiError, idTaken } from '../http/errors';
import type { RowOf } from '../rows/models';
import { findWritable, requireStop } from '../rows/ownership';
import { requireFeature } from '../rows/require-feature';
import { writeAccount } from '../rows/write-account';
import { stopFolder } from '../storage/keys';
import { removeFilesNow, scheduleRemoval, unscheduleRemoval } from '../storage/removals';
import { MEGABYTE } from '../storage/room';
import { countedBytes, spendAllowance } from './allowance';
import { inspectFile } from './inspect-file';

type AttachmentRow = RowOf<'attachment'>;

/** In bytes. A file is whole in memory while it is checked. */
export const FILES_IN_MEMORY: CapacityLimits = { perAccount: 44 * MEGABYTE, inAll: 100 * MEGABYTE, noun: 'uploads' };

/** Refuses an upload that may not be stored, and returns the stored row for a replay. */
export async function admitFile(
  context: Context,
  db: Db,
  user: UserRow,
  upload: AttachmentUpload,
  sizeBytes: number,
): Promise<AttachmentRow | undefined> {
  await requireStop(db, user.id, upload.stopId);
  const stored = await findWritable(db, user.id, 'attachment', upload.id);
  if (stored && stored.stopId !== upload.stopId) throw idTaken();
  if (stored) return stored;
  if (upload.kind === 'eld') requireFeature(context, user, 'eldLog');
  const others = await db.select().from(attachments).where(eq(attachments.stopId, upload.stopId));
  // Outside a transaction, a repeat of this upload may have been stored since the look-up above.
  const problem = attachmentProblem(
    upload.kind,
    sizeBytes,
    others.filter(({ id }) => id !== upload.id),
  );
  if (problem) throw new ApiError(422, problem);
  return undefined;
}

/** The file is stored before its row, and is marked for removal until that commits, so a crash leaves no stray. */
export async function storeFile(
  context: Context,
  ownerId: string,
  upload: AttachmentUpload,
  bytes: Buffer,
  { isCounted }: { isCounted: boolean },
): Promise<AttachmentRow> {
  const { db, clock, storage } = context;
  const { mime, kept } = await inspectFile(ownerId, bytes);
  // A picture can grow when its EXIF is dropped.
  const owedBytes = countedBytes(Math.max(bytes.length, kept.length)) - (isCounted ? countedBytes(bytes.length) : 0);
  const file = {
    ...upload,
    ownerId,
    mime,
    linkToken: upload.linkToken ?? randomBytes(24).toString('base64url'),
    createdAt: upload.createdAt ?? toInstant(clock()),
    storageKey: `${stopFolder(ownerId, upload.stopId)}/${randomUUID()}`,
    sizeBytes: kept.length,
    isStripped: true,
  };
  await scheduleRemoval(db, file.storageKey, clock() + HOUR_MS);
  await storage.put(file.storageKey, kept);
  const row = await writeAccount(db, ownerId, async (write) => {
    const { tx, user, revision } = write;
    const replayed = await admitFile(context, tx, user, upload, bytes.length);
    if (replayed) return replayed;
    if (owedBytes > 0) await spendAllowance(context, write, owedBytes);
    const [added] = await tx
      .insert(attachments)
      .values({ ...file, revision })
      .onConflictDoNothing()
      .returning();
    if (!added) throw idTaken();
    await unscheduleRemoval(tx, file.storageKey);
    return added;
  }).catch(async (error: unknown) => {
    // After any other error the commit may have gone through, and only the mark can tell.
    if (error instanceof ApiError) await removeFilesNow(context, file.storageKey);
    throw error;
  });
  if (row.storageKey !== file.storageKey) await removeFilesNow(context, file.storageKey);
  return row;
}
