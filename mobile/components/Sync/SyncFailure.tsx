import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { useSyncStatus } from './useSyncStatus';

/** The first change that the server refused, of one stop or of the whole account. */
export function SyncFailure({ stopId }: { stopId?: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { label, firstFailure } = useSyncStatus(stopId);
  if (!firstFailure) return null;
  const review = { label: 'Review', onPress: () => navigation.navigate('Sync') };
  return <Banner tone="red" title={label} message={firstFailure} action={review} />;
}
