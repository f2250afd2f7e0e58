import { toInstant } from '@detention/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { storePurchases, type StorePurchase } from '../db/tables/billing';
import type { StoreFacts } from '../db/tables/store-facts';
import type { Db } from '../db/types';
import { lockAccount } from '../rows/write-account';
import { mergeFacts, type PurchaseEvent } from './event';
import { NO_GOOGLE_FACTS, nextCheckMs } from './google/facts';
import { settlePlan } from './settle';

type Ownership = Pick<StorePurchase, 'ownerId' | 'ownerPaidMs'>;
type AccountId = string | null | undefined;

/** Takes turns on a purchase before its row exists, and without holding a row that an account's deletion needs. */
async function lockPurchase(tx: Db, store: StoreFacts['store'], key: string): Promise<StorePurchase | undefined> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
  const [purchase] = await tx
    .select()
    .from(storePurchases)
    .where(and(eq(storePurchases.store, store), eq(storePurchases.key, key)));
  return purchase;
}

/** Locks in one order, so that two events can't wait on each other. Gives the accounts that still exist. */
async function lockAccounts(tx: Db, ids: AccountId[]): Promise<Set<AccountId>> {
  const existing = new Set<AccountId>();
  for (const id of [...new Set(ids)].sort()) if (id && (await lockAccount(tx, id))) existing.add(id);
  return existing;
}

/** The account that paid last has it. Failing that it stays where it is, or goes to the first heir. */
function chooseOwner(
  known: Ownership | undefined,
  { buyer }: PurchaseEvent,
  heirs: AccountId[],
  existing: Set<AccountId>,
): Ownership {
  const holder = existing.has(known?.ownerId) ? known : undefined;
  if (buyer && existing.has(buyer.accountId) && buyer.paidMs > (holder?.ownerPaidMs ?? -1)) {
    return { ownerId: buyer.accountId, ownerPaidMs: buyer.paidMs };
  }
  if (holder) return { ownerId: holder.ownerId, ownerPaidMs: holder.ownerPaidMs };
  return { ownerId: heirs.find((id) => existing.has(id)) ?? null, ownerPaidMs: null };
}

async function save(tx: Db, purchase: typeof storePurchases.$inferInsert): Promise<void> {
  const target = [storePurchases.store, storePurchases.key];
  await tx.insert(storePurchases).values(purchase).onConflictDoUpdate({ target, set: purchase });
}

/** Records what a store said, and settles every account that it touches. `reporterId` handed in the receipt. */
export function recordEvent({ db, clock }: Context, event: PurchaseEvent, reporterId?: string): Promise<StorePurchase> {
  const { key, follows } = event;
  const { store } = event.facts;
  return db.transaction(async (tx) => {
    const known = await lockPurchase(tx, store, key);
    const earlier = follows && (await lockPurchase(tx, store, follows.key));
    const heirs = [earlier?.ownerId, reporterId];
    const existing = await lockAccounts(tx, [known?.ownerId, event.buyer?.accountId, ...heirs]);

    const facts = known ? mergeFacts(known.facts, event.facts) : event.facts;
    const ownership = chooseOwner(known, event, heirs, existing);
    const checkMs = facts.store === 'google' && ownership.ownerId ? nextCheckMs(facts, clock()) : null;
    const purchase = { store, key, facts, ...ownership, nextCheckAt: checkMs === null ? null : toInstant(checkMs) };
    await save(tx, purchase);
    if (follows?.replaces) {
      const retired = mergeFacts(earlier?.facts ?? NO_GOOGLE_FACTS, { ...NO_GOOGLE_FACTS, isReplaced: true });
      await save(tx, { store, key: follows.key, facts: retired, nextCheckAt: null });
    }

    for (const id of new Set([known?.ownerId, earlier?.ownerId, ownership.ownerId])) {
      if (id && existing.has(id)) await settlePlan(tx, id, clock());
    }
    return purchase;
  });
}
