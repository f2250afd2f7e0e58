import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MIN_PIECE_BYTES, toInstant, type UploadStart } from '@detention/core';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { partialUploads } from '../db/tables/uploads';
import type { Db } from '../db/types';
import { ApiError } from '../http/errors';
import type { Job } from '../jobs';
import type { AccountWrite } from '../rows/write-account';
import { stopFolder } from '../storage/keys';
import { removeFilesNow, scheduleRemoval } from '../storage/removals';
import { countedBytes, spendAllowance } from './allowance';

export type PartialUpload = typeof partialUploads.$inferSelect;

const KEPT_STILL_MS = 7 * DAY_MS;

export const receivedBytes = ({ pieceEnds }: PartialUpload): number => pieceEnds.at(-1) ?? 0;

export const isUpload = ({ ownerId, id }: Pick<PartialUpload, 'ownerId' | 'id'>): SQL | undefined =>
  and(eq(partialUploads.ownerId, ownerId), eq(partialUploads.id, id));

const isUnchanged = (upload: PartialUpload): SQL | undefined =>
  and(isUpload(upload), eq(partialUploads.folder, upload.folder), eq(partialUploads.pieceEnds, upload.pieceEnds));

const pieceKey = ({ folder }: PartialUpload, start: number, end: number): string => `${folder}/${start}-${end}`;

export async function findUpload(db: Db, ownerId: string, id: string): Promise<PartialUpload | undefined> {
  const [upload] = await db.select().from(partialUploads).where(isUpload({ ownerId, id }));
  return upload;
}

/** Deletes these uploads and marks their pieces for removal. Returns the pieces' folders. */
export async function forgetUploads({ clock }: Context, tx: Db, which: SQL | undefined): Promise<string[]> {
  const dropped = await tx.delete(partialUploads).where(which).returning();
  for (const { folder } of dropped) await scheduleRemoval(tx, folder, clock());
  return dropped.map(({ folder }) => folder);
}

export async function dropUploads(context: Context, which: SQL | undefined): Promise<void> {
  const folders = await context.db.transaction((tx) => forgetUploads(context, tx, which));
  for (const folder of folders) await removeFilesNow(context, folder);
}

/** The upload of this file so far. A new one counts against the day's allowance, once and in full. */
export async function openUpload(context: Context, write: AccountWrite, file: UploadStart): Promise<PartialUpload> {
  const { tx, user } = write;
  const begun = await findUpload(tx, user.id, file.id);
  if (begun?.file.sizeBytes === file.sizeBytes && begun.stopId === file.stopId) return begun;
  if (begun) await forgetUploads(context, tx, isUpload(begun));
  await spendAllowance(context, write, countedBytes(file.sizeBytes));
  const upload: PartialUpload = {
    id: file.id,
    ownerId: user.id,
    stopId: file.stopId,
    file,
    folder: `${stopFolder(user.id, file.stopId)}/pieces-${randomUUID()}`,
    pieceEnds: [],
    movedAt: toInstant(context.clock()),
  };
  await tx.insert(partialUploads).values(upload);
  return upload;
}

/** Stores the next piece, and returns the upload as it then stands: a repeat may have come first, or a deletion. */
export async function addPiece(
  context: Context,
  upload: PartialUpload,
  piece: Buffer,
): Promise<PartialUpload | undefined> {
  const { db, storage, clock } = context;
  const start = receivedBytes(upload);
  const end = start + piece.length;
  if (end > upload.file.sizeBytes || (end < upload.file.sizeBytes && piece.length < MIN_PIECE_BYTES)) {
    const message = `A piece must end within the file, and all but the last need ${MIN_PIECE_BYTES} bytes.`;
    throw new ApiError(400, { code: 'invalid', message });
  }
  await storage.put(pieceKey(upload, start, end), piece);
  const [grown] = await db
    .update(partialUploads)
    .set({ pieceEnds: [...upload.pieceEnds, end], movedAt: toInstant(clock()) })
    .where(isUnchanged(upload))
    .returning();
  const current = grown ?? (await findUpload(db, upload.ownerId, upload.id));
  if (current?.folder !== upload.folder) await storage.remove(upload.folder);
  else if (!current.pieceEnds.includes(end)) await storage.remove(pieceKey(upload, start, end));
  return current;
}

/** The whole file. Null if a piece is missing, as after a restore, and the upload then starts again. */
export async function joinPieces({ db, storage }: Context, upload: PartialUpload): Promise<Buffer | null> {
  const pieces: Buffer[] = [];
  for (const [index, end] of upload.pieceEnds.entries()) {
    const piece = await storage.get(pieceKey(upload, upload.pieceEnds[index - 1] ?? 0, end));
    if (!piece) {
      await db.update(partialUploads).set({ pieceEnds: [] }).where(isUnchanged(upload));
      return null;
    }
    pieces.push(piece);
  }
  return Buffer.concat(pieces);
}

export function abandonedUploadsJob(context: Context): Job {
  return {
    name: 'abandoned uploads',
    everyMs: HOUR_MS,
    run: () => dropUploads(context, lte(partialUploads.movedAt, toInstant(context.clock() - KEPT_STILL_MS))),
  };
}
