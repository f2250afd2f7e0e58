import { randomUUID } from 'node:crypto';
import type { StopDetail } from '@detention/core';
import { aBroker, aDetail } from '@detention/core/testing';
import sharp from 'sharp';
import { brokers } from '../../src/db/tables/records';
import type { Db } from '../../src/db/types';
import { writeAccount } from '../../src/rows/write-account';
import { okBody, type TestDriver } from './client';

/** Posts a stop with its facility, broker and stamps: by default the $225.00 example. */
export async function saveStop(driver: TestDriver, detail: StopDetail = aDetail()) {
  if (detail.facility?.source === 'user') okBody(await driver.post('/facilities', detail.facility));
  if (detail.broker) okBody(await driver.post('/brokers', detail.broker));
  okBody(await driver.post('/stops', detail.stop));
  for (const stamp of detail.stamps) okBody(await driver.post('/stamps', stamp));
  return detail;
}

export const aPhoto = (format: 'jpeg' | 'png' = 'jpeg', background = '#c8d2dc') =>
  sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .toFormat(format)
    .toBuffer();

export async function uploadFile(driver: TestDriver, fields: Record<string, string>, bytes?: Buffer) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), kind: 'bol', ...fields })) form.append(name, value);
  form.append('file', new Blob([bytes ?? (await aPhoto())]), 'upload');
  return driver.post('/attachments', form);
}

/** All in one revision, and so on one page of the sync. */
export const addBrokers = ({ db }: { db: Db }, ownerId: string, length: number) =>
  writeAccount(db, ownerId, ({ tx, revision }) =>
    tx.insert(brokers).values(Array.from({ length }, () => ({ ...aBroker(), ownerId, revision }))),
  );
