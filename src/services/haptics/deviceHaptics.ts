import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from './Haptics';

// The calls reject on devices without a vibrator, which needs no handling.
function ignoreError(): void {}

export const deviceHaptics: Haptics = {
  playImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
  },
};
