import { useMe } from './use-me';

export type Prerequisite = 'profile' | 'document';

/** What the professional must do before a join request can be sent. */
export function useMissingPrerequisite(): Prerequisite | undefined {
  const onboarding = useMe().data?.onboarding;
  if (!onboarding?.hasProfile) return 'profile';
  return onboarding.hasDocument ? undefined : 'document';
}
