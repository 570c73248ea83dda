import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { hasErrorCode } from '@/lib/api/api-error';
import { getAuthorizationHeaders } from '@/lib/api/configure-api';
import type { LocalFile } from '@/lib/services/file-transfer';
import { useServices } from '@/lib/services/services-context';

import { useEndSession } from './use-session';
import { useToast } from './use-toast';

interface ApiFile {
  /** The API path, with its query string. */
  path: string;
  fileName: string;
}

export function useDownload(): (file: ApiFile) => Promise<LocalFile> {
  const { apiUrl, fileTransfer } = useServices();
  const endSession = useEndSession();
  return useCallback(
    async ({ path, fileName }) => {
      try {
        return await fileTransfer.download({
          url: apiUrl + path,
          headers: getAuthorizationHeaders(),
          fileName,
        });
      } catch (error) {
        // Downloads do not go through axios, whose interceptor does this for other requests.
        if (hasErrorCode(error, 'unauthenticated')) await endSession('expired');
        throw error;
      }
    },
    [apiUrl, fileTransfer, endSession],
  );
}

/** Downloads a file and opens the share sheet. A failure is shown as a toast. */
export function useShareDownload(): UseMutationResult<void, Error, ApiFile> {
  const { fileTransfer } = useServices();
  const download = useDownload();
  const { showError } = useToast();
  return useMutation({
    mutationFn: async (file) => {
      // Not awaited: on iOS it never settles if the user picks an app and then cancels there. The
      // file stays in the cache, because on Android the receiving app reads it later.
      fileTransfer.share(await download(file)).catch(showError);
    },
    onError: (error) => showError(error),
  });
}
