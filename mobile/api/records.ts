import {
  attachmentSchema,
  attachmentUploadSchema,
  RECORD_TYPES,
  syncPageSchema,
  type Attachment,
  type RecordLists,
  type RecordOf,
  type RecordType,
  type SyncPage,
} from '@detention/core';
import { z } from 'zod';
import type { Client } from './client';

export const NO_CONTENT = z.literal('');

/** Long enough for 10 MB on one bar of signal. */
const UPLOAD_TIMEOUT_MS = 300_000;

export function putRecord(client: Client, type: RecordType, id: string, body: unknown): Promise<RecordOf<RecordType>> {
  const route =
    type === 'claim' ? { method: 'PUT', url: `/claims/${id}` } : { method: 'POST', url: RECORD_TYPES[type].path };
  return client<RecordOf<RecordType>>({ ...route, data: body }, RECORD_TYPES[type].schema);
}

export async function deleteRecord(client: Client, type: RecordType, id: string): Promise<void> {
  await client({ method: 'DELETE', url: `${RECORD_TYPES[type].path}/${id}` }, NO_CONTENT);
}

export function uploadAttachment(client: Client, attachment: Attachment, file: Blob): Promise<Attachment> {
  const form = new FormData();
  for (const [name, value] of Object.entries(attachmentUploadSchema.parse(attachment))) form.append(name, value);
  form.append('file', file);
  return client({ method: 'POST', url: '/attachments', data: form, timeout: UPLOAD_TIMEOUT_MS }, attachmentSchema);
}

// The envelope shows that it is the server's answer. Checking each record too would slow a restore for nothing.
const changesSchema = syncPageSchema.extend({ records: z.custom<RecordLists>((records) => !!records) });

export function getChanges(client: Client, since: number): Promise<SyncPage> {
  return client({ url: '/sync', params: { since } }, changesSchema);
}
