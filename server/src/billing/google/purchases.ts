import { toInstant } from '@detention/core';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { googleTurns, storePurchases, type StorePurchase } from '../../db/tables/billing';
import type { GoogleConfig } from '../../settings/billing';
import { recordEvent } from '../ledger';
import { RETRY_MS, googleStanding } from './facts';
import { toGoogleEvent, type GooglePrompt } from './messages';
import { createPlayApi } from './play-api';

export interface GooglePurchases {
  /** Reads the purchase from Google and records it. Null when it is no Pro subscription of this app. */
  refresh(prompt: GooglePrompt, reporterId?: string): Promise<StorePurchase | null>;
  checkDue(stopping: AbortSignal): Promise<void>;
}

export function createGooglePurchases(context: Context, config: GoogleConfig): GooglePurchases {
  const { db, clock, log } = context;
  const play = createPlayApi(config, clock);
  const isGoogle = eq(storePurchases.store, 'google');
  const willRetry = (err: unknown): void => log.warn({ err }, 'Google Play call failed, and will be tried again');

  async function refresh(prompt: GooglePrompt, reporterId?: string): Promise<StorePurchase | null> {
    const drawn = await db.execute<{ turn: string }>(sql`select nextval(${googleTurns.seqName})::text as turn`);
    const subscription = await play.read(prompt.purchaseToken);
    const event = subscription && toGoogleEvent(prompt, subscription, Number(drawn.rows[0]?.turn), config.products);
    if (!event) return null;
    const purchase = await recordEvent(context, event, reporterId);
    await acknowledge(purchase).catch(willRetry);
    return purchase;
  }

  /** A purchase that no account got is left unacknowledged, for Google to refund. */
  async function acknowledge({ key, facts, ownerId }: StorePurchase): Promise<void> {
    if (facts.store !== 'google' || !ownerId || !googleStanding(facts)?.entitles) return;
    if (facts.reading?.productToAcknowledge) await play.acknowledge(facts.reading.productToAcknowledge, key);
  }

  /** Putting its check off is both the lease against other instances and the retry if this one fails. */
  async function claimDueToken(): Promise<string | undefined> {
    const due = db
      .select({ key: storePurchases.key })
      .from(storePurchases)
      .where(and(isGoogle, lte(storePurchases.nextCheckAt, toInstant(clock()))))
      .orderBy(storePurchases.nextCheckAt)
      .limit(1)
      .for('update', { skipLocked: true });
    const [claimed] = await db
      .update(storePurchases)
      .set({ nextCheckAt: toInstant(clock() + RETRY_MS) })
      .where(and(isGoogle, eq(storePurchases.key, due)))
      .returning({ key: storePurchases.key });
    return claimed?.key;
  }

  async function check(purchaseToken: string): Promise<void> {
    if (await refresh({ purchaseToken })) return;
    await db
      .update(storePurchases)
      .set({ nextCheckAt: null })
      .where(and(isGoogle, eq(storePurchases.key, purchaseToken)));
  }

  async function checkDue(stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted) {
      const purchaseToken = await claimDueToken();
      if (!purchaseToken) return;
      await check(purchaseToken).catch(willRetry);
    }
  }

  return { refresh, checkDue };
}
