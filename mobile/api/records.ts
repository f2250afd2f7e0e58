import { RECORD_TYPES, syncPageSchema, type RecordOf, type RecordType, type SyncQuery } from '@detention/core';
import { z } from 'zod';
import type { Client } from './client';

export const NO_CONTENT = z.undefined();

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

const listSchema = z.custom<{ id: string }[]>(Array.isArray);

// The envelope shows that it is the server's answer. Records are stored as they come, and parsed when they are read.
const changesSchema = syncPageSchema.extend({
  records: z.record(z.string(), listSchema).default({}),
  deleted: listSchema.default([]),
});
export type Changes = z.infer<typeof changesSchema>;

export function getChanges(client: Client, query: SyncQuery): Promise<Changes> {
  return client({ url: '/sync', params: { ...query, brief: true, openFirst: true } }, changesSchema);
}
