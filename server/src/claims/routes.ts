import {
  advanceNoticeSchema,
  advanceNoticeWriteSchema,
  claimRestoreSchema,
  claimSchema,
  claimSendSchema,
  claimStatusChangeSchema,
  idSchema,
  isClaimSend,
} from '@detention/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { advanceNotices, claims } from '../db/tables/claims';
import { notFound } from '../http/errors';
import type { App } from '../http/types';
import { hurryMail } from '../mail/queue';
import { toRecord } from '../rows/models';
import { writeAccount } from '../rows/write-account';
import { restoreAdvanceNotice, restoreClaim } from './restore';
import { queueAdvanceNotice, removeAdvanceNotice } from './write-advance-notice';
import { changeClaimStatus, sendClaim } from './write-claim';

// A whole claim sent back with status "paid" is a close, and must not pass for a send.
const claimWriteSchema = z.union([
  claimRestoreSchema,
  claimSendSchema.extend({ status: z.literal('open').optional() }),
  claimStatusChangeSchema,
]);

export function registerClaimRoutes(app: App, context: Context): void {
  const { db } = context;

  app.put(
    '/claims/:id',
    {
      schema: {
        summary: "Send a stop's invoice, or close or reopen its claim",
        params: z.object({ id: idSchema }),
        body: claimWriteSchema,
        response: { 200: claimSchema },
      },
    },
    async ({ user, params: { id }, body }) => {
      const mailId = await writeAccount(db, user.id, (write) => {
        if ('restored' in body) return restoreClaim(context, write, { ...body.restored, id });
        return isClaimSend(body) ? sendClaim(context, write, id, body) : changeClaimStatus(context, write, id, body);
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
