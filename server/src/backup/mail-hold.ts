import { and, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { mails } from '../db/tables/mail';
import { origin } from '../db/tables/sync';
import type { Db } from '../db/types';

/** Since the backup, a mail may have left or its claim been paid. A day lets the drivers' phones say so. */
export async function holdMail(tx: Db): Promise<void> {
  const inADay = sql`now() + interval '1 day'`;
  await tx
    .update(mails)
    .set({ dueAt: inADay })
    .where(and(lte(mails.dueAt, inADay), sql`${mails.topic} ->> 'kind' != 'plain'`));
}

/** A dump, such as pg_dump's, is loaded into new tables by a new transaction. The row then names others than its own. */
export async function holdMailIfCopied({ db, log }: Context): Promise<void> {
  await db.transaction(async (tx) => {
    // Instances may start together.
    await tx.execute(sql`lock table ${origin} in share row exclusive mode`);
    const [row] = await tx
      .select({ isCopy: sql<boolean>`${origin.writtenAs} != tableoid || ':' || xmin` })
      .from(origin);
    if (row && !row.isCopy) return;
    if (row) {
      await holdMail(tx);
      log.warn('the database was put back from a dump, so its waiting invoices and notices are held for a day');
    }
    await tx.delete(origin);
    await tx.insert(origin).values({ writtenAs: sql`'origin'::regclass::oid || ':' || pg_current_xact_id()::xid` });
  });
}
