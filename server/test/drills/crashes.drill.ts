import { expect, it } from 'vitest';
import { signUpAt } from '../support';
import { keepStamping, postgresRig, startInstance, tempFolder } from './rig';

const KILLS = 30;

const fourDrivers = (url: string) => Promise.all([1, 2, 3, 4].map(() => signUpAt(url)));

it.each([
  ['the embedded database', async () => ({ DATA_DIR: tempFolder(), ACCOUNT_RATE_LIMIT: '1000000000' })],
  ['PostgreSQL', async () => (await postgresRig()).settings],
])(`loses no acknowledged stamp over ${KILLS} kills on %s`, async (_name, prepare) => {
  const settings = await prepare();
  let server = await startInstance(settings);
  const load = keepStamping(await fourDrivers(server.url));
  for (let kill = 0; kill < KILLS; kill++) {
    await load.untilMore(20 + ((kill * 37) % 100));
    await server.stop('SIGKILL');
    server = await startInstance({ ...settings, PORT: String(server.port) });
  }
  await load.expectNoneLost();
  console.log(`${load.count()} stamps acknowledged, and all found`);
});

it('stays up and loses no acknowledged stamp while PostgreSQL restarts and crashes', async () => {
  const { postgres, settings } = await postgresRig();
  const server = await startInstance(settings);
  const load = keepStamping(await fourDrivers(server.url));
  for (let round = 0; round < 20; round++) {
    await load.untilMore(100);
    await postgres.restart(round % 2 ? 'fast' : 'immediate');
  }
  await load.untilMore(100);
  await load.expectNoneLost();
  expect(await server.stop()).toBe(0);
  console.log(`${load.count()} stamps acknowledged, and all found`);
});
