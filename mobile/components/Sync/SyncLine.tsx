import { formatPlural } from '@detention/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/components/routes';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsReachable, useSyncGap, useUnsent } from '@/stores/hooks';
import { SyncBanner } from './SyncBanner';
import { SyncProblem } from './SyncProblem';
import { useSyncStatus } from './useSyncStatus';
import { useUploadNote } from './useUploadNote';

export function SyncLine({ stopId }: { stopId?: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { label, icon, firstFailure, isSynced } = useSyncStatus(stopId);
  const isReachable = useIsReachable();
  const uploadNote = useUploadNote(stopId);
  const gap = useSyncGap();
  // Or a failure of a finished stop, such as a photo that a restore has lost, would hide behind this one's "Synced".
  const failedElsewhere = useUnsent().filter(({ failure }) => failure).length;
  const open = (): void => navigation.navigate('Sync');
  // A stop's problem leads its warnings, where a small screen has it in view.
  if (firstFailure || gap === 'needsUpdate') return stopId ? null : <SyncProblem />;
  if (gap && gap !== 'restoring') return <SyncBanner />;
  const status = uploadNote ?? (isSynced || isReachable ? label : `${label}. Sends when there is signal.`);
  const color = failedElsewhere > 0 ? 'red' : 'secondary';
  return (
    <Touchable onPress={open} style={styles.line}>
      <Icon name={failedElsewhere > 0 ? 'alert-circle-outline' : icon} size={16} color={color} />
      <Text variant="small" color={color} style={styles.words}>
        {failedElsewhere > 0 ? `${label}, but ${formatPlural(failedElsewhere, 'other change')} failed to sync` : status}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
