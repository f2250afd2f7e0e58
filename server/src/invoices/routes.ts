import { idSchema, invoiceBlockers, invoiceFileName, presentInvoice } from '@detention/core';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { createCapacity } from '../http/capacity';
import { ApiError } from '../http/errors';
import type { App } from '../http/types';
import { loadStopDetail } from '../rows/stop-detail';
import { toUser } from '../rows/user';
import { renderInvoice } from './render';

export function sendPdf(reply: FastifyReply, fileName: string, pdf: Buffer): FastifyReply {
  return reply
    .type('application/pdf')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .header('cache-control', 'private, no-store')
    .send(pdf);
}

export function registerInvoiceRoutes(app: App, context: Context): void {
  // All accounts share one renderer, and brokers' emails wait on it too.
  const rendering = createCapacity({ perAccount: 4, inAll: 12, noun: 'invoices' });

  app.get(
    '/stops/:id/invoice.pdf',
    { schema: { summary: "The stop's invoice as it stands now", params: z.object({ id: idSchema }) } },
    async ({ user, params: { id } }, reply) => {
      const detail = await loadStopDetail(context, context.db, user.id, id);
      const [blocker] = invoiceBlockers(detail);
      if (blocker) throw new ApiError(422, blocker);
      const nowMs = context.clock();
      const invoice = presentInvoice(detail, toUser(user, nowMs), context.publicUrl, nowMs);
      const pdf = await rendering(user.id, () => renderInvoice(context, id, invoice));
      return sendPdf(reply, invoiceFileName(invoice), pdf);
    },
  );
}
