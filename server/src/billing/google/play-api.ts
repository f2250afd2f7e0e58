import { MINUTE_MS, SECOND_MS, type Clock } from '@detention/core';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { GoogleConfig } from '../../settings/billing';
import { storeUnreachable } from '../refusals';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 8 * SECOND_MS;
/** Google's answers for a token that is not this app's, or that ended over 60 days ago. */
const NO_SUCH_PURCHASE = [400, 404, 410];

const instantMsSchema = z.iso.datetime({ offset: true }).transform(Date.parse);
const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const subscriptionSchema = z.object({
  subscriptionState: z.string().default(''),
  acknowledgementState: z.string().optional(),
  startTime: instantMsSchema.optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountSchema,
  outOfAppPurchaseContext: z
    .object({ expiredPurchaseToken: z.string().optional(), expiredExternalAccountIdentifiers: accountSchema })
    .optional(),
  lineItems: z
    .object({
      productId: z.string(),
      expiryTime: instantMsSchema.optional(),
      latestSuccessfulOrderId: z.string().optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    })
    .array()
    .default([]),
});
export type PlaySubscription = z.infer<typeof subscriptionSchema>;

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Both calls reject with a 503 when Google gives no usable answer. */
export interface PlayApi {
  /** Null when Google knows no such purchase. */
  read(purchaseToken: string): Promise<PlaySubscription | null>;
  acknowledge(productId: string, purchaseToken: string): Promise<void>;
}

async function bodyOf(response: Response): Promise<string> {
  const body = await response.text();
  if (!response.ok) throw new Error(`Google answered ${response.status}.`);
  return body;
}

export function createPlayApi({ serviceAccount, apiUrl, packageName }: GoogleConfig, clock: Clock): PlayApi {
  let grant: { accessToken: string; renewAtMs: number } | null = null;

  async function accessToken(signal: AbortSignal): Promise<string> {
    if (grant && clock() < grant.renewAtMs) return grant.accessToken;
    const nowSeconds = Math.floor(clock() / SECOND_MS);
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.email)
      .setAudience(serviceAccount.tokenUrl)
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + 3_600)
      .sign(serviceAccount.privateKey);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const response = await fetch(serviceAccount.tokenUrl, { method: 'POST', body, signal });
    const granted = grantSchema.parse(JSON.parse(await bodyOf(response)));
    grant = { accessToken: granted.access_token, renewAtMs: clock() + granted.expires_in * SECOND_MS - MINUTE_MS };
    return grant.accessToken;
  }

  async function call(method: 'GET' | 'POST', path: string): Promise<Response> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const url = new URL(`/androidpublisher/v3/applications/${packageName}/purchases/${path}`, apiUrl);
    const headers = { authorization: `Bearer ${await accessToken(signal)}`, 'content-type': 'application/json' };
    const response = await fetch(url, { method, headers, body: method === 'POST' ? '{}' : null, signal });
    if (response.status === 401) grant = null;
    return response;
  }

  const asOutage = (cause: unknown): never => {
    throw storeUnreachable(cause);
  };

  return {
    read: (purchaseToken) =>
      call('GET', `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`)
        .then(async (response) =>
          NO_SUCH_PURCHASE.includes(response.status)
            ? null
            : subscriptionSchema.parse(JSON.parse(await bodyOf(response))),
        )
        .catch(asOutage),
    acknowledge: async (productId, purchaseToken) => {
      const path = `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`;
      await call('POST', path).then(bodyOf).catch(asOutage);
    },
  };
}
