import { toInstant } from '@detention/core';
import type { Context } from '../context';
import type { Db } from '../db/types';
import { mails } from './tables';

export const MAIL_JOB = 'mail';

export interface PlainMail {
  ownerId: string;
  to: string;
  subject: string;
  text: string;
}

export async function queueMail({ clock }: Context, tx: Db, mail: PlainMail): Promise<void> {
  await tx.insert(mails).values({ ...mail, dueAt: toInstant(clock()) });
}
