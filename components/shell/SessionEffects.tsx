import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useLocaleSync } from '@/hooks/use-locale-sync';
import { useAlertNavigation } from '@/hooks/use-notifications';
import { usePushRegistration } from '@/hooks/use-push-registration';
import { useShiftReminders } from '@/hooks/use-shift-reminders';
import type { User } from '@/lib/api/generated';

/** Everything that runs for as long as an account is signed in. */
export function SessionEffects({ user }: { user: User }): null {
  useLiveUpdates(user.role);
  usePushRegistration(user);
  useAlertNavigation();
  useLocaleSync();
  useShiftReminders(user.role === 'professional');
  return null;
}
