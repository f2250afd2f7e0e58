import {
  advanceNoticeLetter,
  advanceNoticeRecipients,
  carrierName,
  noticesToBroker,
  toInstant,
  withRefusal,
  type AdvanceNotice,
  type Problem,
} from '@detention/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { advanceNotices } from '../db/tables/claims';
import { letterMessage } from '../mail/letter';
import type { Correspondent } from '../mail/types';
import { findRow } from '../rows/ownership';
import { loadStopDetail } from '../rows/stop-detail';
import { toUser } from '../rows/user';
import type { AccountWrite } from '../rows/write-account';

const OTHER_BROKER: Problem = { code: 'broker_changed', message: 'The stop got another broker before this left.' };

export function advanceNoticeMail(context: Context, noticeId: string): Correspondent {
  async function change({ tx, revision }: AccountWrite, changes: Partial<AdvanceNotice>): Promise<void> {
    await tx
      .update(advanceNotices)
      .set({ ...changes, revision })
      .where(eq(advanceNotices.id, noticeId));
  }
  const fail = (write: AccountWrite, failure: string): Promise<void> =>
    change(write, { status: 'failed', failure, sentAt: null, held: null });

  return {
    async compose(write) {
      const { tx, user } = write;
      const notice = await findRow(tx, 'advanceNotice', noticeId);
      if (!notice) return null;
      const detail = await loadStopDetail(context, tx, user.id, notice.stopId);
      const nowMs = context.clock();
      const isWanted = noticesToBroker(detail).some(({ id }) => id === noticeId);
      const letter = isWanted ? advanceNoticeLetter(detail, toUser(user, nowMs), nowMs) : OTHER_BROKER;
      if ('subject' in letter) {
        const carrier = { name: carrierName(user), address: user.replyEmail };
        return { ...letterMessage(advanceNoticeRecipients(notice), letter, carrier), copyTo: user.email };
      }
      await fail(write, letter.message);
      return null;
    },
    held: (write, held) => change(write, { held }),
    record: (write, outcome) =>
      'failure' in outcome
        ? fail(write, outcome.failure)
        : change(write, { ...outcome, status: 'sent', sentAt: toInstant(context.clock()), held: null }),
    async bounced(write, bounce) {
      const notice = await findRow(write.tx, 'advanceNotice', noticeId);
      const to = notice ? advanceNoticeRecipients(notice) : [];
      const refused = notice && withRefusal({ to, refused: notice.refused }, bounce);
      if (!refused) return;
      await change(write, { refused });
      if (refused.length === to.length) await fail(write, bounce.reason);
    },
  };
}
