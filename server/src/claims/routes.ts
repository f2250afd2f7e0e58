import { advanceNoticeSchema, advanceNoticeWriteSchema, claimSchema, idSchema, isClaimSend } from '@detention/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { advanceNotices, claims } from '../db/tables/claims';
import { notFound } from '../http/errors';
import type { App } from '../http/types';
import { hurryMail } from '../mail/queue';
import { toRecord } from '../rows/models';
import { writeAccount } from '../rows/write-account';
import { MOST_CLAIM_BYTES, restoreAdvanceNotice, restoreClaim } from './restore';
import { registerSentInvoiceRoute } from './sent-invoice-route';
import { queueAdvanceNotice, removeAdvanceNotice } from './write-advance-notice';
import { changeClaim, sendClaim } from './write-claim';
import { claimWriteSchema } from './write-schema';

/** Room for a restored notice that each of its addresses refused. */
const MOST_NOTICE_BYTES = 16 * 1024;

export function registerClaimRoutes(app: App, context: Context): void {
  const { db } = context;
  registerSentInvoiceRoute(app, context);

  app.put(
    '/claims/:id',
    {
      bodyLimit: MOST_CLAIM_BYTES,
      schema: {
        summary: "Send a stop's invoice, record a payment, or close or reopen its claim",
        params: z.object({ id: idSchema }),
        body: claimWriteSchema,
        response: { 200: claimSchema },
      },
    },
    async ({ user, params: { id }, body }) => {
      const mailId = await writeAccount(db, user.id, (write) => {
        if ('restored' in body) return restoreClaim(context, write, { ...body.restored, id });
        return isClaimSend(body) ? sendClaim(context, write, id, body) : changeClaim(context, write, id, body);
      });
      if (mailId) await hurryMail(context, mailId);
      const [claim] = await db.select().from(claims).where(eq(claims.id, id));
      if (!claim) throw notFound('claim');
      return toRecord('claim', claim);
    },
  );

  app.post(
    '/advance-notices',
    {
      bodyLimit: MOST_NOTICE_BYTES,
      schema: {
        summary: 'Tell the broker when free time ends',
        body: advanceNoticeWriteSchema,
        response: { 200: advanceNoticeSchema },
      },
    },
    async ({ user, body }) => {
      const mailId = await writeAccount(db, user.id, (write) =>
        body.restored
          ? restoreAdvanceNotice(write, { ...body.restored, id: body.id })
          : queueAdvanceNotice(context, write, body),
      );
      if (mailId) await hurryMail(context, mailId);
      const [notice] = await db.select().from(advanceNotices).where(eq(advanceNotices.id, body.id));
      if (!notice) throw notFound('advance notice');
      return toRecord('advanceNotice', notice);
    },
  );

  app.delete(
    '/advance-notices/:id',
    { schema: { summary: 'Withdraw the advance notice', params: z.object({ id: idSchema }) } },
    async ({ user, params }, reply) => {
      await writeAccount(db, user.id, (write) => removeAdvanceNotice(write, params.id));
      return reply.code(204).send();
    },
  );
}
