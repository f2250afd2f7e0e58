import { toInstant } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { mails } from '../db/tables/mail';
import type { UserRow } from '../db/tables/users';
import type { AccountWrite } from '../rows/write-account';

/** Why this account may not write to others yet. A server that sends no mail asks nothing. */
export function holdReason({ config }: Context, { emailStatus }: UserRow): string | null {
  if (!config.SMTP_URL || emailStatus === 'confirmed') return null;
  return 'This goes out as soon as you confirm your email address.';
}

/** Wake the mailer after the commit. */
export async function releaseHeldMail({ tx, user }: AccountWrite, nowMs: number): Promise<void> {
  await tx
    .update(mails)
    .set({ dueAt: toInstant(nowMs) })
    .where(and(eq(mails.ownerId, user.id), eq(mails.isHeld, true)));
}
