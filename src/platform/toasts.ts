import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Toasts } from '@/services/feedback';

function showToast(title: string, preset: 'done' | 'error', durationSeconds: number): void {
  toast({ title, preset, duration: durationSeconds, haptic: 'none' });
  // TalkBack reads Android's system toast, but the iOS toast is an ordinary view.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(title, { queue: true });
  }
}

export const toasts: Toasts = {
  showSuccess: (title) => showToast(title, 'done', 2),
  showError: (title) => showToast(title, 'error', 4),
};
