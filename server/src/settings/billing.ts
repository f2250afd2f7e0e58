import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { BillingPlan } from '@detention/core';
import { z } from 'zod';

/** SHA-256 of Apple Root CA - G3, which expires in 2039. */
export const APPLE_ROOT_SHA256 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

/** The plan that each of the stores' product ids stands for. */
export type Products = Map<string, BillingPlan>;

export interface AppleConfig {
  bundleId: string;
  appId: number;
  rootSha256: string;
  products: Products;
}

export interface GoogleConfig {
  packageName: string;
  serviceAccount: { email: string; privateKey: KeyObject; tokenUrl: string };
  pushEmail: string;
  pushAudience: string;
  apiUrl: string;
  certsUrl: string;
  products: Products;
}

export interface BillingConfig {
  local: 'anyone' | 'loopback' | 'nobody';
  apple: AppleConfig | null;
  google: GoogleConfig | null;
}

const keyFileSchema = z.object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() });

const serviceAccountSchema = z.string().transform((path, context) => {
  try {
    const key = keyFileSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
    return { email: key.client_email, privateKey: createPrivateKey(key.private_key), tokenUrl: key.token_uri };
  } catch {
    context.addIssue('Must be the path of a Google service account’s JSON key file.');
    return z.NEVER;
  }
});

const SET_TOGETHER = [
  ['APPLE_BUNDLE_ID', 'APPLE_APP_ID'],
  ['GOOGLE_PACKAGE_NAME', 'GOOGLE_SERVICE_ACCOUNT_FILE', 'GOOGLE_PUSH_EMAIL', 'GOOGLE_PUSH_AUDIENCE'],
] as const;

const LOCAL_BUYERS = { '1': 'anyone', loopback: 'loopback', '0': 'nobody' } as const;

export const billingSettings = z
  .object({
    LOCAL_BILLING: z.enum(['1', 'loopback', '0'], 'Must be 1, loopback or 0.').default('0'),
    PUBLIC_URL: z.string().optional(),
    MONTHLY_PRODUCT_ID: z.string().default('pro_monthly'),
    YEARLY_PRODUCT_ID: z.string().default('pro_yearly'),
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_APP_ID: z.string().regex(/^\d+$/, 'Must be the app’s numeric Apple ID.').transform(Number).optional(),
    GOOGLE_PACKAGE_NAME: z.string().optional(),
    GOOGLE_SERVICE_ACCOUNT_FILE: serviceAccountSchema.optional(),
    GOOGLE_PUSH_EMAIL: z.email().optional(),
    GOOGLE_PUSH_AUDIENCE: z.string().optional(),
    GOOGLE_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
    GOOGLE_CERTS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
  })
  .superRefine((env, context) => {
    for (const names of SET_TOGETHER) {
      const given = names.find((name) => env[name] !== undefined);
      for (const name of names.filter((name) => given && env[name] === undefined)) {
        context.addIssue({ code: 'custom', path: [name], message: `Must be set together with ${given}.` });
      }
    }
    if (env.MONTHLY_PRODUCT_ID === env.YEARLY_PRODUCT_ID) {
      context.addIssue({ code: 'custom', path: ['YEARLY_PRODUCT_ID'], message: 'Must differ from the monthly one.' });
    }
  })
  .transform((env): { billing: BillingConfig } => {
    const products: Products = new Map([
      [env.MONTHLY_PRODUCT_ID, 'monthly'],
      [env.YEARLY_PRODUCT_ID, 'yearly'],
    ]);
    const { APPLE_BUNDLE_ID: bundleId, APPLE_APP_ID: appId } = env;
    const { GOOGLE_PACKAGE_NAME: packageName, GOOGLE_SERVICE_ACCOUNT_FILE: serviceAccount } = env;
    const { GOOGLE_PUSH_EMAIL: pushEmail, GOOGLE_PUSH_AUDIENCE: pushAudience } = env;
    const { GOOGLE_API_URL: apiUrl, GOOGLE_CERTS_URL: certsUrl } = env;
    // Only a proxy gives this server HTTPS, and one that adds no header makes everybody look local.
    const isProxied = env.LOCAL_BILLING === 'loopback' && /^https:/i.test(env.PUBLIC_URL ?? '');
    const billing: BillingConfig = {
      local: isProxied ? 'nobody' : LOCAL_BUYERS[env.LOCAL_BILLING],
      apple: bundleId && appId ? { bundleId, appId, rootSha256: APPLE_ROOT_SHA256, products } : null,
      google:
        packageName && serviceAccount && pushEmail && pushAudience
          ? { packageName, serviceAccount, pushEmail, pushAudience, apiUrl, certsUrl, products }
          : null,
    };
    return { billing };
  });
