import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { mails, type MailRow } from '../db/tables/mail';
import type { Db } from '../db/types';
import { lockAccount, type AccountWrite } from '../rows/write-account';
import { watchForBounces } from './bounces';
import { holdReason } from './holds';
import { LEASE_MS } from './lanes';
import { admitMail } from './limits';
import type { Post } from './post';
import type { Correspondent, MailOutcome, Message } from './types';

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

/** Resolves with the message if it should leave this moment. Otherwise it is dropped, put off or failed. */
function composeIfWanted(context: Context, mail: MailRow, writer: Correspondent): Promise<Message | null> {
  const { db, clock } = context;
  return db.transaction(async (tx) => {
    const write = await lockAccount(tx, mail.ownerId);
    if (!write || !(await putOff(tx, mail, clock() + LEASE_MS))) return null;
    const composed = await writer.compose(write);
    if (!composed || !('to' in composed)) {
      await (composed ? putOff(tx, mail, composed.notBeforeMs, 0) : tx.delete(mails).where(eq(mails.id, mail.id)));
      return null;
    }
    const isNewToThem = composed.onBehalfOf && !composed.continuesThread;
    if (isNewToThem && !(await mayLeave(context, write, mail, composed, writer))) return null;
    // An address that is not confirmed may be a stranger's.
    return write.user.emailStatus === 'confirmed' ? composed : { ...composed, copyTo: undefined };
  });
}

/** The checks on mail that its recipients have not asked for. */
async function mayLeave(
  context: Context,
  write: AccountWrite,
  mail: MailRow,
  message: Message,
  writer: Correspondent,
): Promise<boolean> {
  const nowMs = context.clock();
  const reason = holdReason(context, write.user);
  if (reason !== null || mail.isHeld) {
    await write.tx
      .update(mails)
      .set({ isHeld: reason !== null })
      .where(eq(mails.id, mail.id));
    await writer.held?.(write, reason);
  }
  if (reason !== null) {
    await putOff(write.tx, mail, nowMs + DAY_MS, 0);
    return false;
  }
  const failure = await admitMail(write, mail, message.to, nowMs);
  if (failure !== null) await finish(write, mail, writer, { failure });
  return failure === null;
}

/** False when another worker has finished it first. */
async function finish(
  write: AccountWrite,
  mail: MailRow,
  writer: Correspondent,
  outcome: MailOutcome,
): Promise<boolean> {
  const removed = await write.tx.delete(mails).where(eq(mails.id, mail.id)).returning({ id: mails.id });
  if (removed.length > 0) await writer.record?.(write, outcome);
  return removed.length > 0;
}

interface Attempt {
  to: string[];
  outcome: MailOutcome;
}

async function trySending(context: Context, post: Post, mail: MailRow, writer: Correspondent): Promise<Attempt | null> {
  const draft = await composeIfWanted(context, mail, writer);
  const file = await draft?.loadAttachment?.();
  // Making the file can take seconds, in which the claim may have been closed.
  const message = file ? await composeIfWanted(context, mail, writer) : draft;
  return message && { to: message.to, outcome: await post.send(mail, message, file) };
}

export async function deliverMail(context: Context, post: Post, mail: MailRow, writer: Correspondent): Promise<void> {
  const { db, clock, log } = context;
  const attempt = await trySending(context, post, mail, writer).catch(async (error: unknown) => {
    log.warn({ err: error, mail: mail.id, attempts: mail.attempts }, 'mail not sent');
    if (mail.attempts >= MOST_ATTEMPTS) return { to: [], outcome: { failure: GAVE_UP } };
    await putOff(db, mail, clock() + Math.min(HOUR_MS, MINUTE_MS * 2 ** (mail.attempts - 1)));
    return null;
  });
  if (!attempt) return;
  const { to, outcome } = attempt;
  if ('failure' in outcome) log.warn({ mail: mail.id, kind: mail.topic.kind }, 'mail failed for good');
  await db.transaction(async (tx) => {
    const write = await lockAccount(tx, mail.ownerId);
    if (!write || !(await finish(write, mail, writer, outcome)) || 'failure' in outcome) return;
    const taken = to.filter((address) => !outcome.refused?.some((refusal) => refusal.address === address));
    if (writer.bounced) await watchForBounces(context, tx, mail, taken);
  });
}
