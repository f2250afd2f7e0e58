import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { aPhoto, call, okBody, saveStop, signUpAt, uploadFile } from '../support';
import { pullPages } from '../support/inspect';
import { keepStamping, postgresRig, runCommand, startInstance, tempFolder } from './rig';

it('moves from the embedded database to PostgreSQL and back, by backups taken under writes', async () => {
  const embedded = () => ({ DATA_DIR: tempFolder(), ACCOUNT_RATE_LIMIT: '1000000000' });
  const first = embedded();
  let [settings, server] = [first as Record<string, string>, await startInstance(first)];
  const drivers = await Promise.all([1, 2, 3, 4].map(() => signUpAt(server.url)));
  const owner = await signUpAt(server.url);
  const { remoteUrl } = okBody(await uploadFile(owner, { stopId: (await saveStop(owner)).stop.id }));
  const AUTH_SECRET = readFileSync(join(first.DATA_DIR, 'auth-secret'), 'utf8');
  const stampIds = async () =>
    (await Promise.all(drivers.map((driver) => pullPages(driver))))
      .flat()
      .flatMap(({ records }) => records.stamp.map(({ id }) => id));

  for (const next of [{ ...(await postgresRig()).settings, AUTH_SECRET }, embedded(), embedded(), embedded()]) {
    const archive = join(tempFolder(), 'pay.tar.gz');
    const load = keepStamping(drivers);
    await load.untilMore(500);
    const before = await stampIds();
    const countBefore = load.count();
    await runCommand(settings, 'backup', archive);
    console.log(`${load.count() - countBefore} stamps were taken during a backup of ${before.length}`);
    await load.stop();
    await server.stop();

    await runCommand(next, 'restore', archive);
    [settings, server] = [next, await startInstance({ ...next, PORT: String(server.port) })];
    const restored = new Set(await stampIds());
    expect(before.filter((id) => !restored.has(id))).toEqual([]);
    expect((await call(remoteUrl, 'GET')).bytes).toEqual(await aPhoto());
    const authorization = `Bearer ${owner.session.accessToken}`;
    expect((await call(`${server.url}/me`, 'GET', undefined, { authorization })).status).toBe(200);
  }
});
