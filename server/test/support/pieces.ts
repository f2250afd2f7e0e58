import { randomUUID } from 'node:crypto';
import type { TestDriver } from './client';

/** An upload in pieces, to be driven a request at a time. */
export function pieceUpload(driver: TestDriver, fields: Record<string, string>, bytes: Buffer) {
  const file = { id: randomUUID(), kind: 'bol', sizeBytes: bytes.length, ...fields };
  return {
    id: file.id,
    begin: () => driver.post('/uploads', file),
    send: (start: number, end = bytes.length) =>
      driver.request('PUT', `/uploads/${file.id}?offset=${start}`, bytes.subarray(start, end), {
        'content-type': 'application/octet-stream',
      }),
  };
}
