import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { useSessionStore } from '@/lib/stores/session-store';

import { toApiError } from './api-error';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

const sendTimes = new WeakMap<InternalAxiosRequestConfig, number>();

function recordSendTime(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  sendTimes.set(config, Date.now());
  return config;
}

/** React Native on Android reports a timeout as a network error. */
function isUnreportedTimeout({ code, config }: AxiosError): boolean {
  if (code !== AxiosError.ERR_NETWORK || !config?.timeout) return false;
  return Date.now() - (sendTimes.get(config) ?? Date.now()) >= config.timeout;
}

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
  client.instance.interceptors.request.clear();
  client.instance.interceptors.request.use(recordSendTime, undefined, { synchronous: true });
  client.instance.interceptors.response.clear();
  client.instance.interceptors.response.use(undefined, (error: AxiosError) => {
    if (isUnreportedTimeout(error)) error.code = AxiosError.ETIMEDOUT;
    const { code } = toApiError(error);
    if (code === 'network_unreachable') onlineManager.setOnline(false);
    // A late 401 for a previous session's token must not end the current session.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (code === 'unauthenticated' && usedCurrentToken) onUnauthenticated();
    return Promise.reject(error);
  });
}
