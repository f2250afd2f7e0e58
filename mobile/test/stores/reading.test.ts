import { randomUUID } from 'node:crypto';
import { DAY_MS, reportablePeriod, toInstant, weeklyReport } from '@detention/core';
import { aDetail, chicago } from '@detention/core/testing';
import { okBody, saveStop, startTestServer, type TestServer } from '@detention/server/testing';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { startPhone, type Phone } from './support/phone';

const day = (n: number) => toInstant(Date.parse(chicago('14:00')) + n * DAY_MS);

/** The day on which each was billed, and those of its payments. Today is day 100. */
const CLAIMS = [[0], [1, 5], [2, 6], [3, 95], [4, 7, 96], [90], [91, 99]];

let server: TestServer;
let phone: Phone;
let plannedId: string;

beforeAll(async () => {
  server = await startTestServer({ now: day(100), preload: false });
  const driver = await server.signUp();
  for (const [billed, ...paid] of CLAIMS) {
    const { stop, broker } = await saveStop(driver);
    const path = `/claims/${randomUUID()}`;
    okBody(await driver.put(path, { stopId: stop.id, to: broker!.email, selfSentAt: day(billed) }));
    for (const n of paid)
      okBody(await driver.put(path, { payment: { id: `${n}`, cents: 1_000 + n, receivedAt: day(n) } }));
  }
  plannedId = (await saveStop(driver, aDetail({}, { appointmentAt: day(100) }))).stop.id;
  phone = await startPhone(server, driver);
  await phone.sync();
  await phone.account.toInvoice.settled();
});
afterAll(async () => {
  phone.kill();
  await server.close();
});

/** The statements with parameters that run during some work. */
async function statementsOf(work: () => Promise<unknown>) {
  const exec = vi.spyOn(phone.hardware.sqlite, 'exec');
  await work();
  const { calls } = exec.mock;
  exec.mockRestore();
  return calls.filter(([, params]) => params);
}

it('reports the last weeks from their own claims alone, and knows that there are earlier ones', async () => {
  const [recent, all] = [await phone.account.reports.readLedger(8), await phone.account.reports.readLedger()];
  expect([recent.claims.length, all.claims.length]).toEqual([5, 7]);
  const report = weeklyReport(recent.claims, recent.today, 8);
  expect(report).toEqual(weeklyReport(all.claims, all.today, 8));
  expect(report.total).toMatchObject({ claimsBilled: 2, paidCents: 1_095 + 1_096 + 1_099 });
  expect(reportablePeriod(recent.claims, recent.today).firstDay).toBeLessThan(report.total.firstDay);
});

it('takes a page of stops from an index, and sorts no history', async () => {
  const [[sql, params]] = await statementsOf(() => phone.account.lists.stops(5));
  const [plan] = phone.hardware.sqlite.exec(`EXPLAIN QUERY PLAN ${sql}`, params);
  expect(plan.values.join()).toContain('records_in_order');
  expect(plan.values.join()).not.toContain('TEMP B-TREE');
});

it('shows a stamp after one write and one read', async () => {
  const { stops, stamping } = phone.account;
  const shown = new Promise((resolve) => stops.store.subscribe(resolve));
  const statements = await statementsOf(() => (void stamping.tap(plannedId, 'arrived'), shown));
  expect(statements.map(([sql]) => sql.split(' ')[0])).toEqual(['INSERT', 'SELECT']);
  expect(stops.store.getState().details[plannedId]?.stamps).toHaveLength(1);
});
