import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { messageOf } from '@/stores/errors';
import type { Tone } from '@/styles/theme';
import type { IconName } from './Icon';

export interface ToastContent {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Keeps it up for longer, too. */
  onPress?: () => void;
}

export function showToast(content: ToastContent): void {
  const lingers = content.onPress !== undefined || content.tone === 'red';
  Toast.show({ type: 'frosted', props: content, visibilityTime: lingers ? 8_000 : 3_500 });
  AccessibilityInfo.announceForAccessibility([content.title, content.message].filter(Boolean).join('. '));
}

export function showError(error: unknown): void {
  showToast({ title: messageOf(error), tone: 'red', icon: 'alert-circle-outline' });
}
