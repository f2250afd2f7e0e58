import { PROFILE_FIELDS, profileWriteSchema, userSchema } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/tables/users';
import { NO_CONTENT } from '../http/openapi';
import type { App } from '../http/types';
import { requireFeature } from '../rows/require-feature';
import { mergeSent } from '../rows/sent';
import { toUser } from '../rows/user';
import { writeAccount } from '../rows/write-account';
import { deleteAccount } from './delete-account';

export function registerAccountRoutes(app: App, context: Context): void {
  const response = { 200: userSchema };

  app.get('/me', { schema: { summary: 'The account', response } }, ({ user }) => toUser(user, context.clock()));

  app.put(
    '/me',
    { schema: { summary: 'Change the profile', body: profileWriteSchema, response } },
    ({ user: { id }, body }) =>
      writeAccount(context.db, id, async ({ tx, user }) => {
        const stored = toUser(user, context.clock());
        const merged = mergeSent(stored, { record: body, fields: Object.keys(body) }, PROFILE_FIELDS, context.clock());
        if (merged.autoDetect && !stored.autoDetect) requireFeature(context, user, 'autoDetect');
        if (merged.reminders && !stored.reminders) requireFeature(context, user, 'dockReminders');
        const profile = Object.fromEntries(PROFILE_FIELDS.map((field) => [field, merged[field]]));
        await tx
          .update(users)
          .set({ ...profile, versions: merged.versions })
          .where(eq(users.id, id));
        return merged;
      }),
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
