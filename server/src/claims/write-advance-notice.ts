import { randomUUID } from 'node:crypto';
import { advanceNoticeLetter, newAdvanceNotice, toInstant, type AdvanceNoticeWrite } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { advanceNotices } from '../db/tables/claims';
import { mails } from '../db/tables/mail';
import { ApiError, deleted, idTaken, notFound } from '../http/errors';
import { addTombstone, isDeleted } from '../rows/ownership';
import { loadStopDetail } from '../rows/stop-detail';
import { toUser } from '../rows/user';
import type { AccountWrite } from '../rows/write-account';
import { countSend } from './daily-limit';

/** Returns the id of its mail, or null for a replay. */
export async function queueAdvanceNotice(
  context: Context,
  write: AccountWrite,
  { id, stopId, brokerId, to }: AdvanceNoticeWrite,
): Promise<string | null> {
  const { tx, user, revision } = write;
  const nowMs = context.clock();
  const detail = await loadStopDetail(context, tx, user.id, stopId);
  if (detail.advanceNotices.some((notice) => notice.id === id)) return null;
  if (await isDeleted(tx, user.id, 'advanceNotice', id)) throw deleted('advance notice');
  const letter = advanceNoticeLetter(detail, toUser(user, nowMs), nowMs);
  if ('message' in letter) throw new ApiError(422, letter);
  await countSend(write, 'advanceNotice', nowMs);

  const now = toInstant(nowMs);
  const notice = newAdvanceNotice({ id, stopId, brokerId: brokerId ?? detail.stop.brokerId, to }, nowMs);
  const inserted = await tx
    .insert(advanceNotices)
    .values({ ownerId: user.id, revision, ...notice })
    .onConflictDoNothing()
    .returning({ id: advanceNotices.id });
  if (inserted.length === 0) throw idTaken();
  const mailId = randomUUID();
  const topic = { kind: 'advanceNotice', noticeId: id } as const;
  await tx.insert(mails).values({ id: mailId, ownerId: user.id, stopId, topic, dueAt: now });
  return mailId;
}

/** Takes it off the invoice, and stops its mail if that has not left. */
export async function removeAdvanceNotice(write: AccountWrite, id: string): Promise<void> {
  const { tx, user } = write;
  await tx.delete(advanceNotices).where(and(eq(advanceNotices.id, id), eq(advanceNotices.ownerId, user.id)));
  if ((await tx.$count(advanceNotices, eq(advanceNotices.id, id))) > 0) throw notFound('advance notice');
  await addTombstone(write, 'advanceNotice', id);
}
