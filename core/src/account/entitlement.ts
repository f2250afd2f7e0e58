import type { User } from '../models';

/** "trial" is free until the first invoice is sent, and Pro after that. */
export type Tier = 'free' | 'trial' | 'pro';

/** Who may use what. The screens, the background tasks and the server all ask this table. */
export const FEATURE_TIERS = {
  stamps: 'free',
  bolPhotos: 'free',
  advanceNotice: 'free',
  openStopReminder: 'free',
  invoicePdf: 'free',
  selfSentClaim: 'free',
  reports: 'free',
  directory: 'free',
  ownScores: 'free',
  autoDetect: 'trial',
  dockReminders: 'trial',
  sendInvoice: 'pro',
  followUpNotices: 'pro',
  eldLog: 'pro',
  allScores: 'pro',
} as const satisfies Record<string, Tier>;

export type Feature = keyof typeof FEATURE_TIERS;
export type GatedFeature = { [Name in Feature]: (typeof FEATURE_TIERS)[Name] extends 'free' ? never : Name }[Feature];

export type Entitlement = Pick<User, 'plan' | 'proExpiresAt' | 'firstInvoiceSentAt'>;

function proEndsMs({ plan, proExpiresAt }: Entitlement): number {
  return plan === 'pro' && proExpiresAt !== null ? Date.parse(proExpiresAt) : -Infinity;
}

export function hasPro(entitlement: Entitlement, nowMs: number): boolean {
  return nowMs < proEndsMs(entitlement);
}

/** The moment at which the feature locks if nothing else changes: Infinity for never. */
export function allowedUntilMs(feature: Feature, entitlement: Entitlement): number {
  const tier: Tier = FEATURE_TIERS[feature];
  const isFree = tier === 'free' || (tier === 'trial' && entitlement.firstInvoiceSentAt === null);
  return isFree ? Infinity : proEndsMs(entitlement);
}

export function canUse(feature: Feature, entitlement: Entitlement, nowMs: number): boolean {
  return nowMs < allowedUntilMs(feature, entitlement);
}
