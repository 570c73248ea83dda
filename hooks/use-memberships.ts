import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  requestMembership,
  setMembershipMute,
  updateMembership,
  type Institution,
  type Membership,
  type MembershipRequest,
  type MembershipStatus,
} from '@/lib/api/generated';
import {
  getMembershipOptions,
  listMembershipsInfiniteOptions,
  listMembershipsOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { MAX_PAGE_SIZE } from '@/lib/api/paging';

import { useInfiniteList, type InfiniteList } from './use-infinite-list';

const STATUS_ORDER: MembershipStatus[] = ['accepted', 'pending', 'refused', 'left'];

/** The professional's latest membership with each institution, grouped by status. */
export function useMemberships(): InfiniteList<Membership> {
  const query = useInfiniteList(
    listMembershipsInfiniteOptions({ query: { limit: MAX_PAGE_SIZE } }),
  );
  if (!query.data) return query;
  const { data } = query;
  return {
    ...query,
    data: STATUS_ORDER.flatMap((status) =>
      data.filter((membership) => membership.status === status),
    ),
  };
}

/** The institutions whose offers the professional receives. */
export function useJoinedInstitutions(): UseQueryResult<Institution[]> {
  return useQuery({
    ...listMembershipsOptions({ query: { status: 'accepted', limit: MAX_PAGE_SIZE } }),
    select: ({ items }) => items.flatMap(({ institution }) => institution ?? []),
  });
}

export function useMembership(id: string): UseQueryResult<Membership> {
  return useQuery(getMembershipOptions({ path: { id } }));
}

export function useRequestMembership(): UseMutationResult<Membership, Error, MembershipRequest> {
  return useMutation({
    mutationFn: async (body) => (await requestMembership({ body })).data,
    meta: { invalidates: ['membership'] },
  });
}

/** Withdraws a pending request, or leaves an accepted network. */
export function useEndMembership(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => updateMembership({ path: { id }, body: { status: 'left' } }),
    meta: { invalidates: ['membership'] },
  });
}

export function useSetMembershipMute(id: string): UseMutationResult<unknown, Error, boolean> {
  return useMutation({
    mutationFn: (muted) => setMembershipMute({ path: { id }, body: { muted } }),
    meta: { invalidates: ['membership'] },
  });
}
