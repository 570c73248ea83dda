import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import {
  createInstitution,
  getInstitutionByCode,
  regenerateJoinCode,
  updateInstitution,
  updateMe,
  type CreateInstitutionRequest,
  type Institution,
} from '@/lib/api/generated';
import {
  getInstitutionOptions,
  listNearbyInstitutionsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { MAX_PAGE_SIZE } from '@/lib/api/paging';
import { getChangedFields } from '@/lib/changed-fields';
import { formatPhone } from '@/lib/format/phone';
import type { Coordinate } from '@/lib/map/projection';

import { useInfiniteList, type InfiniteList } from './use-infinite-list';
import { useMe } from './use-me';

/** The institution that the signed-in manager manages. */
export function useInstitution(): UseQueryResult<Institution> {
  const id = useMe().data?.institutionId;
  return useQuery({ ...getInstitutionOptions({ path: { id: id ?? '' } }), enabled: Boolean(id) });
}

/** The map has a pin for each loaded institution, so pages are as large as the server allows. */
export function useNearbyInstitutions(
  { lat, lon }: Coordinate,
  radiusKm: number,
): InfiniteList<Institution> {
  return useInfiniteList(
    listNearbyInstitutionsInfiniteOptions({
      query: { lat, lon, radius: radiusKm, limit: MAX_PAGE_SIZE },
    }),
  );
}

/** A mutation, because unknown codes are rate-limited and must never be refetched. */
export function useFindInstitutionByCode(): UseMutationResult<Institution, Error, string> {
  return useMutation({
    mutationFn: async (code) => (await getInstitutionByCode({ path: { code } })).data,
  });
}

type InstitutionDetails = CreateInstitutionRequest & { displayName: string };

/** Saves the manager's name, then the fields edited since `institution` was shown, or a new institution. */
export function useSaveInstitution(
  institution?: Institution,
): UseMutationResult<unknown, Error, InstitutionDetails> {
  const [initial] = useState(institution);
  return useMutation({
    mutationFn: async ({ displayName, ...body }) => {
      await updateMe({ body: { displayName } });
      if (!initial) return createInstitution({ body });
      const shownFields = { ...initial, phone: formatPhone(initial.phone ?? '') };
      return updateInstitution({
        path: { id: initial.id },
        body: getChangedFields(shownFields, body),
      });
    },
    meta: { invalidates: ['institution'] },
  });
}

export function useRegenerateJoinCode(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => regenerateJoinCode({ path: { id } }),
    meta: { invalidates: ['institution'] },
  });
}
