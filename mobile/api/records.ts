import { RECORD_TYPES, syncPageSchema, type RecordOf, type RecordType, type SyncQuery } from '@detention/core';
import { z } from 'zod';
import type { Client } from './client';
import { parseJson } from './errors';
import { TWO_LINES_AS, twoLinesSchema, type TwoLines } from './two-lines';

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

const listOf = <Item>(): z.ZodType<Item[]> => z.custom<Item[]>(Array.isArray);

// The envelope shows that it is the server's answer. Records are stored as they come, and parsed when they are read.
const changesSchema = twoLinesSchema
  .transform((lines): unknown => ({ ...(parseJson(lines.first) as object), lines }))
  .pipe(
    syncPageSchema.omit({ records: true }).extend({
      ids: z.record(z.string(), listOf<string>()),
      lines: z.custom<TwoLines>(),
      deleted: listOf<{ id: string }>().default([]),
    }),
  );
export type Changes = z.infer<typeof changesSchema>;

export function getChanges(client: Client, query: SyncQuery): Promise<Changes> {
  const params = { ...query, rows: true, openFirst: true };
  return client({ url: '/sync', params, responseType: TWO_LINES_AS }, changesSchema);
}
