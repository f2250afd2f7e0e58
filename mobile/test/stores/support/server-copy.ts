import { recordTypeSchema, type RecordLists } from '@detention/core';
import { okBody, type TestDriver } from '@detention/server/testing';

/** Everything that the server holds for the account. */
export async function serverCopy(driver: TestDriver) {
  const copy = Object.fromEntries(recordTypeSchema.options.map((type) => [type, []]));
  for (let page = { cursor: 0, more: true, records: copy }; page.more;) {
    page = okBody(await driver.get(`/sync?since=${page.cursor}`));
    for (const type of recordTypeSchema.options) copy[type].push(...page.records[type]);
  }
  return copy as RecordLists;
}

export const byId = <Item extends { id: string }>(items: Item[]) => [...items].sort((a, b) => a.id.localeCompare(b.id));
