import { keepPreviousData, useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  updateMembership,
  type Membership,
  type Profession,
  type UpdateMembershipRequest,
} from '@/lib/api/generated';
import { listMembershipsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { useInfiniteList, type InfiniteList } from './use-infinite-list';

/** Join requests precede the members on one screen, so their pages are short. */
const REQUEST_PAGE_SIZE = 5;

export interface MemberFilters {
  search?: string;
  profession?: Profession;
  expiringDocuments?: true;
}

export function useMembers(filters: MemberFilters): InfiniteList<Membership> {
  return useInfiniteList({
    ...listMembershipsInfiniteOptions({ query: { status: 'accepted', ...filters } }),
    placeholderData: keepPreviousData,
  });
}

export function useJoinRequests(filters: MemberFilters): InfiniteList<Membership> {
  return useInfiniteList({
    ...listMembershipsInfiniteOptions({
      query: { status: 'pending', limit: REQUEST_PAGE_SIZE, ...filters },
    }),
    placeholderData: keepPreviousData,
  });
}

export function useUpdateMembership(
  id: string,
): UseMutationResult<unknown, Error, UpdateMembershipRequest> {
  return useMutation({
    mutationFn: (body) => updateMembership({ path: { id }, body }),
    meta: { invalidates: ['membership'] },
  });
}
