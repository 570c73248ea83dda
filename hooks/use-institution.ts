import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Institution } from '@/lib/api/generated';
import { getInstitutionOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { useMe } from './use-me';

/** The institution that the signed-in manager manages. */
export function useInstitution(): UseQueryResult<Institution> {
  const id = useMe().data?.institutionId;
  return useQuery({ ...getInstitutionOptions({ path: { id: id ?? '' } }), enabled: Boolean(id) });
}
