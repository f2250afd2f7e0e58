import { SECOND_MS } from '@detention/core';
import { ApiError } from './errors';

const RETRY_AFTER_MS = 5 * SECOND_MS;

export interface CapacityLimits {
  perAccount: number;
  inAll: number;
  /** What there is too much of, as in "uploads". */
  noun: string;
}

/** Runs `work` while holding `amount` of the capacity, or refuses at once. */
export type Capacity = <Result>(accountId: string, work: () => Promise<Result>, amount?: number) => Promise<Result>;

/** Bounds costly work that is in progress on this instance, so that no one account can take all of it. */
export function createCapacity({ perAccount, inAll, noun }: CapacityLimits): Capacity {
  const heldBy = new Map<string, number>();
  let heldInAll = 0;

  function hold(accountId: string, amount: number): void {
    const held = (heldBy.get(accountId) ?? 0) + amount;
    heldInAll += amount;
    if (held > 0) heldBy.set(accountId, held);
    else heldBy.delete(accountId);
  }

  return async (accountId, work, amount = 1) => {
    if ((heldBy.get(accountId) ?? 0) + amount > perAccount) {
      const message = `Too many ${noun} at once. Try again in a moment.`;
      throw new ApiError(429, { code: 'rate_limited', message }, RETRY_AFTER_MS);
    }
    if (heldInAll + amount > inAll) {
      const message = `The server is busy with other ${noun}. Try again in a moment.`;
      throw new ApiError(503, { code: 'busy', message }, RETRY_AFTER_MS);
    }
    hold(accountId, amount);
    try {
      return await work();
    } finally {
      hold(accountId, -amount);
    }
  };
}
