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
import type { HapticFeedback, Haptics } from '../../ui/controls/controls';

const IOS_FEEDBACK: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

const ANDROID_FEEDBACK: Record<HapticFeedback, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Context_Click,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export const deviceHaptics: Haptics = {
  playFeedback(feedback) {
    const playback =
      Platform.OS === 'android' ? performAndroidHapticsAsync(ANDROID_FEEDBACK[feedback]) : IOS_FEEDBACK[feedback]();
    // Older Android versions lack some effects, and a missing vibration needs no handling.
    playback.catch(() => undefined);
  },
};
