import { MINUTE_MS } from '@detention/core';
import type { Context } from '../context';
import type { Job } from '../jobs';
import { createGooglePurchases } from './google/purchases';

export function billingJobs(context: Context): Job[] {
  const { google } = context.config.billing;
  if (!google) return [];
  return [{ name: 'google-purchases', everyMs: MINUTE_MS, run: createGooglePurchases(context, google).checkDue }];
}
