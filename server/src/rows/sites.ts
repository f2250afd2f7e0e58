import { withSiteKept } from '@detention/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { facilities, stops } from '../db/tables/records';
import type { Db } from '../db/types';
import { putRow } from './ownership';
import { loadStopDetail } from './stop-detail';
import { lockAccount, type AccountWrite } from './write-account';

// Version 0.1 of the app and plain API clients store no site, so their stops read it from the facility.
const lacksSite = and(
  eq(stops.state, 'departed'),
  sql`${stops.site} ->> 'facilityId' is distinct from ${stops.facilityId}::text`,
);

/** Call it before a facility changes or loses a pin, so that the driver's finished stops there do not. */
export function keepSites(write: AccountWrite, facilityId: string): Promise<void> {
  return keepSitesWhere(write, eq(facilities.id, facilityId));
}

/** The same for every driver's stops at the facilities that match. */
export async function keepEveryonesSites(tx: Db, matches: SQL): Promise<void> {
  const owners = await tx
    .selectDistinct({ id: stops.ownerId })
    .from(stops)
    .innerJoin(facilities, eq(facilities.id, stops.facilityId))
    .where(and(lacksSite, matches))
    .orderBy(stops.ownerId);
  for (const { id } of owners) {
    const write = await lockAccount(tx, id);
    if (write) await keepSitesWhere(write, matches);
  }
}

async function keepSitesWhere(write: AccountWrite, matches: SQL): Promise<void> {
  const { tx, user } = write;
  const found = await tx
    .select({ id: stops.id })
    .from(stops)
    .innerJoin(facilities, eq(facilities.id, stops.facilityId))
    .where(and(eq(stops.ownerId, user.id), lacksSite, matches));
  for (const { id } of found) {
    const kept = withSiteKept(await loadStopDetail({ publicUrl: '' }, tx, user.id, id));
    if (kept) await putRow(write, 'stop', kept);
  }
}
