import { buildInvoice, idSchema, invoiceBlockers, invoiceFileName } from '@detention/core';
import { z } from 'zod';
import type { Context } from '../context';
import { ApiError, tooManyRequests } from '../http/errors';
import type { App } from '../http/types';
import { loadStopDetail } from '../rows/stop-detail';
import { toUser } from '../rows/user';
import { renderInvoice } from './render';

/** All accounts share one renderer, and brokers' emails wait on it too. */
const MOST_RENDERS_PER_ACCOUNT = 4;

export function registerInvoiceRoutes(app: App, context: Context): void {
  const rendering = new Set<{ userId: string }>();

  app.get(
    '/stops/:id/invoice.pdf',
    { schema: { summary: "The stop's invoice as it stands now", params: z.object({ id: idSchema }) } },
    async ({ user, params: { id } }, reply) => {
      const detail = await loadStopDetail(context, context.db, user.id, id);
      const [blocker] = invoiceBlockers(detail);
      if (blocker) throw new ApiError(422, blocker);
      if ([...rendering].filter(({ userId }) => userId === user.id).length >= MOST_RENDERS_PER_ACCOUNT) {
        throw tooManyRequests('Your other invoices are still being made. Try again in a moment.');
      }
      const nowMs = context.clock();
      const invoice = buildInvoice(detail, toUser(user, nowMs), { serverUrl: context.publicUrl, nowMs });
      const turn = { userId: user.id };
      rendering.add(turn);
      const pdf = await renderInvoice(context, id, invoice).finally(() => rendering.delete(turn));
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="${invoiceFileName(invoice)}"`)
        .header('cache-control', 'private, no-store')
        .send(pdf);
    },
  );
}
