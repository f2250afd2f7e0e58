import { isPrinted, type Invoice } from '@detention/core';
import { eq } from 'drizzle-orm';
import { printablePicture } from '../attachments/pictures';
import type { Context } from '../context';
import { attachments } from '../db/tables/records';
import { printInvoice } from './pdf';

/** All of an invoice's photos. As a mail attachment that is about 8 MB, under the common limit of 10. */
export const PHOTO_BUDGET_BYTES = 6_000_000;

export async function renderInvoice({ db, storage }: Context, stopId: string, invoice: Invoice): Promise<Buffer> {
  const files = await db.select().from(attachments).where(eq(attachments.stopId, stopId));
  const printed = files.filter(
    (file) => isPrinted(file) && invoice.proofs.some((proof) => proof.attachmentId === file.id),
  );
  const photos: Record<string, string | null> = {};
  for (const { id, ownerId, storageKey } of printed) {
    const original = await storage.get(storageKey);
    photos[id] = original && (await printablePicture(ownerId, original, PHOTO_BUDGET_BYTES / printed.length));
  }
  return printInvoice(invoice, { photos });
}
