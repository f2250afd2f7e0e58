import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSyncGap } from '@/stores/hooks';
import { GAP_WORDS } from './useSyncStatus';

/** Says so when the phone and the server differ in more than the unsent changes. */
export function SyncBanner(): ReactElement | null {
  const gap = useSyncGap();
  if (!gap || gap === 'restoring') return null;
  const { label, message, tone, icon } = GAP_WORDS[gap];
  return <Banner title={label} message={message} tone={tone} icon={icon} />;
}

/** Holds back a list's "nothing yet" until the phone knows that there is nothing. */
export function WhenRestored({ children }: { children: ReactNode }): ReactNode {
  const gap = useSyncGap();
  if (gap === 'restoring') return <Skeleton />;
  return gap === 'notRestored' ? null : children;
}
