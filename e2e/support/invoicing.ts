import { DAY_MS, type StopDetail } from '@detention/core';
import { aDetail, chicago } from '@detention/core/testing';
import { saveStop, type TestDriver } from '@detention/server/testing';
import { expect, type App } from '.';

export const onDay = (days: number) => Date.parse(chicago('14:00')) + days * DAY_MS;

/** Signs in on day 0 with a finished stop, by default the $225.00 one, and opens its summary. */
export async function openFinishedStop(app: App, driver: TestDriver, detail: StopDetail = aDetail()) {
  await app.setTime(onDay(0));
  await saveStop(driver, detail);
  await app.signIn(driver);
  await app.tab('Stops');
  await app.tap(/^Joliet Cold Storage/);
  return detail;
}

/** A label with its value beside it. It may have to wait for a first PDF on a busy machine. */
export const seesLine = (app: App, label: string, value: string) =>
  expect(app.text(new RegExp(`^${label}$`)).locator('..')).toHaveText(label + value, { timeout: 60_000 });
