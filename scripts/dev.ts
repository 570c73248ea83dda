import { concurrently } from 'concurrently';

import { testLogins, testPassword } from '../dev/test-logins';
import { expoEnvironment } from './expo-environment';
import { waitUntilReady } from './wait-until-ready';

const host = process.env.HOST ?? '127.0.0.1';
const apiPort = process.env.PORT ?? '8080';
const metroPort = process.env.METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';

const apiUrl = `http://${host}:${apiPort}`;
const isLoopback = host === '127.0.0.1' || host === 'localhost';
const previewUrl = `http://localhost:${previewPort}`;
const metroUrl = `http://${host}:${metroPort}`;
const env = {
  ...expoEnvironment,
  EXPO_PUBLIC_API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
  // Metro listens on `localhost`, which can resolve to ::1, but gives the phone 127.0.0.1 URLs.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
};

function printAddresses(): void {
  console.log(`
Wardline is running. Press Ctrl-C to stop it.

  Browser preview    ${previewUrl}
  Development build  ${metroUrl}
  API                ${apiUrl}

Test logins (dev/test-logins.ts, and on the sign-in screen), password ${testPassword}:
${testLogins.map(({ email }) => `  ${email}`).join('\n')}
`);
}

console.log('Compiling the server. The first build takes a minute or more.');

const { result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev' },
    {
      name: 'phone',
      command: `expo start dev/phone --dev-client --port ${metroPort} ${isLoopback ? '--localhost' : '--lan'}`,
      env,
    },
    { name: 'preview', command: `expo start dev/preview --port ${previewPort} --localhost`, env },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], successCondition: 'first' },
);

const startup = new AbortController();
const readinessUrls = [`${apiUrl}/readyz`, `${metroUrl}/status`, `${previewUrl}/status`];
Promise.all(readinessUrls.map((url) => waitUntilReady(url, startup.signal))).then(
  printAddresses,
  () => undefined, // A process exited first and has printed its own error.
);

result.catch(() => (process.exitCode = 1)).finally(() => startup.abort());
