import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type Application, applyToOffer, withdrawApplication } from '@/lib/api/generated';

export function useApplyToOffer(id: string): UseMutationResult<Application, Error, void> {
  return useMutation({
    mutationFn: async () => (await applyToOffer({ path: { id } })).data,
    meta: { invalidates: ['offer'] },
  });
}

/** Withdraws a pending application, or cancels a confirmed shift. */
export function useWithdrawApplication(id: string): UseMutationResult<Application, Error, void> {
  return useMutation({
    mutationFn: async () => (await withdrawApplication({ path: { id } })).data,
    meta: { invalidates: ['offer'] },
  });
}
