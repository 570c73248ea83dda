import type { User } from '@/lib/api/generated';
import type { SessionEndReason } from '@/lib/stores/session-store';

/** Returns the setup screen that `user` must complete before seeing the tabs, if any. */
export function getSetupHref(user: User | undefined): string | undefined {
  if (user?.role === 'manager' && !user.institutionId) return '/manager/setup';
  if (user?.role === 'professional' && !user.onboarding?.hasProfile) return '/profile-setup';
  return undefined;
}

export function getHomeHref(user: User | undefined, endReason: SessionEndReason | null): string {
  if (!user) return endReason === 'deleted' ? '/deletion-requested' : '/sign-in';
  return getSetupHref(user) ?? (user.role === 'manager' ? '/manager/offers' : '/offers');
}
