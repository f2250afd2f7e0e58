import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { toInstant, type Session } from '@detention/core';
import { and, desc, eq, inArray, lt, or, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { sessions } from '../db/tables/auth';
import { users, type UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import { ApiError, signedOut } from '../http/errors';
import { toUser } from '../rows/user';
import { fateOf } from './fate';
import type { Tokens } from './tokens';

const MAX_SESSIONS_PER_ACCOUNT = 50;

export interface Sessions {
  begin(tx: Db, user: UserRow): Promise<Session>;
  /** With `userId`, a refusal says whether the account was deleted, so that a phone can drop its copy. */
  refresh(refreshToken: string, userId?: string): Promise<Session>;
  end(refreshToken: string): Promise<void>;
}

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

/** A sign-in's own token is random. Each later one is "<session>.<generation>.<signature>". */
const generationOf = (token: string): number => Number(token.split('.')[1] ?? 0);

export function createSessions({ db, clock }: Context, tokens: Tokens): Sessions {
  const tokenFor = (id: string, generation: number): string =>
    `${id}.${generation}.${tokens.derive('next refresh token', `${id}.${generation}`)}`;

  /** A token that this server signed and that lies ahead of its session shows a restore, which signs nobody out. */
  function holding(refreshToken: string): SQL | undefined {
    const hash = hashOf(refreshToken);
    const [id = ''] = refreshToken.split('.');
    const generation = generationOf(refreshToken);
    const isSigned = hash === hashOf(tokenFor(id, generation));
    const isAhead = isSigned ? and(eq(sessions.id, id), lt(sessions.generation, generation)) : undefined;
    return or(eq(sessions.tokenHash, hash), eq(sessions.previousTokenHash, hash), isAhead);
  }

  const toSession = (id: string, refreshToken: string, user: UserRow): Session => ({
    accessToken: tokens.signAccess({ userId: user.id, sessionId: id }),
    refreshToken,
    user: toUser(user, clock()),
  });

  return {
    async begin(tx, user) {
      const surplus = tx
        .select({ id: sessions.id })
        .from(sessions)
        .where(eq(sessions.ownerId, user.id))
        .orderBy(desc(sessions.usedAt))
        .offset(MAX_SESSIONS_PER_ACCOUNT - 1);
      await tx.delete(sessions).where(inArray(sessions.id, surplus));
      const id = randomUUID();
      const refreshToken = randomBytes(32).toString('base64url');
      await tx
        .insert(sessions)
        .values({ id, ownerId: user.id, tokenHash: hashOf(refreshToken), usedAt: toInstant(clock()) });
      return toSession(id, refreshToken, user);
    },

    // The successor follows from the token, so a repeated or late request can't replace the one the phone holds.
    async refresh(refreshToken, userId) {
      const [held] = await db
        .select({ id: sessions.id, user: users })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.ownerId))
        .where(holding(refreshToken));
      if (held) {
        const generation = generationOf(refreshToken) + 1;
        const successor = tokenFor(held.id, generation);
        const hashes = { tokenHash: hashOf(successor), previousTokenHash: hashOf(refreshToken) };
        const renewed = await db
          .update(sessions)
          .set({ ...hashes, generation, usedAt: toInstant(clock()) })
          .where(holding(refreshToken))
          .returning({ id: sessions.id });
        if (renewed.length > 0) return toSession(held.id, successor, held.user);
      }
      const isGone = userId !== undefined && (await fateOf(db, userId)) === 'deleted';
      throw isGone ? new ApiError(401, { code: 'account_deleted', message: 'This account was deleted.' }) : signedOut();
    },

    async end(refreshToken) {
      await db.delete(sessions).where(holding(refreshToken));
    },
  };
}
