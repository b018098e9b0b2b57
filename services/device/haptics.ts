import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { reportError } from '@/lib/reportError';

import type { HapticFeedback, Haptics } from '../haptics';

const IOS_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  lightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
};

// These exist on every supported Android version and follow the system's touch feedback setting.
const ANDROID_EFFECTS: Record<HapticFeedback, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Virtual_Key,
  warning: AndroidHaptics.Long_Press,
  lightImpact: AndroidHaptics.Context_Click,
};

export function createDeviceHaptics(): Haptics {
  return {
    playFeedback(feedback) {
      const playback =
        Platform.OS === 'ios'
          ? IOS_PLAYERS[feedback]()
          : performAndroidHapticsAsync(ANDROID_EFFECTS[feedback]);
      playback.catch(reportError);
    },
  };
}
