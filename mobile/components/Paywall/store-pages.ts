import type { BillingStore, Subscription } from '@detention/core';
import { Platform } from 'react-native';

interface StorePage {
  name: string;
  url: string;
}

const STORE_PAGES: Record<BillingStore, StorePage | null> = {
  apple: { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' },
  google: { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' },
  local: null,
};

/** App Review refuses an app that names another platform. */
export function isFromUnnamedStore(subscription: Subscription | null): boolean {
  return Platform.OS === 'ios' && subscription?.store === 'google';
}

/** Where a driver changes plan, cancels or fixes a payment. */
export function storePageOf(subscription: Subscription | null): StorePage | null {
  return subscription && !isFromUnnamedStore(subscription) ? STORE_PAGES[subscription.store] : null;
}
