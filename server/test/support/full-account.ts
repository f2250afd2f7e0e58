import { randomUUID } from 'node:crypto';
import { JOLIET } from '@detention/core/testing';
import { okBody } from './client';
import { saveStop, uploadFile } from './records';
import type { TestServer } from './test-server';

/** A Pro account with one of every kind of record, and the body that wrote each, by route. */
export async function fullAccount(server: TestServer) {
  const driver = await server.signUp();
  okBody(await driver.post('/billing/receipts', { store: 'local', plan: 'yearly' }));
  okBody(await driver.put('/me', { name: `Driver ${driver.id}` }));
  const { stop, facility, broker, stamps } = await saveStop(driver);
  const stopId = stop.id;
  const bodies = {
    '/facilities': facility!,
    '/brokers': broker!,
    '/stops': stop,
    '/stamps': stamps[0]!,
    '/pins': { id: randomUUID(), facilityId: facility!.id, ...JOLIET, setAt: stop.createdAt },
    '/ratings': { id: randomUUID(), stopId, targetType: 'broker', targetId: broker!.id, stars: 4 },
    '/advance-notices': { id: randomUUID(), stopId, to: broker!.email },
    '/attachments': { id: randomUUID(), stopId, kind: 'bol' },
    '/claims': { id: randomUUID(), stopId, to: broker!.email },
  };
  okBody(await driver.post('/pins', bodies['/pins']));
  okBody(await driver.post('/ratings', bodies['/ratings']));
  const attachment = okBody(await uploadFile(driver, bodies['/attachments']));
  // A notice can only go out while the truck is on site.
  okBody(await driver.delete(`/stamps/${stamps.at(-1)!.id}`));
  okBody(await driver.post('/advance-notices', bodies['/advance-notices']));
  await server.runJobs();
  okBody(await driver.post('/stamps', { ...stamps.at(-1), id: randomUUID() }));
  okBody(await driver.put(`/claims/${bodies['/claims'].id}`, bodies['/claims']));
  return { driver, bodies, attachment };
}
