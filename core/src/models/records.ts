import { z } from 'zod';
import { attachmentSchema, type Attachment } from './attachment';
import { brokerSchema, type Broker } from './broker';
import { advanceNoticeSchema, claimSchema, type AdvanceNotice, type Claim } from './claim';
import { facilitySchema, pinSchema, type Facility, type Pin } from './facility';
import { ratingSchema, type Rating } from './rating';
import { stampSchema, type Stamp } from './stamp';
import { stopSchema, type Stop } from './stop';

/** Every kind of record that an account owns and syncs. */
export const recordListsSchema = z.object({
  facility: z.array(facilitySchema),
  pin: z.array(pinSchema),
  broker: z.array(brokerSchema),
  stop: z.array(stopSchema),
  stamp: z.array(stampSchema),
  attachment: z.array(attachmentSchema),
  advanceNotice: z.array(advanceNoticeSchema),
  claim: z.array(claimSchema),
  rating: z.array(ratingSchema),
});
export type RecordLists = z.infer<typeof recordListsSchema>;

export const recordTypeSchema = recordListsSchema.keyof();
export type RecordType = keyof RecordLists;
export type RecordOf<Type extends RecordType> = RecordLists[Type][number];

export const RECORD_PATHS: Record<RecordType, string> = {
  facility: '/facilities',
  pin: '/pins',
  broker: '/brokers',
  stop: '/stops',
  stamp: '/stamps',
  attachment: '/attachments',
  advanceNotice: '/advance-notices',
  claim: '/claims',
  rating: '/ratings',
};

/** A stop with everything that belongs to it: what the rules, screens and documents work from. */
export interface StopDetail {
  stop: Stop;
  facility: Facility | null;
  /** The driver's newest own pin for the facility. */
  ownPin: Pin | null;
  broker: Broker | null;
  stamps: Stamp[];
  attachments: Attachment[];
  advanceNotices: AdvanceNotice[];
  claim: Claim | null;
  ratings: Rating[];
}
