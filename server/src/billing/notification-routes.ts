import { z } from 'zod';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import type { App } from '../http/types';
import { readAppleNotification } from './apple/messages';
import { readGoogleNotification } from './google/messages';
import type { GooglePurchases } from './google/purchases';
import { createPushCheck } from './google/push-check';
import { recordEvent } from './ledger';
import { purchasesUnavailable } from './refusals';

const receivedSchema = z.object({ received: z.literal(true) });
const RECEIVED = { received: true } as const;

/** Each answers 200 only once the event is stored, since that is what stops the store from sending it again. */
export function registerNotificationRoutes(app: App, context: Context, play: GooglePurchases | null): void {
  const { apple, google } = context.config.billing;
  const isFromPubSub = google && createPushCheck(google, context.clock);

  app.post(
    '/billing/apple/notifications',
    {
      config: { public: true },
      schema: {
        summary: 'App Store Server Notifications V2',
        body: z.object({ signedPayload: z.string() }),
        response: { 200: receivedSchema },
      },
    },
    async ({ body }) => {
      if (!apple) throw purchasesUnavailable();
      const event = await readAppleNotification(body.signedPayload, apple);
      if (event) await recordEvent(context, event);
      return RECEIVED;
    },
  );

  app.post(
    '/billing/google/notifications',
    {
      config: { public: true },
      schema: {
        summary: 'Google Play real-time developer notifications, pushed by Pub/Sub',
        body: z.object({ message: z.object({ data: z.string().default('') }) }),
        response: { 200: receivedSchema },
      },
    },
    async ({ body, headers }) => {
      if (!google || !play || !isFromPubSub) throw purchasesUnavailable();
      if (!(await isFromPubSub(headers.authorization))) {
        throw new ApiError(401, { code: 'unauthorized', message: 'This push is not signed for this server.' });
      }
      const prompt = readGoogleNotification(body.message.data, google.packageName);
      if (prompt) await play.refresh(prompt);
      return RECEIVED;
    },
  );
}
