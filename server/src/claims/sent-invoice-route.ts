import { idSchema, invoiceAsSent, invoiceFileName, standingInvoice } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { claims, type ClaimRow } from '../db/tables/claims';
import { createCapacity } from '../http/capacity';
import { notFound } from '../http/errors';
import type { App } from '../http/types';
import { renderInvoice } from '../invoices/render';
import { sendPdf } from '../invoices/routes';
import type { MailFile } from '../mail/types';
import { toRecord } from '../rows/models';
import { requireStop } from '../rows/ownership';
import { invoiceFile } from './invoice-file';
import { findSentInvoice } from './save-claim';

/** The very file, for an invoice that this server mailed. Any other is printed from the records that it kept. */
async function fileAsSent(context: Context, row: ClaimRow, serial: number): Promise<MailFile> {
  const sent = await findSentInvoice(context.db, row.ownerId, row.stopId, serial);
  if (sent) return invoiceFile(context, sent);
  const invoice = invoiceAsSent(toRecord('claim', row), serial, context.publicUrl)?.invoice;
  if (!invoice) throw notFound('invoice');
  return { filename: invoiceFileName(invoice), content: await renderInvoice(context, row.stopId, invoice) };
}

export function registerSentInvoiceRoute(app: App, context: Context): void {
  const { db } = context;
  const rendering = createCapacity({ perAccount: 2, inAll: 6, noun: 'invoices' });

  app.get(
    '/claims/:id/invoice.pdf',
    {
      schema: {
        summary: "One of the claim's invoices as it was sent, by default the one that stands",
        params: z.object({ id: idSchema }),
        querystring: z.object({ serial: z.coerce.number().int().optional() }),
      },
    },
    async ({ user, params: { id }, query }, reply) => {
      const [row] = await db
        .select()
        .from(claims)
        .where(and(eq(claims.id, id), eq(claims.ownerId, user.id)));
      if (!row) throw notFound('claim');
      await requireStop(db, user.id, row.stopId);
      const serial = query.serial ?? standingInvoice(toRecord('claim', row)).serial;
      const { filename, content } = await rendering(user.id, () => fileAsSent(context, row, serial));
      return sendPdf(reply, filename, content);
    },
  );
}
