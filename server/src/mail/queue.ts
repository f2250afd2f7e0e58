import { once } from 'node:events';
import { SECOND_MS, toInstant } from '@detention/core';
import type { Context } from '../context';
import { mails } from '../db/tables/mail';
import type { Db } from '../db/types';

export const MAIL_JOB = 'mail';

const LONGEST_WAIT_MS = 5 * SECOND_MS;

export interface PlainMail {
  ownerId: string;
  to: string;
  subject: string;
  text: string;
}

export async function queueMail({ clock }: Context, tx: Db, { ownerId, ...message }: PlainMail): Promise<void> {
  await tx.insert(mails).values({ ownerId, topic: { kind: 'plain', ...message }, dueAt: toInstant(clock()) });
}

/** The event that follows each attempt at a message. */
export const mailTried = (mailId: string): string => `${MAIL_JOB}:${mailId}`;

/** Wakes the mailer and waits a moment for it, so that an answer can usually say how the message fared. */
export async function hurryMail({ jobAlarms }: Context, mailId: string): Promise<void> {
  if (!jobAlarms.emit(MAIL_JOB)) return;
  await once(jobAlarms, mailTried(mailId), { signal: AbortSignal.timeout(LONGEST_WAIT_MS) }).catch(() => undefined);
}
