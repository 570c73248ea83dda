import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type Profile, type ProfileRequest, saveProfile } from '@/lib/api/generated';
import { getProfileOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { getDeviceCountryCode } from '@/lib/device-country';

export function useProfile(): UseQueryResult<Profile> {
  return useQuery(getProfileOptions());
}

export function useSaveProfile(): UseMutationResult<Profile, Error, ProfileRequest> {
  return useMutation({
    mutationFn: async (body) =>
      (await saveProfile({ body: { ...body, phoneRegion: getDeviceCountryCode() } })).data,
    meta: { invalidates: ['account'] },
  });
}
