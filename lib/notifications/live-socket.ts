import { focusManager, onlineManager } from '@tanstack/react-query';

import type { SocketMessage } from '@/lib/api/generated';
import { zSocketMessage } from '@/lib/api/generated/zod.gen';
import { probeServer } from '@/lib/offline/connectivity';
import { useSessionStore } from '@/lib/stores/session-store';

const SESSION_REVOKED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Exponential backoff, with jitter so that clients do not all return to a restarted server at once. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps the current session's WebSocket open until the returned function is called. */
export function openLiveSocket(
  apiUrl: string,
  onMessage: (message: SocketMessage) => void,
): () => void {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage(event: MessageEvent<string>): void {
    const message = zSocketMessage.safeParse(JSON.parse(event.data));
    // A newer server may send a message that this version does not know.
    if (!message.success) return;
    failureCount = 0;
    onMessage(message.data);
  }

  function handleClose({ code }: CloseEvent): void {
    // Refetching the account confirms a revocation with a 401, which ends the session.
    if (code === SESSION_REVOKED_CLOSE_CODE) onMessage({ type: 'change', resource: 'account' });
    else void probeServer();
    reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount++));
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    // Android ignores close() on a socket that is still connecting.
    const closingSocket = socket;
    socket.onopen = () => closingSocket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function connect(): void {
    disconnect();
    const token = useSessionStore.getState().session?.token;
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  connect();
  // iOS and a network change both drop the connection without a close event.
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && connect());
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && connect());

  return () => {
    unsubscribeFocus();
    unsubscribeOnline();
    disconnect();
  };
}
