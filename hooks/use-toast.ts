import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '@/lib/api/api-error';
import { playOutcomeHaptic } from '@/lib/haptics';
import { type Toast, useToastStore } from '@/lib/stores/toast-store';

interface ToastActions {
  showSuccess: (message: string) => void;
  showInfo: (message: string) => void;
  /** Takes a translated message, or the error of a request. */
  showError: (messageOrError: unknown) => void;
}

function showToast(kind: Toast['kind'], message: string): void {
  useToastStore.getState().showToast({ kind, message });
  AccessibilityInfo.announceForAccessibility(message);
  if (kind !== 'info') playOutcomeHaptic(kind);
}

const toastActions: ToastActions = {
  showSuccess: (message) => showToast('success', message),
  showInfo: (message) => showToast('info', message),
  showError: (messageOrError) =>
    showToast(
      'error',
      typeof messageOrError === 'string' ? messageOrError : getErrorMessage(messageOrError),
    ),
};

/** A toast, its haptic and its screen-reader announcement in one call. */
export function useToast(): ToastActions {
  return toastActions;
}
