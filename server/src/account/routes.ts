import { canUse, PROFILE_FIELDS, profileWriteSchema, userSchema } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/tables/users';
import { NO_CONTENT } from '../http/openapi';
import type { App } from '../http/types';
import { proRequired } from '../rows/require-feature';
import { mergeSent } from '../rows/sent';
import { toUser } from '../rows/user';
import { writeAccount } from '../rows/write-account';
import { deleteAccount } from './delete-account';

const GATED = [
  { field: 'autoDetect', feature: 'autoDetect' },
  { field: 'reminders', feature: 'dockReminders' },
] as const;

export function registerAccountRoutes(app: App, context: Context): void {
  const response = { 200: userSchema };

  app.get('/me', { schema: { summary: 'The account', response } }, ({ user }) => toUser(user, context.clock()));

  app.put(
    '/me',
    { schema: { summary: 'Change the profile', body: profileWriteSchema, response } },
    async ({ user: { id }, body }) => {
      const { saved, locked } = await writeAccount(context.db, id, async ({ tx, user }) => {
        const nowMs = context.clock();
        const stored = toUser(user, nowMs);
        const sent = { record: body, fields: Object.keys(body) };
        const wanted = mergeSent(stored, sent, PROFILE_FIELDS, nowMs);
        const refused = GATED.filter(
          ({ field, feature }) => wanted[field] && !stored[field] && !canUse(feature, user, nowMs),
        );
        const allowed = PROFILE_FIELDS.filter((name) => !refused.some(({ field }) => field === name));
        const merged = mergeSent(stored, sent, allowed, nowMs);
        const profile = Object.fromEntries(PROFILE_FIELDS.map((field) => [field, merged[field]]));
        await tx
          .update(users)
          .set({ ...profile, versions: merged.versions })
          .where(eq(users.id, id));
        return { saved: merged, locked: refused[0] };
      });
      // After the commit, so that only this field is refused.
      if (locked) throw proRequired(locked.feature, locked.field);
      return saved;
    },
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account and all that it holds', response: NO_CONTENT } },
    async ({ user }, reply) => {
      await deleteAccount(context, user.id);
      return reply.code(204).send();
    },
  );
}
