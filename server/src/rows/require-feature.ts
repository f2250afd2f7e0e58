import { canUse, type Entitlement, type GatedFeature } from '@detention/core';
import type { Context } from '../context';
import { ApiError } from '../http/errors';

const REFUSALS: Record<GatedFeature, string> = {
  autoDetect: 'Auto-detect needs Pro once you have sent an invoice.',
  dockReminders: 'Dock reminders need Pro once you have sent an invoice.',
  sendInvoice: 'Sending the invoice to the broker needs Pro.',
  followUpNotices: 'Follow-up notices need Pro.',
  eldLog: 'Attaching an ELD log needs Pro.',
  allScores: 'Searching all scores needs Pro.',
};

export function proRequired(feature: GatedFeature, field?: string): ApiError {
  return new ApiError(402, { code: 'pro_required', message: REFUSALS[feature], field });
}

export function requireFeature({ clock }: Pick<Context, 'clock'>, user: Entitlement, feature: GatedFeature): void {
  if (!canUse(feature, user, clock())) throw proRequired(feature);
}
