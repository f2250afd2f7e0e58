import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@detention/core';
import { afterAll, beforeAll } from 'vitest';
import { createLocalBilling } from '@/device/billing/local';
import { startAppleServer } from '../../../server/test/billing/support/apple-server';
import { describeBillingContract } from './support/billing-contract';

let apple, server;
beforeAll(async () => ({ apple, server } = await startAppleServer()));
afterAll(() => server.close());

describeBillingContract('local', () => ({ billing: createLocalBilling(randomUUID), server }));

// No real store version exists yet. This stand-in shows that the clauses for one can all be met together.
describeBillingContract('apple', () => {
  const state = { held: [], answer: null, deferred: null, isOffline: false, timesShown: 0 };

  async function charge(plan, appAccountToken) {
    const purchaseDate = server.clock.now();
    const ids = { originalTransactionId: randomUUID(), transactionId: randomUUID(), productId: `pro_${plan}` };
    const period = { purchaseDate, expiresDate: purchaseDate + 30 * DAY_MS };
    state.held = [
      { store: 'apple', signedTransaction: await apple.transaction({ ...ids, ...period, appAccountToken }) },
    ];
    return state.held[0];
  }
  const online = (answer) => (state.isOffline ? Promise.reject(new Error('No connection.')) : Promise.resolve(answer));

  const billing = {
    store: 'apple',
    getPlans: async () => online(await createLocalBilling(randomUUID).getPlans()),
    async purchase(plan, accountId) {
      state.timesShown += 1;
      if (state.answer === 'close') return { kind: 'cancelled' };
      if (state.answer === 'decline') return { kind: 'failed', message: 'Your card was declined.' };
      if (state.answer !== 'defer') return { kind: 'purchased', receipt: await charge(plan, accountId) };
      state.deferred = () => charge(plan, accountId);
      return { kind: 'pending', receipt: null };
    },
    restore: () => online(state.held),
    entitlement: async () => state.held,
  };
  const controls = {
    answerSheet: (answer) => void (state.answer = answer),
    approve: () => state.deferred(),
    goOffline: () => void (state.isOffline = true),
    timesShown: () => state.timesShown,
    onAnotherPhone: () => ({ ...billing, entitlement: async () => [] }),
  };
  return { billing, server, controls };
});
