// Replaces the native halves of XMLHttpRequest and WebSocket with Node's HTTP and WebSocket clients.
import { request as sendHttpRequest, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { WebSocket } from 'ws';

import { readFile } from './native-file-system';

/** The production entry accepts only HTTPS, so this address stands for the local server. */
export const API_URL = 'https://api.wardline.test';

const BOUNDARY = 'native-multipart-boundary';

type NativeHeaders = Record<string, string> | [string, string][];

interface NativeRequest {
  method: string;
  url: string;
  headers: NativeHeaders;
  data?: {
    string?: string;
    formData?: { headers: NativeHeaders; string?: string; uri?: string }[];
  };
}

/** Each response as `METHOD /path status`. */
export const responseLog: string[] = [];
export const network = { pendingRequestCount: 0, isStalled: false };

function resolveUrl(url: string) {
  return url.replace(/^(https|wss):\/\/api\.wardline\.test/, process.env.E2E_API_URL!);
}

/** Android passes headers as pairs, and iOS as an object. */
function listHeaders(headers: NativeHeaders) {
  return Array.isArray(headers) ? headers : Object.entries(headers);
}

function encodeBody({ data }: NativeRequest) {
  if (!data?.formData) return Buffer.from(data?.string ?? '');
  const chunks = data.formData.flatMap((part) => [
    `--${BOUNDARY}\r\n`,
    ...listHeaders(part.headers).map(([name, value]) => `${name}: ${value}\r\n`),
    '\r\n',
    part.uri ? readFile(part.uri) : part.string!,
    '\r\n',
  ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

export async function sendRequest(request: NativeRequest) {
  const headers = Object.fromEntries(
    listHeaders(request.headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
  if (request.data?.formData) {
    headers['content-type'] =
      `${headers['content-type'] ?? 'multipart/form-data'}; boundary=${BOUNDARY}`;
  }
  network.pendingRequestCount += 1;
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      sendHttpRequest(resolveUrl(request.url), { method: request.method, headers }, resolve)
        .on('error', reject)
        .end(encodeBody(request));
    });
    const body = await buffer(response);
    responseLog.push(`${request.method} ${new URL(request.url).pathname} ${response.statusCode}`);
    return { status: response.statusCode!, headers: response.headers, body };
  } finally {
    network.pendingRequestCount -= 1;
  }
}

async function answerRequest(requestId: number, request: NativeRequest) {
  if (network.isStalled) return;
  try {
    const { status, headers, body } = await sendRequest(request);
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers, request.url]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, body.toString()]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]);
  } catch (error) {
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, String(error), false]);
  }
}

let lastIosRequestId = 0;

function sendIosRequest(request: NativeRequest, onRequestId: (requestId: number) => void) {
  onRequestId(++lastIosRequestId);
  void answerRequest(lastIosRequestId, request);
}

function sendAndroidRequest(
  method: string,
  url: string,
  requestId: number,
  headers: NativeHeaders,
  data: NativeRequest['data'],
) {
  void answerRequest(requestId, { method, url, headers, data });
}

const sockets = new Map<number, WebSocket>();

function connectSocket(url: string, _protocols: unknown, _options: unknown, id: number) {
  if (network.isStalled) return;
  const socket = new WebSocket(resolveUrl(url));
  sockets.set(id, socket);
  socket.on('open', () => DeviceEventEmitter.emit('websocketOpen', { id }));
  socket.on('message', (data) =>
    DeviceEventEmitter.emit('websocketMessage', { id, type: 'text', data: String(data) }),
  );
  socket.on('close', (code) => DeviceEventEmitter.emit('websocketClosed', { id, code }));
  socket.on('error', ({ message }) => DeviceEventEmitter.emit('websocketFailed', { id, message }));
}

NativeModules.Networking.sendRequest = Platform.OS === 'ios' ? sendIosRequest : sendAndroidRequest;
Object.assign(NativeModules.WebSocketModule, {
  connect: connectSocket,
  send: (message: string, id: number) => sockets.get(id)?.send(message),
  close: (_code: number, _reason: string, id: number) => sockets.get(id)?.terminate(),
});
