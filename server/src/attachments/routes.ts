import { randomBytes, randomUUID } from 'node:crypto';
import {
  attachmentProblem,
  attachmentSchema,
  attachmentUploadSchema,
  HOUR_MS,
  toInstant,
  type AttachmentUpload,
} from '@detention/core';
import multipart from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { attachments } from '../db/tables/records';
import type { UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import { ApiError, idTaken } from '../http/errors';
import type { App } from '../http/types';
import { addDeleteRoute } from '../records/record-routes';
import { toAttachment, type RowOf } from '../rows/models';
import { deleteRow, findWritable, requireStop } from '../rows/ownership';
import { requireFeature } from '../rows/require-feature';
import { writeAccount } from '../rows/write-account';
import { stopFolder } from '../storage/keys';
import { removeFilesNow, scheduleRemoval, unscheduleRemoval } from '../storage/removals';
import { inspectFile } from './inspect-file';
import { readUpload } from './read-upload';

type AttachmentRow = RowOf<'attachment'>;

export async function registerAttachmentRoutes(app: App, context: Context): Promise<void> {
  await app.register(multipart);

  app.post(
    '/attachments',
    {
      config: { formSchema: attachmentUploadSchema.extend({ file: z.file() }) },
      schema: {
        summary: 'Upload a BOL photo or an ELD log',
        consumes: ['multipart/form-data'],
        response: { 200: attachmentSchema },
      },
    },
    async (request) => {
      const { upload, bytes } = await readUpload(request);
      const replayed = await admit(context, context.db, request.user, upload, bytes);
      return toAttachment(replayed ?? (await store(context, request.user.id, upload, bytes)), context.publicUrl);
    },
  );

  addDeleteRoute(
    app,
    context,
    'attachment',
    async (write, id) => (await deleteRow(write, 'attachment', id))?.storageKey,
  );
}

/** Refuses an upload that may not be stored, and returns the stored row for a replay. */
async function admit(
  context: Context,
  db: Db,
  user: UserRow,
  upload: AttachmentUpload,
  bytes: Buffer,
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
    bytes.length,
    others.filter(({ id }) => id !== upload.id),
  );
  if (problem) throw new ApiError(422, problem);
  return undefined;
}

/** The file is stored before its row, and is marked for removal until that commits, so a crash leaves no stray. */
async function store(
  context: Context,
  ownerId: string,
  upload: AttachmentUpload,
  bytes: Buffer,
): Promise<AttachmentRow> {
  const { db, clock, storage } = context;
  const { mime, kept } = await inspectFile(ownerId, upload.kind, bytes);
  const file = {
    ...upload,
    ownerId,
    mime,
    linkToken: upload.linkToken ?? randomBytes(24).toString('base64url'),
    createdAt: upload.createdAt ?? toInstant(clock()),
    storageKey: `${stopFolder(ownerId, upload.stopId)}/${randomUUID()}`,
    sizeBytes: kept.length,
  };
  await scheduleRemoval(db, file.storageKey, clock() + HOUR_MS);
  await storage.put(file.storageKey, kept);
  const row = await writeAccount(db, ownerId, async ({ tx, user, revision }) => {
    const replayed = await admit(context, tx, user, upload, bytes);
    if (replayed) return replayed;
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
