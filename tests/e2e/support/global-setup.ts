import { startDevServer } from '@/tests/support/dev-server';

import { exportPreview, servePreview } from './preview-server';

/** With E2E_API_URL and E2E_PREVIEW_URL set, the tests use those servers, as from `npm run dev`. */
export async function startServers(devServerFlags: string[] = []) {
  if (process.env.E2E_API_URL && process.env.E2E_PREVIEW_URL) return undefined;

  const outputDirectory = await exportPreview();
  const devServer = await startDevServer(devServerFlags);
  const previewServer = await servePreview(outputDirectory);
  process.env.E2E_API_URL = devServer.apiUrl;
  process.env.E2E_PREVIEW_URL = previewServer.previewUrl;

  return async function stopServers() {
    await Promise.all([previewServer.stop(), devServer.stop()]);
  };
}

export default function setUpTests() {
  return startServers();
}
