import { once } from 'node:events';
import { SECOND_MS, toInstant } from '@detention/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { mails, type MailTopic } from '../db/tables/mail';
import type { Db } from '../db/types';
import type { Correspondent } from './types';

export const MAIL_JOB = 'mail';

const LONGEST_WAIT_MS = 5 * SECOND_MS;

type PlainTopic = Extract<MailTopic, { kind: 'plain' }>;
export type PlainMail = Omit<PlainTopic, 'kind'> & { ownerId: string };

export async function queueMail({ clock }: Context, tx: Db, { ownerId, ...message }: PlainMail): Promise<void> {
  await tx.insert(mails).values({ ownerId, topic: { kind: 'plain', ...message }, dueAt: toInstant(clock()) });
}

export async function unqueueMail(tx: Db, { ownerId, subject }: Pick<PlainMail, 'ownerId' | 'subject'>): Promise<void> {
  await tx.delete(mails).where(and(eq(mails.ownerId, ownerId), sql`${mails.topic} ->> 'subject' = ${subject}`));
}

export function plainMail({ clock }: Context, { to, subject, text, expiresAt }: PlainTopic): Correspondent {
  return { compose: async () => (expiresAt && Date.parse(expiresAt) <= clock() ? null : { to: [to], subject, text }) };
}

/** The event that follows each attempt at a message. */
export const mailTried = (mailId: string): string => `${MAIL_JOB}:${mailId}`;

/** Wakes the mailer and waits a moment for it, so that an answer can usually say how the message fared. */
export async function hurryMail({ jobAlarms }: Context, mailId: string): Promise<void> {
  if (!jobAlarms.emit(MAIL_JOB)) return;
  await once(jobAlarms, mailTried(mailId), { signal: AbortSignal.timeout(LONGEST_WAIT_MS) }).catch(() => undefined);
}
