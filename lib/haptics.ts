import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device without a haptic engine rejects these calls; the visible feedback is sufficient there.
function ignoreRejection(): void {}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreRejection);
}

export function playOutcomeHaptic(outcome: 'success' | 'error'): void {
  const { Success, Error: Failure } = NotificationFeedbackType;
  notificationAsync(outcome === 'success' ? Success : Failure).catch(ignoreRejection);
}
