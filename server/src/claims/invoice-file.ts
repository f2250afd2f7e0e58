import { invoiceFileName } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { sentInvoices, type SentInvoiceRow } from '../db/tables/claims';
import { renderInvoice } from '../invoices/render';
import type { MailFile } from '../mail/types';
import { stopFolder } from '../storage/keys';

/** Rendered once and kept, so that every notice attaches the same bytes whatever becomes of the photos. */
export async function invoiceFile(
  context: Context,
  { id, ownerId, stopId, invoice }: SentInvoiceRow,
): Promise<MailFile> {
  const { db, storage } = context;
  const key = `${stopFolder(ownerId, stopId)}/invoice-${id}.pdf`;
  let content = await storage.get(key);
  if (!content) {
    content = await renderInvoice(context, stopId, invoice);
    await storage.put(key, content);
    // A deletion during the rendering has already emptied the folder, and would miss this file.
    if ((await db.$count(sentInvoices, eq(sentInvoices.id, id))) === 0) await storage.remove(key);
  }
  return { filename: invoiceFileName(invoice), content };
}
