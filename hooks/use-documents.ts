import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { deleteDocument, type Document, type DocumentAccess } from '@/lib/api/generated';
import {
  listDocumentAccessesInfiniteOptions,
  listDocumentsOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { MAX_PAGE_SIZE } from '@/lib/api/paging';
import type { LocalFile } from '@/lib/services/file-transfer';
import { useServices } from '@/lib/services/services-context';

import { useDownload } from './use-download';
import { type InfiniteList, useInfiniteList } from './use-infinite-list';

/** An account has at most 50 documents, so the largest page holds them all. */
export function useDocuments(): UseQueryResult<Document[]> {
  return useQuery({
    ...listDocumentsOptions({ query: { limit: MAX_PAGE_SIZE } }),
    select: (page) => page.items,
  });
}

export function useDocumentAccesses(): InfiniteList<DocumentAccess> {
  return useInfiniteList({ ...listDocumentAccessesInfiniteOptions(), refetchOnMount: 'always' });
}

export function useDeleteDocument(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => deleteDocument({ path: { id } }),
    meta: { invalidates: ['document'] },
  });
}

/** Downloads a document, and deletes the local copy when the caller unmounts. */
export function useDocumentFile(id: string): UseQueryResult<LocalFile> {
  const { fileTransfer } = useServices();
  const download = useDownload();
  const query = useQuery({
    queryKey: [{ _id: 'downloadDocument', id }],
    queryFn: async ({ signal }) => {
      const file = await download({
        path: `/documents/${encodeURIComponent(id)}`,
        fileName: 'document',
      });
      if (signal.aborted) fileTransfer.remove(file.uri);
      return file;
    },
    // The server records each read by a manager, so a loaded file is never refetched.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
  });

  const uri = query.data?.uri;
  useEffect(() => (uri ? () => fileTransfer.remove(uri) : undefined), [uri, fileTransfer]);

  return query;
}
