import { buffer } from 'node:stream/consumers';
import {
  attachmentUploadSchema,
  FILE_TOO_LARGE,
  MAX_ATTACHMENT_BYTES,
  MAX_PIECE_BYTES,
  type AttachmentUpload,
} from '@detention/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/errors';

const LIMITS = { fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 10, fieldSize: 1_000 };

const malformed = (message: string, field?: string): ApiError => new ApiError(400, { code: 'invalid', message, field });

/** The text parts may come before or after the file. */
export async function readUpload(request: FastifyRequest): Promise<{ upload: AttachmentUpload; bytes: Buffer }> {
  const fields = new Map<string, unknown>();
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw new ApiError(413, FILE_TOO_LARGE);
    throw malformed('Send multipart/form-data with id, stopId, kind and one file.');
  }
  const { data: upload, error } = attachmentUploadSchema.safeParse(Object.fromEntries(fields));
  if (error) throw malformed(error.issues[0]?.message ?? error.message, error.issues[0]?.path.join('.'));
  if (!bytes?.length) throw malformed('The file is missing or empty.', 'file');
  return { upload, bytes };
}

export async function readPiece({ headers, raw }: FastifyRequest): Promise<Buffer> {
  const sizeBytes = Number(headers['content-length']);
  if (headers['content-type'] !== 'application/octet-stream' || !sizeBytes) {
    throw malformed('Send the piece as application/octet-stream, with its Content-Length.');
  }
  if (sizeBytes > MAX_PIECE_BYTES) {
    throw new ApiError(413, { code: 'too_large', message: `A piece can be at most ${MAX_PIECE_BYTES} bytes.` });
  }
  return buffer(raw).catch(() => Promise.reject(malformed('The piece broke off.')));
}
