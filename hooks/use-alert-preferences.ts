import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type AlertPreferences, saveAlertPreferences } from '@/lib/api/generated';
import { getAlertPreferencesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export function useAlertPreferences(): UseQueryResult<AlertPreferences> {
  return useQuery(getAlertPreferencesOptions());
}

export function useSaveAlertPreferences(): UseMutationResult<unknown, Error, AlertPreferences> {
  return useMutation({
    mutationFn: (body) => saveAlertPreferences({ body }),
    // Each request replaces every preference, so quick changes must reach the server in order.
    scope: { id: 'alert-preferences' },
    meta: { invalidates: ['account'] },
  });
}
