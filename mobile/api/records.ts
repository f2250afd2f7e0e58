import {
  attachmentSchema,
  attachmentUploadSchema,
  RECORD_TYPES,
  syncPageSchema,
  type Attachment,
  type RecordOf,
  type RecordType,
  type SyncQuery,
} from '@detention/core';
import { z } from 'zod';
import type { Client } from './client';

export const NO_CONTENT = z.undefined();

/** Long enough for 10 MB on one bar of signal. */
const UPLOAD_TIMEOUT_MS = 300_000;

/** Null when the server took the write but answers with a record that only a newer app can read. */
export function putRecord(
  client: Client,
  type: RecordType,
  id: string,
  body: unknown,
): Promise<RecordOf<RecordType> | null> {
  const { path, schema } = RECORD_TYPES[type];
  const route = type === 'claim' ? { method: 'PUT', url: `${path}/${id}` } : { method: 'POST', url: path };
  const unreadable = z.object({ id: z.literal(id) }).transform(() => null);
  return client<RecordOf<RecordType> | null>({ ...route, data: body }, z.union([schema, unreadable]));
}

export async function deleteRecord(client: Client, type: RecordType, id: string, request: object = {}): Promise<void> {
  const params = 'seen' in request ? { seen: String(request.seen) } : undefined;
  await client({ method: 'DELETE', url: `${RECORD_TYPES[type].path}/${id}`, params }, NO_CONTENT);
}

export function uploadAttachment(client: Client, attachment: Attachment, file: Blob): Promise<Attachment> {
  const form = new FormData();
  for (const [name, value] of Object.entries(attachmentUploadSchema.parse(attachment))) form.append(name, value);
  form.append('file', file);
  return client({ method: 'POST', url: '/attachments', data: form, timeout: UPLOAD_TIMEOUT_MS }, attachmentSchema);
}

const listSchema = z.custom<{ id: string }[]>(Array.isArray);

// The envelope shows that it is the server's answer. Records are stored as they come, and parsed when they are read.
const changesSchema = syncPageSchema.extend({
  records: z.record(z.string(), listSchema).default({}),
  deleted: listSchema.default([]),
});
export type Changes = z.infer<typeof changesSchema>;

export function getChanges(client: Client, query: SyncQuery): Promise<Changes> {
  return client({ url: '/sync', params: query }, changesSchema);
}
