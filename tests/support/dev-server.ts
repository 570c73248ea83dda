import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { waitUntilReady } from '../../scripts/wait-until-ready';

const runCommand = promisify(execFile);
const serverDirectory = path.resolve(__dirname, '../../server');

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function createDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///wardline_dev');
  url.pathname = `/wardline_e2e_${randomBytes(4).toString('hex')}`;
  return url.href;
}

/** Builds and starts the Go dev server on a free port, with a database and files of its own. */
export async function startDevServer(flags: string[] = []) {
  const directory = await mkdtemp(path.join(tmpdir(), 'wardline-server-'));
  const binaryPath = path.join(directory, 'server');
  const logPath = path.join(directory, 'server.log');
  const buildArguments = ['build', '-buildvcs=false', '-ldflags=-s -w', '-o', binaryPath, './dev'];
  await runCommand('go', buildArguments, { cwd: serverDirectory });

  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: String(port),
    DATABASE_URL: createDatabaseUrl(),
  };
  const logFile = await open(logPath, 'w');
  const server = spawn(binaryPath, ['-temporary', ...flags], {
    cwd: directory,
    env,
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const startup = new AbortController();
  const exited = once(server, 'exit').then(() => startup.abort());

  async function stop() {
    server.kill();
    await exited;
    await logFile.close();
    await rm(directory, { recursive: true });
  }

  try {
    await waitUntilReady(`${apiUrl}/readyz`, startup.signal);
  } catch {
    const log = await readFile(logPath, 'utf8');
    await stop();
    throw new Error(`The dev server exited with code ${server.exitCode}:\n${log}`);
  }
  return { apiUrl, stop };
}
