import { MutationCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { toApiError } from './api-error';
import type { Resource } from './generated';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The resources that the mutation changes; it stays pending until they are refetched. */
      invalidates?: Resource[];
    };
  }
}

/** The OpenAPI tags and operation ids whose responses depend on each resource. */
const dependentQueries: Record<Resource, string[]> = {
  account: ['getMe', 'profiles', 'availability', 'calendar', 'offers', 'schedule'],
  document: ['getMe', 'documents', 'memberships', 'getOffer', 'applications'],
  institution: ['accounts', 'institutions', 'memberships', 'offers', 'schedule', 'timesheets'],
  membership: ['accounts', 'memberships', 'institutions', 'offers', 'applications', 'schedule'],
  notification: ['getBadges', 'notifications'],
  offer: ['offers', 'applications', 'schedule'],
  timesheet: ['getBadges', 'timesheets', 'getOffer'],
};

/** Reads the operation id and OpenAPI tags that the generated client puts in a query key. */
export function parseQueryKey(queryKey: QueryKey): { operationId: string; tags: string[] } {
  const { _id = '', tags = [] } = queryKey[0] as { _id?: string; tags?: string[] };
  return { operationId: _id, tags };
}

export function invalidateResources(resources: readonly Resource[]): Promise<void> {
  const names = new Set(resources.flatMap((resource) => dependentQueries[resource]));
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => {
      const { operationId, tags } = parseQueryKey(queryKey);
      return names.has(operationId) || tags.some((tag) => names.has(tag));
    },
  });
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // 'always' makes an offline request fail at once, instead of pausing and replaying later.
    queries: { networkMode: 'always', retry: false, staleTime: 30_000 },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSettled: async (_data, error, _variables, _result, mutation) => {
      const resources = mutation.meta?.invalidates ?? [];
      if (!error) return invalidateResources(resources);
      // A 404 or 409 means that the screen showed outdated data.
      const { status } = toApiError(error);
      if (status === 404 || status === 409) void invalidateResources(resources);
    },
  }),
});
