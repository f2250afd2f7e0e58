import { MINUTE_MS, toInstant } from '@detention/core';
import { Mutex } from 'async-mutex';
import { and, eq, getTableColumns, lte, notInArray, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { MAIL_RANK, mails, type MailRow } from '../db/tables/mail';

export const LEASE_MS = 5 * MINUTE_MS;

const [CODES, ADVANCE_NOTICES, CLAIM_MAIL] = [0, 1, 2];
const ANY_MAIL = [CODES, ADVANCE_NOTICES, CLAIM_MAIL];

/** What each connection takes, most urgent first. Two are kept free of invoices, and one of those for codes. */
export const LANES = [[CODES], [CODES, ADVANCE_NOTICES], ANY_MAIL, ANY_MAIL, ANY_MAIL, ANY_MAIL];

/** Runs `deliver` on the lane's next due message. False when it has none. */
export type Dispatcher = (ranks: number[], deliver: (mail: MailRow) => Promise<void>) => Promise<boolean>;

/** An account has one message of each rank under way at a time, so its slow recipients can't fill the lanes. */
export function createDispatcher({ db, clock }: Context): Dispatcher {
  const underWay = new Set<{ ownerId: string; rank: number }>();
  const turns = new Mutex();

  function nextOfRank(rank: number): SQLWrapper {
    const busyOwners = [...underWay].filter((mail) => mail.rank === rank).map(({ ownerId }) => ownerId);
    return db
      .select({ id: mails.id })
      .from(mails)
      .where(and(eq(MAIL_RANK, rank), lte(mails.dueAt, toInstant(clock())), notInArray(mails.ownerId, busyOwners)))
      .orderBy(mails.dueAt)
      .limit(1)
      .for('update', { skipLocked: true });
  }

  async function take(ranks: number[]): Promise<(MailRow & { rank: number }) | undefined> {
    const [mail] = await db
      .update(mails)
      .set({ dueAt: toInstant(clock() + LEASE_MS), attempts: sql`${mails.attempts} + 1` })
      .where(eq(mails.id, sql`coalesce(${sql.join(ranks.map(nextOfRank), sql`, `)})`))
      .returning({ ...getTableColumns(mails), rank: MAIL_RANK });
    if (mail) underWay.add(mail);
    return mail;
  }

  return async (ranks, deliver) => {
    const mail = await turns.runExclusive(() => take(ranks));
    if (!mail) return false;
    await deliver(mail).finally(() => underWay.delete(mail));
    return true;
  };
}
