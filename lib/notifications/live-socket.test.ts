import { focusManager } from '@tanstack/react-query';

import { useSessionStore } from '@/lib/stores/session-store';
import { stubApi } from '@/tests/support/stub-api';

import { openLiveSocket } from './live-socket';

let sockets;
let closeLiveSocket;
const handleMessage = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  handleMessage.mockClear();
  stubApi({ 'GET /healthz': null });
  sockets = [];
  globalThis.WebSocket = jest.fn((url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  useSessionStore.setState({ session: { token: 'secret-token', userId: 'user-1' } });
  closeLiveSocket = openLiveSocket('https://api.wardline.test', handleMessage);
});

afterEach(() => {
  closeLiveSocket();
  jest.useRealTimers();
});

test('sends the token as the first message, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.wardline.test/ws');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret-token"}');
});

test('passes a valid message to the handler', () => {
  sockets[0].onmessage({ data: '{"type":"change","resource":"offer"}' });

  expect(handleMessage).toHaveBeenCalledWith({ type: 'change', resource: 'offer' });
});

test('ignores a message of an unknown type', () => {
  sockets[0].onmessage({ data: '{"type":"unknown"}' });

  expect(handleMessage).not.toHaveBeenCalled();
});

test('doubles the reconnect delay after each failure', () => {
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1_000);
  sockets[1].onclose({ code: 1006 });

  jest.advanceTimersByTime(1_999);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

test('replaces the socket when the app returns to the foreground', () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('reports an account change when the server revokes the session', () => {
  sockets[0].onclose({ code: 4401 });

  expect(handleMessage).toHaveBeenCalledWith({ type: 'change', resource: 'account' });
});

test('does not reconnect once closed', () => {
  sockets[0].onclose({ code: 1006 });

  closeLiveSocket();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});

test('closes a socket that opens after it was closed', () => {
  closeLiveSocket();
  sockets[0].close.mockClear();

  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalled();
});
