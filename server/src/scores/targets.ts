import {
  brokerPool,
  contactKey,
  facilityPool,
  searchWords,
  US_STATES,
  type ScorePool,
  type TargetType,
} from '@detention/core';
import { and, eq, inArray, or, type SQLWrapper } from 'drizzle-orm';
import publicMailDomains from 'email-providers/all.json' with { type: 'json' };
import { v5 as uuidFromName } from 'uuid';
import { brokers, facilities } from '../db/tables/records';
import type { Db } from '../db/types';
import { isPreloaded } from '../directory/shared-rows';

const POOL_NAMESPACE = 'b0a4d6c2-8e31-4f7d-a5c9-71e2f3d40b68';
const PUBLIC_MAIL_DOMAINS = new Set(publicMailDomains);

/** A broker or facility as one driver has it, with the pool that it belongs to. */
export interface Target {
  targetType: TargetType;
  targetId: string;
  publicTargetId: string | null;
  homeId: string;
  contactId: string | null;
  isCompanyContact: boolean;
  name: string;
  detail: string | null;
}

type Contact = Pick<Target, 'contactId' | 'isCompanyContact'>;

export function contactOf(email: string): Contact {
  const key = contactKey(email, PUBLIC_MAIL_DOMAINS);
  return { contactId: uuidFromName(key, POOL_NAMESPACE), isCompanyContact: key.startsWith('domain:') };
}

function toTarget(targetType: TargetType, targetId: string, { key, name, detail }: ScorePool): Target {
  const homeId = uuidFromName(key, POOL_NAMESPACE);
  return { targetType, targetId, publicTargetId: null, homeId, name, detail, contactId: null, isCompanyContact: false };
}

/** Those of the ids that this account may see. */
export async function loadTargets(
  db: Db,
  ownerId: string,
  ids: Partial<Record<TargetType, string[] | SQLWrapper>>,
): Promise<Target[]> {
  const brokerRows = ids.broker
    ? await db
        .select()
        .from(brokers)
        .where(and(eq(brokers.ownerId, ownerId), inArray(brokers.id, ids.broker)))
    : [];
  const facilityRows = ids.facility
    ? await db
        .select()
        .from(facilities)
        .where(and(or(eq(facilities.ownerId, ownerId), isPreloaded), inArray(facilities.id, ids.facility)))
    : [];
  return [
    ...brokerRows.map((row) => ({
      ...toTarget('broker', row.id, brokerPool(row, PUBLIC_MAIL_DOMAINS)),
      ...contactOf(row.email),
    })),
    ...facilityRows.map((row) => ({
      ...toTarget('facility', row.id, facilityPool(row)),
      publicTargetId: row.ownerId === null ? row.id : null,
    })),
  ];
}

export function targetWords({ name, detail }: Pick<Target, 'name' | 'detail'>): string {
  const stateName = US_STATES[detail?.slice(-2) ?? '']?.name;
  return searchWords([name, detail, stateName, detail?.replace('MC ', 'MC')].filter(Boolean).join(' '));
}
