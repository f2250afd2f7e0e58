import { createHash } from 'node:crypto';
import { DAY_MS, HOUR_MS, toInstant } from '@detention/core';
import { and, between, eq, ne, not, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { mailCounts, type MailRow } from '../db/tables/mail';
import type { AccountWrite } from '../rows/write-account';
import { mailboxOf } from './mailbox';

/** In any 24 hours: from one driver's address, and to one address from all drivers together. */
export const MAIL_LIMITS = {
  advanceNotice: { from: 10, to: 30, noun: 'advance notices' },
  invoice: { from: 30, to: 100, noun: 'invoices' },
} as const;

const WAY_OUT = 'Try again later, or use your own email.';

export const senderLimitReason = (kind: keyof typeof MAIL_LIMITS): string =>
  `You can send ${MAIL_LIMITS[kind].from} ${MAIL_LIMITS[kind].noun} in 24 hours. ${WAY_OUT}`;

/** Bounded ahead too, so that a clock that once jumped blocks nobody. */
export const isInLastDay = (at: Column, nowMs: number): SQL =>
  between(at, toInstant(nowMs - DAY_MS + 1), toInstant(nowMs + HOUR_MS));

/**
 * Counts a mail that is about to leave, once however often it is tried, or says why it may not. Counts are
 * kept by address and apart from the account, so that deleting and remaking it gives no allowance back.
 */
export async function admitMail(
  { tx, user }: AccountWrite,
  mail: MailRow,
  recipients: string[],
  nowMs: number,
): Promise<string | null> {
  const kind = mail.topic.kind === 'advanceNotice' ? 'advanceNotice' : 'invoice';
  const { from, to, noun } = MAIL_LIMITS[kind];
  const keyOf = (side: string, address: string): string =>
    createHash('sha256')
      .update(`${noun} ${side} ${mailboxOf(address)}`)
      .digest('base64url');
  const limits = [
    { key: keyOf('from', user.email), most: from, refusal: senderLimitReason(kind) },
    ...recipients.map((address) => ({
      key: keyOf('to', address),
      most: to,
      refusal: `${address} has had ${to} ${noun} through Detention Pay in 24 hours. ${WAY_OUT}`,
    })),
  ];
  for (const { key, most, refusal } of limits) {
    const others = and(eq(mailCounts.key, key), ne(mailCounts.token, mail.token), isInLastDay(mailCounts.at, nowMs));
    if ((await tx.$count(mailCounts, others)) >= most) return refusal;
  }
  const counts = limits.map(({ key }) => ({ key, token: mail.token, at: toInstant(nowMs) }));
  await tx.insert(mailCounts).values(counts).onConflictDoNothing();
  return null;
}

export async function forgetOldCounts({ db, clock }: Context): Promise<void> {
  await db.delete(mailCounts).where(not(isInLastDay(mailCounts.at, clock())));
}
