import { eq } from 'drizzle-orm';
import { storePurchases, testPurchases, type TestPurchase } from '../db/tables/billing';
import { users } from '../db/tables/users';
import type { Db } from '../db/types';
import { standingOf } from './event';
import { accountPlan, type Standing } from './standing';

function testStanding({ plan, status, endsAt }: TestPurchase): Standing {
  const entitles = status !== 'expired' && status !== 'refunded';
  return { store: 'local', plan, status, isTest: true, endsMs: Date.parse(endsAt), entitles };
}

/** Works out the account's plan from all its purchases. The only writer of the plan; the account must be locked. */
export async function settlePlan(tx: Db, userId: string, nowMs: number): Promise<void> {
  const bought = await tx.select().from(storePurchases).where(eq(storePurchases.ownerId, userId));
  const tested = await tx.select().from(testPurchases).where(eq(testPurchases.ownerId, userId));
  const standings = [...bought.flatMap(({ facts }) => standingOf(facts) ?? []), ...tested.map(testStanding)];
  await tx.update(users).set(accountPlan(standings, nowMs)).where(eq(users.id, userId));
}
