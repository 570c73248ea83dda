import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { User } from '@/lib/api/generated';
import { getMeOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useSessionStore } from '@/lib/stores/session-store';

/** The signed-in account. The root layout shows signed-in routes only once `data` is loaded. */
export function useMe(): UseQueryResult<User> {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return useQuery({ ...getMeOptions(), enabled: isSignedIn });
}
