// On Android, `selectionAsync` and `notificationAsync` drive the vibrator directly and ignore the
// system's touch feedback setting, so `performAndroidHapticsAsync` replaces them.
import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// A device that lacks an effect rejects the call; the visible feedback is sufficient there.
function ignoreRejection(): void {}

export function playSelectionHaptic(): void {
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync();
  playback.catch(ignoreRejection);
}

export function playOutcomeHaptic(outcome: 'success' | 'error'): void {
  const isSuccess = outcome === 'success';
  const { Success, Error: Failure } = NotificationFeedbackType;
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(isSuccess ? AndroidHaptics.Confirm : AndroidHaptics.Reject)
      : notificationAsync(isSuccess ? Success : Failure);
  playback.catch(ignoreRejection);
}
