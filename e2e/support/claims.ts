import { okBody, saveStop, type TestDriver, type TestServer } from '@detention/server/testing';
import type { App } from '.';
import { onDay } from './invoicing';

export const BROKER = 'ap@broker.example';

/** Mails the $225.00 invoice on day 0, for a driver who then has Pro. The claim takes its stop's id. */
export async function sendByApi(app: App, server: TestServer, driver: TestDriver, to = BROKER) {
  await server.grantPro(driver);
  await app.setTime(onDay(0));
  const detail = await saveStop(driver);
  okBody(await driver.put(`/claims/${detail.stop.id}`, { stopId: detail.stop.id, to }));
  await server.runJobs();
  return detail;
}

export async function openClaim(app: App, driver: TestDriver) {
  await app.signIn(driver);
  await app.tab('Claims');
  await app.tap(/^Example Freight/);
}
