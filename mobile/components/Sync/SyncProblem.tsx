import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { useSyncGap } from '@/stores/hooks';
import { SyncBanner } from './SyncBanner';
import { useSyncStatus } from './useSyncStatus';

/** What only the driver can mend: a change that the server refused, of one stop or of all, or an app that is too old. */
export function SyncProblem({ stopId }: { stopId?: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { label, firstFailure } = useSyncStatus(stopId);
  const gap = useSyncGap();
  if (!firstFailure) return gap === 'needsUpdate' ? <SyncBanner /> : null;
  const review = { label: 'Review', onPress: () => navigation.navigate('Sync') };
  return <Banner tone="red" title={label} message={firstFailure} action={review} />;
}
