import { attachmentSchema, attachmentUploadSchema, MAX_ATTACHMENT_BYTES } from '@detention/core';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { createCapacity } from '../http/capacity';
import type { App } from '../http/types';
import { addDeleteRoute } from '../records/record-routes';
import { toAttachment, type RowOf } from '../rows/models';
import { deleteRow } from '../rows/ownership';
import { countedBytes, requireAllowance, requireRoom } from './allowance';
import { registerPieceRoutes } from './piece-routes';
import { forgetUploads, isUpload } from './pieces';
import { readUpload } from './read-upload';
import { admitFile, FILES_IN_MEMORY, storeFile } from './store';

/** The most of its file that a request can bring. */
const fileBytesOf = ({ headers }: FastifyRequest): number =>
  Math.min(Number(headers['content-length'] ?? Infinity), MAX_ATTACHMENT_BYTES);

async function takeWholeFile(context: Context, request: FastifyRequest): Promise<RowOf<'attachment'>> {
  const { user } = request;
  const { upload, bytes } = await readUpload(request);
  const replayed = await admitFile(context, context.db, user, upload, bytes.length);
  if (replayed) return replayed;
  await requireRoom(context);
  await requireAllowance(context, context.db, user.id, countedBytes(bytes.length));
  return storeFile(context, user.id, upload, bytes, { isCounted: false });
}

export async function registerAttachmentRoutes(app: App, context: Context): Promise<void> {
  await app.register(async (scope: App) => registerPieceRoutes(scope, context));
  await app.register(multipart);
  const receiving = createCapacity(FILES_IN_MEMORY);

  app.post(
    '/attachments',
    {
      config: { formSchema: attachmentUploadSchema.extend({ file: z.file() }) },
      schema: {
        summary: 'Upload a BOL photo or an ELD log in one request',
        consumes: ['multipart/form-data'],
        response: { 200: attachmentSchema },
      },
    },
    async (request) => {
      const row = await receiving(request.user.id, () => takeWholeFile(context, request), fileBytesOf(request));
      return toAttachment(row, context.publicUrl);
    },
  );

  addDeleteRoute(app, context, 'attachment', async (write, id) => {
    const [pieces] = await forgetUploads(context, write.tx, isUpload({ ownerId: write.user.id, id }));
    return (await deleteRow(write, 'attachment', id))?.storageKey ?? pieces;
  });
}
