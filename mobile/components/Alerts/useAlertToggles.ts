import { useStore } from 'zustand';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { ask, confirm } from '@/components/ui/Dialog';
import { obstacleTo, TOGGLE_FEATURES, type Obstacle, type Toggle } from '@/stores/alerts/permissions';
import { useAccount, useEntitlement, useUser } from '@/stores/hooks';
import { alwaysExplanation, IN_A_BROWSER, OBSTACLE_WORDS } from './permission-words';

const OPEN_SETTINGS = { value: 'settings', label: 'Open Settings' } as const;
const TURN_OFF = { value: 'off', label: 'Turn it off', kind: 'secondary' } as const;

interface ToggleState {
  isOn: boolean;
  isLocked: boolean;
  /** The account has it on, but this phone lacks this. */
  pausedBy: Obstacle | null;
}

interface AlertToggles extends Record<Toggle, ToggleState> {
  lacksNotifications: boolean;
  /** Opens the Paywall first where the plan needs it. */
  turnOn(toggle: Toggle): unknown;
  /** For the reminder that is always free, which has no toggle. */
  allowNotifications(): Promise<void>;
}

export function useAlertToggles(): AlertToggles {
  const { alerts, device } = useAccount();
  const user = useUser();
  const { can } = useEntitlement();
  const gate = usePaywall();
  const grants = useStore(alerts.permissions.store);
  const isKnown = grants.notifications !== undefined;

  function stateOf(toggle: Toggle): ToggleState {
    const isLocked = !can[TOGGLE_FEATURES[toggle]];
    const isWanted = user[toggle] && !isLocked;
    const pausedBy = isWanted && isKnown ? obstacleTo(toggle, grants) : null;
    return { isOn: isWanted && !pausedBy, isLocked, pausedBy };
  }

  async function explainRefusal(toggle: Toggle, obstacle: Obstacle | 'locked' | null): Promise<void> {
    if (obstacle === null || obstacle === 'locked') return;
    const { need, why, inSettings } = OBSTACLE_WORDS[obstacle];
    const { openSettings } = device.permissions;
    const choice = await ask({
      title: `${toggle === 'autoDetect' ? 'Auto-detect needs' : 'Reminders need'} ${need}`,
      message: `${why} ${openSettings ? inSettings : IN_A_BROWSER} Then turn it on again.`,
      choices: [...(openSettings ? [OPEN_SETTINGS] : []), ...(stateOf(toggle).pausedBy ? [TURN_OFF] : [])],
      dismiss: openSettings ? 'Not now' : 'OK',
    });
    if (choice === 'settings') await openSettings?.();
    if (choice === 'off') await alerts.turnOff(toggle);
  }

  return {
    autoDetect: stateOf('autoDetect'),
    reminders: stateOf('reminders'),
    lacksNotifications: isKnown && grants.notifications !== 'granted',
    turnOn: (toggle) =>
      gate(TOGGLE_FEATURES[toggle], async () =>
        explainRefusal(toggle, await alerts.turnOn(toggle, () => confirm(alwaysExplanation()))),
      ),
    allowNotifications: async () => explainRefusal('reminders', await alerts.permissions.ask('reminders')),
  };
}
