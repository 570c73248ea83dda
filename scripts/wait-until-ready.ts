import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Polls `url` until it answers with a success status. Rejects when `signal` aborts. */
export async function waitUntilReady(url: string, signal: AbortSignal): Promise<void> {
  while (!(await fetch(url, { signal }).catch(() => undefined))?.ok) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}
