import { randomUUID } from 'node:crypto';
import { DAY_MS, FEATURE_TIERS, toInstant } from '@detention/core';
import { okBody, saveStop, startTestServer, uploadFile } from '@detention/server/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PLAN_STATES, invoiceNewStop, takeSteps } from './support/plan-states';

const NOW = '2027-01-06T12:00:00Z';
let server;

beforeAll(async () => void (server = await startTestServer({ preload: false })));
afterAll(() => server.close());

function isAllowed(answer) {
  if (answer.status === 402 && answer.body.code === 'pro_required') return false;
  okBody(answer);
  return true;
}

/** Each tries its feature. Those that end the trial come last. */
const GATED = {
  autoDetect: async (driver) => isAllowed(await driver.put('/me', { autoDetect: true })),
  dockReminders: async (driver) => isAllowed(await driver.put('/me', { reminders: true })),
  eldLog: async (driver, { stop }) => isAllowed(await uploadFile(driver, { stopId: stop.id, kind: 'eld' })),
  allScores: async (driver) => isAllowed(await driver.get('/scores?scope=all')),
  async followUpNotices(driver) {
    server.clock.advance(3 * DAY_MS);
    await server.runJobs();
    return okBody(await driver.get('/sync?since=0')).records.claim.some(({ noticesSent }) => noticesSent > 1);
  },
  sendInvoice: async (driver) => isAllowed(await invoiceNewStop(driver)),
};

const FREE = {
  stamps: (driver, { stamps }) => driver.post('/stamps', stamps[0]),
  bolPhotos: (driver, { stop }) => uploadFile(driver, { stopId: stop.id, kind: 'bol' }),
  advanceNotice: (driver, { stop, broker }) =>
    driver.post('/advance-notices', { id: randomUUID(), stopId: stop.id, to: broker.email }),
  invoicePdf: (driver, { stop }) => driver.get(`/stops/${stop.id}/invoice.pdf`),
  directory: (driver) => driver.get('/facilities'),
  ownScores: (driver, { broker }) => driver.get(`/scores?targetId=${broker.id}`),
  selfSentClaim: (driver) => invoiceNewStop(driver, { selfSentAt: toInstant(server.clock.now()) }),
};

test('every feature that involves the server is walked', () => {
  const walked = [...Object.keys(GATED), ...Object.keys(FREE), 'openStopReminder', 'reports'];
  expect(walked.sort()).toEqual(Object.keys(FEATURE_TIERS).sort());
});

async function walk(driver) {
  const detail = await saveStop(driver);
  const allowed = [];
  for (const [feature, tries] of Object.entries(GATED)) if (await tries(driver, detail)) allowed.push(feature);
  for (const [feature, tries] of Object.entries(FREE))
    expect(isAllowed(await tries(driver, detail)), feature).toBe(true);
  return allowed.sort();
}

test.each(Object.entries(PLAN_STATES))('the API gives a driver who is %s just their features', async (_name, state) => {
  server.clock.set(NOW);
  const driver = await server.signUp();
  await takeSteps(server, driver, state.steps);
  expect(await walk(driver)).toEqual(state.allows.toSorted());
});

test('Pro that runs out locks everything with no event, and buying again resumes the notices', async () => {
  server.clock.set(NOW);
  const driver = await server.signUp();
  await takeSteps(server, driver, ['buy', 'send']);
  server.clock.advance(30 * DAY_MS);
  expect(await walk(driver)).toEqual([]);
  await takeSteps(server, driver, ['buy']);
  expect(await walk(driver)).toEqual(PLAN_STATES.Pro.allows.toSorted());
});
