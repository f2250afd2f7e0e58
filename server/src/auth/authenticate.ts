import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { sessions } from '../db/tables/auth';
import { users } from '../db/tables/users';
import { signedOut } from '../http/errors';
import type { App } from '../http/types';
import type { Tokens } from './tokens';

/** The session is looked up on every request, so sign-out, reset and deletion take effect at once. */
export function requireSignIn(app: App, { db }: Context, tokens: Tokens): void {
  const userOfSession = db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.ownerId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('user_of_session');

  app.decorateRequest('caller').decorateRequest('user');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && tokens.verifyAccess(token);
    if (!caller) throw signedOut();
    request.caller = caller;
    if (request.routeOptions.config.checksSessionItself) return;
    const [user] = await userOfSession.execute({ sessionId: caller.sessionId });
    if (!user) throw signedOut();
    request.user = user;
  });
}
