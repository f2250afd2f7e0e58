import type { BillingPlan, LocalBillingEvent } from '@detention/core';
import { getBillingStores, getUser, postTestEvent } from '@/api/billing';
import { NoAnswer } from '@/api/errors';
import type { PlanOffer } from '@/device/billing/port';
import type { Foundation } from '../account/foundation';
import { messageOf } from '../errors';
import { watchForPro } from './pro-retries';
import { createReceipts, type Receipts } from './receipts';

/** Why nothing can be bought just now. */
export type Obstacle = { kind: 'offline' | 'unavailable' } | { kind: 'failed'; message: string };

export type Offer = { kind: 'plans'; plans: PlanOffer[] } | Obstacle;

export type BillingOutcome =
  | { kind: 'pro' | 'cancelled' | 'pending' | 'nothingToRestore' }
  /** Paid for, and kept on this phone until the server has heard of it. */
  | { kind: 'unreported' }
  | Obstacle;

/** Buying and restoring never reject: every way that they can go is an outcome. */
export interface BillingStore extends Pick<Receipts, 'store' | 'recheck'> {
  loadOffer(): Promise<Offer>;
  purchase(plan: BillingPlan): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  playTestEvent(event: LocalBillingEvent): Promise<void>;
}

export function toObstacle(error: unknown): Obstacle {
  return error instanceof NoAnswer ? { kind: 'offline' } : { kind: 'failed', message: messageOf(error) };
}

export function createBillingStore(foundation: Foundation): BillingStore {
  const { device, client, profile, sync, userId } = foundation;
  const receipts = createReceipts(foundation);
  watchForPro(foundation, receipts);

  async function isStoreAccepted(): Promise<boolean> {
    return (await getBillingStores(client)).stores.includes(device.billing.store);
  }

  /** Not a sync, which would keep the driver waiting on photo uploads. */
  async function refreshPlan(): Promise<void> {
    await sync.acceptUser(await getUser(client));
  }

  /** What stands already, if it makes buying pointless. */
  function standing(): BillingOutcome | null {
    if (profile.store.getState().access.isPro) return { kind: 'pro' };
    return receipts.store.getState().unreported.length > 0 ? { kind: 'unreported' } : null;
  }

  async function loadOffer(): Promise<Offer> {
    if (!(await isStoreAccepted())) return { kind: 'unavailable' };
    const plans = await device.billing.getPlans();
    return plans.length > 0 ? { kind: 'plans', plans } : { kind: 'unavailable' };
  }

  async function purchase(plan: BillingPlan): Promise<BillingOutcome> {
    // Money is taken only when the server is there to honour it, and not from a driver who has already paid.
    const [isAccepted] = await Promise.all([isStoreAccepted(), refreshPlan()]);
    const already = standing();
    if (already) return already;
    if (!isAccepted) return { kind: 'unavailable' };

    const outcome = await device.billing.purchase(plan, userId);
    if (outcome.kind === 'cancelled' || outcome.kind === 'failed') return outcome;
    if (outcome.receipt) await receipts.keep(outcome.receipt);
    if (outcome.kind === 'pending')
      return profile.store.getState().access.isPro ? { kind: 'pro' } : { kind: 'pending' };
    return standing() ?? { kind: 'failed', message: 'The store shows this subscription as ended.' };
  }

  async function restore(): Promise<BillingOutcome> {
    const refusal = await receipts.report(await device.billing.restore());
    // The account may have Pro from another phone's store.
    await refreshPlan();
    const already = standing();
    if (already) return already;
    if (refusal) throw refusal;
    const isPending = profile.store.getState().user.subscription?.status === 'pending';
    return { kind: isPending ? 'pending' : 'nothingToRestore' };
  }

  return {
    store: receipts.store,
    recheck: receipts.recheck,
    loadOffer,
    purchase: (plan) => purchase(plan).catch(toObstacle),
    restore: () => restore().catch(toObstacle),
    playTestEvent: async (event) => sync.acceptUser(await postTestEvent(client, event)),
  };
}
