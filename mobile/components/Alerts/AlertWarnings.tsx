import { sitePin } from '@detention/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { ask } from '@/components/ui/Dialog';
import type { Obstacle, Toggle } from '@/stores/alerts/permissions';
import { useAccount } from '@/stores/hooks';
import { OBSTACLE_WORDS } from './permission-words';
import { useAlertToggles } from './useAlertToggles';

const PAUSED: Record<Toggle, string> = { autoDetect: 'Auto-detect is paused', reminders: 'Reminders are paused' };

/** Says so when something that the driver turned on, and is counting on, can't work. */
export function AlertWarnings(): ReactElement | null {
  const { alerts, stops } = useAccount();
  const toggles = useAlertToggles();
  const lacksPin = useStore(stops.store, ({ details, currentId }) => {
    const current = details[currentId ?? ''];
    return !!current?.facility && !sitePin(current);
  });

  async function fixOrTurnOff(toggle: Toggle, obstacle: Obstacle): Promise<unknown> {
    const { need, why } = OBSTACLE_WORDS[obstacle];
    const choice = await ask({
      title: PAUSED[toggle],
      message: why,
      choices: [
        { value: 'allow', label: `Allow ${need}` },
        { value: 'off', label: 'Turn it off', kind: 'secondary' },
      ],
    });
    return choice && (choice === 'allow' ? toggles.turnOn(toggle) : alerts.turnOff(toggle));
  }

  const toggle = toggles.reminders.pausedBy ? 'reminders' : 'autoDetect';
  const { pausedBy } = toggles[toggle];
  if (pausedBy) {
    return (
      <Banner
        title={PAUSED[toggle]}
        message={`The app needs ${OBSTACLE_WORDS[pausedBy].need} on this phone.`}
        action={{ label: 'Fix', onPress: () => fixOrTurnOff(toggle, pausedBy) }}
      />
    );
  }
  if (!toggles.autoDetect.isOn || !lacksPin) return null;
  return (
    <Banner
      tone="neutral"
      icon="navigate-outline"
      title="Auto-detect can't watch this stop"
      message="The facility has no exact pin yet. Tap Arrived yourself this time."
    />
  );
}
