import { MINUTE_MS, type Invoice, type InvoiceImages } from '@detention/core';
import { createHelper } from '../helper-process';

const renderer = createHelper<{ invoice: Invoice; images: InvoiceImages }, Uint8Array>({
  module: new URL('pdf-worker', import.meta.url),
  taskLimitMs: MINUTE_MS,
  idleLimitMs: 10 * MINUTE_MS,
});

export async function printInvoice(invoice: Invoice, images: InvoiceImages): Promise<Buffer> {
  return Buffer.from(await renderer.run({ invoice, images }));
}
