import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { expoEnvironment } from '@/scripts/expo-environment';

const CACHE_SECONDS = 3600;

const runCommand = promisify(execFile);

/** Exports the browser preview to a temporary directory and returns its path. */
export async function exportPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'wardline-preview-'));
  await runCommand(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: path.resolve(__dirname, '../../../dev/preview'),
      env: { ...process.env, ...expoEnvironment },
    },
  );
  return outputDirectory;
}

/** Serves an export on a free port, with a single-page fallback. `stop` also deletes the export. */
export async function servePreview(outputDirectory: string) {
  const options = { single: true, dotfiles: true, maxAge: CACHE_SECONDS, immutable: true };
  const server = createServer(sirv(outputDirectory, options)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function stop() {
    server.closeAllConnections();
    server.close();
    await rm(outputDirectory, { recursive: true });
  }
  return { previewUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop };
}
