import {
  attachmentSchema,
  brokerSchema,
  facilitySchema,
  pinSchema,
  proofUrl,
  ratingSchema,
  stampSchema,
  stopSchema,
  type Attachment,
  type Broker,
  type Facility,
  type Pin,
  type Rating,
  type Stamp,
  type Stop,
} from '@detention/core';
import { pickModel } from '../db/pick-model';
import type { attachments } from './tables';

export const toFacility = (row: Facility): Facility => pickModel(facilitySchema, row);
export const toPin = (row: Pin): Pin => pickModel(pinSchema, row);
export const toBroker = (row: Broker): Broker => pickModel(brokerSchema, row);
export const toStop = (row: Stop): Stop => pickModel(stopSchema, row);
export const toStamp = (row: Stamp): Stamp => pickModel(stampSchema, row);
export const toRating = (row: Rating): Rating => pickModel(ratingSchema, row);

export function toAttachment(row: typeof attachments.$inferSelect, publicUrl: string): Attachment {
  return pickModel(attachmentSchema, { ...row, uploaded: true, remoteUrl: proofUrl(publicUrl, row) });
}
