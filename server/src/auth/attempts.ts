import { toInstant } from '@detention/core';
import { inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { attempts } from '../db/tables/auth';
import type { Tokens } from './tokens';

export interface AttemptLimit {
  subject: string;
  most: number;
  withinMs: number;
}

export interface AttemptCounter {
  /** Counts one attempt, and says whether it is within the limit. */
  admit(limit: AttemptLimit): Promise<boolean>;
  forget(limits: AttemptLimit[]): Promise<void>;
}

export function createAttemptCounter({ db, clock }: Context, tokens: Tokens): AttemptCounter {
  const keyOf = ({ subject }: AttemptLimit): string => tokens.derive('attempts', subject);
  return {
    async admit(limit) {
      const expiresAt = toInstant(clock() + limit.withinMs);
      const isRunning = sql`${attempts.expiresAt} > ${toInstant(clock())}`;
      const counted = await db
        .insert(attempts)
        .values({ key: keyOf(limit), count: 1, expiresAt })
        .onConflictDoUpdate({
          target: attempts.key,
          set: {
            count: sql`case when ${isRunning} then ${attempts.count} + 1 else 1 end`,
            expiresAt: sql`case when ${isRunning} then ${attempts.expiresAt} else excluded.expires_at end`,
          },
        })
        .returning();
      return counted.every(({ count }) => count <= limit.most);
    },
    async forget(limits) {
      await db.delete(attempts).where(inArray(attempts.key, limits.map(keyOf)));
    },
  };
}
