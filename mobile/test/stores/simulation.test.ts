import { chicago } from '@detention/core/testing';
import { startTestServer } from '@detention/server/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { schedules } from './support/schedules';
import { simulate } from './support/simulation';

const SCHEDULES = Number(process.env.SCHEDULES ?? 20);

const server = await startTestServer({ now: chicago('07:00'), preload: false });
afterAll(() => server.close());

test(
  `over ${SCHEDULES} schedules no stamp or photo is lost, doubled or re-timed, nothing is mailed twice, and all ends equal`,
  { timeout: SCHEDULES * 20_000 },
  async () => {
    const totals = { stamps: 0, setAside: 0, photos: 0, mails: 0, restores: 0 };
    const property = fc.asyncProperty(schedules, async (schedule) => {
      for (const [name, count] of Object.entries(await simulate(server, schedule))) totals[name] += count;
    });
    await fc.assert(property, { numRuns: SCHEDULES, endOnFailure: true });
    console.info(totals);
    expect(Math.min(...Object.values(totals))).toBeGreaterThan(0);
  },
);

const STAMPS = "type = 'stamp' AND json_array_length(data, '$.edits') = 0 AND data ->> '$.versions.setAside' IS NULL";
const NEW_ID = 'lower(hex(randomblob(4))) || substr(id, 9)';

test.each([
  ['forgets its stamps', `DELETE FROM outbox WHERE ${STAMPS}`, 'lost'],
  [
    'times its stamps anew',
    `UPDATE outbox SET data = json_set(data, '$.at', strftime('%Y-%m-%dT%H:%M:%fZ', data ->> '$.at', '+1 second')) WHERE ${STAMPS}`,
    're-timed',
  ],
  [
    'sends its stamps again under new ids',
    `INSERT INTO outbox (owner, type, id, parent_id, data, removes)
     WITH copies AS MATERIALIZED (SELECT *, ${NEW_ID} AS new_id FROM outbox WHERE ${STAMPS})
     SELECT owner, type, new_id, parent_id, json_set(data, '$.id', new_id), 0 FROM copies`,
    'doubled',
  ],
])('the simulation catches an outbox that %s at a restart', async (_, sql, fault) => {
  const sabotage = ({ sqlite }) => sqlite.exec(`SAVEPOINT killed; ROLLBACK; ${sql}`);
  const isCaught = (schedule) =>
    simulate(server, schedule, sabotage).then(
      () => false,
      ({ message }) => message.includes(`a stamp was ${fault}`),
    );
  let caught = false;
  for (const schedule of fc.sample(schedules, 20)) caught ||= await isCaught(schedule);
  expect(caught).toBe(true);
});
