import type { StopDetail } from '@detention/core';
import { and, desc, eq } from 'drizzle-orm';
import { toAdvanceNotice, toClaim } from '../claims/models';
import { advanceNotices, claims } from '../claims/tables';
import type { Context } from '../context';
import type { Db } from '../db/types';
import { toAttachment, toBroker, toFacility, toPin, toRating, toStamp, toStop } from './models';
import { missingStop } from './ownership';
import { attachments, brokers, facilities, pins, ratings, stamps, stops } from './tables';

/** Throws 404 for a stop that is not the owner's, and 410 for a deleted one. */
export async function loadStopDetail(
  { publicUrl }: Pick<Context, 'publicUrl'>,
  db: Db,
  ownerId: string,
  stopId: string,
): Promise<StopDetail> {
  const [found] = await db
    .select({ stop: stops, facility: facilities, broker: brokers, ownPin: pins, claim: claims })
    .from(stops)
    .leftJoin(facilities, eq(facilities.id, stops.facilityId))
    .leftJoin(brokers, eq(brokers.id, stops.brokerId))
    .leftJoin(pins, and(eq(pins.facilityId, stops.facilityId), eq(pins.ownerId, ownerId)))
    .leftJoin(claims, and(eq(claims.stopId, stops.id), eq(claims.ownerId, ownerId)))
    .where(and(eq(stops.id, stopId), eq(stops.ownerId, ownerId)))
    .orderBy(desc(pins.setAt), desc(pins.id))
    .limit(1);
  if (!found) throw await missingStop(db, ownerId, stopId);

  const stampRows = await db.select().from(stamps).where(eq(stamps.stopId, stopId)).orderBy(stamps.at, stamps.id);
  const attachmentRows = await db
    .select()
    .from(attachments)
    .where(eq(attachments.stopId, stopId))
    .orderBy(attachments.createdAt, attachments.id);
  const noticeRows = await db
    .select()
    .from(advanceNotices)
    .where(eq(advanceNotices.stopId, stopId))
    .orderBy(advanceNotices.createdAt, advanceNotices.id);
  const ratingRows = await db.select().from(ratings).where(eq(ratings.stopId, stopId)).orderBy(ratings.targetType);
  return {
    stop: toStop(found.stop),
    facility: found.facility && toFacility(found.facility),
    ownPin: found.ownPin && toPin(found.ownPin),
    broker: found.broker && toBroker(found.broker),
    stamps: stampRows.map(toStamp),
    attachments: attachmentRows.map((row) => toAttachment(row, publicUrl)),
    advanceNotices: noticeRows.map(toAdvanceNotice),
    claim: found.claim && toClaim(found.claim),
    ratings: ratingRows.map(toRating),
  };
}
