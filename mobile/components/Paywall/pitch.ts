import { formatMoney, formatPlural, type GatedFeature } from '@detention/core';
import type { Routes } from '@/components/routes';
import type { IconName } from '@/components/ui/Icon';
import type { PlanOffer } from '@/device/billing/port';

interface Pitch {
  title: string;
  subtitle: string;
  button: string;
}

interface Benefit {
  features: GatedFeature[];
  icon: IconName;
  title: string;
  subtitle: string;
}

const TRIAL_OVER = 'It was free until your first invoice.';

const PITCHES: Record<GatedFeature, Pitch> = {
  sendInvoice: { title: 'Send it with Pro', subtitle: 'Your invoice is ready to go.', button: 'Subscribe and send' },
  followUpNotices: {
    title: 'Follow up with Pro',
    subtitle: 'Your notices go on where they paused.',
    button: 'Subscribe and resume',
  },
  eldLog: { title: 'ELD log with Pro', subtitle: 'Back your stamps with your log.', button: 'Subscribe and attach' },
  allScores: {
    title: 'All scores with Pro',
    subtitle: 'Look up any rated broker or dock.',
    button: 'Subscribe and look',
  },
  autoDetect: { title: 'Auto-detect with Pro', subtitle: TRIAL_OVER, button: 'Subscribe and turn on' },
  dockReminders: { title: 'Reminders with Pro', subtitle: TRIAL_OVER, button: 'Subscribe and turn on' },
};

const GENERAL: Pitch = { title: 'Get paid with Pro', subtitle: 'Everything in Free, and more.', button: 'Subscribe' };

const BENEFITS: Benefit[] = [
  {
    features: ['sendInvoice', 'followUpNotices'],
    icon: 'paper-plane-outline',
    title: 'Invoices sent for you',
    subtitle: 'Follow-ups on days 3, 7 and 14',
  },
  {
    features: ['autoDetect'],
    icon: 'navigate-outline',
    title: 'Auto-detect arrival',
    subtitle: 'A prompt as you reach the dock',
  },
  {
    features: ['dockReminders'],
    icon: 'notifications-outline',
    title: 'Dock reminders',
    subtitle: 'Appointment, free time, hourly total',
  },
  {
    features: ['eldLog'],
    icon: 'document-attach-outline',
    title: 'ELD log on the invoice',
    subtitle: 'Any brand, PDF or screenshot',
  },
  {
    features: ['allScores'],
    icon: 'star-outline',
    title: 'All broker and dock scores',
    subtitle: 'See who pays before you book',
  },
];

/** The words for the feature that led here, with its benefit first. A link may name anything as the feature. */
export function pitchFor({ feature, amountCents }: Routes['Paywall'] = {}): Pitch & { benefits: Benefit[] } {
  const lead = feature && BENEFITS.find(({ features }) => features.includes(feature));
  if (!feature || !lead) return { ...GENERAL, benefits: BENEFITS };
  const pitch = { ...PITCHES[feature], benefits: [lead, ...BENEFITS.filter((benefit) => benefit !== lead)] };
  if (feature !== 'sendInvoice' || !amountCents) return pitch;
  return { ...pitch, subtitle: `Your ${formatMoney(amountCents)} invoice is ready to go.` };
}

export const PLAN_WORDS = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
} as const;

/** Rounded down, so that it never promises too much. */
export function savingPercent({ plan, priceCents }: PlanOffer, offers: PlanOffer[]): number {
  const monthly = offers.find((offer) => offer.plan === 'monthly');
  if (plan !== 'yearly' || !monthly) return 0;
  const twelveMonths = monthly.priceCents * 12;
  return Math.floor((100 * (twelveMonths - priceCents)) / twelveMonths);
}

export function renewalTerms({ plan, price, trialDays }: PlanOffer): string {
  const trial = trialDays ? `Free for ${formatPlural(trialDays, 'day')}, then renews` : 'Renews';
  return `${trial} at ${price} a ${PLAN_WORDS[plan].period} until cancelled. Free stays free, and we take no share of your pay.`;
}
