import type { Invoice } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { attachments } from '../db/tables/records';
import { printInvoice } from './pdf';
import { PHOTO_BUDGET_BYTES, printablePhoto } from './photos';

export async function renderInvoice({ db, storage }: Context, stopId: string, invoice: Invoice): Promise<Buffer> {
  const files = await db.select().from(attachments).where(eq(attachments.stopId, stopId));
  const printed = files.filter(({ id }) =>
    invoice.proofs.some((proof) => proof.attachmentId === id && proof.kind === 'bol'),
  );
  const photos: Record<string, string | null> = {};
  for (const { id, storageKey } of printed) {
    const original = await storage.get(storageKey);
    photos[id] = original && (await printablePhoto(original, PHOTO_BUDGET_BYTES / printed.length));
  }
  return printInvoice(invoice, { photos });
}
