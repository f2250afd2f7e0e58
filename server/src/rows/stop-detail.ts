import { ownPinFor, type StopDetail } from '@detention/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { advanceNotices, claims } from '../db/tables/claims';
import { attachments, brokers, facilities, pins, ratings, stamps, stops } from '../db/tables/records';
import type { Db } from '../db/types';
import { toAttachment, toRecord } from './models';
import { missingStop } from './ownership';

type DetailReader = (publicUrl: string, ownerId: string, stopId: string) => Promise<StopDetail>;

// Building these queries takes longer than running them, and every stamp in the process would wait for it.
const readers = new WeakMap<Db, DetailReader>();

/** Throws 404 for a stop that is not the owner's, and 410 for a deleted one. */
export function loadStopDetail(
  { publicUrl }: Pick<Context, 'publicUrl'>,
  db: Db,
  ownerId: string,
  stopId: string,
): Promise<StopDetail> {
  const read = readers.get(db) ?? prepareReader(db);
  readers.set(db, read);
  return read(publicUrl, ownerId, stopId);
}

function prepareReader(db: Db): DetailReader {
  const [owner, id] = [sql.placeholder('ownerId'), sql.placeholder('stopId')];
  const stopQuery = db
    .select({ stop: stops, facility: facilities, broker: brokers, pin: pins, claim: claims })
    .from(stops)
    .leftJoin(facilities, eq(facilities.id, stops.facilityId))
    .leftJoin(brokers, eq(brokers.id, stops.brokerId))
    .leftJoin(pins, and(eq(pins.facilityId, stops.facilityId), eq(pins.ownerId, owner)))
    .leftJoin(claims, and(eq(claims.stopId, stops.id), eq(claims.ownerId, owner)))
    .where(and(eq(stops.id, id), eq(stops.ownerId, owner)))
    .prepare('detail_stop');
  const stampQuery = db
    .select()
    .from(stamps)
    .where(eq(stamps.stopId, id))
    .orderBy(stamps.at, stamps.id)
    .prepare('detail_stamps');
  const attachmentQuery = db
    .select()
    .from(attachments)
    .where(eq(attachments.stopId, id))
    .orderBy(attachments.createdAt, attachments.id)
    .prepare('detail_attachments');
  const noticeQuery = db
    .select()
    .from(advanceNotices)
    .where(eq(advanceNotices.stopId, id))
    .orderBy(advanceNotices.createdAt, advanceNotices.id)
    .prepare('detail_notices');
  const ratingQuery = db
    .select()
    .from(ratings)
    .where(eq(ratings.stopId, id))
    .orderBy(ratings.targetType)
    .prepare('detail_ratings');

  return async (publicUrl, ownerId, stopId) => {
    const rowPerPin = await stopQuery.execute({ ownerId, stopId });
    const [found] = rowPerPin;
    if (!found) throw await missingStop(db, ownerId, stopId);
    const stamped = (await stampQuery.execute({ stopId })).map((row) => toRecord('stamp', row));
    const ownPins = rowPerPin.flatMap(({ pin }) => (pin ? [toRecord('pin', pin)] : []));
    return {
      stop: toRecord('stop', found.stop),
      facility: found.facility && toRecord('facility', found.facility),
      ownPin: ownPinFor(stamped, ownPins),
      broker: found.broker && toRecord('broker', found.broker),
      stamps: stamped,
      attachments: (await attachmentQuery.execute({ stopId })).map((row) => toAttachment(row, publicUrl)),
      advanceNotices: (await noticeQuery.execute({ stopId })).map((row) => toRecord('advanceNotice', row)),
      claim: found.claim && toRecord('claim', found.claim),
      ratings: (await ratingQuery.execute({ stopId })).map((row) => toRecord('rating', row)),
    };
  };
}
