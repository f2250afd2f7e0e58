import { randomInt } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant, type Problem } from '@detention/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { emailCodes, passwordResets } from '../db/tables/auth';
import { tooManyRequests } from '../http/errors';
import { mailboxOf } from '../mail/mailbox';
import { queueMail, unqueueMail } from '../mail/queue';
import type { AccountWrite } from '../rows/write-account';
import { createAttemptCounter } from './attempts';
import type { Tokens } from './tokens';

const GUESSES_PER_CODE = 5;
const CODE_LIMITS = [
  { most: 5, withinMs: HOUR_MS, span: 'an hour' },
  { most: 20, withinMs: DAY_MS, span: 'a day' },
];

const CODE_KINDS = {
  'reset code': {
    table: passwordResets,
    lifeMs: 30 * MINUTE_MS,
    life: '30 minutes',
    subject: 'Reset your Detention Pay password',
  },
  // A driver may sign up at a dock with one bar, and read the mail at night.
  'email code': { table: emailCodes, lifeMs: DAY_MS, life: 'a day', subject: 'Confirm your email for Detention Pay' },
};

export const WRONG_CODE: Problem = {
  code: 'wrong_code',
  field: 'code',
  message: 'That code is wrong or has expired. Check the newest email, or ask for a new code.',
};

export interface MailedCodes {
  /** Counts a code against an address or an account's id, and throws past the limit. Call it outside a transaction. */
  admit(who: string): Promise<void>;
  /** Replaces any earlier code. `purpose` ends the sentence "Type it into Detention Pay within … to". */
  mail(write: AccountWrite, to: string, purpose: string): Promise<void>;
  /** Counts a guess, so commit it. The code lasts until the address is adopted or given up. */
  matches(write: AccountWrite, code: string): Promise<boolean>;
}

/** Whatever changes the address that a code went to has to void the code. */
export async function voidCode({ tx, user }: AccountWrite, kind: keyof typeof CODE_KINDS): Promise<void> {
  const { table, subject } = CODE_KINDS[kind];
  await tx.delete(table).where(eq(table.ownerId, user.id));
  // Its mail may be waiting for another try, and would then arrive as the newest.
  await unqueueMail(tx, { ownerId: user.id, subject });
}

export function createCodes(context: Context, tokens: Tokens, kind: keyof typeof CODE_KINDS): MailedCodes {
  const { clock } = context;
  const { table, lifeMs, life, subject } = CODE_KINDS[kind];
  const counter = createAttemptCounter(context, tokens);
  return {
    async admit(who) {
      for (const { span, ...limit } of CODE_LIMITS) {
        if (await counter.admit({ ...limit, subject: `${kind}s ${span} for ${mailboxOf(who)}` })) continue;
        throw tooManyRequests(
          `No new code was sent: the limit is ${limit.most} ${span}. Use the newest one, or try later.`,
        );
      }
    },

    async mail(write, to, purpose) {
      const { tx, user } = write;
      const code = String(randomInt(1e8)).padStart(8, '0');
      const expiresAt = toInstant(clock() + lifeMs);
      await voidCode(write, kind);
      await tx.insert(table).values({ ownerId: user.id, codeHash: tokens.derive(kind, code), expiresAt, guesses: 0 });
      const text =
        `Your code is ${code}\n\nType it into Detention Pay within ${life} to ${purpose}\n\n` +
        'If you did not ask for it, do nothing, and give it to nobody.\n';
      await queueMail(context, tx, { ownerId: user.id, to, subject, text, expiresAt });
    },

    async matches(write, code) {
      const isLive = and(lt(table.guesses, GUESSES_PER_CODE), gt(table.expiresAt, toInstant(clock())));
      const [stored] = await write.tx
        .update(table)
        .set({ guesses: sql`${table.guesses} + 1` })
        .where(and(eq(table.ownerId, write.user.id), isLive))
        .returning();
      return stored?.codeHash === tokens.derive(kind, code);
    },
  };
}
