import { sitePin } from '@detention/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import type { Toggle } from '@/stores/alerts/permissions';
import { useAccount } from '@/stores/hooks';
import { OBSTACLE_WORDS } from './permission-words';
import { useAlertToggles } from './useAlertToggles';

const PAUSED: Record<Toggle, string> = { autoDetect: 'Auto-detect is paused', reminders: 'Reminders are paused' };

/** Says so when something that the driver turned on, and is counting on, can't work. */
export function AlertWarnings(): ReactElement | null {
  const navigation = useAppNavigation();
  const { stops } = useAccount();
  const toggles = useAlertToggles();
  const pinlessId = useStore(stops.store, ({ details, currentId }) => {
    const current = details[currentId ?? ''];
    return current?.facility && !sitePin(current) ? current.stop.id : null;
  });

  const toggle = toggles.reminders.pausedBy ? 'reminders' : 'autoDetect';
  const { pausedBy } = toggles[toggle];
  if (pausedBy) {
    return (
      <Banner
        title={PAUSED[toggle]}
        message={`The app needs ${OBSTACLE_WORDS[pausedBy].need} on this phone.`}
        action={{ label: 'Fix', onPress: () => toggles.turnOn(toggle) }}
      />
    );
  }
  if (!toggles.autoDetect.isOn || !pinlessId) return null;
  return (
    <Banner
      tone="neutral"
      icon="navigate-outline"
      title="Auto-detect can't watch this stop"
      message="The facility has no exact pin yet. Paste one from a map, or tap Arrived yourself."
      action={{ label: 'Add pin', onPress: () => navigation.navigate('Pin', { stopId: pinlessId }) }}
    />
  );
}
