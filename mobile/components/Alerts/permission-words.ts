import { Platform } from 'react-native';
import type { Obstacle } from '@/stores/alerts/permissions';

interface ObstacleWords {
  /** Completes "needs …". */
  need: string;
  why: string;
  inSettings: string;
}

export const OBSTACLE_WORDS: Record<Obstacle, ObstacleWords> = {
  notifications: {
    need: 'notifications',
    why: "Without notifications the app can't reach you while it's closed.",
    inSettings: 'In Settings, turn on Notifications for Detention Pay.',
  },
  location: {
    need: 'location',
    why: "Without your location the app can't tell when you reach the dock.",
    inSettings: 'In Settings, set Location to "Always" or "Allow all the time".',
  },
  preciseLocation: {
    need: 'precise location',
    why: 'An approximate location can be a mile off, and the zone reaches only 700 ft from the pin.',
    inSettings: 'In Settings, open Location and turn on Precise.',
  },
  backgroundLocation: {
    need: 'always-on location',
    why: "You're driving when you reach the dock, so the app has to notice while it's closed.",
    inSettings: 'In Settings, set Location to "Always" or "Allow all the time".',
  },
};

export const IN_A_BROWSER = "Allow location for this site in your browser's settings.";

const ALWAYS_REASON =
  'Detention Pay uses your location, even when the app is closed, to ask you to log Arrived and Departed at your ' +
  'current stop. Your route is not recorded.';

/** Comes before the system's own request. Google wants a way to decline it; Apple allows none, and no steering. */
export function alwaysExplanation(): { title: string; message: string; label: string; dismiss: string | null } {
  const isApple = Platform.OS === 'ios';
  return {
    title: 'Auto-detect and your location',
    message: isApple ? ALWAYS_REASON : `${ALWAYS_REASON} Next, choose "Allow all the time".`,
    label: 'Continue',
    dismiss: isApple ? null : 'Not now',
  };
}
