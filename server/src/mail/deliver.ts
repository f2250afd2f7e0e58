import { HOUR_MS, MINUTE_MS, toInstant } from '@detention/core';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { mails, type MailRow } from '../db/tables/mail';
import type { Db } from '../db/types';
import { lockAccount } from '../rows/write-account';
import type { Post } from './post';
import type { Correspondent, MailOutcome, Message } from './types';

const LEASE_MS = 5 * MINUTE_MS;
/** About a day, with waits that double from a minute up to an hour. */
const MOST_ATTEMPTS = 30;
const GAVE_UP = 'The mail server could not take it, though we tried for a day.';

/** Matches nothing once the lease has run out and another worker has taken the message. */
const stillHeld = ({ id, attempts }: MailRow): ReturnType<typeof and> =>
  and(eq(mails.id, id), eq(mails.attempts, attempts));

async function putOff(db: Db, mail: MailRow, untilMs: number, attempts = mail.attempts): Promise<boolean> {
  const moved = await db
    .update(mails)
    .set({ dueAt: toInstant(untilMs), attempts })
    .where(stillHeld(mail))
    .returning({ id: mails.id });
  return moved.length > 0;
}

export async function takeDueMail({ db, clock }: Context): Promise<MailRow | undefined> {
  const next = db
    .select({ id: mails.id })
    .from(mails)
    .where(lte(mails.dueAt, toInstant(clock())))
    .orderBy(mails.dueAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [mail] = await db
    .update(mails)
    .set({ dueAt: toInstant(clock() + LEASE_MS), attempts: sql`${mails.attempts} + 1` })
    .where(eq(mails.id, next))
    .returning();
  return mail;
}

/** The message, if it should leave this moment. Otherwise it is dropped or put off. */
function composeIfWanted({ db, clock }: Context, mail: MailRow, writer: Correspondent): Promise<Message | null> {
  return db.transaction(async (tx) => {
    const write = await lockAccount(tx, mail.ownerId);
    if (!write || !(await putOff(tx, mail, clock() + LEASE_MS))) return null;
    const composed = await writer.compose(write);
    if (composed && 'to' in composed) return composed;
    await (composed ? putOff(tx, mail, composed.notBeforeMs, 0) : tx.delete(mails).where(eq(mails.id, mail.id)));
    return null;
  });
}

async function trySending(
  context: Context,
  post: Post,
  mail: MailRow,
  writer: Correspondent,
): Promise<MailOutcome | null> {
  const draft = await composeIfWanted(context, mail, writer);
  if (!draft?.loadAttachment) return draft && post.send(mail, draft);
  const file = await draft.loadAttachment();
  // Making the file can take seconds, in which the claim may have been closed.
  const message = await composeIfWanted(context, mail, writer);
  return message && post.send(mail, message, file);
}

export async function deliverMail(context: Context, post: Post, mail: MailRow, writer: Correspondent): Promise<void> {
  const { db, clock, log } = context;
  const outcome = await trySending(context, post, mail, writer).catch(async (error: unknown) => {
    log.warn({ err: error, mail: mail.id, attempts: mail.attempts }, 'mail not sent');
    if (mail.attempts >= MOST_ATTEMPTS) return { failure: GAVE_UP };
    await putOff(db, mail, clock() + Math.min(HOUR_MS, MINUTE_MS * 2 ** (mail.attempts - 1)));
    return null;
  });
  if (!outcome) return;
  if ('failure' in outcome) log.warn({ mail: mail.id, kind: mail.topic.kind }, 'mail failed for good');
  await db.transaction(async (tx) => {
    const write = await lockAccount(tx, mail.ownerId);
    const removed = await tx.delete(mails).where(eq(mails.id, mail.id)).returning({ id: mails.id });
    if (write && removed.length > 0) await writer.record?.(write, outcome);
  });
}
