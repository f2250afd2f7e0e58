import {
  areNoticesPaused,
  canUse,
  claimHold,
  HOUR_MS,
  lastHeardWithdrawal,
  standingInvoice,
  stopTimeZone,
  type Claim,
} from '@detention/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { claims, sentInvoices } from '../db/tables/claims';
import type { MailTopic } from '../db/tables/mail';
import { letterMessage } from '../mail/letter';
import type { Correspondent } from '../mail/types';
import { loadStopDetail } from '../rows/stop-detail';
import { toUser } from '../rows/user';
import { claimLetter } from './claim-letter';
import { claimMail } from './claim-mail';
import { invoiceFile } from './invoice-file';
import { noticeMailId } from './save-claim';

/** How soon a notice that waits for Pro or for a correction looks again. */
const PAUSE_MS = HOUR_MS;

const NEVER_DELIVERED =
  'The invoice never reached the broker, because the server had no mail account then. Send it again.';

/** The Message-IDs of what has left about one invoice, oldest first. */
export function threadOf({ mails }: Claim, serial: number, invoiceId: string): string[] {
  return mails
    .filter((mail) => mail.serial === serial && mail.status === 'sent')
    .map(({ notice, attempt }) => noticeMailId(invoiceId, notice, attempt));
}

export function claimNoticeMail(context: Context, topic: Extract<MailTopic, { kind: 'claimNotice' }>): Correspondent {
  const { clock, config } = context;
  const { invoiceId, notice, attempt = 0 } = topic;
  return claimMail(context, {
    async find({ tx }) {
      const [found] = await tx
        .select({ sent: sentInvoices, row: claims })
        .from(sentInvoices)
        .innerJoin(claims, and(eq(claims.stopId, sentInvoices.stopId), eq(claims.ownerId, sentInvoices.ownerId)))
        .where(eq(sentInvoices.id, invoiceId));
      return found && { ...found, key: { serial: found.sent.serial, notice, attempt } };
    },
    async word({ tx, user }, claim, due, { sent }) {
      if (claim.undelivered && config.SMTP_URL) return { failure: NEVER_DELIVERED };
      const detail = await loadStopDetail(context, tx, user.id, claim.stopId);
      const isPaused = areNoticesPaused(claim, canUse('followUpNotices', user, clock()));
      if (isPaused || claimHold(detail, toUser(user, clock()))) return { notBeforeMs: clock() + PAUSE_MS };
      const letter = claimLetter(sent.invoice, {
        ...due,
        replaces: standingInvoice(claim).replaces,
        wasWithdrawn: lastHeardWithdrawal(claim, due.to),
        timeZone: stopTimeZone(detail),
      });
      return {
        ...letterMessage(due.to, letter, { name: sent.invoice.carrier.name, address: user.replyEmail }),
        copyTo: notice === 1 ? user.email : undefined,
        follows: threadOf(claim, sent.serial, invoiceId),
        // The driver may have sent a refused follow-up to a new address.
        continuesThread: notice > 1 && attempt === 0,
        loadAttachment: () => invoiceFile(context, sent),
      };
    },
  });
}
