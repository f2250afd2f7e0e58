import { credentialsSchema } from '@detention/core';
import formbody from '@fastify/formbody';
import escapeHtml from 'escape-html';
import type { FastifyError, FastifyReply } from 'fastify';
import { z } from 'zod';
import { checkCredentials } from '../auth/credentials';
import type { Tokens } from '../auth/tokens';
import type { Context } from '../context';
import { reportFailure } from '../http/error-handler';
import { costlyPublicRoute } from '../http/guards';
import { sendPage } from '../http/page';
import type { App } from '../http/types';
import { deleteAccount } from './delete-account';

const SUBSCRIPTION_WARNING = `<p><strong>Deleting the account does not cancel a Pro subscription.</strong> The store
keeps charging until you cancel it in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or
<a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>`;

const typedEmailSchema = z.object({ email: z.string().max(254) }).catch({ email: '' });

function sendForm(reply: FastifyReply, email = '', failure = ''): FastifyReply {
  return sendPage(
    reply,
    'Delete your account',
    `<p>This removes your profile, stops, stamps, photos, claims and ratings for good. Notices that have not gone out
are cancelled, and the proof links in your invoices stop working. Export any reports that you need first.</p>
${SUBSCRIPTION_WARNING}
<form method="post">
${failure && `<p role="alert">${escapeHtml(failure)}</p>`}
<label>Email <input name="email" type="email" autocomplete="username" required value="${escapeHtml(email)}"></label>
<label>Password <input name="password" type="password" autocomplete="current-password" required></label>
<button>Delete my account for good</button>
</form>
<p>Forgot your password? <a href="/">Reset it on the sign-in screen</a>, then come back here.</p>`,
  );
}

/** The stores require a way to delete an account without the app. */
export async function registerDeletionPage(app: App, context: Context, tokens: Tokens): Promise<void> {
  await app.register(formbody);
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, problem } = reportFailure(error, request);
    return sendForm(reply.code(status), typedEmailSchema.parse(request.body).email, problem.message);
  });

  app.get('/delete-account', { config: { public: true }, schema: { hide: true } }, (_request, reply) =>
    sendForm(reply),
  );

  app.post(
    '/delete-account',
    { config: costlyPublicRoute(context), schema: { hide: true, body: credentialsSchema } },
    async ({ body, ip }, reply) => {
      const user = await checkCredentials(context, tokens, body, ip);
      await deleteAccount(context, user.id);
      return sendPage(
        reply,
        'Your account is deleted',
        `<p>Your records and files are gone from the server. Uninstall the app to remove the copy on your phone.</p>
${SUBSCRIPTION_WARNING}`,
      );
    },
  );
}
