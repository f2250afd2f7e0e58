import {
  afterNoticeFailed,
  afterNoticeSent,
  areNoticesPaused,
  canUse,
  dueNotice,
  HOUR_MS,
  invoiceFileName,
} from '@detention/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { claims, sentInvoices, type ClaimRow, type SentInvoiceRow } from '../db/tables/claims';
import type { Db } from '../db/types';
import { renderInvoice } from '../invoices/render';
import { letterMessage } from '../mail/letter';
import type { Correspondent, MailFile } from '../mail/types';
import { toRecord } from '../rows/models';
import { stopFolder } from '../storage/keys';
import { claimLetter } from './claim-letter';
import { noticeMailId, saveClaim } from './save-claim';

/** How soon a paused notice looks again for Pro. */
const PAUSE_MS = HOUR_MS;

/** Undefined once the invoice has been replaced, or its stop deleted. */
async function findInvoiced(db: Db, invoiceId: string): Promise<{ sent: SentInvoiceRow; row: ClaimRow } | undefined> {
  const [found] = await db
    .select({ sent: sentInvoices, row: claims })
    .from(sentInvoices)
    .innerJoin(claims, and(eq(claims.stopId, sentInvoices.stopId), eq(claims.ownerId, sentInvoices.ownerId)))
    .where(eq(sentInvoices.id, invoiceId));
  return found;
}

/** Rendered once and kept, so that every notice attaches the same bytes whatever becomes of the photos. */
async function invoiceFile(context: Context, { id, ownerId, stopId, invoice }: SentInvoiceRow): Promise<MailFile> {
  const { db, storage } = context;
  const key = `${stopFolder(ownerId, stopId)}/invoice-${id}.pdf`;
  let content = await storage.get(key);
  if (!content) {
    content = await renderInvoice(context, stopId, invoice);
    await storage.put(key, content);
    // A deletion during the rendering has already emptied the folder, and would miss this file.
    if (!(await findInvoiced(db, id))) await storage.remove(key);
  }
  return { filename: invoiceFileName(invoice), content };
}

export function claimNoticeMail(context: Context, invoiceId: string, notice: number): Correspondent {
  const { clock } = context;
  return {
    async compose({ tx, user }) {
      const found = await findInvoiced(tx, invoiceId);
      if (!found || dueNotice(found.row, clock())?.notice !== notice) return null;
      const { sent, row } = found;
      if (areNoticesPaused(row, canUse('followUpNotices', user, clock()))) return { notBeforeMs: clock() + PAUSE_MS };
      const carrier = { name: sent.invoice.carrier.name, address: user.replyEmail };
      return {
        ...letterMessage(row.to, claimLetter(sent.invoice, notice), carrier),
        follows: Array.from({ length: notice - 1 }, (_, index) => noticeMailId(invoiceId, index + 1)),
        loadAttachment: () => invoiceFile(context, sent),
      };
    },
    async record(write, outcome) {
      const found = await findInvoiced(write.tx, invoiceId);
      if (!found) return;
      const [claim, nowMs] = [toRecord('claim', found.row), clock()];
      const changed =
        'failure' in outcome
          ? afterNoticeFailed(claim, outcome.failure)
          : afterNoticeSent(claim, nowMs, outcome.undelivered);
      await saveClaim(write, changed, found.row, nowMs);
    },
  };
}
