import {
  FILE_TOO_LARGE,
  idSchema,
  MAX_ATTACHMENT_BYTES,
  MAX_PIECE_BYTES,
  uploadStartSchema,
  uploadStateSchema,
  type UploadState,
} from '@detention/core';
import { z } from 'zod';
import type { Context } from '../context';
import type { UserRow } from '../db/tables/users';
import { createCapacity } from '../http/capacity';
import { ApiError, notFound } from '../http/errors';
import type { App } from '../http/types';
import { toAttachment, type RowOf } from '../rows/models';
import { findRow } from '../rows/ownership';
import { writeAccount } from '../rows/write-account';
import { requireRoom } from './allowance';
import {
  addPiece,
  dropUploads,
  findUpload,
  isUpload,
  joinPieces,
  openUpload,
  receivedBytes,
  type PartialUpload,
} from './pieces';
import { readPiece } from './read-upload';
import { admitFile, FILES_IN_MEMORY, storeFile } from './store';

const isForGood = (error: unknown): boolean =>
  error instanceof ApiError && !error.retryAfterMs && error.statusCode !== 401;

/** An upload in pieces, each a short request, so that a dropped connection costs one piece and never the file. */
export function registerPieceRoutes(app: App, context: Context): void {
  const { db } = context;
  const receiving = createCapacity({ perAccount: 16, inAll: 256, noun: 'uploads' });
  const joining = createCapacity(FILES_IN_MEMORY);
  app.addContentTypeParser('application/octet-stream', (_request, _body, done) => done(null));

  const finished = (row: RowOf<'attachment'>, sizeBytes = row.sizeBytes): UploadState => ({
    receivedBytes: sizeBytes,
    attachment: toAttachment(row, context.publicUrl),
  });

  async function finish(upload: PartialUpload): Promise<UploadState> {
    const { sizeBytes, ...file } = upload.file;
    const bytes = await joinPieces(context, upload);
    if (!bytes) return { receivedBytes: 0, attachment: null };
    const row = await storeFile(context, upload.ownerId, file, bytes, { isCounted: true }).catch(
      async (error: unknown) => {
        if (isForGood(error)) await dropUploads(context, isUpload(upload));
        throw error;
      },
    );
    await dropUploads(context, isUpload(upload));
    return finished(row, sizeBytes);
  }

  async function stateOf(upload: PartialUpload): Promise<UploadState> {
    const { sizeBytes } = upload.file;
    if (receivedBytes(upload) < sizeBytes) return { receivedBytes: receivedBytes(upload), attachment: null };
    return joining(upload.ownerId, () => finish(upload), sizeBytes);
  }

  async function takePiece(user: UserRow, id: string, offset: number, piece: Buffer): Promise<UploadState> {
    let upload = await findUpload(db, user.id, id);
    if (upload && offset === receivedBytes(upload)) {
      await requireRoom(context);
      upload = await addPiece(context, upload, piece);
    }
    if (upload) return stateOf(upload);
    const stored = await findRow(db, 'attachment', id);
    if (stored?.ownerId !== user.id) throw notFound('upload');
    return finished(stored);
  }

  app.post(
    '/uploads',
    {
      schema: {
        summary: 'Begin an upload in pieces, or learn how far it has got',
        body: uploadStartSchema,
        response: { 200: uploadStateSchema },
      },
    },
    async ({ user, body: file }) => {
      if (file.sizeBytes > MAX_ATTACHMENT_BYTES) throw new ApiError(413, FILE_TOO_LARGE);
      const found = await writeAccount(db, user.id, async (write) => {
        const stored = await admitFile(context, write.tx, write.user, file, file.sizeBytes);
        if (stored) return stored;
        await requireRoom(context);
        return openUpload(context, write, file);
      });
      return 'pieceEnds' in found ? stateOf(found) : finished(found, file.sizeBytes);
    },
  );

  app.put(
    '/uploads/:id',
    {
      config: { formSchema: z.file().max(MAX_PIECE_BYTES) },
      schema: {
        summary: 'Send the piece that starts at `offset`. One for another offset is ignored',
        consumes: ['application/octet-stream'],
        params: z.object({ id: idSchema }),
        querystring: z.object({ offset: z.coerce.number().int().min(0) }),
        response: { 200: uploadStateSchema },
      },
    },
    (request) =>
      receiving(request.user.id, async () =>
        takePiece(request.user, request.params.id, request.query.offset, await readPiece(request)),
      ),
  );
}
