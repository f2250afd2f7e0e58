import {
  proofUrl,
  RECORD_TYPES,
  withFacts,
  type Attachment,
  type Claim,
  type RecordOf,
  type RecordType,
} from '@detention/core';
import { pickModel } from '../db/pick-model';
import { advanceNotices, claims } from '../db/tables/claims';
import { attachments, brokers, facilities, pins, ratings, stamps, stops } from '../db/tables/records';

/** What a row must hold. An attachment's address is worked out, not stored. */
type Stored<Type extends RecordType> = Omit<RecordOf<Type>, 'uploaded' | 'remoteUrl'>;

/** A record type with no table, or a field with no column, does not compile. */
export const RECORD_TABLES = {
  facility: facilities,
  pin: pins,
  broker: brokers,
  stop: stops,
  stamp: stamps,
  attachment: attachments,
  advanceNotice: advanceNotices,
  claim: claims,
  rating: ratings,
} satisfies { [Type in RecordType]: { $inferSelect: Stored<Type> } };

export type RowOf<Type extends RecordType> = (typeof RECORD_TABLES)[Type]['$inferSelect'];

/** The record in a row, without the server's own columns. */
export function toRecord<Type extends RecordType>(type: Type, row: RecordOf<Type>): RecordOf<Type> {
  const record = pickModel(RECORD_TYPES[type].schema, row as never);
  return (type === 'claim' ? withFacts(record as Claim) : record) as RecordOf<Type>;
}

export function toAttachment(row: RowOf<'attachment'>, publicUrl: string): Attachment {
  return toRecord('attachment', { ...row, uploaded: true, remoteUrl: proofUrl(publicUrl, row) });
}
