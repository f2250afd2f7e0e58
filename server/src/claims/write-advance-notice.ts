import { randomUUID } from 'node:crypto';
import { advanceNoticeLetter, toInstant, type AdvanceNoticeWrite } from '@detention/core';
import { toUser } from '../account/user';
import type { AccountWrite } from '../account/write-account';
import type { Context } from '../context';
import { ApiError, idTaken } from '../http/errors';
import { mails } from '../mail/tables';
import { loadStopDetail } from '../records/stop-detail';
import { countSend } from './daily-limit';
import { advanceNotices } from './tables';

/** Returns the id of its mail, or null for a replay. */
export async function queueAdvanceNotice(
  context: Context,
  write: AccountWrite,
  { id, stopId, to }: AdvanceNoticeWrite,
): Promise<string | null> {
  const { tx, user, revision } = write;
  const nowMs = context.clock();
  const detail = await loadStopDetail(context, tx, user.id, stopId);
  if (detail.advanceNotices.some((notice) => notice.id === id)) return null;
  const letter = advanceNoticeLetter(detail, toUser(user), nowMs);
  if ('message' in letter) throw new ApiError(422, letter);
  await countSend(write, 'advanceNotice', nowMs);

  const now = toInstant(nowMs);
  const inserted = await tx
    .insert(advanceNotices)
    .values({ id, ownerId: user.id, revision, stopId, to, status: 'queued', createdAt: now })
    .onConflictDoNothing()
    .returning({ id: advanceNotices.id });
  if (inserted.length === 0) throw idTaken();
  const mailId = randomUUID();
  const topic = { kind: 'advanceNotice', noticeId: id } as const;
  await tx.insert(mails).values({ id: mailId, ownerId: user.id, stopId, topic, dueAt: now });
  return mailId;
}
