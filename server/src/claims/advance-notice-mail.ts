import { advanceNoticeLetter, carrierName, toInstant } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { advanceNotices } from '../db/tables/claims';
import { letterMessage } from '../mail/letter';
import type { Correspondent } from '../mail/types';
import { loadStopDetail } from '../rows/stop-detail';
import { toUser } from '../rows/user';

export function advanceNoticeMail(context: Context, noticeId: string): Correspondent {
  const thisNotice = eq(advanceNotices.id, noticeId);
  return {
    async compose({ tx, user, revision }) {
      const [notice] = await tx.select().from(advanceNotices).where(thisNotice);
      if (!notice) return null;
      const detail = await loadStopDetail(context, tx, user.id, notice.stopId);
      const nowMs = context.clock();
      const letter = advanceNoticeLetter(detail, toUser(user, nowMs), nowMs);
      if ('subject' in letter) {
        return letterMessage(notice.to, letter, { name: carrierName(user), address: user.replyEmail });
      }
      await tx.update(advanceNotices).set({ status: 'failed', failure: letter.message, revision }).where(thisNotice);
      return null;
    },
    async record({ tx, revision }, outcome) {
      const fate =
        'failure' in outcome
          ? { status: 'failed' as const }
          : { status: 'sent' as const, sentAt: toInstant(context.clock()) };
      await tx
        .update(advanceNotices)
        .set({ ...fate, ...outcome, revision })
        .where(thisNotice);
    },
  };
}
