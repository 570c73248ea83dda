import { onlineManager } from '@tanstack/react-query';
import type { AxiosError } from 'axios';

import { useSessionStore } from '@/lib/stores/session-store';

import { toApiError } from './api-error';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

function getToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

/** For requests that a native module sends itself, such as an image or a download. */
export function getAuthorizationHeaders(): Record<string, string> {
  const token = getToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function configureApi(apiUrl: string, onUnauthenticated: () => void): void {
  client.setConfig({ baseURL: apiUrl, auth: getToken, timeout: REQUEST_TIMEOUT_MS });
  client.instance.interceptors.response.clear();
  client.instance.interceptors.response.use(undefined, (error: AxiosError) => {
    const { code } = toApiError(error);
    if (code === 'network_unreachable') onlineManager.setOnline(false);
    // A late 401 for a previous session's token must not end the current session.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (code === 'unauthenticated' && usedCurrentToken) onUnauthenticated();
    return Promise.reject(error);
  });
}
