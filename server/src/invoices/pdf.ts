import { extname } from 'node:path';
import { MINUTE_MS, type Invoice, type InvoiceImages } from '@detention/core';
import { Tinypool } from 'tinypool';

const extension = extname(import.meta.url);

// One process, started on demand. As a thread it would share V8's collector threads, and so slow every stamp.
const renderer = new Tinypool({
  filename: new URL(`pdf-worker${extension}`, import.meta.url).href,
  runtime: 'child_process',
  serialization: 'advanced',
  execArgv: ['--v8-pool-size=1', ...(extension === '.ts' ? ['--import', 'tsx'] : [])],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10 * MINUTE_MS,
});

export async function printInvoice(invoice: Invoice, images: InvoiceImages): Promise<Buffer> {
  return Buffer.from(await renderer.run({ invoice, images }));
}
