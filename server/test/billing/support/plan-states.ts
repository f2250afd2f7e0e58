import { randomUUID } from 'node:crypto';
import { aDetail } from '@detention/core/testing';
import { okBody, saveStop } from '@detention/server/testing';

const TRIAL = ['autoDetect', 'dockReminders'];
const ALL = [...TRIAL, 'sendInvoice', 'followUpNotices', 'eldLog', 'allScores'];

/** The steps that lead to each state, and the gated features that it allows, written out apart from `FEATURE_TIERS`. */
export const PLAN_STATES = {
  free: { steps: [], allows: TRIAL },
  'trial used': { steps: ['selfSend'], allows: [] },
  Pro: { steps: ['buy', 'send'], allows: ALL },
  cancelled: { steps: ['buy', 'send', 'cancel'], allows: ALL },
  grace: { steps: ['buy', 'send', 'grace'], allows: ALL },
  expired: { steps: ['buy', 'send', 'expire'], allows: [] },
  refunded: { steps: ['buy', 'send', 'refund'], allows: [] },
  'expired before any invoice': { steps: ['buy', 'expire'], allows: TRIAL },
};

/** Invoices a new $225.00 stop, and gives the API's answer. */
export async function invoiceNewStop(driver, fields = {}) {
  const { stop, broker } = await saveStop(driver, aDetail(undefined, { loadNo: '1001' }));
  return driver.put(`/claims/${randomUUID()}`, { stopId: stop.id, to: broker.email, ...fields });
}

/** Takes an account through the steps by the API alone. */
export async function takeSteps(server, driver, steps) {
  const actions = {
    buy: () => driver.post('/billing/receipts', { store: 'local', plan: 'monthly' }),
    send: () => invoiceNewStop(driver),
    selfSend: () => invoiceNewStop(driver, { selfSentAt: new Date(server.clock.now()).toISOString() }),
  };
  for (const step of steps) {
    okBody(await (actions[step]?.() ?? driver.post('/billing/local/events', { event: step })));
    await server.runJobs();
  }
}
