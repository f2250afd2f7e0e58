import type { Position, StampKind } from '@detention/core';
import { chicago } from '@detention/core/testing';
import type { TestServer } from '@detention/server/testing';
import { expect, onTestFinished } from 'vitest';
import { GOOD_FIX } from './fake-device';
import { startPhone } from './phone';

/** A new driver at 07:00 on a phone of their own, with the steps of a day at the docks. */
export async function startDriving(server: TestServer) {
  server.clock.set(chicago('07:00'));
  const driver = await server.signUp();
  async function addPhone() {
    const phone = await startPhone(server, driver);
    onTestFinished(phone.kill);
    await phone.sync();
    return phone;
  }
  const phone = await addPhone();
  const question = () => phone.account.pinCheck.store.getState().questions[0];

  return {
    driver,
    phone,
    addPhone,
    question,
    currentId: () => phone.account.stops.store.getState().currentId,
    moveTo: (position: Position) => void (phone.hardware.locate = async () => ({ ...GOOD_FIX, ...position })),
    addFacility: (fields = {}) =>
      phone.account.directory.save({
        name: 'Joliet Cold Storage',
        city: 'Joliet',
        state: 'IL',
        pin: GOOD_FIX,
        ...fields,
      }),
    plan: (facilityId: string, time = '08:00', fields = {}) =>
      phone.account.planning.plan({
        facilityId,
        appointmentAt: chicago(time),
        freeMin: 120,
        rateCents: 7500,
        ...fields,
      }),
    stampAt(stopId: string, kind: StampKind, time: string, day?: string) {
      server.clock.set(chicago(time, day));
      return phone.stamp(stopId, kind);
    },
    async answer(choice) {
      await expect.poll(question, { interval: 1 }).toBeDefined();
      question()!.answer(choice);
      await phone.pass();
    },
  };
}
