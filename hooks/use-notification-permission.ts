import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/services/services-context';

/** Refetched when the app returns to the foreground, as it does from the system settings. */
export function useIsNotificationPermissionDenied(): boolean {
  const { pushService } = useServices();
  const { data } = useQuery({
    queryKey: [{ _id: 'isPermissionDenied' }],
    queryFn: () => pushService.isPermissionDenied(),
    staleTime: 0,
  });
  return data === true;
}
