import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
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

export const useLatestToast = create<ToastContent | null>(() => null);

export function showToast(content: ToastContent): void {
  useLatestToast.setState({ ...content }, true);
  AccessibilityInfo.announceForAccessibility([content.title, content.message].filter(Boolean).join('. '));
}

export function showError(error: unknown): void {
  showToast({ title: messageOf(error), tone: 'red', icon: 'alert-circle-outline' });
}
