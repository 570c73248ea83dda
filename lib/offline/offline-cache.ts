import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClient,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';

import { hasErrorCode } from '@/lib/api/api-error';
import { parseQueryKey, queryClient } from '@/lib/api/query-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const STORAGE_KEY = 'wardline.offline-cache';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Android cannot read an AsyncStorage value above 2 MB. */
const MAX_CACHE_BYTES = 1_800_000;

export const MAX_PERSISTED_PAGE_COUNT = 5;
/** In order of priority. */
const maxQueryCounts: Record<string, number> = {
  getMe: 1,
  listSchedule: 3,
  getScheduleMonth: 4,
  countFeedOffers: 6,
  listOffers: 6,
  getOffer: 30,
};

let openCache: { save: () => Promise<void>; close: () => void } | undefined;

function getOperationId(query: Pick<Query, 'queryKey'>): string {
  return parseQueryKey(query.queryKey).operationId;
}

/** A query whose refetch failed keeps its data, unless the error is `not_found`. */
function shouldPersistQuery(query: Query): boolean {
  return (
    getOperationId(query) in maxQueryCounts &&
    query.state.data !== undefined &&
    !hasErrorCode(query.state.error, 'not_found')
  );
}

function truncatePages(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return data;
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Drops errors, because a serialized AxiosError holds the request's bearer token. */
function sanitizeQuery(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function hasSearchParameters({ queryKey }: PersistedQuery): boolean {
  const { query = {} } = queryKey[0] as { query?: object };
  return Object.values(query).some((value) => value !== undefined);
}

/** The unfiltered feed comes first, because a cold start opens it; then the most recent queries. */
function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  return (
    Number(hasSearchParameters(first)) - Number(hasSearchParameters(second)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function takeWithinSizeLimit(queries: PersistedQuery[]): PersistedQuery[] {
  let totalBytes = 0;
  return queries.filter((query) => {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalBytes + byteCount > MAX_CACHE_BYTES) return false;
    totalBytes += byteCount;
    return true;
  });
}

function serializeClient(persisted: PersistedClient): string {
  const queries = Object.entries(maxQueryCounts).flatMap(([operationId, maxQueryCount]) =>
    persisted.clientState.queries
      .filter((query) => getOperationId(query) === operationId)
      .sort(compareByPriority)
      .slice(0, maxQueryCount)
      .map(sanitizeQuery),
  );
  return JSON.stringify({
    ...persisted,
    clientState: { mutations: [], queries: takeWithinSizeLimit(queries) },
  });
}

/** Restores the cache if it belongs to `userId`, discards it otherwise, and keeps it saved. */
export async function openOfflineCache(userId: string): Promise<void> {
  for (const operationId of Object.keys(maxQueryCounts)) {
    queryClient.setQueryDefaults([{ _id: operationId }], { gcTime: Infinity });
  }
  let isOpen = true;
  const createPersister = (): Persister =>
    createAsyncStoragePersister({
      key: STORAGE_KEY,
      serialize: serializeClient,
      storage: {
        getItem: AsyncStorage.getItem,
        removeItem: AsyncStorage.removeItem,
        // The persister throttles writes, so one can still be pending at sign-out.
        setItem: (key, value) => (isOpen ? AsyncStorage.setItem(key, value) : undefined),
      },
    });
  const options = {
    queryClient,
    buster: userId,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
  const [unsubscribe, restored] = persistQueryClient({
    ...options,
    maxAge: MAX_AGE_MS,
    persister: createPersister(),
  });
  openCache = {
    // A persister's first write is not throttled.
    save: () => persistQueryClientSave({ ...options, persister: createPersister() }),
    close: () => {
      isOpen = false;
      unsubscribe();
    },
  };
  // The persister removes an unreadable cache and rethrows; the app then starts without one.
  await restored.catch(() => undefined);
}

/** Writes the cache without waiting for the persister's throttle timer. */
export async function saveOfflineCache(): Promise<void> {
  await openCache?.save();
}

export async function clearOfflineCache(): Promise<void> {
  openCache?.close();
  queryClient.clear();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
