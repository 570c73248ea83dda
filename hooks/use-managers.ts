import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  acceptInvitation,
  createInvitation,
  removeManager,
  updateMe,
  type Institution,
  type Invitation,
  type Manager,
} from '@/lib/api/generated';
import { listManagersInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { useInfiniteList, type InfiniteList } from './use-infinite-list';

export function useManagers(institutionId = ''): InfiniteList<Manager> {
  return useInfiniteList({
    ...listManagersInfiniteOptions({ path: { id: institutionId } }),
    enabled: institutionId !== '',
  });
}

export function useCreateInvitation(
  institutionId: string,
): UseMutationResult<Invitation, Error, void> {
  return useMutation({
    mutationFn: async () => (await createInvitation({ path: { id: institutionId } })).data,
  });
}

export function useRemoveManager(institutionId: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (userId) => removeManager({ path: { id: institutionId, userId } }),
    meta: { invalidates: ['institution'] },
  });
}

export function useAcceptInvitation(): UseMutationResult<
  Institution,
  Error,
  { code: string; displayName: string }
> {
  return useMutation({
    mutationFn: async ({ code, displayName }) => {
      await updateMe({ body: { displayName } });
      return (await acceptInvitation({ body: { code } })).data;
    },
    meta: { invalidates: ['institution'] },
  });
}
